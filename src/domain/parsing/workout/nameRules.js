// Which tokens make up an exercise's name, where only their place on the line can tell.
import { singularOf } from '../../library/names.js';
import { isAction } from './movements.js';
import { isSingle, recast } from './series.js';
import { allOf, detail, firstOf, fits, is, placeOf, spanOf, WORK } from './shapes.js';
import { isBookend } from './works.js';

const SLEDS = new Map([
  ['push', 'sledPush'],
  ['pull', 'sledPull'],
]);

/** The sled of the `word` in "sled push + pull". */
export function otherSled({ exerciseId }, word) {
  const other = SLEDS.get(singularOf(word.text));
  return other !== exerciseId && [...SLEDS.values()].includes(exerciseId) && other;
}

const MACHINES = new Map([
  ['erg', 'row'],
  ['machine', 'anyMachine'],
]);

const TIMED_SECTIONS = new Map([
  ['cardio', { type: 'exercise', exerciseId: 'anyMachine' }],
  ['core', { type: 'word' }],
]);

const LABEL = '((slot|turn|place) (colon|dash)?)?';
const NAME = '(word|exercise|manner|tag|particle|to|plus|prose|section|in|with){2,7}';
const JOINT = 'particle|to|plus|prose|section|in|with';
const IN_NAMES = /^(to|and|[&+]|with|in|core|get|open|same)$/;

/** Beside a count, "side to side jumps" and "curl and press" are names, whatever their words are elsewhere. */
function asOneName(run, library) {
  const joints = allOf(run, JOINT);
  const named = allOf(run, 'exercise');
  const isName =
    joints.length > 0 &&
    joints.every(({ type, text }) => type === 'particle' || IN_NAMES.test(text)) &&
    fits(run, '^ (in plus | [^ to plus with in])') &&
    !fits(run, '(to|plus|with|in|prose|section) $ | . in | with (?! exercise) | exercise prose') &&
    !named.some(({ exerciseId }) => library.get(exerciseId).measure === 'distance');
  // "Squats and lunges" are two exercises.
  if (!isName || (fits(run, 'plus') && named.length > 1 && /[^s]s$/.test(named[0].text)))
    return null;
  const place = placeOf(run, '(?<= ^ (manner|tag)* exercise) (particle | to (manner|tag))');
  if (place > 0) return [...run.slice(0, place), { ...spanOf(run.slice(place)), type: 'detail' }];
  return run.map((token) => (joints.includes(token) ? { ...token, type: 'word' } : token));
}

