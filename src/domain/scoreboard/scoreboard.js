// Where an athlete stands on every metric, and what that adds up to on race day.
import mapValues from 'lodash/mapValues.js';
import { METRIC_CODES, METRICS } from '../../data/race.js';
import { SPLIT_METRICS, timesInRace } from '../race/curves.js';
import { mostTellingTest, projectFinish } from '../race/projection.js';
import { isTeamStation } from '../race/standards.js';
import { baselineOf } from '../targets/targets.js';
import { countingEfforts } from './efforts.js';

// A range wider than this share of the finish is no use to plan with.
const WIDEST_USEFUL_RANGE = 0.27;

/** The effort with the lower `field`. On a tie the earlier stands, in whatever order logs come. */
function better(best, effort, field) {
  if (effort[field] === null) return best;
  if (!best || effort[field] < best[field]) return effort;
  return effort[field] === best[field] && effort.date < best.date ? effort : best;
}

function standingOf(raceDaySec, targetSec) {
  if (!raceDaySec || !targetSec) return null;
  return raceDaySec > targetSec ? 'behind' : 'ahead';
}

function buildRow(metric, { target, baseline, fastest, bestOnRaceDay }) {
  const latest = fastest ?? baseline;
  const best = baseline ? better(bestOnRaceDay, baseline, 'raceDaySec') : bestOnRaceDay;
  const targetSec = target?.targetSec ?? null;
  return {
    metric,
    baselineSec: baseline?.sec ?? null,
    latestSec: latest?.sec ?? null,
    latestKind: latest?.kind ?? null,
    raceDaySec: best?.raceDaySec ?? null,
    targetSec,
    gapSec: latest && targetSec ? latest.sec - targetSec : null,
    standing: standingOf(latest?.raceDaySec, targetSec),
    baseline,
    latest,
    best,
  };
}

/**
 * A row by metric. `raceDaySec` is the best race-day equivalent, and `standing` ('ahead', 'behind'
 * or null) is that of Latest's own. `baseline`, `latest` and `best` are the efforts behind the
 * numbers: { sec, kind, raceDaySec }, with `logId` and `date` when logged.
 */
export function buildRows({ division, targets, logs }) {
  const logged = mapValues(METRICS, () => ({ fastest: null, bestOnRaceDay: null }));
  for (const log of logs) {
    for (const effort of countingEfforts(log, division)) {
      const bests = logged[effort.metric];
      bests.fastest = better(bests.fastest, effort, 'sec');
      bests.bestOnRaceDay = better(bests.bestOnRaceDay, effort, 'raceDaySec');
    }
  }
  return Object.fromEntries(
    METRIC_CODES.map((metric) => {
      const target = targets.get(metric);
      const baseline = baselineOf(target, division);
      return [metric, buildRow(metric, { target, baseline, ...logged[metric] })];
    }),
  );
}

/** The rows as they stood on the day of a race: the baselines alone, unless it was logged. */
export function rowsAtRace(race, athlete) {
  const logs = race?.logId ? athlete.logs.filter((log) => log.date <= race.date) : [];
  return buildRows({ ...athlete, logs });
}

/** The best race, which is the baseline until a log beats it, with the best splits up to then. */
const anchorOf = (race, athlete) => ({
  raceSec: race.sec,
  raceDaySec: mapValues(rowsAtRace(race, athlete), 'raceDaySec'),
});

function project(rows, { athlete, timed }) {
  const race = rows.raceTotal.best;
  const estimated = timed.filter((metric) => rows[metric].best.kind === 'fresh');
  const projection = projectFinish({
    division: athlete.division,
    raceDaySec: mapValues(rows, 'raceDaySec'),
    estimated,
    anchor: race && anchorOf(race, athlete),
  });
  if (!projection) return null;
  if (projection.highSec - projection.lowSec > projection.sec * WIDEST_USEFUL_RANGE) return null;
  return { ...projection, raceSec: race?.sec ?? null, timed, estimated };
}

/**
 * { rows, gaps, projection, nextTest }. Gaps are race-day seconds behind target over the whole
 * race, largest first. `nextTest` is the untimed metric that would say most, or null.
 */
export function buildScoreboard({ division, targets, logs }) {
  const athlete = { division, targets, logs };
  const rows = buildRows(athlete);
  const timed = SPLIT_METRICS.filter((metric) => rows[metric].raceDaySec);
  const gaps = timed
    .map((metric) => rows[metric])
    .filter(({ raceDaySec, targetSec }) => standingOf(raceDaySec, targetSec) === 'behind')
    .map(({ metric, raceDaySec, targetSec }) => ({
      metric,
      sec: (raceDaySec - targetSec) * timesInRace(metric),
    }))
    .sort((a, b) => b.sec - a.sec);
  const untestable = SPLIT_METRICS.filter((metric) => isTeamStation(metric, division));
  return {
    rows,
    gaps,
    projection: project(rows, { athlete, timed }),
    nextTest: mostTellingTest([...new Set([...timed, ...untestable])]),
  };
}
