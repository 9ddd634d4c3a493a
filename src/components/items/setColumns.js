// How the cells of a set are laid out, the same in a table's heading and in its rows.
import chunk from 'lodash/chunk.js';
import { StyleSheet } from 'react-native';
import { Size, Spacing } from '../../constants/theme.js';

const GAP = 6;
const LEAST_CELL = 62;
// Past the first line, a cell holds its own unit too.
const LEAST_WITH_UNIT = 66;
const LEAST_LAST_TIME = 76;
const NUMBER = Size.touch - Spacing.md;

/**
 * How many cells go on a line `width` wide, and whether last time's figures fit `beside` them. A
 * `numbered` row starts with its number, and a `ticked` one ends with its tick.
 */
export function fitCells(count, { width, numbered, ticked }) {
  const room = width - (ticked ? Size.touch + GAP : 0);
  const forCells = room - (numbered ? NUMBER : 0);
  const onOneLine = Math.round(forCells / (LEAST_CELL + GAP) - 0.1);
  const wrapped = Math.floor(forCells / (LEAST_WITH_UNIT + GAP));
  const most = Math.max(2, count <= onOneLine ? onOneLine : wrapped);
  const perLine = Math.ceil(count / Math.ceil(count / Math.min(most, 4)));
  return { perLine, beside: room - perLine * (LEAST_CELL + GAP) >= LEAST_LAST_TIME - Spacing.md };
}

/** Lines of fields, the last filled out with nulls so that the columns align, unless a pace needs the room for its unit. */
export const linesOf = (fields, perLine) =>
  chunk(fields, perLine).map((line) =>
    line.includes('paceSecPerKm') ? line : [...line, ...Array(perLine - line.length).fill(null)],
  );

export const columnStyles = StyleSheet.create({
  line: { gap: GAP },
  // It reaches into the card's padding, to be as wide as a thumb.
  number: {
    width: Size.touch,
    marginLeft: -Spacing.md,
    paddingLeft: Spacing.md,
    marginRight: -GAP,
  },
  lastTime: { flex: 1.25, marginLeft: -Spacing.md, paddingLeft: Spacing.md },
  cell: { flex: 1, minWidth: 0 },
  tick: { width: Size.touch },
});
