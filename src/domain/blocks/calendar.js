// A block laid out in weeks, with each week's totals.
import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { formatDayRange } from '../../utils/days.js';
import { formatMinutes } from '../../utils/durations.js';
import { formatDistance } from '../../utils/units.js';
import { inOneLine } from '../../utils/words.js';
import { sessionMinutes, totalsOf } from '../plan/volume.js';
import { commonPhase, daysOfWeek, nearestDayIn, weekCountOf } from '../calendar/weeks.js';

/**
 * Each week as { number, days, sessions, phase, minutes, measureRunM() }, since only the weeks
 * in view give their running. Totals leave out what is skipped.
 */
export function buildWeeks({ block, sessions, ...athlete }) {
  // Edits on two phones can leave a session outside its block. It is listed at the nearer end.
  const byDay = groupBy(sessions, (session) => nearestDayIn(block, session.date));
  return Array.from({ length: weekCountOf(block) }, (_, index) => {
    const days = daysOfWeek(block, index + 1);
    const own = days.flatMap((day) => byDay[day] ?? []);
    const counted = own.filter((session) => !session.skipped);
    return {
      number: index + 1,
      days,
      sessions: own,
      phase: commonPhase(own),
      minutes: sumBy(counted, (session) => sessionMinutes(session, athlete.library)),
      measureRunM: () => totalsOf(counted, athlete).runM,
    };
  });
}

/** A week's running, as Plan check gives it, and '' when there is none. */
export const formatWeekRun = (runM, { distanceUnit }) =>
  runM ? formatDistance(runM, distanceUnit, 1) : '';

/** "11–17 Jan · 28.2 km planned · 3 h 56 min". */
export function describeWeek({ days, measureRunM, minutes, sessions }, units) {
  const runM = measureRunM();
  return inOneLine([
    formatDayRange(days[0], days.at(-1)),
    runM && `${formatWeekRun(runM, units)} planned`,
    minutes && formatMinutes(minutes),
    sessions.length === 0 && 'Nothing planned',
  ]);
}
