// A plain line as tokens, with each series, rest, format and alternative fused into one.
import { refuse } from '../refusal.js';
import { isSteady } from '../speeds.js';
import { buildGrammar, tokenise } from '../tokenise.js';
import { FORMAT_RULES, roundsFormat } from './formatRules.js';
import { HEADER_RULES } from './headerRules.js';
import { nameRules, otherSled } from './nameRules.js';
import { REST_RULES } from './restRules.js';
import { seriesRules, twinRules } from './series.js';
import { allOf, detail, FIGURE, fits, fuse, is, placeOf, spanOf, WORK } from './shapes.js';
import { LONGEST_LINE } from './spelling.js';
import { withOneVariant } from './variants.js';
import { WORKOUT_RULES } from './vocabulary.js';
import { WINDOW_RULES } from './windows.js';
import { classOf } from './wordClasses.js';

const GRAMMAR = buildGrammar(WORKOUT_RULES);

// Names that mean an exercise in a workout, and are too loose for the library.
const SHORTHAND = [
  [/^(sprints?|dash|fartlek|float|parkrun)$/, { exerciseId: 'run', loose: true, kept: true }],
  [/^(pickup|surge|acceleration)s$/, { exerciseId: 'strides', loose: true, kept: true }],
  [/^(spin|ride)$/, { exerciseId: 'bike', loose: true }],
  [/^carr(y|ies)$/, { exerciseId: 'farmersCarry', loose: true }],
  [/^skiing$/, { exerciseId: 'skiErg', loose: true, kept: true }],
  [/^echo$/, { exerciseId: 'airBike', loose: true }],
  [/^bj$/, { exerciseId: 'boxJump', loose: true }],
  [/^sus?$/, { exerciseId: 'jumpRope', loose: true }],
  [/^fc$/, { exerciseId: 'farmersCarry', loose: true }],
  [/^kbs$/, { exerciseId: 'kettlebellSwing', loose: true }],
];

function classify(token) {
  const [, named] = SHORTHAND.find(([pattern]) => pattern.test(token.text)) ?? [];
  if (named && token.type !== 'exercise') return { ...named, type: 'exercise', text: token.text };
  return token.type === 'unknown' ? { ...token, type: classOf(token.text) } : token;
}

/** "4 x (A + B)" and "(A, B) x 4" are rounds that end with their bracket. */
function circuit(run) {
  const [open, close] = [placeOf(run, 'open'), placeOf(run, 'close')];
  const inner = run.slice(open + 1, close);
  const count = open > 0 ? run.slice(0, open) : run.slice(close + 1);
  const rounds = count[0].format ? count[0] : roundsFormat(count);
  const holdsWork =
    fits(inner, WORK) &&
    (fits(inner, 'exercise') ||
      (!count[0].format && (!is(count[0], 'sets') || fits(inner, 'times|rest|slash|plus'))));
  const isRemark = fits(inner, 'prose|verb|advice') && !fits(count, '^ number times');
  if (!rounds || !holdsWork || isRemark) return null;
  return [
    { ...rounds, ...spanOf(count), looksBack: false },
    ...inner.map((token) => (is(token, 'then') ? { ...token, type: 'comma' } : token)),
    { ...run[close], type: 'end' },
  ];
}

/** "25m sled push/pull" is each of them. */
function bothSleds(run) {
  const place = placeOf(run, 'exercise');
  const [first, joiner, word] = run.slice(place);
  const exerciseId = otherSled(first, word);
  if (!exerciseId) return null;
  const withAmount = (name) => [...run.slice(0, place), name, ...run.slice(place + 3)];
  const second = { ...word, type: 'exercise', exerciseId };
  return [...withAmount(first), { ...joiner, type: 'plus' }, ...withAmount(second)];
}

/** Of "row or ski" the first is read, and the others are kept in its note. */
const alternatives =
  (library) =>
  (run, { before, after }) => {
    const machines = allOf(run, 'exercise').every(
      ({ exerciseId }) => exerciseId === 'swim' || isSteady(library.get(exerciseId)),
    );
    const hasOwnAmount = is(before, WORK) && is(after, WORK);
    const isOneOfList =
      run.length === 3 &&
      (is(before, 'number|reps') || (!before && !after && run[0].line.depth > 0));
    const listed =
      !fits(run, 'or') &&
      ((fits(run, 'slash') && !is(after, 'colon') && !isOneOfList) || before?.steps);
    if (hasOwnAmount || (!machines && (listed || fits(run, 'comma')))) return null;
    const others = run[1].type === 'or' ? run.slice(1) : run;
    const alternates =
      machines && run.length === 3 && /alternat(?!iv)|rotat/.test(run[0].line.text);
    return [
      run[0],
      { type: 'detail', ...spanOf(others), other: alternates && library.get(run[2].exerciseId) },
    ];
  };

