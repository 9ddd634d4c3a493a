// From the race-day times an athlete has to the finish they point at.
import clamp from 'lodash/clamp.js';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { STATION_CODES } from '../../data/race.js';
import { toStep } from '../../utils/numbers.js';
import { finishWhere, SPLIT_METRICS, sumSplits, typicalSplits } from './curves.js';
import { interpolate } from './solve.js';

// The standard deviation, in log space, of the finish that one time implies.
const SPREAD = {
  run1k: 0.078,
  skiErg: 0.181,
  sledPush: 0.221,
  sledPull: 0.148,
  burpeeBroadJump: 0.135,
  row: 0.144,
  farmersCarry: 0.208,
  sandbagLunge: 0.134,
  wallBall: 0.147,
};

// Where 80% of real finishes lay around the projection, by which times were known.
const MEASURED_RANGES = [
  { known: SPLIT_METRICS, under: 0.02, over: 0.031 },
  { known: ['run1k', 'row', 'wallBall'], under: 0.045, over: 0.063 },
  { known: STATION_CODES, under: 0.075, over: 0.094 },
  { known: ['run1k'], under: 0.076, over: 0.11 },
  { known: ['row'], under: 0.15, over: 0.2 },
];
export const MIDFIELD_SPLITS = typicalSplits('openMen', 5100);

// The run factors in use, 1.15 to 1.32, lie about this far either side of ours.
export const FRESH_DOUBT = 0.07;
// How far a race's untimed parts may be assumed to lie from those typical of its finish.
const UNTIMED_LEEWAY = 1.25;
const WIDEST_USEFUL_RANGE = 0.25;

const weightOf = (metric) => SPREAD[metric] ** -2;
const knownOf = (times) => pickBy(times, (sec, metric) => sec > 0 && metric in SPREAD);

/** Grows with the share of the race that is guessed, and with how loosely its level is known. */
const doubtOf = (metrics) =>
  sumSplits(pickBy(MIDFIELD_SPLITS, (_, segment) => !metrics.includes(segment))) /
  sumBy(metrics, weightOf) ** 0.25;

function rangeSide(metrics, side) {
  const points = MEASURED_RANGES.map((range) => [doubtOf(range.known), range[side]]);
  return interpolate(points, doubtOf(metrics));
}

/** Every segment: those `known`, and the rest as is typical of the finish that they point at. */
export function splitsFromField(division, known) {
  const metrics = Object.keys(known);
  const logFinishOf = (metric) =>
    Math.log(finishWhere(division, { measure: (splits) => splits[metric], sec: known[metric] }));
  const logLevel =
    sumBy(metrics, (metric) => weightOf(metric) * logFinishOf(metric)) / sumBy(metrics, weightOf);
  return { ...typicalSplits(division, Math.exp(logLevel)), ...known };
}

/** Every segment: those `timed`, and the rest as near as is likely to what they leave of a race. */
export function splitsOfRace(division, { raceSec, timed }) {
  const measure = (splits) => sumSplits({ ...splits, ...timed });
  const levelSec = clamp(
    finishWhere(division, { measure, sec: raceSec }),
    raceSec / UNTIMED_LEEWAY,
    raceSec * UNTIMED_LEEWAY,
  );
  return { ...typicalSplits(division, levelSec), ...timed };
}

/** A real race, moved by as much as each known time differs from its part of that race. */
function finishFromAnchor(division, { known, anchor: { raceSec, raceDaySec } }) {
  const then = splitsOfRace(division, { raceSec, timed: knownOf(raceDaySec) });
  return raceSec + sumSplits({ ...then, ...known }) - sumSplits(then);
}

/** The likely range of a finish with these metrics `covered`. Each doubt is a share of it. */
export const rangeAround = (sec, { covered, doubts }) => ({
  lowSec: Math.round(sec * (1 - Math.hypot(rangeSide(covered, 'under'), ...doubts))),
  highSec: Math.round(sec * (1 + Math.hypot(rangeSide(covered, 'over'), ...doubts))),
});

/** A projection that stands on no race or simulation knows no seconds. */
export const shownFinishSec = (projection) =>
  projection && toStep(projection.sec, projection.anchor ? 1 : 60);

/** Whether times at these metrics narrow the finish enough to plan with. */
export const isEnoughToProject = (metrics) =>
  metrics.length > 0 &&
  rangeSide(metrics, 'under') + rangeSide(metrics, 'over') <= WIDEST_USEFUL_RANGE;

/**
 * { sec, lowSec, highSec }, or null with nothing to go on. `estimated` lists the metrics whose
 * time was converted from a fresh one. `anchor`, as { raceSec, raceDaySec }, calibrates to a race.
 */
export function projectFinish({ division, raceDaySec, estimated = [], anchor = null }) {
  const known = knownOf(raceDaySec);
  // A real race accounts for every segment, timed or not.
  const covered = anchor ? SPLIT_METRICS : Object.keys(known);
  if (covered.length === 0) return null;

  const finishOf = (times) =>
    anchor
      ? finishFromAnchor(division, { known: times, anchor })
      : sumSplits(splitsFromField(division, times));
  const sec = finishOf(known);
  const doubted = mapValues(known, (time, metric) =>
    estimated.includes(metric) ? time * (1 + FRESH_DOUBT) : time,
  );
  const freshDoubt = estimated.length ? finishOf(doubted) / sec - 1 : 0;
  return { sec: Math.round(sec), ...rangeAround(sec, { covered, doubts: [freshDoubt] }) };
}

/** The untimed metric that would narrow a projection most, or null when all are timed. */
export function mostTellingTest(timed) {
  const untimed = SPLIT_METRICS.filter((metric) => !timed.includes(metric));
  return sortBy(untimed, (metric) => doubtOf([...timed, metric]))[0] ?? null;
}
