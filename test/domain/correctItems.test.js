import { test } from 'node:test';
import { expect } from 'expect';
import { correctWork } from '../../src/domain/generation/correct.js';
import { assembleWork, newItem } from '../../src/domain/items/items.js';
import { setsOf } from '../../src/domain/items/sets.js';
import { buildLibrary, exerciseFromAi } from '../../src/domain/library/library.js';
import { pacesFrom } from '../../src/domain/plan/paces.js';
import { slotWith } from '../support/generatedBlock.js';

const skaterHops = exerciseFromAi('Zigzag hops', { now: 0 });
const library = buildLibrary([skaterHops]);
const item = (id, values) => newItem(library.get(id), values);
const run = (distanceM, values) => item('run', { distanceM, ...values });
const easy = (distanceM) => run(distanceM, { easy: true });
const rulesOf = (breaches) => breaches.map(({ rule }) => rule);

// The athlete's 5 km pace is 5:00/km.
function correct(items, { kind = 'threshold', options, ...slot } = {}) {
  const result = correctWork(assembleWork(items), {
    slot: slotWith(kind, slot),
    options: { division: 'openMen', paces: pacesFrom(268), ...options },
    library,
  });
  return { ...result, rules: rulesOf(result.breaches) };
}

test('leaves a sound session as written', () => {
  const items = [
    run(2000, { paceSecPerKm: 400, easy: true }),
    item('strides', { sets: 4, distanceM: 100, durationSec: 20 }),
    run(1000, { sets: 5, paceSecPerKm: 320 }),
  ];
  expect(correct(items, { runM: 8000 })).toMatchObject({ items, breaches: [], usable: true });
});

test('brings a pace to the edge of its band, also one given as a time or for one set', () => {
  const { items, rules } = correct(
    [
      run(2000, { paceSecPerKm: 500, easy: true }),
      run(1000, { sets: 4, durationSec: 240 }),
      run(500, { sets: 2, paceSecPerKm: 320, each: [{}, { paceSecPerKm: 200 }] }),
    ],
    { runM: 7000 },
  );
  expect(items).toMatchObject([
    { paceSecPerKm: 435 },
    { paceSecPerKm: 312, durationSec: null },
    { paceSecPerKm: 320, each: [{}, { paceSecPerKm: 312 }] },
  ]);
  expect(rules).toEqual(['pace', 'pace']);
});

test('lets a test be flat out, and prescribes effort with no baseline', () => {
  const fast = [run(1000, { paceSecPerKm: 260 })];
  expect(correct(fast, { kind: 'test', runM: 1000 }).rules).toEqual([]);
  expect(correct(fast, { runM: 1000, options: { paces: null } }).items).toMatchObject([
    { distanceM: 1000, paceSecPerKm: null, note: expect.stringContaining('RPE 7') },
  ]);
});

test('an effort takes the slot’s pace, and a station with no load the slot’s load', () => {
  const written = [run(1000, { effort: 'threshold' }), item('wallBall', { reps: 20 })];
  const slot = { runM: 1000, paces: { threshold: 318 }, loadsKg: { wallBall: 6 } };
  expect(correct(written, slot)).toMatchObject({
    items: [{ paceSecPerKm: 318, effort: 'threshold' }, { loadKg: 6 }],
    rules: [],
  });
});

test('a long run’s quick finish is kept only where the slot has one', () => {
  const written = [easy(7000), run(2000, { effort: 'compromised' })];
  const finishOf = (kind) => correct(written, { kind, runM: 9000 }).items[1];
  expect(finishOf('progressionRun')).toMatchObject({ paceSecPerKm: pacesFrom(268).compromised });
  expect(finishOf('longRun').paceSecPerKm).toBeGreaterThan(360);
  expect(finishOf('longRun')).not.toHaveProperty('effort');
});

