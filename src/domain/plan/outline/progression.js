// Rules 3, 4, 5, 7, 12, 16 and 22: the minutes and running of each week, from the weeks before it.
import clamp from 'lodash/clamp.js';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { RUN_COUNT, RUN_DISTANCE_M } from '../../../data/race.js';
import { paceOf } from '../paces.js';
import {
  DELOAD_SHARE,
  GROWTH_WEEKS,
  LEAST_RUN_SHARE,
  STARTER_SESSION_MINUTES,
  starterWeek,
  usualWeek,
  weeklyMinutesLimit,
  weeklyRunLimitM,
} from '../thresholds.js';
import { sumTotals } from '../volume.js';
import { fixedMinutesOf, ownOf, withClassesThatFit } from './commitments.js';
import { comebackMinutes, lighterTarget, nearestStep, recentHighs } from './earlierWeeks.js';
import { shareWithLongRun, longestAllowedM } from './longRun.js';
import { coverageOf, periodOf } from './periods.js';
import { standardKind } from './schedule.js';
import {
  briskMinutes,
  runMinutesOf,
  runningShareOf,
  shareMinutes,
  shareRunning,
  unhurriedMinutes,
} from './shareOut.js';

const RUN_SHARE_AIM = LEAST_RUN_SHARE + 0.04;
const TOP_RUN_PER_SESSION_M = { first: 6000, raced: 7500, competitive: 9000 };
const TOP_RUN = { leastM: 14_000, overUsual: 1.2 };
// Running reaches its top in about this share of the weeks, in steps short of rule 3's limit.
const RUN_STEP = { ofWeeks: 0.55, ofLimit: 0.9, leastM: 1200 };
const MOST_RUN_STRETCH = 1.35;
const HELD_SHARE = 0.92;
const AFTER_RETURN = { share: 0.88, longBreakDays: 14, longBreakShare: 0.75 };
const FULL_SIMULATION_FROM_WEEKLY_M = 22_000;
const CLUB_RUN_SHARE = 0.8;
const SHORTEST_OWN_MINUTES = 20;

// Gym time is cut, as far as its work allows, to keep running near half of the week.
function balancedMinutes(drafts, options) {
  const starter = Math.min(STARTER_SESSION_MINUTES, options.sessionMinutes ?? Infinity);
  const balanced = runMinutesOf(drafts, options) / RUN_SHARE_AIM;
  const wanted = clamp(balanced, briskMinutes(drafts, options), unhurriedMinutes(drafts, options));
  return Math.max(wanted, starter * drafts.length);
}

/** A standard week at the athlete's present running. It is `logged` when logs give its minutes. */
function startingWeek(standard, { options }) {
  const usual = usualWeek(options, standard.length);
  // A club run is part of the running that the athlete stated.
  const clubMinutes = fixedMinutesOf(standard.filter(({ fixed }) => fixed?.type === 'run'));
  const clubM = (clubMinutes * CLUB_RUN_SHARE * 60_000) / paceOf(options.paces, 'easy');
  const runM = Math.max(usual.runM - clubM, usual.runM / 2, starterWeek(0).runM);
  const own = shareRunning(ownOf(standard), { runM, longestM: usual.longestRunM, options });
  const fixedMinutes = fixedMinutesOf(standard);
  const minutes = balancedMinutes(own, options) + fixedMinutes;
  return {
    ...usual,
    runM,
    minutes: Math.min(minutes, usual.minutes ?? minutes),
    logged: usual.minutes !== null,
  };
}

function grownRunM(highestM, { start, plan }) {
  const topM = Math.max(
    start.runM * TOP_RUN.overUsual,
    plan.roles.length * TOP_RUN_PER_SESSION_M[plan.options.level],
    TOP_RUN.leastM,
  );
  const evenStepM = (topM - start.runM) / Math.max(1, (plan.calendar.span / 7) * RUN_STEP.ofWeeks);
  // Running that a break took away is won back as fast as the rule allows.
  const wantedM = Math.max(evenStepM, start.runM - highestM);
  const mostM = (weeklyRunLimitM(highestM) - highestM) * RUN_STEP.ofLimit;
  return Math.min(highestM + clamp(wantedM, RUN_STEP.leastM, mostM), topM);
}

// A full simulation is for athletes whose running can carry one.
function fitSimulation(drafts, { runM, state }) {
  const carriesFull = (draft) =>
    runM >= FULL_SIMULATION_FROM_WEEKLY_M &&
    longestAllowedM(draft, state) >= RUN_COUNT * RUN_DISTANCE_M;
  const tooBig = drafts.find((draft) => draft.kind === 'simulation' && !carriesFull(draft));
  if (!tooBig) return drafts;
  return drafts.map((draft) => {
    const kind = draft.gaveUpLongRun ? 'longRun' : draft.kind;
    return { ...draft, kind: draft === tooBig ? 'halfSimulation' : kind };
  });
}

/** A class is as long as it is, so our own sessions share what it leaves. */
function withMinutes(period, { own, minutes, options }) {
  const kept = period
    .filter(({ fixed }) => fixed)
    .map((draft) => ({ ...draft, runM: 0, minutes: draft.fixed.minutes }));
  const left = minutes - fixedMinutesOf(period);
  return sortBy([...kept, ...shareMinutes(own, { minutes: left, options })], 'day');
}

