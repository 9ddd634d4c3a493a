// Copies one week over others, as it is or building up.
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import { daysBetween, weekdayOf } from '../../utils/days.js';
import { sessionMinutes } from '../plan/volume.js';
import { put, remove } from '../records/changes.js';
import { buildUp } from './buildUp.js';
import { withRunIn } from './runIn.js';
import { copySession, keepsItsDay } from './schedule.js';

/** The weeks that a repeat can still change. */
export const openWeeks = (weeks, { source, today }) =>
  weeks.filter((week) => week.number !== source.number && week.days.at(-1) >= today);

/** The weeks to offer at first: the empty ones after the source. */
export const suggestWeeks = (weeks, { source, today }) =>
  openWeeks(weeks, { source, today })
    .filter((week) => week.number > source.number && week.sessions.length === 0)
    .map((week) => week.number);

/** The source's sessions on the same weekdays of each target, in the form that `buildUp` takes. */
function copiesOf({ source, targets, raceDate, itemFormat: { library } }) {
  const sessions = source.sessions.filter(({ purpose }) => purpose !== 'race');
  const minutesOf = (session) => sessionMinutes(session, library) || 1;
  const total = sumBy(sessions, minutesOf);
  return targets.flatMap((week) =>
    sessions.flatMap((session, index) => {
      const date = week.days.find((day) => weekdayOf(day) === weekdayOf(session.date));
      if (!date) return [];
      return {
        session: { ...session, date, phase: week.phase, edited: false },
        week: week.number,
        daysOut: raceDate ? daysBetween(date, raceDate) : Infinity,
        weight: minutesOf(session) / total,
        // Sessions round up at different points, so they do not all gain a set in the same week.
        rounding: (index + 0.5) / sessions.length,
      };
    }),
  );
}

/**
 * `source` and `targets` are weeks from `buildWeeks`, in order. Days already past, race day and
 * whatever `keepsItsDay` are left alone. `replace` clears the rest first, but for those `edited` by
 * hand, which go only with `replaceEdited`. Gives the `changes`, and the sessions `added` and
 * `replaced`.
 */
export function repeatWeek(options) {
  const { source, targets, replace, replaceEdited, today, raceDate, newId } = options;
  const isOpen = (day) => day >= today && day !== raceDate;
  const present = targets.flatMap((week) => week.sessions);
  const open = present.filter(
    (session) => replace && isOpen(session.date) && !keepsItsDay(session, options),
  );
  const replaced = open.filter((session) => replaceEdited || !session.edited);
  const kept = present.filter((session) => !replaced.includes(session));
  const doneDays = new Set(replace ? kept.map((session) => session.date) : []);

  const [later, same] = partition(
    copiesOf(options).filter(({ session: { date } }) => isOpen(date) && !doneDays.has(date)),
    ({ week }) => options.buildUp && week > source.number,
  );
  const copies = [
    ...same.map(({ session }) => session),
    ...buildUp(withRunIn(later, options), options),
  ];
  const added = [];
  for (const copy of copies) {
    added.push(copySession(copy, { id: newId(), date: copy.date, sessions: [...kept, ...added] }));
  }

  return {
    added,
    replaced,
    edited: open.filter((session) => session.edited),
    changes: [
      ...replaced.map((session) => remove('plannedSessions', session)),
      ...added.map((session) => put('plannedSessions', session)),
    ],
  };
}
