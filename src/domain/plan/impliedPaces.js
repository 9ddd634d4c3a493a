// The paces that an athlete's times imply.
import { RUN_DISTANCE_M } from '../../data/race.js';
import { formatDuration } from '../../utils/durations.js';
import { toStep } from '../../utils/numbers.js';
import { formatPace } from '../../utils/units.js';
import { estimatedEffort } from '../race/estimates.js';
import { RACE_DAY_FACTOR } from '../race/standards.js';
import { pacesFrom } from './paces.js';

const pacesOfRaceKm = (sec) => pacesFrom(sec / RACE_DAY_FACTOR.run1k);

/** A slower Doubles partner sets the race pace, but not the paces to train at. */
export function pacesOfProjection(projection) {
  if (!projection) return null;
  return pacesOfRaceKm(projection.pair?.run.ownSec ?? projection.parts.run1k.sec);
}

/** "5:54/km · easy runs at about 7:45/km", or the like for an erg. */
export function describeImpliedPaces({ metric, sec, distanceM }, { distanceUnit }) {
  const secPerKm = (sec * 1000) / distanceM;
  const { raceDaySec } = estimatedEffort(metric, { sec, amount: distanceM });
  if (metric !== 'run1k') {
    return `${formatPace(secPerKm, '500 m')} · about ${formatPace(raceDaySec, '500 m')} in the race`;
  }
  const { fiveK, easy } = pacesOfRaceKm(raceDaySec);
  const first =
    distanceM === RUN_DISTANCE_M
      ? `5 km ≈ ${formatDuration(toStep(5 * fiveK, 10))}`
      : formatPace(secPerKm, distanceUnit);
  return `${first} · easy runs at about ${formatPace(toStep(easy, 5), distanceUnit)}`;
}
