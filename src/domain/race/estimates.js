// What a time over another distance says about the race's own. All are coaches' rules of thumb.
import { RUN_DISTANCE_M, isErg, raceAmountOf } from '../../data/race.js';
import { within } from '../../utils/numbers.js';
import { raceDayEquivalent } from './standards.js';

export const FIVE_K_OVER_FRESH_KM = 1.12;

const RUN_RANGE_M = { least: 1500, most: 21_200 };
const ERG_RANGE_M = { least: 500, most: 5000 };
const RIEGEL_EXPONENT = 1.06;
const ERG_SEC_PER_KM_PER_DOUBLING = 10;
const STATION_EXPONENT = 1.1;
const LEAST_STATION_SHARE = 0.5;

export const isRunToJudgeBy = (metres) => metres === RUN_DISTANCE_M || within(metres, RUN_RANGE_M);

function scale(metric, { sec, amount }) {
  const share = amount / raceAmountOf(metric);
  if (share === 1) return sec;
  if (metric === 'run1k') {
    const fiveKSec = sec * (5000 / amount) ** RIEGEL_EXPONENT;
    return within(amount, RUN_RANGE_M) && fiveKSec / 5 / FIVE_K_OVER_FRESH_KM;
  }
  if (isErg(metric)) {
    const eased = ERG_SEC_PER_KM_PER_DOUBLING * Math.log2(share);
    return within(amount, ERG_RANGE_M) && sec / share - eased;
  }
  return share >= LEAST_STATION_SHARE && sec / share ** STATION_EXPONENT;
}

/** Seconds for the race's own work, from `sec` over `amount` metres or reps. Null if too unlike it. */
export function estimateSec(metric, effort) {
  const sec = Math.round(scale(metric, effort));
  return sec > 0 ? sec : null;
}

/** Such a time as a fresh effort, with what it is worth on race day. */
export function estimatedEffort(metric, { sec, amount }) {
  const fresh = { sec: estimateSec(metric, { sec, amount }), kind: 'fresh' };
  return { ...fresh, metric, sec, amount, raceDaySec: raceDayEquivalent(metric, fresh) };
}
