// Leaves on a phone's disk what the first release would have, so that its next start is an update.
import { asFormat1Reads } from '../../src/domain/sync/toFormat2.js';
import { newId } from './documents.js';

/** Kills the app and strips one record to format 1. With `edit`, those fields are an unsynced save on it. */
export function leaveInFormat1(phone, { kind, id, edit, at = phone.services.now() }) {
  const { uid, disk } = phone;
  phone.kill();
  const key = `v1/${uid}/${kind}/${id}`;
  const overwritten = disk.values.get(key);
  const { record, pending, builtOn } = JSON.parse(overwritten);
  const seen = asFormat1Reads(kind, record);
  const text = JSON.stringify(
    edit
      ? {
          record: { ...seen, ...edit, updatedAt: at, writeId: newId() },
          pending: true,
          builtOn: [...builtOn, record.writeId],
        }
      : { record: seen, pending, builtOn },
  );
  disk.values.set(key, text);

  const { format, ...progress } = JSON.parse(disk.values.get(`v1/${uid}/meta/sync`));
  disk.values.set(`v1/${uid}/meta/sync`, JSON.stringify(progress));
  return { key, text, overwritten };
}
