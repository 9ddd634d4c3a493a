// Joins two edits of one record, field by field.
import isEqual from 'lodash/isEqual.js';
import isPlainObject from 'lodash/isPlainObject.js';
import pick from 'lodash/pick.js';

/** Fields that make sense only with each other. */
const TOGETHER = [
  ['items', 'groups'],
  ['startDate', 'endDate'],
];

const partOf = ({ bases, mine, theirs }, take) => ({
  bases: bases.map(take),
  mine: take(mine),
  theirs: take(theirs),
});

/**
 * `sides` is { bases, mine, theirs }, where `bases` are the versions that mine was made from, and
 * empty when they are unknown. Where both changed one thing, the side named `winner` stands.
 */
export function merge(sides, winner) {
  const { bases, mine, theirs } = sides;
  if (bases.length === 0) return sides[winner];
  if (bases.every((base) => isEqual(base, mine))) return theirs;
  if (bases.some((base) => isEqual(base, theirs))) return mine;
  if (![...bases, mine, theirs].every(isPlainObject)) return sides[winner];

  const fields = Object.keys({ ...theirs, ...mine }).flatMap((field) => {
    const values = partOf(sides, (side) => side[field]);
    const value = merge(values, winner);
    return value === undefined ? [] : [[field, value]];
  });
  const joined = TOGETHER.map((names) => mergeAsOne(sides, { names, winner }));
  return Object.assign(Object.fromEntries(fields), ...joined);
}

/** The named fields, all from the same side. */
export function mergeAsOne(sides, { names, winner }) {
  const wrapped = partOf(sides, (side) => [pick(side, names)]);
  return merge(wrapped, winner)[0];
}
