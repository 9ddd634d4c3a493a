// The ways to say how a list is done. Each becomes a token whose `format` holds some of: kind,
// rounds, roundsUpTo, capSec, intervalSec, intervals, totalSec, inTurn, workSec, offSec, amount and result.
// `lengthSec` is how long the list lasts, said before its kind is known. Where a length or a count of
// intervals is the foot of a range, the token has that `range`.
import { namesMovement } from './movements.js';
import { isSingle } from './series.js';
import { allOf, firstOf, fits, is, spanOf, WORK } from './shapes.js';
import { isBookend } from './works.js';

const GAP = '(colon|dash|comma|open)?';
// "AMRAP 20" and "20m AMRAP" are minutes, unless the figure is an exercise's.
const LENGTH = '(time | (number|distance) (?! manner* (exercise|word|tag|times|inCalories)))';
const ASIDE = '(open (manner|detail|word|section|prose|in|with)+ close)?';
const LONGEST_MINUTES = 120;

function secondsOf({ type, sec, count, distanceM, letter }) {
  if (type === 'time') return Math.round(sec);
  const minutes = letter === 'm' ? distanceM : count;
  return minutes <= LONGEST_MINUTES ? minutes * 60 : null;
}

export const format = (fields, more) => ({ type: 'format', format: fields, ...more });
export const rangeOf = (from, to) => to && { range: { from, to } };

/** A rule's maker for a run with one length of time, which goes in `field`. */
export const timed = (field, fieldsOf) => (run) => {
  const length = firstOf(run, 'time|number|distance');
  const sec = !length.steps && !length.pair && secondsOf(length);
  const top = length.upTo && secondsOf(length.upTo);
  const kept =
    (length.upTo && !top) || fits(run, 'word|section|manner|detail|prose|max|inCalories');
  return sec ? format({ ...fieldsOf?.(run), [field]: sec }, { kept, ...rangeOf(sec, top) }) : null;
};

export const amrap = () => ({ kind: 'amrap' });
const emom = (run) => ({
  kind: 'emom',
  intervalSec: firstOf(run, 'emom').intervalSec,
  ...(run.some(({ text }) => text.startsWith('alt')) && { inTurn: true }),
});

export function roundsFormat(run) {
  const { count, upTo, steps, pair } = firstOf(run, 'number|rounds|repeats|sets');
  if (steps || pair) return null;
  const fields = { rounds: count, ...(upTo && { roundsUpTo: upTo.count }) };
  return format(fields, { looksBack: is(run[0], 'repeat|times') || run[0].text.startsWith('x') });
}

function result(run) {
  const [rounds, reps, time] = ['rounds', 'reps|number', 'time'].map((role) => firstOf(run, role));
  const fields = {
    ...(rounds && { rounds: rounds.count }),
    ...(reps && { reps: reps.count }),
    ...(time && { durationSec: Math.round(time.sec) }),
  };
  return format({ result: fields });
}

export const ifSingle = (make) => (run) => (run.every(isSingle) ? make(run) : null);

function timedResult(run) {
  const place = run.findLastIndex(({ type }) => type === 'time');
  const time = run[place];
  if (firstOf(run, 'format').format.kind !== 'forTime' || !time.twoPart || !isSingle(time))
    return null;
  return [...run.slice(0, place - 1), { ...result([time]), ...spanOf([time]) }];
}

