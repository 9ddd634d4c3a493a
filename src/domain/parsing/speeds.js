// What a body can do, which is what tells a pace from a time and one set's time from a total.
import { fieldsOf } from '../library/library.js';

const FASTEST_REP_SEC = 0.8;

export const isPaced = (exercise) => exercise.category === 'run' || exercise.erg;

/** Work that can last an hour, where "45m" may be minutes and "1:30" may be hours. */
export const isSteady = (exercise) =>
  fieldsOf(exercise).includes('paceSecPerKm') ||
  exercise.category === 'mobility' ||
  ['bike', 'airBike', 'walk'].includes(exercise.id);

/** The fastest and slowest believable seconds per km. */
function paceRange(exercise, distanceM) {
  if (isPaced(exercise)) {
    const slowest = exercise.erg ? 450 : 780;
    if (distanceM <= 500) return [exercise.erg ? 140 : 110, slowest];
    return [distanceM <= 1000 ? 155 : 170, slowest];
  }
  if (exercise.id === 'walk') return [300, 2400];
  if (exercise.equipment.includes('bike')) return [45, 600];
  return [exercise.builtIn ? 200 : 45, Infinity];
}

/** Whether a pace can be held over a distance, or over a long way when none is given. */
export function isBelievablePace(secPerKm, { exercise, distanceM = Infinity }) {
  const [fastest, slowest] = paceRange(exercise, distanceM);
  return secPerKm >= fastest && secPerKm <= slowest;
}

/** The least time that one set can take. */
export const fastestSec = (exercise, { distanceM, reps }) =>
  distanceM
    ? (paceRange(exercise, distanceM)[0] * distanceM) / 1000
    : (reps ?? 0) * FASTEST_REP_SEC;

export const isBelievableTime = (sec, { exercise, distanceM, reps }) =>
  distanceM
    ? isBelievablePace((sec * 1000) / distanceM, { exercise, distanceM })
    : sec >= fastestSec(exercise, { reps });
