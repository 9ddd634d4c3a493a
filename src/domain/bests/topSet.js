// The hardest of a lift's sets.
import orderBy from 'lodash/orderBy.js';

/** On an exercise that is assisted by its nature, any weight given is help. */
export const assistOf = (set, exercise) => set.assistKg ?? (exercise?.assisted ? set.loadKg : null);

/** The heaviest, or the one with least help, and of those the longest. */
export function topSet(sets, exercise) {
  const weightOf = (set) =>
    assistOf(set, exercise) ? -assistOf(set, exercise) : (set.loadKg ?? 0);
  return orderBy(sets, [weightOf, (set) => set.reps ?? 0], ['desc', 'desc'])[0];
}
