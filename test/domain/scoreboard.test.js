import { test } from 'node:test';
import { expect } from 'expect';
import { effort, effortLog, raceLog } from '../../dev/athletes/efforts.js';
import { RACE_RESULT } from '../../dev/athletes/raceResult.js';
import { BUILT_IN_LIBRARY } from '../../src/domain/library/library.js';
import { weeklyVolume } from '../../src/domain/plan/weeklyVolume.js';
import { describeToday } from '../../src/domain/scoreboard/contribution.js';
import { scoreboardEffect } from '../../src/domain/scoreboard/effect.js';
import { judgeItems } from '../../src/domain/scoreboard/efforts.js';
import { effortsAt, uncountedEfforts } from '../../src/domain/scoreboard/history.js';
import { buildScoreboard } from '../../src/domain/scoreboard/scoreboard.js';
import { buildTrend } from '../../src/domain/scoreboard/trend.js';
import { listDays } from '../../src/utils/days.js';
import { toKg } from '../../src/utils/units.js';
import { athlete, board, DAY, fresh } from '../support/scoredAthlete.js';

const units = { weightUnit: 'kg', distanceUnit: 'km' };

const logged = (...items) => ({ logs: [effortLog(DAY, items)] });
const verdictOn = (item) => judgeItems(effortLog(DAY, [item]), { division: 'openMen', units })[0];

test('with no logs Latest is the baseline, and with no baseline it is untested', () => {
  expect(board().rows.raceTotal).toMatchObject({
    latestSec: 5500,
    gapSec: 400,
    standing: 'behind',
  });
  expect(board({ baselines: {} }).rows.row).toMatchObject({
    latestSec: null,
    gapSec: null,
    targetSec: 291,
  });
});

test('training that is not the race’s own effort leaves the board unchanged, and says why', () => {
  for (const [item, reason] of [
    [effort('row', 48, { distanceM: 250, sets: 4 }), 'asks for 1,000 m'],
    [effort('sledPush', 70, { loadKg: 102 }), 'race load is 152 kg'],
    [effort('wallBall', 45, { reps: 20, sets: 5 }), 'asks for 100 reps'],
    [effort('farmersCarry', 80, { loadKg: 0 }), 'race load is 2 × 24 kg'],
    [effort('run1k', 240, { easy: true }), 'marked easy'],
    [effort('skiErg', null), 'Needs a time'],
    [effort('row', 4), 'Did you mean 4:00?'],
  ]) {
    expect(board(logged(item))).toEqual(board());
    expect(verdictOn(item)).toMatchObject({
      counts: false,
      reason: expect.stringContaining(reason),
    });
  }
  expect(verdictOn({ exerciseId: 'constructor', durationSec: 200 })).toBeNull();
});

