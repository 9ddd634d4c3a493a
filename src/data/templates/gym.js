// Station practice, strength, recovery and mixed training.
import { STATION_CODES, isErg } from '../race.js';
import {
  GYM_COOL_DOWN,
  GYM_WARM_UP,
  easyFor,
  easyRun,
  inRounds,
  line,
  ofRaceLoad,
  station,
} from '../workLines.js';

const TWO_IN_RESERVE = 'A load you could lift two more times.';

export const GYM_TEMPLATES = [
  {
    id: 'stationCircuit',
    title: 'All eight stations',
    type: 'stations',
    intensity: 'moderate',
    notes:
      'A quarter of each station in race order. Move well at 6 out of 10 and walk between them.',
    lines: [
      GYM_WARM_UP,
      ...inRounds(
        { rounds: 3, restSec: 180 },
        STATION_CODES.map((code) => ({
          ...station(code, { share: 0.25 }),
          ...(isErg(code) && { effort: 'steady' }),
        })),
      ),
      GYM_COOL_DOWN,
    ],
  },
  {
    id: 'sledsAtRaceLoad',
    title: 'Sleds at race load',
    type: 'stations',
    intensity: 'moderate',
    notes: 'Full rests, so every length is a good one. Loads include the sled.',
    lines: [
      GYM_WARM_UP,
      line(
        'sledPush',
        { distanceM: 25, loadShare: ofRaceLoad(0.7), easy: true },
        'Get a feel for the floor.',
      ),
      line(
        'sledPush',
        { sets: 4, distanceM: 25, loadShare: ofRaceLoad(1), restSec: 120 },
        'Turn halfway, as on the course.',
      ),
      line(
        'sledPull',
        { sets: 4, distanceM: 25, loadShare: ofRaceLoad(1), restSec: 120 },
        'Keep the rope taut and out from under your feet.',
      ),
      line(
        'farmersCarry',
        { sets: 3, distanceM: 100, loadShare: ofRaceLoad(1), restSec: 60 },
        'No put-downs.',
      ),
      GYM_COOL_DOWN,
    ],
  },
  {
    id: 'ergIntervals',
    title: 'Ski and row intervals',
    type: 'stations',
    intensity: 'hard',
    notes: 'A little quicker than your race splits, at 8 out of 10. A hard day with no impact.',
    lines: [
      GYM_WARM_UP,
      line(
        'skiErg',
        { sets: 5, distanceM: 500, effort: 'interval', restSec: 60 },
        'Drop your weight onto the handles; the arms only finish.',
      ),
      line(
        'row',
        { sets: 5, distanceM: 500, effort: 'interval', restSec: 60 },
        'Legs, body, arms. Come forward slower than you drive.',
      ),
      GYM_COOL_DOWN,
    ],
  },
  {
    id: 'wallBallVolume',
    title: 'Wall ball and lunge sets',
    type: 'stations',
    intensity: 'moderate',
    notes: 'Small sets and short rests, so you reach race volume without ever failing a rep.',
    lines: [
      GYM_WARM_UP,
      line(
        'sandbagLunge',
        { sets: 4, distanceM: 25, loadShare: ofRaceLoad(1), restSec: 60 },
        'Step straight through if you can stay tall.',
      ),
      line(
        'wallBall',
        { sets: 8, reps: 15, loadShare: ofRaceLoad(1), restSec: 30 },
        'Hips below knees. Drop your arms while the ball is up.',
      ),
      easyFor('row', 10, 'Flush your legs.'),
    ],
  },
  {
    id: 'legStrength',
    title: 'Leg strength',
    type: 'strength',
    intensity: 'moderate',
    notes: 'Stronger legs make the sleds lighter. Keep it away from the day before a hard run.',
    lines: [
      GYM_WARM_UP,
      line('backSquat', { sets: 4, reps: 5, rpe: 8, restSec: 150 }, TWO_IN_RESERVE),
      line('romanianDeadlift', { sets: 3, reps: 8, rpe: 7, restSec: 120 }, 'Three seconds down.'),
      line('splitSquat', { sets: 3, reps: 8, rpe: 7, restSec: 90 }, 'Each leg.'),
      line('calfRaise', { sets: 3, reps: 15, restSec: 60 }, 'Full range, with a pause at the top.'),
      GYM_COOL_DOWN,
    ],
  },
  {
    id: 'pullAndGrip',
    title: 'Pull, press and grip',
    type: 'strength',
    intensity: 'moderate',
    notes: 'For the SkiErg, sled pull and carry. It spares your legs, so it fits beside a run day.',
    lines: [
      GYM_WARM_UP,
      line('pullUp', { sets: 4, reps: 6, restSec: 120 }, 'Use a band if you need one.'),
      line('overheadPress', { sets: 3, reps: 8, rpe: 8, restSec: 90 }, TWO_IN_RESERVE),
      line('dumbbellRow', { sets: 3, reps: 10, rpe: 7, restSec: 60 }, 'Each arm.'),
      line(
        'farmersCarry',
        { sets: 4, distanceM: 50, loadShare: ofRaceLoad(1), restSec: 45 },
        'Walk fast.',
      ),
      line('deadHang', { sets: 3, durationSec: 30, restSec: 60 }),
      GYM_COOL_DOWN,
    ],
  },
  {
    id: 'fullBodyStrength',
    title: 'Full-body strength',
    type: 'strength',
    intensity: 'moderate',
    notes: 'Everything in one visit, for weeks with a single strength day.',
    lines: [
      GYM_WARM_UP,
      line('deadlift', { sets: 3, reps: 5, rpe: 8, restSec: 150 }, TWO_IN_RESERVE),
      line(
        'frontSquat',
        { sets: 3, reps: 6, rpe: 7, restSec: 120 },
        'Wall-ball depth, elbows high.',
      ),
      ...inRounds({ rounds: 3, restSec: 90 }, [
        line('pushPress', { reps: 8, rpe: 8 }, TWO_IN_RESERVE),
        line('bentOverRow', { reps: 10, rpe: 7 }),
        line('plank', { durationSec: 45 }),
      ]),
      GYM_COOL_DOWN,
    ],
  },
  {
    id: 'easyErgs',
    title: 'Easy ergs',
    type: 'recovery',
    intensity: 'easy',
    notes: 'Aerobic time with no impact. Breathe through your nose throughout.',
    lines: [
      line('skiErg', { durationSec: 900, effort: 'easy', easy: true }),
      line('row', { durationSec: 900, effort: 'easy', easy: true }, '18–22 strokes a minute.'),
      easyFor('stretching', 5),
    ],
  },
  {
    id: 'walkAndMobility',
    title: 'Walk and mobility',
    type: 'recovery',
    intensity: 'easy',
    notes: 'For the day after a hard one. You should finish fresher than you began.',
    lines: [
      easyFor('walk', 20),
      easyFor('mobilityFlow', 10, 'Ankles, hips and upper back.'),
      easyFor('foamRoll', 5, 'Calves and quads.'),
    ],
  },
  {
    id: 'aerobicMix',
    title: 'Easy run, ski and row',
    type: 'mixed',
    intensity: 'easy',
    notes: 'Long and steady with half the impact of a long run. Change over without resting.',
    lines: inRounds({ rounds: 4 }, [
      easyRun(1000),
      line('skiErg', { durationSec: 240, effort: 'easy', easy: true }),
      line('row', { durationSec: 240, effort: 'easy', easy: true }),
    ]),
  },
  {
    id: 'noKitCircuit',
    title: 'No-kit circuit',
    type: 'mixed',
    intensity: 'moderate',
    notes: 'For a park or a trip away: the race’s leg work with nothing to carry.',
    lines: [
      GYM_WARM_UP,
      ...inRounds({ rounds: 4, restSec: 60 }, [
        line('run', { distanceM: 600, effort: 'easy' }),
        station('burpeeBroadJump', { share: 0.25 }),
        line('walkingLunge', { distanceM: 30 }),
        line('airSquat', { reps: 25 }, 'Reach overhead as you stand.'),
      ]),
      GYM_COOL_DOWN,
    ],
  },
];
