// One athlete's records on the server.
import { settle } from '../../domain/sync/conflicts.js';
import { expiryOf, replacedEdit } from '../../domain/sync/replaced.js';
import { readVersion } from '../../domain/sync/versions.js';

export const PAGE_SIZE = 250;

const collectionPath = (uid, { kind, blockId }) =>
  kind === 'plannedSessions' ? `users/${uid}/blocks/${blockId}/${kind}` : `users/${uid}/${kind}`;

export const documentPath = (uid, { kind, record }) =>
  `${collectionPath(uid, { kind, blockId: record.blockId })}/${record.id}`;

/** `expiresAt` lets Firestore remove a replaced edit even if no device ever syncs again. */
const documentOf = ({ kind, record }) =>
  kind === 'replaced' ? { ...record, expiresAt: new Date(expiryOf(record)) } : record;

const readable = (kind, documents) => documents.flatMap((data) => readVersion(kind, data) ?? []);

export function createCloudCopy({ database, uid, newId }) {
  let closed = false;

  /** Firebase signs a request as whoever is signed in by then, so a closed copy must send none. */
  function open(target = database) {
    if (closed) throw Object.assign(new Error('Signed out'), { code: 'cancelled' });
    return target;
  }

  return {
    close() {
      closed = true;
    },

    readAccount: async () => open().get(`users/${uid}`),

    /** Being a write, this also proves that the account is open. */
    async readServerTime() {
      const path = `users/${uid}/meta/clock`;
      await open().set(path, {});
      return (await open().get(path)).syncedAt.getTime();
    },

    /** Sends a pending entry, and resolves to the `winner` that the server keeps and any `loser`. */
    push: async (entry, serverTime) =>
      open().transact(async (transaction) => {
        const { kind } = entry;
        const write = (version) =>
          open(transaction).set(documentPath(uid, version), documentOf(version));
        const theirs = readVersion(kind, await transaction.get(documentPath(uid, entry)));
        const { winner, loser } = settle(entry, theirs);
        if (winner !== theirs) write({ kind, record: winner });
        if (loser) {
          const edit = replacedEdit({ kind, record: loser }, serverTime);
          const stamp = { userId: uid, updatedAt: serverTime, writeId: newId(), deleted: false };
          write({ kind: 'replaced', record: { ...edit, ...stamp } });
        }
        return { winner, loser };
      }),

    /** Hands over, a page at a time, what reached one collection from the server time `since`. */
    async readChanges({ kind, blockId, since }, onPage) {
      const path = collectionPath(uid, { kind, blockId });
      const range = { by: 'syncedAt', direction: 'asc', bound: new Date(since), size: PAGE_SIZE };
      let after = null;
      do {
        const { documents, next } = await open().list(path, { ...range, after });
        await onPage(readable(kind, documents));
        after = next;
      } while (after);
    },

    /** The last `limit` messages created before a moment, oldest first. */
    async readChat({ before = Number.MAX_SAFE_INTEGER, limit }) {
      const kind = 'chatMessages';
      const range = { by: 'createdAt', direction: 'desc', bound: before, size: limit };
      const { documents } = await open().list(collectionPath(uid, { kind }), range);
      return readable(kind, documents).reverse();
    },

    erase: async (entry) => open().remove(documentPath(uid, entry)),
  };
}
