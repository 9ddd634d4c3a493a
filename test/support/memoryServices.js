// The app's real stores, device copy and sync on a server in memory, for store and screen tests.
import orderBy from 'lodash/orderBy.js';
import { documentsOf } from '../../dev/device/documents.js';
import { createPhone } from '../../dev/device/phone.js';
import { NEW_ACCOUNT } from '../../src/domain/sync/account.js';
import { createCloudCopy } from '../../src/services/backend/cloudCopy.js';

const SAM = { uid: 'sam', displayName: 'Sam', email: 'sam@example.com' };
const ROOT = `users/${SAM.uid}`;

const failure = (code) => Object.assign(new Error(code), { code });

function memoryDatabase(server, reach) {
  const { documents } = server;
  const get = reach((path) => documents.get(path) ?? null);

  function write(pairs) {
    const refused = pairs.some(([, data]) => server.refuses(data));
    if (refused || documents.get(ROOT)?.state !== 'open') throw failure('permission-denied');
    for (const [path, data] of pairs) {
      documents.set(path, { ...data, syncedAt: new Date(server.now()) });
    }
  }

  return {
    get,
    set: reach((path, data) => write([[path, data]])),
    remove: reach((path) => documents.delete(path)),
    transact: reach(async (update) => {
      const pairs = [];
      const result = await update({ get, set: (...pair) => pairs.push(pair) });
      write(pairs);
      return result;
    }),
    list: reach((path, { by, direction, bound, after, size }) => {
      const inRange = [...documents]
        .filter(([key, data]) => key === `${path}/${data.id}`)
        .map(([, data]) => data)
        .filter((data) => (direction === 'asc' ? data[by] >= bound : data[by] < bound));
      const end = (after ?? 0) + size;
      const sorted = orderBy(inRange, [by, 'id'], [direction, direction]);
      return { documents: sorted.slice(end - size, end), next: end < sorted.length ? end : null };
    }),
  };
}

/**
 * A phone on which Sam is signed in and has pulled `changes`. `ai` is the AI service to use, and
 * `device.server` is the other side: its `documents`, `receive(changes)` as if from another device,
 * `refuses(document)`, and `signInError`, a Firebase error code. Pass another phone's `server` to
 * share its account, or what is `stored` already as { device, firestore }.
 */
export async function openMemoryDevice(options = {}) {
  const { changes = [], signIn = true, now = () => Date.now(), ai = {}, stored } = options;
  const network = { reachable: true, hangUp() {} };
  const reach =
    (call) =>
    async (...inputs) => {
      if (!network.reachable) throw failure('unknown');
      return call(...inputs);
    };

  const server = options.server ?? {
    documents: new Map(Object.entries(stored?.firestore ?? {})),
    now,
    refuses: () => false,
    signInError: null,
    receive(arriving) {
      const at = server.now();
      for (const [path, data] of documentsOf(arriving, { uid: SAM.uid, at })) {
        server.documents.set(path, { ...data, syncedAt: new Date(at) });
      }
    },
  };
  server.receive(changes);

  let user = stored ? SAM : null;
  let onUser = null;
  const auth = {
    onUser(listener) {
      onUser = listener;
      listener(user);
    },
    async signIn() {
      if (!network.reachable) throw failure('auth/network-request-failed');
      if (server.signInError) throw failure(server.signInError);
      onUser((user = SAM));
    },
    signOut: async () => onUser((user = null)),
    getIdToken: async () => 'token',
    revokeProvider: async () => {},
  };
  const accounts = {
    open: reach(() => server.documents.set(ROOT, { ...NEW_ACCOUNT }) && 'open'),
    delete: reach(() => server.documents.clear() ?? 'deleted'),
    isDeleted: reach(() => !server.documents.has(ROOT)),
  };
  const database = memoryDatabase(server, reach);
  const backendOf = ({ newId }) => ({
    auth,
    accounts,
    ai,
    cloudOf: (uid) => createCloudCopy({ database, uid, newId }),
  });

  const device = Object.assign(createPhone({ backendOf, network, now }), { server });
  device.disk.values = new Map(Object.entries(stored?.device ?? {}));
  await device.reopen();
  if (stored) await device.syncNow();
  else if (signIn) await device.signIn();
  return device;
}
