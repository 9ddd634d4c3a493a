// Each typed line in one plain spelling, remembering where each character was typed.
import { unicodePattern } from '../../../utils/letters.js';
import { weakMemo } from '../../../utils/weakMemo.js';
import { foldText } from '../../library/names.js';
import { typedLines } from '../lines.js';
import { CASED_RESPELLINGS, IN_USUAL_WORDS, RESPELLINGS } from './respellings/index.js';
import { inTable, isRowOf, tableUnder } from './tables.js';

export const LONGEST_LINE = 1200;

const BLANK = unicodePattern(String.raw`^[\s\p{Cf}\p{Pd}=_*+~.…|:,;]*$`);
const ACCENT = unicodePattern(String.raw`\p{M}`);
const BULLET = String.raw`[-–—•◦▪‣·・※>+→●○■✓\p{Co}]+\s*|[*o~]\s+|(?![♀♂])\p{Extended_Pictographic}\uFE0F?\s*`;
const NUMBERING = String.raw`(?!\d\d?\. ?min(?:ute)?[.:]? (?!\d+ ?[:-]))\(?(?:\d\d?[a-d]?|[a-h]\d?)(?:\.?\)\s*|[.:](?:\s+|$))|\d\d?\.(?=\p{L})|(?!c2 (?:bike|row|ski|erg))[a-h]:?\d\s+(?:[-–]\s+)?(?<!:\d\s+)|\d\uFE0F?\u20E3\s*|[①-⑳❶-❿]\s*(?!\s*rounds)|0\d\s+(?=[a-z]{3})(?!min|sec)`;
const MARGIN = new RegExp(
  String.raw`^\p{Cf}*(\s*)(${BULLET})?(?:\*\*)?(${NUMBERING})?(?:(?:\[[ x]?\]|\(\d\))\s*)?`,
  'iu',
);

// The 1 of "1 Wall balls" above "Sets 3 Reps 20".
const BARE = /^(\s*)()(\d[A-D]? )(?=[A-Z]\D+$)/;
const FIELD = /^\W*(sets|reps|time|distance)\W+\d/i;

