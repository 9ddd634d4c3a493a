// Editing work set by set, and in the four kinds of group.
import { test } from 'node:test';
import { expect } from 'expect';
import sumBy from 'lodash/sumBy.js';
import { describeGroup, describeItem } from '../../src/domain/items/describe.js';
import { assembleWork, partsOf } from '../../src/domain/items/items.js';
import { setsOf, setsOfExercise, sumOverSets } from '../../src/domain/items/sets.js';
import { buildLibrary } from '../../src/domain/library/library.js';
import * as arrange from '../../src/domain/workForm/arrange.js';
import { columnsOf } from '../../src/domain/workForm/layout.js';
import * as sets from '../../src/domain/workForm/setEdits.js';
import { addItems, readWork, typeLine } from '../../src/domain/workForm/workForm.js';
import { formOf, IMPERIAL, inSets, item, METRIC, savedSets, typeIn } from '../support/workForms.js';

const logOf = (items) => formOf(items, METRIC, { logged: true });
const saved = (work) => readWork(work, METRIC);
const described = (work) => saved(work).items.map((each) => describeItem(each, METRIC));
const key = 1;

const RICH = [
  item('backSquat', {
    sets: 3,
    reps: 8,
    loadKg: 90,
    rpe: 7.5,
    upTo: { reps: 12, sets: 4, loadKg: 100 },
    loadShare: { of: 'oneRepMax', share: 0.75 },
  }),
  item('run', { distanceM: 5000, paceSecPerKm: 330, effort: 'zone2', heartRate: 140 }),
  inSets('pullUp', [{ reps: 5, assistKg: 20, warmUp: true }, { reps: 8 }, { max: true }]),
  item('row', {
    calories: 15,
    group: { id: 'g7', kind: 'emom', rounds: 6, intervalSec: 90, intervalsPerRound: 3 },
  }),
  item('sidePlank', {
    durationSec: 30,
    perSide: true,
    group: { id: 'g2', kind: 'amrap', capSec: 600, restAfterSec: 120, result: { rounds: 4 } },
  }),
  item('wallBall', {
    reps: 21,
    each: [{}, { reps: 15 }, { reps: 9 }],
    group: { id: 'g3', kind: 'forTime', rounds: 3, capSec: 600, result: { durationSec: 412 } },
  }),
  item('burpee', { reps: 10, group: { id: 'g4', rounds: 3, upTo: { rounds: 5 }, restSec: 60 } }),
];

test('every field of an item and of a group survives either editor, and an edit beside it', () => {
  const stored = assembleWork(RICH);
  for (const logged of [false, true]) {
    const form = JSON.parse(JSON.stringify(formOf(RICH, IMPERIAL, { logged })));
    expect(saved(form)).toEqual(stored);
    const rested = stored.items.reduce(
      (now, _, at) => typeIn(now, { restSec: '130' }, { key: at + 1 }),
      form,
    );
    const expected = stored.items.map((each) => ({ ...each, restSec: 90 }));
    // The rest typed on a warm-up set does not carry down to the working sets.
    expect(saved(rested).items.toSpliced(2, 1)).toEqual(expected.toSpliced(2, 1));
    expect(described(rested)[2]).toMatch(/max on set 3 · 20\/–\/– kg assist/);
  }
});

test('typing over a load or a pace drops what it was worked out from, and its range', () => {
  const form = typeIn(typeIn(formOf(RICH), { loadKg: '95' }), { paceSecPerKm: '500' }, { key: 2 });
  expect(described(form).slice(0, 2)).toEqual([
    '3–4 × 8–12 · 95 kg · RPE 7.5',
    '5 km · 5:00/km · 140 bpm',
  ]);
  expect(described(typeIn(form, { sets: '5', reps: '3-5' }))[0]).toMatch(/^5 × 3–5 /);
});

test('five differing squat sets are one item', () => {
  const loads = ['60', '80', '100', '110', '122,5'];
  const form = loads.reduce(
    (now, loadKg, index) => typeIn(index ? sets.addSet(now, { key }) : now, { loadKg }, { index }),
    typeIn(logOf([item('backSquat')]), { reps: '5' }),
  );
  expect(described(form)).toEqual(['5 × 5 · 60/80/100/110/122.5 kg']);
  expect(savedSets(sets.removeSet(form, { key, index: 1 }), 'loadKg')).toEqual([
    60, 100, 110, 122.5,
  ]);
});

