// The one projection, which Today, Progress, the coach and the planner all read.
import compact from 'lodash/compact.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import union from 'lodash/union.js';
import { daysBetween } from '../../utils/days.js';
import { downToStep } from '../../utils/numbers.js';
import { SEGMENTS, SPLIT_METRICS, sumSplits, timesInRace } from '../race/curves.js';
import {
  FRESH_DOUBT,
  isEnoughToProject,
  rangeAround,
  splitsFromField,
} from '../race/projection.js';
import { CURRENT_WEEKS, evidenceOf } from './evidence.js';
import { enter, newLedger } from './ledger.js';
import { asSingles, pairOf, partsOfPair, racesAsPair } from './pair.js';

const DOUBT_PER_WEEK = 0.0015;
const MOST_AGE_DOUBT = 0.1;

/** With no result to stand on, untested parts are those typical of the baseline's, or the run's. */
function partsFromField({ division, parts, proven, baselineMetrics }) {
  const guides = isEnoughToProject(baselineMetrics)
    ? baselineMetrics
    : parts.run1k && [...baselineMetrics, 'run1k'];
  if (!guides) return null;
  const typical = splitsFromField(division, mapValues(pick(parts, guides), 'sec'));
  return mapValues(typical, (sec, metric) =>
    metric in proven || parts[metric]?.sec <= sec ? parts[metric] : { sec, assumed: true },
  );
}

function weeksOldOn(today, date) {
  const days = today && date ? daysBetween(date, today) : 0;
  return days > CURRENT_WEEKS * 7 ? Math.round(days / 7) : null;
}

function rangeOf(sec, { parts, anchor }) {
  const known = Object.values(parts).filter((part) => anchor || !part.assumed);
  const weigh = (shareOf) =>
    sumBy(known, (part) => shareOf(part) * part.sec * timesInRace(part.metric));
  // A race bears out all of an estimate but the distance it has moved from that race.
  const shareMoved = (part) => Math.abs(1 - (anchor?.segments[part.metric] ?? 0) / part.sec);
  const doubts = [
    (part) => (part.estimated ? Math.min(FRESH_DOUBT, shareMoved(part)) : 0),
    ({ weeksOld }) => Math.min(MOST_AGE_DOUBT, (weeksOld ?? 0) * DOUBT_PER_WEEK),
  ].map((doubtOf) => weigh(doubtOf) / weigh(() => 1));
  const covered = SPLIT_METRICS.filter((metric) => known.includes(parts[metric]));
  return rangeAround(sec, { covered, doubts });
}

const decidingLogIds = ({ anchor, lastRace, parts }) =>
  compact(
    union(
      [lastRace?.logId],
      anchor?.logIds,
      ...Object.values(parts).map(({ logId, behind }) => [logId, ...behind]),
    ),
  );

function exactParts(ledger, pair) {
  if (ledger.anchor) return ledger.parts;
  return pair ? partsOfPair(pair, ledger) : partsFromField(ledger);
}

function readLedger(ledger, { today, partner, alone }) {
  const { anchor, division } = ledger;
  const pair = partner && pairOf({ division, partner }, { alone, runSec: ledger.parts.run1k?.sec });
  const exact = exactParts(ledger, pair);
  if (!exact) return null;
  const sec = downToStep(sumSplits(mapValues(exact, 'sec')), 1);
  const splits = mapValues(pick(exact, SPLIT_METRICS), (part) => Math.round(part.sec));
  const whole = { ...splits, transitions: sec - sumSplits(splits) };
  const originOf = ({ source = null, date = null, logId = null }) => {
    return { source, date, logId, weeksOld: weeksOldOn(today, date) };
  };
  const parts = mapValues(pick(exact, SEGMENTS), (part, metric) => ({
    metric,
    sec: whole[metric],
    assumed: Boolean(part.assumed),
    estimated: Boolean(part.estimated),
    effort: part.effort ?? null,
    ...originOf(part),
  }));
  return {
    sec,
    ...rangeOf(sec, { parts, anchor }),
    parts,
    anchor: anchor && { sec: Math.round(anchor.totalSec), ...originOf(anchor) },
    hasRaced: Boolean(ledger.lastRace),
    logIds: union(decidingLogIds(ledger), alone?.logIds),
    ...(pair && { pair, alone }),
  };
}

/** The projection as it stood at the end of each of `days`, which run oldest first. */
export function projectionsOn(days, athlete) {
  const evidence = evidenceOf(athlete);
  const ledger = newLedger(athlete);
  const partner = racesAsPair(athlete) ? athlete.partner : null;
  const solos = partner && projectionsOn(days, asSingles(athlete));
  let next = 0;
  return days.map((day, index) => {
    while (next < evidence.length && !(evidence[next].from > day)) enter(ledger, evidence[next++]);
    return readLedger(ledger, { today: day, partner, alone: solos?.[index] });
  });
}

/**
 * { sec, lowSec, highSec, parts, anchor, hasRaced, logIds }, or null with too little to go on.
 * docs/scoreboard.md describes each field.
 */
export const projectionOf = ({ today, ...athlete }) => projectionsOn([today], athlete)[0];
