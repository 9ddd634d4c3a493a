// Everything the model is told about the athlete and one week. It travels as JSON, apart from the
// instructions, and what every week shares comes first so that a provider can cache it.
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { DIVISIONS, STATIONS } from '../../data/race.js';
import { weekCountOf } from '../calendar/weeks.js';
import { buildLibrary } from '../library/library.js';
import { allowedExercises } from '../plan/substitutes.js';

export function briefOf(request, { slots, problems = [] }) {
  const { options, units, targets, recentLogs, focusNote, rewrite } = request;
  const library = buildLibrary(request.exercises);
  const allowed = allowedExercises(library, options);
  return {
    athlete: {
      ...pick(options, ['division', 'raceDate', 'equipment', 'avoid', 'paces', 'gaps']),
      units,
      targets,
    },
    raceStandards: Object.entries(STATIONS).map(([station, { distanceM, reps }]) => ({
      station,
      name: library.get(station).name,
      distanceM,
      reps,
      loadKg: DIVISIONS[options.division].loadsKg[station],
    })),
    exercises: allowed.filter(({ id }) => id !== 'race').map(({ name }) => name),
    recentLogs,
    focusNote,
    rewrite,
    week: { number: slots[0].week, count: weekCountOf(options) },
    slots: slots.map((slot) => omit(slot, 'outlinedFor')),
    problems,
  };
}
