// One planned session of each kind that the timer runs.
import { assembleWork, newItem } from '../../src/domain/items/items.js';
import { BUILT_IN_LIBRARY } from '../../src/domain/library/library.js';
import { put } from '../../src/domain/records/changes.js';
import { addDays } from '../../src/utils/days.js';
import { onboardedAthlete } from './onboarded.js';

const item = (id, values) => newItem(BUILT_IN_LIBRARY.get(id), values);
const grouped = (group, ...items) =>
  items.map((each) => ({ ...each, group: { id: 'g1', ...group } }));

const WORKOUTS = {
  Intervals: {
    type: 'run',
    items: [item('run', { sets: 3, distanceM: 1000, paceSecPerKm: 265, restSec: 90 })],
  },
  Squats: {
    type: 'strength',
    items: [item('backSquat', { sets: 3, reps: 5, loadKg: 80, restSec: 120 })],
  },
  'Back-end repeats': {
    type: 'compromisedRun',
    items: grouped(
      { rounds: 4, restSec: 120 },
      item('run', { distanceM: 800, paceSecPerKm: 315 }),
      item('sandbagLunge', { distanceM: 25, loadKg: 20 }),
      item('wallBall', { reps: 30, loadKg: 6 }),
    ),
  },
  EMOM: {
    type: 'stations',
    items: grouped(
      { kind: 'emom', rounds: 3, intervalsPerRound: 2 },
      item('wallBall', { reps: 15, loadKg: 6 }),
      item('row', { calories: 12 }),
    ),
  },
  AMRAP: {
    type: 'stations',
    items: grouped(
      { kind: 'amrap', capSec: 600 },
      item('row', { distanceM: 250 }),
      item('wallBall', { reps: 20, loadKg: 6 }),
    ),
  },
  'For time': {
    type: 'stations',
    items: grouped(
      { kind: 'forTime', rounds: 2, capSec: 480 },
      item('skiErg', { distanceM: 500 }),
      item('wallBall', { reps: 25, loadKg: 6 }),
    ),
  },
  'Easy row': {
    type: 'recovery',
    items: [item('row', { durationSec: 1200 }), item('plank', { durationSec: 60 })],
  },
  Simulation: { type: 'mixed', purpose: 'simulation', items: [item('race')] },
};

/** An athlete with the workout of this title planned for `today`, under the id 'planned'. */
export function athleteWithWorkout(title, { today, ...athlete }) {
  const { items, ...about } = WORKOUTS[title];
  const block = {
    id: 'block',
    name: 'Block',
    startDate: addDays(today, -7),
    endDate: addDays(today, 20),
  };
  return [
    ...onboardedAthlete({ today: block.startDate, ...athlete }),
    put('blocks', { ...block, source: 'manual', genStatus: 'none', createdAt: 1 }),
    put('plannedSessions', {
      id: 'planned',
      blockId: 'block',
      date: today,
      title,
      ...about,
      ...assembleWork(items),
    }),
  ];
}
