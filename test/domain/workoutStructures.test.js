// Workouts whose lines bear on each other. All are model-written and model-labelled.
import { describe, test } from 'node:test';
import { expect } from 'expect';
import { readQuickAdd } from '../../src/domain/index.js';
import { replaceLine } from '../../src/domain/parsing/lines.js';
import { describeReadings, expectReading } from './describeReadings.js';
import { workInWords } from './workInWords.js';

const READINGS = {
  'rounds that differ': {
    '3 rounds\n9 thrusters 30kg\n300m run\n\nOn the last round, do 12 thrusters':
      '3 rounds [Thrusters 9-9-12 reps · 30 kg | Run 300 m]',
    '4 rounds\n300m run\nOdd rounds: 9 dips\nEven rounds: 9 burpees':
      '2 rounds [Run 300 m | Dips 9 reps | Run 300 m | Burpees 9 reps]',
    '3 rounds\nRounds 1 & 3: 300m ski\nRound 2: 300m row':
      'SkiErg 300 m | Row 300 m | SkiErg 300 m',
    '4 rounds\n9 dips\n300m ski (odd rounds) / 300m row (even rounds)\n9 burpees':
      '2 rounds [Dips 9 reps | SkiErg 300 m | Burpees 9 reps | Dips 9 reps | Row 300 m | Burpees 9 reps]',
    '4 rounds\n300m run\n14 reps*\n*Round 1: dips\n*Round 2: burpees\n*Rounds 3-4: repeat':
      '2 rounds [Run 300 m | Dips 14 reps | Run 300 m | Burpees 14 reps]',
    'Round 1: 300m run + 9 dips\nRound 2: 300m run + 9 burpees\nRest 2 min between rounds':
      'Run 300 m | Dips 9 reps · 2 min rest | Run 300 m | Burpees 9 reps',
    '6x300m alternating ski/row, 45s rest':
      '3 rounds [SkiErg 300 m · 45 s rest | Row 300 m · 45 s rest]',
    '3 rounds\n300m run\n6 dips\n8 burpees\nAdd 2 reps each round':
      '3 rounds [Run 300 m | Dips 6-8-10 reps | Burpees 8-10-12 reps]',
    '3 rounds\n900m run\n6 dips\nReduce the run by 300m every round':
      '3 rounds [Run 900-600-300 m | Dips 6 reps]',
    '6 to 1\nDips\nBurpees': '6 rounds [Dips 6-5-4-3-2-1 reps | Burpees 6-5-4-3-2-1 reps]',
    '3-6-9...18 dips': 'Dips 3-6-9-12-15-18 reps',
  },
  'ranges for a whole list': {
    '12-15 min AMRAP\n9 dips\n9 burpees': 'AMRAP 12–15 min [Dips 9 reps | Burpees 9 reps]',
    '3 rounds\n9 dips\n9 burpees\nRest 1-2 min between rounds':
      '3 rounds · 1–2 min rest [Dips 9 reps | Burpees 9 reps]',
    'EMOM 10-14 min\n1: 9 dips\n2: 9 burpees': 'EMOM 10–14 min [Dips 9 reps | Burpees 9 reps]',
    'Every 4 min x 4-6\n300m run\n9 dips': 'Every 4 min × 4–6 [Run 300 m | Dips 9 reps]',
  },
  'a count over several parts': {
    '2 rounds:\n4 min AMRAP\n9 dips\n1 min rest\n3 min AMRAP\n9 burpees\nRest 2 min between rounds':
      'AMRAP 4 min · 60 s rest after [Dips 9 reps] | AMRAP 3 min · 2 min rest after [Burpees 9 reps] | AMRAP 4 min · 60 s rest after [Dips 9 reps] | AMRAP 3 min [Burpees 9 reps]',
    '4 min AMRAP\n9 dips\n3 min AMRAP\n9 burpees\nRepeat twice':
      'AMRAP 4 min [Dips 9 reps] | AMRAP 3 min [Burpees 9 reps] | AMRAP 4 min [Dips 9 reps] | AMRAP 3 min [Burpees 9 reps]',
    '2 x 7 min AMRAP (1 min rest between)\nAMRAP 1:\n9 dips\nAMRAP 2:\n9 burpees':
      'AMRAP 7 min · 60 s rest after [Dips 9 reps] | AMRAP 7 min [Burpees 9 reps]',
    '2 blocks of 7 minutes\nBlock 1: 300m run + 9 dips\nBlock 2: 300m row + 9 burpees':
      'AMRAP 7 min [Run 300 m | Dips 9 reps] | AMRAP 7 min [Row 300 m | Burpees 9 reps]',
    '3 rounds\n9 dips\n9 burpees\nRest 45s and repeat':
      '3 rounds · 45 s rest [Dips 9 reps | Burpees 9 reps]',
    '4 min AMRAP, 9 dips, 9 sit-ups, 2 min rest, 4 min AMRAP, 9 burpees':
      'AMRAP 4 min · 2 min rest after [Dips 9 reps | Sit-ups 9 reps] | AMRAP 4 min [Burpees 9 reps]',
    'A1) Deadlift 3x4\nA2) Dips 3x9\nB) Plank 2x40s':
      '3 rounds [Deadlift 4 reps | Dips 9 reps] | Plank 2 × 40 s',
    '4 min row, 4 min ski, 4 min bike x 2': '2 rounds [Row 4 min | SkiErg 4 min | Bike 4 min]',
    '300m run into 9 dips x 4': '4 rounds [Run 300 m | Dips 9 reps]',
    'Sled push 3 x 15m, straight into 300m run': '3 rounds [Sled push 15 m | Run 300 m]',
  },
  'a time for the whole list': {
    '14 min: 9 burpees + 300m run': 'AMRAP 14 min [Burpees 9 reps | Run 300 m]',
    'Fartlek 24 min: 1 min fast / 3 min easy': 'AMRAP 24 min [Run 60 s | Run 3 min · easy]',
    '28 mins nonstop work\n300m row\n9 dips': 'AMRAP 28 min [Row 300 m | Dips 9 reps]',
    'Conditioning (12 min)\nEMOM\n1. 9 dips\n2. 9 burpees':
      'EMOM 12 min [Dips 9 reps | Burpees 9 reps]',
    '3 min on / 1 min off x 2\n9 burpees\nMax dips':
      'AMRAP 3 min · 60 s rest after [Burpees 9 reps | Dips max reps] | AMRAP 3 min [Burpees 9 reps | Dips max reps]',
    'In 5 minutes:\n300m run\nthen AMRAP of:\nDips': 'AMRAP 5 min [Run 300 m | Dips max reps]',
    '18 min - 3 rounds\n300m run\n9 dips': '3 rounds [Run 300 m | Dips 9 reps]',
    'You get 14 minutes to fit in as many rounds as possible:\n300m run\n9 dips':
      'AMRAP 14 min [Run 300 m | Dips 9 reps]',
    '3 rounds for time\n300m run\n9 dips\nStart a new round every 4 minutes':
      'Every 4 min × 3 [Run 300 m | Dips 9 reps]',
    'EMOM 9\n1. Min. 9 dips\n2. Min. 7 burpees\n3. Min. rest':
      'EMOM 9 min [Dips 9 reps | Burpees 7 reps]',
    'EMOM 9\n1 - 9 dips\n2 - 7 burpees\n3 - rest': 'EMOM 9 min [Dips 9 reps | Burpees 7 reps]',
    'EMOM 12\nMin 1-2: 300m run\nMin 3: 9 dips': 'Every 3 min × 4 [Run 300 m | Dips 9 reps]',
    'Ski 40/20 x 6': 'SkiErg 6 × 40 s · 20 s rest',
  },
  'work inside other work': {
    'For time\n1200m row\nEvery 300m stop and do 9 dips':
      '4 rounds for time [Row 300 m | Dips 9 reps]',
    '3km run, stopping every 500m to do 9 dips': '6 rounds [Run 500 m | Dips 9 reps]',
    '40 min run including 5 x 2 min hard': 'Run 30 min | Run 5 × 2 min',
    'E2MOM\n3km row\n4 burpees': 'Row 3,000 m | Every 2 min [Burpees 4 reps]',
  },
  'figures given apart from their work': {
    'Today we will go for 3 rounds of:\n300m run\n9 dips': '3 rounds [Run 300 m | Dips 9 reps]',
    '2 sets of 9 reps of each:\nDips\nBurpees': '2 rounds [Dips 9 reps | Burpees 9 reps]',
    'Beginner: 2 rounds\nAdvanced: 4 rounds\n300m row\n9 dips':
      '2 rounds [Row 300 m | Dips 9 reps]',
    'Kit: rower, 12kg kettlebell\n300m row\n9 goblet squats\n9 dips':
      'Row 300 m | Goblet squat 9 reps · 12 kg | Dips 9 reps',
    '9 deadlifts\n9 front squats\n9 dips\nRx: 50/35kg':
      'Deadlift 9 reps · 50 kg | Front squat 9 reps · 50 kg | Dips 9 reps',
    'Zone 2: 15 min row, 15 min ski': 'Row 15 min · zone 2 · easy | SkiErg 15 min · zone 2 · easy',
    '300m run, 300m row, all at race pace': 'Run 300 m · race pace | Row 300 m · race pace',
  },
  'where a list ends': {
    '20 min AMRAP\n300m run\n9 dips\n\n300m run\n9 burpees':
      'AMRAP 20 min [Run 300 m | Dips 9 reps | Run 300 m | Burpees 9 reps]',
    '3 rounds\nCardio: 300m row\nStrength: 9 dips': '3 rounds [Row 300 m | Dips 9 reps]',
    '3 rounds\n300m run\n9 dips\nAfter the last round: 700m row':
      '3 rounds [Run 300 m | Dips 9 reps] | Row 700 m',
    '3 rounds\n300m run\n9 dips\n6 min walk to finish':
      '3 rounds [Run 300 m | Dips 9 reps] | Walk 6 min',
    'AMRAP 8\n9 dips\n9 burpees\nRest 3 min\n700m run':
      'AMRAP 8 min · 3 min rest after [Dips 9 reps | Burpees 9 reps] | Run 700 m',
    'EMOM 8\n9 dips\n3km run': 'EMOM 8 min [Dips 9 reps] | Run 3 km',
    'AMRAP 14\nBuy-in: 700m run\n9 dips\n9 burpees':
      'Run 700 m | AMRAP 14 min [Dips 9 reps | Burpees 9 reps]',
    'Buy in & cash out: 700m run\n3 rounds\n9 dips\n9 burpees':
      'Run 700 m | 3 rounds [Dips 9 reps | Burpees 9 reps] | Run 700 m',
    '700m run\n12-9-6\nDips\nBurpees\n700m run':
      'Run 700 m | 3 rounds [Dips 12-9-6 reps | Burpees 12-9-6 reps] | Run 700 m',
    '6 min jog\nx3\n9 dips\n9 burpees': 'Run 6 min | 3 rounds [Dips 9 reps | Burpees 9 reps]',
    'Deadlift 3x4\n300m run\n9 dips\nx 3 rounds':
      'Deadlift 3 × 4 | 3 rounds [Run 300 m | Dips 9 reps]',
    '7 minute AMRAPs\nA: 300m run, 9 dips\nB: 300m row, 9 burpees':
      'AMRAP 7 min [Run 300 m | Dips 9 reps] | AMRAP 7 min [Row 300 m | Burpees 9 reps]',
    'Sled push\n2 x 15m @ 90kg\n2 x 15m @ 110kg':
      'Sled push 2 × 15 m · 90 kg | Sled push 2 × 15 m · 110 kg',
    'a) 12-9-6\nDips\nBurpees\nb) 3km run':
      '3 rounds [Dips 12-9-6 reps | Burpees 12-9-6 reps] | Run 3 km',
    '700m run + 9 dips\n300m run + 7 dips\n75s rest between each':
      'Run 700 m | Dips 9 reps · 75 s rest | Run 300 m | Dips 7 reps',
    '2 x 4 min alt EMOM, 1 min rest between\n9 dips\n9 burpees':
      'EMOM 4 min · 60 s rest after [Dips 9 reps | Burpees 9 reps] | EMOM 4 min [Dips 9 reps | Burpees 9 reps]',
    '2 x 700m run alternating with 300m ski, 9 dips':
      'Run 700 m | SkiErg 300 m | Run 700 m | Dips 9 reps',
    'Each exercise is preceded by a 300m run\n9 dips\n9 burpees':
      'Run 300 m | Dips 9 reps | Run 300 m | Burpees 9 reps',
    '300m\nRun\n9\nDips': 'Run 300 m | Dips 9 reps',
  },
  'titles and other versions': {
    'The "Nifty 9"\n9 dips\n9 burpees': 'Dips 9 reps | Burpees 9 reps',
    '3K + 60\n3km run\n60 dips': 'Run 3 km | Dips 60 reps',
    'Day 2 - Legs + Lungs (50 min)\nDeadlift 3x4\n3km run': 'Deadlift 3 × 4 | Run 3 km',
    'The race ends with 100 wall balls, so get used to them tired.\n3 rounds\n300m run\n19 wall balls':
      '3 rounds [Run 300 m | Wall balls 19 reps]',
    'By Sam | 4 comments | 3 min read\n300m run\n9 dips\nPage 8': 'Run 300 m | Dips 9 reps',
    'Equipment:\n- Rower\n- Wall ball (6/4kg)\n3 rounds\n300m row\n19 wall balls':
      '3 rounds [Row 300 m | Wall balls 19 reps · 6 kg]',
    'Dips 3 x 9\nHow to do it:\n1. Lower for 2 seconds\n2. Press up': 'Dips 3 × 9',
    'Option 1: 35 min run\nOption 2: 50 min bike': 'Run 35 min',
    'Gym version:\n300m ski\n9 dips\nHome version:\n19 burpees': 'SkiErg 300 m | Dips 9 reps',
    'Women\n30 wall balls\nMen\n40 wall balls': 'Wall balls 40 reps',
    '300m run\n9 dips\n\nSubstitutions\nRun: 400m row': 'Run 300 m | Dips 9 reps',
  },
  'lines that a page has broken or joined': {
    '2 rounds of: 300m run, 14 sandbag\nlunges, 9 dips and 7 burpee\nbroad jumps.':
      '2 rounds [Run 300 m | Sandbag lunges 14 reps | Dips 9 reps | Burpee broad jumps 7 reps]',
    '19 wall balls (14/10 lb or 6/4\nkg)\n9 dips': 'Wall balls 19 reps · 6 kg | Dips 9 reps',
    '300m Run19 Wall Balls9 Dips': 'Run 300 m | Wall balls 19 reps | Dips 9 reps',
    'squat 60kg x 8, 80kg x 5\nbench 3x5, 70kg':
      'Back squat 8-5 reps · 60/80 kg | Bench press 3 × 5 · 70 kg',
  },
  'a name, whatever its words': {
    '9 side to side hops\nCurl and press x 9': 'Side to side hops 9 reps | Curl and press 9 reps',
    'Burpees over the dumbbell x 9': 'Burpees 9 reps',
    '9-6-3\nDB thrusters 2 x 15kg\nBurpee over DB':
      '3 rounds [Thrusters 9-6-3 reps · 30 kg | Burpees 9-6-3 reps]',
    '40 D.U\n1RM deadlift\n300 mt run': 'Double-unders 40 reps | Deadlift 1 rep | Run 300 m',
    '9 box jumps, 20" box': 'Box jumps 9 reps',
    'Dips 3x9\nCore work: 6 minutes': 'Dips 3 × 9 | Core work 6 min',
  },
  'a choice': {
    '900m row/700m run': 'Row 900 m',
    '3 rounds\n300m run\n4 pull-ups / 9 ring rows\n9 dips':
      '3 rounds [Run 300 m | Pull-ups 4 reps | Dips 9 reps]',
    '3 rounds\n300m run\nChoose one:\n9 dips\n9 burpees': '3 rounds [Run 300 m | Dips 9 reps]',
    '19 wall balls\n20m sled push\nOpen: 6/4kg, 152/102kg\nPro: 9/6kg, 202/152kg':
      'Wall balls 19 reps · 6 kg | Sled push 20 m · 152 kg',
  },
  'work that looks like a remark or a total': {
    'Dips 3x9\nFinisher: 60 wall balls for time (any break = 3 burpees)':
      'Dips 3 × 9 | For time [Wall balls 60 reps]',
    '90m farmers carry - rest 20s every time you drop\n300m row': 'Farmers carry 90 m | Row 300 m',
    '3km run\nRest 2 min\n2km\nRest 2 min\n1km':
      'Run 3 km · 2 min rest | Run 2 km · 2 min rest | Run 1,000 m',
    'Deadlift: 3 sets (6, 4, 2 reps)': 'Deadlift 6-4-2 reps',
    '2km easy, 30 lunges, 2km easy': 'Run 2 km · easy | Walking lunges 30 reps | Run 2 km · easy',
    "AMRAP 9\n200m row\nSled push 50'": 'AMRAP 9 min [Row 200 m | Sled push 15.24 m]',
    '3 rounds\n9 dips\n60 cal bike\nNotes:\nDo the bike once, as a cash-out':
      '3 rounds [Dips 9 reps] | Bike 60 cal',
    'Run 3km. Every 1km, stop and do 9 dips and 9 burpees.':
      '3 rounds [Run 1,000 m | Dips 9 reps | Burpees 9 reps]',
    '2 sets of 3 x 300m run (45s between reps, 2 min between sets)':
      '2 rounds · 2 min rest [Run 3 × 300 m · 45 s rest]',
    '6 x 1 min fast / 1 min slow': '6 rounds [Run 60 s | Run 60 s]',
    'Do as many rounds in 14 minutes as you can of:\n9 dips\n20-inch box jumps, 7 reps':
      'AMRAP 14 min [Dips 9 reps | Box jumps 7 reps]',
    '3 rounds\nDips (on rings) xAMRAP\n9 burpees': '3 rounds [Dips max reps | Burpees 9 reps]',
    '50 min run, include 2km at race pace': 'Run 50 min',
    '9 DB thrusters (50s/35s)\n9 KB swings #24/16kg\nMax box jumps (24/20")':
      'Thrusters 9 reps · 45.36 kg | Kettlebell swings 9 reps · 24 kg | Box jumps max reps',
    'E02:00MOMx4\n9 dips': 'Every 2 min × 4 [Dips 9 reps]',
    '3 rounds (300m row, then 9 dips)': '3 rounds [Row 300 m | Dips 9 reps]',
    'Rascal Carry 1\n3 rounds\n9 dips': '3 rounds [Dips 9 reps]',
    'Lunges:\n20m\n30m': 'Walking lunges 20 m | Walking lunges 30 m',
    '2 rounds\nSquats 35s/25s': '2 rounds · 25 s rest [Air squats 35 s]',
    'Run three 300m efforts': 'Run 3 × 300 m',
  },
  'what goes without saying': {
    '300m run\n9 dips\n300m run\nAll runs at 5k pace':
      'Run 300 m · 5 km pace | Dips 9 reps | Run 300 m · 5 km pace',
    '2 x 700m, 3 x 300m with 45s rest': 'Run 2 × 700 m · 45 s rest | Run 3 × 300 m · 45 s rest',
    '12 min easy\n9 x 1 min on / 1 min off\n8 min easy':
      'Run 12 min · easy | Run 9 × 60 s · 60 s rest | Run 8 min · easy',
    'Row 3 x 1500m / 3:00r': 'Row 3 × 1,500 m · 3 min rest',
    'Run 4 min, walk 1 min for 25 minutes': 'AMRAP 25 min [Run 4 min | Walk 60 s]',
    '3 x 700m run. After each run do 9 dips and 9 burpees':
      '3 rounds [Run 700 m | Dips 9 reps | Burpees 9 reps]',
    'Deadlift\n4-4-2\n3 rounds\n9 deadlifts\n9 dips':
      'Deadlift 4-4-2 reps | 3 rounds [Deadlift 9 reps | Dips 9 reps]',
    '25 sec wall ball hold\n9 Around the Worlds': 'Wall ball hold 25 s | Around the Worlds 9 reps',
    '300m run, 60 wall balls with a 5 burpee penalty': 'Run 300 m | Wall balls 60 reps',
    'Tag 212 EMOM 8\n9 dips': 'EMOM 8 min [Dips 9 reps]',
    '9 dual DB thrusters (15kg)': 'Thrusters 9 reps · 30 kg',
    '9 dips or 12 sit-ups (10kg plate)': 'Dips 9 reps',
    '80m farmers carry (2x 20kg KBs or DBs)': 'Farmers carry 80 m · 20 kg',
    'cable row 3x10 40kg': 'Seated row 3 × 10 · 40 kg',
    'half simulation 58:00': 'Half simulation 58 min',
    'simulation (half) 58:00': 'Simulation (half) 58 min',
    'In 3 min\n300m row\nMax box jumps (24/20")': 'AMRAP 3 min [Row 300 m | Box jumps max reps]',
    '8 pistols (alternating each leg)': 'Pistol squats 8 reps',
    '9 BJ 20"': 'Box jumps 9 reps',
    '5-8 feet elevated dips': 'Feet elevated dips 5–8 reps',
    '9 cleans\n8 front rack lunges\nBarbell: 35kg':
      'Clean 9 reps · 35 kg | Walking lunges 8 reps · 35 kg',
    '2 rounds: 9 dips, 9 sit-ups\n1. 3 rounds\n300m run\n9 burpees':
      '2 rounds [Dips 9 reps | Sit-ups 9 reps] | 3 rounds [Run 300 m | Burpees 9 reps]',
    '8 lunges (4/4)': 'Walking lunges 8 reps',
    '4 x 1200m (75s)': 'Run 4 × 1.2 km · 75 s rest',
    'Wall balls 20 x 3': 'Wall balls 3 × 20',
    'Split squat x 9 each': 'Split squat 9 reps per side',
    '90m farmers carry 2x16': 'Farmers carry 90 m · 16 kg',
    'Deadlift 3x4\nRow 3x9': 'Deadlift 3 × 4 | Bent-over row 3 × 9',
    'Ski + Dips\n300m ski\n9 dips': 'SkiErg 300 m | Dips 9 reps',
    '9 knees to chest': 'Knees to chest 9 reps',
  },
};
describeReadings(READINGS);

