// Editing a session's items.
import { test } from 'node:test';
import { expect } from 'expect';
import countBy from 'lodash/countBy.js';
import { describeItem } from '../../src/domain/items/describe.js';
import { assembleWork, completeEffort } from '../../src/domain/items/items.js';
import { setsOf } from '../../src/domain/items/sets.js';
import { judgeItems } from '../../src/domain/scoreboard/efforts.js';
import * as arrange from '../../src/domain/workForm/arrange.js';
import { readEntry, settingOf } from '../../src/domain/workForm/entries.js';
import { showFigure } from '../../src/domain/workForm/figures.js';
import { distanceReading } from '../../src/domain/workForm/scales.js';
import { readWork } from '../../src/domain/workForm/workForm.js';
import { formOf, IMPERIAL, item, METRIC, typeIn } from '../support/workForms.js';

const typed = (id, text, itemFormat) => typeIn(formOf([item(id)], itemFormat), text);
const saved = (id, text, itemFormat = METRIC) =>
  readWork(typed(id, text, itemFormat), itemFormat).items[0];
const errorsOf = (id, text, itemFormat) => readEntry(typed(id, text, itemFormat).entries[0]).errors;
const shape = (work) =>
  work.entries.map(({ exerciseId, group }) => exerciseId + (group ? '*' : '')).join(' ');

test('everyday: 115 lb is stored as 52.16 kg and shown as 115 lb', () => {
  const squat = saved('backSquat', { loadKg: '115' }, IMPERIAL);
  expect(squat.loadKg).toBe(52.16);
  expect(describeItem(squat, IMPERIAL)).toBe('115 lb');
});

test('everyday: a 335 lb sled push of 50 m counts as race load in Men Open', () => {
  const push = saved('sledPush', { distanceM: '50', loadKg: '335', durationSec: '305' }, IMPERIAL);
  const [effort] = judgeItems({ items: [push] }, { division: 'openMen', units: IMPERIAL.units });
  expect(effort).toMatchObject({ counts: true, sec: 185 });
});

test('everyday: 6.63 mi in 46:50 shows 7:04/mi, and that pace is not stored', () => {
  const run = saved('run', { distanceM: '6.63', durationSec: '4650' }, IMPERIAL);
  expect(showFigure('paceSecPerKm', completeEffort(run).paceSecPerKm, 'mi')).toBe('7:04');
  expect(run.paceSecPerKm).toBeNull();
});

test('everyday: 100 reps are 100', () => {
  expect(saved('wallBall', { reps: '100' }).reps).toBe(100);
});

test('everyday: a carry keeps its distance, load and time', () => {
  const carry = saved('farmersCarry', { distanceM: '200', loadKg: '24', durationSec: '1:52' });
  expect(carry).toMatchObject({ distanceM: 200, loadKg: 24, durationSec: 112 });
});

test('a small run distance is in km and a large one in metres; a sled is always in metres', () => {
  expect(
    ['5', '5,5', '800', '1,000'].map((text) => saved('run', { distanceM: text }).distanceM),
  ).toEqual([5000, 5500, 800, 1000]);
  expect(saved('sledPush', { distanceM: '12,5' }).distanceM).toBe(12.5);
});

test('a distance is read in the unit that suits the exercise and its sets', () => {
  const metres = (id, text, itemFormat) => saved(id, text, itemFormat).distanceM;
  expect(metres('run', { distanceM: '0.4' })).toBe(400);
  expect(metres('run', { distanceM: '40' })).toBe(40_000);
  expect(metres('run', { distanceM: '40', sets: '6' })).toBe(40);
  expect(metres('run', { distanceM: '2', sets: '4' })).toBe(2000);
  expect(metres('shuttleRun', { distanceM: '20' })).toBe(20);
  expect(metres('row', { distanceM: '2' }, IMPERIAL)).toBe(2000);
  expect(metres('bike', { distanceM: '60' })).toBe(60_000);

  function doubtful(distanceM) {
    const [entry] = typed('run', { distanceM }).entries;
    return distanceReading(entry.rows[0], settingOf(entry)).doubtful;
  }
  expect(['5', '40', '60', '400'].map(doubtful)).toEqual([false, true, true, false]);
});

test('a distance keeps the unit it opened in until it is retyped', () => {
  const edited = (distanceM, text) => {
    const work = formOf([item('run', { distanceM })], METRIC);
    return readWork(typeIn(work, text), METRIC).items[0].distanceM;
  };
  expect(edited(20_000, { sets: '2' })).toBe(20_000);
  expect(edited(40, { distanceM: '5' })).toBe(5000);
});

test('half a mile reads back as half a mile', () => {
  expect(describeItem(saved('run', { distanceM: '0.5' }, IMPERIAL), IMPERIAL)).toBe('0.5 mi');
  expect(describeItem(saved('run', { distanceM: '800' }, IMPERIAL), IMPERIAL)).toBe('800 m');
});

test('a time that would need an impossible speed is read as minutes, or else refused', () => {
  expect(saved('run', { distanceM: '5', durationSec: '30' }).durationSec).toBe(1800);
  expect(saved('run', { distanceM: '200', durationSec: '30' }).durationSec).toBe(30);
  expect(errorsOf('run', { distanceM: '5', durationSec: '430' }).durationSec).toMatch(
    '5 km in 4:30',
  );
  expect(errorsOf('run', { paceSecPerKm: '45' }).paceSecPerKm).toBe('Nobody is that fast');
  expect(errorsOf('run', { distanceM: '5', durationSec: '3000' })).toEqual({});
});

