// What a block remembers of how it was planned, so that any device can finish it later. It holds
// what the athlete asked and which days are open, and nothing that the planner decides about them.
import * as v from 'valibot';
import { upTo } from '../../utils/upTo.js';
import { day, flag, id, moment, orNull, text } from './fields.js';
import { LIMITS } from './limits.js';
import { PlanPrefs } from './planPrefs.js';

/**
 * A day without its session. One that has been shifted keeps its first date as `outlinedFor`. In a
 * replan, `replaces` names the versions it takes over from.
 */
const Opening = v.object({
  date: day,
  outlinedFor: v.optional(day),
  replaces: v.array(v.object({ id, writeId: v.string() })),
  skipped: flag,
});

const figure = orNull(v.pipe(v.number(), v.finite(), v.minValue(0)));

/** `volume` is the training that `fromDate` starts from. `openings` is as of a run's start or end. */
const Round = v.object({
  round: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
  prefs: PlanPrefs,
  focusNote: text(LIMITS.focusNote),
  fromDate: day,
  volume: v.object({ weeklyRunM: figure, longestRunM: figure, weeklyMinutes: figure }),
  openings: upTo(LIMITS.blockDays, Opening),
  startedAt: moment,
});

/** While a replan runs, `before` is what the block goes back to if it saves nothing. */
export const Generation = v.object({
  ...Round.entries,
  before: orNull(
    v.object({
      genStatus: v.picklist(['none', 'complete', 'partial', 'failed']),
      generation: orNull(Round),
    }),
  ),
});
