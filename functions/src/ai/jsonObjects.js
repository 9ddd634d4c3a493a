// Finds the JSON objects in a model's text as each one closes, whatever stands around them.
import { jsonrepair } from 'jsonrepair';
import attempt from 'lodash/attempt.js';
import isPlainObject from 'lodash/isPlainObject.js';

/** The object in this text, even with comments, single quotes or trailing commas, else null. */
export function readObject(text) {
  const exact = attempt(JSON.parse, text);
  const value = exact instanceof Error ? attempt(() => JSON.parse(jsonrepair(text))) : exact;
  return isPlainObject(value) ? value : null;
}

/**
 * Gives `push(text)`, which lists the objects that this piece closes, inner ones first, each as its
 * `source` and the few characters `before` it.
 */
export function createObjectFinder() {
  const starts = [];
  let text = '';
  let previous = '';
  // 'ending' is just after a quote, which may yet be an inch mark that was not escaped.
  let string = null;

  function readInString(character) {
    if (string === 'escaped') string = 'open';
    else if (character === '\\') string = 'escaped';
    else if (character === '"') string = 'ending';
    else if (character !== ' ') string = 'open';
  }

  return function push(piece) {
    const closed = [];
    const offset = text.length;
    text += piece;
    for (let at = 0; at < piece.length; at++) {
      const character = piece[at];
      if (string === 'ending' && ',:}]/\r\n'.includes(character)) string = null;
      if (string) readInString(character);
      else if (character === '"' && starts.length > 0 && '{[,:'.includes(previous)) string = 'open';
      else if (character === '{') starts.push(offset + at);
      else if (character === '}' && starts.length > 0) {
        const start = starts.pop();
        const before = text.slice(Math.max(0, start - 20), start);
        closed.push({ source: text.slice(start, offset + at + 1), before });
      }
      if (character.trim()) previous = character;
    }
    return closed;
  };
}
