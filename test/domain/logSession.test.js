// Logging a session set by set: targets, ticks, last time, and the rules that every log passes.
import { test } from 'node:test';
import { expect } from 'expect';
import { describeGroup, describeItem } from '../../src/domain/items/describe.js';
import { assembleWork } from '../../src/domain/items/items.js';
import { debriefFormFrom, readHours } from '../../src/domain/logs/debriefForm.js';
import { describeLastTime, lastTimes } from '../../src/domain/logs/lastTime.js';
import { logFormFrom, newLog, readLogForm } from '../../src/domain/logs/logForm.js';
import { checkLog } from '../../src/domain/logs/logs.js';
import { cardLines, describeByTopSet } from '../../src/domain/logs/summary.js';
import { debriefMean, sessionsDoneInWeek } from '../../src/domain/patterns/weeks.js';
import { changeGroup } from '../../src/domain/workForm/arrange.js';
import { openKeys } from '../../src/domain/workForm/layout.js';
import { tickSet } from '../../src/domain/workForm/setEdits.js';
import { onlyTicked, setsLeft } from '../../src/domain/workForm/ticks.js';
import { readWork } from '../../src/domain/workForm/workForm.js';
import { formatHours, readMinutes } from '../../src/utils/durations.js';
import { inSets, item, METRIC, savedSets, typeIn } from '../support/workForms.js';

const today = '2027-02-13';
const { library } = METRIC;
const athlete = { today, library, division: 'proWomen' };
const blank = newLog({ id: 'log', now: 1, today });

const logOf = (items, fields) => ({ ...blank, ...assembleWork(items), ...fields });
const planned = (items) => logFormFrom(blank, METRIC, assembleWork(items)).work;
const described = (work) => readWork(work, METRIC).items.map((each) => describeItem(each, METRIC));
const ticked = (work, indexesByKey) =>
  Object.entries(indexesByKey)
    .flatMap(([key, indexes]) => indexes.map((index) => ({ key: +key, index, done: true })))
    .reduce(tickSet, work);

test('a log takes a plan’s work and names the item it answers, but none of its targets', () => {
  const work = planned([
    item('deadlift', { sets: 3, reps: 8, upTo: { reps: 10, sets: 4 }, rpe: 8, restSec: 90 }),
    item('row', { calories: 20, durationSec: 60, heartRate: 160 }),
    inSets(
      'run',
      [400, 800].map((distanceM) => ({ distanceM, paceSecPerKm: 300 })),
    ),
  ]);
  const done = ticked(work, { 1: [0, 1, 2], 2: [0], 3: [0, 1] });
  expect(described(done)).toEqual(['3 × 8', '20 cal', '400-800 m']);
  expect(savedSets(done, 'plannedItemId')).toEqual(['i1', 'i1', 'i1', 'i2', 'i3', 'i3']);
  expect(work.entries[2].rows.map(({ target }) => target.durationSec)).toEqual([120, 240]);
});

test('Save has a question only when some sets are ticked and some are not', () => {
  const work = planned([
    item('backSquat', { sets: 3, reps: 5 }),
    item('plank', { durationSec: 60 }),
  ]);
  expect(setsLeft(work)).toEqual([]);
  expect(setsLeft(ticked(work, { 1: [0, 1, 2], 2: [0] }))).toEqual([]);
  const partly = ticked(typeIn(work, { reps: '3' }, { index: 2 }), { 1: [0, 2] });
  expect(setsLeft(partly)).toMatchObject([{ count: 1 }, { count: 1 }]);
  expect(described(onlyTicked(partly))).toEqual(['5-3 reps']);
});

