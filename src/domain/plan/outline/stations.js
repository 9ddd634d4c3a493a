// Rules 9 and 14: the stations each session trains, and at what load.
import clamp from 'lodash/clamp.js';
import intersection from 'lodash/intersection.js';
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';
import { DIVISIONS, STATION_CODES } from '../../../data/race.js';
import { toStep } from '../../../utils/numbers.js';
import { SLOT_KINDS } from '../kinds.js';
import { isLoadingPhase } from '../phases.js';
import {
  RACE_LOAD,
  RECOVERY_DAYS,
  STATION_CYCLE_DAYS,
  isSled,
  weakestStations,
} from '../thresholds.js';

const HEAVY = ['sledPush', 'sledPull', 'farmersCarry', 'sandbagLunge'];
const ERGS = ['skiErg', 'row'];
const ENGINE = [...ERGS, 'wallBall', 'burpeeBroadJump'];
// Any four neighbours make a balanced session: an erg, a sled, and work for grip and legs.
const ROTATION = [
  'skiErg',
  'sledPush',
  'farmersCarry',
  'wallBall',
  'row',
  'sledPull',
  'sandbagLunge',
  'burpeeBroadJump',
];
// A station's claim on a session is counted in days of waiting.
const CLAIM_DAYS = { mostWaited: 21, suited: 18, yesterdays: -30 };
// Simplest to pace and safest to do flat out first.
const TEST_ORDER = union(['row', 'farmersCarry', 'sledPush', 'skiErg', 'wallBall'], STATION_CODES);

const carrier = (minutesEach, most, suits = []) => ({ minutesEach, most, suits });
const CARRIERS = {
  compromised: carrier(14, 4),
  steadyCompromised: carrier(14, 3),
  stations: carrier(17, 4, ENGINE),
  strength: carrier(22, 3, HEAVY),
  runAndStrength: carrier(22, 2, HEAVY),
  racePace: carrier(8, 3, [...ERGS, 'wallBall']),
};

// The steps in which gyms stock each load.
const LOAD_STEP_KG = { sledPush: 5, sledPull: 5, farmersCarry: 4, sandbagLunge: 2.5, wallBall: 1 };
const LIGHTER_BALL_KG = { 4: 3, 6: 4, 9: 6 };
const LIGHT_SHARE = 0.75;
const OVERLOAD_SHARE = 1.1;

const isSimulation = ({ kind }) => SLOT_KINDS[kind].purpose === 'simulation';
const carries = (draft) => draft.kind in CARRIERS || isSimulation(draft);

function testedStations(draft, { timed, toTest, weakest }) {
  const room = clamp(Math.floor((draft.minutes - 15) / 10), 1, 3);
  const missing = TEST_ORDER.filter((code) => toTest.has(code));
  return union(missing, weakest, ['row', 'wallBall'], TEST_ORDER)
    .filter((code) => timed.includes(code))
    .slice(0, room);
}

// What cannot wait for the next session comes first, then what this day of the week has gone
// longest without, so that every station takes its turn before a run.
function trainedStations(draft, { next, lastDays, lastInRole, trainable, weakest, calendar }) {
  const { minutesEach, most, suits } = CARRIERS[draft.kind];
  const cycleStart = draft.daysOut < 0 ? calendar.raceDay + RECOVERY_DAYS : -1;
  const dueOn = (code) => Math.max(lastDays.get(code), cycleStart) + STATION_CYCLE_DAYS;
  const overdue = trainable.filter((code) => dueOn(code) < (next?.day ?? calendar.dayCount));
  const lastChance = next?.week !== draft.week || !isLoadingPhase(next.phase);
  const weekly = weakest.filter(
    (code) =>
      (draft.phase !== 'base' || draft.endsInBuild) &&
      lastDays.get(code) < (draft.week - 1) * 7 &&
      (lastChance || suits.includes(code)),
  );
  const needed = isLoadingPhase(draft.phase) ? union(overdue, weekly) : [];
  const claimOf = (code) => {
    const rested = draft.day - lastDays.get(code);
    const waited = Math.min(draft.day - lastInRole(code), CLAIM_DAYS.mostWaited);
    const yesterdays = rested === 1 && draft.day > 0 && draft.kind !== 'racePace';
    return (
      rested +
      waited +
      CLAIM_DAYS.suited * suits.includes(code) +
      CLAIM_DAYS.yesterdays * yesterdays
    );
  };
  const waiting = sortBy(intersection(ROTATION, trainable), (code) => -claimOf(code));
  const room = clamp(Math.round(draft.minutes / minutesEach), 2, most);
  return union(needed, waiting).slice(0, Math.max(room, needed.length));
}

