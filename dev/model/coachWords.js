// How the stand-in coach picks days, exercises and amounts out of a message.
import { BUILT_IN_LIBRARY } from '../../src/domain/library/library.js';
import { foldText, nameKey, wordsOf } from '../../src/domain/library/names.js';
import { DAY_RULES } from '../../src/domain/parsing/dayRules.js';
import { formatDuration, readDuration } from '../../src/utils/durations.js';
import { readNumber } from '../../src/utils/numbers.js';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const numberIn = (text) => text && readNumber(text, { thousands: true }).value;

const DAYS = DAY_RULES.map(([source, toToken]) => [new RegExp(`\\b(?:${source})`, 'gu'), toToken]);

/** The days that a text names, in its order, and the `rest` of the text without them. */
export function daysIn(text, today) {
  const found = [];
  let rest = foldText(text);
  for (const [pattern, toToken] of DAYS.toReversed()) {
    for (const { 0: words, 1: first, 2: second, index } of rest.matchAll(pattern)) {
      found.push({ index, day: toToken(first, second).dayFrom(today) });
      rest = rest.slice(0, index) + ' '.repeat(words.length) + rest.slice(index + words.length);
    }
  }
  const days = found.sort((a, b) => a.index - b.index).map(({ day }) => day);
  return { days, rest: rest.replace(/\b(on|for|from)? {3,}/g, ' ').trim() };
}

const ALIASES = [...BUILT_IN_LIBRARY.values()].flatMap(({ name, aliases }) =>
  [name, ...aliases].map((alias) => [nameKey(alias), name]),
);

/** The library name of the longest exercise name in a text, or null. */
export function exerciseIn(text, names) {
  const byKey = new Map([...ALIASES, ...names.map((name) => [nameKey(name), name])]);
  const words = wordsOf(text);
  for (let length = 4; length > 0; length -= 1) {
    for (let start = 0; start + length <= words.length; start += 1) {
      const name = byKey.get(nameKey(words.slice(start, start + length).join(' ')));
      if (name) return name;
    }
  }
  return null;
}

const amount = (field, unit) => (figure) => ({ [field]: { amount: numberIn(figure), unit } });
const time = (words) => ({ time: formatDuration(readDuration(words).value ?? 0) });

const AMOUNTS = [
  [String.raw`(\d+:\d\d) ?(?:/|per )(km|mi)`, (pace, per) => ({ pace: { time: pace, per } })],
  [String.raw`(\d+(?::\d\d){1,2})`, time],
  [String.raw`(\d+ ?(?:min\w*|sec\w*|s))\b`, time],
  [String.raw`(${NUMBER}) ?(?:kgs?|kilos?)\b`, amount('load', 'kg')],
  [String.raw`(${NUMBER}) ?(?:lbs?|pounds)\b`, amount('load', 'lb')],
  [String.raw`(${NUMBER}) ?(?:km|k)\b`, amount('distance', 'km')],
  [String.raw`(${NUMBER}) ?(?:mi|miles?)\b`, amount('distance', 'mi')],
  [String.raw`(${NUMBER}) ?(?:m|metres|meters)\b`, amount('distance', 'm')],
  [String.raw`(\d+) ?(?:x|×|sets of) ?(\d+)`, (sets, reps) => ({ sets: +sets, reps: +reps })],
  [String.raw`(\d+) ?(?:sets?\b|x\b|×)`, (sets) => ({ sets: +sets })],
  [String.raw`(\d+) ?reps?\b`, (reps) => ({ reps: +reps })],
];

/** Amounts as a tool call gives them, any `bare` number left over, and the `rest` of the words. */
export function amountsIn(text) {
  const values = {};
  let rest = text;
  for (const [source, read] of AMOUNTS) {
    const [words, ...groups] = new RegExp(source).exec(rest) ?? [];
    if (!words) continue;
    Object.assign(values, read(...groups));
    rest = rest.replace(words, '|');
  }
  return { values, bare: numberIn(new RegExp(NUMBER).exec(rest)?.[0]), rest };
}

const HOURS = String.raw`(${NUMBER}) ?(?:hours?|hrs?|h)(\d\d)?`;
const RATINGS = {
  rpe: /\brpe(?: was| of| to| is|:)? ?(\d+)(?:\/10)?/i,
  energy: /\benergy(?: was| of| to| is|:)? ?(\d+)(?:\/5)?/i,
};
const SLEEP = [
  new RegExp(String.raw`\b(?:slept|sleep)(?: for| was| to|:)? ${HOURS}`, 'i'),
  new RegExp(String.raw`(?:only |got |had )*${HOURS} (?:of )?sleep`, 'i'),
];

/** RPE, energy and sleep, and the `rest` of the words. */
export function debriefIn(text) {
  const debrief = {};
  let rest = text;
  for (const [field, pattern] of Object.entries(RATINGS)) {
    rest = rest.replace(pattern, (words, rating) => {
      debrief[field] = Number(rating);
      return '';
    });
  }
  for (const pattern of SLEEP) {
    rest = rest.replace(pattern, (words, hours, minutes = 0) => {
      debrief.sleepHours = numberIn(hours) + minutes / 60;
      return '';
    });
  }
  return { debrief, rest: rest.replace(/^(?:[\s,.;:]|and\b)+|(?:[\s,;:]|\band)+\.?$/g, '') };
}
