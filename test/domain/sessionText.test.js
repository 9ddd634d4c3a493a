import { test } from 'node:test';
import { expect } from 'expect';
import * as fc from 'fast-check';
import isNil from 'lodash/isNil.js';
import omit from 'lodash/omit.js';
import omitBy from 'lodash/omitBy.js';
import { BUILT_IN_EXERCISES } from '../../src/data/exercises.js';
import { EFFORTS } from '../../src/data/vocabulary.js';
import { distanceUnitOf, paceUnitOf } from '../../src/domain/items/describe.js';
import { assembleWork, newItem, partsOf } from '../../src/domain/items/items.js';
import { figuresOf, foldSets, roundsOf, setsOf } from '../../src/domain/items/sets.js';
import {
  buildLibrary,
  BUILT_IN_LIBRARY as library,
  exerciseFromName,
} from '../../src/domain/library/library.js';
import { readQuickAdd } from '../../src/domain/parsing/quickAdd.js';
import { sessionAsText } from '../../src/domain/parsing/sessionText.js';
import { fromMetres, toKg, toMetres, toPacePerKm } from '../../src/utils/units.js';

const METRIC = { weightUnit: 'kg', distanceUnit: 'km' };
const REMARKS = ['Stay tall', '3 rounds, then 400m run', 'rest 90s (or 2 min)', 'Set 2: AMRAP'];

const between = (min, max) => fc.integer({ min, max });
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const rarely = (arbitrary) =>
  fc.oneof({ weight: 5, arbitrary: fc.constant(null) }, { weight: 1, arbitrary });

const anySet = fc.record({
  reps: maybe(between(1, 1000)),
  metres: fc.oneof(maybe(between(1, 1000)), rarely(between(1000, 50_000))),
  durationSec: maybe(between(1, 20_000)),
  load: maybe(between(1, 1000)),
  pace: rarely(between(80, 900)),
  restSec: maybe(between(1, 3600)),
  calories: rarely(between(1, 500)),
  rpe: rarely(between(1, 10)),
  heartRate: rarely(between(60, 200)),
  effort: rarely(fc.constantFrom(...Object.keys(EFFORTS).filter((effort) => effort !== 'easy'))),
  moreReps: rarely(between(1, 3)),
  perSide: rarely(fc.constant(true)),
  max: rarely(fc.constant(true)),
  warmUp: rarely(fc.constant(true)),
});
const anyItem = fc.record({
  exercise: fc.constantFrom(...BUILT_IN_EXERCISES),
  sets: maybe(between(2, 4)),
  rows: fc.oneof(fc.tuple(anySet), fc.tuple(anySet), fc.tuple(anySet, anySet)),
  easy: fc.boolean(),
  note: fc.constantFrom('', '', ...REMARKS),
});

const pause = maybe(between(5, 600));
const minutes = between(1, 90).map((count) => count * 60);
const groupOf = (kind, fields) =>
  fc.record({ kind: fc.constant(kind), restAfterSec: pause, ...fields });
const anyGroup = fc.oneof(
  groupOf('rounds', {
    rounds: between(2, 4),
    upTo: rarely(fc.record({ rounds: between(5, 6) })),
    restSec: pause,
  }),
  groupOf('forTime', {
    rounds: between(1, 3),
    capSec: maybe(minutes),
    result: maybe(fc.record({ durationSec: between(60, 5000) })),
  }),
  groupOf('amrap', {
    capSec: minutes,
    rounds: rarely(between(2, 3)),
    result: maybe(fc.record({ rounds: between(1, 4), reps: between(1, 30) })),
  }),
  groupOf('amrap', {
    capSec: fc.constant(1200),
    upTo: fc.record({ capSec: fc.constantFrom(1500, 3600) }),
  }),
  groupOf('rounds', {
    rounds: between(2, 4),
    restSec: fc.constantFrom(45, 60),
    upTo: fc.record({ restSec: fc.constantFrom(90, 120) }),
  }),
  groupOf('emom', {
    upTo: rarely(fc.record({ rounds: between(5, 6) })),
    rounds: between(2, 4),
    intervalSec: fc.constantFrom(30, 60, 90, 150, 240),
    restingIntervals: maybe(between(0, 2)),
  }),
);
const anyPart = fc.record({
  group: maybe(anyGroup),
  items: fc.array(anyItem, { minLength: 1, maxLength: 3 }),
});

