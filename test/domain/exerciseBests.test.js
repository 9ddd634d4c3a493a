// What an exercise's page calls a best.
import { test } from 'node:test';
import { expect } from 'expect';
import { bestsOf } from '../../src/domain/bests/exerciseBests.js';
import { assembleWork } from '../../src/domain/items/items.js';
import { buildLibrary } from '../../src/domain/library/library.js';
import { addDays } from '../../src/utils/days.js';
import { IMPERIAL, inSets, METRIC } from '../support/workForms.js';

const own = (id, name, category, measure) => ({ id, name, category, measure });
const library = buildLibrary([
  own('grinder', 'Saturday grinder', 'conditioning', 'time'),
  own('loop', 'Park loop', 'run', 'distance'),
  own('ring', 'Ring support hold', 'strength', 'time'),
  own('helped', 'Assisted ring dips', 'strength', 'load'),
]);

/** Each of `days` is the sets of one log, oldest first. */
function bests(id, days, { units } = METRIC) {
  const logs = days.map((sets, at) => ({
    id: `log${at}`,
    date: addDays('2027-01-04', at),
    ...assembleWork([inSets(id, sets)]),
  }));
  return bestsOf(library.get(id), { logs: logs.reverse(), division: 'openMen', units });
}
const said = (...given) => bests(...given).map(({ label, value }) => `${label} ${value}`);
const timed = (durationSec, distanceM) => [{ durationSec, distanceM }];

test('an own workout in 52 minutes and then 44 has a best of 44', () => {
  expect(said('grinder', [timed(3120), timed(2640)])).toEqual(['Fastest 44:00']);
});

test('5 km in 24:30 and then 22:10 has a best of 22:10, whatever else was run', () => {
  const days = [timed(1470, 5000), timed(1330, 5020), timed(3300, 10_000), timed(700, 3300)];
  for (const id of ['run', 'loop'])
    expect(said(id, days)).toEqual(['Fastest 5 km 22:10', 'Fastest 10 km 55:00', 'Farthest 10 km']);
});

test('other work compares once it has been done twice at the same load', () => {
  const pushed = (durationSec, loadKg) => [{ distanceM: 25, durationSec, loadKg }];
  expect(said('sledPush', [pushed(80, 152), pushed(72, 152), pushed(40, 100)])[0]).toBe(
    'Fastest 25 m at 152 kg 1:12',
  );
});

test('the race’s own work leads, and a quick 250 m is not a best row', () => {
  expect(said('row', [timed(245, 1000), timed(48, 250)])[0]).toBe('Fastest 1,000 m 4:05');
});

test('the longest time is a best only for a hold', () => {
  for (const id of ['plank', 'ring'])
    expect(said(id, [timed(90), timed(60)])).toEqual(['Longest 1:30']);
  expect(said('bike', [timed(2700), timed(3600)])).toEqual([]);
});

test('everyday: 20 kg of help beats 30 kg, also where it was logged as a load', () => {
  const days = (field) => [30, 20].map((kg) => [{ reps: 6, [field]: kg }]);
  expect(said('assistedPullUp', days('assistKg'))[0]).toBe('Least assistance 20 kg');
  expect(said('pullUp', days('assistKg'))[0]).toBe('Least assistance 20 kg');
  expect(said('helped', days('loadKg'))[0]).toBe('Least assistance 20 kg');
});

test('a lift charts each day’s best estimated one-rep max, and a best is dated when first reached', () => {
  const days = [
    [
      { reps: 20, loadKg: 20, warmUp: true },
      { reps: 5, loadKg: 80 },
      { reps: 3, loadKg: 100 },
    ],
    [{ reps: 6, loadKg: 100 }],
  ];
  const [heaviest, oneRepMax, reps] = bests('backSquat', days);
  expect(heaviest).toMatchObject({ value: '100 kg', date: '2027-01-04' });
  expect(oneRepMax.days.map(({ amount }) => amount)).toEqual([110, 120]);
  expect(reps.value).toBe('6');
  expect(said('backSquat', days, IMPERIAL)[1]).toBe('Estimated 1RM 264.5 lb');
});
