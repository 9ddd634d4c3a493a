// A log while it is being edited. `log` holds the fields that need no reading.
import { readNumber } from '../../utils/numbers.js';
import { describeItem } from '../items/describe.js';
import { completeEffort } from '../items/items.js';
import { readWork, workFrom } from '../workForm/workForm.js';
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
  minutes: null,
  source: 'form',
  items: [],
  groups: [],
  debrief: null,
  createdAt: now,
});

/** A target never becomes a result by itself: a planned time is only offered, unless time is the work. */
export function prefilledItems(planned, itemFormat) {
  return planned.items.map((item) => {
    const timeIsTheWork = !item.reps && !item.distanceM && item.exerciseId !== 'race';
    const pace = describeItem(
      { exerciseId: item.exerciseId, paceSecPerKm: item.paceSecPerKm },
      itemFormat,
    );
    const plan = {
      durationSec: timeIsTheWork ? null : Math.round(completeEffort(item).durationSec) || null,
      note: [pace && `Planned at ${pace}.`, item.note].filter(Boolean).join(' '),
    };
    const durationSec = timeIsTheWork ? item.durationSec : null;
    return { ...item, durationSec, paceSecPerKm: null, restSec: null, note: '', plan };
  });
}

export const logFormFrom = ({ items, groups, debrief, minutes, ...log }, itemFormat) => ({
  log,
  minutes: String(minutes ?? ''),
  work: workFrom({ items, groups }, itemFormat),
  debrief: debriefFormFrom(debrief),
});

/** Ends the reading of either log form: { value } to commit, or the first { problem }. */
export function finishLog(form, { fields, ...athlete }) {
  const debrief = readDebriefForm(form.debrief);
  if (debrief.errors) return { problem: 'Check the debrief' };
  const log = { ...form.log, ...fields, title: form.log.title.trim(), debrief: debrief.value };
  const { value, errors } = checkLog(log, athlete);
  if (!errors) return { value };
  const [field] = Object.keys(errors);
  return { errors, problem: errors.form ?? `Check the ${field}` };
}

export function readLogForm(form, { today, division, itemFormat }) {
  const { problem, ...work } = readWork(form.work, itemFormat);
  if (problem) return { problem };
  const { value: minutes = NaN } = readNumber(form.minutes);
  return finishLog(form, {
    fields: { ...work, minutes },
    today,
    division,
    library: itemFormat.library,
  });
}
