// A block's generation, and what an outline starts from.
import omit from 'lodash/omit.js';
import { useShallow } from 'zustand/react/shallow';
import { genStatusOf, hasGaps, planOf } from '../domain/generation/openings.js';
import { progressOf } from '../domain/generation/progress.js';
import { rememberedFacts } from '../domain/plan/athlete.js';
import { useNotice } from './useNotice.js';
import { useLibrary, useProfile, useRecordList, useRecords } from './useRecords.js';
import { useScoreboard } from './useScoreboard.js';
import { useStores, useStoreState } from './useStores.js';
import { useToday } from './useToday.js';
import { useStartedSessionIds } from './useUnfinishedLogs.js';

export function usePlan(blockId) {
  const blocks = useRecords('blocks');
  const plannedSessions = useRecords('plannedSessions');
  const loggedSessions = useRecords('loggedSessions');
  const today = useToday();
  const startedIds = useStartedSessionIds();
  return planOf({ blocks, plannedSessions, loggedSessions }, { blockId, startedIds, today });
}

/** The block's `genStatus` as it stands today. */
export function useGenStatus(block) {
  const plan = usePlan(hasGaps(block) ? block.id : null);
  return plan ? genStatusOf(plan) : block.genStatus;
}

// The records already say what has landed, so these are left out and each session costs one render.
const GROWS_WITH_EACH_SESSION = ['landed', 'undo'];

/** The block's latest run on this device, or an empty object. */
export const useRun = (blockId) =>
  useStoreState(
    'generation',
    useShallow(({ runs }) => omit(runs.get(blockId), GROWS_WITH_EACH_SESSION)),
  );

/** What takes back the replan that the AI has just written here, or null when there is none. */
export function useUndoReplan(blockId) {
  const { generation } = useStores();
  const { before, running, unchanged } = useRun(blockId);
  const notify = useNotice();
  if (!before || running || unchanged) return null;
  return () =>
    generation
      .getState()
      .undoReplan(blockId)
      .then(
        () => notify({ message: 'Undone' }),
        ({ message }) => notify({ message, tone: 'error' }),
      );
}

/**
 * `progressOf` the block, with its `plan` and this device's `run`. `stage` is 'writing', 'elsewhere'
 * while another device writes, or 'ended'. Null for a block that was never outlined.
 */
export function useGeneration(blockId) {
  const plan = usePlan(blockId);
  const run = useRun(blockId);

  if (!plan?.block.generation) return null;
  const isElsewhere = plan.block.genStatus === 'generating' && !run.error;
  return {
    ...progressOf(plan, run.skipped),
    plan,
    run,
    stage: (run.running && 'writing') || (isElsewhere ? 'elsewhere' : 'ended'),
  };
}

/** Null with `skip`, for while sessions are landing: each one would have them worked out again. */
export function useAthleteFacts({ skip } = {}) {
  const profile = useProfile();
  const targets = useRecords('targets');
  const logs = useRecordList('loggedSessions');
  const library = useLibrary();
  const today = useToday();
  const plannedSessions = useRecords('plannedSessions');
  const scoreboard = useScoreboard();
  if (skip) return null;
  return rememberedFacts({ profile, targets, logs, library, today, plannedSessions, scoreboard });
}
