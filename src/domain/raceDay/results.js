// Races and full simulations as results: { id, date, purpose, division, totalSec, runsSec, splits }.
// `splits` holds the segments that are known, with `run1k` the mean of the runs.
import compact from 'lodash/compact.js';
import mean from 'lodash/mean.js';
import times from 'lodash/times.js';
import { METRIC_CODES, RUN_COUNT } from '../../data/race.js';
import { setsOf } from '../items/sets.js';
import { SPLIT_METRICS, sumSplits } from '../race/curves.js';
import { countingEfforts, isRaceLog, judgeItems } from '../scoreboard/efforts.js';
import { baselineInUse } from '../targets/baselines.js';

function withTransitions(splits, totalSec) {
  if (!SPLIT_METRICS.every((metric) => splits[metric])) return splits;
  return { ...splits, transitions: Math.max(0, totalSec - sumSplits(splits)) };
}

/** A run that does not say which it was has a place only among all eight. */
function runTimesOf(log, division) {
  const laps = setsOf(log)
    .filter(({ exerciseId }) => exerciseId === 'run')
    .map((set) => ({ raceRun: set.raceRun, ...judgeItems({ items: [set] }, { division })[0] }))
    .filter(({ flaw }) => flaw !== 'easy' && flaw !== 'work');
  const lapAt = (index) =>
    laps.length === RUN_COUNT ? laps[index] : laps.find(({ raceRun }) => raceRun === index + 1);
  return times(RUN_COUNT, (index) => lapAt(index)?.sec ?? null);
}

/** Null for a log without a race time. One that names no division was done in `ownDivision`. */
export function resultOf(log, ownDivision) {
  if (!isRaceLog(log)) return null;
  const division = log.division ?? ownDivision;
  const { raceTotal: totalSec, ...splits } = Object.fromEntries(
    countingEfforts(log, division).map(({ metric, sec }) => [metric, sec]),
  );
  if (!totalSec) return null;
  const runsSec = runTimesOf(log, division);
  return {
    id: log.id,
    date: log.date,
    purpose: log.purpose === 'race' ? 'race' : 'simulation',
    division,
    totalSec,
    runsSec,
    splits: runsSec.every(Boolean)
      ? withTransitions({ ...splits, run1k: mean(runsSec) }, totalSec)
      : splits,
  };
}

function baselineResult({ division, targets }) {
  const timeAt = (metric) => baselineInUse(targets.get(metric), division);
  const race = timeAt('raceTotal');
  if (!race) return null;
  const { raceTotal: totalSec, ...splits } = Object.fromEntries(
    METRIC_CODES.filter((metric) => timeAt(metric)?.kind === 'raceDay').map((metric) => [
      metric,
      timeAt(metric).sec,
    ]),
  );
  return {
    id: 'baseline',
    date: race.date,
    purpose: 'race',
    division: race.division,
    totalSec,
    runsSec: times(RUN_COUNT, () => null),
    splits: withTransitions(splits, totalSec),
  };
}

/** Every result, from `logs` that are newest first. The baseline race is one, unless it is logged too. */
export function allResults({ division, targets, logs }) {
  const logged = compact(logs.map((log) => resultOf(log, division)));
  const baseline = baselineResult({ division, targets });
  if (!baseline || logged.some(({ totalSec }) => totalSec === baseline.totalSec)) return logged;
  const isLater = ({ date }) => date >= (baseline.date ?? '');
  return [...logged.filter(isLater), baseline, ...logged.filter((each) => !isLater(each))];
}
