// An item's figures as a model writes them, in a session or a tool call: 90, "90 s", "8-10",
// [60, 80, 100] or { amount, unit }. Each reader throws Unreadable sooner than guess.
import isEmpty from 'lodash/isEmpty.js';
import isPlainObject from 'lodash/isPlainObject.js';
import merge from 'lodash/merge.js';
import { readDuration } from '../../utils/durations.js';
import { readNumber } from '../../utils/numbers.js';
import { toKg, toMetres, toPacePerKm } from '../../utils/units.js';
import { fieldIn, flagIn, listIn, Unreadable } from '../ai/written.js';
import { foldSets } from '../items/sets.js';

const LENGTHS = {
  km: /^(km|k|kilomet\w+)\b/,
  mi: /^(mi|miles?)\b/,
  m: /^(m|met\w+)\b/,
  yd: /^(yds?|yards?)\b/,
  ft: /^(ft|feet)\b/,
};
const WEIGHTS = { kg: /^(kgs?|kilo\w*)\b/, lb: /^(lbs?|pounds?)\b/ };
const PACED_OVER = { '500 m': /500/, mi: /\b(mi|mile)\b/, km: /\b(km?|kilomet\w+)\b/ };
const SPANS = { s: /^(s|secs?|seconds?|mins?|minutes?)\b/ };
const PER_SIDE = /\b(each|per) (side|leg|arm)|\/ ?(side|leg|arm)/;
const SERIES = /^([\d.:]+(?:\s*(?:[-–/]|, |to)\s*[\d.:]+)+)(.*)$/;

const unitIn = (words, units) => Object.keys(units).find((unit) => units[unit].test(words));

function split(text) {
  const [, sign, digits = '', words = ''] = /^(-?)([\d.,]*\d)\s*(.*)$/.exec(text) ?? [];
  const amount = digits.includes(',')
    ? readNumber(digits, { thousands: true }).value
    : parseFloat(digits);
  return { amount: sign ? -amount : amount, words };
}

const inUnits = (units, convert) => (text, assumed) => {
  const { amount, words } = split(text);
  const unit = words ? unitIn(words, units) : assumed;
  return unit && convert(amount, unit);
};

function seconds(text, assumed) {
  // With no unit, "245" is as likely 245 s as 2:45.
  if (/^-?[\d.]+$/.test(text)) return Math.round(text * { s: 1, min: 60, h: 3600 }[assumed]);
  const [clock = text.replace(PER_SIDE, '')] = /^\d+(:\d\d)+(\.\d+)?/.exec(text) ?? [];
  const isHoursAndMinutes = assumed === 'h' && /^\d+:\d\d$/.test(clock);
  return readDuration(isHoursAndMinutes ? `${clock}:00` : clock).value;
}

function pace(text, assumed) {
  const [time, ...over] = text.split(/\/|per/);
  const per = unitIn(over.join(), PACED_OVER) ?? assumed;
  return per && toPacePerKm(seconds(time.trim(), time > 60 ? 's' : null), per);
}

const count = (text) => Math.round(split(text).amount);

/** Each figure's reader, and the keys it is written under, with the unit that a key implies. */
const FIGURES = {
  reps: [count, { reps: null, repetitions: null }],
  distanceM: [
    inUnits(LENGTHS, toMetres),
    { distanceM: 'm', distanceMeters: 'm', meters: 'm', distanceKm: 'km', distance: null },
  ],
  durationSec: [
    seconds,
    {
      ...{ durationSec: 's', durationSeconds: 's', timeSec: 's', seconds: 's' },
      ...{ durationMin: 'min', minutes: 'min', duration: null, time: null },
    },
  ],
  loadKg: [
    inUnits(WEIGHTS, toKg),
    { loadKg: 'kg', weightKg: 'kg', loadLb: 'lb', load: null, weight: null },
  ],
  assistKg: [inUnits(WEIGHTS, toKg), { assistKg: 'kg', assist: null }],
  paceSecPerKm: [pace, { paceSecPerKm: 'km', pace: null }],
  restSec: [seconds, { restSec: 's', restSeconds: 's', rest: 's' }],
  calories: [count, { calories: null, cal: null }],
  rpe: [(text) => split(text).amount, { rpe: null }],
};

function asText(value) {
  if (Array.isArray(value)) return value.map(asText).join(', ');
  if (!isPlainObject(value)) return `${value ?? ''}`.toLowerCase().replace(/^[\s~@]+|\s+$/g, '');
  const [amount, unit, per] = [['amount', 'value', 'time'], ['unit'], ['per']].map((names) =>
    asText(fieldIn(value, ...names)),
  );
  return amount && (per ? `${amount}/${per}` : `${amount} ${unit}`.trim());
}

