// "1km run + station" leaves an exercise unnamed, which a list below may give for each round.
import takeWhile from 'lodash/takeWhile.js';
import { isFigure } from './prose.js';
import { fits } from './shapes.js';
import { isWork, lacksAmount } from './works.js';

export const isPlaceholder = ({ type, tokens }) =>
  type === 'doubt' &&
  fits(tokens, 'vague') &&
  tokens.filter(isFigure).every(({ text }) => text === '1');

export const isTurn = ({ label }) => label?.type === 'turn';

/** The placeholder that "Round 1: ski" and the like go on to name. */
export function filledPlaceholder(statements) {
  return statements.slice(0, Math.max(statements.findIndex(isTurn), 0)).findLast(isPlaceholder);
}

/** "25 reps*" is the amount of each round's exercise, and "Rounds 5-8: repeat" goes round them again. */
function withSharedAmount(statements) {
  const start = statements.findIndex(isTurn);
  const amount = statements
    .slice(0, Math.max(start, 0))
    .find((each) => isWork(each) && fits(each.line.tokens, '^ reps $'));
  return statements.map((each, index) => {
    if (each === amount)
      return { ...each, type: 'doubt', tokens: [{ ...each.line.tokens[0], type: 'vague' }] };
    if (!isTurn(statements[index - 1] ?? {})) return each;
    if (amount && isWork(each) && lacksAmount(each))
      each.parts.push({ ...amount.parts[0], isLabel: true });
    return each.type === 'doubt' && fits(each.tokens, '^ repeat $')
      ? { ...each, type: 'remark', tokens: each.line.tokens }
      : each;
  });
}

/** "Set 1" above a header of its own is a part, and not one of its rounds. */
const asPartHeading = (each, index, all) =>
  isTurn(each) && each.label.text.startsWith('set') && all[index + 1]?.format
    ? { type: 'heading', line: each.line, tokens: [{ ...each.label, type: 'section' }] }
    : each;

/** A list with one exercise for each round gets those labels. */
export function withTurns(written) {
  const statements = withSharedAmount(written.map(asPartHeading));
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
