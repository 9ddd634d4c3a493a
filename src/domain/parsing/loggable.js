// Whether items read from a message are certain enough for a card. Quick add can be more liberal,
// because its athlete is watching the preview as they type.
import { fieldsOf } from '../library/library.js';
import { nameKey } from '../library/names.js';
import { isSteady } from './speeds.js';
import { mayBeRecovery } from './work.js';

const RACE_SEC = { fastest: 45 * 60, slowest: 4 * 3600 };
const LONGEST_M = { erg: 42_195, steady: 200_000, other: 3000 };
const HEAVIEST_KG = { wallBall: 15, farmersCarry: 45, sandbagLunge: 60 };
const MOST_LIFTED_REPS = 50;
const ON_SNOW = { distanceM: 10_000, durationSec: 3600 };

/** Names that mean the built-in exercise only with this field: "50 squats" had no barbell. */
const LOOSE_NAMES = new Map([
  ['squat', 'loadKg'],
  ['squatted', 'loadKg'],
  ['lunge', 'distanceM'],
]);

function suits(item, exercise) {
  const fields = fieldsOf(exercise);
  if (item.loadKg !== null && !fields.includes('loadKg')) return false;
  if (item.loadKg > HEAVIEST_KG[exercise.id]) return false;
  if (item.restSec && item.sets === 1) return false;
  if (item.reps && (isSteady(exercise) || item.distanceM)) return false;
  if (item.reps > MOST_LIFTED_REPS && exercise.measure === 'load') return false;
  const mayBeOnSnow = item.distanceM > ON_SNOW.distanceM || item.durationSec > ON_SNOW.durationSec;
  if (exercise.id === 'skiErg' && mayBeOnSnow) return false;
  if (!item.distanceM) return true;
  const kind = exercise.erg ? 'erg' : isSteady(exercise) ? 'steady' : 'other';
  return fields.includes('distanceM') && item.distanceM <= LONGEST_M[kind];
}

function saysEnough({ sets, reps, distanceM, durationSec }, exercise) {
  if (exercise.id === 'race') {
    return (
      !reps && sets === 1 && durationSec >= RACE_SEC.fastest && durationSec <= RACE_SEC.slowest
    );
  }
  // "Ran 45 m" is more likely minutes.
  if (distanceM) return !isSteady(exercise) || distanceM >= (sets > 1 || durationSec ? 100 : 200);
  if (reps) return true;
  if (!durationSec) return false;
  if (sets > 1) return true;
  // "Row 4:05" leaves out a distance, and "bike 1:30" may be hours.
  if (isSteady(exercise)) return durationSec >= (durationSec % 60 ? 600 : 300);
  return exercise.measure === 'time';
}

/** Words meant for the item before: the jog between repeats, or a load for both lifts. */
function mayBelongTo(previous, { item, library }) {
  const exercise = library.get(previous.exerciseId);
  const needsLoad = exercise.measure === 'load' || exercise.equipment.includes('sled');
  return (
    mayBeRecovery(item, previous) || (needsLoad && previous.loadKg === null && item.loadKg !== null)
  );
}

/** "Ran 10k: 2k easy run, 6k tempo run" gives the whole and then its parts. */
const mayBeBrokenDown = ([whole, part]) =>
  [whole, part].every((item) => item?.exerciseId === 'run') &&
  whole.sets === 1 &&
  whole.distanceM > (part.distanceM ?? Infinity) * part.sets;

export function areLoggable(items, { tokens, library }) {
  const namedLoosely = tokens.some(({ exerciseId, text }) => {
    const needed = exerciseId && LOOSE_NAMES.get(nameKey(text));
    return needed && items.some((item) => item.exerciseId === exerciseId && !item[needed]);
  });
  // "Ran 400m repeats" does not say how many.
  const lacksSets =
    tokens.some(({ text }) => /intervals|repeats/.test(text)) &&
    items.every((item) => item.sets === 1 && item.distanceM);
  const isCertain = (item, index) => {
    const exercise = library.get(item.exerciseId);
    if (exercise.id === 'race' && items.length > 1) return false;
    if (index > 0 && mayBelongTo(items[index - 1], { item, library })) return false;
    return suits(item, exercise) && saysEnough(item, exercise);
  };
  return (
    items.length > 0 &&
    !namedLoosely &&
    !lacksSets &&
    !mayBeBrokenDown(items) &&
    items.every(isCertain)
  );
}
