// Rule 24: what the athlete's trips and other races mean for one date.
import { daysBetween } from '../../utils/days.js';
import { OTHER_RACE } from './thresholds.js';

/** The trip that covers this date, one with no training first. Its `kit` is null for no training. */
export function awayOn(date, { away = [] }) {
  const trips = away.filter(({ from, to }) => from <= date && date <= to);
  return trips.find(({ kit }) => !kit) ?? trips[0] ?? null;
}

/** Whether a trip or another race has a say in this date. */
export const isDisturbed = (date, options) =>
  Boolean(awayOn(date, options)) || daysSinceOtherRace(date, options) !== null;

/** Days since another race whose easy days cover this date: negative before it, and null with none. */
export function daysSinceOtherRace(date, { otherRaces = [] }) {
  const near = otherRaces
    .map((race) => daysBetween(race.date, date))
    .filter((days) => days >= -OTHER_RACE.easyDaysBefore && days <= OTHER_RACE.easyDaysAfter);
  return near.sort((a, b) => Math.abs(a) - Math.abs(b))[0] ?? null;
}
