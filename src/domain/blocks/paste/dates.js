// Dates as plans write them, with or without a year, and with the day or the month first.
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import { daysBetween, isDay, weekdayOf } from '../../../utils/days.js';
import { padZeros } from '../../../utils/numbers.js';
import { MONTH } from '../../parsing/dayRules.js';
import { refuse } from '../../parsing/refusal.js';

const MONTH_STEMS = 'janfebmaraprmayjunjulaugsepoctnovdec';
const NTH = String.raw`(\d\d?)(?:st|nd|rd|th)?`;
const YEAR = String.raw`(?:,? (20\d\d)|-(\d{4}|\d\d))?`;
const TIME = String.raw`(?:[t ]\d\d?:\d\d:\d\d(?:\.\d+)?(?:z|[+-]\d\d:?\d\d| [ap]m)?)?`;
const monthOf = (name) => MONTH_STEMS.indexOf(name.slice(0, 3).toLowerCase()) / 3 + 1;

const SPELLINGS = [
  [String.raw`(\d{4})[-/.](\d\d?)[-/.](\d\d?)`, (year, month, day) => ({ year, month, day })],
  [
    String.raw`(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)`,
    (day, month, year) => ({ year, month, day, numeric: true }),
  ],
  [
    String.raw`(\d\d?)[/.](\d\d?)\.?(?=$|[:)]| [-–—])`,
    (day, month) => ({ month, day, numeric: true }),
  ],
  [
    `${NTH}\\.?[ -](?:of )?${MONTH}${YEAR}`,
    (day, name, year, short) => ({ day, month: monthOf(name), year: year ?? short }),
  ],
  [`${MONTH}\\.? ${NTH}${YEAR}`, (name, day, year) => ({ day, month: monthOf(name), year })],
].map(([pattern, read]) => [new RegExp(`^${pattern}${TIME}(?!\\w)`, 'i'), read]);

/** The date that `text` begins with, in parts and as `typed`, or null. */
export function leadingDate(text) {
  for (const [pattern, read] of SPELLINGS) {
    const [typed, ...parts] = pattern.exec(text) ?? [];
    if (typed) return { ...read(...parts), typed };
  }
  return null;
}

/** "21-15-12" and "9/6" are dates only where nothing else could stand. */
export const isPlainlyDate = (date) => Boolean(date) && (!date.numeric || date.year?.length === 4);

/** One with no year takes the year that fits its weekday, nearest to the date before it. */
function inOrder(dates, { monthFirst, today }) {
  // A published plan may be years old, and its weekdays come round within twelve.
  const steps = range(dates.length > 1 ? -12 : -1, 2);
  let near = today;
  return dates.map(({ numeric, year, weekday, ...parts }) => {
    const [month, day] =
      numeric && monthFirst ? [parts.day, parts.month] : [parts.month, parts.day];
    const years = year ? [year.padStart(4, '20')] : steps.map((by) => +near.slice(0, 4) + by);
    const days = years.map((each) => `${each}-${padZeros(month)}-${padZeros(day)}`).filter(isDay);
    const fitting = days.filter(
      (each) => near === today && weekdayOf(each) === weekday && daysBetween(today, each) < 365,
    );
    const found = minBy(fitting.length ? fitting : days, (each) =>
      Math.abs(daysBetween(near, each)),
    );
    near = found ?? near;
    return found;
  });
}

/** The days of a plan's dates. Whether the day or the month is first is judged from them all. */
export function readDates(dates, today) {
  const [dayFirst, monthFirst] = [false, true].map((first) =>
    inOrder(dates, { monthFirst: first, today }),
  );
  const readings = [dayFirst, monthFirst].filter((days) => days.every(Boolean));
  if (readings.length === 0) refuse(`“${dates[dayFirst.indexOf(undefined)].typed}” is not a date`);
  const differs = dayFirst.findIndex((day, index) => day !== monthFirst[index]);
  if (readings.length === 1 || differs < 0) return readings[0];

  const wrongWeekdays = (days) =>
    dates.filter(({ weekday }, index) => weekday && weekday !== weekdayOf(days[index])).length;
  const length = (days) => Math.abs(daysBetween(days[0], days.at(-1)));
  const judge = [wrongWeekdays, length].find(
    (measure) => measure(dayFirst) !== measure(monthFirst),
  );
  if (!judge)
    refuse(`Is “${dates[differs].typed}” day first or month first? Write the month’s name`);
  return minBy(readings, judge);
}
