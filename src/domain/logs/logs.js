// The rules of a log, the same however it is written.
import sumBy from 'lodash/sumBy.js';
import { PURPOSES } from '../../data/vocabulary.js';
import { itemName } from '../items/describe.js';
import { effortDisagrees, isSession, withItems } from '../items/items.js';
import { isTooFast, kindOfTravel } from '../items/possible.js';
import { setsOf } from '../items/sets.js';
import { judgeTime } from '../race/plausibility.js';
import { totalProblem } from '../race/resultReview.js';
import { checkForm } from '../records/fields.js';
import { LoggedSession } from '../records/schemas.js';
import { isRacePurpose, isRaceTotal, metricOfExercise } from '../scoreboard/efforts.js';

const saysSomething = (debrief) =>
  Boolean(debrief?.note?.trim()) ||
  (debrief?.rpe ?? debrief?.energy ?? debrief?.sleepHours ?? null) !== null;

function raceFault(log) {
  const timed = setsOf(log).filter((set) => set.durationSec && !set.easy && !set.warmUp);
  const total = timed.find(isRaceTotal);
  if (!total) return null;
  const splits = timed.filter((set) => !isRaceTotal(set) && metricOfExercise(set.exerciseId));
  return (
    judgeTime('raceTotal', total.durationSec, log)?.error ??
    totalProblem({ totalSec: total.durationSec, splitsSec: sumBy(splits, 'durationSec') })
  );
}

function workFault(log, library) {
  for (const set of setsOf(log)) {
    const name = itemName(set, library);
    if (effortDisagrees(set)) return `${name}: the pace does not fit the distance and time`;
    if (isTooFast(set, kindOfTravel(library.get(set.exerciseId))))
      return `${name}: nobody is that fast. Check the distance and time`;
  }
  return raceFault(log);
}

/**
 * Gives { value }, ready to commit, or { errors } by field. A log without a division takes this one.
 * A fault that the log had `before` this edit does not stop it.
 */
export function checkLog(log, { today, library, division, before }) {
  const debrief = saysSomething(log.debrief) ? log.debrief : null;
  const items = log.items.map((item) => ({ ...item, exerciseName: itemName(item, library) }));
  const { value, errors = {} } = checkForm(LoggedSession, {
    ...withItems(log, items),
    debrief,
    division: log.division ?? division,
  });
  if (log.date > today) errors.date ??= 'A log cannot be dated in the future';
  // A planned session may be a title alone, such as a class, and its log then says it was done.
  const ticksOff = log.plannedSessionId && log.source === 'form';
  if (items.length === 0 && !debrief && !ticksOff) {
    if (!log.title && !log.minutes) errors.form = 'Add an exercise, or write a debrief';
    else if (!log.title) errors.title ??= 'Say what the session was';
    else if (!log.minutes) errors.minutes ??= 'Say how long it took, or add an exercise';
  }
  if (items.some((item) => !item.exerciseName))
    errors.form = 'That exercise is not in your library';
  const fault = value && workFault(value, library);
  if (fault && fault !== (before && workFault({ ...before, division: value.division }, library)))
    errors.form ??= fault;
  return Object.keys(errors).length ? { errors } : { value };
}

export const newestFirst = (logs) =>
  [...logs].sort((a, b) =>
    a.date === b.date ? b.createdAt - a.createdAt : a.date < b.date ? 1 : -1,
  );

/** A race or full simulation: a total, and whichever of the 16 splits are known. */
export const isFullRace = ({ purpose, items }) => isRacePurpose(purpose) && isRaceTotal(items[0]);

/** The log's own title, else one made from what it holds. */
export function logTitle(log, library) {
  if (log.title) return log.title;
  if (log.items.length === 0) return isSession(log) ? 'Session' : 'Rest-day note';
  if (isFullRace(log)) return PURPOSES[log.purpose];
  const names = [...new Set(log.items.map((item) => itemName(item, library)))];
  return names.length > 2 ? `${names[0]}, ${names[1]} + ${names.length - 2}` : names.join(' + ');
}
