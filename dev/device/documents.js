// The records and the server documents that a list of changes would leave.
import { randomBytes } from 'node:crypto';
import * as v from 'valibot';
import { KINDS } from '../../src/domain/records/schemas.js';
import { contentSchema } from '../../src/domain/sync/versions.js';
import { documentOf, documentPath } from '../../src/services/backend/cloudCopy.js';

export const newId = () => randomBytes(10).toString('hex');

/** A Map of each kind, as the records store holds them. */
export function recordsOf(changes) {
  const records = Object.fromEntries(KINDS.map((kind) => [kind, new Map()]));
  for (const { kind, record } of changes) {
    records[kind].set(record.id, v.parse(contentSchema(kind), record));
  }
  return records;
}

/** Gives [path, data] pairs, stamped as saved `at`. */
export const documentsOf = (changes, { uid, at }) =>
  changes.map(({ kind, record, deleted }) => {
    const stamp = { userId: uid, updatedAt: at, writeId: newId(), deleted };
    const content = v.parse(contentSchema(kind, deleted), record);
    const version = { kind, record: { ...content, ...stamp } };
    return [documentPath(uid, version), documentOf(version)];
  });
