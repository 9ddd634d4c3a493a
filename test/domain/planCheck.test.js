import { describe, test } from 'node:test';
import { expect } from 'expect';
import {
  START,
  dateOf,
  item,
  HARD,
  on,
  run,
  twiceWeekly,
  check,
  found,
  said,
} from './manualPlan.js';

describe('how it speaks', () => {
  test('says nothing of an empty block, or of a first session', () => {
    const options = { raceDay: 83, untested: ['row'] };
    expect(check([], options)).toEqual([]);
    expect(
      check([on(0, { type: 'stations', items: [item('wallBall', { reps: 50 })] })], options),
    ).toEqual([]);
  });

  test('names the week and leads to the session', () => {
    expect(check([on(43, HARD), on(44, HARD), on(46)])[0]).toEqual({
      rule: 'hardDays',
      message: 'Two hard days in a row in week 7',
      advice: 'Put an easy day between “Day 43” and “Day 44”.',
      sessionId: 'day44',
      fix: { kind: 'Two hard days in a row', sessionId: 'day44' },
    });
  });

  test('gives a repeated fault once', () => {
    const inWeeks = (weeks) =>
      weeks.flatMap((week) => [on(week * 7 - 7, HARD), on(week * 7 - 6, HARD), on(week * 7 - 3)]);
    expect(said('hardDays', inWeeks([2, 3, 4, 6, 7]))).toEqual([
      'Two hard days in a row in weeks 2–4, 6 and 7',
    ]);
    expect(said('hardDays', inWeeks([1, 3, 5, 7, 9]))).toEqual([
      'Two hard days in a row in weeks 1, 3, 5, 7 and 9',
    ]);
    expect(said('hardDays', inWeeks([1, 3, 5, 7, 9, 11]))).toEqual([
      'Two hard days in a row in weeks 1, 3, 5 and several more',
    ]);
  });

  test('puts what cannot be done first, and what is missing last', () => {
    const jumps = { ...HARD, items: [item('boxJump', { reps: 10 })] };
    const findings = check([on(0, HARD), on(1, jumps), on(4)], { avoid: ['jumping'] });
    expect(findings.map(({ rule }) => rule)).toEqual(['avoidAndReturn', 'hardDays', 'strength']);
  });

  test('leaves alone the past, skipped sessions and the race itself', () => {
    expect(said('hardDays', [on(0, HARD), on(1, HARD), on(4)], { today: dateOf(2) })).toEqual([]);
    expect(said('hardDays', [on(0, HARD), on(1, { ...HARD, skipped: true })])).toEqual([]);
    expect(check([on(20, { ...HARD, purpose: 'race' })], { raceDay: 20 })).toEqual([]);
  });
});

describe('the calendar', () => {
  test('race day, the week after it, double days and empty weeks', () => {
    expect(
      said('calendar', [on(10), on(12, { type: 'recovery' }), on(17)], { raceDay: 10 }),
    ).toEqual(['Training on race day', 'Training too soon after the race']);
    expect(said('calendar', [on(18)], { raceDay: 10 })).toEqual([]);
    expect(said('calendar', [on(2), on(2)])).toEqual(['Two sessions on one day in week 1']);
    expect(said('calendar', [on(0), on(3), on(14), on(17)])).toEqual(['Nothing planned in week 2']);
  });

  test('only a generated block is held to the days that were asked for', () => {
    const prefs = { sessionsPerWeek: 3, trainingDays: [1, 3, 5] };
    expect(said('calendar', twiceWeekly(1), prefs)).toEqual([]);
    expect(said('calendar', twiceWeekly(1), { ...prefs, block: { source: 'ai' } })).toEqual([
      'A session on a day off in week 1',
      'Sessions missing in week 1',
    ]);
    const midWeek = { source: 'ai', generation: { prefs, fromDate: on(3).date } };
    expect(said('calendar', [on(4)], { block: midWeek })).toEqual([]);
  });

  test('phases', () => {
    expect(said('phases', [on(80, { phase: 'taper' })], { raceDay: 105 })).toEqual([
      'A taper with no race in week 12',
    ]);
    expect(said('phases', [on(80, { phase: 'taper' })], { raceDay: 104 })).toEqual([]);
    expect(said('phases', [on(0, { phase: 'build' }), on(7, { phase: 'base' })])).toEqual([
      'Phases out of order in week 2',
    ]);
    expect(
      said(
        'phases',
        twiceWeekly(12, () => ({ phase: 'base' })),
      ),
    ).toEqual(['The phases are out of balance']);
  });

  test('hard days by the size of the week, and a rest day', () => {
    expect(said('hardDays', [on(0, HARD), on(3, { purpose: 'test' })])).toEqual([
      'Too many hard days in week 1',
    ]);
    expect(said('hardDays', [on(0, HARD), on(3, HARD), on(5)])).toEqual([]);
    const sixDays = [0, 1, 2, 3, 4, 5].map((day) => on(day));
    expect(said('hardDays', [...sixDays, on(6)])).toEqual(['No rest day in week 1']);
    expect(said('hardDays', [...sixDays, on(6, { type: 'recovery' })])).toEqual([]);
  });
});

