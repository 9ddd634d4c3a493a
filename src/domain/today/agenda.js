// What Today shows.
import { addDays } from '../../utils/days.js';
import { inDateOrder } from '../blocks/schedule.js';
import { coversDay, weekCountOf, weekNumberOf } from '../calendar/weeks.js';
import { firstRecentDay, lastRecentDay } from './recent.js';

const MISSED_DAYS = 3;

/** Where a day falls in the block that is being followed: { week, weeks, phase }, or null. */
export function placeInBlock(day, { blocks, sessions: all }) {
  const active = blocks.filter((block) => coversDay(block, day));
  const [from, to] = [firstRecentDay(day), lastRecentDay(day)];
  const sessions = inDateOrder(all.filter(({ date }) => date >= from && date <= to));
  const soonest = sessions.find(({ date }) => date >= day);
  const block = active.find(({ id }) => id === soonest?.blockId) ?? active[0];
  if (!block) return null;
  const week = weekNumberOf(block, day);
  const own = sessions.filter(({ blockId, phase }) => blockId === block.id && phase);
  const nearest = own.find(({ date }) => date >= day && weekNumberOf(block, date) === week);
  const { phase = null } = nearest ?? own.findLast(({ date }) => date < day) ?? {};
  return { week, weeks: weekCountOf(block), phase };
}

/**
 * A day's sessions from every block (`due`, `skipped`, and `doneAnotherDay`) and its `logs`, the
 * latest session `missed` in the three days before, and the `next` one planned. `logOf` is a Map
 * from a planned session's id to its log. What came before race day, or before a way back from a
 * break was taken, is no longer missed. From `onlyRecent` records, `next` may be undefined: not known.
 */
export function agendaOf(day, { sessions: all, logs, logOf, profile, onlyRecent }) {
  const { raceDate, answers } = profile;
  const isSettled = (date) =>
    (date <= raceDate && raceDate <= day) || date < answers?.absence?.settledTo;
  const lately = addDays(day, -MISSED_DAYS);
  const sessions = inDateOrder(all.filter(({ date }) => date >= lately));
  const own = sessions.filter(({ date }) => date === day);
  const open = sessions.filter(({ id, skipped }) => !skipped && !logOf.has(id));
  const next = open.find(({ date }) => date > day) ?? null;

  return {
    due: open.filter(({ date }) => date === day),
    skipped: own.filter(({ id, skipped }) => skipped && !logOf.has(id)),
    doneAnotherDay: own.filter(({ id }) => logOf.has(id) && logOf.get(id).date !== day),
    nothingPlanned: own.length === 0,
    logs: logs.filter(({ date }) => date === day),
    missed: open.findLast(({ date }) => date < day && !isSettled(date)) ?? null,
    next: !onlyRecent || next?.date <= lastRecentDay(day) ? next : undefined,
  };
}
