// Gathers a plan's pieces into weeks of sessions, keeping every other word as a note.
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { phaseIn, unmarked } from './headings.js';

// A lighter week belongs to the phase that it ends.
const LIGHTER = /^(deload|recovery|cut.?back)/i;

const whenOf = (day) => pick(day, ['weekdays', 'number', 'date']);
const newWeek = (values) => ({ entries: [], notes: [], ...values });

function beginWeek(plan, { week: { numbers, rest, date }, level }) {
  const highest = Math.max(0, ...plan.weeks.flatMap((week) => week.numbers ?? []));
  const isTaken = plan.weeks.some(
    (week) => week.entries.length && week.numbers?.includes(numbers?.[0] + plan.before),
  );
  // Each phase may count its weeks from 1 again.
  if (plan.waiting.length > 0 && isTaken) plan.before = highest;
  const own = numbers?.map((number) => number + plan.before) ?? [highest + 1];

  let week = plan.weeks.find((each) => isEqual(each.numbers, own));
  if (!week) plan.weeks.push((week = newWeek({ numbers: own, date, phase: plan.phase })));
  week.notes.push(...plan.waiting.splice(0));
  Object.assign(plan, { week, entry: null, notes: week.notes, level: level || plan.level });
  if (rest) noteWeek(plan, rest);
}

function noteWeek(plan, note) {
  const { week } = plan;
  week.phase = phaseIn(note) ?? week.phase;
  if (LIGHTER.test(note)) week.phase ??= plan.weeks.at(-2)?.phase;
  if (phaseIn(note) && /\b(start|begin)/i.test(note)) plan.phase = week.phase;
  if (!week.notes.includes(note)) week.notes.push(note);
  plan.entry = null;
}

function beginDay(plan, { day, title = '', lines, notes = [], joins, open, level, ...more }) {
  const { entries } = plan.week;
  const last = entries.at(-1);
  // Under "Monday", "Session 2" is Monday's second.
  const isSame = day.same || (day.loose && !day.weekdays && plan.entry && !last.loose);
  const when =
    (isSame && last?.when) || (day.next || day.same ? { number: entries.length + 1 } : whenOf(day));

  const isJoined = (entry) =>
    (isEqual(entry.when, when) ||
      (when.weekdays && !when.date && isEqual(entry.when.weekdays, when.weekdays))) &&
    (!title || title === entry.title);
  let entry = joins && entries.findLast(isJoined);
  if (!entry)
    entries.push(
      (entry = { ...more, when, title, loose: day.loose && !isSame, lines: [], notes: [] }),
    );
  entry.lines.push(...lines);
  entry.notes.push(...notes.filter((note) => !entry.notes.includes(note)));
  plan.week.notes.push(...plan.waiting.splice(0));
  Object.assign(plan, {
    entry: open ? entry : null,
    notes: plan.week.notes,
    level: plan.level || level,
  });
}

function addLine(plan, { line, note, level, section }) {
  if (section) Object.assign(plan, { entry: null, notes: plan.waiting, phase: phaseIn(section) });
  // A heading as large as a week's, such as "## Nutrition", is about the whole plan.
  else if (level && level <= plan.level) Object.assign(plan, { entry: null, notes: plan.about });

  if (plan.entry) plan.entry[note ? 'notes' : 'lines'].push(note ?? line);
  else if (unmarked(note ?? line)) plan.notes.push(unmarked(note ?? line));
}

/**
 * Gives the lines `about` the plan, and its `weeks` of { numbers, date, phase, notes, entries }. The
 * first has no `numbers`, and holds whatever came before any week's heading.
 */
export function gather(pieces) {
  const [about, week] = [[], newWeek()];
  const plan = {
    about,
    weeks: [week],
    week,
    entry: null,
    notes: about,
    waiting: [],
    before: 0,
    level: 0,
  };
  for (const piece of pieces) {
    if (piece.week) beginWeek(plan, piece);
    else if (piece.day) beginDay(plan, piece);
    else if (piece.weekNote) noteWeek(plan, piece.weekNote);
    else addLine(plan, piece);
  }
  return { about: [...about, ...plan.waiting], weeks: plan.weeks };
}
