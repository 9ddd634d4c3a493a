import { test } from 'node:test';
import { expect } from 'expect';
import { archiveChanges } from '../../src/domain/library/editing.js';
import {
  BUILT_IN_LIBRARY,
  buildLibrary,
  exerciseFromAi,
} from '../../src/domain/library/library.js';
import { groupOf } from '../../src/domain/items/items.js';
import { replaceLine } from '../../src/domain/parsing/lines.js';
import { readQuickAdd } from '../../src/domain/parsing/quickAdd.js';
import { itemsLike } from './itemShorthand.js';
import { workInWords } from './workInWords.js';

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

const UNREAD = {
  'squat 100x5': 'Which part of “100 x 5” is the sets?',
  'run 1,500 km': 'Is that 1500 or 1.5?',
  'run 5k in 25:00 at 4:00/km': 'don’t agree',
  'row 500m 1000m': 'has both “500m” and “1000m”',
  'row 1k 4:75': 'Seconds go up to 59',
  '9999 wall balls': 'Enter 1 to 2,000 for the reps of Wall balls',
  '160 rounds 1k row + 1k ski': 'Enter 1 to 100 for the rounds',
  '1k row\nAdd 2 burpees every round': 'Can’t read “Add 2 burpees every round”',
  '3 rounds\nBlock A\n9 dips\n9 sit-ups\nBlock B\n9 burpees': 'for each part below',
  [`1k row\n${'9 '.repeat(700)}`]: 'too long to read',
  'Round\tBuy-in\tBurpees\n1\t300m run\t9 reps': 'beside its amount',
  '15m sled pull or 1 min plank + 9 dips': 'Can’t read “9 dips”',
  '9-7-5\nburpees\n30-20-10\n12 wall balls': 'Which exercises is this ladder for?',
  'sled push 4 lengths': 'How far is each of “4 lengths”?',
};
for (const [text, words] of Object.entries(UNREAD)) {
  test(`says why it cannot read ${JSON.stringify(text.slice(0, 60))}, and keeps the line`, () => {
    const { unread, notes } = read(text);
    expect(unread).toMatchObject([{ reason: expect.stringContaining(words) }]);
    expect(unread[0].text).toBe(text.split('\n')[unread[0].line - 1]);
    expect(notes).toContain(unread[0].text.trim());
  });
}

/** What each text comes to once the button with that label is pressed. */
const QUESTIONS = {
  '30m run': { '30 min': 'Run 30 min', '30 metres': 'Run 30 m' },
  'squat 3x5 100k': { '100 kg': 'Back squat 3 × 5 · 100 kg' },
  'run 5k 4:30': { '4:30/km': 'Run 5 km · 4:30/km' },
  '4x800 run @3:20': {
    '3:20/km': 'Run 4 × 800 m · 3:20/km',
    'A time of 3:20': 'Run 4 × 800 m · 3:20',
  },
  '4x500m row in 7:40': { 'All of them': 'Row 4 × 500 m · 1:55' },
  'bike 1:30': { '90 min': 'Bike 1 h 30 min', '90 sec': 'Bike 90 s' },
  '500m ski, then 5x1k': { Row: 'SkiErg 500 m | Row 5 × 1,000 m' },
  '4x800m run + 25 wall balls': {
    'Both repeat': '4 rounds [Run 800 m | Wall balls 25 reps]',
    'Only Run': 'Run 4 × 800 m | Wall balls 25 reps',
  },
  '4 rounds 800m run\n25 wall balls': {
    'Those too': '4 rounds [Run 800 m | Wall balls 25 reps]',
    'This line only': '4 rounds [Run 800 m] | Wall balls 25 reps',
  },
  '1k run + 50 wall balls in 8:00': {
    'Wall balls alone': 'Run 1,000 m | Wall balls 50 reps · 8:00',
  },
  '10 burpees\n200m run\n12 min': { AMRAP: 'AMRAP 12 min [Burpees 10 reps | Run 200 m]' },
  'AMRAP:\n10 burpees\n200m run': { '20 min': 'AMRAP 20 min [Burpees 10 reps | Run 200 m]' },
  '3 rounds\n500m run\nDevil press': { '10 reps': '3 rounds [Run 500 m | Devil press 10 reps]' },
  '9 dips\n9 burpees\nRepeat': { '3 times': '3 rounds [Dips 9 reps | Burpees 9 reps]' },
  '12 thrusters (40/30)': { '40/30 kg': 'Thrusters 12 reps · 40 kg' },
};
for (const [text, answers] of Object.entries(QUESTIONS)) {
  test(`asks about ${JSON.stringify(text)}`, () => {
    const [{ line, choices }] = read(text).questions;
    for (const [label, meant] of Object.entries(answers)) {
      const answer = choices.find((choice) => choice.label === label);
      const reading = read(replaceLine(text, line, answer.text));
      expect([workInWords(reading), ...reading.unread]).toEqual([meant]);
    }
  });
}

