// What the plan rules need to know about one session.
import sumBy from 'lodash/sumBy.js';
import { isErg } from '../../data/race.js';
import { completeEffort } from '../items/items.js';
import { setsOf } from '../items/sets.js';
import { PACE_ZONES } from './paces.js';
import { stationOf } from './substitutes.js';
import { COMPROMISED } from './thresholds.js';
import {
  elapsedSeconds,
  exerciseOf,
  isHard,
  isMobility,
  isRun,
  runMetres,
  sessionMinutes,
  setRunMetres,
  setSeconds,
} from './volume.js';

/** How often a run of 400 m or more comes straight after a station. */
const stationToRunChanges = (sets, athlete) =>
  sets.filter(
    (set, index) =>
      index > 0 &&
      stationOf(exerciseOf(sets[index - 1], athlete.library)) &&
      setRunMetres(set, athlete) >= COMPROMISED.leastRunM,
  ).length;

export const hasWallBallsAfterRun = (sets, library) =>
  sets.some(
    (set, index) =>
      index > 0 &&
      stationOf(exerciseOf(set, library)) === 'wallBall' &&
      isRun(sets[index - 1], library),
  );

export const isHeavyLegs = (item, library) => exerciseOf(item, library).heavyLegs && !item.easy;

function isEasyWork(item, { library, paces }) {
  if (item.easy || isMobility(item, library)) return true;
  if (!paces || !isRun(item, library)) return false;
  return completeEffort(item).paceSecPerKm >= paces.fiveK * PACE_ZONES.easy.fastest;
}

// Time in zone: warm-ups and the rests between efforts count as easy.
function enduranceOf(session, { minutes, lifting, athlete }) {
  if (session.type === 'strength') return { enduranceMinutes: 0, effortMinutes: 0 };
  const enduranceMinutes = Math.max(
    0,
    minutes - elapsedSeconds({ ...session, items: lifting }, athlete) / 60,
  );
  if (!isHard(session) && session.intensity !== 'moderate') {
    return { enduranceMinutes, effortMinutes: 0 };
  }
  const efforts = setsOf(session).filter(
    (set) => !lifting.includes(set.item) && !isEasyWork(set, athlete),
  );
  const effortMinutes = session.items.length ? workMinutes(efforts, athlete) : minutes / 2;
  return { enduranceMinutes, effortMinutes: Math.min(effortMinutes, enduranceMinutes) };
}

function workMinutes(sets, athlete) {
  return sumBy(sets, (set) => setSeconds(set, athlete)) / 60;
}

function heaviestStationLoads(sets) {
  const loadsKg = {};
  for (const { exerciseId, loadKg } of sets) {
    if (!loadKg || !stationOf({ id: exerciseId })) continue;
    loadsKg[exerciseId] = Math.max(loadKg, loadsKg[exerciseId] ?? 0);
  }
  return loadsKg;
}

/** `athlete` is { library, paces }. */
export function measureSession(session, athlete) {
  const { items, type } = session;
  const { library } = athlete;
  const minutes = sessionMinutes(session, library);
  const exercises = items.map((item) => exerciseOf(item, library));
  const lifting = items.filter(
    (item, index) => exercises[index].category === 'strength' && !exercises[index].standsInFor,
  );
  const sets = setsOf(session);
  const runs = sets.filter((set) => isRun(set, library));
  // Unhurried sets of sleds, carries, lunges and the like are nearer to lifting than to endurance.
  const practice = items.filter((_, index) => {
    const code = stationOf(exercises[index]);
    return code && !isErg(code) && !isHard(session) && type !== 'compromisedRun';
  });
  return {
    sets,
    minutes,
    hard: isHard(session),
    runM: runMetres(session, athlete),
    runMinutes: workMinutes(runs, athlete) || (type === 'run' ? minutes : 0),
    ...enduranceOf(session, { minutes, lifting: [...lifting, ...practice], athlete }),
    lifts: type === 'strength' || lifting.length > 0,
    heavyLegs: session.intensity !== 'easy' && items.some((item) => isHeavyLegs(item, library)),
    stations: new Set(exercises.map(stationOf).filter(Boolean)),
    loadsKg: heaviestStationLoads(sets),
    changes: stationToRunChanges(sets, athlete),
  };
}
