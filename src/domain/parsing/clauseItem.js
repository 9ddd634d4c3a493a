// Reads a clause's amounts as one item's figures.
import { effortDisagrees } from '../items/items.js';
import { fieldsOf } from '../library/library.js';
import { listAmounts } from './amounts.js';
import { choice, quote, refuse } from './refusal.js';
import { isSteady } from './speeds.js';
import { readValues } from './values.js';

/** "20m" is metres or minutes, and a lifter's "100k" is not kilometres. */
export function settleLetter(amount, { exercise, amounts }) {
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

export function checkAgreement(values, { amounts, repeats }) {
  if (effortDisagrees(values)) refuse('That distance, time and pace don’t agree. Give two of them');
  for (const amount of amounts.filter(({ type }) => type !== 'load')) {
    if (repeats > 1 && amount.tags.has('total'))
      refuse(`Give one set’s work, not the total of ${quote(amount)}`);
    if (repeats === 1 && amount.tags.has('each'))
      refuse(`${quote(amount)} each needs a number of sets`);
  }
}

/** For tokens that hold nothing but amounts and whose exercise is known. */
export function readAmounts(tokens, { exercise, units }) {
  const listed = listAmounts(tokens);
  const amounts = listed.map((amount) => settleLetter(amount, { exercise, amounts: listed }));
  const values = readValues(amounts, { exercise, units, rounds: 1 });
  checkAgreement(values, { amounts, repeats: values.sets ?? 1 });
  return values;
}
