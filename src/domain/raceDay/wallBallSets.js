// How to break up the race's wall balls.
import { DIVISIONS, STATIONS } from '../../data/race.js';
import { toSomeSteps } from '../../utils/numbers.js';
import { setsOfExercise } from '../items/sets.js';
import { RACE_LOAD_SHARE } from '../race/standards.js';

const RACE_REPS = STATIONS.wallBall.reps;
const STEP = 5;
// Of the biggest set in training.
const SHARES = { opening: 0.6, later: 0.5 };

const mayExceed = (most, { exerciseId, each, reps }) =>
  exerciseId === 'wallBall' && (each || reps > most);

/** The most reps logged in one set at race load, or null. A whole station is timed through its breaks. */
export function biggestWallBallSet(logs, division) {
  const ballIn = (each) => DIVISIONS[each ?? division].loadsKg.wallBall;
  const repsIn = (log) =>
    setsOfExercise(log, 'wallBall')
      .filter((set) => set.reps >= STEP && set.reps < RACE_REPS)
      .filter(({ loadKg }) => (loadKg ?? ballIn(log.division)) >= ballIn() * RACE_LOAD_SHARE)
      .map(({ reps }) => reps);
  const bigger = (most, log) =>
    log.items.some((item) => mayExceed(most, item)) ? Math.max(most, ...repsIn(log)) : most;
  return logs.reduce(bigger, 0) || null;
}

/** Sets that add up to the race's reps. */
export function wallBallSets(biggest) {
  const sizeAt = (share) => toSomeSteps(biggest * share, STEP);
  const sets = [sizeAt(SHARES.opening)];
  for (let left = RACE_REPS - sets[0]; left > 0; left -= sets.at(-1)) {
    sets.push(Math.min(left, sizeAt(SHARES.later)));
  }
  return sets;
}
