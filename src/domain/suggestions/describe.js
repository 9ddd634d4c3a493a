// A revision in words, for its preview.
import compact from 'lodash/compact.js';
import isEqual from 'lodash/isEqual.js';
import uniqBy from 'lodash/uniqBy.js';
import upperFirst from 'lodash/upperFirst.js';
import { EFFORTS, INTENSITIES, PHASES } from '../../data/vocabulary.js';
import { formatDay } from '../../utils/days.js';
import { formatHours, formatMinutes } from '../../utils/durations.js';
import { formatDistance, formatLoad, formatPace } from '../../utils/units.js';
import { inOneLine } from '../../utils/words.js';
import { describeGroup, describeItem, itemName, mainWork, paceUnitOf } from '../items/describe.js';
import { isHard, isRun, sessionMinutes, totalsOf } from '../plan/volume.js';
import { plannedBetween } from './training.js';

const MOST_FIGURES = 3;
const MOST_LINES = 2;

function headline(session, { library }) {
  const minutes = sessionMinutes(session, library);
  return inOneLine([
    session.title,
    minutes && formatMinutes(minutes),
    isHard(session) && INTENSITIES.hard,
  ]);
}

/** The items of both versions as [was, now], main work first. */
function itemPairs({ before, after }, { library }) {
  const ordered = new Set([...mainWork(before.items, library), ...before.items]);
  return [...ordered].map((was) => [was, after.items.find(({ id }) => id === was.id)]);
}

/** Each version's name and amount, with whatever else differs from the other. */
function itemLine([was, now], itemFormat) {
  const [old, fresh] = [was, now ?? was].map((one) => describeItem(one, itemFormat).split(' · '));
  function words(item, [amount, ...parts], others) {
    const differing = parts.find((part) => !others.includes(part));
    return `${itemName(item, itemFormat.library)} ${inOneLine([amount, differing])}`.trim();
  }
  return { from: words(was, old, fresh), to: now ? words(now, fresh, old) : 'Left out' };
}

function workLines(edit, training) {
  const { before, after } = edit;
  const groups = before.groups.map((was) => {
    const now = after.groups.find(({ id }) => id === was.id) ?? was;
    return { from: describeGroup(was), to: describeGroup(now) };
  });
  const items = itemPairs(edit, training)
    .filter(([was, now]) => !isEqual(was, now))
    .map((pair) => itemLine(pair, training));
  return uniqBy(
    [...groups, ...items].filter(({ from, to }) => from !== to),
    'from',
  );
}

function linesOf(edit, training) {
  const { before, after } = edit;
  const [from, to] = [before, after].map((session) => session && headline(session, training));
  if (!after || (after.skipped && !before?.skipped)) return [{ from, to: 'Rest' }];
  if (before && before.date !== after.date) return [{ from: formatDay(before.date), to }];
  // “Tempo, no running” is still “Tempo”, and its items say what took the running's place.
  if (before?.id !== after.id || !`${after.title}, no`.startsWith(`${before.title}, no`)) {
    return [{ from: from === to ? null : from, to }];
  }
  const work = workLines(edit, training);
  if (isHard(before) !== isHard(after)) {
    return [{ from, to: inOneLine([to, !isHard(after) && INTENSITIES[after.intensity]]) }, ...work];
  }
  if (work.length > 0) return work;
  return [from === to ? { from: PHASES[before.phase], to: PHASES[after.phase] } : { from, to }];
}

/** One edit as its `date`, a `title` unless its lines give it, `lines` of { from, to }, and how many `more`. */
export function describeEdit(edit, training) {
  const { id, date, title } = edit.after ?? edit.before;
  const lines = linesOf(edit, training);
  const isNamed = [lines[0].from, lines[0].to].some((words) => words?.split(' · ')[0] === title);
  return {
    id,
    date,
    title: isNamed ? null : title,
    lines: lines.slice(0, MOST_LINES),
    more: Math.max(0, lines.length - MOST_LINES),
  };
}

function volumeFigures({ edits, sessions }, training) {
  const dates = edits.flatMap(({ before, after }) => compact([before?.date, after?.date])).sort();
  const [was, now] = [training.sessions, sessions].map((all) => {
    const days = plannedBetween(all, { from: dates[0], to: dates.at(-1) });
    const toDo = days.filter(({ id }) => !training.loggedIds.has(id));
    const { minutes, runM } = totalsOf(toDo, training);
    return {
      Time: minutes < 60 ? formatMinutes(minutes) : formatHours(minutes / 60),
      Running: formatDistance(runM, training.units.distanceUnit, runM < 10_000 ? 1 : 0),
      'Hard days': String(uniqBy(toDo.filter(isHard), 'date').length),
    };
  });
  return Object.keys(now).map((label) => ({ label, was: was[label], now: now[label] }));
}

function itemFigure([was, now], { library, units }) {
  if (now?.exerciseId !== was.exerciseId) return [];
  const figure = (label, show) => ({ label, was: show(was) ?? 'by feel', now: show(now) });
  const name = itemName(now, library);
  if (now.loadKg && now.loadKg !== was.loadKg) {
    return figure(name, ({ loadKg }) => loadKg && formatLoad(loadKg, units.weightUnit));
  }
  if (!now.paceSecPerKm || now.paceSecPerKm === was.paceSecPerKm) return [];
  const per = paceUnitOf(library.get(now.exerciseId), units);
  const label = (isRun(now, library) && upperFirst(EFFORTS[now.effort])) || name;
  return figure(label, ({ paceSecPerKm }) => paceSecPerKm && formatPace(paceSecPerKm, per));
}

/** Up to three { label, was, now }: the volume of the days that change, else the first paces and loads. */
export function describeTotals(revision, training) {
  const volume = volumeFigures(revision, training);
  const kept = revision.edits.filter(({ before, after }) => before?.id === after?.id);
  const pairs = kept.flatMap((edit) => itemPairs(edit, training));
  const isSameWork =
    kept.length === revision.edits.length &&
    pairs.every(([was, now]) =>
      ['exerciseId', 'sets', 'reps', 'distanceM'].every((field) => was[field] === now?.[field]),
    );
  const figures = isSameWork ? pairs.flatMap((pair) => itemFigure(pair, training)) : [];
  if (figures.length > 0) return uniqBy(figures, 'label').slice(0, MOST_FIGURES);
  return volume.some(({ was, now }) => was !== now) ? volume : [];
}
