// Edits that lost to another device's, and how they come back.
import clamp from 'lodash/clamp.js';
import { DAY_MS } from '../../utils/days.js';
import { put, remove } from '../records/changes.js';
import { contentOf } from './versions.js';

export const REPLACED_DAYS = 30;

export const replacedEdit = ({ kind, record }, replacedAt) => ({
  id: record.writeId,
  kind,
  record,
  replacedAt,
});

/** A restored or dismissed edit is a tombstone, which expires in its turn. */
export const expiryOf = (edit) => (edit.replacedAt ?? edit.updatedAt) + REPLACED_DAYS * DAY_MS;

/** Only the server's clock ends an edit, so a phone with the wrong date cannot hide one early. */
export const daysLeft = (edit, now) =>
  clamp(Math.ceil((expiryOf(edit) - now) / DAY_MS), 1, REPLACED_DAYS);

/** The changes that make a replaced edit the current version again. */
export function restoreChanges(edit, { blocks, now }) {
  const { kind, record } = edit;
  const changes = [
    { kind, record: contentOf(record), deleted: record.deleted },
    remove('replaced', edit),
  ];
  if (kind !== 'plannedSessions' || record.deleted) return changes;
  return [put('blocks', blockAround(record, { blocks, now })), ...changes];
}

/** A session needs a block that covers its day, and its own may have shrunk or gone. */
function blockAround({ blockId, date }, { blocks, now }) {
  const block = blocks.get(blockId) ?? {
    id: blockId,
    name: 'Restored sessions',
    startDate: date,
    endDate: date,
    source: 'manual',
    genStatus: 'none',
    createdAt: now,
  };
  const [startDate, , endDate] = [block.startDate, block.endDate, date].sort();
  return { ...block, startDate, endDate };
}
