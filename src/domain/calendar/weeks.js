// A block's weeks are counted in sevens from its start date, so its last week may be short.
import { addDays, daysBetween, listDays } from '../../utils/days.js';

/** From 1, for a day counted from 0 at the block's start. */
export const weekOfDay = (dayIndex) => Math.floor(dayIndex / 7) + 1;

export const weekNumberOf = (block, day) => weekOfDay(daysBetween(block.startDate, day));

export const weekCountOf = (block) => weekNumberOf(block, block.endDate);

export const coversDay = (block, day) => day >= block.startDate && day <= block.endDate;

export const daysOfWeek = (block, weekNumber) =>
  listDays(addDays(block.startDate, (weekNumber - 1) * 7), 7).filter((day) => day <= block.endDate);

/** The day itself when the block covers it, else the block's nearer end. */
export function nearestDayIn(block, day) {
  if (day < block.startDate) return block.startDate;
  return day > block.endDate ? block.endDate : day;
}
