// Sessions that a block's new dates leave outside it. The form records what to do about them:
// `shiftDays` for all that can move, and `fixes` of { id, date }, a null date deleting.
import clamp from 'lodash/clamp.js';
import { addDays, daysBetween } from '../../utils/days.js';
import { put, remove } from '../records/changes.js';
import { keepsItsDay } from './schedule.js';
import { coversDay } from '../calendar/weeks.js';

const shifted = (day, days) => (days ? addDays(day, days) : day);

/**
 * Gives each `stranded` session as { session, date, fate: 'outside' | 'moved' | 'deleted' }, how
 * many are still `unsettled`, the `movable` ones that a shift takes along, and the `changes` that
 * carry the decisions out.
 */
export function refitSessions(sessions, { shiftDays, fixes, loggedIds, startedIds, ...dates }) {
  const movable = sessions.filter((session) => !keepsItsDay(session, { loggedIds, startedIds }));
  const fixedDates = new Map(fixes.map(({ id, date }) => [id, date]));
  const outcomes = sessions.map((session) => {
    const date = movable.includes(session) ? shifted(session.date, shiftDays) : session.date;
    // A fix lapses when the dates change again so that it is not needed, or no longer fits.
    if (coversDay(dates, date)) return { session, date };
    const fixed = fixedDates.get(session.id);
    if (fixed === null) return { session, date, fate: 'deleted' };
    if (fixed && coversDay(dates, fixed)) return { session, date: fixed, fate: 'moved' };
    return { session, date, fate: 'outside' };
  });

  return {
    stranded: outcomes.filter(({ fate }) => fate),
    unsettled: outcomes.filter(({ fate }) => fate === 'outside').length,
    movable,
    changes: outcomes.flatMap(({ session, date, fate }) => {
      if (fate === 'deleted') return remove('plannedSessions', session);
      return date === session.date ? [] : put('plannedSessions', { ...session, date });
    }),
  };
}

/**
 * The days to offer for "Shift them all", or 0 when no shift helps. It follows the start date as
 * closely as fitting every session allows, but never squeezes one still to come into the past.
 * `sessions` are the movable ones, in date order.
 */
export function suggestShift(sessions, { block, dates, today }) {
  const countOutside = (days) =>
    sessions.filter(({ date }) => !coversDay(dates, shifted(date, days))).length;
  const stranded = countOutside(0);
  if (stranded === 0) return 0;

  const withStart = daysBetween(block.startDate, dates.startDate);
  const least = daysBetween(sessions[0].date, dates.startDate);
  const most = daysBetween(sessions.at(-1).date, dates.endDate);
  const days = least <= most ? clamp(withStart, least, most) : withStart;
  const passes = ({ date }) => date >= today && shifted(date, days) < today;
  if (days < withStart && sessions.some(passes)) return 0;
  return countOutside(days) < stranded ? days : 0;
}
