// What each phrase of a line says. A statement has its `line` and one of these types:
//   work     one exercise: its `parts`, which are phrases, and the `remarks` for its note
//   format   how a list is done             rest   a rest, with no `sec` for an EMOM's empty interval
//   break    "then", which may end a list   label  "Min 1" or "Round 2"
//   heading  ends a list, and is a note     remark a note
//   doubt    may be work, and is not read
import partition from 'lodash/partition.js';
import { roundsFormat } from './formatRules.js';
import { isJog } from './layout.js';
import { isAction } from './movements.js';
import { splitPhrases } from './phrases.js';
import { isFigure, isSentence, SENTENCE } from './prose.js';
import {
  allOf,
  FIGURE,
  firstOf,
  fits,
  is,
  opensSentence,
  placeOf,
  spanOf,
  WORK,
} from './shapes.js';
import { addRemark, addWords, addWork, workInHand } from './workPhrases.js';
import { hasAmount, isBookend, isWork, tokensIn } from './works.js';

const COUNT =
  '^ (word* section|manner)* (for? sets | number times | times number | repeats) (of|tag|manner|section)* $';
const LADDER =
  '^ manner* (number|reps|calories|distance|time) (of|tag|manner|inCalories|prose|vague|detail)* $';

/** A phrase that is only a count or a ladder heads a list, unless it is one exercise's. */
function asFormat({ tokens, closer }, said) {
  const works = said.statements.filter(isWork).length;
  const work = works === 1 && workInHand(said);
  const headsLines =
    work && !hasAmount(work) && said.line.tokens.at(-2) === tokens.at(-1) && closer === 'colon';
  if (fits(tokens, COUNT) && (!work || headsLines)) return roundsFormat(tokens);
  const ladder = fits(tokens, LADDER) && firstOf(tokens, FIGURE);
  if (!ladder?.steps || (workInHand(said) && closer !== 'colon')) return null;
  const counted = fits(tokens, 'inCalories') ? [ladder, firstOf(tokens, 'inCalories')] : [ladder];
  return { type: 'format', format: { ladder: counted }, kept: ladder.endless };
}

function addFormat(token, said, { trails, words = [] }) {
  const inTurn = words.some(({ text }) => /^(alt|rotat)/.test(text));
  said.add('format', { ...token, format: { ...token.format, ...(inTurn && { inTurn }) }, trails });
  if (token.kept) said.add('remark', { tokens: [token] });
}