/** Other amounts of like work, as in "1000m row/800m run" and "5 pull-ups / 10 ring rows", are a choice. */
function standsIn([name, slash, amount, ...rest], library) {
  const [first, second] = [name, rest.at(-1)].map(({ exerciseId }) => library.get(exerciseId));
  const isAlike = isSteady(first)
    ? isSteady(second) && second.id !== 'walk' && is(slash, 'stroke') && !amount.sec
    : second.movements.includes(first.movements[0]) &&
      amount.count > parseInt(name.line.text) &&
      first.category !== 'station';
  return first !== second && isAlike && !name.line.text.startsWith(amount.text);
}

const INSIDE = '[^ open close]+';
const listRules = (library) => [
  // What stands before "Sled + run: 4 rounds of…" only names it.
  [
    `^ (exercise|word|manner)+ (plus (exercise|word|manner)+)+ (?= colon (format|number times open) .* ${WORK} manner? (exercise|word))`,
    () => ({ type: 'section' }),
  ],
  [
    `(?<= ^ ${WORK} manner* exercise) (stroke|slash) ${WORK} manner* exercise $`,
    (run, { before }) => (standsIn([before, ...run], library) ? detail() : null),
  ],
  [`(?<= exercise .*) or open ${INSIDE} close`, detail],
  // The brackets of "1km run + a station (500m ski, 20 burpees)" list the stations.
  [
    `(?<= plus (number|word|manner|section)* vague) open (${WORK} exercise | exercise ${WORK}) comma ${INSIDE} close`,
    (run) => run.map((token) => (is(token, 'open|close') ? { ...token, type: 'comma' } : token)),
  ],
  [`(number times | (?<! exercise) format of? | sets of?) open ${INSIDE} close`, circuit],
  [`(?<! exercise|${WORK}) open ${INSIDE} close (times number | format)`, circuit],
  [
    '(number times)? distance exercise (stroke|slash|plus) word | exercise (stroke|slash|plus) word (colon|dash|times)? (number times)? distance | exercise (stroke|plus) word (?= $|open)',
    bothSleds,
  ],
  [
    'exercise ((comma manner? exercise)* comma? or (manner|word|tag)* exercise | stroke manner* exercise | slash exercise)+',
    alternatives(library),
  ],
];

const LONGEST_LANE_M = 25;

/** "4 lengths of 12.5m" are sets, where "4 lengths (50m)" gives their total. */
const LAP_RULES = [
  [
    'laps (of? exercise)? (of|times|open) distance tag?',
    ([laps, ...others]) => {
      const isEach =
        !fits(others, 'open') ||
        others.at(-1).kind === 'each' ||
        others.at(-1).distanceM < LONGEST_LANE_M;
      const count = Number(laps.text.split(' ')[0]);
      return isEach && count ? [{ ...laps, type: 'repeats', count }, ...others] : null;
    },
  ],
];

/** A hyphen inside a name says nothing, but one left between figures is a series gone wrong. */
const HYPHEN_RULES = [
  [`${FIGURE} (hyphen ${FIGURE})+`, () => ({ type: 'unclear' })],
  ['hyphen', () => []],
];

/** Each token has its `line`, and the `start` and `end` of what was typed for it. */
export function tokensOf(line, { library, units, division }) {
  if (line.typed.length > LONGEST_LINE) refuse('This line is too long to read. Break it up');
  const read = (text) => tokenise(text, { grammar: GRAMMAR, library });
  const words = read(line.text)
    .map(({ position, ...token }) => ({
      ...classify(token),
      line,
      start: line.spans[position].start,
      end: line.spans[position + token.text.length - 1].end,
    }))
    .filter(({ type }) => type !== 'filler');
  if (line.headsTable && fits(words, 'exercise'))
    refuse('Put each exercise’s name beside its amount, not above it');
  const rounds = allOf(words, 'turn').length;
  if (line.headsTable && rounds > 1)
    return [{ type: 'format', format: { rounds }, kept: true, ...spanOf(words) }];
  const figured = seriesRules((text) => read(text)[0]).reduce(
    fuse,
    line.window ? [{ ...line.window, line }, ...words] : words,
  );
  return [
    ...twinRules(units),
    ...HYPHEN_RULES,
    ...nameRules(words, library),
    ...LAP_RULES,
    ...REST_RULES,
    ...FORMAT_RULES,
    ...(fits(words, '^ [^ colon]* exercise') ? [] : HEADER_RULES),
    ...WINDOW_RULES,
    ...listRules(library),
  ].reduce(fuse, withOneVariant(figured, division));
}
