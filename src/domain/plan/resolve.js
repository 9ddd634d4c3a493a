// Turns an effort into a pace and a share into a load, from what is known of the athlete.
import minBy from 'lodash/minBy.js';
import { DIVISIONS } from '../../data/race.js';
import { toStep } from '../../utils/numbers.js';
import { fromKg, toKg } from '../../utils/units.js';
import { ergPaceAt, runPaceAt } from './paces.js';
import { exerciseOf } from './volume.js';

// What gyms stock: balls come in a few sizes, and everything else in steps.
const BALLS = { kg: [2, 3, 4, 5, 6, 7, 8, 9, 10, 12], lb: [4, 6, 8, 10, 12, 14, 16, 20, 25, 30] };
const STEPS = {
  sled: { kg: 5, lb: 10 },
  barbell: { kg: 2.5, lb: 5 },
  sandbag: { kg: 2.5, lb: 5 },
};
const HAND_WEIGHT_STEP = { kg: 2, lb: 5 };
const LIGHTEST_BAR = { kg: 15, lb: 35 };

const stepOf = ({ equipment = [] }) =>
  STEPS[equipment.find((kit) => STEPS[kit])] ?? HAND_WEIGHT_STEP;

/** The smallest rise in load that this exercise's kit allows. */
export const loadStepKg = (exercise, weightUnit) => toKg(stepOf(exercise)[weightUnit], weightUnit);

/** The nearest load that a gym has. */
export function stockedLoadKg(loadKg, { exercise, weightUnit }) {
  const load = fromKg(loadKg, weightUnit);
  const step = stepOf(exercise)[weightUnit];
  const least = exercise.equipment?.includes('barbell') ? LIGHTEST_BAR[weightUnit] : step;
  const stocked = exercise.equipment?.includes('wallBall')
    ? minBy(BALLS[weightUnit], (size) => Math.abs(size - load))
    : Math.max(least, toStep(load, step));
  return toKg(stocked, weightUnit);
}

/** Race load is exact, and any other is one that a gym has. Null when its base is unknown. */
export function loadAt({ of, share }, { exercise, facts, units }) {
  const baseKg =
    of === 'race'
      ? DIVISIONS[facts.division]?.loadsKg[exercise.id]
      : facts.oneRepMaxKg?.[exercise.id];
  if (!baseKg) return null;
  if (of === 'race' && share === 1) return baseKg;
  return stockedLoadKg(baseKg * share, { exercise, weightUnit: units.weightUnit });
}

function paceAt(effort, { exercise, facts, date }) {
  if (exercise.erg) return ergPaceAt(effort, facts.stationSec?.[exercise.id]);
  return exercise.category === 'run' ? runPaceAt(effort, { ...facts, date }) : null;
}

function resolveFigures(figures, context) {
  const paceSecPerKm = figures.effort && paceAt(figures.effort, context);
  const loadKg = figures.loadShare && loadAt(figures.loadShare, context);
  return { ...figures, ...(paceSecPerKm && { paceSecPerKm }), ...(loadKg && { loadKg }) };
}

/**
 * The item with a pace for each `effort` and a load for each `loadShare`, in its differing sets
 * too. A figure that the facts cannot give stays as it is. `facts` are those of `athleteFacts`,
 * and the session's `date` moves race pace towards the goal's.
 */
export function resolveItem(item, { library, ...athlete }) {
  if (item.typed) return item;
  const context = { ...athlete, exercise: exerciseOf(item, library) };
  const each = item.each?.map((row) => resolveFigures(row, context));
  return { ...resolveFigures(item, context), ...(each && { each }) };
}
