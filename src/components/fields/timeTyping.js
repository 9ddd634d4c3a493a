// What an edit does to a time cell, whose colons may be typed or only drawn between bare digits.
import { fillFromRight } from '../../utils/durations.js';

const digitsOf = (text) => text.replaceAll(':', '');

/** The cell's next value, given the one it holds and the text now in its input. */
export function editTime(value, text) {
  const shown = fillFromRight(value);
  if (text.startsWith(shown)) {
    const added = text.slice(shown.length);
    // Digits after a whole time push it to the left.
    if (/^[\d:]+:\d{3,}$/.test(text)) return digitsOf(text);
    return added.length > 1 ? text : value + added;
  }
  if (text === shown.slice(0, -1)) return value.slice(0, -1);
  // A number pad cannot put a colon back, and without one 1:25:00 would read as 125 minutes.
  if (digitsOf(text) === digitsOf(shown) && text.length < shown.length) return value;
  // On a phone, a key can land before the colons have moved for the one before it.
  const isQuickKey = shown !== value && /\d$/.test(text) && digitsOf(text.slice(0, -1)) === value;
  return isQuickKey ? digitsOf(text) : text;
}
