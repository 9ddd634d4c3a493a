// Work in the few short lines that a card has room for.
import { test } from 'node:test';
import { expect } from 'expect';
import {
  describeBriefly,
  describeItem,
  leadingWork,
  summariseWork,
} from '../../src/domain/items/describe.js';
import { inSets, item, METRIC } from '../support/workForms.js';

const brief = (...args) => describeBriefly(item(...args), METRIC);
const loadShare = { of: 'race', share: 1.1 };

test('a brief line keeps a share, an RPE or an effort only when it is all there is to go by', () => {
  const sled = { sets: 3, distanceM: 25, restSec: 90, loadShare };
  expect(brief('sledPull', { ...sled, loadKg: 115 })).toBe('3 × 25 m · 115 kg');
  expect(brief('sledPull', sled)).toBe('3 × 25 m · 110% of race load');
  expect(brief('backSquat', { reps: 5, rpe: 8 })).toBe('5 reps · RPE 8');
  const run = { distanceM: 400, effort: 'race' };
  expect(brief('run', { ...run, paceSecPerKm: 300 })).toBe('400 m · 5:00/km');
  expect(brief('run', run)).toBe('400 m · race pace');
});

test('a watch’s uneven laps read in kilometres, and a track ladder in metres', () => {
  const laps = (...metres) =>
    inSets(
      'run',
      metres.map((distanceM) => ({ distanceM })),
    );
  expect(describeBriefly(laps(848.9, 2987.9), METRIC)).toBe('0.85-2.99 km');
  expect(describeBriefly(laps(400, 1200), METRIC)).toBe('400-1,200 m');
});

test('a card shows a round whole, unless it is very long', () => {
  const shown = (inRound) => {
    const round = Array(inRound).fill(item('wallBall', { reps: 10, groupId: 'g1' }));
    const items = [item('backSquat', { reps: 5 }), ...round, item('row', { distanceM: 500 })];
    return leadingWork(items, { ...METRIC, most: 4 }).length;
  };
  expect([3, 6, 16].map(shown)).toEqual([4, 7, 4]);
});

test('a race load is in whole pounds, while a ball and a load typed in pounds keep their tenths', () => {
  const units = { weightUnit: 'lb', distanceUnit: 'mi' };
  const inPounds = (loadKg) => describeItem(item('sledPush', { loadKg }), { ...METRIC, units });
  expect([152, 24, 6, 62.37].map(inPounds)).toEqual(['335 lb', '53 lb', '13.2 lb', '137.5 lb']);
});

test('a long run with a strong finish is not summed up as its finish, and a warm-up is left out', () => {
  const summary = (easyM, fast) =>
    summariseWork(
      { items: [item('run', { distanceM: easyM, easy: true }), item('run', fast)], groups: [] },
      METRIC,
    );
  expect(summary(7000, { distanceM: 2000 })).toBe('Run 7 km · Run 2 km');
  expect(summary(2000, { distanceM: 5000 })).toBe('Run 5 km');
  expect(summary(4000, { sets: 4, distanceM: 800 })).toBe('Run 4 × 800 m');
  expect(summariseWork({ items: [], groups: [] }, METRIC)).toBe('');
});

test('no rest after the last set goes unsaid', () => {
  const turns = inSets('skiErg', [{ distanceM: 200, restSec: 50 }, { distanceM: 100 }]);
  expect(describeItem(turns, METRIC)).toBe('200-100 m · 50 s rest');
});
