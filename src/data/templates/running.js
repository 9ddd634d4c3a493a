// Runs, and runs on tired legs.
import {
  GYM_COOL_DOWN,
  GYM_WARM_UP,
  RUN_COOL_DOWN,
  RUN_WARM_UP,
  easyRun,
  inRounds,
  line,
  station,
} from '../workLines.js';

const tiredRun = (distanceM, note) => line('run', { distanceM, effort: 'race' }, note);

export const RUNNING_TEMPLATES = [
  {
    id: 'easyRun',
    title: 'Easy run',
    type: 'run',
    intensity: 'easy',
    notes: 'Half the race is running, and most of that fitness is built at this pace.',
    lines: [easyRun(6000, 'If you cannot talk, slow down.')],
  },
  {
    id: 'longRun',
    title: 'Long easy run',
    type: 'run',
    intensity: 'easy',
    notes: 'Time on your feet, for a race that lasts over an hour. Finish able to do more.',
    lines: [easyRun(9000, 'Keep the effort level on hills. Carry water past an hour.')],
  },
  {
    id: 'thresholdRun',
    title: 'Threshold run',
    type: 'run',
    intensity: 'hard',
    notes: 'Raises the pace you can hold without fading. Faster is not better today.',
    lines: [
      RUN_WARM_UP,
      line(
        'run',
        { sets: 4, durationSec: 360, effort: 'threshold', restSec: 75 },
        'Jog the rests. The last one should match the first.',
      ),
      RUN_COOL_DOWN,
    ],
  },
  {
    id: 'kilometreRepeats',
    title: 'Kilometre repeats',
    type: 'run',
    intensity: 'hard',
    notes: 'The race’s own distance, run quicker than race pace so that race pace feels calm.',
    lines: [
      RUN_WARM_UP,
      line(
        'run',
        { sets: 4, distanceM: 1000, effort: 'interval', restSec: 120 },
        'Even splits. Stop early if one is ten seconds off.',
      ),
      RUN_COOL_DOWN,
    ],
  },
  {
    id: 'hillRepeats',
    title: 'Hill repeats',
    type: 'run',
    intensity: 'hard',
    notes: 'Leg drive for the sleds and lunges, with less pounding than the track.',
    lines: [
      RUN_WARM_UP,
      line(
        'hillRepeat',
        { sets: 8, distanceM: 200, restSec: 120 },
        'A 5–8% slope at 8 out of 10. Short quick steps, then jog down.',
      ),
      RUN_COOL_DOWN,
    ],
  },
  {
    id: 'runAndWallBalls',
    title: 'Run and wall balls',
    type: 'compromisedRun',
    intensity: 'hard',
    notes: 'Teaches you to pick the ball up out of breath, and to run on after it.',
    lines: [
      RUN_WARM_UP,
      ...inRounds({ rounds: 4, restSec: 60 }, [
        tiredRun(800, 'Find your pace in the first 200 m.'),
        station('wallBall', { share: 0.25, note: 'Unbroken. Breathe out on every throw.' }),
      ]),
      RUN_COOL_DOWN,
    ],
  },
  {
    id: 'sledsIntoRuns',
    title: 'Sleds into runs',
    type: 'compromisedRun',
    intensity: 'hard',
    notes: 'The runs after the sleds are where most races come apart. Practise heavy legs.',
    lines: [
      GYM_WARM_UP,
      ...inRounds({ rounds: 3, restSec: 120 }, [
        station('sledPush', { share: 0.5, note: 'Low hips, short steps, no stopping.' }),
        tiredRun(600, 'Quick light steps until your legs come back.'),
        station('sledPull', {
          share: 0.5,
          note: 'Walk it back with your legs and save your arms.',
        }),
        tiredRun(600),
      ]),
      RUN_COOL_DOWN,
    ],
  },
  {
    id: 'backEndRepeats',
    title: 'Back-end repeats',
    type: 'compromisedRun',
    intensity: 'hard',
    notes: 'The last ten minutes of the race, in pieces: lunges, a run, then wall balls.',
    lines: [
      RUN_WARM_UP,
      ...inRounds({ rounds: 4, restSec: 120 }, [
        station('sandbagLunge', { share: 0.25, note: 'Knee to the floor, stand tall each step.' }),
        tiredRun(800),
        station('wallBall', { share: 0.25, note: 'Start within five seconds of arriving.' }),
      ]),
      RUN_COOL_DOWN,
    ],
  },
  {
    id: 'runBurpeeRow',
    title: 'Run, burpee, row',
    type: 'compromisedRun',
    intensity: 'hard',
    notes: 'The middle of the race: send your pulse up on the burpees, then settle it on the move.',
    lines: [
      RUN_WARM_UP,
      ...inRounds({ rounds: 4, restSec: 90 }, [
        station('burpeeBroadJump', { share: 0.25, note: 'Step up, jump, drop. One rhythm.' }),
        tiredRun(600),
        line('row', { distanceM: 500, effort: 'race' }, 'Long strokes, 24–28 a minute.'),
      ]),
      RUN_COOL_DOWN,
    ],
  },
  {
    id: 'raceWeekSharpener',
    title: 'Race-week sharpener',
    type: 'compromisedRun',
    intensity: 'moderate',
    notes: 'Three to six days out. Touch race pace and race load, and leave wanting more.',
    lines: [
      GYM_WARM_UP,
      ...inRounds({ rounds: 3, restSec: 120 }, [
        line('skiErg', { distanceM: 250, effort: 'race' }),
        tiredRun(500, 'Exactly the pace you will open with.'),
        station('wallBall', { share: 0.1 }),
      ]),
      GYM_COOL_DOWN,
    ],
  },
];
