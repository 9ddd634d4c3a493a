// Shifting what is left of a block by some days.
import difference from 'lodash/difference.js';
import isEqual from 'lodash/isEqual.js';
import { addDays, daysBetween } from '../../utils/days.js';
import { countOf } from '../../utils/words.js';
import { shiftedOpenings, withOpenings } from '../generation/refit.js';
import { put, remove } from '../records/changes.js';
import { LIMITS } from '../records/limits.js';
import { isFixed } from './schedule.js';
import { coversDay } from '../calendar/weeks.js';

function stretchedOver(block, days) {
  const all = [block.startDate, block.endDate, ...days].sort();
  const [startDate, endDate] = [all[0], all.at(-1)];
  return daysBetween(startDate, endDate) < LIMITS.blockDays
    ? { ...block, startDate, endDate }
    : null;
}

/**
 * Moves the sessions from `fromDate` on, and those that AI has still to write. Those that would
 * leave the block (`outside`) are deleted, unless `stretch` is set and the block can grow to hold
 * them (`stretched`, else null).
 */
export function shiftSessions({ block, sessions, loggedIds, fromDate, days, stretch, raceDate }) {
  const moves = sessions
    .filter((session) => session.date >= fromDate && !isFixed(session, loggedIds))
    .map((session) => ({ session, date: addDays(session.date, days) }));
  const moved = moves.map(({ session }) => session);
  const openings = shiftedOpenings(block, { days, moved, fromDate });
  const sessionDays = moves.map(({ date }) => date);
  const slotDays = openings.map(({ slot }) => slot.date);
  const outsideDays = [...sessionDays, ...difference(slotDays, sessionDays)].filter(
    (date) => !coversDay(block, date),
  );
  const stretched = outsideDays.length ? stretchedOver(block, outsideDays) : null;
  const holder = (stretch && stretched) || block;

  const changes = moves.map(({ session, date }) =>
    coversDay(holder, date)
      ? put('plannedSessions', { ...session, date })
      : remove('plannedSessions', session),
  );
  const deleted = changes.filter((change) => change.deleted).length;
  const refitted = withOpenings(holder, openings);
  const crossesRace = ({ session, date }) =>
    raceDate && session.date < raceDate && date >= raceDate && coversDay(holder, date);
  return {
    changes: isEqual(refitted, block) ? changes : [put('blocks', refitted), ...changes],
    moved: moves.length - deleted,
    deleted,
    first: moves[0],
    outside: outsideDays.length,
    stretched,
    pastRace: moves.filter(crossesRace).length,
  };
}

/** "3 days later", "2 weeks earlier". */
export function describeShift(days) {
  const size = Math.abs(days);
  const span = size % 7 ? countOf(size, 'day') : countOf(size / 7, 'week');
  return `${span} ${days > 0 ? 'later' : 'earlier'}`;
}
