// Workouts in the forms that coaches publish. All are model-written and model-labelled.
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { expect } from 'expect';
import sumBy from 'lodash/sumBy.js';
import { readQuickAdd, setsOf } from '../../src/domain/index.js';
import { BUILT_IN_LIBRARY, findExercise } from '../../src/domain/library/library.js';
import { replaceLine } from '../../src/domain/parsing/lines.js';
import { workInWords } from './workInWords.js';

function formatsOf({ items, groups }) {
  const kinds = groups.map(({ kind }) => kind).filter((kind) => kind !== 'rounds');
  if (items.some(({ each }) => each)) return new Set([...kinds, 'ladder']);
  const repeats = groups.some(({ kind, rounds }) => kind !== 'emom' && rounds > 1);
  return new Set(repeats ? [...kinds, 'rounds'] : kinds);
}

describe('labelled workouts', () => {
  const lines = readFileSync(new URL('workouts.jsonl', import.meta.url), 'utf8')
    .trim()
    .split('\n');
  for (const { text, expect: meant } of lines.map((line) => JSON.parse(line))) {
    test(JSON.stringify(text), () => {
      const reading = readQuickAdd(text);
      const runs = setsOf(reading).filter(({ exerciseId }) => exerciseId === 'run');
      expect(formatsOf(reading)).toEqual(new Set(meant.formats));
      expect(reading.items.map(({ exerciseId }) => exerciseId)).toEqual(
        meant.exercises.map((name) => findExercise(BUILT_IN_LIBRARY, name).id),
      );
      if (meant.runM !== null) expect(sumBy(runs, 'distanceM')).toBe(meant.runM);
      expect(reading.unread).toEqual(reading.questions);
      expect(reading.questions).toHaveLength(meant.ask ? 1 : 0);
    });
  }
});

