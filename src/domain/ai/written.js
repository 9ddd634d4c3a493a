// Fields of the JSON that a model writes, whose keys, types and blanks vary from model to model.
import attempt from 'lodash/attempt.js';
import isPlainObject from 'lodash/isPlainObject.js';
import { shorten } from './shorten.js';

const WANTED = {
  exercise: 'give each item a short name',
  each: 'give one entry for every set of every round',
  parts: 'do not put rounds inside rounds',
};

/** A value with no reading, or with two. Its message never quotes the value. */
export class Unreadable extends Error {
  name = 'Unreadable';

  constructor(field) {
    super(`${field}: ${WANTED[field] ?? 'give a plain number, under the key in the example'}`);
  }
}

const BLANK = /^\s*(|null|none|n\/a|-)\s*$/i;
const isBlank = (value) => typeof (value ?? '') === 'string' && BLANK.test(value ?? '');

const plainKey = (key) => key.toLowerCase().replace(/[^a-z\d]/g, '');

// Small models write a nested list or object as a string of JSON.
function unquoted(value) {
  if (typeof value !== 'string' || !/^\s*[[{]/.test(value)) return value;
  const parsed = attempt(JSON.parse, value);
  return parsed instanceof Error ? value : parsed;
}

/** The first of these fields that says something, however its key is cased or joined. */
export function fieldIn(written, ...names) {
  if (!isPlainObject(written)) return undefined;
  const given = Object.keys(written).filter((key) => !isBlank(written[key]));
  const keys = given.map(plainKey);
  const found = names.map((name) => keys.indexOf(plainKey(name))).find((at) => at >= 0);
  return found === undefined ? undefined : unquoted(written[given[found]]);
}

/** A list, also where one entry was written without its brackets. */
export const listIn = (written, ...names) => [fieldIn(written, ...names) ?? []].flat();

export function flagIn(written, name) {
  const value = fieldIn(written, name);
  return value === undefined ? undefined : [true, 'true', 'True', 'yes'].includes(value);
}

/** Plain text of at most `length` characters, or '' when there is none. */
export function textIn(written, names, length = Infinity) {
  const words = listIn(written, ...names).filter((each) => typeof each !== 'object');
  return shorten(words.join(' ').replaceAll('**', '').trim(), length);
}

/** The key of `choices` that one of these fields spells. */
export function choiceIn(written, names, choices) {
  const said = names.map((name) => plainKey(textIn(written, [name])));
  return Object.keys(choices).find((choice) => said.includes(plainKey(choice)));
}

/** The YYYY-MM-DD inside a date that may also hold a weekday or a time. */
export const dayIn = (written) => /\d{4}-\d\d-\d\d/.exec(textIn(written, ['date', 'day']))?.[0];
