// The outline of a block: a slot for each session, which the planner or a model then fills.
import mapValues from 'lodash/mapValues.js';
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import union from 'lodash/union.js';
import * as v from 'valibot';
import { daysBetween } from '../../utils/days.js';
import { BUILT_IN_LIBRARY } from '../library/library.js';
import { isHardKind, isRaceLike, isRunningType, SLOT_KINDS } from './kinds.js';
import { commitmentsOf } from './outline/commitments.js';
import { assignLifts } from './outline/lifts.js';
import { sizeSessions } from './outline/progression.js';
import { addRaceWork } from './outline/raceWork.js';
import { withProgress } from './outline/ramp.js';
import { scheduleSessions } from './outline/schedule.js';
import { assignStations } from './outline/stations.js';
import { weekPattern } from './outline/weekPattern.js';
import { OutlineOptions } from './outlineSchemas.js';
import { runPaceAt } from './paces.js';
import { blockCalendar } from './phases.js';
import { loadAt } from './resolve.js';
import { stationChoices } from './substitutes.js';
import { weakestStations } from './thresholds.js';

const loadsOf = (doses, options) =>
  mapValues(pickBy(doses, 'loadShare'), ({ loadShare: share }, code) =>
    loadAt(
      { of: 'race', share },
      { exercise: BUILT_IN_LIBRARY.get(code), facts: options, units: options.units },
    ),
  );

function sketchOf({ date, week, kind, phase, deload, minutes, runM }, { avoid }) {
  const runs = !avoid.includes('running');
  const { type } = SLOT_KINDS[kind];
  return {
    date,
    week,
    kind,
    phase,
    deload,
    minutes,
    type: !runs && isRunningType(type) ? 'mixed' : type,
    hard: isHardKind(kind),
    runM: runs ? runM : 0,
  };
}

export function slotOf(draft, options) {
  const sketch = sketchOf(draft, options);
  const { kind, date, hard, runM } = sketch;
  const { strength, stations, doses, lifts, features, awayKit } = draft;
  const { purpose, intensity, zone } = SLOT_KINDS[kind];
  const atRacePace = runM > 0 && isRaceLike(kind) && hard;
  const today = options.today ?? options.startDate;
  return {
    purpose,
    ...sketch,
    ...{ strength, stations, doses, lifts, features, awayKit },
    intensity: intensity === 'easy' && strength === 'heavy' ? 'moderate' : intensity,
    paces: options.paces && runM > 0 ? pick(options.paces, ['easy', zone]) : null,
    racePaceSecPerKm: atRacePace ? runPaceAt('race', { ...options, today, date }) : null,
    loadsKg: loadsOf(doses, options),
    stationSec: pick(options.stationSec, stations),
  };
}

/** What every step reads. `focus` holds the stations that get extra: the weakest, and those asked for. */
function planOf(options) {
  const { startDate, fromDate, emphasis } = options;
  const calendar = blockCalendar(options);
  const pattern = weekPattern({ options, calendar });
  const choices = stationChoices({ library: BUILT_IN_LIBRARY, options });
  return {
    options,
    calendar,
    pattern,
    roles: pattern.flatMap(({ role }) => role ?? []),
    firstDay: Math.max(0, daysBetween(startDate, fromDate ?? startDate)),
    focus: union(weakestStations(options), emphasis).filter((one) =>
      choices.trainable.includes(one),
    ),
    ...choices,
  };
}

function outlineWith(options, { withGymWork, toSlot }) {
  const plan = planOf(options);
  const sized = sizeSessions(withProgress(scheduleSessions(plan), plan), plan);
  const [fixed, own] = partition(sized, 'fixed');
  const isAhead = ({ day }) => day >= plan.firstDay;
  return {
    slots: withGymWork(own, plan)
      .filter(isAhead)
      .map((draft) => toSlot(draft, options)),
    commitments: commitmentsOf(fixed.filter(isAhead), plan),
  };
}

const withGymWork = (drafts, plan) =>
  addRaceWork(assignStations(assignLifts(drafts, plan), plan), plan);

/**
 * { slots, commitments }, the same for the same options. Slots are in date order, at most one a
 * day. Commitments are the athlete's fixed sessions and other races. With `fromDate` the block
 * keeps its phases and weekly pattern, and its volume and loads restart there from the athlete's.
 */
export const outlineBlock = (input) =>
  outlineWith(v.parse(OutlineOptions, input), { withGymWork, toSlot: slotOf });

/** The same for checked options, with only each slot's day, kind, minutes and running. */
export const sketchBlock = (options) =>
  outlineWith(options, { withGymWork: (drafts) => drafts, toSlot: sketchOf });
