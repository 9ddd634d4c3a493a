// A session's work while it is being edited: its entries, its groups of rounds and the quick-add
// line. It is plain JSON, so that a draft can hold it.
import { oncePer } from '../../utils/oncePer.js';
import { readQuickAdd } from '../reading/quickAdd.js';
import { LIMITS } from '../records/limits.js';
import { itemName } from './describe.js';
import { entryFrom, readEntry, readFigure, showFigure } from './entry.js';
import { groupItems, numberItems } from './items.js';

export const FIELD_LABELS = {
  sets: 'Sets',
  reps: 'Reps',
  distanceM: 'Distance',
  loadKg: 'Load',
  paceSecPerKm: 'Pace',
  durationSec: 'Time',
  restSec: 'Rest',
  rounds: 'Rounds',
  note: 'Note',
};

export const TOO_MANY_ITEMS = `A session holds at most ${LIMITS.sessionItems} items`;
export const roomIn = (work) => LIMITS.sessionItems - work.entries.length;

/** `readEntry`, once for each version of an entry. */
export const readingOf = oncePer(readEntry);

export function addItems(work, items, view) {
  let { nextKey } = work;
  const added = groupItems(items).flatMap(({ group, items: members }) => {
    const rounds = group && {
      id: `g${nextKey}`,
      rounds: showFigure('rounds', group.rounds),
      restSec: showFigure('restSec', group.restSec),
    };
    return members.map((item) => ({ ...entryFrom(item, view), key: nextKey++, group: rounds }));
  });
  return { ...work, nextKey, entries: [...work.entries, ...added] };
}

export const workFrom = (items, view) =>
  addItems({ entries: [], nextKey: 1, line: '' }, items, view);

/** What the quick-add line would add: { items }, empty for a blank line, or { error }. */
export function readLine(line, { room, view }) {
  if (!line.trim()) return { items: [] };
  const reading = readQuickAdd(line, view);
  return reading.items?.length > room ? { error: TOO_MANY_ITEMS } : reading;
}

/** Turns the quick-add line into entries. One that does not read stays as typed. */
export function addLine(work, view) {
  const { items } = readLine(work.line, { room: roomIn(work), view });
  return items ? { ...addItems(work, items, view), line: '' } : work;
}

export function readGroup({ id, ...text }) {
  const rounds = readFigure('rounds', text.rounds);
  const rest = readFigure('restSec', text.restSec);
  const errors = {};
  if (!rounds.value) errors.rounds = `Enter 1 to ${LIMITS.rounds}`;
  if (rest.error) errors.restSec = rest.error;
  return { group: { id, rounds: rounds.value ?? 1, restSec: rest.value ?? null }, errors };
}

/** The items as they stand, with each unreadable figure left out. */
export const itemsSoFar = ({ entries }) =>
  entries.map((entry) => ({
    ...readingOf(entry).item,
    group: entry.group && readGroup(entry.group).group,
  }));

/** { items } to save, with a line still in quick add among them, or the first { problem }. */
export function readWork(work, view) {
  for (const [index, entry] of work.entries.entries()) {
    const errors = {
      ...(entry.group && readGroup(entry.group).errors),
      ...readingOf(entry).errors,
    };
    const [field] = Object.keys(errors);
    if (!field) continue;
    const name = itemName(entry, view.library);
    return {
      problem: `Check the ${FIELD_LABELS[field].toLowerCase()} of item ${index + 1}, ${name}`,
    };
  }
  const whole = addLine(work, view);
  if (whole.line) return { problem: 'Finish or clear the quick-add line' };
  const items = itemsSoFar(whole);
  return {
    items: numberItems(
      items.map((item) => ({ ...item, exerciseName: itemName(item, view.library) })),
    ),
  };
}
