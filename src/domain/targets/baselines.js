// The times an athlete started from. Each is { sec, kind, date, division }.
import { METRICS } from '../../data/race.js';
import { estimatedEffort } from '../race/estimates.js';
import { countsAcross, isTeamStation, raceDayEquivalent } from '../race/standards.js';

/** Every baseline that a target holds. One that names no division was set in `division`. */
export function baselinesHeld(target, division) {
  const inUse = target?.baselineSec && {
    sec: target.baselineSec,
    kind: target.metric === 'raceTotal' ? 'raceDay' : (target.baselineKind ?? 'fresh'),
    date: target.baselineDate ?? null,
    division: target.baselineDivision ?? division,
  };
  return [inUse, ...(target?.baselinesAside ?? [])].filter(Boolean);
}

/** Of those `held`, the one set in this division, else one that counts in it. */
export const baselineIn = (division, { metric, held }) =>
  held.find((time) => time.division === division) ??
  held.find(({ kind, division: from }) => countsAcross({ metric, kind }, { from, to: division }));

export const baselineInUse = (target, division) =>
  baselineIn(division, { metric: target?.metric, held: baselinesHeld(target, division) });

/** A target's baseline as an effort, { metric, sec, kind, raceDaySec, date }, or null. */
export function baselineOf(target, division) {
  if (!target) return null;
  const { metric, otherBaseline } = target;
  const isOwnLength = otherBaseline && otherBaseline.distanceM === METRICS[metric].distanceM;
  const time =
    baselineInUse(target, division) ?? (isOwnLength && { ...otherBaseline, kind: 'fresh' });
  if (!time) return null;
  const { sec, date } = time;
  const kind = time.kind === 'fresh' && isTeamStation(metric, division) ? 'solo' : time.kind;
  return { metric, sec, kind, raceDaySec: raceDayEquivalent(metric, { sec, kind }), date };
}

/** The same for its other baseline, with the `amount` of metres. */
export function otherBaselineOf(target) {
  if (!target?.otherBaseline) return null;
  const { sec, distanceM: amount, date } = target.otherBaseline;
  return { ...estimatedEffort(target.metric, { sec, amount }), date };
}

/** The fields of a target that hold the baseline in use, or none. */
export const baselineFields = (metric, time) => ({
  metric,
  baselineSec: time?.sec ?? null,
  baselineKind: metric === 'raceTotal' ? 'raceDay' : (time?.kind ?? 'fresh'),
  baselineDate: time?.date ?? null,
  baselineDivision: time?.division ?? null,
});
