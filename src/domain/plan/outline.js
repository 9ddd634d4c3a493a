// The outline of a generated block: a slot for each session, which a model then fills.
import intersection from 'lodash/intersection.js';
import isMatch from 'lodash/isMatch.js';
import pick from 'lodash/pick.js';
import range from 'lodash/range.js';
import union from 'lodash/union.js';
import * as v from 'valibot';
import { DIVISIONS, RUN_COUNT, RUN_DISTANCE_M } from '../../data/race.js';
import { addDays, daysBetween } from '../../utils/days.js';
import { BUILT_IN_LIBRARY } from '../library/library.js';
import { LIMITS } from '../records/limits.js';
import { SLOT_KINDS, isHardKind } from './kinds.js';
import { measureSession } from './measure.js';
import { sizeSessions } from './outline/progression.js';
import { scheduleSessions } from './outline/schedule.js';
import { runThatFits } from './outline/shareOut.js';
import { assignStations } from './outline/stations.js';
import { weekPattern } from './outline/weekPattern.js';
import { OutlineOptions } from './outlineSchemas.js';
import { blockCalendar, weekOfDay } from './phases.js';
import { stationChoices } from './substitutes.js';
import { RETURN, weakestStations } from './thresholds.js';

const UNTIMED_SESSION_MINUTES = 45;

const isRunningType = (type) => type === 'run' || type === 'compromisedRun';

function slotOf(draft, options) {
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
  };
}

function kindOfSession({ type, purpose }, { hard, runM, lifts, changes }) {
  if (purpose === 'test') return 'test';
  if (purpose !== 'training')
    return runM >= RUN_COUNT * RUN_DISTANCE_M ? 'simulation' : 'halfSimulation';
  if (type === 'run') return hard ? 'threshold' : 'easyRun';
  if (type === 'compromisedRun' || (type === 'mixed' && changes > 1)) {
    return hard ? 'compromised' : 'steadyCompromised';
  }
  if (type === 'mixed') return lifts ? 'runAndStrength' : 'stations';
  return type;
}

// A session that names no stations yet gets those that its kind calls for.
function stationsOfSession(kind, { work, options }) {
  const { type, purpose } = SLOT_KINDS[kind];
  const needsSome = type === 'stations' || type === 'compromisedRun';
  const usual = needsSome ? union(weakestStations(options), ['row', 'wallBall']) : [];
  const own = work.stations.size > 0 ? [...work.stations] : usual;
  const { trainable } = stationChoices({ library: BUILT_IN_LIBRARY, options });
  return purpose === 'simulation' ? trainable : intersection(trainable, own);
}

/** The slot a session fills as it stands, so that rewriting it leaves the week's load alone. */
export function slotOfSession(session, input) {
  const options = v.parse(OutlineOptions, input);
  const day = daysBetween(options.startDate, session.date);
  const work = measureSession(session, { library: BUILT_IN_LIBRARY, paces: options.paces });
  const outlined = outlineBlock({ ...options, fromDate: null }).slots.find((slot) =>
    isMatch(slot, pick(session, ['date', 'type', 'purpose', 'intensity'])),
  );
  const kind = outlined?.kind ?? kindOfSession(session, work);
  const minutes = Math.min(work.minutes || UNTIMED_SESSION_MINUTES, LIMITS.sessionMinutes);
  const stations = stationsOfSession(kind, { work, options });
  const mustRun =
    isRunningType(session.type) || session.items.length === 0 || session.purpose === 'simulation';
  const usualRunM = mustRun ? runThatFits({ kind, minutes }, options) : 0;
  const lifting = work.heavyLegs ? 'heavy' : 'light';
  const draft = {
    day,
    week: weekOfDay(day),
    kind,
    phase: session.phase ?? blockCalendar(options).phaseOn(day),
    deload: outlined?.deload ?? false,
    minutes,
    strength: work.lifts ? lifting : 'none',
    stations,
    runM: Math.min(Math.round(work.runM) || usualRunM, LIMITS.distanceM),
    loadsKg: pick({ ...DIVISIONS[options.division].loadsKg, ...work.loadsKg }, stations),
  };
  const slot = slotOf(draft, options);
  const intensity = session.intensity ?? slot.intensity;
  return { ...slot, ...pick(session, ['type', 'purpose']), intensity, hard: work.hard };
}
