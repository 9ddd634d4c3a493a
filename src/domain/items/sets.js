// A session's work as the sets it is done in. Nothing else multiplies sets by rounds.
import isEqual from 'lodash/isEqual.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { weakMemo } from '../../utils/weakMemo.js';
import { SET_FIELDS } from '../records/workSchemas.js';
import { partsOf } from './items.js';

/** How many whole rounds a group stands for. An open-ended one has one until it has a result. */
export const roundsOf = (group) => group?.result?.rounds ?? group?.rounds ?? 1;

/** An EMOM's clock. With no interval it is on the minute, and with no rounds it fills its cap. */
export function emomOf({ rounds: given, capSec, intervalSec = 60, intervalsPerRound = 1 }) {
  const roundSec = intervalSec * intervalsPerRound;
  const rounds = given ?? (Math.ceil(capSec / roundSec) || 1);
  return { rounds, intervalSec, intervalsPerRound, totalSec: rounds * roundSec };
}

/** Gives the item's sets in any one round. */
function setsByRound(item) {
  const { id, order, sets, each, ...shared } = item;
  const count = sets ?? 1;
  return (round) =>
    times(count, (place) => {
      const index = round * count + place;
      // Beginning with the spread would give each set a shape of its own, which is slow to make and read.
      return { item, round, index, ...shared, ...each?.[index] };
    });
}

/** The part of one more round that `reps` reach. Work with no count is done if a rep follows it. */
function partOfRound(sets, reps) {
  const done = [];
  let left = reps;
  for (const set of sets) {
    if (left <= 0) break;
    const counted = ['reps', 'calories'].find((field) => set[field]);
    done.push(counted ? { ...set, [counted]: Math.min(left, set[counted]) } : set);
    left -= set[counted] ?? 0;
  }
  return done.slice(0, done.findLastIndex((set) => set.reps || set.calories) + 1);
}

function setsOfPart({ group, items }) {
  if (!group) return setsByRound(items[0])(0);
  const byItem = items.map(setsByRound);
  const inRound = (round) => byItem.flatMap((setsIn) => setsIn(round));
  const rounds = roundsOf(group);
  const whole = times(rounds, inRound).flat();
  const reps = group.result?.reps;
  return reps ? [...whole, ...partOfRound(inRound(rounds), reps)] : whole;
}

/** The sum over the sets of one of a session's `partsOf`. Sets that are alike are valued once. */
export function sumOverSets(part, valueOf) {
  const { group, items } = part;
  if (group?.result?.reps || items.some(({ each }) => each))
    return sumBy(setsOfPart(part), valueOf);
  return roundsOf(group) * sumBy(items, (item) => (item.sets ?? 1) * valueOf(item));
}

/**
 * Every set in the order it is done, with its own figures, its `item`, its `round` and its `index`
 * among that item's sets, both from 0. A range gives its lower end.
 */
export const setsOf = weakMemo((work) => partsOf(work).flatMap(setsOfPart));

/** Those of one exercise. It is for searching a history, so it makes few sets and keeps none. */
export function setsOfExercise(work, id) {
  const isWanted = ({ exerciseId }) => exerciseId === id;
  // How far an unfinished round got depends on everything in it.
  const needsAll = work.groups?.some(({ result }) => result?.reps);
  return partsOf(needsAll ? work : { groups: work.groups, items: work.items.filter(isWanted) })
    .flatMap(setsOfPart)
    .filter(isWanted);
}

/** An unbroken item's laps as the one set that they add up to. */
export function asOneSet(item) {
  const laps = setsByRound(item)(0);
  const total = (field) => (laps.every((lap) => lap[field]) ? sumBy(laps, field) : null);
  const distanceM = sumBy(laps, 'distanceM') || null;
  return {
    ...laps[0],
    distanceM,
    durationSec: total('durationSec'),
    paceSecPerKm: null,
    heartRate: null,
  };
}

/** Sets as efforts, to judge speed by: a lap in the middle of a run is not one. */
const asEfforts = (sets) =>
  sets
    .filter(({ unbroken, index }) => !unbroken || index === 0)
    .map((set) => (set.unbroken ? asOneSet(set.item) : set));

export const effortsOf = (work) => asEfforts(setsOf(work));
export const effortsOfExercise = (work, id) => asEfforts(setsOfExercise(work, id));

/** The figures and marks that a set has, without those it lacks. */
export function figuresOf(set) {
  const figures = {};
  for (const field of SET_FIELDS) if ((set[field] ?? false) !== false) figures[field] = set[field];
  return figures;
}

/** An item's figures for these sets: the first working set's, with `each` if any set differs. */
export function foldSets(sets) {
  const all = sets.map(figuresOf);
  const usual = all.find(({ warmUp }) => !warmUp) ?? all[0];
  const each = all.map((set) =>
    Object.fromEntries(
      Object.keys({ ...usual, ...set })
        .filter((field) => !isEqual(set[field], usual[field]))
        .map((field) => [field, set[field] ?? null]),
    ),
  );
  return each.some((row) => Object.keys(row).length > 0) ? { ...usual, each } : usual;
}
