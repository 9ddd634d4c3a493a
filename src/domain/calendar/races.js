// Which race a block leads to.
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import { coversDay } from './weeks.js';

export const raceDaysIn = (sessions) =>
  sessions.filter(({ purpose, skipped }) => purpose === 'race' && !skipped).map(({ date }) => date);

/**
 * The athlete's race date, unless they have none from the block's start on. Then a Race session of
 * any block stands for it: the last inside this block, else the first after it.
 */
export function raceDateFor(block, { raceDate, sessions }) {
  if (raceDate >= block.startDate) return raceDate;
  const days = raceDaysIn(sessions).filter((day) => day >= block.startDate);
  return max(days.filter((day) => coversDay(block, day))) ?? min(days) ?? raceDate;
}
