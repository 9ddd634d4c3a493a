// An activity as a log, before it is checked.
import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import { toDay } from '../../utils/days.js';
import { runsOf } from '../../utils/runs.js';
import { toKg, toMetres } from '../../utils/units.js';
import { shorten } from '../ai/shorten.js';
import { isTooFast, kindOfTravel } from '../items/possible.js';
import { nameKey } from '../library/names.js';
import { newLog } from '../logs/logForm.js';
import { LIMITS } from '../records/limits.js';
import { addUp, heartRateOf, itemsOfPart, itemsOfSets } from './laps.js';

const ifUpTo = (value, most, least = 1) => (value >= least && value <= most ? value : null);

/** A figure that cannot be right is left blank, and `onDoubt` is told. */
function figuresOf(set, { exercise, units, onDoubt }) {
  const kg = toKg(Math.abs(set.weight ?? 0), set.weightUnit ?? units.weightUnit);
  const written = {
    reps: Math.round(set.reps),
    [exercise.assisted || set.weight < 0 ? 'assistKg' : 'loadKg']: kg,
    distanceM: set.distance && toMetres(set.distance, set.distanceUnit ?? units.distanceUnit),
    durationSec: Math.round(set.seconds),
    restSec: Math.round(set.restSec),
    rpe: set.rpe,
  };
  const figures = { warmUp: set.warmUp };
  for (const [field, value] of Object.entries(written)) {
    if (!value) continue;
    figures[field] =
      field === 'rpe' ? ifUpTo(value, 10) : ifUpTo(value, LIMITS[field] ?? LIMITS.loadKg, 0.1);
    if (!figures[field]) onDoubt(exercise);
  }
  if (!isTooFast(figures, kindOfTravel(exercise))) return figures;
  onDoubt(exercise);
  return { ...figures, durationSec: null };
}

/** Neighbouring sets of one exercise are one item. */
function itemsOfNamedSets(sets, { exerciseOf, ...reading }) {
  const runs = runsOf(
    sets,
    ({ name }, first) => name === first.name || nameKey(name) === nameKey(first.name),
  );
  const longNotes = [];
  const items = runs.flatMap((run) => {
    const { name } = run[0];
    const done = run.filter(({ isEmpty }) => !isEmpty);
    const note = uniq(compact(run.map((set) => set.note))).join(' · ');
    const fits = done.length > 0 && note.length <= LIMITS.itemNote;
    if (!fits) longNotes.push(`${name}: ${note}`);
    if (done.length === 0) return [];
    const exercise = exerciseOf(name);
    return itemsOfSets(
      exercise,
      done.map((set) => figuresOf(set, { ...reading, exercise })),
      { note: fits ? note : '' },
    );
  });
  return { items, longNotes };
}

/** A sport that the library lacks is only a timed session, unless it has a distance to keep. */
function exerciseOfPart({ sport, distanceM }, { library, exerciseOf }) {
  const builtIn = library.get(sport.exerciseId);
  if (builtIn) return library.get(builtIn.replacedBy) ?? builtIn;
  return !sport.type && distanceM >= 1 && exerciseOf(sport.title, sport.likelyId);
}

function typeOf({ items, sports, library }) {
  const categories = uniq(items.map(({ exerciseId }) => library.get(exerciseId).category));
  if (categories.length === 1 && categories[0] === 'run') return 'run';
  const types = uniq(sports.map(({ type }) => type));
  if (types.length === 1) return types[0];
  return sports.length === 0 && categories.includes('strength') ? 'strength' : 'mixed';
}

/** `reading` is a matcher's `exerciseOf` and `library`, with `units`, `now` and `onDoubt`. */
export function activityLog(activity, reading) {
  const { from, startedAt, parts, sets = [] } = activity;
  const total = parts.length > 0 ? addUp(parts) : { durationSec: activity.elapsedSec, ...activity };
  const worked = parts.filter(({ isTransition }) => !isTransition);
  const sports = worked.map(({ sport }) => sport);
  const named = itemsOfNamedSets(sets, reading);
  const items = [
    ...worked.flatMap((part) => {
      const exercise = part.durationSec >= 1 && exerciseOfPart(part, reading);
      return exercise ? itemsOfPart(part, exercise) : [];
    }),
    ...named.items,
  ];
  const facts = startedAt ? [startedAt / 1000] : [total.durationSec, total.distanceM];
  const key = activity.key ?? facts.map(Math.round).join('-');
  const title =
    activity.title ||
    (sports.length === 1 && !sports[0].likelyId ? sports[0].title : '') ||
    (items.length === 0 ? 'Workout' : '');
  const note = compact([activity.note, ...named.longNotes]).join('\n');

  return {
    ...newLog({
      id: `import-${key}`,
      now: startedAt ?? reading.now,
      today: activity.date || toDay(startedAt ?? reading.now),
    }),
    title: shorten(String(title), LIMITS.sessionTitle),
    type: typeOf({ items, sports, library: reading.library }),
    minutes:
      total.durationSec >= 1
        ? ifUpTo(Math.round(total.durationSec / 60) || 1, LIMITS.sessionMinutes)
        : null,
    items,
    debrief: { note: shorten(note, LIMITS.debriefNote) },
    source: 'import',
    startedAt,
    elapsedSec: ifUpTo(Math.round(total.elapsedSec), LIMITS.durationSec),
    heartRate: heartRateOf(total.heartRate),
    imported: { from, key },
  };
}
