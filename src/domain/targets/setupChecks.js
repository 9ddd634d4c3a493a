// What stops each part of the setup form from being saved.
import mapKeys from 'lodash/mapKeys.js';
import mapValues from 'lodash/mapValues.js';
import minBy from 'lodash/minBy.js';
import pickBy from 'lodash/pickBy.js';
import * as v from 'valibot';
import { RUN_DISTANCE_M } from '../../data/race.js';
import { formatDuration, readDuration } from '../../utils/durations.js';
import { formatDistance } from '../../utils/units.js';
import { listOf } from '../../utils/words.js';
import { sumSplits } from '../race/curves.js';
import { estimateSec, isRunToJudgeBy } from '../race/estimates.js';
import { judgeTime } from '../race/plausibility.js';
import { totalProblem } from '../race/resultReview.js';
import { metricInSentence } from '../race/standards.js';
import { checkForm } from '../records/fields.js';
import { Profile } from '../records/profileSchemas.js';
import { planGoal } from './goal.js';
import { choicesOf, ownTimesOf, recentDistanceM, RUN_DISTANCES } from './setupForm.js';

// A slower kilometre than this can happen in a race, but is nobody's best effort.
const WALKED_KM_SEC = 900;
const USUAL_SEC_PER_M = 0.36;

const ProfileFields = v.pick(Profile, ['displayName', 'division']);
const FIELD_NAMES = {
  displayName: 'name',
  division: 'division',
  raceTotal: 'race time',
  run1k: 'run split',
  'recent.run1k': 'run',
  'recent.row': '2 km row',
  'recent.skiErg': '2 km SkiErg',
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

/** The same for a time over any distance. */
export function judgeOver(metric, { sec, distanceM, form }) {
  if (distanceM === RUN_DISTANCE_M) return judgeTime(metric, sec, form);
  const judge = (time) =>
    judgeTime(metric, estimateSec(metric, { sec: time, amount: distanceM }), form);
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
  if (!verdict?.error && (distanceM > RUN_DISTANCE_M || sec < WALKED_KM_SEC)) return verdict;
  const likelyDistance = minBy(Object.keys(RUN_DISTANCES), (metres) =>
    Math.abs(Math.log(sec / metres / USUAL_SEC_PER_M)),
  );
  if (judgeOver('run1k', { sec, distanceM: Number(likelyDistance), form })) return verdict;
  const error = `${formatDuration(sec)} looks like a ${RUN_DISTANCES[likelyDistance]} time.`;
  return { error, likelyDistance };
}

const hasRunDistance = (form) => isRunToJudgeBy(recentDistanceM(form, 'run1k'));

/** The same for a recent time, over its own distance. A run's error may have a `likelyDistance`. */
export function judgeRecent(form, metric) {
  const { value: sec } = readDuration(form.recent[metric]);
  if (!sec) return judgeTimeText(metric, form.recent[metric], form);
  const time = { sec, distanceM: recentDistanceM(form, metric), form };
  if (metric !== 'run1k') return judgeOver(metric, time);
  return hasRunDistance(form) ? judgeRun(time) : null;
}

/** The same for the race or one of its splits. */
export function judgeBaseline(form, metric) {
  const verdict = judgeTimeText(metric, form.times[metric], form);
  if (metric !== 'raceTotal') return verdict;
  const { raceTotal: totalSec, ...splits } = mapValues(ownTimesOf(form), 'sec');
  const error = totalProblem({ totalSec, splitsSec: sumSplits(splits) });
  return error ? { error } : verdict;
}

const hasAnyTime = ({ recent, times }) =>
  [...Object.values(recent), times.raceTotal, times.run1k].some((text) => text.trim());

const CHECKS = {
  profile: (form) => checkForm(ProfileFields, form).errors,
  baseline: (form) => ({
    ...mapKeys(
      mapValues(form.recent, (_, metric) => judgeRecent(form, metric)?.error),
      (_, metric) => `recent.${metric}`,
    ),
    otherRun:
      form.recent.run1k.trim() &&
      !hasRunDistance(form) &&
      'Enter a distance from a mile to a half marathon',
    runUntimed: !form.runUntimed && !hasAnyTime(form) && 'Enter a recent time, or tick the box',
    ...mapValues(form.times, (_, metric) => judgeBaseline(form, metric)?.error),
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
