// The activities of an import as logs that pass the same checks as any other.
import { formatDay } from '../../utils/days.js';
import { countOf } from '../../utils/words.js';
import { checkLog } from '../logs/logs.js';
import { activityLog } from './activityLog.js';
import { createMatcher } from './names.js';
import { raceOfLaps } from './raceLaps.js';

const fullDate = (day) => formatDay(day, 'd MMM yyyy');

/** Those of 'weightUnit' and 'distanceUnit' that some figure in the files comes without. */
export const unitsUnsaid = (readings) =>
  ['weight', 'distance']
    .filter((figure) =>
      readings.some(({ activities }) =>
        activities?.some(({ sets }) => sets?.some((set) => set[figure] && !set[`${figure}Unit`])),
      ),
    )
    .map((figure) => `${figure}Unit`);

/**
 * Gives `entries` of { activity, log }; the `remarks`, each { name, words }, on all that was left out;
 * and a matcher's `unmatched` and `library`. `answers` has, by log id, the `date` or `race` chosen.
 */
export function checkedLogs(
  readings,
  { units, names, answers = {}, today, now, division, library },
) {
  const matcher = createMatcher({ library, chosen: names, now });
  const entries = [];
  const remarks = [];

  for (const { name, error, activities = [], remarks: own = [] } of readings) {
    const say = (words) => remarks.push({ name, words });
    [error, ...own].filter(Boolean).forEach(say);
    const doubts = [];
    for (const activity of activities) {
      const onDoubt = (exercise) => doubts.push({ exercise, date: activity.date });
      const log = activityLog(activity, { ...matcher, units, now, onDoubt });
      const { date = log.date, race } = answers[log.id] ?? {};
      const asRace = race && {
        purpose: race.purpose,
        type: null,
        title: '',
        items: raceOfLaps(activity, { ...race, division }).items,
      };
      const { value, errors } = checkLog(
        { ...log, date, ...asRace },
        { today, division, library: matcher.library },
      );
      if (value) entries.push({ activity, log: value });
      else if (log.items.length === 0 && !log.minutes)
        say('an activity with no usable time or distance left out');
      else
        say(
          `the activity of ${fullDate(date)} left out. ${errors.form ?? errors.items ?? (date > today ? 'It is dated in the future' : 'Its figures cannot be right')}`,
        );
    }
    if (doubts.length > 0) {
      const [{ exercise, date }] = doubts;
      say(
        `${countOf(doubts.length, 'impossible figure')} left blank, the first in ${exercise.name}${date ? ` on ${fullDate(date)}` : ''}`,
      );
    }
  }
  return { entries, remarks, unmatched: matcher.unmatched, library: matcher.library };
}
