// What a goal asks of an athlete: its splits, whether they can be done, and where it ranks.
import { DIVISIONS, STATION_CODES } from '../../data/race.js';
import { formatDuration } from '../../utils/durations.js';
import { hasOwnResults, percentAhead } from '../race/curves.js';
import { isPossibleTime } from '../race/plausibility.js';
import { MIN_TRANSITIONS_SEC } from '../race/splits.js';
import { metricInSentence } from '../race/standards.js';
import { splitsFor } from './targets.js';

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

/** Where the suggested splits come from, and how to read the times beside them. */
export function explainSplits({ division }, projection) {
  const { label, doubles } = DIVISIONS[division];
  return [
    hasOwnResults(division)
      ? `Splits follow how ${label} finishers spend their time. Set your own, and the rest rebalance.`
      : `${label} splits are an estimate, made from Doubles and Pro results.`,
    doubles && 'Station targets are for the two of you together.',
    Object.values(projection?.parts ?? {}).some(({ estimated }) => estimated) &&
      '≈ marks what a fresh time is likely to be worth on race day.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** "Faster than 46% of Men Open". */
export function describeRank({ division, goalSec }) {
  const { label } = DIVISIONS[division];
  const percent = percentAhead(division, goalSec);
  if (percent === null) return `No results to rank ${label} against`;
  if (percent === 99) return `In the last 1% of ${label}`;
  return percent <= 25
    ? `Top ${percent}% of ${label}`
    : `Faster than ${100 - percent}% of ${label}`;
}

/** "now 5:28" for a part of the projection that was timed. */
export const describeNow = (part) =>
  part && !part.assumed ? `now ${part.estimated ? '≈' : ''}${formatDuration(part.sec)}` : null;