describe('growth', () => {
  const weeksOf = (...totalsM) =>
    totalsM.flatMap((totalM, week) => [0, 3].map((day) => run(week * 7 + day, totalM / 2)));

  test('running rises by 10% or 2 km on the highest of three weeks', () => {
    expect(said('weeklyGrowth', weeksOf(10_000, 12_000, 8000, 14_000))).toEqual([]);
    expect(said('weeklyGrowth', weeksOf(10_000, 12_600))).toEqual([
      'Running jumps too fast in week 2',
    ]);
    expect(said('weeklyGrowth', weeksOf(44_000), { weeklyRunM: 40_000 })).toEqual([]);
    expect(said('weeklyGrowth', weeksOf(16_000))).toEqual([
      'A lot of running to start with in week 1',
    ]);
    expect(
      found('weeklyGrowth', weeksOf(48_280), { weeklyRunM: 32_187, distanceUnit: 'mi' })[0].advice,
    ).toBe('That is 30 mi after 20 mi. Keep the week to 22 mi.');
  });

  test('weeks run from Monday, and a short first week is no measure of the second', () => {
    const fromFriday = { block: { startDate: dateOf(4) } };
    const sessions = [4, 6, 7, 9, 11, 13].map((day) => on(day, { minutes: 60 }));
    expect(said('weeklyGrowth', sessions, fromFriday)).toEqual([]);
    expect(said('calendar', [on(7), on(7)], fromFriday)).toEqual([
      'Two sessions on one day in week 2',
    ]);
  });

  test('minutes rise by 15%', () => {
    const rising = (minutes) => twiceWeekly(2, (week) => ({ minutes: week === 1 ? 100 : minutes }));
    expect(said('weeklyGrowth', rising(115))).toEqual([]);
    expect(said('weeklyGrowth', rising(121))).toEqual(['Training time jumps too fast in week 2']);
  });

  test('a first short log does not turn a sound week into a jump', () => {
    const firstLog = { weeklyRunM: 3000, longestRunM: 3000, fewLogs: true };
    expect(
      ['weeklyGrowth', 'longestRun'].flatMap((rule) => said(rule, weeksOf(10_000), firstLog)),
    ).toEqual([]);
  });

  test('the longest run starts from the stated one, a third of the week, or 5 km', () => {
    expect(said('longestRun', [run(0, 11_000)], { longestRunM: 10_000 })).toEqual([]);
    expect(said('longestRun', [run(0, 11_600)], { weeklyRunM: 30_000 })).toEqual([
      'Longest run jumps too far in week 1',
    ]);
    expect(said('longestRun', [run(0, 6100)])).toEqual(['A long run to start with in week 1']);
    const forgotten = [run(0, 10_000), run(20, 6000), run(31, 10_000)];
    expect(found('longestRun', forgotten, { longestRunM: 10_000 })).toMatchObject([
      { sessionId: 'day31' },
    ]);
  });

  test('a lighter week after four, from eight weeks', () => {
    const withFifth = (minutes) =>
      twiceWeekly(8, (week) => ({ minutes: week === 5 ? minutes : 50 }));
    expect(said('deload', withFifth(46), { weeks: 8 })).toEqual([
      'A lighter week is due in week 5',
    ]);
    expect(said('deload', withFifth(35), { weeks: 8 })).toEqual([]);
    expect(said('deload', withFifth(24), { weeks: 8 })).toEqual([
      'A very deep drop in training in week 5',
    ]);
    expect(said('deload', twiceWeekly(7), { weeks: 7 })).toEqual([]);
  });

  test('the first week back is gentle', () => {
    const back = [on(0), on(2, HARD), on(4, { minutes: 61 })];
    const facts = { today: START, weeklyMinutes: 200 };
    expect(said('avoidAndReturn', back, { ...facts, daysMissed: 6 })).toEqual([]);
    expect(said('avoidAndReturn', back, { ...facts, daysMissed: 7 })).toEqual([
      'A hard day straight after a break in week 1',
      'Too much straight after a break in week 1',
    ]);
    expect(said('avoidAndReturn', [on(0), on(3), on(11, HARD)])).toEqual([
      'A hard day straight after a break in week 2',
    ]);
  });
});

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
