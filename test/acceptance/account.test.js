// Sign-in and Settings in the browser.
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { expect } from 'expect';
import { aiBlockAthlete } from '../../dev/athletes/aiBlock.js';
import { button, field, tab, text } from '../../dev/browser.js';
import { admin } from '../../dev/seed.js';
import { onboard } from '../../dev/tour/onboard.js';
import { put } from '../../src/domain/records/changes.js';
import { KINDS } from '../../src/domain/records/schemas.js';
import { openAppFor, storedIn } from '../support/browser.js';
import { eventually } from '../../dev/waiting.js';

test('a sign-in that hangs fails after 10 s, Retry works, and it lasts through a restart', async (t) => {
  const { page } = await openAppFor(t, { signIn: false, now: Date.now() });
  const asked = new Promise((resolve) => page.route(/signInWithIdp/, resolve, { times: 1 }));
  await button(page, 'Continue with Google').click();
  await asked;
  await page.clock.fastForward(10_000);
  expect(await page.getByRole('alert').textContent()).toMatch('took too long');

  await button(page, 'Retry').click();
  await text(page, 'Step 1 of 3').waitFor();
  await page.reload();
  await text(page, 'Step 1 of 3').waitFor();
});

test('the export holds every record, with chat that is no longer on the device', async (t) => {
  const chat = Array.from({ length: 450 }, (_, at) =>
    put('chatMessages', { id: `m${at}`, role: 'user', text: '=1+1 "<b>"', createdAt: at + 1 }),
  );
  const changes = [...aiBlockAthlete(), ...chat];
  const { page } = await openAppFor(t, { changes });
  await button(page, 'Settings').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Export my data/).click(),
  ]);

  const data = JSON.parse(await readFile(await download.path(), 'utf8'));
  const exported = KINDS.flatMap((kind) => data[kind].map(({ id }) => `${kind}/${id}`));
  expect(exported.sort()).toEqual(changes.map(({ kind, record }) => `${kind}/${record.id}`).sort());
  expect(data.chatMessages[0].text).toBe('=1+1 "<b>"');
});

test('acceptance 11: a deleted account leaves nothing, and signing in again starts afresh', async (t) => {
  const { page, uid } = await openAppFor(t, { changes: aiBlockAthlete() });
  await button(page, 'Settings').click();
  await button(page, 'Delete my account and data').click();
  expect(await button(page, 'Delete everything').isDisabled()).toBe(true);
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete everything').click();
  await button(page, 'Continue with Google').waitFor();

  const root = admin.firestore.doc(`users/${uid}`);
  expect([(await root.get()).exists, await root.listCollections()]).toEqual([false, []]);
  await expect(admin.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  await eventually(async () => expect(await storedIn(page)).not.toContain(uid));

  await button(page, 'Continue with Google').click();
  await text(page, 'Step 1 of 3').waitFor();
  await onboard(page);
  await text(page, 'No session planned today').waitFor();
  await tab(page, 'Plan').click();
  await text(page, 'Create your first block').waitFor();
  await tab(page, 'Progress').click();
  await button(page, 'History').click();
  await text(page, 'Nothing logged yet').waitFor();
});
