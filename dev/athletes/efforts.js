// Logs of timed efforts, for whatever needs a scoreboard that has moved.
import { METRICS, STATION_CODES } from '../../src/data/race.js';
import { newItem, numberItems } from '../../src/domain/items/items.js';
import { BUILT_IN_LIBRARY } from '../../src/domain/library/library.js';

/** An item of the race's own work for this metric, unless `values` say otherwise. */
export function effort(metric, durationSec, values) {
  const { exerciseId, distanceM = null, reps = null } = METRICS[metric];
  return newItem(BUILT_IN_LIBRARY.get(exerciseId), { distanceM, reps, durationSec, ...values });
}

export const effortLog = (date, items, fields) => ({
  id: `log-${date}`,
  date,
  purpose: 'training',
  source: 'form',
  createdAt: Date.parse(date),
  items: numberItems(items),
  ...fields,
});

export function raceLog(date, { totalSec, runsSec, stationsSec }, fields) {
  const splits = STATION_CODES.flatMap((code, index) => [
    effort('run1k', runsSec[index]),
    effort(code, stationsSec[code]),
  ]);
  return effortLog(date, [effort('raceTotal', totalSec), ...splits], {
    purpose: 'race',
    ...fields,
  });
}
