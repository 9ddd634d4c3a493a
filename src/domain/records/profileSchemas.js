// The athlete's profile and targets.
import * as v from 'valibot';
import { DIVISIONS, METRICS } from '../../data/race.js';
import { day, flag, moment, name, oneOf, orNull, seconds } from './fields.js';
import { LIMITS } from './limits.js';
import { PlanPrefs } from './planPrefs.js';

export const PROFILE_ID = 'me';

export const Profile = v.object({
  id: v.literal(PROFILE_ID),
  displayName: name(LIMITS.displayName, 'Enter your name'),
  weightUnit: v.picklist(['kg', 'lb']),
  distanceUnit: v.picklist(['km', 'mi']),
  division: oneOf(DIVISIONS, 'Choose your division'),
  raceDate: orNull(day),
  aiConsentAt: orNull(moment),
  planPrefs: orNull(PlanPrefs),
  onboardedAt: moment,
  createdAt: moment,
});

/** Its id is its metric. A target that was not typed follows the goal race time. */
export const Target = v.object({
  id: oneOf(METRICS),
  metric: oneOf(METRICS),
  baselineSec: orNull(seconds),
  baselineKind: v.optional(v.picklist(['fresh', 'raceDay']), 'fresh'),
  targetSec: seconds,
  targetTyped: flag,
});
