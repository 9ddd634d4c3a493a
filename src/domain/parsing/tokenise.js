// Turns text into lines of tokens. Every character lands in a token, if only an `unknown` one.
import memoize from 'lodash/memoize.js';
import sortedIndex from 'lodash/sortedIndex.js';
import { weakMemo } from '../../utils/weakMemo.js';
import { nameIndex } from '../library/library.js';
import { singularOf, WORD } from '../library/names.js';

export const isExercise = ({ type }) => type === 'exercise';
export const isBookend = ({ exerciseId }) => ['warmUp', 'coolDown'].includes(exerciseId);

const UNKNOWN_RULE = [String.raw`[\p{L}\p{M}]+|\S`, () => ({ type: 'unknown' })];

const compile = weakMemo(([source, toToken]) => ({ pattern: new RegExp(source, 'uy'), toToken }));

/**
 * Gives the rules to try at a character. A rule may end with the characters it can open with, and
 * is compiled only once one of them is met.
 */
export function buildGrammar(ownRules) {
  const rules = [...ownRules, UNKNOWN_RULE];
  return memoize((initial) =>
    rules.filter(([, , initials = initial]) => initials.includes(initial)).map(compile),
  );
}

const nameKeys = weakMemo((library) => [...nameIndex(library).keys()].sort());

function opensAName(key, library) {
  const keys = nameKeys(library);
  return keys[sortedIndex(keys, key)]?.startsWith(key);
}

function exerciseAt(text, library) {
  let key = '';
  let found = null;
  for (const { 0: word, index } of text.matchAll(WORD)) {
    if (key === '' && index > 0) break;
    key += singularOf(word);
    if (!opensAName(key, library)) break;
    const exercise = nameIndex(library).get(key);
    if (!exercise) continue;
    const written = text.slice(0, index + word.length);
    const marks = written.match(/[,;+./&:|·→()]| - /g) ?? [];
    if (marks.every((mark) => [exercise.name, ...exercise.aliases].join('').includes(mark))) {
      found = { type: 'exercise', exerciseId: exercise.id, text: written };
    }
  }
  return found;
}

/** The longest match wins, then the first. */
function tokenAt(text, { position, grammar, library }) {
  let best = null;
  for (const { pattern, toToken } of grammar(text[position])) {
    pattern.lastIndex = position;
    const match = pattern.exec(text);
    if (match && match[0].length > (best?.match[0].length ?? 0)) best = { match, toToken };
  }
  const [written, ...groups] = best.match;
  const named = exerciseAt(text.slice(position), library);
  return named?.text.length >= written.length
    ? { ...named, position }
    : { ...best.toToken(...groups), text: written, position };
}

/** The tokens of one line's `text`, each with its `type`, its own `text` and its `position`. */
export function tokenise(text, { grammar, library }) {
  const tokens = [];
  let position = 0;
  while (position < text.length) {
    const token = text[position] === ' ' ? null : tokenAt(text, { position, grammar, library });
    if (token) tokens.push(token);
    position += token?.text.length ?? 1;
  }
  return tokens;
}
