// The planner: a whole block, written on the phone by the plan rules.
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import * as v from 'valibot';
import { BUILT_IN_LIBRARY } from '../library/library.js';
import { outlineBlock } from '../plan/outline.js';
import { Athlete } from '../plan/outlineSchemas.js';
import { contextFor } from './context.js';
import { framed } from './frame.js';
import { easyErgs, gymDay } from './gym.js';
import { mainLifts } from './lifting.js';
import { compromised, racePace, simulation, test } from './racing.js';
import {
  easy,
  intervals,
  longRun,
  progressionRun,
  recovery,
  shakeout,
  threshold,
} from './running.js';

const WRITERS = {
  easyRun: easy,
  longRun,
  progressionRun,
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
  easyErgs,
  stations: gymDay,
  strength: gymDay,
  runAndStrength: gymDay,
};

const remindersOf = ({ deload, awayKit, features }) => [
  deload && 'This is a lighter week, in which the last ones sink in. Add nothing.',
  awayKit && 'Written for the kit you have while away.',
  features.includes('findSled') &&
    'Find a gym with a sled this week, and push and pull it at race load: nothing else feels like it. Try any other station that you lack while you are there.',
];

function writeSlot(context) {
  const { slot } = context;
  const write = WRITERS[slot.kind];
  const { title, notes, main } = write(context);
  // A gym day places its own lifts. They come before stations, and after running alone.
  const lifts = write === gymDay ? [] : mainLifts(context);
  const work = slot.stations.length > 0 ? [...lifts, ...main] : [...main, ...lifts];
  return {
    ...pick(slot, ['date', 'type', 'purpose', 'phase', 'minutes', 'intensity']),
    title: lifts.length > 0 ? `${title}, with lifts` : title,
    notes: [notes, ...remindersOf(slot)].filter(Boolean).join(' '),
    order: 0,
    skipped: false,
    ...context.workOf(write === recovery ? work : framed(work, context)),
  };
}

/**
 * A planned session, but for its `id` and `blockId`, for each of these slots. The options are those
 * of `Athlete`, with their `library`. Another `variant` gives other sessions for the same slots.
 */
export function writeSlots(slots, { library = BUILT_IN_LIBRARY, variant = 0, ...options }) {
  // A slot has the times of its own stations, but easy minutes may go on any erg.
  const athlete = { ...v.parse(Athlete, options), stationSec: options.stationSec };
  return slots.map((slot) => writeSlot(contextFor(slot, { athlete, library, variant })));
}

/** { sessions } in date order. The options are `outlineBlock`'s, and the athlete's `library`. */
export function buildBlock(options) {
  const { slots, commitments } = outlineBlock(options);
  return { sessions: sortBy([...writeSlots(slots, options), ...commitments], 'date') };
}
