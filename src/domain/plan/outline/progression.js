// Rules 3, 4, 5, 7, 12, 16 and 22: the minutes and running of each week, from the weeks before it.
import clamp from 'lodash/clamp.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { RUN_COUNT, RUN_DISTANCE_M } from '../../../data/race.js';
import { downToStep, toStep } from '../../../utils/numbers.js';
import { paceOf } from '../paces.js';
import { isLoadingPhase } from '../phases.js';
import {
  DELOAD_SHARE,
  GROWTH_WEEKS,
  LEAST_RUN_SHARE,
  RETURN,
  STARTER_SESSION_MINUTES,
  starterWeek,
  usualWeek,
  weeklyMinutesLimit,
  weeklyRunLimitM,
} from '../thresholds.js';
import { sumTotals } from '../volume.js';
import { shareWithLongRun, longestAllowedM } from './longRun.js';
import { coverageOf, periodOf, taperWeekOf } from './periods.js';
import { standardKind } from './schedule.js';
import {
  STEP_MINUTES,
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
// A taper takes more from the gym than from running.
const TAPER_RUN_EXTRA = 0.08;
const HELD_SHARE = 0.92;
const RECOVERY_SHARE = 0.45;
const RETURN_SHARE_AIM = RETURN.share - 0.05;
const AFTER_RETURN = { share: 0.88, longBreakDays: 14, longBreakShare: 0.75 };
const FULL_SIMULATION_FROM_WEEKLY_M = 22_000;
const CLUB_RUN_SHARE = 0.8;
const SHORTEST_OWN_MINUTES = 20;

const nearestStep = (minutes) => toStep(minutes, STEP_MINUTES);
const scaled = ({ minutes, runM }, share) => ({
  minutes: nearestStep(minutes * share),
  runM: runM * share,
});
const fixedMinutesOf = (drafts) => sumBy(drafts, ({ fixed }) => fixed?.minutes ?? 0);
const ownOf = (drafts) => drafts.filter(({ fixed }) => !fixed);

function highestOf(totals) {
  const highest = (field) => Math.max(0, ...totals.map((total) => total[field]));
  return { minutes: highest('minutes'), runM: highest('runM') };
}

const totalsBy = (drafts, key) => Object.values(groupBy(drafts, key)).map(sumTotals);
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

/** The highest of the last three weeks, where the first 7 days back from a break are one too. */
function recentHighs(week, { sized }) {
  const recent = (draft) => draft.week >= week - GROWTH_WEEKS;
  const weeks = totalsBy(
    sized.filter((draft) => recent(draft) && draft.week < week),
    'week',
  );
  const comebacks = totalsBy(
    sized.filter((draft) => recent(draft) && draft.comeback),
    'comeback.day',
  );
  return highestOf([...weeks, ...comebacks]);
}

// Until the block has a full week of its own, its peak is the athlete's usual week.
function peakWeek({ sized, start, plan }) {
  const loading = sized.filter(({ phase, daysOut }) => isLoadingPhase(phase) && daysOut > 0);
  const weeks = Object.values(groupBy(loading, 'week'));
  const hasFullWeek = weeks.some((week) => week.length === plan.pattern.length);
  return highestOf([...weeks.map(sumTotals), ...(hasFullWeek ? [] : [start])]);
}

/** The last 7 days of training before a break, or null when nothing is known of them. */
function weekBefore({ comeback }, { sized, start, plan }) {
  const before = sized.filter(({ day }) => day < comeback.day && day >= plan.firstDay);
  const week = before.filter(({ day }) => day > before.at(-1).day - 7);
  if (week.length > 1 && before.length >= plan.pattern.length) return sumTotals(week);
  return start.logged || comeback.day >= RETURN.missedDays ? start : null;
}

/** The volume of a week that is a share of another, or null for one that builds. */
function lighterTarget(period, state) {
  const [first] = period;
  const back = period.find(({ comeback }) => comeback);
  const before = back && weekBefore(back, state);
  const eased = before && scaled(before, RETURN_SHARE_AIM);
  if (!isLoadingPhase(first.phase)) {
    const share = first.phase === 'taper' ? taperWeekOf(first).share.aim : RECOVERY_SHARE;
    const peak = peakWeek(state);
    const target = { ...scaled(peak, share), runM: peak.runM * (share + TAPER_RUN_EXTRA) };
    return eased?.minutes < target.minutes ? eased : target;
  }
  if (eased || !first.deload) return eased;
  const last = state.sized.filter(({ week }) => week === first.week - 1);
  return scaled(sumTotals(last), DELOAD_SHARE.aim);
}

/** The first 7 days back may fall in two periods, which then share what those days may hold. */
function comebackMinutes(period, state) {
  const back = period.find(({ comeback }) => comeback);
  const before = back && weekBefore(back, state);
  if (!before) return Infinity;
  const all = Object.values(state.weeks)
    .flat()
    .filter(({ comeback }) => comeback?.day === back.comeback.day);
  return (before.minutes * RETURN.share * period.length) / all.length;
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

/** Fixed sessions keep their length while our own are left `ownLeast`, and are cut short past that. */
function withMinutes(period, { own, minutes, ownLeast, options }) {
  const share = clamp((minutes - ownLeast) / fixedMinutesOf(period), 0, 1);

  const kept = period
    .filter(({ fixed }) => fixed)
    .map((draft) => {
      const cut = Math.max(2 * STEP_MINUTES, downToStep(draft.fixed.minutes * share, STEP_MINUTES));
      return { ...draft, runM: 0, minutes: share < 1 ? cut : draft.fixed.minutes };
    });
  const left = minutes - sumBy(kept, 'minutes');
  return sortBy([...kept, ...shareMinutes(own, { minutes: left, options })], 'day');
}

function sizeLighterPeriod(period, { target, state }) {
  const { options } = state.plan;
  const coverage = coverageOf(period, state);
  const own = shareWithLongRun(ownOf(period), { runM: target.runM * coverage.runM, state });
  const unhurried = unhurriedMinutes(own, options);
  const most = period[0].phase === 'recovery' ? unhurried : Infinity;
  const wanted = nearestStep(target.minutes * coverage.minutes);
  const minutes = Math.min(wanted, most, comebackMinutes(period, state));
  const ownLeast = Math.min(unhurried, (0.9 * minutes * own.length) / period.length);
  return withMinutes(period, { own, minutes, ownLeast, options });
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
  return withMinutes(period, { own, minutes, ownLeast, options });
}

/** The last week that is sized from the athlete's own volume: the first that nothing cuts short. */
function firstWholeWeek(weeks, { pattern, firstDay }) {
  const whole = Object.values(weeks).find(
    (week) =>
      week.length === pattern.length &&
      week.at(-1).day >= firstDay &&
      !week.some(({ comeback, quiet, awayKit }) => comeback || quiet || awayKit),
  );
  return whole?.[0].week ?? Infinity;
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
      ? sizeLighterPeriod(period, { target, state })
      : sizeBuildingPeriod(period, state);
    state.sized.push(...sized);
  }
  return sortBy(state.sized, 'day');
}
