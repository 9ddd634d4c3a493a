// Reads a chat message that plainly reports training, so that its card needs no model.
import { completeEffort } from '../items/items.js';
import { BUILT_IN_LIBRARY } from '../library/library.js';
import { LIMITS } from '../records/limits.js';
import { AMOUNT_RULES } from './amountRules.js';
import {
  dayReported,
  isMisleading,
  isResult,
  isWork,
  timesDone,
  timesTheSession,
} from './intent.js';
import { splitLines } from './lines.js';
import { areLoggable } from './loggable.js';
import { MESSAGE_RULES } from './messageRules.js';
import { readWork } from './messageWork.js';
import { orRefusal } from './refusal.js';
import { buildGrammar, isExercise, tokenise } from './tokenise.js';
import { respell } from './typos.js';
import { WORD_RULES } from './wordRules.js';
import { checkLimits } from './work.js';

const GRAMMAR = buildGrammar([...AMOUNT_RULES, ...WORD_RULES, ...MESSAGE_RULES]);
const EARLIEST_HOUR = 5;

/** "Ran 5k at 6:30" and "did 100 wall balls at 4:30" may be telling the time of day. */
function mayTellTheHour(tokens, items) {
  const isPlainlyPace = ({ sec }) =>
    sec < EARLIEST_HOUR * 60 && items.some((item) => item.paceSecPerKm);
  const isBareClock = (token, index) =>
    token.twoPart && tokens[index - 1]?.kind === 'at' && tokens[index + 1]?.type !== 'tag';
  return (
    items.some((item) => timesDone(item) === 1) && !tokens.filter(isBareClock).every(isPlainlyPace)
  );
}

/**
 * A time inside rounds may be one exercise's, one round's or the whole circuit's, and work with a
 * verb of its own, as in "3 rounds of A, B, and ran 5k", may stand outside them.
 */
function hasUnclearRounds(tokens, items) {
  const members = items.filter((item) => item.group);
  if (members.length === 0) return false;
  const rounds = tokens.findIndex(({ type }) => type === 'rounds');
  const [first, last] = [tokens.findIndex(isExercise), tokens.findLastIndex(isExercise)];
  const covered = tokens.slice(rounds < last ? rounds : first, last + 1);
  return members.some(isResult) || covered.some(({ kind }) => kind === 'done');
}

/** A card shows sets and times, so rounds become sets and a pace over a distance its time. */
function asLogged(item) {
  const { durationSec } = completeEffort(item);
  const { group, ...alone } = item;
  return {
    ...alone,
    sets: timesDone(item),
    durationSec: durationSec && Math.round(durationSec),
    paceSecPerKm: item.distanceM ? null : item.paceSecPerKm,
  };
}

function tokensOf({ text }, library) {
  const tokens = tokenise(text, { grammar: GRAMMAR, library });
  const meant = respell({ text, tokens }, library);
  return meant === text ? tokens : tokenise(meant, { grammar: GRAMMAR, library });
}

function readMessage(text, { today, library, units }) {
  const lines = splitLines(text).map((line) => ({ ...line, tokens: tokensOf(line, library) }));
  const tokens = lines
    .flatMap((line) => line.tokens)
    .filter(({ type, kind }) => type !== 'filler' || kind);
  if (tokens.some(({ type }) => type === 'unknown') || tokens.some(isMisleading)) return null;
  if (timesTheSession(tokens)) return null;

  const work = lines.map((line) => ({ ...line, tokens: line.tokens.filter(isWork) }));
  const read = readWork(work, { library, units });
  if (hasUnclearRounds(tokens, read) || mayTellTheHour(tokens, read)) return null;

  const items = read.map(asLogged);
  items.forEach(checkLimits);
  const date =
    areLoggable(items, { tokens, library }) && dayReported(tokens, { items: read, today });
  return date ? { date, items } : null;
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
