// The field schemas that records, forms and requests are built from. Messages are shown to athletes.
import mapValues from 'lodash/mapValues.js';
import * as v from 'valibot';
import { isDay } from '../../utils/days.js';
import { formatNumber } from '../../utils/numbers.js';
import { LIMITS } from './limits.js';

export const tooLongFor = (max) => `Keep this to ${formatNumber(max)} characters`;

const atMost = (max) => v.maxLength(max, tooLongFor(max));

/** Safe in a Firestore path and in a device key. */
export const id = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w-]*$/), v.maxLength(LIMITS.id));
export const day = v.pipe(v.string('Choose a date'), v.check(isDay, 'Choose a date'));
/** Milliseconds since 1970. */
export const moment = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const flag = v.optional(v.boolean(), false);

export const orNull = (schema) => v.nullish(schema, null);
export const oneOf = (choices, message) => v.picklist(Object.keys(choices), message);
export const text = (max) => v.optional(v.pipe(v.string(), atMost(max)), '');
export const name = (max, message) =>
  v.pipe(v.string(message), v.trim(), v.nonEmpty(message), atMost(max));

export function amount(min, max) {
  const message = `Enter ${formatNumber(min)} to ${formatNumber(max)}`;
  return v.pipe(v.number(message), v.minValue(min, message), v.maxValue(max, message));
}

export const whole = (min, max) => v.pipe(amount(min, max), v.integer('Enter a whole number'));
export const seconds = whole(1, LIMITS.durationSec);

/** An object whose `rare` fields are stored only when they say something, which keeps it small. */
export function withRare(usual, rare) {
  return v.pipe(
    v.object({ ...usual, ...mapValues(rare, (field) => v.nullish(field)) }),
    v.transform((parsed) => {
      for (const key in parsed)
        if (key in rare && (parsed[key] ?? false) === false) delete parsed[key];
      return parsed;
    }),
  );
}

/** Gives { value }, or { errors } with the first message for each field, keyed by its dotted path. */
export function checkForm(schema, input) {
  const { success, output, issues } = v.safeParse(schema, input);
  if (success) return { value: output };
  const errors = {};
  for (const issue of issues) errors[v.getDotPath(issue) ?? 'form'] ??= issue.message;
  return { errors };
}
