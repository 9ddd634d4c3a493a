// Fills an outline on the phone, with the planner's sessions.
import { writeSlots } from '../planner/buildBlock.js';
import { discard, put } from '../records/changes.js';
import { replacedBy } from './openings.js';
import { openingKey, sessionIdOf } from './sessions.js';

/** The changes that write every opening of an outline at once. */
export function buildChanges(plan, { outline, library, now }) {
  const { generation, options, slots, commitments } = outline;
  const { round, openings } = generation;
  const blockId = plan.block.id;
  const built = writeSlots(slots, { ...options, library }).map((session, at) => ({
    ...session,
    id: sessionIdOf({ blockId, round, date: openingKey(openings[at]) }),
    blockId,
  }));
  const finished = { ...generation, openings: [], before: null, startedAt: now };
  return [
    put('blocks', { ...plan.block, genStatus: 'complete', generation: finished }),
    ...openings
      .flatMap((each) => replacedBy(each, plan))
      .map((old) => discard('plannedSessions', old)),
    ...[...built, ...commitments].map((session) => put('plannedSessions', session)),
  ];
}
