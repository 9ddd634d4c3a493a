// Rules 15 and 16: what an athlete can do with their kit and the movements they avoid.
import difference from 'lodash/difference.js';
import intersection from 'lodash/intersection.js';
import without from 'lodash/without.js';
import { METRICS, STATION_CODES } from '../../data/race.js';
import { EQUIPMENT } from '../../data/vocabulary.js';
import { BUILT_IN_LIBRARY } from '../library/library.js';
import { SPLIT_METRICS } from '../race/curves.js';

// Only built-in exercises are tagged, so the athlete's and the model's own are read by name.
const KIT_WORDS = {
  skiErg: /\bski[ -]?erg/i,
  rower: /\b(rower|rowing|row[ -]?erg)/i,
  sled: /\b(sleds?|prowler)\b/i,
  wallBall: /\b(wall|med|medicine)[ -]?ball/i,
  sandbag: /\bsand[ -]?bag/i,
  weights: /\b(kettlebells?|dumbbells?|kb|db|goblet)\b/i,
  barbell: /\b(barbell|trap[ -]bar|landmine)/i,
  pullUpBar: /\b((pull|chin|muscle)[ -]?up|toes[ -]to[ -]bar|hanging)/i,
  bike: /bike|\bcycling/i,
  box: /\b(box|bench)\b/i,
  bands: /\b(bands?|banded|cables?)\b/i,
};
const MOVEMENT_WORDS = {
  running: /\b(runs?|running|jogs?|jogging|sprints?|fartlek|strides)\b/i,
  jumping: /\b(jump|hops?\b|bound|plyo|skip|pogo|burpee|double[ -]?under)/i,
  squatting: /\b(squat|thruster|wall[ -]?ball|leg press|pistol)/i,
  lunging: /\b(lunge|split squat|step[ -]?up)/i,
  hinging: /\b(deadlift|rdl|swing|good morning|clean|snatch|hinge)/i,
  pushing: /\b(push|press|dips?\b)/i,
  pulling: /\b(pull|chin[ -]?up|row(s|ing|er)?\b)/i,
  overhead: /\b(overhead|snatch|jerk|thruster|wall[ -]?ball|handstand|(shoulder|military) press)/i,
  carrying: /\b(carry|carries|farmer|yoke|ruck)/i,
};

const namedIn = (name, words) => Object.keys(words).filter((key) => words[key].test(name));

/** The first movement in this exercise that the athlete avoids. */
export function avoidedIn(exercise, { avoid }) {
  if (!avoid?.length) return undefined;
  const movements = exercise.builtIn ? exercise.movements : namedIn(exercise.name, MOVEMENT_WORDS);
  return movements.find((movement) => avoid.includes(movement));
}

/** The first piece of kit it needs and the athlete lacks. With no list, they have everything. */
export function kitMissingFor(exercise, { equipment }) {
  if (!equipment) return undefined;
  const needed = exercise.builtIn ? exercise.equipment : namedIn(exercise.name, KIT_WORDS);
  return needed.find((kit) => !equipment.includes(kit));
}

/** The options as they stand on a slot's day: away from home, the kit is what is there. */
export const optionsOn = ({ awayKit }, options) =>
  awayKit ? { ...options, equipment: awayKit } : options;

export const isAllowed = (exercise, options) =>
  !exercise.archived && !avoidedIn(exercise, options) && !kitMissingFor(exercise, options);

export const allowedExercises = (library, options) =>
  [...library.values()].filter((exercise) => isAllowed(exercise, options));

/** The station an exercise is, or stands in for. */
export const stationOf = (exercise) =>
  STATION_CODES.includes(exercise.id) ? exercise.id : (exercise.standsInFor ?? null);

const liftsBarbell = ({ lifts = [], oneRepMaxKg = {} }) =>
  [...lifts.map(({ exerciseId }) => exerciseId), ...Object.keys(oneRepMaxKg)].some((id) =>
    BUILT_IN_LIBRARY.get(id)?.equipment.includes('barbell'),
  );

/** Rule 17. A first-timer is new to lifting, unless they say otherwise or have a barbell lift. */
export const isNewLifter = (athlete) =>
  athlete.newLifter ?? (athlete.level === 'first' && !liftsBarbell(athlete));

/** The options to choose a day's exercises by: its kit, less the barbell for a new lifter. */
export function choicesOn(slot, options) {
  const there = optionsOn(slot, options);
  if (!isNewLifter(options)) return there;
  return { ...there, equipment: without(there.equipment ?? Object.keys(EQUIPMENT), 'barbell') };
}

/** What the athlete can do in a station's place: their own substitutes, else our closest. */
export function substitutesFor(code, { library, options }) {
  const station = library.get(code);
  const all = [...library.values()].filter(
    (one) => one.standsInFor === code && isAllowed(one, options),
  );
  const own = all.filter(({ builtIn }) => !builtIn);
  // Jumping in place of a station that has none would add hundreds of landings to the week.
  const likeness = ({ movements, equipment }) =>
    2 * intersection(movements, station.movements).length +
    Math.sign(equipment.length) -
    difference(movements, station.movements).includes('jumping');
  const closest = Math.max(...all.map(likeness));
  return own.length > 0 ? own : all.filter((one) => likeness(one) === closest);
}

/** The station itself, else its first substitute, else null. */
export function exerciseForStation(code, { library, options }) {
  const station = library.get(code);
  if (isAllowed(station, options)) return station;
  return substitutesFor(code, { library, options })[0] ?? null;
}

/**
 * The stations an athlete can train in some form, those they can do for a time, and the missing
 * baselines that a test could therefore give. With nothing known, every baseline is missing.
 */
export function stationChoices({ library, options }) {
  const timeable = (id) => isAllowed(library.get(id), options);
  return {
    trainable: STATION_CODES.filter((code) => exerciseForStation(code, { library, options })),
    timed: STATION_CODES.filter(timeable),
    untested: intersection(options.untested ?? SPLIT_METRICS, SPLIT_METRICS).filter((metric) =>
      timeable(METRICS[metric].exerciseId),
    ),
  };
}
