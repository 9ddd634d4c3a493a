// An athlete with a twelve-item session planned for today, and last week's lifts to compare with.
import { assembleWork, newItem } from '../../src/domain/items/items.js';
import { foldSets } from '../../src/domain/items/sets.js';
import { BUILT_IN_LIBRARY } from '../../src/domain/library/library.js';
import { newLog } from '../../src/domain/logs/logForm.js';
import { put } from '../../src/domain/records/changes.js';
import { addDays, toDay } from '../../src/utils/days.js';
import { onboardedAthlete } from './onboarded.js';

const item = (id, values) => newItem(BUILT_IN_LIBRARY.get(id), values);
const inSets = (id, sets) => item(id, { sets: sets.length, ...foldSets(sets) });

const rounds = { id: 'g1', rounds: 3, restSec: 120 };
const amrap = { id: 'g2', kind: 'amrap', capSec: 480 };
const WORK = [
  item('warmUp', { durationSec: 480 }),
  item('backSquat', { sets: 4, reps: 5, loadKg: 82.5, restSec: 120 }),
  item('sledPush', { sets: 2, distanceM: 25, loadKg: 152 }),
  item('run', { distanceM: 1000, paceSecPerKm: 315, group: rounds }),
  item('sandbagLunge', { distanceM: 25, loadKg: 20, group: rounds }),
  item('wallBall', { reps: 30, loadKg: 6, group: rounds }),
  item('row', { calories: 12, group: amrap }),
  item('burpee', { reps: 8, group: amrap }),
  item('deadlift', { sets: 3, reps: 8, upTo: { reps: 10 }, rpe: 8, note: 'Slow on the way down.' }),
  item('farmersCarry', { sets: 2, distanceM: 100, loadKg: 24 }),
  item('plank', { sets: 3, durationSec: 45 }),
  item('coolDown', { durationSec: 300 }),
];

function earlierLog(weeksAgo, today) {
  const date = addDays(today, -7 * weeksAgo);
  const topKg = 82.5 - 2.5 * weeksAgo;
  return put('loggedSessions', {
    ...newLog({ id: `week-${weeksAgo}`, now: weeksAgo, today: date }),
    title: 'Squats and sleds',
    ...assembleWork([
      inSets(
        'backSquat',
        [20, 10, 0, 0].map((less) => ({ reps: 5, loadKg: topKg - less })),
      ),
      inSets(
        'sledPush',
        [71, 78].map((sec) => ({ distanceM: 25, loadKg: 152, durationSec: sec + weeksAgo })),
      ),
      inSets(
        'run',
        [310, 316, 321].map((sec) => ({ distanceM: 1000, durationSec: sec + 3 * weeksAgo })),
      ),
      item('run', { distanceM: 5000, durationSec: 1440 + 17 * (weeksAgo % 4) + 9 * weeksAgo }),
    ]),
  });
}

export function gymDayAthlete({ today = toDay(Date.now()) } = {}) {
  const block = { id: 'b', name: 'Block', startDate: today, endDate: addDays(today, 13) };
  const session = { id: 'gym', blockId: 'b', date: today, title: 'Squats and sleds' };
  return [
    ...onboardedAthlete(),
    put('blocks', { ...block, source: 'manual', genStatus: 'none', createdAt: 1 }),
    put('plannedSessions', { ...session, type: 'strength', ...assembleWork(WORK) }),
    ...[1, 2, 3, 4, 5, 6].map((weeksAgo) => earlierLog(weeksAgo, today)),
  ];
}