function shareOfRaceLoad(draft, code) {
  if (SLOT_KINDS[draft.kind].purpose !== 'training' || draft.kind === 'racePace') return 1;
  if (draft.deload || (draft.phase === 'taper' && draft.kind !== 'compromised')) return LIGHT_SHARE;
  if (draft.strength === 'light') return LIGHT_SHARE;
  const heavySled = isSled(code) && draft.strength === 'heavy';
  if (draft.phase === 'base') return Math.min(0.65 + 0.05 * draft.week, 0.85) + 0.1 * heavySled;
  if (draft.phase === 'build') return isSled(code) && !heavySled ? 0.9 : 1;
  return heavySled ? OVERLOAD_SHARE : 1;
}

function loadAt(share, { code, raceKg }) {
  if (share === 1) return raceKg;
  if (code === 'wallBall') return LIGHTER_BALL_KG[raceKg];
  return toStep(raceKg * share, LOAD_STEP_KG[code]);
}

// Whatever the phase says, each station's last full sessions before the taper are at race load.
function withLoads(drafts, { options, calendar }) {
  const raceLoads = DIVISIONS[options.division].loadsKg;
  const rehearsing = drafts.filter(
    ({ phase, deload, day }) =>
      calendar.tapers && isLoadingPhase(phase) && day < calendar.span && !deload,
  );
  const lightFirst = sortBy(rehearsing, ({ strength }) => strength !== 'light');
  const rehearsals = (code) =>
    lightFirst.filter(({ stations }) => stations.includes(code)).slice(-RACE_LOAD.sessions);
  const atRaceLoad = new Map(STATION_CODES.map((code) => [code, rehearsals(code)]));
  const loadOf = (draft, code) => {
    const least = atRaceLoad.get(code).includes(draft) ? 1 : 0;
    const share = Math.max(shareOfRaceLoad(draft, code), least);
    return [code, loadAt(share, { code, raceKg: raceLoads[code] })];
  };
  return drafts.map((draft) => ({
    ...draft,
    loadsKg: Object.fromEntries(
      draft.stations.filter((code) => code in raceLoads).map((code) => loadOf(draft, code)),
    ),
  }));
}

/** The drafts with `stations`, in race order, and `loadsKg`. */
export function assignStations(drafts, plan) {
  const { options, calendar, trainable, timed, untested, firstDay } = plan;
  const weakest = weakestStations(options).filter((code) => trainable.includes(code));
  const lastDays = new Map(trainable.map((code) => [code, -1]));
  const lastDaysInRole = new Map();
  const toTest = new Set(untested);
  const carriers = drafts.filter(carries);

  function stationsOf(draft) {
    if (draft.kind === 'test') return testedStations(draft, { timed, toTest, weakest });
    if (isSimulation(draft)) return trainable;
    if (draft.kind === 'easyErgs') return intersection(ERGS, timed);
    if (!carries(draft)) return [];
    const next = carriers[carriers.indexOf(draft) + 1];
    const lastInRole = (code) => lastDaysInRole.get(`${draft.role} ${code}`) ?? -Infinity;
    return trainedStations(draft, { next, lastDays, lastInRole, trainable, weakest, calendar });
  }

  const assigned = drafts.map((draft) => {
    const chosen = stationsOf(draft);
    for (const code of chosen) {
      lastDays.set(code, draft.day);
      if (!isSimulation(draft)) lastDaysInRole.set(`${draft.role} ${code}`, draft.day);
      if (draft.kind === 'test' && draft.day >= firstDay) toTest.delete(code);
    }
    return { ...draft, stations: STATION_CODES.filter((code) => chosen.includes(code)) };
  });
  return withLoads(assigned, plan);
}
