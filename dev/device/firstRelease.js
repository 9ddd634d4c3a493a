// Leaves on a phone's disk what the first release would have, so that its next start is an update.
import { asFormat1Reads } from '../../src/domain/sync/toFormat2.js';
import { unpackEntry } from '../../src/services/deviceValues.js';
import { newId } from './documents.js';

/**
 * Kills the app and strips one synced record to format 1. With `edit`, those fields are an unsynced
 * save on it, or the whole of a new record. Gives what was written, and what it was `madeFrom`.
 */
export function leaveInFormat1(phone, { kind, id, edit, at = phone.services.now() }) {
  const { uid, disk } = phone;
  phone.kill();
  const key = `v1/${uid}/${kind}/${id}`;
  const { record } = unpackEntry(disk.values.get(key)) ?? {};
  const madeFrom = record && asFormat1Reads(kind, record);
  const stamp = { id, userId: uid, updatedAt: at, writeId: newId(), deleted: false };
  const entry = edit
    ? {
        record: { ...(!edit.deleted && madeFrom), ...stamp, ...edit },
        pending: true,
        builtOn: record ? [record.writeId] : [],
      }
    : { record: madeFrom, pending: false, builtOn: [] };
  disk.values.set(key, JSON.stringify(entry));

  const { format, ...progress } = JSON.parse(disk.values.get(`v1/${uid}/meta/sync`));
  disk.values.set(`v1/${uid}/meta/sync`, JSON.stringify(progress));
  return { kind, ...entry, madeFrom };
}
