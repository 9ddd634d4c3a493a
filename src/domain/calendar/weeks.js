// Weeks run from Monday to Sunday, so a block's first and last weeks may be short.
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import { addDays, daysBetween, listDays, mondayOf, weekdayOf } from '../../utils/days.js';

/** From 1, for a day counted from 0 on the Monday of week 1. */
export const weekOfDay = (dayIndex) => Math.floor(dayIndex / 7) + 1;

/** The days of week 1 that come before the block: 0 when it starts on a Monday. */
export const leadDaysOf = (block) => weekdayOf(block.startDate) - 1;

export const weekNumberOf = (block, day) => weekOfDay(daysBetween(mondayOf(block.startDate), day));

export const weekCountOf = (block) => weekNumberOf(block, block.endDate);

export const coversDay = (block, day) => day >= block.startDate && day <= block.endDate;

/** Those days of a week that are inside the block. */
export const daysOfWeek = (block, weekNumber) =>
  listDays(addDays(mondayOf(block.startDate), (weekNumber - 1) * 7), 7).filter((day) =>
    coversDay(block, day),
  );

/** The day itself when the block covers it, else the block's nearer end. */
export function nearestDayIn(block, day) {
  if (day < block.startDate) return block.startDate;
  return day > block.endDate ? block.endDate : day;
}

/** The phase that most of these sessions are in, or null. */
export function commonPhase(sessions) {
  const phases = groupBy(sessions.map((session) => session.phase).filter(Boolean));
  return maxBy(Object.values(phases), 'length')?.[0] ?? null;
}
