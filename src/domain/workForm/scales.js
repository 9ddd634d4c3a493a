// Nobody runs 5 metres or rides for 45 seconds, so the size of a bare number says which unit is meant.
import { readNumber } from '../../utils/numbers.js';
import { paceUnitOf } from '../items/describe.js';
import { kindOfTravel } from '../items/possible.js';

// A number below these is in km or miles: the first when done once, the second when repeated.
const LONG_BELOW = new Map(
  Object.entries({
    run: [50, 15],
    walk: [50, 15],
    bike: [200, 50],
    airBike: [50, 15],
    elliptical: [50, 15],
    strides: [3, 3],
    hillRepeat: [10, 3],
    shuttleRun: [3, 3],
  }),
);
const ERG_LONG_BELOW = [43, 15];
const ALWAYS_METRES = [0, 0];

// The same for work that is set by time: below these, a number is minutes.
const MINUTES_BELOW = { lasting: [100, 10], brief: [6, 5] };
const LEAST_LASTING_KM = 15;

function lastsMinutes(exercise, longBelow) {
  if (!exercise || exercise.hold || exercise.category === 'strength') return false;
  const isWholeSession = !exercise.builtIn || !exercise.fields.includes('reps');
  return longBelow[0] >= LEAST_LASTING_KM || (exercise.measure === 'time' && isWholeSession);
}

/** What an entry keeps in order to read its cells, so that a draft outlives a change of units. */
export function scalesFor(exercise, units) {
  const own = LONG_BELOW.get(exercise?.id) ?? LONG_BELOW.get(exercise?.category);
  const longBelow = own ?? (exercise?.erg ? ERG_LONG_BELOW : ALWAYS_METRES);
  return {
    load: units.weightUnit,
    pace: paceUnitOf(exercise, units),
    long: exercise?.erg ? 'km' : units.distanceUnit,
    chosen: null,
    longBelow,
    minutesBelow: MINUTES_BELOW[lastsMinutes(exercise, longBelow) ? 'lasting' : 'brief'],
    travel: kindOfTravel(exercise),
  };
}

/** A row's distance `unit`, the `other` it could be in, and whether it is `doubtful` which. */
export function distanceReading(row, { scales: { chosen, long, longBelow }, repeated }) {
  const { value } = readNumber((row.text.distanceM ?? '').split(/[-–]/)[0]);
  const limit = longBelow[repeated ? 1 : 0];
  const known = row.distanceUnit ?? chosen;
  const unit = known ?? (value > 0 && value < limit ? long : 'm');
  return {
    unit,
    other: unit === 'm' ? long : 'm',
    doubtful: !known && value >= limit / 2 && value < limit * 2,
  };
}
