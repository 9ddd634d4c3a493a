import { test } from 'node:test';
import { expect } from 'expect';
import * as fc from 'fast-check';
import { ATHLETES, requestFor } from '../../dev/eval/blockAthletes.js';
import { readAnswer } from '../../src/domain/generation/answer.js';
import { briefOf } from '../../src/domain/generation/brief.js';
import { plannedSessionOf } from '../../src/domain/generation/sessions.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';

const { options, slots } = requestFor(ATHLETES[0], '2027-01-11');
const slot = slots.find(({ runM }) => runM > 0);
const read = (written) => readAnswer(written, { slot, options, library });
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

test('a renamed station has one name in the brief, so the model does not look for a substitute', () => {
  const exercises = [{ ...library.get('row'), name: 'C2' }];
  const brief = briefOf({ options, exercises }, { slots });
  expect(brief.exercises).toEqual(
    expect.arrayContaining(brief.raceStandards.map(({ name }) => name)),
  );
  expect(brief.raceStandards).toContainEqual(
    expect.objectContaining({ station: 'row', name: 'C2' }),
  );
});
