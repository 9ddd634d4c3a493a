// A watch's laps as sets. Laps that only mark off one continuous effort are kept together as such.
import chunk from 'lodash/chunk.js';
import sumBy from 'lodash/sumBy.js';
import { roundTo, within } from '../../utils/numbers.js';
import { newItem } from '../items/items.js';
import { isTooFast, kindOfTravel } from '../items/possible.js';
import { foldSets } from '../items/sets.js';
import { LIMITS } from '../records/limits.js';
import { HEART_RATES } from '../records/workSchemas.js';
import { withSeconds } from '../timer/splits.js';

const AUTOMATIC_LAPS_M = [1000, 1609.34, 5000];
const TOLERANCE = 0.02;
const STRAY_SEC = 5;
const REST_SEC = 30;

export const heartRateOf = (rate) => (within(rate, HEART_RATES) ? Math.round(rate) : null);

/** The totals of laps or parts, with the heart rate averaged over the time that it was measured. */
export function addUp(laps) {
  const measured = laps.filter(({ heartRate }) => heartRate);
  return {
    durationSec: sumBy(laps, 'durationSec'),
    elapsedSec: sumBy(laps, 'elapsedSec'),
    distanceM: sumBy(laps, 'distanceM'),
    heartRate:
      sumBy(measured, (lap) => lap.heartRate * lap.durationSec) / sumBy(measured, 'durationSec'),
  };
}

/** Each lap with its whole seconds, `sec`, which add up to the total. */
export const inWholeSeconds = (laps) =>
  withSeconds(laps.map((lap) => ({ ...lap, ms: lap.durationSec * 1000 })));

const isNear = (value, other) => Math.abs(value - other) <= Math.max(2, other * TOLERANCE);

/** Laps that do not add up are given up for the total, and a stray press or a GPS jump joins its neighbour. */
function soundLaps({ laps, ...total }, travel) {
  const sum = addUp(laps);
  if (!isNear(sum.durationSec, total.durationSec) || !isNear(sum.distanceM, total.distanceM))
    return [total];
  const isStray = (lap) => lap.durationSec < STRAY_SEC || isTooFast(lap, travel);
  const sound = [];
  const left = (field) => Math.max(0, total[field] - sum[field]);
  const unlapped = {
    durationSec: left('durationSec'),
    elapsedSec: 0,
    distanceM: left('distanceM'),
  };
  for (const lap of [...laps, unlapped]) {
    const last = sound.at(-1);
    if (last && (isStray(lap) || isStray(last))) Object.assign(last, addUp([last, lap]));
    else sound.push({ ...lap });
  }
  return sound;
}

/** Many files call every lap manual, so neighbours of a round length count as automatic too. */
function inStretches(laps) {
  const lengthOf = (lap) =>
    lap && !lap.isRest && AUTOMATIC_LAPS_M.find((metres) => isNear(lap.distanceM, metres));
  const stops = laps.filter((lap) => lap.elapsedSec - lap.durationSec >= REST_SEC).length;
  const restsBetween = stops > 1 && stops >= laps.length / 2;
  const runsOn = laps.map((lap, index) => {
    const next = laps[index + 1];
    if (!next || restsBetween || lap.isRest || next.isRest || !lap.warmUp !== !next.warmUp)
      return false;
    return (
      lap.isAutomatic ||
      (lengthOf(lap) && [laps[index - 1], next].map(lengthOf).includes(lengthOf(lap)))
    );
  });

  const stretches = [];
  laps.forEach((lap, index) => {
    const last = stretches.at(-1);
    if (runsOn[index - 1] || (last && !last.unbroken && !runsOn[index])) last.laps.push(lap);
    else stretches.push({ unbroken: Boolean(runsOn[index]), laps: [lap] });
  });
  return stretches;
}

/** The items of an exercise's sets, which is one unless there are more than an item holds. */
export const itemsOfSets = (exercise, sets, more) =>
  chunk(sets, LIMITS.sets).map((some) =>
    newItem(exercise, { ...foldSets(some), sets: some.length > 1 ? some.length : null, ...more }),
  );

export function itemsOfPart(part, exercise) {
  const itemsOf = (all) =>
    inStretches(inWholeSeconds(all)).flatMap(({ unbroken, laps }) => {
      const sets = laps.map(({ sec, distanceM, heartRate, warmUp }) => ({
        distanceM: distanceM >= 1 ? roundTo(distanceM, 1) : null,
        durationSec: sec || null,
        heartRate: heartRateOf(heartRate),
        warmUp,
      }));
      return itemsOfSets(exercise, sets, { unbroken });
    });
  const items = itemsOf(soundLaps(part, kindOfTravel(exercise)));
  return items.length > LIMITS.sessionItems / 2 ? itemsOf([part]) : items;
}
