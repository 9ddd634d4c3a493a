// Moving, swapping and skipping a planned session. Each takes the `plan`, { blocks, sessions,
// loggedIds } with blocks by id and the sessions of them all, and gives { changes } or { error }.
import pick from 'lodash/pick.js';
import { formatDay, formatDayRange } from '../../utils/days.js';
import { coversDay } from '../calendar/weeks.js';
import { put } from '../records/changes.js';
import { onDay } from './schedule.js';

function obstacle(session, { date, blocks, loggedIds }) {
  if (loggedIds.has(session.id)) return `“${session.title}” is already logged`;
  const block = blocks.get(session.blockId);
  if (!date || coversDay(block, date)) return null;
  return `${formatDay(date)} is outside “${block.name}”, ${formatDayRange(block.startDate, block.endDate)}`;
}

const outcome = (error, ...sessions) =>
  error ? { error } : { changes: sessions.map((session) => put('plannedSessions', session)) };

export const moveSession = (session, date, plan) =>
  outcome(obstacle(session, { ...plan, date }), {
    ...onDay(session, { date, sessions: plan.sessions }),
    edited: true,
  });

export function swapSessions(one, other, plan) {
  if (one.date === other.date) return { error: 'They are on the same day' };
  const place = ['date', 'order', ...(one.blockId === other.blockId ? ['phase'] : [])];
  const into = (session, from) => ({
    ...session,
    ...pick(from, place),
    skipped: false,
    edited: true,
  });
  return outcome(
    obstacle(one, { ...plan, date: other.date }) ?? obstacle(other, { ...plan, date: one.date }),
    into(one, other),
    into(other, one),
  );
}

export const skipSession = (session, skipped, plan) =>
  outcome(obstacle(session, plan), { ...session, skipped });
