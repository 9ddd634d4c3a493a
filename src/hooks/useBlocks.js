// Blocks' sessions, and which of them have been logged.
import groupBy from 'lodash/groupBy.js';
import { inDateOrder } from '../domain/blocks/schedule.js';
import { oncePer } from '../utils/oncePer.js';
import { useRecords } from './useRecords.js';

const NONE = [];

const sessionsByBlock = oncePer(
  (sessions) => new Map(Object.entries(groupBy([...sessions.values()], 'blockId'))),
);
const ordered = oncePer(inDateOrder);

const logsBySession = oncePer(
  (logs) => new Map([...logs.values()].map((log) => [log.plannedSessionId, log])),
);

/** A block's sessions in date order. */
export const useBlockSessions = (blockId) =>
  ordered(sessionsByBlock(useRecords('plannedSessions')).get(blockId) ?? NONE);

/** A Map from the id of each planned session that was logged to its log. */
export const useSessionLogs = () => logsBySession(useRecords('loggedSessions'));
