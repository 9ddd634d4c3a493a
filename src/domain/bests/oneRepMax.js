// The most that could be lifted once, estimated from a set by Epley's formula.
import { roundTo } from '../../utils/numbers.js';

// A longer set measures endurance, and the formula overshoots.
export const MOST_REPS = 12;

/** The share of a one-rep max that can be lifted this many times. */
export const shareForReps = (reps) => 1 / (1 + reps / 30);

/** In kg, or null for a set that says nothing about it: unloaded, assisted, a warm-up or too long. */
export function estimateOneRepMax({ reps, loadKg, assistKg, warmUp }) {
  if (!reps || !loadKg || reps > MOST_REPS || assistKg || warmUp) return null;
  return reps === 1 ? loadKg : roundTo(loadKg * (1 + reps / 30), 2);
}
