// Less or more training over some weeks: easing off, coming back from a break, and stepping up.
import max from 'lodash/max.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { addDays, daysBetween, mondayOf } from '../../../utils/days.js';
import { scaleSession } from '../../blocks/scaleSession.js';
import { tooFar } from '../../plan/checks/tolerances.js';
import {
  DELOAD_SHARE,
  GROWTH_WEEKS,
  LONGEST_RUN_DAYS,
  RETURN,
  longestRunLimitM,
  usualWeek,
  weeklyMinutesLimit,
  weeklyRunLimitM,
} from '../../plan/thresholds.js';
import { isHard, runMetres, totalsOf } from '../../plan/volume.js';
import { openBetween, plannedBetween, sessionsAfter, sparingTheTaper } from '../training.js';
import { eased, easyInstead, trimmed } from './lighten.js';

export const MISSED_SESSIONS = 3;
const LONG_BREAK_DAYS = 28;
// The share of the week before a break that each week after it may hold.
const WAYS_BACK = [
  { daysOff: LONG_BREAK_DAYS, shares: [0.5, 0.57, 0.65, 0.74, 0.85, 0.97, 1.08] },
  { daysOff: 14, shares: [RETURN.share, 0.78, 0.87, 0.97, 1.08] },
  { daysOff: RETURN.missedDays, shares: [RETURN.share, 0.9, 1.03] },
  { daysOff: 0, shares: [0.85] },
];
const STEP_UP = { weeks: 4, most: 1.1, factors: [1.2, 1.15, 1.1, 1.05] };

const weekFrom = (from, sessions) => plannedBetween(sessions, { from, to: addDays(from, 6) });

export const ease = (days, training) => ({
  revised: openBetween(days, training).map((session) => eased(session, training)),
});

/** The minutes of the week up to `lastDay`, or of the plan's first if it began since. */
function minutesBefore(lastDay, { count, ...training }) {
  const { sessions, blocks, facts, today } = training;
  const next = sessions.find(({ date }) => date > lastDay);
  const from = max([addDays(lastDay, -6), blocks.get(next.blockId).startDate]);
  const week = sessions.filter(({ date }) => date >= from && date <= addDays(from, 6));
  const logged = lastDay <= today && usualWeek(facts, count).minutes;
  return Math.min(totalsOf(week, training).minutes || Infinity, logged || Infinity);
}

/** Rule 4 has no run left to go by, so running starts again as a newcomer's and grows by the week. */
function runAfresh(session, firstDay, training) {
  const weeks = Math.floor(daysBetween(firstDay, session.date) / 7);
  const runM = usualWeek({}, 0).longestRunM * longestRunLimitM(1) ** weeks;
  const cut = (one) => trimmed([one], { runM }, training)[0];
  const shorter = cut(session);
  // A simulation cannot be made shorter.
  return tooFar(runMetres(shorter, training), runM) && training.mayChange(session)
    ? cut(easyInstead(session, training))
    : shorter;
}

/** The way back, `from` a day on, for an athlete who last trained on `lastDay`. */
export function pickUp({ from, lastDay }, whole) {
  const ahead = plannedBetween(whole.sessions, { from });
  if (ahead.length === 0) return {};
  const firstDay = ahead[0].date;
  const daysOff = daysBetween(lastDay, firstDay) - 1;
  const isLong = daysOff >= LONG_BREAK_DAYS;
  // Rule 16 outranks the taper in the first week back, and after a long break in all of them.
  const training = daysOff >= RETURN.missedDays ? whole : sparingTheTaper(whole);
  const later = isLong ? whole : sparingTheTaper(whole);
  const missed = training.sessions.filter(({ date }) => date > lastDay && date < firstDay);
  const isBreak = daysOff >= RETURN.missedDays || missed.length >= MISSED_SESSIONS;

  const quietUntil = addDays(firstDay, isBreak ? RETURN.quietDays : 1);
  const calm = ahead
    .map((session) =>
      session.date < quietUntil && isHard(session) && training.mayChange(session)
        ? easyInstead(session, training)
        : session,
    )
    .map((session) => (isLong ? runAfresh(session, firstDay, training) : session));
  if (!isBreak) return { revised: calm };

  const usual = minutesBefore(lastDay, { ...training, count: weekFrom(firstDay, calm).length });
  const { shares } = WAYS_BACK.find((way) => daysOff >= way.daysOff);
  const weeks = shares.flatMap((share, week) =>
    trimmed(
      weekFrom(addDays(firstDay, 7 * week), calm),
      { minutes: usual * share },
      week ? later : training,
    ),
  );
  return { revised: sessionsAfter(calm, { revised: weeks }) };
}

/** One week with as much more as the growth rules and the athlete's session length allow. */
function grownWeek(monday, { sessions, ...training }) {
  const { library, units, profile } = training;
  const week = weekFrom(monday, sessions);
  const now = totalsOf(week, training);
  const before = range(1, GROWTH_WEEKS + 1).map((back) =>
    totalsOf(weekFrom(addDays(monday, -7 * back), sessions), training),
  );
  if (now.minutes <= before[0].minutes * DELOAD_SHARE.most) return [];
  const highest = (field) => max(before.map((totals) => totals[field]));
  const most = {
    minutes: Math.min(weeklyMinutesLimit(highest('minutes')), now.minutes * STEP_UP.most),
    runM: Math.max(weeklyRunLimitM(highest('runM')), now.runM),
  };
  function fit(some, limit) {
    const { minutes, runM } = totalsOf(some, training);
    return minutes <= limit.minutes && runM <= limit.runM;
  }

  function withMoreOf(grown, session) {
    const month = { from: addDays(session.date, -LONGEST_RUN_DAYS), to: addDays(session.date, -1) };
    const longestM = max(plannedBetween(sessions, month).map((one) => runMetres(one, training)));
    const own = {
      runM: Math.max(longestRunLimitM(longestM ?? 0), runMetres(session, training)),
      minutes: profile.planPrefs?.sessionMinutes ?? Infinity,
    };
    const weekWith = (longer) => grown.map((one) => (one === session ? longer : one));
    const longest = STEP_UP.factors
      .map((factor) => scaleSession(session, { factor, itemFormat: { library, units } }))
      .find((longer) => fit([longer], own) && fit(weekWith(longer), most));
    return weekWith(longest ?? session);
  }

  // Easy running gets the room first, then faster running, then the gym.
  const open = week.filter((session) => training.mayChange(session) && session.type !== 'recovery');
  return sortBy(open, [({ type }) => type !== 'run', isHard]).reduce(withMoreOf, week);
}

export function stepUp({ from }, whole) {
  const training = sparingTheTaper(whole);
  const revised = [];
  for (const week of range(STEP_UP.weeks)) {
    const sessions = sessionsAfter(training.sessions, { revised });
    revised.push(...grownWeek(addDays(mondayOf(from), 7 * week), { ...training, sessions }));
  }
  return { revised };
}
