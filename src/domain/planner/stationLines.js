// One piece of station work, on the station or on what stands in for it.
import clamp from 'lodash/clamp.js';
import { isErg, raceAmountOf } from '../../data/race.js';
import { STATION_SETS } from '../../data/stationSets.js';
import { line, ofRaceLoad, station } from '../../data/workLines.js';
import { toStep } from '../../utils/numbers.js';
import { fieldsOf } from '../library/library.js';
import { stockedLoadKg } from '../plan/resolve.js';
import { substitutesFor } from '../plan/substitutes.js';
import { stationSeconds } from '../plan/volume.js';
import { metricInSentence } from '../race/standards.js';

const SEC_PER_REP = 6;
const AIR_SQUATS_PER_WALL_BALL = 1.5;
const SHORTEST_M = 15;
// These take the station's own load.
const LOADED_ALIKE = ['dumbbellLunge', 'suitcaseCarry'];

const substituteOf = (code, { library, choices, vary }) =>
  vary(substitutesFor(code, { library, options: choices }));

/** The slot's stations that can be trained in some form. */
export const stationsOf = (context) =>
  context.slot.stations.filter(
    (code) => context.slot.doses[code] && (context.can(code) || substituteOf(code, context)),
  );

/** About the same work in the substitute's own measure, but no more than makes a sound set of it. */
function substituteAmount(exercise, { code, amount }) {
  const seconds = (amount / raceAmountOf(code)) * stationSeconds(code, {});
  const [measure] = fieldsOf(exercise).filter((field) => field !== 'sets');
  if (measure === 'reps') {
    if (exercise.id === 'airSquat') return { reps: toStep(amount * AIR_SQUATS_PER_WALL_BALL, 5) };
    const taxing = exercise.category === 'strength' || exercise.movements.includes('jumping');
    return { reps: clamp(toStep(seconds / SEC_PER_REP, 2), 8, taxing ? 16 : 30) };
  }
  if (measure === 'distanceM' && !isErg(code) && code !== 'wallBall') {
    return { distanceM: Math.max(SHORTEST_M, toStep(amount, 5)) };
  }
  const sustained = isErg(code) && (exercise.equipment.length > 0 || !exercise.builtIn);
  return { durationSec: clamp(toStep(seconds, 15), 30, sustained ? Infinity : 60) };
}

function substituteLine(code, { amount, cued, context }) {
  const exercise = substituteOf(code, context);
  const stationKg = LOADED_ALIKE.includes(exercise.id) && context.slot.loadsKg[code];
  const load = stationKg
    ? { loadKg: stockedLoadKg(stationKg, { exercise, weightUnit: context.units.weightUnit }) }
    : fieldsOf(exercise).includes('loadKg') && { rpe: 7 };
  return line(
    exercise.id,
    { ...substituteAmount(exercise, { code, amount }), ...load },
    `In place of ${metricInSentence(code)}. ${cued ? exercise.cue : ''}`.trim(),
  );
}

const ergEffortOf = (usual, { slot, level }) => {
  if (!slot.features.includes('ergIntervals')) return usual;
  return level === 'first' ? 'threshold' : 'interval';
};

/** `amount` of a station at the slot's load. `effort` is for an erg, unless the slot has intervals. */
export function stationLine(code, { amount, effort = 'race', cued = true }, context) {
  if (!context.can(code)) return substituteLine(code, { amount, cued, context });
  const { loadShare } = context.slot.doses[code];
  return {
    ...station(code, { amount, note: cued ? context.vary(STATION_SETS[code].cues) : '' }),
    ...(loadShare && { loadShare: ofRaceLoad(loadShare) }),
    ...(isErg(code) && { effort: ergEffortOf(effort, context) }),
  };
}
