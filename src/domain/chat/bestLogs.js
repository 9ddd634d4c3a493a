// The few logs that decide a scoreboard, however long the history is.
import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import { buildScoreboard } from '../scoreboard/scoreboard.js';

export const MOST_DECIDING_LOGS = 80;

const bestLogIdsOf = (rows) =>
  uniq(compact(Object.values(rows).flatMap(({ latest, best }) => [latest?.logId, best?.logId])));

/** Those that the projection stands on, and those of today's bests. */
export function decidingLogIds(athlete) {
  const { rows, projection } = buildScoreboard(athlete);
  return uniq([...(projection?.logIds ?? []), ...bestLogIdsOf(rows)]).slice(0, MOST_DECIDING_LOGS);
}

/** The logs that an action's effect depends on: all of them only if it could unseat a best time. */
export function logsAtStake({ before }, { rows, logs }) {
  const ids = bestLogIdsOf(rows);
  return ids.includes(before?.id) ? [...logs.values()] : ids.map((id) => logs.get(id));
}
