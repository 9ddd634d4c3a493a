// A race's one 1 km time. Laps differ in length by venue, so no single lap stands for the race.
import sumBy from 'lodash/sumBy.js';

/** The mean of laps given as { sec, count }, or null with fewer than two. */
export function meanLapSec(laps) {
  const count = sumBy(laps, 'count');
  return count > 1 ? Math.round(sumBy(laps, (lap) => lap.sec * lap.count) / count) : null;
}
