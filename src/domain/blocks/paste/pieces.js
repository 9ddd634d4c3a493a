// A pasted plan, typed or in tables, as a list of pieces in the order written. Each is one of:
//   { week }                         a week begins
//   { day, title, lines, notes }     a session begins, or `joins` the one on that day
//   { line }, { note }               more of the session above, to read or only to keep
//   { weekNote }, { section }        words about the week, or about the weeks that follow
import { readTable } from '../../../utils/tables.js';
import { refuse } from '../../parsing/refusal.js';
import { layoutOf, withUnits } from './columns.js';
import { dayHeading, isPhaseHeading, splitDays, unmarked, weekHeading } from './headings.js';
import { piecesOfRow } from './rows.js';

const RULED = /^[\s|:=_*–—-]{3,}$/;
const DAYS_IN_A_ROW = /\bmon\w* +tue\w* +wed\w* +thu\w* +fri\w* +sat/i;
// A page's table may be copied a cell to a line.
const DAYS_IN_A_COLUMN = /^(\s{0,20}(mon|tue|wed|thu|fri|sat|sun)[a-z]* *\n){7}/im;
const LOST_COLUMNS =
  'This table has lost its columns. Copy it again from the page, or paste it into a spreadsheet first';
const WEEK_TOTAL = /^(week(ly)? (total|volume|mileage)|total (weekly|for the week))/i;

// "Monday, Wednesday, Friday" above a workout is no table.
const headsTable = (cells, index, rows) =>
  cells.length > 1 &&
  rows.slice(index + 1, index + 4).some((row) => row.length > Math.max(1, cells.length / 2)) &&
  layoutOf(cells);

/** Rows of { cells, line }. Outside a spreadsheet, only a line with bars has cells. */
function rowsOf(text) {
  const table = readTable(text, headsTable);
  if (table) {
    return [...table.above, table.header, ...table.below].map((cells) => ({
      cells,
      line: cells.filter(Boolean).join(', '),
    }));
  }
  return text.split('\n').map((line) => {
    const cells = line
      .trim()
      .replace(/^\||\|$/g, '')
      .split('|')
      .map((cell) => cell.trim());
    if (cells.length === 1) return { line };
    return { cells, line: line.trim().startsWith('|') ? cells.filter(Boolean).join(' | ') : line };
  });
}

const daysIn = (text) =>
  splitDays(text).map((part) => {
    const day = dayHeading(part);
    return day
      ? {
          day,
          lines: [day.rest].filter(Boolean),
          open: true,
          inHeading: Boolean(day.rest),
          named: part.slice(0, part.length - day.rest.length).trim(),
        }
      : { line: part };
  });

function piecesOfLine(line) {
  const text = unmarked(line);
  const level = /^#*/.exec(line)[0].length;
  const week = weekHeading(text);
  const inWeek = week && dayHeading(week.rest);
  if (inWeek?.weekdays || inWeek?.number)
    return [{ week: { ...week, rest: '' } }, ...daysIn(week.rest)];
  if (week) return [{ week, level }];
  if (dayHeading(text)) return daysIn(text).map((piece) => ({ ...piece, level }));
  if (WEEK_TOTAL.test(text)) return [{ weekNote: text }];
  return [{ line, level, section: isPhaseHeading(text) && text }];
}

/** A total under a week's last day is the week's. */
function asWeekTotal(piece, index, pieces) {
  const text = unmarked(piece.line ?? '');
  if (!/^total\W+\d/i.test(text)) return piece;
  const next = pieces.slice(index + 1, index + 5).find(({ line }) => line?.trim() !== '');
  return !next || next.week ? { weekNote: text } : piece;
}

/** Gives the `pieces`, and the `unit` that a table's header gives its distances. */
export function piecesOf(text, units) {
  if (DAYS_IN_A_COLUMN.test(text)) refuse(LOST_COLUMNS);
  const pieces = [];
  let table = null;
  let unit = null;
  for (const { cells, line } of rowsOf(text).filter((row) => !RULED.test(row.line))) {
    const columns = cells && table && withUnits(table.columns, cells);
    const layout = columns ? { ...table, columns } : cells && layoutOf(cells);
    if (layout) {
      const underHeading = Boolean(pieces.findLast(({ week, day }) => week || day)?.week);
      table = { ...layout, units, underHeading };
      unit ??= layout.columns
        .find((column) => /^(km|mi|miles)$/.test(column.unit))
        ?.unit.slice(0, 2);
      continue;
    }
    if (DAYS_IN_A_ROW.test(line) && !cells) refuse(LOST_COLUMNS);
    if (!cells && line.trim()) table = null;
    const standsAlone = cells?.[0] && !cells.slice(1).some(Boolean);
    pieces.push(
      ...((cells && table && !standsAlone && piecesOfRow(cells, table)) || piecesOfLine(line)),
    );
  }
  return { pieces: pieces.map(asWeekTotal), unit };
}
