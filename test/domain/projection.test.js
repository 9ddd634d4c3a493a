import { test } from 'node:test';
import { expect } from 'expect';
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import { effort, effortLog, raceLog } from '../../dev/athletes/efforts.js';
import { RACE_RESULT, RACED_BASELINES } from '../../dev/athletes/raceResult.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { newsOf } from '../../src/domain/logs/remarks.js';
import { athleteFacts } from '../../src/domain/plan/athlete.js';
import {
  describeCourse,
  estimatesUsed,
  projectedChange,
  projectionCourse,
} from '../../src/domain/scoreboard/course.js';
import { describeProjectionMove } from '../../src/domain/scoreboard/effect.js';
import { effortsAt } from '../../src/domain/scoreboard/history.js';
import { buildTrend } from '../../src/domain/scoreboard/trend.js';
import {
  describeBasis,
  describePart,
  finishGap,
  formatFinish,
  tagOfPart,
  tagOfRow,
} from '../../src/domain/scoreboard/wording.js';
import { addDays } from '../../src/utils/days.js';
import { athlete, board, DAY, FIVE_K, fresh } from '../support/scoredAthlete.js';

const units = { distanceUnit: 'km' };
const ago = (days) => addDays(DAY, -days);
const projected = (options) => board(options).projection.sec;
const logged = (items, fields) => ({ logs: [effortLog(DAY, items, fields)] });
const finish = (date, sec, purpose) => effortLog(date, [effort('raceTotal', sec)], { purpose });
const gapOf = ({ breakdown }, metric) => breakdown.find((part) => part.metric === metric).sec;

test('the breakdown equals the distance from the goal, slow transitions included', () => {
  expect(sumBy(board().breakdown, 'sec')).toBe(400);
  expect(gapOf(board(), 'transitions')).toBe(56);

  const onTarget = mapValues(board().rows, ({ targetSec }) => ({
    sec: targetSec,
    kind: 'raceDay',
  }));
  const dawdler = board({ baselines: { ...onTarget, raceTotal: { sec: 5337 } } });
  expect(sumBy(dawdler.breakdown, 'sec')).toBe(237);
  expect(dawdler.breakdown[0]).toEqual({ metric: 'transitions', sec: 237 });
});

test('quick sleds in a slow simulation are no gain, and it slows the projection half way', () => {
  const result = {
    totalSec: 5800,
    runsSec: Array(8).fill(387),
    stationsSec: { ...RACE_RESULT.stationsSec, sledPush: 120, sledPull: 231 },
  };
  const { projection } = board({ logs: [raceLog(DAY, result, { purpose: 'simulation' })] });
  expect(projection).toMatchObject({
    sec: 5650,
    anchor: { sec: 5500 },
    parts: { sledPush: { sec: 192 }, sledPull: { sec: 331 }, run1k: { sec: 347 } },
  });
});

test('part of a simulation gains only what is left after its slow splits', () => {
  const part = (runSec) =>
    logged([effort('run1k', runSec, { sets: 2 }), effort('sledPush', 132)], {
      purpose: 'simulation',
    });
  expect(projected(part(387))).toBe(5500);
  expect(projected(part(333))).toBe(5480);
});

test('a slow kilometre in training leaves a race alone, and as a test it slows the runs', () => {
  const baselines = { raceTotal: { sec: 5400 } };
  expect(projected({ baselines, ...logged([effort('run1k', 390)]) })).toBe(5400);
  expect(projected(logged([effort('run1k', 280)], { purpose: 'test' }))).toBe(5500 + 8 * 22);
});

test('the jog before a test is not a test of running', () => {
  const items = [effort('run1k', 840, { distanceM: 2000 }), effort('row', 270)];
  expect(projected(logged(items, { purpose: 'test' }))).toBe(5508);
});

test('a fresh 4:30 row has one grey gap in the table, and moves nothing else', () => {
  const options = logged([effort('row', 270)]);
  const after = board(options);
  expect(after.rows.row).toMatchObject({ latestSec: 270, gapSec: -21, standing: null });
  expect(tagOfRow(after.rows.row, units)).toBe('Fresh');
  expect(gapOf(after, 'row')).toBe(6);
  expect(projectedChange('row', { ...athlete(options), joinedOn: ago(9) })).toBe(0);
});

