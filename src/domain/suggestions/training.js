// Everything that a suggestion or a change of plan is worked out from.
import { daysBetween } from '../../utils/days.js';
import { within } from '../../utils/numbers.js';
import { inDateOrder } from '../blocks/schedule.js';
import { reasonToKeep } from '../generation/openings.js';
import { libraryOf } from '../library/library.js';
import { newestFirst } from '../logs/logs.js';
import { rememberedFacts } from '../plan/athlete.js';
import { RECOVERY_DAYS, TAPER_DAYS } from '../plan/thresholds.js';
import { PROFILE_ID } from '../records/profileSchemas.js';
import { buildScoreboard } from '../scoreboard/scoreboard.js';

/** `records` holds a Map for each kind. Sessions come in date order, and logs newest first. */
export function trainingOf({ records, today, startedIds, scoreboard: known }) {
  const { targets, blocks, plannedSessions } = records;
  const profile = records.profile.get(PROFILE_ID);
  const logs = newestFirst(records.loggedSessions.values());
  const library = libraryOf(records.exercises);
  const { division, partner } = profile;
  const scoreboard = known ?? buildScoreboard({ division, partner, targets, logs, today });
  const shared = { profile, targets, logs, library, today, plannedSessions };
  const facts = rememberedFacts({ ...shared, scoreboard });
  return {
    ...shared,
    blocks,
    startedIds,
    facts,
    units: facts.units,
    paces: facts.paces,
    projection: scoreboard.projection,
    sessions: inDateOrder([...plannedSessions.values()]),
    loggedIds: new Map(logs.map((log) => [log.plannedSessionId, log])),
  };
}

/** `reasonToKeep`, without a search through every log. */
export function whyKept(session, { loggedIds, startedIds, today }) {
  const log = loggedIds.get(session.id);
  return reasonToKeep(session, { logs: log ? [log] : [], startedIds, today });
}

/** The training on these days: neither skipped nor a race. */
export const plannedBetween = (sessions, { from, to = '9' }) =>
  sessions.filter(
    ({ date, skipped, purpose }) => date >= from && date <= to && !skipped && purpose !== 'race',
  );

/** Those of them that the revision in hand may change. */
export const openBetween = (days, training) =>
  plannedBetween(training.sessions, days).filter(training.mayChange);

export const stillToDo = (training) =>
  plannedBetween(training.sessions, { from: training.today }).filter(
    (session) => !whyKept(session, training),
  );

export const daysToRace = ({ date }, { profile: { raceDate } }) =>
  raceDate ? daysBetween(date, raceDate) : Infinity;

/** Whether a session belongs to the taper or to the recovery after the race. */
export const isAroundRace = (session, training) =>
  session.phase === 'taper' ||
  session.phase === 'recovery' ||
  within(daysToRace(session, training), { least: -RECOVERY_DAYS, most: TAPER_DAYS });

export const sparingTheTaper = (training) => ({
  ...training,
  mayChange: (session) => training.mayChange(session) && !isAroundRace(session, training),
});

/** The sessions once those `revised` have been changed or added, and those `removed` have gone. */
export function sessionsAfter(sessions, { revised = [], removed = [] }) {
  const byId = new Map([...sessions, ...revised].map((session) => [session.id, session]));
  for (const { id } of removed) byId.delete(id);
  return inDateOrder([...byId.values()]);
}
