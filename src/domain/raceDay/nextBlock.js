// From a review to the next goal and block.
import max from 'lodash/max.js';
import sumBy from 'lodash/sumBy.js';
import union from 'lodash/union.js';
import { addDays, mondayOf } from '../../utils/days.js';
import { coversDay } from '../calendar/weeks.js';
import { USUAL_SESSIONS_PER_WEEK } from '../generation/askForm.js';
import { RECOVERY_DAYS } from '../plan/thresholds.js';
import { patch } from '../records/changes.js';
import { PREF_LIMITS } from '../records/planPrefs.js';

/** The finish with nothing lost at the things most worth training. */
export const mendedFinish = ({ result, focus }) =>
  result.totalSec - sumBy(focus, ({ sec }) => Math.max(0, sec));

/** Puts those things first among what the next block is asked to emphasise. */
export function emphasise(profile, { focus }) {
  const prefs = profile.planPrefs ?? { sessionsPerWeek: USUAL_SESSIONS_PER_WEEK };
  const wanted = focus.map(({ metric }) => (metric === 'run1k' ? 'speed' : metric));
  const emphasis = union(wanted, prefs.emphasis).slice(0, PREF_LIMITS.emphasis);
  return patch('profile', profile, { planPrefs: { ...prefs, emphasis } });
}

/**
 * { startDate, block }: when training resumes, and any block that already covers that day. A real
 * race is recovered from first, unless the next comes sooner.
 */
export function nextTraining({ result }, { blocks, raceDate, today }) {
  const rested = addDays(result.date, RECOVERY_DAYS + 1);
  // A Sunday would be a week 1 of one day.
  const recovered = max([today, rested, mondayOf(addDays(rested, 1))]);
  const rests = result.purpose === 'race' && (!raceDate || raceDate > recovered);
  const startDate = rests ? recovered : today;
  return { startDate, block: blocks.find((block) => coversDay(block, startDate)) };
}
