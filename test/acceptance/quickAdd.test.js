// Pasting and typing into quick add, in the browser.
import { test } from 'node:test';
import { expect } from 'expect';
import { button, field, text } from '../../dev/browser.js';
import { readServer } from '../../dev/seed.js';
import { openBlankSession, PASTED_WORKOUT, withEmptyBlock } from '../../dev/tour/quickAdd.js';
import { setsOf } from '../../src/domain/items/sets.js';
import { doubleTap, holds, openAppFor } from '../support/browser.js';
import { eventually } from '../../dev/waiting.js';

test('a pasted workout is answered, fixed in place and saved, with nothing lost', async (t) => {
  const { page, uid } = await openAppFor(t, withEmptyBlock());
  await openBlankSession(page);
  await field(page, 'Quick add').fill(`${PASTED_WORKOUT}\nPay 5 burpees for each dropped ball`);
  await button(page, '20 min').click();
  await field(page, 'Line 10').fill('');
  await field(page, 'Line 10').pressSequentially('2 min row');
  await text(page, 'That reads now').waitFor();
  await button(page, 'Save').click();
  await text(page, 'Finish or clear the quick-add line').waitFor();
  await doubleTap(button(page, 'Add'));
  await button(page, 'Save').click();

  await eventually(async () => {
    expect(await readServer(uid, 'exercises')).toMatchObject([{ name: 'Zercher squats' }]);
    expect(await readServer(uid, 'plannedSessions')).toMatchObject([
      {
        title: 'SLIPWAY',
        notes: 'Goal: keep every run within 10 seconds\nPay 5 burpees for each dropped ball',
        groups: [{ kind: 'amrap', capSec: 1200 }],
        items: [
          { exerciseId: 'run', durationSec: 600, easy: true },
          { exerciseId: 'run', effort: 'race', paceSecPerKm: expect.any(Number) },
          { exerciseId: 'wallBall', reps: 20, loadKg: 9 },
          { exerciseId: 'sledPush', loadKg: 152 },
          { exerciseName: 'Zercher squats', reps: 12, loadKg: 40 },
          { exerciseId: 'row', durationSec: 120 },
        ],
      },
    ]);
  });
});

test('in a log, Return makes a new line, and a zone gives no pace that nobody measured', async (t) => {
  const { page, uid } = await openAppFor(t, withEmptyBlock());
  await button(page, 'Log unplanned').click();
  await field(page, 'Quick add').pressSequentially('dedlift 60kg x 8, 80kg x 5');
  await page.keyboard.press('Enter');
  await page.keyboard.type('5k run zone 2');
  await button(page, 'Use Deadlift').click();
  await holds(page, 'Quick add', 'Deadlift 60kg x 8, 80kg x 5\n5k run zone 2');
  await button(page, 'Add').click();
  await button(page, 'Save').click();

  await eventually(async () => {
    const [log] = await readServer(uid, 'loggedSessions');
    expect(setsOf(log)).toMatchObject([
      { exerciseId: 'deadlift', reps: 8, loadKg: 60 },
      { exerciseId: 'deadlift', reps: 5, loadKg: 80 },
      { exerciseId: 'run', distanceM: 5000, effort: 'zone2', paceSecPerKm: null },
    ]);
  });
});
