// Reads one clause as one item.
import partition from 'lodash/partition.js';
import { effortDisagrees, newItem } from '../items/items.js';
import { fieldsOf } from '../library/library.js';
import { isAmount, listAmounts } from './amounts.js';
import { choice, quote, refuse } from './refusal.js';
import { isSteady } from './speeds.js';
import { isBookend, isExercise } from './tokenise.js';
import { readValues } from './values.js';

const LOADS = ['barbell', 'sandbag', 'wallBall'];
const HIGHEST_TARGET_M = 4;

/** The clause's one exercise. "Rowed 2k on the rower" names one, and so does "warm-up jog". */
function chooseExercise(tokens) {
  const named = tokens.filter(isExercise);
  const [bookends, others] = partition(named, isBookend);
  // In "5 min warm-up 1k row" the warm-up has an amount of its own.
  const [from, to] = [named[0], named.at(-1)].map((token) => tokens.indexOf(token));
  const describes =
    bookends.length > 0 &&
    others.length > 0 &&
    (to - from === 1 || tokens.filter(isAmount).length === 1);
  const [first, ...rest] = describes ? others : named;
  const second = rest.find(
    ({ exerciseId, text }) => exerciseId !== first.exerciseId || text === first.text,
  );
  if (second) refuse(`Put a + between ${quote(first)} and ${quote(second)}, each with its amounts`);
  const easy =
    describes ||
    tokens.some(({ type, text }) => type === 'easy' || /^(easy|recovery).run/.test(text));
  return { exerciseId: first.exerciseId, easy };
}

/** "20m" is metres or minutes, and a lifter's "100k" is not kilometres. */
function settleLetter(amount, { exercise, amounts }) {
  const { letter, distanceM, lead, tags } = amount;
  const covers = fieldsOf(exercise).includes('distanceM');
  if (letter === 'k' && fieldsOf(exercise).includes('loadKg') && (!covers || distanceM > 2000)) {
    refuse(
      `Is ${quote(amount)} a load or a distance?`,
      ['kg', 'km'].map((unit) => choice(`${distanceM / 1000} ${unit}`, amount)),
    );
  }
  const mayBeMinutes = letter === 'm' && distanceM < 100;
  if (distanceM && lead === 'in' && !mayBeMinutes)
    refuse(`Can’t read “in ${amount.text}” as a time`);
  if (!mayBeMinutes) return amount;
  const besideDistance = amounts.some((other) => other.distanceM >= 100);
  const isMinutes =
    lead === 'in' ||
    (tags.has('rest') && distanceM <= 10) ||
    (exercise.measure === 'time' && !covers) ||
    (isSteady(exercise) && besideDistance && lead !== 'pause');
  if (isMinutes) return { ...amount, type: 'time', sec: distanceM * 60 };
  return isSteady(exercise)
    ? refuse(
        `Is ${quote(amount)} minutes or metres?`,
        ['min', 'metres'].map((unit) => choice(`${amount.text.slice(0, -1)} ${unit}`, amount)),
      )
    : amount;
}

/** A box's 24" and a target's 10ft are heights, and a sled's 50' is a distance. */
function checkLengths(amounts, exercise) {
  const timed = isSteady(exercise) || exercise.measure === 'time';
  for (const amount of amounts.filter(({ tags }) => !tags.has('rest'))) {
    if (amount.prime && !timed)
      refuse(`Is ${quote(amount)} a time or a length? Write min, s or ft`);
    if (amount.distanceM < HIGHEST_TARGET_M && exercise.measure === 'reps') {
      refuse(`Is ${quote(amount)} a height? Add the exercise without it, then put it in the note`);
    }
  }
}

/** Lunges with a dumbbell are not the station, and squats with a sandbag are not back squats. */
function checkKit(tokens, { name, equipment }) {
  const other = tokens.find((token) => token.equipment && !equipment.includes(token.equipment));
  if (other && equipment.some((kit) => LOADS.includes(kit))) {
    refuse(`${name} uses other kit than ${quote(other)}. Name the exercise that you mean`);
  }
}

function checkAgreement(values, { amounts, repeats }) {
  if (effortDisagrees(values)) refuse('That distance, time and pace don’t agree. Give two of them');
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
  const printed = listed.some(({ lead }) => lead === 'dot');
  // Burpees that cover ground are the station, except in the app's own lines, where names are exact.
  const travels =
    exerciseId === 'burpee' &&
    listed.some(({ distanceM, lead }) => distanceM >= 10 && lead !== 'in') &&
    !printed;
  const exercise = library.get(travels ? 'burpeeBroadJump' : exerciseId);
  if (exercise.archived) refuse(`${exercise.name} is archived. Restore it in Library to use it`);

  const amounts = listed.map((amount) => settleLetter(amount, { exercise, amounts: listed }));
  if (!printed) checkLengths(amounts, exercise);
  checkKit(tokens, exercise);
  const rounds = group?.rounds ?? 1;
  const impliedM = tokens.find((token) => token.impliedM)?.impliedM;
  const values = readValues(amounts, { exercise, units, rounds, impliedM });
  checkAgreement(values, { amounts, repeats: (values.sets ?? 1) * rounds });
  return newItem(exercise, { ...values, easy });
}

/** The same reading of amounts, for tokens that hold nothing else and whose exercise is known. */
export function readAmounts(tokens, { exercise, units }) {
  const listed = listAmounts(tokens);
  const amounts = listed.map((amount) => settleLetter(amount, { exercise, amounts: listed }));
  const values = readValues(amounts, { exercise, units, rounds: 1 });
  checkAgreement(values, { amounts, repeats: values.sets ?? 1 });
  return values;
}
