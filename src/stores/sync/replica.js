// One athlete's entries, in memory and on the device. Steps that read and then write take turns.
import noop from 'lodash/noop.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { planSave } from '../../domain/sync/saving.js';
import { SYNCED_KINDS, keyOf, mapPerKind } from '../../domain/sync/versions.js';
import { createSerialQueue } from './tasks.js';

export const SIGNED_OUT = 'You are signed out, so this was not saved.';
const STORAGE_FULL = 'Not saved: this device’s storage is full. Free some space and try again.';
const STORAGE_FAILED = 'Not saved: this device’s storage could not be written to. Try again.';
const EVICTED_SHARE = 0.1;

// A browser's quota, Android's SQLite and iOS's file system each have their own words for it.
const isFull = (error) => /quota|full|space/i.test(`${error.name} ${error.message}`);

/** Pulling from the beginning brings back whatever the device has lost or could not hold. */
const rewound = (progress) => ({ ...progress, pulledAt: progress.pulledAt && 0 });

/** `stored` is what `copy.read()` gave. */
export function createReplica({ uid, copy, stored, now, newId }) {
  const inTurn = createSerialQueue();
  const held = mapPerKind();
  const pending = new Map();
  const listeners = { publish: noop, save: noop };
  let changed = new Set([...SYNCED_KINDS, 'pending']);
  let { progress } = stored;
  let closed = false;
  let behindMemory = false;

  const current = ({ kind, record }) => held[kind].get(record.id);
  const isCurrent = (entry) => current(entry)?.record.writeId === entry.record.writeId;
  const whileOpen = (task) =>
    inTurn(() => (closed ? Promise.reject(new Error(SIGNED_OUT)) : task()));

  function hold(entry) {
    if (!isCurrent(entry)) changed.add(entry.kind);
    held[entry.kind].set(entry.record.id, entry);
    if (entry.pending) pending.set(keyOf(entry), entry);
    if (entry.pending || pending.delete(keyOf(entry))) changed.add('pending');
  }

  function publish() {
    if (closed || changed.size === 0) return;
    const kinds = changed;
    changed = new Set();
    listeners.publish(kinds);
  }

  /** What the server has is safe there, so a full device still shows it and fetches it again later. */
  const orCarryOn = (writing) =>
    writing.catch(() => {
      behindMemory = true;
    });

  /**
   * A history larger than the device, as in a browser's 5 MB, must not crowd out new saves. So its
   * oldest logs, and any still to arrive, are held in memory alone.
   */
  async function makeRoom() {
    behindMemory = true;
    if (progress.pulledAt) await copy.writeProgress(rewound(progress));
    const logs = [...held.loggedSessions.values()].filter((entry) => !entry.pending);
    await copy.remove(sortBy(logs, 'record.date').slice(0, logs.length * EVICTED_SHARE));
  }

  async function writeWhatFits(entries) {
    const isSpare = (entry) => behindMemory && entry.arrived && entry.kind === 'loggedSessions';
    try {
      await copy.write(entries.filter((entry) => !isSpare(entry)));
    } catch (error) {
      if (behindMemory || !isFull(error)) throw error;
      await makeRoom();
      await writeWhatFits(entries);
    }
  }

  async function keep(entries) {
    await orCarryOn(writeWhatFits(entries));
    entries.forEach(hold);
  }

  async function writeWholly(entries) {
    try {
      await copy.write(entries);
    } catch (cause) {
      // Only Android writes several keys atomically.
      const [edited, added] = partition(entries, current);
      await orCarryOn(copy.remove(added).then(() => copy.write(edited.map(current))));
      throw new Error(isFull(cause) ? STORAGE_FULL : STORAGE_FAILED, { cause });
    }
  }

  const synced = (kind, record) => ({ kind, record, pending: false, builtOn: [] });
  const arrived = (kind, record) => ({ ...synced(kind, record), arrived: true });

  stored.entries.forEach(hold);
  if (stored.damaged.length > 0) {
    progress = rewound(progress);
    inTurn(() => orCarryOn(copy.writeProgress(progress).then(() => copy.setAside(stored.damaged))));
  }

  return {
    held,
    pending,
    damagedCount: stored.damaged.length,
    progress: () => progress,
    isStorageFull: () => behindMemory,

    /** `publish` hears which kinds changed, and `save` that there is something new to push. */
    listen: (more) => Object.assign(listeners, more),

    /** Sync's steps change entries quietly, and call this once when they are done. */
    publish,

    /** `changesOf` is called in the save's own turn, so it sees exactly what it will change. */
    save: (changesOf) =>
      whileOpen(async () => {
        const at = Math.round(now() + progress.offsetMs);
        const { entries, undo } = planSave(changesOf(held, at), { held, userId: uid, at, newId });
        if (entries.length === 0) return undo;
        await writeWholly(entries);
        entries.forEach(hold);
        publish();
        listeners.save();
        return undo;
      }),

    /** Rewrites pending entries, leaving out any that has been saved again since. */
    amend: (entries) => whileOpen(() => keep(entries.filter(isCurrent))),

    /** Takes the server's answer to each pushed entry, unless it has been saved again since. */
    confirm: (answers) =>
      whileOpen(() =>
        keep(
          answers
            .filter(({ entry }) => isCurrent(entry))
            .map(({ entry: { kind, record }, winner }) =>
              winner.writeId === record.writeId ? synced(kind, record) : arrived(kind, winner),
            ),
        ),
      ),

    /** A refusal is not stored: the next start tries the record again anyway. */
    markRefused(entry, refusal) {
      if (isCurrent(entry) && current(entry).refusal !== refusal) hold({ ...entry, refusal });
    },

    /** Takes pulled records. A pending record is left for its push to settle. */
    receive: (kind, records) =>
      whileOpen(() =>
        keep(
          records
            .map((record) => arrived(kind, record))
            .filter((entry) => !current(entry)?.pending && !isCurrent(entry)),
        ),
      ),

    /** Drops entries from this device alone. */
    forget: (entries) =>
      whileOpen(async () => {
        const unwanted = entries.filter((entry) => isCurrent(entry) && !current(entry).pending);
        await copy.remove(unwanted);
        for (const { kind, record } of unwanted) {
          held[kind].delete(record.id);
          if (!record.deleted) changed.add(kind);
        }
      }),

    /** The stored cursor must never pass a record that the device failed to store. */
    advance: (step) =>
      whileOpen(async () => {
        progress = { ...progress, ...step };
        await orCarryOn(copy.writeProgress(behindMemory ? rewound(progress) : progress));
      }),

    /** Resolves once nothing more will be written. Saves that were already asked for go first. */
    close: () =>
      inTurn(() => {
        closed = true;
      }),
  };
}
