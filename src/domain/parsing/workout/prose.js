// Whether words that were not read as work ask for some, or are only a remark.
import { allOf, FIGURE, fits, is, spanOf, typedOf, WORK } from './shapes.js';

export const SENTENCE =
  'prose|verb|to|or|advice|vague|resting|working|every|repeat|cap|clock|more|result|same';

// These ask for work though they hold no number.
export const PRESCRIBES =
  /\b(repeat|reverse order|in reverse|back (down|up) the|(way|work) back (down|up)|(work|build)( up)? to(?! (your )?work))\b/;
export const LEFT_OPEN =
  /^(your|any|1|choose|pick) |choice|weakest|^(workout |hyrox )?(station|movement)$/;
const PARTLY = /\b(first|last|final|next|more|less|than|if|build\w*|progress\w*|wom[ae]n|men)\b/;
// Whatever figures these stand beside are advice, or say how the work is shared out.
export const ADVISES =
  /\b(should|can|could|may|would|try|if|switch\w*|swap\w*|splits?|drink|gels?|fuel|remainder|rest until|weeks?|working time|per (person|partner|athlete)|\d (works|rests|working|resting))\b/;
export const ADDS =
  /\b(add\w*|includ\w*|extra|\d more|finish(?! (the )?(last|final))|repeat|then|until|again|^every|stop\w*|(de|in)creas(?!.*(pace|speed|weight|load|effort)).* (round|set|minute))\b/;
const AMOUNT_OF_EXERCISE = `(?<! prose) ${WORK} (of|on|manner|easy|effort|tag|inCalories)* exercise | exercise (for|times)? ${WORK}`;
const AMOUNT_OF_ANYTHING = `^ manner* ${FIGURE} | of time $ | (?<! prose|every) ${WORK} (of|manner|easy|section)* (word|vague) | vague number | sets | repeats | for (time|distance)`;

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

/** "All stations at race weight" is about the whole list. */
export const isForAll = (tokens) =>
  /^(all|use)$/.test(tokens[0].text) &&
  fits(tokens, '^ . vague? at? word? (raceLoad|effort|percent) $');

/** Whether a sentence's only figure is a load, pace or effort for the work beside it. */
export function qualifies(tokens) {
  const [figure, second] = tokens.filter(isFigure);
  const isPlain = is(figure, 'pace|rpe') || fits(tokens, '(^|at) load');
  return isPlain && !second && !fits(tokens, 'or|advice .') && !PARTLY.test(spanOf(tokens).text);
}

/** "Jump forward and repeat" is about one rep. */
const endsACue = ({ tokens: [first], opener }) =>
  first.type === 'repeat' &&
  (/(other|opposite) (side|leg|arm)/.test(first.line.text) ||
    (opener !== 'line' &&
      !first.line.tokens.some(isFigure) &&
      allOf(first.line.tokens, 'word').length > 2));

/** Most figures in a sentence say how to do the work. These would change how much there is. */
function figuresPrescribe({ tokens, aside, opener }, { afterFigures }) {
  const { text } = spanOf(tokens);
  const isInside = /^includ/.test(text) && fits(tokens[0].line.tokens, '^ [^ stop]* time .* stop');
  if (isInside && !fits(tokens, 'exercise')) return false;
  if (aside && afterFigures && fits(tokens, '^ pace')) return false;
  if (ADVISES.test(text) && !fits(tokens, `^ (${AMOUNT_OF_EXERCISE} | repeat)`)) return false;
  if (
    ADDS.test(text) ||
    fits(
      tokens,
      `rest | ^ resting time | ${WORK} (resting|working (?! prose|in)) | format (?! tag) | number times | times number`,
    )
  )
    return true;
  // "Hill run x (20 squats)" joins the two.
  const before = tokens[0].line.tokens.filter(({ end }) => end <= tokens[0].start);
  if (fits(before, '(exercise|word) times open $')) return fits(tokens, AMOUNT_OF_EXERCISE);
  if (aside && (afterFigures || fits(tokens, '^ vague number $')))
    return fits(
      tokens,
      ['comma', 'plus'].includes(opener) ? AMOUNT_OF_EXERCISE : 'exercise .* (scope|prose)',
    );
  const opensLine = opener === 'line' || fits(before, '^ (slot|turn|place) . $');
  if (opensLine && fits(tokens, '^ (manner|max|tag)* exercise')) return true;
  return (
    fits(tokens, AMOUNT_OF_EXERCISE) || (!fits(tokens, 'verb') && fits(tokens, AMOUNT_OF_ANYTHING))
  );
}

export function prescribes(phrase, { besideWork, afterFigures }) {
  const { tokens, aside } = phrase;
  if (leavesOpen(phrase, { besideWork })) return true;
  if (tokens.some(isFigure)) return figuresPrescribe(phrase, { afterFigures });
  if (endsACue(phrase)) return false;
  return (
    (!aside && !besideWork && !fits(tokens, 'verb') && PRESCRIBES.test(spanOf(tokens).text)) ||
    fits(tokens, 'number exercise | ^ repeat | same')
  );
}
