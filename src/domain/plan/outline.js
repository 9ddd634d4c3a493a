// The outline of a generated block: a slot for each session, which a model then fills.
import pick from 'lodash/pick.js';
import range from 'lodash/range.js';
import * as v from 'valibot';
import { addDays, daysBetween } from '../../utils/days.js';
import { BUILT_IN_LIBRARY } from '../library/library.js';
import { isHardKind, isRunningType, SLOT_KINDS } from './kinds.js';
import { sizeSessions } from './outline/progression.js';
import { scheduleSessions } from './outline/schedule.js';
import { assignStations } from './outline/stations.js';
import { weekPattern } from './outline/weekPattern.js';
import { OutlineOptions } from './outlineSchemas.js';
import { blockCalendar } from './phases.js';
import { stationChoices } from './substitutes.js';
import { RETURN } from './thresholds.js';

export function slotOf(draft, options) {
  const { type, purpose, intensity, zone } = SLOT_KINDS[draft.kind];
  const runs = !options.avoid.includes('running');
  const runM = runs ? draft.runM : 0;
  return {
    date: addDays(options.startDate, draft.day),
    ...pick(draft, ['week', 'kind', 'phase', 'deload', 'minutes', 'strength', 'stations']),
    type: !runs && isRunningType(type) ? 'mixed' : type,
    purpose,
    intensity,
    hard: isHardKind(draft.kind),
    runM,
    paces: options.paces && runM > 0 ? pick(options.paces, ['easy', zone]) : null,
    loadsKg: draft.loadsKg,
    stationSec: pick(options.stationSec, draft.stations),
    doses: {},
    lifts: [],
    racePaceSecPerKm: null,
    features: [],
    awayKit: null,
  };
}

// Missed days say nothing about a block that starts more than a week from now.
function returnDayOf({ options, pattern, firstDay }) {
  const today = options.today ? daysBetween(options.startDate, options.today) : firstDay;
  if (options.daysMissed < RETURN.missedDays || firstDay - today > 7) return Infinity;
  const from = Math.max(firstDay, today);
  return range(from, from + 7).find((day) => pattern.has(day % 7));
}

/**
 * { slots } in date order, at most one a day, and the same for the same options. With `fromDate`
 * the block keeps its phases and weekly pattern, and its volume restarts there from the athlete's.
 */
export function outlineBlock(input) {
  const options = v.parse(OutlineOptions, input);
  const pattern = weekPattern(options);
  const firstDay = Math.max(
    0,
    daysBetween(options.startDate, options.fromDate ?? options.startDate),
  );
  const plan = {
    options,
    pattern,
    firstDay,
    calendar: blockCalendar(options),
    returnDay: returnDayOf({ options, pattern, firstDay }),
    ...stationChoices({ library: BUILT_IN_LIBRARY, options }),
  };
  const drafts = assignStations(sizeSessions(scheduleSessions(plan), plan), plan);
  return {
    slots: drafts.filter(({ day }) => day >= firstDay).map((draft) => slotOf(draft, options)),
    commitments: [],
  };
}
