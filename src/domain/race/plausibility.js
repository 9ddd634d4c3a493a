// Whether a time can be right, and what was probably meant when it cannot.
import minBy from 'lodash/minBy.js';
import { DIVISIONS, RUN_COUNT, isErg } from '../../data/race.js';
import { formatDuration, readDuration } from '../../utils/durations.js';
import { fittedRange, typicalSplits } from './curves.js';
import { metricInSentence, RACE_DAY_FACTOR } from './standards.js';

// Seconds, from a little under the best ever done to well past the slowest finishers.
const POSSIBLE_SEC = {
  raceTotal: [2700, 18_000],
  run1k: [130, 1500],
  skiErg: [150, 900],
  sledPush: [20, 1200],
  sledPull: [30, 1800],
  burpeeBroadJump: [60, 2100],
  row: [150, 900],
  farmersCarry: [35, 900],
  sandbagLunge: [60, 1800],
  wallBall: [120, 2400],
};
const USUAL_MARGIN = 1.15;

export const isPossibleTime = (metric, sec) =>
  sec >= POSSIBLE_SEC[metric][0] && sec <= POSSIBLE_SEC[metric][1];

function usualRange(metric, division) {
  const { minSec, maxSec } = fittedRange(division);
  if (metric === 'raceTotal') return { minSec, maxSec };
  return {
    minSec: typicalSplits(division, minSec)[metric] / RACE_DAY_FACTOR[metric] / USUAL_MARGIN,
    maxSec: typicalSplits(division, maxSec)[metric] * USUAL_MARGIN,
  };
}

/** What the common slips would have meant. */
function rereadings(metric, sec) {
  const digits = formatDuration(sec).replaceAll(':', '');
  const meanings = {
    unitsTooSmall: sec * 60,
    pacePer500M: isErg(metric) && sec * 2,
    zeroLeftOff: readDuration(`${digits}0`).value,
    unitsTooLarge: Math.round(sec / 60),
    zeroTooMany: digits.endsWith('0') && readDuration(digits.slice(0, -1)).value,
    allRunsTogether: metric === 'run1k' && Math.round(sec / RUN_COUNT),
    hourLeftOff: metric === 'raceTotal' && sec > 0 && sec + 3600,
  };
  return Object.values(meanings).filter((meant) => meant && isPossibleTime(metric, meant));
}

/**
 * Null for an ordinary time, { note } for an unusual one, and { error, likelySec } for an
 * impossible one. `likelySec` is null when no common slip explains it.
 */
export function judgeTime(metric, sec, { division }) {
  const { minSec, maxSec } = usualRange(metric, division);
  const speed = sec < minSec ? 'fast' : 'slow';
  if (isPossibleTime(metric, sec)) {
    if (sec >= minSec && sec <= maxSec) return null;
    return { note: `Unusually ${speed} for ${DIVISIONS[division].label}. Keep it if it’s right.` };
  }
  const oddness = (meant) => Math.abs(Math.log(meant / Math.sqrt(minSec * maxSec)));
  const likelySec = minBy(rereadings(metric, sec), oddness) ?? null;
  const offer = likelySec ? ` Did you mean ${formatDuration(likelySec)}?` : '';
  return {
    error: `${formatDuration(sec)} is too ${speed} for the ${metricInSentence(metric)}.${offer}`,
    likelySec,
  };
}
