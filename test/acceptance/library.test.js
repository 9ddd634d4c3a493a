import { test } from 'node:test';
import { expect } from 'expect';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { plannedBlock } from '../../dev/athletes/plannedBlock.js';
import { button, choice, field, tab, text } from '../../dev/browser.js';
import { readServer } from '../../dev/seed.js';
import { newItem, numberItems } from '../../src/domain/items/items.js';
import { exerciseFromAi } from '../../src/domain/library/library.js';
import { put } from '../../src/domain/records/changes.js';
import { toDay } from '../../src/utils/days.js';
import { isGone, openAppFor } from '../support/browser.js';
import { eventually } from '../../dev/waiting.js';

const expectOnServer = (uid, kind, records) =>
  eventually(async () => expect(await readServer(uid, kind)).toMatchObject(records));

test('acceptance 9: an exercise used in a plan cannot be deleted, and the only offer is Archive', async (t) => {
  const [used, unused] = ['Sled drag', 'Yoke carry'].map((name) =>
    exerciseFromAi(name, { now: 1 }),
  );
  const { block, sessions } = plannedBlock({ startDate: toDay(Date.now()), weeks: 1 });
  const { page, uid } = await openAppFor(t, {
    changes: [
      ...onboardedAthlete(),
      put('exercises', used),
      put('exercises', unused),
      put('blocks', block),
      put('plannedSessions', {
        ...sessions[0],
        items: numberItems([newItem(used, { distanceM: 40 })]),
      }),
    ],
  });
  const search = field(page, 'Search exercises');

  await tab(page, 'Library').click();
  await search.fill('yoke');
  await button(page, /^Yoke carry/).click();
  await button(page, 'Delete').click();

  await search.fill('drag');
  await button(page, /^Sled drag/).click();
  await text(page, 'Used in 1 planned session').waitFor();
  await isGone(button(page, 'Delete'));
  await button(page, 'Archive').click();
  await expectOnServer(uid, 'exercises', [{ id: used.id, archived: true }]);
  await button(page, 'Back').click();

  await tab(page, 'Today').click();
  await text(page, 'Sled drag').waitFor();
  await button(page, 'Log unplanned').click();
  await button(page, 'Exercise').click();
  await search.fill('sled');
  await button(page, /^Wall drive/).waitFor();
  await isGone(button(page, /^Sled drag/));
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  await tab(page, 'Library').click();
  await choice(page, 'Archived').click();
  await button(page, /^Sled drag/).click();
  await button(page, 'Restore').click();
  await expectOnServer(uid, 'exercises', [{ id: used.id, archived: false }]);
});

test('an exercise made in the picker is known to quick add at once, and is logged by its id', async (t) => {
  const { page, uid } = await openAppFor(t, { changes: onboardedAthlete() });
  await button(page, 'Log unplanned').click();
  await button(page, 'Exercise').click();
  await field(page, 'Search exercises').fill('tyre press');
  await button(page, 'Create and add').click();
  await field(page, 'Reps').fill('10');
  await field(page, 'Quick add').fill('Finisher:\n- Tyre-Presses 3x8 22,5kg');
  await button(page, 'Add').click();
  await button(page, 'Save').click();

  await expectOnServer(uid, 'exercises', [{ name: 'Tyre press', category: 'strength' }]);
  const [{ id: exerciseId }] = await readServer(uid, 'exercises');
  await expectOnServer(uid, 'loggedSessions', [
    {
      items: [
        { exerciseId, reps: 10 },
        { exerciseId, sets: 3, reps: 8, loadKg: 22.5 },
      ],
    },
  ]);
});
