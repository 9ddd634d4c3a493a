// Rules 1, 5, 16 and 24: the days of a block that are trained, and what each must make room for.
import countBy from 'lodash/countBy.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { daysBetween, listDays } from '../../../utils/days.js';
import { within } from '../../../utils/numbers.js';
import { awayOn, daysSinceOtherRace } from '../life.js';
import { isLoadingPhase } from '../phases.js';
import { MOST_LOADING_WEEKS, NO_HEAVY_LEGS_DAYS, RETURN, TOUCH_DAYS_OUT } from '../thresholds.js';
import { openWeekdays } from './weekPattern.js';

const DELOAD_FROM_DAYS = 42;
const LEAST_LOADING_WEEKS = 3;
// A week that keeps no more of its sessions than this is rest enough.
const RESTFUL_SHARE = 0.6;

function freeDays({ calendar, options }) {
  return listDays(options.startDate, calendar.dayCount).flatMap((date, day) => {
    const away = awayOn(date, options);
    const sinceOtherRace = daysSinceOtherRace(date, options);
    if (day === calendar.raceDay || sinceOtherRace === 0 || (away && !away.kit)) return [];
    return {
      day,
      date,
      week: calendar.weekOf(day),
      weekday: calendar.weekdayOn(day),
      daysOut: calendar.raceDay - day,
      phase: calendar.phaseOn(day),
      awayKit: away?.kit ?? null,
      sinceOtherRace,
    };
  });
}

// Away from home and close to a race, an easy session of our own takes a fixed one's place.
function sessionsOn(free, { pattern, options }) {
  const usual = pattern.filter(({ weekday }) => weekday === free.weekday);
  const nearRace = Math.abs(free.daysOut) <= NO_HEAVY_LEGS_DAYS || free.sinceOtherRace !== null;
  if (!usual[0]?.fixed || !(nearRace || free.awayKit)) return usual;
  return openWeekdays(options).includes(free.weekday) ? [{ role: 'easy' }] : [];
}

// When the usual days leave no room for the race-pace touch, one moves to another open day.
function withDayForTouch(drafts, { free, calendar: { raceDay, dayCount }, options }) {
  const suitsTouch = ({ daysOut }) => within(daysOut, TOUCH_DAYS_OUT);
  const inBlock = raceDay >= TOUCH_DAYS_OUT.most && raceDay - TOUCH_DAYS_OUT.least < dayCount;
  if (!inBlock || drafts.some(suitsTouch)) return drafts;
  const open = free.filter((one) => suitsTouch(one) && openWeekdays(options).includes(one.weekday));
  for (const to of open) {
    const from = drafts.findLast(
      ({ daysOut, week }) => daysOut > 0 && daysOut <= 7 && week === to.week,
    );
    if (from)
      return sortBy([...drafts.filter((one) => one !== from), { ...to, role: 'easy' }], 'day');
  }
  return drafts;
}

/** The first day back after each break: the one that the logs show, and those in the block. */
function returnDays(drafts, { options, firstDay }) {
  const today = options.today ? daysBetween(options.startDate, options.today) : firstDay;
  // Missed days say nothing about a block that starts more than a week from now.
  const missed = options.daysMissed >= RETURN.missedDays && firstDay - today <= 7;
  const first = missed && drafts.find(({ day }) => day >= Math.max(firstDay, today));
  return drafts.flatMap((draft, index) => {
    const daysOff = draft.day - (drafts[index - 1]?.day ?? -1) - 1;
    if (draft === first) return { day: draft.day, daysOff: options.daysMissed, followsWeek: true };
    if (daysOff < RETURN.missedDays) return [];
    const followsWeek = index > 1 && drafts[index - 1].day - drafts[index - 2].day < 7;
    return { day: draft.day, daysOff, planned: true, followsWeek };
  });
}

// As few deloads as the rule allows, evenly spaced, with the longer stretches first.
function spaceDeloads(weeks) {
  const count = Math.floor(weeks.length / (MOST_LOADING_WEEKS + 1));
  const loading = weeks.length - count;
  const loadedBefore = (nth) =>
    Math.max(LEAST_LOADING_WEEKS, Math.ceil((loading * nth) / (count + 1)));
  return range(1, count + 1).map((nth) => weeks[loadedBefore(nth) + nth - 1]);
}

// A week with even one day outside taper and recovery counts as loading.
function deloadWeeks(drafts, { calendar, pattern }) {
  const { dayCount, raceDay, phaseOn, weekOf, weekdayOn } = calendar;
  if (dayCount < DELOAD_FROM_DAYS) return [];
  const days = range(dayCount);
  const usual = countBy(
    days.filter(
      (day) => day !== raceDay && pattern.some(({ weekday }) => weekday === weekdayOn(day)),
    ),
    weekOf,
  );
  const kept = countBy(
    drafts.filter(({ sinceOtherRace }) => sinceOtherRace === null),
    'week',
  );
  const returns = drafts.map(({ comeback }) => comeback?.day);
  const stretches = [new Set()];
  for (const day of days) {
    const week = weekOf(day);
    if (returns.includes(day)) stretches.push(new Set());
    if (day === raceDay || (kept[week] ?? 0) <= usual[week] * RESTFUL_SHARE)
      stretches.push(new Set());
    else if (isLoadingPhase(phaseOn(day))) stretches.at(-1).add(week);
  }
  return stretches.flatMap((weeks) => spaceDeloads([...weeks]));
}

/**
 * A draft for each session of the whole block, which the later steps add to. In the first week back
 * from a break it has that `comeback`. A `quiet` day may not be hard.
 */
export function trainedDays(plan) {
  const free = freeDays(plan);
  const usual = free.flatMap((day) => sessionsOn(day, plan).map((one) => ({ ...day, ...one })));
  const drafts = withDayForTouch(usual, { ...plan, free });
  const comebacks = returnDays(drafts, plan);
  for (const draft of drafts) {
    const { day, sinceOtherRace } = draft;
    draft.comeback = comebacks.find((back) => day >= back.day && day < back.day + 7);
    draft.quiet = sinceOtherRace !== null || day < draft.comeback?.day + RETURN.quietDays;
  }
  const deloads = deloadWeeks(drafts, plan);
  return drafts.map((draft) => ({ ...draft, deload: deloads.includes(draft.week) }));
}
