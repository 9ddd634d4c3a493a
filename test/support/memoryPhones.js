// One athlete's phones on a server in memory.
import { aProfile } from '../../dev/device/records.js';
import { openMemoryDevice } from './memoryServices.js';

export const openPhone = (changes = [], options) =>
  openMemoryDevice({ changes: [aProfile(), ...changes], ...options });

/** Their clock moves at every look, so that of two saves the second is always the later. */
export async function openTwoPhones(changes) {
  let time = 1_800_000_000_000;
  const now = () => (time += 10);
  const a = await openPhone(changes, { now });
  return [a, await openMemoryDevice({ server: a.server, now })];
}

export const shownOn = (phone, kind) => [...phone.state('records')[kind].values()];
export const idsOn = (phone, kind) => [...phone.state('records')[kind].keys()].sort();

/** Brings each phone online and syncs it, in the order given. */
export async function syncInTurn(...phones) {
  for (const phone of phones) {
    phone.setOnline(true);
    await phone.syncNow();
  }
}
