// A block laid out for checking: its sessions measured once, and gathered into weeks.
import groupBy from 'lodash/groupBy.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { daysBetween } from '../../../utils/days.js';
import { roundTo } from '../../../utils/numbers.js';
import { weekOfDay } from '../../calendar/weeks.js';
import { measureSession } from '../measure.js';
import { blockCalendar, isLoadingPhase } from '../phases.js';

// A week with fewer sessions is still being planned, so nothing is called missing from it.
const PLANNED_FROM_SESSIONS = 2;

function weekOf(number, { entries = [], calendar }) {
  const firstDay = (number - 1) * 7;
  const full = firstDay + 7 <= calendar.dayCount;
  const planned = entries.length >= PLANNED_FROM_SESSIONS;
  const phases = range(firstDay, firstDay + 7).map(calendar.phaseOn);
  return {
    number,
    firstDay,
    entries,
    full,
    planned,
    phase: entries[0]?.session.phase ?? phases[0],
    loading: phases.every(isLoadingPhase),
    minutes: sumBy(entries, 'minutes'),
    runM: sumBy(entries, 'runM'),
  };
}

/** An entry is a session with its measures and its `day`, counted from 0 at the block's start. */
export function surveyBlock({ block, sessions, library, units, options }) {
  const calendar = blockCalendar({ ...block, raceDate: options.raceDate });
  const dayOf = (date) => daysBetween(block.startDate, date);
  const entries = sortBy(sessions, ['date', 'order'])
    .filter(({ skipped, purpose }) => !skipped && purpose !== 'race')
    .map((session) => {
      const day = dayOf(session.date);
      const measures = measureSession(session, { library, paces: options.paces });
      return { session, day, week: weekOfDay(day), daysOut: calendar.raceDay - day, ...measures };
    });
  const replanDay = dayOf(block.generation?.options.fromDate ?? block.startDate);
  const byWeek = groupBy(entries, 'week');
  const weeks = range(1, weekOfDay(calendar.dayCount - 1) + 1).map((number) =>
    weekOf(number, { entries: byWeek[number], calendar }),
  );
  return {
    block,
    sessions,
    library,
    units,
    options,
    calendar,
    entries,
    weeks,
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

export const entriesOf = (weeks) => weeks.flatMap(({ entries }) => entries);

export const entriesFrom = (entries, { first, dayCount }) =>
  entries.filter(({ day }) => day >= first && day < first + dayCount);

/** Rounded down, so that a share just under its threshold never reads as meeting it. */
export const percent = (share) => `${Math.floor(roundTo(share * 100, 6))}%`;
