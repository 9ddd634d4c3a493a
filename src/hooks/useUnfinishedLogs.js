// The logs that were begun on this phone and not saved.
import { startedSessionIds, unfinishedLogs } from '../domain/drafts/logDrafts.js';
import { useRecords } from './useRecords.js';
import { useStoreState } from './useStores.js';

const useDrafts = () => useStoreState('drafts', (drafts) => drafts.all);

export const useUnfinishedLogs = () => unfinishedLogs(useDrafts(), useRecords('loggedSessions'));

export const useStartedSessionIds = () =>
  startedSessionIds(useDrafts(), useRecords('loggedSessions'));
