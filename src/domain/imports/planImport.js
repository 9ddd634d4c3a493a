// What an import would do to the athlete's records, given what they have answered in its preview.
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { addDays } from '../../utils/days.js';
import { setsOf } from '../items/sets.js';
import { libraryOf } from '../library/library.js';
import { checkLog } from '../logs/logs.js';
import { put } from '../records/changes.js';
import { PROFILE_ID } from '../records/profileSchemas.js';
import { contentOf } from '../sync/versions.js';
import { backupChanges } from './backup.js';
import { checkedLogs } from './checkedLogs.js';
import { filledIn, linkedTo, sessionFor, twinOf } from './matching.js';

/** Gives each entry its `outcome`: 'new', 'fills' its `twin`, 'known' already, or 'leftOut'. */
function settle(read, { records, answers, ...checking }) {
  const { library } = checking;
  const stored = [...records.loggedSessions.values()];
  const logsOn = groupBy(stored, 'date');
  const sessionsOn = groupBy([...records.plannedSessions.values()], 'date');
  const taken = new Set(stored.map(({ plannedSessionId }) => plannedSessionId));
  const toSave = new Map();

  function add(entry, { separate }) {
    const sessions = sessionsOn[entry.log.date]?.filter(
      ({ id, skipped }) => !skipped && !taken.has(id),
    );
    const session = sessions && !entry.twin && sessionFor(entry.log, { sessions, library });
    const log = session && !separate ? linkedTo(session, entry.log) : entry.log;
    taken.add(log.plannedSessionId);
    (logsOn[log.date] ??= []).push(log);
    toSave.set(log.id, log);
    return { ...entry, log, session, outcome: 'new' };
  }

  function place(entry) {
    const { log } = entry;
    const answer = answers[log.id] ?? {};
    if (answer.leftOut) return { ...entry, outcome: 'leftOut' };
    if (records.loggedSessions.has(log.id) || toSave.has(log.id))
      return { ...entry, outcome: 'known' };
    const logs = [0, -1, 1]
      .flatMap((days) => logsOn[addDays(log.date, days)] ?? [])
      .map((other) => toSave.get(other.id) ?? other);
    const twin = twinOf(log, { logs, library });
    const filled =
      twin &&
      !answer.separate &&
      checkLog(filledIn(twin, log), { ...checking, before: twin }).value;
    if (!filled) return add({ ...entry, twin }, answer);
    if (twin.imported?.key === log.imported.key || isEqual(filled, contentOf(twin)))
      return { ...entry, outcome: 'known' };
    toSave.set(twin.id, filled);
    return { ...entry, twin, outcome: records.loggedSessions.has(twin.id) ? 'fills' : 'known' };
  }

  // Of two recordings of one effort, the fuller is met first.
  const entries = orderBy(read, ({ log }) => setsOf(log).length, 'desc').map(place);
  return { entries, logs: [...toSave.values()] };
}

/**
 * Gives the `entries`, newest first; how many more are `known` already; the `names` that match no
 * exercise; the `remarks`; what a backup would have `restored`; and all the `changes` to commit.
 */
export function planImport(
  readings,
  { records, units, names, answers = {}, withSetup, today, now },
) {
  const profile = records.profile.get(PROFILE_ID);
  const { division } = profile;
  const {
    entries: read,
    remarks,
    unmatched,
    library,
  } = checkedLogs(readings, {
    ...{ names, answers, today, now, division },
    units: { ...profile, ...units },
    library: libraryOf(records.exercises),
  });
  const { entries, logs } = settle(read, { records, answers, today, division, library });
  const used = new Set(logs.flatMap(({ items }) => items.map(({ exerciseId }) => exerciseId)));
  const toMatch = [...unmatched]
    .map(([key, name]) => ({ key, ...name }))
    .filter(({ exercise }) => used.has(exercise.id));
  const backups = readings.flatMap(({ backup }) => backup ?? []);
  const restored = backupChanges(backups, { records, withSetup });
  const shown = entries.filter(({ outcome }) => outcome !== 'known');

  return {
    entries: orderBy(uniqBy(shown, 'log.id'), ['log.date', 'log.createdAt'], ['desc', 'desc']),
    known: entries.length - shown.length,
    names: toMatch,
    remarks,
    restored: backups.length > 0 ? restored : null,
    changes: [
      ...toMatch.filter(({ isNew }) => isNew).map(({ exercise }) => put('exercises', exercise)),
      ...restored,
      ...logs.map((log) => put('loggedSessions', log)),
    ],
  };
}