const READINGS = {
  'where a list ends': {
    '600 m Run, then\n3 Rounds\n12 Burpees\n16 Sit Ups, then\n600 m Run':
      'Run 600 m | 3 rounds [Burpees 12 reps | Sit-ups 16 reps] | Run 600 m',
    '3 rounds\n300m ski\n9 burpees\nrest 2 min between rounds\n700m jog':
      '3 rounds · 2 min rest [SkiErg 300 m | Burpees 9 reps] | Run 700 m',
    'a) For time\n900m row\nb) 3 rounds\n9 burpees\n11 dips':
      'For time [Row 900 m] | 3 rounds [Burpees 9 reps | Dips 11 reps]',
    '300m ski\n\n9 burpees\n\n11 dips\n\nRepeat 3 times':
      '3 rounds [SkiErg 300 m | Burpees 9 reps | Dips 11 reps]',
    '1. Ski 300m\nReach up, then pull down past your hips.\n2. Burpees x 9\nRest 1 minute and repeat 3 times.':
      '3 rounds · 60 s rest [SkiErg 300 m | Burpees 9 reps]',
    '3 rounds\n300m ski\n*Accumulate 60m sled pull throughout\n9 burpees':
      '3 rounds [SkiErg 300 m | Burpees 9 reps] | Sled pull 60 m',
    'Deadlift 3x4\nMetcon (14 min cap)\n3 RFT\n9 burpees\n11 dips':
      'Deadlift 3 × 4 | 3 rounds for time · 14 min cap [Burpees 9 reps | Dips 11 reps]',
    '9 dips\n9 burpees\nRepeat twice more': '3 rounds [Dips 9 reps | Burpees 9 reps]',
    '2 rounds\n700m run\nA new station each round:\nRound 1: 300m ski\nRound 2: 300m row':
      'Run 700 m | SkiErg 300 m | Run 700 m | Row 300 m',
    '2 x (700m run + station)\nStations:\n1. 300m ski\n2. 35 wall balls':
      'Run 700 m | SkiErg 300 m | Run 700 m | Wall balls 35 reps',
    '3 rounds\n9 dips\nstraight into\n9 burpees\nstraight into\n300m run':
      '3 rounds [Dips 9 reps | Burpees 9 reps | Run 300 m]',
  },
  rests: {
    '3 rounds\n300m ski\n9 burpees\nrest 5 min\n3 rounds\n300m row\n11 dips':
      '3 rounds · 5 min rest after [SkiErg 300 m | Burpees 9 reps] | 3 rounds [Row 300 m | Dips 11 reps]',
    'a) 3 Rounds\n7 Deadlift\n9 Dips\n2 Min. Rest\nb) 2 Rounds\n9 Burpees\n11 Sit Ups':
      '3 rounds · 2 min rest [Deadlift 7 reps | Dips 9 reps] | 2 rounds [Burpees 9 reps | Sit-ups 11 reps]',
    '6 x 500m Run\n75s rest between runs': 'Run 6 × 500 m · 75 s rest',
    '7 x 300m Run\n45 sec walk': 'Run 7 × 300 m · 45 s rest',
    '2 x (3 x 400m), 45s rest between reps and 4 min between sets':
      '2 rounds · 4 min rest [Run 3 × 400 m · 45 s rest]',
    'Work for 35 seconds, rest for 25 seconds. 3 rounds.\nWall balls\nBurpees':
      '3 rounds [Wall balls 35 s · 25 s rest | Burpees 35 s · 25 s rest]',
    'Wall sit: 25 secs on 15 rest x 3': 'Wall sit 3 × 25 s · 15 s rest',
  },
  clocks: {
    'AMRAP (in pairs) in 22 minutes\n300m ski\n9 burpees':
      'AMRAP 22 min [SkiErg 300 m | Burpees 9 reps]',
    '6 Rounds for Total Reps in 12 minutes\n1 minute Max Dips\n1 minute Max Burpees':
      '6 rounds · 12 min cap [Dips 60 s · max reps | Burpees 60 s · max reps]',
    'AMRAP in 12 minutes\nComplete 3 rounds of:\n2 min dips\n2 min burpees':
      '3 rounds · 12 min cap [Dips 2 min | Burpees 2 min]',
    '2 x 4 min AMRAP: 4:00 on/2:00 off\n9 burpees\nMax dips':
      'AMRAP 4 min · 2 min rest after [Burpees 9 reps | Dips max reps] | AMRAP 4 min [Burpees 9 reps | Dips max reps]',
    '2 x 7 min AMRAP, 1 min rest between\nBlock A\n300m ski\n9 dips\nBlock B\n300m row\n9 burpees':
      'AMRAP 7 min · 60 s rest after [SkiErg 300 m | Dips 9 reps] | AMRAP 7 min [Row 300 m | Burpees 9 reps]',
    'From 0:00-8:00, every 2 minutes:\n15m sled push\n8:00 - 14:00 AMRAP\n9 dips\n9 burpees':
      'Every 2 min × 4 [Sled push 15 m] | AMRAP 6 min [Dips 9 reps | Burpees 9 reps]',
    '0:00-3:00: 25 cal row\n3:00-6:00: 25 burpees\nRepeat 4x':
      'Every 3 min × 8 [Row 25 cal | Burpees 25 reps]',
    'EMOM 12\nMin 1 - 14 wall balls\nMin 2 - 9 burpees':
      'EMOM 12 min [Wall balls 14 reps | Burpees 9 reps]',
    '6 rounds\nMin 1: 9 dips\nMin 2: 9 burpees\nMin 3: rest':
      'EMOM 18 min [Dips 9 reps | Burpees 9 reps]',
    '50 min bike. Or: 1k row, then 3 min AMRAP of dips': 'Bike 50 min',
    'Every 3 min x 3\nDeadlift 6-4-2': 'Every 3 min × 3 [Deadlift 6-4-2 reps]',
    '24-16-8\nWall balls\n9-6-3\nBurpees\n*300m run after each round':
      '3 rounds [Wall balls 24-16-8 reps | Burpees 9-6-3 reps | Run 300 m]',
  },
  running: {
    'Run: WU. 5x700m @ 5k pace (RPE 8) w/ 2 min jog. CD.':
      'Run 5 × 700 m · 5 km pace · RPE 8 · 2 min rest',
    '4x1200m at target 10K pace with 300m jog recovery':
      '4 rounds [Run 1.2 km · 10 km pace | Run 300 m · easy]',
    '7km progression run\n4km @ 5:20\n3km @ 4:50': 'Run 4 km · 5:20/km | Run 3 km · 4:50/km',
    'Zone 2 run 35 min\n35 minutes at zone 2.': 'Run 35 min · zone 2 · easy',
    '5 x 700m Run.\nPace: 10k pace (calm).\nRecovery: 2 mins Slow Jog (no walking).':
      'Run 5 × 700 m · 10 km pace · 2 min rest',
    '2 rounds\n700m run (targeting race pace)\n9 dips\nRest: 3 minutes totally off between rounds':
      '2 rounds · 3 min rest [Run 700 m · race pace | Dips 9 reps]',
    '3 x (3 x 200m run) w/ 300m jog rec': '3 rounds [Run 3 × 200 m | Run 300 m · easy]',
    '3M warm-up, then 7x600 @ 5k pace': 'Run 4.83 km · warm-up | Run 7 × 600 m · 5 km pace',
    '14km run (last 3km at tempo)': 'Run 14 km',
    '3 rounds\n3 min row hard\n1 min easy': '3 rounds [Row 3 min | Row 60 s · easy]',
  },
  names: {
    '3 rounds\n20 Squats\n20 Lunges': '3 rounds [Air squats 20 reps | Walking lunges 20 reps]',
    'Squats 3x5 100kg\nLunges 40m 20kg': 'Back squat 3 × 5 · 100 kg | Sandbag lunges 40 m · 20 kg',
    'Walking lunges 3×20/leg': 'Walking lunges 3 × 20 per side',
    'Push press: 3x8\nSissy squats (or split squats): 3x12':
      'Push press 3 × 8 | Sissy squats 3 × 12',
    'Farmers carry: 3 x 45 sec walk': 'Farmers carry 3 × 45 s',
    '14 HR Push Ups\n12 KB/DB Swings\n8 Back Lunges r/l':
      'Hand-release push-ups 14 reps | Kettlebell swings 12 reps | Reverse lunges 8 reps per side',
    '“Lucky 7 Dip”\n300m ski\n9 burpees': 'SkiErg 300 m | Burpees 9 reps',
    'Dips x 9\nRing or TRX Row x 11': 'Dips 9 reps | Inverted row 11 reps',
    'Sled pull: 3x15m\nWall Ball Skill (calm): 2x12': 'Sled pull 3 × 15 m | Wall balls 2 × 12',
    'Incline DB Press 3x9\n3x7 weighted lunges':
      'Incline dumbbell press 3 × 9 | Walking lunges 3 × 7',
    'Dips\t3 x 9\nIncline DB Press or Bench Press\t4 x 7':
      'Dips 3 × 9 | Incline dumbbell press 4 × 7',
    '60m barbell carry\n30m walking lunges (race weight)':
      'Barbell carry 60 m | Sandbag lunges 30 m · 20 kg · race load',
    'Engine Builder 2\n300m ski\n9 burpees': 'SkiErg 300 m | Burpees 9 reps',
  },
  figures: {
    '14 KB deadlifts (44/26lbs or 20/12kg x 2)\n65ft/20m sled pull':
      'Kettlebell deadlift 14 reps · 40 kg | Sled pull 20 m',
    '9-6-3\nDB push press (20/12kg x 2)\nBurpees':
      '3 rounds [Dumbbell push press 9-6-3 reps · 40 kg | Burpees 9-6-3 reps]',
    '30 wall balls\n9 deadlifts\n♀ 4kg ball, 50kg deadlift\n♂ 6kg ball, 80kg deadlift':
      'Wall balls 30 reps · 6 kg | Deadlift 9 reps · 80 kg',
    'Wall balls 30 reps (women) / 40 reps (men)': 'Wall balls 40 reps',
    '300m run\n15m sled push\n(all stations at race weight)':
      'Run 300 m | Sled push 15 m · 152 kg · race load',
    'For time (30 reps of each):\nDips\nBurpees': 'For time [Dips 30 reps | Burpees 30 reps]',
    'Exercise\tRound 1\tRound 2\nSki\t300 m\t200 m\nDips\t9 reps\t7 reps':
      '2 rounds [SkiErg 300-200 m | Dips 9-7 reps]',
    'Sled pull - 6 lengths (10m each)': 'Sled pull 6 × 10 m',
    'Deadlift\nSets 3 Reps 6 Rest 75sec\nSled push\nSets: 2\nDistance: 30m':
      'Deadlift 3 × 6 · 75 s rest | Sled push 2 × 30 m',
    'Exercise\tSets\tReps\tLoad (kg)\tRest\nDeadlift\t3\t4-6\t120\t2 min\nSled push\t5\t15m\t150\t75':
      'Deadlift 3 × 4–6 · 120 kg · 2 min rest | Sled push 5 × 15 m · 150 kg · 75 s rest',
    'Exercise\tSets\tReps\tLoad (kg)\nDeadlift\t\t6\t90\nDips\t3\t9\t\nTotal\t3\t15\t90':
      'Deadlift 6 reps · 90 kg | Dips 3 × 9',
  },
  sentences: {
    'Run 700m, then do 9 dips. Repeat this 5 times.': '5 rounds [Run 700 m | Dips 9 reps]',
    'Push the sled for 15 meters': 'Sled push 15 m',
    'Perform each exercise for 35 seconds, followed by 25 seconds of rest. Complete 3 rounds.\nDips\nBurpees':
      '3 rounds [Dips 35 s · 25 s rest | Burpees 35 s · 25 s rest]',
    '3 rounds\n300m ski\n9 dips\nNotes:\nRest 2 min between rounds':
      '3 rounds · 2 min rest [SkiErg 300 m | Dips 9 reps]',
    '5 x 700m run (we went up from 500m)': 'Run 5 × 700 m',
    '15m sled push or (1 min wall sit + 9 dips)': 'Sled push 15 m',
    '3 rounds\n9 thrusters\n300m run\nBarbell: 40/30 kg':
      '3 rounds [Thrusters 9 reps · 40 kg | Run 300 m]',
  },
  'rounds that a group cannot hold': {
    '2 rounds\n  1k row\n  3 rounds\n    9 dips':
      '2 rounds [Row 1,000 m | Dips 9 reps | Dips 9 reps | Dips 9 reps]',
    '3 sets of:\n2 rounds:\n300m run\n9 dips\nRest 4 min between sets':
      '3 rounds · 4 min rest [Run 300 m | Dips 9 reps | Run 300 m | Dips 9 reps]',
    'EMOM 10\n1: 9 dips + 9 burpees\n2: 9 sit-ups':
      'Every 2 min × 5 [Dips 9 reps | Burpees 9 reps | Sit-ups 9 reps]',
    'EMOM 12\n1. 9 dips\n2. rest\n3. 9 burpees\n4. rest':
      'Every 4 min × 3 [Dips 9 reps | Burpees 9 reps]',
  },
  'how far a count or a rest reaches': {
    'Run 700m, then do 9 dips. Rest for 1 minute and repeat for a total of four rounds.':
      '4 rounds · 60 s rest [Run 700 m | Dips 9 reps]',
    'Warm up for 8 minutes, then run 3 minutes hard followed by 2 minutes easy. Repeat 5 times and cool down for 6 minutes.':
      'Run 8 min · warm-up | 5 rounds [Run 3 min | Run 2 min · easy] | Run 6 min · easy',
    'Ski 300m, straight into 9 dips, straight into 300m run. Rest 75s. 5 rounds.':
      '5 rounds · 75 s rest [SkiErg 300 m | Dips 9 reps | Run 300 m]',
    '900-600-300m run\nAfter each run do 9 dips and 7 burpees':
      '3 rounds [Run 900-600-300 m | Dips 9 reps | Burpees 7 reps]',
    '40s hard row / 20s easy x 9': '9 rounds [Row 40 s | Row 20 s · easy]',
    '7 x (40s hard / 20s easy) on the rower': '7 rounds [Row 40 s | Row 20 s · easy]',
    'Circuit 1 - repeat 4 times\n9 dips\n9 burpees\nCircuit 2 - repeat 2 times\n300m row\n9 sit-ups\nRest 3 min between circuits':
      '4 rounds · 3 min rest after [Dips 9 reps | Burpees 9 reps] | 2 rounds [Row 300 m | Sit-ups 9 reps]',
    'Dips 3x9, sit-ups 3x11. Rest 45s between sets.':
      'Dips 3 × 9 · 45 s rest | Sit-ups 3 × 11 · 45 s rest',
    '300m run, 9 dips. Repeat for 18 minutes.': 'AMRAP 18 min [Run 300 m | Dips 9 reps]',
    '3 rounds\n- 9 dips\n- 9 burpees\nRest 45s\nCool-down: 6 min walk':
      '3 rounds · 45 s rest [Dips 9 reps | Burpees 9 reps] | Walk 6 min · easy',
    'Dips — 3 × 9 — RIR 2 — 75 s\nDeadlift — 3 × 4 — 90 kg, RPE 8 — 2–3 min':
      'Dips 3 × 9 · 75 s rest | Deadlift 3 × 4 · 90 kg · RPE 8 · 2–3 min rest',
    '9 dips\n9 burpees\nEach goes straight into 300m run':
      'Dips 9 reps | Run 300 m | Burpees 9 reps | Run 300 m',
    '3 x 700m run, each followed by 9 dips': '3 rounds [Run 700 m | Dips 9 reps]',
    '2 rounds:\nR1: 700m + ski 300m\nR2: 700m + sled push 20m':
      'Run 700 m | SkiErg 300 m | Run 700 m | Sled push 20 m',
    '4 x 700m run with 75 seconds of rest between each 700m.': 'Run 4 × 700 m · 75 s rest',
    '4 Smooth Rounds:\n9 dips\n9 burpees': '4 rounds [Dips 9 reps | Burpees 9 reps]',
    '2 x 700m run + 2 stations:\n300m ski\n300m row':
      'Run 700 m | SkiErg 300 m | Run 700 m | Row 300 m',
    'Dips - 4 rounds of 9 reps': 'Dips 4 × 9',
    '7x700m run at your own pace with 45s rest': 'Run 7 × 700 m · 45 s rest',
    '5x300m run with equal distance jog recovery': '5 rounds [Run 300 m | Run 300 m · easy]',
    'Run 300-500-300m w/ equal jog': '3 rounds [Run 300-500-300 m | Run 300-500-300 m · easy]',
  },
  'what is not more work': {
    '4 rounds\n300m run\n9 dips\nTry to keep each run within 4 seconds of the first. Break the dips into 3 sets if needed.':
      '4 rounds [Run 300 m | Dips 9 reps]',
    '1. Farmers carry x 80m\nPick up two heavy kettlebells and walk for 40 metres, then come back.\n2. Dips x 9\nLower yourself until your elbows are square, and press up again.':
      'Farmers carry 80 m | Dips 9 reps',
    'Workout 2: The Grinder\nDuration: 35 minutes\n300m row\n9 dips': 'Row 300 m | Dips 9 reps',
    'Day 2: Tempo Run + Dips\n- 7km @ 4:50/km\n- 9 dips': 'Run 7 km · 4:50/km | Dips 9 reps',
    '300m row\n4 barbell complexes*\n*1 barbell complex consists of:\n3 deadlifts\n3 front squats':
      'Row 300 m | Barbell complexes 4 reps',
    '4 rounds\n300m run\n9 dips\nTime 14:26': '4 rounds · 14:26 [Run 300 m | Dips 9 reps]',
    '3 min max reps burpee broad jumps\nMax dead hang':
      'Burpee broad jumps 3 min · max effort | Dead hang max time',
    'The 3 Trials of Doom:\nTest 1: 300m ski\nTest 2: 300m row': 'SkiErg 300 m | Row 300 m',
    '4 min row (20s hard / 40s easy x 4 rounds)': 'Row 4 min',
    'Pull-ups: 3xMax-2': 'Pull-ups 3 × max reps',
  },
  'the exercise that is meant': {
    '9 push-ups (hand release)\n9 hanging leg raises\n9 curtsy lunges':
      'Hand-release push-ups 9 reps | Hanging leg raises 9 reps | Curtsy lunges 9 reps',
    '25 sec overhead hold\n25 sec front rack hold': 'Overhead hold 25 s | Front rack hold 25 s',
    '9 dips\n14 cal sprint (any machine)': 'Dips 9 reps | Any machine 14 cal',
    'Sled push/pull: 3 x 20m': 'Sled push 3 × 20 m | Sled pull 3 × 20 m',
    '20m sled push @ pro weight\n35 wall balls: 4kg (W) - 6kg (M)':
      'Sled push 20 m · 202 kg | Wall balls 35 reps · 6 kg',
    '20m sled pull at race weight + 10kg': 'Sled pull 20 m · 113 kg',
    '80m farmers carry at race weight + 25%': 'Farmers carry 80 m · 30 kg · 125% of race load',
  },
  logs: {
    'squat 60kg x 8, 80kg x 5, 100kg x 3': 'Back squat 8-5-3 reps · 60/80/100 kg',
    'back squat 5x60kg, 5x80kg, 3x100kg': 'Back squat 5-5-3 reps · 60/80/100 kg',
    '4x1k run 4:10 4:05 4:02 3:58': 'Run 4 × 1,000 m · 4:10, 4:05, 4:02, 3:58',
    'AMRAP 12 min: 10 wall balls, 200m row. 6 rounds + 4 reps':
      'AMRAP 12 min · 6 rounds + 4 reps [Wall balls 10 reps | Row 200 m]',
    '21-15-9 thrusters and pull-ups for time in 6:40':
      '3 rounds for time · 6:40 [Thrusters 21-15-9 reps | Pull-ups 21-15-9 reps]',
  },
};
for (const [kind, readings] of Object.entries(READINGS)) {
  describe(kind, () => {
    for (const [text, meant] of Object.entries(readings)) {
      test(JSON.stringify(text), () => {
        const reading = readQuickAdd(text);
        expect([workInWords(reading), ...reading.unread]).toEqual([meant]);
      });
    }
  });
}

