// Copies one week over others, as it is or building up.
import { daysBetween, weekdayOf } from '../../utils/days.js';
import { RECOVERY_DAYS } from '../plan/thresholds.js';
import { put, remove } from '../records/changes.js';
import { scaleSession } from './scaleSession.js';
import { copySession, isFixed } from './schedule.js';

// Shares of the main work; `taper` is the last week before the race, then the one before it.
// Warm-ups stay whole, so a week's minutes move by less than these.
export const BUILD_UP = { step: 0.06, most: 1.5, lighter: 0.65, taper: [0.35, 0.62] };

/** Every fourth week of the block, so that separate repeats share one rhythm. */
const isLighterWeek = (weekNumber) => weekNumber % 4 === 0;

/** The weeks that a repeat can still change. */
export const openWeeks = (weeks, { source, today }) =>
  weeks.filter((week) => week.number !== source.number && week.days.at(-1) >= today);

/** The weeks to offer at first: the empty ones after the source. */
export const suggestWeeks = (weeks, { source, today }) =>
  openWeeks(weeks, { source, today })
    .filter((week) => week.number > source.number && week.sessions.length === 0)
    .map((week) => week.number);

/** What is kept of a day's work from 14 days before the race to 7 days after it, else undefined. */
function raceShare(day, raceDate) {
  const daysToGo = raceDate ? daysBetween(day, raceDate) : Infinity;
  return daysToGo >= -RECOVERY_DAYS
    ? BUILD_UP.taper[Math.ceil(Math.abs(daysToGo) / 7) - 1]
    : undefined;
}

/** A Map from each day of the later weeks to { level, share }: how far built, and how much eased. */
function planBuildUp({ source, targets, raceDate }) {
  const plan = new Map();
  let level = 1;
  for (const week of targets.filter(({ number }) => number > source.number)) {
    const lighter = isLighterWeek(week.number);
    const tapering = week.days.some((day) => raceShare(day, raceDate));
    if (!lighter && !tapering) level = Math.min(level + BUILD_UP.step, BUILD_UP.most);
    for (const day of week.days) {
      plan.set(day, { level, share: raceShare(day, raceDate) ?? (lighter ? BUILD_UP.lighter : 1) });
    }
  }
  return plan;
}

/**
 * `source` and `targets` are weeks from `buildWeeks`, in order. Days already past, race day and
 * logged sessions are left alone; `replace` clears the rest first. Gives the `changes`, and the
 * sessions `added` and `replaced`.
 */
export function repeatWeek(options) {
  const { source, targets, buildUp, replace, loggedIds, today, raceDate, itemFormat, newId } =
    options;
  const isOpen = (day) => day >= today && day !== raceDate;
  const present = targets.flatMap((week) => week.sessions);
  const replaced = present.filter(
    (session) => replace && isOpen(session.date) && !isFixed(session, loggedIds),
  );
  const kept = present.filter((session) => !replaced.includes(session));
  const doneDays = new Set(replace ? kept.map((session) => session.date) : []);
  const plan = buildUp ? planBuildUp(options) : new Map();

  const added = [];
  for (const week of targets) {
    source.sessions.forEach((session, index) => {
      const date = week.days.find((day) => weekdayOf(day) === weekdayOf(session.date));
      if (!date || !isOpen(date) || doneDays.has(date) || session.purpose === 'race') return;
      const { level, share } = plan.get(date) ?? { level: 1, share: 1 };
      // Sessions round up at different points, so they do not all gain a set in the same week.
      const rounding = share === 1 ? (index + 0.5) / source.sessions.length : undefined;
      const scaled = scaleSession(session, { factor: level * share, rounding, itemFormat });
      const place = { id: newId(), date, sessions: [...kept, ...added] };
      added.push(copySession({ ...scaled, phase: week.phase }, place));
    });
  }

  return {
    added,
    replaced,
    changes: [
      ...replaced.map((session) => remove('plannedSessions', session)),
      ...added.map((session) => put('plannedSessions', session)),
    ],
  };
}
