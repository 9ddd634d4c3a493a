// What an athlete's baselines and logs say about race day, in the order it became true.
import mapValues from 'lodash/mapValues.js';
import min from 'lodash/min.js';
import partition from 'lodash/partition.js';
import uniqBy from 'lodash/uniqBy.js';
import { DIVISIONS } from '../../data/race.js';
import { addDays, toDay } from '../../utils/days.js';
import { weakMemo } from '../../utils/weakMemo.js';
import { SPLIT_METRICS, sumSplits } from '../race/curves.js';
import { splitsFromField } from '../race/projection.js';
import { isTeamStation } from '../race/standards.js';
import { baselineOf, otherBaselineOf } from '../targets/baselines.js';
import { countingEfforts, estimatedEfforts, isRacePurpose } from './efforts.js';

/** For this long, a time describes the athlete as they are. */
export const CURRENT_WEEKS = 16;

export const currentSince = (day) => addDays(day, -7 * CURRENT_WEEKS);

const ORDER_IN_A_MOMENT = ['baseline', 'race', 'simulation', 'test', 'training'];

export const raceDayTimes = (efforts) =>
  Object.fromEntries(efforts.map(({ metric, raceDaySec }) => [metric, raceDaySec]));

function evidenceOfLog(log, division) {
  const [counting, estimates] = [countingEfforts(log, division), estimatedEfforts(log, division)];
  if (counting.length + estimates.length === 0) return null;
  const { id: logId, date, createdAt = 0, purpose = 'training' } = log;
  const entry = (source, efforts, totalSec) => {
    return { source, efforts, totalSec, logId, date, from: date, createdAt };
  };

  const total = counting.find(({ metric }) => metric === 'raceTotal');
  const splits = counting.filter((effort) => effort !== total && effort.raceDaySec);
  if (total) return entry(purpose === 'race' ? 'race' : 'simulation', splits, total.sec);
  if (isRacePurpose(purpose) && splits.length === SPLIT_METRICS.length) {
    return entry(purpose, splits, sumSplits(splitsFromField(division, raceDayTimes(splits))));
  }
  const bestFirst = [...splits, ...estimates].sort((a, b) => a.raceDaySec - b.raceDaySec);
  return entry(purpose, uniqBy(bestFirst, 'metric'), null);
}

const evidenceIn = mapValues(DIVISIONS, (_, division) =>
  weakMemo((log) => evidenceOfLog(log, division)),
);

function evidenceOfBaselines({ targets, division }) {
  const race = baselineOf(targets.get('raceTotal'), division);
  const times = SPLIT_METRICS.map((metric) => baselineOf(targets.get(metric), division));
  const [splits, lone] = partition(
    times.filter((time) => time?.raceDaySec),
    ({ kind }) => race && kind === 'raceDay',
  );
  const estimates = SPLIT_METRICS.map(
    (metric) => !isTeamStation(metric, division) && otherBaselineOf(targets.get(metric)),
  );
  const others = uniqBy([...lone, ...estimates.filter(Boolean)], 'metric');
  const entry = ({ date }, fields) => ({ date, from: date ?? '', createdAt: -1, ...fields });
  return [
    // Only the day it was typed is known, so it goes before all that was then current.
    ...others.map((time) =>
      entry(time, {
        source: 'baseline',
        efforts: [time],
        from: time.date && (!race || race.date) ? currentSince(time.date) : '',
      }),
    ),
    ...(race ? [entry(race, { source: 'race', efforts: splits, totalSec: race.sec })] : []),
  ];
}

/** A baseline with no date was current when the athlete began, so a watch's older history is not news. */
function sinceUndated({ targets, logs }) {
  const savedAt = min([...targets.values()].map(({ updatedAt }) => updatedAt));
  const ownDays = logs.filter(({ source }) => source !== 'import').map(({ date }) => date);
  const began = min([...ownDays, savedAt && toDay(savedAt)]);
  const from = began ? currentSince(began) : '';
  return logs.filter(({ date }) => date >= from);
}

function earlierFirst(a, b) {
  if (a.from !== b.from) return a.from < b.from ? -1 : 1;
  return (
    a.createdAt - b.createdAt ||
    ORDER_IN_A_MOMENT.indexOf(a.source) - ORDER_IN_A_MOMENT.indexOf(b.source) ||
    (a.logId < b.logId ? -1 : 1)
  );
}

/**
 * [{ source, efforts, totalSec, logId, date, from }], by the day each holds `from`. `source` is
 * 'baseline' or a log's purpose, and only a whole race or simulation has a `totalSec`.
 */
export function evidenceOf({ division, targets, logs }) {
  const baselines = evidenceOfBaselines({ targets, division });
  const since = baselines.some(({ from }) => !from) ? sinceUndated({ targets, logs }) : logs;
  const logged = since.map((log) => evidenceIn[division](log)).filter(Boolean);
  return [...baselines, ...logged].sort(earlierFirst);
}
