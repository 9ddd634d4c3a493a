// The work of a session as a model wrote it: in parts as asked, as a flat list, or under headings.
import isPlainObject from 'lodash/isPlainObject.js';
import pickBy from 'lodash/pickBy.js';
import { EFFORTS, GROUP_KINDS } from '../../data/vocabulary.js';
import { choiceIn, fieldIn, flagIn, listIn, textIn, Unreadable } from '../ai/written.js';
import { assembleWork, effortDisagrees, newItem } from '../items/items.js';
import { exerciseNamed, matchExercise } from '../library/library.js';
import { LIMITS } from '../records/limits.js';
import { countIn, readFigures, secondsIn, withRowPerSet } from './writtenFigures.js';

const EASY_PART = /warm.?(up|down)|cool.?down/i;
const HOLDS_WORK =
  /^(parts|items|exercises|movements|blocks|sections|steps|session|work(out)?|main.*|circuit|finisher|warm.?up|cool.?down)$/i;
const MANNER =
  /^(easy|light|steady|recovery|tempo|race.pace|warm.?up|cool.?down):? | \((for|sub|in place).*/gi;
// Faster than any record, so it was meant per 500 m.
const FASTEST_ERG_SEC_PER_KM = 165;

/** A node's children as [heading, child], in the order written. */
const childrenOf = (node) =>
  Object.keys(node)
    .filter((key) => HOLDS_WORK.test(key))
    .flatMap((key) => listIn(node, key).map((child) => [key, child]))
    .filter(([, child]) => isPlainObject(child));

function groupIn(part, { id, size }) {
  const kind = choiceIn(part, ['kind', 'type', 'group', 'format'], GROUP_KINDS) ?? 'rounds';
  const rounds = countIn(part, 'rounds', 'repeat', 'sets') ?? null;
  const restSec = secondsIn(part, ['restSec', 'rest'], 's') ?? null;
  const restAfterSec = secondsIn(part, ['restAfterSec'], 's');
  const capSec =
    secondsIn(part, ['capSec', 'timeCapSec', 'durationSec'], 's') ??
    secondsIn(part, ['minutes', 'durationMin', 'duration', 'cap'], 'min');
  const group = { id, kind, rounds, restSec, restAfterSec };
  if (kind === 'rounds') return rounds > 1 ? group : null;
  if (kind === 'forTime') return { ...group, capSec };
  if (!capSec && !(kind === 'emom' && rounds)) {
    throw new Unreadable(kind === 'emom' ? 'rounds' : 'capSec');
  }
  if (kind === 'amrap') return { ...group, rounds: null, capSec };
  const intervalSec = secondsIn(part, ['intervalSec', 'everySec'], 's') ?? 60;
  const intervalsPerRound = countIn(part, 'intervalsPerRound') ?? size;
  const fitting = Math.max(1, Math.round(capSec / intervalSec / intervalsPerRound));
  return { ...group, rounds: capSec ? fitting : rounds, intervalSec, intervalsPerRound };
}

function exerciseIn(written, { distanceM, library }) {
  const name = textIn(written, ['exercise', 'name', 'exerciseName', 'movement', 'station']);
  if (!name || name.length > LIMITS.exerciseName) return null;
  const exercise =
    library.get(name) ??
    matchExercise(library, name) ??
    matchExercise(library, name.replace(MANNER, '')) ??
    exerciseNamed(name, { library, now: 0 });
  const isBookend = exercise.id === 'warmUp' || exercise.id === 'coolDown';
  // A warm-up of 2,000 m is running, and has to count as such.
  return isBookend && distanceM ? { ...library.get('run'), easy: true } : exercise;
}

/** Undoes the ways in which models say one thing twice. */
function asMeant(figures, { exercise, group }) {
  const meant = { ...figures };
  if (meant.reps && meant.distanceM && (exercise.category === 'run' || exercise.erg)) {
    if (meant.reps !== meant.sets) meant.sets = (meant.sets ?? 1) * meant.reps;
    delete meant.reps;
  }
  if (meant.reps === 1 && (meant.distanceM || meant.durationSec)) delete meant.reps;
  if (meant.sets === group?.rounds) delete meant.sets;
  if (exercise.erg && meant.paceSecPerKm < FASTEST_ERG_SEC_PER_KM) meant.paceSecPerKm *= 2;
  if (effortDisagrees(meant)) delete meant.durationSec;
  return meant;
}

function itemIn(node, { group, isEasy, library }) {
  const written = { ...node, ...pickBy(fieldIn(node, 'amount', 'target'), (_, key) => isNaN(key)) };
  const figures = readFigures(written, { distanceM: 'm', loadKg: 'kg', paceSecPerKm: 'km' });
  const exercise = exerciseIn(written, { ...figures, library });
  if (!exercise) throw new Unreadable('exercise');
  figures.sets ??= group ? undefined : countIn(written, 'rounds');
  if ((figures.sets ?? 1) * (group?.rounds ?? 1) > LIMITS.setRows) throw new Unreadable('sets');
  const effort = choiceIn(written, ['effort', 'pace', 'intensity'], EFFORTS);
  return newItem(exercise, {
    ...pickBy(withRowPerSet(asMeant(figures, { exercise, group }), group?.rounds ?? 1)),
    ...(effort && (exercise.category === 'run' || exercise.erg) && { effort }),
    easy: flagIn(written, 'easy') ?? Boolean(isEasy || exercise.easy || effort === 'easy'),
    note: textIn(written, ['note', 'cue', 'notes', 'description'], LIMITS.itemNote),
    group,
  });
}

/** { items, groups }, unchecked. Throws Unreadable. */
export function writtenWork(session, { library }) {
  let groupCount = 0;

  function itemsUnder(node, around) {
    return childrenOf(node).flatMap(([heading, child]) => {
      const size = childrenOf(child).length;
      const isEasy = around.isEasy || EASY_PART.test(heading);
      if (size === 0) {
        return Array.isArray(child.items) ? [] : itemIn(child, { ...around, isEasy, library });
      }
      const group = groupIn(child, { id: `g${groupCount + 1}`, size });
      if (group && around.group) throw new Unreadable('parts');
      if (group) groupCount += 1;
      const label = ['name', 'title', 'type', 'kind'].map((key) => textIn(child, [key])).join();
      return itemsUnder(child, {
        group: group ?? around.group,
        isEasy: isEasy || flagIn(child, 'easy') || EASY_PART.test(label),
      });
    });
  }

  return assembleWork(itemsUnder(session, { group: null, isEasy: false }));
}
