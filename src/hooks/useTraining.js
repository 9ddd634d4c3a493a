// Plans and logs together, for Today and Patterns.
import { useSessionLogs } from './useBlocks.js';
import { useLogs, useRecordList, useRecords } from './useRecords.js';
import { useToday } from './useToday.js';

/** { today, logs, sessions, isLogged(session), isPlanned(log) }. */
export function useTraining() {
  const today = useToday();
  const logs = useLogs();
  const sessions = useRecordList('plannedSessions');
  const sessionsById = useRecords('plannedSessions');
  const sessionLogs = useSessionLogs();
  return {
    today,
    logs,
    sessions,
    isLogged: (session) => sessionLogs.has(session.id),
    isPlanned: (log) => sessionsById.has(log.plannedSessionId),
  };
}
