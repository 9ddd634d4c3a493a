import { test } from 'node:test';
import { expect } from 'expect';
import * as fc from 'fast-check';
import { ATHLETES, requestFor } from '../../dev/eval/blockAthletes.js';
import { readAnswer } from '../../src/domain/generation/answer.js';
import { briefOf } from '../../src/domain/generation/brief.js';
import { plannedSessionOf } from '../../src/domain/generation/sessions.js';
import { describeGroup, describeItem } from '../../src/domain/items/describe.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { slotWith } from '../support/generatedBlock.js';

const request = requestFor(ATHLETES[0], '2027-01-11');
const { options, units } = request;
const slot = slotWith('stations', { runM: 4000, strength: 'heavy' });
const read = (written, more) => readAnswer(written, { slot, options, library, ...more });
const answerOf = (parts, title = 'Circuit') => ({ date: slot.date, title, parts });

test('zeros, nulls, fractions and a long title are tidied, and rounds become a group', () => {
  const plank = { exercise: ' PLANKS ', durationSec: 44.6, reps: 0, loadKg: null, note: null };
  const { session } = read(answerOf([{ rounds: 3, restSec: 60, items: [plank] }], 'x'.repeat(99)));
  expect(session.title).toBe(`${'x'.repeat(79)}…`);
  expect(session.items).toMatchObject([
    {
      exerciseId: 'plank',
      durationSec: 45,
      reps: null,
      note: '',
      groupId: session.groups.find(({ rounds, restSec }) => rounds === 3 && restSec === 60).id,
    },
  ]);
});

test('a number that cannot be corrected is a problem that names its field', () => {
  const { problem } = read(answerOf([{ items: [{ exercise: 'Plank', reps: -4 }] }]));
  expect(problem).toBe('items.0.reps: Enter 1 to 2,000');
});

test('whatever a model writes is a session that can be saved, or a problem in words', () => {
  const number = fc.oneof(fc.nat(60), fc.double({ noNaN: true, noDefaultInfinity: true }));
  const item = fc.record(
    {
      exercise: fc.oneof(fc.constantFrom('Run', 'Sled push', 'Row', '__proto__'), fc.string()),
      ...Object.fromEntries(
        ['sets', 'distanceM', 'durationSec', 'loadKg', 'paceSecPerKm'].map((key) => [key, number]),
      ),
    },
    { requiredKeys: ['exercise'] },
  );
  const part = fc.record({
    rounds: fc.nat(5),
    items: fc.array(item, { minLength: 1, maxLength: 2 }),
  });
  fc.assert(
    fc.property(
      fc.oneof(
        fc.jsonValue(),
        part.map((one) => answerOf([one])),
      ),
      (written) => {
        const { session, problem } = read(written);
        const outcome = problem ?? plannedSessionOf(session, { blockId: 'b', slot }).title;
        expect(outcome).toMatch(/\w/);
      },
    ),
    { seed: 5, numRuns: 1000 },
  );
});

const ITEMS = [
  [{ exercise: 'Deadlift', sets: 3, reps: 5, loadKg: [60, 80, 100] }, '3 × 5 · 60/80/100 kg'],
  [{ name: 'Deadlift', sets: '3', reps: '5', weight: '60/80/100kg' }, '3 × 5 · 60/80/100 kg'],
  [{ exercise: 'Deadlift', sets: [{ reps: 5 }, { reps: 3 }], load_kg: 90 }, '5-3 reps · 90 kg'],
  [{ exercise: 'Burpees', reps: '21-15-9' }, '21-15-9 reps'],
  [{ exercise: 'Push-ups', sets: 3, reps: '8-10', load: 'bodyweight' }, '3 × 8–10'],
  [{ exercise: 'Push-ups', sets: 3, reps: 'max', rpe: '8/10' }, '3 × max reps · RPE 8'],
  [{ exercise: 'Side plank', sets: 2, reps: '30 s each side' }, '2 × 30 s per side'],
  [{ exercise: 'Run', reps: 6, distanceM: 400, rest: '1:30' }, '6 × 400 m · 90 s rest'],
  [{ exercise: 'Run', distanceKm: 3.5 }, '3.5 km'],
  [{ exercise: 'Run', distance: '1,000 m', pace: '10:30/mi' }, '1,000 m · 6:31/km'],
  [{ exercise: 'Row', distanceM: 500, pace: '2:05/500m' }, '500 m · 2:05/500 m'],
  [{ exercise: 'Row', distanceM: 500, paceSecPerKm: 125 }, '500 m · 2:05/500 m'],
  [{ exercise: 'Farmers carry', distanceM: 50, load: '2 x 24 kg' }, '50 m · 24 kg'],
  [{ exercise: 'Air bike', reps: '15 cal' }, '15 cal'],
];
for (const [written, meant] of ITEMS) {
  test(`${JSON.stringify(written)} is ${meant}`, () => {
    const { session } = read(answerOf([{ items: [written] }]));
    expect(describeItem(session.items[0], { library, units })).toBe(meant);
  });
}

