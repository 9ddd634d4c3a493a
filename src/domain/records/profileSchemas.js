// The athlete's profile and targets.
import * as v from 'valibot';
import { DIVISIONS, LIFTING, METRICS, RACES_DONE, STATIONS } from '../../data/race.js';
import { upTo } from '../../utils/upTo.js';
import { amount, day, flag, moment, name, oneOf, orNull, seconds, whole } from './fields.js';
import { LIMITS } from './limits.js';
import { PlanPrefs } from './planPrefs.js';

export const PROFILE_ID = 'me';

const baselineKind = v.optional(v.picklist(['fresh', 'raceDay']), 'fresh');

/** A Doubles partner's solo times, and the `shares` that were chosen over the suggested ones. */
export const Partner = v.object({
  name: name(LIMITS.partnerName, 'Enter your partner’s name'),
  fiveKSec: orNull(seconds),
  timesSec: v.optional(v.record(oneOf(METRICS), seconds), () => ({})),
  kind: baselineKind,
  shares: v.optional(
    v.record(
      oneOf(STATIONS),
      v.object({ own: amount(0, STATIONS.row.distanceM), swaps: whole(0, LIMITS.swaps) }),
    ),
    () => ({}),
  ),
});

/** The finish that one race is planned for, and its start in minutes after midnight. */
const RaceChoices = v.object({
  raceDate: orNull(day),
  basis: v.picklist(['projection', 'goal', 'typed']),
  typedSec: orNull(seconds),
  startMinute: orNull(whole(0, 24 * 60 - 1)),
});

export const Profile = v.object({
  id: v.literal(PROFILE_ID),
  displayName: name(LIMITS.displayName, 'Enter your name'),
  weightUnit: v.picklist(['kg', 'lb']),
  distanceUnit: v.picklist(['km', 'mi']),
  division: oneOf(DIVISIONS, 'Choose your division'),
  raceDate: orNull(day),
  racesDone: orNull(oneOf(RACES_DONE)),
  lifting: orNull(oneOf(LIFTING)),
  aiConsentAt: orNull(moment),
  planPrefs: orNull(PlanPrefs),
  partner: orNull(Partner),
  raceChoices: orNull(RaceChoices),
  onboardedAt: moment,
  createdAt: moment,
});

export const Units = v.pick(Profile, ['weightUnit', 'distanceUnit']);

const division = oneOf(DIVISIONS);
const onePerDivision = (fields) =>
  v.optional(upTo(Object.keys(DIVISIONS).length, v.object({ division, ...fields })), () => []);

/**
 * Its id is its metric. A target that was not typed follows the goal race time. `otherBaseline` is
 * a fresh run or erg of any length. What was set in another division waits aside.
 */
export const Target = v.object({
  id: oneOf(METRICS),
  metric: oneOf(METRICS),
  baselineSec: orNull(seconds),
  baselineKind,
  baselineDate: orNull(day),
  baselineDivision: orNull(division),
  otherBaseline: orNull(
    v.object({ sec: seconds, distanceM: amount(1, LIMITS.distanceM), date: orNull(day) }),
  ),
  targetSec: seconds,
  targetTyped: flag,
  baselinesAside: onePerDivision({
    sec: seconds,
    kind: baselineKind,
    date: orNull(day),
  }),
  goalsAside: onePerDivision({ sec: seconds }),
});