function sizeLighterPeriod(drafts, { target, state }) {
  const { options } = state.plan;
  const coverage = coverageOf(drafts, state);
  const limit = Math.min(target.mostMinutes * coverage.minutes, comebackMinutes(drafts, state));
  const period = withClassesThatFit(
    drafts,
    Math.min(target.mostMinutes, comebackMinutes(drafts, state)),
  );
  const own = shareWithLongRun(ownOf(period), { runM: target.runM * coverage.runM, state });
  const unhurried = unhurriedMinutes(own, options);
  const most = period[0].phase === 'recovery' ? unhurried : Infinity;
  const wanted = nearestStep(target.minutes * coverage.minutes);
  const minutes = Math.min(wanted, most, comebackMinutes(drafts, state));
  const ownLeast = Math.min(unhurried, (0.9 * minutes * own.length) / period.length);
  const needed = Math.min(fixedMinutesOf(period) + ownLeast, limit);
  return withMinutes(period, { own, minutes: Math.max(minutes, needed), options });
}

/** A taper week may hold only some days of a return, which must not take more than their part of it. */
function sizeWithReturn(period, sizing) {
  const sized = sizeLighterPeriod(period, sizing);
  const [back, others] = partition(sized, 'comeback');
  if (others.length === 0 || sumTotals(back).minutes <= comebackMinutes(back, sizing.state))
    return sized;
  return sortBy([...sizeLighterPeriod(back, sizing), ...others], 'day');
}

/** The most that a week which builds may hold. */
function limitsOf(week, { recent, state }) {
  const { start, firstWeek, comeback, standard, sized, plan } = state;
  const beenAway = sized.some((draft) => draft.comeback?.planned && draft.day >= plan.firstDay);
  const hasRaced = sized.some(({ phase, day }) => phase === 'recovery' && day >= plan.firstDay + 7);
  if (week <= firstWeek && !beenAway && !hasRaced) {
    const { share, longBreakDays, longBreakShare } = AFTER_RETURN;
    const eased = comeback?.daysOff < longBreakDays ? share : longBreakShare;
    const part = start.logged && comeback ? eased : 1;
    return { minutes: start.minutes * part, runM: start.runM * part };
  }
  const starter = starterWeek(standard.length);
  return {
    minutes: Math.max(Math.floor(weeklyMinutesLimit(recent.minutes)), starter.minutes),
    runM: Math.max(grownRunM(recent.runM, state), starter.runM),
  };
}

function sizeBuildingPeriod(period, state) {
  const { options } = state.plan;
  const [{ week }] = period;
  const coverage = coverageOf(period, state);
  const recent = recentHighs(week, state);
  const limits = limitsOf(week, { recent, state });
  const spent = sumTotals(state.sized.filter((draft) => draft.week === week));
  // A week with fewer runs than usual runs less, instead of making each one far longer.
  const usualShare = runningShareOf(period, state.standard) * MOST_RUN_STRETCH;
  const runM = Math.min(
    limits.runM * Math.min(coverage.runM, usualShare),
    limits.runM - spent.runM,
  );
  const fitted = fitSimulation(ownOf(period), { runM, state });
  const own = shareWithLongRun(fitted, { runM, state, builds: true });
  // A week that loses its long run keeps its gym time, and is never lighter than a deload.
  const least = Math.min(
    recent.minutes * HELD_SHARE * coverage.minutes,
    Math.max(
      unhurriedMinutes(own, options) + fixedMinutesOf(period),
      recent.minutes * DELOAD_SHARE.aim * coverage.minutes,
    ),
  );
  const wanted = Math.max(
    nearestStep(balancedMinutes(own, options)) + fixedMinutesOf(period),
    period.some(({ quiet }) => quiet) ? 0 : nearestStep(least),
  );
  const ownLeast = own.length * SHORTEST_OWN_MINUTES;
  const share = Math.max(limits.minutes * coverage.minutes, fixedMinutesOf(period) + ownLeast);
  const minutes = Math.min(wanted, share, limits.minutes - spent.minutes);
  return withMinutes(period, { own, minutes, options });
}

/** The last week that is sized from the athlete's own volume: the first that nothing cuts short. */
function firstWholeWeek(weeks, { pattern, firstDay, calendar }) {
  const whole = Object.values(weeks).find(
    (week) =>
      week.length === pattern.length &&
      week.at(-1).day >= firstDay &&
      !week.some(({ comeback, quiet, awayKit }) => comeback || quiet || awayKit),
  );
  return Math.min(whole?.[0].week ?? Infinity, calendar.weekOf(firstDay) + GROWTH_WEEKS);
}

/** The drafts with `minutes` and `runM`. */
export function sizeSessions(drafts, plan) {
  const weeks = groupBy(drafts, 'week');
  const liftingIn = (role) => drafts.find((draft) => draft.role === role)?.lifting;
  const standard = plan.pattern.map((one) => ({
    ...one,
    kind: standardKind(one, plan),
    lifting: liftingIn(one.role),
  }));
  const state = {
    plan,
    weeks,
    standard,
    sized: [],
    start: startingWeek(standard, plan),
    firstWeek: firstWholeWeek(weeks, plan),
    comeback: drafts.find(({ day }) => day >= plan.firstDay)?.comeback,
  };
  for (const period of Object.values(groupBy(drafts, periodOf))) {
    const target = lighterTarget(period, state);
    const sized = target
      ? sizeWithReturn(period, { target, state })
      : sizeBuildingPeriod(period, state);
    state.sized.push(...sized);
  }
  return sortBy(state.sized, 'day');
}
