// Rule 21: what an athlete's logged and stated lifts say about the loads they can train with.
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import maxBy from 'lodash/maxBy.js';
import min from 'lodash/min.js';
import sortBy from 'lodash/sortBy.js';
import { MENS_DIVISIONS, STARTING_LIFTS, STARTING_SHARES } from '../../data/startingLifts.js';
import { addDays } from '../../utils/days.js';
import { MOST_REPS, estimateOneRepMax, shareForReps } from '../bests/oneRepMax.js';
import { setsOf } from '../items/sets.js';
import { stockedLoadKg } from './resolve.js';
import { isNewLifter } from './substitutes.js';

const REMEMBERED_DAYS = 84;
// However strong the athlete is elsewhere, a lift that they have not shown starts no higher.
const MOST_OVER_CAUTIOUS = 1.25;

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

function cautiousMaxKg(id, athlete) {
  const { family, maxKg } = STARTING_LIFTS[id];
  const level = athlete.level ?? 'first';
  const practice = isNewLifter({ ...athlete, level })
    ? STARTING_SHARES.newLifter
    : STARTING_SHARES.level[level];
  const build = MENS_DIVISIONS.includes(athlete.division) ? 1 : STARTING_SHARES.women[family];
  return maxKg * practice * build;
}

/**
 * { maxKg, known }. A max is `known` from that lift's logs or the athlete's stated `lifts`. Any other
 * is a guess: from the weakest like lift that is known, else from their level and division. Null for
 * a lift that there is no guessing.
 */
export function liftMaxOf(id, athlete) {
  const stated = (athlete.lifts ?? []).map((lift) => [lift.exerciseId, maxOf(lift)]);
  const maxes = { ...Object.fromEntries(stated), ...athlete.oneRepMaxKg };
  if (maxes[id]) return { maxKg: maxes[id], known: true };
  if (!STARTING_LIFTS[id]) return null;
  const ratios = Object.keys(maxes)
    .filter((other) => STARTING_LIFTS[other]?.family === STARTING_LIFTS[id].family)
    .map((other) => maxes[other] / cautiousMaxKg(other, athlete));
  const ratio = Math.min(min(ratios) ?? 1, MOST_OVER_CAUTIOUS);
  return { maxKg: cautiousMaxKg(id, athlete) * ratio, known: false };
}

/** The stocked load at which these reps feel like this RPE, or null. */
export function loadAtRpe({ reps, rpe }, { exercise, athlete, weightUnit }) {
  const max = liftMaxOf(exercise.id, athlete);
  return max && stockedLoadKg(max.maxKg * shareForReps(reps + 10 - rpe), { exercise, weightUnit });
}
