// An action in words. `itemFormat` is { library, units }.
import difference from 'lodash/difference.js';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import zip from 'lodash/zip.js';
import { METRICS } from '../../data/race.js';
import { formatDay } from '../../utils/days.js';
import { formatDuration, formatHours, formatMinutes, formatSpan } from '../../utils/durations.js';
import { formatDistance, formatLoad, formatPace } from '../../utils/units.js';
import { inOneLine } from '../../utils/words.js';
import {
  describeEachPart,
  describeGroup,
  describeItem,
  distanceUnitOf,
  itemName,
  paceUnitOf,
} from '../items/describe.js';
import { partsOf } from '../items/items.js';
import { figuresOf, setsOf } from '../items/sets.js';
import { scoreboardEffect } from '../scoreboard/effect.js';
import { judgeItems } from '../scoreboard/efforts.js';
import { NOT_TESTED } from '../scoreboard/wording.js';

const labelled = (values) =>
  Object.entries(values).flatMap(([label, value]) => (value ? { label, value } : []));

const AS_FIGURES = ['reps', 'distanceM', 'durationSec', 'loadKg', 'paceSecPerKm', 'restSec'];

/** Whether `itemFigures` leaves nothing of this item out. */
export const fitsFigures = (item) =>
  !item.groupId && !item.each && difference(Object.keys(figuresOf(item)), AS_FIGURES).length === 0;

/** Every value of one item, as [{ label, value }]. */
export function itemFigures(item, { library, units }) {
  const exercise = library.get(item.exerciseId);
  const { sets, reps, distanceM, durationSec, loadKg, paceSecPerKm, restSec } = item;
  return labelled({
    Sets: sets > 1 && String(sets),
    Reps: reps && String(reps),
    Distance:
      distanceM && formatDistance(distanceM, distanceUnitOf(exercise, { distanceM, units })),
    Load: loadKg && formatLoad(loadKg, units.weightUnit),
    [sets > 1 ? 'Time per set' : 'Time']: durationSec && formatDuration(durationSec),
    Pace: paceSecPerKm && formatPace(paceSecPerKm, paceUnitOf(exercise, units)),
    Rest: restSec && formatSpan(restSec),
    Effort: item.easy && 'Easy',
  });
}

const detailsOf = ({ minutes, debrief }) => ({
  Length: minutes ? formatMinutes(minutes) : null,
  RPE: debrief?.rpe ? `${debrief.rpe}/10` : null,
  Energy: debrief?.energy ? `${debrief.energy}/5` : null,
  Sleep: Number.isFinite(debrief?.sleepHours) ? formatHours(debrief.sleepHours) : null,
  Note: debrief?.note || null,
});

/** What a log holds besides its items, as [{ label, value }]. */
export const logDetails = (log) => labelled(detailsOf(log));

/** An item's values with its note. */
function itemInFull(item, itemFormat) {
  const parts = [describeItem(item, itemFormat), item.note && `“${item.note}”`];
  return inOneLine(parts) || 'No values';
}

const workOf = (item) => omit(item, 'id', 'order', 'exerciseName', 'groupId');
const sameWork = (one, other) => isEqual(workOf(one), workOf(other));

// The model may write a log's items anew, so they are paired by likeness and not by id.
const LIKENESSES = [
  (one, other) => one.order === other.order && sameWork(one, other),
  (one, other) => one.exerciseId === other.exerciseId && sameWork(one, other),
  (one, other) => one.exerciseId === other.exerciseId,
];

function pairItems(before, after) {
  const removed = new Set(before);
  const pairs = after.map((to) => ({ from: null, to }));
  for (const alike of LIKENESSES) {
    for (const pair of pairs.filter(({ from }) => !from)) {
      pair.from = [...removed].find((item) => alike(item, pair.to)) ?? null;
      removed.delete(pair.from);
    }
  }
  return [...[...removed].map((from) => ({ from, to: null })), ...pairs];
}

/** "Row", or "Run 3" for the third of several. */
function nameAmong(item, { items, library }) {
  const alike = items.filter(({ exerciseId }) => exerciseId === item.exerciseId);
  return itemName(item, library) + (alike.length > 1 ? ` ${alike.indexOf(item) + 1}` : '');
}

