// The app's one time field. Digits fill from the right; `readDuration` reads the text it holds.
import { fillFromRight, formatDuration, readDuration } from '../../utils/durations.js';
import Cell from './Cell.js';
import { editTime } from './timeTyping.js';

export default function TimeCell({ value, onChange, onBlur, ...cell }) {
  // From here on the colons are real, so that a later edit changes only the digit it is made at.
  function tidy() {
    const { value: seconds } = readDuration(value);
    if (seconds && formatDuration(seconds) !== value) onChange(formatDuration(seconds));
    onBlur?.();
  }

  return (
    <Cell
      inputMode="numeric"
      placeholder="–:––"
      value={fillFromRight(value)}
      onChange={(text) => onChange(editTime(value, text))}
      onBlur={tidy}
      {...cell}
    />
  );
}
