// Other ways to write the same work. All are model-written and model-labelled.
import { test } from 'node:test';
import { expect } from 'expect';
import { readQuickAdd } from '../../src/domain/index.js';
import { replaceLine } from '../../src/domain/parsing/lines.js';
import { describeReadings, expectReading } from './describeReadings.js';

describeReadings({
  'amounts and loads as they are spelt': {
    'Row\n[400m]\n9 dips': 'Row 400 m | Dips 9 reps',
    'Run\t[400m]': 'Run 400 m',
    '300 m. Run\n25 m. Sled Push': 'Run 300 m | Sled push 25 m',
    '9 wall balls @ 9(6)kg': 'Wall balls 9 reps · 9 kg',
    '9 wall balls (9|6kg)': 'Wall balls 9 reps · 9 kg',
    '20m sandbag lunges 30kg (20kg)': 'Sandbag lunges 20 m · 30 kg',
    '9 KB swings (M28/F20kg)': 'Kettlebell swings 9 reps · 28 kg',
    '18(14) cal ski': 'SkiErg 18 cal',
    '9 wall balls (14/10# to 10/9′)': 'Wall balls 9 reps · 6.35 kg',
    'Deadlift 3x5 at 80 percent': 'Deadlift 3 × 5 · 80% of 1RM',
    'Dips 3 x 9 working sets': 'Dips 3 × 9',
    'Power clean, triples, 5 sets': 'Power clean 5 × 3',
    'Split squat 3x7 p/s': 'Split squat 3 × 7 per side',
    '5 x 600s at race pace': 'Run 5 × 600 m · race pace',
    '5 x 600m run, 2 min 15 rest': 'Run 5 × 600 m · 2:15 rest',
    '3 x 2k pace 4:50': 'Run 3 × 2 km · 4:50/km',
    '3 x 2km run @ 4.50/km': 'Run 3 × 2 km · 4:50/km',
    '3 x 2km run - aim for 4:50/km': 'Run 3 × 2 km · 4:50/km',
    '40m sled push @ 4 x 45s': 'Sled push 40 m',
    '40m sled push 205/155 added': 'Sled push 40 m · 92.99 kg',
    '25 wall balls, 2 sets max': 'Wall balls 25 reps',
    '25 wall balls (beginner 15, advanced 35)': 'Wall balls 25 reps',
    '9 burpee box step-overs (24/20)': 'Burpee box step-overs 9 reps',
    '5 x 600 on the 4 min': 'Every 4 min × 5 [Run 600 m]',
    '\u001b[1m3 rounds\u001b[0m\n① 300m run\n② 9 dips™': '3 rounds [Run 300 m | Dips 9 reps]',
  },
  names: {
    '20m sled push + pull': 'Sled push 20 m | Sled pull 20 m',
    '20m sled pull and push': 'Sled pull 20 m | Sled push 20 m',
    'Sled push + pull (20m each)': 'Sled push 20 m | Sled pull 20 m',
    '30m walking sandbag lunges': 'Sandbag lunges 30 m',
    '30m burpee + broad jump': 'Burpee broad jumps 30 m',
    'Sandbag row x 9': 'Bent-over row 9 reps',
    '300m: skiing': 'SkiErg 300 m',
    '120 doubles': 'Double-unders 120 reps',
    '8 min warm-up (bike or row)\n4 x 300m ski': 'Bike 8 min · warm-up | SkiErg 4 × 300 m',
    'Station 1: 300m row\nStation 2: Burpees to plate for 9 reps': 'Row 300 m | Burpees 9 reps',
  },
  headers: {
    '3-Round Circuit:\n300m run\n9 dips': '3 rounds [Run 300 m | Dips 9 reps]',
    'Giant set x 3\n300m run\n9 dips': '3 rounds [Run 300 m | Dips 9 reps]',
    'In 14 min do as many rounds of:\n300m run\n9 dips': 'AMRAP 14 min [Run 300 m | Dips 9 reps]',
    'Every 4:00, x5\n300m run\n9 dips': 'Every 4 min × 5 [Run 300 m | Dips 9 reps]',
    'Every 4 minutes on the minute x 5\n300m run\n9 dips':
      'Every 4 min × 5 [Run 300 m | Dips 9 reps]',
    '3 rounds of 45/15\nSki\nDips': '3 rounds [SkiErg 45 s · 15 s rest | Dips 45 s · 15 s rest]',
    '3 laps, 45s work 15s rest\nSki\nDips':
      '3 rounds [SkiErg 45 s · 15 s rest | Dips 45 s · 15 s rest]',
    '60s on, 15s off x 6 sets, rotating:\nSki\nDips':
      '3 rounds [SkiErg 60 s · 15 s rest | Dips 60 s · 15 s rest]',
    '2 min per station, 30s transition\n300m ski\n30 dips':
      'SkiErg 300 m · 30 s rest | Dips 30 reps · 30 s rest',
    'Engine AMRAPs\n2 x 3 min AMRAP (3:00 on / 1:00 off)\n200m run\nMax cal row':
      'AMRAP 3 min · 60 s rest after [Run 200 m | Row max effort] | AMRAP 3 min [Run 200 m | Row max effort]',
    '4:00 AMRAPs, rest 2:00 between:\n9 dips + 200m run\nMax cal row':
      'AMRAP 4 min · 2 min rest after [Dips 9 reps | Run 200 m] | AMRAP 4 min [Row max effort]',
    '30 20 10\nDips\nBurpees': '3 rounds [Dips 30-20-10 reps | Burpees 30-20-10 reps]',
  },
  'what a header, a cap or a rest is for': {
    'On the 2:00 x 6 rounds:\n150m run\n9 dips': 'Every 2 min × 6 [Run 150 m | Dips 9 reps]',
    'EMOMx12\nOdd: 9 dips\nEven: 9 burpees': 'EMOM 12 min [Dips 9 reps | Burpees 9 reps]',
    '3 x 6 min rounds\n300m run\n9 dips\nRest in the remaining time':
      'Every 6 min × 3 [Run 300 m | Dips 9 reps]',
    'Wearing a 9kg vest, do three rounds:\n300m run\n9 dips': '3 rounds [Run 300 m | Dips 9 reps]',
    '24 min steady, 3 rounds\n4 min run\n4 min ski': '3 rounds [Run 4 min | SkiErg 4 min]',
    'As many meters as possible in 9 minutes of:\nSled push': 'AMRAP 9 min [Sled push max effort]',
    '300m ski\n\n9 dips\n\n200m ski\n\nTime cap: 9 min':
      'For time · 9 min cap [SkiErg 300 m | Dips 9 reps | SkiErg 200 m]',
    '3 rounds\n300m run\n9 dips\nRest up to 45s': '3 rounds · 45 s rest [Run 300 m | Dips 9 reps]',
    '3 rounds\n300m run\n9 dips\nRest 4 min\nThen 2 rounds\n300m ski\nRest 45s':
      '3 rounds · 4 min rest after [Run 300 m | Dips 9 reps] | 2 rounds · 45 s rest [SkiErg 300 m]',
    '3 rounds\n300m run\n9 dips\nTarget score: 14 minutes': '3 rounds [Run 300 m | Dips 9 reps]',
    '3 rounds\n300m run\n9 dips\nRun alternative: 400m row, 900m bike':
      '3 rounds [Run 300 m | Dips 9 reps]',
    'Example session: 5 x 600m hard': 'Run 5 × 600 m',
    '3km at 4:50/km (4 min easy)': 'Run 3 km · 4:50/km | Run 4 min · easy',
  },
  'the minutes of an EMOM': {
    'EMOM 9\n#1 9 dips\n#2 9 burpees\n#3 rest': 'EMOM 9 min [Dips 9 reps | Burpees 9 reps]',
    'EMOM 9\nFirst minute: 9 dips\nSecond minute: 9 burpees\nThird minute: rest':
      'EMOM 9 min [Dips 9 reps | Burpees 9 reps]',
    'EMOM 9\n1) 9 dips 2) 9 burpees 3) rest': 'EMOM 9 min [Dips 9 reps | Burpees 9 reps]',
    'Alternating on the minute x 12\nMinute 1: 9 dips\nMinute 2: 9 burpees':
      'EMOM 12 min [Dips 9 reps | Burpees 9 reps]',
    'EMOM 10\nMinutes 1-5: 9 dips\nMinutes 6-10: 7 burpees':
      'EMOM 5 min [Dips 9 reps] | EMOM 5 min [Burpees 7 reps]',
    'EMOM 6\n2 thrusters\nAdd 2 reps each minute': 'EMOM 6 min [Thrusters 2-4-6-8-10-12 reps]',
    'E4MOM:\n5000m row\n5 dips (every 4 min)': 'Row 5,000 m | Every 4 min [Dips 5 reps]',
    '4 rounds\n30 dips\n300m row\n*Every 5 min do 9 burpees\n*30 min cap':
      '4 rounds · 30 min cap [Dips 30 reps | Row 300 m] | Every 5 min [Burpees 9 reps]',
  },
  'what is in the rounds, and what is between': {
    '3 rounds\n1/ 300m run\n2/ 9 dips\nRest 90s before the next round':
      '3 rounds · 90 s rest [Run 300 m | Dips 9 reps]',
    '3 rounds\n300m run\n9 dips\n700m row (cash out)':
      '3 rounds [Run 300 m | Dips 9 reps] | Row 700 m',
    '3 rounds\n300m run\n9 dips\nLast: 700m row': '3 rounds [Run 300 m | Dips 9 reps] | Row 700 m',
    '3 rounds\n300m run\n9 dips\nAfter your final round, row 700m':
      '3 rounds [Run 300 m | Dips 9 reps] | Row 700 m',
    '3 rounds\n300m run\n9 dips\n\nFinish\n5 min walk':
      '3 rounds [Run 300 m | Dips 9 reps] | Walk 5 min',
    '300m run\n9 dips\n3 rounds\nThen row 700m': '3 rounds [Run 300 m | Dips 9 reps] | Row 700 m',
    '700m row\nFollowed by:\nx3\n300m run\n9 dips':
      'Row 700 m | 3 rounds [Run 300 m | Dips 9 reps]',
    '700m row\nRest 4 min\n3 rounds\n9 dips\n9 burpees\nRest 4 min\n700m run':
      'Row 700 m · 4 min rest | 3 rounds · 4 min rest after [Dips 9 reps | Burpees 9 reps] | Run 700 m',
    'Before each station, run 600m\n300m ski\n9 dips':
      'Run 600 m | SkiErg 300 m | Run 600 m | Dips 9 reps',
    'Between stations: 200m run + 5 burpees\n300m ski\n9 dips':
      'SkiErg 300 m | Run 200 m | Burpees 5 reps | Dips 9 reps',
    '2 rounds: 600m run + one rotating station (300m ski, 9 dips)':
      'Run 600 m | SkiErg 300 m | Run 600 m | Dips 9 reps',
    '3 rounds\n300m run\n9 dips\nScaling:\n2 rounds\n200m run\n\n2 rounds\n100m run':
      '3 rounds [Run 300 m | Dips 9 reps]',
  },
});

