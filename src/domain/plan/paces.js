// Training paces in seconds per km, all multiples of the athlete's current 5 km pace.
import mapValues from 'lodash/mapValues.js';
import { daysBetween } from '../../utils/days.js';
import { toStep, within } from '../../utils/numbers.js';
import { FIVE_K_OVER_FRESH_KM } from '../race/estimates.js';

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

// The other efforts that coaches name: runs over 5 km pace, and ergs over race-day pace.
const RUN_EFFORTS = {
  ...mapValues(PACE_ZONES, 'aim'),
  steady: 1.2,
  tenK: 1.04,
  fiveK: 1,
  zone1: 1.42,
  zone2: PACE_ZONES.easy.aim,
  zone3: 1.17,
  zone4: PACE_ZONES.threshold.aim,
  zone5: 0.97,
};
const ERG_EFFORTS = {
  easy: 1.14,
  steady: 1.05,
  compromised: 1,
  race: 1,
  threshold: 0.98,
  tenK: 1.01,
  fiveK: 0.97,
  interval: 0.95,
  zone1: 1.2,
  zone2: 1.14,
  zone3: 1.05,
  zone4: 0.98,
  zone5: 0.92,
};

// Rule 20: the most that race pace gains in a week.
const RACE_PACE_GAIN = 0.005;
// The taper, and race day.
const REHEARSAL_DAYS_OUT = { least: 0, most: 14 };

/** Race pace after whole weeks of training: from the projection's, towards the goal's. */
function racePaceAfter(weeks, { nowSecPerKm, goalSecPerKm }) {
  const now = Math.round(nowSecPerKm);
  const goal = Math.min(now, Math.round(goalSecPerKm ?? now));
  // Whole seconds, so that rounding never makes one week's step too large.
  return Math.max(goal, now - Math.max(0, weeks) * Math.floor(goal * RACE_PACE_GAIN));
}

/** Rule 20: whether race pace on this day is the race plan's. */
export const rehearsesRacePlan = ({ date, raceDate }) =>
  Boolean(date && raceDate) && within(daysBetween(date, raceDate), REHEARSAL_DAYS_OUT);

/** Null with no baseline. Race pace is that of `date`, when the facts have a `today`. */
export function runPaceAt(effort, { paces, racePace, today, date, raceDate }) {
  if (!paces) return null;
  if (effort !== 'race') return paces[effort] ?? Math.round(paces.fiveK * RUN_EFFORTS[effort]);
  if (!racePace) return paces.compromised;
  if (rehearsesRacePlan({ date, raceDate })) {
    return Math.round(racePace.planSecPerKm ?? racePace.nowSecPerKm);
  }
  return racePaceAfter(today && date ? Math.floor(daysBetween(today, date) / 7) : 0, racePace);
}

/** Both ergs are 1,000 m in the race, so the station's time is its pace per km. */
export const ergPaceAt = (effort, raceSec) =>
  raceSec ? toStep(raceSec * ERG_EFFORTS[effort], 2) : null;
