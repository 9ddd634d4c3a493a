import { describe, test } from 'node:test';
import { expect } from 'expect';
import { item, HARD, on, run, twiceWeekly, found, said } from './manualPlan.js';

describe('content', () => {
  const squats = {
    type: 'strength',
    intensity: 'moderate',
    items: [item('backSquat', { reps: 5 })],
  };

  test('mostly easy and mostly running', () => {
    const tempo = { ...HARD, items: [item('run', { durationSec: 1800 })] };
    expect(
      said(
        'mostlyEasy',
        twiceWeekly(4, () => tempo),
      ),
    ).toEqual(['Too little easy training in weeks 1–4']);
    expect(
      said(
        'mostlyEasy',
        twiceWeekly(4, () => squats),
      ),
    ).toEqual(['Too little running in weeks 1–4']);
    expect(
      said(
        'mostlyEasy',
        twiceWeekly(4, () => squats),
        { avoid: ['running'] },
      ),
    ).toEqual([]);
    expect(
      said(
        'mostlyEasy',
        twiceWeekly(3, () => tempo),
      ),
    ).toEqual([]);
  });

  test('strength each week, away from hard runs and the race', () => {
    expect(
      said(
        'strength',
        twiceWeekly(2, (week) => (week === 1 ? squats : {})),
      ),
    ).toEqual(['No strength work in week 2']);
    expect(said('strength', [on(0, squats), on(1, HARD)])).toEqual([
      'Heavy legs the day before a hard run in week 1',
    ]);
    expect(said('strength', [on(13, squats)], { raceDay: 20 })).toEqual([
      'Heavy legs in race week',
    ]);
    expect(said('strength', [on(12, squats)], { raceDay: 20 })).toEqual([]);
  });

  test('every station or a substitute in 14 days, and the largest gaps weekly', () => {
    const first = ['skiErg', 'platePush', 'sledPull', 'burpeeBroadJump'];
    const second = ['row', 'farmersCarry', 'sandbagLunge', 'wallBall'];
    const plan = (lists) =>
      twiceWeekly(2, (week) => ({ phase: 'build', items: lists[week - 1].map((id) => item(id)) }));
    expect(said('stations', plan([first, second]))).toEqual([]);
    expect(found('stations', plan([first, second.slice(1)]))[0].advice).toBe(
      'Train the row at least once in 14 days. A substitute counts.',
    );
    const gaps = [
      { metric: 'run1k', sec: 200 },
      { metric: 'wallBall', sec: 90 },
    ];
    expect(said('stations', plan([first, second]), { gaps })).toEqual([
      'No work on a weak station in week 1',
    ]);
  });

  test('compromised runs, each with three changes into a run of 400 m', () => {
    const rounds = (count, distanceM) => {
      const group = { id: 'g', rounds: count };
      return {
        type: 'compromisedRun',
        items: [item('run', { distanceM, group }), item('wallBall', { reps: 25, group })],
      };
    };
    const thin = ['A compromised run with too few changes in week 1'];
    expect(said('compromisedRuns', [on(0, rounds(4, 400))])).toEqual([]);
    expect(said('compromisedRuns', [on(0, rounds(3, 800))])).toEqual(thin);
    expect(said('compromisedRuns', [on(0, rounds(6, 200))])).toEqual(thin);
    expect(said('compromisedRuns', twiceWeekly(1))).toEqual([]);
    expect(said('compromisedRuns', twiceWeekly(2))).toEqual([
      'No compromised run in weeks 1 and 2',
    ]);
    expect(
      said(
        'compromisedRuns',
        [0, 2, 4].map((day) => on(day, rounds(4, 400))),
      ),
    ).toEqual(['Too many compromised runs in week 1']);
  });

  test('paces come from the 1 km time', () => {
    expect(said('pace', [run(0, 5000, { paceSecPerKm: 375 })])).toEqual([]);
    expect(found('pace', [run(0, 5000, { durationSec: 1650 })])).toMatchObject([
      {
        message: 'Running too fast for your 1 km time in week 1',
        advice: 'The run at 5:30/km would suit you at 6:15/km to 7:15/km.',
      },
    ]);
    expect(said('pace', [run(0, 5000, { paceSecPerKm: 375 })], { paces: null })).toEqual([
      'Run paces with no baseline behind them in week 1',
    ]);
  });

  test('loads come from the division, and race load is met twice', () => {
    const push = (loadKg) => ({ items: [item('sledPush', { distanceM: 25, loadKg })] });
    expect(said('load', [on(0, push(190))])).toEqual([]);
    expect(said('load', [on(0, push(195))])).toEqual([
      'Station loads far above race load in week 1',
    ]);
    const plan = (heavyWeeks) =>
      twiceWeekly(10, (week, isMonday) => push(isMonday && heavyWeeks.includes(week) ? 152 : 120));
    expect(said('load', plan([6]), { raceDay: 84 })).toEqual(['Too little work at race load']);
    expect(said('load', plan([6, 8]), { raceDay: 84 })).toEqual([]);
  });

  test('absent kit, with its substitute', () => {
    const ski = on(0, { items: [item('skiErg', { distanceM: 500 })] });
    expect(found('equipment', [ski], { equipment: ['bands'] })).toMatchObject([
      {
        message: 'Equipment you don’t have (SkiErg) in week 1',
        advice: 'Swap “SkiErg” for “Band pulldown”.',
      },
    ]);
  });
});

describe('the approach to the race', () => {
  const rowTest = { purpose: 'test', items: [item('row', { distanceM: 1000 })] };

  test('tests', () => {
    expect(said('tests', twiceWeekly(2), { untested: ['row'] })).toEqual([
      'No test in the first 10 days',
    ]);
    expect(said('tests', twiceWeekly(2), { untested: ['row'], equipment: [] })).toEqual([]);
    expect(said('tests', [...twiceWeekly(2), on(9, rowTest)], { untested: ['row'] })).toEqual([]);
    expect(said('tests', twiceWeekly(8))).toEqual(['A test is due in week 7']);
    expect(said('tests', [on(0, rowTest), on(14, rowTest)])).toEqual([
      'A retest too soon in week 3',
    ]);
  });

  test('a simulation 14 to 42 days out', () => {
    const plan = (day) => [...twiceWeekly(8), on(29, rowTest), on(day, { purpose: 'simulation' })];
    expect(said('tests', plan(41), { weeks: 8, raceDay: 55 })).toEqual([]);
    expect(said('tests', plan(43), { weeks: 8, raceDay: 55 })).toEqual([
      'A simulation too close to the race',
      'No simulation before the race',
    ]);
  });

  test('the taper is counted back from a midweek race', () => {
    const taper = (early, late, touch = HARD) => [
      ...twiceWeekly(2, () => ({ minutes: 100 })),
      ...[17, 21].map((day) => on(day, { minutes: early })),
      on(24, { minutes: late }),
      on(27, { minutes: late, ...touch }),
    ];
    const race = { weeks: 5, raceDay: 31 };
    expect(said('taper', taper(80, 59), race)).toEqual([]);
    expect(said('taper', taper(80, 65), race)).toEqual(['Not enough taper before the race']);
    expect(said('taper', taper(54, 40), race)).toEqual(['The taper cuts too deep']);
    expect(said('taper', taper(70, 50, {}), race)).toEqual(['No race-pace work in race week']);
    expect(said('taper', [on(29, HARD)], race)).toEqual(['A hard session just before the race']);
  });
});
