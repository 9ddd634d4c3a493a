// Rules 17 and 21: the main lifts of each phase, and their sets, reps and loads.
import clamp from 'lodash/clamp.js';
import sumBy from 'lodash/sumBy.js';
import { roundTo } from '../../../utils/numbers.js';
import { BUILT_IN_LIBRARY } from '../../library/library.js';
import { liftMaxOf, shareForReps } from '../liftFacts.js';
import { loadStepKg, stockedLoadKg } from '../resolve.js';
import { choicesOn, isAllowed, isNewLifter } from '../substitutes.js';
import { LIFT_TWICE_FROM_SESSIONS } from '../thresholds.js';
import { liftSeconds } from '../volume.js';
import { gymSecondsOf } from './shareOut.js';

// `loaded` runs from the best choice to the one that needs least, and `bodyweight` from easy to hard.
const PATTERNS = {
  squat: {
    loaded: ['backSquat', 'frontSquat', 'gobletSquat', 'sandbagSquat', 'splitSquat', 'gobletLunge'],
    bodyweight: ['reverseLunge', 'bodyweightSplitSquat', 'skaterSquat'],
  },
  hinge: {
    loaded: ['deadlift', 'trapBarDeadlift', 'romanianDeadlift'],
    bodyweight: ['gluteBridge', 'singleLegBridge', 'hamstringWalkout'],
  },
  press: {
    loaded: ['overheadPress', 'pushPress', 'benchPress', 'floorPress'],
    bodyweight: ['inclinePushUp', 'pushUp', 'declinePushUp'],
  },
};

const scheme = (sets, reps, restSec) => ({ sets, reps, restSec });
// By stage: base, build, then specific and the taper.
const SCHEMES = {
  barbell: [scheme(3, 8, 120), scheme(4, 5, 150), scheme(3, 4, 150)],
  handWeights: [scheme(3, 10, 75), scheme(3, 8, 90), scheme(3, 6, 90)],
  bodyweight: [scheme(3, 10, 60), scheme(3, 8, 60), scheme(3, 6, 60)],
};
const STAGES = { base: 0, build: 1, specific: 2, taper: 2 };
const OPENING_SPARE_REPS = 3;
// A new lifter gains fast, and a guessed load has room above it.
const WEEKLY_GAIN = { unproven: 0.025, proven: 0.005 };
const LIGHT = { share: 0.85, sets: 2, restSec: 75 };
const MOST_OF_GYM_TIME = 0.5;
const THIRD_LIFT_FROM_SEC = 1800;
const MOST_BODYWEIGHT_REPS = 16;

function chooseLift(pattern, { draft, options }) {
  const choices = choicesOn(draft, options);
  const allowed = (ids) =>
    ids.map((id) => BUILT_IN_LIBRARY.get(id)).filter((one) => isAllowed(one, choices));
  const loaded = allowed(PATTERNS[pattern].loaded);
  const exercise = loaded.find(({ id }) => liftMaxOf(id, options).known) ?? loaded[0];
  if (exercise) {
    return { exercise, style: exercise.equipment.includes('barbell') ? 'barbell' : 'handWeights' };
  }
  const ladder = allowed(PATTERNS[pattern].bodyweight);
  const rung = STAGES[draft.phase] + Number(!isNewLifter(options));
  return ladder.length > 0 && { exercise: ladder[rung] ?? ladder.at(-1), style: 'bodyweight' };
}

function patternsOf(draft, { pattern, options }) {
  if (draft.lifting === 'upper') return ['press'];
  const roomy = gymSecondsOf(draft, options) >= THIRD_LIFT_FROM_SEC && draft.role === 'strength';
  return roomy && pattern.length < LIFT_TWICE_FROM_SESSIONS
    ? ['squat', 'hinge', 'press']
    : ['squat', 'hinge'];
}

