// The athlete's library: a Map by id of the built-in exercises with their own laid over them.
import once from 'lodash/once.js';
import pick from 'lodash/pick.js';
import { BUILT_IN_EXERCISES, LATER_EXERCISES, NO_TRAITS } from '../../data/exercises.js';
import { ASSISTED, COUNTED, HAULED, HELD, LIFTED, PACED } from '../../data/exercises/fields.js';
import { weakMemo } from '../../utils/weakMemo.js';
import { LIMITS } from '../records/limits.js';
import { guessKind, guessTraits } from './guess.js';
import { nameKey, tidyName } from './names.js';

export const BUILT_IN_LIBRARY = new Map(BUILT_IN_EXERCISES.map((each) => [each.id, each]));

function withTraits(stored) {
  const original = BUILT_IN_LIBRARY.get(stored.id);
  if (!original) {
    const standsInFor = stored.stationCode ?? null;
    return { ...NO_TRAITS, ...guessTraits(stored), ...stored, standsInFor };
  }
  // Templates and the model go on calling a renamed built-in by its first name.
  const renamed = nameKey(stored.name) !== nameKey(original.name);
  const aliases = renamed ? [original.name, ...original.aliases] : original.aliases;
  return { ...original, ...stored, aliases };
}

const namesOf = ({ name, aliases }) => [name, ...aliases];

const laterByName = once(
  () =>
    new Map(LATER_EXERCISES.flatMap((each) => namesOf(each).map((name) => [nameKey(name), each]))),
);

/**
 * An athlete's own exercise, which has their history, takes the names and traits of an untouched
 * built-in that came later. That one stays, unlisted, for whatever refers to its id.
 */
function replaceTwin(library, own) {
  const twin = laterByName().get(nameKey(own.name));
  if (!twin || library.get(twin.id) !== twin) return;
  const traits = pick(twin, [
    'cue',
    'equipment',
    'movements',
    'heavyLegs',
    'hold',
    'assisted',
    'calories',
  ]);
  const aliases = namesOf(twin).filter((name) => nameKey(name) !== nameKey(own.name));
  library.set(own.id, { ...own, ...traits, aliases });
  library.set(twin.id, { ...twin, archived: true, replacedBy: own.id });
}

export const isListed = (exercise) => !exercise.replacedBy;

export function buildLibrary(storedExercises) {
  const library = new Map(BUILT_IN_LIBRARY);
  for (const stored of storedExercises) library.set(stored.id, withTraits(stored));
  for (const exercise of library.values()) if (!exercise.builtIn) replaceTwin(library, exercise);
  return library;
}

/** The library for a Map of stored exercises, built once for each version of it. */
export const libraryOf = weakMemo((exercises) => buildLibrary(exercises.values()));

/** Exercises by name key. A name beats an alias, and an exercise in use beats an archived one. */
export const nameIndex = weakMemo((library) => {
  const exercises = [...library.values()].filter(isListed).sort((a, b) => b.archived - a.archived);
  const byAlias = exercises.flatMap((each) => each.aliases.map((name) => [nameKey(name), each]));
  const byName = exercises.map((each) => [nameKey(each.name), each]);
  return new Map([...byAlias, ...byName]);
});

/** The exercise with this name or alias, archived or not, whatever the case, plural or hyphen. */
export const findExercise = (library, name) => nameIndex(library).get(nameKey(name)) ?? null;

const KIT_IN_BRACKETS = /^(.+?)\s*\(([^()]+)\)\s*$/;
const KIT_BY_KEY = new Map([
  ['barbell', ['barbell', 'weights']],
  ['dumbbell', ['weights']],
  ['kettlebell', ['weights']],
  ['cable', ['bands', 'machines']],
  ['band', ['bands']],
  ['machine', ['machines', 'rower', 'skiErg', 'bike']],
]);
const NO_KIT = /^(bodyweight|weighted|indoor|outdoor|treadmill)$/;

const KIT_INITIALS = { db: 'dumbbell', kb: 'kettlebell', bb: 'barbell' };

const spellKit = (name) => name.replace(/\b[dkb]b\b/gi, (kit) => KIT_INITIALS[kit.toLowerCase()]);

/** `findExercise`, also for names as others write them: "KB deadlift" or "Squat (Barbell)". */
export function matchExercise(library, written) {
  const [, name, kit] = KIT_IN_BRACKETS.exec(written) ?? [];
  const exact = findExercise(library, written) ?? findExercise(library, spellKit(written));
  if (exact || !name) return exact;
  const plain = findExercise(library, name);
  const suits =
    NO_KIT.test(nameKey(kit)) ||
    KIT_BY_KEY.get(nameKey(kit))?.some((each) => plain?.equipment.includes(each));
  return findExercise(library, `${kit} ${name}`) ?? (suits ? plain : null);
}

/** Its id comes from its name, so two devices that meet the same new exercise store one. */
export function exerciseFromName(written, { now }) {
  const name = tidyName(written);
  const slug = nameKey(name).replace(
    /[^a-z\d]/gu,
    (mark) => `_${mark.codePointAt(0).toString(36)}`,
  );
  return {
    id: `ai-${slug}`.slice(0, LIMITS.id),
    name,
    ...guessKind(name),
    stationCode: null,
    notes: '',
    archived: false,
    createdAt: now,
  };
}

export const exerciseFromAi = (written, { now }) => ({
  ...exerciseFromName(written, { now }),
  notes: 'Added by AI',
});

/** What a model means by a name: the library's exercise, or else a new one. */
export const exerciseNamed = (name, { library, now }) =>
  matchExercise(library, name) ?? exerciseFromAi(name, { now });

const FIELDS_BY_MEASURE = { reps: COUNTED, distance: HAULED, time: HELD, load: LIFTED };
const RUN_FIELDS_BY_MEASURE = {
  reps: [...COUNTED, 'durationSec'],
  distance: PACED,
  time: PACED,
  load: HAULED,
};

/** The item fields to show first. A built-in keeps its own until its measure is changed. */
export function fieldsOf({ id, category, measure, assisted }) {
  const original = BUILT_IN_LIBRARY.get(id);
  if (original?.measure === measure) return original.fields;
  if (assisted && ['reps', 'load'].includes(measure)) return ASSISTED;
  return (category === 'run' ? RUN_FIELDS_BY_MEASURE : FIELDS_BY_MEASURE)[measure];
}
