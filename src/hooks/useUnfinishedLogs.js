// The logs that were begun on this phone and not saved.
import { startedSessionIds, unfinishedLogs } from '../domain/drafts/logDrafts.js';
import { useRecords } from './useRecords.js';
import { useStoreState } from './useStores.js';

const useDrafts = () => useStoreState('drafts', (drafts) => drafts.all);
const useTimedSession = () =>
  useStoreState('timer', ({ timing }) => timing?.progress.startedAt && timing.workout.session);

/** Those in a form, apart from one that the timer has taken over. */
export function useUnfinishedLogs() {
  const timed = useTimedSession();
  return unfinishedLogs(useDrafts(), useRecords('loggedSessions')).filter(
    ({ log }) => log.id !== timed?.id,
  );
}

export const useStartedSessionIds = () =>
  startedSessionIds(useDrafts(), useRecords('loggedSessions'));
