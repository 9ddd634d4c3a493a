// How each station is trained in sets: the sizes that a coach would write, in its own metres or
// reps, the rest after one, and short cues to take in turn.
const ERG = { sizes: [200, 250, 300, 400, 500, 750, 1000], restSec: 60 };
const SLED = { sizes: [12.5, 25, 50], restSec: 90 };

export const STATION_SETS = {
  skiErg: {
    ...ERG,
    cues: ['Drop your weight on the handles.', 'Tall at the top, hands past your pockets.'],
  },
  sledPush: {
    ...SLED,
    cues: ['Hips low, short quick steps, no stops.', 'Lock your arms in and keep it moving.'],
  },
  sledPull: {
    ...SLED,
    cues: ['Long arms: sit back and use your legs.', 'Keep the rope tight and clear of your feet.'],
  },
  burpeeBroadJump: {
    sizes: [10, 15, 20, 30, 40, 80],
    restSec: 60,
    cues: ['Step up, jump low, keep one rhythm.', 'Medium jumps beat big ones.'],
  },
  row: {
    ...ERG,
    cues: [
      'Legs, body, arms, at 24 to 28 strokes a minute.',
      'Strong drive, slow slide, loose grip.',
    ],
  },
  farmersCarry: {
    sizes: [25, 50, 75, 100, 200],
    restSec: 45,
    cues: ['Load is per hand. Stand tall, step fast.', 'Load is per hand. No put-downs.'],
  },
  sandbagLunge: {
    sizes: [10, 15, 20, 25, 30, 40, 50, 100],
    restSec: 60,
    cues: ['Back knee touches, then stand fully.', 'Bag high, chest up, even steps.'],
  },
  wallBall: {
    sizes: [10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 65, 70, 75],
    restSec: 60,
    cues: [
      'Hips below knees. Breathe out as you throw.',
      'Catch high, and drop your arms between throws.',
    ],
  },
};
