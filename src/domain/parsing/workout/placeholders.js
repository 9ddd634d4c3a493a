// "1km run + station" leaves an exercise unnamed, which a list below may give for each round.
import takeWhile from 'lodash/takeWhile.js';
import { isFigure } from './prose.js';
import { fits } from './shapes.js';
import { isWork } from './works.js';

export const isPlaceholder = ({ type, tokens }) =>
  type === 'doubt' &&
  fits(tokens, 'vague') &&
  tokens.filter(isFigure).every(({ text }) => text === '1');

export const isTurn = ({ label }) => label?.type === 'turn';

/** The placeholder that "Round 1: ski" and the like go on to name. */
export function filledPlaceholder(statements) {
  return statements.slice(0, Math.max(statements.findIndex(isTurn), 0)).findLast(isPlaceholder);
}

/** A list with one exercise for each round gets those labels. */
export function withTurns(statements) {
  const place = statements.findIndex(isPlaceholder);
  if (place < 0 || statements.some(isTurn)) return statements;
  const { rounds } =
    statements.slice(0, place).findLast(({ format }) => format?.rounds)?.format ?? {};
  const start = statements.findIndex((each, index) => index > place && isWork(each));
  const listed = takeWhile(statements.slice(start), isWork);
  if (start < 0 || listed.length !== rounds) return statements;
  return [
    ...statements.slice(0, start),
    ...listed.flatMap((work, index) => [
      {
        type: 'label',
        line: work.line,
        label: { type: 'turn', count: index + 1, line: work.line, reopens: true },
      },
      work,
    ]),
    ...statements.slice(start + rounds),
  ];
}
