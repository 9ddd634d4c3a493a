// Doubles: shares, the pair's projection, and the timer and planner that follow them.
import { test } from 'node:test';
import { expect } from 'expect';
import * as fc from 'fast-check';
import filter from 'lodash/filter.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import { effort, effortLog } from '../../dev/athletes/efforts.js';
import { ALEX, SOLO_BASELINES } from '../../dev/athletes/racers.js';
import { DIVISIONS, STATION_CODES, raceAmountOf } from '../../src/data/race.js';
import { decidingLogIds } from '../../src/domain/chat/bestLogs.js';
import { buildBlock, buildScoreboard, setsOf } from '../../src/domain/index.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { celebration } from '../../src/domain/logs/remarks.js';
import { athleteFacts } from '../../src/domain/plan/athlete.js';
import { pacesOfProjection } from '../../src/domain/plan/impliedPaces.js';
import { checkPlan } from '../../src/domain/plan/planCheck.js';
import { SPLIT_METRICS, sumSplits, typicalSplits } from '../../src/domain/race/curves.js';
import {
  fitShare,
  singlesOf,
  stepOf,
  suggestShare,
  teamSec,
} from '../../src/domain/race/doubles.js';
import { splitsFromField } from '../../src/domain/race/projection.js';
import { RACE_DAY_FACTOR } from '../../src/domain/race/standards.js';
import { turnsOf } from '../../src/domain/race/turns.js';
import { ownPlan } from '../../src/domain/race/ownPlan.js';
import { partnerFormFrom, readPartnerForm } from '../../src/domain/raceDay/partnerForm.js';
import { rehearsal, rehearsalAlone } from '../../src/domain/raceDay/rehearsal.js';
import { describeBasis } from '../../src/domain/scoreboard/wording.js';
import { sessionToTime } from '../../src/domain/timer/simulation.js';
import { stepsOf } from '../../src/domain/timer/steps.js';
import { describePlace, stepName } from '../../src/domain/timer/wording.js';
import { athlete, DAY, fresh } from '../support/scoredAthlete.js';

const division = 'doublesMixed';
const pairWith = ({ partner = ALEX, ...options } = {}) => ({
  ...athlete({ division, baselines: SOLO_BASELINES, ...options }),
  partner,
});
const projected = (options) => buildScoreboard(pairWith(options)).projection;
const sharing = (shares) => ({ partner: { ...ALEX, shares } });
const holds = (...property) => fc.assert(fc.property(...property), { seed: 20, numRuns: 300 });

const anyStation = fc.constantFrom(...STATION_CODES);
const anySec = fc.integer({ min: 60, max: 1200 });
const anySolo = fc.record({ ownSec: anySec, partnerSec: anySec });

test('suggested shares are never slower than half each, however that is swapped', () => {
  holds(anyStation, anySolo, fc.nat(19), (code, solo, swaps) => {
    const half = fitShare(code, { own: raceAmountOf(code) / 2, swaps });
    const share = suggestShare(code, solo);
    expect(teamSec(code, { ...solo, ...share })).toBeLessThanOrEqual(
      teamSec(code, { ...solo, ...half }),
    );
    expect((share.own - half.own) * (solo.ownSec - solo.partnerSec)).toBeLessThanOrEqual(0);
  });
});

test('any share comes in whole lengths and reps that make up the station', () => {
  holds(anyStation, anySolo, fc.nat(110), fc.nat(25), (code, solo, percent, swaps) => {
    const [whole, step] = [raceAmountOf(code), stepOf(code)];
    const share = fitShare(code, { own: (whole * percent) / 100, swaps });
    const turns = turnsOf(code, { ...solo, ...share, sec: 300 });
    expect(turns.every(({ amount }) => amount > 0 && amount % step === 0)).toBe(true);
    expect([sumBy(turns, 'amount'), sumBy(filter(turns, 'isOwn'), 'amount')]).toEqual([
      whole,
      share.own,
    ]);
    expect(Math.abs(sumBy(turns, 'sec') - 300)).toBeLessThanOrEqual(turns.length / 2);
  });
});

