// The arithmetic of planned and logged items.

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
  group: null,
};

/** An item of this exercise. It takes its id and order from `numberItems`. */
export const newItem = (exercise, values) => ({
  exerciseId: exercise.id,
  exerciseName: exercise.name,
  ...BLANK,
  ...values,
});

/** Gives items the order they stand in, and ids that are unique within their session. */
export const numberItems = (items) =>
  items.map((item, order) => ({ ...item, id: `i${order + 1}`, order }));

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

/** How often an item's one set is done: its sets times its group's rounds. */
export const timesDone = (item) => (item.sets ?? 1) * (item.group?.rounds ?? 1);

/** Splits items into runs of { group, items }: one per group of rounds, one per lone item. */
export function groupItems(items) {
  const runs = [];
  for (const item of items) {
    const last = runs.at(-1);
    if (item.group && item.group.id === last?.group?.id) last.items.push(item);
    else runs.push({ group: item.group ?? null, items: [item] });
  }
  return runs;
}

/** Metres run in these items. */
export function runningMetres(items, library) {
  let metres = 0;
  for (const item of items) {
    if (library.get(item.exerciseId)?.category !== 'run') continue;
    metres += (completeEffort(item).distanceM ?? 0) * timesDone(item);
  }
  return metres;
}
