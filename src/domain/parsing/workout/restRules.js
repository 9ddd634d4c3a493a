// The ways to write a rest. Each becomes a token with its `sec`, and the `scope` that it is between.
import { namesMovement } from './movements.js';
import { isSingle } from './series.js';
import { detail, firstOf, fits, is, placeOf, WORK } from './shapes.js';

const SHORTEST_BARE_SEC = 15;
const MOST_BARE_MINUTES = 4;
const LONGEST_MINUTES = 10;

/** "Rest 90" is seconds, and "rest 2" and "rest 2m" are minutes. */
function secondsOf({ type, sec, count, distanceM, unit }) {
  if (type === 'time') return Math.round(sec);
  if (type === 'number') {
    if (count <= MOST_BARE_MINUTES) return Math.round(count * 60);
    return count >= SHORTEST_BARE_SEC ? Math.round(count) : null;
  }
  return unit === 'm' && distanceM <= LONGEST_MINUTES ? distanceM * 60 : null;
}

/** "200m jog recovery" covers ground, so it is work. */
function recoveryWork(distance, resting, before) {
  const exerciseId = /^walk/.test(resting.text) ? 'walk' : 'run';
  return [
    ...(is(before, 'effort|rpe|pace|time|manner|close|detail|exercise|distance')
      ? [{ ...distance, type: 'comma' }]
      : []),
    distance,
    { ...resting, type: 'exercise', exerciseId },
    { ...resting, type: 'easy', recovers: true },
  ];
}

function rest(run, { before }) {
  const length = firstOf(run, 'time|number|distance');
  const resting = firstOf(run, 'resting');
  const sec = secondsOf(length);
  if (length.steps || length.pair) return null;
  // "1 rests while 1 works" and "2 rest days" give no length.
  if (length.count < SHORTEST_BARE_SEC && !fits(run, 'resting .* number')) return null;
  if (sec === null && /^(jog|walk)$/.test(before?.text) && fits(run, '^ distance'))
    return [length, { ...resting, type: 'easy', recovers: true }];
  if (sec === null) return fits(run, 'distance') ? recoveryWork(length, resting, before) : null;
  return {
    type: 'rest',
    sec,
    upTo: length.upTo && { type: 'rest', sec: secondsOf(length.upTo) },
    scope: firstOf(run, 'scope')?.scope,
    kept:
      /jog|walk|float|active|easy/.test(resting?.text) ||
      fits(run, 'manner') ||
      /\d/.test(firstOf(run, 'scope')?.text),
  };
}

/** "With an equal distance jog" is as far as the work before it. */
function sameRecovery(run) {
  const place = placeOf(run, `${SAME_RECOVERY} $`);
  const [work, words] = [run.slice(0, place), run.slice(place)];
  const named = firstOf(words, 'exercise|resting');
  if (!named || (named.exerciseId && !/^(jog|walk)/.test(named.text))) return null;
  const { start, end } = firstOf(words, 'same');
  return [...work, ...recoveryWork({ ...run[0], start, end }, named, work.at(-1))];
}

const SAME_RECOVERY =
  'with? (same easy? (exercise|resting) | (exercise|resting) same) (for? resting)?';
const LENGTH = '(time|number|distance)';

/** Rules for `fuse`. Between two times, as in "@4:30 rest 90s", the word opens the second. */
export const REST_RULES = [
  [
    `(?<! prose|word|tag) every (distance|reps|calories) (?= (comma|colon|dash)? (${WORK} .* exercise | exercise ${WORK})) | (?<= ${WORK} exercise) every (distance|reps|calories)`,
    ([, every]) => (isSingle(every) ? { type: 'scope', scope: 'sets', every } : null),
  ],
  [`distance [^ distance]*? ${SAME_RECOVERY}`, sameRecovery],
  // In "40 on, 20 off" a bare number is seconds.
  [
    '(?<= time (on|working) comma?) number (?= resting) | number (?= (on|working) (comma|slash|stroke)? (number|time) resting) | (?<= number (on|working) (comma|slash|stroke)?) number (?= resting)',
    ([number]) =>
      number.count > MOST_BARE_MINUTES * 2 && isSingle(number)
        ? { type: 'time', sec: number.count }
        : null,
  ],
  [
    '(?<! time) resting colon? time of? (manner|easy)* exercise (?= open|stop|scope|$) scope?',
    (run, around) => {
      const isGentle = fits(run, 'easy') || /^(jog|walk|float)/.test(firstOf(run, 'exercise').text);
      const made = isGentle && rest(run, around);
      return made ? { ...made, kept: true } : null;
    },
  ],
  [
    `with? (scope (comma|colon)?)? resting scope? (colon|dash|dot|for|of|in|times|comma|manner)? ${LENGTH} (?! exercise|times|word) (resting (?! colon? ${LENGTH}))? scope?`,
    (run, { before }) =>
      is(before, fits(run, 'comma') ? 'time|distance' : 'time') &&
      (fits(run, 'comma|dash|dot|times|colon') ||
        (fits(run, '^ resting for') && run[0].text === 'off'))
        ? null
        : rest(run, { before }),
  ],
  [`with? (scope (comma|colon)?)? (?<! times) ${LENGTH} (of|dash|colon)? resting scope?`, rest],
  [
    '^ resting colon? time word resting scope? | (?<! times|exercise) with? time scope | with? resting open time close',
    rest,
  ],
  // Whatever fills a time between rounds is a rest, if it is a walk or names no movement.
  [
    'time of? (word|exercise) scope (?= stop? $) | resting exercise time scope?',
    (run, around) => {
      const fills = firstOf(run, 'word|exercise');
      const isRest = is(fills, 'word')
        ? !namesMovement([fills])
        : fills.exerciseId === 'walk' && !around.before;
      const made = isRest && rest(run, around);
      return made ? { ...made, kept: true } : null;
    },
  ],
  // What a rest comes after is not more work.
  [
    '(?<= rest) (of|on|scope)? manner? exercise (?= stop? $)',
    (run, { before }) => (before.scope || fits(run, 'scope|on') ? detail() : null),
  ],
  [
    '(?<= rest) times number $',
    ([, number]) => (number.steps || number.upTo ? null : { ...number, type: 'repeats' }),
  ],
];
