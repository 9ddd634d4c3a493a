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

export function slotOf(draft, options) {
  const { kind, date } = draft;
  const { type, purpose, intensity, zone } = SLOT_KINDS[kind];
  const runs = !options.avoid.includes('running');
  const runM = runs ? draft.runM : 0;
  const atRacePace = runM > 0 && isRaceLike(kind) && isHardKind(kind);
  const today = options.today ?? options.startDate;
  return {
    ...pick(draft, ['date', 'week', 'kind', 'phase', 'deload', 'minutes', 'strength']),
    ...pick(draft, ['stations', 'doses', 'lifts', 'features', 'awayKit']),
    type: !runs && isRunningType(type) ? 'mixed' : type,
    purpose,
    intensity: intensity === 'easy' && draft.strength === 'heavy' ? 'moderate' : intensity,
    hard: isHardKind(kind),
    runM,
    paces: options.paces && runM > 0 ? pick(options.paces, ['easy', zone]) : null,
    racePaceSecPerKm: atRacePace ? runPaceAt('race', { ...options, today, date }) : null,
    loadsKg: loadsOf(draft.doses, options),
    stationSec: pick(options.stationSec, draft.stations),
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

/**
 * { slots, commitments }, the same for the same options. Slots are in date order, at most one a
 * day. Commitments are the athlete's fixed sessions and other races. With `fromDate` the block
 * keeps its phases and weekly pattern, and its volume and loads restart there from the athlete's.
 */
export function outlineBlock(input) {
  const options = v.parse(OutlineOptions, input);
  const plan = planOf(options);
  const sized = sizeSessions(withProgress(scheduleSessions(plan), plan), plan);
  const [fixed, own] = partition(sized, 'fixed');
  const drafts = addRaceWork(assignStations(assignLifts(own, plan), plan), plan);
  const isAhead = ({ day }) => day >= plan.firstDay;
  return {
    slots: drafts.filter(isAhead).map((draft) => slotOf(draft, options)),
    commitments: commitmentsOf(fixed.filter(isAhead), plan),
  };
}
