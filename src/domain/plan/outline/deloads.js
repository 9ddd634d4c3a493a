// Rule 5: which weeks of a block are lighter.
import range from 'lodash/range.js';
import { weekOfDay } from '../../calendar/weeks.js';
import { isLoadingPhase } from '../phases.js';
import { MOST_LOADING_WEEKS } from '../thresholds.js';

const DELOAD_FROM_DAYS = 42;

// As few deloads as the rule allows, evenly spaced, with the longer stretches first.
function spaceDeloads(weeks) {
  const count = Math.floor(weeks.length / (MOST_LOADING_WEEKS + 1));
  const loading = weeks.length - count;
  return range(1, count + 1).map(
    (nth) => weeks[Math.ceil((loading * nth) / (count + 1)) + nth - 1],
  );
}

/** Week numbers. A week with even one day outside taper and recovery counts as loading. */
export function deloadWeeks({ dayCount, raceDay, phaseOn }) {
  if (dayCount < DELOAD_FROM_DAYS) return [];
  const days = range(dayCount).filter((day) => isLoadingPhase(phaseOn(day)));
  return [days.filter((day) => day < raceDay), days.filter((day) => day > raceDay)].flatMap(
    (stretch) => spaceDeloads([...new Set(stretch.map(weekOfDay))]),
  );
}
