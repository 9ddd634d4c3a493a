// The records that Today is drawn from. A start reads them first, and the history afterwards.
import { addDays } from '../../utils/days.js';

/** Its week reaches six days either way, and its phase may be that of a session a week off. */
const DAYS = 7;

export const DATED_KINDS = ['plannedSessions', 'loggedSessions'];
export const TODAY_KINDS = ['profile', 'targets', 'exercises', 'blocks', ...DATED_KINDS];

export const firstRecentDay = (today) => addDays(today, -DAYS);
export const lastRecentDay = (today) => addDays(today, DAYS);

/**
 * Whether a session or log, or its tombstone, says nothing about the days from `before` on. A log
 * does if the session that it answers, which `sessionOf(id)` finds, falls on one of them.
 */
export function isPast(record, { before, sessionOf }) {
  const isRecent = (each) => each?.date >= before;
  return !isRecent(record) && !isRecent(sessionOf(record.plannedSessionId));
}
