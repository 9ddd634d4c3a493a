// How far a block's generation has come.
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { countOf } from '../../utils/words.js';
import { weekNumberOf } from '../calendar/weeks.js';
import { emptyOpenings, writtenSessions } from './openings.js';
import { sessionIdOf, slotKey } from './sessions.js';

/** Groups slots or sessions in date order into the block's weeks, each in the phase of its middle. */
export const inWeeks = (block, entries) =>
  Object.entries(groupBy(entries, ({ date }) => weekNumberOf(block, date))).map(
    ([number, members]) => ({
      number: Number(number),
      phase: members[Math.floor(members.length / 2)].phase,
      minutes: sumBy(members, 'minutes'),
      entries: members,
    }),
  );

/** Every entry is a written `session`, or a `slot` that is still empty and may have been `skipped`. */
export function progressOf(plan, skippedKeys = []) {
  const entryOf = ({ date, phase, minutes }, rest) => ({ date, phase, minutes, ...rest });
  const { id: blockId, generation } = plan.block;
  const idOf = (slot) => sessionIdOf({ blockId, round: generation.round, date: slotKey(slot) });
  const written = writtenSessions(plan).map((session) =>
    entryOf(session, { id: session.id, session }),
  );
  const empty = emptyOpenings(plan).map(({ slot, skipped }) =>
    entryOf(slot, {
      id: idOf(slot),
      slot,
      skipped: skipped || skippedKeys.includes(slotKey(slot)),
    }),
  );
  const writtenIds = new Set(written.map(({ id }) => id));
  return {
    entries: sortBy([...written, ...empty], 'date'),
    written: written.length,
    empty: empty.length,
    skipped: empty.filter(({ skipped }) => skipped).length,
    newestId: generation.openings
      .map(({ slot }) => idOf(slot))
      .findLast((id) => writtenIds.has(id)),
    nextSlot: empty.find(({ skipped }) => !skipped)?.slot ?? null,
  };
}

/** "7 of 58 sessions". */
export const describeProgress = ({ written, entries }) =>
  `${written} of ${countOf(entries.length, 'session')}`;
