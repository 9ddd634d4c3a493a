// Lines as the app prints them, such as "Row · 4 × 500 m · 1:52", which mean exactly what they say.
import takeWhile from 'lodash/takeWhile.js';
import { fits } from './shapes.js';

const isSetLine = ({ tokens }) => fits(tokens, '^ turn dot');

function dottedParts([, ...tokens], fields) {
  const parts = [];
  for (const token of tokens) {
    if (token.type === 'dot')
      parts.push({ opener: 'dot', tokens: [], ...(parts.length === 0 && fields) });
    else parts.at(-1).tokens.push(token);
  }
  return parts.filter((part) => part.tokens.length > 0);
}

/** The work of this line and of the "Set 1 · …" `lines` below it, or null if it is not printed. */
export function printedWork([line, ...below]) {
  const sets = takeWhile(below, isSetLine);
  const [name] = line.tokens;
  if (!fits(line.tokens, sets.length > 0 ? '^ exercise (dot|$)' : '^ exercise dot')) return null;
  const written = [
    ...dottedParts(line.tokens),
    ...sets.flatMap(({ tokens }) => dottedParts(tokens, { isSet: true })),
  ];
  const isOtherWork = ({ type, exerciseId }) =>
    ['word', 'format', 'prose', 'colon'].includes(type) || (exerciseId && exerciseId !== 'warmUp');
  if (written.some(({ tokens }) => tokens.some(isOtherWork))) return null;
  const isNote = ({ tokens }) => fits(tokens, '^ note');
  return {
    type: 'work',
    line,
    lines: [line, ...sets],
    printed: true,
    opener: 'line',
    parts: [{ opener: 'line', tokens: [name] }, ...written.filter((part) => !isNote(part))],
    remarks: written.filter(isNote).flatMap(({ tokens }) => tokens),
  };
}
