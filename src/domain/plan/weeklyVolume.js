// Running and hours by calendar week, planned against done.
import dropWhile from 'lodash/dropWhile.js';
import groupBy from 'lodash/groupBy.js';
import range from 'lodash/range.js';
import { addDays, mondayOf } from '../../utils/days.js';
import { totalsOf } from './volume.js';

const WEEKS = 8;

/**
 * [{ monday, planned, done }], each side as { runM, minutes }, for the weeks up to this one. Skipped
 * sessions, races and empty weeks at the start, are left out.
 */
export function weeklyVolume({ sessions, logs, today, ...athlete }) {
  const mondays = range(1 - WEEKS, 1).map((week) => addDays(mondayOf(today), 7 * week));
  const [planned, done] = [sessions.filter(({ skipped }) => !skipped), logs].map((records) =>
    groupBy(
      records.filter(({ date, purpose }) => date >= mondays[0] && purpose !== 'race'),
      ({ date }) => mondayOf(date),
    ),
  );
  return dropWhile(mondays, (monday) => !planned[monday] && !done[monday]).map((monday) => ({
    monday,
    planned: totalsOf(planned[monday], athlete),
    done: totalsOf(done[monday], athlete),
  }));
}
