// Typed or pasted text as tidy lines, keeping what its layout says about structure.
import { unicodePattern } from '../../utils/letters.js';
import { foldText } from '../library/names.js';
import { inDigits } from '../library/numberWords.js';

const MARGIN = /^\s*(?:[-–—•◦▪‣·>]\s*|\*\s+|(?:\d\d?|[a-h]\d?)[.)]\s+)?(?:\[[ x]?\]\s*)?/;
export const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const INVISIBLE = unicodePattern(String.raw`\p{Cf}|\uFE0F`, 'g');
const RULED_LINE = /^\s*[-=_*–—]{3,}\s*$/;
const CIRCUIT = String.raw`[([]([^()[\]]*(?:[+&]|, | and | / )[^()[\]]*)[)\]]`;
const COUNT_FIRST = new RegExp(String.raw`\b(\d+) ?(?:x|rounds(?: of)?) ?${CIRCUIT}`, 'g');
const COUNT_LAST = new RegExp(String.raw`${CIRCUIT} ?x ?(\d+)(?: rounds)?(?![.,:]?\w)`, 'g');

const tidy = (text) =>
  text
    .replace(/\*\*|__/g, '')
    .replace(/[×✕*]/g, 'x')
    .replace(/\s+/g, ' ')
    .trim();

/** "5 point 2" and "4 oh 5", each with the mark that it stands for. */
export const DICTATED = [
  [/(?<=\d) point (?=\d)/g, '.'],
  [/(?<=\d) oh (?=\d\b)/g, ':0'],
];
const joinDictated = (text) =>
  DICTATED.reduce((joined, [words, mark]) => joined.replace(words, mark), text);

// Rounds reach to the end of their line, so a bracketed circuit gets a line to itself.
const unbracket = (text) =>
  text
    .replace(COUNT_FIRST, '\n$1 rounds $2\n')
    .replace(COUNT_LAST, '\n$2 rounds $1\n')
    .split('\n')
    .map(tidy)
    .filter(Boolean);

/**
 * The lines that hold anything: `text` to read, its `number`, the `depth` of
 * its indent and bullet, and the `gap` in lines from the one before.
 */
export function splitLines(pasted) {
  const lines = [];
  const visible = pasted.replace(INVISIBLE, '');
  visible.split(LINE_BREAK).forEach((typed, index) => {
    const folded = foldText(typed).replace(RULED_LINE, '');
    const depth = MARGIN.exec(folded)[0].length;
    const number = index + 1;
    for (const text of unbracket(joinDictated(inDigits(tidy(folded.slice(depth)))))) {
      const gap = number - (lines.at(-1)?.number ?? 0);
      lines.push({ text, number, depth, gap });
    }
  });
  return lines;
}

// A page's width breaks a line in a bracket, after a joining word, or amid a sentence's words.
const WRAP = new RegExp(
  String.raw`\n(?:${[
    String.raw`(?=[^()\n]*\))(?!\s*\w\w?\))(?<=\([^()\n]*\n)`,
    String.raw`(?<=\w (?:and|or|the|at|per|your) ?\n)(?=[a-z]|\d(?<!Note:.*\n.))`,
    String.raw`(?=(?:kg|lb|cm)s?\b)(?<=\d ?\n)`,
    String.raw`(?=[a-z]{2}(?:.*\n[a-z]){0,3}.*\.$)(?<=.{24}[a-z,] ?\n)(?<=[,.] .*\n)`,
  ].join('|')})`,
  'gm',
);

// Some pages lose their breaks when copied: "400m Run15 Burpees20 Dips".
const GLUE =
  /(?<=[A-Za-z][a-z]|\))(?<!\b(?:rpe|zone|min|rest|week|day|for|at)|x)(?=\d)|(?<=[a-z]{2}|\))(?=[A-Z][a-z])(?!Erg|Mat|Fit|Bike)/;

function unglued(line) {
  const parts = line.split(GLUE);
  return parts.filter((part) => /\d.* |. \d/.test(part)).length > 2 && !line.includes('http')
    ? parts
    : line;
}

const TERMINAL_STYLE = /\u001B\[[\d;]*[mK]/g;

/** The lines as their writer meant them, wherever a page has broken or joined them. */
export const typedLines = (text) =>
  text
    .replace(TERMINAL_STYLE, '')
    .split(LINE_BREAK)
    .join('\n')
    .replace(WRAP, ' ')
    .split('\n')
    .flatMap(unglued);

/** The text with the line of that `number`, from 1, written another way. */
export const replaceLine = (text, number, written) =>
  typedLines(text)
    .map((line, index) => (index + 1 === number ? written : line))
    .join('\n');
