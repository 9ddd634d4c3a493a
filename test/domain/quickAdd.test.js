import { test } from 'node:test';
import { expect } from 'expect';
import { archiveChanges } from '../../src/domain/library/editing.js';
import {
  BUILT_IN_LIBRARY,
  buildLibrary,
  exerciseFromAi,
} from '../../src/domain/library/library.js';
import { groupOf } from '../../src/domain/items/items.js';
import { readQuickAdd } from '../../src/domain/parsing/quickAdd.js';
import { itemsLike } from './itemShorthand.js';

const UNSAID = {
  sets: null,
  reps: null,
  distanceM: null,
  durationSec: null,
  loadKg: null,
  paceSecPerKm: null,
  restSec: null,
  easy: false,
};
const IMPERIAL = { units: { weightUnit: 'lb', distanceUnit: 'mi' } };

const read = (text, itemFormat) =>
  readQuickAdd(text, {
    library: BUILT_IN_LIBRARY,
    units: { weightUnit: 'kg', distanceUnit: 'km' },
    ...itemFormat,
  });
const expectItems = (text, shorthand, itemFormat) =>
  expect(read(text, itemFormat)).toMatchObject({ items: itemsLike(shorthand, UNSAID) });
const roundsIn = (text) =>
  read(text).items.map((item) => groupOf(item, read(text))?.rounds ?? null);

const READINGS = {
  '5x1k run @4:30 rest 90s': 'run 5x 1000m 270pace 90rest',
  '100 wall balls 6kg': 'wallBall 100r 6kg',
  'squat 3x5 225lb': 'backSquat 3x 5r 102.06kg',
  'SQUAT 3 × 5 @ 102,5 KG': 'backSquat 3x 5r 102.5kg',
  'squat 100kg x 5': 'backSquat 5r 100kg',
  'bench 3x8 @ 60': 'benchPress 3x 8r 60kg',
  'pull-ups 3x5 +10kg': 'pullUp 3x 5r 10kg',
  '1,000 m row in 4.05': 'row 1000m 245s',
  '2x500m row @2:10': 'row 2x 500m 260pace',
  '1k ski @4:10': 'skiErg 1000m 250s',
  '8x400 run @1:32 r60': 'run 8x 400m 92s 60rest',
  '400m run x 8, 2 min rest': 'run 8x 400m 120rest',
  '3x2 min row 30s rest': 'row 3x 120s 30rest',
  'run 10k in 1:05': 'run 10000m 3900s',
  '45 min easy run': 'run 2700s easy',
  '2k warm-up jog then 80m burpees': 'run 2000m easy | burpeeBroadJump 80m',
  'Farmer’s carry 200m 2x24kg 1:52': 'farmersCarry 200m 24kg 112s',
  'sled push 4x12.5m 152kg rest 2m': 'sledPush 4x 12.5m 152kg 120rest',
  '4x25 wb 1:10 each': 'wallBall 4x 25r 70s',
  'plank 2m': 'plank 120s',
  "Run 60' Z2": 'run 3600s easy',
  'Plank 3x45"': 'plank 3x 45s',
  "squat 3x5 100kg r2'": 'backSquat 3x 5r 100kg 120rest',
  'Run 10 x 1 min on / 1 min off': 'run 10x 60s 60rest',
  'Ski 8 x 40s on 20s off': 'skiErg 8x 40s 20rest',
  'BSS 3x8 e/s 16kg': 'splitSquat 3x 8r 16kg',
  'run 6x400m then 200m jog': 'run 6x 400m | run 200m',
  '2050 row\n1k ski': 'row 2050m | skiErg 1000m',
  'Workout 3, 12/01/27\n1k ski': 'skiErg 1000m',
  'Weeks 1-4\n1k ski': 'skiErg 1000m',
  'Monday or Tuesday\n1k ski': 'skiErg 1000m',
  'Wall-Ball': 'wallBall',
  'Back squat:\n3x5 100kg': 'backSquat 3x 5r 100kg',
};
for (const [text, shorthand] of Object.entries(READINGS)) {
  test(`reads ${JSON.stringify(text)}`, () => expectItems(text, shorthand));
}