describe('what could be misread is flagged', () => {
  for (const [text, reason] of Object.entries({
    '300m run, 9 dips, 9 burpees. Rest 2 min between rounds': 'How many rounds',
    'Run 700m, take short rests (I do 45 secs) and repeat 5 times': 'What is “45 secs” for?',
    '300m run between each of the following:\n9 dips': 'Between which exercises?',
    '3 rounds\n300m run\n9 dips / 12 sit-ups\n9 burpees': 'Are both done',
    '20m push + 20m pull combo x 4': 'Do both exercises repeat?',
    '9 dips\nSqueeze in 3 more minutes on the bike': 'Can’t read',
    '300m row\n15 strokes hard': 'Can’t read “15 strokes hard”',
  })) {
    test(JSON.stringify(text), () => {
      const { unread, newExercises } = readQuickAdd(text);
      expect(unread).toMatchObject([{ reason: expect.stringContaining(reason) }]);
      expect(newExercises).toEqual([]);
    });
  }
});

test('bursts beside a run are asked about, and either answer settles it', () => {
  for (const text of ['35 min run with 5 x 20s hard', '35 min run w/ 5 x 20s sprints']) {
    const [{ line, choices }] = readQuickAdd(text).questions;
    const readings = choices.map((choice) => readQuickAdd(replaceLine(text, line, choice.text)));
    expect(readings.flatMap(({ unread }) => unread)).toEqual([]);
    expect(readings.map((reading) => workInWords(reading))).toEqual([
      'Run 35 min',
      'Run 35 min | Run 5 × 20 s',
    ]);
  }
});

