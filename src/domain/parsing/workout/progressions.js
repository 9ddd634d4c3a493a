// "Add 5 reps each round" turns amounts into ladders: those on its line, or else of the list above.
import takeRightWhile from 'lodash/takeRightWhile.js';
import times from 'lodash/times.js';
import uniq from 'lodash/uniq.js';
import { LIMITS } from '../../records/limits.js';
import { isSingle, sizeOf } from './series.js';
import { allOf, FIGURE, firstOf, fits, is, spanOf } from './shapes.js';
import { idsIn, isWarmUp, isWork, tokensIn } from './works.js';

const CHANGE =
  /(?:\b(add|increas|go(?:ing)? up)|(?<=(?<![^])\W*|\()(\+)|\b(?:decreas|reduc|drop|subtract)).*(each|every|per) (round|min(ute)?)\W*$/;
// An AMRAP's ladder has no end, so its first rounds are given.
const ROUNDS_SHOWN = 5;

/** Each figure of `works` that the words change, with how much it changes `by`. */
function changesOf(words, works) {
  return allOf(words, FIGURE).map((step) => {
    const named =
      firstOf(words.slice(words.indexOf(step)), 'exercise') ?? firstOf(words, 'exercise');
    const shape = is(step, 'number|reps') ? 'number|reps|calories' : step.type;
    const figures = works
      .filter((work) => !named || idsIn(work).includes(named.exerciseId))
      .flatMap((work) =>
        allOf(tokensIn(work), shape)
          .filter((each) => !words.includes(each))
          .slice(0, 1),
      );
    const isPlain =
      is(step, 'number|reps|calories|distance|load') && [step, ...figures].every(isSingle);
    return { figures, by: sizeOf(step), fits: isPlain && (figures.length > 0 || is(step, 'load')) };
  });
}

function withProgression(statements, line) {
  const { index, 1: adds, 2: plus } = CHANGE.exec(line.text);
  const words = line.tokens.filter(({ start }) => start >= line.spans[index].start);
  const isOwn = (each) =>
    each.line === line &&
    isWork(each) &&
    tokensIn(each)[0].start < words[0]?.start &&
    idsIn(each).length > 0;
  const place = statements.findIndex((each) => each.line === line && !each.format);
  const listed = takeRightWhile(statements.slice(0, place), ({ format }) => !format);
  const { format } = statements[place - listed.length - 1] ?? {};
  const works = statements.some(isOwn) ? statements.filter(isOwn).slice(-1) : listed.filter(isWork);
  const changes = changesOf(words, works);
  const intervals = listed.filter(isWork).length < 2 && format?.totalSec / format?.intervalSec;
  const rounds = format?.kind === 'amrap' ? ROUNDS_SHOWN : (format?.rounds ?? intervals);
  if (
    !(rounds > 1 && rounds <= LIMITS.rounds) ||
    changes.length === 0 ||
    !changes.every((change) => change.fits) ||
    fits(words, 'format|rest') ||
    works.some((work) => fits(tokensIn(work), 'number times|sets'))
  )
    return statements;
  for (const { figures, by } of changes) {
    for (const figure of figures) {
      const field = ['count', 'distanceM', 'loadKg'].find((each) => figure[each]);
      const step = adds || plus ? by : -by;
      figure.steps = times(rounds, (round) => ({
        ...figure,
        [field]: figure[field] + step * round,
      }));
    }
  }
  if (format.kind === 'amrap' || !format.rounds) format.plannedRounds = rounds;
  for (const work of works)
    work.parts = work.parts.filter(({ tokens }) => !words.includes(tokens[0]));
  const remark = { type: 'remark', line, tokens: [spanOf(line.tokens)] };
  return statements.flatMap((each) =>
    each.line === line && !each.format ? [...(isOwn(each) ? [each] : []), remark] : each,
  );
}

const REVERSED = /^(repeat |do it |go )?(all |again )?(in reverse( order)?|(the )?reverse order)$/;

/** "Then in reverse order" writes out the list above it again, last first. */
export const withReversals = (statements) =>
  statements.flatMap((each, index) => {
    if (each.type !== 'doubt' || !REVERSED.test(spanOf(each.tokens).text)) return each;
    const above = takeRightWhile(statements.slice(0, index), ({ type }) => type !== 'heading');
    const isOnce = above.every(({ format }) => !format || Object.keys(format).join() === 'kind');
    const works = above.filter((work) => isWork(work) && !isWarmUp(work));
    return isOnce && works.length > 1
      ? [{ ...each, type: 'remark' }, ...works.reverse().map((work) => ({ ...work }))]
      : each;
  });

export const withProgressions = (statements) =>
  uniq(statements.map(({ line }) => line))
    .filter(({ text }) => CHANGE.test(text))
    .reduce(withProgression, statements);
