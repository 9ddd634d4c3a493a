// Matches the exercise names of a file to the library, and keeps count of those that it cannot.
import memoize from 'lodash/memoize.js';
import { shorten } from '../ai/shorten.js';
import { buildLibrary, exerciseFromName, matchExercise } from '../library/library.js';
import { LIMITS } from '../records/limits.js';

/**
 * Gives `exerciseOf(name, likelyId)`; `unmatched`, a Map of { name, exercise, isNew } by the id that
 * a new exercise would take; and the `library` with the new ones. `chosen` has the id of the
 * exercise that the athlete picked for any of those.
 */
export function createMatcher({ library: before, chosen = {}, now }) {
  const library = new Map(before);
  const unmatched = new Map();
  const exerciseOf = memoize((written, likelyId) => {
    const name = shorten(written, LIMITS.exerciseName);
    const known = matchExercise(before, name);
    if (known) return known;
    const made = exerciseFromName(name, { now });
    const picked = before.get(chosen[made.id] ?? likelyId) ?? before.get(made.id);
    const exercise = picked ?? library.get(made.id) ?? buildLibrary([made]).get(made.id);
    library.set(exercise.id, exercise);
    unmatched.set(made.id, { name: made.name, exercise, isNew: !picked });
    return exercise;
  });
  return { exerciseOf, unmatched, library };
}
