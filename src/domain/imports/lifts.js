// Reads a Strong or Hevy export, which has a row for each set, as one activity for each workout.
import { readDuration } from '../../utils/durations.js';
import { readTable } from '../../utils/tables.js';
import { countOf } from '../../utils/words.js';
import { columnsOf } from './liftColumns.js';
import { UnreadableFile } from './limits.js';
import { dateReader } from './tableDates.js';

const UNITS = [
  [/\b(lbs?|pounds?)\b/, 'lb'],
  [/\bkgs?\b/, 'kg'],
  [/\bkm\b/, 'km'],
  [/\b(mi|miles?)\b/, 'mi'],
  [/\b(m|met(er|re)s?)\b/, 'm'],
];
const FIGURES = ['weight', 'reps', 'distance', 'seconds', 'rpe'];
const LOAD_UNIT = /\s*(kg|lb)s?$/i;
const THOUSANDS = /^[1-9]\d{0,2}([ ,.'’\u00a0\u202f])\d{3}([.,]\d+)?$/;

const unitIn = (text = '') =>
  UNITS.find(([name]) => name.test(text.toLowerCase().replace('_', ' ')))?.[1];

/** NaN for anything but a number. Only metres and seconds run into thousands. */
function figureIn(cell, isLarge) {
  if (!cell) return 0;
  const text = cell.normalize('NFKC').replace(LOAD_UNIT, '');
  const [, mark, decimals] = THOUSANDS.exec(text) ?? [];
  const plain = (mark && (isLarge || decimals) ? text.replace(mark, '') : text).replace(',', '.');
  return /^-?[\d.]+(e[+-]?\d+)?$/i.test(plain) ? Number(plain) : NaN;
}

/** "2h 18m", "1 Std. 5 Min." or a count of seconds. */
function lengthIn(text) {
  if (/^[\d.,]+$/.test(text)) return figureIn(text, true);
  return readDuration(text.replace(/(std|[tuч])\.?(?=\s|\d|$)/i, 'h').replace(/(min|мин)\.?/i, 'm'))
    .value;
}

/** Gives { activities, remarks }, or null when the text is no such table. */
export function readLifts(text) {
  const table = readTable(text, columnsOf);
  if (!table) return null;
  const { header, below: rows } = table;
  const columns = columnsOf(header, 0, [header, rows[0]]);
  const readDate = dateReader(rows.map((row) => row[columns.start] ?? ''));
  const [weightUnit, distanceUnit] = [columns.weight, columns.distance].map((place) =>
    unitIn(header[place]),
  );
  const workouts = new Map();
  const leftOut = new Map();

  function workoutOf(cell, { date, clock, at }) {
    const [key, title] = [`${date}-${clock}`, cell('title')];
    const sameMinute = workouts.get(key) ?? workouts.set(key, []).get(key);
    if (!sameMinute.some((workout) => workout.title === title)) {
      const end = readDate(cell('end'));
      sameMinute.push({
        from: 'kind' in columns || 'end' in columns ? 'hevy' : 'strong',
        key: sameMinute.length > 0 ? `${key}-${sameMinute.length}` : key,
        ...{ date, title, startedAt: at, parts: [], sets: [] },
        elapsedSec: end ? (end.at - at) / 1000 : lengthIn(cell('length')),
      });
    }
    return sameMinute.find((workout) => workout.title === title);
  }

  /** Gives why the row was left out, if it was. */
  function take(cell) {
    const start = readDate(cell('start'));
    if (!start) return 'no readable date';
    if (!cell('name')) return 'no exercise';
    const workout = workoutOf(cell, start);
    workout.note ||= cell('workoutNote');
    const set = {
      name: cell('name'),
      note: cell('note'),
      warmUp: /^w(arm.?up)?$/i.test(cell('kind') || cell('order')),
      weightUnit:
        LOAD_UNIT.exec(cell('weight'))?.[1].toLowerCase() ||
        (cell('weightUnit') && unitIn(cell('weightUnit'))) ||
        weightUnit,
      distanceUnit: (cell('distanceUnit') && unitIn(cell('distanceUnit'))) || distanceUnit,
    };
    const isLarge = { seconds: true, distance: set.distanceUnit === 'm' };
    for (const figure of FIGURES) set[figure] = figureIn(cell(figure), isLarge[figure]);
    if (FIGURES.some((figure) => Number.isNaN(set[figure]))) return 'a figure that is not a number';

    // Strong gives a rest or a note a row of its own, with a word in place of the set's number.
    const isAside =
      cell('order').length > 3 &&
      !set.warmUp &&
      !set.reps &&
      !set.weight &&
      !/\d/.test(cell('order'));
    if (isAside && set.seconds && workout.sets.length > 0)
      workout.sets.at(-1).restSec = set.seconds;
    const isEmpty = isAside || FIGURES.every((figure) => !set[figure]);
    if (!isEmpty || set.note) workout.sets.push({ ...set, isEmpty });
    return isEmpty && !isAside && 'no reps, load, distance or time';
  }

  for (const row of rows) {
    const why = take((column) => row[columns[column]] ?? '');
    if (why) leftOut.set(why, (leftOut.get(why) ?? 0) + 1);
  }
  const remarks = [...leftOut].map(
    ([why, count]) => `${countOf(count, 'row')} left out, with ${why}`,
  );
  if (workouts.size === 0) throw new UnreadableFile(remarks[0] ?? 'it holds no workouts');
  return { activities: [...workouts.values()].flat(), remarks };
}
