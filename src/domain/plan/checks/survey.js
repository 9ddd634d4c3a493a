// A block laid out for checking: its sessions measured once, and gathered into weeks.
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { daysBetween } from '../../../utils/days.js';
import { roundTo } from '../../../utils/numbers.js';
import { leadDaysOf, weekOfDay } from '../../calendar/weeks.js';
import { measureSession } from '../measure.js';
import { blockCalendar, isLoadingPhase } from '../phases.js';

// A week with fewer sessions is still being planned, so nothing is called missing from it.
const PLANNED_FROM_SESSIONS = 2;

function surveyWeek(number, { sessions = [], block, calendar }) {
  const firstDay = (number - 1) * 7 - leadDaysOf(block);
  const full = firstDay >= 0 && firstDay + 7 <= calendar.dayCount;
  const planned = sessions.length >= PLANNED_FROM_SESSIONS;
  const phases = range(Math.max(0, firstDay), firstDay + 7).map(calendar.phaseOn);
  return {
    number,
    firstDay,
    sessions,
    full,
    planned,
    phase: sessions[0]?.phase ?? phases[0],
    loading: phases.every(isLoadingPhase),
    minutes: sumBy(sessions, 'minutes'),
    runM: sumBy(sessions, 'runM'),
  };
}

/**
 * Each of its `sessions` gains its measures, its `week` and its `day`, counted from 0 at the block's
 * start. A week's `firstDay` is its Monday, which for a short week 1 is before day 0.
 */
export function surveyBlock({ block, sessions: all, library, units, options }) {
  const calendar = blockCalendar({ ...block, raceDate: options.raceDate });
  const dayOf = (date) => daysBetween(block.startDate, date);
  const weekOf = (day) => weekOfDay(day + leadDaysOf(block));
  const [uncounted, counted] = partition(
    all,
    ({ skipped, purpose }) => skipped || purpose === 'race',
  );
  const sessions = sortBy(counted, ['date', 'order']).map((session) => {
    const day = dayOf(session.date);
    const measures = measureSession(session, { library, paces: options.paces });
    return { ...session, day, week: weekOf(day), daysOut: calendar.raceDay - day, ...measures };
  });
  const replanDay = dayOf(block.generation?.options.fromDate ?? block.startDate);
  const byWeek = groupBy(sessions, 'week');
  const weeks = range(1, weekOf(calendar.dayCount - 1) + 1).map((number) =>
    surveyWeek(number, { sessions: byWeek[number], block, calendar }),
  );
  return {
    block,
    library,
    units,
    options,
    calendar,
    sessions,
    uncounted,
    weeks,
    weekOf,
    // A replan starts afresh, so the plan before it is no measure of what is lacking after it.
    replanDay,
    // Whole, planned weeks outside taper and recovery: those that owe the weekly staples.
    trainingWeeks: weeks.filter(
      ({ full, planned, loading, firstDay }) => full && planned && loading && firstDay >= replanDay,
    ),
    today: options.today ? dayOf(options.today) : 0,
  };
}

/** Every run of `size` of these weeks that follow one another. */
export const spansOf = (weeks, size) =>
  weeks
    .map((_, index) => weeks.slice(index, index + size))
    .filter((span) => span.length === size && span.at(-1).number - span[0].number === size - 1);

export const sessionsOf = (weeks) => weeks.flatMap(({ sessions }) => sessions);

export const sessionsFrom = (sessions, { first, dayCount }) =>
  sessions.filter(({ day }) => day >= first && day < first + dayCount);

/** Rounded down, so that a share just under its threshold never reads as meeting it. */
export const percent = (share) => `${Math.floor(roundTo(share * 100, 6))}%`;
