// Training paces in seconds per km, all multiples of the athlete's current 5 km pace.
import mapValues from 'lodash/mapValues.js';

const FIVE_K_OVER_FRESH_KM = 1.12;

/** Rule 13: the band of each kind of running, the point sessions aim for, and how it feels. */
export const PACE_ZONES = {
  interval: { fastest: 0.95, aim: 0.99, slowest: 1.02, effort: 'Hard and even, RPE 8 to 9.' },
  threshold: {
    fastest: 1.04,
    aim: 1.07,
    slowest: 1.1,
    effort: 'Comfortably hard, RPE 7: a few words at a time.',
  },
  compromised: {
    fastest: 1.1,
    aim: 1.14,
    slowest: 1.25,
    effort: 'Race effort, RPE 6 to 7: a pace you could hold for an hour.',
  },
  easy: {
    fastest: 1.25,
    aim: 1.32,
    slowest: 1.45,
    effort: 'Easy enough to talk in full sentences, RPE 3 to 4.',
  },
};

/** { fiveK, interval, threshold, compromised, easy } from a fresh 1 km time. */
export function pacesFrom(freshKmSec) {
  const fiveK = Math.round(freshKmSec * FIVE_K_OVER_FRESH_KM);
  return { fiveK, ...mapValues(PACE_ZONES, ({ aim }) => Math.round(fiveK * aim)) };
}

const MID_FIELD_PACES = pacesFrom(280);

/** For timing a session only: with no baseline it is a mid-field pace, never one to prescribe. */
export const paceOf = (paces, zone) => (paces ?? MID_FIELD_PACES)[zone];
