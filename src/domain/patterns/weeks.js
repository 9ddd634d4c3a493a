// Training summed up by calendar week, Monday to Sunday.
import groupBy from 'lodash/groupBy.js';
import mean from 'lodash/mean.js';
import sortBy from 'lodash/sortBy.js';
import { mondayOf, sundayOf } from '../../utils/days.js';
import { isSession } from '../items/items.js';

export const SHORT_SLEEP_HOURS = 6;

const giving = (logs, field) => logs.filter((log) => (log.debrief?.[field] ?? null) !== null);

/** A Map from each day to the hours slept before it, as last written, however many logs it has. */
export const sleepByDay = (logs) =>
  new Map(
    sortBy(giving(logs, 'sleepHours'), 'createdAt').map((log) => [
      log.date,
      log.debrief.sleepHours,
    ]),
  );

/** The values given for one field of these logs' debriefs. A night counts once. */
export const debriefValues = (logs, field) =>
  field === 'sleepHours'
    ? [...sleepByDay(logs).values()]
    : giving(logs, field).map((log) => log.debrief[field]);

export const countSessions = (logs) => logs.filter(isSession).length;

/** How many sessions were done in the week of this day, planned or not. */
export function sessionsDoneInWeek(logs, day) {
  const [monday, sunday] = [mondayOf(day), sundayOf(day)];
  return countSessions(logs.filter(({ date }) => date >= monday && date <= sunday));
}

export function debriefMean(logs, field) {
  const values = debriefValues(logs, field);
  return values.length ? mean(values) : null;
}

/**
 * `count` is every session logged in the week. `done` is how many of those `planned` for it have been
 * logged, and `extra` how many of its sessions answer no plan. A skipped session is not planned.
 */
function summariseWeek({ logs = [], sessions = [], isLogged, isPlanned }) {
  return {
    rpe: debriefMean(logs, 'rpe'),
    energy: debriefMean(logs, 'energy'),
    sleepHours: debriefMean(logs, 'sleepHours'),
    count: countSessions(logs),
    planned: sessions.filter((session) => !session.skipped || isLogged(session)).length,
    done: sessions.filter(isLogged).length,
    extra: countSessions(logs.filter((log) => !isPlanned(log))),
    notes: logs.filter((log) => log.debrief?.note),
  };
}

/** "3 of 5", or just the count in a week with no plan. */
export const describeDone = ({ done, planned, count }) =>
  planned ? `${done} of ${planned}` : String(count);

/** Each week up to this one that has a log or a planned session, newest first. */
export function weeklyPatterns({ logs, sessions, today, ...links }) {
  const byWeek = (records) => groupBy(records, (record) => mondayOf(record.date));
  const [weekLogs, weekSessions] = [logs, sessions].map(byWeek);
  return Object.keys({ ...weekLogs, ...weekSessions })
    .filter((monday) => monday <= today)
    .sort()
    .reverse()
    .map((monday) => ({
      monday,
      ...summariseWeek({ logs: weekLogs[monday], sessions: weekSessions[monday], ...links }),
    }));
}
