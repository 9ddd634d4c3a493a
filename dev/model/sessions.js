// The stand-in model's sessions: the planner's, in the shape that a model is asked for. It sees only
// the brief, as a real model would, and takes no notice of what the athlete typed.
import findKey from 'lodash/findKey.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import pickBy from 'lodash/pickBy.js';
import uniq from 'lodash/uniq.js';
import * as v from 'valibot';
import { partsOf } from '../../src/domain/items/items.js';
import { figuresOf } from '../../src/domain/items/sets.js';
import { BUILT_IN_LIBRARY, findExercise } from '../../src/domain/library/library.js';
import { isHardKind, SLOT_FEATURES, SLOT_KINDS } from '../../src/domain/plan/kinds.js';
import { Slot } from '../../src/domain/plan/outlineSchemas.js';
import { writeSlots } from '../../src/domain/planner/buildBlock.js';

const UNSAID = { deload: false, stations: [], paces: null, loadsKg: {}, stationSec: {} };

function slotFrom({ lifts = [], features = [], ...slot }, { week, raceStandards }) {
  const withShare = (dose, code) =>
    pickBy({ ...dose, loadShare: slot.loadsKg?.[code] / raceStandards[code].loadKg });
  return v.parse(Slot, {
    ...UNSAID,
    ...SLOT_KINDS[slot.kind],
    ...slot,
    week: week.number,
    hard: isHardKind(slot.kind),
    doses: mapValues(slot.doses, withShare),
    lifts: lifts.flatMap((lift) => {
      const exercise = findExercise(BUILT_IN_LIBRARY, lift.name);
      return exercise ? { ...lift, exerciseId: exercise.id } : [];
    }),
    features: features.map((words) => findKey(SLOT_FEATURES, (each) => each === words)),
  });
}

function writtenFigures(set) {
  const { upTo = {}, loadShare, ...figures } = figuresOf(set);
  for (const [field, top] of Object.entries(omit(upTo, 'sets'))) figures[field] += `-${top}`;
  return figures;
}

/** A figure that differs is a list, and sets that differ in more than figures are written out. */
function writtenItem({ each, ...item }) {
  const sets = (each ?? [{}]).map((row) => writtenFigures({ ...item, ...row }));
  const fields = uniq(sets.flatMap(Object.keys)).map((field) => {
    const values = sets.map((set) => set[field]);
    return [field, uniq(values).length > 1 ? values : values[0]];
  });
  const isPlain = fields.every(
    ([, value]) => !Array.isArray(value) || value.every(Number.isFinite),
  );
  return pickBy({
    exercise: item.exerciseName,
    sets: item.sets,
    ...(isPlain ? Object.fromEntries(fields) : { each: sets }),
    easy: item.easy,
    note: item.note,
  });
}

// Lone items that follow one another share a part.
function writtenParts(work) {
  const parts = [];
  for (const { group, items } of partsOf(work)) {
    const last = parts.at(-1);
    if (!group && last && !last.kind) last.items.push(...items.map(writtenItem));
    else parts.push({ ...pickBy(omit(group, 'id')), items: items.map(writtenItem) });
    if (group?.kind === 'emom') parts.at(-1).intervalsPerRound ??= 1;
  }
  return parts;
}

export function writeSessions({ athlete, slots, rewrite, ...brief }) {
  const options = {
    ...omit(athlete, 'gaps'),
    equipment: Array.isArray(athlete.equipment) ? athlete.equipment : null,
    startDate: slots[0].date,
    endDate: slots.at(-1).date,
    sessionsPerWeek: 4,
    variant: rewrite ? 1 : 0,
  };
  return writeSlots(
    slots.map((slot) => slotFrom(slot, brief)),
    options,
  ).map(({ date, title, notes, ...work }) => ({ date, title, notes, parts: writtenParts(work) }));
}
