// Race plans, their rehearsal, and race week.
import { test } from 'node:test';
import { expect } from 'expect';
import * as fc from 'fast-check';
import map from 'lodash/map.js';
import mapValues from 'lodash/mapValues.js';
import sum from 'lodash/sum.js';
import { effort, effortLog } from '../../dev/athletes/efforts.js';
import { RACE_RESULT, RACED_BASELINES } from '../../dev/athletes/raceResult.js';
import { DIVISIONS } from '../../src/data/race.js';
import { buildScoreboard, racePlan } from '../../src/domain/index.js';
import { SEGMENTS, typicalSplits } from '../../src/domain/race/curves.js';
import { ownPlan, raceChoicesOf } from '../../src/domain/race/ownPlan.js';
import { describeRhythm, describeStart } from '../../src/domain/raceDay/planWording.js';
import { raceStage, warmUpSteps } from '../../src/domain/raceDay/raceWeek.js';
import { rehearsal } from '../../src/domain/raceDay/rehearsal.js';
import { biggestWallBallSet, wallBallSets } from '../../src/domain/raceDay/wallBallSets.js';
import { plansWholeRace } from '../../src/domain/scoreboard/efforts.js';
import { targetRecords } from '../../src/domain/targets/targets.js';
import { sessionToTime, targetSecOf } from '../../src/domain/timer/simulation.js';
import { athlete, DAY, FIVE_K } from '../support/scoredAthlete.js';

function planFor(raceChoices, inputs = athlete()) {
  const profile = { division: inputs.division, raceDate: null, raceChoices };
  return ownPlan({ ...inputs, profile, scoreboard: buildScoreboard(inputs) });
}

test('in every division, for any finish and any strengths, a plan adds up in whole seconds', () => {
  const factors = fc.array(fc.integer({ min: 50, max: 200 }), { minLength: 10, maxLength: 10 });
  for (const division of Object.keys(DIVISIONS)) {
    const addsUp = (finishSec, percents) => {
      const own =
        percents &&
        mapValues(
          typicalSplits(division, 5400),
          (sec, part) => (sec * percents[SEGMENTS.indexOf(part)]) / 100,
        );
      const { legs } = racePlan({ division, finishSec, own });
      const parts = legs.map((leg) => [leg.runSec, leg.stationSec, leg.transitionSec]);
      expect(parts.flat().filter((sec) => Number.isInteger(sec) && sec > 0)).toHaveLength(24);
      expect(map(legs, 'clockSec')).toEqual(
        parts.map((_, at) => sum(parts.slice(0, at + 1).flat())),
      );
      expect(legs[7].clockSec).toBe(finishSec);
    };
    fc.assert(fc.property(fc.integer({ min: 2700, max: 18_000 }), fc.option(factors), addsUp), {
      seed: 20,
    });
  }
});

test('with nothing known, a plan has the field’s stations and fade', () => {
  const { legs } = racePlan({ division: 'openMen', finishSec: 5100 });
  expect(map(legs, 'stationSec')).toEqual([270, 178, 296, 320, 291, 130, 306, 406]);
  expect(legs[6].runSec / legs[1].runSec).toBeCloseTo(1.07, 2);
  expect(planFor(null, athlete({ baselines: {} }))).toMatchObject({ basis: 'goal', legs });
});

test('the default plan is the projection, and a weakness stays one at another finish', () => {
  const plan = planFor(null);
  expect(plan).toMatchObject({ basis: 'projection', finishSec: 5500 });
  expect(map(plan.legs, 'stationSec')).toEqual(Object.values(RACE_RESULT.stationsSec));
  const typed = planFor({ basis: 'typed', typedSec: 5100 });
  expect(typed.legs[7].stationSec).toBeGreaterThan(406 + 20);
  expect(typed.legs[7].stationSec).toBeLessThan(485 - 20);
});

test('the goal’s plan keeps a station goal that was typed', () => {
  const choices = { division: 'openMen', goalSec: 5100, baselines: RACED_BASELINES };
  const records = targetRecords({ ...choices, typed: { wallBall: 360 } });
  const targets = new Map(records.map((target) => [target.id, target]));
  const { legs } = planFor({ basis: 'goal' }, { ...athlete(), targets });
  expect(legs[7]).toMatchObject({ stationSec: 360, clockSec: 5100 });
});

test('a simulation without transitions still gives a plan with them', () => {
  const own = { ...typicalSplits('openMen', 5400), transitions: -2 };
  expect(
    racePlan({ division: 'openMen', finishSec: 5000, own }).legs[0].transitionSec,
  ).toBeGreaterThan(40);
});

