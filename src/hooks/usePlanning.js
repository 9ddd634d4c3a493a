// What the planning screens know beyond one block's sessions.
import { skipSession } from '../domain/blocks/reschedule.js';
import { raceDateFor } from '../domain/calendar/races.js';
import { useSessionLogs } from './useBlocks.js';
import { useNotice } from './useNotice.js';
import { useProfile, useRecordList, useRecords } from './useRecords.js';
import { useSave } from './useSave.js';

/** The `plan` that moving, swapping and skipping take. */
export function useWholePlan() {
  const blocks = useRecords('blocks');
  const sessions = useRecordList('plannedSessions');
  const loggedIds = useSessionLogs();
  return { blocks, sessions, loggedIds };
}

/** Gives `apply({ changes, error }, message)`, which resolves to whether they were saved. */
export function useReschedule() {
  const save = useSave();
  const notify = useNotice();
  return async ({ changes, error }, message) => {
    if (error) notify({ message: error, tone: 'error' });
    return !error && save(changes, { message, undo: true });
  };
}

/** Gives `toggleSkip(session)`. */
export function useToggleSkip() {
  const plan = useWholePlan();
  const apply = useReschedule();
  return (session) =>
    apply(
      skipSession(session, !session.skipped, plan),
      session.skipped ? 'Back in the plan' : 'Session skipped',
    );
}

export function useRaceDateFor(block) {
  const { raceDate } = useProfile();
  const sessions = useRecordList('plannedSessions');
  return raceDateFor(block, { raceDate, sessions });
}
