// The ways to write a rest. Each becomes a token with its `sec`, and the `scope` that it is between.
import { firstOf, fits } from './shapes.js';

const SHORTEST_BARE_SEC = 15;
const LONGEST_MINUTES = 10;

/** "Rest 90" is seconds and "rest 2m" is minutes. */
function secondsOf({ type, sec, count, distanceM, unit }) {
  if (type === 'time') return Math.round(sec);
  if (type === 'number') return count >= SHORTEST_BARE_SEC ? count : null;
  return unit === 'm' && distanceM <= LONGEST_MINUTES ? distanceM * 60 : null;
}

/** "200m jog recovery" covers ground, so it is work. */
function recoveryWork(distance, resting) {
  const exerciseId = /^walk/.test(resting.text) ? 'walk' : 'run';
  return [
    distance,
    { ...resting, type: 'exercise', exerciseId },
    { ...resting, type: 'easy', recovers: true },
  ];
}

function rest(run) {
  const length = firstOf(run, 'time|number|distance');
  const resting = firstOf(run, 'resting');
  const sec = secondsOf(length);
  if (length.steps || length.pair) return null;
  if (sec === null) return fits(run, 'distance') ? recoveryWork(length, resting) : null;
  return {
    type: 'rest',
    sec,
    upTo: length.upTo && { type: 'rest', sec: secondsOf(length.upTo) },
    scope: firstOf(run, 'scope')?.scope,
    kept: /jog|walk|float|active|easy/.test(resting?.text),
  };
}

const LENGTH = '(time|number|distance)';

/** Rules for `fuse`. Between two times, as in "@4:30 rest 90s", the word opens the second. */
export const REST_RULES = [
  [
    `with? (scope comma?)? resting scope? (colon|dash|for|of|times|comma)? ${LENGTH} (?! exercise|times|word) scope?`,
    (run, { before }) =>
      before?.type === 'time' && fits(run, 'comma|dash|times|colon') ? null : rest(run),
  ],
  [`with? (scope comma?)? (?<! times) ${LENGTH} (of|dash|colon)? resting scope?`, rest],
  ['(?<! times|exercise) with? time scope', rest],
];
