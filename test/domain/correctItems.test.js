import { test } from 'node:test';
import { expect } from 'expect';
import { newItem } from '../../src/domain/items/items.js';
import { buildLibrary, exerciseFromAi } from '../../src/domain/library/library.js';
import { correctItems } from '../../src/domain/plan/correct.js';
import { pacesFrom } from '../../src/domain/plan/paces.js';

const tuckJumps = exerciseFromAi('Tuck jumps', { now: 0 });
const library = buildLibrary([tuckJumps]);
const item = (id, values) => newItem(library.get(id), values);
const SLOT = {
  kind: 'threshold',
  type: 'run',
  purpose: 'training',
  minutes: 60,
  runM: 8000,
  strength: 'none',
  stations: [],
};

// The athlete's 5 km pace is 5:00/km.
function correct(items, { slot, ...options } = {}) {
  const result = correctItems(items, {
    slot: { ...SLOT, ...slot },
    options: { division: 'openMen', paces: pacesFrom(268), ...options },
    library,
  });
  return { ...result, rules: result.breaches.map(({ rule }) => rule) };
}

test('leaves a sound session as written', () => {
  const items = [
    item('run', { distanceM: 2000, paceSecPerKm: 400, easy: true }),
    item('strides', { sets: 4, distanceM: 100, durationSec: 20 }),
    item('run', { sets: 5, distanceM: 1000, paceSecPerKm: 320 }),
  ];
  expect(correct(items)).toEqual({ items, breaches: [], rules: [], usable: true });
});

test('brings a pace to the edge of its band, also one given as a time', () => {
  const { items, rules } = correct([
    item('run', { distanceM: 2000, paceSecPerKm: 500, easy: true }),
    item('run', { sets: 4, distanceM: 1000, durationSec: 240 }),
  ]);
  expect(items).toMatchObject([{ paceSecPerKm: 435 }, { paceSecPerKm: 312, durationSec: null }]);
  expect(rules).toEqual([13, 13]);
});

test('lets a test be flat out, and prescribes effort with no baseline', () => {
  const fast = [item('run', { distanceM: 1000, paceSecPerKm: 260 })];
  expect(correct(fast, { slot: { kind: 'test', purpose: 'test' } }).rules).toEqual([]);
  expect(correct(fast, { paces: null }).items).toMatchObject([
    { distanceM: 1000, paceSecPerKm: null, note: expect.stringContaining('RPE 7') },
  ]);
});

test('holds loads to 60–110% of race load, and sleds to 125%', () => {
  const { items } = correct([
    item('sledPush', { distanceM: 25, loadKg: 300 }),
    item('farmersCarry', { distanceM: 100, loadKg: 48 }),
    item('sandbagLunge', { distanceM: 20, loadKg: 5 }),
  ]);
  expect(items.map(({ loadKg }) => loadKg)).toEqual([190, 26, 12]);
});

test('swaps absent kit for a substitute that names its station and keeps its place', () => {
  const group = { id: 'g1', rounds: 3, restSec: 60 };
  const push = item('sledPush', { distanceM: 25, loadKg: 152, group });
  expect(correct([push], { equipment: ['barbell'] })).toMatchObject({
    items: [
      {
        exerciseId: 'platePush',
        distanceM: 25,
        loadKg: null,
        group,
        note: 'In place of sled push.',
      },
    ],
    rules: [15],
    usable: true,
  });
});

test('removes an avoided movement, even in an exercise the model made up', () => {
  const written = [item('burpeeBroadJump', { distanceM: 20 }), item(tuckJumps.id, { reps: 10 })];
  const { items, rules } = correct(written, { avoid: ['jumping'] });
  expect(items.map(({ exerciseId }) => exerciseId)).toEqual(['stepBackBurpee']);
  expect(rules).toEqual([16, 16]);
});

test('lightens heavy leg work unless the slot asks for it', () => {
  const squats = [item('backSquat', { sets: 5, reps: 3, loadKg: 140 })];
  expect(correct(squats, { slot: { strength: 'heavy' } }).items).toEqual(squats);
  expect(correct(squats, { slot: { strength: 'light' } }).items).toMatchObject([
    { loadKg: null, easy: true },
  ]);
});

test('cuts running to the slot, by repeats where it can, and finds nothing the second time', () => {
  const { items, rules } = correct([
    item('run', { distanceM: 4000, easy: true }),
    item('run', { sets: 8, distanceM: 1000, paceSecPerKm: 200 }),
  ]);
  expect(items).toMatchObject([{ distanceM: 2650 }, { sets: 5, distanceM: 1000 }]);
  expect(rules).toEqual([13, 3]);
  expect(correct(items).rules).toEqual([]);
});

test('reports what the slot asked for and the session lacks', () => {
  const slot = {
    kind: 'compromised',
    type: 'compromisedRun',
    stations: ['row'],
    strength: 'light',
  };
  expect(correct([item('run', { distanceM: 3000 })], { slot })).toMatchObject({
    rules: [8, 9, 10],
    usable: true,
  });
});

test('a session is unusable when most of its work goes, or it is far too long', () => {
  const jumps = [item('warmUp', { durationSec: 300 }), item('boxJump', { reps: 10 })];
  expect(correct(jumps, { avoid: ['jumping'] }).usable).toBe(false);
  expect(correct([item('row', { durationSec: 7200 })])).toMatchObject({
    usable: false,
    breaches: [{ message: 'About 120 minutes long, not 60' }],
  });
});

test('takes a race total out of a simulation, and refuses one that lists nothing else', () => {
  const slot = { kind: 'halfSimulation', purpose: 'simulation' };
  const [total, row] = [item('race', { durationSec: 2800 }), item('row', { distanceM: 500 })];
  expect(correct([total, row], { slot })).toMatchObject({
    items: [row],
    rules: [11],
    usable: true,
  });
  expect(correct([item('warmUp', { durationSec: 600 }), total], { slot }).usable).toBe(false);
});
