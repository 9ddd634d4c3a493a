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
