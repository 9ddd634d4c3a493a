import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { expect } from 'expect';
import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import * as v from 'valibot';
import { readQuickAdd, setsOf } from '../../src/domain/index.js';
import { BUILT_IN_LIBRARY } from '../../src/domain/library/library.js';
import { replaceLine } from '../../src/domain/parsing/lines.js';
import { Group, Item } from '../../src/domain/records/workSchemas.js';

const SEED = 16;

const WORKOUTS = readFileSync(new URL('workouts.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line).text);
const LINES = [
  ...WORKOUTS.flatMap((text) => text.split('\n')),
  ...`|0:00-4:00|4:00-9:00 rest|Round 2: 9 dips|Set 1 · 5 reps|Row · 500 m|Block A|Warm-up|Sets: 3|Women: 6kg|x 3
    |Repeat|Station|Or|Exercise\tSets\tReps|Dips\t3\t9|40s on 20s off|Result: 4 rounds + 3 reps
    |Odd rounds: 9 dips|Add 2 reps each round|Every 200m do 9 dips|Beginner: 2 rounds|Barbell: 40kg|20 min:
    |9 dips (men 6kg, women 4kg)|The run should be 300m|Repeat twice|A1) Dips 3x9|A2) Row 3x200m|6 to 1
    |4x300m alternating ski/row|40 min run including 4 x 1 min|We will do 3 rounds of:|2 blocks of 6 min`.split(
    /\s*\|/,
  ),
];
const PIECES =
  `run row wb squat plank farmers zercher warm-up cool-down amrap emom every cap max rpe zone or 3 4 25
  400 0 1,5 99999999 five half 1k 30m 800m 2mi 24kg 9/6kg 20/14 8-12 21-15-9 4:30 1:05:00 90s 70% 12cal
  min h /km x 3x 3x10 sets reps rounds times rest each between total pace easy of in at for with on
  and then to + , . : @ ( ) · - / | * → 🔥 é İ constructor __proto__`.split(/\s+/);

const anyPieces = fc
  .array(fc.tuple(fc.constantFrom(...PIECES), fc.constantFrom(' ', ' ', ' ', '', '\n')), {
    maxLength: 5,
  })
  .map((pieces) => pieces.flat().join(''));
const anyLines = fc
  .array(fc.constantFrom(...LINES), { maxLength: 6 })
  .map((lines) => lines.join('\n'));
const anyText = fc.oneof(
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  { weight: 4, arbitrary: anyLines },
  {
    weight: 10,
    arbitrary: fc
      .tuple(fc.oneof(fc.constantFrom('', ...WORKOUTS), anyLines), anyPieces, fc.nat())
      .map(([text, pieces, place]) => {
        const words = text.split(/(?<=\s)/);
        return words.toSpliced(place % (words.length + 1), 0, pieces).join('');
      }),
  },
);

test('any text gives work that can be stored, and a sentence for each line that it cannot read', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const { items, groups, unread, newExercises } = readQuickAdd(text);
      const offered = newExercises.map(({ exercise }) => exercise.id);
      for (const item of items) {
        expect(v.parse(Item, item)).toEqual(item);
        expect(BUILT_IN_LIBRARY.has(item.exerciseId) || offered.includes(item.exerciseId)).toBe(
          true,
        );
      }
      for (const group of groups) expect(v.parse(Group, group)).toEqual(group);
      for (const { line, reason, choices } of unread) {
        expect(reason).toMatch(/^[^a-z](?!.*(undefined|NaN|\[object))/s);
        for (const choice of choices) readQuickAdd(replaceLine(text, line, choice.text));
      }
    }),
    { seed: SEED, numRuns: 700, examples: [['3 rounds\n4 200m run\nAdd 2 reps each round']] },
  );
});

// The numbers that only give a place in a list.
const ORDINAL = /(?:^[^\p{L}\d\n]*|(?:min|round|set) ?|(?<![a-z])[a-h])$/iu;

