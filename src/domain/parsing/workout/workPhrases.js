// Whether a phrase begins an exercise, says more about the one before it, or is only words.
// `said` holds the statements of its line so far.
import { isFigure, isForAll, mayEndAlternative, mentions, prescribes, qualifies } from './prose.js';
import { allOf, FIGURE, firstOf, fits, spanOf, WORK } from './shapes.js';
import { hasAmount, isBookend, isNamed, isPreparation, isWork, tokensIn } from './works.js';

const FEWEST_WORDED_REPS = 4;
const QUALITY = 'effort|easy|raceLoad|max|inCalories|heartRate|tag|scope';

/** The exercise that a phrase may say more about. */
export function workInHand({ statements }) {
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

export function addRemark(phrase, said) {
  const work =
    phrase.opener !== 'stop' && said.statements.at(-1)?.type !== 'remark' && workInHand(said);
  if (work) work.remarks.push(spanOf(phrase.tokens));
  else said.add('remark', { tokens: phrase.tokens, opener: phrase.opener });
}

const isRemarkWithFigure = (statement) =>
  statement?.type === 'remark' && statement.tokens.some(isFigure);

export function addWords(phrase, said) {
  const work = workInHand(said);
  const afterFigures = work
    ? hasAmount(work)
    : said.statements.some((each) => each.sec || isRemarkWithFigure(each));
  if (
    work &&
    phrase.opener !== 'stop' &&
    qualifies(phrase.tokens) &&
    !fits(phrase.tokens, 'exercise')
  )
    work.parts.push(phrase);
  else if (!work && isForAll(phrase.tokens))
    beginWork({ ...phrase, tokens: allOf(phrase.tokens, 'raceLoad|effort|percent') }, said);
  else if (prescribes(phrase, { besideWork: Boolean(work), afterFigures }))
    said.add('doubt', { tokens: phrase.tokens, opener: phrase.opener });
  else addRemark(phrase, said);
}

/** Whether "3km tempo" after "2km easy" is another piece of work, and not more about the first. */
function isNextPiece({ tokens, opener, aside }, work) {
  const isWhole =
    hasAmount(work) ||
    (opener !== 'dash' && work.parts.length > 1 && tokensIn(work).some(isBookend));
  if (opener === 'tail' || !isWhole) return false;
  if (aside)
    return fits(tokens, '^ time easy $') && fits(tokensIn(work), 'distance .* (pace|effort|at)');
  if (opener === 'colon')
    return (
      fits(tokens, '^ (distance|time) at? (easy|effort|manner)') &&
      fits(tokensIn(work), tokens[0].type)
    );
  if (opener === 'dot')
    return (
      fits(tokens, 'distance') && fits(work.parts[0].tokens, `^ ${WORK} .* (exercise|word|effort)`)
    );
  if (!fits(tokens, 'distance|time'))
    return opener === 'plus' && fits(tokens, '^ reps') && fits(tokensIn(work), 'distance');
  if (['plus', 'stop', 'with'].includes(opener)) return true;
  const before = tokensIn(work);
  if (!fits(before, 'distance|time'))
    return (
      fits(tokens, '^ (distance|time) at? (easy|effort|manner)') &&
      !(tokens[0].sec < 120) &&
      !(tokens[0].distanceM < 200)
    );
  const length = firstOf(tokens, 'distance|time');
  if (fits(tokens, 'rpe|pace') && fits(before, length.type) && !fits(before, 'rpe|pace'))
    return true;
  if (fits(tokens, `^ ${length.type} at`) && fits(before, `${length.type} at`)) return true;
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
  // "10 min warm-up (row or bike)".
  const namesMachine =
    aside && isPreparation(work) && /^(row|ski|bike|jog|run)/.test(tokens[0].text);
  if ((!isNamed(work) || namesMachine) && !counted && !isApart && !repeatsLoad) {
    const mayName = !aside && !fits(tokensIn(work), 'pace|effort|easy|rpe');
    if (known || mayName) return work.parts.push(phrase);
  }
  if (!known && !counted && aside && fits(tokens, '^ word (effort|raceLoad) $'))
    return work.parts.push(phrase);
  if (!known && counted && !hasAmount(work) && !isApart) return work.parts.push(phrase);
  const recovers =
    fits(tokens, '^ (time|distance) easy? exercise easy? scope? $') &&
    /^(jog|walk|rec|float)/.test(firstOf(tokens, 'exercise').text);
  const isListed =
    (known && (counted || !['dash', 'tail'].includes(opener) || !hasAmount(work))) ||
    (counted && (tokens.some(isFigure) || fits(tokens, '^ max'))) ||
    (opener === 'plus' && !hasAmount(work));
  return (
    aside
      ? recovers || (fits(tokens, `^ ${WORK} exercise scope $`) && fits(tokensIn(work), 'times'))
      : isListed
  )
    ? beginWork(phrase, said)
    : addWords(phrase, said);
}

export function addWork(phrase, said) {
  const { tokens, aside, opener } = phrase;
  const work = workInHand(said);
  const known = allOf(tokens, 'exercise').some(
    ({ loose }) => !loose || !work || !isNamed(work) || fits(tokens, WORK),
  );
  const figured = fits(tokens, `${FIGURE}|max`);

  if (isForAll(tokens) && said.statements.filter(isWork).length > 1)
    return beginWork({ ...phrase, tokens: allOf(tokens, 'raceLoad|effort|percent') }, said);
  const goesOnInWords =
    !figured &&
    ['comma', 'plus'].includes(opener) &&
    ['remark', 'doubt'].includes(said.statements.at(-1)?.type) &&
    said.statements.some((each) => each.opener === 'stop');
  if (goesOnInWords || mayEndAlternative(phrase)) return addWords(phrase, said);
  if (
    mentions(phrase, {
      afterProse: said.statements.some((each) => each.opener === 'stop' && !isWork(each)),
    })
  )
    return addWords(phrase, said);
  if (!work) {
    const explains = isRemarkWithFigure(said.statements.at(-1)) && !fits(tokens, WORK);
    const isRemark =
      aside && (!tokens.some(isFigure) || (!known && (explains || fits(tokens, 'word'))));
    // "One works" and "three-quarter" count nothing.
    const isPronoun =
      fits(tokens, '^ number (?! times)') &&
      !isFigure(tokens[0]) &&
      tokens[0].count < FEWEST_WORDED_REPS;
    const mayBeWork =
      known ||
      fits(tokens, '^ field .* (effort|easy) | ^ at (effort|raceLoad) $') ||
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
