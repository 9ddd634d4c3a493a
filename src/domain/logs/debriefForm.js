// A debrief while it is being edited. The scales start unset, and sleep is the text typed.
import { formatHours, readDuration } from '../../utils/durations.js';
import { readNumber, roundTo } from '../../utils/numbers.js';
import { checkForm } from '../records/fields.js';
import { Debrief } from '../records/workSchemas.js';

const showHours = (hours) => formatHours(hours).replace(' h ', ':').replace(' h', '');

export const debriefFormFrom = (debrief) => ({
  note: debrief?.note ?? '',
  rpe: debrief?.rpe ?? null,
  energy: debrief?.energy ?? null,
  sleepHours: Number.isFinite(debrief?.sleepHours) ? showHours(debrief.sleepHours) : '',
});

// A number pad has no colon, so two digits that can be minutes are. Only a quarter is a decimal.
const CLOCK = /^(\d\d?)(?::|[.,](?!25)|)([0-5]\d)$/;

/** "7,5", "7.30", "730", "7:30" and "7h30" are all seven and a half hours. */
export function readHours(typed) {
  const text = typed.trim().replace(CLOCK, '$1h$2');
  const plain = readNumber(text);
  if (!plain.error) return plain;
  const { value } = readDuration(text);
  return value ? { value: roundTo(value / 3600, 2) } : { error: 'Enter hours, like 7.5 or 7:30' };
}

/** { value } or { errors } by field. */
export function readDebriefForm(form) {
  const sleep = readHours(form.sleepHours);
  const checked = checkForm(Debrief, { ...form, note: form.note.trim(), sleepHours: sleep.value });
  return sleep.error ? { errors: { ...checked.errors, sleepHours: sleep.error } } : checked;
}
