// Rules 3, 4, 5, 7, 12 and 16: the minutes and running of each week, from the weeks before it.
import clamp from 'lodash/clamp.js';
import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { RUN_COUNT, RUN_DISTANCE_M } from '../../../data/race.js';
import { isLoadingPhase, weekOfDay } from '../phases.js';
import {
  DELOAD_SHARE,
  GROWTH_WEEKS,
  LEAST_RUN_SHARE,
  RETURN,
  STARTER_SESSION_MINUTES,
  TAPER_WEEKS,
  longestRunLimitM,
  usualWeek,
  weeklyMinutesLimit,
  weeklyRunLimitM,
  within,
} from '../thresholds.js';
import {
  STEP_MINUTES,
  runMinutesOf,
  shareMinutes,
  shareRunning,
  unhurriedMinutes,
} from './shareOut.js';

const RUN_SHARE_AIM = LEAST_RUN_SHARE + 0.04;
const TOP_RUN_PER_SESSION_M = 7000;
const TOP_RUN_OVER_USUAL = 1.25;
const LEAST_RUN_STEP_M = 1200;
const RECOVERY_SHARE = 0.45;
const FULL_SIMULATION = { fromWeeklyRunM: 22_000, fromSessionMinutes: 90 };

const nearestStep = (minutes) => Math.round(minutes / STEP_MINUTES) * STEP_MINUTES;
const totalOf = (drafts) => ({ minutes: sumBy(drafts, 'minutes'), runM: sumBy(drafts, 'runM') });
const scaled = ({ minutes, runM }, share) => ({
  minutes: nearestStep(minutes * share),
  runM: runM * share,
});

function highestOf(totals) {
  const highest = (field) => Math.max(0, ...totals.map((total) => total[field]));
  return { minutes: highest('minutes'), runM: highest('runM') };
}

const weekTotals = (drafts) => Object.values(groupBy(drafts, 'week')).map(totalOf);
const taperWeekOf = (draft) => TAPER_WEEKS.find(({ daysOut }) => within(draft.daysOut, daysOut));
const isReturning = ({ day }, { returnDay }) => day >= returnDay && day < returnDay + 7;

// Taper, recovery and return weeks are counted from their own events, so they cut block weeks.
function periodOf(draft, plan) {
  if (draft.phase === 'taper') return `taper ${taperWeekOf(draft).daysOut.most}`;
  if (draft.phase === 'recovery') return 'recovery';
  return isReturning(draft, plan) ? 'return' : `week ${draft.week}`;
}

// Sessions are only as long as keeps running near half of the week.
function balancedMinutes(drafts, options) {
  const starter = Math.min(STARTER_SESSION_MINUTES, options.sessionMinutes ?? Infinity);
  const balanced = runMinutesOf(drafts, options) / RUN_SHARE_AIM;
  return Math.max(Math.min(unhurriedMinutes(drafts, options), balanced), starter * drafts.length);
}

/** A standard week at the athlete's present running, which the block starts from. */
function startingWeek({ pattern, options }) {
  const usual = usualWeek(options, pattern.size);
  const kinds = [
    'compromised',
    pattern.size <= 3 ? 'runAndStrength' : 'strength',
    'longRun',
    'threshold',
    'stations',
    'easyRun',
    'recovery',
  ];
  const drafts = shareRunning(
    kinds.slice(0, pattern.size).map((kind) => ({ kind })),
    { runM: usual.runM, longestM: usual.longestRunM, options },
  );
  const minutes = Math.min(balancedMinutes(drafts, options), usual.minutes ?? Infinity);
  return { ...usual, minutes };
}

/** The highest week and longest run of the last three weeks, the athlete's own at first. */
function recentHighs(week, { sized, start, firstWeek }) {
  const recent = sized.filter((draft) => draft.week < week && draft.week >= week - GROWTH_WEEKS);
  const own = week < firstWeek + GROWTH_WEEKS ? [start] : [];
  return {
    ...highestOf([...weekTotals(recent), ...own]),
    longestRunM: Math.max(...recent.map(({ runM }) => runM), own[0]?.longestRunM ?? 0),
  };
}

