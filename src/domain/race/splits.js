// From a goal race time to a target for every part of the race.
import mapValues from 'lodash/mapValues.js';
import { finishWhere, SPLIT_METRICS, sumSplits, typicalSplits } from './curves.js';
import { projectFinish } from './projection.js';

/** Sixteen crossings of the transition zone take at least this long. */
export const MIN_TRANSITIONS_SEC = 120;

/** What a race time leaves after all nine splits, or null when they cannot be from one race. */
function transitionsOf(raceSec, splits) {
  if (!raceSec || !SPLIT_METRICS.every((metric) => splits[metric])) return null;
  const restSec = raceSec - sumSplits(splits);
  return restSec >= MIN_TRANSITIONS_SEC ? restSec : null;
}

/** The slowest that each segment may be. They ease in step with a goal slower than the athlete. */
function ceilingsOf({ division, goalSec, raceDaySec, raceSec }) {
  const standingSec =
    raceSec ?? (raceDaySec.run1k && projectFinish({ division, raceDaySec }).highSec);
  const ease = standingSec ? Math.max(1, goalSec / standingSec) : 1;
  const ceilings = { ...raceDaySec, transitions: transitionsOf(raceSec, raceDaySec) };
  return mapValues(ceilings, (sec) => sec && sec * ease);
}

/**
 * Whole seconds by `run1k`, station code and `transitions`, adding up to the goal. Times in `typed`
 * are kept. No other is slower than its `raceDaySec`, unless the goal is slower than `raceSec`.
 */
export function suggestTargets({ division, goalSec, typed = {}, raceDaySec = {}, raceSec = null }) {
  const ceilings = ceilingsOf({ division, goalSec, raceDaySec, raceSec });
  const personalise = (splits) =>
    mapValues(splits, (sec, segment) => typed[segment] ?? Math.min(sec, ceilings[segment] ?? sec));
  const measure = (splits) => sumSplits(personalise(splits));
  const levelSec = finishWhere(division, { measure, sec: goalSec });
  const exact = personalise(typicalSplits(division, levelSec));
  const targets = Object.fromEntries(
    SPLIT_METRICS.map((metric) => [metric, Math.max(1, Math.round(exact[metric]))]),
  );
  return { ...targets, transitions: goalSec - sumSplits(targets) };
}
