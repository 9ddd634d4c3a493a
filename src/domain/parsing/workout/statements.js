// What each phrase of a line says. A statement has its `line` and one of these types:
//   work     one exercise: its `parts`, which are phrases, and the `remarks` for its note
//   format   how a list is done             rest   a rest, with no `sec` for an EMOM's empty interval
//   break    "then", which may end a list   label  "Min 1" or "Round 2"
//   heading  ends a list, and is a note     remark a note
//   doubt    may be work, and is not read
import partition from 'lodash/partition.js';
import { roundsFormat } from './formatRules.js';
import { splitPhrases } from './phrases.js';
import {
  isFigure,
  isForAll,
  isSentence,
  mentions,
  prescribes,
  qualifies,
  SENTENCE,
} from './prose.js';
import { allOf, FIGURE, firstOf, fits, is, placeOf, spanOf, WORK } from './shapes.js';
import { hasAmount, isBookend, isNamed, isWork, tokensIn } from './works.js';

const COUNT =
  '^ (section|manner)* (for? sets | number times | times number | repeats) (of|tag|manner)* $';
const LADDER =
  '^ manner* (number|reps|calories|distance|time) (of|tag|manner|inCalories|prose|vague)* $';
const FEWEST_WORDED_REPS = 4;
const QUALITY = 'effort|easy|raceLoad|max|inCalories|heartRate|tag|scope';

/** The exercise that a phrase may say more about. */
function workInHand({ statements }) {
  const last = statements.findLast(
    ({ type, trails, opener }) =>
      ['work', 'break', 'label', 'heading'].includes(type) ||
      (type === 'format' && !trails) ||
      opener === 'stop',
  );
  return isWork(last) ? last : null;
}

const beginWork = (phrase, said, fields) =>
  said.add('work', { opener: phrase.opener, parts: [phrase], remarks: [], ...fields });

function addRemark(phrase, said) {
  const work =
    phrase.opener !== 'stop' && said.statements.at(-1)?.type !== 'remark' && workInHand(said);
  if (work) work.remarks.push(spanOf(phrase.tokens));
  else said.add('remark', { tokens: phrase.tokens, opener: phrase.opener });
}

function addWords(phrase, said) {
  const work = workInHand(said);
  if (
    work &&
    phrase.opener !== 'stop' &&
    qualifies(phrase.tokens) &&
    !fits(phrase.tokens, 'exercise')
  )
    work.parts.push(phrase);
  else if (!work && isForAll(phrase.tokens))
    beginWork({ ...phrase, tokens: allOf(phrase.tokens, 'raceLoad|effort') }, said);
  else if (prescribes(phrase, { besideWork: Boolean(work) }))
    said.add('doubt', { tokens: phrase.tokens, opener: phrase.opener });
  else addRemark(phrase, said);
}

/** Whether "3km tempo" after "2km easy" is another piece of work, and not more about the first. */
function isNextPiece({ tokens, opener, aside }, work) {
  const isWhole =
    hasAmount(work) ||
    (opener !== 'dash' && work.parts.length > 1 && tokensIn(work).some(isBookend));
  if (aside || ['colon', 'tail'].includes(opener) || !isWhole) return false;
  if (opener === 'dot')
    return (
      fits(tokens, 'distance') && fits(work.parts[0].tokens, `^ ${WORK} .* (exercise|word|effort)`)
    );
  if (!fits(tokens, 'distance|time')) return false;
  if (['plus', 'stop', 'with'].includes(opener)) return true;
  const before = tokensIn(work);
  if (!fits(before, 'distance|time')) return false;
  const length = firstOf(tokens, 'distance|time');
  return fits(tokens, 'times|effort|easy|manner')
    ? !length.twoPart || fits(tokens, 'easy')
    : !isNamed(work) && length.type === 'distance';
}

