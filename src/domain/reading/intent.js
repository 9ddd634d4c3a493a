// Whether a message of known words reports training that was done, and on which day.
import uniq from 'lodash/uniq.js';
import { daysBetween } from '../../utils/days.js';
import { timesDone } from '../items/items.js';
import { isExercise } from './tokenise.js';

const EFFORT = /^(easy|tempo|threshold|hard)$|z(one)? ?2$/;
const OLDEST_DAYS = 31;
const PLAINLY_PAST_DAYS = 4;

export const isWork = ({ type }) => !['filler', 'cue', 'day'].includes(type);
export const isResult = ({ distanceM, reps, durationSec }) =>
  Boolean((distanceM || reps) && durationSec);

const isBreak = ({ type }) => type === 'pause' || type === 'joiner';
const mayBeAhead = ({ past, kind }) => past === false || kind === 'hour';

/** Known words in an order that changes their sense. */
export function isMisleading(token, index, tokens) {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  switch (token.kind) {
    case 'self': // "Did I run 5k" asks, and "I run 5k in 25:00" is a habit.
      return previous?.text === 'did' || !['done', 'got', 'just'].includes(next?.kind);
    case 'just':
      return previous?.kind === 'self' && next?.kind !== 'done';
    case 'was':
    case 'times': // A leading asterisk corrects the message before.
      return !previous;
    case 'verdict': // "2 min slow" is a difference, and "in 4:05 good" a question.
      return ['time', 'load'].includes(previous?.type);
    case 'for': // "Training for a 10k run" and "warm-up for a 5k run" look ahead.
      return !tokens
        .slice(0, index)
        .some(({ exerciseId }) => exerciseId && exerciseId !== 'warmUp');
    case 'log': // "Did my 5k run save".
      return !token.text.includes(' ') && index > 0 && isWork(previous) && !isBreak(previous);
    default: // In "ran 8k, 30 min tempo" the time may be a part of the run.
      return (
        EFFORT.test(token.text) &&
        previous?.type === 'time' &&
        tokens[index - 2]?.type === 'pause' &&
        !next?.exerciseId
      );
  }
}

/** "Ran 10k on Saturday" has one, but the "done" of "gym done, 10k run on Saturday" is not its. */
function hasOwnVerb(tokens) {
  const named = tokens.findIndex(isExercise);
  return tokens.some(
    ({ kind }, index) =>
      kind === 'done' &&
      !tokens.slice(Math.min(index, named), Math.max(index, named)).some(isBreak),
  );
}

/** Work done, rather than work to come, a request for a session or a standing best. */
function isReport(tokens, { items, daysAgo }) {
  const count = (wanted) => tokens.filter(({ kind }) => kind === wanted).length;
  const has = (...kinds) => kinds.some((kind) => count(kind) > 0);
  if (count('question') > count('request')) return false;
  if (has('log')) return true;

  const dated = tokens.some(({ type }) => type === 'day') || has('just');
  const ahead = tokens.some(mayBeAhead);
  const timed = items.some(isResult);
  if (!dated && (has('ever') || count('standing') > 1)) return false;
  if (has('done')) return timed || !ahead || hasOwnVerb(tokens);
  if (has('was', 'standing')) return dated && timed;
  // One effort's time is a result, where a time for each of several sets may be a prescription.
  if (items.some((item) => isResult(item) && timesDone(item) === 1))
    return !ahead || daysAgo <= PLAINLY_PAST_DAYS;

  // Left with no verb and no result: "got a 10k run today" is a plan, "tired, 10k run yesterday" an
  // explanation, and "a 30 min bike session please" an order.
  const explains = tokens
    .slice(0, tokens.findIndex(isExercise))
    .some(({ kind }) => kind === 'feeling');
  if (ahead || has('got') || explains) return false;
  if (has('asks')) return daysAgo > 0;
  const detailed = timed || items.some((item) => item.paceSecPerKm || item.loadKg);
  return dated || detailed || !(has('aside', 'verdict') || items[0].exerciseId === 'race');
}

/** The one day on which all these items were done, or null. */
export function dayReported(tokens, { items, today }) {
  const days = tokens.filter(({ type }) => type === 'day');
  const [date = today, ...others] = uniq(days.map(({ dayFrom }) => dayFrom(today)));
  if (!date || others.length > 0) return null;
  const daysAgo = daysBetween(date, today);
  if (daysAgo < 0 || daysAgo > OLDEST_DAYS) return null;

  // In "rowed 2k, 5k run tonight" the day may be meant for one exercise only.
  const dates = (token) =>
    mayBeAhead(token) || (daysAgo > 0 && (token.type === 'day' || token.kind === 'just'));
  if (items.length > 1 && tokens.slice(tokens.findIndex(isExercise)).some(dates)) return null;
  return isReport(tokens, { items, daysAgo }) ? date : null;
}
