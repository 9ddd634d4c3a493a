// Gives each amount of a clause its field. Every amount must find one, and none is filled twice.
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { isCarry, readCount } from './counts.js';
import { quote, refuse } from './refusal.js';
import { asTime, isRate, readTime } from './times.js';

const MOST_USUAL_REPS = 20;
const SHORTEST_BARE_REST_SEC = 15;

function readRest(amount) {
  if (amount.type === 'time') return { restSec: Math.round(amount.sec) };
  if (amount.count >= SHORTEST_BARE_REST_SEC) return { restSec: amount.count };
  return refuse(`Give the rest as a time, like 90s or 2 min, not ${quote(amount)}`);
}

function readLoad({ tags, loadKg }, { exercise }) {
  if (isCarry(exercise) && tags.has('total')) refuse('Give a carry’s load for one hand');
  const paired = tags.has('each') && exercise.equipment.includes('weights');
  if (!isCarry(exercise) && (paired || tags.has('perHand') || tags.has('perSide'))) {
    refuse(`Give the whole load for ${exercise.name}, not one side’s`);
  }
  return { loadKg };
}

/** "100 wall balls, 4 sets" may be 4 × 100 or 4 × 25. */
function readSets(sets, { values: { reps, distanceM } }) {
  const mayShareWork = sets.lead !== 'times' && (distanceM || reps > MOST_USUAL_REPS);
  if (mayShareWork) refuse(`Put ${quote(sets)} first, followed by one set’s work`);
  return { sets: sets.count };
}

const READERS = {
  number: readCount,
  sets: readSets,
  load: readLoad,
  repeats: ({ count }) => ({ sets: count }),
  reps: ({ count }) => ({ reps: count }),
  calories: ({ count }) => ({ calories: count }),
  distance: ({ distanceM }) => ({ distanceM }),
  pace: ({ paceSecPerKm }) => ({ paceSecPerKm }),
};

/** `impliedM` is the distance when none is given, and `rounds` those of the clause's group. */
export function readValues(clauseAmounts, { exercise, units, rounds, impliedM }) {
  const values = {};
  const sources = {};
  function fill(amount, fields) {
    for (const [field, value] of Object.entries(fields)) {
      if (sources[field]) {
        refuse(
          `${exercise.name} has both ${quote(sources[field])} and ${quote(amount)}. Give each its own exercise`,
        );
      }
      values[field] = value;
      sources[field] = amount;
    }
  }

  const [rests, amounts] = partition(clauseAmounts, ({ tags }) => tags.has('rest'));
  rests.forEach((rest) => fill(rest, readRest(rest)));
  const context = { exercise, units, values, amounts };
  const times = [];
  for (const amount of amounts) {
    const time = asTime(amount, context);
    if (time) times.push(time);
    else fill(amount, READERS[amount.type](amount, context));
  }
  if (impliedM) values.distanceM ??= impliedM;

  // Times come last, because the work decides what they mean, and plain ones before possible paces.
  const work = {
    ...context,
    repeats: (values.sets ?? 1) * rounds,
    distanceUnit: sources.distanceM?.unit,
  };
  sortBy(times, isRate).forEach((time) => fill(time, readTime(time, work)));
  return values;
}
