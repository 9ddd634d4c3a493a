// A log while it is being edited. `log` holds the fields that need no reading.
import omit from 'lodash/omit.js';
import { readMinutes } from '../../utils/durations.js';
import { completeEffort, isTimedWork } from '../items/items.js';
import { readWork, withNotes, workFrom } from '../workForm/workForm.js';
import { debriefFormFrom, readDebriefForm } from './debriefForm.js';
import { checkLog } from './logs.js';

/** An empty log for today, or for a planned session on its own day if that has come. */
export const newLog = ({ id, now, today, planned }) => ({
  id,
  plannedSessionId: planned?.id ?? null,
  date: planned?.date < today ? planned.date : today,
  title: planned?.title ?? '',
  type: planned?.type ?? null,
  purpose: planned?.purpose ?? 'training',
  intensity: planned?.intensity ?? null,
  // A class is prescribed by its time, so that is prefilled.
  minutes: (planned?.fixed && planned.minutes) || null,
  source: 'form',
  items: [],
  groups: [],
  debrief: null,
  createdAt: now,
});

export const TARGET_FIELDS = ['paceSecPerKm', 'restSec', 'rpe', 'heartRate', 'upTo'];

/** A target never becomes a result by itself: a planned time is only offered, unless time is the work. */
function plannedRow(row, { exerciseId }) {
  const timeIsTheWork = isTimedWork({ ...row.stored, exerciseId });
  const durationSec = timeIsTheWork ? null : Math.round(completeEffort(row.stored).durationSec);
  return {
    ...row,
    stored: omit(row.stored, TARGET_FIELDS, timeIsTheWork ? [] : 'durationSec'),
    target: { durationSec: durationSec || null, restSec: row.stored.restSec ?? null },
  };
}

/** Each entry keeps the item that it answers as its `plan`, and each row its `target`. */
function plannedWork({ items, groups }, itemFormat) {
  const open = { items, groups: groups?.map((group) => omit(group, 'upTo', 'result')) };
  const work = workFrom(open, itemFormat, { logged: true });
  const entries = work.entries.map(({ item, ...entry }) => ({
    ...entry,
    plan: item,
    item: { id: item.id, plannedItemId: item.id, raceRun: item.raceRun },
    sets: String(item.sets ?? ''),
    note: '',
    rows: entry.rows.map((row) => plannedRow(row, item)),
  }));
  return { ...work, entries };
}

/** Opens a log. A new one takes its work from the session that was `planned`. */
export const logFormFrom = ({ items, groups, debrief, minutes, ...log }, itemFormat, planned) => ({
  log,
  minutes: String(minutes ?? ''),
  work: planned
    ? plannedWork(planned, itemFormat)
    : workFrom({ items, groups }, itemFormat, { logged: true }),
  debrief: debriefFormFrom(debrief),
});

/** Ends the reading of either log form: { value } to commit, or the first { problem }. */
export function finishLog(form, { fields, itemFormat: { library }, ...athlete }) {
  const debrief = readDebriefForm(form.debrief);
  if (debrief.errors) return { problem: 'Check the debrief' };
  const log = { ...form.log, ...fields, title: form.log.title.trim(), debrief: debrief.value };
  const { value, errors } = checkLog(log, { ...athlete, library });
  if (!errors) return { value };
  const [field] = Object.keys(errors);
  return { errors, problem: errors.form ?? `Check the ${field}` };
}

/** `options` are those of `checkLog`, with `itemFormat` and the athlete's `facts`. */
export function readLogForm(form, { facts, ...options }) {
  const { date, division } = form.log;
  const athlete = { facts, date, division: division ?? options.division };
  const { problem, notes, ...work } = readWork(form.work, options.itemFormat, athlete);
  if (problem) return { problem };
  const { value: minutes, error } = readMinutes(form.minutes);
  if (error) return { errors: { minutes: error }, problem: 'Check the minutes' };
  const debrief = { ...form.debrief, note: withNotes(form.debrief.note, notes) };
  return finishLog({ ...form, debrief }, { ...options, fields: { ...work, minutes } });
}
