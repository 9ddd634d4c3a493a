// How long planned work takes, and how hard it is.
import sumBy from 'lodash/sumBy.js';
import { completeEffort, groupItems, runningMetres } from '../items/items.js';
import { paceOf } from './paces.js';

// A mid-field athlete's speeds, for work that gives no time of its own.
const SEC_PER_M = new Map([
  ['skiErg', 0.28],
  ['row', 0.28],
  ['sledPush', 3],
  ['sledPull', 4.5],
  ['burpeeBroadJump', 3.5],
  ['farmersCarry', 0.65],
  ['sandbagLunge', 2.6],
  ['bike', 0.13],
  ['airBike', 0.13],
  ['walk', 0.7],
]);
const SEC_PER_REP = 3.5;

/** An item's exercise, or what the item itself remembers of one that is gone. */
export const exerciseOf = (item, library) =>
  library.get(item.exerciseId) ?? { id: item.exerciseId, name: item.exerciseName };

export const isRun = (item, library) => exerciseOf(item, library).category === 'run';
export const isMobility = (item, library) => exerciseOf(item, library).category === 'mobility';

/** Seconds of work in one set. */
export function setSeconds(item, { library, paces }) {
  const { durationSec, distanceM } = completeEffort(item);
  if (durationSec) return durationSec;
  if (!distanceM) return (item.reps ?? 0) * SEC_PER_REP;
  if (isRun(item, library)) return (distanceM * paceOf(paces, 'easy')) / 1000;
  const { id, standsInFor } = exerciseOf(item, library);
  return distanceM * (SEC_PER_M.get(id) ?? SEC_PER_M.get(standsInFor) ?? 1);
}

/** Seconds from the first item to the last, rests included. */
export function elapsedSeconds(items, athlete) {
  const withRests = (item) => (item.sets ?? 1) * (setSeconds(item, athlete) + (item.restSec ?? 0));
  return sumBy(groupItems(items), ({ group, items: members }) => {
    const rounds = group?.rounds ?? 1;
    return rounds * sumBy(members, withRests) + (rounds - 1) * (group?.restSec ?? 0);
  });
}

/** Metres of running, taking a run that gives only its time at easy pace. */
export function plannedRunM(items, { library, paces }) {
  const paceSecPerKm = paceOf(paces, 'easy');
  const paced = items.map((item) => (item.paceSecPerKm ? item : { ...item, paceSecPerKm }));
  return runningMetres(paced, library);
}

/** The session's own minutes, else an estimate from its items. The race itself is not volume. */
export function sessionMinutes(session, library) {
  if (session.purpose === 'race') return 0;
  if (session.minutes) return session.minutes;
  // A simulation's total already holds the splits listed after it.
  const totalSec = session.items.find((item) => item.exerciseId === 'race')?.durationSec;
  return Math.round((totalSec ?? elapsedSeconds(session.items, { library })) / 60);
}

export const isHard = ({ intensity, purpose }) =>
  intensity === 'hard' || purpose === 'test' || purpose === 'simulation';
