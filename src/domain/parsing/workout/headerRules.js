// The formats of a line that names no exercise, where "40s on, 20s off" is for the list below.
import { LIMITS } from '../../records/limits.js';
import { amrap, format, ifSingle, roundsFormat, timed } from './formatRules.js';
import { namesMovement } from './movements.js';
import { isSingle } from './series.js';
import { allOf, firstOf, fits, is, spanOf } from './shapes.js';

const SHORTEST_WHOLE_SEC = 300;

/** Rules for `fuse`, applied after the other format rules. */
export const HEADER_RULES = [
  [
    '(time (on|working) | working (for|colon)? time) (comma|slash|stroke|dash|colon|plus)? (then|into)? rest',
    (run) => {
      const off = run.at(-1);
      return isSingle(off) && off.sec <= LIMITS.restSec
        ? timed('workSec', () => ({ offSec: off.sec }))(allOf(run, 'time'))
        : null;
    },
  ],
  [
    '(?<! (distance|reps|number) .*) time (at|on|working)? (of? tag vague? | prose vague) | tag vague for time',
    (run) =>
      allOf(run, 'tag|prose').every(({ text }) => /^(each|per)$/.test(text))
        ? timed('workSec')(allOf(run, 'time'))
        : null,
  ],
  ['^ working colon time $', timed('workSec')],
  // The rest beside each exercise's time is each exercise's too.
  [
    'format (comma|plus)? (then|into)? rest',
    ifSingle((run) => {
      const [{ format: fields }, { sec, scope = 'exercises', text }] = [run[0], run.at(-1)];
      return Object.keys(fields).join() === 'workSec' &&
        (scope === 'exercises' || text.endsWith('between')) &&
        sec <= LIMITS.restSec
        ? format({ ...fields, offSec: sec }, { range: run[0].range })
        : null;
    }),
  ],
  // Whatever is counted above a list, as in "4 tours:" and "Bloc A x3:", is its rounds.
  [
    '^ (number word | word+ times number) (?= colon $)',
    (run) => {
      const made = !namesMovement(run) && roundsFormat(run);
      return made ? { ...made, looksBack: false, kept: true } : null;
    },
  ],
  // With no exercise beside them, laps are of the list.
  [
    '(?<= ^|format) comma? times? laps (?= colon? $ | comma format)',
    (run, { before, after }) => {
      const count = Number(run.at(-1).text.split(' ')[0]);
      return count && (before || is(after, 'comma') || fits(run, 'times'))
        ? format({ rounds: count })
        : null;
    },
  ],
  [
    '^ sets (?= (at (percent|rpe|effort|detail|manner) | max) [^ number time distance]* colon $)',
    roundsFormat,
  ],
  // "3 sets of each" is not three rounds.
  [
    'sets (of? tag vague? | prose vague | (on|at|for) tag vague)',
    ifSingle(([{ count }, ...words]) =>
      words.some(({ text }) => /^(each|per)$/.test(text)) ? format({ sets: count }) : null,
    ),
  ],
  [
    'number times (?= format) | (?<= format) times (number|sets) | ^ number (?= format)',
    roundsFormat,
  ],
  [
    'format [^ manner]* (dot|comma|dash|open|colon) manner',
    ([header, ...others]) =>
      header.format.kind === 'emom' && others.at(-1).text.startsWith('alt')
        ? [{ ...header, format: { ...header.format, inTurn: true } }, ...others.slice(0, -1)]
        : null,
  ],
  [
    '(?<= ^|dash|comma|colon) (number times? time (prose|word) | format (of|times) time tag?) (?= of? colon? $ | (comma|open|dash)? rest)',
    ifSingle((run) => {
      const rounds = run[0].count ?? run[0].format.rounds;
      return rounds && /rounds|blocks|windows|zones/.test(spanOf(run).text) && !fits(run, 'tag')
        ? timed('lengthSec', () => ({ rounds, isEach: true }))(allOf(run, 'time'))
        : null;
    }),
  ],
  ['^ sets (?= (of|times) (reps|number|time) (of? tag vague?)? colon $)', roundsFormat],
  ['(?<= section|vague|prose|^) repeats', roundsFormat],
  [
    '(?<= ^|format|open|comma|dash|colon) (at|of|times)? (reps|distance|number) (of? tag (vague|of)? (?= close? colon? $ | comma? (format|rest)) | (?<= (of|times) .) (?= colon $))',
    (run) =>
      (firstOf(run, 'tag')?.text ?? 'each') === 'each' &&
      fits(run, 'of|vague|times') &&
      !firstOf(run, 'reps|distance|number').steps
        ? format({ amount: firstOf(run, 'reps|distance|number') }, { kept: true })
        : null,
  ],
  // "5 rounds for total reps in 20 minutes" says how it is scored.
  ['(?<= format) (max|inCalories)? in time', timed('lengthSec')],
  ['^ (max|inCalories) in time', timed('lengthSec', () => ({ goesRound: true }))],
  [
    '(?<= format|^) (max|inCalories) (?= of? colon? $ | open)',
    ([{ text }]) => (text.startsWith('for') ? { type: 'manner' } : null),
  ],
  [
    '(in|with|on)? time on? clock | clock (for|to) time | ^ (in time | time to) (?= comma? colon? $) | (?<= format) for time',
    (run) => (run[0].text.endsWith('time') ? null : timed('lengthSec')(run)),
  ],
  [
    '^ (for time | time of) (?= (comma? manner)* comma? colon? $) | ^ time manner? (?= colon $) | ^ time of? manner working (?= colon? $)',
    timed('capSec', amrap),
  ],
  [
    '^ time (dash|comma|of)? (manner+|section) $',
    (run) =>
      /^(contin|nonstop|ladder|block$)/.test(run.at(-1).text) ? timed('capSec', amrap)(run) : null,
  ],
  [
    '^ working for time (tag|manner)? (colon|stop)? $',
    (run) =>
      run[2].sec >= SHORTEST_WHOLE_SEC
        ? timed('lengthSec', () => ({ goesRound: true }))(run)
        : null,
  ],
  // Any other time beside a header is how long it all takes.
  [
    '(?<= format ([^ number distance time]* (open|dash|comma|colon))?) time tag? (?= close? colon? $) | ^ time (?= (effort|easy|manner)? (dash|comma) format)',
    (run, { before }) =>
      (run[0].sec >= SHORTEST_WHOLE_SEC || run[0].line.text.includes('(')) &&
      (!before?.format || before.looksBack)
        ? timed('roughSec')(run)
        : null,
  ],
];