// Models write 0, "0:00" or a word such as "bodyweight" for a figure that does not apply.
const saysNothing = (text) => !/\d/.test(text) || /^[0.:]+(?![\d.:,])/.test(text);

function readOne(text, { read, key, unit }) {
  if (saysNothing(text)) return undefined;
  // A carry's "2 x 24 kg" is 24 kg in each hand.
  const value = read(text.replace(/^2 ?[x×] ?(?=[\d.]+ ?(kg|lb))/, ''), unit);
  if (!Number.isFinite(value)) throw new Unreadable(key);
  return value || undefined;
}

/** A length of time in seconds. `unit` is that of a bare number: 's', 'min' or 'h'. */
export const secondsIn = (written, names, unit) =>
  readOne(asText(fieldIn(written, ...names)), { read: seconds, key: names[0], unit });

export const countIn = (written, ...names) =>
  readOne(asText(fieldIn(written, ...names)), { read: count, key: names[0] });

/** The texts of a value: one, the two ends of a range, or one for each set. */
function seriesOf(value) {
  if (Array.isArray(value)) return { texts: value.map(asText) };
  const text = asText(value);
  const [, series, unit] = SERIES.exec(text.replace(/\/ ?500 ?m/, ' per 500 m')) ?? [];
  if (!series) return { texts: [text] };
  const ends = series.match(/[\d.:]+/g);
  const rises = ends[0].localeCompare(ends[1], 'en', { numeric: true }) < 0;
  return {
    texts: ends.map((end) => end + unit),
    isRange: ends.length === 2 && rises && !/[/,]/.test(series),
  };
}

// "30 s" and "20 m" are often written as reps.
function fieldMeant(field, text) {
  if (field !== 'reps') return field;
  const { words } = split(text);
  if (unitIn(words, SPANS)) return 'durationSec';
  if (unitIn(words, LENGTHS)) return 'distanceM';
  return words.startsWith('cal') ? 'calories' : field;
}

function readFigure(written, { field: named, assumed }) {
  const keys = FIGURES[named][1];
  const key = Object.keys(keys).find((each) => fieldIn(written, each));
  if (!key) return {};
  const value = fieldIn(written, key);
  const { texts, isRange } = seriesOf(named === 'rpe' ? asText(value).replace('/10', '') : value);
  const [first = ''] = texts;
  const field = fieldMeant(named, first);
  const how = { read: FIGURES[field][0], key, unit: keys[key] ?? assumed[field] };
  const rows = texts.map((text) => {
    if (named === 'reps' && /^(max|amrap|to failure)/.test(text)) return { max: true };
    const figure = readOne(text, how);
    return figure ? { [field]: figure } : {};
  });
  const side = named !== 'loadKg' && PER_SIDE.test(first) && { perSide: true };
  if (isRange) return { ...side, ...rows[0], upTo: rows[1] };
  return { ...side, ...(rows.length > 1 ? { each: rows } : rows[0]) };
}

function readSet(written, assumed) {
  const figures = Object.keys(FIGURES).map((field) => readFigure(written, { field, assumed }));
  const marks = ['perSide', 'max', 'warmUp'].filter((mark) => flagIn(written, mark));
  return merge({}, ...figures, ...marks.map((mark) => ({ [mark]: true })));
}

/**
 * Only the figures that are given, under an item's own names, with `each` where sets differ.
 * `assumed` holds, by field, the unit of a bare number whose key names none.
 */
export function readFigures(written, assumed = {}) {
  const listed = ['each', 'sets'].map((name) => listIn(written, name).filter(isPlainObject));
  const rows = listed.find((list) => list.length > 0)?.map((row) => readSet(row, assumed));
  const sets = listed[1].length === 0 && countIn(written, 'sets');
  const differ = rows?.some((row) => !isEmpty(row));
  return merge(readSet(written, assumed), sets && { sets }, differ && { each: rows });
}

/**
 * The figures with a row for every set of every round, each holding only what differs. Rows that
 * list one round's sets stand for every round.
 */
export function withRowPerSet({ each: listed, ...shared }, rounds = 1) {
  if (!listed) return shared;
  const isOneRound = listed.length % rounds !== 0;
  if (isOneRound && listed.length !== (shared.sets ?? 1)) throw new Unreadable('each');
  const rows = Array.from({ length: isOneRound ? rounds : 1 }, () => listed).flat();
  const { sets, ...figures } = shared;
  return {
    sets: listed.length > 1 ? rows.length / rounds : sets,
    ...foldSets(rows.map((row) => ({ ...figures, ...row }))),
  };
}