test('no number is lost: changing any one of them changes the work or the notes', () => {
  const kept = (text) => {
    const { items, groups, notes } = readQuickAdd(text);
    return { items, groups, notes };
  };
  fc.assert(
    fc.property(anyText, (text) => {
      const reading = kept(text);
      for (const { 0: digits, index } of text.matchAll(/(?<![\d.,])\d+/g)) {
        const [before, after] = [text.slice(0, index), text.slice(index + digits.length)];
        const line = before.split('\n').at(-1);
        if (ORDINAL.test(line) && (/\p{L}/u.test(line) || /^[a-d]?[.:)]/.test(after))) continue;
        expect(kept(`${before}${Number(digits) + 1}${after}`)).not.toEqual(reading);
      }
    }),
    {
      seed: SEED,
      numRuns: 250,
      examples: [['21-15-9 amrap\nwith 30/24 cal row → 15m sled pull'], ['run 60-70-80%']],
    },
  );
});

test('no word is lost: one that the reader does not know is in a name or a note', () => {
  fc.assert(
    fc.property(
      anyText,
      fc.nat(),
      fc.constantFrom('quux ', ', or quux ', '(on quux) '),
      (text, place, remark) => {
        const words = text.split(/(?<=\s)/);
        const { items, notes, error } = readQuickAdd(
          words.toSpliced(place % words.length, 0, remark).join(''),
        );
        expect(error ?? JSON.stringify([items, notes])).toMatch(/quux|at most/i);
      },
    ),
    { seed: SEED, numRuns: 250, examples: [['7x1k, 1 min jog between ', 4, ', or quux ']] },
  );
});

test('a circuit comes to the same work however it is laid out', () => {
  const anyWork = fc.oneof(
    fc.record({
      name: fc.constantFrom('Run', 'ski erg', 'ROW'),
      distanceM: fc.constantFrom(150, 400, 1000),
    }),
    fc.record({
      name: fc.constantFrom('Wall Balls', 'sit-ups', 'Sissy squats'),
      reps: fc.integer({ min: 5, max: 30 }),
    }),
  );
  const anyWording = fc.constantFrom(
    ({ name, distanceM, reps }) => `${reps ?? `${distanceM}m`} ${name}`,
    ({ name, distanceM, reps }) => `${name} x ${reps ?? `${distanceM} m`}`,
    ({ name, distanceM, reps }) =>
      `${name}: ${reps ? `${reps} reps` : `${distanceM} meters`} (smooth)`,
  );
  const anyLayout = fc.record({
    title: fc.constantFrom([], ['“TIDE”'], ['## Tuesday session', '']),
    header: fc.constantFrom('N Rounds', 'N RFT:', 'Nx', 'Complete N rounds of the following:'),
    bullet: fc.constantFrom('', '- ', '  • '),
    footer: fc.constantFrom(
      [],
      ['Rest 90 sec between rounds'],
      ['', 'Time cap: 30 min'],
      ['Goal: under 20:00'],
    ),
    lineEnd: fc.constantFrom('\n', '\r\n', '\n\n'),
  });
  const anyList = fc.array(anyWork, { minLength: 2, maxLength: 5 });
  fc.assert(
    fc.property(
      anyList,
      fc.integer({ min: 2, max: 9 }),
      anyWording,
      anyLayout,
      (list, rounds, word, layout) => {
        const { title, header, bullet, footer, lineEnd } = layout;
        const lines = [
          ...title,
          header.replace('N', rounds),
          ...list.map((work) => bullet + word(work)),
          ...footer,
        ];
        const reading = readQuickAdd(lines.join(lineEnd));
        const total = (sets, field) => sumBy(sets, (set) => set[field] ?? 0);
        expect(reading.unread).toEqual([]);
        for (const field of ['reps', 'distanceM']) {
          expect(total(setsOf(reading), field)).toBe(rounds * total(list, field));
        }
      },
    ),
    { seed: SEED, numRuns: 300 },
  );
});
