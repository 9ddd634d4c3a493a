// A phone with an empty block, on a fixed Monday, whose AI a test writes the lines of.
import { athleteWithBlock } from '../../dev/generate.js';
import { put } from '../../src/domain/records/changes.js';
import { toDate } from '../../src/utils/days.js';
import { scriptedAi, sessionLine } from './generation.js';
import { openMemoryDevice } from './memoryServices.js';

export const MONDAY = '2027-01-11';

export const everySlot = (more) => (request) =>
  request.slots.map((slot) => sessionLine(slot, more));
export const firstSlots = (count, more) => (request) => everySlot(more)(request).slice(0, count);
export const logOf = ({ id, date, items }, more) =>
  put('loggedSessions', {
    id: `log-${date}`,
    plannedSessionId: id,
    date,
    items,
    source: 'form',
    createdAt: 1,
    ...more,
  });

export async function open(answer, athlete) {
  const ai = scriptedAi(answer);
  const changes = athleteWithBlock({ today: MONDAY, ...athlete });
  const device = await openMemoryDevice({ ai, changes, now: () => toDate(MONDAY).getTime() });
  return { ai, device, stores: device.stores };
}
