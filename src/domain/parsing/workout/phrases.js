// Cuts a line's tokens into phrases of { opener, tokens, aside }. The `opener` is the role
// of the mark in front, and an `aside` stood in brackets.
import sortBy from 'lodash/sortBy.js';
import { fits, is, placeOf, roleOf, WORK } from './shapes.js';

const SEPARATOR = 'comma|dash|colon|dot|slash|stroke|plus|then|into|end|stop';
const NAME = '(exercise|word)';
const LEAD = '(manner|tag|easy|effort|inCalories|detail|of)*';
const AMOUNT = `((number times|sets of)? ${WORK})`;
const SAID = `(${WORK} .* ${NAME} | ${NAME} .* ${WORK} | ${WORK} .* (effort|easy|pace|rpe|detail) | ^ (number times|sets of) ${WORK} | ^ reps | ^ (time|distance) at)`;

/** Where a phrase goes on to something else with no mark between, and the opener that stands for. */
const SEAMS = [
  ['(?<= .) note | (?<= ^ at [^ or]*) rest $', 'comma'],
  [`(?<= ${WORK} .*) holds`, 'with'],
  [`(?<= load|raceLoad|percent|effort | ^ ${WORK}) or`, 'tail'],
  [
    `(?<= ${SAID} .*) (with|at|in|on|for)? manner* (or|advice|prose|to|vague|section|resting|working|every|repeat|(?<! word) particle)`,
    'tail',
  ],
  [
    `(?<= ${WORK} .*) with ${AMOUNT} ${LEAD} (exercise|easy) | (?<= times .*) with (time|distance) effort | (?<= (time|distance) .*) with number times (time|distance)`,
    'with',
  ],
  [
    `(?<= ^ format* ${AMOUNT} .* exercise [^ times at in for of number sets]*) ${AMOUNT} ${LEAD} exercise`,
    'comma',
  ],
  [
    `(?<= ^ exercise [^ exercise]* ${WORK}) exercise ${WORK} | (?<= ${WORK} .*) (?<= exercise|load|distance) number times exercise`,
    'comma',
  ],
  ['(?<= times .* (time|distance) (manner|effort|on)) (time|distance) easy', 'comma'],
  [`(?<= ${WORK} ${LEAD} exercise) format (?= of? ${WORK} ${LEAD} exercise)`, 'comma'],
  ['(?<= ^ (time|distance) (easy|manner|effort)+) times number $ | (?<= load) number tag', 'comma'],
];

function cutAtSeams(phrase) {
  const { tokens } = phrase;
  if (fits(tokens, '^ (advice|or)') || fits(tokens, `^ [^ prose]* verb`)) return [phrase];
  const seams = SEAMS.slice(0, phrase.opener === 'tail' ? 1 : undefined)
    .map(([shape, opener]) => ({ place: placeOf(tokens, shape), opener }))
    .filter(({ place }) => place > 0);
  if (seams.length === 0) return [phrase];
  const { place, opener } = seams.reduce((first, seam) =>
    seam.place < first.place ? seam : first,
  );
  const rest = tokens.slice(is(tokens[place], 'with') && opener === 'with' ? place + 1 : place);
  return [
    { ...phrase, tokens: tokens.slice(0, place), closer: opener },
    ...cutAtSeams({ ...phrase, opener, tokens: rest }),
  ];
}

/** In "12 dips or 15 sit-ups (10kg)" the load goes with the alternative, into the note. */
function withoutOthersLoad(phrase, index, said) {
  const before = said.slice(0, index).findLast(({ aside }) => !aside);
  if (!phrase.aside || !fits(before?.tokens ?? [], `^ or ${AMOUNT} ${LEAD} ${NAME}`)) return phrase;
  const asWords = (token) => (is(token, 'load') ? { ...token, type: 'detail' } : token);
  return { ...phrase, tokens: phrase.tokens.map(asWords) };
}

function withAsides([outer, ...asides]) {
  const [first, ...later] = cutAtSeams(outer);
  const said = [...asides.flatMap(cutAtSeams), ...later].filter(({ tokens }) => tokens.length > 0);
  return [first, ...sortBy(said, 'tokens.0.start').map(withoutOthersLoad)];
}

/** "Back" is part of the name in "10 back lunges", and of a sentence in "back down the ladder". */
function withoutParticles(phrase) {
  const { tokens, opener } = phrase;
  const names =
    opener !== 'tail' && fits(tokens, `^ ${AMOUNT}? ${LEAD} (particle ${NAME} | word+ particle)`);
  const types = { particle: names ? 'word' : 'prose', holds: 'manner' };
  return {
    ...phrase,
    tokens: tokens.map((token) =>
      token.type in types ? { ...token, type: types[token.type] } : token,
    ),
  };
}

/** What stands in brackets follows the phrase that it interrupts. `closer` is the mark behind. */
export function splitPhrases(tokens) {
  let outer = { opener: 'line', tokens: [] };
  let current = outer;
  let depth = 0;
  const groups = [[outer]];
  function begin(opener) {
    current = { opener, tokens: [], aside: depth > 0 };
    if (depth === 0) {
      outer = current;
      groups.push([]);
    }
    groups.at(-1).push(current);
  }
  for (const token of tokens) {
    if (token.type === 'open') {
      depth += 1;
      begin('open');
    } else if (token.type === 'close') {
      depth = Math.max(0, depth - 1);
      if (depth === 0) current = outer;
    } else if (is(token, SEPARATOR)) {
      current.closer = roleOf(token);
      begin(roleOf(token));
    } else current.tokens.push(token);
  }
  return groups.flatMap(withAsides).map(withoutParticles);
}
