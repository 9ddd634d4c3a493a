// Blocks' sessions, and which of them have been logged.
import groupBy from 'lodash/groupBy.js';
import { useShallow } from 'zustand/react/shallow';
import { inDateOrder } from '../domain/blocks/schedule.js';
import { weakMemo } from '../utils/weakMemo.js';
import { useRecords } from './useRecords.js';
import { useStoreState } from './useStores.js';

const NONE = [];

const sessionsByBlock = weakMemo(
  (sessions) => new Map(Object.entries(groupBy([...sessions.values()], 'blockId'))),
);
const ordered = weakMemo(inDateOrder);

const logsBySession = weakMemo(
  (logs) => new Map([...logs.values()].map((log) => [log.plannedSessionId, log])),
);

/** A block's sessions in date order. The list is the same one until a session in it changes. */
export const useBlockSessions = (blockId) =>
  useStoreState(
    'records',
    useShallow((records) => ordered(sessionsByBlock(records.plannedSessions).get(blockId) ?? NONE)),
  );

/** A Map from the id of each planned session that was logged to its log. */
export const useSessionLogs = () => logsBySession(useRecords('loggedSessions'));
