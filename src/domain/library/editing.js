// The rules for adding, changing, archiving and deleting an exercise.
import pick from 'lodash/pick.js';
import { countOf, listOf } from '../../utils/words.js';
import { put } from '../records/changes.js';
import { checkForm } from '../records/fields.js';
import { Exercise } from '../records/schemas.js';
import { findExercise } from './library.js';
import { nameKey, tidyName } from './names.js';
import { sessionsWith } from './usage.js';

/** Another exercise that already answers to this one's name, or null. */
export function namesakeOf({ id, name }, library) {
  // Two devices can each add one name while offline, and both exercises must stay editable.
  if (library.has(id) && nameKey(library.get(id).name) === nameKey(name)) return null;
  const found = findExercise(library, name);
  return found && found.id !== id ? found : null;
}

function describeClash(name, namesake) {
  const place = namesake.archived ? 'among your archived exercises' : 'in your library';
  return nameKey(name) === nameKey(namesake.name)
    ? `${namesake.name} is already ${place}`
    : `That is another name for ${namesake.name}, already ${place}`;
}

/** Gives { value }, ready to commit, or { errors } by field. */
export function checkExercise(exercise, library) {
  const checked = checkForm(Exercise, { ...exercise, name: tidyName(exercise.name) });
  const namesake = namesakeOf(exercise, library);
  if (!namesake) return checked;
  return { errors: { ...checked.errors, name: describeClash(exercise.name, namesake) } };
}

export const archiveChanges = (exercise, archived) => [
  put('exercises', { ...pick(exercise, Object.keys(Exercise.entries)), archived }),
];

/** Why an exercise can only be archived, or null when it can be deleted. */
export function reasonNotToDelete(exercise, { logs, sessions, templates }) {
  const uses = Object.entries({
    'planned session': sessions,
    log: logs,
    template: templates,
  }).flatMap(([noun, all]) => {
    const { length } = sessionsWith(all, exercise.id);
    return length > 0 ? countOf(length, noun) : [];
  });
  if (uses.length > 0) return `Used in ${listOf(uses)}, so it can be archived but not deleted.`;
  return exercise.builtIn ? 'Built in, so it can be archived but not deleted.' : null;
}