// Numbers that count lines only where they go up from 1, as in "1 - 15 cal row", "1a Dips 3x9" and "AMRAP 1:".
const DASHED = /^(\s*)()((?:\d\d? ?[-–/]|[#m]\d\d?) )(?=.*[a-z])/i;
const ZONE = /^\W*zone \d(?:\W*$| ?[-–(:])/i;
const BEFORE_SETS = /^(\s*)()(\d[a-d]? (?=[a-z]\D+\d ?(?:[x×]|sets))|\d\d?(?:, |\t)(?=[a-z]))/i;
const PART = /^\W*(?:amrap|emom) \d(?:\W*$| ?[-–(]|:(?!\d))/i;

const expand = (replacement, match) =>
  typeof replacement === 'function'
    ? replacement(match[0], match)
    : replacement.replace(/\$(\d)/g, (_, group) => match[group]);

function respell({ text, spans }, [pattern, replacement]) {
  if (text.search(pattern) < 0) return { text, spans };
  const respelt = { text: '', spans: [] };
  let done = 0;
  for (const match of text.matchAll(pattern)) {
    const written = expand(replacement, match);
    const after = match.index + match[0].length;
    const span = { start: spans[match.index].start, end: spans[after - 1].end };
    respelt.text += text.slice(done, match.index) + written;
    respelt.spans.push(
      ...spans.slice(done, match.index),
      ...(written === match[0]
        ? spans.slice(match.index, after)
        : Array(written.length).fill(span)),
    );
    done = after;
  }
  return { text: respelt.text + text.slice(done), spans: respelt.spans.concat(spans.slice(done)) };
}

function countsLines(pattern, all) {
  const numbers = all
    .filter((typed) => pattern.test(typed) && !/^\s*\d[b-d] /i.test(typed))
    .map((typed) => /\d+/.exec(typed)[0]);
  return (
    numbers.length > 1 &&
    numbers.every((number, index) =>
      [1, Number(numbers[index - 1]) + 1].includes(Number(number)),
    ) &&
    numbers[1] === '2'
  );
}

const ownNamesIn = weakMemo((library) =>
  [...library.values()]
    .flatMap(({ name, aliases }) => [name, ...aliases].map(foldText))
    .filter((name) => name.search(IN_USUAL_WORDS[0]) >= 0),
);

function plainLine(typed, { table, next = '', ordinals, ownNames }) {
  const [margin, indent, bullet, numbering] =
    (FIELD.test(next) && (ordinals.includes(BARE) || /^\s*1 /.test(typed)) && BARE.exec(typed)) ||
    (ordinals.includes(DASHED) && DASHED.exec(typed)) ||
    (ordinals.includes(BEFORE_SETS) && BEFORE_SETS.exec(typed)) ||
    MARGIN.exec(typed);
  const text = typed.slice(margin.length, LONGEST_LINE + 1);
  const spans = Array.from({ length: text.length }, (_, index) => ({
    start: margin.length + index,
    // An accent that is stored apart stays with its letter.
    end: margin.length + index + (ACCENT.test(text[index + 1] ?? '') ? 2 : 1),
  }));
  const ordinal =
    ordinals.includes(PART) && PART.test(typed) ? [[/(?<=amrap|emom) \d(?<=^\D*\d)/gi, '']] : [];
  // A class's zones are its parts, and not efforts.
  const zone =
    ordinals.includes(ZONE) && ZONE.test(typed) ? [[/zone(?= \d)(?<=^\W*zone)/gi, 'block']] : [];
  const cased = [...CASED_RESPELLINGS, ...ordinal, ...zone].reduce(respell, {
    text,
    spans,
  });
  // An athlete's own "SA row" is not a single-arm row.
  const namesOwn = ownNames.some((name) => foldText(text).includes(name));
  const respellings = namesOwn ? RESPELLINGS : [IN_USUAL_WORDS, ...RESPELLINGS];
  return {
    ...(table ? inTable(respellings, table) : respellings).reduce(respell, {
      text: cased.text.replace(/[A-Z]+/g, (capitals) => capitals.toLowerCase()),
      spans: cased.spans,
    }),
    depth: indent.length + (bullet || numbering ? 2 : 0),
    numbering: numbering ? (/^\(?\d/.test(numbering) ? 'number' : 'letter') : ordinal[0] && 'part',
    superset: /^\(?(?:([a-h])(?=\d)|(\d+)(?=[a-d]))/i.exec(numbering)?.[0],
  };
}

/**
 * The lines that hold anything: `typed` as it came, its plain `text`, and the `spans` of `typed`
 * that each character of that stands for. The layout is in the line's `number`, the `gap` from the
 * line before, the `depth` of its indent and bullet, its kind of `numbering`, and the
 * `superset` that "A1" and "A2" share.
 */
export function plainLines(pasted, library) {
  const lines = [];
  let table = null;
  const all = typedLines(pasted);
  const ordinals = [BARE, DASHED, BEFORE_SETS, PART, ZONE].filter((pattern) =>
    countsLines(pattern, all),
  );
  all.forEach((typed, index) => {
    if (BLANK.test(typed)) return;
    const number = index + 1;
    const line = plainLine(typed, {
      table: isRowOf(table, typed) && table,
      ordinals,
      ownNames: ownNamesIn(library),
      next: all[index + 1] || all[index + 2],
    });
    const headed = tableUnder(line.text);
    table = headed ?? table;
    lines.push({
      ...line,
      typed,
      number,
      isFirst: lines.length === 0,
      headsTable: Boolean(headed),
      gap: number - (lines.at(-1)?.number ?? 0),
    });
  });
  return lines;
}
