// The numbers of the plan rules, shared by the outline, the item check and Plan check.
import clamp from 'lodash/clamp.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import { STATION_CODES, isSled, raceAmountOf } from '../../data/race.js';
import { RACE_LOAD_SHARE } from '../race/standards.js';
import { paceOf } from './paces.js';

// Rules 1 and 2
export const RECOVERY_DAYS = 7;
export const RACE_REACH_DAYS = 21;
export const PHASED_FROM_DAYS = 70;
export const PHASE_SHARE = { least: 0.25, most: 0.45 };
export const SPECIFIC_DAYS = { least: 14, most: 28 };
export const LIGHTER_WEEK_FROM_SESSIONS = 4;

// Rules 3 and 4
export const weeklyRunLimitM = (highestM) => Math.max(highestM * 1.1, highestM + 2000);
export const weeklyMinutesLimit = (highest) => highest * 1.15;
export const longestRunLimitM = (longestM) => longestM * 1.1;
export const GROWTH_WEEKS = 3;
export const LONGEST_RUN_DAYS = 30;

// Rules 5 and 11 apply to blocks of this length and more.
export const LONG_BLOCK_DAYS = 56;

// Rule 5
export const MOST_LOADING_WEEKS = 4;
export const DELOAD_SHARE = { least: 0.6, aim: 0.7, most: 0.8 };

// Rule 6
export function hardDayLimit(sessionCount) {
  if (sessionCount <= 2) return 1;
  return sessionCount <= 5 ? 2 : 3;
}

// Rule 7
export const BALANCE_WEEKS = 4;
export const leastEasyShare = (sessionsPerWeek) => (sessionsPerWeek <= 4 ? 0.5 : 0.65);
export const LEAST_RUN_SHARE = 0.45;

// Rule 8
export const NO_HEAVY_LEGS_DAYS = 7;

// Rule 9
export const STATION_CYCLE_DAYS = 14;
export const weakestStations = ({ gaps, turns }) =>
  (gaps ?? [])
    .filter(
      ({ metric, sec }) =>
        sec > 0 && STATION_CODES.includes(metric) && ownShareOf(metric, turns) > 0,
    )
    .slice(0, 2)
    .map(({ metric }) => metric);

// Rule 10
export const COMPROMISED = { leastChanges: 3, leastRunM: 400, mostPerWeek: 2 };

// Rule 11
export const FIRST_TEST_DAYS = 10;
export const TEST_GAP_DAYS = { least: 21, most: 42 };
export const SIMULATION_DAYS_OUT = { least: 14, aim: 21, most: 42 };

// Rule 12
export const TAPER_DAYS = 14;
export const TAPER_WEEKS = [
  { daysOut: { least: 8, most: 14 }, share: { least: 0.6, aim: 0.7, most: 0.8 } },
  { daysOut: { least: 1, most: 7 }, share: { least: 0.4, aim: 0.47, most: 0.59 } },
];
export const TOUCH_DAYS_OUT = { least: 3, most: 6 };
export const QUIET_DAYS = 2;

// Rule 14
export const RACE_LOAD = { share: RACE_LOAD_SHARE, sessions: 2, fromWeeks: 4 };
export const loadShareOf = (code) => ({ least: 0.6, most: isSled(code) ? 1.25 : 1.1 });

// Rule 16
export const RETURN = { missedDays: 7, share: 0.7, quietDays: 3 };

// Rules 18 and 19. `others` is in race distances, and the rest in wall-ball reps.
const STATION_WORK = {
  first: { wallBalls: 150, others: 1, wallBallSet: 30 },
  raced: { wallBalls: 250, others: 1.5, wallBallSet: 50 },
  competitive: { wallBalls: 350, others: 2, wallBallSet: 75 },
};
const FULL_DOSE_FROM_SESSIONS = 5;

const ownAmountOf = (turns) => sumBy(turns, ({ isOwn, amount }) => (isOwn ? amount : 0));

/** The athlete's own part of a station in the race, which is all of it but in Doubles. */
export const ownShareOf = (code, turns) =>
  turns ? ownAmountOf(turns[code]) / raceAmountOf(code) : 1;

// An athlete with a small share would otherwise spend most of a session waiting.
const MOST_REST_PER_WORK = 1.25;

/** In Doubles, the rest that stands for the partner's part of this much work. Otherwise 0. */
export function partnerSecondsFor(code, { amount, turns }) {
  const [own, theirs] = partition(turns?.[code], 'isOwn');
  const restSec = Math.min(sumBy(theirs, 'sec'), sumBy(own, 'sec') * MOST_REST_PER_WORK);
  return restSec && (restSec * amount) / ownAmountOf(own);
}

// Half of a station trains as in singles, since each turn is faster. More of it asks for more.
const doseOfShare = (code, turns) => (turns ? clamp(0.5 + ownShareOf(code, turns), 0.75, 1.25) : 1);

/** What a station's biggest week holds, in its own metres or reps. */
export function peakDoseOf(code, { level, sessionsPerWeek, turns }) {
  const { wallBalls, others } = STATION_WORK[level];
  const full =
    (code === 'wallBall' ? wallBalls : others * raceAmountOf(code)) * doseOfShare(code, turns);
  return sessionsPerWeek >= FULL_DOSE_FROM_SESSIONS ? full : (full * 2) / 3;
}

/** What a station's biggest set grows to. */
export const peakSetOf = (code, { level }) =>
  code === 'wallBall' ? STATION_WORK[level].wallBallSet : raceAmountOf(code) / 2;

// Rule 21
export const LIFT_TWICE_FROM_SESSIONS = 5;
export const LAST_HEAVY_DAYS_OUT = { least: 8, most: 10 };

// Rule 22
export const ENDURANCE = { fromWeeks: 12, longRunM: 8000, ofRaceTime: 0.8 };

// Rule 24
export const OTHER_RACE = { easyDaysBefore: 2, easyDaysAfter: 3 };

export const STARTER_SESSION_MINUTES = 35;
const UNKNOWN = { weeklyRunM: 15_000, longestRunM: 5000 };

/** What a week may hold however little came before it, since a percentage of nothing is nothing. */
export const starterWeek = (sessionCount) => ({
  minutes: sessionCount * STARTER_SESSION_MINUTES,
  runM: 4000,
  longestRunM: 2000,
});

/** What the athlete is used to, which growth starts from. `minutes` is null with no logs. */
export function usualWeek({ weeklyRunM, longestRunM, weeklyMinutes, paces }, sessionCount) {
  const starter = starterWeek(sessionCount);
  const runKnown = Number.isFinite(weeklyRunM);
  const longestM = longestRunM ?? (runKnown ? weeklyRunM / 3 : UNKNOWN.longestRunM);
  // Stated running may never have been logged.
  const runMinutes = ((weeklyRunM ?? 0) * paceOf(paces, 'easy')) / 60_000;
  return {
    runKnown,
    runM: Math.max(weeklyRunM ?? UNKNOWN.weeklyRunM, starter.runM),
    longestRunM: Math.max(longestM, starter.longestRunM),
    minutes: weeklyMinutes ? Math.max(weeklyMinutes, runMinutes, starter.minutes) : null,
  };
}
