// An action in words. `itemFormat` is { library, units }.
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import { METRICS } from '../../data/race.js';
import { formatDay } from '../../utils/days.js';
import { formatDuration, formatMinutes, formatSpan } from '../../utils/durations.js';
import { formatNumber } from '../../utils/numbers.js';
import { formatDistance, formatLoad, formatPace } from '../../utils/units.js';
import { countOf } from '../../utils/words.js';
import { describeItem, distanceUnitOf, itemName, paceUnitOf } from '../items/describe.js';
import { scoreboardEffect } from '../scoreboard/effect.js';
import { judgeItems } from '../scoreboard/efforts.js';
import { NOT_TESTED } from '../scoreboard/wording.js';

const labelled = (values) =>
  Object.entries(values).flatMap(([label, value]) => (value ? { label, value } : []));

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
  Sleep: Number.isFinite(debrief?.sleepHours) ? `${formatNumber(debrief.sleepHours)} h` : null,
  Note: debrief?.note || null,
});

/** What a log holds besides its items, as [{ label, value }]. */
export const logDetails = (log) => labelled(detailsOf(log));

/** An item's values with its rounds and note. */
function itemInFull(item, itemFormat) {
  const rounds = item.group && countOf(item.group.rounds, 'round');
  const parts = [rounds, describeItem(item, itemFormat), item.note && `“${item.note}”`];
  return parts.filter(Boolean).join(' · ') || 'No values';
}

const workOf = (item) => omit(item, 'id', 'order', 'exerciseName');
const sameWork = (one, other) => isEqual(workOf(one), workOf(other));

// An item's id is its position, which a removal shifts, so items are paired by likeness.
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

/** Everything that differs between two versions of a log, as [{ label, from, to }]. */
export function logDifferences({ before, after }, itemFormat) {
  const { library } = itemFormat;
  const items = pairItems(before.items, after.items).map(({ from, to }) => ({
    label: nameAmong(to ?? from, { items: (to ? after : before).items, library }),
    from: from && itemInFull(from, itemFormat),
    to: to && itemInFull(to, itemFormat),
  }));
  const [was, now] = [before, after].map((log) => ({
    Date: formatDay(log.date, 'EEE d MMM yyyy'),
    ...detailsOf(log),
  }));
  const details = Object.keys(now).map((label) => ({ label, from: was[label], to: now[label] }));
  return [...items, ...details].filter(({ from, to }) => from !== to);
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
export function summariseAction({ type, before, after }, itemFormat) {
  const log = after ?? before;
  const parts = [
    ...log.items.map(
      (item) => `${itemName(item, itemFormat.library)} ${itemInFull(item, itemFormat)}`,
    ),
    ...logDetails(log).map(({ label, value }) => `${label} ${value}`),
  ];
  return `${type}, ${log.date}: ${parts.join('; ')}`;
}
