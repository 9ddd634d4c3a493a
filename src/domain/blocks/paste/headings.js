// The headings that give a plan its shape: weeks, days and phases.
import range from 'lodash/range.js';
import { unicodePattern } from '../../../utils/letters.js';
import { isPlainlyDate, leadingDate } from './dates.js';

const WEEKDAY_STEMS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const WEEKDAY = String.raw`(?:mon(?:days?)?|tue(?:s(?:days?)?)?|wed(?:s|nesdays?)?|thu(?:r(?:s(?:days?)?)?)?|fri(?:days?)?|sat(?:urdays?)?|sun(?:days?)?)\b\.?`;
const WEEKDAYS = new RegExp(`^${WEEKDAY}(?: ?(?:[,/&+–-]|,? ?and|to) ?${WEEKDAY})*`, 'i');
const NEXT_DAY = new RegExp(
  String.raw`(?<!\b${WEEKDAY} ?)(?:[;,.]| [|/·•]) (?=${WEEKDAY}(?::| [-–—\d]| rest| off))`,
  'i',
);
const OUTER_MARKS = unicodePattern(String.raw`^[^\p{L}\p{N}(]+|[\s*_]+$`, 'g');
const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const NUMBER = String.raw`(\d{1,3}|(?:${NUMBER_WORDS.join('|')})\b)`;
// A heading missed for a slip of the thumb would put two weeks into one.
const WEEK_WORD = '(?:w[ae]{1,3}kk?|weke|ewek|wee|eek)';
// The number of "Workout 4 rounds", or the second of "Week 1 - 20 km", counts work.
const NO_UNIT = String.raw`(?!\d|[.,:]\d| ?(?:x|×|km?|m|mi|miles?|min\w*|rounds?|sets?|reps?|days|sessions)(?![a-z]))`;
const WEEK = new RegExp(
  `^(?:${WEEK_WORD}s?|wks?\\.?|w) ?#?${NUMBER}${NO_UNIT}(?:(?:-|–| ?(?:to|&|and) ?| [-–] (?=\\d+(?:$|:)))${NUMBER}${NO_UNIT})?(?: of \\d+)?`,
  'i',
);
const NUMBERED = new RegExp(
  `^(?:day|d(?=\\d(?![.)]))|(session|workout)) ?#?${NUMBER}${NO_UNIT}`,
  'i',
);
// "Sunday is for rest" and "Sun salutations" head nothing.
const GOES_ON =
  /^(['’]s| ((session |workout )?is|are|was|will|should|can|has|we|you|focus\w+|salut\w*))\b/i;
const PHASE =
  /^(phase|month|cycle) (\d+|[ivx]+|one|two|three|four)\b|^\w+ (\d+[ -]week (block|cycle)|phase)\b|^(first|second|third|fourth|next|final) (cycle|month)\b/i;
const PHASE_WORDS = {
  base: /\b(base|foundation)\b/i,
  build: /\bbuild\b/i,
  specific: /\b(specific|peak)\b/i,
  taper: /\b(taper|race week\b)/i,
};

/** A line without its bullet, emoji or Markdown. */
export const unmarked = (line) =>
  line
    .replace(/\*\*|__|`/g, '')
    .replace(OUTER_MARKS, '')
    .replace(/\s+/g, ' ');

const after = (text, length) => text.slice(length).replace(/^[\s:=.,)|·/*_–—-]+/, '');
const numberOf = (word) => NUMBER_WORDS.indexOf(word.toLowerCase()) + 1 || Number(word);

/** { numbers, rest } for "Week 3: Build" or "Weeks 1–4", else null. */
export function weekHeading(text) {
  const [typed, first, last = first] = WEEK.exec(text) ?? [];
  if (!typed || GOES_ON.test(text.slice(typed.length))) return null;
  const [from, to] = [first, last].map(numberOf);
  return { numbers: range(from, Math.max(from, to) + 1), rest: after(text, typed.length) };
}

function weekdaysOf(typed) {
  const days = typed
    .match(new RegExp(WEEKDAY, 'gi'))
    .map((name) => WEEKDAY_STEMS.indexOf(name.slice(0, 3).toLowerCase()) + 1);
  const isRange = days.length === 2 && days[0] < days[1] && /[–-]| to /.test(typed);
  return isRange ? range(days[0], days[1] + 1) : days;
}

function dayPart(text, known) {
  const [named] = WEEKDAYS.exec(text) ?? [];
  if (named && !known.weekdays) return { weekdays: weekdaysOf(named), typed: named };
  const [counted, word, number] = NUMBERED.exec(text) ?? [];
  if (counted && !known.number)
    return { number: numberOf(number), loose: Boolean(word), typed: counted };
  const date = !known.date && leadingDate(text);
  const besideWeekday = known.weekdays && date?.typed?.includes('/');
  return besideWeekday || isPlainlyDate(date) ? { date, typed: date.typed } : null;
}

/**
 * For "Mon/Thu: …", "Day 3" or "Tuesday 12 Jan – …": whichever of { weekdays, number, date } it
 * gives, and the `rest`; else null. "Session 2" is `loose`, as it may be part of a day.
 */
export function dayHeading(text, known = {}) {
  const { typed, ...part } = dayPart(text.replace(/^\(/, ''), known) ?? {};
  const length = typed && text.indexOf(typed) + typed.length;
  if (typed && !GOES_ON.test(text.slice(length))) {
    return dayHeading(after(text, length), { ...known, ...part });
  }
  return Object.keys(known).length ? { ...known, rest: text } : null;
}

/** "Mon: 5k; Wed: rest" as a line for each day. */
export const splitDays = (line) => line.split(NEXT_DAY);

export const isPhaseHeading = (text) => PHASE.test(text);

export const phaseIn = (text) =>
  Object.keys(PHASE_WORDS).find((phase) => PHASE_WORDS[phase].test(text));
