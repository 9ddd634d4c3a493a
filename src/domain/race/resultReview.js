// What to tell the athlete about a pasted result before its times are used.
import mapValues from 'lodash/mapValues.js';
import sum from 'lodash/sum.js';
import { STATION_CODES } from '../../data/race.js';
import { formatDuration } from '../../utils/durations.js';
import { listOf } from '../../utils/words.js';
import { meanLapSec } from './laps.js';
import { isPossibleTime } from './plausibility.js';
import { readRaceResult } from './raceResult.js';
import { metricInSentence } from './standards.js';

// Each split is rounded up on its own, so together they can pass the total by this much.
const ROUNDING_SEC = 12;
const NOTHING_FOUND =
  'No race times found. Copy the table of splits, with names such as “Running 1” and “SkiErg”.';

/** Why a race cannot have this total and splits that add up to `splitsSec`, or null. */
export const totalProblem = ({ totalSec, splitsSec }) =>
  totalSec && splitsSec > totalSec + ROUNDING_SEC
    ? `The splits add up to ${formatDuration(splitsSec)}, more than this total`
    : null;

/** A result's times by scoreboard metric, null where it has none. */
export const resultByMetric = ({ totalSec, runsSec, stationsSec }) => ({
  raceTotal: totalSec,
  run1k: meanLapSec(runsSec.filter(Boolean)),
  ...stationsSec,
});

const partsOf = ({ totalSec, runsSec, stationsSec }) => [
  { name: 'the overall time', metric: 'raceTotal', sec: totalSec },
  ...STATION_CODES.flatMap((code, index) => [
    { name: `run ${index + 1}`, metric: 'run1k', sec: runsSec[index] },
    { name: metricInSentence(code), metric: code, sec: stationsSec[code] },
  ]),
];

const possibleOrNull = (metric, sec) => (isPossibleTime(metric, sec) ? sec : null);

function sumNote({ totalSec, runsSec, stationsSec, transitionsSec }) {
  const parts = [...runsSec, ...Object.values(stationsSec), transitionsSec];
  const partsSec = sum(parts);
  const addsUp = `The splits add up to ${formatDuration(partsSec)}`;
  if (!totalSec) return parts.every(Boolean) && `${addsUp}.`;
  return partsSec > totalSec + ROUNDING_SEC && `${addsUp}, more than the overall time.`;
}

/** { error }, or { result, notes }: the usable times, and a sentence on each thing amiss. */
export function reviewRaceResult(text) {
  const { error, ...read } = readRaceResult(text);
  if (error) return { error };
  const parts = partsOf(read);
  const missing = parts.filter(({ sec }) => !sec).map(({ name }) => name);
  const impossible = parts
    .filter(({ metric, sec }) => sec && !isPossibleTime(metric, sec))
    .map(({ name, sec }) => `${name} (${formatDuration(sec)})`);
  const leftOut = impossible.length > 0 && `Left out as impossible: ${listOf(impossible)}.`;
  if (missing.length + impossible.length === parts.length) {
    return { error: leftOut || NOTHING_FOUND };
  }

  const result = {
    ...read,
    totalSec: possibleOrNull('raceTotal', read.totalSec),
    runsSec: read.runsSec.map((sec) => possibleOrNull('run1k', sec)),
    stationsSec: mapValues(read.stationsSec, (sec, code) => possibleOrNull(code, sec)),
  };
  const notFound = missing.length > 0 && `Not found: ${listOf(missing)}.`;
  return { result, notes: [notFound, leftOut, sumNote(result)].filter(Boolean) };
}
