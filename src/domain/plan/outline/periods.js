// The stretches of a block that are sized together: calendar weeks, and the weeks that cut them.
import { within } from '../../../utils/numbers.js';
import { TAPER_WEEKS } from '../thresholds.js';
import { runningShareOf } from './shareOut.js';

const WHOLE_TAPER_WEEK = 0.6;

export const taperWeekOf = (draft) =>
  TAPER_WEEKS.find(({ daysOut }) => within(draft.daysOut, daysOut));

// Taper, recovery and return weeks are counted from their own events, so they cut calendar weeks.
export function periodOf(draft) {
  if (draft.phase === 'taper') return `taper ${taperWeekOf(draft).daysOut.most}`;
  if (draft.phase === 'recovery') return 'recovery';
  return draft.comeback ? `return ${draft.comeback.day}` : `week ${draft.week}`;
}

// How much of a whole week these sessions stand for, when the block, a trip or another period cuts it.
export function coverageOf(period, { weeks, standard, plan: { calendar } }) {
  const [first] = period;
  const week = weeks[first.week];
  const daysOut = first.phase === 'taper' && taperWeekOf(first).daysOut;
  const whole = daysOut
    ? calendar.raceDay >= daysOut.most &&
      calendar.raceDay - daysOut.least < calendar.dayCount &&
      period.length >= standard.length * (first.comeback ? 1 : WHOLE_TAPER_WEEK)
    : period.length >= (first.deload ? week.length : standard.length);
  if (whole) return { minutes: 1, runM: 1 };
  return {
    minutes: period.length / standard.length,
    runM: Math.min(runningShareOf(period, standard), runningShareOf(period, week)),
  };
}
