// A race or full simulation while it is being edited: a total and 16 splits, as the text typed.
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import sum from 'lodash/sum.js';
import { DIVISIONS, METRICS, STATION_CODES } from '../../data/race.js';
import { PURPOSES } from '../../data/vocabulary.js';
import { durationText, readDuration } from '../../utils/durations.js';
import { newItem } from '../items/items.js';
import { BUILT_IN_LIBRARY } from '../library/library.js';
import { totalProblem } from '../race/resultReview.js';
import { judgeTimeText } from '../targets/setupChecks.js';
import { debriefFormFrom } from './debriefForm.js';
import { finishLog } from './logForm.js';
import { isFullRace } from './logs.js';

export const RACE_KINDS = { race: PURPOSES.race, simulation: PURPOSES.simulation };
export const TOTAL = { key: 'total', metric: 'raceTotal', label: 'Total time' };
/** The eight pairs of a run and its station. */
export const LEGS = STATION_CODES.map((code, index) => [
  { key: `run${index + 1}`, metric: 'run1k', label: `Run ${index + 1}`, raceRun: index + 1 },
  { key: code, metric: code, label: METRICS[code].short },
]);
export const SPLITS = LEGS.flat();
const TIMES = [TOTAL, ...SPLITS];

const byKey = (valueOf) => Object.fromEntries(TIMES.map((time) => [time.key, valueOf(time)]));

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

const secondsIn = (items) =>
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

export function raceFormFrom({ items, debrief, ...log }, { division }) {
  const seconds = secondsIn(items);
  return {
    log: {
      ...log,
      purpose: log.purpose === 'simulation' ? 'simulation' : 'race',
      division: log.division ?? division,
    },
    times: byKey(({ key }) => durationText(seconds[key])),
    pastedTransitionsSec: null,
    debrief: debriefFormFrom(debrief),
  };
}

/** The form's fields once a pasted result is applied. A time it lacks stays as typed. */
export function withResult({ times }, { totalSec, runsSec, stationsSec, transitionsSec }) {
  const runs = LEGS.map(([run], index) => [run.key, runsSec[index]]);
  const seconds = { total: totalSec, ...Object.fromEntries(runs), ...stationsSec };
  return {
    times: byKey(({ key }) => durationText(seconds[key]) || times[key]),
    pastedTransitionsSec: transitionsSec,
  };
}

/**
 * The `seconds` and `verdicts` of each time. With all 16 splits there is also `transitionsSec`, or
 * else the `impliedTotalSec` that pasted transitions would make.
 */
export function readRaceTimes({ times, log, pastedTransitionsSec }) {
  const seconds = byKey(({ key }) => readDuration(times[key]).value ?? null);
  const verdicts = byKey(({ key, metric }) => judgeTimeText(metric, times[key], log));
  const splits = SPLITS.map(({ key }) => seconds[key]).filter(Boolean);
  const splitsSec = sum(splits);
  const error = totalProblem({ totalSec: seconds.total, splitsSec });
  if (error && !verdicts.total?.error) verdicts.total = { error };
  const whole = splits.length === SPLITS.length;
  return {
    seconds,
    verdicts,
    splitCount: splits.length,
    transitionsSec: whole && seconds.total ? Math.max(0, seconds.total - splitsSec) : null,
    impliedTotalSec:
      whole && !seconds.total && pastedTransitionsSec ? splitsSec + pastedTransitionsSec : null,
  };
}

export function readRaceForm(form, options) {
  const { seconds, verdicts, splitCount } = readRaceTimes(form);
  const faulty = TIMES.find(({ key }) => verdicts[key]?.error);
  if (faulty) return { problem: `Check “${faulty.label}”` };
  if (!seconds.total && !splitCount) return { problem: 'Enter the total time, or some splits' };
  const items = itemsFor(seconds, form.log.division);
  return finishLog(form, { ...options, fields: { items } });
}
