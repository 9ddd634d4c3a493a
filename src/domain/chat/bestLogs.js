// The few logs that decide a scoreboard, however long the history is.
import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import { buildRows, rowsAtRace } from '../scoreboard/scoreboard.js';

const bestLogIdsOf = (rows) =>
  uniq(compact(Object.values(rows).flatMap(({ latest, best }) => [latest?.logId, best?.logId])));

/** Those of today's bests, and of the bests on the day of the race that the projection starts from. */
export function decidingLogIds(athlete) {
  const rows = buildRows(athlete);
  return uniq([rows, rowsAtRace(rows.raceTotal.best, athlete)].flatMap(bestLogIdsOf));
}

/** The logs that an action's effect depends on: all of them only if it could unseat a best time. */
export function logsAtStake({ before }, { rows, logs }) {
  const ids = bestLogIdsOf(rows);
  return ids.includes(before?.id) ? [...logs.values()] : ids.map((id) => logs.get(id));
}
