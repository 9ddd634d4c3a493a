// The folded answers, each set in one line.
import difference from 'lodash/difference.js';
import toLower from 'lodash/toLower.js';
import { EMPHASES, EQUIPMENT, INTENSITIES, MOVEMENTS } from '../../data/vocabulary.js';
import { formatDay, formatDayRange } from '../../utils/days.js';
import { formatDistance, formatLoad } from '../../utils/units.js';
import { countOf, inOneLine, listOf } from '../../utils/words.js';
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

/** Each fold's title, and the fields inside it that can be wrong. */
export const FOLDS = {
  days: { title: 'Days, equipment and limits', fields: ['trainingDays', 'longDay'] },
  life: { title: 'Classes, trips and races', fields: ['fixedSessions', 'away', 'otherRaces'] },
  start: { title: 'Running and lifts now', fields: ['weeklyRun', 'longestRun', 'lifts'] },
};

export const hasErrorIn = ({ fields }, errors) =>
  Object.keys(errors).some((path) => fields.includes(path.split('.')[0]));

/** What stands in the way, for the foot of the screen, where the field may be out of sight. */
export function describeErrors(errors) {
  const fold = Object.values(FOLDS).find((each) => hasErrorIn(each, errors));
  const plain = errors.note ?? errors.sessionsPerWeek ?? errors.trainingDays;
  return plain ?? (fold && `Check “${fold.title}”`);
}

const MOST_NAMED = 2;

function describeEquipment(equipment) {
  const lacking = equipment ? difference(Object.keys(EQUIPMENT), equipment) : [];
  // SkiErg is a name, and keeps its capitals.
  const named = (kit) =>
    kit.map((each) => EQUIPMENT[each].replace(/^[A-Z](?![a-z]*[A-Z])/, toLower));
  if (lacking.length === 0) return 'Full gym';
  if (lacking.length <= MOST_NAMED) return `No ${listOf(named(lacking), 'or')}`;
  if (equipment.length === 0) return 'No equipment';
  if (equipment.length <= MOST_NAMED) return `Only ${listOf(named(equipment))}`;
  return `${countOf(equipment.length, 'kind')} of equipment`;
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

export const describeStartingPoint = ({ weeklyRunM, lifts }, { library, units }) =>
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
