// Changes to a session that the athlete has named.
import { formatDay } from '../../../utils/days.js';
import { moveSession, skipSession, swapSessions } from '../../blocks/reschedule.js';
import { addSession, blockOn } from '../../blocks/schedule.js';
import { sessionTypeOf } from '../../blocks/sessionType.js';
import { sessionMinutes } from '../../plan/volume.js';
import { EASED_SHARE, sharesDownTo, shortened } from './lighten.js';

const SHARES = sharesDownTo(0.2);

const passed = (date, { today }) => date < today && { problem: `${formatDay(date)} has passed.` };

const outcome = ({ changes, error }) =>
  error ? { problem: `${error}.` } : { revised: changes.map(({ record }) => record) };

const written = (workout, { library }) => ({
  ...workout,
  type: sessionTypeOf(workout, library),
  purpose: 'training',
  skipped: false,
  fixed: false,
  edited: true,
});

export const move = ({ sessionId, date }, training) =>
  passed(date, training) ||
  outcome(moveSession(training.plannedSessions.get(sessionId), date, training));

export function swap({ sessionId, otherSessionId }, training) {
  const [one, other] = [sessionId, otherSessionId].map((id) => training.plannedSessions.get(id));
  return (
    passed(one.date, training) ||
    passed(other.date, training) ||
    outcome(swapSessions(one, other, training))
  );
}

export const skip = ({ sessionId }, training) =>
  outcome(skipSession(training.plannedSessions.get(sessionId), true, training));

export function add({ id, date, workout }, training) {
  const block = blockOn(date, training.blocks);
  if (!block) return { problem: `None of your blocks covers ${formatDay(date)}.` };
  if (training.plannedSessions.has(id)) return { problem: 'It is already in your plan.' };
  const session = { ...written(workout, training), id };
  return passed(date, training) || { revised: [addSession(session, { ...training, block, date })] };
}

export function rewrite({ sessionId, workout }, training) {
  const session = training.plannedSessions.get(sessionId);
  return (
    passed(session.date, training) || { revised: [{ ...session, ...written(workout, training) }] }
  );
}

export function shorten({ sessionId, minutes }, training) {
  const session = training.plannedSessions.get(sessionId);
  if (session.purpose !== 'training') {
    return { problem: `A shorter ${session.purpose} would not compare with your others.` };
  }
  const lengthOf = (one) => sessionMinutes(one, training.library);
  const most = minutes ?? Math.round(lengthOf(session) * EASED_SHARE);
  if (most >= lengthOf(session)) return { problem: 'It is no longer than that already.' };
  const tries = SHARES.map((share) => shortened(session, share, training));
  const short =
    session.fixed || session.items.length === 0
      ? { ...session, minutes: most }
      : (tries.find((tried) => lengthOf(tried) <= most) ?? tries.at(-1));
  return passed(session.date, training) || { revised: [{ ...short, edited: true }] };
}