test('two equal partners land near the Doubles bands for their run pace', () => {
  const anyDoubles = fc.constantFrom(
    ...Object.keys(DIVISIONS).filter((each) => DIVISIONS[each].doubles),
  );
  holds(anyDoubles, fc.integer({ min: 4200, max: 7200 }), (doubles, soloSec) => {
    const solo = pick(typicalSplits(singlesOf(doubles), soloSec), SPLIT_METRICS);
    const timesSec = mapValues(solo, (sec, metric) => Math.round(sec / RACE_DAY_FACTOR[metric]));
    const { sec, parts } = projected({
      division: doubles,
      baselines: mapValues(timesSec, fresh),
      partner: { ...ALEX, timesSec },
    });
    const band = splitsFromField(doubles, { run1k: parts.run1k.sec });
    const misses = STATION_CODES.map((code) => Math.abs(parts[code].sec / band[code] - 1));
    expect(Math.max(...misses)).toBeLessThan(0.15);
    expect(Math.abs(sec / sumSplits(band) - 1)).toBeLessThan(0.03);
  });
});

test('the slower runner sets the pace, and solo times and shares move the estimate', () => {
  const { sec, parts, pair } = projected();
  expect([pair.run.ownSec, parts.run1k.sec]).toEqual([325, 349]);
  expect(parts.row).toMatchObject({ estimated: true, assumed: false });
  expect(parts.sledPull.assumed).toBe(true);
  const logs = [effortLog(DAY, [effort('row', 215)])];
  expect(projected({ logs }).sec).toBeLessThan(sec);
  expect(decidingLogIds(pairWith({ logs }))).toEqual([logs[0].id]);
  expect(projected({ logs: [effortLog(DAY, [effort('sledPull', 900)])] }).sec).toBe(sec);
  expect(projected(sharing({ sledPush: { own: 0, swaps: 0 } })).sec).toBeGreaterThan(sec + 60);
});

test('a real Doubles result takes over, and singles ignores the partner', () => {
  const race = (inDivision) => [
    effortLog(DAY, [effort('raceTotal', 5000)], { purpose: 'race', division: inDivision }),
  ];
  expect(projected({ logs: race(division), ...sharing({ row: { own: 0, swaps: 0 } }) }).sec).toBe(
    5000,
  );
  expect(projected({ logs: race('openMen'), baselines: {} })).toMatchObject({
    anchor: null,
    pair: { name: 'Alex' },
  });
  expect(projected({ division: 'openMen' })).toEqual(
    projected({ division: 'openMen', partner: null }),
  );
});

test('after a race too, the pair runs no faster than its slower runner', () => {
  const race = effortLog('2027-01-20', [effort('raceTotal', 5000)], { purpose: 'race', division });
  const tested = effortLog(DAY, [effort('run1k', 240)], { purpose: 'test', division });
  const [ahead, level] = [240, 279].map((sec) =>
    projected({ logs: [race], baselines: { run1k: fresh(sec) } }),
  );
  expect(ahead.parts.run1k.sec).toBe(level.parts.run1k.sec);
  expect(ahead.parts.run1k.sec).toBeGreaterThanOrEqual(ahead.pair.run.partnerSec);
  expect(pacesOfProjection(ahead).fiveK).toBeLessThan(pacesOfProjection(level).fiveK);
  expect(projected({ logs: [race, tested] }).sec).toBe(5000);

  const wasSlower = projected({ logs: [race, tested], baselines: { run1k: fresh(288) } });
  expect(wasSlower.parts.run1k.sec).toBe(349);
  expect(wasSlower.sec).toBeLessThan(5000);
  expect(wasSlower.logIds).toContain(tested.id);
});

test('one athlete’s 2 km row, or own turn in a simulation, is no team time', () => {
  const alone = { partner: null, baselines: { run1k: fresh(260) } };
  const turn = effortLog(DAY, [effort('row', 95, { distanceM: 500 })], {
    purpose: 'simulation',
    division,
  });
  expect(
    projected({ ...alone, others: { row: { sec: 420, distanceM: 2000 } }, logs: [turn] }).sec,
  ).toBe(projected(alone).sec);
});

