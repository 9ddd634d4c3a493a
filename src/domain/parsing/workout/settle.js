// Gives a figure its meaning from the exercise: a wall ball's "10 ft" is a height, and "9/6 kg" is
// one load for this athlete. A token marked `kept` also goes in the item's note, as typed.
import sortBy from 'lodash/sortBy.js';
import { DIVISIONS } from '../../../data/race.js';
import { toKg, toMetres } from '../../../utils/units.js';
import { fieldsOf } from '../../library/library.js';
import { isCarry } from '../counts.js';
import { choice, quote, refuse } from '../refusal.js';
import { fastestSec, isSteady } from '../speeds.js';
import { sizeOf } from './series.js';
import { allOf, firstOf, fits, fuse, is, spanOf, typedOf, WORK } from './shapes.js';
import { isWomens } from './variants.js';

const HIGHEST_TARGET_M = 5;
const SHORTEST_REPEAT_M = 30;
const LONGEST_REPEAT_MIN = 45;
const HEAVIEST_BELL_KG = 48;
const HEAVIEST_PLATE_KG = 25;
const SHORTEST_SLOT_SEC = 480;
const MOST_REPEATS = 30;
const FEWEST_REPS_FIRST = 15;
const MOST_SETS_LAST = 4;
// The heavier of a pair, where only one unit has such a weight.
const USUAL = {
  kg: [6, 9, 12, 16, 22.5, 24, 28, 32, 42.5, 43],
  lb: [14, 35, 44, 53, 65, 75, 95, 115, 135, 155, 165, 185, 205, 225, 245, 275, 315],
};
const TIMED_OUTINGS = ['run', 'trailRun', 'row', 'skiErg', 'bike', 'airBike', 'walk'];

const detail = () => ({ type: 'detail' });

/** The same change to a token and to every figure of its series. */
const recast = (token, change) => ({
  ...token,
  ...change(token),
  ...(token.upTo && { upTo: recast(token.upTo, change) }),
  ...(token.steps && { steps: token.steps.map((step) => recast(step, change)) }),
  ...(token.pair && { pair: token.pair.map((each) => recast(each, change)) }),
});
const retype = (token, type) => recast(token, () => ({ type }));

const isRaced = ({ id }, kg) => Object.values(DIVISIONS).some(({ loadsKg }) => loadsKg[id] === kg);

