// A block's generation, and what an outline starts from.
import pick from 'lodash/pick.js';
import { useShallow } from 'zustand/react/shallow';
import { planOf } from '../domain/generation/openings.js';
import { progressOf } from '../domain/generation/progress.js';
import { athleteFacts } from '../domain/plan/athlete.js';
import { useLibrary, useProfile, useRecordList, useRecords } from './useRecords.js';
import { useStoreState } from './useStores.js';
import { useToday } from './useToday.js';

export function usePlan(blockId) {
  const blocks = useRecords('blocks');
  const plannedSessions = useRecords('plannedSessions');
  const loggedSessions = useRecords('loggedSessions');
  const today = useToday();
  return planOf({ blocks, plannedSessions, loggedSessions }, { blockId, today });
}

/**
 * `progressOf` the block, with this device's run. `stage` is 'writing', 'elsewhere' while another
 * device writes, or 'ended'. Null for a block that AI never wrote.
 */
export function useGeneration(blockId) {
  const plan = usePlan(blockId);
  // The records already say what has landed, so each session costs one render.
  const run = useStoreState(
    'generation',
    useShallow(({ runs }) => pick(runs.get(blockId), ['running', 'skipped', 'error'])),
  );

  if (!plan?.block.generation) return null;
  const isElsewhere = plan.block.genStatus === 'generating' && !run.error;
  return {
    ...progressOf(plan, run.skipped),
    block: plan.block,
    stage: (run.running && 'writing') || (isElsewhere ? 'elsewhere' : 'ended'),
    error: run.error,
  };
}

export function useAthleteFacts() {
  const profile = useProfile();
  const targets = useRecords('targets');
  const logs = useRecordList('loggedSessions');
  const library = useLibrary();
  const today = useToday();
  return athleteFacts({ profile, targets, logs, library, today });
}
