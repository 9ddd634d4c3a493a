// Shorthand for a block planned by hand, and for what Plan check says of it.
import { newItem, assembleWork } from '../../src/domain/items/items.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { pacesFrom } from '../../src/domain/plan/paces.js';
import { checkPlan } from '../../src/domain/plan/planCheck.js';
import { addDays } from '../../src/utils/days.js';

export const START = '2027-01-11';
export const dateOf = (day) => addDays(START, day);
export const item = (id, values) => newItem(library.get(id), values);
export const HARD = { intensity: 'hard' };

/** A 40-minute easy run on this day of the block, unless told otherwise. */
export const on = (day, { items = [], ...values } = {}) => ({
  id: `day${day}`,
  date: dateOf(day),
  title: `Day ${day}`,
  type: 'run',
  purpose: 'training',
  intensity: 'easy',
  minutes: 40,
  ...assembleWork(items),
  ...values,
});
export const run = (day, distanceM, values) =>
  on(day, { items: [item('run', { distanceM, ...values })] });

/** Monday and Thursday of each week, with what `valuesOf(week, isMonday)` gives. */
export const twiceWeekly = (weekCount, valuesOf = () => ({})) =>
  Array.from({ length: weekCount }, (_, index) =>
    [0, 3].map((offset) => on(index * 7 + offset, valuesOf(index + 1, offset === 0))),
  ).flat();

export function check(
  sessions,
  { weeks = 12, raceDay, block, distanceUnit = 'km', ...options } = {},
) {
  return checkPlan({
    block: { startDate: START, endDate: dateOf(weeks * 7 - 1), source: 'manual', ...block },
    sessions,
    library,
    units: { weightUnit: 'kg', distanceUnit },
    options: {
      division: 'openMen',
      raceDate: raceDay && dateOf(raceDay),
      paces: pacesFrom(268),
      ...options,
    },
  });
}
export const found = (rule, ...args) => check(...args).filter((finding) => finding.rule === rule);
export const said = (...args) => found(...args).map(({ message }) => message);
