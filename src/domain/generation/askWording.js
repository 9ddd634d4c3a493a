// The folded answers, each set in one line.
import { EMPHASES, INTENSITIES, MOVEMENTS } from '../../data/vocabulary.js';
import { formatDay, formatDayRange } from '../../utils/days.js';
import { formatDistance, formatLoad } from '../../utils/units.js';
import { countOf, listOf } from '../../utils/words.js';
import { WEEKDAYS } from './askForm.js';
import { usualTitleOf } from './lifeForm.js';

export const DAY_NAMES = {
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
  7: 'Sunday',
};

const inOneLine = (parts) => parts.filter(Boolean).join(' · ');

function describeEquipment(equipment) {
  if (!equipment) return 'Full gym';
  return equipment.length ? `${countOf(equipment.length, 'kind')} of equipment` : 'No equipment';
}

/** "Full gym · No jumping or lunging". */
export function describeLimits({ equipment, avoid }) {
  const avoided = avoid.map((movement) => MOVEMENTS[movement].toLowerCase());
  return inOneLine([describeEquipment(equipment), avoid.length && `No ${listOf(avoided, 'or')}`]);
}

export const describeDays = (prefs) =>
  inOneLine([
    prefs.trainingDays?.map((day) => WEEKDAYS[day]).join(', ') ?? 'Any day',
    prefs.longDay && `Long on ${WEEKDAYS[prefs.longDay]}`,
    prefs.sessionMinutes && `${prefs.sessionMinutes} min`,
    describeLimits(prefs),
  ]);

export const describeLife = ({ fixedSessions, away, otherRaces }) =>
  inOneLine([
    ...fixedSessions.map(({ title, weekday }) => `${title} on ${WEEKDAYS[weekday]}`),
    ...away.map(({ from, to }) => `Away ${formatDayRange(from, to)}`),
    ...otherRaces.map(({ title, date }) => `${title || 'Race'} on ${formatDay(date, 'd MMM')}`),
  ]) || 'Nothing to plan around';

export const describeStart = ({ weeklyRunM, lifts }, { library, units }) =>
  inOneLine([
    weeklyRunM !== null && `${formatDistance(weeklyRunM, units.distanceUnit, 1)} a week`,
    ...lifts.map(
      ({ exerciseId, loadKg }) =>
        `${library.get(exerciseId).name} ${formatLoad(loadKg, units.weightUnit)}`,
    ),
  ]) || 'Starts gently, and finds your loads';

export const describeEmphasis = ({ emphasis }) =>
  inOneLine(emphasis.map((each) => EMPHASES[each])) || 'Your biggest gaps';

/** For each of the form's lists, an entry's { title, detail } as it is typed. */
export const DESCRIBE_ENTRY = {
  fixedSessions: (typed) => ({
    title: typed.title.trim() || usualTitleOf(typed),
    detail: `Every ${DAY_NAMES[typed.weekday]} · ${INTENSITIES[typed.intensity]}`,
  }),
  away: ({ from, to, training, kit }) => ({
    title: from && to >= from ? `Away ${formatDayRange(from, to)}` : 'Away',
    detail: { none: 'No training', bare: 'Running and bodyweight', kit: describeEquipment(kit) }[
      training
    ],
  }),
  otherRaces: ({ date, title }) => ({
    title: title.trim() || 'Race',
    detail: date ? formatDay(date) : 'No date yet',
  }),
};
