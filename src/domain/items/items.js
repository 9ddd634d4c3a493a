// The arithmetic of planned and logged items.
import uniqBy from 'lodash/uniqBy.js';
import { runsOf } from '../../utils/runs.js';

const BLANK = {
  sets: null,
  reps: null,
  distanceM: null,
  durationSec: null,
  loadKg: null,
  paceSecPerKm: null,
  restSec: null,
  easy: false,
  note: '',
};

/** An item of this exercise. It takes its id and order from `numberItems`. */
export const newItem = (exercise, values) => ({
  exerciseId: exercise.id,
  exerciseName: exercise.name,
  ...BLANK,
  ...values,
});

/** Gives items the order they stand in. Each keeps its id, and one without gets the next unused. */
export function numberItems(items) {
  let last = Math.max(0, ...items.map(({ id }) => Number(id?.slice(1)) || 0));
  const taken = new Set();
  return items.map((item, order) => {
    const id = item.id && !taken.has(item.id) ? item.id : `i${++last}`;
    taken.add(id);
    return { ...item, id, order };
  });
}

/** Distance, time and pace, with the third worked out from any two. Never store the result. */
export function completeEffort({ distanceM = null, durationSec = null, paceSecPerKm = null }) {
  return {
    distanceM: distanceM ?? (durationSec && paceSecPerKm && (durationSec * 1000) / paceSecPerKm),
    durationSec: durationSec ?? (distanceM && paceSecPerKm && (distanceM * paceSecPerKm) / 1000),
    paceSecPerKm: paceSecPerKm ?? (distanceM && durationSec && (durationSec * 1000) / distanceM),
  };
}

/** Whether distance, time and pace are all given, and do not fit one another. */
export function effortDisagrees({ distanceM, durationSec, paceSecPerKm }) {
  if (!distanceM || !durationSec || !paceSecPerKm) return false;
  const paced = completeEffort({ distanceM, paceSecPerKm }).durationSec;
  return Math.abs(paced - durationSec) > Math.max(2, durationSec * 0.02);
}

/** Whether a set's time is what was asked for, as in a plank or a 20-minute row, and not a result. */
export const isTimedWork = ({ reps, distanceM, calories, exerciseId }) =>
  !reps && !distanceM && !calories && exerciseId !== 'race';

/** Whether a log is of training, such as a class with only a title and minutes, and not a rest-day note. */
export const isSession = ({ items, title, minutes, plannedSessionId }) =>
  items.length > 0 || Boolean(title || minutes || plannedSessionId);

/** A session with these items in place of its own, and without any group that they leave empty. */
export const withItems = (session, items) => ({
  ...session,
  items: numberItems(items),
  groups: session.groups?.filter(({ id }) => items.some(({ groupId }) => groupId === id)),
});

export const groupOf = (item, { groups }) => groups?.find(({ id }) => id === item.groupId) ?? null;

/** Splits work into parts of { group, items }: one for each group, and one for each lone item. */
export function partsOf({ items, groups }) {
  const runs = runsOf(
    items,
    (item, first) => item.groupId && item.groupId === groupOf(first, { groups })?.id,
  );
  return runs.map((run) => ({ group: groupOf(run[0], { groups }), items: run }));
}

/** Work to store, { items, groups }, from items that were written with their `group` beside them. */
export function assembleWork(written) {
  const groups = uniqBy(written.map(({ group }) => group).filter(Boolean), 'id');
  return {
    items: numberItems(
      written.map(({ group, ...item }) => (group ? { ...item, groupId: group.id } : item)),
    ),
    groups: groups.map((group) => ({ kind: 'rounds', rounds: null, restSec: null, ...group })),
  };
}
