// The server documents that a list of changes would leave.
import { randomBytes } from 'node:crypto';
import * as v from 'valibot';
import { contentSchema } from '../../src/domain/sync/versions.js';
import { documentOf, documentPath } from '../../src/services/backend/cloudCopy.js';

export const newId = () => randomBytes(10).toString('hex');

/** Gives [path, data] pairs, stamped as saved `at`. */
export const documentsOf = (changes, { uid, at }) =>
  changes.map(({ kind, record, deleted }) => {
    const stamp = { userId: uid, updatedAt: at, writeId: newId(), deleted };
    const content = v.parse(contentSchema(kind, deleted), record);
    const version = { kind, record: { ...content, ...stamp } };
    return [documentPath(uid, version), documentOf(version)];
  });
