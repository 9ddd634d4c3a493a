// A session's work while it is being edited: its entries, its groups of rounds and the quick-add
// line. It is plain JSON, so that a draft can hold it.
import { weakMemo } from '../../utils/weakMemo.js';
import { readQuickAdd } from '../parsing/quickAdd.js';
import { LIMITS } from '../records/limits.js';
import { itemName } from '../items/describe.js';
import { entryFrom, readEntry, readFigure, showFigure } from './itemForm.js';
import { assembleWork, partsOf } from '../items/items.js';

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
export const readingOf = weakMemo(readEntry);

export function addItems(work, more, itemFormat) {
  let { nextKey } = work;
  const added = partsOf(more).flatMap(({ group, items: members }) => {
    const rounds = group && {
      id: `g${nextKey}`,
      rounds: showFigure('rounds', group.rounds),
      restSec: showFigure('restSec', group.restSec),
    };
    return members.map((item) => ({
      ...entryFrom(item, itemFormat),
      key: nextKey++,
      group: rounds,
    }));
  });
  return { ...work, nextKey, entries: [...work.entries, ...added] };
}

export const workFrom = (stored, itemFormat) =>
  addItems({ entries: [], nextKey: 1, line: '' }, stored, itemFormat);

/** What the quick-add line would add: { items }, empty for a blank line, or { error }. */
export function readLine(line, { room, itemFormat }) {
  if (!line.trim()) return { items: [] };
  const reading = readQuickAdd(line, itemFormat);
  return reading.items?.length > room ? { error: TOO_MANY_ITEMS } : reading;
}

/** Turns the quick-add line into entries. One that does not read stays as typed. */
export function addLine(work, itemFormat) {
  const read = readLine(work.line, { room: roomIn(work), itemFormat });
  return read.items ? { ...addItems(work, read, itemFormat), line: '' } : work;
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
export function readWork(work, itemFormat) {
  for (const [index, entry] of work.entries.entries()) {
    const errors = {
      ...(entry.group && readGroup(entry.group).errors),
      ...readingOf(entry).errors,
    };
    const [field] = Object.keys(errors);
    if (!field) continue;
    const name = itemName(entry, itemFormat.library);
    return {
      problem: `Check the ${FIELD_LABELS[field].toLowerCase()} of item ${index + 1}, ${name}`,
    };
  }
  const whole = addLine(work, itemFormat);
  if (whole.line) return { problem: 'Finish or clear the quick-add line' };
  const items = itemsSoFar(whole);
  return assembleWork(
    items.map((item) => ({ ...item, exerciseName: itemName(item, itemFormat.library) })),
  );
}
