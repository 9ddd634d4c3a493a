// What the plan rules need to know about one session.
import sumBy from 'lodash/sumBy.js';
import { completeEffort, groupItems, timesDone } from '../items/items.js';
import { PACE_ZONES } from './paces.js';
import { stationOf } from './substitutes.js';
import { COMPROMISED } from './thresholds.js';
import {
  elapsedSeconds,
  exerciseOf,
  isHard,
  isMobility,
  isRun,
  plannedRunM,
  sessionMinutes,
  setSeconds,
} from './volume.js';

/** How often a run of 400 m or more comes straight after a station. */
function stationToRunChanges(items, athlete) {
  const inTurn = groupItems(items).flatMap(({ group, items: members }) =>
    Array.from({ length: group?.rounds ?? 1 }, () => members).flat(),
  );
  const isLongEnough = (item) =>
    plannedRunM([item], athlete) / timesDone(item) >= COMPROMISED.leastRunM;
  return inTurn.filter(
    (item, index) =>
      index > 0 && stationOf(exerciseOf(inTurn[index - 1], athlete.library)) && isLongEnough(item),
  ).length;
}

export const isHeavyLegs = (item, library) => exerciseOf(item, library).heavyLegs && !item.easy;

function isEasyWork(item, { library, paces }) {
  if (item.easy || isMobility(item, library)) return true;
  if (!paces || !isRun(item, library)) return false;
  return completeEffort(item).paceSecPerKm >= paces.fiveK * PACE_ZONES.easy.fastest;
}

// Time in zone: warm-ups and the rests between efforts count as easy.
function enduranceOf(session, { minutes, lifting, athlete }) {
  if (session.type === 'strength') return { enduranceMinutes: 0, effortMinutes: 0 };
  const enduranceMinutes = Math.max(0, minutes - elapsedSeconds(lifting, athlete) / 60);
  if (!isHard(session) && session.intensity !== 'moderate') {
    return { enduranceMinutes, effortMinutes: 0 };
  }
  const efforts = session.items.filter(
    (item) => !lifting.includes(item) && !isEasyWork(item, athlete),
  );
  const effortMinutes = session.items.length ? workMinutes(efforts, athlete) : minutes / 2;
  return { enduranceMinutes, effortMinutes: Math.min(effortMinutes, enduranceMinutes) };
}

function workMinutes(items, athlete) {
  return sumBy(items, (item) => setSeconds(item, athlete) * timesDone(item)) / 60;
}

function heaviestStationLoads(items) {
  const loadsKg = {};
  for (const { exerciseId, loadKg } of items) {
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
  const runs = items.filter((item) => isRun(item, library));
  return {
    minutes,
    hard: isHard(session),
    runM: plannedRunM(runs, athlete),
    runMinutes: workMinutes(runs, athlete) || (type === 'run' ? minutes : 0),
    ...enduranceOf(session, { minutes, lifting, athlete }),
    lifts: type === 'strength' || lifting.length > 0,
    heavyLegs: session.intensity !== 'easy' && items.some((item) => isHeavyLegs(item, library)),
    stations: new Set(exercises.map(stationOf).filter(Boolean)),
    loadsKg: heaviestStationLoads(items),
    changes: stationToRunChanges(items, athlete),
  };
}
