// A day is a local YYYY-MM-DD string, so days compare and sort as text.
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import memoize from 'lodash/memoize.js';
import { padZeros } from './numbers.js';

export const DAY_MS = 86_400_000;

/** The local day of a Date or a timestamp. */
export function toDay(moment) {
  const date = new Date(moment);
  return `${padZeros(date.getFullYear(), 4)}-${padZeros(date.getMonth() + 1)}-${padZeros(date.getDate())}`;
}

/** Local noon of a day: midnight does not exist on some clock-change days. */
export function toDate(day) {
  return new Date(+day.slice(0, 4), day.slice(5, 7) - 1, +day.slice(8, 10), 12);
}

export function isDay(text) {
  if (!/^20\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  return text.slice(8) <= '28' || toDay(toDate(text)) === text;
}

// Plans and histories ask about the same few hundred days many thousands of times.
const DAY_ZERO = '2000-01-01';
const numberOfDay = memoize((day) => differenceInCalendarDays(toDate(day), toDate(DAY_ZERO)));
const dayOfNumber = memoize((number) => toDay(addDaysToDate(toDate(DAY_ZERO), number)));

export const addDays = (day, count) => dayOfNumber(numberOfDay(day) + count);

/** Negative when `to` is the earlier day. */
export const daysBetween = (from, to) => numberOfDay(to) - numberOfDay(from);

export const listDays = (first, count) =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

export const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = (day) => toDate(day).getDay() || 7;

/** The Monday of a day's calendar week, remembered because whole histories are grouped by it. */
export const mondayOf = memoize((day) => toDay(startOfISOWeek(toDate(day))));

export const sundayOf = (day) => addDays(mondayOf(day), 6);

/** "Sat 13 Feb", or any date-fns pattern. */
export const formatDay = (day, pattern = 'EEE d MMM') => format(toDate(day), pattern);

/** "Today, Sat 13 Feb" for the days beside today, and the year when it is not this one. */
export function formatDayFrom(day, today) {
  const word = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' }[daysBetween(today, day)];
  if (word) return `${word}, ${formatDay(day)}`;
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? undefined : 'EEE d MMM yyyy');
}

/** "8–14 Feb" inside one month, else "11 Jan – 3 Apr". */
export function formatDayRange(first, last) {
  if (first === last) return formatDay(first, 'd MMM');
  return first.slice(0, 7) === last.slice(0, 7)
    ? `${formatDay(first, 'd')}–${formatDay(last, 'd MMM')}`
    : `${formatDay(first, 'd MMM')} – ${formatDay(last, 'd MMM')}`;
}
