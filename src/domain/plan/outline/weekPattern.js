// The athlete's standard week: which of its days are trained, and the job of each.
import difference from 'lodash/difference.js';
import intersection from 'lodash/intersection.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import without from 'lodash/without.js';
import zipObject from 'lodash/zipObject.js';
import { EVERY_WEEKDAY } from '../../../utils/days.js';
import { within } from '../../../utils/numbers.js';
import { LAST_HEAVY_DAYS_OUT, hardDayLimit } from '../thresholds.js';

// A week of n sessions has the first n roles. Where the first four go is searched for.
const KEY_ROLES = ['compromised', 'long', 'strength', 'quality'];
const ROLES = [...KEY_ROLES, 'stations', 'easy', 'recovery'];
const GYM_ROLES = ['strength', 'stations'];

export const isWeekend = (weekday) => weekday >= 6;
export const openWeekdays = ({ trainingDays }) =>
  EVERY_WEEKDAY.filter((weekday) => !trainingDays?.length || trainingDays.includes(weekday));

const daysUntil = (from, to) => (to - from + 7) % 7;

function subsetsOf(values, size) {
  if (size === 0) return [[]];
  return values.flatMap((value, index) =>
    subsetsOf(values.slice(index + 1), size - 1).map((rest) => [value, ...rest]),
  );
}

function rolesLike({ type, intensity }, perWeek) {
  if (type === 'strength') return ['strength', 'stations'];
  if (type === 'recovery') return ['recovery', 'easy'];
  if (type === 'run') return intensity === 'hard' ? ['quality', 'easy'] : ['easy', 'quality'];
  const takesHardRun = intensity === 'hard' && hardDayLimit(perWeek) < 3;
  return takesHardRun ? ['quality', 'stations'] : ['stations', 'quality'];
}

// Each fixed session takes the place of the role most like it.
function rolesBeside(fixedSessions, count) {
  const perWeek = Math.min(count + fixedSessions.length, ROLES.length);
  let roles = ROLES.slice(0, perWeek);
  for (const fixed of fixedSessions.slice(0, perWeek - count)) {
    // A week of five or more keeps a gym day of its own.
    const gym = intersection(GYM_ROLES, roles);
    const spare = count >= 3 && gym.length === 1 && perWeek > 4 ? difference(roles, gym) : roles;
    const alike = rolesLike(fixed, perWeek).find((role) => spare.includes(role));
    roles = without(roles, alike ?? spare.findLast((role) => role !== 'recovery'));
  }
  return roles;
}

const bunching = (weekdays) =>
  sumBy([...weekdays.keys()], (index) => daysUntil(weekdays.at(index - 1), weekdays[index]) ** 2);

// A role that a short week lacks is undefined here, and is on the eve of nothing.
function awkwardness(
  { compromised, long, strength, quality },
  { hardFixed, longDay, raceWeekday },
) {
  const hard = [compromised, quality, ...hardFixed].filter(Boolean);
  const hardIn = (days, from) => hard.some((weekday) => daysUntil(from, weekday) === days);
  const lastHeavyDaysOut = 7 + daysUntil(strength, raceWeekday);
  return (
    sumBy(hard, (weekday) => 100 * hardIn(1, weekday) + 4 * hardIn(2, weekday)) +
    (longDay ? 200 * ((long ?? compromised) !== longDay) : 25 * !isWeekend(long ?? compromised)) +
    30 * hardIn(1, strength) +
    6 * hardIn(1, long) +
    // Simulations take this day, and could not move to the weekend past a second hard one.
    9 * Boolean(quality && !isWeekend(compromised)) +
    3 * (daysUntil(strength, long) === 1) +
    3 * (daysUntil(compromised, strength) === 1) +
    2 * (daysUntil(long, strength) === 1) +
    2 * !within(lastHeavyDaysOut, LAST_HEAVY_DAYS_OUT)
  );
}

// Days that cost more by themselves than the best week so far need not be searched.
function leastAwkward(choices, { keyRoles, life }) {
  let best = { cost: Infinity };
  const key = {};
  function place(count, free, choice) {
    if (count === keyRoles.length) {
      const cost = choice.cost + awkwardness(key, life);
      if (cost < best.cost) best = { weekdays: choice.weekdays, key: { ...key }, cost };
      return;
    }
    free.forEach((weekday) => {
      key[keyRoles[count]] = weekday;
      place(
        count + 1,
        free.filter((other) => other !== weekday),
        choice,
      );
    });
  }
  for (const choice of sortBy(choices, 'cost')) {
    if (choice.cost < best.cost) place(0, choice.weekdays, choice);
  }
  return best;
}

/** The week's sessions as [{ weekday, role }]. A fixed one has its session as `fixed`, and no role. */
export function weekPattern({ options, calendar }) {
  const { sessionsPerWeek, fixedSessions, longDay } = options;
  const weekdaysOf = (sessions) => sessions.map(({ weekday }) => weekday);
  const taken = weekdaysOf(fixedSessions);
  const open = difference(openWeekdays(options), taken);
  const count = Math.min(Math.max(1, sessionsPerWeek - fixedSessions.length), open.length);
  const roles = rolesBeside(fixedSessions, count);
  const keyRoles = roles.filter((role) => KEY_ROLES.includes(role));
  const life = {
    longDay,
    hardFixed: weekdaysOf(fixedSessions.filter(({ intensity }) => intensity === 'hard')),
    raceWeekday: calendar.tapers ? calendar.weekdayOn(calendar.raceDay) : undefined,
  };

  const choices = subsetsOf(open, count).map((weekdays) => {
    const trained = EVERY_WEEKDAY.filter((day) => weekdays.includes(day) || taken.includes(day));
    // Unless hard days would crowd, a block has a session on its first day.
    const startsLate = 12 * !trained.includes(calendar.weekdayOn(0));
    return { weekdays, cost: bunching(trained) + startsLate };
  });
  const { weekdays, key } = leastAwkward(choices, { keyRoles, life });

  // The lighter the session, the nearer it sits to the next hard one.
  const hard = [key.compromised, key.quality, ...life.hardFixed].filter(Boolean);
  const daysToHard = (weekday) => Math.min(...hard.map((other) => daysUntil(weekday, other)));
  const others = sortBy(difference(weekdays, Object.values(key)), (day) => -daysToHard(day));
  const placed = { ...key, ...zipObject(difference(roles, keyRoles), others) };
  return [
    ...roles.map((role) => ({ weekday: placed[role], role })),
    ...fixedSessions.map((fixed) => ({ weekday: fixed.weekday, fixed })),
  ];
}
