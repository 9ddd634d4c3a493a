// The slot that an existing session fills, for writing it again.
import intersection from 'lodash/intersection.js';
import isMatch from 'lodash/isMatch.js';
import pick from 'lodash/pick.js';
import union from 'lodash/union.js';
import * as v from 'valibot';
import { DIVISIONS, RUN_COUNT, RUN_DISTANCE_M } from '../../data/race.js';
import { daysBetween } from '../../utils/days.js';
import { weekOfDay } from '../calendar/weeks.js';
import { BUILT_IN_LIBRARY } from '../library/library.js';
import { LIMITS } from '../records/limits.js';
import { isRunningType, SLOT_KINDS } from './kinds.js';
import { measureSession } from './measure.js';
import { outlineBlock, slotOf } from './outline.js';
import { runThatFits } from './outline/shareOut.js';
import { OutlineOptions } from './outlineSchemas.js';
import { blockCalendar } from './phases.js';
import { stationChoices } from './substitutes.js';
import { weakestStations } from './thresholds.js';

const UNTIMED_SESSION_MINUTES = 45;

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
export function slotOfSession(session, { library = BUILT_IN_LIBRARY, ...input }) {
  const options = v.parse(OutlineOptions, input);
  const day = daysBetween(options.startDate, session.date);
  const work = measureSession(session, { library, paces: options.paces });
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
