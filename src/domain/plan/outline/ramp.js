// How far each week is along the way from a block's first work to its peak.
import clamp from 'lodash/clamp.js';
import groupBy from 'lodash/groupBy.js';
import reject from 'lodash/reject.js';
import { isSimulation } from '../kinds.js';
import { isLoadingPhase } from '../phases.js';

// A block with fewer rising weeks than this stops short of the peak instead of rushing to it.
const LEAST_RISES = { first: 4, raced: 3, competitive: 3 };
// One week cannot hold every station's peak, so they take turns over a few.
const PEAK_WEEKS = { least: 2, most: 4, share: 0.3 };

const isOrdinary = ({ phase, deload, comeback, quiet, awayKit, kind }) =>
  isLoadingPhase(phase) && !deload && !comeback && !quiet && !awayKit && kind !== 'simulation';

function rampOf(drafts, { roles, options, morePeakWeeks = 0 }) {
  const ordinary = Object.values(groupBy(drafts, 'week'))
    .filter((week) => reject(week, 'fixed').length === roles.length && week.every(isOrdinary))
    .map(([{ week }]) => week);
  const { least, most, share } = PEAK_WEEKS;
  const peakWeeks = clamp(Math.round(ordinary.length * share), least, most) + morePeakWeeks;
  const rises = Math.max(ordinary.length - peakWeeks, LEAST_RISES[options.level]);
  const peaks = ordinary.slice(rises);
  const onlyTrains = (week) =>
    drafts.every(
      (one) =>
        one.week !== week || !(isSimulation(one.kind) || one.kind === 'test' || one.nearSimulation),
    );
  const lastPeak = peaks.findLast(onlyTrains) ?? peaks.at(-1);
  return drafts.map((draft) => {
    const risen = Math.max(0, ordinary.filter((week) => week <= draft.week).length - 1);
    return {
      ...draft,
      progress: Math.min(1, risen / rises),
      peak: risen >= rises && isOrdinary(draft) && !draft.nearSimulation,
      lastPeak: draft.week === lastPeak,
    };
  });
}

/**
 * The drafts with `progress` from 0 to 1, which only a whole, ordinary week moves on. It starts
 * again after the race. Ordinary days at 1 are the `peak`, and `lastPeak` is its last week
 * that has all its time for training.
 */
export const withProgress = (drafts, plan) =>
  Object.values(groupBy(drafts, ({ daysOut }) => daysOut < 0)).flatMap((side) =>
    rampOf(side, plan),
  );
