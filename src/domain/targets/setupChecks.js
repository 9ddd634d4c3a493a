// What stops each part of the setup form from being saved.
import pickBy from 'lodash/pickBy.js';
import * as v from 'valibot';
import { readDuration } from '../../utils/durations.js';
import { listOf } from '../../utils/words.js';
import { judgeTime } from '../race/plausibility.js';
import { metricInSentence } from '../race/standards.js';
import { checkForm } from '../records/fields.js';
import { Profile } from '../records/profileSchemas.js';
import { planGoal } from './goal.js';
import { choicesOf } from './setupForm.js';

const ProfileFields = v.pick(Profile, ['displayName', 'division']);
const FIELD_NAMES = {
  displayName: 'name',
  division: 'division',
  raceTotal: 'race time',
  runUntimed: '1 km run',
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

const timeErrors = (texts, form) =>
  Object.fromEntries(
    Object.keys(texts).map((metric) => [metric, judgeTimeText(metric, texts[metric], form)?.error]),
  );

const CHECKS = {
  profile: (form) => checkForm(ProfileFields, form).errors,
  baseline: (form) => ({
    ...timeErrors(form.times, form),
    runUntimed:
      !form.runUntimed && !form.times.run1k.trim() && 'Enter your 1 km time, or tick the box',
  }),
  targets: (form, { today, savedRaceDate }) => ({
    noGoal: !form.goal.trim() && 'Enter a goal race time',
    goal: judgeTimeText('raceTotal', form.goal, form)?.error,
    raceDate:
      form.raceDate &&
      form.raceDate !== savedRaceDate &&
      form.raceDate < today &&
      'Choose today or a later date',
    ...timeErrors(form.goals, form),
    splits: planGoal(choicesOf(form)).problem,
  }),
};

/** The errors of one part ('profile', 'baseline' or 'targets') by field; empty when it is sound. */
export const checkSetup = (form, { part, ...days }) => pickBy(CHECKS[part](form, days));

/** "Check the 1 km run and row above", for when those fields are scrolled out of sight. */
export function summariseErrors(errors) {
  const names = Object.keys(errors).map((field) => FIELD_NAMES[field] ?? metricInSentence(field));
  return names.length > 0 ? `Check the ${listOf(names)} above` : null;
}
