// What a goal asks of an athlete: its splits, whether they can be done, and where it ranks.
import mapValues from 'lodash/mapValues.js';
import { DIVISIONS, STATION_CODES } from '../../data/race.js';
import { formatDuration } from '../../utils/durations.js';
import { hasOwnResults, medianFinish, percentAhead } from '../race/curves.js';
import { isPossibleTime } from '../race/plausibility.js';
import { MIN_TRANSITIONS_SEC, transitionsOf } from '../race/splits.js';
import { metricInSentence } from '../race/standards.js';
import { baselineEffort, raceDayBaselines, splitsFor } from './targets.js';

// Faster than the best pairs have averaged over eight runs.
const MIN_RACE_RUN_SEC = 170;

function problemWith(splits, { goalSec, typed }) {
  const fix = 'Change one of them, or the goal race time.';
  const { run1k, transitions } = splits;
  if (transitions <= 0) {
    return `The goals you typed use up all of ${formatDuration(goalSec)}. ${fix}`;
  }
  if (run1k < MIN_RACE_RUN_SEC || !isPossibleTime('run1k', run1k)) {
    const pace = `${formatDuration(run1k)} per km`;
    return typed.run1k
      ? `${pace} is an impossible run pace for eight runs.`
      : `The goals you typed leave an impossible run pace of ${pace}. ${fix}`;
  }
  const station = STATION_CODES.find((code) => !isPossibleTime(code, splits[code]));
  if (!station && transitions >= MIN_TRANSITIONS_SEC) return null;
  const left = formatDuration(station ? splits[station] : transitions);
  const part = station ? `the ${metricInSentence(station)}` : 'transitions';
  return `The goals you typed leave an impossible ${left} for ${part}. ${fix}`;
}

/** { splits, problem } for a form's choices. Both are null until there is a goal. */
export function planGoal(choices) {
  if (!choices.goalSec) return { splits: null, problem: null };
  const splits = splitsFor(choices);
  const anyTyped = Object.keys(choices.typed).length > 0;
  return { splits, problem: anyTyped ? problemWith(splits, choices) : null };
}

const NOW = { raceDay: 'now ', fresh: 'now ≈', solo: 'solo ' };

const effortsOf = ({ division, baselines }) =>
  mapValues(baselines, (time, metric) => baselineEffort(metric, { ...time, division }));

/** "now 5:28" by segment, in race-day terms. Transitions are known only from a whole race. */
export function describeNow(choices) {
  const { baselines } = choices;
  const sec = transitionsOf(baselines.raceTotal?.sec, raceDayBaselines(baselines));
  return mapValues(
    { ...effortsOf(choices), ...(sec && { transitions: { sec, kind: 'raceDay' } }) },
    (effort) => NOW[effort.kind] + formatDuration(effort.raceDaySec ?? effort.sec),
  );
}

/** Where the suggested splits come from, and how to read the times beside them. */
export function explainSplits(choices) {
  const { label, doubles } = DIVISIONS[choices.division];
  return [
    hasOwnResults(choices.division)
      ? `Splits follow how ${label} finishers spend their time. Set your own, and the rest rebalance.`
      : `${label} splits are an estimate, made from Doubles and Pro results.`,
    doubles && 'Station targets are for the two of you together.',
    Object.values(effortsOf(choices)).some(({ kind }) => kind === 'fresh') &&
      '≈ marks a fresh time, slowed to what it is worth on race day.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Something to set a goal against: the last race, or else the middle of the field. */
export function describeStart({ division, baselines }) {
  if (baselines.raceTotal) return `Your last race was ${formatDuration(baselines.raceTotal.sec)}`;
  const sec = medianFinish(division);
  return sec && `Half of ${DIVISIONS[division].label} finish under ${formatDuration(sec)}`;
}

/** "6:40 under your last race", or null without a baseline race. */
export function describeStretch({ goalSec, baselines }) {
  if (!baselines.raceTotal) return null;
  const savedSec = baselines.raceTotal.sec - goalSec;
  if (savedSec === 0) return 'Level with your last race';
  return `${formatDuration(Math.abs(savedSec))} ${savedSec > 0 ? 'under' : 'over'} your last race`;
}

/** "Faster than 46% of Men Open". */
export function describeRank({ division, goalSec }) {
  const { label } = DIVISIONS[division];
  const percent = percentAhead(division, goalSec);
  if (percent === null) return `No results to rank ${label} against`;
  return percent <= 25
    ? `Top ${percent}% of ${label}`
    : `Faster than ${100 - percent}% of ${label}`;
}
