// The athlete's records, and what every screen derives from them.
import { useState } from 'react';
import { libraryOf } from '../domain/library/library.js';
import { newestFirst } from '../domain/logs/logs.js';
import { PROFILE_ID } from '../domain/records/profileSchemas.js';
import { weakMemo } from '../utils/weakMemo.js';
import { useStores, useStoreState } from './useStores.js';

export const listOf = weakMemo((records) => [...records.values()]);
const historyOf = weakMemo((logs) => newestFirst(listOf(logs)));

/** A Map by id, replaced only when a record of that kind changes. */
export const useRecords = (kind) => useStoreState('records', (state) => state[kind]);
export const useRecordList = (kind) => listOf(useRecords(kind));
export const useRecord = (kind, id) => useStoreState('records', (state) => state[kind].get(id));

export const useProfile = () => useRecord('profile', PROFILE_ID);
export const useLibrary = () => libraryOf(useRecords('exercises'));
/** Every log, newest first. */
export const useLogs = () => historyOf(useRecords('loggedSessions'));

/** The same as they were when the screen opened. It does not subscribe. */
export function useLogsOnOpening() {
  const { records } = useStores();
  const [logs] = useState(() => historyOf(records.getState().loggedSessions));
  return logs;
}

export function useUnits() {
  const { weightUnit = 'kg', distanceUnit = 'km' } = useProfile() ?? {};
  return { weightUnit, distanceUnit };
}

/** { library, units }: what it takes to put an item into words. */
export function useItemFormat() {
  const library = useLibrary();
  const units = useUnits();
  return { library, units };
}
