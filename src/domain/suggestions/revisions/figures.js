// Paces and loads that were worked out for the athlete, worked out again. A typed one stays: it
// has no `effort` or `loadShare` beside it, or is marked `typed`.
import omit from 'lodash/omit.js';
import { isWritten } from '../../generation/sessions.js';
import { changeSets } from '../../plan/itemRules.js';
import { resolveItem, stockedLoadKg } from '../../plan/resolve.js';
import { exerciseOf, isRun } from '../../plan/volume.js';
import { stillToDo } from '../training.js';

/** Every kind of run follows one pace. Anything else has its own figure. */
export const subjectOf = (item, library) => (isRun(item, library) ? 'run' : item.exerciseId);

export function repaced(item, { date }, { library, units, facts }) {
  // The time beside a distance is one that somebody chose.
  if (item.distanceM && item.durationSec) return item;
  return resolveItem(item, { library, units, date, facts: omit(facts, 'division', 'oneRepMaxKg') });
}

export const shareOfMax = ({ loadShare }) => loadShare?.of === 'oneRepMax' && loadShare.share;

/** Before a lift has been logged, the planner and the AI give it a guess that has no share. */
export const isWorkedOut = (set, session) =>
  !set.typed && Boolean(shareOfMax(set) || (set.loadKg && isWritten(session) && !session.edited));

/** Planned loads already rise week by week, so all of them move by the same `factor`. */
function reloaded(item, session, { factor, maxKg, library, units: { weightUnit } }) {
  const exercise = exerciseOf(item, library);
  return changeSets(item, (set) => {
    const wantedKg = shareOfMax(set) ? shareOfMax(set) * maxKg : set.loadKg * factor;
    if (!isWorkedOut(set, session) || !wantedKg) return set;
    return { ...set, loadKg: stockedLoadKg(wantedKg, { exercise, weightUnit }) };
  });
}

/** `paces` lists the subjects to pace again, and `lifts` gives { factor, maxKg } by exercise. */
export function updateFigures({ paces, lifts }, training) {
  function updated(item, session) {
    const subject = subjectOf(item, training.library);
    if (paces.includes(subject)) return repaced(item, session, training);
    return lifts[subject] ? reloaded(item, session, { ...training, ...lifts[subject] }) : item;
  }
  return {
    revised: stillToDo(training)
      .filter(training.mayChange)
      .map((session) => ({ ...session, items: session.items.map((one) => updated(one, session)) })),
  };
}