/** Rules for `fuse`, applied in turn. */
export const FORMAT_RULES = [
  [
    'result colon? (rounds (plus (reps|number))? (in time)? | reps (in time)? | time) (?= stop? $) | (?<= ^|stop|comma|dash|colon) rounds plus (reps|number) (?= stop? $)',
    ifSingle(result),
  ],
  // The time that ends "21-15-9 thrusters and pull-ups for time in 6:40" is for all of it.
  ['(format .* exercise .* | exercise .* format) in time stop? $', timedResult],
  [
    'every time (emom | open emom close)? | (?<= distance exercise? | number times number exercise load? | ^) on time (?! clock) | (?<= rounds|sets) on time clock?',
    ifSingle((run) => ({ type: 'emom', intervalSec: Math.round(firstOf(run, 'time').sec) })),
  ],
  [
    'time (manner|word|section){0,2} dash? emom | ^ (number|distance) emom',
    timed('totalSec', emom),
  ],
  [
    'emom comma? times number | number times emom',
    (run) => {
      const { count, upTo, steps, pair } = firstOf(run, 'number');
      return steps || pair
        ? null
        : format({ ...emom(run), intervals: count }, rangeOf(count, upTo?.count));
    },
  ],
  [
    `emom manner? ${ASIDE} ${GAP} (for|times)? ${LENGTH} (?! exercise|on|working)`,
    timed('totalSec', emom),
  ],
  ['emom', (run) => format(emom(run))],

  ['(?<= times|sets of?|repeats comma) amrap (?! in? time|number)', () => ({ type: 'max' })],
  [
    'time (manner|word|section){0,2} (dash|colon|comma)? amrap | ^ (number|distance) amrap',
    timed('capSec', amrap),
  ],
  [
    `amrap ${ASIDE} ${GAP} (in|for|of|times)? (${LENGTH} | number (?= times number ($|open|comma|colon)))`,
    timed('capSec', amrap),
  ],
  ['amrap (?= of? exercise) | (?<= exercise (dash|colon|times)?) amrap', () => ({ type: 'max' })],
  ['amrap', () => format(amrap())],

  [
    'repeat (manner for)? time',
    (run) => {
      const made = timed('capSec', amrap)(run);
      return made && { ...made, looksBack: true };
    },
  ],
  [
    '(?<= ^ manner scope? .* exercise .* exercise) for time | (?<= exercise time . exercise time | time exercise . time exercise) for time $ | (?<= time .* rest) comma for time $',
    (run, { before }) =>
      run[0].line.text.startsWith('alt') ||
      is(before, 'time|rest') ||
      /min|sec/.test(run[0].line.text.split(' for ')[0])
        ? timed('capSec', amrap)(run)
        : null,
  ],
  // "At 10:00" is when a part starts.
  ['^ (at time | open on time close) (?= comma|colon|dash|$)', () => ({ type: 'section' })],

  [
    '^ (manner|tag|word)* (exercise|word) (colon|dash|comma) rounds (?= of? (reps|number|distance|time) (?! manner* word) [^ exercise]* $)',
    (run) =>
      namesMovement(run.slice(-3)) ? [...run.slice(0, -1), { ...run.at(-1), type: 'sets' }] : null,
  ],
  [
    '^ number manner prose (?= of? colon? $)',
    (run) => {
      const made = /^(rounds|sets)$/.test(run[2].text) && roundsFormat(run);
      return made ? { ...made, kept: true } : null;
    },
  ],
  // "8 x 1km run + 8 stations:" is 8 rounds, each with its station from the list below.
  [
    '(?<= ^|colon) number times distance exercise ((plus | comma? scope) number? (word|section)* vague | comma? manner with)',
    (run) => {
      if (is(run.at(-1), 'with') && !run.at(-2).text.startsWith('alt')) return null;
      const [rounds, stations = rounds] = allOf(run, 'number');
      const made =
        [1, rounds.count].includes(stations.count) && isSingle(stations) && roundsFormat(run);
      const station = { ...spanOf(run.slice(5)), type: 'vague' };
      return made
        ? [
            { ...made, ...spanOf(run.slice(0, 2)) },
            run[2],
            run[3],
            { ...run[4], type: 'plus' },
            station,
            ...(is(run.at(-1), 'with') ? [{ ...station, type: 'comma' }] : []),
          ]
        : null;
    },
  ],
  ['^ (number times | sets (of|times)) (?= number times (distance|time))', roundsFormat],
  // "Sandbag complex x 5:" heads what it is made of.
  [
    '(?<= ^ (word|tag|section|manner)+) times number (?= colon .* exercise)',
    (run) =>
      roundsFormat(run) && [
        { ...run[0], type: 'colon' },
        { ...roundsFormat(run), ...spanOf(run) },
      ],
  ],
  // The count that ends "5 min row, 5 min ski, 5 min bike x 3" is for them all.
  [
    `(?<= ^ [^ times sets rounds then stop]* exercise (into | [^ times sets]* exercise [^ times sets]+) ${WORK} manner* exercise) times number (?= $|comma|open|stop)`,
    (run) => [{ ...run[0], type: 'comma' }, ...run],
  ],
  // So is the count behind the recovery of "30s sprint + 90s jog x 8".
  [
    '(?<= (^|then|colon) (time|distance) [^ times sets rounds stop then]* (plus|comma|slash|stroke|into) (time|distance) [^ times comma]*) times number (?= $|comma|open|stop)',
    (run) =>
      /(jog|walk|easy|float|slow|ph)\w* ?x ?\d+(?!.*x ?\d)/.test(run[0].line.text) &&
      roundsFormat(run)
        ? [
            { ...run[0], type: 'stop' },
            { ...roundsFormat(run), ...spanOf(run) },
          ]
        : null,
  ],
  [
    '(?<= ^ [^ times sets rounds stop then]* time comma? then exercise for time) open times number close $',
    ([open, times, count]) => [{ ...open, type: 'stop' }, times, count],
  ],
  // "Every 2 rounds" is not a count of them.
  ['every rounds', () => ({ type: 'unclear' })],
  [
    '(?<= rounds manner?) open number tag close',
    (run) => (run[2].text === 'each' ? { type: 'comment' } : null),
  ],
  ['(?<= ^ time) colon (?= max)', () => []],
  // "20 min alternating 1 min hard, 1 min easy".
  [
    '(?<= time exercise?) comma? (manner|of) scope? (?= time) | (?<= distance exercise?) comma? manner scope? (?= distance)',
    (run) => (/^\W*(alt|of)/.test(spanOf(run).text) ? { type: 'colon' } : null),
  ],
  [
    '(?<= exercise .* time) working (?= (comma|slash|stroke)? rest)',
    ([{ text }]) => (/(work|\/)$/.test(text) ? [] : null),
  ],
  [
    '(?<= ^ exercise) times number (?= colon? $)',
    (run, { before }) =>
      isBookend(before) && roundsFormat(run) ? { ...roundsFormat(run), looksBack: false } : null,
  ],
  ['time cap', timed('capSec')],
  // Beside a max, "cap at 100" is reps.
  [
    `(?<! max .*) cap ${GAP} (of|at|verb)? ${LENGTH} | cap ${GAP} (of|at|verb)? time`,
    timed('capSec'),
  ],
  [
    'repeat (times number | number times? (?! vague) | repeats | rounds | sets) | for? rounds | number times (?= format) | (?<= format) times (number|sets)',
    roundsFormat,
  ],
];
