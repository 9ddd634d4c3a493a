import { test } from 'node:test';
import { expect } from 'expect';
import { assembleWork, newItem } from '../../src/domain/items/items.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { athleteFacts } from '../../src/domain/plan/athlete.js';
import { sessionMinutes, setSeconds } from '../../src/domain/plan/volume.js';
import { targetChanges } from '../../src/domain/targets/targets.js';
import { addDays } from '../../src/utils/days.js';

const today = '2027-03-01';
const item = (id, values) => newItem(library.get(id), values);
const ran = (daysAgo, distanceM) => ({
  date: addDays(today, -daysAgo),
  minutes: 50,
  items: [item('run', { distanceM })],
});

function factsOf({ baselines, logs = [] }) {
  const profile = { division: 'openMen', raceDate: null };
  const changes = targetChanges({ ...profile, goalSec: 5100, baselines });
  const targets = new Map(changes.map(({ record }) => [record.id, record]));
  return athleteFacts({ profile, targets, logs, library, today });
}

test('paces come from a fresh or a race-day kilometre, never from the goal', () => {
  const fresh = factsOf({ baselines: { run1k: { sec: 250, kind: 'fresh' } } });
  const raced = factsOf({ baselines: { run1k: { sec: 375, kind: 'raceDay' } } });
  expect(fresh.paces).toEqual({
    fiveK: 280,
    interval: 277,
    threshold: 300,
    compromised: 319,
    easy: 370,
  });
  expect(raced.paces.fiveK).toBe(336);
  expect(factsOf({}).paces).toBeNull();
  expect(fresh.untested).toHaveLength(8);
});

test('volume is the highest of three weeks, and the longest run that of 30 days', () => {
  const logs = [ran(1, 5000), ran(9, 8000), ran(11, 7000), ran(28, 12_000), ran(40, 21_000)];
  expect(factsOf({ logs })).toMatchObject({
    weeklyRunM: 15_000,
    longestRunM: 12_000,
    weeklyMinutes: 100,
    daysMissed: 0,
  });
});

test('a rest-day note does not end a break, and the last full week is the one before it', () => {
  const note = { date: addDays(today, -2), items: [] };
  const logs = [note, ran(10, 6000), ran(18, 6000), ran(20, 6000)];
  expect(factsOf({ logs })).toMatchObject({ daysMissed: 9, weeklyMinutes: 50 });
});

test('a class with only a title and minutes is training', () => {
  const logs = [1, 8, 15].map((ago) => ({
    date: addDays(today, -ago),
    title: 'Class',
    minutes: 45,
    items: [],
  }));
  expect(factsOf({ logs: [...logs, ran(20, 5000)] })).toMatchObject({
    daysMissed: 0,
    weeklyMinutes: 95,
  });
});

test('logged lifts give a max, and say whether every rep of the last one was made', () => {
  const squatted = (daysAgo, values) => ({
    date: addDays(today, -daysAgo),
    items: [item('backSquat', { sets: 3, reps: 5, ...values })],
  });
  const missed = squatted(2, { loadKg: 92.5, each: [{}, {}, { reps: 3 }] });
  const logs = [squatted(200, { loadKg: 140 }), squatted(9, { loadKg: 90 }), missed];
  expect(factsOf({ logs })).toMatchObject({
    oneRepMaxKg: { backSquat: 105 },
    lastLifts: { backSquat: { loadKg: 92.5, reps: 5, made: false } },
  });
});

test('what the logs do not show is left out', () => {
  expect(factsOf({})).not.toHaveProperty('weeklyRunM');
  expect(factsOf({ logs: [ran(90, 10_000)] })).not.toHaveProperty('longestRunM');
  const firstDays = factsOf({ logs: [ran(2, 6000)] });
  expect(firstDays).toMatchObject({ weeklyRunM: 6000, fewLogs: true });
  expect(firstDays).not.toHaveProperty('weeklyMinutes');
});

test('logs are few until they cover two full weeks in a row', () => {
  const areFew = (...daysAgo) =>
    Boolean(factsOf({ logs: daysAgo.map((days) => ran(days, 5700)) }).fewLogs);
  expect([areFew(1), areFew(15), areFew(1, 4, 8, 11), areFew(1, 20)]).not.toContain(false);
  expect([areFew(1, 4, 8, 11, 14), areFew(1, 17, 20, 24)]).not.toContain(true);
});

test('a session without minutes is timed from its items, and the race counts for none', () => {
  const group = { id: 'g', rounds: 4, restSec: 120 };
  const items = [
    item('warmUp', { durationSec: 600 }),
    item('run', { distanceM: 800, paceSecPerKm: 300, group }),
    item('wallBall', { reps: 25, durationSec: 60, group }),
  ];
  expect(sessionMinutes(assembleWork(items), library)).toBe(36);
  expect(sessionMinutes({ items, minutes: 50 }, library)).toBe(50);
  expect(sessionMinutes({ items, minutes: 90, purpose: 'race' }, library)).toBe(0);
});

test('an EMOM lasts as long as its clock runs, though its interval was left blank', () => {
  const emom = (group) =>
    assembleWork([
      newItem(library.get('wallBall'), { reps: 5, group: { id: 'g1', kind: 'emom', ...group } }),
    ]);
  expect(sessionMinutes(emom({ rounds: 12 }), library)).toBe(12);
  expect(sessionMinutes(emom({ rounds: 6, intervalSec: 90 }), library)).toBe(9);
  expect(sessionMinutes(emom({ capSec: 600 }), library)).toBe(10);
});

test('work in calories takes time', () => {
  const row = newItem(library.get('row'), { calories: 120 });
  expect(sessionMinutes(assembleWork([row]), library)).toBe(7);
  expect(setSeconds(row, { library, stationSec: { row: 280 } })).toBe(420);
});