test('two loads, two units and race weight become the athlete’s own', () => {
  const text = '30 wall balls (20/14 lb or 9/6 kg)\n15/12 cal row\n20m sled push @ race weight';
  expect(workInWords(read(text, { division: 'openWomen' }))).toBe(
    'Wall balls 30 reps · 6 kg | Row 12 cal | Sled push 20 m · 102 kg · race load',
  );
  expect(workInWords(read(text, { division: 'proMen', ...IMPERIAL }), IMPERIAL.units)).toMatch(
    /^Wall balls 30 reps · 20 lb \| Row 15 cal \| Sled push 20 m · 445.* lb · race load$/,
  );
});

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

test('headings and remarks are kept as typed, and the first is the title', () => {
  const pasted =
    '\uFEFFWeek 3 – Tue 12 Jan\n=====\n\n**Warm-up**\n1. 10\u00A0min bike\n\nMain set\n\t* 1k row (long, calm strokes)  \n- [ ] 1k ski. The pace is yours, so ease into it.';
  expectItems(pasted, 'bike 600s easy | row 1000m | skiErg 1000m');
  expect(read(pasted)).toMatchObject({
    title: 'Week 3 – Tue 12 Jan',
    items: [{ warmUp: true }, { note: 'long, calm strokes' }, { note: '' }],
    notes: [
      'Week 3 – Tue 12 Jan',
      '**Warm-up**',
      'Main set',
      'The pace is yours, so ease into it.',
    ],
    unread: [],
  });
});

test('an unknown name is offered as a new exercise, or as the nearest in the library', () => {
  const { items, newExercises } = read('1k row\nZercher squats 3x5 60kg');
  const [{ exercise, line, choices }] = newExercises;
  expect(exercise).toMatchObject({ name: 'Zercher squats', category: 'strength', measure: 'load' });
  expect(items[1]).toMatchObject({ exerciseId: exercise.id, sets: 3, reps: 5, loadKg: 60 });
  expect(line).toBe(2);
  expect(choices).toContainEqual({ label: 'Back squat', text: 'Back squat 3x5 60kg' });
});

test('blank text is no items, and too much text is refused', () => {
  expect(read(' \n').items).toEqual([]);
  expect(read('1k row\n'.repeat(50)).items).toHaveLength(50);
  expect(read('1k row\n'.repeat(51)).error).toBe('A session holds at most 50 items');
  expect(read('x'.repeat(8001)).error).toBe('Keep this to 8,000 characters');
});

test('the athlete’s own names are read, digits and all, and an archived exercise is not', () => {
  const own = [
    '90/90 hip switch',
    'Clean & jerk',
    'Row (banded)',
    'Жим ногами',
    'SA row',
    'Wattbike',
  ].map((name) => exerciseFromAi(name, { now: 1 }));
  const [{ record: archived }] = archiveChanges(BUILT_IN_LIBRARY.get('plank'), true);
  const library = buildLibrary([...own, archived]);
  for (const { id, name } of own) expectItems(`${name} 3 x 10 reps`, `${id} 3x 10r`, { library });
  expect(read('plank 60s', { library }).unread[0].reason).toContain('Plank is archived');
});
