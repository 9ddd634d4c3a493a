// Unknown words beside a figure, as in "Usually 45 min", which would be offered as an exercise.
import { LONGEST_SET_SEC, namesMovement } from './movements.js';
import { allOf, firstOf, fits, spanOf, WORK } from './shapes.js';
import { givesAmount, goesOn, hasAmount, isWork, tokensIn } from './works.js';

const WRITTEN_AS_WORK = `^ (number times)? (?! max) ${WORK} (of|times|manner|tag|inCalories|effort|easy)* word
  | times (number|time) | sets|reps|distance|calories`;

/** "40 min, nasal breathing". */
const isAfterLength = ({ parts: [{ tokens }] }) =>
  fits(tokens, '^ time manner? $') &&
  tokens[0].sec > LONGEST_SET_SEC &&
  (!tokens[1] || goesOn(tokens[1]));

function isStray(work, { works, takesBare }) {
  const tokens = tokensIn(work);
  if (work.printed || !fits(tokens, 'word') || namesMovement(tokens)) return false;
  const isUsual = works.some((other) => fits(tokensIn(other), '^ (tag|manner)* exercise number $'));
  return (
    (fits(tokens, `(?! max) ${WORK}`) || (!takesBare && fits(tokens, 'percent|rpe|load'))) &&
    (!fits(tokens, WRITTEN_AS_WORK) || isAfterLength(work)) &&
    !(
      firstOf(tokens, 'time')?.sec <= LONGEST_SET_SEC &&
      fits(tokens, '^ (tag|manner)* word{1,3} [^ word]') &&
      !tokens[0].text.endsWith('ing')
    ) &&
    !(isUsual && fits(tokens, '^ (tag|manner|word)+ number $'))
  );
}

/** Beside other work they are a remark, or the label of a time at some effort. */
export function withoutStrayWords(statements) {
  const works = statements.filter(isWork);
  const takesBare = statements.some(givesAmount);
  return statements.flatMap((work) => {
    const hasOthers = works.some((other) => other.line !== work.line && hasAmount(other));
    if (!isWork(work) || !hasOthers || !isStray(work, { works, takesBare })) return work;
    const tokens = tokensIn(work);
    const isEffort =
      !work.line.isFirst && fits(tokens, 'time') && fits(tokens, 'easy|effort|rpe|pace');
    if (!isEffort && !isAfterLength(work))
      return { type: 'remark', line: work.line, tokens: [...tokens, ...work.remarks] };
    const parts = work.parts
      .map((part) => ({ ...part, tokens: allOf(part.tokens, '[^ word]') }))
      .filter((part) => part.tokens.length > 0);
    const words = allOf(tokens, 'word').map((word) => spanOf([word]));
    return { ...work, parts, remarks: [...words, ...work.remarks] };
  });
}
