// Sentences that talk about the workout and ask for nothing more. Each becomes one `comment` token.
import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import { ADDS, ADVISES, isFigure, PRESCRIBES } from './prose.js';
import { isSingle, sizeOf } from './series.js';
import { allOf, firstOf, fits, fuse, is, spanOf, typedOf, WORK } from './shapes.js';
import { isSmallTalk, isWorkLike } from './talk.js';

const SENTENCE = '[^ stop]+ stop?';
// Repeats of a distance are runs, though nothing names them.
const NAMED = 'exercise | number times distance';
const NEW_AMOUNT = `(?<! prose) (?! max) ${WORK}`;
const ASKS = `${NEW_AMOUNT} (of|on|manner|easy|effort|tag|inCalories|particle)* (exercise|word|section|vague) | ^ ${WORK} | exercise [^ prose verb to advice]* (?! max) ${WORK} | (?<! prose) (distance|time) (at|manner|easy|prose)
  | ^ (then|into|end|slot|turn|place|max) | max (?! time) | colon $ | repeat|same|rest|times|sets|repeats|every|scope|load|pace|rpe|effort|raceLoad|vague|note|unclear|or`;
const ANOTHER_DAY =
  /^\W*(week \d+:|(next|last) (week|time)|scale\b)|\b((each|every|per|\d times|next few|in) (\d )?weeks?|in week \d)\b/;

