// A metric's times as a chart: which points to draw, and on what scale.
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import { addDays, DAY_MS, daysBetween, formatDay } from '../../utils/days.js';

const MAX_POINTS = 60;
const MAX_SECTIONS = 4;
const STEPS_SEC = [5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 43_200];
const MAX_DAYS_WITHOUT_YEAR = 300;

// A bare date parses as UTC midnight, so days are whole numbers apart in every time zone.
const dayNumber = (day) => Date.parse(day) / DAY_MS;

// Targets are race-day times, so a fresh time is drawn as its equivalent.
const plotSecOf = (effort) => effort.raceDaySec ?? effort.sec;
const toPoint = (effort, day) => ({ ...effort, day, plotSec: plotSecOf(effort) });

const bestOfEach = (points, keyOf) =>
  Object.values(groupBy(points, keyOf)).map((group) => minBy(group, plotSecOf));

/** Round times from below the fastest to above the slowest. */
function ticksAround(times) {
  const [fastest, slowest] = [Math.min(...times) - 1, Math.max(...times) + 1];
  const ticksAt = (step) =>
    range(Math.floor(fastest / step), Math.ceil(slowest / step) + 1).map((n) => n * step);
  const fits = (step) => Math.ceil(slowest / step) - Math.floor(fastest / step) <= MAX_SECTIONS;
  return ticksAt(STEPS_SEC.find(fits));
}

/** The dates at the ends of the axis, and the one in its middle when that reads differently. */
function dateLabelsOf(points) {
  const [first, last] = [points[0].date, points.at(-1).date];
  const days = daysBetween(first, last);
  const [start, middle, end] = [first, addDays(first, Math.round(days / 2)), last].map((day) =>
    formatDay(day, days > MAX_DAYS_WITHOUT_YEAR ? 'MMM yyyy' : 'd MMM'),
  );
  return [...new Set([start, middle, end])];
}

/**
 * { points, ticks, dateLabels, daysPerPoint } from day `since` on, or null with no
 * times. Points run oldest first with `share`, 0 to 1, as their place by date; each is the best of
 * its days. `baseline` is null or an effort with a date.
 */
export function buildTrend({ efforts, baseline, targetSec, since = '' }) {
  const inRange = efforts.filter(({ date }) => date >= since);
  const daily = bestOfEach(inRange, 'date').map((best) => toPoint(best, dayNumber(best.date)));
  daily.sort((a, b) => a.day - b.day);
  const lastDay = daily.at(-1)?.day;
  const daysPerPoint =
    daily.length > MAX_POINTS ? Math.ceil((lastDay - daily[0].day + 1) / MAX_POINTS) : 1;
  const points = bestOfEach(daily, ({ day }) => Math.floor((lastDay - day) / daysPerPoint));
  // The baseline's day is only roughly known, so it goes half a day before any logged time.
  const date = baseline && minBy([baseline, ...efforts], 'date').date;
  if (date && date >= since) points.push(toPoint({ ...baseline, date }, dayNumber(date) - 0.5));
  if (points.length === 0) return null;

  points.sort((a, b) => a.day - b.day);
  const span = points.at(-1).day - points[0].day;
  const shareOf = ({ day }) => (span ? (day - points[0].day) / span : 0.5);
  return {
    points: points.map((point) => ({ ...point, share: shareOf(point) })),
    ticks: ticksAround([...points.map((point) => point.plotSec), targetSec].filter(Boolean)),
    dateLabels: dateLabelsOf(points),
    daysPerPoint,
  };
}

/** The chart to open on: the metric with the newest best, or else the first with any time. */
export function metricToChart(rows) {
  const timed = Object.values(rows).filter((row) => row.latest);
  return (maxBy(timed, 'latest.date') ?? timed[0] ?? rows.run1k).metric;
}
