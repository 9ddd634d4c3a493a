// A finish time as every run, station and transition of the race.
import clamp from 'lodash/clamp.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import sum from 'lodash/sum.js';
import times from 'lodash/times.js';
import { RUN_COUNT, STATION_CODES } from '../../data/race.js';
import { RUN_RATIOS } from '../../data/raceDay.js';
import { shareEvenly } from '../../utils/numbers.js';
import { sumSplits, typicalSplits } from './curves.js';
import { interpolate } from './solve.js';
import { MIN_TRANSITIONS_SEC } from './splits.js';

/** Each run as a multiple of the first, for those who finish in this time. */
export function usualRunRatios(finishSec) {
  const sec = clamp(finishSec, RUN_RATIOS[0][0], RUN_RATIOS.at(-1)[0]);
  const column = (run) => RUN_RATIOS.map(([finish, ratios]) => [finish, ratios[run]]);
  return times(RUN_COUNT, (run) => interpolate(column(run), sec));
}

/** Each of the athlete's `own` splits moves as the field's does between the two finishes. */
function shapeOf({ division, finishSec, own }) {
  const typical = typicalSplits(division, finishSec);
  if (!own) return typical;
  const peers = typicalSplits(division, sumSplits(own));
  const shape = mapValues(typical, (sec, segment) => (sec * own[segment]) / peers[segment]);
  // A simulation may have had no transitions to speak of, but the race will.
  return own.transitions < MIN_TRANSITIONS_SEC
    ? { ...shape, transitions: typical.transitions }
    : shape;
}

function runsOf(totalSec, finishSec) {
  const ratios = usualRunRatios(finishSec);
  const runs = ratios.slice(0, -1).map((ratio) => Math.round((totalSec * ratio) / sum(ratios)));
  return [...runs, totalSec - sum(runs)];
}

/**
 * { legs }: eight of { station, runSec, stationSec, transitionSec, clockSec }, in whole seconds and
 * ending on the finish. `own` is the athlete's seconds for every segment, at any finish, and gives
 * the plan its shape. The seconds in `typed` are kept.
 */
export function racePlan({ division, finishSec, own = null, typed = {} }) {
  const free = omit(shapeOf({ division, finishSec, own }), Object.keys(typed));
  const scale = (finishSec - sumSplits(typed)) / sumSplits(free);
  const splits = { ...mapValues(free, (sec) => sec * scale), ...typed };
  const runs = runsOf(Math.round(splits.run1k * RUN_COUNT), finishSec);
  const stations = STATION_CODES.map((code) => Math.round(splits[code]));
  const transitions = shareEvenly(Math.round(finishSec) - sum(runs) - sum(stations), RUN_COUNT);

  let clockSec = 0;
  const legs = STATION_CODES.map((station, index) => {
    const [runSec, stationSec, transitionSec] = [runs[index], stations[index], transitions[index]];
    clockSec += runSec + stationSec + transitionSec;
    return { station, runSec, stationSec, transitionSec, clockSec };
  });
  return { legs };
}
