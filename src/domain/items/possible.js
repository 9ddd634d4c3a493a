// Whether a set can have been done as written.
import { completeEffort } from './items.js';

// Metres a second, a little past the best ever done. They catch a pace typed as the time, minutes
// typed as seconds, and metres read as km.
const TOP_SPEED = { sprint: 12, run: 8, erg: 9, other: 25 };
const LONGEST_SPRINT_M = 600;

export function kindOfTravel(exercise) {
  if (exercise?.category === 'run') return 'run';
  return exercise?.erg && exercise.stationCode ? 'erg' : 'other';
}

export function isTooFast(set, travel) {
  const { distanceM, paceSecPerKm } = completeEffort(set);
  const kind = travel === 'run' && distanceM <= LONGEST_SPRINT_M ? 'sprint' : travel;
  return paceSecPerKm > 0 && 1000 / paceSecPerKm > TOP_SPEED[kind];
}