test('an effort counts within 1% of the distance and from 98% of the load', () => {
  const counts = (metric, values) => verdictOn(effort(metric, 200, values)).counts;
  expect([989, 990, 1010, 1011].map((distanceM) => counts('row', { distanceM }))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  const loadsKg = [148.95, 148.96, toKg(335, 'lb'), 202, null];
  expect(loadsKg.map((loadKg) => counts('sledPush', { loadKg }))).toEqual([
    false,
    true,
    true,
    true,
    true,
  ]);
});

test('Latest is the fastest logged time, even when the baseline was faster', () => {
  const logs = [
    effortLog('2027-02-01', [effort('row', 305)]),
    effortLog(DAY, [effort('row', 310)]),
  ];
  expect(board({ logs }).rows.row).toMatchObject({
    latestSec: 305,
    latest: { date: '2027-02-01' },
    raceDaySec: 297,
  });
});

test('a race gives race-day times and one 1 km: the mean of its runs, never its fastest lap', () => {
  const { rows } = board({ baselines: {}, logs: [raceLog(DAY, RACE_RESULT)] });
  expect(rows.run1k).toMatchObject({ latestSec: 328, latestKind: 'raceDay' });
  expect(rows.wallBall).toMatchObject({ latestSec: 485, raceDaySec: 485 });
  expect(rows.raceTotal.latestSec).toBe(5500);

  const runOf = (...items) =>
    board({ baselines: {}, logs: [effortLog(DAY, items, { purpose: 'simulation' })] }).rows.run1k;
  expect(runOf(effort('run1k', 220)).latestSec).toBeNull();
  expect(runOf(effort('run1k', 220), effort('run1k', 320, { sets: 3 })).latestSec).toBe(295);
});

test('a fresh 5:00 km is not ahead of a 5:10 race split, and a compromised one is', () => {
  const runOf = (fields) =>
    board({ baselines: {}, logs: [effortLog(DAY, [effort('run1k', 300)], fields)] }).rows.run1k;
  expect(runOf()).toMatchObject({ gapSec: -10, raceDaySec: 375, standing: null });
  expect(runOf({ type: 'compromisedRun' })).toMatchObject({ raceDaySec: 300, standing: 'ahead' });
});

test('in Doubles a solo station shows as solo and stays out of race-day figures', () => {
  const pair = { division: 'doublesMixed', baselines: { run1k: fresh(280), skiErg: fresh(240) } };
  const after = board({ ...pair, ...logged(effort('row', 215)) });
  expect(after.rows.row).toMatchObject({
    latestSec: 215,
    latestKind: 'solo',
    raceDaySec: null,
    gapSec: null,
    standing: null,
  });
  expect(after.rows.skiErg).toMatchObject({ latestKind: 'solo', raceDaySec: null });
  expect(after.projection).toEqual(board(pair).projection);
  expect(after.nextTest).toBeNull();
});

test('a race from another division counts only where the work was the same', () => {
  const timedAfter = (division) =>
    Object.values(board({ baselines: {}, logs: [raceLog(DAY, RACE_RESULT, { division })] }).rows)
      .filter((row) => row.latestSec)
      .map((row) => row.metric);
  expect(timedAfter('doublesMen')).toEqual([]);
  expect(timedAfter('openWomen')).toEqual(['run1k', 'skiErg', 'burpeeBroadJump', 'row']);
});

test('gaps are ranked over the whole race, with the run counted eight times', () => {
  const { gaps } = board({
    baselines: { run1k: fresh(256), wallBall: fresh(380), row: fresh(220) },
  });
  expect(gaps).toEqual([
    { metric: 'run1k', sec: 80 },
    { metric: 'wallBall', sec: 58 },
  ]);
});

test('the projection starts at the baseline race and never replaces Latest', () => {
  expect(board().projection.sec).toBe(5500);
  const { projection, rows } = board(logged(effort('row', 245)));
  expect(projection.sec).toBe(5480);
  expect(rows.raceTotal.latestSec).toBe(5500);
});

test('the projection stands on the newest race, faster or not', () => {
  const raced = (sec) => effortLog('2027-02-01', [effort('raceTotal', sec)], { purpose: 'race' });
  const projected = (options) => board(options).projection.sec;
  expect(projected({ baselines: { run1k: fresh(260) }, logs: [raced(6300)] })).toBe(6300);
  expect(projected({ logs: [raced(5600)] })).toBe(5600);
  expect(projected({ logs: [raced(5300), effortLog(DAY, [effort('row', 245)])] })).toBe(5282);
});

test('with too little to go on there is a test to do instead of a projection', () => {
  for (const baselines of [{}, { row: fresh(245) }]) {
    expect(board({ baselines })).toMatchObject({ projection: null, nextTest: 'run1k' });
  }
  expect(board({ baselines: { run1k: fresh(260) } })).toMatchObject({
    projection: { sec: 5370 },
    nextTest: 'wallBall',
  });
});

test('saving, editing and deleting a log each say how Latest moves', () => {
  const log = effortLog(DAY, [effort('row', 245)]);
  const saved = athlete({ logs: [log] });
  expect(scoreboardEffect(athlete(), { before: null, after: log })).toEqual([
    { metric: 'row', fromSec: 297, toSec: 245, kind: 'fresh' },
  ]);
  const after = effortLog(DAY, [effort('row', 255)]);
  expect(scoreboardEffect(saved, { before: log, after })).toMatchObject([
    { fromSec: 245, toSec: 255 },
  ]);
  expect(scoreboardEffect(saved, { before: log, after: null })).toMatchObject([
    { toSec: 297, kind: 'raceDay' },
  ]);
});

test('efforts that did not count are listed once a log, up to the limit', () => {
  const short = effort('row', 50, { distanceM: 250 });
  const logs = listDays(DAY, 4).map((day) => effortLog(day, [short, short, effort('row', 250)]));
  const found = uncountedEfforts('row', { division: 'openMen', units, logs, limit: 3 });
  expect(found.map(({ log }) => log.date)).toEqual(listDays(DAY, 3));
});

test('today’s sentence suits a training day, a rest day and day one', () => {
  const say = ({ items = [], scoreboard = board(), ...days }) =>
    describeToday({ items, library: BUILT_IN_LIBRARY, scoreboard, ...days }).words.join('');
  const scoreboard = board({ baselines: { run1k: fresh(256), wallBall: fresh(380) } });
  const items = [effort('wallBall', null, { reps: 25 }), effort('run1k'), { exerciseId: 'plank' }];
  expect(say({ items, scoreboard })).toBe(
    'Today works on running and wall balls: 2:18 of your gap.',
  );
  expect(say({ scoreboard })).toContain('Your biggest gap is running: 1:20 over the race.');
  expect(say({ scoreboard: board({ baselines: {} }) })).toContain('Time your 1 km run next');
  const ahead = { scoreboard: board({ baselines: { run1k: fresh(200) } }), today: '2027-03-01' };
  expect(say({ ...ahead, raceDate: '2027-04-03' })).toContain('Time your wall balls next');
  for (const raceDate of ['2027-03-02', '2027-02-28'])
    expect(say({ ...ahead, raceDate })).not.toContain('Time your');
});

function rowTrend(secByDay, options) {
  const logs = Object.entries(secByDay).map(([day, sec]) => effortLog(day, [effort('row', sec)]));
  const efforts = effortsAt('row', { division: 'openMen', logs });
  return buildTrend({ efforts, baseline: null, targetSec: 291, ...options });
}

test('a trend is spaced by date, in race-day terms, on a scale that holds the target', () => {
  const trend = rowTrend({ '2027-01-21': 270, '2027-01-01': 300, '2027-01-03': 290 });
  expect(trend.points.map(({ share, plotSec }) => [share, plotSec])).toEqual([
    [0, 339],
    [0.1, 328],
    [1, 305],
  ]);
  expect(trend).toMatchObject({
    ticks: [285, 300, 315, 330, 345],
    dateLabels: ['1 Jan', '11 Jan', '21 Jan'],
  });
});

test('a trend copes with no point, one point, and a log on the day of the baseline', () => {
  const baseline = { sec: 297, kind: 'raceDay', raceDaySec: 297, date: DAY };
  expect(rowTrend({ '2026-01-01': 250 }, { since: DAY })).toBeNull();
  expect(rowTrend({}, { baseline })).toMatchObject({ points: [{ share: 0.5 }] });
  expect(rowTrend({ [DAY]: 245 }, { baseline }).points).toMatchObject([
    { sec: 297, share: 0 },
    { sec: 245, share: 1 },
  ]);
});

test('a trend of 500 days is thinned without losing the best', () => {
  const days = listDays('2025-09-01', 500);
  const trend = rowTrend(
    Object.fromEntries(days.map((day, index) => [day, index === 123 ? 200 : 260])),
  );
  expect(trend).toMatchObject({
    daysPerPoint: 9,
    dateLabels: ['Sep 2025', 'May 2026', 'Jan 2027'],
  });
  expect(trend.points).toHaveLength(56);
  expect(trend.points).toContainEqual(expect.objectContaining({ sec: 200, date: days[123] }));
});

test('weekly running and time are summed from Monday, planned against done', () => {
  const run = (date, km, fields) =>
    effortLog(date, [effort('run1k', km * 360, { distanceM: km * 1000 })], fields);
  const weeks = weeklyVolume({
    sessions: [run('2027-02-08', 8), run('2027-02-14', 10), run('2027-02-15', 12)],
    logs: [
      run('2026-01-01', 9),
      run('2027-02-07', 5),
      run('2027-02-08', 6),
      effortLog(DAY, [], { minutes: 45 }),
    ],
    today: DAY,
    library: BUILT_IN_LIBRARY,
  });
  expect(weeks).toEqual([
    { monday: '2027-02-01', planned: { runM: 0, minutes: 0 }, done: { runM: 5000, minutes: 30 } },
    {
      monday: '2027-02-08',
      planned: { runM: 18_000, minutes: 108 },
      done: { runM: 6000, minutes: 81 },
    },
  ]);
});

test('the next test is one that the athlete has the kit for', () => {
  const nextWith = (equipment) =>
    buildScoreboard({ ...athlete({ baselines: { run1k: fresh(290) } }), equipment }).nextTest;
  expect([null, []].map(nextWith)).toEqual(['wallBall', 'burpeeBroadJump']);
});
