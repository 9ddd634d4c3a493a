// What the athlete last asked a generated block for. Null leaves the choice to the outline.
import * as v from 'valibot';
import { EQUIPMENT, MOVEMENTS } from '../../data/vocabulary.js';
import { upTo } from '../../utils/upTo.js';
import { amount, oneOf, orNull, whole } from './fields.js';
import { LIMITS } from './limits.js';

const someOf = (choices) => upTo(Object.keys(choices).length, oneOf(choices));

export const PlanPrefs = v.object({
  sessionsPerWeek: whole(2, 7),
  trainingDays: orNull(upTo(7, whole(1, 7))),
  sessionMinutes: orNull(whole(20, 180)),
  equipment: orNull(someOf(EQUIPMENT)),
  avoid: v.optional(someOf(MOVEMENTS), () => []),
  weeklyRunM: orNull(amount(0, LIMITS.distanceM)),
  longestRunM: orNull(amount(0, LIMITS.distanceM)),
});
