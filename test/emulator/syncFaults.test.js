// Saves survive the network, other devices and wrong clocks.
import { test } from 'node:test';
import { expect } from 'expect';
import times from 'lodash/times.js';
import { aBlock, aLog, aSession, anExercise, anItem } from '../../dev/device/records.js';
import { documentsOf } from '../../dev/device/documents.js';
import { until } from '../../dev/device/phone.js';
import { admin, readServer, seedAthlete } from '../../dev/seed.js';
import { exerciseFromAi } from '../../src/domain/library/library.js';
import { put, remove } from '../../src/domain/records/changes.js';
import { restoreChanges } from '../../src/domain/sync/replaced.js';
import { PAGE_SIZE } from '../../src/services/backend/cloudCopy.js';
import {
  athleteFor,
  holdNext,
  interceptOnce,
  shownOn,
  syncInTurn,
  writes,
} from '../support/devices.js';

const DAY_MS = 86_400_000;
const LOGS = 'loggedSessions';

const titled = (title) => [aLog('row', { title })];
const titlesOn = (device) => shownOn(device, LOGS).map(({ title }) => title);
const serverTitles = async (uid) => (await readServer(uid, LOGS)).map(({ title }) => title);
const replacedOn = (device) => shownOn(device, 'replaced').map(({ record }) => record);
const restore = (device, edit) =>
  device.commit(restoreChanges(edit, { ...device.state('records'), now: Date.now() }));

/** Two devices that have pulled `changes` and then lost the network. */
async function twoApart(t, changes, skewsMs = [0, 0]) {
  const athlete = await athleteFor(t, { changes, skewsMs });
  for (const device of athlete.devices) device.setOnline(false);
  return athlete;
}

/** Saves as if a minute ago, so that which edit is the later never hangs on a millisecond. */
async function commitEarlier(device, changes) {
  device.skewMs -= 60_000;
  await device.commit(changes);
  device.skewMs += 60_000;
}

test('fault 1: a log saved offline outlasts a kill and reaches the server once', async (t) => {
  const {
    uid,
    devices: [phone],
  } = await athleteFor(t);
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
  const {
    uid,
    devices: [phone],
  } = await athleteFor(t);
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
  const {
    uid,
    devices: [phone],
  } = await athleteFor(t);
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
  const {
    uid,
    devices: [phone],
  } = await athleteFor(t);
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
  const {
    uid,
    login,
    devices: [phone],
  } = await athleteFor(t, { changes: titled('Original') });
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
  const {
    uid,
    login,
    devices: [phone],
  } = await athleteFor(t, { changes: titled('Original') });
  const [opened] = shownOn(phone, LOGS);
  await seedAthlete({ login, changes: titled('Theirs') });
  await phone.syncNow();
  await phone.reopen();
  await phone.commit([put(LOGS, { ...opened, title: 'Mine' })]);
  await phone.syncNow();

  expect(await serverTitles(uid)).toEqual(['Mine']);
  expect(await readServer(uid, 'replaced')).toMatchObject([{ record: { title: 'Theirs' } }]);
});

for (const first of ['earlier', 'later']) {
  test(`fault 4: two edits agree when the ${first} syncs first, and the loser can be restored`, async (t) => {
    const {
      devices: [a, b],
    } = await twoApart(t, titled('Original'));
    await commitEarlier(a, titled('Earlier'));
    await b.commit(titled('Later'));
    await (first === 'earlier' ? syncInTurn(a, b, a) : syncInTurn(b, a, b));
    for (const device of [a, b]) {
      expect(titlesOn(device)).toEqual(['Later']);
      expect(replacedOn(device)).toMatchObject([{ title: 'Earlier' }]);
    }

    await restore(b, shownOn(b, 'replaced')[0]);
    await syncInTurn(b, a);
    expect(titlesOn(a)).toEqual(['Earlier']);
    expect(replacedOn(a)).toEqual([]);
  });
}

test('fault 5: with clocks two days apart, the edit that was really later wins', async (t) => {
  const {
    devices: [fast, slow],
  } = await twoApart(t, titled('Original'), [DAY_MS, -DAY_MS]);
  await commitEarlier(fast, titled('Earlier'));
  await slow.commit(titled('Later'));
  await syncInTurn(slow, fast, slow);
  expect([titlesOn(fast), titlesOn(slow)]).toEqual([['Later'], ['Later']]);
});

test('fault 5: a clock that jumps offline neither strands a save nor locks the record', async (t) => {
  const {
    uid,
    devices: [a, b],
  } = await twoApart(t, titled('Original'));
  for (const skewMs of [DAY_MS, -DAY_MS]) {
    a.setOnline(false);
    a.skewMs = skewMs;
    await a.commit(titled(`At ${skewMs}`));
    await syncInTurn(a, b);
    expect(titlesOn(b)).toEqual([`At ${skewMs}`]);
    expect((await readServer(uid, LOGS))[0].updatedAt).toBeLessThanOrEqual(Date.now());

    await b.commit(titled('Afterwards'));
    await syncInTurn(b, a);
    expect(titlesOn(a)).toEqual(['Afterwards']);
  }
});

