// Patterns over tokens. A shape is a regular expression whose words are the tokens' roles, so
// 'amrap (in|for)? time' fits "AMRAP in 12 minutes".

/** How much there is to do. */
export const WORK = '(number|reps|distance|time|calories|max)';
/** Whatever holds a number that must end in a field. */
export const FIGURE =
  '(number|reps|distance|time|calories|sets|repeats|rounds|load|pace|percent|rpe|laps|unclear)';

/** For string keys, which a Map finds faster than lodash's `memoize` does. */
function remembered(make) {
  const made = new Map();
  return (key) => made.get(key) ?? made.set(key, make(key, made.size)).get(key);
}

const FIRST_MARK = 0xe000;
const markOf = remembered((role, count) => String.fromCharCode(FIRST_MARK + count));

// Hermes never matches (?<=^a|b) by its ^a, so a lookbehind's start is "no character before".
const START_BEHIND = /(?<=\(\?<.*[^[])\^/g;
const compile = remembered((shape) => {
  const source = shape.replace(/[a-z]+/gi, markOf).replace(/\s/g, '');
  return new RegExp(source.replace(START_BEHIND, '(?<![^])'), 'g');
});

/** A link's role is its kind, such as `at` or `times`, and any other token's is its type. */
export const roleOf = (token) => (token?.type === 'link' ? token.kind : token?.type);

function spell(tokens) {
  let spelt = '';
  for (const token of tokens) spelt += markOf(roleOf(token));
  return spelt;
}

/** The index of the first token of the first fit, or -1. */
export const placeOf = (tokens, shape) => spell(tokens).search(compile(shape));
export const fits = (tokens, shape) => placeOf(tokens, shape) >= 0;
export const firstOf = (tokens, shape) => tokens[placeOf(tokens, shape)];
const fitsRole = remembered((shape) =>
  remembered((role) => markOf(role).search(compile(shape)) >= 0),
);
export const is = (token, shape) => Boolean(token) && fitsRole(shape)(roleOf(token));
export const allOf = (tokens, shape) => tokens.filter((token) => is(token, shape));

/** Where some neighbouring tokens stand, as one token would have it. */
export const spanOf = (tokens) => ({
  line: tokens[0].line,
  start: tokens[0].start,
  end: tokens.at(-1).end,
  text: tokens
    .map(({ text, start }, index) => (start > tokens[index - 1]?.end ? ` ${text}` : text))
    .join(''),
});

export const opensSentence = ({ line, start }) =>
  line.tokens.findLast(({ end }) => end <= start)?.type === 'stop';

export const typedOf = ({ line, start, end }) => line.typed.slice(start, end);

/**
 * Replaces each fit with what `make(run, { before, after })` gives: the fields of one token, a list
 * of tokens, or null to leave it.
 */
export function fuse(tokens, [shape, make]) {
  const spelt = spell(tokens);
  if (spelt.search(compile(shape)) < 0) return tokens;
  const fused = [];
  let done = 0;
  for (const { 0: fit, index } of spelt.matchAll(compile(shape))) {
    const run = tokens.slice(index, index + fit.length);
    const made = make(run, { before: tokens[index - 1], after: tokens[index + fit.length] }) ?? run;
    fused.push(
      ...tokens.slice(done, index),
      ...(Array.isArray(made) ? made : [{ ...made, ...spanOf(run) }]),
    );
    done = index + fit.length;
  }
  return fused.concat(tokens.slice(done));
}

/** For `fuse`: words and figures that stay in a note. */
export const detail = () => ({ type: 'detail' });
