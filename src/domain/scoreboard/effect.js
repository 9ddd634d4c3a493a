// What saving, editing or deleting one log does to the scoreboard.
import { METRIC_CODES } from '../../data/race.js';
import { buildRows } from './scoreboard.js';

/**
 * [{ metric, fromSec, toSec, kind }] for each Latest that moves when log `before` (null for a new
 * one) becomes `after` (null for a deleted one). A time is null where the metric is not tested.
 */
export function scoreboardEffect({ division, targets, logs }, { before, after }) {
  const { id } = before ?? after;
  const others = logs.filter((log) => log.id !== id);
  const [from, to] = [before, after].map((log) =>
    buildRows({ division, targets, logs: log ? [...others, log] : others }),
  );
  return METRIC_CODES.filter((metric) => from[metric].latestSec !== to[metric].latestSec).map(
    (metric) => ({
      metric,
      fromSec: from[metric].latestSec,
      toSec: to[metric].latestSec,
      kind: to[metric].latestKind,
    }),
  );
}
