// A phone that ran the first release beside an updated one, and then updates too.
import { test } from 'node:test';
import { expect } from 'expect';
import { leaveInFormat1 } from '../../dev/device/firstRelease.js';
import { until } from '../../dev/device/phone.js';
import { aLog, aProfile, anItem } from '../../dev/device/records.js';
import { patch, remove } from '../../src/domain/records/changes.js';
import { consentChange } from '../../src/domain/sync/consent.js';
import { LEFT, justUpdated } from '../support/firstRelease.js';
import { scriptedAi } from '../support/generation.js';
import { idsOn, openPhone, openTwoPhones, shownOn, syncInTurn } from '../support/memoryPhones.js';
import { openMemoryDevice } from '../support/memoryServices.js';

const LOGS = 'loggedSessions';
const HOUR_MS = 3_600_000;
const SPLITS = [{ durationSec: 240 }, { durationSec: 236 }];
const RICH = { heartRate: 160, items: [anItem({ sets: 2, each: SPLITS })] };
const richLog = aLog('a', { division: 'openMen', ...RICH });

async function update(phone, left) {
  leaveInFormat1(phone, left);
  await phone.reopen();
  await phone.syncNow();
}

test('it pulls from the start, for the fields it dropped and the records it could not read', async () => {
  let now = Date.now();
  const phone = await openPhone([richLog, aLog('b', { source: 'timer' })], { now: () => now });
  now += HOUR_MS;
  await phone.syncNow();
  phone.disk.values.delete(`v1/sam/${LOGS}/b`);
  await update(phone, { kind: LOGS, id: 'a' });
  expect(shownOn(phone, LOGS)).toMatchObject([RICH, { id: 'b' }]);

  phone.setOnline(false);
  await phone.reopen();
  expect(shownOn(phone, LOGS)).toMatchObject([RICH, { id: 'b' }]);
});

test('its waiting edit of a new record goes up, and erases nothing that it could not see', async () => {
  const [old, updated] = await openTwoPhones([richLog]);
  await update(old, { kind: LOGS, id: 'a', edit: { title: 'Renamed' } });
  await updated.syncNow();
  for (const phone of [old, updated]) {
    expect(shownOn(phone, LOGS)).toMatchObject([{ ...RICH, title: 'Renamed' }]);
    expect([...idsOn(phone, 'replaced'), ...idsOn(phone, 'pending')]).toEqual([]);
  }
});

test('nor does an edit that is made after the update, before the first pull', async () => {
  const [old] = await openTwoPhones([richLog]);
  old.setOnline(false);
  await update(old, { kind: LOGS, id: 'a' });
  await old.commit([patch(LOGS, shownOn(old, LOGS)[0], { title: 'Renamed' })]);
  await old.reopen();
  await syncInTurn(old);
  expect(shownOn(old, LOGS)).toMatchObject([{ ...RICH, title: 'Renamed' }]);
});

test('where it changed the very items that it saw only part of, the whole ones can be restored', async () => {
  const [old] = await openTwoPhones([richLog]);
  await update(old, { kind: LOGS, id: 'a', edit: { items: [anItem({ sets: 3 })] } });
  expect(shownOn(old, LOGS)).toMatchObject([{ heartRate: 160, items: [{ sets: 3 }] }]);
  expect(shownOn(old, 'replaced')).toMatchObject([{ record: RICH }]);
});

test('its waiting deletion of a new record leaves the whole of it in Recently deleted', async () => {
  const [old] = await openTwoPhones([richLog]);
  await update(old, { kind: LOGS, id: 'a', edit: { deleted: true } });
  expect(idsOn(old, LOGS)).toEqual([]);
  expect(shownOn(old, 'trash')).toMatchObject([{ record: RICH }]);
});

test('so does a deletion before the first pull, unless it was deleted for good', async () => {
  for (const forGood of [false, true]) {
    const [old] = await openTwoPhones([richLog]);
    old.setOnline(false);
    await update(old, { kind: LOGS, id: 'a' });
    await old.commit([remove(LOGS, shownOn(old, LOGS)[0])]);
    if (forGood) await old.commit([remove('trash', shownOn(old, 'trash')[0])]);
    await syncInTurn(old);
    expect(shownOn(old, 'trash')).toMatchObject(forGood ? [] : [{ record: RICH }]);
  }
});

test('its waiting profile never brings back consent, and its waiting withdrawal always counts', async () => {
  const profileOn = (phone) => shownOn(phone, 'profile')[0];
  const cases = [
    [{ weightUnit: 'lb' }, (profile) => consentChange(profile, { given: false, now: 5 })],
    [{ aiConsentAt: null }, (profile) => patch('profile', profile, { weightUnit: 'lb' })],
  ];
  for (const [edit, change] of cases) {
    for (const at of [1, 9e12]) {
      const [old, updated] = await openTwoPhones([aProfile({ aiConsentAt: 1 })]);
      await updated.commit([change(profileOn(updated))]);
      await updated.syncNow();
      await update(old, { kind: 'profile', id: 'me', edit, at });
      await updated.syncNow();
      expect([old, updated].map((phone) => profileOn(phone).aiConsentAt)).toEqual([null, null]);
    }
  }
});

test('older logs take the division they are first opened in, and keep it on every phone', async () => {
  const phone = await openPhone([aLog('a'), aLog('race', { division: 'doublesMen' })], {
    signIn: false,
  });
  for (const document of phone.server.documents.values()) delete document.format;
  await phone.signIn();
  await phone.commit([aProfile({ division: 'proMen' })]);
  await phone.reopen();
  await phone.syncNow();

  for (const each of [phone, await openMemoryDevice({ server: phone.server })]) {
    expect(shownOn(each, 'profile')).toMatchObject([{ division: 'proMen' }]);
    expect(shownOn(each, LOGS).map(({ division }) => division)).toEqual(['openMen', 'doublesMen']);
  }
  expect(phone.server.documents.get(`users/sam/${LOGS}/a`)).not.toHaveProperty('format');
});

test('the card that it left waiting can be confirmed', async () => {
  const phone = await openMemoryDevice(justUpdated());
  await phone.state('chat').confirm(LEFT.cardId);
  const { chatMessages, loggedSessions } = phone.state('records');
  expect(chatMessages.get(LEFT.cardId).actionState).toBe('confirmed');
  expect(loggedSessions.get(LEFT.cardLogId)).toMatchObject({
    items: [{ distanceM: 400 }, { reps: 20 }, { durationSec: 165 }],
    groups: [{ rounds: 3 }],
    debrief: { note: 'Sleds felt heavy.' },
  });
});

test('the block that it left partial is finished on its empty days alone', async () => {
  const phone = await openMemoryDevice({ ...justUpdated(), ai: scriptedAi() });
  const before = shownOn(phone, 'plannedSessions');
  await phone.state('generation').retry(LEFT.blockId);
  await until(phone.stores.generation, ({ runs }) => !runs.get(LEFT.blockId).running);
  const added = LEFT.emptyDays.map((date) => ({ date }));
  expect(shownOn(phone, 'plannedSessions')).toMatchObject([...before, ...added]);
  expect(shownOn(phone, 'blocks')).toMatchObject([{ genStatus: 'complete' }]);
});
