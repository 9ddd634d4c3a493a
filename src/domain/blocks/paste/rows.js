// A row of a plan's table, as the pieces that a typed plan is made of (see pieces.js).
import sortBy from 'lodash/sortBy.js';
import without from 'lodash/without.js';
import { readMinutes } from '../../../utils/durations.js';
import { refuse } from '../../parsing/refusal.js';
import { isPlainlyDate, leadingDate } from './dates.js';
import { dayHeading, unmarked, weekHeading } from './headings.js';

const BARE = /^\d+([.,]\d+)?$/;
const EXPORTED_NUMBER = /^\d+(\.00?|(\.\d+)?e[+-]\d\d)$/i;
const COUNTER = /index|exercise|order/;
const CLOCK = /\d ?[ap]m\b/i;
const NOTHING = /^([-–—]*|n\/?a|none|0([.,]0+)?)$/i;
const NAMES_ITSELF =
  /^((full|complete|total) )?(rest|off|day off|hyrox)\b|^[^\d\n:]*\b(race ?day|sim(ulation)?|or rest)\b/i;

/** A day's heading says what it usually holds, which a rest, a simulation or the race is not. */
const titleUnder = (day, text) => (NAMES_ITSELF.test(unmarked(text)) ? '' : day.rest);
const labelled = ({ label, text }) => (label ? `${label}: ${text}` : text);
const weekIn = ({ text }) => weekHeading(unmarked(text).replace(/^(?=\d)/, 'Week '));
const dayIn = ({ text }) => dayHeading(unmarked(text)) ?? dayHeading(`Day ${unmarked(text)}`);

function wholeDate({ text }) {
  const date = leadingDate(text);
  return isPlainlyDate(date) && date.typed === text ? date : null;
}

function weekRow(cells, { columns, underHeading }) {
  const others = cells.filter(({ day }) => !day);
  const dated = others.find(wholeDate);
  const named = others.find(
    (cell) =>
      cell !== dated &&
      (cell.role === 'week' || (!cell.index && !COUNTER.test(cell.name))) &&
      weekIn(cell),
  );
  // A second row under one week's name or heading says more about the same days.
  const isNew = named || dated || (columns[0].day && !underHeading);
  return [
    isNew && { week: { ...(named && weekIn(named)), date: dated && wholeDate(dated) } },
    ...others
      .filter((cell) => cell !== named && cell !== dated)
      .map((cell) => ({ weekNote: labelled(cell) })),
    ...cells
      .filter(({ day }) => day)
      .map((cell) => {
        const date = wholeDate(cell);
        const day = { ...cell.day, ...(date && { date }) };
        return {
          day,
          title: titleUnder(day, cell.text),
          lines: date ? [] : [cell.text],
          joins: true,
        };
      }),
  ];
}

function dayRow(cells) {
  const named = cells.find((cell) => !cell.week && dayIn(cell));
  if (!named) return null;
  const notes = cells.filter((cell) => !cell.week && cell !== named).map(labelled);
  const day = dayIn(named);
  return cells
    .filter(({ week }) => week)
    .flatMap(({ week, text }) => [
      { week },
      { day, title: titleUnder(day, text), lines: [text], notes },
    ]);
}

/** A row's figures as a coach would write them: "3 x 10 60 kg rest 90 s". */
function figuresOf(find, units) {
  const figure = (role, usual) => {
    const { text, unit = usual } = find(role) ?? {};
    return text && (BARE.test(text) && unit ? `${text} ${unit}` : text);
  };
  const [sets, rest, pace] = [figure('sets'), figure('rest', 's'), find('pace')?.text];
  const amounts = [
    figure('reps', sets ? '' : 'reps'),
    figure('distance', parseFloat(find('distance')?.text) >= 100 ? 'm' : units.distanceUnit),
    figure('duration', 'min'),
  ].filter(Boolean);
  return [
    sets && `${sets} ${amounts.length ? 'x' : 'sets'}`,
    ...amounts,
    figure('load', units.weightUnit),
    pace && `@ ${pace}`,
    rest && `rest ${rest}`,
  ]
    .filter(Boolean)
    .join(' ');
}

const FIGURE_ROLES = ['sets', 'reps', 'load', 'distance', 'duration', 'rest', 'pace'];

