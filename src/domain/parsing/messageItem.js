// Reads one clause of a chat message as one item.
import partition from 'lodash/partition.js';
import { newItem } from '../items/items.js';
import { isAmount, listAmounts } from './amounts.js';
import { checkAgreement, settleLetter } from './clauseItem.js';
import { quote, refuse } from './refusal.js';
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
