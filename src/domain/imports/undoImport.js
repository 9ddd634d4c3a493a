// What is kept of an import so that it can be undone later, and the changes that then undo it.
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import maxBy from 'lodash/maxBy.js';
import partition from 'lodash/partition.js';
import { discard, remove } from '../records/changes.js';

/** The key of this device's list of receipts. */
export const RECEIPTS = 'imports';

/** From the changes that `commit` gave back. Of a record that was added, only the id is kept. */
export function receiptOf(inverses) {
  const [added, edited] = partition(inverses, 'deleted');
  return {
    savedAt: maxBy(inverses, 'undoes.updatedAt')?.undoes.updatedAt ?? 0,
    added: mapValues(groupBy(added, 'kind'), (changes) => changes.map(({ record }) => record.id)),
    edited,
  };
}

/** Whatever was edited since goes to Recently deleted, and an exercise that is still used stays. */
export function undoChanges({ savedAt, added, edited }, records) {
  const gone = Object.entries(added).flatMap(([kind, ids]) =>
    ids
      .map((id) => records[kind].get(id))
      .filter(Boolean)
      .map((record) => (record.updatedAt > savedAt ? remove : discard)(kind, record)),
  );
  const leaving = new Set([...gone, ...edited].map(({ record }) => record.id));
  const staying = [
    ...['loggedSessions', 'plannedSessions', 'templates']
      .flatMap((kind) => [...records[kind].values()])
      .filter(({ id }) => !leaving.has(id)),
    ...[...edited, ...gone.filter(({ forGood }) => !forGood)].map(({ record }) => record),
  ];
  const used = new Set(
    staying.flatMap(({ items = [] }) => items.map(({ exerciseId }) => exerciseId)),
  );
  return [
    ...edited,
    ...gone.filter(({ kind, record }) => kind !== 'exercises' || !used.has(record.id)),
  ];
}
