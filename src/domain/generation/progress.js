// How far a block's generation has come.
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { countOf } from '../../utils/words.js';
import { commonPhase, weekNumberOf } from '../calendar/weeks.js';
import { emptyOpenings, writtenSessions } from './openings.js';
import { openingKey, sessionIdOf } from './sessions.js';

/** Groups days in date order into the block's weeks, each in the phase that its block will show. */
export const inWeeks = (block, days) =>
  Object.entries(groupBy(days, ({ date }) => weekNumberOf(block, date))).map(
    ([number, members]) => ({
      number: Number(number),
      phase: commonPhase(members),
      minutes: sumBy(members, 'minutes'),
      days: members,
    }),
  );

/** An outline's slots by the keys of their openings, which a shift does not change. */
const slotsByKey = ({ generation, slots }) =>
  new Map(generation.openings.map((opening, at) => [openingKey(opening), slots[at]]));

/** Each of `days` has a written `session`, or the `key` of an opening that may have been `skipped`. */
export function progressOf(plan, skippedKeys = []) {
  const { id: blockId, generation } = plan.block;
  const written = writtenSessions(plan).map((session) => {
    const { id, date, phase, minutes } = session;
    return { id, date, phase, minutes, session };
  });
  const open = emptyOpenings(plan);
  const empty = open.map((opening) => {
    const key = openingKey(opening);
    const id = sessionIdOf({ blockId, round: generation.round, date: key });
    return { id, date: opening.date, key, skipped: opening.skipped || skippedKeys.includes(key) };
  });
  const awaited = empty.filter(({ skipped }) => !skipped);
  return {
    days: sortBy([...written, ...empty], 'date'),
    written: written.length,
    empty: empty.length,
    skipped: empty.length - awaited.length,
    nextDay: awaited[0]?.date ?? null,
    replans: open.some(({ replaces }) => replaces.length > 0),
  };
}

/** The same days, each empty one with the `slot` that this outline gives it. */
export function withSlots(days, outline) {
  const slots = slotsByKey(outline);
  return days.flatMap((day) => {
    if (day.session) return day;
    const slot = slots.get(day.key);
    return slot ? { ...day, slot, phase: slot.phase, minutes: slot.minutes } : [];
  });
}

/** "7 of 58 sessions". */
export const describeProgress = ({ written, days }) =>
  `${written} of ${countOf(days.length, 'session')}`;

/** For a replan that saved nothing. */
export const describeUnchanged = ({ error, skipped }) =>
  `${error || skipped.length > 0 ? 'Couldn’t replan' : 'Stopped'}; your plan is unchanged`;
