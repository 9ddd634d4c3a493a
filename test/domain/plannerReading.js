// A written block laid out for plannerRules.js, with none of the planner's own measures.
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { STATIONS } from '../../src/data/race.js';
import { setsOf } from '../../src/domain/index.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { daysBetween, weekdayOf } from '../../src/utils/days.js';

export const byLevel = ({ level }, triple) =>
  triple[['first', 'raced', 'competitive'].indexOf(level)];
export const exerciseOf = (set) => library.get(set.exerciseId);
export const isRun = (set) => exerciseOf(set).category === 'run';
export const isFor = (code) => (set) =>
  set.exerciseId === code || exerciseOf(set).standsInFor === code;
export const amountOf = (set) => set.reps ?? set.distanceM ?? 0;
export const raceAmount = (code) => STATIONS[code].reps ?? STATIONS[code].distanceM;
export const setsIn = (sessions, id) =>
  sessions.flatMap(({ sets }) => sets.filter((set) => set.exerciseId === id));
export const totalOf = (sessions, code) => sumBy(setsIn(sessions, code), amountOf);
/** The size of each of the athlete's turns at a station. In singles there is one, the whole of it. */
export const turnsAt = (code, { turns }) =>
  turns?.[code].flatMap(({ isOwn, amount }) => (isOwn ? amount : [])) ?? [raceAmount(code)];
export const most = (values) => Math.max(0, ...values);
export const mainLifts = ({ items }) =>
  items.filter(
    (item) =>
      exerciseOf(item).category === 'strength' && !exerciseOf(item).standsInFor && !item.groupId,
  );

export function readBlock(written, options) {
  const { startDate, endDate, raceDate, away = [], otherRaces = [], fixedSessions = [] } = options;
  const dayOf = (date) => daysBetween(startDate, date);
  const weekOf = (day) => Math.floor((day + weekdayOf(startDate) - 1) / 7);
  const race = raceDate ? dayOf(raceDate) : Infinity;
  const sessions = written
    .filter(({ purpose }) => purpose !== 'race')
    .map((session) => {
      const [sets, day] = [setsOf(session), dayOf(session.date)];
      const runM = sumBy(sets.filter(isRun), 'distanceM');
      const trips = away.filter(({ from, to }) => from <= session.date && session.date <= to);
      return {
        ...session,
        sets,
        day,
        runM,
        trips,
        out: race - day,
        hard: session.intensity === 'hard',
      };
    });
  const cut = [
    -1,
    dayOf(endDate) + 1,
    ...away.flatMap(({ from, to }) => range(dayOf(from), dayOf(to) + 14)),
    ...otherRaces.flatMap(({ date }) => range(dayOf(date) - 2, dayOf(date) + 4)),
  ].map(weekOf);
  const weeks = range(weekOf(dayOf(endDate)) + 1).map((week) =>
    sessions.filter(({ day }) => weekOf(day) === week),
  );
  const loading = ({ phase }) => phase !== 'taper' && phase !== 'recovery';
  const whole = weeks.filter(
    (week, index) => !cut.includes(index) && week.every(loading) && index !== weekOf(race),
  );
  const has = (id) => {
    const { equipment, movements } = library.get(id);
    return (
      equipment.every((kit) => options.equipment?.includes(kit) ?? true) &&
      !movements.some((movement) => options.avoid?.includes(movement)) &&
      // Nothing is owed of a station that a Doubles partner does all of.
      (options.turns?.[id]?.some(({ isOwn }) => isOwn) ?? true)
    );
  };
  const ownCount = options.sessionsPerWeek - fixedSessions.length;
  const leadIn = whole.filter((week) => week[0].out > 0);
  return {
    ...{ options, sessions, weeks, whole, leadIn, has, ownCount, dayOf },
    own: sessions.filter(({ fixed }) => !fixed),
    later: whole.filter((week) => week.every(({ phase }) => phase !== 'base')),
    // Rules 17 to 24 give way to growth and to the session length.
    roomy:
      leadIn.length >= 9 &&
      ownCount >= 3 &&
      (options.sessionsPerWeek >= 5 || fixedSessions.every(({ type }) => type !== 'strength')) &&
      (options.sessionMinutes ?? 75) >= 75 &&
      (options.weeklyRunM ?? 15_000) >= 15_000 &&
      has('run'),
  };
}