const REFUSALS = {
  'zercher squat 3x5': 'Can’t read “zercher”',
  '1k row\n\n20 devil presses': 'Can’t read “devil presses” on line 3',
  'Zercher squats\n3x5 60kg': 'Can’t read “zercher” on line 1',
  'squat 3x8-10': 'not a range',
  'squat 3x5 @ 80%': 'Give the load in kg or lb',
  'squat 3x5 100k': 'a load or a distance',
  'squat 100x5': 'Which part of “100 x 5” is the sets?',
  'squat 100': 'What is “100”?',
  '30m run': 'minutes or metres',
  'run 1,500 km': 'Is that 1500 or 1.5?',
  'run 5k 4:30': 'Write 4:30/km',
  '4x800 run @3:20': 'a pace or a time',
  '6x800m run, 3:20 split': 'a pace or a time',
  '4x500m row in 7:40': 'for one set or all of them',
  'run 5k in 25:00 at 4:00/km': 'don’t agree',
  '4x800m run + 25 wall balls': 'Start with “4 rounds”',
  '1k run + 50 wall balls in 8:00': 'for Wall balls alone',
  '4 rounds 800m run\n25 wall balls': 'What does “4 rounds” cover?',
  '1k row 1k ski': 'Put a + between',
  'row 500m 1000m': 'has both “500m” and “1000m”',
  '5x1k': 'Which exercise is',
  'row 1k 4:75': 'Seconds go up to 59',
  '9999 wall balls': 'Enter 1 to 2,000 for the reps of Wall balls',
  '160 rounds 1k row + 1k ski': 'Enter 1 to 100 for the rounds',
  'run 6x400m / 200m jog': 'the recovery between repeats',
  'run 6x400m, 2 min walk': 'the recovery between repeats',
  '30 wall balls 10ft': 'Is “10ft” a height?',
  'box jumps 3x10 24"': 'a time or a length',
  "sled push 4x50'": 'a time or a length',
  'lunges 100m 20kg dumbbell': 'Sandbag lunges uses other kit than “dumbbell”',
  'bike 1:30': 'hours or minutes',
  '12 min: 10 burpees + 200m run': 'Is “12 min” for Burpees alone?',
  'AMRAP:\n10 burpees\n200m run': 'Can’t read “amrap” on line 1',
  'Twice through:\n10 burpees\n200m run': 'Write it like 2 rounds',
  '1k row\nOr:\n1k ski': 'Add one choice',
  'Workout 4 rounds:\n10 burpees\n200m run': 'Can’t read “workout” on line 1',
  'Workout 100 burpees\n1k row': 'Can’t read “workout” on line 1',
  'squats 5-5-5\n1k row': 'on line 1',
  'squats 8-10\n1k row': 'not a range',
  '21-15-9\nthrusters\npull ups': 'on line 1',
  '+': 'Name an exercise',
};
for (const [text, words] of Object.entries(REFUSALS)) {
  test(`refuses ${JSON.stringify(text)}`, () =>
    expect(read(text)).toEqual({ error: expect.stringContaining(words) }));
}

test('a load or pace with no unit is in the athlete’s', () => {
  expectItems('squat 3x5 @225', 'backSquat 3x 5r 102.06kg', IMPERIAL);
  expectItems('run 6 miles @8:02', 'run 9656m 299.5pace', IMPERIAL);
  expectItems('5x1k run @4:30 rest 90s', 'run 5x 1000m 270s 90rest', IMPERIAL);
});

test('rounds read the same however they are written', () => {
  const { items } = read('4 rounds 800m run + 25 wall balls, rest 2 min');
  expect(items).toMatchObject(
    itemsLike('run 800m | wallBall 25r', {
      ...UNSAID,
      groupId: 'g1',
    }),
  );
  for (const text of [
    '4 × [800 m run + 25 wall balls] rest 2:00',
    '(800m run, 25 WB) x4, 2 min rest',
    '4 rounds (rest 2 min):\n800m run\n25 wall balls',
    '4x\r\n• 800m run\r\n• 25 wall balls\r\n• 120s between rounds\r\n',
    '4 rounds of\n\n800m run\n\n25 wall balls\n\nrest 2 min',
  ]) {
    expect({ text, items: read(text).items }).toEqual({ text, items });
  }
});

test('rounds end at a blank line, an outdent, a heading, “then” or the cool-down', () => {
  for (const ending of [
    '\n\n- 1k row',
    '\n1k row',
    '\n- Finisher:\n- 1k row',
    '\n- then 1k row',
    '\n- 5 min cool-down',
  ]) {
    expect(roundsIn(`3 rounds\n- 400m run\n- 10 burpees${ending}`)).toEqual([3, 3, null]);
  }
  expect(roundsIn('1k ski, 3 rounds 400m run + 10 burpees then 1k row')).toEqual([
    null,
    3,
    3,
    null,
  ]);
});

test('a pasted session loses its headings, bullets and blank lines, and says which headings', () => {
  const pasted =
    '\uFEFFWeek 3 – Tue 12 Jan\n=====\n\n**Warm-up**\n1. 10\u00A0min bike\n\nMain set\n\t* 1k row  \n- [ ] 1k ski\n';
  expectItems(pasted, 'bike 600s | row 1000m | skiErg 1000m');
  expect(read(pasted).headings).toEqual(['Week 3 – Tue 12 Jan', '**Warm-up**', 'Main set']);
});

test('blank text is no items, and too much text is refused', () => {
  expect(read(' \n').items).toEqual([]);
  expect(read('1k row\n'.repeat(50)).items).toHaveLength(50);
  expect(read('1k row\n'.repeat(51)).error).toBe('A session holds at most 50 items');
  expect(read('x'.repeat(4001)).error).toBe('Keep this to 4,000 characters');
});

test('the athlete’s own names are read, digits and all, and an archived exercise is not', () => {
  const own = ['90/90 hip switch', 'Clean & jerk', 'Row (banded)', 'Жим ногами'].map((name) =>
    exerciseFromAi(name, { now: 1 }),
  );
  const [{ record: archived }] = archiveChanges(BUILT_IN_LIBRARY.get('plank'), true);
  const library = buildLibrary([...own, archived]);
  for (const { id, name } of own) expectItems(`${name} 3 x 10 reps`, `${id} 3x 10r`, { library });
  expect(read('plank 60s', { library }).error).toContain('Plank is archived');
});
