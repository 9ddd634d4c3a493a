// The tokeniser's rules for amounts. Each is a pattern and what makes a token of its groups.
import { readDuration } from '../../utils/durations.js';
import { readNumber } from '../../utils/numbers.js';
import { toKg, toMetres, toPacePerKm } from '../../utils/units.js';
import { quote, refuse } from './refusal.js';

const SPELLINGS = {
  km: 'kilomet(?:er|re)s?|kms?|k',
  mi: 'miles?|miler|mi',
  m: 'met(?:er|re)s?|mtr?s?|m',
  yd: 'yards?|yds?',
  ft: '(?:feet|foot)(?![ -]elevated)|ft',
  kg: 'kilo(?:gram)?s?|kgs?',
  lb: 'pounds?|lbs?|#',
  '500 m': '500 ?m?',
};
const MARATHON_M = 42_195;

const NUMBER = String.raw`(?:\d+(?:[.,]\d+)*|(?<!\S)\.\d+)`;
// "A" and "half a" are numbers only in front of a unit.
const QUANTITY = `(?:${NUMBER}|(?:a )?half(?: an?)?(?=[ -])|an?(?= ))`;
const QUANTITY_INITIALS = '0123456789.ah';

// A unit ends its word, though a multiplier may follow at once, as in "100kgx5".
const END = String.raw`(?=x ?\d|[^a-z]|$)`;
const spelt = (...units) => `(${units.map((unit) => SPELLINGS[unit]).join('|')})${END}`;
const UNITS = Object.entries(SPELLINGS).map(([unit, words]) => [
  unit,
  new RegExp(`^(?:${words})$`),
]);
const unitOf = (word) => UNITS.find(([, words]) => words.test(word))[0];

const HOURS = `[ -]?(?:hours?|hrs?|h)${END}`;
const MINUTES = `[ -]?(?:minutes?|mins?)${END}`;
const SECONDS = `[ -]?(?:seconds?|secs?|s)${END}`;
const CLOCK = String.raw`(\d+(?:[:'’′]\d+)+)(\.\d\d?(?!\d))?(?:["”″]|'')?`;
const AND = '(?: and | )?';
const PER = ' ?(?:/ ?|per |a |p/?)';

// The 35 of "4 min 35" belongs to the time only if it starts nothing else.
const ANY_UNIT = `${Object.values(SPELLINGS).join('|')}|reps?|sets?|rounds?|days?|times|x|min\\w*|sec\\w*|s`;
const REMAINDER = String.raw` ?([0-5]\d)(?![.,:]?\d| ?(?:${ANY_UNIT})(?![a-z]))`;

function valueOf(text, options) {
  if (!/\d/.test(text)) return text.includes('half') ? 0.5 : 1;
  const { value, error } = readNumber(text, options);
  return error ? refuse(`Can’t read ${quote({ text })}. ${error}`) : value;
}

function secondsOf(text) {
  const { value, error } = readDuration(text);
  return error ? refuse(`Can’t read ${quote({ text })}. ${error}`) : value;
}

const clockSec = (clock, tenths = 0) => secondsOf(clock.replace(/\D/g, ':')) + Number(tenths);

function wordedTime(parts) {
  const written = Object.entries(parts)
    .filter(([, amount]) => amount)
    .map(([unit, amount]) => `${/^\d/.test(amount) ? amount : valueOf(amount)} ${unit}`);
  return { type: 'time', sec: secondsOf(written.join(' ')) };
}

function distance(amount, gap, word) {
  const unit = unitOf(word);
  const number = valueOf(amount, { thousands: unit !== 'km' && unit !== 'mi' });
  const letter = !gap && word.length === 1 ? word : null;
  return { type: 'distance', distanceM: toMetres(number, unit), unit, letter };
}

const pace = (sec, per) => ({ type: 'pace', paceSecPerKm: toPacePerKm(sec, unitOf(per)) });
const count = (type) => (amount) => ({ type, count: valueOf(amount, { thousands: true }) });

const NUMBERED = [
  [
    `${CLOCK}(?:${MINUTES}(?:${PER}| )|${PER})${spelt('km', 'mi', '500 m')}`,
    (clock, tenths, per) => pace(clockSec(clock, tenths), per),
  ],
  [
    `(${NUMBER})${MINUTES}${PER}${spelt('km', 'mi', '500 m')}`,
    (min, per) => pace(wordedTime({ min }).sec, per),
  ],
  ['(?:an|1) hour and a half', () => wordedTime({ h: '1.5' })],
  [String.raw`(\d\d?):(\d\d)${HOURS}`, (h, min) => wordedTime({ h, min })],
  [
    `${CLOCK}(?:${MINUTES}|${HOURS})?`,
    (clock, tenths) => ({
      type: 'time',
      sec: clockSec(clock, tenths),
      twoPart: /^\d+\D\d+$/.test(clock),
    }),
  ],
  [
    `(${QUANTITY})${HOURS}(?:${AND}(${NUMBER})(?:${MINUTES}|(?<!\\d{3})m${END})` +
      `(?:${AND}(${NUMBER})${SECONDS})?|${REMAINDER})?`,
    (h, min, s, bareMin) => wordedTime({ h, min: min ?? bareMin, s }),
  ],
  [
    // Seconds in front of "rest" are a time of their own: "3 x 2 min 30s rest".
    `(${QUANTITY})${MINUTES}(?:(?:${AND}(${NUMBER})${SECONDS}|${REMAINDER})(?! re(?:st|c)))?`,
    (min, s, bareSec) => wordedTime({ min, s: s ?? bareSec }),
  ],
  [String.raw`(\d\d?)m(\d\d?)(?:${SECONDS}|\b)`, (min, s) => wordedTime({ min, s })],
  [String.raw`(?<=\bin )(\d\d?)m (\d\d?)${SECONDS}`, (min, s) => wordedTime({ min, s })],
  [
    String.raw`(?:[2-9]|\d\d)[05]0s\b`,
    () => ({ type: 'unknown', advice: 'Write m for metres, or sec for seconds' }),
  ],
  [`(${NUMBER})${SECONDS}`, (s) => wordedTime({ s })],
  [
    String.raw`(\d+)(?:(["”″]|'')|['’′])`,
    (amount, double) => ({ ...wordedTime({ [double ? 's' : 'min']: amount }), prime: true }),
  ],
  [`(${QUANTITY})([ -]?)${spelt('km', 'mi', 'm', 'yd', 'ft')}`, distance],
  [
    `(${NUMBER})[ -]?${spelt('kg', 'lb')}`,
    (amount, word) => ({
      type: 'load',
      loadKg: toKg(valueOf(amount), unitOf(word)),
      unit: unitOf(word),
    }),
  ],
  [`(${NUMBER}) ?(?:reps?|repetitions?)${END}`, count('reps')],
  [`(${NUMBER}) ?(?:working )?sets?${END}`, count('sets')],
  [`(?:x ?)?(${NUMBER}) ?(?:rounds?|rnds?|rds?|rft)${END}`, count('rounds')],
  [`(${NUMBER}) times(?! ?${NUMBER})`, count('repeats')],
  [`(${NUMBER})`, count('number')],
];

export const AMOUNT_RULES = [
  ...NUMBERED.map((rule) => [...rule, QUANTITY_INITIALS]),
  [
    String.raw`(half[ -])?marathon\b`,
    (half) => ({ type: 'distance', distanceM: half ? MARATHON_M / 2 : MARATHON_M }),
  ],
];
