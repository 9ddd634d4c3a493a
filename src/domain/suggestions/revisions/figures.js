// Paces and loads that were worked out for the athlete, worked out again. A typed one stays: it
// has no `effort` or `loadShare` beside it, or is marked `typed`.
import clamp from 'lodash/clamp.js';
import omit from 'lodash/omit.js';
import { roundTo } from '../../../utils/numbers.js';
import { isWritten } from '../../generation/sessions.js';
import { changeSets } from '../../plan/itemRules.js';
import { loadAtRpe } from '../../plan/liftFacts.js';
import { rehearsesRacePlan } from '../../plan/paces.js';
import { resolveItem, stockedLoadKg } from '../../plan/resolve.js';
import { exerciseOf, isRun } from '../../plan/volume.js';
import { stillToDo } from '../training.js';

/** Every kind of run follows one pace. Anything else has its own figure. */
export const subjectOf = (item, library) => (isRun(item, library) ? 'run' : item.exerciseId);

/** The subject of the runs that follow the race plan, which can change while the athlete has not. */
export const REHEARSALS = 'rehearsals';

export const isRehearsal = (item, { date }, { library, facts: { raceDate } }) =>
  item.effort === 'race' && isRun(item, library) && rehearsesRacePlan({ date, raceDate });

export function repaced(item, { date }, { library, units, facts }) {
  // The time beside a distance is one that somebody chose.
  if (item.distanceM && item.durationSec) return item;
  return resolveItem(item, { library, units, date, facts: omit(facts, 'division', 'oneRepMaxKg') });
}

export const shareOfMax = ({ loadShare }) => loadShare?.of === 'oneRepMax' && loadShare.share;

/** Whether a load is the one that a template guesses for a lift that has never been logged. */
function isGuess(set, { library, facts, units: { weightUnit } }) {
  const [exercise, athlete] = [exerciseOf(set, library), omit(facts, 'oneRepMaxKg')];
  return Boolean(set.rpe) && set.loadKg === loadAtRpe(set, { exercise, athlete, weightUnit });
}

export function isWorkedOut(set, session, training) {
  if (set.typed || shareOfMax(set)) return !set.typed;
  return Boolean(set.loadKg) && ((isWritten(session) && !session.edited) || isGuess(set, training));
}

/** Planned loads already rise week by week, so all of them move by the same `factor`. */
function reloaded(item, session, { factor, maxKg, ...training }) {
  const exercise = exerciseOf(item, training.library);
  return changeSets(item, (set) => {
    if (!isWorkedOut(set, session, training)) return set;
    const share = shareOfMax(set) || clamp(roundTo((set.loadKg * factor) / maxKg, 2), 0.01, 3);
    const loadKg = stockedLoadKg(share * maxKg, { exercise, ...training.units });
    return { ...set, loadKg, loadShare: { of: 'oneRepMax', share } };
  });
}

/** `paces` lists the subjects to pace again, and `lifts` gives { factor, maxKg } by exercise. */
export function updateFigures({ paces, lifts }, training) {
  function updated(item, session) {
    const subject = subjectOf(item, training.library);
    const followsRacePlan = paces.includes(REHEARSALS) && isRehearsal(item, session, training);
    if (followsRacePlan || paces.includes(subject)) return repaced(item, session, training);
    return lifts[subject] ? reloaded(item, session, { ...training, ...lifts[subject] }) : item;
  }
  return {
    revised: stillToDo(training)
      .filter(training.mayChange)
      .map((session) => ({ ...session, items: session.items.map((one) => updated(one, session)) })),
  };
}
