// A phone with an empty block on the emulators, and what to ask of the stand-in model.
import '../../dev/fixDate.js';
import { openDevice } from '../../dev/device.js';
import { athleteWithBlock } from '../../dev/generate.js';
import { modelTag } from '../../dev/model/faults.js';
import { dataIn } from '../../dev/model/standIn.js';
import { seedAthlete } from '../../dev/seed.js';
import { addDays, mondayOf, toDay } from '../../src/utils/days.js';
import { slotDatesIn } from './generation.js';

export const pace = 50_000;
export const quickly = { focusNote: modelTag({ pace }) };
export const asking = (wishes) => ({ focusNote: modelTag({ pace, ...wishes }) });
export const briefOf = (call) => dataIn(call.messages.at(-1));

export const today = toDay(Date.now());
// So that a block has the same whole weeks on whichever day the tests run.
export const nextMonday = addDays(mondayOf(today), 7);

// Weeks are written side by side, and land in any order.
export const inOrder = (run) => ({ ...run, landed: run.landed.toSorted() });

export async function open(t, athlete) {
  const changes = athleteWithBlock({ today: nextMonday, ...athlete });
  const { login, uid } = await seedAthlete({ changes });
  const device = await openDevice({ login });
  t.after(device.close);
  return { device, uid, stores: device.stores, dates: slotDatesIn(device.stores) };
}
