// A log in the few lines that its card has room for.
import uniqBy from 'lodash/uniqBy.js';
import { runsOf } from '../../utils/runs.js';
import { formatLoad } from '../../utils/units.js';
import { assistOf, topSet } from '../bests/topSet.js';
import { describeBriefly, leadingWork, MOST_LISTED } from '../items/describe.js';
import { foldSets, setsOf } from '../items/sets.js';
import { isFullRace } from './logs.js';

const MOST_LINES = 4;

const isLoneLift = (item) => item.reps && !item.groupId && !item.durationSec;
const setsIn = (items) => setsOf({ items });

/** A lift that was logged as an item for each set reads as one. */
function joinLifts(items) {
  const runs = runsOf(
    items,
    (item, first) => item.exerciseId === first.exerciseId && [first, item].every(isLoneLift),
  );
  return runs.map(([first, ...others]) => {
    if (others.length === 0) return first;
    const { exerciseId, exerciseName } = first;
    const sets = setsIn([first, ...others]);
    return { exerciseId, exerciseName, sets: sets.length, ...foldSets(sets) };
  });
}

/** The `items` to show, of one exercise if it is given, and how many `more` there are. */
export function cardLines(log, { exerciseId, library }) {
  const all = joinLifts(log.items);
  const main = isFullRace(log) ? [all[0]] : leadingWork(all, { library, most: MOST_LINES });
  const items = exerciseId ? all.filter((item) => item.exerciseId === exerciseId) : main;
  return { items, more: all.length - items.length };
}

// Intervals among their jogs would read "14 × 190–1,710 m".
function hasUnevenLaps(item) {
  const metres = setsIn([item]).map((set) => set.durationSec && set.distanceM);
  return (
    metres.length > MOST_LISTED &&
    metres.every(Boolean) &&
    Math.max(...metres) > 2 * Math.min(...metres)
  );
}

/** "5 sets · top 122.5 kg × 3" for a lift whose weights differ, and the total of many uneven laps. */
export function describeByTopSet(item, itemFormat) {
  if (hasUnevenLaps(item)) return describeBriefly({ ...item, unbroken: true }, itemFormat);
  const sets = isLoneLift(item) ? setsIn([item]) : [];
  if (uniqBy(sets, (set) => set.assistKg ?? set.loadKg).length < 2)
    return describeBriefly(item, itemFormat);
  const exercise = itemFormat.library.get(item.exerciseId);
  const top = topSet(sets, exercise);
  const assistKg = assistOf(top, exercise);
  const kg = assistKg || top.loadKg;
  const weight = kg ? formatLoad(kg, itemFormat.units.weightUnit) : 'bodyweight';
  const reps = top.reps ? ` × ${top.reps}` : '';
  return `${sets.length} sets · top ${weight}${assistKg ? ' assist' : ''}${reps}`;
}
