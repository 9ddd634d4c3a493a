// Turns an intent, such as { type: 'ease', from, to }, into changes to the plan. Suggestions, Plan
// check's fixes and the coach's cards all come through here, so they protect the same sessions.
import compact from 'lodash/compact.js';
import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import * as v from 'valibot';
import { toDate } from '../../utils/days.js';
import { weakMemo } from '../../utils/weakMemo.js';
import { isOwn } from '../generation/outlining.js';
import { isWritten, sessionChanges } from '../generation/sessions.js';
import * as change from '../records/changes.js';
import { PlannedSession } from '../records/schemas.js';
import { updateFigures } from './revisions/figures.js';
import { fix, withoutNewJumps } from './revisions/fixes.js';
import { ease, pickUp, stepUp } from './revisions/load.js';
import { add, move, rewrite, shorten, skip, swap } from './revisions/oneSession.js';
import { refit } from './revisions/refit.js';
import { avoid, away, rest } from './revisions/timeOff.js';
import { sessionsAfter, whyKept } from './training.js';

// Each takes the intent and the training with its `mayChange(session)`. It gives the sessions
// `revised` and `removed` and any other `changes`, or else a `problem`.
const REVISIONS = {
  ...{ updateFigures, ease, pickUp, stepUp, rest, avoid, away, refit, fix },
  ...{ move, swap, skip, add, shorten, rewrite },
};

const LEAVES_A_DIP = ['pickUp', 'rest', 'away', 'avoid', 'refit'];
const KEPT_BECAUSE = { logged: 'is already logged', started: 'is under way', race: 'is a race' };

export const namedIn = ({ sessionId, otherSessionId }) => compact([sessionId, otherSessionId]);

function obstacleTo(id, training) {
  const session = training.plannedSessions.get(id);
  if (!session) return 'That session was deleted.';
  // A missed session may be named, so its day is left out of it.
  const reason = KEPT_BECAUSE[whyKept({ ...session, date: training.today }, training)];
  return reason && `“${session.title}” ${reason}.`;
}

const contentOf = weakMemo((session) => v.parse(PlannedSession, session));

function editsOf({ revised = [], removed = [] }, { plannedSessions }) {
  let gone = removed;
  const edits = revised.flatMap((session) => {
    const before = plannedSessions.get(session.id);
    if (isEqual(before, session)) return [];
    const after = contentOf(session);
    if (before) return isEqual(contentOf(before), after) ? [] : { before, after };
    const replaced = gone.find(({ date }) => date === after.date) ?? null;
    gone = gone.filter((one) => one !== replaced);
    return { before: replaced, after };
  });
  return sortBy(
    [...edits, ...gone.map((before) => ({ before, after: null }))],
    ({ before, after }) => (after ?? before).date,
  );
}

function changesFor({ before, after }, intent, { library, today }) {
  const drop = before && isWritten(before) && !before.edited ? change.discard : change.remove;
  const dropped = before && before.id !== after?.id ? [drop('plannedSessions', before)] : [];
  if (!after) return dropped;
  // Only work that the coach wrote can name an exercise that the library lacks.
  if (intent.workout) return sessionChanges(after, { library, now: toDate(today).getTime() });
  return [...dropped, change.put('plannedSessions', after)];
}

/** `spared` gathers the sessions that were left alone only for being the athlete's own. */
function withMayChange(training, { intent, includesOwn }) {
  const spared = [];
  function mayChange(session) {
    if (whyKept(session, training)) return false;
    if (includesOwn || !session.edited || namedIn(intent).includes(session.id)) return true;
    spared.push(session);
    return false;
  }
  return { ...training, mayChange, spared };
}

function expand(intent, training) {
  const obstacle = namedIn(intent)
    .map((id) => obstacleTo(id, training))
    .find(Boolean);
  const outcome = obstacle ? { problem: obstacle } : REVISIONS[intent.type](intent, training);
  const { removed, changes = [], problem = null } = outcome;
  const sessions = sessionsAfter(training.sessions, outcome);
  return { edits: editsOf(outcome, training), sessions, removed, changes, problem };
}

function revisionOf(intent, training, includesOwn) {
  const scope = withMayChange(training, { intent, includesOwn });
  const { removed, ...first } = expand(intent, scope);
  const sessions = LEAVES_A_DIP.includes(intent.type)
    ? withoutNewJumps(first, scope)
    : first.sessions;
  const edits = editsOf({ revised: sessions, removed }, training);
  const saves = edits.flatMap((edit) => changesFor(edit, intent, training));
  const changes = [...first.changes, ...saves];
  return { revision: { ...first, edits, sessions, changes }, sparesOwn: scope.spared.length > 0 };
}

// A preview asks for a revision, and then how it differs from the one that includes own sessions.
const revisions = weakMemo((training) =>
  weakMemo((intent) => memoize((includesOwn) => revisionOf(intent, training, includesOwn))),
);

/**
 * Gives the `edits` as { before, after }, every one of the `sessions` afterwards, the `changes` to
 * commit, and any `problem`. Logged and started sessions and races always stay. Past ones and those
 * edited by hand stay unless the intent names them, or for the latter `includesOwn` is set.
 */
export const revisePlan = (intent, training, { includesOwn = false } = {}) =>
  revisions(training)(intent)(includesOwn).revision;

/** Whether an intent has anything to change, even if only among the athlete's own sessions. */
export const wouldChange = (intent, training) =>
  expand(intent, withMayChange(training, { intent, includesOwn: true })).edits.length > 0;

/** The athlete's own sessions that this intent changes only if they say so. */
export function ownAtStake(intent, training) {
  if (!revisions(training)(intent)(false).sparesOwn) return [];
  const [spared, all] = [false, true].map((includesOwn) =>
    revisePlan(intent, training, { includesOwn }).edits.flatMap(({ before }) => before ?? []),
  );
  return all.filter((session) => isOwn(session) && !spared.includes(session));
}