/** A set whose figures are exact in the units that it is shown in. */
function shownSet({ metres, load, pace, moreReps, ...values }, { exercise, units }) {
  const unit = distanceUnitOf(exercise, { distanceM: metres, units });
  const isDerived = metres && values.durationSec;
  return {
    ...values,
    distanceM: metres && toMetres(fromMetres(metres, unit), unit),
    loadKg: load && toKg(load / 2, units.weightUnit),
    paceSecPerKm: pace && !isDerived ? toPacePerKm(pace, paceUnitOf(exercise, units)) : null,
    upTo: values.reps && moreReps && { reps: values.reps + moreReps },
  };
}

function shownPart({ group: written, items }, { id, units }) {
  const turns = isNil(written?.restingIntervals) ? 1 : items.length + written.restingIntervals;
  const fields = {
    ...omit(written, 'restingIntervals'),
    intervalsPerRound: turns > 1 ? turns : null,
  };
  const group = written && { id, ...omitBy(fields, isNil) };
  return items.map(({ exercise, rows, ...values }) => {
    const sets = Array.from({ length: (values.sets ?? 1) * roundsOf(group) }, (_, index) =>
      shownSet(rows[index % rows.length], { exercise, units }),
    );
    return { ...newItem(exercise, { ...values, ...foldSets(sets) }), group };
  });
}

const whatIsDone = (work) => ({
  parts: partsOf(work).map(({ group, items }) => ({
    group: group && omit(group, 'id'),
    items: items.map(({ exerciseId, sets, easy, note }) => ({ exerciseId, sets, easy, note })),
  })),
  sets: setsOf(work).map(figuresOf),
});

test('any session’s text reads back as that session', () => {
  const anyUnits = fc.constantFrom(METRIC, { weightUnit: 'lb', distanceUnit: 'mi' });
  const anyTitle = fc.constantFrom('', 'Engine room', 'Long run', '5 km run', 'AMRAP', 'Warm-up');
  const anyParts = fc.array(anyPart, { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(
      anyParts,
      anyTitle,
      fc.subarray(REMARKS),
      anyUnits,
      (parts, title, notes, units) => {
        const work = assembleWork(
          parts.flatMap((part, index) => shownPart(part, { id: `g${index}`, units })),
        );
        const text = sessionAsText({ ...work, title, notes: notes.join('\n') }, { library, units });
        const reading = readQuickAdd(text, { library, units });
        expect({
          text,
          title: reading.title,
          unread: reading.unread,
          ...whatIsDone(reading),
        }).toEqual({
          text,
          title,
          unread: [],
          ...whatIsDone(work),
        });
        expect(reading.notes.slice(title ? 1 : 0)).toEqual(notes.map((note) => `Note: ${note}`));
      },
    ),
    { seed: 16, numRuns: 200 },
  );
});

test('the text is laid out for a person to read', () => {
  const itemFormat = { library, units: METRIC };
  const work = readQuickAdd(
    '10 min warm-up\n4 rounds\n800m run\n25 wall balls 6kg unbroken\nrest 2 min\n\nsquat 60kg x 8, 80kg x 5',
  );
  expect(sessionAsText({ ...work, title: 'Engine room', notes: 'Bring chalk' }, itemFormat))
    .toBe(`Engine room

Warm-up · 10 min

4 rounds · 2 min rest
- Run · 800 m
- Wall balls · 25 reps · 6 kg · Note: unbroken

Back squat
  Set 1 · 8 reps · 60 kg
  Set 2 · 5 reps · 80 kg

Note: Bring chalk`);
});

test('an exercise of the sender’s own is offered as new to the reader', () => {
  const own = exerciseFromName('Sissy squat', { now: 1 });
  const work = assembleWork([newItem(own, { sets: 3, reps: 12 })]);
  const reading = readQuickAdd(
    sessionAsText(work, { library: buildLibrary([own]), units: METRIC }),
  );
  expect(reading.items).toEqual(work.items);
  expect(reading.newExercises).toMatchObject([{ exercise: { name: 'Sissy squat' } }]);
});
