// The athlete's standard week: which of its seven days are trained, and the job of each.
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import without from 'lodash/without.js';
import { weekdayOf } from '../../../utils/days.js';

const WEEKEND = [6, 7];
// A week of n sessions has the first n roles. Where the first four go is searched for.
const KEY_ROLES = ['compromised', 'strength', 'quality', 'long'];

const daysUntil = (from, to) => (to - from + 7) % 7;

function subsetsOf(values, size) {
  if (size === 0) return [[]];
  return values.flatMap((value, index) =>
    subsetsOf(values.slice(index + 1), size - 1).map((rest) => [value, ...rest]),
  );
}

function ordersOf(values, size) {
  if (size === 0) return [[]];
  return values.flatMap((value) =>
    ordersOf(without(values, value), size - 1).map((rest) => [value, ...rest]),
  );
}

const bunching = (offsets) =>
  sumBy(range(offsets.length), (index) => daysUntil(offsets.at(index - 1), offsets[index]) ** 2);

// A role that a short week lacks is undefined here, and is on the eve of nothing.
function awkwardness([compromised, strength, quality, long], isWeekend) {
  const eveOf = (first, second) => daysUntil(first, second) === 1;
  const hardGap = Math.min(daysUntil(compromised, quality), daysUntil(quality, compromised));
  return (
    100 * (hardGap === 1) +
    30 * eveOf(strength, compromised) +
    20 * eveOf(strength, quality) +
    6 * (eveOf(long, compromised) || eveOf(long, quality)) +
    4 * (hardGap === 2) +
    3 * eveOf(strength, long) +
    3 * eveOf(compromised, strength) +
    3 * !isWeekend(long ?? compromised) +
    eveOf(compromised, long)
  );
}

function offsetsOf(weekdays, startDate) {
  const startWeekday = weekdayOf(startDate);
  return range(7).filter((offset) => weekdays.includes(((startWeekday - 1 + offset) % 7) + 1));
}

/** The days of a block week, from 0 to 6, on which the athlete can train. */
export const openOffsets = ({ startDate, trainingDays }) =>
  trainingDays?.length ? offsetsOf(trainingDays, startDate) : range(7);

/** A Map from the trained days of a block week to their roles. */
export function weekPattern(options) {
  const { startDate, sessionsPerWeek } = options;
  const weekend = offsetsOf(WEEKEND, startDate);
  const isWeekend = (offset) => weekend.includes(offset);
  const open = openOffsets(options);
  // The first of equally even choices wins, and that one begins on the earliest open day.
  const offsets = minBy(subsetsOf(open, Math.min(sessionsPerWeek, open.length)), bunching);
  const keyOffsets = minBy(ordersOf(offsets, Math.min(offsets.length, KEY_ROLES.length)), (order) =>
    awkwardness(order, isWeekend),
  );

  const roles = new Map(keyOffsets.map((offset, index) => [offset, KEY_ROLES[index]]));
  const [compromised, , quality] = keyOffsets;
  const daysToHard = (offset) =>
    Math.min(daysUntil(offset, compromised) - 0.5, daysUntil(offset, quality));
  // The lighter the session, the nearer it sits to the next hard one.
  without(offsets, ...keyOffsets)
    .sort((a, b) => daysToHard(b) - daysToHard(a))
    .forEach((offset, index) => roles.set(offset, ['stations', 'easy', 'recovery'][index]));
  return roles;
}
