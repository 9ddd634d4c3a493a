// The paces that an athlete's times imply.
import { RUN_DISTANCE_M } from '../../data/race.js';
import { toStep } from '../../utils/numbers.js';
import { formatPace } from '../../utils/units.js';
import { RACE_DAY_FACTOR, raceDayEquivalent } from '../race/standards.js';
import { ownDistanceSec } from '../targets/baselines.js';
import { pacesFrom } from './paces.js';

const pacesOfRaceKm = (sec) => pacesFrom(sec / RACE_DAY_FACTOR.run1k);

export const pacesOfProjection = (projection) =>
  projection && pacesOfRaceKm(projection.parts.run1k.sec);

/** "5:54/km · easy runs at about 7:45/km", or the like for an erg. */
export function describeImpliedPaces({ metric, ...time }, { distanceUnit }) {
  const secPerKm = (time.sec * 1000) / (time.distanceM ?? RUN_DISTANCE_M);
  const raceSec = raceDayEquivalent(metric, { ...time, sec: ownDistanceSec(metric, time) });
  if (metric !== 'run1k') {
    return `${formatPace(secPerKm, '500 m')} · about ${formatPace(raceSec, '500 m')} in the race`;
  }
  const easy = toStep(pacesOfRaceKm(raceSec).easy, 5);
  return `${formatPace(secPerKm, distanceUnit)} · easy runs at about ${formatPace(easy, distanceUnit)}`;
}
