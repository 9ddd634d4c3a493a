// Writes as the first release made them: without a format or any field that it did not know.
import { doc, runTransaction, serverTimestamp } from 'firebase/firestore/lite';
import { documentPath } from '../../src/services/backend/cloudCopy.js';
import { openDevice } from '../device.js';
import { aLog } from '../device/records.js';

const TEXT_FIELDS = {
  profile: 'displayName',
  exercises: 'name',
  blocks: 'name',
  plannedSessions: 'title',
  loggedSessions: 'title',
};
const NOT_TAKEN = ['permission-denied', 'failed-precondition', 'already-exists', 'aborted'];

/** A new log, or an edit or deletion of a record that has synced, as `leaveInFormat1` takes it. */
export function nextOldEdit(records, { dice, serial }) {
  const words = `Old edit ${serial}`;
  const kind = dice.pick([...Object.keys(TEXT_FIELDS), 'loggedSessions']);
  const synced = [...records[kind].keys()].filter((id) => !records.pending.has(`${kind}/${id}`));
  if (synced.length === 0 || dice.chance(0.15)) {
    const { record } = aLog(`old${serial}`, { title: words, items: [] });
    return { kind: 'loggedSessions', id: record.id, edit: record };
  }
  const deleted = kind === 'loggedSessions' && dice.chance(0.2);
  const edit = deleted ? { deleted } : { [TEXT_FIELDS[kind]]: words };
  return { kind, id: dice.pick(synced), edit };
}

export async function openOldPhone(login) {
  const device = await openDevice({ login, realTimers: false });
  const { uid, firebase } = device;
  device.kill();

  /**
   * Resolves to whether the server took the entry. The first release overwrote what it could not
   * read, so only the rules keep this off a later format. Its other conflicts wait for the update.
   */
  function push(entry) {
    const place = doc(firebase.firestore, documentPath(uid, entry));
    async function write(transaction) {
      const theirs = (await transaction.get(place)).data();
      if (theirs && !theirs.format && !entry.builtOn.includes(theirs.writeId)) return false;
      transaction.set(place, { ...entry.record, syncedAt: serverTimestamp() });
      return true;
    }
    return runTransaction(firebase.firestore, write, { maxAttempts: 1 }).catch((error) =>
      NOT_TAKEN.includes(error.code) ? false : Promise.reject(error),
    );
  }

  return { push, close: device.close };
}
