// Reads a race result copied from a results page or lifted from a screenshot. Only times are kept.
import takeWhile from 'lodash/takeWhile.js';
import { RUN_COUNT, STATION_CODES, STATIONS } from '../../data/race.js';
import { countOf } from '../../utils/words.js';
import { isPossibleTime } from './plausibility.js';
import { tokeniseResult } from './resultTokens.js';

const MAX_BYTES = 100_000;
const TOO_LONG = 'That text is over 100 kB. Copy only the result page or its table of splits.';

const isTime = (token) => token.type === 'time';
const isLabel = (token) => token.type === 'label';
const isTotal = (token) => token.name === 'total';
const isCell = (token) => isTime(token) || token.type === 'dash';

/** Joins lines of tokens, turning them round if most are written as "4:35 SkiErg". */
function labelsFirst(lines) {
  const rows = lines.filter((line) => line.filter(isLabel).length === 1 && line.some(isTime));
  const backwards = new Set(
    rows.filter((row) => row.findLastIndex(isTime) < row.findIndex(isLabel)),
  );
  if (backwards.size * 2 <= rows.length || backwards.size < 2) return lines.flat();
  return lines.flatMap((line) =>
    backwards.has(line) ? [line.find(isLabel), line.find(isTime)] : line,
  );
}

/** Each stretch of labels with all that follows it: a row of a table, or its whole columns. */
function toGroups(tokens) {
  const groups = [];
  let open = false;
  for (const token of tokens) {
    if (isLabel(token)) {
      if (!open) groups.push({ labels: [] });
      groups.at(-1).labels.push(token);
      groups.at(-1).rest = [];
      open = true;
    } else {
      groups.at(-1)?.rest.push(token);
      open &&= !isCell(token);
    }
  }
  return groups;
}

/** Several labels are still rows when all but the last were left blank. */
function isColumns({ labels, rest }) {
  const times = rest.filter(isTime);
  if (labels.length < 2 || times.length < 2) return false;
  const [previous, last] = labels.slice(-2);
  return times[0].line !== last.line || previous.line === last.line;
}

function timeOfRow({ labels, rest }) {
  // Under its heading, the overall time can stand a whole column of details from its label.
  if (labels.length > 1 && labels.slice(-2).every(isTotal)) {
    return rest.find((token) => isTime(token) && isPossibleTime('raceTotal', token.sec));
  }
  // A word is a label we do not know, and the time after it is its own.
  const cells = takeWhile(rest, (token) => token.type !== 'word').filter(isCell);
  return cells.find((cell) => isTime(cell) && cell.line === cells[0].line);
}

const pairRow = (group) => ({
  rows: [...group.labels.slice(0, -1), { ...group.labels.at(-1), sec: timeOfRow(group)?.sec }],
});

function pairColumns({ labels, rest }) {
  // The overall time and its heading stand above the table, among ranks and blank rulings.
  const above = takeWhile(labels, isTotal);
  const first = rest.find(isTime);
  const hasTotal = above.length > 0 && isPossibleTime('raceTotal', first.sec);
  const names = takeWhile(labels.slice(above.length), (label) => label.name !== 'replay');
  const below = hasTotal ? rest.slice(rest.indexOf(first) + 1) : rest;
  const column = below.slice(below.findIndex(above.length > 0 && !hasTotal ? isTime : isCell));
  const cells = takeWhile(column, isCell);

  // With no heading over the places, a run's blank place looks like the last of the times.
  const runsIntoPlaces = column[cells.length]?.type === 'number' && names[0]?.name === 'run';
  if (runsIntoPlaces && cells.at(-1)?.type === 'dash') cells.pop();
  const spare = names.at(-1) === labels.at(-1) && cells.slice(names.length).some(isTime);
  if (cells.length < names.length || spare) {
    const times = countOf(cells.filter(isTime).length, 'time');
    return {
      error: `Found ${countOf(names.length, 'split name')} but ${times}, so they can’t be matched up. Give each name one time, or a dash where it has none.`,
    };
  }
  const rows = names.map((label, index) => ({ ...label, sec: cells[index].sec }));
  return { rows: hasTotal ? [{ ...above[0], sec: first.sec }, ...rows] : rows };
}

/** Gives each row that belongs in a result its `title`, and drops the others. */
function titleRows(rows) {
  const lapOf = (row) => row.name === 'run' && Number(/\d$/.exec(row.text));
  const numbered = rows.some(lapOf);
  let lap = 0;
  const titleOf = (row, previous) => {
    if (row.name === 'run') {
      lap = numbered ? lapOf(row) : lap + 1;
      return lap && `Run ${lap}`;
    }
    if (row.name in STATIONS) {
      lap = STATION_CODES.indexOf(row.name) + 1;
      return STATIONS[row.name].label;
    }
    // A replay closes with a total whose first column is the time of day.
    const closesReplay = previous?.name === 'replay' && !row.text.startsWith('overall');
    if (row.name === 'total') return !closesReplay && 'Overall time';
    return row.name === 'transitions' && 'Transitions';
  };
  return rows
    .map((row, index) => ({ title: titleOf(row, rows[index - 1]), sec: row.sec }))
    .filter(({ title, sec }) => title && sec);
}

function readTimes(text) {
  if (text.length > MAX_BYTES || new TextEncoder().encode(text).length > MAX_BYTES) {
    return { error: TOO_LONG };
  }
  const paired = toGroups(labelsFirst(tokeniseResult(text))).map((group) =>
    isColumns(group) ? pairColumns(group) : pairRow(group),
  );
  const unmatched = paired.find(({ error }) => error);
  if (unmatched) return unmatched;

  const times = new Map();
  for (const { title, sec } of titleRows(paired.flatMap(({ rows }) => rows))) {
    if (times.has(title) && times.get(title) !== sec) {
      return { error: `Found two different times for ${title}. Paste one result at a time.` };
    }
    times.set(title, sec);
  }
  return { times };
}

/**
 * { totalSec, runsSec, stationsSec, transitionsSec }, with null for each time that is not there.
 * Text that is too long or ambiguous gives no times, and an `error` that says why.
 */
export function readRaceResult(text) {
  const { times, error } = readTimes(text);
  const timeOf = (title) => times?.get(title) ?? null;
  return {
    totalSec: timeOf('Overall time'),
    runsSec: Array.from({ length: RUN_COUNT }, (_, index) => timeOf(`Run ${index + 1}`)),
    stationsSec: Object.fromEntries(
      STATION_CODES.map((code) => [code, timeOf(STATIONS[code].label)]),
    ),
    transitionsSec: timeOf('Transitions'),
    ...(error && { error }),
  };
}