test('a team’s split is no new best over a solo time', () => {
  const { rows } = buildScoreboard(pairWith({ logs: [effortLog(DAY, [effort('skiErg', 263)])] }));
  const race = effortLog(DAY, [effort('raceTotal', 5000), effort('skiErg', 220)], {
    purpose: 'race',
    division,
  });
  expect(celebration(race, { rows, division })).toBeNull();
});

test('with nothing timed there are still shares, and no finish', () => {
  const { projection, pair } = buildScoreboard(pairWith({ baselines: {} }));
  expect([projection, pair.stations.sledPull.own]).toEqual([null, 25]);
});

test('the form keeps what is sound and names what is not', () => {
  const form = partnerFormFrom(ALEX);
  expect(readPartnerForm(form, division)).toEqual({ partner: ALEX });
  const slip = { ...form, name: ' ', times: { ...form.times, fiveK: '26' } };
  expect(readPartnerForm(slip, division)).toMatchObject({
    partner: { fiveKSec: null, timesSec: ALEX.timesSec },
    nameError: 'Enter your partner’s name',
    faultyTime: 'fiveK',
  });
});

const CHOSEN = sharing({
  skiErg: { own: 400, swaps: 3 },
  sledPush: { own: 0, swaps: 0 },
  wallBall: { own: 70, swaps: 3 },
});

test('the timer shows a pair their turns, and gives one athlete the other’s as rest', () => {
  const inputs = pairWith(CHOSEN);
  const scoreboard = buildScoreboard(inputs);
  const plan = {
    ...ownPlan({ ...inputs, profile: { division }, scoreboard }),
    pair: scoreboard.pair,
  };
  expect(rehearsal(plan, division).items[1]).toMatchObject({
    note: 'Alex 300 m, You 200 m, Alex 300 m, You 200 m',
    durationSec: scoreboard.pair.stations.skiErg.sec,
  });
  const workout = { session: sessionToTime(rehearsalAlone(plan, division), inputs) };
  const steps = stepsOf(workout);
  expect(
    steps
      .slice(0, 8)
      .map((step) => stepName(step, library))
      .join(),
  ).toBe('Run,Alex’s turn,SkiErg,Alex’s turn,SkiErg,Run,Alex’s turn,Run');
  expect(describePlace({ workout, steps, progress: { index: 4 } })).toBe('Station 1 of 7');
});

test('the planner trains the athlete’s share at their own paces, and passes Plan check', () => {
  const block = { startDate: '2027-02-15', endDate: '2027-05-09' };
  const profile = { division, raceDate: '2027-05-08', racesDone: 'few' };
  const factsOf = (partner) =>
    athleteFacts({ ...pairWith(), profile: { ...profile, partner }, library });
  const facts = factsOf(CHOSEN.partner);
  expect(facts.paces).toEqual(factsOf(null).paces);
  expect(JSON.stringify(facts) + describeBasis(projected())).not.toContain('Alex');

  const options = { ...facts, ...block, sessionsPerWeek: 4 };
  const { sessions } = buildBlock(options);
  const sets = setsOf(sessions.find(({ title }) => title === 'Half simulation'));
  expect(filter(sets, { exerciseId: 'sledPush' })).toEqual([]);
  expect(filter(sets, { exerciseId: 'wallBall' })).toMatchObject([
    { reps: 35, restSec: expect.any(Number) },
  ]);
  const raced = filter(sessions, {
    type: 'compromisedRun',
    intensity: 'hard',
    purpose: 'training',
  });
  const inTurns = raced.filter(({ title }) => title !== 'Race-pace touch');
  const wallBalls = filter(inTurns.flatMap(setsOf), { exerciseId: 'wallBall' });
  expect(wallBalls.length).toBeGreaterThan(0);
  expect(wallBalls.every(({ restSec }) => restSec > 0)).toBe(true);
  expect(checkPlan({ block, sessions, options, library, units: facts.units })).toEqual([]);
});