test('work that may or may not end a list of rounds is asked about', () => {
  for (const text of [
    '700m run 3 rounds 9 dips 9 burpees 700m run',
    '700m run, then\n3 rounds:\n\n9 dips\n9 burpees\n\n700m run',
  ]) {
    const [{ line, choices }] = readQuickAdd(text).questions;
    const readings = choices.map((choice) => readQuickAdd(replaceLine(text, line, choice.text)));
    expect(readings.flatMap(({ unread }) => unread)).toEqual([]);
    expect(readings.map((reading) => workInWords(reading))).toEqual([
      'Run 700 m | 3 rounds [Dips 9 reps | Burpees 9 reps | Run 700 m]',
      'Run 700 m | 3 rounds [Dips 9 reps | Burpees 9 reps] | Run 700 m',
    ]);
  }
});

test('an item’s note keeps what its fields cannot: its minute, its kit and what its max counts', () => {
  const { items } = readQuickAdd('EMOM 9\n1. 9 kettlebell snatches\n2. rest\n3. max cal row');
  expect(items.map(({ note }) => note)).toEqual([
    'kettlebell snatches, start at 0:00',
    'max cal, start at 2:00',
  ]);
});

test('a table reads the same with tabs, commas, semicolons or quotes', () => {
  const rows = [
    ['Exercise', 'Sets', 'Reps', 'Rest'],
    ['Deadlift', 3, 6, 90],
    ['Dips', 4, 9, 45],
  ];
  for (const write of [
    (row) => row.join('\t'),
    (row) => row.join(),
    (row) => row.join(';'),
    (row) => `${row.join()},`,
    (row) => `"${row.join('","')}"`,
  ]) {
    const reading = readQuickAdd(rows.map(write).join('\n'));
    expect([workInWords(reading), ...reading.unread]).toEqual([
      'Deadlift 3 × 6 · 90 s rest | Dips 4 × 9 · 45 s rest',
    ]);
  }
});
