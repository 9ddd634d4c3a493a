// What both readers ask of the items that they have read.
import { checkForm } from '../records/fields.js';
import { Group, Item } from '../records/workSchemas.js';
import { refuse } from './refusal.js';
import { fastestSec } from './speeds.js';

const FIELD_NAMES = {
  sets: 'sets',
  reps: 'reps',
  distanceM: 'metres',
  durationSec: 'seconds',
  loadKg: 'kilograms',
  paceSecPerKm: 'seconds per km',
  restSec: 'seconds of rest',
  calories: 'calories',
  rpe: 'RPE',
  rounds: 'rounds',
};

export const hasWork = ({ distanceM, reps }) => Boolean(distanceM || reps);

export const mayBeRecovery = ({ exerciseId, sets, distanceM, durationSec }, previous) =>
  previous.sets > 1 &&
  (sets ?? 1) === 1 &&
  ['run', 'walk'].includes(exerciseId) &&
  (distanceM ? distanceM <= 400 : durationSec <= 300);

/** "1k run + 50 wall balls in 8:00" times the wall balls, or both. */
export function mayTimeBoth(first, second) {
  const { durationSec, paceSecPerKm } = first.item;
  const untimed =
    hasWork(first.item) && !durationSec && !paceSecPerKm && first.exercise.measure !== 'load';
  const bothSec = fastestSec(first.exercise, first.item) + fastestSec(second.exercise, second.item);
  return untimed && hasWork(second.item) && second.item.durationSec >= bothSec;
}

function checkFits(schema, value, name) {
  const { errors = {} } = checkForm(schema, { ...value, id: 'i1', order: 0 });
  for (const [path, message] of Object.entries(errors)) {
    refuse(`${message} for the ${FIELD_NAMES[path.split('.').at(-1)] ?? 'figures'} of ${name}`);
  }
}

export const checkLimits = (item) => checkFits(Item, item, item.exerciseName);
export const checkGroupLimits = (group) => checkFits(Group, group, 'this list');
