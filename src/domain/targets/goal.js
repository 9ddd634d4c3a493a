// What a goal asks of an athlete: its splits, whether they can be done, and where it ranks.
import mapValues from 'lodash/mapValues.js';
import minBy from 'lodash/minBy.js';
import pickBy from 'lodash/pickBy.js';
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

/**
 * The best effort so far at each timed metric, from a form's baselines and `loggedRows`, the
 * scoreboard rows of the logs alone.
 */
export function bestsSoFar({ division, baselines }, loggedRows) {
  const bests = mapValues(loggedRows, ({ metric, best, latest }) => {
    const time = baselines[metric];
    const baseline = time && baselineEffort(metric, { ...time, division });
    return minBy([baseline, best], 'raceDaySec') ?? latest ?? baseline;
  });
  return pickBy(bests);
}

/** "now 5:28" by segment, in race-day terms. Transitions need a whole baseline race. */
export function describeNow({ baselines }, bests) {
  const raceSec = bests.raceTotal?.logId ? null : bests.raceTotal?.sec;
  const sec = transitionsOf(raceSec, raceDayBaselines(baselines));
  return mapValues(
    { ...bests, ...(sec && { transitions: { sec, kind: 'raceDay' } }) },
    (effort) => NOW[effort.kind] + formatDuration(effort.raceDaySec ?? effort.sec),
  );
}

/** Where the suggested splits come from, and how to read the times beside them. */
export function explainSplits({ division }, bests) {
  const { label, doubles } = DIVISIONS[division];
  return [
    hasOwnResults(division)
      ? `Splits follow how ${label} finishers spend their time. Set your own, and the rest rebalance.`
      : `${label} splits are an estimate, made from Doubles and Pro results.`,
    doubles && 'Station targets are for the two of you together.',
    Object.values(bests).some(({ kind }) => kind === 'fresh') &&
      '≈ marks a fresh time, slowed to what it is worth on race day.',
  ]
    .filter(Boolean)
    .join(' ');
}

const nameRace = (race) => (race.logId ? 'best race' : 'last race');

/** Something to set a goal against: the athlete's race, or else the middle of the field. */
export function describeStart({ division }, { raceTotal: race }) {
  if (race) return `Your ${nameRace(race)} was ${formatDuration(race.sec)}`;
  const sec = medianFinish(division);
  return sec && `Half of ${DIVISIONS[division].label} finish under ${formatDuration(sec)}`;
}

/** "6:40 under your last race", or null without one. */
export function describeStretch({ goalSec }, { raceTotal: race }) {
  if (!race) return null;
  const savedSec = race.sec - goalSec;
  const margin = `${formatDuration(Math.abs(savedSec))} ${savedSec > 0 ? 'under' : 'over'}`;
  return `${savedSec === 0 ? 'Level with' : margin} your ${nameRace(race)}`;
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
