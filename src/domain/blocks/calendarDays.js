// What some days hold, over every block and log.
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { isSession } from '../items/items.js';
import { inDateOrder } from './schedule.js';
import { sessionTypeOf } from './sessionType.js';
import { sessionState } from './status.js';

/**
 * Each of a run of `days` as { day, entries, isRace }. An entry has its `type` and `state`, with a
 * planned `session` or a `log`. A session that was logged shows as its log, on the day it was done.
 */
export function calendarDays(days, { sessions, logs, loggedIds, today, raceDate, library }) {
  const isShown = ({ date }) => date >= days[0] && date <= days.at(-1);
  const done = sortBy(logs.filter(isShown), 'createdAt').map((log) => ({
    log,
    type: log.type ?? sessionTypeOf(log, library),
    state: isSession(log) ? 'logged' : 'note',
  }));
  const planned = inDateOrder(sessions.filter(isShown))
    .filter(({ id }) => !loggedIds.has(id))
    .map((session) => ({ session, type: session.type, state: sessionState(session, { today }) }));
  const byDay = groupBy([...done, ...planned], ({ log, session }) => (log ?? session).date);
  const hasRace = byDay[raceDate]?.some(({ log, session }) => (log ?? session).purpose === 'race');
  return days.map((day) => ({
    day,
    entries: byDay[day] ?? [],
    isRace: day === raceDate && !hasRace,
  }));
}