test('opening and saving changes no value, in either system of units', () => {
  const items = [
    item('run', { distanceM: 5000, paceSecPerKm: 301 }),
    item('run', { distanceM: 40 }),
    item('run', { distanceM: 100_000 }),
    item('sledPush', { loadKg: 152.37, note: 'Low', group: { id: 'g4', rounds: 3, restSec: 90 } }),
  ];
  for (const itemFormat of [METRIC, IMPERIAL]) {
    const draft = JSON.parse(JSON.stringify(formOf(items, itemFormat)));
    expect(readWork(draft, METRIC)).toEqual(assembleWork(items));
  }
});

test('a bad figure is named at its cell and stops the save', () => {
  expect(errorsOf('wallBall', { sets: '0', reps: '2.5', loadKg: 'heavy' })).toEqual({
    sets: 'Enter more than zero, or leave it empty',
    reps: 'Enter a whole number',
    loadKg: 'Enter a number',
  });
  expect(errorsOf('deadlift', { loadKg: '2250' }, IMPERIAL).loadKg).toBe('Enter at most 1322.8 lb');
  expect(
    errorsOf('run', { distanceM: '5', paceSecPerKm: '500', durationSec: '4000' }),
  ).toHaveProperty('paceSecPerKm');
  expect(readWork(typed('row', { durationSec: '475' }), METRIC)).toEqual({
    problem: 'Check the time of item 1, Row',
  });
});

test('a line left in quick add is saved when it reads, and stops the save when it does not', () => {
  const work = formOf([], METRIC);
  expect(readWork({ ...work, line: '100 wall balls 6kg' }, METRIC).items).toMatchObject([
    { reps: 100 },
  ]);
  expect(readWork({ ...work, line: 'something hard' }, METRIC).problem).toMatch(/quick-add/);
  const full = formOf(Array(50).fill(item('run')), METRIC);
  expect(readWork({ ...full, line: '1k run' }, METRIC).problem).toMatch(/quick-add/);
});

test('items move, join and leave rounds without splitting a group', () => {
  const plain = formOf(
    ['warmUp', 'run', 'wallBall', 'row'].map((id) => item(id)),
    METRIC,
  );
  const work = arrange.joinGroup(arrange.startGroup(plain, { key: 2 }), { key: 3 });
  expect(shape(work)).toBe('warmUp run* wallBall* row');
  expect(shape(arrange.moveEntry(work, { key: 3, step: -1 }))).toBe('warmUp wallBall* run* row');
  expect(shape(arrange.moveEntry(work, { key: 2, step: -1 }))).toBe('run* wallBall* warmUp row');
  expect(shape(arrange.moveEntry(work, { key: 4, step: -1 }))).toBe('warmUp row run* wallBall*');
  expect(shape(arrange.leaveGroup(work, { key: 2 }))).toBe('warmUp wallBall* run row');
  expect(arrange.restoreEntry(arrange.removeEntry(work, { key: 3 }))).toEqual(work);
});

test('sets become rounds and back, without multiplying the work', () => {
  const sets = formOf([item('row', { sets: 4 }), item('wallBall', { sets: 4 })], METRIC);
  const times = (work) => Object.values(countBy(setsOf(readWork(work, METRIC)), 'item.id'));
  const started = arrange.startGroup(sets, { key: 1 });
  expect(times(arrange.joinGroup(started, { key: 2 }))).toEqual([4, 4]);
  expect(times(arrange.leaveGroup(started, { key: 1 }))).toEqual([4, 4]);
});

test('every removed item can be put back, into its own rounds and no others', () => {
  const group = { id: 'g', rounds: 3, restSec: null };
  const work = formOf(
    [item('warmUp'), item('row'), item('run', { group }), item('wallBall', { group })],
    METRIC,
  );
  const without = (...keys) => keys.reduce((now, key) => arrange.removeEntry(now, { key }), work);
  const backAfterMove = (now, move) => shape(arrange.restoreEntry(arrange.moveEntry(now, move)));

  expect(arrange.restoreEntry(arrange.restoreEntry(without(3, 4, 4)))).toEqual(work);
  expect(backAfterMove(without(2), { key: 1, step: 1 })).toBe('run* wallBall* row warmUp');
  expect(backAfterMove(without(4), { key: 3, step: -1 })).toBe('warmUp run* wallBall* row');
});

test('a group’s range stands until its own cell is typed in', () => {
  const upTo = { rounds: 4, restSec: 120 };
  const work = formOf([item('run', { group: { id: 'g', rounds: 3, restSec: 60, upTo } })], METRIC);
  const topsAfter = (text) =>
    readWork(arrange.changeGroup(work, { id: work.entries[0].group.id, text }), METRIC).groups[0]
      .upTo;

  expect(topsAfter({})).toEqual(upTo);
  expect(topsAfter({ restSec: '1:30' })).toEqual({ rounds: 4 });
  expect(topsAfter({ rounds: '5' })).toEqual({ restSec: 120 });
});
