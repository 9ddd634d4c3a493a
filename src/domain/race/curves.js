// How a division's finishers spend their time. Splits are seconds by segment, with `run1k` the
// mean of the runs.
import clamp from 'lodash/clamp.js';
import mapValues from 'lodash/mapValues.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { RUN_COUNT, STATION_CODES } from '../../data/race.js';
import { PIVOT_SEC, RANK_PERCENTS, SPLIT_MODEL } from '../../data/splitModel.js';
import { interpolate, solveRising } from './solve.js';

/** The parts of a race that an athlete can time alone. */
export const SPLIT_METRICS = ['run1k', ...STATION_CODES];
export const SEGMENTS = [...SPLIT_METRICS, 'transitions'];

// Pro Doubles has no usable results, so it is Doubles shifted by what separates Pro from Open.
const DERIVED = {
  proDoublesWomen: ['doublesWomen', 'proWomen', 'openWomen'],
  proDoublesMen: ['doublesMen', 'proMen', 'openMen'],
};

export const hasOwnResults = (division) => !DERIVED[division];

export const timesInRace = (segment) => (segment === 'run1k' ? RUN_COUNT : 1);

/** The race time that these splits account for. */
export const sumSplits = (splits) =>
  sumBy(Object.keys(splits), (segment) => splits[segment] * timesInRace(segment));

/** The finishes for which the division has enough results. */
export function fittedRange(division) {
  const { minSec, maxSec } = SPLIT_MODEL[DERIVED[division]?.[0] ?? division];
  return { minSec, maxSec };
}

// Solving for one simulation comes here about fifty times, hence the plain loops.
function sharesAt(division, finishSec) {
  if (DERIVED[division]) {
    const [doubles, pro, open] = DERIVED[division].map((each) => sharesAt(each, finishSec));
    return mapValues(doubles, (share, segment) => (share * pro[segment]) / open[segment]);
  }
  const { minSec, maxSec, shares } = SPLIT_MODEL[division];
  const x = Math.log(clamp(finishSec, minSec, maxSec) / PIVOT_SEC);
  const atFinish = {};
  for (const segment in shares) {
    const terms = shares[segment];
    atFinish[segment] = terms[0] + terms[1] * x + terms[2] * x * x;
  }
  return atFinish;
}

/** The unrounded splits, transitions included, of those who finish in this time. */
export function typicalSplits(division, finishSec) {
  const splits = sharesAt(division, finishSec);
  const secPerShare = finishSec / sum(Object.values(splits));
  for (const segment in splits) splits[segment] *= secPerShare / timesInRace(segment);
  return splits;
}

/** The finish whose typical splits bring `measure`, which must rise with them, to `sec`. */
export const finishWhere = (division, { measure, sec }) =>
  solveRising((finishSec) => measure(typicalSplits(division, finishSec)), sec);

/** The percentage of the division's results, 1 to 99, that beat this time. Null when unknown. */
export function percentAhead(division, finishSec) {
  if (!hasOwnResults(division)) return null;
  const ranks = SPLIT_MODEL[division].rankSec.map((sec, index) => [sec, RANK_PERCENTS[index]]);
  return clamp(Math.round(interpolate(ranks, finishSec)), 1, 99);
}

/** The finish that `percent`, one of RANK_PERCENTS, of the nearest division with results beat. */
export const finishAtRank = (division, percent) =>
  SPLIT_MODEL[DERIVED[division]?.[0] ?? division].rankSec[RANK_PERCENTS.indexOf(percent)];
