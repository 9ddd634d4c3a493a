// The sets that a workout's laps amount to, each with its real time where that can be believed.
import { isTimedWork } from '../items/items.js';
import { isTooFast, kindOfTravel } from '../items/possible.js';
import { amountFieldOf, raceAmountOf } from '../../data/race.js';
import { isPossibleTime } from '../race/plausibility.js';
import { metricOfExercise } from '../scoreboard/efforts.js';
import { setsAt } from './progress.js';

// Seconds for each rep or calorie, and for each metre, beyond which a tap was early or forgotten.
const SEC_EACH = { least: 0.3, most: 60 };
const MOST_SEC_A_METRE = 3;
const SPARE_SEC = 600;

/** Each lap's whole seconds, rounded so that they add up to the total. */
export function withSeconds(laps) {
  let ms = 0;
  return laps.map((lap) => {
    const before = Math.round(ms / 1000);
    ms += lap.ms;
    return { ...lap, sec: Math.round(ms / 1000) - before };
  });
}

/** A set's amount as a share of the race's own, or NaN. */
export function shareOfRace(set) {
  const metric = metricOfExercise(set.exerciseId);
  return (metric && set[amountFieldOf(metric)] / raceAmountOf(metric)) || NaN;
}

function isBelievable(set, { sec, exercise }) {
  const { distanceM, reps, calories } = set;
  const share = exercise?.stationCode && shareOfRace(set);
  // Part of a station can be done faster, metre for metre, than the whole of it.
  if (share)
    return [sec / share, sec / share ** 1.3].some((whole) => isPossibleTime(set.exerciseId, whole));
  const count = reps ?? calories ?? 0;
  const mostSec = SPARE_SEC + count * SEC_EACH.most + distanceM * MOST_SEC_A_METRE;
  return (
    sec >= Math.max(1, count * SEC_EACH.least) &&
    (isTimedWork(set) || sec <= mostSec) &&
    !isTooFast({ distanceM, durationSec: sec }, kindOfTravel(exercise))
  );
}

/**
 * Every set done, in order. One whose time cannot be right has none, and is `doubted`. Lifts and
 * sets that share a step have no time of their own.
 */
export function setsDone(timing, library) {
  return withSeconds(timing.progress.laps).flatMap(({ index, sec, outcome, unsure }) => {
    const step = timing.steps[index];
    if (!step.sets || !['done', 'untimed'].includes(outcome)) return [];
    return setsAt(index, timing).map((set) => {
      const exercise = library.get(set.exerciseId);
      const isLift = set.reps && ['strength', 'mobility'].includes(exercise?.category);
      const alone = outcome === 'done' && step.sets.length === 1;
      if (!alone) return { ...set, durationSec: isTimedWork(set) ? set.durationSec : null };
      const doubted = Boolean(unsure) || !isBelievable(set, { sec, exercise });
      return { ...set, doubted, isLift, durationSec: doubted || isLift ? null : sec };
    });
  });
}
