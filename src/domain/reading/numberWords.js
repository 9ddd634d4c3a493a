// Numbers in digits or, as dictation writes them, in words.
import { readNumber } from '../../utils/numbers.js';
import { quote, refuse } from './refusal.js';

const ONES = 'one two three four five six seven eight nine'.split(' ');
const TEENS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const VALUES = new Map([
  ...[...ONES, ...TEENS].map((word, index) => [word, index + 1]),
  ...TENS.map((word, index) => [word, (index + 2) * 10]),
  ['half', 0.5],
]);

const anyOf = (words) => `(?:${words.join('|')})\\b`;
const SMALL = `(?:${anyOf(TENS)}(?:[ -]${anyOf(ONES)})?|${anyOf(TEENS)}|${anyOf(ONES)})`;
const LARGE = `(?:(?:a|${SMALL}) )?(?:hundred(?: (?:and )?${SMALL})?|thousand)\\b`;

/** A pattern without groups for any number. */
export const NUMBER = String.raw`(?:\d+(?:[.,]\d+)*|(?<!\S)\.\d+|${LARGE}|${SMALL}(?: and a half)?)`;

/** Also "a" and "half a", which are numbers only in front of a unit. */
export const QUANTITY = `(?:${NUMBER}|(?:a )?half(?: an?)?(?=[ -])|an?(?= ))`;

function sumWords(text) {
  let sum = 0;
  for (const word of text.split(/[ -]/)) {
    if (word === 'hundred') sum = (sum || 1) * 100;
    else if (word === 'thousand') sum = (sum || 1) * 1000;
    else sum += VALUES.get(word) ?? 0;
  }
  return sum || 1;
}

/** The value of text that matched QUANTITY. The options are `readNumber`'s. */
export function valueOf(text, options) {
  if (!/\d/.test(text)) return sumWords(text);
  const { value, error } = readNumber(text, options);
  return error ? refuse(`Can’t read ${quote({ text })}. ${error}`) : value;
}
