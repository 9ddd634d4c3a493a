// What the model is told about the athlete. Every figure is worked out and put in the athlete's
// units here, so the model only has to quote it.
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import { DIVISIONS, METRICS } from '../../../src/data/race.js';
import { PHASES, SESSION_TYPES } from '../../../src/data/vocabulary.js';
import { shorten } from '../../../src/domain/ai/shorten.js';
import { inDateOrder } from '../../../src/domain/blocks/schedule.js';
import { sessionState } from '../../../src/domain/blocks/status.js';
import { coversDay, weekCountOf, weekNumberOf } from '../../../src/domain/calendar/weeks.js';
import { namesToOffer } from '../../../src/domain/generation/brief.js';
import { describeGroup, describeItem, itemName } from '../../../src/domain/items/describe.js';
import { totalsOf } from '../../../src/domain/plan/volume.js';
import { logTitle, newestFirst } from '../../../src/domain/logs/logs.js';
import { countSessions, debriefMean } from '../../../src/domain/patterns/weeks.js';
import { athleteFacts } from '../../../src/domain/plan/athlete.js';
import { describeStandard } from '../../../src/domain/race/standards.js';
import { describeShare } from '../../../src/domain/raceDay/planWording.js';
import { buildScoreboard } from '../../../src/domain/scoreboard/scoreboard.js';
import {
  describeBasis,
  describeRange,
  finishGap,
  formatFinish,
} from '../../../src/domain/scoreboard/wording.js';
import { addDays, daysBetween, formatDay, listDays, mondayOf } from '../../../src/utils/days.js';
import { formatDuration, formatMinutes } from '../../../src/utils/durations.js';
import { roundTo } from '../../../src/utils/numbers.js';
import { formatDistance, formatPace } from '../../../src/utils/units.js';
import { byRelevance } from './relevance.js';

const ITEM_NOTE_LENGTH = 160;

const weekdayOf = (day) => day && formatDay(day, 'EEE');
const timeOf = (sec) => (sec ? formatDuration(sec) : null);

function averageOf(logs, field) {
  const mean = debriefMean(logs, field);
  return mean && roundTo(mean, 1);
}

function workOf({ items, groups }, { size, ...itemFormat }) {
  return {
    items: items.map((item) => ({
      id: item.id,
      exercise: itemName(item, itemFormat.library),
      work: describeItem(item, itemFormat),
      group: item.groupId,
      note: size.text > ITEM_NOTE_LENGTH ? shorten(item.note, ITEM_NOTE_LENGTH) : null,
    })),
    groups: groups.length
      ? groups.map((each) => ({ id: each.id, work: describeGroup(each) }))
      : null,
  };
}

/** The partner's name and times stay out of it. */
const sharesOf = ({ run, stations }) => ({
  ownRaceKm: timeOf(run.ownSec),
  partnerSetsPace: run.partnerSec > run.ownSec,
  shares: Object.keys(stations).map(
    (code) => `${METRICS[code].label}. ${describeShare(code, { stations, name: 'Your partner' })}`,
  ),
});

function scoreboardOf({ profile, targets, scoredLogs, units, today }) {
  const { division, partner, planPrefs } = profile;
  const board = buildScoreboard({
    division,
    partner,
    equipment: planPrefs?.equipment,
    targets,
    logs: scoredLogs,
    today,
  });
  const { rows, breakdown, projection, nextTest, pair } = board;
  const projected = (metric) => {
    const part = projection?.parts[metric];
    return part?.assumed ? null : timeOf(part?.sec);
  };
  return {
    rows: Object.values(rows).map((row) => ({
      name: METRICS[row.metric].label,
      raceStandard: describeStandard(row.metric, { division, ...units }),
      baseline: row.baselineSec === row.latestSec ? null : timeOf(row.baselineSec),
      latest: timeOf(row.latestSec),
      latestKind: row.latestKind,
      onRaceDay: projected(row.metric),
      target: timeOf(row.targetSec),
    })),
    raceDayGaps: breakdown.map(({ metric, sec }) => ({
      name: METRICS[metric]?.label ?? 'Transitions',
      costs: sec > 0 ? timeOf(sec) : null,
      ahead: sec < 0 ? timeOf(-sec) : null,
      assumed: projection.parts[metric].assumed || null,
    })),
    projection: projection && {
      finish: formatFinish(projection),
      basis: describeBasis(projection, units),
      likely: describeRange(projection),
      gapToGoal: finishGap(projection, rows.raceTotal.targetSec).gap,
    },
    doubles: pair && sharesOf(pair),
    nextTest: METRICS[nextTest]?.label,
  };
}

