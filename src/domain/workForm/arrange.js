// Edits to the order and the groups of a session's work. Each takes the work and gives the next one.
import clamp from 'lodash/clamp.js';
import { runsOf } from '../../utils/runs.js';
import { rowsOf, setCount, withEnoughRows, withUnitsFixed } from './entries.js';
import { groupFormFrom, roundsBegun } from './groupForm.js';

const DEFAULT_ROUNDS = 3;

/** Splits entries into runs of { group, items }: one per group, one per lone entry. */
export const groupEntries = (entries) =>
  runsOf(entries, ({ group }, first) => group && group.id === first.group?.id).map((items) => ({
    group: items[0].group ?? null,
    items,
  }));

const mapEntries = (work, map) => ({ ...work, entries: work.entries.map(map) });

const placeOf = (work, key) => work.entries.findIndex((entry) => entry.key === key);

function swap(list, from, to) {
  return list.map((each, index) => (index === from ? list[to] : index === to ? list[from] : each));
}

/** `update` takes the entry and gives the fields to change. */
export const changeEntry = (work, { key, update }) =>
  mapEntries(work, (entry) => (entry.key === key ? { ...entry, ...update(entry) } : entry));

/** The work remembers each entry removed, latest first, so that a slip of the thumb can be undone. */
export function removeEntry(work, { key }) {
  const place = placeOf(work, key);
  if (place < 0) return work;
  const entries = work.entries.filter((entry) => entry.key !== key);
  return {
    ...work,
    entries,
    removed: { entry: work.entries[place], place, earlier: work.removed },
  };
}

/** Where the entry last removed goes back: into its own rounds, and never into any others. */
export function placeOfRemoved({ entries, removed: { entry, place } }) {
  const within = (group) => (each) => Boolean(group) && each.group?.id === group.id;
  const endOf = (group) => entries.findLastIndex(within(group)) + 1;
  const start = entries.findIndex(within(entry.group));
  if (start >= 0) return clamp(place, start, endOf(entry.group));
  return endOf(entries[place - 1]?.group) || Math.min(place, entries.length);
}

export function restoreEntry(work) {
  if (!work.removed) return work;
  const { entries, removed, ...rest } = work;
  const { entry, earlier } = removed;
  const place = placeOfRemoved(work);
  const fellow = entry.group && entries.find(({ group }) => group?.id === entry.group.id);
  const restored = fellow ? withEnoughRows({ ...entry, group: fellow.group }) : entry;
  return {
    ...rest,
    ...(earlier && { removed: earlier }),
    entries: [...entries.slice(0, place), restored, ...entries.slice(place)],
  };
}

/** One step up (-1) or down (1). From the edge of a group, the whole group moves. */
export function moveEntry(work, { key, step }) {
  const runs = groupEntries(work.entries).map(({ items }) => items);
  const at = runs.findIndex((run) => run.some((entry) => entry.key === key));
  const place = runs[at].findIndex((entry) => entry.key === key);
  if (runs[at][place + step]) {
    runs[at] = swap(runs[at], place, place + step);
    return { ...work, entries: runs.flat() };
  }
  return runs[at + step] ? { ...work, entries: swap(runs, at, at + step).flat() } : work;
}

/** Changes a group's `kind`, the `text` of its cells, or what is `stored` and has no cell. */
export function changeGroup(work, { id, kind, text, stored }) {
  const before = work.entries.find((entry) => entry.group?.id === id)?.group;
  if (!before) return work;
  const group = {
    id,
    kind: kind ?? before.kind,
    stored: { ...before.stored, ...stored },
    text: { ...before.text, ...text },
  };
  return mapEntries(work, (entry) =>
    entry.group?.id === id ? withEnoughRows({ ...entry, group }) : entry,
  );
}

/** As many sets as there are rounds is one a round. The entry remembers how many it had alone. */
const intoGroup = (entry, group) =>
  withEnoughRows({
    ...withUnitsFixed(entry),
    group,
    sets: setCount(entry) === roundsBegun(group) ? '' : entry.sets,
    setsAlone: entry.sets,
  });

/** The entry's sets become the rounds, so that its work is not multiplied. */
export function startGroup(work, { key }) {
  function update(entry) {
    const rounds = setCount(entry) > 1 ? setCount(entry) : DEFAULT_ROUNDS;
    return intoGroup(entry, groupFormFrom({ kind: 'rounds', rounds }, `g${work.nextKey}`));
  }
  return changeEntry({ ...work, nextKey: work.nextKey + 1 }, { key, update });
}

/** Adds an entry to the group just above it. */
export function joinGroup(work, { key }) {
  const { group } = work.entries[placeOf(work, key) - 1];
  return changeEntry(work, { key, update: (entry) => intoGroup(entry, group) });
}

/** It goes back to the sets it had alone, unless more have been filled in since. */
function outOfGroup({ setsAlone, ...entry }) {
  const alone = {
    ...withUnitsFixed(entry),
    group: null,
    sets: setsAlone ?? String(setCount(entry)),
  };
  const used = rowsOf(entry).findLastIndex(({ own, done }) => done || own.length > 0) + 1;
  const sets = used > setCount(alone) ? String(used) : alone.sets;
  return withEnoughRows({ ...alone, sets, rows: rowsOf({ ...alone, sets }) });
}

/** Takes an entry out of its group and puts it just after, so the rest stay together. */
export function leaveGroup(work, { key }) {
  const entries = groupEntries(work.entries).flatMap(({ items }) => [
    ...items.filter((entry) => entry.key !== key),
    ...items.filter((entry) => entry.key === key).map(outOfGroup),
  ]);
  return { ...work, entries };
}
