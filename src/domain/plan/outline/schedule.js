// Rules 1, 6, 8, 10 and 12: the days of a block that are trained, and the kind of session on each.
import countBy from 'lodash/countBy.js';
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import without from 'lodash/without.js';
import { weekOfDay } from '../../calendar/weeks.js';
import { isHardKind } from '../kinds.js';
import {
  LIGHTER_WEEK_FROM_SESSIONS,
  NO_HEAVY_LEGS_DAYS,
  QUIET_DAYS,
  RETURN,
  TOUCH_DAYS_OUT,
  hardDayLimit,
  within,
} from '../thresholds.js';
import { placeBenchmarks } from './benchmarks.js';
import { deloadWeeks } from './deloads.js';
import { openOffsets } from './weekPattern.js';

// Four days out is best, then five, three and six.
const TOUCH_AIM_DAYS_OUT = 4.4;
const EXTRA_REST_FROM_SESSIONS = 6;
// Hard kinds in the order they keep their place, each with what it becomes when it cannot.
const SOFTENED = new Map([
  ['racePace', 'steadyCompromised'],
  ['simulation', 'steadyCompromised'],
  ['halfSimulation', 'steadyCompromised'],
  ['test', 'stations'],
  ['compromised', 'steadyCompromised'],
  ['threshold', 'easyRun'],
  ['intervals', 'easyRun'],
]);

function qualityKind({ phase, week }, perWeek) {
  // Three sessions leave one day for running alone, which the long run and the hard run share.
  if (perWeek === 3 && week % 2 === 1 && phase !== 'taper') return 'longRun';
  if (phase === 'base') return 'threshold';
  const turn = perWeek === 3 ? Math.floor(week / 2) : week;
  return turn % 2 === 1 ? 'intervals' : 'threshold';
}

function usualKind(draft, perWeek) {
  const { role, phase, week, deload } = draft;
  if (role === 'quality') return qualityKind(draft, perWeek);
  if (role === 'strength') return perWeek <= 3 ? 'runAndStrength' : 'strength';
  if (role !== 'compromised') return { long: 'longRun', easy: 'easyRun' }[role] ?? role;
  if (phase === 'base' && week % 2 === 0 && !draft.endsInBuild) {
    return perWeek >= 5 ? 'runAndStrength' : 'stations';
  }
  return deload ? 'steadyCompromised' : 'compromised';
}

function kindOf(draft, perWeek) {
  const { role, phase, daysOut } = draft;
  if (phase === 'recovery' || role === 'recovery') return 'recovery';
  if (phase !== 'taper' || daysOut > NO_HEAVY_LEGS_DAYS) return usualKind(draft, perWeek);
  if (daysOut === QUIET_DAYS && perWeek >= 5) return 'recovery';
  if (daysOut <= QUIET_DAYS) return 'shakeout';
  return role === 'strength' ? 'easyErgs' : 'easyRun';
}

const touchMiss = (daysOut) => Math.abs(daysOut - TOUCH_AIM_DAYS_OUT);

// When the usual days leave no room for the race-pace touch, one moves to another open day.
function trainedDays({ calendar: { dayCount, raceDay }, pattern, options }) {
  const days = range(dayCount).filter((day) => pattern.has(day % 7) && day !== raceDay);
  const suitsTouch = (day) => within(raceDay - day, TOUCH_DAYS_OUT);
  const inBlock = raceDay >= TOUCH_DAYS_OUT.most && raceDay - TOUCH_DAYS_OUT.least < dayCount;
  if (!inBlock || days.some(suitsTouch)) return days;
  const open = openOffsets(options);
  const to = range(dayCount).find((day) => suitsTouch(day) && open.includes(day % 7));
  const from = days.findLast(
    (day) => day > 0 && day >= raceDay - 7 && day < raceDay && weekOfDay(day) === weekOfDay(to),
  );
  return from ? sortBy([...without(days, from), to]) : days;
}

