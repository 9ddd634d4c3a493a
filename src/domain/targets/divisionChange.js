// A change of division sets aside what no longer compares, and changing back restores it.
import differenceBy from 'lodash/differenceBy.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import pickBy from 'lodash/pickBy.js';
import uniqBy from 'lodash/uniqBy.js';
import without from 'lodash/without.js';
import { METRIC_CODES, METRICS } from '../../data/race.js';
import { toStep } from '../../utils/numbers.js';
import { finishWhere, fittedRange, typicalSplits } from '../race/curves.js';
import { isPossibleTime } from '../race/plausibility.js';
import { comparesAcross } from '../race/standards.js';
import { baselineIn, baselinesHeld } from './baselines.js';
import { targetRecords } from './targets.js';

const GOAL_STEP_SEC = 30;

/** The finish, in the other division, of those who run at this goal's pace. */
function likeGoal(goalSec, { from, to }) {
  const runSec = typicalSplits(from, goalSec).run1k;
  const sec = finishWhere(to, { measure: (splits) => splits.run1k, sec: runSec });
  const { minSec, maxSec } = fittedRange(to);
  const nearestUsual = sec < minSec ? minSec : maxSec;
  return toStep(isPossibleTime('raceTotal', sec) ? sec : nearestUsual, GOAL_STEP_SEC);
}

function sortOut(target, { metric, from, to }) {
  const held = baselinesHeld(target, from);
  const baseline = baselineIn(to, { metric, held });
  const typed = target?.targetTyped ? [{ division: from, sec: target.targetSec }] : [];
  const goals = uniqBy([...typed, ...(target?.goalsAside ?? [])], 'division');
  const goal = goals.find(({ division }) =>
    comparesAcross({ metric, kind: 'raceDay' }, { from: division, to }),
  );
  const aside = { baselines: without(held, baseline), goals: without(goals, goal) };
  return { baseline, other: target?.otherBaseline, goalSec: goal?.sec, aside };
}

/** The targets, by metric, as they stand after a move `from` one division `to` another. */
export function moveTargets(targets, move) {
  if (!move.from || !move.to || move.from === move.to) return targets;
  const sorted = mapValues(METRICS, (_, metric) =>
    sortOut(targets.get(metric), { metric, ...move }),
  );
  const moved = targetRecords({
    division: move.to,
    goalSec: sorted.raceTotal.goalSec ?? likeGoal(targets.get('raceTotal').targetSec, move),
    baselines: mapValues(sorted, 'baseline'),
    others: mapValues(sorted, 'other'),
    typed: pickBy(mapValues(omit(sorted, 'raceTotal'), 'goalSec')),
    aside: mapValues(sorted, 'aside'),
  });
  return new Map(moved.map((target) => [target.id, target]));
}

function listAside(targets) {
  return METRIC_CODES.flatMap((metric) => {
    const { baselinesAside = [], goalsAside = [] } = targets.get(metric) ?? {};
    const entry = (what) => (time) => ({
      id: `${metric} ${what} ${time.division}`,
      metric,
      label: `${METRICS[metric].short} ${what}`,
      sec: time.sec,
    });
    return [...baselinesAside.map(entry('time')), ...goalsAside.map(entry('goal'))];
  });
}

/** { setAside, restored }: the baselines and goals that a move affects, as { id, metric, label, sec }. */
export function reviewMove(targets, move) {
  const [before, after] = [targets, moveTargets(targets, move)].map(listAside);
  return {
    setAside: differenceBy(after, before, 'id'),
    restored: differenceBy(before, after, 'id'),
  };
}
