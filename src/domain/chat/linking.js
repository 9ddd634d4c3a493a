// Ties a card's new log to the planned session that it answers.
import groupBy from 'lodash/groupBy.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { addDays } from '../../utils/days.js';
import { within } from '../../utils/numbers.js';
import { mainWork } from '../items/describe.js';
import { setsOf } from '../items/sets.js';
import { nameKey } from '../library/names.js';
import { workAsPlanned } from '../logs/asPlanned.js';
import { setRunMetres, setSeconds } from '../plan/volume.js';
import { subjectOf } from '../suggestions/revisions/figures.js';
import { plannedBetween } from '../suggestions/training.js';

const LEAST_COVERED = 0.6;
const ALIKE = { least: 0.6, most: 1.5 };

function mainSetsOf({ items, groups }, { library }) {
  const sets = setsOf({ items: mainWork(items, library), groups });
  return groupBy(sets, (set) => subjectOf(set, library));
}

/** Whether both the whole and the biggest set are near the plan's: 4 km is not 4 × 1 km. */
function isAsMuch(done, planned, training) {
  const measures = [
    (set) => setRunMetres(set, training) || set.distanceM,
    (set) => set.reps,
    (set) => setSeconds(set, training),
  ];
  const sizeOf = measures.find((measure) => [...done, ...planned].every(measure));
  if (!sizeOf) return true;
  const [mine, theirs] = [done, planned].map((sets) => sets.map(sizeOf));
  return (
    within(sum(mine) / sum(theirs), ALIKE) && within(Math.max(...mine) / Math.max(...theirs), ALIKE)
  );
}

function answers(log, session, training) {
  if (log.title && nameKey(log.title) === nameKey(session.title)) return true;
  const [done, planned] = [log, session].map((work) => mainSetsOf(work, training));
  const secondsOf = (subjects) =>
    sumBy(
      subjects.flatMap((subject) => planned[subject]),
      (set) => setSeconds(set, training),
    );
  const subjects = Object.keys(planned);
  const covered = subjects.filter(
    (one) => done[one] && isAsMuch(done[one], planned[one], training),
  );
  return secondsOf(covered) / secondsOf(subjects) >= LEAST_COVERED;
}

function sessionAnswered({ type, after: log }, training) {
  const open = plannedBetween(training.sessions, { from: addDays(log.date, -1), to: log.date })
    .filter(({ id }) => !training.loggedIds.has(id) && !training.startedIds?.has(id))
    .reverse();
  if (type === 'log') {
    return log.purpose === 'training' && open.find((session) => answers(log, session, training));
  }
  // An RPE is of work that was done. Sleep or energy alone may come before the session.
  const due = open.filter(({ date }) => date === log.date);
  return log.debrief?.rpe && due.length === 1 && due[0];
}

const withoutLink = (log) => ({
  ...log,
  plannedSessionId: null,
  items: log.items.map((item) => omit(item, 'plannedItemId')),
});

/** The action with its new log linked where it plainly answers a session, and kept `unlinked` too. */
export function linkedToPlan(action, training) {
  const { type, before, after: log } = action;
  if (before) return action;
  if (log.plannedSessionId) return { ...action, unlinked: withoutLink(log) };
  const session = sessionAnswered(action, training);
  if (!session) return action;
  const after = {
    ...log,
    ...pick(session, 'title', 'purpose', 'intensity'),
    ...(type === 'debrief' && workAsPlanned(session)),
    type: log.type ?? session.type,
    minutes: log.minutes ?? (session.items.length === 0 ? session.minutes : null),
    plannedSessionId: session.id,
  };
  return { ...action, after, unlinked: log };
}

export const asChosen = (action, { unlinks } = {}) =>
  unlinks ? { ...action, after: action.unlinked } : action;

/** Whether another log has ticked off the session of a card's new log. `logs` is a Map. */
export const isLoggedElsewhere = ({ before, after }, logs) =>
  !before &&
  Boolean(after.plannedSessionId) &&
  [...logs.values()].some(
    ({ id, plannedSessionId }) => plannedSessionId === after.plannedSessionId && id !== after.id,
  );
