// What saving, editing or deleting one log does to the scoreboard.
import { METRIC_CODES } from '../../data/race.js';
import { projectionOf } from './projection.js';
import { buildRows } from './scoreboard.js';
import { describeChange, formatFinish } from './wording.js';

function logsEitherSide(logs, { before, after }) {
  const { id } = before ?? after;
  const others = logs.filter((log) => log.id !== id);
  return [before, after].map((log) => (log ? [...others, log] : others));
}

/**
 * [{ metric, fromSec, toSec, kind }] for each Latest that moves when log `before` (null for a new
 * one) becomes `after` (null for a deleted one). A time is null where the metric is not tested.
 */
export function scoreboardEffect(athlete, change) {
  const [from, to] = logsEitherSide(athlete.logs, change).map((logs) =>
    buildRows({ ...athlete, logs }),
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

/** "Projected finish 1:31:20, 0:20 faster" for a projection [before, after], or null for no move. */
export function describeNewFinish(projections) {
  const [from, to] = projections.map((projection) => projection?.sec);
  if (!to || to === from) return null;
  const finish = formatFinish(projections[1]);
  return from
    ? `Projected finish ${finish}, ${describeChange(to - from)}`
    : `Your first projected finish: about ${finish}`;
}

/** The same for an athlete [before, after]. */
export const describeMove = (athletes) => describeNewFinish(athletes.map(projectionOf));

/** The same when log `before` becomes `after`. */
export const describeProjectionMove = (athlete, change) =>
  describeMove(logsEitherSide(athlete.logs, change).map((logs) => ({ ...athlete, logs })));
