// The item fields that suit each kind of work, in the order that an item card shows them.

export const PACED = ['sets', 'distanceM', 'durationSec', 'paceSecPerKm'];
export const COVERED = ['sets', 'distanceM', 'durationSec'];
export const HAULED = ['sets', 'distanceM', 'loadKg', 'durationSec'];
export const LIFTED = ['sets', 'reps', 'loadKg'];
export const COUNTED = ['sets', 'reps'];
export const HELD = ['sets', 'durationSec'];
export const TIMED = ['durationSec'];
export const ASSISTED = ['sets', 'reps', 'assistKg'];
export const DRILLED = ['sets', 'durationSec', 'distanceM', 'reps'];
