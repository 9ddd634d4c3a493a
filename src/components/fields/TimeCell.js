// The app's one time field. Digits fill from the right; `readDuration` reads the text it holds.
import { fillFromRight, formatDuration, readDuration } from '../../utils/durations.js';
import Cell from './Cell.js';

export default function TimeCell({ value, onChange, onBlur, ...cell }) {
  const shown = fillFromRight(value);

  // On a phone, a key can land before the colons have moved for the one before it.
  const isQuickKey = (text) =>
    shown !== value && /\d$/.test(text) && text.slice(0, -1).replaceAll(':', '') === value;

  // The colons drawn between bare digits were never typed, so they are kept out of the value.
  function change(text) {
    if (text.startsWith(shown)) onChange(value + text.slice(shown.length));
    else if (text === shown.slice(0, -1)) onChange(value.slice(0, -1));
    else if (isQuickKey(text)) onChange(text.replaceAll(':', ''));
    else onChange(text);
  }

  function tidy() {
    const { value: seconds } = readDuration(value);
    if (seconds && formatDuration(seconds) !== shown) onChange(formatDuration(seconds));
    onBlur?.();
  }

  return (
    <Cell
      inputMode="numeric"
      placeholder="–:––"
      value={shown}
      onChange={change}
      onBlur={tidy}
      {...cell}
    />
  );
}
