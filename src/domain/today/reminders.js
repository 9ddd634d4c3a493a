// The reminder on each coming day that has a session still to do.
import groupBy from 'lodash/groupBy.js';
import { toDate, toDay } from '../../utils/days.js';
import { listOf } from '../../utils/words.js';
import { inDateOrder } from '../blocks/schedule.js';

const MOST_REMINDERS = 14;

/** Each is { at, title, body }, at this `hour` of the phone's day. */
export function remindersFor(sessions, { logs, hour, now }) {
  const today = toDay(now);
  const logged = new Set(logs.map(({ plannedSessionId }) => plannedSessionId));
  const toDo = sessions.filter(
    ({ id, date, skipped }) => date >= today && !skipped && !logged.has(id),
  );
  return Object.entries(groupBy(inDateOrder(toDo), 'date'))
    .map(([day, own]) => ({
      at: toDate(day).setHours(hour, 0, 0, 0),
      title: 'Training today',
      body: listOf(own.map(({ title }) => title)),
    }))
    .filter(({ at }) => at > now)
    .slice(0, MOST_REMINDERS);
}
