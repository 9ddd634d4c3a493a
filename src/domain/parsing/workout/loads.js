// Loads written as pairs: one for each division, as in "9/6 kg", or one for each hand.
import compact from 'lodash/compact.js';
import findKey from 'lodash/findKey.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { DIVISIONS } from '../../../data/race.js';
import { toKg } from '../../../utils/units.js';
import { isCarry } from '../counts.js';
import { choice, quote, refuse } from '../refusal.js';
import { recast, retype, sizeOf } from './series.js';
import { allOf, detail, firstOf, fits, is, spanOf, typedOf, WORK } from './shapes.js';
import { isWomens } from './variants.js';

const HEAVIEST_BELL_KG = 48;
const HEAVIEST_PLATE_KG = 25;
// The heavier of a pair, where only one unit has such a weight.
const USUAL = {
  kg: [6, 9, 12, 16, 22.5, 24, 28, 32, 42.5, 43],
  lb: [14, 35, 44, 53, 65, 75],
};

export const isOnBox = ({ equipment, name, builtIn }) =>
  equipment.includes('box') || (!builtIn && /\bbox\b(?! squat)/i.test(name));

export const isRaced = ({ id }, kg) =>
  Object.values(DIVISIONS).some(({ loadsKg }) => loadsKg[id] === kg);

const STOCK_PAIRS = {
  kg: /^(9\/6|6\/4|24\/16|32\/24)$/,
  lb: /^(20\/14|5[03]\/35|95\/65|135\/95)$/,
};

/** The one unit that a text's loads have, or failing that its stock weights or its distances. */
export function loadUnitOf(tokens) {
  const clues = [
    ({ type, unit }) => type === 'load' && unit,
    ({ text }) => findKey(STOCK_PAIRS, (pair) => pair.test(text)),
    ({ unit }) => ({ km: 'kg', ft: 'lb', yd: 'lb' })[unit],
  ];
  const units = clues.map((clue) => uniq(compact(tokens.map(clue)))).find(({ length }) => length);
  return units?.length === 1 ? units[0] : null;
}

/** "(20/14)" has no unit, so the weights that gyms stock, or the text's other loads, must tell. */
function asLoads(token, exercise, { loadUnit }) {
  const heavier = Math.max(...token.pair.map(sizeOf));
  const isPounds =
    USUAL.lb.includes(heavier) ||
    (heavier >= 95 && heavier % 10 === 5) ||
    token.pair.some(({ count }) => [14, 33, 35, 53].includes(count)) ||
    (exercise.equipment.includes('wallBall') && heavier >= 20) ||
    (exercise.equipment.join() === 'weights' && heavier > HEAVIEST_BELL_KG);
  const unit =
    (isRaced(exercise, heavier) && 'kg') ||
    (isPounds && 'lb') ||
    ((USUAL.kg.includes(heavier) || token.text.includes('.5')) && 'kg') ||
    loadUnit;
  if (!unit) {
    const typed = typedOf(token);
    refuse(
      `Is ${quote({ text: typed })} in kg or lb?`,
      ['kg', 'lb'].map((unit) => choice(`${typed} ${unit}`, token)),
    );
  }
  return recast(token, ({ count }) => ({
    type: 'load',
    unit,
    count: undefined,
    loadKg: toKg(count, unit),
  }));
}

/** Of three loads, the middle one is for open men and pro women. */
function chooseOfPair({ pair }, { division }) {
  const steps = [!isWomens(division), pair.length > 2 && division.startsWith('pro')];
  return sortBy(pair, sizeOf)[steps.filter(Boolean).length];
}

