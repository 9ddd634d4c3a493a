// Turns a streamed session into records.
import uniqBy from 'lodash/uniqBy.js';
import * as v from 'valibot';
import { exerciseNamed } from '../library/library.js';
import { put } from '../records/changes.js';
import { PlannedSession } from '../records/schemas.js';

/** What the model decides about a session. The rest comes from its slot. */
export const WrittenSession = v.pipe(
  v.pick(PlannedSession, ['date', 'title', 'notes', 'items', 'groups']),
  v.check(({ items }) => items.length > 0),
);

/** Derived, so a slot that is written twice, or on two devices, is still one session. */
export const sessionIdOf = ({ blockId, round = 1, date }) => `${blockId}-${round}-${date}`;

/** Whether the planner or the AI wrote this session, whatever has become of it since. */
export const isWritten = ({ id, blockId }) => id.replace(/-\d+-\d{4}-\d\d-\d\d$/, '') === blockId;

/** What an opening is known by. Its date will not do: it may be shifted to a written session's old day. */
export const openingKey = ({ outlinedFor, date }) => outlinedFor ?? date;

/** The session for a slot, on the day that its `opening` has by now. */
export function plannedSessionOf(written, { blockId, round, slot, opening = slot }) {
  const { type, purpose, phase, minutes, intensity } = slot;
  const id = sessionIdOf({ blockId, round, date: openingKey(opening) });
  const fromSlot = { type, purpose, phase, minutes, intensity };
  return v.parse(PlannedSession, { ...fromSlot, ...written, id, blockId, date: opening.date });
}

/** The changes that save a session, after adding any exercise the library lacks. */
export function sessionChanges(session, { library, now }) {
  const exercises = session.items.map(
    ({ exerciseId, exerciseName }) =>
      library.get(exerciseId) ?? exerciseNamed(exerciseName, { library, now }),
  );
  const added = uniqBy(exercises, 'id').filter(({ id }) => !library.has(id));
  const items = session.items.map((item, at) => ({
    ...item,
    exerciseId: exercises[at].id,
    exerciseName: exercises[at].name,
  }));
  return [
    ...added.map((exercise) => put('exercises', exercise)),
    put('plannedSessions', { ...session, items }),
  ];
}
