// Where an athlete stands on every metric, and what that adds up to on race day.
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import { METRIC_CODES, METRICS } from '../../data/race.js';
import { BUILT_IN_LIBRARY } from '../library/library.js';
import { SPLIT_METRICS, sumSplits, timesInRace } from '../race/curves.js';
import { mostTellingTest } from '../race/projection.js';
import { isTeamStation } from '../race/standards.js';
import { baselineOf, otherBaselineOf } from '../targets/baselines.js';
import { countingEfforts } from './efforts.js';
import { pairOf, racesAsPair } from './pair.js';
import { projectionOf } from './projection.js';

/** The effort with the lower `field`. On a tie the earlier stands, in whatever order logs come. */
function better(best, effort, field) {
  if (effort[field] === null) return best;
  if (!best || effort[field] < best[field]) return effort;
  return effort[field] === best[field] && effort.date < best.date ? effort : best;
}

function standingOf(latest, targetSec) {
  if (latest?.kind !== 'raceDay' || !targetSec) return null;
  return latest.sec > targetSec ? 'behind' : 'ahead';
}

function buildRow(metric, { target, baseline, fastest, bestOnRaceDay }) {
  const otherBaseline = otherBaselineOf(target);
  const start = baseline ?? otherBaseline;
  const latest = fastest ?? baseline;
  const best = start ? better(bestOnRaceDay, start, 'raceDaySec') : bestOnRaceDay;
  const targetSec = target?.targetSec ?? null;
  return {
    metric,
    baselineSec: baseline?.sec ?? null,
    latestSec: latest?.sec ?? null,
    latestKind: latest?.kind ?? null,
    raceDaySec: best?.raceDaySec ?? null,
    targetSec,
    gapSec: latest?.raceDaySec && targetSec ? latest.sec - targetSec : null,
    standing: standingOf(latest, targetSec),
    baseline,
    otherBaseline,
    latest,
    best,
  };
}

/**
 * A row by metric. `raceDaySec` is the best race-day equivalent, and `standing` ('ahead', 'behind'
 * or null) is given only to a race-day Latest. `baseline`, `otherBaseline`, `latest` and `best` are
 * the efforts behind the numbers: { sec, kind, raceDaySec, date }, with `logId` when logged.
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

const canBeTested = (metric, { division, equipment }) =>
  !isTeamStation(metric, division) &&
  BUILT_IN_LIBRARY.get(METRICS[metric].exerciseId).equipment.every(
    (kit) => equipment?.includes(kit) ?? true,
  );

function breakdownOf({ parts }, rows) {
  const goalSec = rows.raceTotal.targetSec;
  const splits = mapValues(pick(rows, SPLIT_METRICS), 'targetSec');
  const targetSec = { ...splits, transitions: goalSec - sumSplits(splits) };
  return Object.values(parts)
    .map(({ metric, sec }) => ({ metric, sec: (sec - targetSec[metric]) * timesInRace(metric) }))
    .sort((a, b) => b.sec - a.sec);
}

/**
 * { rows, projection, pair, breakdown, gaps, nextTest }. `breakdown` is each part's seconds over its
 * target in the whole race, largest first, and adds up to the projection less the goal. `gaps` are
 * those of its parts that are behind, were timed and can be trained. `nextTest` is the untimed
 * metric that would say most, of those that the athlete's `equipment` allows, or null.
 */
export function buildScoreboard(athlete) {
  const rows = buildRows(athlete);
  const projection = projectionOf(athlete);
  const breakdown = projection && rows.raceTotal.targetSec ? breakdownOf(projection, rows) : [];
  const isTimed = (metric) =>
    projection ? !projection.parts[metric].assumed : Boolean(rows[metric].raceDaySec);
  return {
    rows,
    projection,
    pair: racesAsPair(athlete)
      ? (projection?.pair ?? pairOf(athlete, { runSec: rows.run1k.targetSec }))
      : null,
    breakdown,
    gaps: breakdown.filter(({ metric, sec }) => sec > 0 && metric in rows && isTimed(metric)),
    nextTest: mostTellingTest(
      SPLIT_METRICS.filter((metric) => isTimed(metric) || !canBeTested(metric, athlete)),
    ),
  };
}
