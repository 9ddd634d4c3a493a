// A month of every block and log, in whole weeks from Monday.
import { addMonths } from 'date-fns/addMonths';
import chunk from 'lodash/chunk.js';
import sumBy from 'lodash/sumBy.js';
import {
  daysBetween,
  formatDayRange,
  listDays,
  mondayOf,
  toDate,
  toDay,
} from '../../utils/days.js';
import { inOneLine } from '../../utils/words.js';
import { runMetres } from '../plan/volume.js';
import { formatWeekRun } from './calendar.js';
import { calendarDays } from './calendarDays.js';

export const firstOfMonth = (day) => `${day.slice(0, 7)}-01`;

/** The day to show on turning `count` months from `day`: today in this month, else the first. */
export function turnMonth(day, { count, today }) {
  const first = toDay(addMonths(toDate(firstOfMonth(day)), count));
  return first === firstOfMonth(today) ? today : first;
}

/**
 * The weeks of the month that holds `day`, each with its `calendarDays` and its `runM`: what was
 * run, which is `doneM`, and what is still to come.
 */
export function buildMonth(day, training) {
  const from = mondayOf(firstOfMonth(day));
  const next = firstOfMonth(turnMonth(day, { count: 1, today: training.today }));
  const shown = listDays(from, Math.ceil(daysBetween(from, next) / 7) * 7);
  const runIn = (days, states) =>
    sumBy(
      days.flatMap(({ entries }) => entries).filter(({ state }) => states.includes(state)),
      ({ log, session }) => runMetres(log ?? session, training),
    );
  return chunk(calendarDays(shown, training), 7).map((days) => {
    const doneM = runIn(days, ['logged']);
    return { days, doneM, runM: doneM + runIn(days, ['today', 'toCome']) };
  });
}

/** "4–10 Jan · 23.1 km done · 9.8 km to go". */
export const describeMonthWeek = ({ days, doneM, runM }, units) =>
  inOneLine([
    formatDayRange(days[0].day, days.at(-1).day),
    doneM > 0 && `${formatWeekRun(doneM, units)} done`,
    runM > doneM && `${formatWeekRun(runM - doneM, units)} to go`,
  ]);