test('holds loads to 60–110% of race load, and sleds to 125%', () => {
  const { items } = correct([
    item('sledPush', { distanceM: 25, loadKg: 300 }),
    item('farmersCarry', { distanceM: 100, loadKg: 48 }),
    item('sandbagLunge', { distanceM: 20, loadKg: 5 }),
  ]);
  expect(items.map(({ loadKg }) => loadKg)).toEqual([190, 26, 12]);
});

test('swaps absent kit, at home or away, for a substitute that names its station and keeps its place', () => {
  const push = item('sledPush', { distanceM: 25, loadKg: 152, group: { id: 'g1', rounds: 3 } });
  const note = 'In place of sled push.';
  for (const kit of [{ options: { equipment: ['barbell'] } }, { awayKit: ['barbell'] }]) {
    expect(correct([push], kit)).toMatchObject({
      items: [{ exerciseId: 'platePush', distanceM: 25, loadKg: null, groupId: 'g1', note }],
      rules: ['equipment'],
      usable: true,
    });
  }
});

test('removes an avoided movement, even in an exercise the model made up', () => {
  const written = [item('burpeeBroadJump', { distanceM: 20 }), item(skaterHops.id, { reps: 10 })];
  const { items, rules } = correct(written, { options: { avoid: ['jumping'] } });
  expect(items.map(({ exerciseId }) => exerciseId)).toEqual(['stepBackBurpee']);
  expect(rules).toEqual(['avoidAndReturn', 'avoidAndReturn']);
});

test('lightens heavy leg work unless the slot asks for it', () => {
  const squats = [
    item('backSquat', { sets: 2, reps: 3, loadKg: 120, each: [{}, { loadKg: 140 }] }),
  ];
  expect(correct(squats, { strength: 'heavy' }).items).toMatchObject(squats);
  const light = { loadKg: null, easy: true };
  expect(setsOf(correct(squats, { strength: 'light' }))).toMatchObject([light, light]);
});

test('a warm-up 100 m over loses 100 m, and 4 × 1 km stays', () => {
  const { items, rules } = correct([easy(1600), run(1000, { sets: 4 }), easy(1000)], {
    runM: 6500,
  });
  expect(items).toMatchObject([easy(1500), { sets: 4, distanceM: 1000 }, easy(1000)]);
  expect(rules).toEqual(['running']);
});

test('repeats go only when easy running cannot give enough, and keep their length', () => {
  const { items } = correct([easy(2000), run(1000, { sets: 8 })], { runM: 7000 });
  expect(items).toMatchObject([{ distanceM: 1000 }, { sets: 6, distanceM: 1000 }]);
  expect(correct(items, { runM: 7000 }).rules).toEqual([]);

  const group = { id: 'g1', rounds: 6 };
  const circuit = [item('row', { distanceM: 300, group }), run(1000, { group })];
  expect(correct(circuit, { kind: 'compromised', runM: 4000 })).toMatchObject({
    items: [{ distanceM: 300 }, { distanceM: 1000 }],
    groups: [{ rounds: 4 }],
  });
});

test('race distances are never cut', () => {
  const race = Array(8).fill(run(1000));
  const simulate = (items, runM) => correct(items, { kind: 'simulation', minutes: 90, runM });
  expect(simulate([easy(1500), ...race], 9000).items).toMatchObject([easy(1000), ...race]);
  expect(simulate([easy(500), ...race], 8000).items).toMatchObject([
    { exerciseId: 'warmUp', durationSec: 300 },
    ...race,
  ]);
  expect(simulate(race, 6000)).toMatchObject({ items: race, usable: false });
});

test('too much of a station is brought down to its dose and set size', () => {
  const doses = { wallBall: { total: 120, setSize: 30 } };
  const wallBalls = (values) => correct([item('wallBall', values)], { doses });
  for (const values of [{ reps: 120 }, { sets: 10, reps: 30 }, { sets: 3, reps: 100 }]) {
    expect(wallBalls(values)).toMatchObject({ items: [{ sets: 4, reps: 30 }], remaining: [] });
  }
  expect(wallBalls({ reps: 60, group: { id: 'g1', rounds: 4 } })).toMatchObject({
    items: [{ reps: 30 }],
    rules: ['stationDose', 'setSize'],
    remaining: [],
  });
});

