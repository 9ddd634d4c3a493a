// Mends what two devices can break between them: one deletes a record while the other builds on it.
import { BUILT_IN_LIBRARY, exerciseFromName } from '../library/library.js';
import { discard, put } from '../records/changes.js';
import { replacedEdit } from './copies.js';

const isDeleted = (entries, id) => entries.get(id)?.record.deleted === true;

/** Sessions that outlived their block, because whoever deleted it had not seen them. */
export const orphanedSessions = (held) =>
  [...held.plannedSessions.values()].filter(
    ({ record }) => !record.deleted && isDeleted(held.blocks, record.blockId),
  );

/** An orphan follows its block but can be restored. A deleted exercise in use returns archived. */
export function repairChanges(held, now) {
  const changes = orphanedSessions(held).flatMap((entry) => [
    put('replaced', replacedEdit(entry, now)),
    discard(entry.kind, entry.record),
  ]);
  if (![...held.exercises.values()].some(({ record }) => record.deleted)) return changes;
  for (const { record } of [...held.plannedSessions.values(), ...held.loggedSessions.values()]) {
    if (record.deleted || isDeleted(held.blocks, record.blockId)) continue;
    for (const { exerciseId: id, exerciseName } of record.items) {
      // A built-in's tombstone only takes back the athlete's edits to it.
      if (!isDeleted(held.exercises, id) || BUILT_IN_LIBRARY.has(id)) continue;
      const guessed = exerciseFromName(exerciseName, { now });
      changes.push(put('exercises', { ...guessed, id, name: exerciseName, archived: true }));
    }
  }
  return changes;
}