test('a 5 km, a 2 km row and 50 wall balls improve it as estimates, and are never Latest', () => {
  for (const [metric, item, sec, words] of [
    ['run1k', effort('run1k', 1400, { distanceM: 5000 }), 313, '5 km in 23:20'],
    ['run1k', effort('run1k', 2900, { distanceM: 10_000 }), 310, '10 km in 48:20'],
    ['row', effort('row', 480, { distanceM: 2000 }), 260, '2,000 m row in 8:00'],
    ['wallBall', effort('wallBall', 150, { reps: 50, loadKg: 6 }), 393, '50 wall balls in 2:30'],
  ]) {
    const { projection, rows } = board(logged([item]));
    expect(projection.parts[metric]).toMatchObject({ sec, estimated: true });
    expect(describePart(projection.parts[metric], units)).toBe(`Estimate from ${words}`);
    expect(rows).toEqual(board().rows);
  }
  for (const values of [{ reps: 49 }, { reps: 50, loadKg: 4 }, { reps: 50, easy: true }]) {
    expect(projected(logged([effort('wallBall', 120, values)]))).toBe(5500);
  }
});

test('of sets that differ the best counts, and a warm-up never does', () => {
  const each = [{ durationSec: 200, warmUp: true }, { durationSec: 245 }, { durationSec: 260 }];
  expect(board(logged([effort('row', null, { sets: 3, each })])).rows.row.latestSec).toBe(245);
});

test('a 5 km alone gives a wide projection whose stations are assumed', () => {
  const { projection, rows, gaps } = board({ ...FIVE_K, goalSec: 6000 });
  expect(Math.round(projection.sec / 60)).toBe(110);
  expect(projection.highSec - projection.lowSec).toBeGreaterThan(20 * 60);
  expect(mapValues(projection.parts, tagOfPart)).toMatchObject({
    run1k: 'Estimate',
    row: 'Assumed',
    transitions: 'Assumed',
  });
  expect(describeBasis(projection, units)).toBe('From your 5 km.');
  expect(rows.run1k).toMatchObject({ baselineSec: null, latestSec: null });
  expect(gaps.map(({ metric }) => metric)).toEqual(['run1k']);
});

test('of other distances, a trend has only those that moved the projection', () => {
  const logs = [1745, 1900, 1700].map((sec, index) =>
    effortLog(ago(9 - index), [effort('run1k', sec, { distanceM: 5000 })]),
  );
  expect(estimatesUsed('run1k', athlete({ ...FIVE_K, logs }))).toMatchObject([
    { sec: 1745, raceDaySec: 390 },
    { sec: 1700, raceDaySec: 380 },
  ]);
});

test('a blank load is that of the division it was logged in', () => {
  const pushed = {
    ...FIVE_K,
    ...logged([effort('sledPush', 130)], { division: 'openMen' }),
  };
  expect(board(pushed).rows.sledPush.latestSec).toBe(130);
  expect(board({ ...pushed, division: 'proMen' })).toEqual(
    board({ ...FIVE_K, division: 'proMen' }),
  );
});

test('a simulation at Pro loads counts for an Open athlete', () => {
  const logs = [raceLog(DAY, RACE_RESULT, { purpose: 'simulation', division: 'proMen' })];
  const { rows, projection } = board({ baselines: {}, logs });
  expect(mapValues(rows, 'latestSec')).toEqual(mapValues(RACED_BASELINES, 'sec'));
  expect(projection.sec).toBe(5500);
});

test('a slower race takes over from a simulation, which is never called a race', () => {
  const logs = [finish(ago(9), 5820, 'simulation'), finish(DAY, 6130, 'race')];
  const { rows, projection } = board({ baselines: {}, logs });
  expect(describeBasis(projection, units)).toBe('From your 1:42:10 race.');
  expect([rows.raceTotal.latestSec, tagOfRow(rows.raceTotal)]).toEqual([5820, 'Simulation']);
});

test('the baseline comes before a faster race dated just before signing up', () => {
  for (const date of [null, ago(240)]) {
    const baselines = { raceTotal: { sec: 5500, date }, run1k: { ...fresh(290), date: DAY } };
    const options = { baselines, logs: [finish(ago(2), 5323, 'race')] };
    const course = projectionCourse({ ...athlete(options), joinedOn: DAY });
    expect(course.at(-1).sec).toBe(5323);
    expect(describeCourse(course)).toMatch(date ? /faster/ : '2:57 faster in 3 days');
    const trend = buildTrend({
      efforts: effortsAt('raceTotal', athlete(options)),
      baseline: { sec: 5500, date: date ?? DAY },
    });
    expect(trend.points.map(({ sec }) => sec)).toEqual([5500, 5323]);
  }
});

test('a new best on the day of the best simulation counts, in whatever order logs come', () => {
  const simulation = raceLog(DAY, { ...RACE_RESULT, totalSec: 5450 }, { purpose: 'simulation' });
  const logs = [simulation, effortLog(DAY, [effort('row', 245)], { id: 'a-row' })];
  expect([logs, logs.toReversed()].map((each) => projected({ logs: each }))).toEqual([5430, 5430]);
});