function placeRacePaceTouch(drafts, calendar) {
  const open = drafts.filter(
    ({ phase, role, daysOut }) =>
      phase === 'taper' && role !== 'recovery' && daysOut >= TOUCH_DAYS_OUT.least,
  );
  const touch = minBy(open, (draft) => touchMiss(draft.daysOut) + Number(draft.quiet));
  // When the block ends first, a better day for it may come after the end.
  const endsFirst = calendar.raceDay - TOUCH_DAYS_OUT.least >= calendar.dayCount;
  if (touch && (!endsFirst || within(touch.daysOut, TOUCH_DAYS_OUT))) touch.kind = 'racePace';
}

// A busy week gives up one session in a deload, and one in the last days before the race.
function withRestDays(drafts, perWeek) {
  const counts = countBy(drafts, 'week');
  const beforeRace = drafts.filter(
    ({ phase, daysOut, kind, week, day }) =>
      phase === 'taper' &&
      daysOut <= 3 &&
      kind !== 'racePace' &&
      counts[week] === perWeek &&
      day > 0,
  );
  const raceRest =
    perWeek >= LIGHTER_WEEK_FROM_SESSIONS &&
    minBy(beforeRace, ({ daysOut }) => Math.abs(daysOut - QUIET_DAYS));
  const deloadRest = ({ deload, role }) =>
    deload && role === 'easy' && perWeek >= EXTRA_REST_FROM_SESSIONS;
  return drafts.filter((draft) => draft !== raceRest && !deloadRest(draft));
}

// The limit holds in any 7 days, and in a block week that has fewer sessions than usual.
function limitHardDays(drafts, perWeek) {
  const counts = countBy(drafts, 'week');
  const order = [...SOFTENED.keys()];
  const wanted = drafts.filter(({ kind }) => isHardKind(kind));
  const kept = [];
  for (const draft of sortBy(wanted, ({ kind }) => order.indexOf(kind))) {
    const near = kept.filter(({ day }) => Math.abs(day - draft.day) < 7);
    const countFrom = (first) => near.filter(({ day }) => day >= first && day < first + 7).length;
    const fits =
      !draft.quiet &&
      near.every(({ day }) => Math.abs(day - draft.day) > 1) &&
      countFrom((draft.week - 1) * 7) < hardDayLimit(counts[draft.week]) &&
      range(7).every((back) => countFrom(draft.day - back) < hardDayLimit(perWeek));
    if (fits) kept.push(draft);
    else draft.kind = SOFTENED.get(draft.kind);
  }
}

function strengthOf(draft, drafts) {
  if (draft.sharesStrength) return 'light';
  if (draft.kind !== 'strength' && draft.kind !== 'runAndStrength') return 'none';
  const spares = ({ day, kind }) =>
    (day === draft.day + 1 && isHardKind(kind)) ||
    (Math.abs(day - draft.day) <= 2 && kind === 'simulation');
  const light =
    draft.deload || draft.phase === 'taper' || draft.returning || draft.role !== 'strength';
  return light || drafts.some(spares) ? 'light' : 'heavy';
}

/**
 * A draft for each session of the whole block, which the later steps add to. `endsInBuild` is true
 * of a week that base only begins. After a break, the first days are `returning`, and `quiet`.
 */
export function scheduleSessions(plan) {
  const { calendar, pattern, returnDay } = plan;
  const perWeek = pattern.size;
  const deloads = deloadWeeks(calendar);

  const trained = trainedDays(plan).map((day) => {
    const week = weekOfDay(day);
    const draft = {
      day,
      week,
      daysOut: calendar.raceDay - day,
      role: pattern.get(day % 7),
      phase: calendar.phaseOn(day),
      endsInBuild: calendar.phaseOn(week * 7 - 1) === 'build',
      deload: deloads.includes(week),
      returning: day >= returnDay && day < returnDay + 7,
      quiet: day >= returnDay && day < returnDay + RETURN.quietDays,
    };
    return { ...draft, kind: kindOf(draft, perWeek) };
  });
  placeRacePaceTouch(trained, calendar);

  const drafts = withRestDays(trained, perWeek);
  placeBenchmarks(drafts, plan);
  limitHardDays(drafts, perWeek);
  return drafts.map((draft) => ({ ...draft, strength: strengthOf(draft, drafts) }));
}