// A forfeit may never be done, and what follows "No sled?" is for others.
const FORFEIT =
  /^[^(]*\b((each|every|any|per) ?(time (you|the)|break|drop(?! ?set)|miss|no.rep)|whenever|penalty|forfeit)/;
const ASIDE =
  /^\W*(how long\?|thats .* total|(no|dont have|cant)\b[^.?]*\?|(rotate|switch) between[^\d:]*$)/;
const STARTS = /\b(start|begin|first|warm|buy|before|after|between|open|kick)/;
const HEDGES =
  /^(if|can|could|may|would|not|dont|first|last|final|next|weeks?|more|after|until|switch|once|when|increase)$/;

/** What a token says of the work, so that another can be seen to say it again. */
const factsOf = ({ format, exerciseId, ...token }) =>
  format
    ? Object.entries(format).map(
        ([field, value]) => (field.endsWith('Sec') ? 'time' : field) + value,
      )
    : [exerciseId ?? `${token.sec ? 'time' : token.type}${sizeOf(token)}`];

/** Under the work, a sentence that is not for another day has to show that it asks for more. */
function isFootnote(sentence, { isSaid, repeats }) {
  const { text } = spanOf(sentence);
  if (ANOTHER_DAY.test(text)) return repeats || !fits(sentence, 'format');
  const isRestated = (token) =>
    isSaid(token) && (!token.format || /\b(all|the|these|your) \d/.test(token.line.text));
  return (
    fits(sentence, `prose|verb|advice|to|detail | exercise (manner|easy|tag|at|on) | ^ open`) &&
    !fits(sentence, ASKS) &&
    !sentence.some(({ fillsTime }) => fillsTime) &&
    !ADDS.test(text) &&
    !PRESCRIBES.test(text) &&
    allOf(sentence, 'exercise|format').every(isRestated)
  );
}

function isCommentary(sentence, { known, isBefore, isAfter, isApart }) {
  if (
    isWorkLike(sentence) ||
    fits(sentence, 'colon $ | note | same | ^ (then|into|end|slot|turn|place)')
  )
    return false;
  const isKnown = (token) => factsOf(token).every((fact) => known.has(fact));
  const typed = typedOf(spanOf(sentence)).toLowerCase();
  const figures = sentence.filter((token) => isFigure(token) || is(token, 'format'));
  const hasVerb = fits(sentence, '^ [^ colon dash open comma]* verb');
  const introduces =
    isBefore &&
    !STARTS.test(sentence[0].line.text) &&
    !fits(sentence, 'format|rest|scope|repeat|repeats|every|load|vague|tag') &&
    allOf(sentence, 'exercise').every((name) => isKnown(name) || name.exerciseId === 'race');
  if (introduces && fits(sentence, 'exercise')) return true;
  if (figures.length === 0) {
    const name =
      !hasVerb && firstOf(sentence, '(?<= ^ (manner|tag|max|inCalories)* word?) exercise');
    const mayAsk = PRESCRIBES.test(typed) || fits(sentence, 'vague|effort|raceLoad');
    return (
      (isAfter || fits(sentence, 'exercise')) &&
      (hasVerb || isApart || !mayAsk) &&
      !fits(sentence, 'repeat') &&
      (!name || (isApart && fits(sentence, 'stop $')) || (isAfter && isKnown(name)))
    );
  }
  const mayAdd = /another|each round/.test(typed) || fits(sentence, `${WORK} .* scope`);
  const namesWork = fits(sentence, `${WORK} .* (exercise|vague) | exercise .* ${WORK} | times`);
  const isAdvice =
    isAfter && (hasVerb || /\bif\b/.test(typed)) && !namesWork && ADVISES.test(typed);
  return (
    !ADDS.test(typed.replace('until', '')) &&
    (!mayAdd || hasVerb) &&
    figures.every((token) => isKnown(token) || (isAdvice && !is(token, 'format|rest|load'))) &&
    (!namesWork || hasVerb || isApart || /\b(the|each|every|your) \d/.test(sentence[0].line.text))
  );
}

/** The formats and rests of "For this one you will do 5 rounds of:", without the words around them. */
function headerIn(sentence, { fields }) {
  const said = allOf(sentence, 'format|rest');
  const [time, other] = sentence.filter((token) => isFigure(token) && !said.includes(token));
  const keys = said.flatMap(({ format = {} }) => Object.keys(format));
  const isLength = is(time, 'time') && isSingle(time) && keys.every((key) => key === 'kind');
  const isHeader =
    fits(
      sentence,
      '(prose|verb|to) .* (format|clock) | clock prose | time .* word .* format | prose for time colon $',
    ) &&
    !fits(
      sentence,
      fields.size > 0 ? 'exercise|advice|or|max|turn' : 'exercise|. advice|or|max|turn',
    ) &&
    !sentence.some(({ text }) => HEDGES.test(text)) &&
    (time ? isLength && !other : keys.length > 0) &&
    (fits(sentence, 'colon $') || !keys.some((key) => fields.has(key)));
  const length = time && {
    ...time,
    type: 'format',
    format: {
      lengthSec: Math.round(time.sec),
      ...(fits(sentence, 'for time colon $') && !fits(sentence, 'clock') && { goesRound: true }),
    },
  };
  return isHeader && compact([...said, length]).map((token) => ({ ...token, kept: false }));
}

/** The mark between some work and its forfeit. */
function forfeitPlace(sentence) {
  const isForfeit = (tokens) => FORFEIT.test(spanOf(tokens).text);
  return sentence.findLastIndex((token, place) => {
    if (!is(token, 'comma|with|dash|plus')) return false;
    const [work, forfeit] = [sentence.slice(0, place), sentence.slice(place)];
    return (
      fits(work, 'exercise') &&
      fits(forfeit, '^ [^ close]* (exercise|rest)') &&
      isForfeit(forfeit) &&
      !isForfeit(work)
    );
  });
}

export function markCommentary(lines) {
  const workIn = lines.map(({ tokens }) =>
    fuse(tokens, [SENTENCE, (run) => (isWorkLike(run) ? null : [])]),
  );
  const work = workIn.flat();
  if (!fits(work, `${WORK}|format`) || !workIn.some((tokens) => fits(tokens, NAMED))) return;
  const isCounted = !work.some(({ format }) => format?.workSec || format?.amount);
  const known = new Set(work.flatMap(factsOf));
  const linesOf = groupBy(
    work.flatMap((token) => factsOf(token).map((fact) => ({ fact, line: token.line }))),
    'fact',
  );
  const first = workIn.findIndex((tokens) =>
    fits(tokens, `format | ${WORK} .* exercise | exercise .* ${WORK}`),
  );
  const last = workIn.findLastIndex((tokens) => fits(tokens, NAMED));
  const end = workIn.findLastIndex(
    (tokens) =>
      fits(tokens, `${WORK} .* (exercise|word) | (exercise|word) .* ${WORK}`) &&
      !fits(tokens, '^ (prose|advice)'),
  );
  lines.forEach((line, index) => {
    const fields = new Set(
      work.flatMap((token) => (token.line === line ? [] : Object.keys(token.format ?? {}))),
    );
    const isSaid = (token) =>
      factsOf(token).every((fact) => linesOf[fact]?.some((other) => other.line !== line));
    // "Row four 500 meter pieces" says the line above it again.
    const isSized = (token) => lines[0].tokens.some((other) => sizeOf(other) === sizeOf(token));
    const context = {
      known,
      fields,
      isBefore: index < first && fits(workIn[first], 'format'),
      isAfter: index > last,
      isApart: lines.slice(last + 1, index + 1).some(({ gap }) => gap > lines[last].gap),
    };
    // All of "Stimulus: …" under the work is advice.
    const isAdvice =
      index > first && fits(line.tokens, '^ word? advice colon [^ format rest colon]* $');
    let isAnswer = false;
    function mark(run) {
      const span = spanOf(run);
      const cut = forfeitPlace(run);
      if (cut > 0) {
        const { type } = run[cut];
        return [
          ...run.slice(0, cut),
          { ...run[cut], type: 'comma' },
          ...mark(run.slice(type === 'link' ? cut : cut + 1)),
        ];
      }
      const isAside =
        isAnswer ||
        (isCounted &&
          end >= 0 &&
          index > end &&
          isFootnote(run, { isSaid, repeats: fits(workIn.slice(0, end).flat(), 'format') })) ||
        (isAdvice && run[0] !== line.tokens[0]) ||
        (isCounted &&
          end >= 0 &&
          index !== first &&
          isSmallTalk(run, { fields, isOutside: index < first || index > end })) ||
        (index > 0 &&
          /\bpieces\b/.test(line.text) &&
          line.tokens.filter(isFigure).every(isSized)) ||
        FORFEIT.test(span.text) ||
        ASIDE.test(span.text);
      isAnswer = isAside && span.text.endsWith('?');
      const header = isAside || isCommentary(run, context) ? [] : headerIn(run, context);
      const stop = { ...spanOf(run.slice(-1)), type: 'stop' };
      return header ? [{ ...span, type: 'comment' }, stop, ...header, stop] : null;
    }
    line.tokens = fuse(line.tokens, [SENTENCE, mark]);
  });
}