test('a recent run shapes a recent race, and moves an old one', () => {
  const others = { run1k: { sec: 1400, distanceM: 5000, date: DAY } };
  const raced = (days) => ({ baselines: { raceTotal: { sec: 5500, date: ago(days) } }, others });
  expect(board(raced(75)).projection).toMatchObject({ sec: 5500, parts: { run1k: { sec: 313 } } });
  expect(projected(raced(540))).toBeLessThan(5400);
});

test('a test that shaped a race’s untimed parts is named, even once training has beaten it', () => {
  const tested = effortLog(ago(9), [effort('run1k', 250)], { purpose: 'test' });
  const logs = [tested, effortLog(ago(5), [effort('run1k', 240)]), finish(DAY, 5400, 'race')];
  expect(board({ baselines: {}, logs }).projection.logIds).toContain(tested.id);
});

test('evidence older than 16 weeks shows its age and widens the range', () => {
  const [current, old] = [112, 240].map(
    (days) => board({ logs: [raceLog(ago(days), RACE_RESULT)] }).projection,
  );
  expect([current, old].map(({ parts }) => tagOfPart(parts.row))).toEqual(['', '8 months old']);
  expect(old.sec).toBe(current.sec);
  expect(old.highSec).toBeGreaterThan(current.highSec + 120);
  expect(describeBasis(old, units)).toContain('8 months old');
});

test('a save says how far it moved the projection, or nothing', () => {
  const say = (sec, options) =>
    describeProjectionMove(athlete(options), {
      before: null,
      after: effortLog(DAY, [effort('run1k', sec)]),
    });
  expect(say(256)).toBe('Projected finish 1:30:36, 1:04 faster');
  expect(say(300)).toBeNull();
  expect(say(260, { baselines: {} })).toBe('Your first projected finish: about 1 h 30');
});

test('a race is saved as a result, and only a simulation says where it moved the projection', () => {
  const say = (sec, purpose) => {
    const log = finish(DAY, sec, purpose);
    return newsOf(log, { before: board(), after: board({ logs: [log] }), division: 'openMen' })
      .message;
  };
  expect(say(5902, 'race')).toBe('Result saved');
  expect(say(5400, 'race')).toMatch(/^New best: .* 1:30:00, 1:40 faster$/);
  expect(say(5900, 'simulation')).toBe('Log saved. Projected finish 1:35:00, 3:20 slower');
});

test('a course begins when the athlete did, and a first race is no change in them', () => {
  const course = (options) => projectionCourse({ ...athlete(options), joinedOn: ago(13) });
  const old = effortLog(ago(700), [effort('run1k', 1200, { distanceM: 5000 })], {
    source: 'import',
  });
  expect(describeCourse(course({ logs: [finish(DAY, 5400, 'race'), old] }))).toBe(
    '1:40 faster in 2 weeks',
  );
  const raced = [finish(ago(3), 7000, 'race')];
  expect(describeCourse(course({ ...FIVE_K, logs: raced }))).toBeNull();
  expect(
    describeCourse(course({ ...FIVE_K, logs: [...raced, finish(DAY, 6900, 'simulation')] })),
  ).toBe('1:40 faster in 3 days');
});

test('a projection is shown to the second only when it stands on a race or simulation', () => {
  const shown = ({ projection }, goalSec) => [
    formatFinish(projection),
    finishGap(projection, goalSec).gap,
  ];
  expect(shown(board(), 5100)).toEqual(['1:31:40', '6:40 behind']);
  expect(shown(board(FIVE_K), 6240)).toEqual(['1 h 50', '6 min behind']);
  expect(shown(board(FIVE_K), 6600)).toEqual(['1 h 50', 'on target']);
  expect(shown({ projection: { sec: 3485 } }, 3600)).toEqual(['58 min', '2 min ahead']);
});

test('the planner reads the projection, also after a slower test, and the athlete’s experience', () => {
  const profile = { division: 'openMen', lifting: 'new' };
  const slower = logged([effort('run1k', 280), effort('row', 280)], { purpose: 'test' });
  expect(athleteFacts({ ...athlete(slower), profile, library })).toMatchObject({
    level: 'raced',
    newLifter: true,
    raceSec: projected(slower),
    racePace: { nowSecPerKm: 350, goalSecPerKm: 310 },
    paces: { fiveK: 314 },
    stationSec: { row: 316 },
  });
});

test('a watch’s old history does not improve on a race that has no date', () => {
  const withRun = (days) => {
    const run = effort('run1k', 1200, { distanceM: 5000 });
    return projected({
      logs: [effortLog(DAY, []), effortLog(ago(days), [run], { source: 'import' })],
    });
  };
  expect(withRun(700)).toBe(projected());
  expect(withRun(20)).toBeLessThan(projected());
});
