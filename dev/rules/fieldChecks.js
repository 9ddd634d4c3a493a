// Says in the language of Firestore's rules what a valibot schema asks of a field.
import * as v from 'valibot';
import { day, id, moment } from '../../src/domain/records/fields.js';

const NAMED = new Map([
  [id, 'isId'],
  [day, 'isDay'],
  [moment, 'isMoment'],
]);
const SCALARS = ['string', 'custom', 'boolean', 'picklist', 'literal'];

export const literal = (value) => JSON.stringify(value).replaceAll('"', "'").replaceAll(',', ', ');

const bare = (schema) => (schema.wrapped ? bare(schema.wrapped) : schema);
const stepOf = (schema, type) =>
  schema.pipe?.map((step) => (step.type === type ? step : stepOf(step, type))).find(Boolean);
const limitOf = (schema, type) => stepOf(schema, type).requirement;

const CHECKS = {
  boolean: (value) => `${value} is bool`,
  literal: (value, schema) => `${value} == ${literal(schema.literal)}`,
  picklist: (value, { options }) => `${value} in ${literal(options)}`,
  array: (value, schema) => `listUpTo(${value}, ${limitOf(schema, 'max_length')})`,
  string(value, schema) {
    const check = stepOf(schema, 'non_empty') ? 'nameUpTo' : 'textUpTo';
    return `${check}(${value}, ${limitOf(schema, 'max_length')})`;
  },
  custom: (value, { range: { min, max, isWhole } }) =>
    `${isWhole ? 'whole' : 'amount'}(${value}, ${min}, ${max})`,
  // Anything deeper than one flat object would use up the expressions that a request may evaluate.
  object(value, { entries }) {
    const isFlat = Object.values(entries).every((field) => SCALARS.includes(bare(field).type));
    if (!isFlat) return `${value} is map`;
    const keys = `${value}.keys().hasOnly(${literal(Object.keys(entries))})`;
    return `(${[keys, ...fieldChecks(value, entries)].join('\n  && ')})`;
  },
};

function checkOf(value, schema) {
  if (NAMED.has(schema)) return `${NAMED.get(schema)}(${value})`;
  return CHECKS[schema.type]?.(value, schema) ?? `${value} is map`;
}

/** One condition for each field of `owner`. One with a default may be missing, as in an earlier format. */
export function fieldChecks(owner, fields) {
  return Object.entries(fields).map(([name, schema]) => {
    const value = `${owner}.${name}`;
    const check = checkOf(value, bare(schema));
    if (v.is(schema, null) && schema.wrapped)
      return `(${owner}.get('${name}', null) == null || ${check})`;
    return schema.wrapped ? `(!('${name}' in ${owner}) || ${check})` : check;
  });
}
