// The exercises that ship with the app. Logs and plans refer to these ids, so an id never changes.
import { CONDITIONING } from './exercises/conditioning.js';
import { MOBILITY } from './exercises/mobility.js';
import { RUNNING } from './exercises/running.js';
import { STATION_WORK } from './exercises/stations.js';
import { STRENGTH } from './exercises/strength.js';
import { STATIONS } from './race.js';

const BY_CATEGORY = {
  run: RUNNING,
  station: STATION_WORK,
  strength: STRENGTH,
  conditioning: CONDITIONING,
  mobility: MOBILITY,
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
};

export const BUILT_IN_EXERCISES = Object.entries(BY_CATEGORY).flatMap(([category, exercises]) =>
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
