// What Confirm and Cancel write.
import isEqual from 'lodash/isEqual.js';
import uniqBy from 'lodash/uniqBy.js';
import * as v from 'valibot';
import { exerciseFromAi } from '../library/library.js';
import { checkLog } from '../logs/logs.js';
import { addOnce, put, remove } from '../records/changes.js';
import { LoggedSession } from '../records/schemas.js';
import { doneFor } from './messages.js';
import { asChosen, isLoggedElsewhere } from './linking.js';
import { planCardChanges } from './planCards.js';

export const logIdOf = ({ before, after }) => (before ?? after)?.id ?? null;

// Saving refreshes each item's copy of its exercise's name, which changes nothing that was logged.
function whatWasLogged(log) {
  if (!log) return null;
  const content = v.parse(LoggedSession, log);
  return { ...content, items: content.items.map((item) => ({ ...item, exerciseName: '' })) };
}

/**
 * How an action stands against its log as that is now: 'ready', 'stale', or 'written' when the app
 * was closed between saving the log and settling the card.
 */
export function actionStanding({ before, after }, log) {
  if (isEqual(whatWasLogged(log), whatWasLogged(before))) return 'ready';
  return log && (!before || isEqual(whatWasLogged(log), whatWasLogged(after)))
    ? 'written'
    : 'stale';
}

function unknownItems({ before, after }, library) {
  const logged = new Set(before?.items.map((item) => item.exerciseId));
  const isUnknown = ({ exerciseId }) => !library.has(exerciseId) && !logged.has(exerciseId);
  return uniqBy(after?.items.filter(isUnknown), 'exerciseId');
}

/** The exercises that the model named and Confirm would add to the library. */
export const newExerciseNames = (action, library) =>
  unknownItems(action, library).map((item) => item.exerciseName);

function logChanges(action, { logs, library, division, today, now, caughtUp }) {
  const log = logs.get(logIdOf(action));
  const standing = actionStanding(action, log);
  if (standing === 'written') return { changes: [] };
  if (standing === 'stale') {
    if (!caughtUp) throw new Error('This phone could not check that log. Connect and try again.');
    return { problem: `This log ${log ? 'has changed' : 'was deleted'} since the card was made.` };
  }
  if (!action.after) return { changes: [remove('loggedSessions', log)] };
  if (isLoggedElsewhere(action, logs)) return { problem: 'Already logged.' };

  const changes = [];
  for (const { exerciseId, exerciseName } of unknownItems(action, library)) {
    const exercise = exerciseFromAi(exerciseName, { now });
    if (exercise.id !== exerciseId) return { problem: `${exerciseName} has left your library.` };
    changes.push(put('exercises', exercise));
  }
  const { value, errors } = checkLog(action.after, {
    today,
    library,
    division,
    before: action.before,
  });
  if (errors) return { problem: `${Object.values(errors)[0]}.` };
  // Another phone may have confirmed the same card, and edited its log since.
  const write = action.before ? put : addOnce;
  return { changes: [...changes, write('loggedSessions', value)] };
}

/**
 * The changes for Confirm on a pending card, given { logs (a Map), library, division, today, now },
 * the `training`, the athlete's `choices` on the card, and whether this phone has `caughtUp` with the
 * server. The card comes last, so it never says "confirmed" of something that was not saved.
 */
export function confirmChanges(card, facts) {
  const action = asChosen(card.proposedAction, facts.choices);
  const { changes, problem } = (action.intent ? planCardChanges : logChanges)(action, facts);
  if (problem) {
    const proposedAction = { ...action, problem };
    return [put('chatMessages', { ...card, proposedAction, actionState: 'failed' })];
  }
  return [
    ...changes,
    put('chatMessages', { ...card, proposedAction: action, actionState: 'confirmed' }),
    put('chatMessages', doneFor(card)),
  ];
}

/** The changes for Cancel, which is too late once an interrupted Confirm has written the log. */
export function cancelChanges(card, facts) {
  const action = card.proposedAction;
  const log = facts.logs.get(logIdOf(action));
  const tooLate = action.after ? actionStanding(action, log) === 'written' : !log && facts.caughtUp;
  if (tooLate && !action.intent) return confirmChanges(card, facts);
  return [put('chatMessages', { ...card, actionState: 'cancelled' })];
}
