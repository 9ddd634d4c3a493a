// The stand-in coach's tool calls. Each gives an answer, or null when the message is not its kind.
import isEmpty from 'lodash/isEmpty.js';
import mapValues from 'lodash/mapValues.js';
import { BUILT_IN_LIBRARY } from '../../src/domain/library/library.js';
import { nameKey } from '../../src/domain/library/names.js';
import { readLogMessage } from '../../src/domain/parsing/logMessage.js';
import { readQuickAdd } from '../../src/domain/parsing/quickAdd.js';
import { formatDay } from '../../src/utils/days.js';
import { formatDuration } from '../../src/utils/durations.js';
import { amountsIn, daysIn, debriefIn, exerciseIn } from './coachWords.js';

const DELETES = /\b(delete|remove|bin|scrap|erase|undo|get rid of|take out)\b/;
const EDITS = /\b(edit|change|fix|correct|update|move|make (it|that)|should (be|have)|not|add)\b/;
const DEBRIEFS = /\b(debr\w+|note)\b/;
const DID = /\b(log|add|record|did|done|ran|(?!skipp|miss)\w{3,}ed)\b/;
const OPENING =
  /^(?:(?:.*\bbut|please|can you|could you|just|only|i|ive|log|add|record|did|done)\b[\s:,]*)+/;
const FEELING = /[,.;]? (?:and |but )?((?:it |legs |arms )?(?:felt|feeling)\b.*)$/i;

export const say = (text) => ({ text, toolCall: null });
export const call = (text, name, input) => ({ text, toolCall: { name, input } });

/** { log }, or a { refusal } when none fits. Of two on one day it takes the first, as a model may. */
function logMeant({ days: [day], exercise, rest, choice = rest }, { logs, cards }) {
  const fitting = logs.filter(
    (log) =>
      (!day || log.date === day) &&
      (!exercise || log.items.some((item) => item.exercise === exercise)),
  );
  if (fitting.length === 0) {
    const what = `${exercise ? `a log with ${exercise}` : 'a log'}${day ? ` on ${formatDay(day)}` : ''}`;
    return { refusal: say(`I can’t see ${what}, so there is nothing to change.`) };
  }
  const oldestFirst = fitting.filter((log) => log.date === fitting[0].date).reverse();
  const place = [/\b(first|earlier|older)\b|^1$/, /\bsecond\b|^2$/, /\bthird\b|^3$/].findIndex(
    (words) => words.test(choice),
  );
  const named = oldestFirst.find((log) => nameKey(choice).includes(nameKey(log.title)));
  const justShown = !day && fitting.find((log) => log.id === cards.at(-1)?.logId);
  return { log: named ?? oldestFirst[place] ?? (justShown || fitting[0]) };
}

function deleteCall(said, context) {
  if (!DELETES.test(said.rest)) return null;
  if (/\b(all|every\w*)\b/.test(said.rest)) return say('I delete one log at a time. Name its day.');
  const { log, refusal } = logMeant(said, context);
  if (refusal) return refusal;
  const named = log.items.filter((item) => item.exercise === said.exercise);
  if (named.length > 0 && /\b(from|out of)\b/i.test(said.message)) {
    const remove = named.map((item) => item.id);
    return call('Let me take that out.', 'proposeEdit', { logId: log.id, remove });
  }
  return call('Let me find that log.', 'proposeDelete', { logId: log.id });
}

/** The new values in "4:02 not 4:05", "as 125kg, should be 152" or "to 4 sets". */
function correctedValues(text) {
  const [stated, denied = ''] = text.split(/\b(?:not|instead of)\b/);
  const parts = stated.split(/\b(?:should (?:be|have been)|to)\b/);
  const { values, bare } = amountsIn(parts.at(-1));
  if (!isEmpty(values) || !bare) return values;
  const [field = 'reps', old] = Object.entries(amountsIn(denied || parts[0]).values).at(-1) ?? [];
  return { [field]: old?.unit ? { ...old, amount: bare } : bare };
}

function editCall(said, context) {
  const { rest, days, exercise, message } = said;
  const adds = /\badd\b/.test(rest);
  if (!EDITS.test(rest) || (adds && !/\bto .*\b(log|session|workout)\b/i.test(message)))
    return null;
  const values = adds ? {} : correctedValues(rest);
  const date = days[1];
  if (!adds && !date && isEmpty(values)) return null;
  const card = context.cards.at(-1);
  if (days.length === 0 && card?.state === 'pending' && card.summary.startsWith('log')) {
    return say('That isn’t logged yet. Cancel the card and send me the right numbers.');
  }
  const { log, refusal } = logMeant({ ...said, exercise: adds ? null : exercise }, context);
  if (refusal) return refusal;

  const edit = (input) => call('Let me fix that.', 'proposeEdit', { logId: log.id, ...input });
  if (date) return edit({ date });
  if (adds) return edit({ add: workIn(rest.split(/\bto\b/)[0], context).items });
  const items = log.items.filter((item) => !exercise || item.exercise === exercise);
  if (!exercise && items.length !== 1) return say('Tell me the exercise as well, and I’ll fix it.');
  return edit({ change: [{ itemId: items[0].id, ...values }] });
}

