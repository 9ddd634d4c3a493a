// Shares a block's slots out among model calls. A model writes one word after another, so a block
// takes as long as its longest call, while every further call pays for the prompt again.
import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { weekNumberOf } from '../../../src/domain/calendar/weeks.js';

const SESSIONS_PER_CALL = 3;
// A title, notes, a warm-up and a cool-down.
const LEAST_LINES = 4;

/** Each week as [its number, its slots]. */
export const weeksOf = ({ options, slots }) =>
  Object.entries(groupBy(slots, ({ date }) => weekNumberOf(options, date)));

/** About how many lines a slot's session takes. A simulation has a run before each station. */
const linesFor = ({ stations, lifts, purpose }) =>
  LEAST_LINES + lifts.length + stations.length * (purpose === 'simulation' ? 2 : 1);

/** Days that follow one another, in `count` parts that take about as long to write. */
function splitEvenly(slots, count) {
  const linesEach = sumBy(slots, linesFor) / count;
  const middleOf = (slot) =>
    sumBy(slots.slice(0, slots.indexOf(slot)), linesFor) + linesFor(slot) / 2;
  return Object.values(groupBy(slots, (slot) => Math.floor(middleOf(slot) / linesEach)));
}

/** [{ week, slots }] in date order. The athlete is watching the first week, so it goes day by day. */
export const batchesOf = (request) =>
  weeksOf(request).flatMap(([week, days], index) => {
    const parts =
      index === 0
        ? days.map((day) => [day])
        : splitEvenly(days, Math.ceil(days.length / SESSIONS_PER_CALL));
    return parts.map((slots) => ({ week, slots }));
  });
