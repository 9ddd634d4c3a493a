// Whether words that were not read as work ask for some, or are only a remark.
import { allOf, FIGURE, fits, is, spanOf, typedOf, WORK } from './shapes.js';

export const SENTENCE =
  'prose|verb|to|or|advice|vague|resting|working|every|repeat|cap|clock|more|result';

// These ask for work though they hold no number.
const PRESCRIBES = /\b(repeat|reverse order|in reverse|back (down|up) the|(work|build)( up)? to)\b/;
const LEFT_OPEN =
  /^(your|any|1|choose|pick) |choice|weakest|^(workout |hyrox )?(station|movement)$/;
// A figure beside these says how to do the work, unless it adds to it.
const MANNER =
  /\b(paces?|pacing|faster|fastest|slower|harder|effort|controlled|switch\w*|alternate|swap\w*|splits?|breath\w*|drink|gels?|fuel|unbroken|should|pause|^under|^(first|middle|last|final) .* (at|@ rpe|easy|hard)|^like)\b/;
const PARTLY = /\b(first|last|final|next|more|less|than|if|build\w*|progress\w*|wom[ae]n|men)\b/;
const SHARED = /\bper (person|partner|athlete)\b|\b\d (works|rests|working|resting)\b/;
const ADDS = /\b(add\w*|includ\w*|extra|finish|repeat|then|until)\b/;

/** The "one" of "one works while one rests" is not a figure. */
export const isFigure = (token) =>
  is(token, `${FIGURE}|rest|format`) &&
  (/\d/.test(typedOf(token)) || (/^\d/.test(token.text) && token.type !== 'number'));

export const isSentence = (tokens) => fits(tokens, SENTENCE) || allOf(tokens, 'word').length > 4;

/** Whether unknown words are part of a sentence, and not the name of a new exercise. */
export function mentions({ tokens, opener, closer }, { afterProse }) {
  if (!fits(tokens, 'word') || fits(tokens, `times|sets | ^ ${WORK}`)) return false;
  const runsOn =
    closer === 'tail' && fits(tokens, '^ word') && (!fits(tokens, 'exercise') || opener === 'stop');
  return (
    runsOn ||
    fits(tokens, '^ [^ word exercise]+ (on|with|in) manner* word') ||
    (!fits(tokens, `(?! max) ${WORK}`) && (opener === 'stop' || afterProse))
  );
}

/** In "sled push or 1 min wall sit + 10 squats" the squats may go with the wall sit alone. */
export function mayEndAlternative({ tokens: [first], opener, aside }) {
  const before = first.line.tokens.filter(({ end }) => end <= first.start);
  const shape = `exercise .* or ${WORK} [^ close stop comma or]* exercise plus $`;
  return opener === 'plus' && !aside && fits(before, shape);
}

/** "Your weakest station" leaves the exercise to the athlete. */
function leavesOpen({ tokens, opener }, { besideWork }) {
  if (!fits(tokens, 'vague') || tokens[0].line.headsTable || fits(tokens, 'verb|resting'))
    return false;
  if (['plus', 'into'].includes(opener)) return besideWork;
  return LEFT_OPEN.test(spanOf(tokens).text) && !besideWork;
}

function saysHow(tokens) {
  const { text } = spanOf(tokens);
  const holdsWork =
    fits(tokens, `rest|times|(?<! prose|every) ${WORK} manner* exercise`) ||
    tokens.some(({ format }) => format && !format.intervalSec);
  const isShare = SHARED.test(text);
  return (
    (isShare || (MANNER.test(text) && !fits(tokens, `^ ${FIGURE}`))) &&
    !ADDS.test(text) &&
    !holdsWork
  );
}

/** "All stations at race weight" is about the whole list. */
export const isForAll = (tokens) =>
  tokens[0].kind === 'all' && fits(tokens, '^ . vague at word? (raceLoad|effort) $');

/** Whether a sentence's only figure is a load, pace or effort for the work beside it. */
export function qualifies(tokens) {
  const [figure, second] = tokens.filter(isFigure);
  const isPlain = is(figure, 'pace|rpe') || (figure === tokens[0] && is(figure, 'load'));
  return isPlain && !second && !fits(tokens, 'or|advice') && !PARTLY.test(spanOf(tokens).text);
}

/** "Jump forward and repeat" is about one rep. */
const endsACue = ({ tokens: [first], opener }) =>
  first.type === 'repeat' &&
  (/(other|opposite) (side|leg|arm)/.test(first.line.text) ||
    (opener !== 'line' &&
      !first.line.tokens.some(isFigure) &&
      allOf(first.line.tokens, 'word').length > 2));

/** "(down from 2 min)" and "only 1 rower can be used" count nothing that is to be done. */
function comments({ tokens, aside }, { afterFigures }) {
  if (
    fits(tokens, 'exercise|vague|rest|resting|format|times|sets|load|every') ||
    ADDS.test(spanOf(tokens).text)
  )
    return false;
  if (aside)
    return (
      afterFigures && fits(tokens, `^ (?! ${FIGURE}) .* (prose|verb|word)`) && !fits(tokens, 'reps')
    );
  return (
    fits(tokens, 'verb') &&
    tokens
      .filter(isFigure)
      .every(({ type, pair, steps }) => type === 'number' && !pair && !steps) &&
    !fits(tokens, 'number manner* word')
  );
}

export function prescribes(phrase, { besideWork, afterFigures }) {
  const { tokens, aside } = phrase;
  if (tokens.some(isFigure)) return !saysHow(tokens) && !comments(phrase, { afterFigures });
  if (endsACue(phrase)) return false;
  return (
    (!aside && !besideWork && PRESCRIBES.test(spanOf(tokens).text)) ||
    fits(tokens, 'number exercise | ^ repeat') ||
    /\b(equal|same) ?dist/.test(spanOf(tokens).text) ||
    leavesOpen(phrase, { besideWork })
  );
}
