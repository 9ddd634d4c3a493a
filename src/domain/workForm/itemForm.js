// An entry is an item while it is being edited: each figure is the text typed, in the units shown.
import mapValues from 'lodash/mapValues.js';
import { formatDuration, readDuration } from '../../utils/durations.js';
import { formatNumber, readNumber } from '../../utils/numbers.js';
import {
  fromKg,
  fromMetres,
  fromPacePerKm,
  toKg,
  toMetres,
  toPacePerKm,
} from '../../utils/units.js';
import { LIMITS } from '../records/limits.js';
import { distanceUnitOf, paceUnitOf } from '../items/describe.js';
import { distanceReading, distanceScale } from './distanceUnits.js';
import { effortDisagrees } from '../items/items.js';

const same = (value) => value;
const COUNT = { read: (text) => readNumber(text, { thousands: true }), show: String, whole: true };
const TIME = { read: readDuration, show: formatDuration };
const AMOUNT = {
  read: (text, unit) => readNumber(text, { thousands: unit === 'm' }),
  show: String,
};

// In the order that cells are drawn. `store` and `load` convert from and to the entry's unit.
const FIGURES = mapValues(
  {
    sets: COUNT,
    reps: COUNT,
    distanceM: { ...AMOUNT, store: toMetres, load: fromMetres, least: 0.1 },
    loadKg: { ...AMOUNT, store: toKg, load: fromKg, least: 0 },
    paceSecPerKm: { ...TIME, store: toPacePerKm, load: fromPacePerKm },
    durationSec: TIME,
    restSec: { ...TIME, least: 0 },
    rounds: COUNT,
  },
  (figure) => ({ store: same, load: same, least: 1, ...figure }),
);
export const ENTRY_FIELDS = Object.keys(FIGURES).filter((field) => field !== 'rounds');

/** A stored value as a cell shows it. */
export function showFigure(field, value, unit) {
  const { show, load } = FIGURES[field];
  return value === null || value === undefined ? '' : show(load(value, unit));
}

/** A cell's text as { value } to store, or { error }. */
export function readFigure(field, text, unit) {
  const { read, store, whole, least } = FIGURES[field];
  const { value: typed, error } = read(text, unit);
  if (error || typed === null) return error ? { error } : { value: null };
  const value = store(typed, unit);
  if (whole && !Number.isInteger(value)) return { error: 'Enter a whole number' };
  if (value < least) return { error: 'Enter more than zero, or leave it empty' };
  if (value <= LIMITS[field]) return { value };
  const suffix = read === readDuration || !unit ? '' : ` ${unit}`;
  return { error: `Enter at most ${showFigure(field, LIMITS[field], unit)}${suffix}` };
}

/** The unit of each of an entry's cells that has one. */
export const unitsOf = (entry) => ({
  distanceM: distanceReading(entry).unit,
  loadKg: entry.units.load,
  paceSecPerKm: entry.units.pace,
});

/** It keeps the units it was opened in, so a draft still reads right after they are changed. */
export function entryFrom(item, { library, units }) {
  const exercise = library.get(item.exerciseId);
  const shownIn = {
    distanceM: distanceUnitOf(exercise, { distanceM: item.distanceM, units }),
    loadKg: units.weightUnit,
    paceSecPerKm: paceUnitOf(exercise, units),
  };
  const byField = (valueOf) => Object.fromEntries(ENTRY_FIELDS.map((key) => [key, valueOf(key)]));
  const text = byField((field) => showFigure(field, item[field], shownIn[field]));
  const opened = { text: text.distanceM, unit: shownIn.distanceM };
  return {
    exerciseId: item.exerciseId,
    exerciseName: item.exerciseName,
    easy: item.easy,
    note: item.note,
    plan: item.plan ?? null,
    stored: byField((field) => item[field] ?? null),
    text,
    units: {
      load: shownIn.loadKg,
      pace: shownIn.paceSecPerKm,
      distance: distanceScale(exercise, { opened, units }),
    },
  };
}

// Beyond any run or ride. It catches "30" typed for 30 minutes, and metres read as km.
const TOP_SPEED_M_PER_SEC = 25;

function isTooFast({ distanceM, durationSec }, stored) {
  const retyped = distanceM !== stored.distanceM || durationSec !== stored.durationSec;
  return retyped && durationSec && distanceM / durationSec > TOP_SPEED_M_PER_SEC;
}

/** { item, errors }, with errors by field. A cell left as it was keeps its exact stored value. */
export function readEntry(entry) {
  const { exerciseId, exerciseName, easy, note, stored, text } = entry;
  const units = unitsOf(entry);
  const item = { exerciseId, exerciseName, easy, note: note.trim() };
  const errors = {};
  for (const field of ENTRY_FIELDS) {
    const untouched = text[field] === showFigure(field, stored[field], units[field]);
    const { value = null, error } = untouched
      ? { value: stored[field] }
      : readFigure(field, text[field], units[field]);
    item[field] = value;
    if (error) errors[field] = error;
  }
  if (effortDisagrees(item))
    errors.paceSecPerKm = 'It does not fit the distance and time. Clear one';
  if (isTooFast(item, stored)) {
    const effort = `${text.distanceM} ${units.distanceM} in ${formatDuration(item.durationSec)}`;
    errors.durationSec = `Nobody covers ${effort}. The last two digits are seconds`;
  }
  if (item.note.length > LIMITS.itemNote) {
    errors.note = `Keep this to ${formatNumber(LIMITS.itemNote)} characters`;
  }
  return { item, errors };
}

/** The fields of an entry that change when it takes these stored values. */
export function fillEntry(entry, values) {
  const units = unitsOf(entry);
  const shown = mapValues(values, (value, field) => showFigure(field, value, units[field]));
  return { stored: { ...entry.stored, ...values }, text: { ...entry.text, ...shown } };
}
