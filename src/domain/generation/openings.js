// Which of a block's days are still to be written. A `plan` is { block, sessions, logs, startedIds,
// today }: the block's own sessions, the logs that bear on them, and the ids of those half logged.
import groupBy from 'lodash/groupBy.js';
import { coversDay } from '../calendar/weeks.js';
import { openingKey, sessionIdOf } from './sessions.js';

/** Narrows the athlete's records to one block. Null once the block is gone. */
export function planOf(
  { blocks, plannedSessions, loggedSessions },
  { blockId, startedIds, today },
) {
  const block = blocks.get(blockId);
  if (!block) return null;
  const sessions = [...plannedSessions.values()].filter((each) => each.blockId === blockId);
  const ids = new Set(sessions.map(({ id }) => id));
  const logs = [...loggedSessions.values()].filter(
    (log) => log.date === today || ids.has(log.plannedSessionId),
  );
  return { block, sessions, logs, startedIds, today };
}

/** Why nothing may replace this session: 'logged', 'started', 'past' or 'race'. Else null. */
export function reasonToKeep(session, { logs, startedIds, today }) {
  if (logs.some((log) => log.plannedSessionId === session.id)) return 'logged';
  if (startedIds?.has(session.id)) return 'started';
  if (session.date < today) return 'past';
  return session.purpose === 'race' ? 'race' : null;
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

/** The openings that still need a session: not written, their days neither taken nor gone by. */
export function emptyOpenings(plan) {
  const { id: blockId, generation } = plan.block;
  const ids = new Set(plan.sessions.map(({ id }) => id));
  const byDay = groupBy(plan.sessions, 'date');
  return (generation?.openings ?? []).filter((opening) => {
    const { date } = opening;
    const id = sessionIdOf({ blockId, round: generation.round, date: openingKey(opening) });
    if (ids.has(id) || date < plan.today || !coversDay(plan.block, date)) return false;
    const sessions = byDay[date];
    return !sessions || replacedBy(opening, { ...plan, sessions }).length === sessions.length;
  });
}

export const hasGaps = ({ genStatus }) => genStatus === 'partial' || genStatus === 'failed';

/** The block's `genStatus` as it stands today: days that have passed or been filled are no gap. */
export function genStatusOf(plan) {
  const { block } = plan;
  const isSettled = hasGaps(block) && block.generation && emptyOpenings(plan).length === 0;
  return isSettled ? 'none' : block.genStatus;
}

/** Whether the block's run is a replan that has saved nothing. */
export const isUnchangedByReplan = (plan) =>
  Boolean(plan.block.generation.before) && writtenSessions(plan).length === 0;

/** The block once a run has ended, however it ended, given the keys it `landed` and `skipped`. */
export function settledBlock(plan, { landed = [], skipped = [] } = {}) {
  const { block } = plan;
  if (isUnchangedByReplan(plan)) return { ...block, ...block.generation.before };
  const openings = emptyOpenings(plan)
    .filter((opening) => !landed.includes(openingKey(opening)))
    .map((opening) => ({ ...opening, skipped: skipped.includes(openingKey(opening)) }));
  const withSome = openings.every((opening) => opening.skipped) ? 'complete' : 'partial';
  const withNone = openings.length > 0 ? 'failed' : 'none';
  return {
    ...block,
    genStatus: writtenSessions(plan).length > 0 ? withSome : withNone,
    generation: { ...block.generation, openings, before: null },
  };
}

/** What a replan puts back if it saves nothing. It ends any run that another device had begun. */
export function stateBeforeReplan(plan) {
  const isRunning = plan.block.genStatus === 'generating';
  const { genStatus, generation } = isRunning ? settledBlock(plan) : plan.block;
  return { genStatus, generation };
}

/** The block once the athlete has chosen to leave its open days empty. */
export const leftAsItIs = (block) => ({
  ...block,
  genStatus: block.genStatus === 'complete' ? 'complete' : 'none',
  generation: { ...block.generation, openings: [] },
});
