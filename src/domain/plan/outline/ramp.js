// How far each week is along the way from a block's first work to its peak.
import groupBy from 'lodash/groupBy.js';
import { isLoadingPhase } from '../phases.js';

// A block with fewer rising weeks than this stops short of the peak instead of rushing to it.
const LEAST_RISES = { first: 4, raced: 3, competitive: 3 };
// A last ordinary week at the peak gives a station that found no room in the first another turn.
const PEAK_WEEKS = 2;

const isOrdinary = ({ phase, deload, comeback, quiet, awayKit, kind }) =>
  isLoadingPhase(phase) && !deload && !comeback && !quiet && !awayKit && kind !== 'simulation';

function rampOf(drafts, { pattern, options }) {
  const ordinary = Object.values(groupBy(drafts, 'week'))
    .filter((week) => week.length === pattern.length && week.every(isOrdinary))
    .map(([{ week }]) => week);
  const rises = Math.max(ordinary.length - PEAK_WEEKS, LEAST_RISES[options.level]);
  return drafts.map((draft) => {
    const risen = Math.max(0, ordinary.filter((week) => week <= draft.week).length - 1);
    const peak = risen >= rises && ordinary.includes(draft.week);
    return {
      ...draft,
      progress: Math.min(1, risen / rises),
      peak,
      lastPeak: peak && draft.week === ordinary.at(-1),
    };
  });
}

/**
 * The drafts with `progress` from 0 to 1, which only a whole, ordinary week moves on. It starts
 * again after the race. Ordinary weeks at 1 are the `peak`, and the last of them is `lastPeak`.
 */
export const withProgress = (drafts, plan) =>
  Object.values(groupBy(drafts, ({ daysOut }) => daysOut < 0)).flatMap((side) =>
    rampOf(side, plan),
  );
