// The review of a result, and what it carries into the next block.
import { test } from 'node:test';
import { expect } from 'expect';
import map from 'lodash/map.js';
import sumBy from 'lodash/sumBy.js';
import { effort, effortLog, raceLog } from '../../dev/athletes/efforts.js';
import { RACE_RESULT } from '../../dev/athletes/raceResult.js';
import { BEST_RESULT } from '../../dev/athletes/racers.js';
import { emphasise, nextTraining } from '../../src/domain/raceDay/nextBlock.js';
import { withAim } from '../../src/domain/race/ownPlan.js';
import { reviewOf, sideBySide } from '../../src/domain/raceDay/review.js';
import { describeFade, describeStanding } from '../../src/domain/raceDay/reviewWording.js';
import { athlete, board, DAY } from '../support/scoredAthlete.js';

const profile = { division: 'openMen', raceDate: DAY, onboardedAt: Date.parse('2027-01-01') };
const review = (log, { earlier = [], ...options } = {}) =>
  reviewOf(log, { ...athlete(options), profile, logs: [log, ...earlier] });
const finish = (date, sec, fields) =>
  effortLog(date, [effort('raceTotal', sec)], { purpose: 'race', ...fields });
const marksOf = ({ marks }) => Object.fromEntries(marks.map(({ name, sec }) => [name, sec]));
const BEST = raceLog(DAY, BEST_RESULT, { division: 'openMen' });

test('a whole result gives the best, the fade, the field and two things to train', () => {
  const found = review(BEST);
  expect(describeStanding(found).label).toBe('Personal best by 2:28');
  expect(describeFade(found.fade)).toEqual({
    title: 'You went out 11 s too fast',
    detail: 'Run 7 was 14% slower than run 2; 7% slower is usual.',
  });
  expect(found.gaps).toHaveLength(10);
  expect(Math.abs(sumBy(found.gaps, 'sec'))).toBeLessThanOrEqual(5);
  expect(map(found.focus, 'metric')).toEqual(['wallBall', 'sandbagLunge']);
});

test('the plan and goal of the day outlive a new goal, and an old race is given neither', () => {
  const now = { profile, scoreboard: board(), today: '2027-03-01' };
  expect(marksOf(review(withAim(BEST, now), { goalSec: 4800 }))).toEqual({
    best: 5500,
    plan: 5500,
    goal: 5100,
  });
  expect(marksOf(review(BEST, { goalSec: 4800 }))).toEqual({
    best: 5500,
    projection: 5500,
    goalNow: 4800,
  });
  expect(withAim({ ...BEST, date: '2026-05-01' }, now).aim).toBeUndefined();
});

test('a race’s best is an earlier real race over the same work', () => {
  const earlier = [
    finish('2027-02-01', 5000, { purpose: 'simulation' }),
    finish('2027-01-20', 4500, { division: 'doublesMen' }),
    finish('2027-01-10', 5300),
  ];
  const found = review(BEST, { earlier });
  expect(marksOf(found).best).toBe(5300);
  expect(describeStanding(found)).toEqual({ label: 'Race · Men Open', isBest: false });
  expect(review(raceLog(DAY, RACE_RESULT)).others).toEqual([]);
});

test('a second or two is not worth training', () => {
  const { gaps, focus } = review(
    raceLog(DAY, {
      totalSec: 5230,
      runsSec: [275, 300, 315, 318, 320, 316, 325, 340],
      stationsSec: {
        skiErg: 268,
        sledPush: 180,
        sledPull: 305,
        burpeeBroadJump: 325,
        row: 290,
        farmersCarry: 128,
        sandbagLunge: 315,
        wallBall: 460,
      },
    }),
  );
  expect(gaps).toContainEqual({ metric: 'sledPull', sec: 1 });
  expect(map(focus, 'metric')).toEqual(['wallBall']);
});

test('a total alone names nothing to train, and nor does one quick station', () => {
  expect(review(finish(DAY, 5352))).toMatchObject({ fade: null, gaps: [], focus: [] });
  const items = [effort('raceTotal', 5352), effort('row', 270)];
  expect(review(effortLog(DAY, items))).toMatchObject({ gaps: [{ metric: 'row' }], focus: [] });
  expect(review(finish(DAY, null))).toBeNull();
});

test('a simulation with no transitions is not told that every station was slow', () => {
  const { gaps } = review(
    raceLog(DAY, { ...BEST_RESULT, totalSec: 4900 }, { purpose: 'simulation' }),
  );
  expect(map(gaps, 'metric')).not.toContain('transitions');
  expect(Math.abs(sumBy(gaps, 'sec'))).toBeLessThanOrEqual(5);
});

test('even runs are no fade, whatever the first and last laps', () => {
  const { fade } = review(
    raceLog(DAY, { ...BEST_RESULT, runsSec: [200, ...Array(6).fill(320), 450] }),
  );
  expect(fade).toMatchObject({ verdict: 'held', faded: [] });
});

test('side by side, a gap needs both times', () => {
  const { result, others } = review(BEST);
  expect(sideBySide(result, others[0]).slice(0, 3)).toMatchObject([
    { label: 'Finish', gapSec: -148 },
    { label: 'Mean run', gapSec: -4 },
    { label: 'SkiErg', gapSec: -5 },
  ]);
  expect(sideBySide(result, result)[2]).toMatchObject({ label: 'Run 1', sec: 281, gapSec: 0 });
});

test('a first-timer’s first race is their first finish, however slow, and their second is not', () => {
  const logs = [finish(DAY, 7600), finish('2027-01-09', 7450)];
  const firstTimer = {
    ...athlete({ baselines: {} }),
    profile: { ...profile, racesDone: 'none' },
    logs,
  };
  expect(logs.map((log) => describeStanding(reviewOf(log, firstTimer)).label)).toEqual([
    'Race · Men Open',
    'Your first finish',
  ]);
});

test('the next block emphasises the findings first, after a week’s recovery from a real race', () => {
  const planPrefs = { sessionsPerWeek: 5, emphasis: ['core', 'hills'] };
  const focus = [{ metric: 'run1k' }, { metric: 'row' }];
  expect(emphasise({ planPrefs }, { focus }).record.planPrefs).toEqual({
    sessionsPerWeek: 5,
    emphasis: ['speed', 'row', 'core'],
  });
  const startOf = (purpose, raceDate) =>
    nextTraining({ result: { purpose, date: DAY } }, { blocks: [], raceDate, today: DAY })
      .startDate;
  expect([
    startOf('race', null),
    startOf('race', '2027-02-20'),
    startOf('simulation', null),
  ]).toEqual(['2027-02-22', DAY, DAY]);
});