/** The next working load: one step up, unless that gets ahead of the strength gained by then. */
function nextLoadKg(exercise, { reps, last, weeks, options }) {
  const { maxKg, known } = liftMaxOf(exercise.id, options);
  const { weightUnit } = options.units;
  const stepKg = loadStepKg(exercise, weightUnit);
  const gain = WEEKLY_GAIN[known && !isNewLifter(options) ? 'proven' : 'unproven'];
  const ceilingKg = maxKg * shareForReps(reps + 1) * (1 + gain * weeks);
  const openingKg = maxKg * shareForReps(reps + OPENING_SPARE_REPS);
  const logged = options.lastLifts[exercise.id];

  if (!last && logged?.reps === reps) return logged.loadKg + (logged.made ? stepKg : 0);
  if (!last || last.reps < reps) return openingKg;
  // Fewer reps take a load that is as hard as the last one was.
  const alikeKg = (last.loadKg * shareForReps(reps)) / shareForReps(last.reps);
  const raisedKg = last.loadKg + stepKg;
  return Math.max(openingKg, alikeKg, raisedKg <= ceilingKg ? raisedKg : 0);
}

/** One lift. `history` holds each exercise's last working session, and is brought up to date. */
function liftOn(draft, { exercise, style, history, options }) {
  const usual = SCHEMES[style][STAGES[draft.phase]];
  const last = history.get(exercise.id);
  const resting = draft.deload || Boolean(draft.comeback);
  const light = resting || (draft.strength === 'light' && draft.lifting === 'legs');
  // Heavy pulls from the floor cost more recovery than they are worth past three sets.
  const sets = exercise.movements.includes('hinging') ? Math.min(usual.sets, 3) : usual.sets;
  const extra = Number(options.emphasis.includes('strength'));
  const lift = {
    exerciseId: exercise.id,
    name: exercise.name,
    ...usual,
    sets: light || draft.phase === 'taper' ? LIGHT.sets : sets + extra,
    ...(light && { restSec: LIGHT.restSec }),
    loadKg: null,
    share: null,
    finds: false,
  };
  if (style === 'bodyweight') {
    const reps = Math.min(last ? last.reps + 2 * !resting : usual.reps, MOST_BODYWEIGHT_REPS);
    history.set(exercise.id, { reps });
    return { ...lift, reps };
  }
  const stocked = (kg) => stockedLoadKg(kg, { exercise, weightUnit: options.units.weightUnit });
  const since = last?.since ?? draft.week;
  const holds = last?.reps === usual.reps && (resting || draft.phase === 'taper');
  const workingKg = holds
    ? last.loadKg
    : stocked(nextLoadKg(exercise, { reps: usual.reps, last, weeks: draft.week - since, options }));
  const { maxKg, known } = liftMaxOf(exercise.id, options);
  const finds = !known && !last && !resting;
  if (!resting) history.set(exercise.id, { loadKg: workingKg, reps: usual.reps, since });
  const loadKg = light && !finds ? stocked(workingKg * LIGHT.share) : workingKg;
  const share = known ? roundTo(loadKg / maxKg, maxKg > 200 ? 3 : 2) : null;
  return { ...lift, loadKg, share, finds };
}

// A short session keeps its lifts, and gives up rest and then sets.
function fitted(lifts, seconds) {
  const over = (some) => sumBy(some, liftSeconds) / seconds;
  if (over(lifts) <= 1) return lifts;
  const brisk = lifts.map((lift) => ({ ...lift, restSec: lift.restSec > 90 ? 120 : 60 }));
  return brisk.map((lift) => ({
    ...lift,
    sets: clamp(Math.round(lift.sets / over(brisk)), LIGHT.sets, lift.sets),
  }));
}

/** The drafts with `lifts`. Loads start from the athlete's own on the first day that is planned. */
export function assignLifts(drafts, plan) {
  const { options, firstDay } = plan;
  const history = new Map();
  return drafts.map((draft) => {
    if (!draft.lifting || draft.day < firstDay) return { ...draft, lifts: [] };
    const lifts = patternsOf(draft, plan)
      .map((pattern) => chooseLift(pattern, { draft, options }))
      .filter(Boolean)
      .map((choice) => liftOn(draft, { ...choice, options, history }));
    const seconds = Math.max(1, gymSecondsOf(draft, options) * MOST_OF_GYM_TIME);
    return { ...draft, lifts: fitted(lifts, seconds) };
  });
}
