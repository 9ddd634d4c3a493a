// One athlete's records on the server.
import { settle } from '../../domain/sync/conflicts.js';
import { expiryOf, replacedEdit, trashedCopy } from '../../domain/sync/copies.js';
import { COPY_KINDS, readStored, storedVersion } from '../../domain/sync/versions.js';

export const PAGE_SIZE = 250;

const collectionPath = (uid, { kind, blockId }) =>
  kind === 'plannedSessions' ? `users/${uid}/blocks/${blockId}/${kind}` : `users/${uid}/${kind}`;

export const documentPath = (uid, { kind, record }) =>
  `${collectionPath(uid, { kind, blockId: record.blockId })}/${record.id}`;

/** `expiresAt` lets Firestore remove a copy even if no device ever syncs again. */
export const documentOf = ({ kind, record }) => ({
  ...storedVersion(record),
  ...(COPY_KINDS.includes(kind) && { expiresAt: new Date(expiryOf(record)) }),
});

/** Each document's id, with what `readStored` makes of it. */
const readAll = (documents, { kind, profile }) =>
  documents.map((data) => ({ id: data.id, ...readStored(kind, data, profile) }));

export function createCloudCopy({ database, uid, newId }) {
  let closed = false;
  const stamped = (copy, updatedAt) => ({
    ...copy,
    userId: uid,
    updatedAt,
    writeId: newId(),
    deleted: false,
  });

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

    /**
     * Sends a pending entry, and resolves to the `winner` that the server keeps and any `loser`.
     * A document that cannot be read is left alone, and its outcome is the `refusal`.
     */
    push: async (entry, { serverTime, profile }) =>
      open().transact(async (transaction) => {
        const { kind } = entry;
        const write = (version) =>
          open(transaction).set(documentPath(uid, version), documentOf(version));
        const found = readStored(kind, await transaction.get(documentPath(uid, entry)), profile);
        const { outcome } = found;
        // A copy's id names the one version that it can hold, so a damaged one has nothing to lose.
        const overDamaged = entry.overDamaged || COPY_KINDS.includes(kind);
        if (outcome === 'newer' || (outcome === 'damaged' && !overDamaged)) {
          return { refusal: outcome };
        }
        const { winner, loser, trashed } = settle(entry, found, { profile, newId });
        if (winner !== found.record) write({ kind, record: winner });
        if (loser) {
          const edit = replacedEdit({ kind, record: loser }, serverTime);
          write({ kind: 'replaced', record: stamped(edit, serverTime) });
        }
        if (trashed) {
          const copy = trashedCopy(
            { kind, record: trashed },
            { deletedAt: serverTime, withBlock: true },
          );
          write({ kind: 'trash', record: stamped(copy, winner.updatedAt) });
        }
        return { winner, loser };
      }),

    /** Hands over, a page at a time, what reached one collection from the server time `since`. */
    async readChanges({ kind, blockId, since, profile }, onPage) {
      const path = collectionPath(uid, { kind, blockId });
      const range = { by: 'syncedAt', direction: 'asc', bound: new Date(since), size: PAGE_SIZE };
      let after = null;
      do {
        const { documents, next } = await open().list(path, { ...range, after });
        await onPage(readAll(documents, { kind, profile }));
        after = next;
      } while (after);
    },

    /** The last `limit` messages created before a moment, oldest first. */
    async readChat({ before = Number.MAX_SAFE_INTEGER, limit, profile }) {
      const kind = 'chatMessages';
      const range = { by: 'createdAt', direction: 'desc', bound: before, size: limit };
      const { documents } = await open().list(collectionPath(uid, { kind }), range);
      return readAll(documents, { kind, profile }).reverse();
    },

    erase: async (entry) => open().remove(documentPath(uid, entry)),
  };
}
