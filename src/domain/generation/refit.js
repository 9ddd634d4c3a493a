// Keeps a block's open days in step with its dates and its shifted sessions.
import { addDays } from '../../utils/days.js';
import { coversDay } from '../calendar/weeks.js';
import { leftAsItIs } from './openings.js';
import { openingKey } from './sessions.js';

/**
 * The block's openings once everything from `fromDate` on has moved by `days`. A shift is an edit,
 * so each of the `moved` sessions stays, and an opening that was to replace one goes.
 */
export function shiftedOpenings(block, { days, moved, fromDate = '' }) {
  const openings = block.generation?.openings ?? [];
  if (!days) return openings;
  const movedIds = new Set(moved.map(({ id }) => id));
  const shifted = (opening) =>
    opening.date < fromDate
      ? opening
      : { ...opening, date: addDays(opening.date, days), outlinedFor: openingKey(opening) };
  return openings
    .filter(({ replaces }) => !replaces.some(({ id }) => movedIds.has(id)))
    .map(shifted);
}

/** The block with those of these openings that it covers. With none, nothing is left to retry. */
export function withOpenings(block, wanted) {
  if (!block.generation) return block;
  const openings = wanted.filter(({ date }) => coversDay(block, date));
  if (openings.length === 0 && block.genStatus !== 'generating') return leftAsItIs(block);
  return { ...block, generation: { ...block.generation, openings } };
}
