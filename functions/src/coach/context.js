// What the model is told about the athlete. Every figure is worked out and put in the athlete's
// units here, so the model only has to quote it.
import sumBy from 'lodash/sumBy.js';
import { DIVISIONS, METRICS } from '../../../src/data/race.js';
import { SESSION_TYPES } from '../../../src/data/vocabulary.js';
import { shorten } from '../../../src/domain/ai/shorten.js';
import { inDateOrder } from '../../../src/domain/blocks/schedule.js';
import { sessionState } from '../../../src/domain/blocks/status.js';
import { coversDay, weekCountOf, weekNumberOf } from '../../../src/domain/calendar/weeks.js';
import { describeItem, itemName } from '../../../src/domain/items/describe.js';
import { groupOf } from '../../../src/domain/items/items.js';
import { runMetres } from '../../../src/domain/plan/volume.js';
import { logTitle, newestFirst } from '../../../src/domain/logs/logs.js';
import { debriefMean } from '../../../src/domain/patterns/weeks.js';
import { athleteFacts } from '../../../src/domain/plan/athlete.js';
import { describeStandard } from '../../../src/domain/race/standards.js';
import { buildScoreboard } from '../../../src/domain/scoreboard/scoreboard.js';
import { addDays, daysBetween, formatDay, listDays, mondayOf } from '../../../src/utils/days.js';
import { formatDuration, formatGap, formatMinutes } from '../../../src/utils/durations.js';
import { roundTo } from '../../../src/utils/numbers.js';
import { formatDistance, formatPace } from '../../../src/utils/units.js';

const MOST_EXERCISE_NAMES = 400;
const ITEM_NOTE_LENGTH = 160;

const timeOf = (sec) => (sec ? formatDuration(sec) : null);

function averageOf(logs, field) {
  const mean = debriefMean(logs, field);
  return mean && roundTo(mean, 1);
}

const itemsOf = (work, itemFormat) =>
  work.items.map((item) => ({
    id: item.id,
    exercise: itemName(item, itemFormat.library),
    work: describeItem(item, itemFormat),
    rounds: groupOf(item, work)?.rounds,
    note: shorten(item.note, ITEM_NOTE_LENGTH),
  }));

function scoreboardOf({ profile: { division }, targets, scoredLogs, units }) {
  const board = buildScoreboard({ division, targets, logs: scoredLogs });
  const { rows, gaps, projection, nextTest } = board;
  return {
    rows: Object.values(rows).map((row) => ({
      name: METRICS[row.metric].label,
      raceStandard: describeStandard(row.metric, { division, ...units }),
      baseline: timeOf(row.baselineSec),
      latest: timeOf(row.latestSec),
      latestKind: row.latestKind,
      bestOnRaceDay: timeOf(row.raceDaySec),
      target: timeOf(row.targetSec),
      gap: row.gapSec === null ? null : formatGap(row.gapSec),
    })),
    raceDayGaps: gaps.map(({ metric, sec }) => ({
      name: METRICS[metric].label,
      costs: timeOf(sec),
    })),
    projection: projection && {
      finish: timeOf(projection.sec),
      from: timeOf(projection.lowSec),
      to: timeOf(projection.highSec),
      gapToGoal: formatGap(projection.sec - rows.raceTotal.targetSec),
    },
    nextTest: METRICS[nextTest]?.label,
  };
}

function weekOf(monday, { logs, library, units }) {
  const week = logs.filter((log) => mondayOf(log.date) === monday);
  const runM = sumBy(week, (log) => runMetres(log, { library }));
  const minutes = sumBy(week, (log) => log.minutes ?? 0);
  return {
    from: monday,
    sessions: week.filter((log) => log.items.length > 0).length,
    time: minutes ? formatMinutes(minutes) : null,
    running: runM ? formatDistance(runM, units.distanceUnit, 1) : null,
    averageRpe: averageOf(week, 'rpe'),
    averageEnergy: averageOf(week, 'energy'),
    averageSleepHours: averageOf(week, 'sleepHours'),
  };
}

function pacesOf({ scoredLogs, units, ...athlete }) {
  const { paces } = athleteFacts({ ...athlete, logs: scoredLogs });
  return Object.fromEntries(
    Object.entries(paces ?? {}).map(([zone, sec]) => [zone, formatPace(sec, units.distanceUnit)]),
  );
}

export function coachContext(athlete) {
  const { profile, blocks, sessions, logs, library, units, today } = athlete;
  const logged = new Set(logs.map((log) => log.plannedSessionId));
  const days = listDays(addDays(today, -7), 21);
  return {
    today,
    calendar: Object.fromEntries(days.map((day) => [day, formatDay(day, 'EEEE')])),
    profile: {
      division: DIVISIONS[profile.division].label,
      raceDate: profile.raceDate,
      daysToRace: profile.raceDate && daysBetween(today, profile.raceDate),
      ...units,
    },
    scoreboard: scoreboardOf(athlete),
    runPaces: pacesOf(athlete),
    blocks: blocks.map((block) => ({
      name: block.name,
      startDate: block.startDate,
      week: coversDay(block, today) ? weekNumberOf(block, today) : null,
      weeks: weekCountOf(block),
    })),
    plan: inDateOrder(sessions).map((session) => ({
      id: session.id,
      date: session.date,
      title: session.title,
      type: SESSION_TYPES[session.type],
      phase: session.phase,
      minutes: session.minutes,
      intensity: session.intensity,
      state: sessionState(session, { today, logged: logged.has(session.id) }),
      notes: session.notes,
      items: itemsOf(session, athlete),
    })),
    logs: newestFirst(logs).map((log) => ({
      id: log.id,
      date: log.date,
      title: logTitle(log, library),
      minutes: log.minutes,
      items: itemsOf(log, athlete),
      debrief: log.debrief,
    })),
    logsNotYetSynced: athlete.unsyncedLogs || null,
    thisWeek: weekOf(mondayOf(today), athlete),
    lastWeek: weekOf(mondayOf(addDays(today, -7)), athlete),
    exercises: [...library.values()]
      .filter((exercise) => !exercise.archived)
      .slice(0, MOST_EXERCISE_NAMES)
      .map((exercise) => exercise.name),
  };
}
