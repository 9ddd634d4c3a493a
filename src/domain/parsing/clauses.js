// Splits lines of tokens into clauses, one for each exercise, and finds the rounds they are in.
import { quote, refuse } from './refusal.js';
import { isExercise } from './tokenise.js';

const isRounds = ({ type }) => type === 'rounds';
const isRest = ({ kind }) => kind === 'rest';
const saysSomething = ({ type }) => !['pause', 'link', 'joiner'].includes(type);
const NEW_LINE = { type: 'pause', kind: 'line', text: '' };

const refuseRounds = (group) =>
  refuse(`What does ${quote(group)} cover? Write it like 4 x (800m run + 25 wall balls)`);

/** Rewrites the other ways to say rounds: "3 x" above a list, and "run + row, 3 rounds". */
function withRoundsFirst({ text, tokens }) {
  const said = tokens.filter(saysSomething);
  const multiplies = said[0]?.type === 'number' && tokens.some(({ kind }) => kind === 'times');
  const opensList = multiplies || (said[0]?.type === 'sets' && text.endsWith(':'));
  if (said.length === 1 && opensList) return [{ ...said[0], type: 'rounds', text }];

  const rounds = said.find(isRounds);
  if (!rounds || rounds === said[0]) return tokens;
  if (said.filter(isExercise).length === 1 && rounds !== said.at(-1)) {
    return tokens.map((token) => (token === rounds ? { ...token, type: 'repeats' } : token));
  }
  if (rounds !== said.at(-1) || tokens.some(({ kind }) => kind === 'then')) return tokens;
  return [rounds, ...tokens.filter((token) => token !== rounds)];
}

/** Cuts at joiners and rounds, giving each phrase the token that opened it. */
function splitPhrases(tokens) {
  const phrases = [{ opener: NEW_LINE, tokens: [] }];
  for (const token of tokens) {
    if (token.type === 'joiner' || isRounds(token)) phrases.push({ opener: token, tokens: [] });
    else phrases.at(-1).tokens.push(token);
  }
  return phrases;
}

/** Cuts "1k row, 4:05, 1k ski" at the last pause before each further exercise. */
function splitAtPauses(tokens) {
  const parts = [[]];
  for (const token of tokens) {
    const part = parts.at(-1);
    const named = part.findLastIndex(isExercise);
    const pause = part.findLastIndex(({ type }) => type === 'pause');
    if (isExercise(token) && named >= 0 && pause > named) parts.push(part.splice(pause).slice(1));
    parts.at(-1).push(token);
  }
  return parts;
}

/** A list under "4 rounds" ends where the layout changes. */
function endsList(line, listed) {
  if (listed.length === 0) return false;
  return (
    line.depth < listed[0].depth ||
    listed.some(({ gap }) => line.gap > gap) ||
    line.tokens[0]?.kind === 'then'
  );
}

/** Amounts with no exercise of their own go on the clause before, as in "Row\n1k\n4:05". */
function continueClause(clause, { opener, tokens, group }) {
  const follows = ['line', 'stop'].includes(opener.kind) || tokens.some(isRest);
  if (!clause || !follows || (group && group !== clause.group)) {
    refuse(`Which exercise is ${quote(...tokens)} for?`);
  }
  clause.tokens.push(NEW_LINE, ...tokens);
}

/** Adds a line's clauses, and returns the group of rounds that is open at its end. */
function addLine(line, { clauses, groups, listGroup }) {
  let group = listGroup;
  for (const { opener, tokens } of splitPhrases(withRoundsFirst(line))) {
    if (isRounds(opener)) {
      group = { rounds: opener.count, text: opener.text };
      groups.push(group);
    }
    if (!tokens.some(saysSomething)) continue;
    const last = clauses.at(-1);
    if (!tokens.some(isExercise)) {
      if (isRounds(opener) && tokens.some(isRest)) group.rest = tokens;
      else continueClause(last, { opener, tokens, group });
      continue;
    }
    if (
      group &&
      group !== listGroup &&
      group === last?.group &&
      ['then', 'stop'].includes(opener.kind)
    ) {
      // After "A + B", "then C" leaves the rounds. After "A, B" it may as well be their last part.
      if (last.joiner !== 'plus') refuseRounds(group);
      group = listGroup;
    }
    for (const [index, part] of splitAtPauses(tokens).entries()) {
      if (part.some(({ exerciseId }) => exerciseId === 'coolDown')) group = null;
      const joiner = index > 0 ? 'pause' : (opener.kind ?? 'rounds');
      clauses.push({ tokens: part, joiner, group });
    }
  }
  return group;
}

function closeGroup(group, clauses) {
  const members = clauses.filter((clause) => clause.group === group);
  const last = members.at(-1) ?? refuseRounds(group);
  const next = clauses[clauses.indexOf(last) + 1];
  // "4 rounds 800m run", with the wall balls on the next line.
  if (last.joiner === 'rounds' && next && !next.group) refuseRounds(group);
  if (group.rest) last.tokens.push({ ...NEW_LINE, ofRound: true }, ...group.rest);
}

/** Clauses of { tokens, joiner, group }, where `joiner` is what parts one from the one before. */
export function splitClauses(lines) {
  const clauses = [];
  const groups = [];
  let list = null;
  for (const line of lines) {
    if (list && (endsList(line, list.lines) || line.tokens.some(isRounds))) list = null;
    list?.lines.push(line);
    const group = addLine(line, { clauses, groups, listGroup: list?.group ?? null });
    if (!group) list = null;
    else if (group !== clauses.at(-1)?.group) list = { group, lines: [] };
  }
  groups.forEach((group) => closeGroup(group, clauses));
  return clauses;
}