function debriefCall(said, context) {
  const { message, rest, days } = said;
  const { debrief, rest: words } = debriefIn(
    message.replace(/^[^:]*\b(debr\w+|note)\b[^:]*:/i, ''),
  );
  const saysHowItWent = !isEmpty(debrief) || /\bfelt\b/.test(rest);
  const reportsWork = /\d/.test(words) && (said.exercise || DID.test(rest));
  if (!DEBRIEFS.test(rest) && (!saysHowItWent || reportsWork)) return null;
  const text = words.replace(/^.*\b(debr\w+|note)\b(.*?\b(that|saying)\b)?\s*/i, '');
  const note = /\w{3}/.test(daysIn(text, context.today).rest) && !EDITS.test(text.split(' ')[0]);
  if (!note && isEmpty(debrief)) return say('How did it go? Give me a note, RPE, energy or sleep.');
  const date = days[0] ?? context.today;
  const { log } = said.choice || said.exercise ? logMeant({ ...said, days: [date] }, context) : {};
  const input = { date, logId: log?.id, ...debrief, note: note ? text : null };
  return call('Thanks for telling me.', 'proposeDebrief', input);
}

const WORDED = {
  reps: ['reps', String],
  distance: ['distanceM', String, ' m'],
  time: ['durationSec', formatDuration],
  load: ['loadKg', String, ' kg'],
  pace: ['paceSecPerKm', formatDuration, ' per km'],
  calories: ['calories', String],
};

function writtenItem({ each = [{}], ...item }) {
  const figures = mapValues(WORDED, ([field, show, unit = '']) => {
    const values = each.map((row) => ({ ...item, ...row })[field] ?? 0);
    return values.some(Boolean) ? values.map((value) => show(value)).join('/') + unit : undefined;
  });
  const { exerciseName: exercise, sets, easy, groupId: group } = item;
  return { exercise, sets, ...figures, easy, group };
}

const writtenWork = ({ items, groups = [] }) => ({
  items: items.map(writtenItem),
  groups: groups.map(({ id, kind, rounds, capSec, result }) => {
    const sec = kind === 'amrap' ? capSec : result?.durationSec;
    const done = { rounds: result?.rounds ?? rounds, extraReps: result?.reps };
    return { id, kind, ...done, time: sec && formatDuration(sec) };
  }),
});

function workIn(text, { exercises, profile, today }) {
  const work = text.replace(OPENING, '').replace(/[,.]? (please|log (it|that))\W*$|[\s,?]+$/, '');
  const known = { library: BUILT_IN_LIBRARY, units: profile, today };
  const { items, groups, unread } =
    readLogMessage(`log ${work}`, known) ?? readQuickAdd(work, known);
  if (items) return { ...writtenWork({ items, groups }), unread };
  const { values, bare, rest } = amountsIn(work);
  const ownName =
    /^log\b/.test(text) && rest.replace(/\b(at|in|of|for|with)\b|[^a-z ]/g, '').trim();
  const exercise =
    exerciseIn(rest, exercises) ?? (ownName && ownName[0].toUpperCase() + ownName.slice(1));
  return { items: exercise ? [{ exercise, reps: values.distance ? null : bare, ...values }] : [] };
}

function plannedLogCall({ rest, message, days }, { plan, missed = [], today }) {
  if (!/\b(log|did|done|finished|completed)\b.*\b(session|workout|planned)\b/.test(rest))
    return null;
  const { debrief, rest: words } = debriefIn(message);
  if (/\d/.test(words)) return null;
  const [date = today] = days;
  const session = [...missed, ...plan].find(
    (each) => each.date === date && ['missed', 'today'].includes(each.state),
  );
  if (!session)
    return say('Nothing is left on that day’s plan. Tell me what you did and I’ll log it.');
  const input = { date, plannedSessionId: session.id, debrief };
  return call('Here it is as planned. Planned times are left out.', 'proposeLog', input);
}

function logCall({ message, rest, days }, context) {
  if (!/\d/.test(rest) || !DID.test(rest)) return null;
  const { debrief, rest: words } = debriefIn(message);
  const { unread, ...work } = workIn(
    daysIn(words.replace(FEELING, ''), context.today).rest,
    context,
  );
  if (work.items.length === 0) return null;
  if (!isEmpty(unread))
    return say('I can’t read all of that. Try “log back squat 3x5 at 60/80/100 kg”.');
  const input = {
    date: days[0] ?? context.today,
    ...work,
    debrief: { ...debrief, note: FEELING.exec(words)?.[1] },
  };
  return call('Good work.', 'proposeLog', input);
}

/** `choice` is the athlete's answer to "Which one?", when `message` led to that question. */
export function proposeCall({ message, choice }, context) {
  const { days, rest } = daysIn(message, context.today);
  const exercise =
    exerciseIn(choice ?? '', context.exercises) ?? exerciseIn(rest, context.exercises);
  const said = { message, choice, days, rest, exercise };
  for (const attempt of [deleteCall, debriefCall, editCall, plannedLogCall, logCall]) {
    const answer = attempt(said, context);
    if (answer && days.includes(null))
      return say('That could be two dates. Give me the date itself.');
    if (answer) return answer;
  }
  return null;
}
