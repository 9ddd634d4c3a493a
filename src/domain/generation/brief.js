// Everything the model is told about the athlete and one week. It travels as JSON, apart from the
// instructions, and what every week shares comes first so that a provider can cache it.
import isEmpty from 'lodash/isEmpty.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import omitBy from 'lodash/omitBy.js';
import pick from 'lodash/pick.js';
import { LATER_EXERCISES } from '../../data/exercises.js';
import { DIVISIONS, STATIONS } from '../../data/race.js';
import { weekCountOf } from '../calendar/weeks.js';
import { buildLibrary } from '../library/library.js';
import { SLOT_FEATURES } from '../plan/kinds.js';
import { allowedExercises, exerciseForStation, optionsOn } from '../plan/substitutes.js';

const MOST_NAMES = 300;
const GAPS_NAMED = 3;
// These follow from a slot's kind, or are the same for its whole week.
const IMPLIED = ['outlinedFor', 'week', 'type', 'purpose', 'hard'];

const saysNothing = (value) => (typeof value === 'object' ? isEmpty(value) : value === false);
const stated = (fields) => omitBy(fields, saysNothing);

/** The athlete's own exercises and the common ones. Any other in the library is known by its name. */
export function namesToOffer(exercises) {
  const rare = new Set(LATER_EXERCISES);
  const offered = exercises.filter((exercise) => !exercise.archived && !rare.has(exercise));
  return offered.slice(0, MOST_NAMES).map(({ name }) => name);
}

function slotInBrief(slot, { options, library }) {
  const onTheDay = { library, options: optionsOn(slot, options) };
  const substitutes = slot.stations
    .map((code) => [code, exerciseForStation(code, onTheDay)])
    .filter(([code, exercise]) => exercise && exercise.id !== code);
  const asked = stated({
    ...omit(slot, IMPLIED),
    doses: mapValues(slot.doses, (dose) => pick(dose, 'total', 'setSize')),
    lifts: slot.lifts.map((lift) => stated(omit(lift, 'exerciseId', 'share'))),
    features: slot.features.map((feature) => SLOT_FEATURES[feature]),
    substitutes: mapValues(Object.fromEntries(substitutes), 'name'),
  });
  // An empty list of kit says a great deal.
  return slot.awayKit ? { ...asked, awayKit: slot.awayKit } : asked;
}

/** `logCount` and `nameCount` make it smaller, for a model with little room. */
export function briefOf(request, { slots, problems = [], logCount = Infinity, nameCount }) {
  const { options, units, targets, recentLogs, focusNote, rewrite } = request;
  const library = buildLibrary(request.exercises);
  const allowed = allowedExercises(library, options).filter(({ id }) => id !== 'race');
  const targetOf = (code) => targets.find(({ metric }) => metric === code)?.targetSec;
  return {
    athlete: {
      ...stated(pick(options, ['division', 'level', 'newLifter', 'avoid', 'emphasis', 'paces'])),
      equipment: options.equipment ?? 'a full gym',
      units,
      goalSec: targetOf('raceTotal'),
      gaps: options.gaps.slice(0, GAPS_NAMED).map(({ metric }) => metric),
    },
    raceStandards: mapValues(STATIONS, ({ distanceM, reps }, code) => ({
      name: library.get(code).name,
      distanceM,
      reps,
      loadKg: DIVISIONS[options.division].loadsKg[code],
      targetSec: targetOf(code),
    })),
    exercises: namesToOffer(allowed).slice(0, nameCount),
    recentLogs: recentLogs.slice(Math.max(0, recentLogs.length - logCount)).map(stated),
    ...stated({ focusNote: focusNote || null, rewrite }),
    week: { number: slots[0].week, count: weekCountOf(options) },
    slots: slots.map((slot) => slotInBrief(slot, { options, library })),
    problems,
  };
}
