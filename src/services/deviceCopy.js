// What is kept on the device: one key for each record, and no queue beside them.
import chunk from 'lodash/chunk.js';
import noop from 'lodash/noop.js';
import partition from 'lodash/partition.js';
import without from 'lodash/without.js';
import { PROFILE_ID } from '../domain/records/profileSchemas.js';
import { NEVER_PULLED } from '../domain/sync/progress.js';
import { SYNCED_KINDS, keyOf } from '../domain/sync/versions.js';
import { TODAY_KINDS, firstRecentDay, lastRecentDay } from '../domain/today/recent.js';
import {
  decodeAhead,
  decodeDraft,
  decodeEntry,
  decodePast,
  decodeProgress,
  decodeSession,
  encodeEntry,
  encodePast,
  encodeProgress,
} from './deviceValues.js';

/** Every key of the app's begins with this, whatever the format of its value. */
export const KEY_PREFIX = 'v1/';
const SESSION_KEY = `${KEY_PREFIX}session`;
const PROFILE = `profile/${PROFILE_ID}`;
const PROGRESS = 'meta/sync';
const PAST = 'meta/past';
const AHEAD = 'meta/ahead';
const DRAFTS = 'drafts/';
const DAMAGED = 'damaged/';
const UNREAD = 'unread/';
// Taps are answered between reads. On a phone, AsyncStorage also compares each key that it is
// asked for with every other that is waiting.
const KEYS_PER_READ = 150;

const LATER_KINDS = SYNCED_KINDS.filter((kind) => !TODAY_KINDS.includes(kind));

const kindIn = (name) => name.slice(0, name.indexOf('/'));

/** `storage` has AsyncStorage's interface. */
export function createDevice(storage) {
  return {
    /** Who was signed in last, known long before Firebase Auth has asked its server. */
    readSession: async () => decodeSession(await storage.getItem(SESSION_KEY)),
    writeSession: (session) => storage.setItem(SESSION_KEY, JSON.stringify(session)),
    clearSession: () => storage.removeItem(SESSION_KEY),
    copyOf: (uid) => createDeviceCopy(storage, uid),

    /** The uid of every athlete who has anything on this device. */
    async listOwners() {
      const owners = new Set();
      for (const key of await storage.getAllKeys()) {
        const end = key.indexOf('/', KEY_PREFIX.length);
        if (key.startsWith(KEY_PREFIX) && end > 0) owners.add(key.slice(KEY_PREFIX.length, end));
      }
      return [...owners];
    },
  };
}

function createDeviceCopy(storage, uid) {
  const prefix = `${KEY_PREFIX}${uid}/`;
  const ownKeys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

  // AsyncStorage refuses an empty list.
  const setAll = async (pairs) => pairs.length && storage.multiSet(pairs);
  const removeAll = async (keys) => keys.length && storage.multiRemove(keys);

  /**
   * `damaged` and `newer` are this device's own keys. `unread` has the outcome for each of the
   * server's documents that could not be read.
   */
  async function read(names, profile) {
    const found = {
      entries: [],
      drafts: new Map(),
      progress: NEVER_PULLED,
      damaged: [],
      newer: [],
      unread: new Map(),
    };
    for (const some of chunk(names, KEYS_PER_READ)) {
      for (const [key, text] of await storage.multiGet(some.map((name) => prefix + name))) {
        const name = key.slice(prefix.length);
        const kind = kindIn(name);
        if (SYNCED_KINDS.includes(kind)) {
          const entry = decodeEntry(kind, text, profile);
          if (entry.record) found.entries.push(entry);
          else if (entry.outcome === 'newer') found.newer.push(name);
          else found.damaged.push([name, text]);
        } else if (name.startsWith(DRAFTS)) {
          found.drafts.set(name.slice(DRAFTS.length), decodeDraft(text));
        } else if (name.startsWith(UNREAD)) {
          found.unread.set(name.slice(UNREAD.length), text);
        } else if (name === PROGRESS) {
          found.progress = decodeProgress(text);
        }
      }
    }
    return found;
  }

  const ownNames = async () => (await ownKeys()).map((key) => key.slice(prefix.length));
  const readProfile = async () =>
    decodeEntry('profile', await storage.getItem(prefix + PROFILE)).record;

  const readList = (name) => storage.getItem(prefix + name).catch(noop);

  /** Reads what Today needs. Gives that, the lists `past` and `ahead`, and `readHistory` for the rest. */
  async function open(today) {
    const [names, profile, past, ahead] = await Promise.all([
      ownNames(),
      readProfile(),
      readList(PAST).then(decodePast),
      readList(AHEAD).then(decodeAhead),
    ]);
    // The clock may have been put back since the list was made.
    const skipped = past?.before <= firstRecentDay(today) ? past.keys : new Set();
    // Without its log, the draft of an edit would look like a log that was never saved.
    const edited = new Set(
      names
        .filter((name) => name.startsWith(DRAFTS))
        .map((name) => `loggedSessions/${name.split('/').at(-1)}`),
    );
    const lastDay = lastRecentDay(today);
    const [later, first] = partition(names, (name) =>
      skipped.has(name)
        ? !edited.has(name)
        : ahead[name] > lastDay || LATER_KINDS.includes(kindIn(name)),
    );
    const recent = await read(without(first, PAST, AHEAD), profile);
    return { ...recent, past, ahead, readHistory: () => read(later, profile) };
  }

  return {
    open,
    write: (entries) => setAll(entries.map((entry) => [prefix + keyOf(entry), encodeEntry(entry)])),
    remove: (entries) => removeAll(entries.map((entry) => prefix + keyOf(entry))),
    writeProgress: (progress) => storage.setItem(prefix + PROGRESS, encodeProgress(progress)),
    writePast: (past) => storage.setItem(prefix + PAST, encodePast(past)),
    removePast: () => storage.removeItem(prefix + PAST),
    writeAhead: (ahead) => storage.setItem(prefix + AHEAD, JSON.stringify(ahead)),
    writeDraft: (key, value) => storage.setItem(prefix + DRAFTS + key, JSON.stringify(value)),
    removeDraft: (key) => storage.removeItem(prefix + DRAFTS + key),
    markUnread: (pairs) => setAll(pairs.map(([key, outcome]) => [prefix + UNREAD + key, outcome])),
    unmarkUnread: (keys) => removeAll(keys.map((key) => prefix + UNREAD + key)),

    /** Unreadable values are moved out of the way, not destroyed. */
    async setAside(damaged) {
      await setAll(damaged.map(([name, text]) => [prefix + DAMAGED + name, text ?? '']));
      await removeAll(damaged.map(([name]) => prefix + name));
    },

    /** Leaves only what the server does not have: pending records and drafts. */
    async removeSynced() {
      await removeAll((await ownKeys()).filter((key) => key.startsWith(`${prefix}meta/`)));
      const { entries, unread } = await read(await ownNames(), await readProfile());
      const names = [
        ...entries.filter((entry) => !entry.pending).map(keyOf),
        ...[...unread.keys()].map((key) => UNREAD + key),
      ];
      await removeAll(names.map((name) => prefix + name));
    },

    wipe: async () => removeAll(await ownKeys()),
  };
}
