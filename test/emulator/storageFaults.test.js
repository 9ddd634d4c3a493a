// The device's storage when it is full, damaged or large, and what a start costs.
import { test } from 'node:test';
import { expect } from 'expect';
import times from 'lodash/times.js';
import { until } from '../../dev/device/phone.js';
import { aBlock, aLog, aSession, anItem } from '../../dev/device/records.js';
import { readServer, seedAthlete } from '../../dev/seed.js';
import { athleteFor, shownOn } from '../support/devices.js';

const LOGS = 'loggedSessions';
const idsOn = (device) => [...device.state('records')[LOGS].keys()].sort();

test('fault 19: a full device says so, and keeps no part of the save', async (t) => {
  const { uid, phone } = await athleteFor(t, { changes: [aLog('old')] });
  phone.disk.capacity = phone.disk.bytesUsed + 500;
  const changes = [aLog('old', { title: 'Edited' }), aLog('fits'), aLog('spills')];
  await expect(phone.commit(changes)).rejects.toThrow('storage is full');

  await phone.reopen();
  await phone.syncNow();
  expect(shownOn(phone, LOGS)).toMatchObject([{ id: 'old', title: '' }]);
  expect(await readServer(uid, LOGS)).toMatchObject([{ id: 'old', title: '' }]);

  phone.disk.capacity = Infinity;
  await phone.commit(changes);
  expect(idsOn(phone)).toEqual(['fits', 'old', 'spills']);
});

test('fault 19: a history that overflows the device all shows, and is stored once there is room', async (t) => {
  const { login, phone } = await athleteFor(t);
  phone.disk.capacity = 60_000;
  await seedAthlete({ login, changes: times(300, (n) => aLog(`log${n}`)) });
  await phone.syncNow();
  expect(idsOn(phone)).toHaveLength(300);
  expect(phone.state('sync').storageFull).toBe(true);
  expect(JSON.parse(phone.disk.values.get(`v1/${phone.uid}/meta/sync`)).pulledAt).toBe(0);

  phone.disk.capacity = Infinity;
  await phone.reopen();
  await phone.syncNow();
  phone.setOnline(false);
  await phone.reopen();
  expect(idsOn(phone)).toHaveLength(300);
});

test('fault 19: corrupt keys are set aside, the rest load, and the server’s copies return', async (t) => {
  const { uid, phone } = await athleteFor(t, { changes: [aLog('a'), aLog('b'), aLog('c')] });
  phone.setOnline(false);
  phone.disk.values.set(`v1/${uid}/${LOGS}/a`, '{"record":{"id":"a","da');
  phone.disk.values.set(
    `v1/${uid}/${LOGS}/b`,
    '{"record":{"id":"b"},"pending":false,"builtOn":[]}',
  );
  await phone.reopen();
  expect(phone.state('account').status).toBe('ready');
  expect(idsOn(phone)).toEqual(['c']);
  expect(phone.state('sync').damagedCount).toBe(2);

  await phone.syncNow();
  await phone.reopen();
  phone.setOnline(true);
  await phone.syncNow();
  expect(idsOn(phone)).toEqual(['a', 'b', 'c']);
  expect(phone.disk.values.get(`v1/${uid}/damaged/${LOGS}/a`)).toBe('{"record":{"id":"a","da');
});

test('fault 19: a save writes the same few bytes beside one log or 10,000', async (t) => {
  const { uid, phone } = await athleteFor(t, { changes: [aLog('first')] });
  const items = times(6, (order) =>
    anItem({ id: `i${order + 1}`, order, sets: 4, durationSec: 245, loadKg: 24, restSec: 90 }),
  );
  const debrief = {
    note: 'Legs went in the last round. '.repeat(5),
    rpe: 8,
    energy: 3,
    sleepHours: 7.5,
  };
  async function bytesToSave(id) {
    await phone.syncNow();
    const before = phone.disk.bytesWritten;
    await phone.commit([aLog(id, { title: 'Stations', items, debrief })]);
    await phone.syncNow();
    return phone.disk.bytesWritten - before;
  }

  const withOne = await bytesToSave('a'.repeat(20));
  const stored = phone.disk.values.get(`v1/${uid}/${LOGS}/first`);
  for (let n = 0; n < 10_000; n += 1) {
    phone.disk.values.set(`v1/${uid}/${LOGS}/log${n}`, stored.replace('"first"', `"log${n}"`));
  }
  await phone.reopen();
  expect(idsOn(phone)).toHaveLength(10_002);
  expect(await bytesToSave('b'.repeat(20))).toBe(withOne);
  expect(withOne).toBeLessThan(4000);
  t.diagnostic(`${withOne} bytes`);
});

test('a start with three blocks and nothing new costs 15 Firestore reads', async (t) => {
  const changes = times(3, (n) => [
    aBlock(`b${n}`),
    aSession(`s${n}`, { blockId: `b${n}` }),
    aLog(`l${n}`),
  ]);
  const { phone } = await athleteFor(t, { changes: changes.flat() });
  let reads = 0;
  // An empty query is billed as one read, and so is the rules' look at the account before a write.
  phone.network.onReply = (request, reply) => {
    reads += Math.max(1, reply.match(/"(document|found)":/g)?.length ?? 0);
  };
  await phone.reopen();
  await until(phone.stores.sync, ({ phase }) => phase === 'idle' && reads > 0);
  expect(reads).toBe(15);
});
