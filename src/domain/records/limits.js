// Every limit on what can be stored. firestore.rules repeats the ones it can check.
import { daysBetween } from '../../utils/days.js';

export const LIMITS = {
  id: 200,
  displayName: 60,
  partnerName: 20,
  exerciseName: 60,
  exerciseNotes: 1000,
  blockName: 80,
  blockDescription: 1000,
  blockDays: 182,
  focusNote: 500,
  sessionTitle: 80,
  sessionNotes: 2000,
  sessionMinutes: 600,
  sessionItems: 50,
  itemNote: 300,
  debriefNote: 2000,
  chatInput: 2000,
  chatText: 8000,
  sets: 100,
  rounds: 100,
  setRows: 200,
  calories: 5000,
  reps: 2000,
  distanceM: 300_000,
  durationSec: 86_400,
  loadKg: 600,
  paceSecPerKm: 3600,
  restSec: 3600,
  sleepHours: 24,
  swaps: 19,
};

export const TOO_MANY_ITEMS = `A session holds at most ${LIMITS.sessionItems} items`;

export const fitsOneBlock = (first, last) => daysBetween(first, last) < LIMITS.blockDays;
