// The pieces that templates and the planner write sessions with. A line is an item's values, and
// gives an `effort` or a `loadShare` where the pace or load depends on the athlete. Notes name no
// counts, since a repeated week scales them.
import { DIVISIONS, RUN_DISTANCE_M, amountFieldOf, isErg, raceAmountOf } from './race.js';

export const line = (exerciseId, values, note = '') => ({ exerciseId, ...values, note });

export const ofRaceLoad = (share) => ({ of: 'race', share });

export const easyFor = (exerciseId, minutes, note) =>
  line(exerciseId, { durationSec: minutes * 60, easy: true }, note);

export const easyRun = (distanceM, note) =>
  line('run', { distanceM, effort: 'easy', easy: true }, note);

/** Lines that are done in turn: in plain rounds, unless the group gives another `kind`. */
export const inRounds = (group, lines) => lines.map((member) => ({ ...member, group }));

/** A station at race load or race pace: all of it, a share, or an amount of its metres or reps. */
export function station(code, { share = 1, amount, note } = {}) {
  return line(
    code,
    {
      [amountFieldOf(code)]: amount ?? raceAmountOf(code) * share,
      ...(code in DIVISIONS.openMen.loadsKg && { loadShare: ofRaceLoad(1) }),
      ...(isErg(code) && { effort: 'race' }),
    },
    note,
  );
}

/** A run before each of these stations, as in the race. */
export const raceLegs = (codes, share = 1) =>
  codes.flatMap((code) => [
    line('run', { distanceM: RUN_DISTANCE_M * share, effort: 'race' }),
    station(code, { share }),
  ]);

export const RUN_WARM_UP = easyRun(1500, 'Warm up. Finish with leg swings and three strides.');
export const RUN_COOL_DOWN = easyRun(1000, 'Cool down.');
export const GYM_WARM_UP = easyFor(
  'warmUp',
  10,
  'Raise your pulse, open hips and ankles, then one light set of each exercise.',
);
export const GYM_COOL_DOWN = easyFor('coolDown', 5, 'Walk until your breathing settles.');

/** The whole of a station against the clock, so with no pace to hold. */
export function timeTrial(code, note) {
  const { effort, ...whole } = station(code, { note });
  return whole;
}

export const KILOMETRE_TRIAL = line(
  'run',
  { distanceM: RUN_DISTANCE_M },
  'Best effort. Hold back a little for 400 m.',
);

export const DOUBLES_NOTE =
  'Run together, and split each station with your partner as you will on the day.';
