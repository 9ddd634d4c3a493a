// The app's one time field. Digits fill from the right; `readDuration` reads the text it holds.
// `inMinutes` says that the bare number in it is being read as minutes.
import { fillFromRight, formatDuration, readDuration } from '../../utils/durations.js';
import Cell from './Cell.js';
import { editTime } from './timeTyping.js';

export default function TimeCell({ value, inMinutes, unit, onChange, onBlur, ...cell }) {
  // From here on the colons are real, so that a later edit changes only the digit it is made at.
  function tidy() {
    const { value: seconds } = readDuration(inMinutes ? `${value} min` : value);
    if (seconds && formatDuration(seconds) !== value) onChange(formatDuration(seconds));
    onBlur?.();
  }

  return (
    <Cell
      inputMode="numeric"
      placeholder="–:––"
      unit={inMinutes ? 'min' : unit}
      value={fillFromRight(value)}
      onChange={(text) => onChange(editTime(value, text))}
      onBlur={tidy}
      {...cell}
    />
  );
}