test('all four kinds of group are read, with a figure for each round', () => {
  const items = (reps) => ['Burpees', 'Sit-ups'].map((exercise) => ({ exercise, reps }));
  const { session } = read(
    answerOf([
      { rounds: 3, restSec: 60, items: items(10) },
      { kind: 'emom', rounds: 5, items: items(10) },
      { type: 'AMRAP', minutes: 8, items: items(10) },
      { kind: 'for time', rounds: 3, capSec: 600, items: items([21, 15, 9]) },
    ]),
  );
  expect(session.groups.map(describeGroup)).toEqual([
    '3 rounds · 60 s rest',
    'EMOM 10 min',
    'AMRAP 8 min',
    '3 rounds for time · 10 min cap',
  ]);
  expect(describeItem(session.items.at(-1), { library, units })).toBe('21-15-9 reps');
});

test('a long run of 9 metres, or of 60 seconds, is asked for again', () => {
  const longRun = (figures) =>
    read(answerOf([{ items: [{ exercise: 'Run', ...figures }] }]), {
      slot: slotWith('longRun', { runM: 9000 }),
    });
  expect(longRun({ distanceM: 9 })).toEqual({
    problem: expect.stringContaining('9 km is 9000'),
    reasons: ['units', 'running'],
  });
  expect(longRun({ durationSec: 60 }).session).toBeUndefined();
});

const bodyweight = ['Push-ups', 'Sit-ups', 'Dead bug'].map((exercise) => ({ exercise, reps: 10 }));

test('unknown kit is not assumed to be there', () => {
  const names = ['Power clean', 'Leg press', 'Atlas stone load'];
  const items = [...bodyweight, ...names.map((exercise) => ({ exercise, reps: 5 }))];
  const keptWith = (equipment) =>
    read(answerOf([{ items }]), { options: { ...options, equipment } }).session.items.length;
  expect([keptWith([]), keptWith(null)]).toEqual([3, 6]);
});

test('a session that loses what its title names is asked for again', () => {
  const items = [
    { exercise: 'Sled push', distanceM: 25 },
    { exercise: 'Dumbbell lunges', reps: 10 },
    ...bodyweight.slice(1),
  ];
  const written = {
    ...answerOf([{ items }], 'Sled and lunges'),
    notes: 'Drive the sled. Breathe.',
  };
  const readFor = (limits) =>
    read(written, {
      slot: slotWith('strength', { strength: 'heavy' }),
      options: { ...options, ...limits },
    });
  expect(readFor({ avoid: ['pushing', 'lunging'], equipment: [] })).toMatchObject({
    problem: expect.stringContaining('cannot do Sled push or Dumbbell lunges'),
    reasons: ['purpose'],
  });
  // With a substitute it would do, if the second answer is no better, under honest words.
  expect(readFor({ equipment: ['weights', 'barbell'] })).toMatchObject({
    session: { title: 'Strength', notes: 'Breathe.' },
    reasons: ['purpose'],
  });
});

test('the brief gives a renamed station one name, and each substitute by the kit of its day', () => {
  const exercises = [{ ...library.get('row'), name: 'C2' }];
  const slots = [null, []].map((awayKit) => slotWith('stations', { stations: ['row'], awayKit }));
  const brief = briefOf({ ...request, exercises }, { slots });
  expect(brief.exercises).toContain('C2');
  expect(brief.raceStandards.row.name).toBe('C2');
  expect(brief.slots[0]).not.toHaveProperty('substitutes');
  expect(brief.slots[1]).toMatchObject({ awayKit: [], substitutes: { row: expect.any(String) } });
});