// More changed sets than this are clearer as the whole item, if its one line shows the change.
const MOST_SETS_NAMED = 2;

/** Where an item's sets differ from each other, a change to one of them is named by its place. */
function itemDifferences({ label, from, to }, { before, after, itemFormat }) {
  const [was, now] = [from, to].map((item) => item && itemInFull(item, itemFormat));
  const whole = { label, from: was, to: now };
  if (!from || !to || !(from.each || to.each) || from.note !== to.note) return whole;

  const setsIn = (log, item) =>
    setsOf(log)
      .filter((set) => set.item === item)
      .map((set) => describeItem(set, itemFormat));
  const place = to.groupId && !(to.sets > 1) ? 'round' : 'set';
  const changed = zip(setsIn(before, from), setsIn(after, to))
    .map(([one = null, other = null], at) => ({
      label: `${label}, ${place} ${at + 1}`,
      from: one,
      to: other,
    }))
    .filter((set) => set.from !== set.to);
  return changed.length > 0 && (changed.length <= MOST_SETS_NAMED || was === now) ? changed : whole;
}

function groupDifferences({ before, after }, { library }) {
  const [was, now] = [before, after].map((log) =>
    partsOf(log)
      .filter(({ group }) => group)
      .map(
        ({ group, items }) =>
          `${describeGroup(group)}: ${items.map((item) => itemName(item, library)).join(', ')}`,
      ),
  );
  const pairs =
    was.length === now.length ? zip(was, now) : zip(difference(was, now), difference(now, was));
  return pairs.map(([from = null, to = null]) => ({ label: 'Group', from, to }));
}

/** Everything that differs between two versions of a log, as [{ label, from, to }]. */
export function logDifferences({ before, after }, itemFormat) {
  const { library } = itemFormat;
  const items = pairItems(before.items, after.items).flatMap(({ from, to }) => {
    const label = nameAmong(to ?? from, { items: (to ? after : before).items, library });
    return itemDifferences({ label, from, to }, { before, after, itemFormat });
  });
  const groups = groupDifferences({ before, after }, itemFormat);
  const [was, now] = [before, after].map((log) => ({
    Date: formatDay(log.date, 'EEE d MMM yyyy'),
    Title: log.title || null,
    ...detailsOf(log),
  }));
  const details = Object.keys(now).map((label) => ({ label, from: was[label], to: now[label] }));
  return [...groups, ...items, ...details].filter(({ from, to }) => from !== to);
}

const TIMED = { fresh: 'timed fresh', raceDay: 'race-day time', solo: 'timed solo' };
const timeOrUntested = (sec) => (sec ? formatDuration(sec) : NOT_TESTED);

/** One line for each scoreboard time that Confirm would move, else one saying that none does. */
export function effectLines(action, { units, ...scored }) {
  const effects = scoreboardEffect(scored, action);
  const { items } = action.after ?? action.before;
  if (effects.length === 0) {
    const judged = action.type === 'log' ? judgeItems(action.after, { ...scored, units }) : [];
    return [(items.length === 1 && judged[0]?.reason) || 'Scoreboard: no change'];
  }
  return effects.map(({ metric, fromSec, toSec, kind }) => {
    const row = items.length > 1 || effects.length > 1 ? `${METRICS[metric].short} ` : '';
    const move = `${timeOrUntested(fromSec)} → ${timeOrUntested(toSec)}`;
    return `Scoreboard: ${row}${move}${kind ? `, ${TIMED[kind]}` : ''}`;
  });
}

/** A card in one line, for the model's memory of the conversation. */
export function summariseAction({ type, before, after, summary }, itemFormat) {
  if (summary) return `${type}: ${summary}`;
  const log = after ?? before;
  const inWords = (item) => `${itemName(item, itemFormat.library)} ${itemInFull(item, itemFormat)}`;
  const parts = [
    ...describeEachPart(log, inWords),
    ...logDetails(log).map(({ label, value }) => `${label} ${value}`),
  ];
  return `${type}, ${log.date}: ${parts.join('; ')}`;
}
