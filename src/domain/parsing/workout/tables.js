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

const SEPARATORS = [/[|\t]/, /;/, /,/];

// A table copied from a PDF has only spaces between its cells, so each figure opens one.
const SPACED =
  /^(exercise|movement|lift|station)( (sets|reps|rest|weight|load|distance|time|rpe)( \(\w+\))?){2,}$/;
const BEFORE_FIGURE = / (?=\d)/;

/** The `separator` of a table's cells and the unit of each of its `columns`, if this row heads one. */
export function tableUnder(text) {
  const isSpaced = SPACED.test(text);
  const separator = isSpaced ? BEFORE_FIGURE : SEPARATORS.find((mark) => mark.test(text));
  const cells = text
    .split(isSpaced ? / (?!\()/ : separator)
    .map((cell) => cell.replaceAll('"', '').trim());
  const columns = cells.map((cell) => UNITS.find(([heading]) => heading.test(cell))?.[1]);
  const isTable =
    separator === SEPARATORS[0] || (separator && columns.some(Boolean) && !/\d/.test(text));
  return isTable && cells.some((cell) => NAME.test(cell)) ? { separator, columns } : null;
}

/** With only spaces between them, the cells are known only where none is empty. */
export const isRowOf = (table, typed) =>
  table?.separator === BEFORE_FIGURE
    ? typed.trim().split(BEFORE_FIGURE).length === table.columns.length
    : table?.separator.test(typed);

/** The `respellings` of any line, amid those of a table's row. */
export const inTable = (respellings, { separator, columns }) => [
  [
    new RegExp(`(?<=^|${separator.source}) ?"[^"]*"|${separator.source}`, 'g'),
    (found) => (found.length > 1 ? found.replaceAll('"', '') : ' | '),
  ],
  ...respellings,
  [
    /(?<=^|\| ?)\d[^|]*?(?= ?\||$)/g,
    (cell, { input, index }) => {
      const unit = columns[input.slice(0, index).split('|').length - 1];
      if (!unit) return cell;
      if (BARE.test(cell)) return cell.replace(BARE, `$& ${unit}`);
      return unit.endsWith('rest') && TIME.test(cell) ? `${cell} rest` : cell;
    },
  ],
  // The row's own number.
  [/^\|? ?(?:\d\d?[a-d]?|[a-h]\d?)\.? ?\| ?/g, ''],
];
