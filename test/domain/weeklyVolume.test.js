import { test } from 'node:test';
import { expect } from 'expect';
import { effort, effortLog } from '../../dev/athletes/efforts.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { weeklyVolume } from '../../src/domain/plan/weeklyVolume.js';

const run = (date, distanceM, minutes) =>
  effortLog(date, [effort('run1k', null, { distanceM })], { minutes });
const weeksOf = (records) =>
  weeklyVolume({ sessions: [], logs: [], today: '2027-02-10', library, ...records });

test('weeks run Monday to Sunday from the first with work, and this one has its whole plan', () => {
  const sessions = [
    run('2027-01-31', 8000, 50),
    run('2027-02-14', 9000, 55),
    run('2027-02-15', 5000, 30),
  ];
  const logs = [
    run('2027-01-25', 6000, 40),
    effortLog('2027-02-08', [], { title: 'Class', minutes: 45 }),
  ];
  const nothing = { runM: 0, minutes: 0 };
  expect(weeksOf({ sessions, logs })).toEqual([
    {
      monday: '2027-01-25',
      planned: { runM: 8000, minutes: 50 },
      done: { runM: 6000, minutes: 40 },
    },
    { monday: '2027-02-01', planned: nothing, done: nothing },
    { monday: '2027-02-08', planned: { runM: 9000, minutes: 55 }, done: { runM: 0, minutes: 45 } },
  ]);
  expect(weeksOf({ logs: [run('2026-12-21', 5000, 30)] })).toHaveLength(8);
  expect(weeksOf({ logs: [run('2026-12-20', 5000, 30)] })).toEqual([]);
});

test('a skipped session is not planned volume, as in the block’s own week totals', () => {
  const sessions = [run('2027-02-08', 5000, 30), { ...run('2027-02-09', 9000, 55), skipped: true }];
  expect(weeksOf({ sessions })[0].planned).toEqual({ runM: 5000, minutes: 30 });
});

test('a race is not set against the week’s planned running', () => {
  const logs = [run('2027-02-08', 5000, 30), { ...run('2027-02-09', 8000, 90), purpose: 'race' }];
  expect(weeksOf({ logs })[0].done).toEqual({ runM: 5000, minutes: 30 });
});

test('heavy sets that name no rest are given the time that they take', () => {
  const minutesOf = (fields) => {
    const items = ['backSquat', 'benchPress', 'deadlift'].map((exerciseId) => ({
      exerciseId,
      sets: 3,
      ...fields,
    }));
    return weeksOf({ sessions: [{ date: '2027-02-08', items }] })[0].planned.minutes;
  };
  expect([{ reps: 5 }, { reps: 12 }, { reps: 5, restSec: 60 }].map(minutesOf)).toEqual([
    30, 20, 12,
  ]);
});
