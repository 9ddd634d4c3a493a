// A version is a record as one save left it: its content, or a tombstone, under that save's stamp.
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import * as v from 'valibot';
import { id, moment } from '../records/fields.js';
import { KINDS, SCHEMAS } from '../records/schemas.js';

const Stamp = v.object({
  userId: v.string(),
  updatedAt: moment,
  writeId: id,
  deleted: v.boolean(),
});
const Tombstone = v.object({ id });
const SessionTombstone = v.object({ id, blockId: id });

/** A version that lost to another device's. Its id is that version's writeId. */
const ReplacedEdit = v.pipe(
  v.object({ id, kind: v.picklist(KINDS), record: v.unknown(), replacedAt: moment }),
  v.transform((edit) => ({ ...edit, record: readVersion(edit.kind, edit.record) })),
  v.check((edit) => edit.record !== null),
);

const CONTENT = { ...SCHEMAS, replaced: ReplacedEdit };

/** Replaced edits are stored and synced like any other kind. */
export const SYNCED_KINDS = Object.keys(CONTENT);

export const mapPerKind = () => mapValues(CONTENT, () => new Map());
export const keyOf = ({ kind, record }) => `${kind}/${record.id}`;

export function contentSchema(kind, deleted) {
  if (!deleted) return CONTENT[kind];
  return kind === 'plannedSessions' ? SessionTombstone : Tombstone;
}

/** The version in data from the device or the server, or null when it holds none. */
export function readVersion(kind, data) {
  const stamp = v.safeParse(Stamp, data);
  if (!stamp.success) return null;
  const content = v.safeParse(contentSchema(kind, stamp.output.deleted), data);
  return content.success ? Object.assign(content.output, stamp.output) : null;
}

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

function stageOf({ kind, record }) {
  if (['blocks', 'exercises', 'replaced'].includes(kind)) return record.deleted ? 2 : 0;
  return kind === 'profile' ? 2 : 1;
}
