// A session's work while it is being edited: its entries, each with its group, and the quick-add
// text. It is plain JSON, so that a draft can hold it.
import omit from 'lodash/omit.js';
import { itemName } from '../items/describe.js';
import { assembleWork, partsOf } from '../items/items.js';
import { readQuickAdd } from '../parsing/quickAdd.js';
import { LIMITS } from '../records/limits.js';
import { bySet, entryFrom, readEntry, setCount } from './entries.js';
import { FIGURES } from './figures.js';
import { groupFormFrom, readGroup } from './groupForm.js';

// Past this many sets alike, a log starts with one row for them all.
const MOST_ROWS = 12;

export const roomIn = (work) => LIMITS.sessionItems - work.entries.length;

/** Nobody stops the clock of an EMOM, an AMRAP or a group for time to tick off a set. */
const isTickedOff = (entry) =>
  entry.logged && (entry.group?.kind ?? 'rounds') === 'rounds' && setCount(entry) <= MOST_ROWS;

function withParts(work, parts, itemFormat) {
  let { nextKey } = work;
  const added = parts.flatMap(({ group: stored, items }) => {
    const group = stored && groupFormFrom(stored, stored.id ?? `g${nextKey}`);
    return items.map((item) => {
      const entry = entryFrom(item, { key: nextKey++, group, logged: work.logged, itemFormat });
      return isTickedOff(entry) ? bySet(entry) : entry;
    });
  });
  return { ...work, nextKey, entries: [...work.entries, ...added] };
}

/** Opens stored work. In a log, which is `logged`, each set has a row. */
export function workFrom(stored, itemFormat, { logged = false } = {}) {
  const empty = { logged, entries: [], nextKey: 1, line: '', lineUnits: null };
  const work = withParts(empty, partsOf(stored), itemFormat);
  // New groups are named after keys, and must not take a stored group's id.
  const taken = (stored.groups ?? []).map(({ id }) => Number(id.slice(1)) || 0);
  return { ...work, nextKey: Math.max(work.nextKey, ...taken.map((number) => number + 1)) };
}

/** Adds work from elsewhere, whose ids mean nothing here. */
export function addItems(work, more, itemFormat) {
  const parts = partsOf(more).map(({ group, items }) => ({
    group: group && omit(group, 'id'),
    items: items.map((item) => omit(item, 'id')),
  }));
  return withParts(work, parts, itemFormat);
}

/** The text keeps the `units` that it was begun in. */
export const typeLine = (work, { line, units }) => ({
  ...work,
  line,
  lineUnits: line.trim() ? (work.lineUnits ?? units) : null,
});

/** Takes in what quick add read, and clears its text. */
export const addReading = (work, { reading, itemFormat }) =>
  typeLine(addItems(work, reading, itemFormat), { line: '' });

/** The work as it stands, with each unreadable figure left out. */
export const workSoFar = ({ entries }) =>
  assembleWork(
    entries.map((entry) => ({
      ...readEntry(entry).item,
      group: entry.group && readGroup(entry.group).group,
    })),
  );

function firstProblem({ entries }, library) {
  for (const [index, entry] of entries.entries()) {
    const errors = {
      ...(entry.group && readGroup(entry.group).errors),
      ...readEntry(entry).errors,
    };
    const [field] = Object.keys(errors);
    if (!field) continue;
    const label = FIGURES[field]?.label.replace(/^[A-Z](?=[a-z])/, (first) => first.toLowerCase());
    return `Check the ${label ?? field} of item ${index + 1}, ${itemName(entry, library)}`;
  }
  return null;
}

/**
 * { items, groups } to save, or the first { problem }. Text still in quick add is taken in if it
 * all reads, and its headings and remarks are given as `notes`. `athlete` is for `readQuickAdd`.
 */
export function readWork(work, itemFormat, athlete) {
  const { library } = itemFormat;
  const problem = firstProblem(work, library);
  if (problem) return { problem };
  const reading = work.line.trim()
    ? readQuickAdd(work.line, { ...athlete, library, units: work.lineUnits ?? itemFormat.units })
    : { items: [] };
  const { error, items = [], unread = [], newExercises = [], notes = [] } = reading;
  const holdsNoWork = notes.length > 0 && items.length === 0;
  if (
    error ||
    holdsNoWork ||
    unread.length > 0 ||
    newExercises.length > 0 ||
    items.length > roomIn(work)
  )
    return { problem: 'Finish or clear the quick-add line' };
  const whole = workSoFar(addItems(work, reading, itemFormat));
  return {
    ...whole,
    items: whole.items.map((item) => ({ ...item, exerciseName: itemName(item, library) })),
    ...(notes.length > 0 && { notes }),
  };
}

/** A session's or a debrief's note, with these lines from quick add beneath it. */
export const withNotes = (note, lines = []) => [note.trim(), ...lines].filter(Boolean).join('\n');
