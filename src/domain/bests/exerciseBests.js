// An athlete's best single sets of one exercise, and how each has moved.
import sortBy from 'lodash/sortBy.js';
import { formatDuration } from '../../utils/durations.js';
import { formatNumber, toStep } from '../../utils/numbers.js';
import { fromKg, fromMetres } from '../../utils/units.js';
import { distanceUnitOf } from '../items/describe.js';
import { isTimedWork } from '../items/items.js';
import { effortsOfExercise } from '../items/sets.js';
import { timesByWork } from './fastest.js';
import { estimateOneRepMax } from './oneRepMax.js';
import { assistOf } from './topSet.js';

export const ONE_REP_MAX = 'Estimated 1RM';
const TIME = { lowerIsBetter: true, format: formatDuration };

/** Each way to be good at the exercise, as { label, marks, format }, with amounts in the athlete's units. */
function measuresOf(exercise, { sets, ...athlete }) {
  const { units } = athlete;
  const { weightUnit } = units;
  const measure = (label, amountOf, look) => ({
    label,
    format: formatNumber,
    marks: sets
      .filter((set) => Number.isFinite(amountOf(set)))
      .map((set) => ({ amount: amountOf(set), date: set.date, logId: set.logId, set })),
    ...look,
  });
  const inUnit = (unit) => ({ format: (amount) => `${formatNumber(amount)} ${unit}` });
  const weight = (kg) => (Number.isFinite(kg) ? fromKg(kg, weightUnit) : null);
  const farthestM = sets.reduce((most, set) => Math.max(most, set.distanceM ?? 0), 0);
  const far = distanceUnitOf(exercise, { distanceM: farthestM, units });
  const ownTime = (set) => (isTimedWork(set) ? set.durationSec : null);
  const oneRepMax = (set) => estimateOneRepMax(set) && toStep(weight(estimateOneRepMax(set)), 0.5);

  // An athlete's own exercise that is only timed is a workout to get through.
  const isWorkout = !exercise.builtIn && !exercise.hold && exercise.category !== 'mobility';
  const isHelped = exercise.assisted || sets.every((set) => set.assistKg);
  const leastHelp = measure('Least assistance', (set) => weight(assistOf(set, exercise)), {
    ...inUnit(weightUnit),
    lowerIsBetter: true,
  });
  return [
    exercise.hold && measure('Longest', ownTime, { format: formatDuration }),
    ...timesByWork(exercise, { sets: exercise.hold ? [] : sets, ...athlete }).map((times) => ({
      ...times,
      ...TIME,
    })),
    isWorkout && measure('Fastest', ownTime, TIME),
    isHelped && leastHelp,
    !isHelped && measure('Heaviest', (set) => weight(set.loadKg || null), inUnit(weightUnit)),
    !isHelped && exercise.measure === 'load' && measure(ONE_REP_MAX, oneRepMax, inUnit(weightUnit)),
    measure('Most reps', (set) => (set.assistKg && !isHelped ? null : set.reps)),
    measure('Farthest', (set) => set.distanceM && fromMetres(set.distanceM, far), inUnit(far)),
    measure('Most calories', (set) => set.calories),
  ].filter((each) => each?.marks?.length > 0);
}

/**
 * Each best as { label, value, date }, dated when first reached, with each of its `days`, oldest first,
 * as { date, logId, amount, set }, and the `format` of an amount. Warm-up sets are left out, and so are
 * those that only repeat an item's first.
 */
export function bestsOf(exercise, { logs, ...athlete }) {
  const sets = logs.flatMap((log) =>
    effortsOfExercise(log, exercise.id)
      .filter(({ warmUp, index, item }) => !warmUp && (index === 0 || item.each))
      .map((set) => ({ date: log.date, logId: log.id, ...set })),
  );
  return measuresOf(exercise, { sets, logs, ...athlete }).map(
    ({ label, marks, format, lowerIsBetter }) => {
      const better = (best, mark) =>
        !best || (lowerIsBetter ? mark.amount < best.amount : mark.amount > best.amount)
          ? mark
          : best;
      const byDay = new Map();
      for (const mark of marks) byDay.set(mark.date, better(byDay.get(mark.date), mark));
      const days = sortBy([...byDay.values()], 'date');
      const { amount, date } = days.reduce(better);
      return { label, value: format(amount), date, days, format };
    },
  );
}