test('a changed load carries down, but not over a set that is ticked, typed or planned heavier', () => {
  const level = logOf([item('backSquat', { sets: 4, reps: 5, loadKg: 80 })]);
  const loads = (work, index) => savedSets(typeIn(work, { loadKg: '85' }, { index }), 'loadKg');
  expect(loads(level, 1)).toEqual([80, 85, 85, 85]);
  expect(loads(typeIn(level, { loadKg: '90' }, { index: 2 }), 0)).toEqual([85, 85, 90, 90]);
  expect(loads(sets.tickSet(level, { key, index: 1, done: true }), 0)).toEqual([85, 80, 80, 80]);
  const ramp = logOf([inSets('backSquat', [{ loadKg: 6 }, { loadKg: 8 }, { loadKg: 100 }])]);
  expect(loads(ramp, 0)).toEqual([85, 8, 100]);
});

test('fewer reps in one set, or the time that one took, say nothing of the next', () => {
  const squats = logOf([item('backSquat', { sets: 3, reps: 5 })]);
  expect(savedSets(typeIn(squats, { reps: '3' }, { index: 1 }), 'reps')).toEqual([5, 3, 5]);
  const runs = typeIn(logOf([item('run', { sets: 2 })]), { distanceM: '1', durationSec: '410' });
  const more = sets.addSet(typeIn(runs, { durationSec: '415' }, { index: 1 }), { key });
  expect(savedSets(runs, 'durationSec')).toEqual([250, null]);
  expect(described(more)).toEqual(['3 × 1,000 m · 4:10, 4:15, –']);
});

test('adding a set does not turn 20 km into 20 m, and the unit can be swapped', () => {
  const twice = sets.addSet(typeIn(logOf([item('run')]), { distanceM: '20' }), { key });
  expect(savedSets(twice, 'distanceM')).toEqual([20_000, 20_000]);
  expect(savedSets(sets.chooseDistanceUnit(twice, { key, unit: 'm' }), 'distanceM')).toEqual([
    20, 20,
  ]);
});

test('a plan’s sets can be made to differ, and alike again', () => {
  const plan = sets.showBySet(formOf([item('deadlift', { sets: 3, reps: 5 })]), { key, on: true });
  const ladder = typeIn(plan, { reps: '3' }, { index: 2 });
  expect(described(ladder)).toEqual(['5-5-3 reps']);
  expect(described(sets.showBySet(ladder, { key, on: false }))).toEqual(['3 × 5']);
});

test('a bare time is minutes for a ride with no distance, and seconds for a hold or an interval', () => {
  const time = (id, text, values) =>
    savedSets(typeIn(logOf([item(id, values)]), { durationSec: text }), 'durationSec')[0];
  expect(['bike', 'run', 'row', 'yoga'].map((id) => time(id, '45'))).toEqual(Array(4).fill(2700));
  expect([time('plank', '45'), time('plank', '2'), time('bike', '0:45')]).toEqual([45, 120, 45]);
  expect([time('bike', '30', { sets: 8 }), time('wallBall', '45', { reps: 20 })]).toEqual([30, 45]);
});

test('a load below zero is assistance', () => {
  for (const cells of [
    { loadKg: '-20' },
    { loadKg: '−20' },
    { assistKg: '-20' },
    { assistKg: '20' },
  ]) {
    const form = typeIn(logOf([item('pullUp', { reps: 8 })]), cells);
    expect(described(form)).toEqual(['8 reps · 20 kg assist']);
  }
});

test('a Run-category exercise measured by load has a load cell', () => {
  const library = buildLibrary([
    { id: 'vest', name: 'Vest loop', category: 'run', measure: 'load' },
  ]);
  const [entry] = formOf([item('vest')], { ...METRIC, library }).entries;
  expect(columnsOf(entry, { exercise: library.get('vest'), asked: [] })).toContain('loadKg');
});

test('one 2,000 m row put in rounds and taken out is as it was', () => {
  for (const open of [formOf, logOf]) {
    const form = open([item('row', { distanceM: 2000 })]);
    const rounds = arrange.startGroup(form, { key });
    expect(savedSets(rounds, 'distanceM')).toEqual([2000, 2000, 2000]);
    expect(saved(arrange.leaveGroup(rounds, { key }))).toEqual(saved(form));
  }
});

