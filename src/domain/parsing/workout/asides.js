// Whole lines that are not more work, whatever exercises and figures they hold.
import takeWhile from 'lodash/takeWhile.js';
import { fits, WORK } from './shapes.js';
import { isBookend } from './works.js';

const DEFINITION = /^\W*1 (?!round)\D+ (consists of|is ?:|equals|=)/;
const SHORTEST_HOW_TO = 25;

export const isQuoted = ({ text }) => /^["“][^"”]*["”]$/.test(text);
const holdsWork = ({ tokens }) => fits(tokens, WORK) && fits(tokens, 'exercise');

/** A table's heading row, a title in quotes, or a footnote's definition. */
function isLabel(line, index, lines) {
  const isTitle = line.isFirst && isQuoted(line) && lines.length > 1;
  return (
    (!line.isFirst &&
      /^\*(?! )/.test(line.typed) &&
      (DEFINITION.test(line.text) ||
        (line.text.includes(' = ') && fits(line.tokens, 'exercise colon')))) ||
    ((line.headsTable || isTitle) && !fits(line.tokens, 'format'))
  );
}

/** "Scaling:", "Or" and "1 complex consists of:", with the lines that they head. */
function adviceUnder(line, index, lines) {
  const heads =
    fits(line.tokens, '^ (advice (advice|word|plus)* | dash? or dash?) colon? $') ||
    (DEFINITION.test(line.text) && line.text.endsWith(':'));
  if (
    !heads ||
    (!lines.slice(1, index).some(({ tokens }) => fits(tokens, 'exercise')) &&
      !(index > 0 && holdsWork(lines[0])))
  )
    return [];
  const below = lines.slice(index + 1);
  const isOneLine = fits(line.tokens, 'or') && !fits(below[0]?.tokens ?? [], 'format');
  const end = below.findIndex(
    ({ gap, text, tokens, numbering }, place) =>
      place > 0 &&
      ((gap > below[0].gap && text !== below[0].text) ||
        isOneLine ||
        (numbering === 'letter' && !below[0].numbering) ||
        fits(tokens, '^ section+ (colon|$)') ||
        isBookend(tokens[0] ?? {})),
  );
  const isOwnRest = ({ tokens }) => line.text.startsWith('note') && fits(tokens, '^ rest stop? $');
  return [line, ...below.slice(0, end < 0 ? undefined : end)].filter((each) => !isOwnRest(each));
}

/** The bullets or steps under "Equipment" and "How to do it:". */
function listUnder(line, index, lines) {
  const below = takeWhile(lines.slice(index + 1), ({ depth }) => depth > line.depth);
  const isWork = below.some(({ tokens }) =>
    fits(tokens, `format | ${WORK} exercise | exercise ${WORK}`),
  );
  return /^(equipment|kit|what you|how to)\D*$/.test(line.text) && !isWork ? below : [];
}

/** An article follows each numbered exercise with a paragraph on how to do it, and a picture's caption. */
function howTos(lines) {
  const numbered = lines.filter((line) => line.numbering && holdsWork(line));
  const paragraphs = numbered.map((line) => {
    const [first, second] = lines.slice(lines.indexOf(line) + 1);
    const below = /^\s*[a-z][^\d.]*$/.test(first?.typed ?? '') ? [first, second] : [first];
    const { text = '', tokens, numbering } = below.at(-1) ?? {};
    const explains = !numbering && text.length >= SHORTEST_HOW_TO && text.endsWith('.');
    return explains &&
      !fits(tokens, `format|rest|^ repeat|sets|times|field|load | ^ ${WORK} | ${WORK} exercise`)
      ? below
      : [];
  });
  return paragraphs.length > 1 && paragraphs.every(({ length }) => length > 0)
    ? paragraphs.flat()
    : [];
}

/** Of what stands under "Choose one:", the first is read. */
function othersUnder(line, index, lines) {
  if (!/(choose|pick) 1( of)?\W*$/.test(line.text)) return [];
  const [first, ...below] = lines.slice(index + 1);
  const isOption = (other) =>
    other.gap === 1 && other.depth === first.depth && !fits(other.tokens, 'format|rest|section');
  return [line, ...takeWhile(below, isOption)];
}

export const linesAside = (lines) => [
  ...lines.filter(isLabel),
  ...lines.flatMap(adviceUnder),
  ...lines.flatMap(listUnder),
  ...lines.flatMap(othersUnder),
  ...howTos(lines),
];
