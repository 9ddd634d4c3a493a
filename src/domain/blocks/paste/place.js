// Puts a plan's entries on dates: from a start, ending on race day, or on the dates that it names.
import sortBy from 'lodash/sortBy.js';
import { addDays, daysBetween, mondayOf, weekdayOf } from '../../../utils/days.js';

// Where "Day 1" to "Day 5" go, so that a week's sessions have rest between them.
const SPREADS = { 2: [2, 6], 3: [1, 3, 6], 4: [1, 2, 4, 6], 5: [1, 2, 3, 5, 6] };
// A plan that would end on race day if it began within this many days was written for that race.
const NEAR_DAYS = 14;

/** The weekdays of a plan that only numbers a few days a week, else null. */
export function numberedWeekdays(entries, chosen) {
  const count = Math.max(
    0,
    ...entries.map(({ weekday, number }) => (weekday === null ? number : 0)),
  );
  return SPREADS[count] ? (chosen?.length === count ? sortBy(chosen) : SPREADS[count]) : null;
}

/** Days from the Monday of week 1. "Day 10" is in the second week, under any heading. */
function withOffsets(entries, chosen) {
  const spread = numberedWeekdays(entries, chosen);
  const offsetOf = ({ week, weekday, number }) =>
    weekday === null && number > 7
      ? number - 1
      : week * 7 + (weekday ?? spread?.[number - 1] ?? number) - 1;
  return sortBy(
    entries.map((entry) => ({ ...entry, offset: offsetOf(entry) })),
    'offset',
  );
}

/** With every weekday kept, the plan's race moves to race day, and what it passes is `displaced`. */
function toRace(entries, { raceDate, keepWeekdays }) {
  const race = entries.findLast(({ session }) => session.purpose === 'race');
  const end = race?.offset ?? entries.at(-1).offset + 1;
  const lastWeek = Math.floor((race ?? entries.at(-1)).offset / 7);
  const sameWeekday = lastWeek * 7 + weekdayOf(raceDate) - 1;
  const raceOffset = keepWeekdays ? sameWeekday : end;
  const start = addDays(raceDate, -raceOffset);
  return {
    start,
    slideDays: race || end > sameWeekday ? sameWeekday - end : 0,
    placed: entries.map((entry) => {
      if (entry === race) return { ...entry, date: raceDate };
      const displaced = entry.offset >= raceOffset && entry.offset < end;
      const offset = entry.offset > end ? Math.max(entry.offset, raceOffset + 1) : entry.offset;
      return { ...entry, displaced, date: addDays(start, displaced ? raceOffset - 1 : offset) };
    }),
  };
}

/**
 * Gives the entries `placed`, each with its `date`; the `start` of week 1; the `fit` that was used
 * and the `fits` on offer; and `slideDays`, by which every day would move to end exactly on race day.
 * What `choices` leave open is chosen for the athlete, beginning no earlier than `freeFrom`.
 */
export function placeEntries(plan, { choices, today, freeFrom, raceDate }) {
  const entries = withOffsets(plan.entries, choices.weekdays);
  const from = (start) => ({
    start,
    placed: entries.map((entry) => ({ ...entry, date: addDays(start, entry.offset) })),
  });
  const soonest = mondayOf(addDays(freeFrom, 6 - Math.min(6, entries[0].offset)));
  const ways = {
    start: from(choices.startDate ?? soonest),
    ...(raceDate > today && { race: toRace(entries, { ...choices, raceDate }) }),
    ...(plan.monday &&
      addDays(plan.monday, entries.at(-1).offset) >= today && { dates: from(plan.monday) }),
  };

  const isForRace =
    ways.race &&
    Math.abs(daysBetween(soonest, ways.race.start)) <= NEAR_DAYS &&
    entries.at(-1).offset >= NEAR_DAYS;
  const hasRace = ways.race && entries.at(-1).session.purpose === 'race';
  const usual = (ways.dates && 'dates') || (isForRace || hasRace ? 'race' : 'start');
  const fit = ways[choices.fit] ? choices.fit : usual;
  return { ...ways[fit], placed: sortBy(ways[fit].placed, 'date'), fit, fits: Object.keys(ways) };
}
