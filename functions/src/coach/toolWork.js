// Turns the items and groups of a tool call into a log's work.
import isEmpty from 'lodash/isEmpty.js';
import omit from 'lodash/omit.js';
import pickBy from 'lodash/pickBy.js';
import { GROUP_KINDS } from '../../../src/data/vocabulary.js';
import { choiceIn, fieldIn, flagIn, listIn, textIn } from '../../../src/domain/ai/written.js';
import {
  countIn,
  readFigures,
  secondsIn,
  withRowPerSet,
} from '../../../src/domain/generation/writtenFigures.js';
import { paceUnitOf } from '../../../src/domain/items/describe.js';
import { groupOf, newItem } from '../../../src/domain/items/items.js';
import { roundsOf } from '../../../src/domain/items/sets.js';
import { exerciseNamed } from '../../../src/domain/library/library.js';
import { changeSets } from '../../../src/domain/plan/itemRules.js';
import { LIMITS } from '../../../src/domain/records/limits.js';
import { Refusal } from './refusal.js';

const FIELD_OF = new Map(
  Object.entries({
    reps: 'reps',
    distance: 'distanceM',
    time: 'durationSec',
    load: 'loadKg',
    pace: 'paceSecPerKm',
    calories: 'calories',
    rest: 'restSec',
  }),
);
const SURELY_METRES = 100;

function exerciseIn(input, athlete) {
  const name = textIn(input, ['exercise', 'name']);
  return name && exerciseNamed(name, athlete);
}

function figuresIn(input, { exercise, units }) {
  const isHauled = exercise?.category === 'station' && !exercise.erg;
  const figures = readFigures(input, {
    distanceM: (isHauled || fieldIn(input, 'distance') >= SURELY_METRES) && 'm',
    loadKg: units.weightUnit,
    assistKg: units.weightUnit,
    paceSecPerKm: paceUnitOf(exercise, units),
  });
  // What was done is never a range.
  if (figures.upTo) throw new Refusal();
  if (!exercise?.assisted) return figures;
  const asHelp = ({ loadKg, ...set }) => (loadKg ? { ...set, assistKg: Math.abs(loadKg) } : set);
  return pickBy({ ...asHelp(figures), each: figures.each?.map(asHelp) });
}

/** A group as it went. An AMRAP's `time` is its length, and an EMOM's that of all its rounds. */
function groupFrom(input, { before, size }) {
  const kind = choiceIn(input, ['kind', 'type'], GROUP_KINDS) ?? before?.kind ?? 'rounds';
  const kept = kind === before?.kind ? before : {};
  const [rounds, reps] = [countIn(input, 'rounds'), countIn(input, 'extraReps', 'reps')];
  const sec = secondsIn(input, ['time']) ?? secondsIn(input, ['minutes'], 'min');
  const restSec = secondsIn(input, ['rest'], 's');
  const group = { ...kept, ...pickBy({ kind, restSec }) };
  const withResult = (said) => {
    const result = { ...group.result, ...pickBy(said) };
    return isEmpty(result) ? {} : { result };
  };
  if (kind === 'amrap') {
    return { ...group, ...pickBy({ capSec: sec }), ...withResult({ rounds, reps }) };
  }
  if (kind !== 'emom')
    return { ...group, ...pickBy({ rounds }), ...withResult({ durationSec: sec }) };
  const { intervalSec = 60, intervalsPerRound = size } = group;
  const fitting = Math.round(sec / intervalSec / intervalsPerRound);
  return {
    ...group,
    ...pickBy({ rounds: rounds ?? fitting }),
    intervalSec: Math.round(sec / rounds / intervalsPerRound) || intervalSec,
    intervalsPerRound,
  };
}

/** Some models put `rounds` on each item of a circuit, in place of a group. */
function withGroupsForRounds({ items, groups }, { now }) {
  const made = [];
  const grouped = items.map((item, index) => {
    const rounds = !fieldIn(item, 'group') && countIn(item, 'rounds');
    if (!(rounds > 1)) return item;
    if (countIn(items[index - 1], 'rounds') !== rounds)
      made.push({ id: `g${now}-${index}`, rounds });
    return { ...item, group: made.at(-1).id };
  });
  return { items: grouped, groups: [...groups, ...made] };
}