test('a circuit stopped part of the way through a round keeps exactly the sets ticked', () => {
  const group = { id: 'g1', rounds: 4, restSec: 60 };
  const work = planned(['run', 'row', 'skiErg'].map((id) => item(id, { distanceM: 500, group })));
  const kept = onlyTicked(ticked(work, { 1: [0, 1, 2], 2: [0, 1] }));
  expect(savedSets(kept, 'exerciseId')).toEqual(['run', 'row', 'run', 'row', 'run']);
  expect(readWork(kept, METRIC).groups.map(describeGroup)).toEqual(['2 rounds · 60 s rest']);
  const scattered = onlyTicked(ticked(work, { 1: [1, 3], 3: [0] }));
  expect(savedSets(scattered, 'exerciseId')).toEqual(['run', 'run', 'skiErg']);
});

test('a group’s result stands for its ticks', () => {
  const group = { id: 'g1', kind: 'amrap', capSec: 600 };
  const work = planned([item('plank', { durationSec: 60 }), item('burpee', { reps: 10, group })]);
  const scored = changeGroup(ticked(work, { 1: [0] }), { id: 'g1', text: { roundsDone: '2' } });
  expect(setsLeft(scored)).toEqual([]);
  expect(savedSets(scored, 'reps')).toEqual([null, 10, 10]);
});

test('warm-ups and finished items fold, and what is next opens in their place', () => {
  const lifts = ['backSquat', 'deadlift', 'pullUp'].map((id) => item(id, { sets: 4, reps: 5 }));
  const work = planned([item('warmUp', { durationSec: 480 }), ...lifts]);
  const open = ({ entries }, chosen = {}) => [...openKeys(entries, { chosen, library })];
  expect(open(work)).toEqual([2, 3]);
  expect(open(ticked(work, { 2: [0, 1, 2, 3] }))).toEqual([3, 4]);
  expect(open(work, { 1: true, 2: false })).toEqual([1, 3]);
  expect(open(typeIn(work, { reps: 'x' }, { key: 4 }))).toContain(4);
});

const lastTexts = (items, logs) =>
  lastTimes(assembleWork(items), { logs, library }).map((sets) =>
    sets.map((set) => describeLastTime(set, METRIC)),
  );
const RAMP = [60, 80, 100, 110, 122.5].map((loadKg) => ({ loadKg, reps: loadKg > 110 ? 3 : 5 }));
const AS_ITEMS = RAMP.map((set) => item('backSquat', set));

test('everyday: after 60, 80, 100 kg each set shows its own last time', () => {
  const texts = ['60 × 5', '80 × 5', '100 × 5', '110 × 5', '122.5 × 3'];
  for (const before of [[inSets('backSquat', RAMP)], AS_ITEMS]) {
    const now = [item('backSquat', { sets: 3 }), item('backSquat')];
    expect(lastTexts(now, [logOf(before)])).toEqual([texts, texts.slice(3)]);
  }
});

test('a run compares with the last timed run of its kind', () => {
  const logs = [
    logOf([item('run', { distanceM: 400 })]),
    logOf([item('run', { distanceM: 5000, durationSec: 1900, easy: true })]),
    logOf([item('run', { distanceM: 400, durationSec: 88 })]),
    logOf([item('run', { distanceM: 5000, durationSec: 1470 })]),
  ];
  const last = (values) => lastTexts([item('run', values)], logs)[0];
  expect(last({ distanceM: 5500 })).toEqual(['5 km · 24:30']);
  expect(last({ distanceM: 5000, easy: true })).toEqual(['5 km · 31:40']);
  expect(last({ distanceM: 400 })).toEqual(['400 m · 1:28']);
  expect(last({ distanceM: 16_000 })).toEqual([]);
});

test('a saved card shows a lift’s top set, also when each set was an item', () => {
  const card = (items) =>
    cardLines(logOf(items), { library }).items.map((each) => describeByTopSet(each, METRIC));
  for (const squats of [[inSets('backSquat', RAMP)], AS_ITEMS])
    expect(card(squats)).toEqual(['5 sets · top 122.5 kg × 3']);
  const helped = [30, 20].map((assistKg) => ({ assistKg, reps: 6 }));
  expect(card([inSets('assistedPullUp', helped)])).toEqual(['2 sets · top 20 kg assist × 6']);
});

