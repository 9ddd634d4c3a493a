// An athlete as the scoreboard's rules take one. By default: Men Open, 1:31:40 raced, 1:25:00 goal.
import { RACED_BASELINES } from '../../dev/athletes/raceResult.js';
import { buildScoreboard } from '../../src/domain/scoreboard/scoreboard.js';
import { targetRecords } from '../../src/domain/targets/targets.js';

export const DAY = '2027-02-13';

export function athlete({
  division = 'openMen',
  goalSec = 5100,
  baselines = RACED_BASELINES,
  others,
  logs = [],
  today = DAY,
} = {}) {
  const targets = targetRecords({ division, goalSec, baselines, others });
  return { division, logs, today, targets: new Map(targets.map((target) => [target.id, target])) };
}

export const board = (options) => buildScoreboard(athlete(options));
export const fresh = (sec) => ({ sec, kind: 'fresh' });

/** The options of a first-timer who knows only a 29:30 5 km. */
export const FIVE_K = { baselines: {}, others: { run1k: { sec: 1770, distanceM: 5000 } } };
