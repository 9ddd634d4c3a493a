// A version is a record as one save left it: its content, or a tombstone, under that save's stamp.
import attempt from 'lodash/attempt.js';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import * as v from 'valibot';
import { flag, id, moment } from '../records/fields.js';
import { FORMAT } from '../records/format.js';
import { KINDS, SCHEMAS } from '../records/schemas.js';
import { toFormat2 } from './toFormat2.js';

const Stamp = v.object({
  userId: v.string(),
  updatedAt: moment,
  writeId: id,
  deleted: v.boolean(),
});
const Tombstone = v.object({ id });
const SessionTombstone = v.object({ id, blockId: id });

export const TRASHED_KINDS = ['blocks', 'plannedSessions', 'loggedSessions'];

/** Its id is the writeId of the version that it holds. */
const copyOf = (kinds, fields) =>
  v.pipe(
    v.object({ id, kind: v.picklist(kinds), record: v.unknown(), ...fields }),
    v.transform((copy) => ({ ...copy, record: parseVersion(copy.kind, copy.record) })),
    v.check((copy) => copy.record !== null),
  );

/** Versions that can be brought back for a while: those that lost to another, and those deleted. */
const COPIES = {
  replaced: copyOf(KINDS, { replacedAt: moment, byRestore: flag }),
  trash: copyOf(TRASHED_KINDS, { deletedAt: moment, withBlock: flag }),
};
const CONTENT = { ...SCHEMAS, ...COPIES };

/** Copies are stored and synced like any other kind. */
export const SYNCED_KINDS = Object.keys(CONTENT);
export const COPY_KINDS = Object.keys(COPIES);

export const mapPerKind = () => mapValues(CONTENT, () => new Map());
export const keyOf = ({ kind, record }) => `${kind}/${record.id}`;

export function contentSchema(kind, deleted) {
  if (!deleted) return CONTENT[kind];
  return kind === 'plannedSessions' ? SessionTombstone : Tombstone;
}

function parseVersion(kind, data) {
  const stamp = v.safeParse(Stamp, data);
  if (!stamp.success) return null;
  const content = v.safeParse(contentSchema(kind, stamp.output.deleted), data);
  return content.success ? Object.assign(content.output, stamp.output) : null;
}

/** A version as the device and the server keep it. */
export const storedVersion = (record) => ({ ...record, format: FORMAT });

/**
 * Gives the `outcome` of reading data from the device or the server: 'absent', 'newer', 'damaged',
 * or 'readable' with the `record` in today's shape and whether it was `migrated` to get there.
 * Older logs take their division from the athlete's `profile`.
 */
export function readStored(kind, data, profile) {
  if (!data) return { outcome: 'absent' };
  const { format = 1 } = data;
  if (format > FORMAT) return { outcome: 'newer' };
  const migrated = format < FORMAT;
  const record = parseVersion(kind, migrated ? attempt(toFormat2, kind, data, profile) : data);
  return record ? { outcome: 'readable', record, migrated } : { outcome: 'damaged' };
}

/** The record alone, or null, for a reader that will never write it. */
export const readVersion = (kind, data, profile) => readStored(kind, data, profile).record ?? null;

export function contentOf({ userId, updatedAt, writeId, deleted, ...content }) {
  return content;
}

export const sameContent = (one, other) => isEqual(contentOf(one), contentOf(other));

/**
 * Writes go in three stages, so that a cut between two leaves nothing pointing at a missing record:
 * what others depend on, then the rest, then the profile and the removal of what was depended on.
 */
export function inStages(entries) {
  const stages = [[], [], []];
  for (const entry of entries) stages[stageOf(entry)].push(entry);
  return stages;
}

const DEPENDED_ON = new Set(['blocks', 'exercises', ...COPY_KINDS]);

function stageOf({ kind, record }) {
  if (DEPENDED_ON.has(kind)) return record.deleted ? 2 : 0;
  return kind === 'profile' ? 2 : 1;
}
