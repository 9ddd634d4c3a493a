// Putting sessions on days.
import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import { commonPhase, coversDay, daysOfWeek, weekNumberOf } from '../calendar/weeks.js';

export const inDateOrder = (sessions) => sortBy(sessions, 'date', 'order', 'id');

/** The block that a new session on this day joins: of those that cover it, the last to start. */
export const blockOn = (day, blocks) =>
  maxBy(
    [...blocks.values()].filter((block) => coversDay(block, day)),
    'startDate',
  );

/** Each run of a block's sessions in one phase, as { blockId, phase, from, to }, earliest first. */
export function phaseSpans(sessions) {
  const spans = [];
  for (const { blockId, phase, date } of inDateOrder(sessions.filter((each) => each.phase))) {
    const last = spans.findLast((span) => span.blockId === blockId);
    if (last?.phase === phase) last.to = date;
    else spans.push({ blockId, phase, from: date, to: date });
  }
  return spans;
}

/**
 * Bulk changes leave alone what is logged or begun, and a race or weekly class, whose date is not
 * ours to choose.
 */
export const keepsItsDay = ({ id, purpose, fixed }, { loggedIds, startedIds }) =>
  Boolean(loggedIds.has(id) || startedIds?.has(id) || fixed || purpose === 'race');

/** The session on `date`, after whichever of the `sessions` that day already holds. */
function placeOn(session, { date, sessions }) {
  const sameDay = sessions.filter((other) => other.date === date);
  if (sameDay.some((other) => other.id === session.id)) return { ...session, date };
  return { ...session, date, order: Math.max(-1, ...sameDay.map((other) => other.order)) + 1 };
}

/** A new session of the block. Unless it names a phase, it joins its week's. */
export function addSession(session, { block, date, sessions }) {
  const days = daysOfWeek(block, weekNumberOf(block, date));
  const phase = session.phase ?? commonPhase(sessions.filter((other) => days.includes(other.date)));
  return placeOn({ ...session, blockId: block.id, phase }, { date, sessions });
}

/** Giving a skipped session a new day means that it is on again. */
export const onDay = (session, place) => placeOn({ ...session, skipped: false }, place);

export const copySession = (session, { id, ...place }) => onDay({ ...session, id }, place);

/**
 * The day to offer for a new session in a week: the next free one from today or, while the athlete
 * is working through the week, from the day they last added to.
 */
export function suggestDay({ days, sessions }, { today, raceDate, lastAddedDay }) {
  const taken = new Set([raceDate, ...sessions.map((session) => session.date)]);
  const fromDate = days.includes(lastAddedDay) ? lastAddedDay : today;
  return sortBy(days, [(day) => day < fromDate, (day) => taken.has(day)])[0];
}
