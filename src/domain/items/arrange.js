// Edits to a session's work. Each takes the work and gives the next one.
import { groupItems } from './items.js';

const DEFAULT_ROUNDS = '3';

const mapEntries = (work, map) => ({ ...work, entries: work.entries.map(map) });

function swap(list, from, to) {
  return list.map((each, index) => (index === from ? list[to] : index === to ? list[from] : each));
}

/** `update` takes the entry and gives the fields to change. */
export const changeEntry = (work, { key, update }) =>
  mapEntries(work, (entry) => (entry.key === key ? { ...entry, ...update(entry) } : entry));

/** The work remembers the last entry removed, so that a slip of the thumb can be undone. */
export function removeEntry(work, { key }) {
  const place = work.entries.findIndex((entry) => entry.key === key);
  const entries = work.entries.filter((entry) => entry.key !== key);
  return { ...work, entries, removed: { entry: work.entries[place], place } };
}

export function restoreEntry({ removed: { entry, place }, ...work }) {
  const [before, after] = [work.entries.slice(0, place), work.entries.slice(place)];
  const around = [before.at(-1)?.group, after[0]?.group];
  const surrounding = around[0]?.id === around[1]?.id ? around[0] : null;
  const own = entry.group && (around.find((group) => group?.id === entry.group.id) ?? entry.group);
  return { ...work, entries: [...before, { ...entry, group: surrounding ?? own }, ...after] };
}

/** One step up (-1) or down (1). From the edge of a group, the whole group moves. */
export function moveEntry(work, { key, step }) {
  const runs = groupItems(work.entries).map(({ items }) => items);
  const at = runs.findIndex((run) => run.some((entry) => entry.key === key));
  const place = runs[at].findIndex((entry) => entry.key === key);
  if (runs[at][place + step]) {
    runs[at] = swap(runs[at], place, place + step);
    return { ...work, entries: runs.flat() };
  }
  return runs[at + step] ? { ...work, entries: swap(runs, at, at + step).flat() } : work;
}

export const changeGroup = (work, { id, text }) =>
  mapEntries(work, (entry) =>
    entry.group?.id === id ? { ...entry, group: { ...entry.group, ...text } } : entry,
  );

export function startGroup(work, { key }) {
  const group = { id: `g${work.nextKey}`, rounds: DEFAULT_ROUNDS, restSec: '' };
  return changeEntry({ ...work, nextKey: work.nextKey + 1 }, { key, update: () => ({ group }) });
}

/** Adds an entry to the group just above it. */
export function joinGroup(work, { key }) {
  const { group } = work.entries[work.entries.findIndex((entry) => entry.key === key) - 1];
  return changeEntry(work, { key, update: () => ({ group }) });
}

/** Takes an entry out of its group and puts it just after, so the rest stay together. */
export function leaveGroup(work, { key }) {
  const entries = groupItems(work.entries).flatMap(({ items }) => [
    ...items.filter((entry) => entry.key !== key),
    ...items.filter((entry) => entry.key === key).map((entry) => ({ ...entry, group: null })),
  ]);
  return { ...work, entries };
}
