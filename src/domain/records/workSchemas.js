// The parts that sessions embed. docs/data-model.md explains each field.
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import * as v from 'valibot';
import { EFFORTS, GROUP_KINDS, LOAD_BASES } from '../../data/vocabulary.js';
import { upTo } from '../../utils/upTo.js';
import { amount, flag, id, name, oneOf, orNull, seconds, text, whole, withRare } from './fields.js';
import { LIMITS } from './limits.js';

const rest = whole(0, LIMITS.restSec);
const sets = whole(1, LIMITS.sets);
const rounds = whole(1, LIMITS.rounds);
const load = amount(0, LIMITS.loadKg);

const FIGURES = {
  reps: whole(1, LIMITS.reps),
  distanceM: amount(0.1, LIMITS.distanceM),
  durationSec: seconds,
  loadKg: load,
  paceSecPerKm: amount(1, LIMITS.paceSecPerKm),
  restSec: rest,
};
const RARE_FIGURES = { calories: whole(1, LIMITS.calories), rpe: amount(1, 10) };

export const HEART_RATES = { least: 20, most: 250 };
export const heartRate = whole(HEART_RATES.least, HEART_RATES.most);

const RARE_IN_A_SET = {
  ...RARE_FIGURES,
  heartRate,
  assistKg: load,
  perSide: v.boolean(),
  max: v.boolean(),
  warmUp: v.boolean(),
  // The top of each figure that is given as a range.
  upTo: withRare({}, { ...FIGURES, ...RARE_FIGURES, sets }),
  // What a pace or a load was worked out from, so that it can be worked out again.
  effort: oneOf(EFFORTS),
  loadShare: v.object({ of: oneOf(LOAD_BASES), share: amount(0.01, 3) }),
};

/** Everything that may differ between the sets of one item. */
export const SET_FIELDS = Object.keys({ ...FIGURES, ...RARE_IN_A_SET });

/** What one set has in place of its item's values. Null clears a figure. */
const SetRow = v.pipe(
  v.object(mapValues({ ...FIGURES, ...RARE_IN_A_SET }, (field) => v.nullish(field))),
  v.transform((row) => pickBy(row, (value) => value !== undefined)),
);

/** Planned or logged work. Its figures are per set, and `each` has a row for every set of every round. */
export const Item = withRare(
  {
    id,
    exerciseId: id,
    exerciseName: name(LIMITS.exerciseName),
    order: whole(0, LIMITS.sessionItems),
    sets: orNull(sets),
    ...mapValues(FIGURES, orNull),
    easy: flag,
    note: text(LIMITS.itemNote),
  },
  {
    ...RARE_IN_A_SET,
    groupId: id,
    each: upTo(LIMITS.setRows, SetRow),
    // Its pace or load was written beside its effort or share, and is never worked out again.
    typed: v.boolean(),
    plannedItemId: id,
    raceRun: whole(1, 8),
    // Its sets are the laps of one continuous effort.
    unbroken: v.boolean(),
  },
);

/** Neighbouring items that are done in turn. `restSec` is between rounds. */
export const Group = withRare(
  {
    id,
    kind: v.optional(oneOf(GROUP_KINDS), 'rounds'),
    rounds: orNull(rounds),
    restSec: orNull(rest),
  },
  {
    restAfterSec: rest,
    capSec: seconds,
    upTo: withRare({}, { rounds, restSec: rest, restAfterSec: rest, capSec: seconds }),
    intervalSec: seconds,
    // Above 1, each item of an EMOM has an interval of its own, and any left over are rest.
    intervalsPerRound: whole(1, LIMITS.sessionItems),
    result: withRare(
      {},
      { rounds: whole(0, LIMITS.rounds), reps: whole(0, LIMITS.reps), durationSec: seconds },
    ),
  },
);

export const Debrief = v.object({
  note: text(LIMITS.debriefNote),
  rpe: orNull(whole(1, 10)),
  energy: orNull(whole(1, 5)),
  sleepHours: orNull(amount(0, LIMITS.sleepHours)),
});
