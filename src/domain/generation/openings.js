// Which of a block's slots are still to be written. A `plan` is { block, sessions, logs, today },
// with the block's own sessions and the logs that bear on them.
import groupBy from 'lodash/groupBy.js';
import * as v from 'valibot';
import { addDays } from '../../utils/days.js';
import { coversDay } from '../calendar/weeks.js';
import { outlineBlock } from '../plan/outline.js';
import { OutlineOptions } from '../plan/outlineSchemas.js';
import { sessionIdOf, slotKey } from './sessions.js';

/** Narrows the athlete's records to one block. Null once the block is gone. */
export function planOf({ blocks, plannedSessions, loggedSessions }, { blockId, today }) {
  const block = blocks.get(blockId);
  if (!block) return null;
  const sessions = [...plannedSessions.values()].filter((each) => each.blockId === blockId);
  const ids = new Set(sessions.map(({ id }) => id));
  const logs = [...loggedSessions.values()].filter(
    (log) => log.date === today || ids.has(log.plannedSessionId),
  );
  return { block, sessions, logs, today };
}

/** Why AI may not replace this session: 'logged', 'past' or 'race'. Null when it may. */
export function reasonToKeep(session, { logs, today }) {
  if (logs.some((log) => log.plannedSessionId === session.id)) return 'logged';
  if (session.date < today) return 'past';
  return session.purpose === 'race' ? 'race' : null;
}

/** Today, or tomorrow once today's training is done. */
function firstDayToReplan({ block, logs, today }) {
  const trained = logs.some((log) => log.date === today && log.items.length > 0);
  const day = trained ? addDays(today, 1) : today;
  return day > block.startDate ? day : block.startDate;
}

export const optionsOf = ({ startDate, endDate }, { facts, prefs, fromDate }) =>
  v.parse(OutlineOptions, {
    ...facts,
    ...prefs,
    weeklyRunM: prefs.weeklyRunM ?? facts.weeklyRunM,
    longestRunM: prefs.longestRunM ?? facts.longestRunM,
    startDate,
    endDate,
    fromDate,
  });

/**
 * Outlines the block, or with `replan` the rest of it, as { options, openings }. Days that keep a
 * session get no opening. Each replaced session goes with the first opening on or after its day.
 */
export function outlinePlan(plan, { facts, prefs, replan }) {
  const fromDate = replan ? firstDayToReplan(plan) : null;
  const options = optionsOf(plan.block, { facts, prefs, fromDate });
  if (replan && fromDate > plan.block.endDate) return { options, openings: [] };

  const goes = (session) => replan && session.date >= fromDate && !reasonToKeep(session, plan);
  const keptDays = new Set(plan.sessions.filter((each) => !goes(each)).map(({ date }) => date));
  const slots = outlineBlock(options).slots.filter(({ date }) => !keptDays.has(date));
  const replacedOn = groupBy(
    plan.sessions.filter(goes),
    (session) => (slots.find(({ date }) => date >= session.date) ?? slots.at(-1))?.date,
  );
  const openings = slots.map((slot) => ({
    slot,
    replaces: (replacedOn[slot.date] ?? []).map(({ id, writeId }) => ({ id, writeId })),
    skipped: false,
  }));
  return { options, openings };
}

/** The sessions an opening takes over from, less any edited, logged or passed since. */
export const replacedBy = ({ replaces }, plan) =>
  plan.sessions.filter(
    (session) =>
      replaces.some(({ id, writeId }) => id === session.id && writeId === session.writeId) &&
      !reasonToKeep(session, plan),
  );

/** The sessions written for the block's latest outline, wherever they have been moved to. */
export function writtenSessions({ block, sessions }, round = block.generation.round) {
  const prefix = sessionIdOf({ blockId: block.id, round, date: '' });
  return sessions.filter(({ id }) => id.startsWith(prefix));
}

/** An offline device's edit can put the block's own count back, so its sessions are asked too. */
export function nextRound(plan) {
  let round = (plan.block.generation?.round ?? 0) + 1;
  while (writtenSessions(plan, round).length > 0) round += 1;
  return round;
}

/** Whether an opening still needs its session: not written, its day neither taken nor gone by. */
export function isEmpty(opening, plan) {
  const { block, sessions, today } = plan;
  const { round, options } = block.generation;
  const { date } = opening.slot;
  const hasPassed = today > options.today && date < today;
  if (hasPassed || !coversDay(block, date)) return false;
  const id = sessionIdOf({ blockId: block.id, round, date: slotKey(opening.slot) });
  const inTheWay = sessions.filter((session) => session.id === id || session.date === date);
  return replacedBy(opening, { ...plan, sessions: inTheWay }).length === inTheWay.length;
}

export const emptyOpenings = (plan) =>
  plan.block.generation?.openings.filter((opening) => isEmpty(opening, plan)) ?? [];

/** The block once a run has ended, however it ended, given the slot keys it `landed` and `skipped`. */
export function settledBlock(plan, { landed = [], skipped = [] } = {}) {
  const openings = emptyOpenings(plan)
    .filter(({ slot }) => !landed.includes(slotKey(slot)))
    .map((opening) => ({ ...opening, skipped: skipped.includes(slotKey(opening.slot)) }));
  const ending = openings.every((opening) => opening.skipped) ? 'complete' : 'partial';
  return {
    ...plan.block,
    genStatus: writtenSessions(plan).length > 0 ? ending : 'failed',
    generation: { ...plan.block.generation, openings },
  };
}

/** The block once the athlete has chosen to leave its empty slots empty. */
export const leftAsItIs = (block) => ({
  ...block,
  genStatus: block.genStatus === 'complete' ? 'complete' : 'none',
  generation: { ...block.generation, openings: [] },
});
