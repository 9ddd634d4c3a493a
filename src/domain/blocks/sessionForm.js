// The Session Editor's rules: a planned session as a form, and the form read back.
import pick from 'lodash/pick.js';
import { formatDayRange } from '../../utils/days.js';
import { readMinutes } from '../../utils/durations.js';
import { workFrom } from '../workForm/workForm.js';
import { put } from '../records/changes.js';
import { checkForm } from '../records/fields.js';
import { PlannedSession } from '../records/schemas.js';
import { addSession, onDay } from './schedule.js';
import { coversDay } from '../calendar/weeks.js';

export const NO_PHASE = 'none';
// The form keeps the `writeId` it opened on, so that saving over a newer version is noticed.
const FIELDS = ['title', 'type', 'purpose', 'intensity', 'notes', 'writeId'];

export const BLANK_SESSION = {
  title: '',
  type: 'mixed',
  purpose: 'training',
  intensity: 'moderate',
  notes: '',
  items: [],
  groups: [],
};

/** Each saved session has a draft of its own, and so has each way of starting a new one. */
export const sessionDraftKey = ({ blockId, sessionId, templateId }) =>
  `session/${blockId}/${sessionId ?? templateId ?? 'blank'}`;

/** With no `date` the form follows the session's own, so an old draft does not undo a move. */
export const sessionToForm = (session, { date = null, itemFormat }) => ({
  ...pick(session, FIELDS),
  date,
  phase: session.phase ?? NO_PHASE,
  minutes: String(session.minutes ?? ''),
  work: workFrom(session, itemFormat),
});

/** A session that is `logged` keeps its day, whatever an older draft of it says. */
export const dateInForm = (form, { session, logged }) => (!logged && form.date) || session.date;

/** Reads every field but the work over `session`. Gives { value } with no items, or { errors }. */
export function readSessionForm(form, { session, block, logged }) {
  const date = dateInForm(form, { session, logged });
  const minutes = readMinutes(form.minutes);
  const { value, errors = {} } = checkForm(PlannedSession, {
    ...session,
    ...pick(form, FIELDS),
    date,
    notes: form.notes.trim(),
    phase: form.phase === NO_PHASE ? null : form.phase,
    minutes: minutes.value,
    items: [],
  });
  if (minutes.error) errors.minutes = minutes.error;
  if (!coversDay(block, date)) {
    errors.date = `Choose a day inside the block, ${formatDayRange(block.startDate, block.endDate)}`;
  }
  return Object.keys(errors).length ? { errors } : { value: { ...value, writeId: form.writeId } };
}

/** The changes that save a session edited by hand, over the `stored` one if there is one. */
export function handEditChanges(session, { stored, block, sessions }) {
  const edited = { ...session, edited: true };
  const { date } = edited;
  if (date === stored?.date) return [put('plannedSessions', edited)];
  const place = stored ? onDay : addSession;
  return [put('plannedSessions', place(edited, { block, date, sessions }))];
}