function weekOf(monday, { logs, library, units, paces }) {
  const week = logs.filter((log) => mondayOf(log.date) === monday);
  const { runM, minutes } = totalsOf(week, { library, paces });
  return {
    from: monday,
    sessions: countSessions(week),
    time: minutes ? formatMinutes(minutes) : null,
    running: runM ? formatDistance(runM, units.distanceUnit, 1) : null,
    averageRpe: averageOf(week, 'rpe'),
    averageEnergy: averageOf(week, 'energy'),
    averageSleepHours: averageOf(week, 'sleepHours'),
  };
}

const pacesOf = ({ scoredLogs, ...athlete }) =>
  athleteFacts({ ...athlete, logs: scoredLogs }).paces;

/** The sessions in date order, each with its `weekday` and `state`. */
function withStates({ sessions, logs, today }) {
  const logged = new Set(logs.map((log) => log.plannedSessionId));
  return inDateOrder(sessions).map((session) => ({
    ...session,
    weekday: weekdayOf(session.date),
    state: sessionState(session, { today, logged: logged.has(session.id) }),
  }));
}

function planOf(sessions, { size, ...itemFormat }) {
  return inDateOrder(sessions.slice(0, size.sessions)).map((session) => ({
    ...pick(session, 'id', 'date', 'weekday', 'title', 'phase', 'minutes', 'intensity', 'state'),
    type: SESSION_TYPES[session.type],
    ...(sessions.indexOf(session) < size.inFull && {
      notes: shorten(session.notes, size.text),
      ...workOf(session, { ...itemFormat, size }),
    }),
  }));
}

/** Only the titles, by date, of the coming week's sessions that `plan` has no room for. */
function alsoPlanned(sessions, { size, today }) {
  const rest = inDateOrder(sessions.slice(size.sessions)).filter(
    ({ date, state }) => date < addDays(today, 7) && (state === 'today' || state === 'toCome'),
  );
  if (rest.length === 0) return null;
  return mapValues(groupBy(rest, 'date'), (day) => day.map(({ title }) => title).join(', '));
}

const logsOf = (logs, { size, ...itemFormat }) =>
  newestFirst(logs.slice(0, size.logs)).map((log) => ({
    ...pick(log, 'id', 'date', 'minutes'),
    weekday: weekdayOf(log.date),
    title: logTitle(log, itemFormat.library),
    ...workOf(log, { ...itemFormat, size }),
    debrief: log.debrief && { ...log.debrief, note: shorten(log.debrief.note, size.text) },
  }));

/** Gives the data at any of the prompt's sizes. */
export function coachContext(athlete) {
  const { profile, logs, library, units, today, phases = [] } = athlete;
  const blocks = athlete.blocks.filter(({ endDate }) => endDate >= today);
  const paces = pacesOf(athlete);
  const planned = withStates(athlete);
  const sessions = byRelevance(
    planned.filter(({ date }) => date >= today),
    athlete,
  );
  const logged = byRelevance(newestFirst(logs), athlete);
  const missed = planned
    .filter(({ date, state }) => date < today && state !== 'logged')
    .map((session) => pick(session, 'id', 'date', 'weekday', 'title', 'state'));
  const standing = {
    profile: {
      division: DIVISIONS[profile.division].label,
      raceDate: profile.raceDate,
      raceWeekday: weekdayOf(profile.raceDate),
      daysToRace: profile.raceDate && daysBetween(today, profile.raceDate),
      ...units,
    },
    scoreboard: scoreboardOf(athlete),
    runPaces: mapValues(paces, (sec) => formatPace(sec, units.distanceUnit)),
    blocks: blocks.map((block) => ({
      name: block.name,
      startDate: block.startDate,
      week: coversDay(block, today) ? weekNumberOf(block, today) : null,
      weeks: weekCountOf(block),
      phases: phases
        .filter(({ blockId }) => blockId === block.id)
        .map(({ phase, to }) => `${PHASES[phase]} to ${formatDay(to)}`)
        .join(', '),
    })),
    thisWeek: weekOf(mondayOf(today), { ...athlete, paces }),
    lastWeek: weekOf(mondayOf(addDays(today, -7)), { ...athlete, paces }),
    logsNotYetSynced: athlete.unsyncedLogs || null,
  };
  return (size) => {
    const days = listDays(addDays(today, -7), 7 + (size.days ?? 14));
    const isCut = logs.length > size.logs || sessions.length > size.inFull;
    return {
      today,
      calendar: Object.fromEntries(days.map((day) => [day, formatDay(day, 'EEEE')])),
      ...standing,
      missed: missed.length > 0 ? missed.slice(-size.sessions) : null,
      plan: planOf(sessions, { library, units, size }),
      alsoPlanned: alsoPlanned(sessions, { size, today }),
      logs: logsOf(logged, { library, units, size }),
      leftOut: isCut ? 'Other logs, and other sessions’ detail' : null,
      exercises: namesToOffer([...library.values()]).slice(0, size.names),
    };
  };
}
