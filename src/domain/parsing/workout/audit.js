// Holds the finished work against the text, to catch the figures that found no place in it.
import countBy from 'lodash/countBy.js';
import { quote } from '../refusal.js';
import { isSingle, sizeOf } from './series.js';
import { fits, is, placeOf, typedOf } from './shapes.js';

const numbersIn = (value) =>
  value && typeof value === 'object'
    ? Object.values(value).flatMap(numbersIn)
    : [value].filter(Number.isFinite);

function heldNumbers(item) {
  const { rounds, upTo, intervalSec, intervalsPerRound = 1 } = item.group ?? {};
  const intervals = [rounds, upTo?.rounds].map((count) => count * intervalsPerRound);
  return numbersIn([item, intervals, intervals.map((count) => count * intervalSec)]);
}

/** Rounds may be stored by writing the work out that many times. */
const numbersHeld = (items) =>
  new Set([1, ...Object.values(countBy(items, 'exerciseId')), ...items.flatMap(heldNumbers)]);

const whatFor = (token) => `What is ${quote({ text: typedOf(token) })} for? Put it beside its work`;

/** A header or a rest that another one overruled keeps its words. */
export function noteOverruled(statements, { items, report }) {
  for (const { line } of statements)
    line.tokens.filter((token) => is(token, 'end') && /\d/.test(token.text)).forEach(report.note);
  const held = numbersHeld(items);
  for (const statement of statements.filter(({ type }) => ['format', 'rest'].includes(type))) {
    const { ladder, amount, ...figures } = statement.format ?? {};
    const said = numbersIn([figures, statement.sec, statement.upTo?.sec, statement.range]);
    if (held.has(statement.range?.from) && !held.has(statement.range.to))
      report.doubt(statement.line, 'This range does not end on a whole round. Write one length');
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
    const isChoice = fits(tokens, 'or') || !isSingle(tokens[place]);
    const needsIt = !isChoice && tokens.some(({ equipment }) => kit.includes(equipment));
    const isAdvice = !tokens[place].format && !needsIt && !line.text.startsWith('note');
    if (
      fits(
        tokens.slice(0, place),
        isAdvice ? 'or | (^|stop|format comma) . ? advice [^ stop]* $' : 'or',
      )
    )
      continue;
    report.doubt(line, whatFor(tokens[place]));
  }
}

// A line with one of these offers a choice, or tells of something else.
const HEDGED =
  /\b(if|or|instead|scal|sub|swap|replace|alternativ|option|beginner|advanced|elite|can|could|may|should|would|e\.?g|last|next|weeks?|penalty|time you|total|score|goal|target|aim|try|i|we|my)/;
const OPENS_AS_WORK = '^ (distance | time (in|at|of|on) | number times) [^ verb]{1,7} $';
const LISTED_WORK = '^ (manner|tag)* exercise [^ verb stop colon]* (stop .* reps | $)';
const CLIMBS = /^\W*add \d+ reps? (each|every) (round|minute) until/;
const WOVEN = /\b(between|before|after|each|every)\b/;

/** An exercise's name, at the depth of the listed work above it. */
const continuesList = (line, above) =>
  line.depth > 0 &&
  line.depth === above.depth &&
  fits(line.written, LISTED_WORK) &&
  !/warm|cool|mobil|stretch/.test(line.text);

/** A count of rounds, work between other work, or the amount that opens the line, if no item holds it. */
function missedFigure({ text, written }, held) {
  if (HEDGED.test(text)) return null;
  const shape = WOVEN.test(text) ? 'format | (reps|distance) of? manner* exercise' : 'format';
  return written.find((token, place) => {
    const size = token.format?.rounds ?? token.format?.lengthSec ?? sizeOf(token);
    return (
      size &&
      !held.has(size) &&
      (placeOf(written.slice(place), shape) === 0 || (place === 0 && fits(written, OPENS_AS_WORK)))
    );
  });
}

/** Flags what looks like work, and is nowhere but in the notes. */
export function doubtNoted(lines, { working, items, report }) {
  const held = numbersHeld(items);
  // What stands under "Scaling" is not missed, until the work goes on.
  let isScaling = false;
  lines.forEach((line, index) => {
    isScaling &&= !working.has(line);
    if (working.has(line)) return;
    if (CLIMBS.test(line.text)) report.doubt(line, 'Write it like: add 1 rep each minute');
    const above = lines[index - 1];
    if (working.has(above) && continuesList(line, above))
      report.doubt(line, 'Is this work? Put its amount beside its name');
    const missed = items.length > 0 && !isScaling && missedFigure(line, held);
    isScaling ||= /^\W*scal/.test(line.text);
    // A title may hold any figure but a count of rounds.
    if (line.isFirst ? missed?.format?.rounds : missed) report.doubt(line, whatFor(missed));
  });
}
