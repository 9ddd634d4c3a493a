// What the athlete last asked a block for. Null leaves the choice to the outline.
import * as v from 'valibot';
import {
  EMPHASES,
  EQUIPMENT,
  INTENSITIES,
  MOVEMENTS,
  SESSION_TYPES,
} from '../../data/vocabulary.js';
import { upTo } from '../../utils/upTo.js';
import { amount, day, id, name, oneOf, orNull, text, whole } from './fields.js';
import { LIMITS } from './limits.js';

/** The most of each list. */
export const PREF_LIMITS = { fixedSessions: 5, away: 10, otherRaces: 5, lifts: 12, emphasis: 3 };

/** The lifts whose loads are worth asking for, because the planner builds on them. */
export const STATED_LIFTS = [
  'backSquat',
  'deadlift',
  'overheadPress',
  'gobletSquat',
  'romanianDeadlift',
];

const someOf = (choices) => upTo(Object.keys(choices).length, oneOf(choices));
const listOf = (field, schema) => v.optional(upTo(PREF_LIMITS[field], schema), () => []);
const weekday = whole(1, 7);

/** A class or a club run. It is one of the week's sessions. */
const FixedSession = v.object({
  weekday,
  title: name(LIMITS.sessionTitle, 'Give the session a name'),
  type: v.optional(oneOf(SESSION_TYPES), 'mixed'),
  minutes: v.optional(whole(10, 240), 60),
  intensity: v.optional(oneOf(INTENSITIES), 'hard'),
});

/** `kit` is the equipment there, and null when the athlete will not train. */
const Away = v.pipe(
  v.object({ from: day, to: day, kit: orNull(someOf(EQUIPMENT)) }),
  v.forward(
    v.partialCheck(
      [['from'], ['to']],
      ({ from, to }) => from <= to,
      'The last day must be on or after the first',
    ),
    ['to'],
  ),
);

/** A set that the athlete can do now, with a rep or two to spare. */
const StatedLift = v.object({
  exerciseId: id,
  loadKg: amount(1, LIMITS.loadKg),
  reps: v.optional(whole(1, 20), 5),
});

export const PlanPrefs = v.object({
  sessionsPerWeek: whole(2, 7),
  trainingDays: orNull(upTo(7, weekday)),
  sessionMinutes: orNull(whole(20, 180)),
  equipment: orNull(someOf(EQUIPMENT)),
  avoid: v.optional(someOf(MOVEMENTS), () => []),
  weeklyRunM: orNull(amount(0, LIMITS.distanceM)),
  longestRunM: orNull(amount(0, LIMITS.distanceM)),
  fixedSessions: listOf('fixedSessions', FixedSession),
  away: listOf('away', Away),
  otherRaces: listOf('otherRaces', v.object({ date: day, title: text(LIMITS.sessionTitle) })),
  longDay: orNull(weekday),
  // One session a week may be this long, whatever `sessionMinutes` says.
  longMinutes: orNull(whole(30, 180)),
  lifts: listOf('lifts', StatedLift),
  emphasis: listOf('emphasis', oneOf(EMPHASES)),
});
