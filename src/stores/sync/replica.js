// One athlete's entries, in memory and on the device. Steps that read and then write take turns.
import countBy from 'lodash/countBy.js';
import noop from 'lodash/noop.js';
import partition from 'lodash/partition.js';
import { PROFILE_ID } from '../../domain/records/profileSchemas.js';
import { rewound } from '../../domain/sync/progress.js';
import { planSave } from '../../domain/sync/saving.js';
import { COPY_KINDS, SYNCED_KINDS, keyOf, mapPerKind } from '../../domain/sync/versions.js';
import { createSerialQueue } from '../../utils/tasks.js';
import { createLaterLists } from './laterLists.js';

export const SIGNED_OUT = 'You are signed out, so this was not saved.';
const STORAGE_FULL = 'Not saved: this device’s storage is full. Free some space and try again.';
const STORAGE_FAILED = 'Not saved: this device’s storage could not be written to. Try again.';
const NEWER_HERE =
  'Not saved: a later version of Sledline stored this. Update the app to change it.';

// A browser's quota, Android's SQLite and iOS's file system each have their own words for it.
const isFull = (error) => /quota|full|space/i.test(`${error.name} ${error.message}`);

/** `stored` is what `copy.open()` gave. `readHistory` takes the first turn, so every step sees it all. */
export function createReplica({ uid, copy, stored, readHistory, errors, now, newId }) {
  const inTurn = createSerialQueue();
  const held = mapPerKind();
  const pending = new Map();
  const listeners = { publish: noop, save: noop };
  let changed = new Set([...SYNCED_KINDS, 'pending']);
  const laterLists = createLaterLists({ copy, held, stored, now });
  const newer = new Set();
  const damaged = [];
  const { unread } = stored;
  let { progress } = stored;
  let closed = false;
  let behindMemory = false;

  const current = ({ kind, record }) => held[kind].get(record.id);
  const isCurrent = (entry) => current(entry)?.record.writeId === entry.record.writeId;
  const whileOpen = (task) =>
    inTurn(() => (closed ? Promise.reject(new Error(SIGNED_OUT)) : task()));

  function hold(entry) {
    if (!isCurrent(entry) || current(entry).migrated) changed.add(entry.kind);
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
    writing.catch((error) => {
      if (!behindMemory) errors.report('storage', error);
      behindMemory = true;
    });

  const write = (entries) => laterLists.allowFor(entries).then(() => copy.write(entries));

  async function keep(entries) {
    await orCarryOn(write(entries));
    entries.forEach(hold);
  }

  async function writeWholly(entries) {
    try {
      await write(entries);
    } catch (cause) {
      errors.report('save', cause);
      // Only Android writes several keys atomically.
      const [edited, added] = partition(entries, current);
      await orCarryOn(copy.remove(added).then(() => copy.write(edited.map(current))));
      throw new Error(isFull(cause) ? STORAGE_FULL : STORAGE_FAILED, { cause });
    }
  }

  const synced = (kind, record) => ({ kind, record, pending: false, builtOn: [] });
  const arrived = (kind, record) => ({ ...synced(kind, record), arrived: true });

  /** An earlier release stored only what it knew of a version, so the server's copy is the better. */
  function isNews(entry) {
    const mine = current(entry);
    if (!mine) return !newer.has(keyOf(entry));
    return !mine.pending && (mine.migrated || !isCurrent(entry));
  }

  /** A copy expires on the server without a word, so its mark would never be taken off. */
  async function noteOutcomes(kind, page) {
    if (COPY_KINDS.includes(kind)) return;
    const marks = [];
    const mended = [];
    for (const { id, outcome, record } of page) {
      const key = `${kind}/${id}`;
      if (record && unread.delete(key)) mended.push(key);
      if (record || unread.get(key) === outcome) continue;
      unread.set(key, outcome);
      marks.push([key, outcome]);
    }
    await orCarryOn(copy.markUnread(marks).then(() => copy.unmarkUnread(mended)));
  }

  const allUnread = () => new Map([...unread, ...[...newer].map((key) => [key, 'newer'])]);

  function takeIn(found) {
    found.entries.forEach(hold);
    for (const key of found.newer) newer.add(key);
    for (const pair of found.damaged) damaged.push(pair);
  }

  async function takeInHistory() {
    try {
      takeIn(await readHistory());
    } catch (error) {
      closed = true;
      throw error;
    }
    if (damaged.length > 0) progress = rewound(progress);
    publish();
  }

  async function tidy() {
    if (closed) return;
    if (damaged.length > 0) {
      await orCarryOn(copy.writeProgress(progress).then(() => copy.setAside(damaged)));
    }
    await laterLists.update();
  }

  takeIn(stored);
  const whole = inTurn(takeInHistory);
  inTurn(tidy);

  return {
    held,
    pending,

    /** Resolves once the history has been read too. */
    whole,
    damagedCount: () => damaged.length,
    progress: () => progress,
    profile: () => held.profile.get(PROFILE_ID)?.record,

    /** How many of the account's records are `newer` than this release, and how many `damaged`. */
    countUnread: () => ({ newer: 0, damaged: 0, ...countBy([...allUnread().values()]) }),
    whyProfileIsUnread: () => allUnread().get(`profile/${PROFILE_ID}`),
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
        if (entries.some((entry) => newer.has(keyOf(entry)))) throw new Error(NEWER_HERE);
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

    /** Takes a page of what the server has. A pending record is left for its push to settle. */
    receive: (kind, page) =>
      whileOpen(async () => {
        await noteOutcomes(kind, page);
        await keep(
          page.flatMap(({ record }) => (record ? arrived(kind, record) : [])).filter(isNews),
        );
      }),

    /** Counts what could not be read in a page that the device does not keep. */
    noteOutcomes: (kind, page) => whileOpen(() => noteOutcomes(kind, page)),

    /** For a pull from the beginning, which will meet each of them again. */
    forgetUnread: () =>
      whileOpen(async () => {
        await copy.unmarkUnread([...unread.keys()]);
        unread.clear();
      }),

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

    /** Spares the next start from reading what a pull has brought, or time has left behind. */
    listForLater: () => whileOpen(laterLists.update),

    /** Resolves once nothing more will be written. Saves that were already asked for go first. */
    close: () =>
      inTurn(() => {
        closed = true;
      }),
  };
}
