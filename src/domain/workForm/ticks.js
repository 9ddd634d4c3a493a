// Which sets of a log have been ticked, and the log without the others.
import sumBy from 'lodash/sumBy.js';
import { groupEntries } from './arrange.js';
import { rowsOf, setCount, setsPerRound, withUnitsFixed } from './entries.js';
import { readGroup } from './groupForm.js';

// A group's result speaks for every set in it.
const hasResult = ({ group }) => Boolean(group && readGroup(group).group.result);
const untickedIn = (entry) => (hasResult(entry) ? [] : rowsOf(entry).filter(({ done }) => !done));

export const isFinished = (entry) => rowsOf(entry).every(({ done }) => done);

/** The entries with sets left, each as { entry, count, typedIn }. With no tick at all, nothing is left. */
export function setsLeft({ entries }) {
  if (!entries.some((entry) => rowsOf(entry).some(({ done }) => done))) return [];
  return entries
    .map((entry) => ({
      entry,
      typedIn: untickedIn(entry).some(({ own }) => own.length > 0),
      count: sumBy(untickedIn(entry), () => (entry.bySet ? 1 : setCount(entry))),
    }))
    .filter(({ count }) => count > 0);
}

function alone(entry, rows) {
  const sets = String(entry.bySet ? rows.length : setCount(entry));
  return rows.length > 0 ? { ...withUnitsFixed({ ...entry, rows }), group: null, sets } : [];
}

/** The rounds that all members finished stay a group, and the sets done after them follow it. */
function tickedOfGroup(group, members) {
  const wholeRounds = (entry) =>
    Math.floor(rowsOf(entry).findIndex(({ done }) => !done) / setsPerRound(entry));
  const stopped = members.filter((entry) => !isFinished(entry));
  if (stopped.length === 0) return members;
  const rounds = Math.min(...stopped.map(wholeRounds));
  const field = group.kind === 'amrap' ? 'roundsDone' : 'rounds';
  const shorter = { ...group, text: { ...group.text, [field]: String(rounds) } };
  const after = members.flatMap((entry) => {
    const inRounds = rounds * setsPerRound(entry);
    const rows = entry.bySet ? rowsOf(entry) : Array(setCount(entry)).fill(entry.rows[0]);
    return alone(
      { ...entry, bySet: true },
      rows.slice(inRounds).filter(({ done }) => done),
    );
  });
  return rounds ? [...members.map((entry) => ({ ...entry, group: shorter })), ...after] : after;
}

export function onlyTicked(work) {
  const ticked = (entry) => rowsOf(entry).filter(({ done }) => done);
  const entries = groupEntries(work.entries).flatMap(({ group, items }) => {
    if (items.every((entry) => untickedIn(entry).length === 0)) return items;
    if (!group) return alone(items[0], ticked(items[0]));
    return tickedOfGroup(
      group,
      items.filter((entry) => ticked(entry).length > 0),
    );
  });
  return { ...work, entries };
}
