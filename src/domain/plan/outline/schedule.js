// Rules 6, 8, 10, 12 and 21: the kind of session on each trained day, and which of them lift.
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { within } from '../../../utils/numbers.js';
import { SLOT_KINDS, isHardKind, isLongRun } from '../kinds.js';
import { isLoadingPhase } from '../phases.js';
import {
  LAST_HEAVY_DAYS_OUT,
  LIFT_TWICE_FROM_SESSIONS,
  LIGHTER_WEEK_FROM_SESSIONS,
  NO_HEAVY_LEGS_DAYS,
  QUIET_DAYS,
  TOUCH_DAYS_OUT,
  hardDayLimit,
} from '../thresholds.js';
import { placeBenchmarks } from './benchmarks.js';
import { trainedDays } from './days.js';

// Four days out is best, then five, three and six.
const TOUCH_AIM_DAYS_OUT = 4.4;
const EXTRA_REST_FROM_SESSIONS = 6;
const RUN_EVERY_DAY_FROM_M = 9000;
const SHORT_MINUTES = 45;
const HARD_RUNS_FROM_WEEKLY_M = 12_000;
// Hard kinds in the order they keep their place, each with what it becomes when it cannot.
const SOFTENED = new Map([
  ['racePace', 'steadyCompromised'],
  ['simulation', 'steadyCompromised'],
  ['halfSimulation', 'steadyCompromised'],
  ['test', 'stations'],
  ['fixed', 'fixed'],
  ['compromised', 'steadyCompromised'],
  ['threshold', 'easyRun'],
  ['intervals', 'easyRun'],
]);
const ROLE_KINDS = { long: 'longRun', easy: 'easyRun', quality: 'threshold' };

const isHard = ({ fixed, eased, kind }) =>
  fixed ? fixed.intensity === 'hard' && !eased : isHardKind(kind);

/** What a session of the pattern is in an ordinary week. */
export function standardKind({ role, fixed }, { roles, options }) {
  if (fixed) return 'fixed';
  if (role !== 'strength') return ROLE_KINDS[role] ?? role;
  // Short sessions hold too little running once a class has taken the hard run's place.
  if ((options.sessionMinutes ?? Infinity) <= SHORT_MINUTES && !roles.includes('quality'))
    return 'runAndStrength';
  const runsToo = roles.length <= 3 || options.weeklyRunM / roles.length > RUN_EVERY_DAY_FROM_M;
  return runsToo && !roles.includes('easy') ? 'runAndStrength' : 'strength';
}

function qualityKind({ phase, week }, { options: { level, weeklyRunM, emphasis } }) {
  const fast = week % 2 === 1 ? 'intervals' : 'threshold';
  if (phase !== 'base') return fast;
  if ((weeklyRunM ?? Infinity) < HARD_RUNS_FROM_WEEKLY_M) return 'easyRun';
  const asked = emphasis.includes('speed') || emphasis.includes('hills');
  return asked || level !== 'first' ? fast : 'threshold';
}

function usualKind(draft, plan) {
  const { role, phase, week, deload } = draft;
  const { calendar, options, roles } = plan;
  const raced = options.level !== 'first';
  if (role === 'quality') return qualityKind(draft, plan);
  if (role === 'long') {
    // In a week of five, this is the only easy day.
    const spare = !roles.includes('stations') || roles.includes('easy');
    const ready =
      spare && isLoadingPhase(phase) && (phase !== 'base' || !roles.includes('quality'));
    return raced && ready && week % 2 === 1 && !deload && !draft.comeback
      ? 'progressionRun'
      : 'longRun';
  }
  if (role !== 'compromised') return standardKind(draft, plan);
  const allBase = phase === 'base' && calendar.phaseOn(calendar.mondayOf(week) + 6) === 'base';
  if (allBase && week % 2 === 0) return raced ? 'steadyCompromised' : 'stations';
  const learning = !raced && draft.day < 7 && phase !== 'taper';
  return deload || learning ? 'steadyCompromised' : 'compromised';
}

function kindOf(draft, plan) {
  const { role, phase, daysOut, sinceOtherRace } = draft;
  if (phase === 'recovery' || role === 'recovery') return 'recovery';
  if (sinceOtherRace !== null) {
    return { '-1': 'shakeout', 1: 'recovery', 2: 'recovery' }[sinceOtherRace] ?? 'easyRun';
  }
  if (phase !== 'taper' || daysOut > NO_HEAVY_LEGS_DAYS) return usualKind(draft, plan);
  if (daysOut === QUIET_DAYS && plan.pattern.length >= 5) return 'recovery';
  if (daysOut <= QUIET_DAYS) return 'shakeout';
  return role === 'strength' || role === 'compromised' ? 'easyErgs' : 'easyRun';
}

function placeRacePaceTouch(drafts, calendar) {
  const open = drafts.filter(
    ({ phase, role, daysOut, sinceOtherRace }) =>
      phase === 'taper' &&
      role &&
      role !== 'recovery' &&
      daysOut >= TOUCH_DAYS_OUT.least &&
      sinceOtherRace === null,
  );
  const touch = minBy(open, ({ daysOut, quiet }) => Math.abs(daysOut - TOUCH_AIM_DAYS_OUT) + quiet);
  // When the block ends first, a better day for it may come after the end.
  const endsFirst = calendar.raceDay - TOUCH_DAYS_OUT.least >= calendar.dayCount;
  if (touch && (!endsFirst || within(touch.daysOut, TOUCH_DAYS_OUT))) touch.kind = 'racePace';
}

