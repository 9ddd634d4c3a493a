// The ten target records, and the choices they are made from: a goal, baselines and typed goals.
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import { METRIC_CODES } from '../../data/race.js';
import { suggestTargets } from '../race/splits.js';
import { put } from '../records/changes.js';
import { baselineFields } from './baselines.js';

const isRaceSplit = (time, metric) => metric !== 'raceTotal' && time?.kind === 'raceDay';

/** A goal's splits, given `baselines` as { sec, kind } and `typed` seconds, both by metric. */
export const splitsFor = ({ division, goalSec, baselines, typed }) =>
  suggestTargets({
    division,
    goalSec,
    typed,
    raceDaySec: mapValues(pickBy(baselines, isRaceSplit), 'sec'),
    raceSec: baselines.raceTotal?.sec,
  });

/** All ten targets. `others` are their other baselines, and `aside` waits for another division. */
export function targetRecords(choices) {
  const { division, goalSec, baselines = {}, others = {}, typed = {}, aside = {} } = choices;
  const targetSec = { ...splitsFor({ division, goalSec, baselines, typed }), raceTotal: goalSec };
  return METRIC_CODES.map((metric) => ({
    id: metric,
    ...baselineFields(metric, baselines[metric] && { division, ...baselines[metric] }),
    otherBaseline: others[metric] ? { date: null, ...others[metric] } : null,
    targetSec: targetSec[metric],
    targetTyped: metric === 'raceTotal' || Boolean(typed[metric]),
    baselinesAside: aside[metric]?.baselines ?? [],
    goalsAside: aside[metric]?.goals ?? [],
  }));
}

export const targetChanges = (choices) =>
  targetRecords(choices).map((target) => put('targets', target));
