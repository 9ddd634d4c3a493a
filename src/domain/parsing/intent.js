// Whether a message of known words reports training that was done, and on which day.
import inRange from 'lodash/inRange.js';
import uniq from 'lodash/uniq.js';
import { daysBetween } from '../../utils/days.js';
import { isExercise } from './tokenise.js';

const EFFORT = /^(easy|tempo|threshold|hard)$|z(one)? ?2$/;
const PART_OF_DAY = /^(morning|lunch|afternoon|evening|night)/;
const SESSION = /^(gym|session|sesh|workout|training|strength|stations?)$/;
const WAKING_HOURS = [5, 23];
const OLDEST_DAYS = 31;
const PLAINLY_PAST_DAYS = 4;

export const isWork = ({ type }) => !['filler', 'cue', 'day'].includes(type);
export const isResult = ({ distanceM, reps, durationSec }) =>
  Boolean((distanceM || reps) && durationSec);

const isBreak = ({ type }) => type === 'pause' || type === 'joiner';
const isTime = (token) => token?.type === 'time';
const isSpan = (token) => isTime(token) && /^\d+\D+$|hour$/.test(token.text);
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
    case 'standing': // "A 5 min PB" is a difference too.
      return isSpan(previous);
    case 'plus': // "Morning and evening" is twice, and "5k+" is further.
      return !next || PART_OF_DAY.test(next.text);
    case 'then': // "So 5k run then" checks what the coach said.
      return !next;
    case 'for': // "Training for a 10k run" and "warm-up for a 5k run" look ahead.
      return (
        !previous?.twoPart &&
        !tokens.slice(0, index).some(({ exerciseId }) => exerciseId && exerciseId !== 'warmUp')
      );
    case 'log':
    case 'asks': // "Did my 5k run save".
      return !/ |^pl/.test(token.text) && index > 0 && isWork(previous) && !isBreak(previous);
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

/** "10k run in an hour" and "Monday 18:30, 5k run" may be saying when it starts. */
function mayTellTheStart(tokens, items) {
  const isWait = (time, index) =>
    tokens[index - 1]?.text === 'in' &&
    isSpan(time) &&
    (/hour$/.test(time.text) || !items.some(isResult));
  const isHour = ({ twoPart, sec }) =>
    twoPart && sec % 15 === 0 && inRange(sec / 60, ...WAKING_HOURS);
  return tokens.some(isWait) || (tokens.some(mayBeAhead) && tokens.some(isHour));
}

/** The time of "45 min session, ran 5k" is not the run's. */
export function timesTheSession(tokens) {
  const opening = tokens.slice(0, tokens.findIndex(isExercise));
  return opening.some(
    (token, index) =>
      isSpan(token) &&
      [opening[index - 2], opening[index + 1]].some((other) => SESSION.test(other?.text)) &&
      opening.slice(index + 1).some(isWork),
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
  if (mayTellTheStart(tokens, items)) return false;
  if (has('was', 'standing')) return dated && timed;
  // One effort's time is a result, where a time for each of several sets may be a prescription.
  const results = items.filter((item) => isResult(item) && timesDone(item) === 1);
  // Nobody plans Saturday's run to take 23:41, though 19:59 is a goal.
  const measured = results.some(({ durationSec }) => durationSec % 5 > 0 && durationSec % 60 < 59);
  if (results.length > 0) return !ahead || measured || daysAgo <= PLAINLY_PAST_DAYS;

  // Left with no verb and no result: "got a 10k run today" is a plan, "the 10k run felt awful" a
  // debrief, and "a 30 min bike session please" an order.
  const detailed = timed || items.some((item) => item.paceSecPerKm || item.loadKg);
  const remarks = detailed ? tokens.slice(0, tokens.findIndex(isExercise)) : tokens;
  if (ahead || has('got') || remarks.some(({ kind }) => kind === 'feeling')) return false;
  if (has('asks')) return daysAgo > 0;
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

export const timesDone = (item) => (item.sets ?? 1) * (item.group?.rounds ?? 1);
