// Cuts the text of a race result into labels, times and what stands between them.
import { readDuration } from '../../utils/durations.js';

const STATION_PATTERNS = {
  skiErg: 'ski(?:[ -]?erg)?',
  sledPush: '(?:sled[ -]?)?push(?![ -]ups?)',
  sledPull: '(?:sled[ -]?)?pull(?![ -]ups?)',
  burpeeBroadJump: 'burpees?(?:[ -]?broad)?(?:[ -]?jumps?)?|bbjs?',
  row: 'row(?:ing|er|[ -]?erg)?',
  farmersCarry: "farmer['’]?s?['’]?(?:[ -]?(?:carry|walk))?",
  sandbagLunge: '(?:sand ?bag[ -]?)?lunges?',
  wallBall: 'wall[ -]?balls?',
};
const ANY_STATION = Object.values(STATION_PATTERNS).join('|');
const RUN = 'run(?:ning|s)?';

// Earlier patterns win, so "Run Total" is never a run and "Row In" is never the row.
const LABEL_PATTERNS = {
  replay: `(?:${ANY_STATION}|rox ?(?:zone)?|${RUN} ?[1-8])[ -](?:in|out)`,
  summary:
    `(?:${RUN}|stations?|workouts?) (?:total|average|avg|pace)|` +
    `(?:total|best|fastest|slowest|average|avg\\.?) (?:${RUN}(?: lap)?|lap|stations?|workouts?)`,
  transitions: '(?:total )?(?:rox[ -]?zone|transitions?)(?: total)?',
  total: 'overall(?: time)?|finish(?: time)?|total(?: time)?|(?:race|net|final) time',
  run: `${RUN}(?:[ #-]{0,2}0?[1-8](?![:.]?\\d| ?km))?`,
  ...STATION_PATTERNS,
};

const OTHER_PATTERNS = {
  places: 'place|rank|position',
  filler: '(?:\\d+ ?[x×] ?)?\\d+(?:[.,]\\d+)? ?(?:k?m|kg|lbs?|reps|x)(?!\\d)|times?|splits?|mins?',
  // A word in brackets qualifies its label, as in "Rowing (Machine)".
  aside: '[a-z]{1,20}(?=[^()\\d]{0,30}\\))',
  time: '\\d+(?:[:.]\\d+)+|(?:\\d+h ?)?\\d+m(?:in)?\\d\\ds?',
  number: '\\d+',
  word: '[a-z][a-z\\d]*|\\d+[a-z][a-z\\d]*',
};

const NAMES = [...Object.keys(LABEL_PATTERNS), ...Object.keys(OTHER_PATTERNS), 'dash'];
const WHOLE_WORDS = Object.values({ ...LABEL_PATTERNS, ...OTHER_PATTERNS })
  .map((pattern) => `(${pattern})`)
  .join('|');
const TOKEN = new RegExp(`(?:${WHOLE_WORDS})(?![a-z])|([-–—−][-–—−:]*)`, 'g');

// A ruling such as "Penalty: Run 3 (00:03:00)" names a split and a time that is not that split's.
const RULINGS = /(?:judging decision|\*penalty)[^]{0,200}?(?=overall time|workout summary)/g;

function toToken(match, line) {
  const [text, ...groups] = match;
  const name = NAMES[groups.findIndex(Boolean)];
  if (name in LABEL_PATTERNS) return { type: 'label', name, text, line };
  if (name !== 'time') return { type: name, line };
  const { value, error } = readDuration(text);
  if (error) return { type: 'word', line };
  // Timing systems print 00:00:00 for a mat that was missed.
  return value ? { type: 'time', sec: value, line } : { type: 'dash', line };
}

/** Each line's tokens: label (with `name`), time (with `sec`), dash, number, places or word. */
export function tokeniseResult(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u00ad\u200b-\u200f\u2060]/g, '')
    .replace(/[ _]+/g, ' ')
    .replace(RULINGS, 'rulings\n')
    .split(/[\r\n\u2028]+/)
    .map((row, line) =>
      Array.from(row.matchAll(TOKEN), (match) => toToken(match, line)).filter(
        (token) => token.type !== 'filler' && token.type !== 'aside',
      ),
    );
}
