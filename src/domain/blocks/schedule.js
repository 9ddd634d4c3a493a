// Putting sessions on days.
import sortBy from 'lodash/sortBy.js';
import { daysOfWeek } from './weeks.js';

export const inDateOrder = (sessions) => sortBy(sessions, 'date', 'order', 'id');

/** The session on `date`, after whichever of the block's `sessions` that day already holds. */
export function placeOn(session, { date, sessions }) {
  const sameDay = sessions.filter((other) => other.date === date);
  if (sameDay.some((other) => other.id === session.id)) return { ...session, date };
  return { ...session, date, order: Math.max(-1, ...sameDay.map((other) => other.order)) + 1 };
}

/** Giving a skipped session a new day means that it is on again. */
export const moveSession = (session, place) => placeOn({ ...session, skipped: false }, place);

export const copySession = (session, { id, ...place }) => moveSession({ ...session, id }, place);

/** The day to offer for a new session in a week: the first free one, preferably from `fromDate`. */
export function suggestDay({ block, sessions, weekNumber, fromDate, raceDate }) {
  const taken = new Set([raceDate, ...sessions.map((session) => session.date)]);
  const [day] = sortBy(
    daysOfWeek(block, weekNumber),
    (candidate) => candidate < fromDate,
    (candidate) => taken.has(candidate),
  );
  return day;
}
