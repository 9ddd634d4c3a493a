// Rule 2: the phase of each day of a block. Days are counted from 0 at the block's start.
import { daysBetween } from '../../utils/days.js';
import { within } from '../../utils/numbers.js';
import { leadDaysOf, weekOfDay } from '../calendar/weeks.js';
import {
  PHASED_FROM_DAYS,
  PHASE_SHARE,
  RACE_REACH_DAYS,
  RECOVERY_DAYS,
  SPECIFIC_DAYS,
  TAPER_DAYS,
} from './thresholds.js';

const FULL_SPECIFIC_DAYS = 21;
const FULL_SPECIFIC_FROM_DAYS = 91;
const BUILD_WITHOUT_RACE_FROM_DAYS = 28;

function specificStartOf({ dayCount, span, tapers, backToMonday }) {
  if (!tapers) return span < PHASED_FROM_DAYS ? span : backToMonday(span - FULL_SPECIFIC_DAYS);
  const wanted = span < FULL_SPECIFIC_FROM_DAYS ? SPECIFIC_DAYS.least : FULL_SPECIFIC_DAYS;
  // A long block that ends before its race still gets a specific phase of its own.
  const latest = dayCount < PHASED_FROM_DAYS ? span : dayCount - SPECIFIC_DAYS.least;
  return backToMonday(Math.min(span - TAPER_DAYS - wanted, latest));
}

// Build begins on the Monday nearest half way, unless that puts either phase outside its share.
function buildStartOf({ specificStart, span, tapers, backToMonday }) {
  if (!tapers && span < BUILD_WITHOUT_RACE_FROM_DAYS) return span;
  if (specificStart <= 7) return 0;
  const half = Math.floor(specificStart / 2);
  const monday = backToMonday(half + 4);
  const balanced = [monday, specificStart - monday].every((days) =>
    within(days / span, PHASE_SHARE),
  );
  return balanced || span < PHASED_FROM_DAYS ? monday : half;
}

/**
 * `span` is the days the phases are sized on: those before a race in reach, else the block's own.
 * `raceDay` is Infinity with no race, so that every day is before it and none is near it.
 */
export function blockCalendar({ startDate, endDate, raceDate }) {
  const dayCount = daysBetween(startDate, endDate) + 1;
  const raceDay = raceDate ? daysBetween(startDate, raceDate) : Infinity;
  const tapers = raceDay >= 0 && raceDay < dayCount + RACE_REACH_DAYS;
  const span = tapers ? raceDay : dayCount;
  const leadDays = leadDaysOf({ startDate });
  const weekOf = (day) => weekOfDay(day + leadDays);
  const mondayOf = (week) => (week - 1) * 7 - leadDays;
  const weekdayOn = (day) => day - mondayOf(weekOf(day)) + 1;
  const backToMonday = (day) => Math.max(0, mondayOf(weekOf(day)));
  const specificStart = specificStartOf({ dayCount, span, tapers, backToMonday });
  const buildStart = buildStartOf({ specificStart, span, tapers, backToMonday });

  function phaseOn(day) {
    if (day >= raceDay && day <= raceDay + RECOVERY_DAYS) return 'recovery';
    if (tapers && day > raceDay) return 'base';
    if (tapers && raceDay - day <= TAPER_DAYS) return 'taper';
    if (day >= specificStart) return 'specific';
    return day >= buildStart ? 'build' : 'base';
  }

  return { dayCount, raceDay, tapers, span, phaseOn, weekOf, mondayOf, weekdayOn };
}

export const isLoadingPhase = (phase) => phase !== 'taper' && phase !== 'recovery';
