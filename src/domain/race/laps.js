// A race's one 1 km time. Laps differ in length by venue, so no single lap stands for the race.
import mean from 'lodash/mean.js';

/** Null with fewer than two laps. */
export const meanLapSec = (lapsSec) => (lapsSec.length > 1 ? Math.round(mean(lapsSec)) : null);
