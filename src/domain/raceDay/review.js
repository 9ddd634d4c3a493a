// What a result says: against the athlete's own marks, and against others with the same finish.
import compact from 'lodash/compact.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { addDays, toDay } from '../../utils/days.js';
import { SPLITS } from '../logs/raceItems.js';
import { SEGMENTS, SPLIT_METRICS, timesInRace, typicalSplits } from '../race/curves.js';
import { MIN_TRANSITIONS_SEC } from '../race/splits.js';
import { comparesAcross } from '../race/standards.js';
import { projectionOf } from '../scoreboard/projection.js';
import { shownFinishSec } from '../race/projection.js';
import { usualRunRatios } from '../race/racePlan.js';
import { allResults, resultOf } from './results.js';

// The first and last laps differ in length by venue, so fade is judged from run 2 to run 7.
const JUDGED_RUNS = [1, 2, 3, 4, 5, 6];
const FADE_LEEWAY = 0.03;
const THINGS_TO_TRAIN = 2;
const LEAST_WORTH_SEC = 10;

export const areComparable = (one, other) =>
  comparesAcross(
    { metric: 'raceTotal', kind: 'raceDay' },
    { from: one.division, to: other.division },
  );

/** A real race is measured against real races only. */
const bestBefore = (result, results) =>
  minBy(
    results
      .slice(results.findIndex(({ id }) => id === result.id) + 1)
      .filter((other) => areComparable(other, result))
      .filter(({ purpose }) => purpose === 'race' || result.purpose !== 'race'),
    'totalSec',
  );

/** A log that kept no aim is set against the projection of its eve, and today's goal. */
function aimsOf(log, { profile, targets, logs }) {
  const { planSec, goalSec } = log.aim ?? {};
  if (log.aim) return { plan: planSec !== goalSec && planSec, goal: goalSec };
  const { division, partner, onboardedAt } = profile;
  if ((log.division ?? division) !== division) return {};
  const eve = { division, partner, targets, logs, today: addDays(log.date, -1) };
  return {
    projection: log.date >= toDay(onboardedAt) && shownFinishSec(projectionOf(eve)),
    goalNow: targets.get('raceTotal')?.targetSec,
  };
}

/** { share, usualShare, verdict, tooFastSec, faded }, or null without runs 2 and 7. */
function fadeOf({ runsSec, totalSec }) {
  const [first, last] = [JUDGED_RUNS[0], JUDGED_RUNS.at(-1)];
  if (!runsSec[first] || !runsSec[last]) return null;
  const ratios = usualRunRatios(totalSec);
  const excessAt = (run) => runsSec[run] / runsSec[first] - ratios[run];
  const known = JUDGED_RUNS.filter((run) => runsSec[run]);
  const evenStartSec = sumBy(known, (run) => runsSec[run]) / sumBy(known, (run) => ratios[run]);
  const excess = excessAt(last);
  return {
    share: runsSec[last] / runsSec[first] - 1,
    usualShare: ratios[last] - 1,
    verdict: Math.abs(excess) <= FADE_LEEWAY ? 'usual' : excess > 0 ? 'faded' : 'held',
    tooFastSec: Math.round(evenStartSec - runsSec[first]),
    faded: known.filter((run) => excessAt(run) > FADE_LEEWAY),
  };
}

/** [{ metric, sec }]: seconds lost over the whole race to others with this finish, most first. */
function againstField({ division, totalSec, splits }) {
  const typical = typicalSplits(division, totalSec);
  // Transitions that were not timed lie inside the other splits, so the field's are put there too.
  const areInside = splits.transitions < MIN_TRANSITIONS_SEC;
  const scale = areInside ? (totalSec - splits.transitions) / (totalSec - typical.transitions) : 1;
  const gaps = (areInside ? SPLIT_METRICS : SEGMENTS)
    .filter((metric) => metric in splits)
    .map((metric) => ({
      metric,
      sec: Math.round((splits[metric] - typical[metric] * scale) * timesInRace(metric)) || 0,
    }));
  return sortBy(gaps, ({ sec }) => -sec);
}

/** With splits missing, the weakest of those known may well be a strength. */
function worthTraining(gaps) {
  const trainable = gaps.filter(({ metric }) => SPLIT_METRICS.includes(metric));
  const isWhole = trainable.length === SPLIT_METRICS.length;
  return trainable
    .filter(({ sec }, place) => sec >= LEAST_WORTH_SEC || (isWhole && place === 0))
    .slice(0, THINGS_TO_TRAIN);
}

/**
 * { result, others, marks, isFirst, fade, gaps, focus }, or null for a log without a race time. `marks` are
 * the times to set it against, each { name, sec }. The athlete's `logs` are newest first.
 */
export function reviewOf(log, athlete) {
  const { division } = athlete.profile;
  const result = resultOf(log, division);
  if (!result) return null;
  const results = allResults({ ...athlete, division });
  const marks = { best: bestBefore(result, results)?.totalSec, ...aimsOf(log, athlete) };
  const gaps = againstField(result);
  return {
    result,
    others: results.filter(({ id }) => id !== result.id),
    marks: compact(Object.entries(marks).map(([name, sec]) => sec && { name, sec })),
    isFirst:
      athlete.profile.racesDone === 'none' &&
      results.findLast(({ purpose }) => purpose === 'race')?.id === result.id,
    fade: fadeOf(result),
    gaps,
    focus: worthTraining(gaps),
  };
}

const COMPARED = [
  { metric: 'raceTotal', label: 'Finish', read: ({ totalSec }) => totalSec },
  { metric: 'run1k', label: 'Mean run', read: ({ splits }) => Math.round(splits.run1k) },
  ...SPLITS.map(({ metric, label, raceRun }) => ({
    metric,
    label,
    needsBoth: Boolean(raceRun),
    read: ({ runsSec, splits }) => (raceRun ? runsSec[raceRun - 1] : splits[metric]),
  })),
  { metric: 'transitions', label: 'Transitions', read: ({ splits }) => splits.transitions },
];

/** A row of { metric, label, sec, otherSec, gapSec } for each time that either has, and each run that both do. */
export const sideBySide = (result, other) =>
  COMPARED.flatMap(({ read, needsBoth, ...row }) => {
    const [sec, otherSec] = [result, other].map((each) => read(each) || null);
    return (needsBoth ? sec && otherSec : sec || otherSec)
      ? { ...row, sec, otherSec, gapSec: sec && otherSec && sec - otherSec }
      : [];
  });
