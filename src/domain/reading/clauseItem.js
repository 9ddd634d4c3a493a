// Reads one clause as one item. Every amount must find a field, and no field is filled twice.
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { completeEffort, newItem } from '../items/items.js';
import { fieldsOf } from '../library/library.js';
import { listAmounts } from './amounts.js';
import { isCarry, readCount } from './counts.js';
import { quote, refuse } from './refusal.js';
import { isSteady } from './speeds.js';
import { asTime, readTime } from './times.js';

const BOOKENDS = ['warmUp', 'coolDown'];
const MOST_USUAL_REPS = 20;
const SHORTEST_BARE_REST_SEC = 15;
const PACE_TOLERANCE = 0.02;

/** The clause's one exercise. "Rowed 2k on the rower" names one, and so does "warm-up jog". */
function chooseExercise(tokens) {
  const named = tokens.filter(({ type }) => type === 'exercise');
  const [bookends, others] = partition(named, ({ exerciseId }) => BOOKENDS.includes(exerciseId));
  const [first, ...rest] = others.length ? others : bookends;
  const second = rest.find(
    ({ exerciseId, text }) => exerciseId !== first.exerciseId || text === first.text,
  );
  if (second) refuse(`Put a + between ${quote(first)} and ${quote(second)}, each with its amounts`);
  const easy =
    (others.length > 0 && bookends.length > 0) ||
    tokens.some(({ type, text }) => type === 'easy' || /^(easy|recovery).run/.test(text));
  return { exerciseId: first.exerciseId, easy };
}

/** "20m" is metres or minutes, and a lifter's "100k" is not kilometres. */
function settleLetter(amount, { exercise, amounts }) {
  const { letter, distanceM, lead, tags } = amount;
  const covers = fieldsOf(exercise).includes('distanceM');
  if (letter === 'k' && fieldsOf(exercise).includes('loadKg') && (!covers || distanceM > 2000)) {
    refuse(`Is ${quote(amount)} a load or a distance? Write kg or km`);
  }
  if (letter !== 'm' || distanceM >= 100) return amount;
  const besideDistance = amounts.some((other) => other.distanceM >= 100);
  const isMinutes =
    lead === 'in' ||
    (tags.has('rest') && distanceM <= 10) ||
    (exercise.measure === 'time' && !covers) ||
    (isSteady(exercise) && besideDistance && lead !== 'pause');
  if (isMinutes) return { ...amount, type: 'time', sec: distanceM * 60 };
  return isSteady(exercise)
    ? refuse(`Is ${quote(amount)} minutes or metres? Write ${distanceM} min or ${distanceM} metres`)
    : amount;
}

function readRest(amount) {
  if (amount.type === 'time') return { restSec: Math.round(amount.sec) };
  if (amount.count >= SHORTEST_BARE_REST_SEC) return { restSec: amount.count };
  return refuse(`Give the rest as a time, like 90s or 2 min, not ${quote(amount)}`);
}

function readLoad(load, exercise) {
  const { tags, loadKg } = load;
  if (isCarry(exercise) && tags.has('total')) refuse('Give a carry’s load for one hand');
  const paired = tags.has('each') && exercise.equipment.includes('weights');
  if (!isCarry(exercise) && (paired || tags.has('perHand') || tags.has('perSide'))) {
    refuse(`Give the whole load for ${exercise.name}, not one side’s`);
  }
  return { loadKg };
}

/** "100 wall balls, 4 sets" may be 4 × 100 or 4 × 25. */
function readSets(sets, { reps, distanceM }) {
  const mayShareWork = sets.lead !== 'times' && (distanceM || reps > MOST_USUAL_REPS);
  if (mayShareWork) refuse(`Put ${quote(sets)} first, like ${sets.count} x one set’s work`);
  return { sets: sets.count };
}

