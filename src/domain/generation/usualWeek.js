// The week that stands for a whole outline.
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import maxBy from 'lodash/maxBy.js';
import { weekdayOf } from '../../utils/days.js';
import { isLongRun, SLOT_KINDS } from '../plan/kinds.js';

const WORDS = { stations: 'Gym', strength: 'Lift', recovery: 'Easy' };

function wordFor({ fixed, kind, type, hard }) {
  if (fixed) return type === 'run' ? 'Club' : 'Class';
  if (isLongRun(kind)) return 'Long';
  if (kind === 'runAndStrength') return WORDS.strength;
  if (type === 'run') return hard ? 'Fast' : 'Easy';
  return WORDS[type] ?? 'Mix';
}

const briefly = (day) => ({
  type: day.type,
  word: wordFor(day),
  name: day.title ?? SLOT_KINDS[day.kind].label,
});

/**
 * The commonest of these weeks, as { type, word, name } by weekday. The first and last may be part
 * weeks, so an outline with no others has none.
 */
export function usualWeekOf(weeks) {
  const patternOf = ({ days }) => days.map((day) => weekdayOf(day.date) + wordFor(day)).join();
  const alike = maxBy(Object.values(groupBy(weeks.slice(1, -1), patternOf)), 'length');
  return alike
    ? mapValues(
        keyBy(alike[0].days, ({ date }) => weekdayOf(date)),
        briefly,
      )
    : null;
}