test('what was chosen follows a race moved by a day, and not the next race', () => {
  const raceChoices = { raceDate: '2027-04-03', basis: 'typed', typedSec: 5000, startMinute: 600 };
  expect(raceChoicesOf({ raceChoices, raceDate: '2027-04-04' })).toBe(raceChoices);
  for (const raceDate of ['2027-09-04', null]) {
    expect(raceChoicesOf({ raceChoices, raceDate })).toMatchObject({
      basis: 'projection',
      startMinute: null,
    });
  }
});

test('each station has its rhythm, and wall balls their sets', () => {
  const { legs } = planFor(null);
  expect(legs.map((leg) => describeRhythm(leg, { biggestSet: 40 }))).toEqual([
    '2:18/500 m',
    '48 s a length',
    '83 s a length',
    '88 s per 20 m',
    '2:29/500 m',
    '34 s per 50 m',
    '83 s per 25 m',
    '25·20·20·20·15',
  ]);
  expect(describeRhythm(legs[7], {})).toBe('2:01 per 25 reps');
  for (let biggest = 5; biggest < 100; biggest += 1) {
    expect(sum(wallBallSets(biggest))).toBe(100);
    expect(Math.max(...wallBallSets(biggest))).toBeLessThanOrEqual(biggest);
  }
});

test('the biggest set is at race load, and is not a whole station with its breaks', () => {
  const sets = [
    { reps: 100 },
    { reps: 60, loadKg: 4 },
    { reps: 20, sets: 2, each: [{}, { reps: 35 }] },
  ];
  const logs = [
    effortLog(
      DAY,
      sets.map((set) => effort('wallBall', null, set)),
    ),
  ];
  expect(biggestWallBallSet(logs, 'openMen')).toBe(35);
  expect(biggestWallBallSet(logs, 'openWomen')).toBe(60);
  expect(biggestWallBallSet([{ ...logs[0], division: 'openMen' }], 'proMen')).toBeNull();
});

test('a rehearsal is the whole race, with the plan’s times and not the goal’s as targets', () => {
  const plan = planFor(null);
  const session = sessionToTime(rehearsal(plan, 'openMen'), athlete());
  expect(plansWholeRace(session, 'openMen')).toBe(true);
  expect(session.items.map(targetSecOf)).toEqual(
    plan.legs.flatMap((leg) => [leg.runSec, leg.stationSec]),
  );
});

test('race week leads to the morning, and only a real race with a time ends the wait', () => {
  const profile = { division: 'openMen', raceDate: DAY };
  const stageOn = (today, ...logs) => raceStage({ profile, logs, today }).stage;
  const finish = (sec, purpose) => effortLog(DAY, [effort('raceTotal', sec)], { purpose });
  expect(['2027-02-05', '2027-02-06', DAY, '2027-02-14'].map((day) => stageOn(day))).toEqual([
    null,
    'week',
    'morning',
    'unlogged',
  ]);
  expect(stageOn(DAY, finish(5400, 'simulation'))).toBe('morning');
  expect(stageOn(DAY, finish(null, 'race'))).toBe('unlogged');
  expect(stageOn(DAY, finish(5400, 'race'))).toBe('raced');
});

test('the warm-up is timed back from the start, and marks the step in hand until then', () => {
  const stepAt = (nowMinute) =>
    warmUpSteps({ startMinute: 640, nowMinute }).find(({ isNow }) => isNow)?.when;
  expect([549, 550, 601, 639, 640].map(stepAt)).toEqual([
    undefined,
    '09:10',
    '10:00',
    '10:30',
    undefined,
  ]);
  expect(warmUpSteps({ startMinute: null, nowMinute: 5 })[0]).toMatchObject({
    when: '90 min',
    isNow: false,
  });
});

test('paces are in the athlete’s unit', () => {
  const plan = { legs: [{ runSec: 300, transitionSec: 50 }], paceSecPerKm: 330 };
  expect(
    ['km', 'mi'].map((distanceUnit) => describeStart(plan, { distanceUnit }).join('')),
  ).toEqual([
    expect.stringContaining('than 5:00/km, and average 5:30.'),
    expect.stringContaining('than 8:03/mi, and average 8:51.'),
  ]);
});

test('a projection that is shown to the minute is planned for that minute', () => {
  expect(planFor(null, athlete(FIVE_K)).finishSec).toBe(110 * 60);
});
