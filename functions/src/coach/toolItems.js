// Turns the items of a tool call into the items of a log.
import isNil from 'lodash/isNil.js';
import { newItem } from '../../../src/domain/items/items.js';
import { exerciseNamed } from '../../../src/domain/library/library.js';
import { readDuration } from '../../../src/utils/durations.js';
import { toKg, toMetres, toPacePerKm } from '../../../src/utils/units.js';
import { Refusal } from './refusal.js';

function secondsOf(time) {
  // From a model, "245" is as likely 245 s as 2:45.
  const { value } = time.includes(':') ? readDuration(time) : {};
  if (isNil(value)) throw new Refusal();
  return value;
}

const VALUES = {
  sets: { field: 'sets' },
  reps: { field: 'reps' },
  distance: { field: 'distanceM', read: ({ amount, unit }) => toMetres(amount, unit) },
  time: { field: 'durationSec', read: secondsOf },
  load: { field: 'loadKg', read: ({ amount, unit }) => toKg(amount, unit) },
  pace: { field: 'paceSecPerKm', read: ({ time, per }) => toPacePerKm(secondsOf(time), per) },
  rest: { field: 'restSec', read: secondsOf },
  easy: { field: 'easy' },
  note: { field: 'note' },
};

const valuesOf = (input) =>
  Object.fromEntries(
    Object.entries(VALUES)
      .filter(([name]) => !isNil(input[name]))
      .map(([name, { field, read }]) => [field, read ? read(input[name]) : input[name]]),
  );

/** Neighbours with the same number of rounds become one group, with an id no earlier card gave. */
export function newItems(inputs, athlete) {
  let group = null;
  return inputs.map(({ exercise, rounds, ...values }, index) => {
    if (!(rounds > 1)) group = null;
    else if (rounds !== group?.rounds) {
      group = { id: `g${athlete.now}-${index}`, rounds, restSec: null };
    }
    return newItem(exerciseNamed(exercise, athlete), { sets: 1, ...valuesOf(values), group });
  });
}

function changeItem(item, change, athlete) {
  const values = valuesOf(change);
  const changed = { ...item, ...values };
  for (const name of change.clear ?? []) changed[VALUES[name].field] = null;
  if (change.exercise) {
    const { id, name } = exerciseNamed(change.exercise, athlete);
    Object.assign(changed, { exerciseId: id, exerciseName: name });
  }
  // Over a known distance, a new time would contradict the old pace, and a new pace the old time.
  if (changed.distanceM && values.durationSec) changed.paceSecPerKm = null;
  else if (changed.distanceM && values.paceSecPerKm) changed.durationSec = null;
  return changed;
}

export function editItems(items, { change, add, remove }, athlete) {
  const edited = new Map(items.map((item) => [item.id, item]));
  for (const each of change ?? []) {
    if (!edited.has(each.itemId)) throw new Refusal();
    edited.set(each.itemId, changeItem(edited.get(each.itemId), each, athlete));
  }
  for (const itemId of new Set(remove)) {
    if (!edited.delete(itemId)) throw new Refusal();
  }
  return [...edited.values(), ...newItems(add ?? [], athlete)];
}
