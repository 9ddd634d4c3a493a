// What is kept on the device: one key for each record, and no queue or index beside them.
import chunk from 'lodash/chunk.js';
import pickBy from 'lodash/pickBy.js';
import * as v from 'valibot';
import { flag, id, moment } from '../domain/records/fields.js';
import { FORMAT } from '../domain/records/format.js';
import { PROFILE_ID } from '../domain/records/profileSchemas.js';
import { Item } from '../domain/records/workSchemas.js';
import { NEVER_PULLED, rewound } from '../domain/sync/progress.js';
import { SYNCED_KINDS, keyOf, readStored, storedVersion } from '../domain/sync/versions.js';

/** Every key of the app's begins with this, whatever the format of its value. */
export const KEY_PREFIX = 'v1/';
const SESSION_KEY = `${KEY_PREFIX}session`;
const PROGRESS = 'meta/sync';
const DRAFTS = 'drafts/';
const DAMAGED = 'damaged/';
const UNREAD = 'unread/';
// On a phone, AsyncStorage compares each key it is asked for with every other that is waiting.
const KEYS_PER_READ = 250;

/** The schema of a stored value, which gives null for one that is missing or malformed. */
export const storedJson = (schema) => v.fallback(v.pipe(v.string(), v.parseJson(), schema), null);
const words = v.nullable(v.string());

const Session = storedJson(
  v.object({
    user: v.object({ uid: v.string(), displayName: words, email: words }),
    deletionToken: v.optional(v.string()),
  }),
);
const Entry = storedJson(
  v.object({
    record: v.unknown(),
    pending: v.boolean(),
    builtOn: v.array(id),
    bases: v.optional(v.array(v.unknown())),
    arrived: flag,
    migrated: flag,
  }),
);
const Progress = storedJson(
  v.object({
    format: v.optional(v.number()),
    offsetMs: v.number(),
    pulledAt: v.nullable(moment),
    blockIds: v.array(id),
  }),
);
const Draft = storedJson(v.unknown());

const BLANK_ITEM = v.getDefaults(Item);

/** Most of an item's fields are blank. Leaving them to the schema's defaults halves a log. */
function encode({ record, pending, builtOn, bases, arrived, migrated }) {
  const items = record.items?.map((item) =>
    pickBy(item, (value, field) => value !== BLANK_ITEM[field]),
  );
  const marks = pickBy({ bases, arrived, migrated });
  return JSON.stringify({
    record: storedVersion({ ...record, items }),
    pending,
    builtOn,
    ...marks,
  });
}

/** Gives the entry, or else the `outcome` of reading it. */
function decode(kind, text, profile) {
  const entry = v.parse(Entry, text);
  const { outcome, record, migrated } = readStored(kind, entry?.record, profile);
  if (!record) return { outcome };
  return Object.assign(entry, { kind, record, migrated: migrated || entry.migrated });
}

function decodeProgress(text) {
  const { format, ...progress } = v.parse(Progress, text) ?? { ...NEVER_PULLED, pulledAt: 0 };
  return format === FORMAT ? progress : rewound(progress);
}

/** `storage` has AsyncStorage's interface. */
export function createDevice(storage) {
  return {
    /** Who was signed in last, known long before Firebase Auth has asked its server. */
    readSession: async () => v.parse(Session, await storage.getItem(SESSION_KEY)),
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

  async function getAll(keys) {
    const pairs = [];
    for (const some of chunk(keys, KEYS_PER_READ)) pairs.push(...(await storage.multiGet(some)));
    return pairs;
  }

  // AsyncStorage refuses an empty list.
  const setAll = async (pairs) => pairs.length && storage.multiSet(pairs);
  const removeAll = async (keys) => keys.length && storage.multiRemove(keys);

  /**
   * `damaged` and `newer` are this device's own keys. `unread` has the outcome for each of the
   * server's documents that could not be read.
   */
  async function read() {
    const copy = {
      entries: [],
      drafts: new Map(),
      progress: NEVER_PULLED,
      damaged: [],
      newer: new Set(),
      unread: new Map(),
    };
    const pairs = await getAll(await ownKeys());
    const profileKey = `${prefix}profile/${PROFILE_ID}`;
    const profile = decode('profile', pairs.find(([key]) => key === profileKey)?.[1]).record;
    for (const [key, text] of pairs) {
      const name = key.slice(prefix.length);
      const kind = name.slice(0, name.indexOf('/'));
      if (SYNCED_KINDS.includes(kind)) {
        const entry = decode(kind, text, profile);
        if (entry.record) copy.entries.push(entry);
        else if (entry.outcome === 'newer') copy.newer.add(name);
        else copy.damaged.push([name, text]);
      } else if (name.startsWith(DRAFTS)) {
        copy.drafts.set(name.slice(DRAFTS.length), v.parse(Draft, text));
      } else if (name.startsWith(UNREAD)) {
        copy.unread.set(name.slice(UNREAD.length), text);
      } else if (name === PROGRESS) {
        copy.progress = decodeProgress(text);
      }
    }
    return copy;
  }

  return {
    read,
    write: (entries) => setAll(entries.map((entry) => [prefix + keyOf(entry), encode(entry)])),
    remove: (entries) => removeAll(entries.map((entry) => prefix + keyOf(entry))),
    writeProgress: (progress) =>
      storage.setItem(prefix + PROGRESS, JSON.stringify({ ...progress, format: FORMAT })),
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
      const { entries, unread } = await read();
      const names = [
        ...entries.filter((entry) => !entry.pending).map(keyOf),
        ...[...unread.keys()].map((key) => UNREAD + key),
      ];
      await removeAll(names.map((name) => prefix + name));
    },

    wipe: async () => removeAll(await ownKeys()),
  };
}
