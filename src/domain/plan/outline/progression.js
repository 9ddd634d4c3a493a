// Rules 3, 4, 5, 7, 12 and 16: the minutes and running of each week, from the weeks before it.
import clamp from 'lodash/clamp.js';
import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { RUN_COUNT, RUN_DISTANCE_M } from '../../../data/race.js';
import { toStep } from '../../../utils/numbers.js';
import { weekOfDay } from '../../calendar/weeks.js';
import { isLoadingPhase } from '../phases.js';
import {
  DELOAD_SHARE,
  GROWTH_WEEKS,
  LEAST_RUN_SHARE,
  RETURN,
  STARTER_SESSION_MINUTES,
  TAPER_WEEKS,
  longestRunLimitM,
  starterWeek,
  usualWeek,
  weeklyMinutesLimit,
  weeklyRunLimitM,
  within,
} from '../thresholds.js';
import {
  STEP_MINUTES,
  runMinutesOf,
  runningShareOf,
  shareMinutes,
  shareRunning,
  unhurriedMinutes,
} from './shareOut.js';

const RUN_SHARE_AIM = LEAST_RUN_SHARE + 0.04;
const TOP_RUN_PER_SESSION_M = 7000;
const TOP_RUN_OVER_USUAL = 1.25;
// Running reaches its top in about this share of the weeks, in steps short of rule 3's limit.
const RUN_STEP = { ofWeeks: 0.6, ofLimit: 0.8, leastM: 1200 };
const MOST_RUN_STRETCH = 1.2;
const RECOVERY_SHARE = 0.45;
const RETURN_SHARE_AIM = RETURN.share - 0.05;
const AFTER_RETURN = { share: 0.88, longBreakDays: 14, longBreakShare: 0.75 };
const FULL_SIMULATION = { fromWeeklyRunM: 22_000, fromSessionMinutes: 90 };

const nearestStep = (minutes) => toStep(minutes, STEP_MINUTES);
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

// Taper, recovery and return weeks are counted from their own events, so they cut block weeks.
function periodOf(draft) {
  if (draft.phase === 'taper') return `taper ${taperWeekOf(draft).daysOut.most}`;
  if (draft.phase === 'recovery') return 'recovery';
  return draft.returning ? 'return' : `week ${draft.week}`;
}

// Sessions are only as long as keeps running near half of the week.
function balancedMinutes(drafts, options) {
  const starter = Math.min(STARTER_SESSION_MINUTES, options.sessionMinutes ?? Infinity);
  const balanced = runMinutesOf(drafts, options) / RUN_SHARE_AIM;
  return Math.max(Math.min(unhurriedMinutes(drafts, options), balanced), starter * drafts.length);
}

function standardWeek(perWeek) {
  const lifting = perWeek <= 3 ? 'runAndStrength' : 'strength';
  return ['compromised', lifting, 'longRun', 'threshold', 'stations', 'easyRun', 'recovery']
    .slice(0, perWeek)
    .map((kind) => ({ kind }));
}

/** A standard week at the athlete's present running. It is `logged` when logs give its minutes. */
function startingWeek({ pattern, options }) {
  const usual = usualWeek(options, pattern.size);
  const running = { runM: usual.runM, longestM: usual.longestRunM, options };
  const minutes = balancedMinutes(shareRunning(standardWeek(pattern.size), running), options);
  return {
    ...usual,
    minutes: Math.min(minutes, usual.minutes ?? minutes),
    logged: usual.minutes !== null,
  };
}

/** The highest week and longest run of the last three weeks, the athlete's own at first. */
function recentHighs(week, { sized, start, firstWeek }) {
  const recent = sized.filter((draft) => draft.week < week && draft.week >= week - GROWTH_WEEKS);
  const ownM = week < firstWeek + GROWTH_WEEKS ? start.longestRunM : 0;
  return {
    ...highestOf(weekTotals(recent)),
    longestRunM: Math.max(...recent.map(({ runM }) => runM), ownM),
  };
}

// Until the block has a full week of its own, its peak is the athlete's usual week.
function peakWeek({ sized, start, plan }) {
  const loading = sized.filter(({ phase, daysOut }) => isLoadingPhase(phase) && daysOut > 0);
  const weeks = Object.values(groupBy(loading, 'week'));
  const hasFullWeek = weeks.some((week) => week.length === plan.pattern.size);
  return highestOf([...weeks.map(totalOf), ...(hasFullWeek ? [] : [start])]);
}

/** The volume of a week that is a share of another, or null for one that builds. */
function lighterTarget(first, state) {
  const { sized, start } = state;
  if (first.phase === 'taper') {
    const share = Math.min(taperWeekOf(first).share.aim, first.returning ? RETURN_SHARE_AIM : 1);
    return scaled(peakWeek(state), share);
  }
  if (first.phase === 'recovery') return scaled(peakWeek(state), RECOVERY_SHARE);
  if (first.returning && start.logged) return scaled(start, RETURN_SHARE_AIM);
  if (!first.deload) return null;
  return scaled(totalOf(sized.filter(({ week }) => week === first.week - 1)), DELOAD_SHARE.aim);
}

