// The planner: a whole block, written on the phone by the plan rules.
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import * as v from 'valibot';
import { assembleWork } from '../items/items.js';
import { BUILT_IN_LIBRARY } from '../library/library.js';
import { outlineBlock } from '../plan/outline.js';
import { OutlineOptions } from '../plan/outlineSchemas.js';
import { allowedExercises } from '../plan/substitutes.js';
import { deskFor } from './desk.js';
import { easyErgs, stations, strength } from './gym.js';
import { compromised, racePace, simulation, test } from './racing.js';
import { easyRun, intervals, longRun, recovery, shakeout, threshold } from './running.js';

export const WRITERS = {
  easyRun,
  longRun,
  threshold,
  intervals,
  shakeout,
  recovery,
  compromised,
  steadyCompromised: compromised,
  racePace,
  halfSimulation: simulation,
  simulation,
  test,
  stations,
  easyErgs,
  strength,
  runAndStrength: strength,
};
const wishes = { more: [], themes: [] };

/** A planned session, but for its `id` and `blockId`, for each of these slots. */
export function writeSlots(slots, { library: all = BUILT_IN_LIBRARY, variant = 0, ...input }) {
  const options = v.parse(OutlineOptions, input);
  const allowed = new Set(allowedExercises(all, options));
  const library = new Map(
    [...all].map(([id, each]) => [id, { ...each, archived: !allowed.has(each) }]),
  );
  return slots.map((slot) => {
    const { items, ...words } = WRITERS[slot.kind](
      deskFor(slot, { options, library, wishes, variant }),
    );
    return {
      ...pick(slot, ['date', 'type', 'purpose', 'phase', 'minutes', 'intensity']),
      ...words,
      order: 0,
      skipped: false,
      ...assembleWork(items.map(({ legM, ...item }) => item)),
    };
  });
}

/** { sessions } in date order. The options are `outlineBlock`'s, and the athlete's `library`. */
export function buildBlock(options) {
  const { slots, commitments } = outlineBlock(options);
  return { sessions: sortBy([...writeSlots(slots, options), ...commitments], 'date') };
}
