// Turns the lines of a template or of the planner into one athlete's work.
import uniq from 'lodash/uniq.js';
import { STARTING_LIFTS } from '../../data/startingLifts.js';
import { fromMetres, toMetres } from '../../utils/units.js';
import { distanceUnitOf } from '../items/describe.js';
import { assembleWork, newItem } from '../items/items.js';
import { loadAtRpe } from '../plan/liftFacts.js';
import { PACE_ZONES } from '../plan/paces.js';
import { resolveItem } from '../plan/resolve.js';

const FEELS = {
  race: PACE_ZONES.compromised.effort,
  steady: 'Steady, RPE 5 to 6: short sentences.',
};

/** An athlete who runs in miles is given 3.75 of them, not 3.73. */
function distanceOf({ distanceM = null }, { exercise, units, roundMiles }) {
  if (!distanceM || distanceUnitOf(exercise, { distanceM, units }) !== 'mi') return distanceM;
  return toMetres(roundMiles(fromMetres(distanceM, 'mi')), 'mi');
}

/** A lift that goes by RPE is given the load to try. */
function loadOf({ loadKg = null, reps, rpe }, { exercise, facts, units: { weightUnit } }) {
  if (loadKg || !reps || !rpe) return loadKg;
  return loadAtRpe({ reps, rpe }, { exercise, athlete: facts, weightUnit });
}

function fillLine({ exerciseId, ...values }, athlete) {
  const exercise = athlete.library.get(exerciseId);
  const { effort, note } = values;
  const byFeel = effort && exercise.category === 'run' && !athlete.facts.paces;
  const perHand = STARTING_LIFTS[exerciseId]?.perHand;
  const item = newItem(exercise, {
    ...values,
    distanceM: distanceOf(values, { ...athlete, exercise }),
    loadKg: loadOf(values, { ...athlete, exercise }),
    note: [byFeel && feelOf(effort), note, perHand && 'Load is per hand.']
      .filter(Boolean)
      .join(' '),
  });
  return resolveItem(item, athlete);
}

/** How a running effort feels, for an athlete who has no pace to go by. */
export const feelOf = (effort) => FEELS[effort] ?? PACE_ZONES[effort].effort;

/** { items, groups }. `athlete` is { facts, library, units, roundMiles }. */
export function fillLines(lines, athlete) {
  const groups = uniq(lines.flatMap(({ group }) => group ?? []));
  return assembleWork(
    lines.map(({ group, ...one }) => ({
      ...fillLine(one, athlete),
      group: group && { ...group, id: `g${groups.indexOf(group) + 1}` },
    })),
  );
}
