// What only a browser can show of sync: Firebase Auth's own start-up, and real storage.
import { test } from 'node:test';
import { expect } from 'expect';
import times from 'lodash/times.js';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { button, field, tab, text } from '../../dev/browser.js';
import { aBlock, aLog, anItem } from '../../dev/device/records.js';
import { admin, readServer, signInAs } from '../../dev/seed.js';
import { LIMITS } from '../../src/domain/records/limits.js';
import { holds, openAppFor, storedIn } from '../support/browser.js';
import { eventually } from '../../dev/waiting.js';
import { readFixture } from '../support/firstRelease.js';

const FIRESTORE = /\/v1\/projects\//;
const LOCAL_STORAGE_BYTES = 5.5e6;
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
  await eventually(() => expect(hanging).toEqual([expect.stringContaining('accounts:lookup')]));
});

async function logUnsynced(page, note) {
  await page.context().route(FIRESTORE, (route) => route.abort());
  await button(page, 'Log unplanned').click();
  await field(page, 'Debrief note').fill(note);
  await button(page, 'Save').click();
  await text(page, 'Logged today').waitFor();
}

test('fault 13: a browser that starts after its account was deleted keeps no word of it', async (t) => {
  const { page, uid } = await openAppFor(t, { changes });
  await logUnsynced(page, 'My knee hurts');
  expect(await storedIn(page)).toContain('My knee hurts');
  await admin.auth.deleteUser(uid);
  await page.reload();
  await text(page, 'Your account was deleted').waitFor();
  await eventually(async () => expect(await storedIn(page)).not.toMatch(new RegExp(`${uid}|knee`)));
});

test('what the first release left in a browser moves to IndexedDB, opens offline and then syncs', async (t) => {
  const { page, login } = await openAppFor(t, {
    now: readFixture('release-1').savedAt,
    timezoneId: 'UTC',
  });
  const { uid } = await signInAs(login);
  const { device, firestore } = readFixture('release-1', { uid, login });
  const address = page.url();
  await page.goto(new URL('elsewhere.html', address).href);
  for (const [path, data] of Object.entries(firestore)) await admin.firestore.doc(path).set(data);
  await page.evaluate((left) => {
    indexedDB.deleteDatabase('sledline');
    Object.assign(localStorage, left);
  }, device);

  await page.context().route(FIRESTORE, (route) => route.abort());
  await page.goto(address);
  await text(page, 'Saved in the basement gym.').waitFor();
  expect(await page.evaluate('Object.keys(localStorage).join()')).not.toContain('v1/');
  await page.reload();
  await text(page, '2 changes waiting').waitFor();
  const stored = await storedIn(page);
  for (const key of Object.keys(device)) expect(stored).toContain(key);

  await page.context().unroute(FIRESTORE);
  await page.reload();
  await tab(page, 'Chat').click();
  await holds(page, 'Message', 'How should I pace');
  await eventually(async () => expect(await readServer(uid, 'loggedSessions')).toHaveLength(4));
});

test('a browser holding more than localStorage could keeps all of it, and goes on saving', async (t) => {
  const note = 'x'.repeat(LIMITS.itemNote);
  const items = times(LIMITS.sessionItems, (order) => anItem({ id: `i${order}`, order, note }));
  const count = Math.ceil(LOCAL_STORAGE_BYTES / JSON.stringify(items).length);
  const logs = times(count, (n) => aLog(`log${n}`, { date: '2024-01-01', items }));
  const { page } = await openAppFor(t, { changes: [...changes, ...logs] });
  await logUnsynced(page, 'Still saves');
  await page.reload();
  await text(page, 'Still saves').waitFor();
  expect((await storedIn(page)).match(/\/loggedSessions\//g)).toHaveLength(count + 1);
});

test('a second tab takes over from the first, with its unsynced log', async (t) => {
  const { page } = await openAppFor(t, { changes });
  await logUnsynced(page, 'From the first tab');

  const second = await page.context().newPage();
  await second.goto(page.url());
  await text(second, 'From the first tab').waitFor();
  await page.waitForURL('**/elsewhere.html');
  expect(await page.getByRole('heading').textContent()).toBe('Sledline is open in another tab');
});
