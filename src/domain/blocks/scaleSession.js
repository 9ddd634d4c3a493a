// More or less of the same session. Volume changes; loads, paces and rests do not.
import clamp from 'lodash/clamp.js';
import { toStep } from '../../utils/numbers.js';
import { fromMetres, toMetres } from '../../utils/units.js';
import { distanceUnitOf } from '../items/describe.js';
import { isMobility, sessionMinutes } from '../plan/volume.js';
import { LIMITS } from '../records/limits.js';

// Lifting progresses by load, which is the athlete's call.
const MOST_EXTRA_LIFTING_SETS = 1;

function scaleDistance(distanceM, { factor, exercise, units }) {
  const scaledM = distanceM * factor;
  if (distanceUnitOf(exercise, { distanceM: scaledM, units }) === 'mi') {
    return toMetres(toStep(fromMetres(scaledM, 'mi'), 0.1), 'mi');
  }
  if (distanceM > 1000) return toStep(scaledM, 100);
  return inWholeSteps(distanceM, { factor, step: distanceM >= 200 ? 50 : 5 });
}

/** Adds or takes off whole steps, so 12.5 m stays as it is until there is a step to add. */
function inWholeSteps(amount, { factor, step }) {
  const scaled = amount + toStep(amount * (factor - 1), step);
  return scaled > 0 ? scaled : amount;
}

/** One unbroken piece of work. A time set beside its distance or reps keeps its rate. */
function scalePiece(item, options) {
  const { factor } = options;
  const { distanceM, reps, durationSec } = item;
  const withAmount = (field, amount) => {
    const bounded = Math.min(amount, LIMITS[field]);
    const seconds = Math.round((durationSec * bounded) / item[field]);
    return { durationSec: durationSec && clamp(seconds, 1, LIMITS.durationSec), [field]: bounded };
  };
  if (distanceM) return withAmount('distanceM', scaleDistance(distanceM, options));
  if (reps) return withAmount('reps', inWholeSteps(reps, { factor, step: reps >= 25 ? 5 : 1 }));
  if (!durationSec) return {};
  const step = durationSec >= 300 ? 60 : 5;
  return withAmount('durationSec', inWholeSteps(durationSec, { factor, step }));
}

const scaleCount = (count, { factor, rounding, most }) =>
  clamp(Math.floor(count * factor + rounding), 1, most);

function scaleItem(item, { factor, rounding, library, units }) {
  const exercise = library.get(item.exerciseId);
  if (item.sets > 1) {
    const sets = scaleCount(item.sets, { factor, rounding, most: LIMITS.sets });
    const isLift = exercise?.category === 'strength';
    return { sets: isLift ? Math.min(sets, item.sets + MOST_EXTRA_LIFTING_SETS) : sets };
  }
  return scalePiece(item, { factor, exercise, units });
}

/**
 * The session with its main work multiplied by `factor`. Sets and rounds are whole, and `rounding`
 * (from 0 up to 1) is how readily they go up. Tests and simulations stay comparable, so unchanged.
 */
export function scaleSession(session, { factor, rounding = 0.5, itemFormat }) {
  if (factor === 1 || session.purpose !== 'training') return session;

  const allEasy = session.items.every((item) => item.easy || isMobility(item, itemFormat.library));
  const isMainWork = (item) =>
    !item.groupId && !isMobility(item, itemFormat.library) && (allEasy || !item.easy);
  const items = session.items.map((item) =>
    isMainWork(item) ? { ...item, ...scaleItem(item, { factor, rounding, ...itemFormat }) } : item,
  );
  const groups = session.groups.map((group) => ({
    ...group,
    rounds: group.rounds && scaleCount(group.rounds, { factor, rounding, most: LIMITS.rounds }),
  }));
  if (!session.minutes) return { ...session, items, groups };

  const estimate = (work) =>
    sessionMinutes({ ...session, ...work, minutes: null }, itemFormat.library);
  const before = session.items.length && estimate(session);
  const minutes = session.minutes * (before ? estimate({ items, groups }) / before : factor);
  return {
    ...session,
    items,
    groups,
    minutes: clamp(Math.round(minutes), 1, LIMITS.sessionMinutes),
  };
}
