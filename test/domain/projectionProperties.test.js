import { test } from 'node:test';
import { expect } from 'expect';
import * as fc from 'fast-check';
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import { effort, effortLog } from '../../dev/athletes/efforts.js';
import { RACED_BASELINES } from '../../dev/athletes/raceResult.js';
import { DIVISIONS, METRICS } from '../../src/data/race.js';
import { SPLIT_METRICS, sumSplits, timesInRace } from '../../src/domain/race/curves.js';
import { isPossibleTime } from '../../src/domain/race/plausibility.js';
import { RACE_DAY_FACTOR } from '../../src/domain/race/standards.js';
import { addDays } from '../../src/utils/days.js';
import { board, DAY } from '../support/scoredAthlete.js';

const RUNS = { seed: 15, numRuns: 400 };
const SAVED_NOW = { id: 'new', createdAt: Date.parse(DAY) + 1 };

const percent = (min, max) => fc.integer({ min, max }).map((whole) => whole / 100);
const anyDay = fc.integer({ min: 0, max: 200 }).map((days) => addDays(DAY, -days));
const anySplit = fc.constantFrom(...SPLIT_METRICS);
const timeFor = (metric) =>
  percent(60, 140).map((share) => Math.round(RACED_BASELINES[metric].sec * share));

const anyItem = fc
  .tuple(anySplit, percent(55, 150), fc.constantFrom(1, 1, 0.25, 0.5, 2, 5))
  .map(([metric, pace, share]) => {
    const field = METRICS[metric].reps ? 'reps' : 'distanceM';
    const sec = Math.round(RACED_BASELINES[metric].sec * pace * share);
    return effort(metric, sec, { [field]: METRICS[metric][field] * share });
  });
const anyWork = fc.array(anyItem, { minLength: 1, maxLength: 4 });

const someSplits = fc
  .oneof(fc.constant(SPLIT_METRICS), fc.subarray(SPLIT_METRICS))
  .chain((metrics) =>
    fc.tuple(
      ...metrics.map((metric) =>
        timeFor(metric).map((sec) => effort(metric, sec, { sets: timesInRace(metric) })),
      ),
    ),
  );
const anyResult = fc
  .tuple(fc.option(fc.integer({ min: 4200, max: 8000 })), someSplits)
  .map(([totalSec, splits]) => [effort('raceTotal', totalSec), ...splits]);

const anyType = fc.constantFrom(null, 'compromisedRun');
const anyRace = fc.constantFrom('race', 'simulation');
const anyLog = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      date: anyDay,
      items: anyWork,
      type: anyType,
      purpose: fc.constantFrom('training', 'test'),
    }),
  },
  { weight: 1, arbitrary: fc.record({ date: anyDay, items: anyResult, purpose: anyRace }) },
);
const anyAthlete = fc.record({
  division: fc.constantFrom(...Object.keys(DIVISIONS)),
  goalSec: fc.integer({ min: 3600, max: 8000 }),
  baselines: fc.oneof(
    fc.constant({}),
    fc.record(
      mapValues(METRICS, (_, metric) =>
        fc.option(
          fc.record({
            sec: timeFor(metric),
            kind: fc.constantFrom('fresh', 'raceDay'),
            date: fc.option(anyDay),
          }),
          { freq: 2, nil: undefined },
        ),
      ),
    ),
  ),
  logs: fc
    .array(anyLog, { maxLength: 14, size: 'max' })
    .map((logs) =>
      logs.map(({ date, items, ...fields }, index) =>
        effortLog(date, items, { ...fields, id: `log${index}` }),
      ),
    ),
});

const holds = (...parts) => fc.assert(fc.property(anyAthlete, ...parts), RUNS);
const projectedWith = (options, log) =>
  board({ ...options, logs: [...options.logs, log] }).projection.sec;

function projectionBefore(options) {
  const { projection } = board(options);
  fc.pre(projection !== null);
  return projection;
}

test('the parts add up to the projection, and the breakdown to its distance from the goal', () =>
  holds((options) => {
    const { sec, lowSec, highSec, parts } = projectionBefore(options);
    const { breakdown } = board(options);
    expect(sumBy(breakdown, 'sec')).toBe(sec - options.goalSec);
    expect(breakdown.filter((part) => Number.isInteger(part.sec))).toHaveLength(10);
    expect(sumSplits(mapValues(parts, 'sec'))).toBe(sec);
    expect(Object.values(parts).filter((part) => part.sec < 0)).toEqual([]);
    expect(lowSec < sec && sec < highSec).toBe(true);
  }));

test('no race or simulation slower than the projection improves it', () =>
  holds(fc.nat(900), someSplits, anyRace, (options, lostSec, splits, purpose) => {
    const { sec, anchor } = projectionBefore(options);
    fc.pre(isPossibleTime('raceTotal', sec + lostSec));
    const items = [effort('raceTotal', sec + lostSec), ...splits];
    const after = projectedWith(options, effortLog(DAY, items, { ...SAVED_NOW, purpose }));
    expect(after).toBeGreaterThanOrEqual(sec);
    const isSlowerSimulation = purpose === 'simulation' && sec + lostSec > anchor?.sec;
    expect(after).toBeLessThanOrEqual(sec + (isSlowerSimulation ? lostSec / 2 : lostSec));
  }));

test('no test slower than its part improves it', () =>
  holds(anySplit, fc.integer({ min: 1, max: 90 }), (options, metric, lostSec) => {
    const { sec, parts } = projectionBefore(options);
    const item = effort(metric, Math.ceil(parts[metric].sec / RACE_DAY_FACTOR[metric]) + lostSec);
    expect(
      projectedWith(options, effortLog(DAY, [item], { ...SAVED_NOW, purpose: 'test' })),
    ).toBeGreaterThanOrEqual(sec);
  }));

test('no ordinary training log worsens it, whatever day it is for', () =>
  holds(anyDay, anyWork, anyType, (options, date, items, type) => {
    const { sec } = projectionBefore(options);
    expect(
      projectedWith(options, effortLog(date, items, { ...SAVED_NOW, type })),
    ).toBeLessThanOrEqual(sec);
  }));

test('the logs that it names give the same finish, in any order', () =>
  holds((options) => {
    const { sec, logIds } = projectionBefore(options);
    const logs = options.logs.filter(({ id }) => logIds.includes(id)).reverse();
    expect(board({ ...options, logs }).projection.sec).toBe(sec);
  }));
