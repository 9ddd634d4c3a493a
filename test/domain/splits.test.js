import { test } from 'node:test';
import { expect } from 'expect';
import * as fc from 'fast-check';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import { RACE_RESULT } from '../../dev/athletes/raceResult.js';
import { fitSplitModel } from '../../dev/splitFit.js';
import { DIVISIONS, STATION_CODES } from '../../src/data/race.js';
import { percentAhead, SPLIT_METRICS, sumSplits } from '../../src/domain/race/curves.js';
import { isPossibleTime, judgeTime } from '../../src/domain/race/plausibility.js';
import { projectFinish } from '../../src/domain/race/projection.js';
import { suggestTargets } from '../../src/domain/race/splits.js';
import { readDuration } from '../../src/utils/durations.js';

const division = 'openMen';
const secondsOf = (text) => readDuration(text).value;
const RACED = { raceSec: 5500, raceDaySec: { run1k: 328, ...RACE_RESULT.stationsSec } };
const AT_85 = suggestTargets({ division, goalSec: 5100 });

const anyDivision = fc.constantFrom(...Object.keys(DIVISIONS));
const anyGoal = fc.integer({ min: 2700, max: 18_000 });
const someTimes = fc.record(
  mapValues(pick(AT_85, SPLIT_METRICS), (sec) =>
    fc.integer({ min: Math.round(sec * 0.7), max: sec * 2 }),
  ),
  { requiredKeys: [] },
);
const anyAthlete = fc.oneof(
  fc.record({ division: anyDivision }),
  fc.record({ division: anyDivision, raceDaySec: someTimes, raceSec: fc.option(anyGoal) }),
);
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 85, numRuns: 300 });

for (const [code, times] of Object.entries({
  openMen: '5:10 4:30 2:58 4:56 5:20 4:51 2:10 5:06 6:46',
  openWomen: '5:17 5:04 2:37 5:16 5:39 5:16 2:08 4:28 5:27',
  doublesMixed: '5:53 4:22 2:16 4:11 3:42 4:51 1:52 4:12 4:52',
})) {
  test(`${code} at 1:25:00 meets the reference splits within a second`, () => {
    const splits = suggestTargets({ division: code, goalSec: 5100 });
    times.split(' ').forEach((time, index) => {
      expect(Math.abs(splits[SPLIT_METRICS[index]] - secondsOf(time))).toBeLessThanOrEqual(1);
    });
  });
}

test('splits are whole seconds that add up to the goal, and keep what was typed', () => {
  holds(anyAthlete, anyGoal, someTimes, (athlete, goalSec, typed) => {
    const { run1k, ...rest } = suggestTargets({ ...athlete, goalSec, typed });
    expect(Object.values(rest).reduce((total, sec) => total + sec, run1k * 8)).toBe(goalSec);
    expect([run1k, ...Object.values(rest)].every(Number.isInteger)).toBe(true);
    expect({ run1k, ...rest }).toMatchObject({ ...typed });
  });
});

test('no run or station target falls as the goal grows', () => {
  holds(anyAthlete, anyGoal, fc.integer({ min: 1, max: 600 }), (athlete, goalSec, moreSec) => {
    const faster = suggestTargets({ ...athlete, goalSec });
    const slower = suggestTargets({ ...athlete, goalSec: goalSec + moreSec });
    expect(SPLIT_METRICS.filter((metric) => slower[metric] < faster[metric])).toEqual([]);
  });
});

test('the fastest and slowest possible goals have possible splits in every division', () => {
  for (const code of Object.keys(DIVISIONS)) {
    for (const goalSec of [2700, 18_000]) {
      const splits = suggestTargets({ division: code, goalSec });
      expect(SPLIT_METRICS.filter((metric) => !isPossibleTime(metric, splits[metric]))).toEqual([]);
      expect(splits.transitions).toBeGreaterThan(120);
    }
  }
});

test('a typed goal rebalances every other split', () => {
  const splits = suggestTargets({ division, goalSec: 5100, typed: { wallBall: 540 } });
  const others = SPLIT_METRICS.filter((metric) => metric !== 'wallBall');
  expect(others.filter((metric) => splits[metric] >= AT_85[metric])).toEqual([]);
});

test('no target is slower than its race-day baseline, while the goal is not', () => {
  holds(anyDivision, someTimes, anyGoal, fc.nat(1200), (code, raceDaySec, goalSec, savedSec) => {
    const splits = suggestTargets({
      division: code,
      goalSec,
      raceDaySec,
      raceSec: goalSec + savedSec,
    });
    expect(Object.keys(raceDaySec).filter((metric) => splits[metric] > raceDaySec[metric])).toEqual(
      [],
    );
  });
  expect(suggestTargets({ division, goalSec: 5100, raceDaySec: { row: 255 } }).row).toBe(255);
});