test('an item taken out of rounds keeps the rounds that were filled in, or that were stored', () => {
  const started = arrange.startGroup(logOf([item('row', { distanceM: 500 })]), { key });
  const timed = typeIn(started, { durationSec: '150' }, { index: 1 });
  expect(savedSets(arrange.leaveGroup(timed, { key }), 'durationSec')).toEqual([null, 110]);
  expect(described(arrange.leaveGroup(formOf([RICH[5]]), { key }))).toEqual(['21-15-9 reps']);
});

test('retyping the rounds loses no round, and removing one takes it from every item', () => {
  const group = { id: 'g1', rounds: 3 };
  const form = logOf([item('run', { distanceM: 400, group }), item('burpee', { reps: 10, group })]);
  const timed = typeIn(form, { durationSec: '131' }, { index: 2 });
  const retyped = ['', '1', '4'].reduce(
    (now, rounds) => arrange.changeGroup(now, { id: 'g1', text: { rounds } }),
    timed,
  );
  expect(described(retyped)[0]).toBe('400 m · –, –, 1:31, –');
  const shorter = sets.removeSet(timed, { key: 2, index: 0 });
  expect(savedSets(shorter, 'durationSec')).toEqual([null, null, 91, null]);
});

test('a group can be made any of the four kinds, and takes that kind’s result', () => {
  const form = arrange.startGroup(logOf([item('burpee', { reps: 10 })]), { key });
  const made = (kind, text) => arrange.changeGroup(form, { id: 'g2', kind, text });
  const named = (kind, text) => describeGroup(saved(made(kind, text)).groups[0]);
  const amrap = { capSec: '12', roundsDone: '5', extraReps: '4' };
  expect(named('rounds', { rounds: '4', restSec: '90' })).toBe('4 rounds · 90 s rest');
  expect(named('emom', { rounds: '10' })).toBe('EMOM 10 min');
  expect(named('emom', { rounds: '5', intervalSec: '2' })).toBe('Every 2 min × 5');
  expect(named('amrap', amrap)).toBe('AMRAP 12 min · 5 rounds + 4 reps');
  expect(savedSets(made('amrap', amrap), 'reps')).toEqual([10, 10, 10, 10, 10, 4]);
  expect(named('forTime', { capSec: '20', finishSec: '1432' })).toBe(
    '3 rounds for time · 20 min cap · 14:32',
  );
  expect(saved(made('rounds', { rounds: '' })).problem).toBe('Check the rounds of item 1, Burpees');
});

test('added work takes no id that the session already uses', () => {
  const circuit = [item('row', { distanceM: 500, group: { id: 'g2', rounds: 2 } })];
  const added = addItems(formOf(circuit), assembleWork(circuit), METRIC);
  const { items, groups } = saved(arrange.moveEntry(added, { key, step: 1 }));
  expect(items.map(({ id }) => id)).toEqual(['i2', 'i1']);
  expect(groups).toHaveLength(2);
});

test('text left in quick add keeps the units that it was typed in', () => {
  const line = 'back squat 3x5 @100';
  const begun = typeLine(formOf([]), { line: 'b', units: METRIC.units });
  const finished = (work) => readWork(typeLine(work, { line, units: IMPERIAL.units }), IMPERIAL);
  expect(finished(begun).items[0].loadKg).toBe(100);
  expect(finished(typeLine(begun, { line: '' })).items[0].loadKg).toBe(45.36);
});

test('the short cuts to some sets, or to their sum, agree with the whole list', () => {
  const group = { id: 'g9', kind: 'amrap', capSec: 600, result: { rounds: 2, reps: 25 } };
  const unfinished = [item('wallBall', { reps: 20, group }), item('burpee', { reps: 10, group })];
  const repsIn = ({ reps }) => reps ?? 0;
  for (const work of [RICH, [...RICH, ...unfinished]].map(assembleWork)) {
    const all = setsOf(work);
    expect(sumBy(partsOf(work), (part) => sumOverSets(part, repsIn))).toBe(sumBy(all, repsIn));
    for (const { exerciseId: id } of work.items)
      expect(setsOfExercise(work, id)).toEqual(all.filter(({ exerciseId }) => exerciseId === id));
  }
});
