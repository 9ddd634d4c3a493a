// A clause's amounts, each with what the words around it say about it.
import { quote, refuse } from './refusal.js';

const AMOUNT_TYPES = [
  'number',
  'sets',
  'repeats',
  'reps',
  'distance',
  'time',
  'pace',
  'load',
  'calories',
];
const WORK = ['number', 'reps', 'distance', 'time', 'calories'];

/** The types of amount that each tag can qualify. */
const TAGGED = {
  rest: ['time', 'number', 'distance'],
  pace: ['time', 'pace'],
  average: ['time', 'pace'],
  each: [...WORK, 'load', 'pace'],
  all: ['time', 'pace', 'load'],
  perRep: ['time'],
  total: [...WORK, 'load'],
  perHand: ['load'],
  perSide: [...WORK, 'load'],
  kit: ['load'],
};

/** The types of amount that may follow each link. "On 2:00" is a start interval, so `on` has none. */
const LINKED = {
  in: ['time', 'number', 'distance', 'pace'],
  at: ['time', 'number', 'pace', 'load'],
  for: [...WORK, 'sets', 'repeats'],
  with: ['load', 'pace'],
  on: [],
};

/** Tags that say what their amount is, rather than add to it. */
const NAMING = ['rest', 'pace', 'average'];

export const isAmount = (token) => AMOUNT_TYPES.includes(token?.type);

function dangles({ kind, before, after }) {
  if (kind === 'times') return !isAmount(after) && before?.type !== 'number';
  return ['in', 'at'].includes(kind) && !isAmount(after) && after?.type !== 'tag';
}

function taggedBy(tokens, index) {
  const { kind } = tokens[index];
  const fitting = (token) => (TAGGED[kind].includes(token?.type) ? token : null);
  const before = fitting(tokens[tokens[index - 1]?.kind === 'of' ? index - 2 : index - 1]);
  const after = fitting(tokens[index + 1]);
  if (before && after && NAMING.includes(kind)) {
    // Between two times it opens the second, as in "@4:30 rest 90s", unless a link has claimed it
    // for the first or the second has its own, as in "4:30 pace 90s rest".
    const claimed = before.lead === (kind === 'rest' ? 'with' : 'at');
    const following = tokens[index + 2];
    return claimed || (following?.type === 'tag' && following.kind !== kind) ? before : after;
  }
  return (
    before ?? after ?? (tokens[index + 1]?.type === 'link' ? fitting(tokens[index + 2]) : null)
  );
}

/**
 * Each amount gains `lead` (the kind of link or pause in front of it), a Set of `tags`, and the
 * tokens `before` and `after` it. A multiplication sign is passed over, and sets `multiplies`.
 */
export function listAmounts(clauseTokens) {
  const tokens = clauseTokens.map((token) => ({ ...token, tags: new Set() }));
  tokens.forEach((token, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    token.lead = ['link', 'pause'].includes(previous?.type) ? previous.kind : null;
    token.multiplies = next?.kind === 'times';
    token.before = token.lead === 'times' ? tokens[index - 2] : previous;
    token.after = token.multiplies ? tokens[index + 2] : next;
  });
  tokens.forEach((token, index) => {
    if (token.type === 'tag') {
      const amount = taggedBy(tokens, index) ?? refuse(`${quote(token)} needs an amount beside it`);
      amount.tags.add(token.kind);
    }
    if (dangles(token)) refuse(`${quote(token)} needs an amount after it`);
  });
  const amounts = tokens.filter(isAmount);
  for (const { lead, tags, type, multiplies, before, text } of amounts) {
    const explained = multiplies || NAMING.some((kind) => tags.has(kind));
    if (!explained && LINKED[lead]?.includes(type) === false) {
      refuse(`Can’t read ${quote(before, { text })}`);
    }
  }
  return amounts;
}
