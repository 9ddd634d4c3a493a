// The ten target records, and the choices they are made from: a goal, baselines and typed goals.
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import { METRIC_CODES } from '../../data/race.js';
import { suggestTargets } from '../race/splits.js';
import { isTeamStation, raceDayEquivalent } from '../race/standards.js';
import { put } from '../records/changes.js';

/** A baseline as an effort: { sec, kind, raceDaySec }. */
export function baselineEffort(metric, { sec, kind: given, division }) {
  const fromRace = metric === 'raceTotal' || given === 'raceDay';
  const alone = isTeamStation(metric, division) ? 'solo' : 'fresh';
  const kind = fromRace ? 'raceDay' : alone;
  return { sec, kind, raceDaySec: raceDayEquivalent(metric, { sec, kind }) };
}

/** A target record's baseline as an effort, or null without one. */
export function baselineOf(target, division) {
  if (!target?.baselineSec) return null;
  const { metric, baselineSec: sec, baselineKind: kind } = target;
  return baselineEffort(metric, { sec, kind, division });
}

/** The baselines of runs and stations that were set in a race, as seconds by metric. */
export const raceDayBaselines = (baselines) =>
  mapValues(
    pickBy(baselines, (time, metric) => metric !== 'raceTotal' && time?.kind === 'raceDay'),
    'sec',
  );

/** A goal's splits, given `baselines` as { sec, kind } and `typed` seconds, both by metric. */
export const splitsFor = ({ division, goalSec, baselines, typed }) =>
  suggestTargets({
    division,
    goalSec,
    typed,
    raceDaySec: raceDayBaselines(baselines),
    raceSec: baselines.raceTotal?.sec,
  });

/** The changes that write all ten targets. */
export function targetChanges({ division, goalSec, baselines = {}, typed = {} }) {
  const targetSec = { ...splitsFor({ division, goalSec, baselines, typed }), raceTotal: goalSec };
  return METRIC_CODES.map((metric) =>
    put('targets', {
      id: metric,
      metric,
      baselineSec: baselines[metric]?.sec ?? null,
      baselineKind: metric === 'raceTotal' ? 'raceDay' : (baselines[metric]?.kind ?? 'fresh'),
      targetSec: targetSec[metric],
      targetTyped: metric === 'raceTotal' || Boolean(typed[metric]),
    }),
  );
}
