// A pasted week, plan or spreadsheet, read as each day's text and its place in the plan.
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { daysBetween, mondayOf } from '../../../utils/days.js';
import { unicodePattern } from '../../../utils/letters.js';
import { formatNumber } from '../../../utils/numbers.js';
import { orRefusal, refuse } from '../../parsing/refusal.js';
import { readDates } from './dates.js';
import { gather } from './gather.js';
import { unmarked } from './headings.js';
import { piecesOf } from './pieces.js';

/** Room for 26 weeks of two sessions a day. */
export const PLAN_LIMITS = { characters: 200_000, sessions: 400 };
export const TOO_LONG = `A plan can be at most ${formatNumber(PLAN_LIMITS.characters)} characters. Paste it in parts`;
const TOO_MANY = `A plan can hold at most ${PLAN_LIMITS.sessions} sessions. Paste it in parts`;
const NO_DAYS =
  'No days found. Start each session with its day, like “Mon” or “Day 1”, or give a spreadsheet a header row';

const REPEATS = /\b(?:repeat|same as|as) (?:week|wk) ?(\d+)/i;
const REST = /^((full|complete|total) )?(rest|off|day off)( day)?\b[.!]?/i;
const OR_REST = /(\bor |\/ ?)rest\.?$/i;
const NO_RUN = /^0 ?(km?|mi|miles)?$/i;
const TITLE = /^(?!warm.?up)([^\d:]{3,60}?)(?: [([]~?(\d{2,3}) ?min\w*[)\]])?:?$/i;
const HALF_DAY = /(?:\n|[,;/] ?|\. )(?=[\s*•-]*(?:pm|evening)\** ?[:–-])/i;

/** With no week headings, a week ends when a day comes round again. */
function inWeeks({ entries, notes }) {
  const weeks = [];
  let seen = [];
  for (const entry of entries) {
    const key = entry.when.weekdays?.join() ?? entry.when.number;
    if (weeks.length === 0 || (seen.includes(key) && seen.at(-1) !== key)) {
      weeks.push({ numbers: [weeks.length + 1], entries: [], notes: weeks.length ? [] : notes });
      seen = [];
    }
    seen.push(key);
    weeks.at(-1).entries.push(entry);
  }
  return weeks;
}

/** One for each week that a heading names, with its `index` from 0, even where they count down. */
function eachWeek(written) {
  const filled = written.map((week) => {
    const repeated = week.entries.length === 0 && REPEATS.exec(week.notes.join(' '));
    const source =
      repeated && written.findLast(({ numbers }) => numbers.includes(Number(repeated[1])));
    return source ? { ...week, entries: source.entries } : week;
  });
  if (sumBy(filled, (week) => week.numbers.length * week.entries.length) > PLAN_LIMITS.sessions * 2)
    refuse(TOO_MANY);
  const weeks = filled.flatMap((week) =>
    week.numbers.map((number, place) => ({
      ...week,
      number,
      ...(place > 0 && { notes: [], date: null }),
    })),
  );
  const numbers = weeks.filter(({ entries }) => entries.length).map(({ number }) => number);
  const countsDown =
    numbers.length > 2 && numbers.every((number, at) => !(number >= numbers[at - 1]));
  const indexOf = (number) => (countsDown ? numbers[0] - number : number - Math.min(...numbers));
  return weeks.map((week) => ({ ...week, index: indexOf(week.number) }));
}

/** An entry for each day that the week names. `weekday` is 0 for a Sunday that opens its week. */
function daysOf({ entries, index, phase, date }, { fromSunday }) {
  return entries.flatMap(({ when, ...entry }) =>
    (when.weekdays ?? [null]).map((weekday) => ({
      ...entry,
      phase,
      week: index,
      number: when.number,
      weekday: fromSunday && weekday === 7 ? 0 : weekday,
      date: when.date && { ...when.date, weekday },
      weekDate: date,
    })),
  );
}

/** Dates outrank headings. Gives the `monday` of the plan's first week, if it has any dates. */
function withDates(days, today) {
  const written = uniq(days.flatMap(({ date, weekDate }) => date ?? weekDate ?? []));
  if (written.length === 0) return { days, monday: null };
  const read = readDates(written, today);
  const monday = mondayOf(sortBy(read)[0]);
  const offsetOf = (date) => daysBetween(monday, read[written.indexOf(date)]);
  // A week that is dated by its Sunday is the one that follows.
  const weekOf = ({ date, weekDate }) =>
    Math.floor((date ? offsetOf(date) : offsetOf(weekDate) + 1) / 7);
  let anchor = days.find(({ date, weekDate }) => date || weekDate);
  return {
    monday,
    days: days.map((day) => {
      if (day.date || day.weekDate) anchor = day;
      const week = weekOf(anchor) + day.week - anchor.week;
      return { ...day, week, ...(day.date && { weekday: (offsetOf(day.date) % 7) + 1 }) };
    }),
  };
}

