// Gives a figure its meaning from the exercise: a wall ball's "10 ft" is a height, and "9/6 kg" is
// one load for this athlete. A token marked `kept` also goes in the item's note, as typed.
import { toMetres } from '../../../utils/units.js';
import { fieldsOf } from '../../library/library.js';
import { isCarry } from '../counts.js';
import { fastestSec, isSteady } from '../speeds.js';
import { isOnBox, loadRules, pairRules } from './loads.js';
import { recast, retype } from './series.js';
import { allOf, detail, firstOf, fits, fuse, is } from './shapes.js';

const HIGHEST_TARGET_M = 5;
const SHORTEST_REPEAT_M = 30;
const LONGEST_REPEAT_MIN = 45;
const SHORTEST_SLOT_SEC = 480;
const MOST_REPEATS = 30;
const FEWEST_REPS_FIRST = 15;
const FEWEST_METRES = 300;
const FEWEST_STRIDES = 9;
const MOST_SETS_LAST = 4;
const TIMED_OUTINGS = ['run', 'trailRun', 'row', 'skiErg', 'bike', 'airBike', 'walk'];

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
      if (
        inches &&
        (isOnBox(exercise) || (!exercise.builtIn && fits(tokens, '^ number name'))) &&
        fits(tokens, 'number|reps|max|time .* time')
      )
        return detail();
      if (
        token.prime &&
        !inches &&
        (exercise.measure === 'distance' || /lunge|walk|carr/i.test(exercise.name)) &&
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
      const distance = firstOf(tokens, '(?<= times) distance | distance (?= times)');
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

const countRules = ({ exercise, tokens, inGroup }) => {
  const counted = !isSteady(exercise)
    ? tokens.some(({ text, kind }) => text === 'steps' || (exercise.hold && kind === 'perSide')) ||
      (!isCarry(exercise) && !exercise.equipment.includes('sled') && !exercise.hold)
    : exercise.id === 'stretching'
      ? fits(tokens, 'times number tag | ^ number word')
      : !TIMED_OUTINGS.includes(exercise.id) && fieldsOf(exercise).length > 1;
  const isOnlyAmount = allOf(tokens, 'number|reps|distance|time|calories|max').length === 1;
  return [
    [
      '(number|reps) (?! times)',
      ([token]) => (fits(tokens, 'inCalories') ? [retype(token, 'calories')] : null),
    ],
    // The count in "6 hill repeats (45s)" and "four 400m efforts" is sets.
    [
      '(?<! times) number (?= manner* name pause? (of|for)? (time|distance) | (time|distance) (manner* name|at|$))',
      ([number], { after }) =>
        (exercise.category === 'run' || is(after, 'distance')) && number.count < MOST_REPEATS
          ? [retype(number, 'repeats')]
          : null,
    ],
    // In a list of rounds, a machine's bare count is its calories.
    [
      '^ number (?= name $)',
      ([number], { after }) => {
        if (number.count >= FEWEST_METRES && isSteady(exercise))
          return [
            recast(number, ({ count }) => ({
              type: 'distance',
              count: undefined,
              distanceM: count,
            })),
          ];
        return inGroup &&
          exercise.calories &&
          number.count > MOST_SETS_LAST &&
          number.count <= 60 &&
          after.text !== 'row'
          ? [retype(number, 'calories')]
          : null;
      },
    ],
    // "Wall balls 25 x 4" has its reps first.
    [
      '(?<! times) number times number (?! times)',
      ([reps, times, sets]) =>
        counted && reps.count >= FEWEST_REPS_FIRST && sets.count <= MOST_SETS_LAST && !reps.steps
          ? [sets, times, reps]
          : null,
    ],
    // "6 reps of 400m" are sets, and the 12 of "20m burpee broad jumps (12 reps)" is what that takes.
    [
      'reps',
      ([token]) => {
        if (counted && token.count >= FEWEST_STRIDES && fits(tokens, 'distance .* pause reps'))
          return detail();
        return fits(tokens, 'distance | reps (of|times) time | time times reps')
          ? [retype(token, 'repeats')]
          : null;
      },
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
  [
    '(?<! (number|reps|percent|sets|max) .*) oneRepMax (?! .* (number|reps|percent|sets|max))',
    ([token]) => [{ ...token, type: 'reps', count: 1, kept: true }],
  ],
  ['load assist', ([load]) => retype(load, 'assistance')],
  [
    'number times (?= max) | (?<= ^ name pause? max) times number $',
    (run) => [retype(firstOf(run, 'number'), 'sets')],
  ],
];

/** `context` is the athlete's `division` and `units`, the `exercise`, and whether it is `inList`. */
export const settleFigures = (written, context) =>
  [exactRules, ...(context.printed ? [] : [lengthRules, pairRules, loadRules, countRules])].reduce(
    (tokens, rulesFor) => rulesFor({ ...context, tokens }).reduce(fuse, tokens),
    written,
  );