function grownRunM(highestM, { start, plan }) {
  const topM = Math.max(start.runM * TOP_RUN_OVER_USUAL, plan.pattern.size * TOP_RUN_PER_SESSION_M);
  const evenStepM = (topM - start.runM) / Math.max(1, (plan.calendar.span / 7) * RUN_STEP.ofWeeks);
  const stepM = clamp(
    evenStepM,
    RUN_STEP.leastM,
    (weeklyRunLimitM(highestM) - highestM) * RUN_STEP.ofLimit,
  );
  return Math.min(highestM + stepM, topM);
}

// A full simulation is for athletes whose running and time can carry one.
function fitSimulation(drafts, { runM, longestM, options }) {
  const carriesFull =
    drafts.length > 2 &&
    runM >= FULL_SIMULATION.fromWeeklyRunM &&
    longestM >= RUN_COUNT * RUN_DISTANCE_M &&
    (options.sessionMinutes ?? Infinity) >= FULL_SIMULATION.fromSessionMinutes;
  return drafts.map((draft) =>
    draft.kind === 'simulation' && !carriesFull ? { ...draft, kind: 'halfSimulation' } : draft,
  );
}

// How much of a whole week these sessions stand for, when the block or another period cuts it.
function coverageOf(period, { weeks, plan: { calendar, pattern } }) {
  const [first] = period;
  const week = weeks[first.week];
  const daysOut = first.phase === 'taper' && taperWeekOf(first).daysOut;
  const whole = daysOut
    ? calendar.raceDay >= daysOut.most && calendar.raceDay - daysOut.least < calendar.dayCount
    : period.length >= (first.deload ? week.length : pattern.size);
  if (whole) return { minutes: 1, runM: 1 };
  return {
    minutes: period.length / pattern.size,
    runM: Math.min(
      runningShareOf(period, standardWeek(pattern.size)),
      runningShareOf(period, week),
    ),
  };
}

function sizeLighterPeriod(period, { target, state }) {
  const { options } = state.plan;
  const coverage = coverageOf(period, state);
  const longestM = recentHighs(period[0].week, state).longestRunM;
  const drafts = shareRunning(period, { runM: target.runM * coverage.runM, longestM, options });
  const minutes = nearestStep(target.minutes * coverage.minutes);
  const most = period[0].phase === 'recovery' ? unhurriedMinutes(drafts, options) : minutes;
  return shareMinutes(drafts, { minutes: Math.min(minutes, most), options });
}

/** The most that a week which builds may hold. */
function limitsOf(week, state) {
  const { start, firstWeek, plan } = state;
  if (week <= firstWeek) {
    const { share, longBreakDays, longBreakShare } = AFTER_RETURN;
    const eased = plan.options.daysMissed < longBreakDays ? share : longBreakShare;
    const part = start.logged && Number.isFinite(plan.returnDay) ? eased : 1;
    return { minutes: start.minutes * part, runM: start.runM * part, longestM: start.longestRunM };
  }
  const recent = recentHighs(week, state);
  const starter = starterWeek(plan.pattern.size);
  return {
    minutes: Math.max(weeklyMinutesLimit(recent.minutes), starter.minutes),
    runM: Math.max(grownRunM(recent.runM, state), starter.runM),
    longestM: Math.max(longestRunLimitM(recent.longestRunM), starter.longestRunM),
  };
}

function sizeBuildingPeriod(period, state) {
  const { options, pattern } = state.plan;
  const coverage = coverageOf(period, state);
  const limits = limitsOf(period[0].week, state);
  // A week with fewer runs than usual runs less, instead of making each one far longer.
  const usualShare = runningShareOf(period, standardWeek(pattern.size)) * MOST_RUN_STRETCH;
  const running = {
    runM: limits.runM * Math.min(coverage.runM, usualShare),
    longestM: limits.longestM,
    options,
  };
  const drafts = shareRunning(fitSimulation(period, running), running);
  // The easy days round a simulation never take its week lower than a deload would.
  const least = recentHighs(period[0].week, state).minutes * DELOAD_SHARE.aim * coverage.minutes;
  const wanted = nearestStep(Math.max(balancedMinutes(drafts, options), least));
  return shareMinutes(drafts, {
    minutes: Math.min(wanted, limits.minutes * coverage.minutes),
    options,
  });
}

/** The drafts with `minutes` and `runM`. */
export function sizeSessions(drafts, plan) {
  const state = {
    plan,
    weeks: groupBy(drafts, 'week'),
    sized: [],
    start: startingWeek(plan),
    // The last week that is sized from the athlete's own volume. Growth begins after it.
    firstWeek: weekOfDay(Number.isFinite(plan.returnDay) ? plan.returnDay + 7 : plan.firstDay),
  };
  for (const period of Object.values(groupBy(drafts, periodOf))) {
    const target = lighterTarget(period[0], state);
    const sized = target
      ? sizeLighterPeriod(period, { target, state })
      : sizeBuildingPeriod(period, state);
    state.sized.push(...sized);
  }
  return state.sized;
}
