// Keeps a block's empty slots in step with what changed after they were outlined.
import pickBy from 'lodash/pickBy.js';
import { addDays } from '../../utils/days.js';
import { coversDay } from '../calendar/weeks.js';
import { outlineBlock } from '../plan/outline.js';
import { comparesAcross } from '../race/standards.js';
import { leftAsItIs } from './openings.js';
import { slotKey } from './sessions.js';

/**
 * The block's openings once everything from `fromDate` on has moved by `days`. A shift is an edit,
 * so each of the `moved` sessions stays, and an opening that was to replace one goes.
 */
export function shiftedOpenings(block, { days, moved, fromDate = '' }) {
  const openings = block.generation?.openings ?? [];
  if (!days) return openings;
  const movedIds = new Set(moved.map(({ id }) => id));
  const shifted = (slot) =>
    slot.date < fromDate
      ? slot
      : { ...slot, date: addDays(slot.date, days), outlinedFor: slotKey(slot) };
  return openings
    .filter(({ replaces }) => !replaces.some(({ id }) => movedIds.has(id)))
    .map((opening) => ({ ...opening, slot: shifted(opening.slot) }));
}

/** The block with those of these openings that it covers. With none, nothing is left to retry. */
export function withOpenings(block, wanted) {
  if (!block.generation) return block;
  const openings = wanted.filter(({ slot }) => coversDay(block, slot.date));
  if (openings.length === 0 && block.genStatus !== 'generating') return leftAsItIs(block);
  return { ...block, generation: { ...block.generation, openings } };
}

/** A block's generation with the loads of `division`, less any station time that is other work there. */
export function inDivision(generation, division) {
  const change = { from: generation.options.division, to: division };
  if (change.from === change.to) return generation;
  const comparable = (stationSec) =>
    pickBy(stationSec, (_, metric) => comparesAcross({ metric, kind: 'raceDay' }, change));
  const options = { ...generation.options, division };
  const loads = new Map(outlineBlock(options).slots.map(({ date, loadsKg }) => [date, loadsKg]));
  const openings = generation.openings.map(({ slot, ...opening }) => ({
    ...opening,
    slot: {
      ...slot,
      loadsKg: loads.get(slotKey(slot)) ?? {},
      stationSec: comparable(slot.stationSec),
    },
  }));
  return { ...generation, options, openings };
}
