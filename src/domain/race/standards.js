// What each metric is in a division, and which times stand for race day.
import { DIVISIONS, METRICS, STATIONS } from '../../data/race.js';
import { formatDistance, formatLoad } from '../../utils/units.js';
import { inOneLine } from '../../utils/words.js';

/** Coaches' rules of thumb for how much slower an effort is in a race than fresh. */
export const RACE_DAY_FACTOR = {
  run1k: 1.25,
  skiErg: 1.13,
  sledPush: 1.15,
  sledPull: 1.15,
  burpeeBroadJump: 1.2,
  row: 1.13,
  farmersCarry: 1.12,
  sandbagLunge: 1.25,
  wallBall: 1.22,
};

/** A load of this share of the division's, such as its nearest in pounds, is race load. */
export const RACE_LOAD_SHARE = 0.98;

/** In Doubles a station's target is the pair's, so one athlete's time says nothing about it. */
export const isTeamStation = (metric, division) =>
  DIVISIONS[division].doubles && metric in STATIONS;

/** A time of kind 'raceDay' as it is, a 'fresh' one converted, and null for a 'solo' one. */
export function raceDayEquivalent(metric, { sec, kind }) {
  if (kind === 'solo') return null;
  return kind === 'fresh' ? Math.round(sec * RACE_DAY_FACTOR[metric]) : sec;
}

function loadsHold({ metric, kind }, { from, to }, holds) {
  const [before, after] = [DIVISIONS[from], DIVISIONS[to]];
  if (kind === 'raceDay' && before.doubles !== after.doubles) return false;
  const loaded = metric === 'raceTotal' ? Object.keys(before.loadsKg) : [metric];
  return loaded.every((station) =>
    holds(before.loadsKg[station] ?? 0, after.loadsKg[station] ?? 0),
  );
}

/** Whether a time set in division `from` measures the same work in division `to`. */
export const comparesAcross = (time, move) => loadsHold(time, move, (was, is) => was === is);

/** Whether it counts there: the work was the same, or heavier. */
export const countsAcross = (time, move) => loadsHold(time, move, (was, is) => was >= is);

/** A metric's short name inside a sentence: "wall balls", but "SkiErg". */
export const metricInSentence = (metric) =>
  metric === 'skiErg' ? METRICS[metric].short : METRICS[metric].short.toLowerCase();

/** "1,000 m" or "100 reps". */
export function describeWork(metric) {
  const { distanceM, reps } = METRICS[metric];
  return reps ? `${reps} reps` : formatDistance(distanceM, 'm');
}

/** "152 kg", "2 × 53 lb", or null for work without a load. */
export function describeLoad(metric, { division, weightUnit }) {
  const loadKg = DIVISIONS[division].loadsKg[metric];
  if (!loadKg) return null;
  const load = formatLoad(loadKg, weightUnit);
  return metric === 'farmersCarry' ? `2 × ${load}` : load;
}

/** "50 m · 152 kg". */
export function describeStandard(metric, { division, weightUnit }) {
  if (metric === 'raceTotal') return '8 runs and 8 stations';
  return inOneLine([describeWork(metric), describeLoad(metric, { division, weightUnit })]);
}
