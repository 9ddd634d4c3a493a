// Quick add: a typed line or a pasted session becomes items, or a sentence saying what is unclear.
import takeWhile from 'lodash/takeWhile.js';
import { formatNumber } from '../../utils/numbers.js';
import { assembleWork } from '../items/items.js';
import { AMOUNT_TYPES } from './amounts.js';
import { MONTH } from './dayRules.js';
import { splitLines } from './lines.js';
import { orRefusal, quote, refuse } from './refusal.js';
import { buildGrammar, tokenise } from './tokenise.js';
import { phrases } from './wordRules.js';
import { readWork } from './work.js';

const MOST_CHARACTERS = 4000;
// "30s on, 30s off". In the chat, "30s off" may be the gap to a best.
const GRAMMAR = buildGrammar(phrases({ type: 'tag', kind: 'rest' }, 'off'));

const SECTION =
  /^(main( set| work)?|workout|strength|conditioning|stations|core|accessor\w+|finisher|intervals)$/;
const OPENS_LIST = /[:x]$/;
const MARKED = /^#|^\*\*.*\*\*$|:$/;
// The number of "Workout 4 rounds" counts work.
const UNIT = String.raw`(x|k|km|m|mi|miles?|min\w*|rounds?|sets?)(?![a-z])`;
const LADDER = /(?<!\d)\d\d?([-/]\d\d?){2,}(?!\d)/;
const LABEL_NUMBERS = new RegExp(
  [
    String.raw`\b(weeks?|wk|w|day|d|session|workout|block|part|phase) ?#?\d\d?(( of |[-–])\d+)?(?!\d| ?${UNIT})`,
    String.raw`\d+[-/.]\d+[-/.]\d+`,
    String.raw`\d\d?(st|nd|rd|th)? ${MONTH}|\b${MONTH} \d\d?\b`,
    String.raw`(?<!^)\b20[2-9]\d\b(?! ?${UNIT})|#\d+`,
  ].join('|'),
  'g',
);

const AMOUNTS = [...AMOUNT_TYPES, 'rounds'];
const has = (tokens, types) => tokens.some(({ type }) => types.includes(type));

/** A heading has no amounts and stands above work. Below the top, it must be marked as one. */
function isHeading(line, { atTop, next, library }) {
  const marked = MARKED.test(line.typed) || SECTION.test(line.text);
  if (!next || !(marked || atTop)) return false;
  const [own, below] = [line, next].map(({ text }) =>
    tokenise(text.replace(LABEL_NUMBERS, '#'), { grammar: GRAMMAR, library }),
  );
  // "AMRAP" changes the work below it, and the "5-5-5" beside an exercise is no date.
  const prescribes =
    own.some(({ advice }) => advice) ||
    (LADDER.test(line.text) && (has(own, ['exercise']) || !has(below, [...AMOUNTS, 'unknown'])));
  if (prescribes || has(own, AMOUNTS)) return false;
  // "Warm-up:" heads "10 min jog", but "Back squat:" is the exercise of "3x5 100kg".
  if (has(below, AMOUNTS) && !has(below, ['exercise', 'rounds']) && !OPENS_LIST.test(next.text))
    return false;
  return marked || has(own, ['unknown']);
}

function workTokens(line, { library, numbered }) {
  const tokens = tokenise(line.text, { grammar: GRAMMAR, library });
  const start = tokens.findIndex(({ type }) => type === 'unknown');
  if (start < 0) return tokens.filter(({ type }) => type !== 'filler');
  const unknown = takeWhile(tokens.slice(start), ({ type }) => type === 'unknown');
  const words = quote(...unknown);
  const { advice = 'Use an exercise from your library, with amounts like 3x10, 400m or 20kg' } =
    unknown[0];
  return refuse(`Can’t read ${words}${numbered ? ` on line ${line.number}` : ''}. ${advice}`);
}

/** { items, headings } with the headings that were passed over, or { error }. Blank has no items. */
export const readQuickAdd = (text, { library, units }) =>
  orRefusal(() => {
    if (text.length > MOST_CHARACTERS)
      refuse(`Keep this to ${formatNumber(MOST_CHARACTERS)} characters`);
    const lines = splitLines(text);
    const numbered = lines.at(-1)?.number > 1;
    const headings = [];
    const work = [];
    lines.forEach((line, index) => {
      const place = { atTop: work.length === 0, next: lines[index + 1], library };
      if (isHeading(line, place)) headings.push(line);
      else {
        const headed = index > 0 && headings.at(-1) === lines[index - 1];
        work.push({ ...line, headed, tokens: workTokens(line, { library, numbered }) });
      }
    });
    const items = readWork(work, { library, units });
    if (lines.length > 0 && items.length === 0) refuse('Name an exercise, like 100 wall balls 6kg');
    return { ...assembleWork(items), headings: headings.map(({ typed }) => typed) };
  });
