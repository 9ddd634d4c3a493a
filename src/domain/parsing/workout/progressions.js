// "Add 5 reps each round" turns the amounts of the list above it into ladders.
import takeRightWhile from 'lodash/takeRightWhile.js';
import times from 'lodash/times.js';
import { LIMITS } from '../../records/limits.js';
import { isSingle, sizeOf } from './series.js';
import { allOf, FIGURE, firstOf, fits, is, spanOf } from './shapes.js';
import { idsIn, isWork, tokensIn } from './works.js';

const CHANGE =
  /^[^\d]*?(?:\b(add|increas|go(?:ing)? up)|(\+)|\b(?:decreas|reduc|drop|subtract)).*(each|every|per) round\W*$/;
const AMOUNT = '(number|reps|calories|distance)';
// An AMRAP's ladder has no end, so its first rounds are given.
const ROUNDS_SHOWN = 5;

/** Each amount of `works` that the line changes, with how much it changes `by`. */
function changesOf({ tokens }, works) {
  return allOf(tokens, AMOUNT).map((step) => {
    const next = tokens.slice(tokens.indexOf(step) + 1);
    const named = firstOf(next, 'exercise') ?? firstOf(tokens, 'exercise');
    const amounts = works
      .filter((work) => !named || idsIn(work).includes(named.exerciseId))
      .map((work) => firstOf(tokensIn(work), AMOUNT))
      .filter((amount) => is(amount, is(step, 'number|reps') ? 'number|reps|calories' : step.type));
    return { amounts, by: sizeOf(step), isPlain: [step, ...amounts].every(isSingle) };
  });
}

export function withProgressions(statements) {
  const place = statements.findIndex(({ line }) => CHANGE.test(line.text));
  const listed = takeRightWhile(statements.slice(0, Math.max(place, 0)), ({ format }) => !format);
  const header = statements[place - listed.length - 1];
  if (place < 0 || !header) return statements;
  const { line } = statements[place];
  const works = listed.filter(isWork);
  const changes = changesOf(line, works);
  const { kind, rounds = kind === 'amrap' && ROUNDS_SHOWN } = header.format;
  if (
    !(rounds > 1 && rounds <= LIMITS.rounds) ||
    changes.length === 0 ||
    changes.length < allOf(line.tokens, FIGURE).length ||
    changes.some(({ amounts, isPlain }) => !isPlain || amounts.length === 0) ||
    works.some((work) => fits(tokensIn(work), 'number times|sets'))
  )
    return statements;
  const sign = CHANGE.exec(line.text).slice(1, 3).some(Boolean) ? 1 : -1;
  for (const { amounts, by } of changes) {
    for (const amount of amounts) {
      const field = amount.distanceM ? 'distanceM' : 'count';
      amount.steps = times(rounds, (round) => ({
        ...amount,
        [field]: amount[field] + sign * by * round,
      }));
    }
  }
  if (kind === 'amrap') header.format.plannedRounds = rounds;
  const remark = { type: 'remark', line, tokens: [spanOf(line.tokens)] };
  return statements.map((each) => (each.line === line ? remark : each));
}
