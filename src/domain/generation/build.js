// Fills an outline on the phone, with the planner's sessions.
import keyBy from 'lodash/keyBy.js';
import reject from 'lodash/reject.js';
import { buildBlock } from '../planner/buildBlock.js';
import { discard, put } from '../records/changes.js';
import { isCommitment } from './commitments.js';
import { replacedBy } from './openings.js';
import { openingKey, sessionIdOf } from './sessions.js';

/** The changes that write every opening of an outline at once. */
export function buildChanges(plan, { outline, library, now }) {
  const { generation, options, commitments } = outline;
  const { round, openings } = generation;
  const blockId = plan.block.id;
  const builtOn = keyBy(reject(buildBlock({ ...options, library }).sessions, isCommitment), 'date');
  const built = openings.map((opening) => ({
    ...builtOn[opening.date],
    id: sessionIdOf({ blockId, round, date: openingKey(opening) }),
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
