// A review and the scoreboard take the same sets for a race's runs.
import { test } from 'node:test';
import { expect } from 'expect';
import { effort, effortLog } from '../../dev/athletes/efforts.js';
import { resultOf } from '../../src/domain/raceDay/results.js';

const resultWith = (...runs) =>
  resultOf(
    effortLog('2027-02-01', [effort('raceTotal', 5400), ...runs], { purpose: 'simulation' }),
    'openMen',
  );

for (const [how, sec, figures] of [
  ['as 0.62 miles', 330, { distanceM: 997.79 }],
  ['by their pace', null, { paceSecPerKm: 330 }],
]) {
  test(`runs logged ${how} are reviewed, and a warm-up is not`, () => {
    const { runsSec, splits } = resultWith(
      effort('run1k', 400, { easy: true }),
      effort('run1k', sec, { sets: 8, ...figures }),
    );
    expect([splits.run1k, ...runsSec]).toEqual(Array(9).fill(330));
  });
}

test('half-length runs are not the race’s', () => {
  expect(resultWith(effort('run1k', 160, { sets: 8, distanceM: 500 })).runsSec).toEqual(
    Array(8).fill(null),
  );
});
