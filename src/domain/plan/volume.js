// How long planned work takes, and how hard it is.
import sumBy from 'lodash/sumBy.js';
import { raceAmountOf } from '../../data/race.js';
import { weakMemo } from '../../utils/weakMemo.js';
import { completeEffort, partsOf } from '../items/items.js';
import { emomOf, roundsOf, sumOverSets } from '../items/sets.js';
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
// A calorie on a machine takes about as long.
const SEC_PER_REP = 3.5;
// Between sets that name no rest.
const USUAL_REST_SEC = 90;
const HEAVY = { mostReps: 6, restSec: 180 };

/** An item's exercise, or what the item itself remembers of one that is gone. */
export const exerciseOf = (item, library) =>
  library.get(item.exerciseId) ?? { id: item.exerciseId, name: item.exerciseName };

export const isRun = (item, library) => exerciseOf(item, library).category === 'run';
export const isMobility = (item, library) => exerciseOf(item, library).category === 'mobility';

/** The athlete's race-day time for the whole of a station, else a mid-field one. */
export const stationSeconds = (code, { stationSec }) =>
  stationSec?.[code] ?? raceAmountOf(code) * (SEC_PER_M.get(code) ?? SEC_PER_REP);

/** Seconds of a slot's lift, rests included. */
export const liftSeconds = ({ sets, reps, restSec }) => sets * (reps * SEC_PER_REP + restSec);

/** Seconds of work in one set. */
export function setSeconds(item, { library, paces, stationSec }) {
  const { durationSec, distanceM } = completeEffort(item);
  if (durationSec) return durationSec;
  const [wholeSec, amount] = [stationSec?.[item.exerciseId], distanceM ?? item.reps];
  if (wholeSec && amount) return (wholeSec * amount) / raceAmountOf(item.exerciseId);
  if (!distanceM) return (item.reps ?? item.calories ?? 0) * SEC_PER_REP;
  if (isRun(item, library)) return (distanceM * paceOf(paces, 'easy')) / 1000;
  const { id, standsInFor } = exerciseOf(item, library);
  return distanceM * (SEC_PER_M.get(id) ?? SEC_PER_M.get(standsInFor) ?? 1);
}

function partSeconds({ group, items }, athlete) {
  const rounds = roundsOf(group);
  if (group?.result?.durationSec) return group.result.durationSec;
  if (group?.kind === 'amrap' && group.capSec) return group.capSec;
  if (group?.kind === 'emom') return emomOf(group).totalSec;
  const seconds = sumOverSets(
    { group, items },
    (set) => setSeconds(set, athlete) + (set.restSec ?? 0),
  );
  return Math.min(
    seconds + Math.max(0, rounds - 1) * (group?.restSec ?? 0),
    group?.capSec ?? Infinity,
  );
}

/** Seconds from the first set to the last, rests included. */
export const elapsedSeconds = (work, athlete) =>
  sumBy(partsOf(work), (part) => partSeconds(part, athlete) + (part.group?.restAfterSec ?? 0));

/** Metres run in one set, taking a run that gives only its time at easy pace. */
export function setRunMetres(set, { library, paces }) {
  if (!isRun(set, library)) return 0;
  const paceSecPerKm = set.paceSecPerKm ?? paceOf(paces, 'easy');
  return completeEffort({ ...set, paceSecPerKm }).distanceM ?? 0;
}

/** Metres of running in planned or logged work. `athlete` is { library, paces }. */
export const runMetres = (work, athlete) =>
  sumBy(
    partsOf(work).filter(({ items }) => items.some((item) => isRun(item, athlete.library))),
    (part) => sumOverSets(part, (set) => setRunMetres(set, athlete)),
  );

/** The rest after a set of a lift that names none. */
export const liftRestSec = ({ reps, easy, warmUp }) =>
  reps && reps <= HEAVY.mostReps && !easy && !warmUp ? HEAVY.restSec : USUAL_REST_SEC;

/** Even one set of a lift takes a rest, since it has to be worked up to. */
function likelyRestSec(item, library) {
  if (exerciseOf(item, library).category === 'strength') return liftRestSec(item);
  return item.sets > 1 ? USUAL_REST_SEC : null;
}

const estimatedMinutes = weakMemo((library) =>
  weakMemo((session) => {
    // A simulation's total already holds the splits listed after it.
    const totalSec = session.items.find((item) => item.exerciseId === 'race')?.durationSec;
    const items = session.items.map((item) =>
      item.groupId ? item : { ...item, restSec: item.restSec ?? likelyRestSec(item, library) },
    );
    return Math.round(
      (totalSec ?? elapsedSeconds({ items, groups: session.groups }, { library })) / 60,
    );
  }),
);

/** The session's own minutes, else an estimate from its items. The race itself is not volume. */
export function sessionMinutes(session, library) {
  if (session.purpose === 'race') return 0;
  return session.minutes || estimatedMinutes(library)(session);
}

/** The {minutes, runM} of some sessions or logs. `athlete` is {library, paces}. */
export const totalsOf = (sessions, athlete) => ({
  minutes: sumBy(sessions, (session) => sessionMinutes(session, athlete.library)),
  runM: sumBy(sessions, (session) => runMetres(session, athlete)),
});

/** The same for slots or sessions that have been measured already. */
export const sumTotals = (measured) => ({
  minutes: sumBy(measured, 'minutes'),
  runM: sumBy(measured, 'runM'),
});

export const isHard = ({ intensity, purpose }) =>
  intensity === 'hard' || purpose === 'test' || purpose === 'simulation';
