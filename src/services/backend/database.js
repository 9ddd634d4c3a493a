// Firestore by path. The lite SDK has no cache or queue of its own to disagree with the device copy,
// and no timeouts either, so every call gets a deadline.
import {
  collection,
  deleteDoc,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  setDoc,
  startAfter,
  where,
} from 'firebase/firestore/lite';

const CALL_MS = 10_000;
const PAGE_MS = 30_000;

const stamped = (data) => ({ ...data, syncedAt: serverTimestamp() });

function dataOf(snapshot) {
  const data = snapshot.data() ?? null;
  return data?.syncedAt ? { ...data, syncedAt: data.syncedAt.toDate() } : data;
}

/** Every write gains the server's `syncedAt`, which reads back as a Date. */
export function createDatabase({ firestore, within }) {
  const at = (path) => doc(firestore, path);
  return {
    get: async (path) => dataOf(await within(CALL_MS, getDoc(at(path)))),
    set: (path, data) => within(CALL_MS, setDoc(at(path), stamped(data))),
    remove: (path) => within(CALL_MS, deleteDoc(at(path))),

    /** One attempt, which fails if a document it read has changed by the time it lands. */
    transact(update) {
      const attempt = (transaction) =>
        update({
          get: async (path) => dataOf(await transaction.get(at(path))),
          set: (path, data) => transaction.set(at(path), stamped(data)),
        });
      return within(2 * CALL_MS, runTransaction(firestore, attempt, { maxAttempts: 1 }));
    },

    /** A page ordered by one field and then id. Pass its `next` as `after` for the page beyond. */
    async list(path, { by, direction, bound, after, size }) {
      const page = query(
        collection(firestore, path),
        where(by, direction === 'asc' ? '>=' : '<', bound),
        orderBy(by, direction),
        orderBy(documentId(), direction),
        ...(after ? [startAfter(after)] : []),
        limit(size),
      );
      const { docs } = await within(PAGE_MS, getDocs(page));
      const documents = docs.map((snapshot) => ({ ...dataOf(snapshot), id: snapshot.id }));
      return { documents, next: docs.length === size ? docs.at(-1) : null };
    },
  };
}
