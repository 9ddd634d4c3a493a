// Rule 21: what an athlete's logged and stated lifts say about the loads they can train with.
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import { addDays } from '../../utils/days.js';
import { estimateOneRepMax } from '../bests/oneRepMax.js';
import { setsOf } from '../items/sets.js';

const REMEMBERED_DAYS = 84;
const MOST_REPS = 12;

/** The share of a one-rep max that can be lifted this many times: Epley's formula, turned round. */
export const shareForReps = (reps) => 1 / (1 + reps / 30);

// A long set says at least as much as the longest that the formula can read.
const maxOf = ({ loadKg, reps }) => estimateOneRepMax({ loadKg, reps: Math.min(reps, MOST_REPS) });

/**
 * A session's top load, with the reps asked for and the fewest done. Every rep was `made` when no
 * set fell short of the plan, or of the first set where there was no plan.
 */
function topSetOf(sets, planned) {
  const { loadKg, item } = maxBy(sets, 'loadKg');
  const done = sets.filter((set) => set.loadKg === loadKg).map((set) => set.reps);
  const asked = planned?.items.find(({ id }) => id === item.plannedItemId);
  const reps = asked?.reps ?? done[0];
  const fewest = Math.min(...done);
  return { loadKg, reps, fewest, made: fewest >= reps && sets.length >= (asked?.sets ?? 1) };
}

/** { oneRepMaxKg, lastLifts } by exercise, from the last 12 weeks. A missed rep raises neither. */
export function loggedLifts(logs, { today, library, plannedSessions }) {
  const from = addDays(today, -REMEMBERED_DAYS);
  const isWorkingSet = ({ exerciseId, loadKg, reps, warmUp, easy, assistKg }) =>
    loadKg &&
    reps &&
    !warmUp &&
    !easy &&
    !assistKg &&
    library.get(exerciseId)?.category === 'strength';
  const recent = logs.filter(({ date }) => date > from && date <= today);
  const tops = sortBy(recent, ['date', 'createdAt']).flatMap((log) =>
    Object.entries(groupBy(setsOf(log).filter(isWorkingSet), 'exerciseId')).map(([id, sets]) => ({
      id,
      ...topSetOf(sets, plannedSessions?.get(log.plannedSessionId)),
    })),
  );
  const byLift = groupBy(tops, 'id');
  return {
    oneRepMaxKg: mapValues(byLift, (all) =>
      Math.max(...all.map(({ loadKg, fewest }) => maxOf({ loadKg, reps: fewest }))),
    ),
    lastLifts: mapValues(byLift, (all) => {
      const { loadKg, reps, made } = all.at(-1);
      return { loadKg, reps, made };
    }),
  };
}

/** The logged lifts, with the stated `lifts` for those that have no log. */
export function liftsKnown({ lifts = [], oneRepMaxKg, lastLifts }) {
  const stated = Object.fromEntries(lifts.map((lift) => [lift.exerciseId, maxOf(lift)]));
  return { oneRepMaxKg: { ...stated, ...oneRepMaxKg }, lastLifts };
}
