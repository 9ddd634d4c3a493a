// Where today stands to the athlete's race, and the clock times of race morning.
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { WARM_UP } from '../../data/raceDay.js';
import { daysBetween } from '../../utils/days.js';
import { padZeros } from '../../utils/numbers.js';
import { resultOf } from './results.js';

const RACE_WEEK_DAYS = 7;

/**
 * { stage, log, isToday }. `stage` is 'week', 'morning', 'unlogged', 'raced', or null with no race near.
 * `log` is the first real race from the race date on, which may still lack its total.
 */
export function raceStage({ profile: { raceDate, division }, logs, today }) {
  if (!raceDate || daysBetween(today, raceDate) > RACE_WEEK_DAYS) return { stage: null };
  if (today < raceDate) return { stage: 'week' };
  const isToday = today === raceDate;
  const races = logs.filter(({ purpose, date }) => purpose === 'race' && date >= raceDate);
  const fullestFirst = sortBy(races, 'date', ({ items }) => -items.length);
  const finished = fullestFirst.find((log) => resultOf(log, division));
  if (finished) return { stage: 'raced', log: finished, isToday };
  const log = races.find(({ date }) => date === raceDate);
  return { stage: isToday && !log ? 'morning' : 'unlogged', log, isToday };
}

/** Race day's agenda: the race has its own card, and the day is neither rest nor for catching up. */
export const besideRace = (agenda, race) => ({
  ...agenda,
  due: agenda.due.filter(({ purpose }) => purpose !== 'race'),
  logs: agenda.logs.filter((log) => race.stage !== 'raced' || log !== race.log),
  missed: null,
  nothingPlanned: false,
});

/** "09:40", from minutes after midnight. */
export const formatTimeOfDay = (minute) =>
  `${padZeros(Math.floor(minute / 60))}:${padZeros(minute % 60)}`;

/** The minutes of the day at which a wave may start. */
export const START_MINUTES = range(6 * 60, 23 * 60, 5);

/** Each step with `when` it begins, and whether it `isNow`, given the minute of race day. */
export function warmUpSteps({ startMinute, nowMinute = null }) {
  const isTimed = startMinute !== null;
  const minutesLeft = isTimed && nowMinute !== null ? startMinute - nowMinute : Infinity;
  const current = WARM_UP.findLast(({ minutesBefore }) => minutesBefore >= minutesLeft);
  return WARM_UP.map((step) => ({
    ...step,
    when: isTimed ? formatTimeOfDay(startMinute - step.minutesBefore) : `${step.minutesBefore} min`,
    isNow: step === current && minutesLeft > 0,
  }));
}
