// Which logged items are the race's own efforts, and so count for the scoreboard.
import map from 'lodash/map.js';
import mapValues from 'lodash/mapValues.js';
import minBy from 'lodash/minBy.js';
import { DIVISIONS, METRIC_CODES, METRICS } from '../../data/race.js';
import { formatDuration } from '../../utils/durations.js';
import { weakMemo } from '../../utils/weakMemo.js';
import { completeEffort, groupOf } from '../items/items.js';
import { effortsOfExercise, setsOf } from '../items/sets.js';
import { SPLIT_METRICS, timesInRace } from '../race/curves.js';
import { estimatedEffort, estimateSec } from '../race/estimates.js';
import { meanLapSec } from '../race/laps.js';
import { isPossibleTime, judgeTime } from '../race/plausibility.js';
import {
  countsAcross,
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

/** A blank load is that of the division the work was done in. */
function isLight({ loadKg }, { metric, division, doneIn }) {
  const loadIn = (each) => DIVISIONS[each].loadsKg[metric] ?? 0;
  return (loadKg ?? loadIn(doneIn ?? division)) < loadIn(division) * RACE_LOAD_SHARE - ROUNDING;
}

/** Why a set says nothing about race day, whatever its length. */
function conditionFlaw(set, { metric, log, division, inRace }) {
  if (set.easy || set.warmUp) return 'easy';
  const doneIn = log.division ?? division;
  if (inRace && DIVISIONS[doneIn].doubles !== DIVISIONS[division].doubles) return 'division';
  if (metric === 'raceTotal') {
    return countsAcross({ metric }, { from: doneIn, to: division }) ? null : 'division';
  }
  if (!isLight(set, { metric, division, doneIn })) return null;
  return isLight(set, { metric, division: doneIn }) ? 'load' : 'division';
}

function timeFlaw(metric, { sec, isWhole }) {
  if (!isWhole) return 'work';
  if (!sec) return 'untimed';
  return isPossibleTime(metric, sec) ? null : 'impossible';
}

/** `estimateSec` is what a sound set of another length suggests for the race's own. */
function assessSet(set, context) {
  const { metric } = context;
  const { distanceM, durationSec } = completeEffort(set);
  const sec = durationSec ? Math.round(durationSec) : null;
  const amount = METRICS[metric].reps ? set.reps : distanceM;
  const isWhole = isRaceWork(metric, { reps: set.reps, distanceM });
  const unfit = conditionFlaw(set, context);
  const scaled = !unfit && !isWhole && sec && amount && estimateSec(metric, { sec, amount });
  return {
    metric,
    kind: kindOf(metric, context),
    sec,
    amount,
    flaw: unfit ?? timeFlaw(metric, { sec, isWhole }),
    estimateSec: scaled && isPossibleTime(metric, scaled) ? scaled : null,
  };
}

const isLap = ({ metric, flaw }) => metric === 'run1k' && !flaw;

// Start-up reads every log, and one of several equal sets says it all, unless they are a race's laps.
function standsForItsSets(item, { metric, log, inRace }) {
  if (item.each || item.unbroken) return false;
  if (inRace && metric === 'run1k') return !item.groupId && !(item.sets > 1);
  return !item.groupId || !groupOf(item, log)?.result;
}

/** For each item, its sets as `assessSet` finds them. A race's runs all carry their mean. */
function assessItems(items, { log, division }) {
  const inRace = isRaceLog(log);
  const assessed = items.map((item) => {
    const metric = metricOfExercise(item.exerciseId);
    if (!metric) return [];
    const context = { metric, log, division, inRace };
    if (standsForItsSets(item, context)) return [assessSet(item, context)];
    return effortsOfExercise(log, item.exerciseId)
      .filter((set) => set.item === item)
      .map((set) => assessSet(set, context));
  });
  if (!inRace) return assessed;

  const laps = assessed.flat().filter(isLap);
  const sec = meanLapSec(map(laps, 'sec'));
  for (const lap of laps) Object.assign(lap, sec ? { sec } : { flaw: 'loneLap' });
  return assessed;
}

const fastestCounting = (sets) => minBy(sets, ({ flaw, sec }) => (flaw ? null : sec));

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
  work: (set) =>
    `${set.estimateSec && !isTeamStation(set.metric, set.division) ? 'Estimate' : 'Training'} only: the race asks for ${describeWork(set.metric)} in one go`,
  division: ({ log }) => `Set in ${DIVISIONS[log.division].label}, so it doesn’t compare`,
  load: ({ metric, division, units }) =>
    `Training only: the race load is ${describeLoad(metric, { division, ...units })}`,
  untimed: () => 'Needs a time to count for your scoreboard',
  impossible: ({ metric, sec, division }) => judgeTime(metric, sec, { division }).error,
  loneLap: ({ sec }) =>
    `A race counts as the mean of its runs, not one lap of ${formatDuration(sec)}`,
};

/**
 * For each item, null when it has no metric, else its best set as { metric, counts, flaw, reason,
 * kind, sec }. `kind` is 'fresh', 'raceDay' or 'solo'; `reason` says why an item does not count.
 */
export function judgeItems(log, { division, units }) {
  return assessItems(log.items, { log, division }).map((sets) => {
    const best = fastestCounting(sets) ?? minBy(sets, 'estimateSec') ?? sets.at(-1);
    if (!best) return null;
    const { metric, kind, sec, flaw } = best;
    const reason = flaw && REASONS[flaw]({ ...best, log, division, units });
    return { metric, kind, sec, flaw, counts: !flaw, reason };
  });
}

const mayCount = ({ exerciseId, easy, durationSec, paceSecPerKm, each }) =>
  !easy && (durationSec || paceSecPerKm || each) && METRIC_OF_EXERCISE.has(exerciseId);

const NO_EFFORTS = { counting: [], estimates: [] };

function readEfforts(log, division) {
  const items = log.items.filter(mayCount);
  if (items.length === 0) return NO_EFFORTS;
  const whole = {};
  const scaled = {};
  for (const set of assessItems(items, { log, division }).flat()) {
    const { metric, flaw, sec, estimateSec: estimate } = set;
    if (!flaw && !(whole[metric]?.sec <= sec)) whole[metric] = set;
    // Part of a station may be one partner's turn, which says nothing of the pair's time.
    if (estimate && !(scaled[metric]?.estimateSec <= estimate) && !isTeamStation(metric, division))
      scaled[metric] = set;
  }
  const { id: logId, date, purpose } = log;
  return {
    counting: Object.values(whole).map((set) => {
      const { metric, kind, sec } = set;
      return {
        metric,
        kind,
        sec,
        raceDaySec: raceDayEquivalent(metric, set),
        logId,
        date,
        purpose,
      };
    }),
    estimates: Object.values(scaled).map((set) => {
      return { logId, date, purpose, ...estimatedEffort(set.metric, set) };
    }),
  };
}

// A stored log never changes in place, so a save costs one log's work however long the history is.
const effortsIn = mapValues(DIVISIONS, (_, division) =>
  weakMemo((log) => readEfforts(log, division)),
);

/** A log's counting efforts, each as { metric, kind, sec, raceDaySec, logId, date, purpose }. */
export const countingEfforts = (log, division) => effortsIn[division](log).counting;

/** The same for its best efforts over another `amount` of metres or reps, which never count. */
export const estimatedEfforts = (log, division) => effortsIn[division](log).estimates;