describe('a coach’s remark under the work changes nothing, and is kept', () => {
  for (const remark of [
    'Every time you stop, do 5 burpees',
    'Penalty: 5 burpees',
    'RX+ vest, 14 dips',
    'Pay 5 burpees for each missed rep',
    'No rings? 12 push-ups.',
    'The 300m run should feel smooth',
    'Dips: keep your elbows in and your chest up',
    'Watch your breathing on the run and stay tall',
    'Your time for all 3 rounds is your score.',
    'Wear a vest (9/6 kg)',
    'Dips unbroken',
    'Women run 200m',
    'Next week, add one round.',
    'Stay calm across the 3 rounds',
    '(about 14 mins)',
  ]) {
    test(remark, () => {
      const text = `3 rounds\n300m run\n9 dips\n\n${remark}`;
      expect(expectReading(text, '3 rounds [Run 300 m | Dips 9 reps]').notes).toEqual([remark]);
    });
  }
});

describe('a title above the work changes nothing', () => {
  for (const title of ['90 Dip Challenge', 'Session No. 7', '6 Weeks Out', 'Small Sim (40%)']) {
    test(title, () => {
      const text = `${title}\n3 rounds\n300m run\n9 dips`;
      expect(expectReading(text, '3 rounds [Run 300 m | Dips 9 reps]').title).toBe(title);
    });
  }
});

