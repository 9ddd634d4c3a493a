import { test } from 'node:test';
import { expect } from 'expect';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { button, field, tab, text } from '../../dev/browser.js';
import { chatAthlete } from '../../dev/eval/chatAthlete.js';
import { readServer } from '../../dev/seed.js';
import { say } from '../../dev/tour/chat.js';
import { holds, openAppFor, shows } from '../support/browser.js';
import { eventually } from '../../dev/waiting.js';

test('acceptance 7: "log 1 km row in 4:05" is logged on Confirm and moves the row', async (t) => {
  const { page, uid } = await openAppFor(t, { changes: onboardedAthlete() });
  await tab(page, 'Chat').click();
  await say(page, 'log 1 km row in 4:05');
  await button(page, 'Allow').click();
  await shows(page, 'Log card', /Row[^]*1,000 m[^]*4:05/);
  expect(await readServer(uid, 'loggedSessions')).toEqual([]);

  await button(page, 'Confirm').click();
  await text(page, /^Done$/).waitFor();
  await eventually(async () =>
    expect(await readServer(uid, 'loggedSessions')).toMatchObject([
      { source: 'chat', items: [{ exerciseId: 'row', distanceM: 1000, durationSec: 245 }] },
    ]),
  );
  await tab(page, 'Progress').click();
  await button(page, /^Row .*latest 4:05/).waitFor();
});

test('acceptance 8: cancelling the deletion of yesterday’s log leaves it', async (t) => {
  const { page, uid } = await openAppFor(t, { changes: chatAthlete() });
  const before = await readServer(uid, 'loggedSessions');
  await tab(page, 'Chat').click();
  await say(page, "delete yesterday's log");
  await shows(page, 'Delete card', /4:12[^]*7:10[^]*Legs went/);

  await button(page, 'Cancel').click();
  await eventually(async () =>
    expect(await readServer(uid, 'chatMessages')).toContainEqual(
      expect.objectContaining({ actionState: 'cancelled' }),
    ),
  );
  expect(await readServer(uid, 'loggedSessions')).toEqual(before);

  await page.reload();
  await tab(page, 'Chat').click();
  await text(page, 'Cancelled').waitFor();
  await tab(page, 'Progress').click();
  await button(page, 'History').click();
  await text(page, 'Row + Wall balls').waitFor();
});

test('acceptance 10: offline, the chat input is disabled and keeps what was typed', async (t) => {
  const { page } = await openAppFor(t, { changes: chatAthlete() });
  await tab(page, 'Chat').click();
  await field(page, 'Message').fill('What’s on today?');
  await page.context().setOffline(true);
  await text(page, 'Chat needs a connection').waitFor();
  expect(await field(page, 'Message').isDisabled()).toBe(true);
  expect(await button(page, 'Send').isDisabled()).toBe(true);

  await page.context().setOffline(false);
  await field(page, 'Message').click();
  await page.keyboard.press('Enter');
  await text(page, 'You have Kilometre repeats today').waitFor();
  await holds(page, 'Message', '');
});
