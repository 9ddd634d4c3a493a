// Which logged items are the race's own efforts, and so count for the scoreboard.
import mapValues from 'lodash/mapValues.js';
import { DIVISIONS, METRIC_CODES, METRICS } from '../../data/race.js';
import { formatDuration } from '../../utils/durations.js';
import { weakMemo } from '../../utils/weakMemo.js';
import { completeEffort } from '../items/items.js';
import { setsOf } from '../items/sets.js';
import { SPLIT_METRICS, timesInRace } from '../race/curves.js';
import { meanLapSec } from '../race/laps.js';
import { isPossibleTime, judgeTime } from '../race/plausibility.js';
import {
  comparesAcross,
  describeLoad,
  describeWork,
  isTeamStation,
  RACE_LOAD_SHARE,
  raceDayEquivalent,
} from '../race/standards.js';

const DISTANCE_TOLERANCE = 0.01;
// Stored values have two decimals, and one exactly on a limit is inside it.
const ROUNDING = 0.001;

const METRIC_OF_EXERCISE = new Map(METRIC_CODES.map((code) => [METRICS[code].exerciseId, code]));

/** The metric that an exercise's times can set, or null. */
export const metricOfExercise = (exerciseId) => METRIC_OF_EXERCISE.get(exerciseId) ?? null;

export const isRaceTotal = (item) => metricOfExercise(item?.exerciseId) === 'raceTotal';
export const isRacePurpose = (purpose) => purpose === 'race' || purpose === 'simulation';

/** Done in race conditions, whole or in part, so its times are race-day ones in its division. */
export const isRaceLog = ({ purpose, items }) => isRacePurpose(purpose) || items.some(isRaceTotal);

function kindOf(metric, { log, division, inRace }) {
  if (inRace) return 'raceDay';
  if (isTeamStation(metric, division)) return 'solo';
  return log.type === 'compromisedRun' ? 'raceDay' : 'fresh';
}

function isRaceWork(metric, { reps, distanceM }) {
  const standard = METRICS[metric];
  if (standard.reps) return reps === standard.reps;
  if (!standard.distanceM) return true;
  const allowedM = standard.distanceM * DISTANCE_TOLERANCE + ROUNDING;
  return Math.abs(distanceM - standard.distanceM) <= allowedM;
}

function isLight({ loadKg }, { metric, division }) {
  const raceLoadKg = DIVISIONS[division].loadsKg[metric] ?? 0;
  return (loadKg ?? raceLoadKg) < raceLoadKg * RACE_LOAD_SHARE - ROUNDING;
}

function flawOf(item, { metric, kind, sec, distanceM, log, division }) {
  if (item.easy) return 'easy';
  if (!isRaceWork(metric, { reps: item.reps, distanceM })) return 'work';
  if (log.division && !comparesAcross({ metric, kind }, { from: log.division, to: division })) {
    return 'division';
  }
  if (isLight(item, { metric, division })) return 'load';
  if (!sec) return 'untimed';
  return isPossibleTime(metric, sec) ? null : 'impossible';
}

/** For each item, null or { metric, kind, sec, flaw }. A race's runs all carry their mean. */
function assessItems(log, division) {
  const inRace = isRaceLog(log);
  const efforts = log.items.map((item) => {
    const metric = metricOfExercise(item.exerciseId);
    if (!metric) return null;
    const { distanceM, durationSec } = completeEffort(item);
    const sec = durationSec ? Math.round(durationSec) : null;
    const kind = kindOf(metric, { log, division, inRace });
    const flaw = flawOf(item, { metric, kind, sec, distanceM, log, division });
    return { metric, kind, sec, flaw };
  });
  if (!inRace) return efforts;

  const isLap = (effort) => effort?.metric === 'run1k' && !effort.flaw;
  const sec = meanLapSec(
    efforts.flatMap((effort, i) =>
      isLap(effort)
        ? { sec: effort.sec, count: setsOf(log).filter(({ item }) => item === log.items[i]).length }
        : [],
    ),
  );
  const asOneRun = sec ? { sec } : { flaw: 'loneLap' };
  return efforts.map((effort) => (isLap(effort) ? { ...effort, ...asOneRun } : effort));
}

/** Whether a planned session is the race, or a simulation of all of it, and so has a race time. */
export function plansWholeRace(session, division) {
  const { purpose, items } = session;
  if (purpose !== 'simulation') return purpose === 'race';
  const isWhole = (metric) => {
    const own = setsOf(session).filter(
      (item) => !item.easy && metricOfExercise(item.exerciseId) === metric,
    );
    const full = own.filter(
      (item) => isRaceWork(metric, item) && !isLight(item, { metric, division }),
    );
    return full.length === timesInRace(metric);
  };
  return isRaceTotal(items[0]) || SPLIT_METRICS.every(isWhole);
}

const REASONS = {
  easy: () => 'Training only: marked easy',
  work: ({ metric }) => `Training only: the race asks for ${describeWork(metric)} in one go`,
  division: ({ log }) => `Set in ${DIVISIONS[log.division].label}, so it doesn’t compare`,
  load: ({ metric, division, units }) =>
    `Training only: the race load is ${describeLoad(metric, { division, ...units })}`,
  untimed: () => 'Needs a time to count for your scoreboard',
  impossible: ({ metric, sec, division }) => judgeTime(metric, sec, { division }).error,
  loneLap: ({ sec }) =>
    `A race counts as the mean of its runs, not one lap of ${formatDuration(sec)}`,
};

/**
 * For each item, null when it has no metric, else { metric, counts, reason, kind, sec }.
 * `kind` is 'fresh', 'raceDay' or 'solo'; `reason` says why an item does not count.
 */
export function judgeItems(log, { division, units }) {
  return assessItems(log, division).map((effort) => {
    if (!effort) return null;
    const { flaw, ...facts } = effort;
    const reason = flaw && REASONS[flaw]({ ...facts, log, division, units });
    return { ...facts, counts: !flaw, reason };
  });
}

function fastestEfforts(log, division) {
  const fastest = new Map();
  for (const effort of assessItems(log, division)) {
    if (!effort || effort.flaw || fastest.get(effort.metric)?.sec <= effort.sec) continue;
    const { metric, kind, sec } = effort;
    const raceDaySec = raceDayEquivalent(metric, effort);
    fastest.set(metric, { metric, kind, sec, raceDaySec, logId: log.id, date: log.date });
  }
  return [...fastest.values()];
}

// A stored log never changes in place, so a save costs one log's work however long the history is.
const effortsIn = mapValues(DIVISIONS, (_, division) =>
  weakMemo((log) => fastestEfforts(log, division)),
);

/** A log's counting efforts, each as { metric, kind, sec, raceDaySec, logId, date }. */
export const countingEfforts = (log, division) => effortsIn[division](log);