test('a saved card adds up a watch’s intervals, and gives a race by its total', () => {
  const laps = (...metres) =>
    inSets(
      'run',
      metres.map((distanceM) => ({ distanceM, durationSec: distanceM * 0.3 })),
    );
  const intervals = [800, 200, 800, 200, 800, 200, 800, 200];
  for (const all of [
    [2000, ...intervals],
    [200, ...intervals.toReversed(), 1800],
  ])
    expect(describeByTopSet(laps(...all), METRIC)).toBe(`6 km · 30:00 · ${all.length} laps`);
  expect(describeByTopSet(laps(...Array(5).fill([400, 410]).flat()), METRIC)).toMatch(/^10 × /);
  const items = [item('race', { durationSec: 5230 }), item('skiErg', { durationSec: 268 })];
  expect(cardLines({ purpose: 'race', items }, { library })).toEqual({
    items: [items[0]],
    more: 1,
  });
});

test('a class is a title and minutes, counts as a session, and takes the division', () => {
  const form = { ...logFormFrom({ ...blank, title: 'Gym class' }, METRIC), minutes: '1:15' };
  const { value } = readLogForm(form, { ...athlete, itemFormat: METRIC });
  expect(value).toMatchObject({ minutes: 75, division: 'proWomen' });
  const others = [
    { ...blank, debrief: { rpe: 2 } },
    { ...value, date: '2027-02-07' },
  ];
  expect(sessionsDoneInWeek([value, ...others], today)).toBe(1);
  expect(checkLog({ ...blank, title: 'Gym class' }, athlete).errors).toHaveProperty('minutes');
  expect(checkLog({ ...value, division: 'openMen' }, athlete).value.division).toBe('openMen');
});

test('no log holds an impossible pace or a total below its splits, unless it already did', () => {
  const fault = (items, more) => checkLog(logOf(items), { ...athlete, ...more }).errors?.form;
  const flying = [
    inSets(
      'run',
      [300, 30].map((durationSec) => ({ distanceM: 1000, durationSec })),
    ),
  ];
  const laps = item('run', { sets: 8, distanceM: 1000, durationSec: 600 });
  expect(fault(flying)).toMatch('Run: nobody is that fast');
  expect(fault(flying, { before: logOf(flying) })).toBeUndefined();
  expect(fault([item('race', { durationSec: 4500 }), laps])).toMatch('add up to 1:20:00');
  expect(fault([item('race', { durationSec: 88 })])).toMatch('too fast');
  expect(fault([item('bike', { distanceM: 40_000, durationSec: 3600 })])).toBeUndefined();
});

test('sleep of 7.30 is 7 h 30, and 7:20 reads back as typed', () => {
  const slept = (text) => formatHours(readHours(text).value);
  expect(['7.30', '7,30', '730', '7.5'].map(slept)).toEqual(Array(4).fill('7 h 30'));
  expect(['7:20', '7.25', '7.75', '10', '6.05'].map(slept)).toEqual([
    '7 h 20',
    '7 h 15',
    '7 h 45',
    '10 h',
    '6 h 05',
  ]);
  expect(debriefFormFrom({ sleepHours: readHours('7:20').value }).sleepHours).toBe('7:20');
});

test('minutes read as a number or as a clock', () => {
  const minutes = (text) => readMinutes(text).value;
  expect(['75', '1:15', '1.15', '1h15', '75 min', '1:15:00'].map(minutes)).toEqual(
    Array(6).fill(75),
  );
  expect(['45:00', '120', ''].map(minutes)).toEqual([45, 120, null]);
  for (const unclear of ['1.5', 'ages']) expect(readMinutes(unclear).error).toMatch('like 45');
});

test('nights of 9 h and 4 h average 6.5 h, with two sessions on the second day', () => {
  const night = (date, sleepHours) => ({ ...blank, date, debrief: { sleepHours } });
  const logs = [night('2027-02-12', 9), night(today, 4), night(today, 4)];
  expect(debriefMean(logs, 'sleepHours')).toBe(6.5);
});
