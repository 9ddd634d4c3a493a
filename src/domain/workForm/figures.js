// One figure as a cell shows it and reads it.
import mapValues from 'lodash/mapValues.js';
import { formatDuration, readDuration } from '../../utils/durations.js';
import { readNumber } from '../../utils/numbers.js';
import {
  fromKg,
  fromMetres,
  fromPacePerKm,
  toKg,
  toMetres,
  toPacePerKm,
} from '../../utils/units.js';
import { LIMITS } from '../records/limits.js';
import { HEART_RATES } from '../records/workSchemas.js';

const same = (value) => value;
const COUNT = { kind: 'count', read: (text) => readNumber(text, { thousands: true }) };
const TIME = { kind: 'time', read: readDuration, show: formatDuration };
const AMOUNT = {
  kind: 'amount',
  read: (text, unit) => readNumber(text, { thousands: unit === 'm' }),
};
const WEIGHT = { ...AMOUNT, store: toKg, load: fromKg, least: 0 };
const REST = { ...TIME, least: 0, most: LIMITS.restSec };

// `store` and `load` convert from and to the unit that the cell is in.
export const FIGURES = mapValues(
  {
    sets: { ...COUNT, label: 'Sets' },
    loadKg: { ...WEIGHT, label: 'Load' },
    assistKg: { ...WEIGHT, label: 'Assist', most: LIMITS.loadKg },
    reps: { ...COUNT, label: 'Reps' },
    distanceM: { ...AMOUNT, label: 'Distance', store: toMetres, load: fromMetres, least: 0.1 },
    calories: { ...COUNT, label: 'Calories' },
    durationSec: { ...TIME, label: 'Time' },
    paceSecPerKm: { ...TIME, label: 'Pace', store: toPacePerKm, load: fromPacePerKm },
    restSec: { ...REST, label: 'Rest' },
    rpe: { ...AMOUNT, label: 'RPE', most: 10 },
    heartRate: { ...COUNT, label: 'Heart rate', ...HEART_RATES },

    rounds: { ...COUNT, label: 'Rounds' },
    capSec: { ...TIME, label: 'Time cap', most: LIMITS.durationSec },
    intervalSec: { ...TIME, label: 'Every', most: LIMITS.durationSec },
    restAfterSec: { ...REST, label: 'Rest after' },
    roundsDone: { ...COUNT, label: 'Rounds done', least: 0, most: LIMITS.rounds },
    extraReps: { ...COUNT, label: 'Extra reps', least: 0, most: LIMITS.reps },
    finishSec: { ...TIME, label: 'Finish time', most: LIMITS.durationSec },
  },
  (figure, field) => ({
    show: String,
    store: same,
    load: same,
    least: 1,
    most: LIMITS[field],
    ...figure,
  }),
);

/** A stored value as a cell shows it. */
export function showFigure(field, value, unit) {
  const { show, load } = FIGURES[field];
  return value === null || value === undefined ? '' : show(load(value, unit));
}

/** "8–12", or the one value. */
export const showRange = (value, top) => (top ? `${value}–${top}` : String(value ?? ''));

/** A cell's text as { value } to store, or { error }. */
export function readFigure(field, text, unit) {
  const { kind, read, store, least, most } = FIGURES[field];
  const { value: typed, error } = read(text, unit);
  if (error || typed === null) return error ? { error } : { value: null };
  const value = store(typed, unit);
  if (kind === 'count' && !Number.isInteger(value)) return { error: 'Enter a whole number' };
  if (value < least)
    return { error: value ? `Enter at least ${least}` : 'Enter more than zero, or leave it empty' };
  if (value <= most) return { value };
  const suffix = kind === 'time' || !unit ? '' : ` ${unit}`;
  return { error: `Enter at most ${showFigure(field, most, unit)}${suffix}` };
}

/** The same, with the `top` of a range such as "8-12". */
export function readRange(field, text, unit) {
  const [, from = text, to = ''] = /^\s*([^-–]+)[-–](.*)$/.exec(text) ?? [];
  const [low, high] = [from, to].map((end) => readFigure(field, end, unit));
  if (low.error || high.error) return { error: low.error ?? high.error };
  if (!high.value || high.value === low.value) return low;
  return { value: Math.min(low.value, high.value), top: Math.max(low.value, high.value) };
}

/** Whether a time cell holds a number that does not say if it is minutes or seconds. */
export const isBareTime = (text) => /^\d\d?$/.test(text.trim());