/** { title, lines, notes, minutes }. Beside work that has its own amounts, figures are its totals. */
function workOf(cells, units) {
  const find = (wanted) => cells.find(({ role }) => role === wanted);
  const worded = cells.filter(({ role }) => ['title', 'work', 'part', 'exercise'].includes(role));
  const detailed = worded.filter(({ role, text }) => role !== 'title' && /\d/.test(text));
  const names = sortBy(
    worded.filter((cell) => !detailed.includes(cell) && cell.role !== 'part'),
    ({ name, role }) => !(role === 'title' && /name|title/.test(name)),
  );
  const figures = !/^(rest|off)$/i.test(names[0]?.text) && figuresOf(find, units);
  const subject =
    find('exercise') ?? (figures && detailed.length === 0 && (names[0] ?? { text: 'Run' }));
  const title = names.find(({ role }) => role !== 'exercise');
  const amounts = subject && !figures && detailed.find(({ role }) => role === 'work');
  const remarks = subject || detailed.length ? without(names, subject, title) : [];

  const written = (cell) => {
    if (cell === subject) return [cell.text, figures || amounts?.text].filter(Boolean).join(' ');
    return cell.role === 'part' ? labelled(cell) : cell.text;
  };
  const work = without(worded, amounts, ...remarks).filter(
    (cell) => cell === subject || cell !== title || worded.length === 1,
  );
  const totals = subject ? [] : cells.filter(({ role }) => FIGURE_ROLES.includes(role));
  return {
    title: work.includes(title) && (!subject || find('sets')) ? '' : title?.text,
    lines: (worded.length ? work : [subject].filter(Boolean)).map(written),
    notes: [
      ...remarks.map(({ text }) => text),
      ...[...totals, ...cells.filter(({ role }) => !role)].map(labelled),
    ],
    minutes: totals.includes(find('duration')) ? readMinutes(find('duration').text).value : null,
  };
}

function sessionRow(cells, { columns, units }) {
  const [weekCell, dayCell, dateCell] = ['week', 'day', 'date'].map((wanted) =>
    cells.find(({ role }) => role === wanted),
  );
  const week = weekCell && weekIn(weekCell);
  const day = dayCell && dayIn(dayCell);
  const date = dateCell && (leadingDate(dateCell.text) ?? dayHeading(dateCell.text)?.date);
  if (dateCell && !date && /^\d/.test(dateCell.text))
    refuse(`Can’t read the date “${dateCell.text}”. Write it like 2027-03-14 or 14 Mar`);
  if ((weekCell && !week) || (dayCell && !day) || (dateCell && !date)) return null;

  const has = (...roles) => columns.some(({ role }) => roles.includes(role));
  const work = workOf(cells, units);
  // A sheet leaves a cell blank to mean the one above.
  const when =
    day || date
      ? { ...day, ...(date && { date }) }
      : { [has('day', 'date') ? 'same' : 'next']: true };
  return [
    week && { week },
    {
      ...work,
      day: when,
      named: dayCell?.text,
      title: [day?.rest, work.title].filter(Boolean).join(': '),
      joins: has('exercise', 'sets') || when.same,
    },
  ];
}

function exerciseRow(cells, { units }) {
  const { title, lines, notes } = workOf(cells, units);
  return [
    ...lines.map((line) => ({ line })),
    ...[title, ...notes].filter(Boolean).map((note) => ({ note })),
  ];
}

const READERS = {
  weekRows: weekRow,
  dayRows: dayRow,
  sessionRows: sessionRow,
  exerciseRows: exerciseRow,
};

/** A row's pieces, or null if it is no row of this `table`, { kind, columns, units, underHeading }. */
export function piecesOfRow(row, headed) {
  // A header copied from a page often lacks the empty cell above "Week 1".
  const lacksCorner = headed.columns[0].day && weekHeading(unmarked(row[0]))?.rest === '';
  const table = lacksCorner
    ? { ...headed, columns: [{ role: 'week' }, ...headed.columns] }
    : headed;
  const cells = row
    .map((text, index) => ({
      ...table.columns[index],
      ...(table.columns[index]?.role === 'duration' && CLOCK.test(text) && { role: undefined }),
      index,
      text: text.replace(/<br ?\/?>/gi, '\n').replace(EXPORTED_NUMBER, Number),
    }))
    .filter(({ text, role }) => (role === 'week' ? text : !NOTHING.test(text)));
  return READERS[table.kind](cells, table)?.filter(Boolean);
}
