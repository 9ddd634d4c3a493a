// Times over the same work, which are the only ones that compare.
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import orderBy from 'lodash/orderBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { METRICS } from '../../data/race.js';
import { describeItem } from '../items/describe.js';
import { completeEffort, isTimedWork } from '../items/items.js';
import { describeWork } from '../race/standards.js';
import { metricOfExercise } from '../scoreboard/efforts.js';
import { effortsAt } from '../scoreboard/history.js';

const USUAL_DISTANCES = new Map([
  [400, '400 m'],
  [500, '500 m'],
  [800, '800 m'],
  [1000, '1,000 m'],
  [1609, 'mile'],
  [2000, '2 km'],
  [5000, '5 km'],
  [10_000, '10 km'],
  [21_098, 'half marathon'],
  [42_195, 'marathon'],
]);
// A watch measures a 5 km as 4.98 or 5.04.
const TOLERANCE = 0.01;
const MOST_WORKS = 6;

function workOf({ exerciseId, reps, distanceM, calories, loadKg }, itemFormat) {
  const usualM = [...USUAL_DISTANCES.keys()].find(
    (metres) => Math.abs(distanceM / metres - 1) <= TOLERANCE,
  );
  if (usualM && !loadKg && !reps) return { work: USUAL_DISTANCES.get(usualM), isUsual: true };
  const amount = distanceM || reps ? { reps, distanceM } : { calories };
  const figures = describeItem({ exerciseId, ...amount, loadKg }, itemFormat);
  return { work: figures.replace(/ · (?=[^·]+(kg|lb)$)/, ' at '), isUsual: false };
}

/** The race's own work counts as it does on the scoreboard: a race's runs give only their mean. */
function atRaceWork(metric, { logs, division }) {
  return {
    label: `Fastest ${metric === 'raceTotal' ? 'finish' : describeWork(metric)}`,
    marks: effortsAt(metric, { division, logs }).map(({ date, logId, sec }) => ({
      date,
      logId,
      amount: sec,
    })),
  };
}

/** { label, marks } for the race's work, each usual distance, and any other work done on two days. */
export function timesByWork(exercise, { sets, logs, division, units }) {
  const metric = metricOfExercise(exercise.id);
  const itemFormat = { library: new Map([[exercise.id, exercise]]), units };
  const race = metric && atRaceWork(metric, { logs, division });
  if (metric === 'raceTotal') return [race];

  const raceWork = metric && workOf(METRICS[metric], itemFormat).work;
  const workIn = memoize(
    (set) => workOf(set, itemFormat),
    ({ reps, distanceM, calories, loadKg }) => `${reps} ${distanceM} ${calories} ${loadKg}`,
  );
  const timed = sets
    .filter((set) => !set.easy && !isTimedWork(set) && completeEffort(set).durationSec)
    .map((set) => ({
      amount: completeEffort(set).durationSec,
      date: set.date,
      logId: set.logId,
      set,
      ...workIn(set),
    }))
    .filter(({ work }) => work.split(' at ')[0] !== raceWork);
  const daysOf = (marks) => uniqBy(marks, 'date').length;
  const works = Object.values(groupBy(timed, 'work')).filter(
    (marks) => marks[0].isUsual || daysOf(marks) > 1,
  );
  const commonest = orderBy(works, daysOf, 'desc').slice(0, MOST_WORKS);
  const others = sortBy(commonest, ([{ set }]) => set.distanceM ?? set.reps ?? set.calories).map(
    (marks) => ({ label: `Fastest ${marks[0].work}`, marks }),
  );
  return race ? [race, ...others] : others;
}
