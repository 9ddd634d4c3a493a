// What only a browser can show of sync: Firebase Auth's own start-up, and real storage.
import { test } from 'node:test';
import { expect } from 'expect';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { button, field, tab, text } from '../../dev/browser.js';
import { aBlock } from '../../dev/device/records.js';
import { admin } from '../../dev/seed.js';
import { openAppFor } from '../support/browser.js';
import { eventually } from '../support/eventually.js';

const changes = [...onboardedAthlete(), aBlock('spring')];

test('a start opens the device copy while every request still hangs', async (t) => {
  const { page } = await openAppFor(t, { changes });
  const hanging = [];
  await page.route(/googleapis\.com|\/v1\/projects\//, (route) =>
    hanging.push(route.request().url()),
  );
  await page.reload();
  await tab(page, 'Plan').click();
  await text(page, 'Spring').waitFor();
  // Firestore waits for Auth, so this shows that Auth had not even given up yet.
  expect(hanging).toEqual([expect.stringContaining('accounts:lookup')]);
});

test('fault 13: a browser that starts after its account was deleted keeps no record of it', async (t) => {
  const { page, uid } = await openAppFor(t, { changes });
  await admin.auth.deleteUser(uid);
  await page.reload();
  await text(page, 'Your sign-in has ended').waitFor();
  const keysLeft = async () =>
    (await page.evaluate(() => Object.keys(localStorage))).filter((key) => key.includes(uid));
  await eventually(async () => expect(await keysLeft()).toEqual([`v1/${uid}/meta/owner`]));

  await button(page, 'Retry').click();
  await text(page, 'Step 1 of 3').waitFor();
  expect(await keysLeft()).toEqual([]);
});

test('a second tab takes over from the first, with its unsynced log', async (t) => {
  const { page } = await openAppFor(t, { changes });
  await page.context().route(/\/v1\/projects\//, (route) => route.abort());
  await button(page, 'Log unplanned').click();
  await field(page, 'Debrief note').fill('From the first tab');
  await button(page, 'Save').click();
  await text(page, 'Logged today').waitFor();

  const second = await page.context().newPage();
  await second.goto(page.url());
  await text(second, 'From the first tab').waitFor();
  await page.waitForURL('**/elsewhere.html');
  expect(await page.getByRole('heading').textContent()).toBe('Sledline is open in another tab');
});
