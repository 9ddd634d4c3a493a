// The commit path, and how much of the store it disturbs.
import { test } from 'node:test';
import { expect } from 'expect';
import times from 'lodash/times.js';
import {
  aBlock,
  aLog,
  aMessage,
  aProfile,
  aSession,
  anExercise,
} from '../../dev/device/records.js';
import { put, remove } from '../../src/domain/records/changes.js';
import { daysLeft, restoreChanges } from '../../src/domain/sync/copies.js';
import { CHAT_KEPT } from '../../src/stores/sync/pull.js';
import { openMemoryDevice } from '../support/memoryServices.js';

const DAY_MS = 86_400_000;
const LOGS = 'loggedSessions';

const open = (changes = [], options) =>
  openMemoryDevice({ changes: [aProfile(), ...changes], ...options });
const idsOf = (device, kind) => [...device.state('records')[kind].keys()];

async function updatesDuring(device, work) {
  let updates = 0;
  const stop = device.stores.records.subscribe(() => (updates += 1));
  await work();
  await device.syncNow();
  stop();
  return updates;
}

/** Has `mine` lose to another device's later `theirs`, and gives the replaced edit. */
async function lose(device, { mine, theirs }) {
  device.setOnline(false);
  await device.commit([mine]);
  const { now } = device.server;
  device.server.now = () => now() + 1000;
  device.server.receive(theirs);
  device.setOnline(true);
  await device.syncNow();
  return [...device.state('records').replaced.values()][0];
}

test('a 182-change commit updates the store twice, and a 1,000-record pull once', async () => {
  const device = await open([aBlock('spring')]);
  const sessions = times(182, (n) => aSession(`s${n}`));
  expect(await updatesDuring(device, () => device.commit(sessions))).toBe(2);

  const logs = times(1000, (n) => aLog(`log${n}`));
  expect(await updatesDuring(device, () => device.server.receive(logs))).toBe(1);
  expect(idsOf(device, LOGS)).toHaveLength(1000);
  expect(await updatesDuring(device, () => device.commit(sessions))).toBe(0);
});

test('only the changed kind gets a new Map, and only the changed record a new object', async () => {
  const device = await open([aBlock('spring'), aSession('one'), aLog('a'), aLog('b')]);
  const before = device.state('records');
  await device.commit([aLog('a', { title: 'Edited' }), aBlock('spring', { name: 'Renamed' })]);
  const saved = device.state('records');
  await device.syncNow();

  expect(saved.plannedSessions).toBe(before.plannedSessions);
  expect(saved[LOGS].get('b')).toBe(before[LOGS].get('b'));
  expect(saved[LOGS].get('a').title).toBe('Edited');
  expect(device.state('records')[LOGS]).toBe(saved[LOGS]);
});

test('a deleted block takes its sessions and leaves their logs, and undo brings them back', async () => {
  const device = await open([
    aBlock('spring'),
    aSession('one'),
    aLog('a', { plannedSessionId: 'one' }),
  ]);
  const undo = await device.commit([remove('blocks', { id: 'spring' })]);
  await device.syncNow();
  expect([idsOf(device, 'plannedSessions'), idsOf(device, LOGS)]).toEqual([[], ['a']]);
  expect(
    device.server.documents.get('users/sam/blocks/spring/plannedSessions/one'),
  ).not.toHaveProperty('title');

  await device.commit(undo);
  await device.syncNow();
  expect(device.state('records').plannedSessions.get('one').title).toBe('Row intervals');
  expect(idsOf(device, 'replaced')).toEqual([]);
});

test('a commit with one bad change stores none, and says why', async () => {
  const device = await open([aBlock('spring'), aBlock('autumn'), aSession('one')]);
  const refusals = [
    [aBlock('b', { name: ' ' }), 'Give the block a name'],
    [aLog('../other'), 'one of its values is not valid'],
    [aLog('b', { userId: 'ana' }), 'another account'],
    [aSession('two', { blockId: 'gone' }), 'block has been deleted'],
    [aSession('one', { blockId: 'autumn' }), 'cannot move'],
  ];
  for (const [change, why] of refusals) {
    await expect(device.commit([aLog('good'), change])).rejects.toThrow(why);
  }
  await device.reopen();
  expect(idsOf(device, LOGS)).toEqual([]);
});

test('a record edited 100 times offline stays small, and then syncs with no conflict', async () => {
  const device = await open([aLog('a')]);
  device.setOnline(false);
  await Promise.all(times(100, (n) => device.commit([aLog('a', { title: `Edit ${n}` })])));
  expect(device.disk.values.get(`v1/sam/${LOGS}/a`).length).toBeLessThan(1000);

  device.setOnline(true);
  await device.syncNow();
  expect(device.server.documents.get(`users/sam/${LOGS}/a`).title).toBe('Edit 99');
  expect(idsOf(device, 'replaced')).toEqual([]);
});

test('a replaced edit lasts 30 days by the server’s clock, and is then removed from both sides', async () => {
  let now = 1_800_000_000_000;
  const device = await open([aLog('a')], { now: () => now });
  const edit = await lose(device, {
    mine: aLog('a', { title: 'Mine' }),
    theirs: [aLog('a', { title: 'Theirs' })],
  });
  const traces = () =>
    [...device.disk.values.keys(), ...device.server.documents.keys()].filter((key) =>
      key.includes('replaced'),
    );

  now += 29.5 * DAY_MS;
  device.skewMs = 5 * DAY_MS;
  await device.syncNow();
  expect(daysLeft(edit, now)).toBe(1);
  expect(traces()).toHaveLength(2);

  now += 0.5 * DAY_MS;
  await device.syncNow();
  expect([...idsOf(device, 'replaced'), ...traces()]).toEqual([]);
});

test('restoring a session stretches a block that has since been shortened', async () => {
  const device = await open([aBlock('spring'), aSession('one')]);
  const edit = await lose(device, {
    mine: aSession('one', { date: '2027-03-20' }),
    theirs: [aSession('one', { title: 'Theirs' }), aBlock('spring', { endDate: '2027-02-28' })],
  });
  await device.commit(restoreChanges(edit, { records: device.state('records'), now: Date.now() }));
  expect(device.state('records').blocks.get('spring')).toMatchObject({
    startDate: '2027-02-01',
    endDate: '2027-03-20',
  });
});

test('the device keeps recent chat and every unsent message, and fetches the rest on demand', async () => {
  const messages = (from, count) =>
    times(count, (n) => aMessage(`m${from + n}`, { createdAt: from + n }));
  const device = await open(messages(0, CHAT_KEPT + 50));
  expect(idsOf(device, 'chatMessages')).toEqual(times(CHAT_KEPT, (n) => `m${50 + n}`));
  const earlier = await device.state('sync').loadEarlierChat({ before: 50, limit: 2 });
  expect(earlier.map(({ id }) => id)).toEqual(['m48', 'm49']);

  device.server.refuses = ({ id }) => id === 'm48';
  await device.commit([
    put('chatMessages', { ...earlier[0], text: 'Unsent' }),
    ...messages(900, 10),
  ]);
  await device.syncNow();
  await device.reopen();
  expect(idsOf(device, 'chatMessages')).toHaveLength(CHAT_KEPT + 1);
  expect(idsOf(device, 'pending')).toEqual(['chatMessages/m48']);
});

test('undoing an edit of a built-in exercise that is in use leaves it as it shipped', async () => {
  const device = await open([aLog('a')]);
  await device.commit(await device.commit([anExercise('row', { archived: true })]));
  await device.syncNow();
  expect(idsOf(device, 'exercises')).toEqual([]);
});
