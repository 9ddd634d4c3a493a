// Replaced edits and Recently deleted: versions that are kept for a while, and how they come back.
import clamp from 'lodash/clamp.js';
import orderBy from 'lodash/orderBy.js';
import { DAY_MS } from '../../utils/days.js';
import { put, remove } from '../records/changes.js';
import { fitsOneBlock } from '../records/limits.js';
import { TRASHED_KINDS, contentOf, keyOf } from './versions.js';

export const KEPT_DAYS = 30;

const copyOf = ({ kind, record }) => ({ id: record.writeId, kind, record });

export const replacedEdit = (version, replacedAt) => ({
  ...copyOf(version),
  replacedAt,
  byRestore: false,
});

export const trashedCopy = (version, { deletedAt, withBlock = false }) => ({
  ...copyOf(version),
  deletedAt,
  withBlock,
});

/** A restored or dismissed copy is a tombstone, which expires in its turn. */
export const expiryOf = (copy) =>
  (copy.replacedAt ?? copy.deletedAt ?? copy.updatedAt) + KEPT_DAYS * DAY_MS;

/** Only the server's clock ends a copy, so a phone with the wrong date cannot hide one early. */
export const daysLeft = (copy, now) =>
  clamp(Math.ceil((expiryOf(copy) - now) / DAY_MS), 1, KEPT_DAYS);

/**
 * What Recently deleted lists, newest first. A block holds the `sessions` that went with it. A record
 * that another device's edit has brought back is left out. `records` has a Map for each kind.
 */
export function recentlyDeleted(records) {
  const copies = orderBy([...records.trash.values()], ['deletedAt', 'id'], ['desc', 'asc'])
    .filter(({ kind, record }) => !records[kind].has(record.id))
    .map((copy) => ({ ...copy, sessions: [] }));
  const blocks = copies.filter(({ kind }) => kind === 'blocks');
  return copies.filter((copy) => {
    const block = copy.withBlock && blocks.find(({ record }) => record.id === copy.record.blockId);
    if (block) block.sessions.unshift(copy);
    return !block;
  });
}

/** The deleted block that restoring this version would bring back with it, if any. */
export const deletedBlockOf = ({ record }, records) =>
  recentlyDeleted(records).find((copy) => keyOf(copy) === `blocks/${record.blockId}`);

/** The changes that bring back an entry of Recently deleted. */
export function undeleteChanges(deleted, { records, now }) {
  return [
    ...bringBack(deleted, { records, now }),
    ...deleted.sessions.map(({ kind, record }) => put(kind, contentOf(record))),
    ...[deleted, ...deleted.sessions].map((copy) => remove('trash', copy)),
  ];
}

/** The changes that leave no copy of these entries of Recently deleted, not even a replaced edit. */
export function purgeChanges(entries, { trash, replaced }) {
  const keys = new Set(entries.flatMap((deleted) => [deleted, ...deleted.sessions]).map(keyOf));
  return Object.entries({ trash, replaced }).flatMap(([kind, copies]) =>
    [...copies.values()].filter((copy) => keys.has(keyOf(copy))).map((copy) => remove(kind, copy)),
  );
}

/** The changes that make a replaced edit the current version, and that one restorable in its turn. */
export function restoreChanges(edit, { records, now }) {
  const { kind, record } = edit;
  const current = records[kind].get(record.id);
  const goesToTrash = record.deleted && TRASHED_KINDS.includes(kind);
  const displaced = current && !goesToTrash && replacedEdit({ kind, record: current }, now);
  return [
    ...bringBack(edit, { records, now }),
    remove('replaced', edit),
    ...(displaced ? [put('replaced', { ...displaced, byRestore: true })] : []),
  ];
}

/** A session needs a block that covers its day, and its own may have shrunk, moved or gone. */
function bringBack(version, { records, now }) {
  const { kind } = version;
  const content = contentOf(version.record);
  if (version.record.deleted) return [remove(kind, content)];
  if (kind !== 'plannedSessions') return [put(kind, content)];

  const { blockId, date } = content;
  const deletedBlock = deletedBlockOf(version, records);
  const block = records.blocks.get(blockId) ??
    deletedBlock?.record ?? {
      id: blockId,
      name: 'Restored sessions',
      startDate: date,
      endDate: date,
      source: 'manual',
      genStatus: 'none',
      createdAt: now,
    };
  const [startDate, nearestDay, endDate] = [block.startDate, block.endDate, date].sort();
  const canStretch = fitsOneBlock(startDate, endDate);
  return [
    ...(deletedBlock ? undeleteChanges(deletedBlock, { records, now }) : []),
    ...(canStretch
      ? [put('blocks', { ...block, startDate, endDate }), put(kind, content)]
      : [put(kind, { ...content, date: nearestDay })]),
  ];
}
