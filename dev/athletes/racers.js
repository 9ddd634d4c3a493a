// Two athletes with a race to plan: one in singles, one in Doubles.
import { put } from '../../src/domain/records/changes.js';
import { effort, effortLog } from './efforts.js';
import { onboardedAthlete } from './onboarded.js';
import { RACED_BASELINES } from './raceResult.js';

const fresh = (sec) => ({ sec, kind: 'fresh' });

/** 2:28 under the baseline race, after too quick a start and slow wall balls. */
export const BEST_RESULT = {
  totalSec: 5352,
  runsSec: [281, 298, 321, 326, 338, 335, 341, 352],
  stationsSec: {
    skiErg: 271,
    sledPush: 158,
    sledPull: 305,
    burpeeBroadJump: 322,
    row: 281,
    farmersCarry: 128,
    sandbagLunge: 351,
    wallBall: 492,
  },
  transitionsSec: 452,
};

export const SOLO_BASELINES = {
  run1k: fresh(260),
  skiErg: fresh(235),
  sledPush: fresh(130),
  row: fresh(240),
  wallBall: fresh(400),
};

export const ALEX = {
  name: 'Alex',
  kind: 'fresh',
  fiveKSec: 1560,
  timesSec: { skiErg: 250, sledPush: 230, burpeeBroadJump: 200, wallBall: 260 },
  shares: {},
};

export const singlesRacer = ({ logs = [], ...profile } = {}) => [
  ...onboardedAthlete({ baselines: RACED_BASELINES, ...profile }),
  ...[effortLog('2025-01-05', [effort('wallBall', null, { reps: 40 })]), ...logs].map((log) =>
    put('loggedSessions', log),
  ),
];

export const doublesRacer = (profile) =>
  onboardedAthlete({
    division: 'doublesMixed',
    goalSec: 4680,
    baselines: SOLO_BASELINES,
    ...profile,
  });
