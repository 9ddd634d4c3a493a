// Spreadsheets as they are saved or copied.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { dsvFormat } from 'd3-dsv';

const SEPARATORS = ['\t', ';', ','];
// Excel's own line above the table.
const SEPARATOR_HINT = /^\uFEFF?(sep=.\r?\n)?/i;
const AFTER_QUOTED_CELL = /^"[^"\n]*"([\t;,])/m;

/** A file's text: UTF-8, or whichever Unicode its byte-order mark names. */
export const decodeText = (bytes) => legacyHookDecode(bytes);

/**
 * Reads a file's bytes, or text, with whichever of tabs, semicolons and commas gives a row that
 * `isHeader(cells, index, rows)`. Gives the `header`, and the rows `above` and `below` it, each a
 * list of trimmed cells with blank rows left out; or null.
 */
export function readTable(source, isHeader) {
  const text = (typeof source === 'string' ? source : decodeText(source)).replace(
    SEPARATOR_HINT,
    '',
  );
  // Any separator would seem to fit a header that is all in quotes.
  const afterQuotes = AFTER_QUOTED_CELL.exec(text)?.[1];
  for (const separator of new Set([...(afterQuotes ?? []), ...SEPARATORS])) {
    const rows = dsvFormat(separator)
      .parseRows(text, (cells) => cells.map((cell) => cell.trim()))
      .filter((cells) => cells.some(Boolean));
    const at = rows.findIndex(isHeader);
    if (at >= 0) return { above: rows.slice(0, at), header: rows[at], below: rows.slice(at + 1) };
  }
  return null;
}
