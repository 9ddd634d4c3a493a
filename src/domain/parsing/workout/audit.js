// Holds the finished work against the text, to catch the figures that found no place in it.
import countBy from 'lodash/countBy.js';
import { quote } from '../refusal.js';
import { fits, is, typedOf } from './shapes.js';

const numbersIn = (value) =>
  value && typeof value === 'object'
    ? Object.values(value).flatMap(numbersIn)
    : [value].filter(Number.isFinite);

function heldNumbers(item) {
  const { rounds, upTo, intervalSec, intervalsPerRound = 1 } = item.group ?? {};
  const intervals = [rounds, upTo?.rounds].map((count) => count * intervalsPerRound);
  return numbersIn([item, intervals, intervals.map((count) => count * intervalSec)]);
}

/** A header or a rest that another one overruled keeps its words. */
export function noteOverruled(statements, { items, report }) {
  for (const { line } of statements)
    line.tokens.filter((token) => is(token, 'end') && /\d/.test(token.text)).forEach(report.note);
  // Rounds may be stored by writing the work out that many times.
  const copies = Object.values(countBy(items, 'exerciseId'));
  const held = new Set([1, ...copies, ...items.flatMap(heldNumbers)]);
  for (const statement of statements.filter(({ type }) => ['format', 'rest'].includes(type))) {
    const { ladder, amount, ...figures } = statement.format ?? {};
    const said = numbersIn([figures, statement.sec, statement.upTo?.sec, statement.range]);
    if (!said.every((number) => held.has(number))) report.note(statement);
  }
}

/** The figures that change the work: how a token `says` one, and how an item `holds` one. */
const KINDS = [
  {
    says: (token, before) =>
      token.type === 'rest' ||
      (token.type === 'time' &&
        /\d/.test(token.text) &&
        fits(before, 'resting open? prose [^ stop exercise]* $') &&
        !token.line.text.includes('rest until')),
    holds: ({ restSec, group }) =>
      [restSec, group?.restSec, group?.restAfterSec, group?.intervalSec].some(Number.isFinite),
  },
  {
    // A vest is worn for all of it, and is no exercise's load.
    says: ({ type, line }) => type === 'load' && !/vest|\badd\b/.test(line.text),
    holds: ({ loadKg, assistKg, loadShare }) =>
      loadShare || [loadKg, assistKg].some(Number.isFinite),
  },
];

/** Beside work that has its own, such a figure is advice. Where no work has one, it was missed. */
export function doubtUnplaced(lines, { statements, items, library, report }) {
  const kit = items.flatMap(({ exerciseId }) => library.get(exerciseId)?.equipment ?? []);
  const rows = items.flatMap((item) => [item, ...(item.each ?? [])]);
  const missed = KINDS.filter(({ holds }) => !rows.some(holds)).map(({ says }) => says);
  const repeats = statements.some(({ format }) => format) || items.some(({ sets }) => sets);
  if (!repeats)
    missed.push(({ format }) => format?.rounds || (format?.kind && numbersIn(format).length > 0));
  for (const line of lines) {
    const { tokens } = line;
    const place = tokens.findIndex((token, index) =>
      missed.some((says) => says(token, tokens.slice(0, index))),
    );
    if (place < 0) continue;
    const needsIt = tokens.some(({ equipment }) => kit.includes(equipment));
    const isAdvice = !tokens[place].format && !needsIt && !line.text.startsWith('note');
    if (fits(tokens.slice(0, place), isAdvice ? 'or | (^|stop) . ? advice [^ stop]* $' : 'or'))
      continue;
    const words = quote({ text: typedOf(tokens[place]) });
    report.doubt(line, `What is ${words} for? Put it beside its work`);
  }
}
