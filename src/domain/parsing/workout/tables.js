// A pasted table's heading row says what the bare numbers beneath it are.

const UNITS = [
  [/^(sets|rounds)$/, 'times'],
  [/^(reps?|repetitions)$/, 'reps'],
  [/^(rest|recovery)\b.*min/, 'min rest'],
  [/^(rest|recovery)\b/, 'rest'],
  [/\bkgs?\b/, 'kg'],
  [/\blbs?\b/, 'lb'],
  [/\bkm\b/, 'km'],
  [/\bm\b|^met(re|er)s$/, 'm'],
  [/^cal/, 'cal'],
  [/^rpe$/, 'rpe'],
  [/\bmin/, 'min'],
  [/\b(s|secs?|seconds)\b/, 'sec'],
];
const NAME = /^(exercise|movement|lift|station|activity|work|order|round|set)s?$/;
const BARE = /^[\d.,]+(?: ?[-/] ?[\d.,]+)*(?=$| (?:each|per)|\/[a-z])/;
const TIME = /^[\d.:-]+ ?(?:s|sec\w*|min\w*)?$/;

const cellsOf = (text) => text.split('|').map((cell) => cell.trim());

/** The unit of each column, if this is a heading row. */
export function columnsOf(text) {
  const cells = cellsOf(text);
  if (cells.length < 2 || !cells.some((cell) => NAME.test(cell))) return null;
  return cells.map((cell) => UNITS.find(([heading]) => heading.test(cell))?.[1]);
}

/** Respellings for a row under these `columns`. */
export const rowRespellings = (columns) => [
  [
    /(?<=^|\| ?)\d[^|]*?(?= ?\||$)/g,
    (cell, { input, index }) => {
      const unit = columns[cellsOf(input.slice(0, index)).length - 1];
      if (!unit) return cell;
      if (BARE.test(cell)) return cell.replace(BARE, `$& ${unit}`);
      return unit.endsWith('rest') && TIME.test(cell) ? `${cell} rest` : cell;
    },
  ],
  // The row's own number.
  [/^\|? ?(?:\d\d?[a-d]?|[a-h]\d?)\.? ?\| ?/g, ''],
];
