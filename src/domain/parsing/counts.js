// What a number without a unit means, from where it stands and which exercise it is for.
import { toKg } from '../../utils/units.js';
import { fieldsOf } from '../library/library.js';
import { choice, quote, refuse } from './refusal.js';
import { isPaced } from './speeds.js';

const MOST_USUAL_SETS = 10;
const EMPTY_BAR = 20;
const HEAVIEST_BALL_LB = 20;

export const isCarry = (exercise) =>
  exercise.movements.includes('carrying') || /\bcarr(y|ies)$/i.test(exercise.name);

const isCountable = (exercise) =>
  fieldsOf(exercise).includes('reps') ||
  ['burpeeBroadJump', 'sandbagLunge', 'dumbbellLunge'].includes(exercise.id);

const LIKELY_UNITS = {
  reps: ['reps', 'kg', 'lb'],
  load: ['reps', 'kg', 'lb'],
  time: ['sec', 'min'],
  distance: ['metres', 'kg', 'lb'],
};

function refuseBare(number, exercise) {
  const paced = exercise.calories
    ? ['cal', 'min', 'metres']
    : isPaced(exercise) && ['min', 'km', 'miles'];
  const units = paced || LIKELY_UNITS[exercise.measure];
  refuse(
    `What is ${quote(number)}?`,
    units.map((unit) => choice(`${number.text} ${unit}`, number)),
  );
}

/** The 3 of "3 x 5", the 5 of "3 x 5 x 100kg" or the 2 of "2 x 24kg". */
function readMultiplier(number, exercise) {
  const { count, lead, before, after } = number;
  const product = { text: `${number.text} x ${after?.text ?? ''}`.trim() };
  if (after?.type === 'load') {
    if (lead === 'times' && before?.type === 'number') return { reps: count };
    if (count === 2 && isCarry(exercise)) return {};
    refuse(
      `Is ${quote(product)} sets, reps or a pair of weights? Write it like 3 x 5 at ${after.text}`,
    );
  }
  const reversed = after?.type === 'number' && count > MOST_USUAL_SETS && count > after.count;
  if ((reversed && lead !== 'dot') || lead === 'times') {
    refuse(`Which part of ${quote(product)} is the sets? Write it like 3 sets of 12`);
  }
  return { sets: count };
}

function readBareLoad(number, { exercise, units }) {
  // 135, 185 and 225 are what pound plates add up to, whichever unit the profile has.
  const soundsLikePounds = number.count >= 135 && number.count % 10 === 5;
  if (!units || number.count < EMPTY_BAR || (units.weightUnit === 'kg' && soundsLikePounds)) {
    refuseBare(number, exercise);
  }
  return { loadKg: toKg(number.count, units.weightUnit) };
}

/** A number beside an "x": sets when there is other work for it to repeat, else reps. */
function readFactor(number, { exercise, amounts }) {
  const { count, multiplies } = number;
  const partner = multiplies ? number.after : number.before;
  const besideLoad = partner?.type === 'load';
  const isWork = (amount) =>
    amount.type === 'time'
      ? amount === partner || exercise.measure !== 'reps'
      : ['number', 'reps', 'distance', 'calories'].includes(amount.type);
  const repeatsWork = amounts.some((amount) => amount !== number && isWork(amount));

  if (multiplies && (repeatsWork || besideLoad)) return readMultiplier(number, exercise);
  // A carry's "24kg x 2" is as likely two weights as two sets.
  if (repeatsWork)
    return besideLoad && isCarry(exercise) ? refuseBare(number, exercise) : { sets: count };
  return isCountable(exercise) && (besideLoad || count > MOST_USUAL_SETS)
    ? { reps: count }
    : refuse(`Is ${quote(number)} sets or reps? Say which`);
}

/** The fields that a bare number sets, given its clause's `amounts` and the `values` so far. */
export function readCount(number, context) {
  const { exercise, values } = context;
  const { count, lead, before, after } = number;
  const setsSaid = lead === 'of' ? before.before : before;
  const followsSets =
    ['sets', 'repeats'].includes(setsSaid?.type) || (lead === 'times' && before?.type === 'number');
  if (number.multiplies || (lead === 'times' && !followsSets)) return readFactor(number, context);

  // The app's own lines, parted by dots, give every distance its unit.
  if (followsSets && before.lead === 'dot') return { reps: count };
  if (isPaced(exercise) && lead !== 'at' && count >= 100 && count % 50 === 0) {
    return { distanceM: count };
  }
  if (exercise.measure === 'load' && values.reps && [null, 'at'].includes(lead)) {
    return readBareLoad(number, context);
  }
  const counted = (after?.kind === 'of' ? after.after : after)?.type === 'exercise';
  const isReps =
    followsSets ||
    counted ||
    (lead === 'for' && exercise.measure === 'load') ||
    (exercise.measure === 'reps' && (lead === null || count > HEAVIEST_BALL_LB));
  return isCountable(exercise) && isReps && lead !== 'at'
    ? { reps: count }
    : refuseBare(number, exercise);
}
