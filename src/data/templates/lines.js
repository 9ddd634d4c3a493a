// The pieces that templates are written with. A line is an item's values, plus three that are
// filled in per athlete: `zone` (a running pace), `loadShare` (of the division's race load) and
// `splitShare` (of their race-day erg split). Notes name no counts, since a repeated week scales them.
import { RUN_DISTANCE_M, STATIONS } from '../race.js';

export const line = (exerciseId, values, note = '') => ({ exerciseId, ...values, note });

export const easyFor = (exerciseId, minutes, note) =>
  line(exerciseId, { durationSec: minutes * 60, easy: true }, note);

export const easyRun = (distanceM, note) =>
  line('run', { distanceM, zone: 'easy', easy: true }, note);

export const inRounds = ({ rounds, restSec = null, id = 'g1' }, lines) =>
  lines.map((member) => ({ ...member, group: { id, rounds, restSec } }));

/** A station at race load: all of it, or a share of its distance or reps. */
export function station(code, { share = 1, note } = {}) {
  const { distanceM, reps } = STATIONS[code];
  const work = reps ? { reps: reps * share } : { distanceM: distanceM * share };
  return line(code, { ...work, loadShare: 1 }, note);
}

/** A run before each of these stations, as in the race. */
export const raceLegs = (codes, share = 1) =>
  codes.flatMap((code) => [
    line('run', { distanceM: RUN_DISTANCE_M * share, zone: 'compromised' }),
    { ...station(code, { share }), splitShare: 1 },
  ]);

export const RUN_WARM_UP = easyRun(1500, 'Warm up. Finish with leg swings and three strides.');
export const RUN_COOL_DOWN = easyRun(1000, 'Cool down.');
export const GYM_WARM_UP = easyFor(
  'warmUp',
  10,
  'Raise your pulse, open hips and ankles, then one light set of each exercise.',
);
export const GYM_COOL_DOWN = easyFor('coolDown', 5, 'Walk until your breathing settles.');