/** "(20/14)" has no unit, so the weights that gyms stock, or the text's other loads, must tell. */
function asLoads(token, exercise, { loadUnits }) {
  const heavier = Math.max(...token.pair.map(sizeOf));
  const isPounds =
    USUAL.lb.includes(heavier) ||
    token.pair.some(({ count }) => [14, 33, 35, 53].includes(count)) ||
    (exercise.equipment.includes('wallBall') && heavier >= 20) ||
    (exercise.equipment.join() === 'weights' && heavier > HEAVIEST_BELL_KG);
  const unit =
    (isRaced(exercise, heavier) && 'kg') ||
    (isPounds && 'lb') ||
    (USUAL.kg.includes(heavier) && 'kg') ||
    (loadUnits.length === 1 && loadUnits[0]);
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

const lengthRules = ({ exercise, tokens, inList, inGroup }) => [
  [
    'distance',
    ([token]) => {
      const isHeight = exercise.measure === 'reps' && token.distanceM < HIGHEST_TARGET_M;
      const isLane =
        exercise.id === 'shuttleRun' && fits(tokens, '^ (time|number|reps|max) [^ times]');
      if (isHeight || isLane) return detail();
      const covers =
        fieldsOf(exercise).includes('distanceM') ||
        exercise.measure !== 'time' ||
        /walk|crawl/i.test(exercise.name);
      const repeated =
        (inList || fits(tokens, 'times')) &&
        token.distanceM >= SHORTEST_REPEAT_M &&
        (!fits(tokens, 'easy|effort') ||
          (fits(tokens, 'times') && token.distanceM > LONGEST_REPEAT_MIN));
      const isMetres =
        covers &&
        (!TIMED_OUTINGS.includes(exercise.id) || repeated || tokens.some(({ loose }) => loose));
      return isMetres && token.letter === 'm' && !fits(tokens, 'in distance')
        ? [recast(token, () => ({ letter: null }))]
        : null;
    },
  ],
  [
    'time',
    ([token], { before }) => {
      const inches = token.prime && /["”″]|''/.test(token.text);
      if (inches && exercise.equipment.includes('box') && fits(tokens, 'number|reps|time .* time'))
        return detail();
      if (
        token.prime &&
        !inches &&
        exercise.measure === 'distance' &&
        !isSteady(exercise) &&
        token.sec >= 20 * 60
      ) {
        return [
          recast(token, ({ sec }) => ({
            type: 'distance',
            prime: false,
            sec: undefined,
            distanceM: toMetres(sec / 60, 'ft'),
          })),
        ];
      }
      if (
        token.prime &&
        !inches &&
        fits(tokens, '(?<! times) (number|reps) (?! times)') &&
        ['wallBall', 'ropeClimb'].includes(exercise.id)
      )
        return detail();
      // That long beside a lift's sets is the time allowed for them.
      if (
        exercise.measure === 'load' &&
        token.sec >= SHORTEST_SLOT_SEC &&
        fits(tokens, 'times number pause time')
      )
        return detail();
      // Nobody covers the 2 km of "3 x 2km (90s)" in that time.
      const distance = firstOf(tokens, '(?<= times) distance');
      if (
        distance &&
        is(before, 'pause') &&
        !token.twoPart &&
        token.sec < fastestSec(exercise, distance)
      )
        return [retype(token, 'rest')];
      // A clock beside other work, or with its unit, is not hours.
      const mayBeOuting =
        !inGroup &&
        fits(tokens, '^ (easy|effort)? name') &&
        (exercise.id === 'bike' || fits(tokens, 'easy|effort'));
      const isPlain =
        !fits(tokens, 'distance|at time|tag') &&
        ((inList && !mayBeOuting) || /min/.test(token.text));
      return [recast(token, ({ twoPart }) => ({ prime: false, twoPart: twoPart && !isPlain }))];
    },
  ],
];

const pairRules = ({ exercise, tokens, ...athlete }) => [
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
        is(after, 'name|exercise|word|manner|tag|inCalories') ||
        (is(before, 'times') && !isCarry(exercise) && others === 1);
      if (!token.pair || isAmount) return null;
      if (exercise.equipment.includes('box') && exercise.measure === 'reps') return detail();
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

const loadRules = ({ exercise, tokens, units }) => [
  // The "2x24" of a carry is the weights that are raced with.
  [
    '(?<= distance .* number times) number',
    ([number]) =>
      isCarry(exercise) && isRaced(exercise, number.count)
        ? [{ ...number, type: 'load', count: undefined, loadKg: number.count }]
        : null,
  ],
  ['load', (run) => (run[0].inEachHand ? twoWeights(run, exercise) : null)],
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

const countRules = ({ exercise, tokens }) => {
  const counted = !isSteady(exercise)
    ? !isCarry(exercise) && !exercise.equipment.includes('sled') && !exercise.hold
    : exercise.id === 'stretching'
      ? fits(tokens, 'times number tag | ^ number word')
      : !TIMED_OUTINGS.includes(exercise.id) && fieldsOf(exercise).length > 1;
  const isOnlyAmount = allOf(tokens, 'number|reps|distance|time|calories|max').length === 1;
  return [
    [
      '(number|reps) (?! times)',
      ([token]) => (fits(tokens, 'inCalories') ? [retype(token, 'calories')] : null),
    ],
    // The count in "6 hill repeats (45s)" is sets.
    [
      '(?<! times) number (?= manner* name pause? (of|for)? (time|distance))',
      ([number]) =>
        exercise.category === 'run' && number.count < MOST_REPEATS
          ? [retype(number, 'repeats')]
          : null,
    ],
    // "Wall balls 25 x 4" has its reps first.
    [
      '(?<! times) number times number (?! times)',
      ([reps, times, sets]) =>
        counted && reps.count >= FEWEST_REPS_FIRST && sets.count <= MOST_SETS_LAST && !reps.steps
          ? [sets, times, reps]
          : null,
    ],
    // "6 reps of 400m" are sets.
    [
      'reps',
      ([token]) =>
        fits(tokens, 'distance | reps (of|times) time | time times reps')
          ? [retype(token, 'repeats')]
          : null,
    ],
    [
      'sets',
      ([token]) =>
        allOf(tokens, 'number|reps').some(({ count }) => count >= 50)
          ? null
          : [retype(token, 'repeats')],
    ],
    [
      '(?<! at|in|load times) times? number times? (?! times|load)',
      (run, { before }) => {
        const number = firstOf(run, 'number');
        const mayBeLoad =
          exercise.measure === 'load' &&
          run.length === 1 &&
          is(before, 'exercise') &&
          number.count > 30 &&
          !fits(tokens, 'load');
        return counted && isOnlyAmount && !mayBeLoad ? [retype(number, 'reps')] : null;
      },
    ],
    [
      '(?<= number times | (sets|repeats) (of|times)?) number (?! times)',
      ([token]) =>
        counted && !isSteady(exercise) && !fieldsOf(exercise).includes('reps')
          ? [retype(token, 'reps')]
          : null,
    ],
  ];
};

const exactRules = () => [
  ['load assist', ([load]) => retype(load, 'assistance')],
  ['number times (?= max)', ([number]) => [retype(number, 'sets')]],
];

/** `context` is the athlete's `division` and `units`, the `exercise`, and whether it is `inList`. */
export const settleFigures = (written, context) =>
  [exactRules, ...(context.printed ? [] : [lengthRules, pairRules, loadRules, countRules])].reduce(
    (tokens, rulesFor) => rulesFor({ ...context, tokens }).reduce(fuse, tokens),
    written,
  );
