// The projection over time.
import min from 'lodash/min.js';
import range from 'lodash/range.js';
import { addDays, daysBetween } from '../../utils/days.js';
import { daysOrWeeks } from '../../utils/words.js';
import { evidenceOf } from './evidence.js';
import { enter, newLedger } from './ledger.js';
import { projectionsOn } from './projection.js';
import { describeChange } from './wording.js';

const MOST_DAYS = 182;
const DAILY_UP_TO = 20;

/** The day before the athlete joined or first logged a time, so that a course starts at the baseline. */
function startOf(athlete, since = '') {
  const first = min([athlete.joinedOn, evidenceOf(athlete).find(({ logId }) => logId)?.date]);
  return first > since ? addDays(first, -1) : since;
}

/**
 * Up to half a year of { date, share, sec, lowSec, highSec, anchor }, oldest first and ending today.
 * `share`, 0 to 1, is a point's place by date.
 */
export function projectionCourse(athlete) {
  const { today } = athlete;
  const span = Math.max(1, daysBetween(startOf(athlete, addDays(today, -MOST_DAYS)), today));
  const steps = span > DAILY_UP_TO ? Math.round(span / 7) : span;
  const daysAgo = range(steps, -1, -1).map((step) => Math.round((span * step) / steps));
  const days = daysAgo.map((ago) => addDays(today, -ago));
  const projections = projectionsOn(days, athlete);
  const drawnDays = daysAgo[projections.findIndex(Boolean)] || 1;
  return projections.flatMap((projection, index) => {
    if (!projection) return [];
    const { sec, lowSec, highSec, anchor } = projection;
    return {
      date: days[index],
      share: 1 - daysAgo[index] / drawnDays,
      sec,
      lowSec,
      highSec,
      anchor,
    };
  });
}

// A first race or simulation corrects a guess. The athlete has not changed by that much.
const compares = (one, other) => !one.anchor === !other.anchor;

/** The point that a course's change is counted from. */
export const courseStart = (points) => points.find((point) => compares(point, points.at(-1)));

/** "3:20 faster in 5 weeks", or null for a course that ends where it began. */
export function describeCourse(points) {
  const [first, last] = [courseStart(points), points.at(-1)];
  if (first.sec === last.sec) return null;
  const span = daysOrWeeks(daysBetween(first.date, last.date));
  return `${describeChange(last.sec - first.sec)} in ${span}`;
}

/** The projection's time for a metric: the finish, or that part. */
const projectedSec = (projection, metric) =>
  (metric === 'raceTotal' ? projection : projection?.parts[metric])?.sec;

/** How far that has moved `since` a day, or from the baseline. */
export function projectedChange(metric, { since, ...athlete }) {
  const [then, now] = projectionsOn([startOf(athlete, since), athlete.today], athlete);
  const isChange = then && (metric !== 'raceTotal' || compares(then, now));
  return isChange ? projectedSec(now, metric) - projectedSec(then, metric) : 0;
}

/** The logged efforts over other distances that have at some time set this part. */
export function estimatesUsed(metric, athlete) {
  const ledger = newLedger(athlete);
  const used = new Set();
  for (const evidence of evidenceOf(athlete)) {
    enter(ledger, evidence);
    used.add(ledger.parts[metric]?.effort);
  }
  return [...used].filter((effort) => effort?.amount && effort.logId);
}
