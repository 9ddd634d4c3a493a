// A race or full simulation while it is being edited: a total and 16 splits, as the text typed.
import sum from 'lodash/sum.js';
import { PURPOSES } from '../../data/vocabulary.js';
import { durationText, readDuration } from '../../utils/durations.js';
import { totalProblem } from '../race/resultReview.js';
import { judgeTimeText } from '../targets/setupChecks.js';
import { debriefFormFrom } from './debriefForm.js';
import { finishLog } from './logForm.js';
import { byKey, itemsFor, LEGS, secondsIn, SPLITS, TIMES } from './raceItems.js';

export const RACE_KINDS = { race: PURPOSES.race, simulation: PURPOSES.simulation };

export function raceFormFrom({ items, debrief, ...log }, { division }) {
  const seconds = secondsIn(items);
  return {
    log: {
      ...log,
      purpose: log.purpose === 'simulation' ? 'simulation' : 'race',
      division: log.division ?? division,
    },
    times: byKey(({ key }) => durationText(seconds[key])),
    pastedTransitionsSec: null,
    debrief: debriefFormFrom(debrief),
  };
}

/** The form's fields once a pasted result is applied. A time it lacks stays as typed. */
export function withResult({ times }, { totalSec, runsSec, stationsSec, transitionsSec }) {
  const runs = LEGS.map(([run], index) => [run.key, runsSec[index]]);
  const seconds = { total: totalSec, ...Object.fromEntries(runs), ...stationsSec };
  return {
    times: byKey(({ key }) => durationText(seconds[key]) || times[key]),
    pastedTransitionsSec: transitionsSec,
  };
}

/**
 * The `seconds` and `verdicts` of each time. With all 16 splits there is also `transitionsSec`, or
 * else the `impliedTotalSec` that pasted transitions would make.
 */
export function readRaceTimes({ times, log, pastedTransitionsSec }) {
  const seconds = byKey(({ key }) => readDuration(times[key]).value ?? null);
  const verdicts = byKey(({ key, metric }) => judgeTimeText(metric, times[key], log));
  const splits = SPLITS.map(({ key }) => seconds[key]).filter(Boolean);
  const splitsSec = sum(splits);
  const error = totalProblem({ totalSec: seconds.total, splitsSec });
  if (error && !verdicts.total?.error) verdicts.total = { error };
  const whole = splits.length === SPLITS.length;
  return {
    seconds,
    verdicts,
    splitCount: splits.length,
    transitionsSec: whole && seconds.total ? Math.max(0, seconds.total - splitsSec) : null,
    impliedTotalSec:
      whole && !seconds.total && pastedTransitionsSec ? splitsSec + pastedTransitionsSec : null,
  };
}

export function readRaceForm(form, options) {
  const { seconds, verdicts, splitCount } = readRaceTimes(form);
  const faulty = TIMES.find(({ key }) => verdicts[key]?.error);
  if (faulty) return { problem: `Check “${faulty.label}”` };
  if (!seconds.total && !splitCount) return { problem: 'Enter the total time, or some splits' };
  const items = itemsFor(seconds, form.log.division);
  return finishLog(form, { ...options, fields: { items } });
}
