// Rules 17 and 21: the main lifts of each phase, and their sets, reps and loads.
import clamp from 'lodash/clamp.js';
import sumBy from 'lodash/sumBy.js';
import { roundTo } from '../../../utils/numbers.js';
import { shareForReps } from '../../bests/oneRepMax.js';
import { BUILT_IN_LIBRARY } from '../../library/library.js';
import { liftMaxOf } from '../liftFacts.js';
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

const LEG_PATTERNS = ['squat', 'hinge'];

const scheme = (sets, reps, restSec) => ({ sets, reps, restSec });
// By stage: base, build, then specific and the taper.
const SCHEMES = {
  barbell: [scheme(3, 8, 120), scheme(4, 5, 150), scheme(3, 4, 150)],
  handWeights: [scheme(3, 10, 75), scheme(3, 8, 90), scheme(3, 6, 90)],
  bodyweight: [scheme(3, 10, 60), scheme(3, 8, 60), scheme(3, 6, 60)],
};
const STAGES = { recovery: 0, base: 0, build: 1, specific: 2, taper: 2 };
const OPENING_SPARE_REPS = 3;
// A new lifter gains fast, and a guessed load has room above it.
const GAINS = {
  newLifter: { weekly: 0.05, most: 0.5 },
  guessed: { weekly: 0.02, most: 0.25 },
  known: { weekly: 0.005, most: 0.1 },
};
const MOST_ADDED_REPS = 2;
const LIGHT = { share: 0.85, sets: 2, restSec: 75 };
const MOST_OF_GYM_TIME = 0.5;
const THIRD_LIFT_FROM_SEC = 1800;
const MOST_BODYWEIGHT_REPS = 15;

const isResting = ({ deload, comeback }) => deload || Boolean(comeback);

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
  // Beside a run, only a first-timer's station work leaves time for a third lift.
  const free =
    draft.kind === 'strength' || (draft.role === 'strength' && options.level === 'first');
  const roomy = free && gymSecondsOf(draft, options) >= THIRD_LIFT_FROM_SEC;
  return roomy && pattern.length < LIFT_TWICE_FROM_SESSIONS
    ? [...LEG_PATTERNS, 'press']
    : LEG_PATTERNS;
}

/** The most that these reps may be done with, one to spare, after so many weeks of training. */
function ceilingKg(exercise, { reps, weeks, options }) {
  const { maxKg, known } = liftMaxOf(exercise.id, options);
  const { weekly, most } = isNewLifter(options)
    ? GAINS.newLifter
    : GAINS[known ? 'known' : 'guessed'];
  return maxKg * shareForReps(reps + 1) * (1 + Math.min(weekly * weeks, most));
}

function nextLoadKg(exercise, { reps, last, weeks, options }) {
  const stepKg = loadStepKg(exercise, options.units.weightUnit);
  const openingKg = liftMaxOf(exercise.id, options).maxKg * shareForReps(reps + OPENING_SPARE_REPS);
  const logged = options.lastLifts[exercise.id];

  if (!last && logged?.reps === reps) return logged.loadKg + (logged.made ? stepKg : 0);
  if (!last || last.reps < reps) return openingKg;
  // Fewer reps take a load that is as hard as the last one was.
  const alikeKg = (last.loadKg * shareForReps(reps)) / shareForReps(last.reps);
  const raisedKg = last.loadKg + stepKg;
  const ready = raisedKg <= ceilingKg(exercise, { reps, weeks, options });
  return Math.max(openingKg, alikeKg, ready ? raisedKg : 0);
}

/** A loaded lift's figures, and the `working` load that its next session builds on. */
function loading(draft, { exercise, style, reps, last, light, options }) {
  const stocked = (kg) => stockedLoadKg(kg, { exercise, weightUnit: options.units.weightUnit });
  const since = last?.since ?? draft.week;
  const weeks = draft.week - since;
  const holds = last?.reps === reps && (isResting(draft) || draft.phase === 'taper');
  const workingKg = holds
    ? last.loadKg
    : stocked(nextLoadKg(exercise, { reps, last, weeks, options }));
  // The next dumbbell can be a fifth heavier, so the way to it is by reps.
  const waits = style === 'handWeights' && !holds && !light && workingKg === last?.loadKg;
  const more = waits ? Math.min(last.more + 1, MOST_ADDED_REPS) : 0;
  const earned = workingKg <= ceilingKg(exercise, { reps: reps + more, weeks, options });
  const { maxKg, known } = liftMaxOf(exercise.id, options);
  const finds = !known && !last && !isResting(draft);
  const loadKg = light && !finds ? stocked(workingKg * LIGHT.share) : workingKg;
  return {
    reps: reps + more * earned,
    loadKg,
    share: known ? roundTo(loadKg / maxKg, maxKg > 200 ? 3 : 2) : null,
    finds,
    working: { loadKg: workingKg, reps, more, since },
  };
}

function bodyweightReps(draft, { reps: first, last }) {
  const step = STAGES[draft.phase] === 0 ? 2 : 1;
  const rises = !isResting(draft) && draft.phase !== 'taper';
  const reps = Math.min(last ? last.reps + step * rises : first, MOST_BODYWEIGHT_REPS);
  return { reps, loadKg: null, share: null, finds: false, working: { reps } };
}

/** One lift. `history` holds each exercise's last working session, and is brought up to date. */
function liftOn(draft, { exercise, style, history, options }) {
  const usual = SCHEMES[style][STAGES[draft.phase]];
  const light = isResting(draft) || (draft.strength === 'light' && draft.lifting === 'legs');
  const step = {
    exercise,
    style,
    reps: usual.reps,
    last: history.get(exercise.id),
    light,
    options,
  };
  const { working, ...figures } = (style === 'bodyweight' ? bodyweightReps : loading)(draft, step);
  if (!isResting(draft)) history.set(exercise.id, working);
  // Heavy pulls from the floor cost more recovery than they are worth past three sets.
  const sets = exercise.movements.includes('hinging') ? Math.min(usual.sets, 3) : usual.sets;
  const extra = Number(options.emphasis.includes('strength'));
  return {
    exerciseId: exercise.id,
    name: exercise.name,
    sets: light || draft.phase === 'taper' ? LIGHT.sets : sets + extra,
    restSec: light ? LIGHT.restSec : usual.restSec,
    ...figures,
  };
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

function liftsOn(draft, { patterns, history, options }) {
  const lifts = patterns
    .map((pattern) => chooseLift(pattern, { draft, options }))
    .filter(Boolean)
    .map((choice) => liftOn(draft, { ...choice, options, history }));
  return fitted(lifts, Math.max(1, gymSecondsOf(draft, options) * MOST_OF_GYM_TIME));
}

/** The leg lifts of a session that stands alone, at the loads that a phase opens with. */
export const openingLifts = (draft, options) =>
  liftsOn({ ...draft, lifting: 'legs' }, { patterns: LEG_PATTERNS, history: new Map(), options });

/** The drafts with `lifts`. Loads start from the athlete's own on the first day that is planned. */
export function assignLifts(drafts, plan) {
  const { options, firstDay } = plan;
  const history = new Map();
  return drafts.map((draft) => {
    if (!draft.lifting || draft.day < firstDay) return { ...draft, lifts: [] };
    const patterns = patternsOf(draft, plan);
    return { ...draft, lifts: liftsOn(draft, { patterns, history, options }) };
  });
}