function itemFrom(input, { groups, athlete }) {
  const exercise = exerciseIn(input, athlete);
  if (!exercise) throw new Refusal();
  const group = groups.get(textIn(input, ['group', 'groupId']));
  const figures = figuresIn(input, { exercise, ...athlete });
  if (figures.sets === roundsOf(group)) delete figures.sets;
  return newItem(exercise, {
    sets: 1,
    ...pickBy(withRowPerSet(figures, roundsOf(group) || 1)),
    easy: flagIn(input, 'easy') ?? false,
    note: textIn(input, ['note']),
    groupId: group?.id,
  });
}

/** The item with a row for each of its sets. One that it gains repeats the last. */
function withRows(item, rounds) {
  const length = (item.sets ?? 1) * rounds;
  if (!(length >= 1 && length <= LIMITS.sets * LIMITS.rounds)) throw new Refusal();
  const rowAt = (at) => item.each?.[at] ?? item.each?.at(-1) ?? {};
  return { ...item, each: Array.from({ length }, (_, at) => rowAt(at)) };
}

function changeItem(item, { change, rounds, athlete }) {
  const named = exerciseIn(change, athlete);
  const exercise = named || athlete.library.get(item.exerciseId);
  const { sets, each, ...shared } = figuresIn(change, { exercise, ...athlete });
  const only = countIn(change, 'set');
  const cleared = listIn(change, 'clear').flatMap((name) => FIELD_OF.get(name) ?? []);
  const listed = each && each.length / rounds;
  const count = listed || sets || item.sets;
  if (count % 1 || only > (count ?? 1) * rounds) throw new Refusal();

  const changed = changeSets(withRows({ ...item, sets: count }, rounds), (set, index) => {
    if (only && only !== index + 1) return set;
    const values = { ...shared, ...each?.[index] };
    const next = omit({ ...set, ...values }, cleared);
    // Over a known distance, a new time would contradict the old pace, and a new pace the old time.
    if (next.distanceM && values.durationSec) return omit(next, 'paceSecPerKm');
    return next.distanceM && values.paceSecPerKm ? omit(next, 'durationSec') : next;
  });
  return {
    ...changed,
    ...(named && { exerciseId: named.id, exerciseName: named.name }),
    easy: flagIn(change, 'easy') ?? item.easy,
    note: textIn(change, ['note']) || item.note,
  };
}

/** The work after a call's `change`, `remove`, `add` and `groups`. A new log is an edit of nothing. */
export function editWork(work, input, athlete) {
  const said = withGroupsForRounds(
    { items: listIn(input, 'add'), groups: listIn(input, 'groups') },
    athlete,
  );
  const groups = new Map(work.groups.map((group) => [group.id, group]));
  said.groups.forEach((group, index) => {
    const name = textIn(group, ['id']);
    const before = groups.get(name);
    const size = [...work.items, ...said.items].filter(
      (item) => textIn(item, ['group', 'groupId']) === name,
    ).length;
    const id = before?.id ?? `g${athlete.now}-${index}`;
    groups.set(name, { ...groupFrom(group, { before, size: size || 1 }), id });
  });
  const roundsFor = (item) => roundsOf(groups.get(item.groupId)) || 1;

  const items = new Map(
    work.items.map((item) => {
      const isResized = item.each && roundsFor(item) !== roundsOf(groupOf(item, work));
      return [item.id, isResized ? withRows(item, roundsFor(item)) : item];
    }),
  );
  for (const change of listIn(input, 'change', 'changes')) {
    const item = items.get(textIn(change, ['itemId', 'id']));
    if (!item) throw new Refusal();
    items.set(item.id, changeItem(item, { change, rounds: roundsFor(item), athlete }));
  }
  for (const itemId of new Set(listIn(input, 'remove'))) {
    if (!items.delete(itemId)) throw new Refusal();
  }
  const added = said.items.map((item) => itemFrom(item, { groups, athlete }));
  return { items: [...items.values(), ...added], groups: [...groups.values()] };
}
