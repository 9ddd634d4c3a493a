// Rule 2: the phase of each day of a block. Days are counted from 0 at the block's start.
import { daysBetween } from '../../utils/days.js';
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

const wholeWeeks = (days) => Math.max(0, Math.floor(days / 7) * 7);

function specificStartOf({ dayCount, span, tapers }) {
  if (!tapers) return span < PHASED_FROM_DAYS ? span : wholeWeeks(span - FULL_SPECIFIC_DAYS);
  const wanted = span < FULL_SPECIFIC_FROM_DAYS ? SPECIFIC_DAYS.least : FULL_SPECIFIC_DAYS;
  // A long block that ends before its race still gets a specific phase of its own.
  const latest = dayCount < PHASED_FROM_DAYS ? span : dayCount - SPECIFIC_DAYS.least;
  return wholeWeeks(Math.min(span - TAPER_DAYS - wanted, latest));
}

// Base takes the odd week, unless that would make it too large a share.
function buildStartOf({ specificStart, span, tapers }) {
  if (!tapers && span < BUILD_WITHOUT_RACE_FROM_DAYS) return span;
  if (specificStart <= 7) return 0;
  const onWeek = Math.ceil(wholeWeeks(specificStart) / 14) * 7;
  const tooLong = span >= PHASED_FROM_DAYS && onWeek > span * PHASE_SHARE.most;
  return tooLong ? Math.floor(specificStart / 2) : onWeek;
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
  const specificStart = specificStartOf({ dayCount, span, tapers });
  const buildStart = buildStartOf({ specificStart, span, tapers });

  function phaseOn(day) {
    if (day >= raceDay && day <= raceDay + RECOVERY_DAYS) return 'recovery';
    if (tapers && day > raceDay) return 'base';
    if (tapers && raceDay - day <= TAPER_DAYS) return 'taper';
    if (day >= specificStart) return 'specific';
    return day >= buildStart ? 'build' : 'base';
  }

  return { dayCount, raceDay, tapers, span, phaseOn };
}

export const isLoadingPhase = (phase) => phase !== 'taper' && phase !== 'recovery';
