// A block's work as `members` of { work, exercise, item }, with the amounts that its format gives.
import { formatSpan } from '../../../utils/durations.js';
import { LIMITS } from '../../records/limits.js';
import { choice } from '../refusal.js';
import { isSteady } from '../speeds.js';
import { readItem } from './item.js';
import { worksOf } from './layout.js';
import { noteHeader, withLengths } from './lengths.js';
import { extendNote } from './notes.js';
import { fits, spanOf, typedOf } from './shapes.js';
import { hasAmount, isBookend, lacksAmount, tokensIn } from './works.js';

const USUAL_AMOUNTS = {
  reps: ['10 reps', '20 reps', 'max reps'],
  load: ['5 reps', '10 reps', 'max reps'],
  time: ['30 s', '1 min', '5 min'],
  distance: ['20 m', '50 m', '100 m'],
  steady: ['250 m', '500 m', '1 km'],
};

/** "21-15-9 thrusters and pull-ups", and lines that each open with a ladder, are done in turn. */
function withLadder(block, { alternates }) {
  const { format } = block;
  const works = worksOf(block);
  const hasRounds =
    alternates || block.entries.some(({ type, scope }) => type === 'rest' && scope === 'rounds');
  const ladders = works.map((work) =>
    tokensIn(work).find(({ steps }, place) => steps && (hasRounds || place === 0)),
  );
  if (format.ladder || format.rounds || works.length < 2 || !ladders[0]) return format;
  if (works.slice(1).every((work) => !hasAmount(work))) return { ...format, ladder: [ladders[0]] };
  const { length } = ladders[0].steps;
  const fitsIn = (work, index) =>
    ladders[index]
      ? ladders[index].steps.length === length
      : fits(tokensIn(work), 'scope') ||
        (index > 1 && index === works.length - 1 && !fits(tokensIn(work), 'times|easy'));
  return works.every(fitsIn) ? { ...format, ladder: [ladders[0]] } : format;
}

function withGivenAmount(
  work,
  { ladder: usual, workSec, amount },
  { header, headers, shared = [] },
) {
  const ladder = work.ladder ?? usual;
  const top = headers.find(({ format }) => format.workSec)?.range?.to;
  const given =
    ladder?.map((token) => ({ ...token, shared: true })) ??
    (amount && [amount]) ??
    (workSec && [
      { ...spanOf([header]), type: 'time', sec: workSec, upTo: top && { type: 'time', sec: top } },
    ]);
  const [first, ...others] = work.parts;
  const takes = given && lacksAmount(work) && !(ladder && fits(first.tokens, 'max'));
  const parts = [takes ? { ...first, tokens: [...given, ...first.tokens] } : first, ...others];
  const isNew = ({ tokens }) =>
    ![tokens, tokensIn(work)].every((said) => fits(said, 'easy|effort'));
  return { ...work, source: work, takes, parts: [...parts, ...shared.filter(isNew)] };
}

const hasFigures = ({ reps, distanceM, durationSec, calories, max }) =>
  Boolean(reps || distanceM || durationSec || calories || max);

/** Asks about each exercise that is left with nothing to do. */
export function askAmounts(members, report) {
  for (const { work, exercise, item, doubted } of members) {
    if (
      doubted ||
      work.printed ||
      work.needsNoAmount ||
      work.line.tokens.slice(0, 2).some(isBookend) ||
      hasFigures(item) ||
      item.sets > 1 ||
      tokensIn(work).some(({ text }) => /^(technique|practice|drills)$/.test(text)) ||
      exercise.category === 'mobility' ||
      exercise.id === 'strides'
    )
      continue;
    const name = spanOf(work.parts[0].tokens);
    const amounts =
      USUAL_AMOUNTS[
        isSteady(exercise) && exercise.measure === 'distance' ? 'steady' : exercise.measure
      ];
    report.doubt(
      work.line,
      `${exercise.name} has no amount. How much?`,
      amounts.map((amount) => choice(amount, name, `${typedOf(name)} ${amount}`)),
    );
  }
}

function doubtUnusedLadders({ format, ladders = [] }, works, report) {
  const used = works.filter(({ takes }) => takes).map((work) => work.ladder ?? format.ladder);
  for (const ladder of [format.ladder, ...ladders]) {
    if (ladder && !used.includes(ladder))
      report.doubt(ladder[0].line, 'Which exercises is this ladder for? List them with no amounts');
  }
}

export function withMembers(written, context) {
  const block = withLengths(written, context);
  const format = withLadder(block, context.implied);
  const steps = format.ladder?.[0].steps.length;
  const roundCount = steps ?? format.result?.rounds ?? format.plannedRounds ?? format.rounds;
  const isStorable = Number.isInteger(roundCount) && roundCount >= 1 && roundCount <= LIMITS.rounds;
  const works = worksOf(block).map((work) => withGivenAmount(work, format, block));
  const members = works
    .map((work) =>
      readItem(work, {
        ...context,
        inGroup: Boolean(block.header),
        roundCount: isStorable && (format.kind !== 'amrap' || !format.rounds) ? roundCount : 1,
      }),
    )
    .filter(Boolean);
  doubtUnusedLadders(block, works, context.report);
  if (format.workSec && (format.ladder || !works.every(({ takes }) => takes)))
    noteHeader(block, 'workSec', context.report);
  for (const { work, item } of format.workSec ? members : []) {
    if (!work.takes && !item.durationSec)
      extendNote(item, `for up to ${formatSpan(format.workSec)}`);
  }
  for (const { work, item } of members) {
    const fillsTime =
      (format.kind === 'amrap' && members.length === 1) ||
      work.line.tokens.some((token) => token.fillsTime);
    if (fillsTime && item.easy) work.needsNoAmount = true;
    else if (fillsTime && !work.printed && !hasFigures(item)) item.max = true;
    if (format.offSec) item.restSec ??= format.offSec;
    if (format.sets && !format.rounds) item.sets ??= format.sets;
  }
  return { ...block, format, members };
}
