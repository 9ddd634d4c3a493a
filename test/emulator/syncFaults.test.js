// Saves survive whatever the network does.
import { test } from 'node:test';
import { expect } from 'expect';
import times from 'lodash/times.js';
import { documentsOf } from '../../dev/device/documents.js';
import { until } from '../../dev/device/phone.js';
import { aLog } from '../../dev/device/records.js';
import { admin, readServer, seedAthlete } from '../../dev/seed.js';
import { put } from '../../src/domain/records/changes.js';
import { PAGE_SIZE } from '../../src/services/backend/cloudCopy.js';
import {
  athleteFor,
  holdNext,
  interceptOnce,
  replacedOn,
  serverTitles,
  shownOn,
  titled,
  titlesOn,
  writes,
} from '../support/devices.js';

const LOGS = 'loggedSessions';

test('fault 1: a log saved offline outlasts a kill and reaches the server once', async (t) => {
  const { uid, phone } = await athleteFor(t);
  phone.setOnline(false);
  await phone.commit(titled('Offline'));
  expect(titlesOn(phone)).toEqual(['Offline']);

  await phone.reopen();
  expect(phone.state('account').status).toBe('ready');
  expect(titlesOn(phone)).toEqual(['Offline']);
  expect(await serverTitles(uid)).toEqual([]);

  phone.setOnline(true);
  await until(phone.stores.records, ({ pending }) => pending.size === 0);
  expect(titlesOn(phone)).toEqual(['Offline']);
  expect(await serverTitles(uid)).toEqual(['Offline']);
});

test('fault 2: a lost reply is retried by itself, with no duplicate', async (t) => {
  const { uid, phone } = await athleteFor(t);
  interceptOnce(phone, writes(LOGS), 'loseReply');
  await phone.commit(titled('Once'));
  await until(phone.stores.sync, ({ phase }) => phase === 'waiting');
  expect(phone.state('records').pending.size).toBe(1);

  phone.skip(2000);
  await until(phone.stores.sync, ({ phase }) => phase === 'idle');
  expect(phone.state('records').pending.size).toBe(0);
  expect(await serverTitles(uid)).toEqual(['Once']);
  expect(await readServer(uid, 'replaced')).toEqual([]);
});

test('fault 2: a request that hangs is given up, and cannot land on a newer edit', async (t) => {
  const { uid, phone } = await athleteFor(t);
  const held = holdNext(phone, writes(LOGS));
  await phone.commit(titled('Older'));
  const land = await held;
  phone.skip(20_000);
  await until(phone.stores.sync, ({ phase }) => phase === 'waiting');

  await phone.commit(titled('Newer'));
  await phone.syncNow();
  await land();
  expect(await serverTitles(uid)).toEqual(['Newer']);
  expect(phone.state('sync').phase).toBe('idle');
});

test('fault 3: an edit made during a push is pushed in its turn', async (t) => {
  const { uid, phone } = await athleteFor(t);
  const held = holdNext(phone, writes(LOGS));
  await phone.commit(titled('First'));
  const land = await held;
  await phone.commit(titled('Second'));
  await land();
  await phone.syncNow();

  expect(titlesOn(phone)).toEqual(['Second']);
  expect(await serverTitles(uid)).toEqual(['Second']);
  expect(replacedOn(phone)).toEqual([]);
});

test('fault 3: a pull leaves a pending record alone', async (t) => {
  const { uid, login, phone } = await athleteFor(t, { changes: titled('Original') });
  await seedAthlete({ login, changes: titled('Theirs') });
  const held = holdNext(phone, ({ url, body }) => url.includes(':runQuery') && body.includes(LOGS));
  phone.syncNow();
  const land = await held;
  await phone.commit(titled('Mine'));
  await land();
  await phone.syncNow();

  expect(await serverTitles(uid)).toEqual(['Mine']);
  expect(replacedOn(phone)).toMatchObject([{ title: 'Theirs' }]);
});

test('fault 3: a form saved over an edit that arrived while it was open keeps both', async (t) => {
  const { uid, login, phone } = await athleteFor(t, { changes: titled('Original') });
  const [opened] = shownOn(phone, LOGS);
  await seedAthlete({ login, changes: titled('Theirs') });
  await phone.syncNow();
  await phone.reopen();
  await phone.commit([put(LOGS, { ...opened, title: 'Mine' })]);
  await phone.syncNow();

  expect(await serverTitles(uid)).toEqual(['Mine']);
  expect(await readServer(uid, 'replaced')).toMatchObject([{ record: { title: 'Theirs' } }]);
});

test('fault 7: one refused record among 200 holds up nothing, and is kept and shown', async (t) => {
  const { uid, phone } = await athleteFor(t);
  // The app's schemas refuse whatever the rules would, so this one is spoilt on its way.
  phone.network.intercept = (request) => {
    request.body = request.body.replace('"Log 7"', `"${'x'.repeat(81)}"`);
  };
  await phone.commit(times(200, (n) => aLog(`log${n}`, { title: `Log ${n}` })));
  await phone.syncNow();

  expect(await serverTitles(uid)).toHaveLength(199);
  expect(titlesOn(phone)).toHaveLength(200);
  expect(shownOn(phone, 'pending')).toMatchObject([{ record: { id: 'log7' }, refusal: 'refused' }]);
  expect(phone.state('sync').phase).toBe('idle');

  phone.network.intercept = null;
  await phone.syncNow();
  expect(shownOn(phone, 'pending')).toEqual([]);
});

test('fault 8: equal timestamps across pages and a kill mid-pull miss nothing', async (t) => {
  const { login, phone } = await athleteFor(t);
  // One batch, and so one timestamp.
  await seedAthlete({
    login,
    changes: times(PAGE_SIZE + 5, (n) => aLog(`log${n}`, { items: [] })),
  });
  await new Promise((killed) => {
    let written = 0;
    phone.disk.beforeWrite = (key) =>
      key.includes(LOGS) && ++written === PAGE_SIZE + 2 && killed(phone.kill());
    phone.syncNow();
  });

  await phone.reopen();
  expect(titlesOn(phone)).toHaveLength(PAGE_SIZE + 1);
  await phone.syncNow();
  expect(titlesOn(phone)).toHaveLength(PAGE_SIZE + 5);
});

test('fault 8: a write that becomes visible after a later pull is still fetched', async (t) => {
  const { uid, phone } = await athleteFor(t);
  const at = Date.now() - 2 * 60_000;
  const [[path, data]] = documentsOf(titled('Late'), { uid, at });
  await admin.firestore.doc(path).set({ ...data, syncedAt: new Date(at) });
  await phone.syncNow();
  expect(titlesOn(phone)).toEqual(['Late']);
});
