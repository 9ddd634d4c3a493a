// Holds written work to its slot's figures. Code only fills in and lowers: less than the slot asks
// may be what a sore athlete's note called for, so that is for the model to think over.
import omit from 'lodash/omit.js';
import sumBy from 'lodash/sumBy.js';
import { amountFieldOf } from '../../data/race.js';
import { downToStep } from '../../utils/numbers.js';
import { completeEffort } from '../items/items.js';
import { setsOf } from '../items/sets.js';
import { fieldsOf } from '../library/library.js';
import { changeSets, withPace } from '../plan/itemRules.js';
import { ergPaceAt, PACE_ZONES, runPaceAt } from '../plan/paces.js';
import { dosedSets, shortfallsOf } from '../plan/shortfalls.js';
import { COMPROMISED } from '../plan/thresholds.js';
import { exerciseOf, isRun } from '../plan/volume.js';

// Room for the nearest load in pounds: a 14 lb ball is 6.35 kg.
const LOAD_SLACK = 0.06;
const UNKNOWN_LOAD_RPE = 7;
const NO_DEMANDS = { doses: {}, lifts: [], racePaceSecPerKm: null, features: [] };

const fallsShort = (work, { library, ...demands }) =>
  shortfallsOf(work, { slot: { ...NO_DEMANDS, ...demands }, library }).length > 0;

/** An effort takes the slot's pace, and the slot's pace takes its effort, to be updated by later. */
function withSlotPace(item, { slot, options, library }) {
  const paces = { ...options.paces, ...slot.paces, race: slot.racePaceSecPerKm ?? undefined };
  const exercise = exerciseOf(item, library);
  if (exercise.erg && item.effort && !completeEffort(item).paceSecPerKm) {
    const stationSec = { ...options.stationSec, ...slot.stationSec };
    return { ...item, paceSecPerKm: ergPaceAt(item.effort, stationSec[exercise.id]) };
  }
  if (!isRun(item, library) || item.each?.some((row) => row.paceSecPerKm)) return item;
  const effort =
    item.effort ??
    ['race', ...Object.keys(PACE_ZONES)].find((name) => paces[name] === item.paceSecPerKm);
  if (!effort || !fieldsOf(exercise).includes('paceSecPerKm')) return item;
  const pace = paces[effort] ?? runPaceAt(effort, { ...options, date: slot.date });
  return { ...withPace(item, pace), effort };
}

const liftFor = (item, slot) => slot.lifts.find(({ exerciseId }) => exerciseId === item.exerciseId);
const slotLoadKg = (item, slot) => liftFor(item, slot)?.loadKg ?? slot.loadsKg[item.exerciseId];
const awaitsLoad = (lift) => lift && !lift.loadKg && (lift.share || lift.finds);
const rowsOf = (item) => (item.each ?? [{}]).map((row) => ({ ...item, ...row }));

/** An item fault, as in the item rules, for a station or a main lift above its slot's load. */
export function overloadFault(item, { slot }) {
  const loadKg = slotLoadKg(item, slot);
  const isOver = (set) => set.loadKg > loadKg * (1 + LOAD_SLACK);
  if (!rowsOf(item).some(isOver)) return null;
  return {
    rule: liftFor(item, slot) ? 'lifts' : 'load',
    message: `Heavier than the slot’s ${loadKg} kg`,
    fixed: changeSets(item, (set) => (isOver(set) ? { ...set, loadKg } : set)),
  };
}

/** The same for a loaded main lift with more sets or reps than its load was chosen for. */
export function liftVolumeFault(item, { slot }) {
  const lift = liftFor(item, slot);
  if (!lift || item.easy || !(lift.loadKg || awaitsLoad(lift))) return null;
  const isOver = (set) =>
    set.reps > lift.reps && !set.warmUp && !(set.loadKg < lift.loadKg * (1 - LOAD_SLACK));
  const hasSpareSets = !item.each && item.sets > lift.sets;
  if (!hasSpareSets && !rowsOf(item).some(isOver)) return null;
  const fixed = changeSets(item, (set) =>
    isOver(set) ? { ...omit(set, 'upTo'), reps: lift.reps } : set,
  );
  return {
    rule: 'lifts',
    message: `More than the slot’s ${lift.sets} × ${lift.reps}`,
    fixed: hasSpareSets ? { ...fixed, sets: lift.sets } : fixed,
  };
}

