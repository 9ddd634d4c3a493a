// What was done the last time, set by set.
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import pick from 'lodash/pick.js';
import { formatDuration } from '../../utils/durations.js';
import { formatNumber } from '../../utils/numbers.js';
import { formatDistance, fromKg } from '../../utils/units.js';
import { weakMemo } from '../../utils/weakMemo.js';
import { distanceUnitOf } from '../items/describe.js';
import { completeEffort } from '../items/items.js';
import { effortsOf, effortsOfExercise, figuresOf, setsOf } from '../items/sets.js';

const RESULTS = ['loadKg', 'assistKg', 'reps', 'distanceM', 'calories', 'durationSec'];
// Two runs are of a kind when the longer is at most this many times the shorter.
const ALIKE = 1.3;

/** Of `logs`, newest first, those done before this one. */
export function logsBefore({ id, date }, logs) {
  const place = logs.findIndex((log) => log.id === id && log.date === date);
  return logs.slice(place + 1).filter((log) => log.date <= date && log.id !== id);
}

const amountIn = (item) => ['distanceM', 'calories', 'durationSec'].find((name) => item[name]);

/** A warm-up jog is no guide to an interval, nor 400 m repeats to a long run. */
function isOfKind(set, { item, exercise }) {
  if (set.exerciseId !== item.exerciseId || set.easy !== item.easy) return false;
  // A distance alone was the plan, and is nothing to beat.
  if (!set.paceSecPerKm && !RESULTS.some((name) => name !== 'distanceM' && set[name])) return false;
  if (exercise?.category !== 'run' && !exercise?.erg) return true;
  if (Boolean(set.warmUp) !== Boolean(item.warmUp)) return false;
  const field = amountIn(item);
  return !field || Math.abs(Math.log(set[field] / item[field])) <= Math.log(ALIKE);
}

// A search may read the whole history, so each is made once.
const searchOf = weakMemo((logs) =>
  memoize(
    (kind) => {
      const { exerciseId, easy } = kind.item;
      const isAlike = (set) => isOfKind(set, kind);
      const last = logs.find(
        (log) =>
          log.items.some((item) => item.exerciseId === exerciseId && item.easy === easy) &&
          effortsOfExercise(log, exerciseId).some(isAlike),
      );
      return last ? effortsOf(last).filter(isAlike) : [];
    },
    ({ item }) =>
      [item.exerciseId, item.easy, item.warmUp, amountIn(item), item[amountIn(item)]].join(),
  ),
);

const lastSetsOf = (item, { logs, library }) =>
  searchOf(logs)({ item, exercise: library.get(item.exerciseId) });

/**
 * For each item, the sets that its own compare with. `logs` are the earlier ones, newest first.
 * Items that compare with the same sets share them out in order.
 */
export function lastTimes(work, earlier) {
  const counts = groupBy(setsOf(work), 'item.id');
  const used = new Map();
  return work.items.map((item) => {
    const sets = lastSetsOf(item, earlier);
    const from = used.get(sets[0]) ?? 0;
    used.set(sets[0], from + (counts[item.id]?.length ?? 0));
    return sets.slice(from);
  });
}

/** The figures to take from an earlier set. */
export const resultsOf = (set) => pick(figuresOf(set), RESULTS);

/** "80 × 5" or "152 · 1:12", to stand beside a row. A distance that the row has too goes unsaid. */
export function describeLastTime(set, { distanceM, exercise, units }) {
  const weight = set.assistKg ? -set.assistKg : set.loadKg;
  const load = weight && formatNumber(fromKg(weight, units.weightUnit)).replace('-', '−');
  const { durationSec } = completeEffort(set);
  const parts = [
    load && set.reps ? `${load} × ${set.reps}` : load || (set.reps && `${set.reps} reps`),
    set.calories && `${set.calories} cal`,
    durationSec && formatDuration(durationSec),
  ].filter(Boolean);
  if (set.distanceM && (set.distanceM !== distanceM || parts.length === 0))
    parts.unshift(formatDistance(set.distanceM, distanceUnitOf(exercise, { ...set, units })));
  return parts.join(' · ');
}
