// What the timer takes from a log being written: a session to run, or the rest after a set.
import pick from 'lodash/pick.js';
import times from 'lodash/times.js';
import { setsOf } from '../items/sets.js';
import { readDebriefForm } from '../logs/debriefForm.js';
import { liftRestSec } from '../plan/volume.js';
import { readEntry, rowsOf, setCount, setsPerRound } from '../workForm/entries.js';
import { readGroup } from '../workForm/groupForm.js';
import { readWork } from '../workForm/workForm.js';
import { ABOUT } from './sessions.js';

const GUIDES = ['durationSec', 'paceSecPerKm', 'restSec', 'rpe'];

/** An entry's set as it is in the form: ticked off, or with the plan's targets for what is blank. */
function setInForm(entry, index) {
  const row = entry.bySet ? index : 0;
  const set = readEntry(entry).sets[row];
  const planned = { ...entry.plan, ...entry.plan?.each?.[index] };
  const guides = GUIDES.map((field) => [field, set[field] ?? planned[field] ?? null]);
  return { set, guided: { ...set, ...Object.fromEntries(guides) }, done: rowsOf(entry)[row].done };
}

/** The rest that ticking this set starts, in seconds, or null. */
export function restAfter({ key, index }, { work: { entries }, library }) {
  const entry = entries.find((each) => each.key === key);
  const endsRound =
    entry.group &&
    entries.findLast(({ group }) => group?.id === entry.group.id) === entry &&
    (index + 1) % setsPerRound(entry) === 0;
  const betweenRounds = endsRound && readGroup(entry.group).group.restSec;
  if (betweenRounds) return betweenRounds;
  const isLift = !entry.group && library.get(entry.exerciseId)?.category === 'strength';
  const { guided } = setInForm(entry, index);
  return guided.restSec ?? (isLift ? liftRestSec(guided) : null);
}

/** Gives { session }, in which the sets already ticked are `done`, or the form's first { problem }. */
export function sessionFromForm({ log, work, debrief }, itemFormat) {
  const { problem, items, groups } = readWork(work, itemFormat, log);
  if (problem) return { problem };
  const guided = items.map((item, place) => {
    const entry = work.entries[place];
    if (!entry) return item;
    const each = times(setCount(entry), (index) => {
      const { set, guided: toDo, done } = setInForm(entry, index);
      return done ? { ...set, done } : toDo;
    });
    return { ...item, each, loggedNote: item.note, note: entry.plan?.note ?? item.note };
  });
  const toDo = setsOf({ items: guided, groups }).some(({ done }) => !done);
  if (!toDo) return { problem: 'Every set is ticked, so there is nothing to time' };
  const about = pick(log, ABOUT, 'id', 'plannedSessionId');
  return { session: { ...about, items: guided, groups, debrief: readDebriefForm(debrief).value } };
}