function withSlotLoad(item, { slot, library }) {
  const exercise = exerciseOf(item, library);
  // A station's load means nothing on what stands in for it.
  if (exercise.standsInFor && !fieldsOf(exercise).includes('loadKg')) {
    return changeSets(item, (set) => ({ ...set, loadKg: null }));
  }
  const [lift, loadKg] = [liftFor(item, slot), slotLoadKg(item, slot)];
  const share = lift?.share ?? slot.doses[item.exerciseId]?.loadShare;
  if (item.easy || !(loadKg || awaitsLoad(lift))) return item;
  const marked = share && { loadShare: { of: lift ? 'oneRepMax' : 'race', share } };
  return changeSets(item, (set) => {
    if (set.warmUp) return set;
    // Nobody knows yet what this athlete lifts, so a written load is a guess.
    const byFeel = set.loadKg && { loadKg: null, rpe: set.rpe ?? UNKNOWN_LOAD_RPE };
    if (!loadKg) return { ...set, ...marked, ...byFeel };
    return (set.loadKg ?? loadKg) === loadKg ? { ...set, ...marked, loadKg } : set;
  });
}

/** The item with the pace and load that its slot has for it, where the writer left them to it. */
export const withSlotFigures = (item, context) =>
  withSlotLoad(withSlotPace(item, context), context);

const changeItems = (work, isMeant, change) => ({
  ...work,
  items: work.items.map((item) => (isMeant(item) ? change(item) : item)),
});

function capDose(work, { code, dose, library }) {
  if (!fallsShort(work, { doses: { [code]: dose }, library })) return work;
  const field = amountFieldOf(code);
  const dosed = (each) => dosedSets(setsOf(each), code);
  const isOwn = ({ id }) => dosed(work).some(({ item }) => item.id === id);
  const totalOf = (each) => sumBy(dosed(each), field);
  const atMost = (most) => (set) =>
    set[field] > most(set) ? { ...set, [field]: most(set), durationSec: null } : set;

  const split = changeItems(work, isOwn, (item) => {
    const pieces = item.each ? 1 : Math.max(1, Math.floor(item[field] / dose.setSize));
    const capped = changeSets(
      item,
      atMost(() => dose.setSize),
    );
    return pieces > 1 && !item.groupId ? { ...capped, sets: (item.sets ?? 1) * pieces } : capped;
  });
  const fewer = changeItems(split, isOwn, (item) => {
    const sets = Math.max(1, Math.round((item.sets * dose.total) / totalOf(split)));
    return sets < item.sets && !item.each ? { ...item, sets } : item;
  });
  const share = dose.total / totalOf(fewer);
  if (!(share < 1) || !fallsShort(fewer, { doses: { [code]: dose }, library })) return fewer;
  const smaller = atMost((set) => Math.max(5, downToStep(set[field] * share, 5)));
  return changeItems(fewer, isOwn, (item) => changeSets(item, smaller));
}

function atRacePace(work, { slot: { racePaceSecPerKm }, library }) {
  if (!fallsShort(work, { racePaceSecPerKm, library })) return work;
  const isMain = (item) =>
    isRun(item, library) && !item.easy && completeEffort(item).distanceM >= COMPROMISED.leastRunM;
  const paced = (set) => ({ ...withPace(set, racePaceSecPerKm), effort: 'race' });
  return changeItems(work, isMain, (item) => changeSets(item, paced));
}

/** The work with no more of a station than its slot allows, and at its race pace. */
export function fitSlot(written, { slot, library }) {
  let work = atRacePace(written, { slot, library });
  for (const [code, dose] of Object.entries(slot.doses)) {
    work = capDose(work, { code, dose, library });
  }
  return work;
}
