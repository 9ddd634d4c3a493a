// What the editor shows of its entries: which cells, and in a log which items are open.
import { mainWork } from '../items/describe.js';
import { fieldsOf } from '../library/library.js';
import { readEntry, rowsOf } from './entries.js';
import { ROW_FIELDS } from './rows.js';
import { isFinished } from './ticks.js';

// A screenful, in rows. An item's heading and foot take about three.
const ROWS_OPEN = 12;
const ROWS_AROUND = 3;

const MOST_OPEN_IN_PLAN = 6;

const filledFields = (entry) =>
  ROW_FIELDS.filter((field) =>
    rowsOf(entry).some(({ stored, text }) => field in stored || field in text),
  );

/** The cells that suit the exercise, those in use, and those `asked` for. */
export function columnsOf(entry, { exercise, asked }) {
  const filled = filledFields(entry);
  const suited = exercise ? fieldsOf(exercise) : ['loadKg', 'reps', 'durationSec'];
  const needless = filled.includes('calories') ? ['distanceM', 'paceSecPerKm'] : [];
  return ROW_FIELDS.filter(
    (field) =>
      filled.includes(field) ||
      asked.includes(field) ||
      (suited.includes(field) && !needless.includes(field)),
  );
}

const isFaulty = (entry) => Object.keys(readEntry(entry).errors).length > 0;

/** The `chosen` that a form starts with. A long plan opens as an outline, one line to an item. */
export function foldedAtFirst({ entries, logged }) {
  if (logged || entries.length <= MOST_OPEN_IN_PLAN) return {};
  return Object.fromEntries(entries.map((entry) => [entry.key, isFaulty(entry)]));
}

/** The keys of the entries that a plan shows in full. */
export const openPlanKeys = (entries, { chosen }) =>
  new Set(
    entries.flatMap((entry) => (chosen[entry.key] !== false || isFaulty(entry) ? entry.key : [])),
  );

/**
 * The keys of the entries that a log shows in full: a screenful of what is still to do, less warm-ups
 * and cool-downs. `chosen` says, by key, which the athlete has opened or folded.
 */
export function openKeys(entries, { chosen, library }) {
  const opened = entries.map(({ plan, item }) => plan ?? item);
  const main = mainWork(opened, library);
  const keys = new Set();
  let rows = 0;
  let circuit = null;
  for (const [index, entry] of entries.entries()) {
    const isSide = opened[index].id && !main.includes(opened[index]);
    // The items of a round are done in turn, so they are open together.
    const fits = rows < ROWS_OPEN || (circuit && entry.group?.id === circuit);
    const isDue = fits && !isSide && !isFinished(entry);
    if (isFaulty(entry) || (chosen[entry.key] ?? isDue)) keys.add(entry.key);
    if (!isDue) continue;
    if (rows === 0 && rowsOf(entry).length > 1) circuit = entry.group?.id;
    rows += rowsOf(entry).length + ROWS_AROUND;
  }
  return keys;
}
