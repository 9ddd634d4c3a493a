// Reads a call that changes the plan as an intent, which the phone expands. Each function gives the
// { intent, summary } or throws a Refusal.
import * as v from 'valibot';
import { INTENSITIES, SESSION_TYPES } from '../../../src/data/vocabulary.js';
import { choiceIn, dayIn, flagIn, listIn, textIn } from '../../../src/domain/ai/written.js';
import { sessionTypeOf } from '../../../src/domain/blocks/sessionType.js';
import { versionsFor } from '../../../src/domain/chat/planCards.js';
import { secondsIn } from '../../../src/domain/generation/writtenFigures.js';
import { readQuickAdd } from '../../../src/domain/parsing/quickAdd.js';
import { athleteFacts } from '../../../src/domain/plan/athlete.js';
import { LIMITS, fitsOneBlock } from '../../../src/domain/records/limits.js';
import { PlanIntent } from '../../../src/domain/records/suggestionSchemas.js';
import { addDays, formatDay, formatDayRange, isDay, mondayOf } from '../../../src/utils/days.js';
import { listOf } from '../../../src/utils/words.js';
import { Refusal } from './refusal.js';

const DAYS_IN_WORDS = ['today', 'tomorrow'];

const unclear = () =>
  new Refusal(
    'I couldn’t turn that into a card, so nothing has changed. Tell me the session and the day, ' +
      'and I’ll try again.',
  );

function dayNamed(input, field, { today }) {
  const said = textIn(input, [field]).toLowerCase();
  const ahead = DAYS_IN_WORDS.indexOf(said);
  const day = ahead < 0 ? dayIn({ date: said }) : addDays(today, ahead);
  if (said && !isDay(day)) throw unclear();
  return day;
}

function dayAhead(input, athlete) {
  const day = dayNamed(input, 'date', athlete);
  if (!day) throw unclear();
  if (day < athlete.today)
    throw new Refusal(`${formatDay(day)} has passed. Name a day from today on.`);
  return day;
}

/** { from, to }, without any days that have passed. */
function daysAhead(from, to, { today }) {
  if (!from || to < from || !fitsOneBlock(from, to)) throw unclear();
  if (to < today) throw new Refusal('Those days have passed, so there is nothing to change.');
  return { from: from < today ? today : from, to };
}

function sessionNamed(input, { sessions, logs }, field = 'sessionId') {
  // A model with a small window is told of only the next few sessions, so a date will do.
  const said = textIn(input, [field]);
  const [session, ...rivals] = sessions.filter(({ id, date }) => id === said || date === said);
  if (rivals.length > 0) {
    const titles = listOf([session, ...rivals].map(({ title }) => `**${title}**`));
    throw new Refusal(`${formatDay(said)} has ${titles}. Which do you mean?`);
  }
  if (!session) {
    throw new Refusal(
      'I can’t find that session between last week and two weeks from now, so nothing has ' +
        'changed. Others are on the Plan tab.',
    );
  }
  if (logs.some(({ plannedSessionId }) => plannedSessionId === session.id)) {
    throw new Refusal(`**${session.title}** is already logged, so it stays as it is.`);
  }
  if (session.purpose === 'race') throw new Refusal('I leave races as they are.');
  return { ...session, named: `“${session.title}” on ${formatDay(session.date)}` };
}

function workoutIn(input, { date, ...athlete }) {
  const lines = listIn(input, 'work');
  if (lines.some((line) => typeof line !== 'string')) throw unclear();
  const facts = athleteFacts({ ...athlete, logs: athlete.scoredLogs });
  const read = readQuickAdd(lines.join('\n'), { ...athlete, facts, date });
  const { items, groups, unread, error } = read;
  const title = textIn(input, ['title'], LIMITS.sessionTitle) || read.title;
  const minutes = Math.round(secondsIn(input, ['minutes'], 'min') / 60) || null;
  if (error || unread.length > 0 || (items.length === 0 && !(title && minutes))) {
    throw new Refusal(
      'I couldn’t write that session, so nothing has changed. Tell me its exercises and amounts.',
    );
  }
  const isEasy = items.length > 0 && items.every(({ easy }) => easy);
  return {
    items,
    groups,
    title: title || SESSION_TYPES[sessionTypeOf(read, athlete.library)],
    intensity: choiceIn(input, ['intensity'], INTENSITIES) ?? (isEasy ? 'easy' : 'moderate'),
    // With work to go by, the length follows the work.
    minutes: items.length > 0 ? null : minutes,
  };
}

export const PLAN_CHANGES = {
  move(input, athlete) {
    const { id: sessionId, named, date: was } = sessionNamed(input, athlete);
    const date = dayAhead(input, athlete);
    if (date === was) throw new Refusal(`That session is already on ${formatDay(date)}.`);
    return {
      intent: { type: 'move', sessionId, date },
      summary: `Move ${named} to ${formatDay(date)}`,
    };
  },

  swap(input, athlete) {
    const [one, other] = ['sessionId', 'otherSessionId'].map((field) =>
      sessionNamed(input, athlete, field),
    );
    return {
      intent: { type: 'swap', sessionId: one.id, otherSessionId: other.id },
      summary: `Swap ${one.named} with ${other.named}`,
    };
  },

  skip(input, athlete) {
    const { id: sessionId, named, skipped } = sessionNamed(input, athlete);
    if (skipped) throw new Refusal('That session is already skipped.');
    return { intent: { type: 'skip', sessionId }, summary: `Skip ${named}` };
  },

  add(input, athlete) {
    const date = dayAhead(input, athlete);
    const workout = workoutIn(input, { ...athlete, date });
    return {
      // The id comes from the message, so that confirming twice can only add one.
      intent: { type: 'add', id: `chat-${athlete.messageId}`, date, workout },
      summary: `Add “${workout.title}” on ${formatDay(date)}`,
    };
  },

  shorten(input, athlete) {
    const { id: sessionId, named } = sessionNamed(input, athlete);
    const minutes = Math.round(secondsIn(input, ['minutes'], 'min') / 60) || null;
    return { intent: { type: 'shorten', sessionId, minutes }, summary: `Shorten ${named}` };
  },

  rewrite(input, athlete) {
    const { id: sessionId, named, date } = sessionNamed(input, athlete);
    const workout = workoutIn(input, { ...athlete, date });
    return { intent: { type: 'rewrite', sessionId, workout }, summary: `Rewrite ${named}` };
  },

  easeWeek(input, athlete) {
    const first = dayNamed(input, 'date', athlete) ?? athlete.today;
    const { from, to } = daysAhead(first, addDays(mondayOf(first), 6), athlete);
    return { intent: { type: 'ease', from, to }, summary: `Ease ${formatDayRange(from, to)}` };
  },

  timeAway(input, athlete) {
    const first = dayNamed(input, 'date', athlete);
    const { from, to } = daysAhead(first, dayNamed(input, 'lastDate', athlete) ?? first, athlete);
    const canRun = flagIn(input, 'canRun');
    return {
      intent: { type: 'away', from, to, kit: canRun ? [] : null },
      summary: `Away ${formatDayRange(from, to)}, with no ${canRun ? 'kit' : 'training'}`,
    };
  },
};

export function proposePlanChange(input, athlete) {
  const change = choiceIn(input, ['change'], PLAN_CHANGES);
  if (!change) throw unclear();
  const { summary, ...proposed } = PLAN_CHANGES[change](input, athlete);
  const { success, output: intent } = v.safeParse(PlanIntent, proposed.intent);
  if (!success) throw unclear();
  return { type: 'plan', intent, summary, seen: versionsFor(intent, athlete.sessions) };
}
