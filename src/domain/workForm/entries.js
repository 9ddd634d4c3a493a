// An entry is an item while it is being edited. It has a row for each set when it is `bySet`, and
// otherwise one row that stands for them all.
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { weakMemo } from '../../utils/weakMemo.js';
import { distanceUnitOf } from '../items/describe.js';
import { newItem } from '../items/items.js';
import { figuresOf, foldSets } from '../items/sets.js';
import { tooLongFor } from '../records/fields.js';
import { LIMITS } from '../records/limits.js';
import { readRange, showRange } from './figures.js';
import { roundsBegun } from './groupForm.js';
import { readRow } from './rows.js';
import { distanceReading, scalesFor } from './scales.js';

const IDENTITY = ['id', 'plannedItemId', 'raceRun', 'unbroken'];

export const setsPerRound = (entry) => readRange('sets', entry.sets).value ?? 1;

/** How many sets an entry stands for. An open-ended group has as many as are written out. */
export function setCount(entry) {
  const rounds = entry.group ? roundsBegun(entry.group) : 1;
  return rounds ? setsPerRound(entry) * rounds : Math.max(setsPerRound(entry), entry.rows.length);
}

/** The rows in use. Any others wait, so that retyping a group's rounds loses nothing. */
export const rowsOf = (entry) => entry.rows.slice(0, entry.bySet ? setCount(entry) : 1);

export const isRepeated = (entry) => Boolean(entry.group) || setsPerRound(entry) > 1;
export const settingOf = (entry) => ({ scales: entry.scales, repeated: isRepeated(entry) });

/** Fixes the unit that each distance is read in, which a change in the number of sets would move. */
export const withUnitsFixed = (entry) => ({
  ...entry,
  rows: entry.rows.map((row) =>
    row.text.distanceM
      ? { ...row, distanceUnit: distanceReading(row, settingOf(entry)).unit }
      : row,
  ),
});

/** Another set like this one. What it took is a result, so a log's is not repeated. */
function rowAfter(row, entry) {
  const { set } = readRow(row, settingOf(entry));
  const hasResult = entry.logged && (set.reps || set.distanceM || set.calories);
  const results = hasResult ? ['durationSec', 'paceSecPerKm', 'heartRate', 'rpe'] : [];
  return {
    ...row,
    key: row.key + 1,
    stored: omit(row.stored, results),
    text: omit(row.text, results),
    own: [],
    done: false,
  };
}

/** Adds the rows that an entry lacks for its number of sets. */
export function withEnoughRows(entry) {
  const wanted = entry.bySet ? Math.min(setCount(entry), LIMITS.setRows) : 1;
  if (entry.rows.length >= wanted) return entry;
  const rows = [...entry.rows];
  while (rows.length < wanted) rows.push(rowAfter(rows.at(-1), entry));
  return { ...entry, rows };
}

/** An item's sets as they are written: one for them all, unless they differ. */
function writtenSets({ upTo: { sets, ...upTo } = {}, ...item }) {
  const shared = Object.keys(upTo).length > 0 ? { ...item, upTo } : item;
  return (item.each?.length ? item.each : [{}]).map((row) => figuresOf({ ...shared, ...row }));
}

/** Gives an entry a row for each of its sets. */
export function bySet(entry) {
  if (entry.bySet) return entry;
  const length = Math.min(setCount(entry), LIMITS.setRows);
  const rows = Array.from({ length }, (_, key) => ({ ...entry.rows[0], key, own: [] }));
  return { ...entry, bySet: true, rows };
}

export function entryFrom(item, { key, group, logged, itemFormat: { library, units } }) {
  const exercise = library.get(item.exerciseId);
  const rowFrom = (stored, index) => ({
    key: index,
    stored,
    text: {},
    // The cells typed in this very row, and not carried down from one above.
    own: [],
    distanceUnit: stored.distanceM ? distanceUnitOf(exercise, { ...stored, units }) : null,
    done: false,
  });
  const { order, groupId, ...unplaced } = item;
  const entry = {
    key,
    group,
    logged,
    item: unplaced,
    ...pick(item, 'exerciseId', 'exerciseName', 'easy', 'note'),
    scales: scalesFor(exercise, units),
    sets: showRange(item.sets, item.upTo?.sets),
    bySet: Boolean(item.each?.length),
    rows: writtenSets(item).map(rowFrom),
  };
  if (!entry.bySet) return entry;
  // A set past the end of `each` has the item's own figures.
  const [usual] = writtenSets(omit(item, 'each'));
  const wanted = Math.min(setCount(entry), LIMITS.setRows);
  while (entry.rows.length < wanted) entry.rows.push(rowFrom(usual, entry.rows.length));
  return entry;
}

function figuresFrom(sets, { item, count }) {
  const sameCount = count.value === item.sets && count.top === item.upTo?.sets;
  if (sameCount && isEqual(sets.map(figuresOf), writtenSets(item))) return item;
  const folded = foldSets(sets);
  return {
    ...pick(item, IDENTITY),
    sets: count.value ?? null,
    ...folded,
    ...(count.top && { upTo: { ...folded.upTo, sets: count.top } }),
  };
}

/** { item, sets, errors }, once for each version of an entry, with the first error of each field. */
export const readEntry = weakMemo((entry) => {
  const readings = rowsOf(entry).map((row) => readRow(row, settingOf(entry)));
  const sets = readings.map(({ set }) => set);
  const count = readRange('sets', entry.sets);
  const note = entry.note.trim();
  const errors = Object.assign({}, ...readings.map((reading) => reading.errors).reverse());
  if (count.error) errors.sets = count.error;
  else if (entry.bySet && setCount(entry) > LIMITS.setRows)
    errors.sets = `At most ${LIMITS.setRows} sets can each have a row`;
  if (note.length > LIMITS.itemNote) errors.note = tooLongFor(LIMITS.itemNote);
  const item = newItem(
    { id: entry.exerciseId, name: entry.exerciseName },
    { ...figuresFrom(sets, { item: entry.item, count }), easy: entry.easy, note },
  );
  return { item, sets, errors };
});
