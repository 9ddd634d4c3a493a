// The slot that an existing session fills, for writing it again.
import intersection from 'lodash/intersection.js';
import isMatch from 'lodash/isMatch.js';
import maxBy from 'lodash/maxBy.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import sum from 'lodash/sum.js';
import union from 'lodash/union.js';
import * as v from 'valibot';
import {
  DIVISIONS,
  RUN_COUNT,
  RUN_DISTANCE_M,
  amountFieldOf,
  raceAmountOf,
} from '../../data/race.js';
import { daysBetween } from '../../utils/days.js';
import { roundTo, toSomeSteps, toStep } from '../../utils/numbers.js';
import { setsOf } from '../items/sets.js';
import { BUILT_IN_LIBRARY } from '../library/library.js';
import { LIMITS } from '../records/limits.js';
import { isRunningType, SLOT_KINDS } from './kinds.js';
import { awayOn } from './life.js';
import { measureSession } from './measure.js';
import { outlineBlock, slotOf } from './outline.js';
import { openingLifts } from './outline/lifts.js';
import { runThatFits } from './outline/shareOut.js';
import { OutlineOptions } from './outlineSchemas.js';
import { blockCalendar } from './phases.js';
import { stationChoices } from './substitutes.js';
import { weakestStations } from './thresholds.js';
import { exerciseOf } from './volume.js';

const UNTIMED_SESSION_MINUTES = 45;
const MOST_LIFTS = 3;
// As [sets, share of the race in each], for a station of which the session gives no amount.
const USUAL_DOSES = { test: [1, 1], simulation: [1, 1], halfSimulation: [1, 0.5] };
const USUAL_DOSE = [3, 0.25];

function kindOfSession({ type, purpose }, { hard, runM, lifts, changes }) {
  if (purpose === 'test') return 'test';
  if (purpose !== 'training')
    return runM >= RUN_COUNT * RUN_DISTANCE_M ? 'simulation' : 'halfSimulation';
  if (type === 'run') return hard ? 'threshold' : 'easyRun';
  if (type === 'compromisedRun' || (type === 'mixed' && changes > 1)) {
    return hard ? 'compromised' : 'steadyCompromised';
  }
  if (type === 'mixed') return lifts ? 'runAndStrength' : 'stations';
  return type;
}

// A session that names no stations yet gets those that its kind calls for.
function stationsOfSession(kind, { work, options }) {
  const { type, purpose } = SLOT_KINDS[kind];
  const needsSome = type === 'stations' || type === 'compromisedRun';
  const usual = needsSome ? union(weakestStations(options), ['row', 'wallBall']) : [];
  const own = work.stations.size > 0 ? [...work.stations] : usual;
  const { trainable } = stationChoices({ library: BUILT_IN_LIBRARY, options });
  return purpose === 'simulation' ? trainable : intersection(trainable, own);
}

function doseOf(code, { sets, kind, outlined, options }) {
  const own = sets.filter(({ exerciseId }) => exerciseId === code);
  const amounts = own.flatMap((set) => set[amountFieldOf(code)] ?? []);
  const [count, share] = USUAL_DOSES[kind] ?? USUAL_DOSE;
  const setSize = raceAmountOf(code) * share;
  const usual = outlined?.doses[code] ?? { total: count * setSize, setSize };
  const raceKg = DIVISIONS[options.division].loadsKg[code];
  const heaviest = maxBy(own, 'loadKg');
  const loadShare = heaviest && (heaviest.loadShare?.share ?? roundTo(heaviest.loadKg / raceKg, 2));
  return {
    ...(amounts.length > 0 ? { total: sum(amounts), setSize: Math.max(...amounts) } : usual),
    ...(raceKg && { loadShare: loadShare || usual.loadShare || 1 }),
  };
}

