// The device's two lists of what a start may leave until Today is showing: the sessions and logs
// that are past, and the sessions far ahead. Whatever is on neither is read first, so a list that is
// old or missing costs only time.
import noop from 'lodash/noop.js';
import { keyOf } from '../../domain/sync/versions.js';
import { DATED_KINDS, firstRecentDay, isPast, lastRecentDay } from '../../domain/today/recent.js';
import { toDay } from '../../utils/days.js';

/** A list can be as long as the history, so it is written again only to add this many. */
const WORTH_LISTING = 25;

/** The stored `past` is { before, keys } or null, and `ahead` has each session's date by its key. */
export function createLaterLists({ copy, held, stored, now }) {
  let { past, ahead } = stored;

  const sessionOf = (id) => held.plannedSessions.get(id)?.record;
  const isNoLongerPast = (entry) =>
    !isPast(entry.record, { before: past.before, sessionOf }) && past.keys.has(keyOf(entry));
  const isSooner = (entry) => entry.record.date < ahead[keyOf(entry)];

  /** Comes before these entries are written, so that a kill in between cannot hide one. */
  async function allowFor(entries) {
    if (past && entries.some(isNoLongerPast)) {
      await copy.removePast();
      past = null;
    }
    if (entries.some(isSooner)) {
      await copy.writeAhead({});
      ahead = {};
    }
  }

  async function listPast(entries, before) {
    const keys = entries.filter(({ record }) => isPast(record, { before, sessionOf })).map(keyOf);
    const usableCount = past?.before <= before ? past.keys.size : 0;
    if (keys.length < usableCount + WORTH_LISTING) return;
    const next = { before, keys: new Set(keys) };
    await copy.writePast(next);
    past = next;
  }

  async function listAhead(entries, after) {
    const far = entries.filter(({ record }) => record.date > after);
    if (far.filter((entry) => !(ahead[keyOf(entry)] > after)).length < WORTH_LISTING) return;
    const next = Object.fromEntries(far.map((entry) => [keyOf(entry), entry.record.date]));
    await copy.writeAhead(next);
    ahead = next;
  }

  async function update() {
    const today = toDay(now());
    const entries = DATED_KINDS.flatMap((kind) => [...held[kind].values()]);
    await allowFor(entries);
    await listPast(entries, firstRecentDay(today));
    await listAhead([...held.plannedSessions.values()], lastRecentDay(today));
  }

  return { allowFor, update: () => update().catch(noop) };
}
