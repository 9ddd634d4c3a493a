// Shifting what is left of a block by some days.
import difference from 'lodash/difference.js';
import isEqual from 'lodash/isEqual.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import { addDays, daysBetween } from '../../utils/days.js';
import { countOf } from '../../utils/words.js';
import { shiftedOpenings, withOpenings } from '../generation/refit.js';
import { put, remove } from '../records/changes.js';
import { fitsOneBlock } from '../records/limits.js';
import { keepsItsDay } from './schedule.js';
import { coversDay, nearestDayIn } from '../calendar/weeks.js';

// After a longer gap, whole weeks keep each session on its weekday.
const MOST_ODD_DAYS = 3;

function stretchedOver(block, days) {
  const all = [block.startDate, block.endDate, ...days].sort();
  const [startDate, endDate] = [all[0], all.at(-1)];
  return fitsOneBlock(startDate, endDate) ? { ...block, startDate, endDate } : null;
}

/**
 * The { fromDate, days } to offer: from the first session missed since the last one done, far
 * enough to make it due again. `sessions` are in date order.
 */
export function catchUpShift({ block, sessions, today, ...begun }) {
  const past = sessions.filter(({ date, fixed }) => date < today && !fixed);
  const [missed] = takeRightWhile(past, (session) => !keepsItsDay(session, begun));
  if (!missed) return { fromDate: nearestDayIn(block, today), days: 1 };
  const gap = daysBetween(missed.date, today);
  return { fromDate: missed.date, days: gap > MOST_ODD_DAYS ? Math.ceil(gap / 7) * 7 : gap };
}

/**
 * Moves the sessions from `fromDate` on, and those that AI has still to write. Skipped ones are on
 * again. Those that would leave the block (`outside`) are deleted, unless `stretch` is set and the
 * block can grow to hold them (`stretched`, else null).
 */
export function shiftSessions(options) {
  const { block, sessions, fromDate, days, stretch, raceDate, today } = options;
  const moves = sessions
    .filter((session) => session.date >= fromDate && !keepsItsDay(session, options))
    .map((session) => ({ session, date: addDays(session.date, days) }));
  const moved = moves.map(({ session }) => session);
  const openings = shiftedOpenings(block, { days, moved, fromDate });
  const sessionDays = moves.map(({ date }) => date);
  const slotDays = openings.map(({ date }) => date);
  const outsideDays = [...sessionDays, ...difference(slotDays, sessionDays)].filter(
    (date) => !coversDay(block, date),
  );
  const stretched = outsideDays.length ? stretchedOver(block, outsideDays) : null;
  const holder = (stretch && stretched) || block;

  const changes = moves.map(({ session, date }) =>
    coversDay(holder, date)
      ? put('plannedSessions', { ...session, date, skipped: false })
      : remove('plannedSessions', session),
  );
  const held = moves.filter(({ date }) => coversDay(holder, date));
  const refitted = withOpenings(holder, openings);
  return {
    changes: isEqual(refitted, block) ? changes : [put('blocks', refitted), ...changes],
    moved: held.length,
    deleted: moves.length - held.length,
    first: moves[0],
    outside: outsideDays.length,
    stretched,
    pastRace: held.filter(({ session, date }) => session.date < raceDate && date >= raceDate)
      .length,
    inPast: held.filter(({ date }) => date < today).length,
    unskipped: held.filter(({ session }) => session.skipped).length,
  };
}

/** "3 days later", "2 weeks earlier". */
export function describeShift(days) {
  const size = Math.abs(days);
  const span = size % 7 ? countOf(size, 'day') : countOf(size / 7, 'week');
  return `${span} ${days > 0 ? 'later' : 'earlier'}`;
}
