// What stops each part of the setup form from being saved.
import mapValues from 'lodash/mapValues.js';
import minBy from 'lodash/minBy.js';
import pickBy from 'lodash/pickBy.js';
import * as v from 'valibot';
import { RUN_DISTANCE_M } from '../../data/race.js';
import { formatDuration, readDuration } from '../../utils/durations.js';
import { formatDistance } from '../../utils/units.js';
import { listOf } from '../../utils/words.js';
import { sumSplits } from '../race/curves.js';
import { isRunToJudgeBy } from '../race/estimates.js';
import { judgeTime } from '../race/plausibility.js';
import { totalProblem } from '../race/resultReview.js';
import { metricInSentence } from '../race/standards.js';
import { checkForm } from '../records/fields.js';
import { Profile } from '../records/profileSchemas.js';
import { ownDistanceSec } from './baselines.js';
import { planGoal } from './goal.js';
import { baselineDistanceM, choicesOf, RUN_DISTANCES } from './setupForm.js';

// A slower kilometre than this can happen in a race, but is nobody's best effort.
const WALKED_KM_SEC = 900;
const USUAL_SEC_PER_M = 0.36;

const ProfileFields = v.pick(Profile, ['displayName', 'division']);
const FIELD_NAMES = {
  displayName: 'name',
  division: 'division',
  raceTotal: 'race time',
  run1k: 'run',
  runUntimed: 'run',
  otherRun: 'distance',
  goal: 'goal',
  noGoal: 'goal',
  splits: 'splits',
  raceDate: 'race date',
};

/** `judgeTime` for text as typed: null, { note } or { error, likelySec }. */
export function judgeTimeText(metric, text, { division }) {
  const { value, error } = readDuration(text);
  if (error) return { error, likelySec: null };
  return value === null ? null : judgeTime(metric, value, { division });
}

function judgeOver(metric, { sec, distanceM, form }) {
  if (!distanceM) return judgeTime(metric, sec, form);
  const judge = (time) => judgeTime(metric, ownDistanceSec(metric, { sec: time, distanceM }), form);
  const verdict = judge(sec);
  if (!verdict?.error) return verdict;
  const distance = formatDistance(distanceM, distanceM % 1000 ? form.distanceUnit : 'km');
  return {
    error: `${formatDuration(sec)} can’t be right for ${distance}.`,
    likelySec: judge(sec * 60) ? null : sec * 60,
  };
}

function judgeRun({ sec, distanceM, form }) {
  const verdict = judgeOver('run1k', { sec, distanceM, form });
  if (!verdict?.error && (distanceM || sec < WALKED_KM_SEC)) return verdict;
  const likelyDistance = minBy(Object.keys(RUN_DISTANCES), (metres) =>
    Math.abs(Math.log(sec / metres / USUAL_SEC_PER_M)),
  );
  if (judgeOver('run1k', { sec, distanceM: Number(likelyDistance), form })) return verdict;
  const error = `${formatDuration(sec)} looks like a ${RUN_DISTANCES[likelyDistance]} time.`;
  return { error, likelyDistance };
}

function judgeTotal(form) {
  const { raceTotal, ...splits } = choicesOf(form).baselines;
  const splitsSec = sumSplits(mapValues(splits, (time, metric) => ownDistanceSec(metric, time)));
  const error = totalProblem({ totalSec: raceTotal?.sec, splitsSec });
  return error && { error };
}

const hasRunDistance = (form) => isRunToJudgeBy(baselineDistanceM(form, 'run1k') ?? RUN_DISTANCE_M);

/** The same for a baseline, over its own distance. A run's error may have a `likelyDistance`. */
export function judgeBaseline(form, metric) {
  const { value: sec } = readDuration(form.times[metric]);
  if (!sec) return judgeTimeText(metric, form.times[metric], form);
  const time = { sec, distanceM: baselineDistanceM(form, metric), form };
  if (metric === 'run1k') return hasRunDistance(form) ? judgeRun(time) : null;
  return (metric === 'raceTotal' && judgeTotal(form)) || judgeOver(metric, time);
}

const hasStart = ({ times }) =>
  ['run1k', 'raceTotal', 'row', 'skiErg'].some((key) => times[key].trim());

const CHECKS = {
  profile: (form) => checkForm(ProfileFields, form).errors,
  baseline: (form) => ({
    ...mapValues(form.times, (_, metric) => judgeBaseline(form, metric)?.error),
    otherRun:
      form.times.run1k.trim() &&
      !hasRunDistance(form) &&
      'Enter a distance from a mile to a half marathon',
    runUntimed: !form.runUntimed && !hasStart(form) && 'Enter a recent time, or tick the box',
  }),
  targets: (form, { today, savedRaceDate }) => ({
    noGoal: !form.goal.trim() && 'Enter a goal race time',
    goal: judgeTimeText('raceTotal', form.goal, form)?.error,
    raceDate:
      form.raceDate &&
      form.raceDate !== savedRaceDate &&
      form.raceDate < today &&
      'Choose today or a later date',
    ...mapValues(form.goals, (text, metric) => judgeTimeText(metric, text, form)?.error),
    splits: planGoal(choicesOf(form)).problem,
  }),
};

/** The errors of one part ('profile', 'baseline' or 'targets') by field; empty when it is sound. */
export const checkSetup = (form, { part, ...days }) => pickBy(CHECKS[part](form, days));

/** "Check the run and row above", for when those fields are scrolled out of sight. */
export function summariseErrors(errors) {
  const names = Object.keys(errors).map((field) => FIELD_NAMES[field] ?? metricInSentence(field));
  return names.length > 0 ? `Check the ${listOf(names)} above` : null;
}
