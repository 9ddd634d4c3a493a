// The exercises that ship with the app. Logs and plans refer to these ids, so an id never changes.
import { BODYWEIGHT } from './exercises/bodyweight.js';
import { CIRCUIT_WORK } from './exercises/circuits.js';
import { CONDITIONING } from './exercises/conditioning.js';
import { DRILLS } from './exercises/drills.js';
import { LIFTS } from './exercises/lifts.js';
import { MACHINE_WORK } from './exercises/machines.js';
import { MOBILITY } from './exercises/mobility.js';
import { RUNNING } from './exercises/running.js';
import { STATION_WORK } from './exercises/stations.js';
import { STRENGTH } from './exercises/strength.js';
import { UPPER_BODY } from './exercises/upperBody.js';
import { STATIONS } from './race.js';

const FIRST = {
  run: RUNNING,
  station: STATION_WORK,
  strength: STRENGTH,
  conditioning: CONDITIONING,
  mobility: MOBILITY,
};
const LATER = {
  strength: { ...LIFTS, ...UPPER_BODY, ...MACHINE_WORK, ...BODYWEIGHT },
  conditioning: CIRCUIT_WORK,
  mobility: DRILLS,
};

/** What an exercise carries beyond its stored record. All of `equipment` is needed at once. */
export const NO_TRAITS = {
  builtIn: false,
  aliases: [],
  cue: '',
  equipment: [],
  movements: [],
  standsInFor: null,
  erg: false,
  heavyLegs: false,
  // A longer time is better.
  hold: false,
  // Less help is better.
  assisted: false,
  // Its machine counts them.
  calories: false,
};

const listed = (byCategory) =>
  Object.entries(byCategory).flatMap(([category, exercises]) =>
    Object.entries(exercises).map(([id, traits]) => ({
      id,
      category,
      stationCode: id in STATIONS ? id : null,
      notes: '',
      archived: false,
      createdAt: 0,
      ...NO_TRAITS,
      ...traits,
      builtIn: true,
    })),
  );

/** Those that came after the first release, which an athlete may have added for themselves by then. */
export const LATER_EXERCISES = listed(LATER);

export const BUILT_IN_EXERCISES = [...listed(FIRST), ...LATER_EXERCISES];
