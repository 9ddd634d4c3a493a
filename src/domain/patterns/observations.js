// Plain observations on recent training. Each needs enough sessions on both sides to be said.
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import mean from 'lodash/mean.js';
import partition from 'lodash/partition.js';
import { addDays, formatDay, weekdayOf } from '../../utils/days.js';
import { SHORT_SLEEP_HOURS, debriefValues, sleepByDay } from './weeks.js';

const WINDOW_DAYS = 112;
const TREND_DAYS = 14;
export const ENOUGH_SESSIONS = 5;
const CLEAR_DIFFERENCE = 0.5;
const FULL_SLEEP_HOURS = 7.5;
const HARD_RPE = 8;

const FIELD_WORDS = { rpe: 'RPE', energy: 'Energy' };

function compare(field, { groups, when, icon }) {
  const [these, others] = groups.map((logs) => debriefValues(logs, field));
  if (Math.min(these.length, others.length) < ENOUGH_SESSIONS) return null;
  const difference = mean(these) - mean(others);
  if (Math.abs(difference) < CLEAR_DIFFERENCE) return null;
  const amount = `${Math.abs(difference).toFixed(1)} ${difference > 0 ? 'higher' : 'lower'}`;
  return {
    icon,
    text: `${FIELD_WORDS[field]} averaged ${amount} ${when}, over ${these.length} sessions`,
  };
}

function mostMissedWeekday(sessions, isLogged) {
  const weekdays = Object.values(groupBy(sessions, ({ date }) => weekdayOf(date)))
    .filter((due) => due.length >= ENOUGH_SESSIONS)
    .map((due) => ({ due, missed: due.filter((session) => !isLogged(session)).length }));
  const shareMissed = ({ due, missed }) => missed / due.length;
  const worst = maxBy(weekdays, shareMissed);
  // When every day is missed alike, the weekday is not the pattern.
  const standsOut = weekdays.some((day) => shareMissed(worst) - shareMissed(day) >= 0.5);
  if (!standsOut) return null;
  const weekday = formatDay(worst.due[0].date, 'EEEE');
  return {
    icon: 'calendar',
    text: `${weekday} slips most: ${worst.missed} of ${worst.due.length} planned sessions were not logged`,
  };
}

/** [{ icon, text }] for the last 16 weeks. */
export function observe({ logs: allLogs, sessions, isLogged, today }) {
  const since = addDays(today, -WINDOW_DAYS);
  const logs = allLogs.filter(({ date }) => date > since);
  const sleep = sleepByDay(logs);
  const slept = logs.filter(({ date }) => sleep.has(date));
  const afterHard = new Set(
    logs.filter((log) => log.debrief?.rpe >= HARD_RPE).map(({ date }) => addDays(date, 1)),
  );
  const [lately, before] = [1, 2].map((spans) => addDays(today, -TREND_DAYS * spans));

  return [
    compare('rpe', {
      groups: partition(slept, ({ date }) => sleep.get(date) < SHORT_SLEEP_HOURS),
      when: `after under ${SHORT_SLEEP_HOURS} h of sleep`,
      icon: 'moon',
    }),
    compare('energy', {
      groups: partition(slept, ({ date }) => sleep.get(date) >= FULL_SLEEP_HOURS),
      when: `after ${FULL_SLEEP_HOURS} h of sleep or more`,
      icon: 'bed',
    }),
    compare('energy', {
      groups: partition(logs, ({ date }) => afterHard.has(date)),
      when: `the day after an RPE of ${HARD_RPE} or more`,
      icon: 'battery-half',
    }),
    compare('rpe', {
      groups: partition(
        logs.filter(({ date }) => date > before),
        ({ date }) => date > lately,
      ),
      when: 'in the last two weeks than in the two before',
      icon: 'pulse',
    }),
    mostMissedWeekday(
      sessions.filter(({ date }) => date > since && date < today),
      isLogged,
    ),
  ].filter(Boolean);
}
