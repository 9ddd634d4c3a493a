// A block laid out for checking: its sessions measured once, and gathered into weeks.
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { addDays, daysBetween, listDays } from '../../../utils/days.js';
import { roundTo } from '../../../utils/numbers.js';
import { weakMemo } from '../../../utils/weakMemo.js';
import { coversDay } from '../../calendar/weeks.js';
import { isDisturbed } from '../life.js';
import { measureSession } from '../measure.js';
import { blockCalendar, isLoadingPhase } from '../phases.js';
import { LONGEST_RUN_DAYS } from '../thresholds.js';
import { sumTotals, totalsOf } from '../volume.js';

// A week with fewer sessions is still being planned, so nothing is called missing from it.
const PLANNED_FROM_SESSIONS = 2;

const NO_PACES = {};

// A change of plan is checked again after each cut, and most sessions are the same each time.
const remembered = (measure) =>
  weakMemo((library) =>
    weakMemo((paces) =>
      weakMemo((session) =>
        measure(session, { library, paces: paces === NO_PACES ? null : paces }),
      ),
    ),
  );
const measuresOf = remembered(measureSession);
const volumesOf = remembered((session, athlete) => totalsOf([session], athlete));

function surveyWeek(number, { sessions = [], block, calendar, options }) {
  const firstDay = calendar.mondayOf(number);
  // A week cut by a trip or another race is as little a measure as one cut by the block's ends.
  const isCut = listDays(addDays(block.startDate, firstDay), 7).some((date) =>
    isDisturbed(date, options),
  );
  const full = firstDay >= 0 && firstDay + 7 <= calendar.dayCount && !isCut;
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
    ...sumTotals(sessions),
  };
}

/**
 * Each of its `sessions` gains its measures, its `week` and its `day`, counted from 0 at the block's
 * start. They are all that fall on the block's days, its `own` and those of the `others`; `around`
 * adds the weeks on either side. A week's `firstDay` is its Monday, which may be before day 0.
 */
export function surveyBlock({ block, sessions: all, others, library, units, options, onlyJumps }) {
  const calendar = blockCalendar({ ...block, raceDate: options.raceDate });
  const dayOf = (date) => daysBetween(block.startDate, date);
  const { weekOf } = calendar;
  const [from, to] = [addDays(block.startDate, -LONGEST_RUN_DAYS), addDays(block.endDate, 7)];
  const measure = (onlyJumps ? volumesOf : measuresOf)(library)(options.paces ?? NO_PACES);
  const owned = new Set(all);
  const [uncounted, counted] = partition(
    [...all, ...others.filter(({ date }) => date >= from && date <= to)],
    ({ skipped, purpose }) => skipped || purpose === 'race',
  );
  const around = sortBy(counted, ['date', 'order']).map((session) => {
    const day = dayOf(session.date);
    const place = { day, week: weekOf(day), daysOut: calendar.raceDay - day };
    return { own: owned.has(session), ...session, ...place, ...measure(session) };
  });
  const sessions = around.filter(({ own, date }) => own || coversDay(block, date));
  const replanDay = dayOf(block.generation?.fromDate ?? block.startDate);
  const byWeek = groupBy(sessions, 'week');
  const weeks = range(1, weekOf(calendar.dayCount - 1) + 1).map((number) =>
    surveyWeek(number, { sessions: byWeek[number], block, calendar, options }),
  );
  return {
    block,
    library,
    units,
    options,
    calendar,
    sessions,
    own: sessions.filter(({ own }) => own),
    around,
    uncounted: uncounted.map((session) => ({ own: owned.has(session), ...session })),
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

/** A week of only classes, tests and simulations has no session to put anything in. */
export const hasOwnTraining = ({ sessions }) =>
  sessions.some(({ fixed, purpose }) => !fixed && purpose === 'training');

export const canRun = ({ avoid }) => !avoid?.includes('running');

export const sessionsOf = (weeks) => weeks.flatMap(({ sessions }) => sessions);

export const sessionsFrom = (sessions, { first, dayCount }) =>
  sessions.filter(({ day }) => day >= first && day < first + dayCount);

/** The fix for sessions that hold more than a limit of `minutes` or `runM`. */
export const trimTo = (limit, sessions) => ({ fix: 'trim', limit, sessions });

/** Rounded down, so that a share just under its threshold never reads as meeting it. */
export const percent = (share) => `${Math.floor(roundTo(share * 100, 6))}%`;
