// Rules 13 to 16 for one item. Plan check shows a fault's words, and generation takes its `fixed`.
import clamp from 'lodash/clamp.js';
import minBy from 'lodash/minBy.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { DIVISIONS, STATIONS } from '../../data/race.js';
import { EQUIPMENT, MOVEMENTS } from '../../data/vocabulary.js';
import { toStep } from '../../utils/numbers.js';
import { formatLoad, formatPace } from '../../utils/units.js';
import { completeEffort, newItem } from '../items/items.js';
import { figuresOf, foldSets } from '../items/sets.js';
import { fieldsOf } from '../library/library.js';
import { metricInSentence } from '../race/standards.js';
import { PACE_ZONES } from './paces.js';
import { avoidedIn, exerciseForStation, kitMissingFor, stationOf } from './substitutes.js';
import { loadShareOf } from './thresholds.js';
import { exerciseOf, isRun, setSeconds } from './volume.js';

const LONGEST_STRIDE_M = 200;
// A pace or load that was rounded in the athlete's own unit is still in its band.
const PACE_SLACK_SEC = 1;
const LOAD_SLACK = 0.005;

/** The item with `change` made to each of its sets, whether or not they differ. */
export function changeSets(item, change) {
  if (!item.each) return change(item);
  const { each, ...shared } = item;
  return newItem(
    { id: item.exerciseId, name: item.exerciseName },
    {
      ...omit(shared, Object.keys(figuresOf(shared))),
      ...foldSets(each.map((row, index) => change({ ...shared, ...row }, index))),
    },
  );
}

/** The item's place in its session, for another exercise to take. */
export const placeOf = (item) => pick(item, ['id', 'order', 'groupId', 'sets', 'restSec', 'easy']);

/** The same sets and working time on the substitute, which names the station it replaces. */
function substituteFor(item, { library, options }) {
  const code = stationOf(exerciseOf(item, library));
  const substitute = code && exerciseForStation(code, { library, options });
  if (!substitute) return null;
  const workSec = setSeconds(item, { library });
  const [field] = fieldsOf(substitute).filter((name) => name !== 'sets');
  const secEach = setSeconds(newItem(substitute, { [field]: 1 }), { library });
  return {
    ...newItem(substitute, placeOf(item)),
    [field]: Math.max(5, toStep(workSec / secEach, 5)),
    note: substitute.id === code ? '' : `In place of ${metricInSentence(code)}.`,
  };
}

export function exerciseFault(item, context) {
  const exercise = exerciseOf(item, context.library);
  const movement = avoidedIn(exercise, context.options);
  const kit = kitMissingFor(exercise, context.options);
  if (!movement && !kit) return null;
  const fixed = substituteFor(item, context);
  const advice = fixed
    ? `Swap “${exercise.name}” for “${fixed.exerciseName}”.`
    : `Swap “${exercise.name}” for something else, or leave it out.`;
  const [rule, message] = movement
    ? ['avoidAndReturn', `A movement you avoid (${MOVEMENTS[movement]})`]
    : ['equipment', `Equipment you don’t have (${EQUIPMENT[kit]})`];
  return { rule, message, advice, fixed };
}

export function withPace(item, paceSecPerKm) {
  return { ...item, paceSecPerKm, durationSec: item.distanceM ? null : item.durationSec };
}

function paceFault(item, { library, options, units, zones, slot }) {
  const { paceSecPerKm, distanceM } = completeEffort(item);
  if (!paceSecPerKm || !isRun(item, library)) return null;
  const allowed = (item.easy ? ['easy'] : zones).map((zone) => PACE_ZONES[zone]);
  if (!options.paces) {
    const effort = allowed[0]?.effort ?? 'As fast as you can hold evenly.';
    return {
      rule: 'pace',
      message: 'Run paces with no baseline behind them',
      advice: 'Time a 1 km run, and go by effort until you have.',
      fixed: { ...withPace(item, null), note: effort },
    };
  }
  const isRacePace = Math.abs(paceSecPerKm - slot?.racePaceSecPerKm) <= PACE_SLACK_SEC;
  if (item.effort === 'race' || isRacePace) return null;
  if (allowed.length === 0 || (distanceM && distanceM <= LONGEST_STRIDE_M)) return null;

  const bands = allowed.map(({ fastest, slowest }) => [
    Math.ceil(options.paces.fiveK * fastest),
    Math.floor(options.paces.fiveK * slowest),
  ]);
  const missBy = (band) => Math.abs(paceSecPerKm - clamp(paceSecPerKm, ...band));
  const band = minBy(bands, missBy);
  if (missBy(band) <= PACE_SLACK_SEC) return null;
  const [from, to, planned] = [...band, paceSecPerKm].map((pace) =>
    formatPace(pace, units.distanceUnit),
  );
  return {
    rule: 'pace',
    message: `Running too ${paceSecPerKm < band[0] ? 'fast' : 'slow'} for your 1 km time`,
    advice: `The run at ${planned} would suit you at ${from} to ${to}.`,
    fixed: withPace(omit(item, 'effort'), clamp(paceSecPerKm, ...band)),
  };
}

function loadFault(item, { options, units }) {
  const code = stationOf({ id: item.exerciseId });
  const raceKg = code && DIVISIONS[options.division].loadsKg[code];
  if (!raceKg || !item.loadKg) return null;
  const { least, most } = loadShareOf(code);
  const share = item.loadKg / raceKg;
  const isHeavyEnough = share >= least - LOAD_SLACK || item.easy || item.warmUp;
  if (isHeavyEnough && share <= most + LOAD_SLACK) return null;
  const band = [Math.ceil(raceKg * least), Math.floor(raceKg * most)];
  const [from, to, race] = [...band, raceKg].map((kg) => formatLoad(kg, units.weightUnit));
  return {
    rule: 'load',
    message: `Station loads far ${share > most ? 'above' : 'below'} race load`,
    advice: `${STATIONS[code].label}: you race with ${race}, so train with ${from} to ${to}.`,
    fixed: { ...item, loadKg: clamp(item.loadKg, ...band) },
  };
}

function figureFault(item, context) {
  const faults = [];
  const fixed = changeSets(item, (set) => {
    const fault = paceFault(set, context) ?? loadFault(set, context);
    if (fault) faults.push(fault);
    return fault?.fixed ?? set;
  });
  return faults.length > 0 ? { ...faults[0], fixed } : null;
}

/**
 * The item's fault as { rule, message, advice, fixed }, or null. `fixed` is null when the item has
 * to go. The context is { library, options, units, zones }; a test has no zones, being flat out.
 */
export const itemFault = (item, context) =>
  exerciseFault(item, context) ?? figureFault(item, context);