test('each way to give the women’s figure gives it to women', () => {
  for (const load of ['@ 9(6)kg', '(9|6kg)', '9kg (6kg)', '(M9/F6kg)', '(M 9 / W 6 kg)']) {
    const { items } = readQuickAdd(`25 wall balls ${load}`, { division: 'openWomen' });
    expect(items).toMatchObject([{ reps: 25, loadKg: 6 }]);
  }
});

test('“death by” asks how long to plan for, and the answer adds a rep each minute', () => {
  const text = 'Dips 3x9\nDeath by burpees';
  const [{ line, choices }] = readQuickAdd(text).questions;
  expectReading(
    replaceLine(text, line, choices[0].text),
    'Dips 3 × 9 | EMOM 10 min [Burpees 1–10 reps]',
  );
  expectReading('Death by Dips\n3 rounds\n9 dips\n200m run', '3 rounds [Dips 9 reps | Run 200 m]');
});

test('the answer to “death by” keeps every word of the name', () => {
  const [{ choices }] = readQuickAdd('Death by heavy thrusters').questions;
  expect(choices[0].text).toBe('EMOM 10: 1 heavy thrusters, add 1 rep each minute');
});

test('work that cannot fit its interval, or climbs until it fails, is flagged', () => {
  for (const text of [
    'EMOM 10\n1. 9 dips\n2. 20 min flow ladder',
    'EMOM 10\n9 dips\n*Add one rep every minute until you can no longer finish them.',
    '4 x 20 cal ski + 600m run for time',
  ])
    expect(readQuickAdd(text).unread).toHaveLength(1);
});

test('a table with only spaces is read where a row has all its cells', () => {
  const table = 'Exercise  Sets  Reps  Rest\nDeadlift  3  6  90\nDips 4 9 45';
  expectReading(table, 'Deadlift 3 × 6 · 90 s rest | Dips 4 × 9 · 45 s rest');
  expect(readQuickAdd(`${table}\nBurpees 9 45`).unread).toMatchObject([{ line: 4 }]);
});

test('repeats at a rower’s 2k pace are asked about, and not taken for a run', () => {
  const { questions, unread } = readQuickAdd('Test 2\n8 x 400m at 2k pace');
  expect(unread).toEqual(questions);
  expect(questions[0].choices.map(({ label }) => label)).toEqual(['Run', 'Row', 'SkiErg']);
});
