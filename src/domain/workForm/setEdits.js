// Edits to the sets of one entry, found by `key` and `index`. Each takes the work and gives the next.
import omit from 'lodash/omit.js';
import union from 'lodash/union.js';
import { LIMITS } from '../records/limits.js';
import { changeEntry, changeGroup } from './arrange.js';
import {
  bySet,
  rowsOf,
  setCount,
  setsPerRound,
  settingOf,
  withEnoughRows,
  withUnitsFixed,
} from './entries.js';
import { cellText, unitsOf } from './rows.js';

const LOADS = ['loadKg', 'assistKg'];
const AMOUNTS = ['reps', 'distanceM', 'calories', 'restSec'];

const changeRows = (work, key, map) =>
  changeEntry(work, { key, update: (entry) => ({ rows: entry.rows.map(map) }) });

const changeRow = (work, { key, index }, update) =>
  changeRows(work, key, (row, at) => (at === index ? { ...row, ...update(row) } : row));

/** A load carries down to the sets that were to have the same, and an amount to those with none. */
function follows(row, { leader, field }) {
  const carries = LOADS.includes(field) || (AMOUNTS.includes(field) && !row.stored[field]);
  const alike = [field, 'warmUp'].every((name) => row.stored[name] === leader.stored[name]);
  return carries && alike && !row.done && !row.own.includes(field);
}

export function typeInSet(work, { key, index, field, text }) {
  if (field === 'sets') return changeEntry(work, { key, update: () => ({ sets: text }) });
  const typed = (row) => ({
    ...row,
    text: { ...row.text, [field]: text },
    ...(field === 'distanceM' && { distanceUnit: null }),
  });
  function update(entry) {
    const rows = [...entry.rows];
    const leader = rows[index];
    rows[index] = { ...typed(leader), own: union(leader.own, [field]) };
    for (let at = index + 1; rows[at] && follows(rows[at], { leader, field }); at += 1)
      rows[at] = typed(rows[at]);
    return { rows };
  }
  return changeEntry(work, { key, update });
}

/** Gives a set these stored `values`, such as last time's, or a split that was timed. */
export const fillSet = (work, { values, ...place }) =>
  changeRow(work, place, ({ stored, text, own }) => {
    const fields = Object.keys(values);
    const changes = (field) => field in values && values[field] !== stored[field];
    return {
      stored: { ...omit(stored, changes('loadKg') ? 'loadShare' : []), ...values },
      text: omit(text, fields),
      own: union(own, fields),
      ...((changes('distanceM') || (values.distanceM && 'distanceM' in text)) && {
        distanceUnit: 'm',
      }),
    };
  });

export const tickSet = (work, { done, ...place }) => changeRow(work, place, () => ({ done }));

/** Turns `warmUp`, `max` or `perSide` on or off: for one set, or for all without an `index`. */
export const markSets = (work, { key, index, mark, on }) =>
  changeRows(work, key, (row, at) =>
    at === (index ?? at)
      ? { ...row, stored: on ? { ...row.stored, [mark]: true } : omit(row.stored, mark) }
      : row,
  );

/** Reads the numbers in an entry's distance cells in this unit. */
export function chooseDistanceUnit(work, { key, unit }) {
  const update = (entry) => ({
    scales: { ...entry.scales, chosen: unit },
    rows: entry.rows.map((row) => {
      const distanceM = cellText(row, 'distanceM', unitsOf(row, settingOf(entry)));
      return { ...row, distanceUnit: null, text: { ...row.text, distanceM } };
    }),
  });
  return changeEntry(work, { key, update });
}

export const canAddSet = (entry) => entry.bySet && !entry.group && setCount(entry) < LIMITS.sets;

export function addSet(work, { key }) {
  const update = (entry) =>
    canAddSet(entry) &&
    withEnoughRows({ ...withUnitsFixed(entry), sets: String(setCount(entry) + 1) });
  return changeEntry(work, { key, update });
}

const without = (rows, { from, count }) => rows.filter((_, at) => at < from || at >= from + count);

/** In a group, the whole round goes. */
export function removeSet(work, { key, index }) {
  const entry = work.entries.find((each) => each.key === key);
  const { group } = entry;
  if (!group) {
    const rows = without(rowsOf(withUnitsFixed(entry)), { from: index, count: 1 });
    return changeEntry(work, { key, update: () => ({ rows, sets: String(rows.length) }) });
  }
  const round = Math.floor(index / setsPerRound(entry));
  const entries = work.entries.map((each) => {
    if (each.group?.id !== group.id || !each.bySet) return each;
    const count = setsPerRound(each);
    return { ...each, rows: without(each.rows, { from: round * count, count }) };
  });
  const text = { rounds: String(setCount(entry) / setsPerRound(entry) - 1) };
  return changeGroup({ ...work, entries }, { id: group.id, text });
}

/** Gives each set a row, or else lets the first stand for them all. */
export const showBySet = (work, { key, on }) =>
  changeEntry(work, {
    key,
    update: (entry) => (on ? bySet(entry) : { bySet: false, rows: entry.rows.slice(0, 1) }),
  });