test('a light warm-up on a station stays light, and costs no working set', () => {
  const push = (values) => item('sledPush', { distanceM: 12.5, ...values });
  const written = [push({ loadKg: 80, easy: true }), push({ sets: 3, loadKg: 152 })];
  const slot = { doses: { sledPush: { total: 37.5, setSize: 12.5 } }, loadsKg: { sledPush: 152 } };
  expect(correct(written, slot)).toMatchObject({ items: written, rules: [] });
  expect(correct(written, { ...slot, loadsKg: { sledPush: 105 } })).toMatchObject({
    items: [{ loadKg: 80 }, { loadKg: 105 }],
    rules: ['load'],
  });
});

const deadlifts = (values, lift) =>
  correct([item('deadlift', values)], {
    strength: 'heavy',
    lifts: [{ exerciseId: 'deadlift', name: 'Deadlift', sets: 3, reps: 5, share: 0.8, ...lift }],
  });

test('a main lift is held to its sets and reps, but may be built up to', () => {
  expect(deadlifts({ sets: 5, reps: 12 }, { loadKg: 100 })).toMatchObject({
    items: [{ sets: 3, reps: 5, loadKg: 100 }],
    rules: ['lifts'],
  });
  const ramp = { sets: 4, reps: 5, loadKg: 100, each: [{ reps: 10, loadKg: 60 }, {}, {}, {}] };
  expect(deadlifts(ramp, { loadKg: 100 }).rules).toEqual([]);
});

test('a lift that the athlete has never logged goes by RPE, and can take its load later', () => {
  expect(deadlifts({ sets: 3, reps: 5, loadKg: 140 }).items).toMatchObject([
    { loadKg: null, rpe: 7, loadShare: { of: 'oneRepMax', share: 0.8 } },
  ]);
});

test('a main lift is held to its load, and the main runs to race pace', () => {
  const lifts = [{ exerciseId: 'deadlift', name: 'Deadlift', sets: 3, reps: 5, loadKg: 100 }];
  const written = [item('deadlift', { sets: 3, reps: 5, loadKg: 140 }), easy(500), run(1000)];
  const slot = { lifts, strength: 'heavy', runM: 1500, racePaceSecPerKm: 305 };
  expect(correct(written, slot)).toMatchObject({
    items: [{ loadKg: 100 }, { paceSecPerKm: null }, { paceSecPerKm: 305, effort: 'race' }],
    rules: ['lifts', 'racePace'],
    remaining: [],
  });
});

test('less than the slot asks for is reported, and never raised by code', () => {
  const written = [run(3000), item('wallBall', { reps: 20 })];
  const { items, remaining, usable } = correct(written, {
    kind: 'compromised',
    runM: 3000,
    stations: ['row', 'wallBall'],
    doses: { wallBall: { total: 120, setSize: 20 } },
    strength: 'light',
  });
  expect(rulesOf(remaining)).toEqual(['strength', 'stations', 'compromised', 'stationDose']);
  expect([items, usable]).toMatchObject([written, true]);
});

test('a session is unusable when most of its work goes, or it is far too long', () => {
  const jumps = [item('warmUp', { durationSec: 300 }), item('boxJump', { reps: 10 })];
  expect(correct(jumps, { options: { avoid: ['jumping'] } }).usable).toBe(false);
  expect(correct([item('row', { durationSec: 7200 })])).toMatchObject({
    usable: false,
    breaches: [{ message: 'About 120 minutes long, not 60' }],
  });
});

test('takes a race total out of a simulation, and refuses one that lists nothing else', () => {
  const slot = { kind: 'halfSimulation' };
  const [total, row] = [item('race', { durationSec: 2800 }), item('row', { distanceM: 500 })];
  expect(correct([total, row], slot)).toMatchObject({
    items: [row],
    rules: ['tests'],
    usable: true,
  });
  expect(correct([item('warmUp', { durationSec: 600 }), total], slot).usable).toBe(false);
});