test('fault 5: a fast clock’s lost reply does not beat the edit built on it', async (t) => {
  const {
    uid,
    devices: [a, b],
  } = await twoApart(t, titled('Original'));
  a.skewMs = DAY_MS;
  await a.commit(titled('From tomorrow'));
  const sent = interceptOnce(a, writes(LOGS), 'loseReply');
  a.setOnline(true);
  await sent;
  await until(a.stores.sync, ({ phase }) => phase === 'waiting');

  await syncInTurn(b);
  await b.commit(titled('Built on it'));
  await syncInTurn(b, a);
  expect(await serverTitles(uid)).toEqual(['Built on it']);
});

test('fault 6: older edits do not revive a deleted log, block or exercise', async (t) => {
  const named = (name) => [
    ...titled(name),
    aBlock('spring', { name }),
    anExercise('yoke', { name }),
  ];
  const {
    devices: [a, b],
  } = await twoApart(t, named('Original'));
  await commitEarlier(b, named('Edited'));
  await a.commit(named('Original').map(({ kind, record }) => remove(kind, record)));
  await syncInTurn(a, b, a);

  for (const device of [a, b]) {
    expect([LOGS, 'blocks', 'exercises'].flatMap((kind) => shownOn(device, kind))).toEqual([]);
    expect(replacedOn(device)).toHaveLength(3);
  }
});

for (const first of ['deletion', 'use']) {
  const meet = (a, b) => (first === 'deletion' ? syncInTurn(a, b, b, a) : syncInTurn(b, a, a, b));

  test(`fault 6: a session added to a deleted block is no orphan (${first} syncs first)`, async (t) => {
    const changes = [aBlock('spring'), aSession('old'), aLog('done', { plannedSessionId: 'old' })];
    const {
      uid,
      devices: [a, b],
    } = await twoApart(t, changes);
    await a.commit([remove('blocks', { id: 'spring' })]);
    await b.commit([aSession('new')]);
    await meet(a, b);

    expect(await readServer(uid, 'plannedSessions')).toEqual([]);
    for (const device of [a, b]) {
      expect(shownOn(device, 'plannedSessions')).toEqual([]);
      expect(shownOn(device, LOGS)).toHaveLength(1);
      expect(replacedOn(device)).toMatchObject([{ id: 'new' }]);
    }

    await restore(a, shownOn(a, 'replaced')[0]);
    await syncInTurn(a, b);
    expect(shownOn(b, 'blocks')).toMatchObject([{ name: 'Restored sessions' }]);
    expect(shownOn(b, 'plannedSessions')).toMatchObject([{ id: 'new' }]);
  });

  test(`fault 6: a deleted exercise that was logged returns archived (${first} syncs first)`, async (t) => {
    const {
      devices: [a, b],
    } = await twoApart(t, [anExercise('yoke')]);
    await a.commit([remove('exercises', { id: 'yoke' })]);
    const item = anItem({ exerciseId: 'yoke', exerciseName: 'Yoke carry' });
    await b.commit([aLog('carry', { items: [item] })]);
    await meet(a, b);

    for (const device of [a, b]) {
      expect(shownOn(device, LOGS)).toMatchObject([{ items: [item] }]);
      expect(shownOn(device, 'exercises')).toMatchObject([
        { id: 'yoke', name: 'Yoke carry', archived: true },
      ]);
    }
  });
}

test('fault 7: one refused record among 200 holds up nothing, and is kept and shown', async (t) => {
  const {
    uid,
    devices: [phone],
  } = await athleteFor(t);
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
  const {
    login,
    devices: [phone],
  } = await athleteFor(t);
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
  const {
    uid,
    devices: [phone],
  } = await athleteFor(t);
  const at = Date.now() - 2 * 60_000;
  const [[path, data]] = documentsOf(titled('Late'), { uid, at });
  await admin.firestore.doc(path).set({ ...data, syncedAt: new Date(at) });
  await phone.syncNow();
  expect(titlesOn(phone)).toEqual(['Late']);
});

for (const first of ['edited', 'untouched']) {
  test(`fault 12: one AI exercise from two devices keeps its edits (${first} syncs first)`, async (t) => {
    const {
      uid,
      devices: [a, b],
    } = await twoApart(t, []);
    const added = exerciseFromAi('Zercher march', { now: 1 });
    await commitEarlier(a, [put('exercises', added)]);
    await commitEarlier(a, [put('exercises', { ...added, name: 'My march', archived: true })]);
    await b.commit([put('exercises', exerciseFromAi('zercher  March', { now: 2 }))]);
    await (first === 'edited' ? syncInTurn(a, b, a) : syncInTurn(b, a, b));

    const kept = [{ id: added.id, name: 'My march', archived: true }];
    expect([shownOn(a, 'exercises'), shownOn(b, 'exercises')]).toMatchObject([kept, kept]);
    expect(await readServer(uid, 'replaced')).toEqual([]);
  });
}
