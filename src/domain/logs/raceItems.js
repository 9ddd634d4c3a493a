// A race as a log's items: its total and its 16 splits.
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import { DIVISIONS, METRICS, STATION_CODES } from '../../data/race.js';
import { newItem } from '../items/items.js';
import { BUILT_IN_LIBRARY } from '../library/library.js';
import { isFullRace } from './logs.js';

export const TOTAL = { key: 'total', metric: 'raceTotal', label: 'Total time' };
/** The eight pairs of a run and its station. */
export const LEGS = STATION_CODES.map((code, index) => [
  { key: `run${index + 1}`, metric: 'run1k', label: `Run ${index + 1}`, raceRun: index + 1 },
  { key: code, metric: code, label: METRICS[code].short },
]);
export const SPLITS = LEGS.flat();
export const TIMES = [TOTAL, ...SPLITS];

export const byKey = (valueOf) =>
  Object.fromEntries(TIMES.map((time) => [time.key, valueOf(time)]));

/** An untimed item of a metric's own work, at the division's load. */
export function raceEffort(metric, division) {
  const { exerciseId, distanceM = null, reps = null } = METRICS[metric];
  const loadKg = DIVISIONS[division]?.loadsKg[metric] ?? null;
  return newItem(BUILT_IN_LIBRARY.get(exerciseId), { distanceM, reps, loadKg });
}

/** A race's items, from the `seconds` of its total and of each split that is known. */
export const itemsFor = (seconds, division) =>
  TIMES.filter((time) => time === TOTAL || seconds[time.key]).map((time) => ({
    ...raceEffort(time.metric, division),
    durationSec: seconds[time.key] ?? null,
    ...(time.raceRun && { raceRun: time.raceRun }),
  }));

export const secondsIn = (items) =>
  byKey((time) => {
    const { exerciseId } = METRICS[time.metric];
    return items.find((item) => item.exerciseId === exerciseId && item.raceRun === time.raceRun)
      ?.durationSec;
  });

/** Whether this form can show all that the log holds. Any other opens as an ordinary session. */
export function fitsRaceForm(log) {
  const figures = (items) =>
    items.map((item) => ({ ...omit(item, 'id', 'order', 'exerciseName'), sets: item.sets ?? 1 }));
  return (
    isFullRace(log) &&
    isEqual(figures(log.items), figures(itemsFor(secondsIn(log.items), log.division)))
  );
}