/** A phrase with a name in it, or words that may be one, after other `work` on its line. */
function addNamed(phrase, said, { work, known }) {
  const { tokens, aside, opener } = phrase;
  const counted = fits(tokens, WORK);
  const isApart = ['stop', 'plus'].includes(opener);
  const repeatsLoad = fits(tokens, 'load') && fits(tokensIn(work), 'load');
  if (!isNamed(work) && !counted && !isApart && !repeatsLoad) {
    const mayName = !aside && !fits(tokensIn(work), 'pace|effort|easy|rpe');
    if (known || mayName) return work.parts.push(phrase);
  }
  if (!known && counted && !hasAmount(work) && !isApart) return work.parts.push(phrase);
  const recovers =
    fits(tokens, '^ (time|distance) easy? exercise easy? scope? $') &&
    /^(jog|walk|rec)/.test(firstOf(tokens, 'exercise').text);
  const isListed =
    (known && (counted || !['dash', 'tail'].includes(opener) || !hasAmount(work))) ||
    (counted && (tokens.some(isFigure) || fits(tokens, '^ max'))) ||
    (opener === 'plus' && !hasAmount(work));
  return (aside ? recovers : isListed) ? beginWork(phrase, said) : addWords(phrase, said);
}

function addWork(phrase, said) {
  const { tokens, aside, opener } = phrase;
  const work = workInHand(said);
  const known = allOf(tokens, 'exercise').some(
    ({ loose }) => !loose || !work || fits(tokens, WORK),
  );
  const figured = fits(tokens, `${FIGURE}|max`);

  if (
    mentions(phrase, {
      afterProse: said.statements.some((each) => each.opener === 'stop' && !isWork(each)),
    })
  )
    return addWords(phrase, said);
  if (!work) {
    const isRemark =
      aside && (known ? !tokens.some(isFigure) : fits(tokens, 'word') || !tokens.some(isFigure));
    // "One works" and "three-quarter" count nothing.
    const isPronoun =
      fits(tokens, '^ number (?! times)') &&
      !isFigure(tokens[0]) &&
      tokens[0].count < FEWEST_WORDED_REPS;
    const mayBeWork =
      known ||
      fits(tokens, '^ field .* (effort|easy)') ||
      (figured && !isPronoun) ||
      fits(tokens, '^ (manner|tag)* word+ $');
    return mayBeWork && !isRemark ? beginWork(phrase, said) : addWords(phrase, said);
  }
  if (tokens.length === 1 && isBookend(tokens[0]) && !['plus', 'stop'].includes(opener)) {
    const isOwn = opener === 'comma' && fits(tokensIn(work), 'times|effort|pace');
    return isOwn ? beginWork(phrase, said) : work.parts.push(phrase);
  }
  if (known || fits(tokens, 'word')) return addNamed(phrase, said, { work, known });
  if (isNextPiece(phrase, work)) return beginWork(phrase, said, { follows: work });
  const saysMore = figured || (fits(tokens, QUALITY) && opener !== 'stop');
  return saysMore ? work.parts.push(phrase) : addRemark(phrase, said);
}

/** A phrase that is only a count or a ladder heads a list, unless it is one exercise's. */
function asFormat({ tokens, closer }, said) {
  const works = said.statements.filter(isWork).length;
  if (fits(tokens, COUNT) && (works !== 1 || !workInHand(said))) return roundsFormat(tokens);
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
    const kept = format.kept || fits(tokens, 'section|manner|prose');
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
  const add = (trails) => (token) =>
    token.format ? addFormat(token, said, { trails, words }) : said.add('rest', token);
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
  if (!is(first, 'slot|turn|place') || phrase.aside) return phrase;
  said.add('label', { label: first });
  return { ...phrase, tokens: rest };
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

export function statementsOf(line, tokens) {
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
      (opener === 'colon' && !voice?.advises)
    )
      voice = null;
    if (['then', 'into', 'end'].includes(opener) && !aside && !voice) said.add('break', { opener });
    const phrase = voice ? written : withoutLabel(written, said);
    if (phrase.tokens.length === 0) continue;

    const advises =
      fits(phrase.tokens, '^ ((manner|word|section|with|at|in)? advice | manner? or)') &&
      !fits(phrase.tokens, '^ advice .* format');
    const opens = opener === 'open' || opener === 'stop' || !statements.some(isWork);
    if (fits(phrase.tokens, '^ note')) addRemark(phrase, said);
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
    if (opens && (advises || isProse))
      voice ??= { advises, aside, isAlternative: fits(phrase.tokens, '^ or') };
  }
  // The "then" of a sentence ends no list.
  const isCue =
    statements[0]?.type !== 'break' &&
    statements.at(-1)?.type !== 'break' &&
    !tokens.some(isFigure) &&
    fits(tokens, 'prose|verb');
  return withFormatsFirst(statements.filter(({ type }) => !isCue || type !== 'break'));
}