export const pairRules = ({ exercise, tokens, ...athlete }) => [
  // "50 wall balls (4/6/9kg)" is one set at one of three loads, where a lifter's go up set by set.
  [
    `(?<= ${WORK} .*) (?<! times) (load|number)`,
    ([{ steps, ...token }]) => {
      const rises = steps && sizeOf(steps[0]) < sizeOf(steps[1]);
      const isLevels =
        steps?.length === 3 &&
        token.text.includes('/') &&
        !(rises && exercise.equipment.includes('barbell')) &&
        !(
          rises &&
          tokens.some((other) => other.count === 3 || (other.steps && other.steps !== steps))
        ) &&
        (is(token, 'load') || fits(tokens, 'pause|at')) &&
        !fits(tokens, '^ name pause? sets pause? number $');
      return isLevels ? [{ ...token, pair: steps }] : null;
    },
  ],
  [
    'number',
    ([token], { before, after }) => {
      const others = allOf(tokens, 'number|reps|distance|time|calories|max').length - 1;
      const isAmount =
        others === 0 ||
        (is(after, 'name|exercise|word|manner|tag|inCalories') &&
          !fits(tokens, 'distance .* name .* number')) ||
        (is(before, 'times') && !isCarry(exercise) && others === 1);
      if (!token.pair || isAmount) return null;
      if (isOnBox(exercise) && exercise.measure === 'reps') return detail();
      if (token.pair[0].count === token.pair[1].count) refuse(`What is ${quote(token)}?`);
      return [asLoads(token, exercise, athlete.implied)];
    },
  ],
  [
    'number|reps|distance|calories|load|percent|time|pace|sets|repeats',
    ([token]) => {
      if (!token.pair) return null;
      const chosen = {
        ...chooseOfPair(token, athlete),
        line: token.line,
        start: token.start,
        end: token.end,
        inEachHand: token.inEachHand,
      };
      const bothSides =
        is(token, 'number|reps|time|distance') && sizeOf(token.pair[0]) === sizeOf(token.pair[1]);
      return bothSides
        ? [chosen, { ...chosen, type: 'tag', kind: 'perSide' }]
        : [{ ...chosen, kept: true }];
    },
  ],
];

/** The app stores a carry's load for one hand, and any other as the whole. */
function twoWeights(run, exercise) {
  const hands =
    isCarry(exercise) || exercise.id.startsWith('goblet')
      ? 1
      : (firstOf(run, 'number')?.count ?? 2);
  const written = firstOf(run, 'load');
  const load = recast(written, ({ loadKg }) => ({
    loadKg: loadKg * (written.isWhole ? 1 : hands),
  }));
  return [{ ...load, ...spanOf(run), isWhole: true, kept: load.kept || hands > 1 }];
}

export const loadRules = ({ exercise, tokens, units }) => [
  // The "24s" of a carry over a distance are its two bells.
  [
    '(?<= distance .*) time',
    ([{ sec, text, ...token }]) =>
      isCarry(exercise) &&
      /^\d\ds$/.test(text) &&
      sec <= HEAVIEST_BELL_KG &&
      USUAL.kg.includes(sec) &&
      !fits(tokens, 'load|in')
        ? [{ ...token, text, type: 'load', loadKg: sec, kept: true }]
        : null,
  ],
  // The "2x24" of a carry is the weights that are raced with.
  [
    '(?<= distance .* number times) number',
    ([number]) =>
      isCarry(exercise) && isRaced(exercise, number.count)
        ? [{ ...number, type: 'load', count: undefined, loadKg: number.count }]
        : null,
  ],
  [
    'load',
    (run) => {
      const isPair = /(?<=\d )(dual|double) ([dk]b|dumbbell|kettlebell)/.test(spanOf(tokens).text);
      return run[0].inEachHand || (isPair && !fits(tokens, 'times load | load (times|tag)'))
        ? twoWeights(run, exercise)
        : null;
    },
  ],
  [
    '(?<! times) number times load | load times number (?! times)',
    (run) => {
      const hasWork = allOf(tokens, 'number|reps|distance|time|max').length > 1;
      const isPair =
        firstOf(run, 'number').count === 2 && hasWork && !exercise.equipment.includes('barbell');
      const isPlates =
        hasWork && exercise.equipment.includes('sled') && run[2].loadKg <= HEAVIEST_PLATE_KG;
      if (isPair || isPlates) return twoWeights(run, exercise);
      // A lifter's "5 x 100kg" is reps.
      const isReps = !hasWork && run[0].type === 'number' && exercise.equipment.includes('barbell');
      return isReps ? [retype(run[0], 'reps'), run[2]] : null;
    },
  ],
  [
    'load tag',
    (run) =>
      run[1].kind === 'perHand' ||
      (run[1].kind === 'each' &&
        (exercise.equipment.includes('weights') ||
          /\b([dk]b|dumbbell|kettlebell)/i.test(exercise.name))) ||
      (run[1].kind === 'perSide' && isCarry(exercise))
        ? twoWeights(run, exercise)
        : null,
  ],
  [
    'load',
    ([load]) => {
      const inOwnUnit = allOf(tokens, 'load').find(({ unit }) => unit === units.weightUnit);
      const repeatsIt =
        inOwnUnit &&
        load.unit !== inOwnUnit.unit &&
        Math.abs(load.loadKg / inOwnUnit.loadKg - 1) < 0.15;
      return repeatsIt ? detail() : null;
    },
  ],
];