const wordsOf = ({ title, lines }) => [title, ...lines].map(unmarked).filter(Boolean);

// "Rest, or a 30 min walk" may be a session.
function isRest(day) {
  const [first = 'rest', ...more] = wordsOf(day);
  if (NO_RUN.test(first)) return !/\d/.test(more);
  return (REST.test(first) || OR_REST.test(first)) && !/\d/.test(first + more);
}

function restNotes(day) {
  const said = [
    ...wordsOf(day).filter((words) => words.replace(REST, '').replace(NO_RUN, '')),
    ...day.notes,
  ];
  return said.length ? `Rest day: ${said.join('. ')}` : [];
}

/** "Tue: Legs" or "Legs (45 min)" above the work is its title. */
function withTitle(day) {
  const [first = '', ...lines] = day.lines.join('\n').trim().split('\n');
  const [, title, minutes] = TITLE.exec(unmarked(first)) ?? [];
  const withFigures = lines.filter((line) => /\d/.test(line)).length;
  const isTitle =
    title && !day.title && (minutes ? withFigures > 1 : day.inHeading && withFigures > 0);
  return isTitle ? { ...day, title, lines, minutes: Number(minutes) || null } : day;
}

function sessionsOf({ lines, title, notes, minutes, phase, week, weekday, number }) {
  return (lines.join('\n').trim() || title).split(HALF_DAY).map((text, index) => ({
    ...{ title: unmarked(title), minutes, phase, week, weekday, number },
    text: text.trim(),
    notes: index === 0 ? notes : [],
  }));
}

const INVISIBLE = unicodePattern(String.raw`(?!\u200d\p{Extended_Pictographic})\p{Cf}`, 'g');

function tidied(pasted) {
  if (pasted.length > PLAN_LIMITS.characters) refuse(TOO_LONG);
  const text = pasted
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(INVISIBLE, '')
    .replace(/[\u00a0\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'));
  const damaged = text.split('\n').findIndex((line) => line.includes('\uFFFD'));
  if (damaged >= 0)
    refuse(
      `Line ${damaged + 1} has a character that can’t be read. Save the sheet as “CSV UTF-8”, or copy its cells`,
    );
  return text;
}

/**
 * Gives { error }, or the plan's `entries`, each { text, title, notes, weekNotes, minutes, phase }
 * with its `week` from 0 and its `weekday`, or else its `number` as in "Day 2"; the lines `about`
 * it; the `monday` that its own dates begin on; and the `unit` that its header names.
 */
export const readPlan = (pasted, { today, units }) =>
  orRefusal(() => {
    const { pieces, unit } = piecesOf(tidied(pasted), units);
    const {
      about,
      weeks: [opening, ...headed],
    } = gather(pieces);
    const first = headed.find(({ entries }) => entries.length);
    // Days listed above week 1 describe a usual week.
    const isOverview = first && first.numbers[0] !== 2;
    if (isOverview) {
      about.push(
        ...opening.notes,
        ...opening.entries.map((entry) =>
          [entry.named, ...wordsOf(entry), ...entry.notes].filter(Boolean).join(' '),
        ),
      );
    }
    const weeks = eachWeek([...(isOverview ? [] : inWeeks(opening)), ...headed]);
    const weekdays = weeks.map(({ entries }) =>
      uniq(entries.flatMap(({ when }) => when.weekdays ?? [])),
    );
    const fromSunday = weekdays.some((days) => days[0] === 7 && days.length > 1);

    let notes = [];
    const training = weeks.flatMap((week) => {
      const [rests, days] = partition(daysOf(week, { fromSunday }), isRest);
      notes = [...notes, ...week.notes, ...uniq(rests.flatMap(restNotes))];
      // Where rest days are numbered too, "Day 3" is the third day and not the third session.
      const weekdayOf = ({ weekday, number }) =>
        weekday ?? (rests.length > 0 && number <= 7 ? number : null);
      return days.map((day) => ({ ...day, weekday: weekdayOf(day), weekNotes: notes.splice(0) }));
    });
    const { days, monday } = withDates(training, today);
    const entries = days.flatMap((day) =>
      sessionsOf(withTitle(day)).map((entry, index) => ({
        ...entry,
        weekNotes: index ? [] : day.weekNotes,
      })),
    );
    if (entries.length === 0) refuse(NO_DAYS);
    if (entries.length > PLAN_LIMITS.sessions) refuse(TOO_MANY);
    return { entries, about: [...about, ...notes], monday, unit };
  });