function readValues(amounts, { exercise, units, rounds, impliedM }) {
  const values = {};
  const sources = {};
  const fill = (amount, fields) => {
    for (const [field, value] of Object.entries(fields)) {
      if (sources[field]) {
        refuse(
          `${exercise.name} has both ${quote(sources[field])} and ${quote(amount)}. Give each its own exercise`,
        );
      }
      values[field] = value;
      sources[field] = amount;
    }
  };

  const [rests, others] = partition(amounts, ({ tags }) => tags.has('rest'));
  rests.forEach((rest) => fill(rest, readRest(rest)));
  const isWork = ({ type }) =>
    ['number', 'reps', 'distance'].includes(type) ||
    (type === 'time' && exercise.measure !== 'reps');
  const times = [];
  for (const amount of others) {
    const { type, count } = amount;
    const time = type === 'number' ? asTime(amount, { exercise, values }) : null;
    if (type === 'time' || time) times.push(time ?? amount);
    else if (type === 'distance' && amount.lead !== 'in')
      fill(amount, { distanceM: amount.distanceM });
    else if (type === 'pace') fill(amount, { paceSecPerKm: amount.paceSecPerKm });
    else if (type === 'load') fill(amount, readLoad(amount, exercise));
    else if (type === 'reps') fill(amount, { reps: count });
    else if (type === 'sets') fill(amount, readSets(amount, values));
    else if (type === 'repeats') fill(amount, { sets: count });
    else if (type === 'number') {
      const besideTime = [
        amount.multiplies && amount.after,
        amount.lead === 'times' && amount.before,
      ].some((other) => other?.type === 'time');
      const alone = !besideTime && !others.some((other) => other !== amount && isWork(other));
      fill(amount, readCount(amount, { exercise, units, values, alone }));
    } else refuse(`Can’t read “in ${amount.text}”`);
  }
  if (impliedM) values.distanceM ??= impliedM;

  // Times come last, because the work decides what they mean, and plain ones before possible paces.
  const distanceUnit = sources.distanceM?.unit;
  const repeats = (values.sets ?? 1) * rounds;
  for (const time of sortBy(times, ({ lead, tags }) => lead === 'at' || tags.has('average'))) {
    fill(time, readTime(time, { exercise, units, values, repeats, distanceUnit }));
  }
  return values;
}

function checkAgreement(values, { amounts, repeats }) {
  const { distanceM, durationSec, paceSecPerKm } = values;
  if (distanceM && durationSec && paceSecPerKm) {
    const implied = completeEffort({ distanceM, paceSecPerKm }).durationSec;
    if (Math.abs(implied / durationSec - 1) > PACE_TOLERANCE) {
      refuse('That distance, time and pace don’t agree. Give two of them');
    }
  }
  for (const amount of amounts.filter(({ type }) => type !== 'load')) {
    if (repeats > 1 && amount.tags.has('total'))
      refuse(`Give one set’s work, not the total of ${quote(amount)}`);
    if (repeats === 1 && amount.tags.has('each'))
      refuse(`${quote(amount)} each needs a number of sets`);
  }
}

export function readClause({ tokens, group }, { library, units }) {
  const { exerciseId, easy } = chooseExercise(tokens);
  const listed = listAmounts(tokens);
  // Burpees that cover ground are the station.
  const travels =
    exerciseId === 'burpee' &&
    listed.some(({ distanceM, lead }) => distanceM >= 10 && lead !== 'in');
  const exercise = library.get(travels ? 'burpeeBroadJump' : exerciseId);
  if (exercise.archived) refuse(`${exercise.name} is archived. Restore it in Library to use it`);

  const amounts = listed.map((amount) => settleLetter(amount, { exercise, amounts: listed }));
  const rounds = group?.rounds ?? 1;
  const impliedM = tokens.find((token) => token.impliedM)?.impliedM;
  const values = readValues(amounts, { exercise, units, rounds, impliedM });
  checkAgreement(values, { amounts, repeats: (values.sets ?? 1) * rounds });
  return newItem(exercise, { ...values, easy });
}
