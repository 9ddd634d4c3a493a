// Whether a sentence is written as work, or as talk.
import { isAction, namesMovement } from './movements.js';
import { ADDS, isFigure, LEFT_OPEN, PRESCRIBES } from './prose.js';
import { allOf, fits, is, spanOf, WORK } from './shapes.js';

const WORDS = 'word|prose|verb|advice|to|vague|section|particle';
const AMOUNT = `(?! max) (${WORK}|sets|laps)`;
const NAME = '(manner|tag|word|effort|easy|max|inCalories|particle)* (exercise|word)';
const OPENING = '(^|colon) (then|into|end|slot|turn|place|plus|dash)* (manner|effort|easy)*';
const WORK_FIRST = `${OPENING} (${WORK}|sets|format|rest| ${NAME} (open [^ close]* close)? [^ prose verb open scope]* (${AMOUNT} (?! exercise)|format))`;

const TELLS = /\b(i|me|my|we|he|she|his|her|they|took|says|said)\b/;
const NAMES_WORK = `${WORK} (of|on|manner|easy|effort|tag|inCalories|word|times)* exercise | exercise (for|times|colon|dash|of)? ${WORK}`;
const MAY_CHANGE_WORK = `repeat|same|rest|times|sets|repeats|laps|load|raceLoad|pace|rpe|effort|format|clock|cap|working|resting|colon $
  | ${WORK} .* (vague|scope) | (vague|scope) .* ${WORK} | every (number|time|distance) | ^ (then|into|end|slot|turn|place|max|${WORK})`;

const isTalk = (tokens) =>
  allOf(tokens, WORDS).length > (fits(tokens, 'verb') ? 0 : fits(tokens, 'prose|advice') ? 2 : 4) ||
  fits(tokens, `^ (prose|advice) [^ colon]* for exercise`);

/** A line of work comes to its point, where "400m runs should feel easy" has a verb first. */
export const isWorkLike = (tokens) =>
  !isTalk(tokens) ||
  (!fits(tokens, '^ [^ colon dash open comma prose to]* verb') && fits(tokens, WORK_FIRST));

/** A cue under its exercise may be only a few words. */
const isCue = (sentence) =>
  fits(sentence, '^ (word|manner|comma|plus|particle){4,} stop $') && !namesMovement(sentence);

/** What somebody did or thought, where the work has its own count. */
function isStory(sentence, { fields }) {
  const { text } = spanOf(sentence);
  return (
    (TELLS.test(text) || fits(sentence, '^ format verb')) &&
    !/\b(will|ll|going|want|do)\b|well /.test(text) &&
    (fields.size > 0 || !fits(sentence, 'format|sets|repeats|rest'))
  );
}

function mayChangeWork(sentence, { isOutside }) {
  const { text } = spanOf(sentence);
  const hasFigure = sentence.some(isFigure);
  return (
    fits(sentence, MAY_CHANGE_WORK) ||
    (hasFigure && (namesMovement(sentence.slice(0, 1)) || ADDS.test(text))) ||
    (!isOutside && sentence.length < 6 && namesMovement(sentence.slice(0, 2))) ||
    PRESCRIBES.test(text) ||
    LEFT_OPEN.test(text)
  );
}

const namesWork = (sentence) =>
  fits(sentence, `${NAMES_WORK} | note | colon $`) ||
  sentence.some(
    (token, place) => token.fillsTime || (is(sentence[place - 1], WORK) && isAction(token)),
  );

/** Talk with no sign of being work, or of saying how much. It `isOutside` above or below the list. */
export function isSmallTalk(sentence, context) {
  if (isCue(sentence)) return true;
  if (!isTalk(sentence) || namesWork(sentence)) return false;
  const { length } = allOf(sentence, WORDS);
  if (context.isOutside && isStory(sentence, context)) return length > 1;
  const isWhole = context.isOutside || fits(sentence, 'stop $');
  return isWhole && length > 2 && !mayChangeWork(sentence, context);
}
