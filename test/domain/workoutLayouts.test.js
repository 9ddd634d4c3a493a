// Titles, talk and instructions around the work. All are model-written and model-labelled.
import { describeReadings } from './describeReadings.js';

describeReadings({
  'titles that hold figures or exercises': {
    'Dips & Rowing\n3 rounds\n300m ski\n9 burpees': '3 rounds [SkiErg 300 m | Burpees 9 reps]',
    'Tide 3x5\n9 min warm-up jog\n5x300m run': 'Run 9 min · warm-up | Run 5 × 300 m',
    '600m Repeats\n5 x 600m run': 'Run 5 × 600 m',
    'HB-14 Long Run\n50 min zone 2\n5 min walk': 'Run 50 min · zone 2 · easy | Walk 5 min',
    'Dip Practice\nDuration: 30 min\n3 rounds\n9 dips\n300m row':
      '3 rounds [Dips 9 reps | Row 300 m]',
    'Front squat\nSets: 3\nReps: 7\nDips\nSets: 2\nReps: 8 to 10':
      'Front squat 3 × 7 | Dips 2 × 8–10',
    'A. Front squat\nEvery 2 min x 4: 3 reps @ 80%':
      'Every 2 min × 4 [Front squat 3 reps · 80% of 1RM]',
    '30 Minute Mill\n9 dips\n200m run': 'AMRAP 30 min [Dips 9 reps | Run 200 m]',
  },
  'words beside a figure that name no exercise': {
    '300m row\n9 dips\nUsually about 25 mins': 'Row 300 m | Dips 9 reps',
    'Planned: 40:00\n30 min zone 2\n10 min zone 3':
      'Run 30 min · zone 2 · easy | Run 10 min · zone 3',
    '300m row\n9 dips\nTook us 12:40, brutal': 'Row 300 m | Dips 9 reps',
    '3 rounds\n300m row\n9 dips\nTotal rowing: 900m': '3 rounds [Row 300 m | Dips 9 reps]',
    '3 rounds\n300m row\nSit tall, then lean back and finish the stroke.\n9 dips':
      '3 rounds [Row 300 m | Dips 9 reps]',
    '300m row\n12 zombies': 'Row 300 m | Zombies 12 reps',
    '40 min padel\n9 dips': 'Padel 40 min | Dips 9 reps',
    '30s treadmill push\n12 ring face rows': 'Treadmill push 30 s | Ring face rows 12 reps',
  },
  'which list a count is for': {
    'Repeat 3 times\n300m run\n9 dips\n\nRepeat 2 times\n300m row\n9 burpees':
      '3 rounds [Run 300 m | Dips 9 reps] | 2 rounds [Row 300 m | Burpees 9 reps]',
    'Warm up: 6 min jog\n2 min hard run\n1 min walk\nRepeat 5 times\nCool down: 4 min walk':
      'Run 6 min · warm-up | 5 rounds [Run 2 min | Walk 60 s] | Walk 4 min · easy',
    'Warm-up\n8 min easy run\nRepeat 4 times\n2 min hard run\n1 min walk':
      'Run 8 min · easy | 4 rounds [Run 2 min | Walk 60 s]',
    '300m run\n9 dips as fast as possible\nRepeat 3 times': '3 rounds [Run 300 m | Dips 9 reps]',
    '300m run\n9 dips\nDo that three times': '3 rounds [Run 300 m | Dips 9 reps]',
    '20s sprint + 70s jog x 6': '6 rounds [Run 20 s | Run 70 s]',
    '3 tours:\n300m run\n9 dips': '3 rounds [Run 300 m | Dips 9 reps]',
    'Aim for 2-3 rounds.\n300m run\n9 dips': '2–3 rounds [Run 300 m | Dips 9 reps]',
    '6 min easy jog\n3 rounds\n300m run\n9 dips\n6 min easy jog':
      'Run 6 min · easy | 3 rounds [Run 300 m | Dips 9 reps] | Run 6 min · easy',
    'AMRAP 15\n300m run\nThen:\n9 dips\n9 burpees':
      'AMRAP 15 min [Run 300 m | Dips 9 reps | Burpees 9 reps]',
    '300m run\n9 dips\n9 burpees\nThen in reverse order':
      'Run 300 m | Dips 9 reps | Burpees 9 reps | Burpees 9 reps | Dips 9 reps | Run 300 m',
    'Zone 1 (8 min)\n200m run + 9 dips\nZone 2 (8 min)\n200m row + 9 burpees':
      'AMRAP 8 min [Run 200 m | Dips 9 reps] | AMRAP 8 min [Row 200 m | Burpees 9 reps]',
    'E3MOM x 6 sets\nOdd sets: 300m row\nEven sets: 300m run':
      'Every 3 min × 6 [Row 300 m | Run 300 m]',
    'AMRAP 6\nBuy-in: 700m row\nMax dips': 'AMRAP 6 min [Row 700 m | Dips max reps]',
    'Start every station with a 300m run\n9 dips\n9 burpees':
      'Run 300 m | Dips 9 reps | Run 300 m | Burpees 9 reps',
  },
  'which work a rest is for': {
    'Deadlift 3x5\n\nDips 3x9\n\nRest 75s between sets':
      'Deadlift 3 × 5 · 75 s rest | Dips 3 × 9 · 75 s rest',
    'Rest periods: 75s\nDeadlift 3x5\nDips 3x9':
      'Deadlift 3 × 5 · 75 s rest | Dips 3 × 9 · 75 s rest',
    'Plank 3x40s - 80s rest': 'Plank 3 × 40 s · 80 s rest',
    '3 rounds\nRow · 300 m\nDips · 9 reps\nRest · 1:00':
      '3 rounds · 60 s rest [Row 300 m | Dips 9 reps]',
    '3 rounds\n300m row\n9 dips\n1 min walk between rounds':
      '3 rounds · 60 s rest [Row 300 m | Dips 9 reps]',
    'Every 3 min x 4\n300m row\nRest 3 min\nEvery 3 min x 4\n300m ski':
      'Every 3 min × 4 · 3 min rest after [Row 300 m] | Every 3 min × 4 [SkiErg 300 m]',
    'Bike 6 x 1 min hard/1 min easy\n3 min rest\nRow 1000m':
      '6 rounds · 3 min rest after [Bike 60 s | Bike 60 s · easy] | Row 1,000 m',
    '2 rounds (6x 40s row / 20s easy, then 9 dips)':
      '2 rounds [Row 6 × 40 s · 20 s rest | Dips 9 reps]',
    "3x600m run rec. 2'": 'Run 3 × 600 m · 2 min rest',
  },
  'names under a header that gives their amounts': {
    '3 rounds, 30s on 15s off\n\nDonkey wags\nBurpees\nFrog dips (scale as needed)':
      '3 rounds [Donkey wags 30 s · 15 s rest | Burpees 30 s · 15 s rest | Frog dips 30 s · 15 s rest]',
    'Work: 30 seconds\nRest: 10 seconds\nRounds: 3\nDips\nBurpees':
      '3 rounds [Dips 30 s · 10 s rest | Burpees 30 s · 10 s rest]',
    'Do each move for 30 secs, with 10 secs rest in between. 3 rounds.\nDips\nBurpees':
      '3 rounds [Dips 30 s · 10 s rest | Burpees 30 s · 10 s rest]',
    'Do 9 reps of each, then 6, then 3.\nDips\nBurpees':
      '3 rounds [Dips 9-6-3 reps | Burpees 9-6-3 reps]',
    '12, 9 and 6 reps of each exercise:\nDips\nBurpees':
      '3 rounds [Dips 12-9-6 reps | Burpees 12-9-6 reps]',
    '3 sets per station, 30s on 15s off\nDips\nBurpees':
      'Dips 3 × 30 s · 15 s rest | Burpees 3 × 30 s · 15 s rest',
    '10 to 1\nDips\nBurpees': '10 rounds [Dips 10 down to 1 reps | Burpees 10 down to 1 reps]',
  },
  'work that is named elsewhere or in short': {
    'Rower sprints\n4 min warm-up\n6 x 30s hard, 60s rest':
      'Row 4 min · warm-up | Row 6 × 30 s · 60 s rest',
    '9 min easy\n5 x 600m run on a 2% incline': 'Run 9 min · easy | Run 5 × 600 m',
    'Deadlift 3x5\nLandmine twist: 3 sets, 7 reps': 'Deadlift 3 × 5 | Landmine twist 3 × 7',
    '1a Deadlift 3x5\n1b Dips 3x9\n2 Plank 2x30s':
      '3 rounds [Deadlift 5 reps | Dips 9 reps] | Plank 2 × 30 s',
    '🏃‍♂️ 300m run\n💪 9 dips': 'Run 300 m | Dips 9 reps',
    '3 rounds\n9 wall balls (20/14)\n9 goblet squats (45/25)':
      '3 rounds [Wall balls 9 reps · 9.07 kg | Goblet squat 9 reps · 20.41 kg]',
    '60m farmers carry with two 28kg kettlebells': 'Farmers carry 60 m · 28 kg',
    '3 rounds\n9 DB thrusters 15s/10s\n300m row': '3 rounds [Thrusters 9 reps · 30 kg | Row 300 m]',
  },
});