// A busy week gives up one session in a deload, and one in the last days before the race.
function withRestDays(drafts, perWeek) {
  const counts = countBy(drafts, 'week');
  const spare = ({ week, kind, day }) => counts[week] === perWeek && kind !== 'racePace' && day > 0;
  const raceRest =
    perWeek >= LIGHTER_WEEK_FROM_SESSIONS &&
    minBy(
      drafts.filter((draft) => draft.phase === 'taper' && draft.daysOut <= 3 && spare(draft)),
      ({ daysOut }) => Math.abs(daysOut - QUIET_DAYS),
    );
  const easyDays = drafts.filter((draft) => draft.deload && draft.role === 'easy' && spare(draft));
  const deloadRest = (draft) =>
    perWeek >= EXTRA_REST_FROM_SESSIONS &&
    draft === easyDays.find(({ week }) => week === draft.week);
  return drafts.filter((draft) => draft !== raceRest && !deloadRest(draft));
}

// The limit holds in any 7 days, and in a week that has fewer sessions than usual.
function limitHardDays(drafts, { pattern, calendar }) {
  const counts = countBy(drafts, 'week');
  const order = [...SOFTENED.keys()];
  const kept = [];
  for (const draft of sortBy(drafts.filter(isHard), ({ kind }) => order.indexOf(kind))) {
    const near = kept.filter(({ day }) => Math.abs(day - draft.day) < 7);
    const countFrom = (first) => near.filter(({ day }) => day >= first && day < first + 7).length;
    const fits =
      !draft.quiet &&
      near.every(({ day }) => Math.abs(day - draft.day) > 1) &&
      countFrom(calendar.mondayOf(draft.week)) < hardDayLimit(counts[draft.week]) &&
      range(7).every((back) => countFrom(draft.day - back) < hardDayLimit(pattern.length));
    if (fits) kept.push(draft);
    else Object.assign(draft, { kind: SOFTENED.get(draft.kind), eased: true });
  }
}

function mustSpareLegs(draft, drafts) {
  const isHardTomorrow = (other) => other.day === draft.day + 1 && isHard(other);
  return draft.deload || draft.comeback || draft.nearSimulation || drafts.some(isHardTomorrow);
}

const canLift = ({ fixed, kind, daysOut, sinceOtherRace }) =>
  !fixed &&
  kind !== 'recovery' &&
  SLOT_KINDS[kind].purpose === 'training' &&
  Math.abs(daysOut) > NO_HEAVY_LEGS_DAYS &&
  sinceOtherRace === null;

/** Gives the drafts that lift their `lifting`, 'legs' or 'upper', and every draft its `strength`. */
function placeLifting(drafts, { pattern, roles }) {
  const able = drafts.filter(canLift);
  const liftsElsewhere = pattern.some(({ fixed }) => fixed?.type === 'strength');
  const sharedRoles = liftsElsewhere ? [] : ['compromised', 'long'];
  const legRoles = roles.includes('strength') ? ['strength'] : sharedRoles;
  const upperRoles = pattern.length >= LIFT_TWICE_FROM_SESSIONS ? ['stations', 'easy'] : [];
  for (const week of Object.values(groupBy(able, 'week'))) {
    for (const [lifting, wanted] of Object.entries({ legs: legRoles, upper: upperRoles })) {
      const [draft] = wanted.flatMap((role) => week.filter((one) => one.role === role));
      if (draft) draft.lifting = lifting;
    }
  }

  const lastHeavy = minBy(
    able.filter((one) => within(one.daysOut, LAST_HEAVY_DAYS_OUT) && !mustSpareLegs(one, drafts)),
    ({ lifting, kind }) => Number(lifting !== 'legs') + Number(!lifting) + isLongRun(kind),
  );
  if (lastHeavy && legRoles.length > 0) {
    const usual = able.find(({ phase, lifting }) => phase === 'taper' && lifting === 'legs');
    if (usual)
      usual.lifting = lastHeavy.lifting ?? (usual.role === 'strength' ? 'upper' : undefined);
    lastHeavy.lifting = 'legs';
  }
  for (const draft of drafts) {
    const heavy = draft.lifting === 'legs' && !mustSpareLegs(draft, drafts);
    draft.strength = draft.lifting ? (heavy ? 'heavy' : 'light') : 'none';
  }
}

/** The trained days, each with its `kind`. A fixed session that may not be hard is `eased`. */
export function scheduleSessions(plan) {
  const trained = trainedDays(plan).map((draft) => ({ ...draft, kind: kindOf(draft, plan) }));
  placeRacePaceTouch(trained, plan.calendar);
  const drafts = withRestDays(trained, plan.pattern.length);
  placeBenchmarks(drafts, plan);
  limitHardDays(drafts, plan);
  placeLifting(drafts, plan);
  return drafts;
}
