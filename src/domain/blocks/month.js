// A month of every block and log, in whole weeks from Monday.
import { addMonths } from 'date-fns/addMonths';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { daysBetween, listDays, mondayOf, toDate, toDay } from '../../utils/days.js';
import { isSession } from '../items/items.js';
import { runMetres } from '../plan/volume.js';
import { inDateOrder } from './schedule.js';
import { sessionTypeOf } from './sessionType.js';
import { sessionState } from './status.js';

const COUNTED = ['logged', 'today', 'toCome'];

export const firstOfMonth = (day) => `${day.slice(0, 7)}-01`;

/** The day to show on turning `count` months from `day`: today in this month, else the first. */
export function turnMonth(day, { count, today }) {
  const first = toDay(addMonths(toDate(firstOfMonth(day)), count));
  return first === firstOfMonth(today) ? today : first;
}

/**
 * The weeks of the month that holds `day`, each { days, runM }, and each day { day, entries, isRace }. An
 * entry has its `type` and `state`, with a planned `session` or a `log`. A session that was logged
 * shows as its log, on the day it was done, and `runM` is what was run and what is still to come.
 */
export function buildMonth(day, { sessions, logs, loggedIds, today, raceDate, library, paces }) {
  const from = mondayOf(firstOfMonth(day));
  const next = firstOfMonth(turnMonth(day, { count: 1, today }));
  const days = listDays(from, Math.ceil(daysBetween(from, next) / 7) * 7);
  const isShown = ({ date }) => date >= from && date <= days.at(-1);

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

  return chunk(days, 7).map((week) => ({
    days: week.map((each) => ({
      day: each,
      entries: byDay[each] ?? [],
      isRace: each === raceDate && !hasRace,
    })),
    runM: sumBy(
      week.flatMap((each) => byDay[each] ?? []).filter(({ state }) => COUNTED.includes(state)),
      ({ log, session }) => runMetres(log ?? session, { library, paces }),
    ),
  }));
}