// Work in rounds is accessory, and a substitute is station work.
function liftsOf({ items }, library) {
  const isMain = (item) => {
    const { category, standsInFor } = exerciseOf(item, library);
    return category === 'strength' && !standsInFor && item.reps && !item.groupId;
  };
  return items
    .filter(isMain)
    .slice(0, MOST_LIFTS)
    .map((item) => ({
      exerciseId: item.exerciseId,
      name: item.exerciseName,
      sets: item.sets ?? 1,
      reps: item.reps,
      restSec: item.restSec ?? 90,
      loadKg: item.loadKg || null,
      share: item.loadShare?.share ?? null,
      finds: Boolean(item.rpe && !item.loadKg && !item.loadShare),
    }));
}

/** The slot a session fills as it stands, so that rewriting it leaves the week's load alone. */
export function slotOfSession(session, { library = BUILT_IN_LIBRARY, ...input }) {
  const options = v.parse(OutlineOptions, input);
  const day = daysBetween(options.startDate, session.date);
  const work = measureSession(session, { library, paces: options.paces });
  const { slots } = outlineBlock({ ...options, fromDate: null });
  const outlined = slots.find((slot) =>
    isMatch(slot, pick(session, ['date', 'type', 'purpose', 'intensity'])),
  );
  const kind = outlined?.kind ?? kindOfSession(session, work);
  const minutes = Math.min(work.minutes || UNTIMED_SESSION_MINUTES, LIMITS.sessionMinutes);
  const stations = stationsOfSession(kind, { work, options });
  const mustRun =
    isRunningType(session.type) || session.items.length === 0 || session.purpose === 'simulation';
  const usualRunM = mustRun ? runThatFits({ kind, minutes }, options) : 0;
  const lifting = work.heavyLegs ? 'heavy' : 'light';
  const calendar = blockCalendar(options);
  const dosing = { sets: setsOf(session), kind, outlined, options };
  const draft = {
    date: session.date,
    week: calendar.weekOf(day),
    kind,
    phase: session.phase ?? calendar.phaseOn(day),
    deload: outlined?.deload ?? false,
    minutes,
    strength: work.lifts ? lifting : 'none',
    stations,
    runM: Math.min(Math.round(work.runM) || usualRunM, LIMITS.distanceM),
    doses:
      kind === 'easyErgs'
        ? {}
        : Object.fromEntries(stations.map((code) => [code, doseOf(code, dosing)])),
    lifts: liftsOf(session, library),
    features: (outlined?.features ?? []).filter(
      (one) => one !== 'wallBallsAfterRun' || stations.includes('wallBall'),
    ),
    awayKit: awayOn(session.date, options)?.kit ?? null,
  };
  // A strength session with nothing in it yet is heavy only where the outline would lift heavy.
  if (kind === 'strength' && session.items.length === 0) {
    draft.strength =
      slots.find(({ date }) => date === session.date)?.strength === 'heavy' ? 'heavy' : 'light';
    draft.lifts = openingLifts(draft, options);
  }
  const slot = slotOf(draft, options);
  const intensity = session.intensity ?? slot.intensity;
  return { ...slot, ...pick(session, ['type', 'purpose']), intensity, hard: work.hard };
}

// Fewer sets keep a session's character better than smaller ones do.
function resizedDose({ total, setSize, ...dose }, factor) {
  if (total >= 2 * setSize) {
    return { ...dose, setSize, total: toSomeSteps(total * factor, setSize) };
  }
  const piece = Math.min(total, Math.max(5, toStep(total * factor, total > 200 ? 50 : 5)));
  return { ...dose, total: piece, setSize: Math.min(setSize, piece) };
}

/** The slot with its time, running, station work and sets of each lift scaled. Loads and paces stay. */
export const resizeSlot = (slot, factor) => ({
  ...slot,
  minutes: Math.min(LIMITS.sessionMinutes, Math.ceil(slot.minutes * factor)),
  runM: Math.min(LIMITS.distanceM, toStep(slot.runM * factor, 100)),
  doses:
    slot.purpose === 'test' || factor === 1
      ? slot.doses
      : mapValues(slot.doses, (dose) => resizedDose(dose, factor)),
  lifts: slot.lifts.map((lift) => ({ ...lift, sets: Math.max(1, Math.round(lift.sets * factor)) })),
});