/** Rules for `fuse`, given the line's tokens. */
export const nameRules = ([first], library) => [
  // "Test 2: …" is a label, and "race order" is not the race.
  ['^ word (number|unclear) (?= colon .* exercise)', () => ({ type: 'section' })],
  [`(?<= ^ section+) open time close (?= colon ${WORK})`, detail],
  ['exercise (?= word|advice|vague)', ([{ text }]) => (text === 'race' ? { type: 'word' } : null)],
  // A half simulation is no race either, and its time must never be taken for one.
  [
    '(word|manner) (word|section)? exercise | exercise open word close',
    (run) =>
      firstOf(run, 'exercise').exerciseId === 'race' &&
      /\b(half|mini|partial|quarter)\b/.test(spanOf(run).text)
        ? { type: 'word' }
        : null,
  ],
  // Beside an exercise, "as fast as possible" is how that one is done.
  [
    '(?<= exercise [^ rounds sets repeats stop]*) format',
    ([{ text }]) => (text.startsWith('as ') ? { type: 'manner' } : null),
  ],
  // Inside a name, "alternative" opens no advice.
  [
    '(?<= ^ number? word) advice (?= exercise)',
    ([{ text }]) => (text === 'alternative' ? { type: 'word' } : null),
  ],
  // What "4 min row (30s hard / 30s easy)" holds in brackets is how that time is spent.
  [
    '(?<= ^ (time (manner|easy)* exercise | exercise (stroke exercise)? time)) open exercise? time [^ close rest]* time [^ close rest]* close',
    detail,
  ],
  [
    'manner scope? exercise (stroke|slash|plus) exercise (?! times? (number|distance|time|calories))',
    (run) => {
      const [name, { exerciseId }] = allOf(run, 'exercise');
      const other = library.get(exerciseId);
      return run[0].text.startsWith('alt') && other.calories
        ? [name, { ...spanOf(run), type: 'detail', other }]
        : null;
    },
  ],
  ['(?<= ^ [^ exercise]* word) number (?= (amrap|emom) (number|time))', detail],
  [
    `(?<= ^ ${LABEL} (number|reps|time) times?) ${NAME} (?= $|open|at|load|comma|dash|stop) | (?<= ^ ${LABEL}) ${NAME} (?= (colon|dash|comma|open)? (times? number | sets | reps | time close) [^ exercise]* $)`,
    (run) => asOneName(run, library),
  ],
  [
    '^ (manner|tag)* exercise to manner? word $',
    (run) => (isAction(run.at(-1)) ? asOneName(run, library) : null),
  ],
  [`(?<= exercise) to (manner|tag) (?= for ${WORK})`, detail],
  ['(?<= ^ (manner|tag)* exercise) particle (tag|manner|word|exercise)+ (?= $|open)', detail],
  [
    '(?<! exercise .*) load (?! .* exercise)',
    () => (first.line.text.includes('vest') ? { type: 'detail' } : null),
  ],
  [
    `(?<= exercise) (to (?= exercise) | (?<! into .*) into (?= exercise [^ into]* $) (?! exercise (for|times)? ${WORK})) | (?<= (^|slash|comma|plus) ${WORK}+ (tag|manner|word)* word) to (?= (word|manner){1,2} ($|open|at|load|slash|comma|plus))`,
    ([{ text }]) => (/^(in)?to$/.test(text) ? { type: 'word' } : null),
  ],
  // Of "KB/DB swings" and "ring/TRX rows", the name that is whole is read.
  [
    `(?<= ^|${WORK}) (tag|word) stroke (?= exercise|tag)`,
    (run, { after }) =>
      after.equipment || after.text.includes(' ') ? [{ ...run[0], type: 'detail' }] : null,
  ],
  [
    '(?<= (^|comma|plus|colon|slash|open) (number times)? distance manner?) word (?! word|exercise) | (?<= ^|comma|plus|colon) word (?= (number times)? distance)',
    ([{ text }]) => SLEDS.get(text) && { type: 'exercise', exerciseId: SLEDS.get(text) },
  ],
  [
    '(?<= ^ ((number times)? (distance|calories|time|max|inCalories) (easy|effort)?)?) manner (?! .* (exercise|word|section|colon $)) | (?<= ^|amrap) manner (?= inCalories)',
    ([{ text }]) =>
      MACHINES.get(text) && { type: 'exercise', exerciseId: MACHINES.get(text), kept: true },
  ],
  [
    `(?<= ^|${WORK}) word? (tag|word) or (?= (tag|word|manner)* exercise)`,
    ([name], { after }) =>
      name.kind === 'perSide' || (/s$/.test(name.text) && !after.equipment)
        ? null
        : { type: 'detail' },
  ],
  [
    '(?<= ^ (tag|manner|word|exercise|open|close)+) slash (tag|manner|word|exercise)+ (?= (colon|comma) number times)',
    detail,
  ],
  // "800m run with walk breaks" is one exercise.
  [
    `(?<= ${WORK} .* with (word|manner)*) exercise (?! .* ${WORK})`,
    ([{ exerciseId }]) => (exerciseId === 'walk' ? { type: 'manner' } : null),
  ],
  // The last word of "Farmers carry: 3 x 40s walk" is not another exercise.
  [
    '(?<= ^ exercise (colon|dash) (number times)? (time|distance) manner*) exercise (?! .* exercise)',
    ([{ text }]) => (/^(walk|sprint)/.test(text) && !isBookend(first) ? { type: 'manner' } : null),
  ],
  [
    '(?<= time (of|easy|effort|manner)*) section (?! section|colon|amrap|emom) | ^ section (working | of vague)? (?= colon? time $)',
    ([{ text }]) => TIMED_SECTIONS.get(text),
  ],
  // Any words may say what a warm-up is made of.
  [
    '(?<= ^ exercise (colon|dash) time (of|manner|easy)*) (word|manner|vague|prose|section|to|particle)+ (?= stop? $)',
    (run) => (isBookend(first) && fits(run, '[^ manner]') ? { type: 'detail' } : null),
  ],
  [
    '(?<= (^|colon|comma|then) number times) number (?= (at|open) (effort|detail|pace) | exercise (open|$) | on time) | (?<= (^ | (^|comma) (distance|time) manner? exercise comma) number times) number (?= $|comma|open|at|with|resting) | (?<= ^) number (?= at (effort|detail|pace)) | (?<= dash|comma|with) number (?= resting)',
    ([{ count, ...number }], { after }) =>
      (!is(after, 'exercise|resting') || isBookend(after) || /rec|jog/.test(after.text)) &&
      count >= 200 &&
      count % 100 === 0 &&
      isSingle(number)
        ? { type: 'distance', distanceM: count }
        : null,
  ],
  // Nobody does "400, 800, 1200" of anything but metres.
  [
    '^ number (?= $|at|with|open)',
    ([number]) =>
      number.steps?.every(({ count }) => count >= 200 && count % 100 === 0)
        ? recast(number, ({ count }) => ({ type: 'distance', count: undefined, distanceM: count }))
        : null,
  ],
  ['(?<= ^ number word+) manner $', ([{ text }]) => (text === 'steps' ? { type: 'word' } : null)],
  // "Squat + press" is one movement.
  [
    '(?<= exercise) plus word (?= manner? ($|open))',
    ([plus, word], { before }) =>
      isAction(word) && !word.text.endsWith('ls') && !otherSled(before, word)
        ? [{ ...plus, type: 'word' }, word]
        : null,
  ],
  // "15 min to build to a heavy 3" is the time allowed.
  ['(?<= ^|colon|dash) time to (?= manner .* exercise | exercise)', detail],
  [
    '(?<= ^ number) dash (?= load? (tag|manner)* (exercise|word|particle) [^ number time distance]* $)',
    () => [],
  ],
];
