// A model that is told to ask may still guess between two logs of one day. Code asks for it when
// the message gives nothing to choose by, or names the other log.
import { summariseWork } from '../../../src/domain/items/describe.js';
import { singularOf, wordsOf } from '../../../src/domain/library/names.js';
import { logTitle, newestFirst } from '../../../src/domain/logs/logs.js';
import { formatDay } from '../../../src/utils/days.js';
import { Refusal } from './refusal.js';

const QUESTION = 'Which one do you mean?';
const BY_POSITION =
  /\b(first|second|third|fourth|1st|2nd|3rd|4th|last|earlier|later|newer|older|other) (one|log|session|workout|entry)\b|\b(latest|most recent|duplicate|just (logged|added))\b/i;
const BY_POINTING = /\b(that|it|this one)\b/i;
// Words that pick out no log, although a title may hold them.
const COMMON = new Set(
  `a an and at for from i in is it last me my of on please that the this to was with you can could
  would day debrief entry log logged note one session training what workout ago today yesterday
  delete remove bin scrap erase undo get rid change edit fix move set add put make should be not
  rpe energy sleep slept hour h minute min felt st nd rd th`
    .split(/\s+/)
    .map(singularOf),
);
const DAY_WORD =
  /^((mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?|jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|(sept?|nov|dec)(ember)?|oct(ober)?|\d+)$/;

export const keyWords = (text) =>
  wordsOf(text)
    .map(singularOf)
    .filter((word) => !COMMON.has(word) && !DAY_WORD.test(word));

export function wordsFor(log, library) {
  const names = log.items.flatMap(({ exerciseId, exerciseName }) => [
    exerciseName,
    ...(library.get(exerciseId)?.aliases ?? []),
  ]);
  return new Set(keyWords([logTitle(log, library), ...names].join(' ')));
}

function isSingledOut(log, { rivals, message, turns, library }) {
  const last = turns.findLast(({ role }) => role === 'assistant');
  if (BY_POSITION.test(message) || /\bwhich\b[^?]*\?/i.test(last?.text)) return true;
  if (last?.card?.logId === log.id && BY_POINTING.test(message)) return true;
  const said = keyWords(message);
  const matches = (each) => {
    const words = wordsFor(each, library);
    return said.filter((word) => words.has(word)).length;
  };
  // "The cardio one" names neither, but a model can tell. The card shows which it took.
  const isDescribed = said.some((word) => !wordsFor(log, library).has(word));
  return rivals.every((rival) => matches(log) + Number(isDescribed) > matches(rival));
}

/** The question that lists one day's logs in the order they were made. */
export function askWhich(logs, { library, units }) {
  const lines = newestFirst(logs)
    .reverse()
    .map((log, index) => {
      const summary = summariseWork(log, { library, units });
      const title = summary ? log.title : logTitle(log, library);
      return `${index + 1}. ${[title, summary].filter(Boolean).join(': ')}`;
    });
  const opening = `You have ${logs.length} logs on ${formatDay(logs[0].date)} that fit.`;
  return new Refusal([`${opening} ${QUESTION}`, ...lines].join('\n'));
}

/** Asks, unless the conversation picks this log out from the others of its day that also `fit`. */
export function requireSingledOut(log, { fits = () => true, ...athlete }) {
  const rivals = athlete.logs.filter(
    (other) => other !== log && other.date === log.date && fits(other),
  );
  if (!isSingledOut(log, { rivals, ...athlete })) throw askWhich([log, ...rivals], athlete);
}
