// Nobody runs 5 metres or 800 km, so the size of a typed distance says which unit is meant.
import { readNumber } from '../../utils/numbers.js';

// A number below these is in km or miles: the first when done once, the second when repeated.
const LONG_BELOW = new Map(
  Object.entries({
    run: [50, 15],
    walk: [50, 15],
    bike: [200, 50],
    airBike: [50, 15],
    strides: [3, 3],
    hillRepeat: [10, 3],
    shuttleRun: [3, 3],
  }),
);
const ERG_LONG_BELOW = [43, 15];
const ALWAYS_METRES = [0, 0];

/** What an entry keeps in order to read its distance. `opened` is the { text, unit } it began with. */
export function distanceScale(exercise, { opened, units }) {
  const own = LONG_BELOW.get(exercise?.id) ?? LONG_BELOW.get(exercise?.category);
  return {
    opened,
    chosen: null,
    long: exercise?.erg ? 'km' : units.distanceUnit,
    longBelow: exercise?.erg ? ERG_LONG_BELOW : (own ?? ALWAYS_METRES),
  };
}

/** An entry's distance `unit`, the `other` it could be in, and whether it is `doubtful` which. */
export function distanceReading({ text, group, units: { distance } }) {
  const { opened, chosen, long, longBelow } = distance;
  const { value } = readNumber(text.distanceM);
  const limit = longBelow[group || Number(text.sets) > 1 ? 1 : 0];
  const retyped = text.distanceM !== opened.text;
  const guess = value > 0 && value < limit ? long : 'm';
  const unit = chosen ?? (retyped ? guess : opened.unit);
  return {
    unit,
    other: unit === 'm' ? long : 'm',
    doubtful: retyped && !chosen && value >= limit / 2 && value < limit * 2,
  };
}
