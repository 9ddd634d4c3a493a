// Training paces in seconds per km, all multiples of the athlete's current 5 km pace.
import mapValues from 'lodash/mapValues.js';

const FIVE_K_OVER_FRESH_KM = 1.12;

/** Rule 13: the band of each kind of running, and the point in it that sessions aim for. */
export const PACE_ZONES = {
  interval: { fastest: 0.95, aim: 0.99, slowest: 1.02 },
  threshold: { fastest: 1.04, aim: 1.07, slowest: 1.1 },
  compromised: { fastest: 1.1, aim: 1.14, slowest: 1.25 },
  easy: { fastest: 1.25, aim: 1.32, slowest: 1.45 },
};

/** { fiveK, interval, threshold, compromised, easy } from a fresh 1 km time. */
export function pacesFrom(freshKmSec) {
  const fiveK = Math.round(freshKmSec * FIVE_K_OVER_FRESH_KM);
  return { fiveK, ...mapValues(PACE_ZONES, ({ aim }) => Math.round(fiveK * aim)) };
}
