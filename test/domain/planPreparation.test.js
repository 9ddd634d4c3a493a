// What Plan check says of a block that is safe but prepares nobody, or that forgets the athlete's life.
import { test } from 'node:test';
import { expect } from 'expect';
import range from 'lodash/range.js';
import { HARD, dateOf, found, item, on, said } from './manualPlan.js';

const RACER = { raceDay: 83, level: 'raced' };
const wallBalls = (sets, reps) => item('wallBall', { sets, reps });
const running = (distanceM) => item('run', { distanceM });

/** Twelve like weeks, with these items on Monday, Wednesday and Friday. */
const weekly = (days, minutes = 60) =>
  range(12).flatMap((week) => days.map((items, at) => on(week * 7 + at * 2, { items, minutes })));
const withGymDay = (...items) => weekly([items, [running(5000)], [running(6000)]]);

test('wall balls have to reach the level’s dose and set size', () => {
  const few = withGymDay(wallBalls(4, 20));
  expect(found('stationDose', few, RACER)[0].advice).toBe(
    'In your biggest week, build the wall balls from 80 to 170 reps.',
  );
  expect(found('setSize', few, RACER)[0].advice).toMatch('Your biggest set is 20. Build to 50');
  for (const rule of ['stationDose', 'setSize']) {
    expect(said(rule, withGymDay(wallBalls(3, 50)), RACER)).toEqual([]);
    expect(said(rule, few, { ...RACER, level: 'first' })).toEqual([]);
  }
});

test('wall balls have to follow a run, and one run has to come near 8 km', () => {
  const apart = withGymDay(wallBalls(3, 50));
  expect(said('raceLike', apart, RACER)).toEqual(['No wall balls straight after a run']);
  expect(said('endurance', apart, RACER)).toEqual(['No long run']);
  const together = withGymDay(running(8000), wallBalls(3, 50));
  expect([...said('raceLike', together, RACER), ...said('endurance', together, RACER)]).toEqual([]);
});

test('a plan with short sessions, two a week or no race owes no peak', () => {
  const days = [[wallBalls(2, 20)], [running(3000)], [running(3000)]];
  expect(said('stationDose', weekly(days), RACER)).toHaveLength(1);
  expect(said('stationDose', weekly(days, 30), RACER)).toEqual([]);
  expect(said('stationDose', weekly(days.slice(0, 2)), RACER)).toEqual([]);
  expect(said('stationDose', weekly(days), { level: 'raced' })).toEqual([]);
});

test('days away hold nothing, or only what the kit there allows', () => {
  const trip = { from: dateOf(7), to: dateOf(9) };
  const sessions = [on(6), on(8, { items: [wallBalls(3, 20)] }), on(10)];
  expect(said('life', sessions, { away: [trip] })).toEqual([
    'A session while you are away in week 2',
  ]);
  const withKit = { away: [{ ...trip, kit: ['weights'] }] };
  expect(said('life', sessions, withKit)).toEqual([]);
  expect(found('equipment', sessions, withKit)).toMatchObject([{ sessionId: 'day8' }]);
});

test('another race has two easy days before it and three after', () => {
  const otherRaces = [{ date: dateOf(12) }];
  const isFaulted = (day) => said('life', [on(day, HARD)], { otherRaces }).length > 0;
  expect([9, 10, 15, 16].map(isFaulted)).toEqual([false, true, true, false]);
});
