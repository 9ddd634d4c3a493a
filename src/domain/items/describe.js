// Items in words. `itemFormat` is { library, units }, with units as { weightUnit, distanceUnit }.
import { formatDuration, formatSpan } from '../../utils/durations.js';
import { formatDistance, formatLoad, formatPace, fromMetres, toMetres } from '../../utils/units.js';
import { countOf } from '../../utils/words.js';
import { partsOf } from './items.js';

const LONGEST_TRACK_M = 1000;

// Half a mile is stored as 804.67 m, which nobody typed.
const wasTypedIn = (unit, distanceM) =>
  distanceM % 1 > 0 && toMetres(fromMetres(distanceM, unit), unit) === distanceM;

/** Runs and rides follow the athlete's unit, except track distances. Stations and ergs are in metres. */
export function distanceUnitOf(exercise, { distanceM, units: { distanceUnit } }) {
  if (exercise?.category === 'station') return 'm';
  return distanceM > LONGEST_TRACK_M || wasTypedIn(distanceUnit, distanceM) ? distanceUnit : 'm';
}

export const paceUnitOf = (exercise, units) => (exercise?.erg ? '500 m' : units.distanceUnit);

/** The exercise's name today, or the one saved with the item when the exercise is gone. */
export const itemName = (item, library) => library.get(item.exerciseId)?.name ?? item.exerciseName;

function describeParts(item, { library, units }) {
  const exercise = library.get(item.exerciseId);
  const { sets, reps, distanceM, durationSec, loadKg, paceSecPerKm, restSec } = item;
  const work = [
    reps && (sets > 1 ? String(reps) : countOf(reps, 'rep')),
    distanceM && formatDistance(distanceM, distanceUnitOf(exercise, { distanceM, units })),
  ].filter(Boolean);
  const timeIsTheWork = work.length === 0 && item.exerciseId !== 'race';
  if (timeIsTheWork && durationSec) work.push(formatSpan(durationSec));
  if (sets > 1) work[0] = work[0] ? `${sets} × ${work[0]}` : `${sets} sets`;
  return [
    ...work,
    loadKg && formatLoad(loadKg, units.weightUnit),
    paceSecPerKm && formatPace(paceSecPerKm, paceUnitOf(exercise, units)),
    !timeIsTheWork && durationSec && formatDuration(durationSec),
    restSec && `${formatSpan(restSec)} rest`,
    item.easy && 'easy',
  ].filter(Boolean);
}

/** "4 × 800 m · 5:15/km · 90 s rest". */
export const describeItem = (item, itemFormat) => describeParts(item, itemFormat).join(' · ');

/** A session's items without its warm-up, cool-down and easy work, unless they are all it has. */
export function mainWork(items, library) {
  const training = items.filter((item) => library.get(item.exerciseId)?.category !== 'mobility');
  return [training.filter((item) => !item.easy), training].find((some) => some.length) ?? items;
}

/** A session's main work in one line. */
export function summariseWork({ items, groups }, itemFormat) {
  const runs = partsOf({ items: mainWork(items, itemFormat.library), groups });
  return runs
    .map(({ group, items: members }) => {
      const names = [...new Set(members.map((item) => itemName(item, itemFormat.library)))].join(
        ', ',
      );
      if (group) return `${countOf(group.rounds, 'round')} · ${names}`;
      const parts = describeParts(members[0], itemFormat).slice(0, runs.length > 1 ? 1 : 2);
      return `${names} ${parts.join(' · ')}`.trim();
    })
    .join(' · ');
}
