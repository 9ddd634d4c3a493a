// Reads a chat message that plainly reports training, so that its card needs no model.
import uniq from 'lodash/uniq.js';
import { daysBetween } from '../../utils/days.js';
import { completeEffort, timesDone } from '../items/items.js';
import { BUILT_IN_LIBRARY } from '../library/library.js';
import { LIMITS } from '../records/limits.js';
import { splitLines } from './lines.js';
import { areLoggable } from './loggable.js';
import { MESSAGE_RULES } from './messageRules.js';
import { orRefusal } from './refusal.js';
import { buildGrammar, tokenise } from './tokenise.js';
import { checkLimits, readWork } from './work.js';

const GRAMMAR = buildGrammar(MESSAGE_RULES);
const OLDEST_DAYS = 31;
const PLAINLY_PAST_DAYS = 4;

const isWork = ({ type }) => !['filler', 'cue', 'day'].includes(type);
const isResult = ({ distanceM, reps, durationSec }) => Boolean((distanceM || reps) && durationSec);
const countKind = (tokens, wanted) => tokens.filter(({ kind }) => kind === wanted).length;

/** The one day that the whole message is about, or null. */
function readDay(tokens, today) {
  const said = tokens.filter(({ type }) => type === 'day');
  const [date = today, ...others] = uniq(said.map(({ dayFrom }) => dayFrom(today)));
  if (!date || others.length > 0) return null;
  if (date > today || daysBetween(date, today) > OLDEST_DAYS) return null;
  // In "ran 5k yesterday, rowed 2k" the row may be today's.
  const leads = tokens.indexOf(said[0]) < tokens.findIndex(({ type }) => type === 'exercise');
  const mayBeTwoDays = countKind(tokens, 'done') > 1 && (!leads || countKind(tokens, 'just') > 0);
  return date !== today && mayBeTwoDays ? null : date;
}

/** Known words in an order that changes their sense. */
function isMisleading(token, { previous, next }) {
  switch (token.kind) {
    case 'self': // "Did I run 5k" asks, and "I run 5k in 25:00" is a habit.
      return previous?.text === 'did' || !['done', 'just'].includes(next?.kind);
    case 'just':
      return previous?.kind === 'self' && next?.kind !== 'done';
    case 'was':
      return !previous;
    case 'degree': // "2 min slow" is a difference.
      return ['time', 'load'].includes(previous?.type);
    default:
      return token.type === 'unknown';
  }
}

/** "Ran 5k at 6:30" may give a pace or the hour. */
const mayTellTheHour = (tokens, items) =>
  items.some((item) => timesDone(item) === 1) &&
  tokens.some(
    (token, index) =>
      token.twoPart &&
      token.sec >= 300 &&
      tokens[index - 1]?.kind === 'at' &&
      tokens[index + 1]?.type !== 'tag',
  );

/** Whether the message reports work done, rather than work to come or a standing best. */
function isReport(tokens, { items, daysAgo }) {
  const has = (kind) => countKind(tokens, kind) > 0;
  if (has('question')) return has('request') && countKind(tokens, 'question') === 1;
  if (has('log') || has('request')) return true;

  const days = tokens.filter(({ type }) => type === 'day');
  const dated = days.length > 0 || has('just');
  if (!dated && (has('ever') || countKind(tokens, 'standing') > 1)) return false;
  if (has('done')) return true;

  const timed = items.some(isResult);
  if (has('was') || has('standing')) return dated && timed;
  const mayBeAhead = has('hour') || days.some(({ past }) => !past);
  return !mayBeAhead || (timed && daysAgo <= PLAINLY_PAST_DAYS);
}

/** A card shows sets and times, so rounds become sets and a pace over a distance its time. */
function asLogged(item) {
  const { durationSec } = completeEffort(item);
  return {
    ...item,
    sets: timesDone(item),
    durationSec: durationSec && Math.round(durationSec),
    paceSecPerKm: item.distanceM ? null : item.paceSecPerKm,
    group: null,
  };
}

function readMessage(text, { today, library, units }) {
  const lines = splitLines(text).map((line) => ({
    ...line,
    tokens: tokenise(line.text, { grammar: GRAMMAR, library }),
  }));
  const tokens = lines.flatMap((line) => line.tokens).filter(({ type }) => type !== 'filler');
  const misleads = (token, index) =>
    isMisleading(token, { previous: tokens[index - 1], next: tokens[index + 1] });
  const date = tokens.some(misleads) ? null : readDay(tokens, today);
  if (!date) return null;

  const work = lines.map((line) => ({ ...line, tokens: line.tokens.filter(isWork) }));
  const read = readWork(work, { library, units });
  // A time inside rounds may be one exercise's, one round's or the whole circuit's.
  if (read.some((item) => item.group && isResult(item)) || mayTellTheHour(tokens, read))
    return null;
  if (!isReport(tokens, { items: read, daysAgo: daysBetween(date, today) })) return null;

  const items = read.map(asLogged);
  items.forEach(checkLimits);
  return areLoggable(items, { tokens, library }) ? { date, items } : null;
}

/**
 * { date, items } when every word is accounted for and there is one way to read them, else null.
 * Without the athlete's `units`, a load must name its own.
 */
export function readLogMessage(text, { today, library = BUILT_IN_LIBRARY, units }) {
  if (text.length > LIMITS.chatInput) return null;
  const reading = orRefusal(() => readMessage(text, { today, library, units }));
  return reading?.items ? reading : null;
}
