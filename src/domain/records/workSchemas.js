// The parts that sessions embed.
import * as v from 'valibot';
import { amount, flag, id, name, orNull, seconds, text, whole } from './fields.js';
import { LIMITS } from './limits.js';

const rest = orNull(whole(0, LIMITS.restSec));

/**
 * Planned or logged work. Reps, distance and duration are per set. Neighbours that share a
 * `group.id` are done in turn, `group.rounds` times over.
 */
export const Item = v.object({
  id,
  exerciseId: id,
  exerciseName: name(LIMITS.exerciseName),
  order: whole(0, LIMITS.sessionItems),
  sets: orNull(whole(1, LIMITS.sets)),
  reps: orNull(whole(1, LIMITS.reps)),
  distanceM: orNull(amount(0.1, LIMITS.distanceM)),
  durationSec: orNull(seconds),
  loadKg: orNull(amount(0, LIMITS.loadKg)),
  paceSecPerKm: orNull(amount(1, LIMITS.paceSecPerKm)),
  restSec: rest,
  easy: flag,
  note: text(LIMITS.itemNote),
  group: orNull(v.object({ id, rounds: whole(1, LIMITS.rounds), restSec: rest })),
});

export const Debrief = v.object({
  note: text(LIMITS.debriefNote),
  rpe: orNull(whole(1, 10)),
  energy: orNull(whole(1, 5)),
  sleepHours: orNull(amount(0, LIMITS.sleepHours)),
});
