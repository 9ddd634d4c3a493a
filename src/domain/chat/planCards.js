// A card that changes the plan. It holds an intent, which the phone expands as it does a suggestion's.
import pick from 'lodash/pick.js';
import unionBy from 'lodash/unionBy.js';
import { namedIn, revisePlan } from '../suggestions/revise.js';

const STALE = 'Your plan has changed since this card was made.';

/** The version of each session that an intent names, or whose day it covers. */
export const versionsFor = (intent, sessions) =>
  sessions
    .filter(
      ({ id, date }) => namedIn(intent).includes(id) || (date >= intent.from && date <= intent.to),
    )
    .map((session) => pick(session, 'id', 'writeId'));

/** The coach reads only two weeks ahead, so the phone adds the later sessions of a trip. */
export const withAllSeen = (action, { sessions }) => ({
  ...action,
  seen: unionBy(action.seen, versionsFor(action.intent, sessions), 'id'),
});

const isStale = ({ intent, seen }, { sessions, plannedSessions }) =>
  seen.some(({ id, writeId }) => plannedSessions.get(id)?.writeId !== writeId) ||
  versionsFor(intent, sessions).length > seen.length;

/** What Confirm would do now, as `revisePlan` gives it. */
export const readPlanCard = (action, training, choices) =>
  isStale(action, training)
    ? { problem: STALE, edits: [], changes: [] }
    : revisePlan(action.intent, training, choices);

export function planCardChanges(action, { training, choices, caughtUp }) {
  const { problem, changes } = readPlanCard(action, training, choices);
  if (problem === STALE && !caughtUp) {
    throw new Error('This phone could not check your plan. Connect and try again.');
  }
  return { changes, problem: problem ?? (changes.length === 0 && 'Nothing is left to change.') };
}
