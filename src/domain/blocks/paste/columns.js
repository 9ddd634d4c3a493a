// What the columns of a plan's table hold, from its header row.
import findKey from 'lodash/findKey.js';
import sortBy from 'lodash/sortBy.js';
import { dayHeading, unmarked, weekHeading } from './headings.js';

// The first that fits.
const ROLES = {
  day: /^(week ?|(session|workout|training) )?day( of( the)? week| name| no\.?| number| ?#)?$/,
  date: /^(\w+ )?date$/,
  week: /^(plan |training )?(weeks?|wk|w)( no\.?| number| ?#| (until|to) \w+| out)?$/,
  title: /^((session|workout|run|training) )?(title|name|type|category|focus)$/,
  exercise: /^(exercise|movement|lift)( name)?$/,
  work: /^((session|workout|planned) )?(sessions?|workouts?|training|activity|exercises|main( set| work)?|prescription|wod)$|^(?!plan |program)(\w+ )*(details?|description)$|^exercise\W*\d$/,
  part: /^(warm[ -]?up|cool[ -]?down|finisher|am|pm)$/,
  sets: /^sets$/,
  reps: /^(reps|repetitions|sets ?[x×/] ?reps)$/,
  load: /^(load|weight|kg|lbs?)$/,
  distance: /^((total|planned|target) )?(distance|dist\.?|km|miles|mileage)( (km|mi|m|miles))?$/,
  duration: /^((total|planned|target) )?(duration|time|minutes|mins?)( (mins?|minutes))?$/,
  rest: /^rest$/,
  pace: /^(target )?pace$/,
};
const UNIT = /\b(km|miles|mi|m|kg|lbs?|min|sec|s)(?:ute|ond)?s?\b/;
const WORK_ROLES = ['title', 'exercise', 'work', 'part', 'distance'];

const KIND_OF_SESSION = /\b(run|workout|session|strength|intervals|tempo)( [\da-c])?$/;

function columnOf(cell) {
  const label = unmarked(cell);
  const words = label.replace(/([a-z])(?=[A-Z])|_/g, '$1 ').toLowerCase();
  const name = words.replace(/ ?[([].*|:$/, '');
  return {
    label,
    name,
    role: findKey(ROLES, (pattern) => pattern.test(name)),
    unit: UNIT.exec(words)?.[1],
    day: dayHeading(label),
    week: weekHeading(label),
  };
}

/** The columns with the units that a row under their header gives, or null for any other row. */
export function withUnits(columns, cells) {
  const units = cells.map((cell) => UNIT.exec(cell.toLowerCase()));
  const isUnit = (cell, index) =>
    !/\w/.test(cell) || cell.replace(/[()[\]]/g, '').toLowerCase() === units[index]?.[0];
  if (!units.some(Boolean) || !cells.every(isUnit)) return null;
  return columns.map((column, index) => ({ ...column, unit: units[index]?.[1] ?? column.unit }));
}

const INITIALS = /^m,tu?,w,(th?|r),f,sa?,su?$/i;

/**
 * { kind, columns } when the cells head a table, else null. The kinds are 'weekRows' (a column for
 * each day), 'dayRows' (a column for each week), 'sessionRows', and 'exerciseRows' within one day.
 */
export function layoutOf(cells) {
  if (cells.length < 2) return null;
  const monday = cells.findIndex((_, index) => INITIALS.test(cells.slice(index, index + 7).join()));
  const columns = cells
    .map(columnOf)
    .map((column, index) =>
      monday >= 0 && index >= monday && index < monday + 7
        ? { ...column, role: undefined, day: { weekdays: [index - monday + 1], rest: '' } }
        : column,
    );
  const count = (field) =>
    columns.filter((column) => column[field] && !/\d|^(rest|off)$/i.test(column[field].rest))
      .length;
  const has = (...roles) => columns.some(({ role }) => roles.includes(role));
  // A row of a session can begin with its date, its weekday and its number.
  const dayKinds = ['weekdays', 'number'].map(
    (part) => columns.filter(({ day }) => day?.[part] && !day.loose).length,
  );
  const kind = findKey({
    weekRows: has('week') ? count('day') >= 2 : count('day') >= 3 && Math.max(...dayKinds) >= 3,
    dayRows: count('week') >= 2,
    sessionRows:
      has('day', 'date', 'week') &&
      has(...WORK_ROLES) &&
      (has('day', 'date') || has('work', 'exercise')),
    exerciseRows: has('exercise') && has('sets', 'reps', 'distance', 'duration'),
  });
  if (kind) return { kind, columns };

  // "Week, Intervals, Long run" names each week's sessions, and leaves their days open.
  const sessions = sortBy(
    columns.filter(({ name }) => KIND_OF_SESSION.test(name)),
    ({ name }) => name.includes('long'),
  );
  if (!has('week') || sessions.length < 2) return null;
  const asDay = (column) => ({
    ...column,
    day: { number: sessions.indexOf(column) + 1, rest: column.name },
  });
  return {
    kind: 'weekRows',
    columns: columns.map((column) => (sessions.includes(column) ? asDay(column) : column)),
  };
}
