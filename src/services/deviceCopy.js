// Format v1 of what is kept on the device: one key for each record, and no queue or index beside them.
import chunk from 'lodash/chunk.js';
import pickBy from 'lodash/pickBy.js';
import * as v from 'valibot';
import { flag, id, moment } from '../domain/records/fields.js';
import { Item } from '../domain/records/workSchemas.js';
import { SYNCED_KINDS, keyOf, readVersion } from '../domain/sync/versions.js';

const FORMAT = 'v1';
const SESSION_KEY = `${FORMAT}/session`;
const PROGRESS = 'meta/sync';
const OWNER = 'meta/owner';
const DRAFTS = 'drafts/';
const DAMAGED = 'damaged/';
// On a phone, AsyncStorage compares each key it is asked for with every other that is waiting.
const KEYS_PER_READ = 250;

const stored = (schema) => v.fallback(v.pipe(v.string(), v.parseJson(), schema), null);
const words = v.nullable(v.string());

const Session = stored(
  v.object({
    user: v.object({ uid: v.string(), displayName: words, email: words }),
    deletionToken: v.optional(v.string()),
  }),
);
const Entry = stored(
  v.object({ record: v.unknown(), pending: v.boolean(), builtOn: v.array(id), arrived: flag }),
);
const Progress = stored(
  v.object({ offsetMs: v.number(), pulledAt: v.nullable(moment), blockIds: v.array(id) }),
);
const Draft = stored(v.unknown());

const NEVER_PULLED = { offsetMs: 0, pulledAt: null, blockIds: [] };
const BLANK_ITEM = v.getDefaults(Item);

/** Most of an item's fields are blank. Leaving them to the schema's defaults halves a log. */
function encode({ record, pending, builtOn, arrived }) {
  const items = record.items?.map((item) =>
    pickBy(item, (value, field) => value !== BLANK_ITEM[field]),
  );
  return JSON.stringify({ record: { ...record, items }, pending, builtOn, arrived });
}

function decode(kind, text) {
  const entry = v.parse(Entry, text);
  const record = entry && readVersion(kind, entry.record);
  return record && { ...entry, kind, record };
}

/** `storage` has AsyncStorage's interface. */
export function createDevice(storage) {
  return {
    /** Who was signed in last, known long before Firebase Auth has asked its server. */
    readSession: async () => v.parse(Session, await storage.getItem(SESSION_KEY)),
    writeSession: (session) => storage.setItem(SESSION_KEY, JSON.stringify(session)),
    clearSession: () => storage.removeItem(SESSION_KEY),
    copyOf: (uid) => createDeviceCopy(storage, uid),

    /** An Apple or Google identity gets a new uid only once its old account has been deleted. */
    async wipeEarlierAccounts({ uid, identity }) {
      const keys = (await storage.getAllKeys()).filter((key) => key.endsWith(`/${OWNER}`));
      for (const key of keys) {
        const [, owner] = key.split('/');
        if (owner !== uid && (await storage.getItem(key)) === identity) {
          await createDeviceCopy(storage, owner).wipe();
        }
      }
      await storage.setItem(`${FORMAT}/${uid}/${OWNER}`, identity);
    },
  };
}

function createDeviceCopy(storage, uid) {
  const prefix = `${FORMAT}/${uid}/`;
  const ownKeys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const writeProgress = (progress) => storage.setItem(prefix + PROGRESS, JSON.stringify(progress));

  async function getAll(keys) {
    const pairs = [];
    for (const some of chunk(keys, KEYS_PER_READ)) pairs.push(...(await storage.multiGet(some)));
    return pairs;
  }

  // AsyncStorage refuses an empty list.
  const setAll = async (pairs) => pairs.length && storage.multiSet(pairs);
  const removeAll = async (keys) => keys.length && storage.multiRemove(keys);
  const remove = (entries) => removeAll(entries.map((entry) => prefix + keyOf(entry)));

  async function read() {
    const copy = { entries: [], drafts: new Map(), progress: NEVER_PULLED, damaged: [] };
    for (const [key, text] of await getAll(await ownKeys())) {
      const name = key.slice(prefix.length);
      const [kind] = name.split('/');
      if (SYNCED_KINDS.includes(kind)) {
        const entry = decode(kind, text);
        if (entry) copy.entries.push(entry);
        else copy.damaged.push([name, text]);
      } else if (name.startsWith(DRAFTS)) {
        copy.drafts.set(name.slice(DRAFTS.length), v.parse(Draft, text));
      } else if (name === PROGRESS) {
        copy.progress = v.parse(Progress, text) ?? { ...NEVER_PULLED, pulledAt: 0 };
      }
    }
    return copy;
  }

  return {
    read,
    write: (entries) => setAll(entries.map((entry) => [prefix + keyOf(entry), encode(entry)])),
    remove,
    writeProgress,
    writeDraft: (key, value) => storage.setItem(prefix + DRAFTS + key, JSON.stringify(value)),
    removeDraft: (key) => storage.removeItem(prefix + DRAFTS + key),

    /** Unreadable values are moved out of the way, not destroyed. */
    async setAside(damaged) {
      await setAll(damaged.map(([name, text]) => [prefix + DAMAGED + name, text ?? '']));
      await removeAll(damaged.map(([name]) => prefix + name));
    },

    /** Leaves only what the server does not have: pending records and drafts. */
    async removeSynced() {
      await storage.removeItem(prefix + PROGRESS);
      await remove((await read()).entries.filter((entry) => !entry.pending));
    },

    wipe: async () => removeAll(await ownKeys()),
  };
}
