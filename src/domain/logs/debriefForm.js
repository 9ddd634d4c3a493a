// A debrief while it is being edited. The scales start unset, and sleep is the text typed.
import { readDuration } from '../../utils/durations.js';
import { readNumber, roundTo } from '../../utils/numbers.js';
import { checkForm } from '../records/fields.js';
import { Debrief } from '../records/workSchemas.js';

export const debriefFormFrom = (debrief) => ({
  note: debrief?.note ?? '',
  rpe: debrief?.rpe ?? null,
  energy: debrief?.energy ?? null,
  sleepHours: String(debrief?.sleepHours ?? ''),
});

/** "7,5", "7.5", "7:30" and "7h30" are all seven and a half hours. */
function readHours(text) {
  const plain = readNumber(text);
  if (!plain.error) return plain;
  const { value } = readDuration(text.trim().replace(/^(\d+):(\d\d)$/, '$1h$2'));
  return value ? { value: roundTo(value / 3600, 2) } : { error: 'Enter hours, like 7.5' };
}

/** { value } or { errors } by field. */
export function readDebriefForm(form) {
  const sleep = readHours(form.sleepHours);
  const checked = checkForm(Debrief, { ...form, note: form.note.trim(), sleepHours: sleep.value });
  return sleep.error ? { errors: { ...checked.errors, sleepHours: sleep.error } } : checked;
}
