// The device's list of the sessions and logs that a start may leave until Today is showing.
// Whatever is not on it is read first, so a list that is old or missing costs only time.
import noop from 'lodash/noop.js';
import { keyOf } from '../../domain/sync/versions.js';
import { DATED_KINDS, firstRecentDay, isPast } from '../../domain/today/recent.js';
import { toDay } from '../../utils/days.js';

/** The list is as long as the history, so it is written again only to add this many. */
const WORTH_LISTING = 25;

/** `listed` is the stored list, { before, keys } or null. */
export function createPastList({ copy, held, listed: stored, now }) {
  let listed = stored;

  const sessionOf = (id) => held.plannedSessions.get(id)?.record;
  const isListedWrongly = (entry) =>
    !isPast(entry.record, { before: listed.before, sessionOf }) && listed.keys.has(keyOf(entry));

  /** Comes before these entries are written, so that a kill in between cannot hide one. */
  async function allowFor(entries) {
    if (!listed || !entries.some(isListedWrongly)) return;
    await copy.removePast();
    listed = null;
  }

  async function update() {
    const entries = DATED_KINDS.flatMap((kind) => [...held[kind].values()]);
    await allowFor(entries);
    const before = firstRecentDay(toDay(now()));
    const past = entries.filter(({ record }) => isPast(record, { before, sessionOf }));
    const usableCount = listed?.before <= before ? listed.keys.size : 0;
    if (past.length < usableCount + WORTH_LISTING) return;
    const next = { before, keys: new Set(past.map(keyOf)) };
    await copy.writePast(next);
    listed = next;
  }

  return { allowFor, update: () => update().catch(noop) };
}
