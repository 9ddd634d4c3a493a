// A month of every block and log, in whole weeks from Monday.
import { addMonths } from 'date-fns/addMonths';
import chunk from 'lodash/chunk.js';
import sumBy from 'lodash/sumBy.js';
import { daysBetween, listDays, mondayOf, toDate, toDay } from '../../utils/days.js';
import { runMetres } from '../plan/volume.js';
import { calendarDays } from './calendarDays.js';

const COUNTED = ['logged', 'today', 'toCome'];

export const firstOfMonth = (day) => `${day.slice(0, 7)}-01`;

/** The day to show on turning `count` months from `day`: today in this month, else the first. */
export function turnMonth(day, { count, today }) {
  const first = toDay(addMonths(toDate(firstOfMonth(day)), count));
  return first === firstOfMonth(today) ? today : first;
}

/**
 * The weeks of the month that holds `day`, each with its `calendarDays` and its `runM`: what was
 * run, and what is still to come.
 */
export function buildMonth(day, training) {
  const from = mondayOf(firstOfMonth(day));
  const next = firstOfMonth(turnMonth(day, { count: 1, today: training.today }));
  const shown = listDays(from, Math.ceil(daysBetween(from, next) / 7) * 7);
  return chunk(calendarDays(shown, training), 7).map((days) => ({
    days,
    runM: sumBy(
      days.flatMap(({ entries }) => entries).filter(({ state }) => COUNTED.includes(state)),
      ({ log, session }) => runMetres(log ?? session, training),
    ),
  }));
}
