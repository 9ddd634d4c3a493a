// Training summed up by calendar week, Monday to Sunday.
import groupBy from 'lodash/groupBy.js';
import mean from 'lodash/mean.js';
import { mondayOf } from '../../utils/days.js';

/** The values given for one field of these logs' debriefs. */
export const debriefValues = (logs, field) =>
  logs.map((log) => log.debrief?.[field] ?? null).filter((value) => value !== null);

export function debriefMean(logs, field) {
  const values = debriefValues(logs, field);
  return values.length ? mean(values) : null;
}

/** `done` counts the planned sessions that were logged; `extra`, the other sessions logged. */
export function summariseWeek({ logs = [], sessions = [], isLogged, isPlanned }) {
  return {
    rpe: debriefMean(logs, 'rpe'),
    energy: debriefMean(logs, 'energy'),
    sleepHours: debriefMean(logs, 'sleepHours'),
    planned: sessions.length,
    done: sessions.filter(isLogged).length,
    extra: logs.filter((log) => log.items.length > 0 && !isPlanned(log)).length,
    notes: logs.filter((log) => log.debrief?.note),
  };
}

/** "3 of 5", or just the count in a week with no plan. */
export const describeDone = ({ done, planned, extra }) =>
  planned ? `${done} of ${planned}` : String(extra);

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
