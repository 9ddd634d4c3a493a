// Where exercises appear in the athlete's plans and logs.
import orderBy from 'lodash/orderBy.js';
import uniq from 'lodash/uniq.js';

const RECENT_SESSIONS = 12;
const RECENT_EXERCISES = 6;

/** The logs or planned sessions that hold this exercise, in the order given. */
export const sessionsWith = (sessions, exerciseId) =>
  sessions.filter(({ items }) => items.some((item) => item.exerciseId === exerciseId));

/** The exercises of whatever was saved last. `logs` are newest first. */
export function recentExerciseIds({ logs, sessions }) {
  const saved = orderBy(
    [...logs.slice(0, RECENT_SESSIONS), ...sessions],
    ({ updatedAt, createdAt }) => updatedAt || createdAt,
    'desc',
  );
  const items = saved.slice(0, RECENT_SESSIONS).flatMap((session) => session.items);
  return uniq(items.map(({ exerciseId }) => exerciseId)).slice(0, RECENT_EXERCISES);
}