function peakWeek({ sized, start, plan }) {
  const loading = sized.filter(({ phase, daysOut }) => isLoadingPhase(phase) && daysOut > 0);
  const hasFullWeek = Object.values(groupBy(loading, 'week')).some(
    (week) => week.filter((draft) => !isReturning(draft, plan)).length === plan.pattern.size,
  );
  return highestOf([...weekTotals(loading), ...(hasFullWeek ? [] : [start])]);
}

/** The volume of a week that is a share of another, or null for one that builds. */
function lighterTarget(first, state) {
  const { sized, start, plan } = state;
  if (first.phase === 'taper') return scaled(peakWeek(state), taperWeekOf(first).share.aim);
  if (first.phase === 'recovery') return scaled(peakWeek(state), RECOVERY_SHARE);
  if (isReturning(first, plan)) return scaled(start, RETURN.share - 0.04);
  if (!first.deload) return null;
  return scaled(totalOf(sized.filter(({ week }) => week === first.week - 1)), DELOAD_SHARE.aim);
}

function grownRunM(highestM, { start, plan }) {
  const topM = Math.max(start.runM * TOP_RUN_OVER_USUAL, plan.pattern.size * TOP_RUN_PER_SESSION_M);
  const evenStepM = (topM - start.runM) / Math.max(1, (plan.calendar.span / 7) * 0.6);
  const stepM = clamp(evenStepM, LEAST_RUN_STEP_M, (weeklyRunLimitM(highestM) - highestM) * 0.9);
  return Math.min(highestM + stepM, topM);
}

// A full simulation is for athletes whose running and time can carry one.
function fitSimulation(drafts, { runM, longestM, options }) {
  const carriesFull =
    drafts.length > 2 &&
    runM >= FULL_SIMULATION.fromWeeklyRunM &&
    longestM >= RUN_COUNT * RUN_DISTANCE_M &&
    (options.sessionMinutes ?? Infinity) >= FULL_SIMULATION.fromSessionMinutes;
  if (!drafts.some(({ kind }) => kind === 'simulation')) return drafts;
  const [from, to] = carriesFull ? ['longRun', 'easyRun'] : ['simulation', 'halfSimulation'];
  return drafts.map((draft) => (draft.kind === from ? { ...draft, kind: to } : draft));
}

// The share of a whole week that these sessions stand for, when the block or a period cuts it.
function coverageOf(drafts, { calendar, pattern }) {
  const [first] = drafts;
  if (first.phase === 'taper') {
    const { least, most } = taperWeekOf(first).daysOut;
    if (calendar.raceDay >= most && calendar.raceDay - least < calendar.dayCount) return 1;
  }
  return drafts.length / (first.deload ? first.weekSize : pattern.size);
}

function sizePeriod(period, state) {
  const { start, firstWeek, plan } = state;
  const { options } = plan;
  const [first] = period;
  const recent = recentHighs(first.week, state);
  const coverage = Math.min(1, coverageOf(period, plan));
  const lighter = lighterTarget(first, state);
  if (lighter) {
    const { minutes, runM } = scaled(lighter, coverage);
    const drafts = shareRunning(period, { runM, longestM: recent.longestRunM, options });
    const restful = first.phase === 'recovery' ? unhurriedMinutes(drafts, options) * 1.25 : minutes;
    return shareMinutes(drafts, { minutes: Math.min(minutes, restful), options });
  }

  const grows = first.week > firstWeek;
  const running = {
    runM: coverage * (grows ? grownRunM(recent.runM, state) : start.runM),
    longestM: grows ? longestRunLimitM(recent.longestRunM) : start.longestRunM,
    options,
  };
  const drafts = shareRunning(fitSimulation(period, running), running);
  const limit = coverage * (grows ? weeklyMinutesLimit(recent.minutes) : start.minutes);
  return shareMinutes(drafts, {
    minutes: Math.min(nearestStep(balancedMinutes(drafts, options)), limit),
    options,
  });
}

/** The drafts with `minutes` and `runM`. */
export function sizeSessions(drafts, plan) {
  const state = {
    plan,
    sized: [],
    start: startingWeek(plan),
    firstWeek: weekOfDay(Number.isFinite(plan.returnDay) ? plan.returnDay + 7 : plan.firstDay),
  };
  for (const period of Object.values(groupBy(drafts, (draft) => periodOf(draft, plan)))) {
    state.sized.push(...sizePeriod(period, state));
  }
  return state.sized;
}
