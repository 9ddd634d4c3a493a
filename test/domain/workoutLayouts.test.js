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
  'a clock that is told in words': {
    'How far can you get in 9 minutes?\n700m row\n9 dips': 'AMRAP 9 min [Row 700 m | Dips 9 reps]',
    '700m row\n9 dips\nYou have 14 minutes.': 'For time · 14 min cap [Row 700 m | Dips 9 reps]',
    '25:00 continuous, nose breathing\n300m row\n9 dips': 'AMRAP 25 min [Row 300 m | Dips 9 reps]',
    '45 min Z2, rotate through\n5 min row\n5 min ski':
      'AMRAP 45 min [Row 5 min · zone 2 · easy | SkiErg 5 min · zone 2 · easy]',
    'Block 1 (0:00-6:00)\nMax distance row\nBlock 2 (8:00-12:00)\nMax dips':
      'AMRAP 6 min [Row max effort] | AMRAP 4 min [Dips max reps]',
    'Station 1: 200m row + 9 dips\nStation 2: 200m ski + 9 burpees\n6 mins per station, 1 min transition':
      'AMRAP 6 min · 60 s rest after [Row 200 m | Dips 9 reps] | AMRAP 6 min · 60 s rest after [SkiErg 200 m | Burpees 9 reps]',
    'Every 6 minutes, for 18 minutes (3 sets) for times:\n300m row\n9 dips':
      'Every 6 min × 3 [Row 300 m | Dips 9 reps]',
  },
  'counts in other words': {
    'I did 5 rounds\n9 dips\n9 burpees': '5 rounds [Dips 9 reps | Burpees 9 reps]',
    '300m row\n9 dips\nRest 2 min, then do it all again.':
      '2 rounds · 2 min rest [Row 300 m | Dips 9 reps]',
    '300m row\n9 dips\nRepeat x 3, then finish with a 700m run.':
      '3 rounds [Row 300 m | Dips 9 reps] | Run 700 m',
    'Superset 1:\n9 dips\n9 burpees\nSuperset 2:\n7 dips\n7 push-ups\nDo 2 rounds of each superset.':
      '2 rounds [Dips 9 reps | Burpees 9 reps] | 2 rounds [Dips 7 reps | Push-ups 7 reps]',
    '2 blocks, 1 min rest between\n1) 6 min AMRAP: 9 dips, 9 burpees\n2) 6 min AMRAP: 7 dips, 200m row':
      'AMRAP 6 min · 60 s rest after [Dips 9 reps | Burpees 9 reps] | AMRAP 6 min [Dips 7 reps | Row 200 m]',
    'In pairs, perform four each of:\n200m row\n9 dips': '4 rounds [Row 200 m | Dips 9 reps]',
    'Two sets for max reps of:\n30s dips\n30s burpees': '2 rounds [Dips 30 s | Burpees 30 s]',
    'Perform 3x/week:\nDips 3x9\nPlank 2x30s': 'Dips 3 × 9 | Plank 2 × 30 s',
    'Block 1 x 3\n200m row\n9 dips': '3 rounds [Row 200 m | Dips 9 reps]',
    'Front squat: 3 sets, 9, 7, 5 reps': 'Front squat 9-7-5 reps',
    'A1. Push press\n7, 7, 5\nA2. Dips\n3 x 9': '3 rounds [Push press 7-7-5 reps | Dips 9 reps]',
    'Dips x 15, 10, 5\nRow x 300m, 200m, 100m\nAlternate between the two.':
      '3 rounds [Dips 15-10-5 reps | Row 300-200-100 m]',
  },
  'work between other work': {
    '3 x 1.2km at race pace (600m float)': '3 rounds [Run 1.2 km · race pace | Run 600 m]',
    '4 x 3 min run w/ 1 min burpees + 2 min walk':
      '4 rounds [Run 3 min | Burpees 60 s · 2 min rest]',
    'Warm-up 1km\n900m fast\n700m fast\nJog 2 min between efforts\nCool-down 1km':
      'Run 1,000 m · warm-up | Run 900 m | Run 2 min | Run 700 m | Run 1,000 m · easy',
    '600m run / 9 dips\n300m run / 7 dips\n100m walk after each set':
      'Run 600 m | Dips 9 reps | Walk 100 m | Run 300 m | Dips 7 reps | Walk 100 m',
    '3 rounds\n9 dips\n9 burpees\n*200m row to start each round':
      '3 rounds [Row 200 m | Dips 9 reps | Burpees 9 reps]',
    '15-10-5\nDips\nBurpees\nRest 2 min, then run 700m':
      '3 rounds · 2 min rest after [Dips 15-10-5 reps | Burpees 15-10-5 reps] | Run 700 m',
  },
  'which exercise and load is meant': {
    'Air bike: 6 rounds of 10 sec sprint, 40 sec cruise':
      '6 rounds [Air bike 10 s | Air bike 40 s]',
    '700m run\n9 dips\n700m as fast as you can': 'Run 700 m | Dips 9 reps | Run 700 m',
    'Lunges 30m (20kg)\n300m run\nLunges 20m':
      'Sandbag lunges 30 m · 20 kg | Run 300 m | Sandbag lunges 20 m',
    '15 squats with a 6kg medicine ball': 'Goblet squat 15 reps · 6 kg',
    '3 rounds, 30s on 15s off\nSquat + press\nDips':
      '3 rounds [Squat + press 30 s · 15 s rest | Dips 30 s · 15 s rest]',
    '20m sled push\n20m sled pull\n9 wall balls\nWomen: 102kg / 78kg / 4kg\nMen: 152kg / 103kg / 6kg':
      'Sled push 20 m · 152 kg | Sled pull 20 m · 103 kg | Wall balls 9 reps · 6 kg',
    '20m sled push\n9 wall balls\nOpen Women: 102kg sled, 4kg ball\nOpen Men / Pro Women: 152kg sled, 6kg ball':
      'Sled push 20 m · 152 kg | Wall balls 9 reps · 6 kg',
    '20m sled push (race weight +20lb)': 'Sled push 20 m · 161.07 kg',
    '20m sled push*\n9 wall balls\n*half your race weight':
      'Sled push 20 m · 75 kg · 50% of race load | Wall balls 9 reps',
    'Deadlift 90kg x 5 x 3': 'Deadlift 3 × 5 · 90 kg',
  },
  'counts and times above a list': {
    '3 rounds, 30-45 sec each\nDips\nBurpees': '3 rounds [Dips 30–45 s | Burpees 30–45 s]',
    '40-45s on, 15s off x 2 rounds\nDips\nBurpees':
      '2 rounds [Dips 40–45 s · 15 s rest | Burpees 40–45 s · 15 s rest]',
    '2 stations, 2 laps\n9 dips\n9 burpees': '2 rounds [Dips 9 reps | Burpees 9 reps]',
    '3 laps of the following\n300m run\n9 dips': '3 rounds [Run 300 m | Dips 9 reps]',
    '9 dips\n9 burpees\nRepeat whole routine 4 times': '4 rounds [Dips 9 reps | Burpees 9 reps]',
    'Do three sets of these two exercises\n9 dips\n9 burpees':
      '3 rounds [Dips 9 reps | Burpees 9 reps]',
    '4 sets | 9 reps each | 45 seconds rest\nDips\nPush press':
      'Dips 4 × 9 · 45 s rest | Push press 4 × 9 · 45 s rest',
    'IGYG x 8 rounds (4 each)\n9 cal ski\n9 dips': '8 rounds [SkiErg 9 cal | Dips 9 reps]',
    'On the 3 minute interval for 18 minutes\n9 dips\n9 burpees':
      'Every 3 min × 6 [Dips 9 reps | Burpees 9 reps]',
    '2 zones x 7 mins\nZone A: 300m run / 9 dips\nZone B: 200m ski / 9 burpees':
      'AMRAP 7 min [Run 300 m | Dips 9 reps] | AMRAP 7 min [SkiErg 200 m | Burpees 9 reps]',
    '0-9 mins: 700m run + 9 dips\n9-18 mins: 700m row + 9 burpees':
      'For time · 9 min cap [Run 700 m | Dips 9 reps] | For time · 9 min cap [Row 700 m | Burpees 9 reps]',
    '7 minutes: max metres sandbag lunge': 'Sandbag lunges 7 min · max effort',
  },
  'what a count or a recovery reaches': {
    '6 x 300m with 45 seconds of walking in between, then 40 wall balls':
      'Run 6 × 300 m · 45 s rest | Wall balls 40 reps',
    'Run hard for 3 minutes, then walk for 1 minute (x5)': '5 rounds [Run 3 min | Walk 60 s]',
    '4x\n(3 min at 5K effort, 4 min mod)': '4 rounds [Run 3 min · 5 km pace | Run 4 min]',
    '3 sets of 6 x 20 s hard / 40 s easy on the rower\n3 min rest between sets':
      '3 rounds · 3 min rest [Row 6 × 20 s · 40 s rest]',
    '6 x 300m run\nOdd rounds: 9 dips\nEven rounds: 9 burpees':
      '3 rounds [Run 300 m | Dips 9 reps | Run 300 m | Burpees 9 reps]',
    'Push 10m @ 90kg\nPush 10m @ 110kg\nRun 200m after every push':
      'Sled push 10 m · 90 kg | Run 200 m | Sled push 10 m · 110 kg | Run 200 m',
    '900m w/200m recovery jog': 'Run 900 m | Run 200 m · easy',
    '3 rounds\n9 dips\n45 secs x Rest': '3 rounds · 45 s rest [Dips 9 reps]',
    '40 double unders/120 single skips': 'Double-unders 40 reps',
    'Warm-up: 12 minutes in heart rate zone 1\n700m run':
      'Run 12 min · zone 1 · warm-up | Run 700 m',
  },
  'wordings beside the work': {
    'Dips 4x8\nPush press 3x9\nRest 90s each set':
      'Dips 4 × 8 · 90 s rest | Push press 3 × 9 · 90 s rest',
    'Dips 4x9\nTotal approx 40min.': 'Dips 4 × 9',
    '300m run\n9 dips\nTotal 2 sets': '2 rounds [Run 300 m | Dips 9 reps]',
    '4 lots of:\n300m run\n9 dips': '4 rounds [Run 300 m | Dips 9 reps]',
    'Perform three (3) rounds:\n300m run\n9 dips': '3 rounds [Run 300 m | Dips 9 reps]',
    '3-4 rounds depending on your legs\n300m run\n9 dips': '3–4 rounds [Run 300 m | Dips 9 reps]',
    'Session 2 · Strength · 50 min\nDips 4 x 6\nDeadlift 4 x 6': 'Dips 4 × 6 | Deadlift 4 × 6',
    'Dips 4x9\nTHE WORK (18 min cap)\n300m run\n9 burpees':
      'Dips 4 × 9 | For time · 18 min cap [Run 300 m | Burpees 9 reps]',
    'Workout of the week (Ep. 12)\n300m run\n9 dips': 'Run 300 m | Dips 9 reps',
    'Run 600m prior to each station\nSki 500m\n9 dips':
      'Run 600 m | SkiErg 500 m | Run 600 m | Dips 9 reps',
    'Lunges 3 x 12*\nDips 3 x 9\n*Per leg': 'Walking lunges 3 × 12 per side | Dips 3 × 9',
    'Group A - 14km @ 5:30 pace\nGroup B - 10km @ 6:15 pace': 'Run 14 km · 5:30/km',
    'Steady 8K\nRow 8,000m': 'Row 8,000 m',
    '6 x (200m ski + 300m run)\n12 min jog either side':
      'Run 12 min | 6 rounds [SkiErg 200 m | Run 300 m] | Run 12 min',
    '1km RP + 500m ski + 1km RP':
      'Run 1,000 m · race pace | SkiErg 500 m | Run 1,000 m · race pace',
    'Bike\n5 min spin\n8s max sprint, 22s easy x 6':
      'Bike 5 min | 6 rounds [Bike 8 s · max effort | Bike 22 s · easy]',
    '0-8: Run 1km\n8-16: Ski 700m + Burpees 20':
      'For time · 8 min cap [Run 1,000 m] | For time · 8 min cap [SkiErg 700 m | Burpees 20 reps]',
    'Group A: 9 dips\nGroup B: 9 burpees': 'Dips 9 reps | Burpees 9 reps',
  },
});