function isHeading({ tokens, closer, aside }, said) {
  if (aside || fits(tokens, 'exercise') || (workInHand(said) && closer !== 'colon')) return false;
  // "Landmine press: 3 sets" has its amounts beside it.
  if (isAction(tokens.at(-1)) && fits(said.line.tokens, `colon (sets|${WORK}) [^ exercise]* $`))
    return false;
  if (!fits(tokens, FIGURE)) {
    const marked = closer === 'colon' || /^\s*(#|\*\*.*\*\*\s*$)/.test(said.line.typed);
    if (workInHand(said)) return fits(tokens, 'section|bookend');
    return marked || (fits(tokens, 'section|bookend') && !isSentence(tokens));
  }
  // "Conditioning 35 min" gives the length of what follows.
  return (
    fits(tokens, 'section') &&
    allOf(tokens, FIGURE).every(({ type }) => type === 'time') &&
    !fits(tokens, `${SENTENCE}|effort|easy`)
  );
}

/** What is left of a phrase once its formats and rests are out. */
function addContent(phrase, said, { besideFormat }) {
  const { tokens } = phrase;
  if (!fits(tokens, '[^ of for with in at on times]')) return;
  const format = asFormat(phrase, said);
  if (format) {
    const kept = format.kept || fits(tokens, 'section|manner|prose|detail');
    addFormat({ ...format, ...spanOf(tokens), tokens, kept }, said, {
      trails: Boolean(workInHand(said)) && phrase.closer !== 'colon',
    });
  } else if (fits(tokens, '^ resting $') && phrase.opener !== 'tail' && !phrase.aside)
    said.add('rest', { ...spanOf(tokens), tokens });
  else if (!besideFormat && isHeading(phrase, said)) said.add('heading', { tokens });
  else if (
    isSentence(tokens) ||
    (fits(tokens, 'section') && !fits(tokens, `${WORK} .* exercise | exercise .* ${WORK}`))
  )
    addWords(phrase, said);
  else if (besideFormat && !fits(tokens, `exercise|${FIGURE}`)) said.add('remark', { tokens });
  else if (besideFormat && !fits(tokens, `exercise|${WORK}`) && !workInHand(said))
    said.add('work', { parts: [phrase], remarks: [], opener: 'comma' });
  else addWork(phrase, said);
}

function addPhrase(phrase, said) {
  const { tokens } = phrase;
  const work = workInHand(said);
  if (fits(tokens, '(prose|verb) .* format | format .* verb | verb .* rest')) {
    addWords(phrase, said);
    return;
  }
  const [taken, content] = partition(tokens, (token) => is(token, 'format|rest'));
  const named = placeOf(tokens, 'exercise');
  const [leading, trailing] = partition(
    taken,
    (token) => tokens.indexOf(token) < named || (named < 0 && token.format),
  );
  const words = named < 0 ? content : [];
  // A second AMRAP on a line opens the next part.
  const isSecond = ({ format }) =>
    said.statements.some(
      (each) => format.kind && each.format?.kind === format.kind && !each.trails,
    );
  const add = (trails) => (token) =>
    token.format
      ? addFormat(token, said, { trails: trails && !isSecond(token), words })
      : said.add('rest', token);
  leading.forEach(
    add(Boolean(work) && named < 0 && phrase.closer !== 'colon' && !fits(content, WORK)),
  );
  addContent({ ...phrase, tokens: content }, said, {
    besideFormat: taken.some(({ format }) => format),
  });
  trailing.forEach(add(true));
}

/** Takes "Min 1", "Round 2" or "Buy-in" off the front of a phrase. */
function withoutLabel(phrase, said) {
  const [first, ...rest] = phrase.tokens;
  const bookend = firstOf(phrase.tokens, 'bookend');
  if (bookend && !phrase.aside) {
    said.add('heading', { tokens: [bookend] });
    return { ...phrase, tokens: phrase.tokens.filter((token) => token !== bookend) };
  }
  if (phrase.aside && first?.counts && rest.length === 0 && workInHand(said))
    workInHand(said).label = first;
  // "Max dips on odd rounds".
  if (rest.at(-1)?.counts && !phrase.aside) {
    said.add('label', { label: rest.at(-1) });
    return { ...phrase, tokens: phrase.tokens.slice(0, -1) };
  }
  if (!is(first, 'slot|turn|place') || phrase.aside) return phrase;
  said.add('label', { label: first });
  return { ...phrase, tokens: rest };
}

/** "A, then B. Repeat 5 times" repeats both, though not a warm-up before them. */
function withChainRepeated(statements) {
  const place = statements.findIndex(({ type }) => type === 'format');
  const count = statements[place];
  if (!count?.format.rounds) return statements;
  const { line, text } = count;
  const isOutside = (each) =>
    each.type === 'heading' ||
    (isWork(each) &&
      (tokensIn(each).some(isBookend) ||
        (each === statements[0] && isJog(each) && fits(line.tokens, 'stop then'))));
  const [before, after] = [statements.slice(0, place), statements.slice(place + 1)];
  const runsOn =
    count.trails &&
    before.some(({ opener }) => opener === 'into') &&
    !fits(line.tokens, 'then|end');
  const chain = before
    .splice(before.findLastIndex(isOutside) + 1)
    .filter(({ type }) => type !== 'break');
  const next = after.find(({ type }) => ['work', 'break'].includes(type));
  const headsMore = fits(line.tokens, 'colon $') || (isWork(next) && !isOutside(next));
  if (
    !(runsOn || opensSentence(count) || text.startsWith('repeat')) ||
    headsMore ||
    chain.filter(isWork).length < 2
  )
    return statements;
  const end = { type: 'break', opener: 'end', line };
  return [...before, end, { ...count, trails: true }, ...chain, ...after];
}

/** "A + B, 3 rounds" is "3 rounds: A + B". */
function withFormatsFirst(statements) {
  const ordered = [];
  for (const statement of statements) {
    const start = ordered.findLastIndex(({ type }) =>
      ['break', 'heading', 'format'].includes(type),
    );
    ordered.splice(statement.trails ? start + 1 : ordered.length, 0, statement);
  }
  return ordered;
}

export function statementsOf(line) {
  const { tokens } = line;
  const statements = [];
  const said = {
    line,
    statements,
    add: (type, fields) => statements.push({ ...fields, type, line }),
  };
  // Advice runs to the end of the bracket or sentence that it opens, and so does prose. Another
  // version of the workout runs to the end of the line.
  let voice = null;
  for (const written of splitPhrases(tokens)) {
    const { opener, aside } = written;
    if (
      (opener === 'stop' && !voice?.isAlternative) ||
      (voice?.aside && (!aside || opener === 'open')) ||
      (opener === 'colon' && !voice?.advises && !line.text.includes(' = '))
    )
      voice = null;
    if (
      opener === 'into' &&
      statements.at(-1)?.type === 'remark' &&
      isSentence(statements.at(-1).tokens)
    )
      voice ??= {};
    if (['then', 'into', 'end'].includes(opener) && !aside && !voice) said.add('break', { opener });
    const phrase = voice ? written : withoutLabel(written, said);
    if (phrase.tokens.length === 0) continue;

    const advises =
      (fits(phrase.tokens, '^ ((manner|word|section|with|at|in)? advice | or)') ||
        (phrase.closer === 'colon' && fits(phrase.tokens, '^ exercise advice $')) ||
        (statements.length > 0 && fits(phrase.tokens, '^ manner or')) ||
        (phrase.closer === 'colon' && /^(tip|cue|note|strateg)/.test(phrase.tokens.at(-1).text))) &&
      !fits(phrase.tokens, '^ advice .* format');
    const opens = opener === 'open' || opener === 'stop' || !statements.some(isWork);
    if (fits(phrase.tokens, '^ (note|comment)')) addRemark(phrase, said);
    else if (
      fits(phrase.tokens, '^ format $') &&
      phrase.tokens[0].format.capSec &&
      !phrase.tokens[0].format.kind
    )
      addPhrase(phrase, said);
    else if (advises || voice?.advises) addRemark(phrase, said);
    else if (voice && !fits(phrase.tokens, '^ (format (?! tag)|rest)')) addWords(phrase, said);
    else addPhrase(phrase, said);
    const isProse =
      fits(phrase.tokens, '^ ([^ format rest]* (verb|prose .* prose) | every in prose)') ||
      (aside &&
        fits(phrase.tokens, '^ prose | word .* (every|scope|prose)') &&
        !fits(phrase.tokens, 'format|rest'));
    // "30 min run or active recovery: 40 min bike".
    const headsAlternative =
      advises &&
      phrase.closer === 'colon' &&
      (opener === 'tail' || /^(goal|score)$/.test(phrase.tokens[0].text));
    const isOver = phrase.tokens[0].text === 'wearing' && phrase.closer === 'comma';
    if (!isOver && ((opens && isProse) || ((opens || aside) && advises) || headsAlternative))
      voice ??= { advises, aside, isAlternative: fits(phrase.tokens, '^ or') };
  }
  // The "then" of a sentence ends no list.
  const isCue =
    statements[0]?.type !== 'break' &&
    statements.at(-1)?.type !== 'break' &&
    !tokens.some(isFigure) &&
    fits(tokens, 'prose|verb');
  return withFormatsFirst(
    withChainRepeated(statements.filter(({ type }) => !isCue || type !== 'break')),
  );
}
