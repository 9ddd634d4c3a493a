// The field schemas that records, forms and requests are built from. Messages are shown to athletes.
import mapValues from 'lodash/mapValues.js';
import * as v from 'valibot';
import { isDay } from '../../utils/days.js';
import { formatNumber } from '../../utils/numbers.js';
import { LIMITS } from './limits.js';

export const tooLongFor = (max) => `Keep this to ${formatNumber(max)} characters`;

const atMost = (max) => v.maxLength(max, tooLongFor(max));

// Start-up checks tens of thousands of ids and numbers, so each is one step and not a pipe of them.
const textThat = (holds, message) =>
  v.custom((value) => typeof value === 'string' && holds(value), message);

const ID = new RegExp(`^[A-Za-z0-9][\\w-]{0,${LIMITS.id - 1}}$`);

/** Safe in a Firestore path and in a device key. */
export const id = textThat((value) => ID.test(value));
export const day = textThat(isDay, 'Choose a date');
/** Milliseconds since 1970. */
export const moment = v.custom((ms) => Number.isSafeInteger(ms) && ms >= 0);
export const flag = v.optional(v.boolean(), false);

export const orNull = (schema) => v.nullish(schema, null);
export const oneOf = (choices, message) => v.picklist(Object.keys(choices), message);
export const text = (max) => v.optional(v.pipe(v.string(), atMost(max)), '');
export const name = (max, message) =>
  v.pipe(v.string(message), v.trim(), v.nonEmpty(message), atMost(max));

/** The security rules are written from its `range`. */
export function amount(min, max, { isWhole = false } = {}) {
  const fits = (value) => typeof value === 'number' && value >= min && value <= max;
  const schema = v.custom(
    isWhole ? (value) => fits(value) && Number.isInteger(value) : fits,
    ({ input }) =>
      fits(input) ? 'Enter a whole number' : `Enter ${formatNumber(min)} to ${formatNumber(max)}`,
  );
  return { ...schema, range: { min, max, isWhole } };
}

export const whole = (min, max) => amount(min, max, { isWhole: true });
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
