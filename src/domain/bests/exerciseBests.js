// An athlete's best single sets of one exercise.
import minBy from 'lodash/minBy.js';
import { formatDuration } from '../../utils/durations.js';
import { formatNumber } from '../../utils/numbers.js';
import { formatDistance, formatLoad } from '../../utils/units.js';
import { distanceUnitOf } from '../items/describe.js';
import { describeWork } from '../race/standards.js';
import { metricOfExercise } from '../scoreboard/efforts.js';
import { effortsAt } from '../scoreboard/history.js';

const MOST_SHOWN = 3;

/** Only the race's own effort counts, as on the scoreboard: a quick 250 m is not a best row. */
function fastestEffort(exercise, { logs, division }) {
  const metric = metricOfExercise(exercise.id);
  const effort = metric && minBy(effortsAt(metric, { division, logs }), 'sec');
  if (!effort) return null;
  const work = metric === 'raceTotal' ? 'finish' : describeWork(metric);
  return { label: `Fastest ${work}`, value: formatDuration(effort.sec), date: effort.date };
}

function highest(field, { exerciseId, logs }) {
  let best = { amount: 0 };
  for (const { date, items } of logs) {
    for (const item of items) {
      if (item.exerciseId === exerciseId && item[field] > best.amount)
        best = { amount: item[field], date };
    }
  }
  return best;
}

/** Up to three of { label, value, date }, dated when first reached. `logs` are newest first. */
export function bestsOf(exercise, { logs, division, units }) {
  const oldestFirst = [...logs].reverse();
  const most = (label, { field, show }) => {
    const { amount, date } = highest(field, { exerciseId: exercise.id, logs: oldestFirst });
    return date && { label, value: show(amount), date };
  };
  const lastingIsBetter =
    exercise.category === 'run' || (exercise.measure === 'time' && exercise.id !== 'race');

  return [
    fastestEffort(exercise, { logs: oldestFirst, division }),
    most('Heaviest', { field: 'loadKg', show: (kg) => formatLoad(kg, units.weightUnit) }),
    most('Most reps', { field: 'reps', show: formatNumber }),
    most('Farthest', {
      field: 'distanceM',
      show: (distanceM) =>
        formatDistance(distanceM, distanceUnitOf(exercise, { distanceM, units })),
    }),
    lastingIsBetter && most('Longest', { field: 'durationSec', show: formatDuration }),
  ]
    .filter(Boolean)
    .slice(0, MOST_SHOWN);
}
