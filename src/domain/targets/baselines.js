// The times an athlete started from. Each is { sec, kind, distanceM, date, division }.
import { estimateSec } from '../race/estimates.js';
import { countsAcross, isTeamStation, raceDayEquivalent } from '../race/standards.js';

/** Every baseline that a target holds. One that names no division was set in `division`. */
export function baselinesHeld(target, division) {
  const inUse = target?.baselineSec && {
    sec: target.baselineSec,
    kind: target.metric === 'raceTotal' ? 'raceDay' : (target.baselineKind ?? 'fresh'),
    distanceM: target.baselineDistanceM ?? null,
    date: target.baselineDate ?? null,
    division: target.baselineDivision ?? division,
  };
  return [inUse, ...(target?.baselinesAside ?? [])].filter(Boolean);
}

/** Of those `held`, the one set in this division, else one that counts in it. */
export const baselineIn = (division, { metric, held }) =>
  held.find((time) => time.division === division) ??
  held.find(({ kind, division: from }) => countsAcross({ metric, kind }, { from, to: division }));

/** A baseline's seconds over the race's own distance. */
export const ownDistanceSec = (metric, { sec, distanceM }) =>
  distanceM ? estimateSec(metric, { sec, amount: distanceM }) : sec;

/** A target's baseline as an effort, { metric, sec, kind, raceDaySec, amount, date }, or null. */
export function baselineOf(target, division) {
  const metric = target?.metric;
  const time = baselineIn(division, { metric, held: baselinesHeld(target, division) });
  if (!time) return null;
  const kind = time.kind === 'fresh' && isTeamStation(metric, division) ? 'solo' : time.kind;
  const raceDaySec = raceDayEquivalent(metric, { sec: ownDistanceSec(metric, time), kind });
  return { metric, sec: time.sec, kind, raceDaySec, amount: time.distanceM, date: time.date };
}

/** The fields of a target that hold the baseline in use, or none. */
export const baselineFields = (metric, time) => ({
  metric,
  baselineSec: time?.sec ?? null,
  baselineKind: metric === 'raceTotal' ? 'raceDay' : (time?.kind ?? 'fresh'),
  baselineDistanceM: time?.distanceM ?? null,
  baselineDate: time?.date ?? null,
  baselineDivision: time?.division ?? null,
});