test('a line that changes the work for the athlete’s own division is flagged', () => {
  const text = '3 rounds\n300m run\n9 dips\nWomen run 200m';
  expect(readQuickAdd(text, { division: 'openWomen' }).unread).toMatchObject([{ line: 4 }]);
});

test('an answer takes the place of all of a wrapped line', () => {
  const text = '9 thrusters (about\n40/30)\n9 dips';
  const [{ line, choices }] = readQuickAdd(text).questions;
  expectReading(replaceLine(text, line, choices[0].text), 'Thrusters 9 reps · 40 kg | Dips 9 reps');
});

describe('what would change the rounds, and cannot be placed, is flagged', () => {
  for (const [text, reason] of Object.entries({
    '4 rounds\n300m run\n9 dips\n*Run 700m on the first and last round': 'Write those rounds out',
    '4 rounds\n300m run\n9 dips\nRest 2 min after round 2': 'What does this rest follow?',
    'In 4 minutes\n700m run\n9 dips\n6 rounds': 'take longer than that time',
    '600m hill run x (20 air squats)\n5 sets': 'Can’t read “20 air squats”',
    'A) Dips 3 x 8\nB) Push-ups: bodyweight\nC) Burpees 3 x 9': 'Push-ups has no amount',
    '- Tube alternative lunges (20kg)\n- 300m row': 'has no amount',
    'EMOM 8\nMin 1-4: 9 dips\nMin 5-8: 800m run': 'in each of those minutes',
    'Every 8 min x 2 rounds\n1. 700m row, 9 dips\n2. 700m ski, 9 burpees': 'Is each part one',
    '2 rounds (6x 40s row / 20s steady, then 9 dips)': 'Rounds inside rounds',
    '1000m row\nEvery 300m do 9 dips': 'What does this break up?',
    'EMOM 10-13 min\nOdd: 9 dips\nEven: 9 burpees': 'does not end on a whole round',
    '4 rounds\n9 dips\n9 burpees\nEvery 2 rounds, run 300m': 'What is “Every 2 rounds” for?',
    '4 mins floor: 9 dips, 9 burpees\n4 mins ski': 'do not add up',
    '20 minutes, steady pace\n300m row\n9 dips\n9 burpees': 'a run, or the time for the list',
    '1. Dips\n2. Front squat to push press\n    • 9 reps each movement': 'Is this work?',
    'Push 10m @ 90kg\nPush 10m @ 110kg\nThen work back down': 'Can’t read',
  })) {
    test(JSON.stringify(text), () => {
      expect(readQuickAdd(text).unread).toMatchObject([
        { reason: expect.stringContaining(reason) },
      ]);
    });
  }
});

describe('each division gets its own load', () => {
  for (const [text, loads] of Object.entries({
    '30 wall balls (9/6/4kg)': [4, 6, 6, 9],
    '30 wall balls (M: 6kg/3m, F: 4kg/2.7m)': [4, 6, 4, 6],
    '30 wall balls (4kg for women, 6kg for men)': [4, 6, 4, 6],
    '30 wall balls - Open: 6/4kg, Pro: 9/6kg': [4, 6, 6, 9],
    '30 wall balls\nWomen: 4kg\nMen: 6kg': [4, 6, 4, 6],
  })) {
    test(JSON.stringify(text), () => {
      const readings = ['openWomen', 'openMen', 'proWomen', 'proMen'].map((division) =>
        readQuickAdd(text, { division }),
      );
      expect(readings.flatMap(({ unread }) => unread)).toEqual([]);
      expect(readings.map((reading) => workInWords(reading))).toEqual(
        loads.map((kg) => `Wall balls 30 reps · ${kg} kg`),
      );
    });
  }
});