test('a goal level with the last race gives its splits, and a slower one eases them all', () => {
  expect(suggestTargets({ division, goalSec: 5500, ...RACED })).toEqual({
    ...RACED.raceDaySec,
    transitions: 479,
  });
  expect(suggestTargets({ division, goalSec: 6600, ...RACED })).toMatchObject({
    run1k: 394,
    wallBall: 582,
  });
});

test('Pro Doubles gives the heavier stations more of the goal than Doubles', () => {
  const [pro, open] = ['proDoublesMen', 'doublesMen'].map((code) =>
    suggestTargets({ division: code, goalSec: 4200 }),
  );
  expect(pro.sledPush).toBeGreaterThan(open.sledPush + 20);
  expect(pro.run1k).toBeLessThan(open.run1k);
});

test('a goal ranks within its division, where there are results to rank it by', () => {
  expect([3000, 5100, 17_000].map((sec) => percentAhead(division, sec))).toEqual([1, 47, 99]);
  expect(percentAhead('proDoublesWomen', 5100)).toBeNull();
});

test('a projection has the range that was measured for the times it is given', () => {
  for (const [metrics, low, high] of [
    [['row'], 0.85, 1.2],
    [['run1k'], 0.924, 1.11],
    [STATION_CODES, 0.925, 1.094],
    [['run1k', 'row', 'wallBall'], 0.955, 1.063],
    [SPLIT_METRICS, 0.98, 1.031],
  ]) {
    const { sec, lowSec, highSec } = projectFinish({ division, raceDaySec: pick(AT_85, metrics) });
    expect(Math.abs(sec - 5100)).toBeLessThan(15);
    expect(lowSec / sec).toBeCloseTo(low, 3);
    expect(highSec / sec).toBeCloseTo(high, 3);
  }
  expect(projectFinish({ division, raceDaySec: { row: null } })).toBeNull();
});

test('times converted from fresh ones widen the range and leave its middle', () => {
  const firm = projectFinish({ division, raceDaySec: AT_85 });
  const loose = projectFinish({ division, raceDaySec: AT_85, estimated: ['run1k'] });
  expect(loose.sec).toBe(firm.sec);
  expect(loose.lowSec).toBeLessThan(firm.lowSec - 60);
  expect(loose.highSec).toBeGreaterThan(firm.highSec + 60);
});

test('calibrated to a race, day one projects that race and a gain moves it second for second', () => {
  holds(anyDivision, anyGoal, someTimes, (code, raceSec, raceDaySec) => {
    const project = (times) =>
      projectFinish({ division: code, raceDaySec: times, anchor: { raceSec, raceDaySec } });
    const gains = mapValues(raceDaySec, () => 5);
    expect(project(raceDaySec).sec).toBe(raceSec);
    expect(project(mapValues(raceDaySec, (sec) => sec - 5)).sec).toBe(raceSec - sumSplits(gains));
  });
});

test('an impossible time offers its likely meaning, and an unusual one only a note', () => {
  for (const [metric, typed, meant] of [
    ['raceTotal', '1:25', '1:25:00'],
    ['raceTotal', '85', '1:25:00'],
    ['raceTotal', '25:00', '1:25:00'],
    ['row', '0:30', '3:00'],
    ['row', '1:58', '3:56'],
    ['skiErg', '4:12:00', '4:12'],
    ['run1k', '43:44', '5:28'],
  ]) {
    expect(judgeTime(metric, secondsOf(typed), { division })).toEqual({
      error: expect.stringContaining(`Did you mean ${meant}?`),
      likelySec: secondsOf(meant),
    });
  }
  expect(judgeTime('row', 0, { division })).toEqual({
    error: '0:00 is too fast for the row.',
    likelySec: null,
  });
  expect(judgeTime('row', 170, { division })).toEqual({ note: expect.stringContaining('fast') });
  expect(judgeTime('row', 245, { division })).toBeNull();
});

test('the refit recovers known shares and passes over thin and blank bands', () => {
  const band = (code, fromMin, results) => {
    const total = fromMin * 60;
    const run = total * (0.5 + 0.1 * Math.log(total / 5400) ** 2);
    return [code, fromMin, fromMin + 5, results, total, run, ...Array(9).fill((total - run) / 9)];
  };
  const csv = [
    ['division,fromMin,toMin,results,total,runTotal', ...STATION_CODES, 'roxzone'],
    ...Object.keys(DIVISIONS).flatMap((code) =>
      [60, 80, 100, 120].map((min) => band(code, min, 100)),
    ),
    band('proMen', 200, 99),
    ['proMen,140,145,500,8500,,,,,,,,,,'],
  ].join('\r\n');
  const { divisions } = fitSplitModel(csv);
  expect(divisions.proMen).toMatchObject({ minSec: 3600, maxSec: 7200 });
  expect(divisions.proMen.shares.run1k.map(Math.abs)).toEqual([0.5, 0, 0.1]);
  expect(() => fitSplitModel('division,total')).toThrow('lacks the columns fromMin');
});
