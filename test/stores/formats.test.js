// Records that a later release wrote, or that are damaged: never lost, never overwritten, always counted.
import { test } from 'node:test';
import { expect } from 'expect';
import { aLog, aProfile } from '../../dev/device/records.js';
import { remove } from '../../src/domain/records/changes.js';
import { FORMAT } from '../../src/domain/records/format.js';
import { readStored } from '../../src/domain/sync/versions.js';
import { idsOn, openPhone, shownOn } from '../support/memoryPhones.js';

const LOGS = 'loggedSessions';
const LATER = { format: FORMAT + 1 };

/** Changes a server document as another release would, and gives what it then holds. */
function rewrite({ server }, path, fields) {
  const document = server.documents.get(`users/sam/${path}`);
  Object.assign(document, { writeId: 'theirs', syncedAt: new Date() }, fields);
  return structuredClone(document);
}
const onServer = ({ server }, path) => server.documents.get(`users/sam/${path}`);

test('a read tells absent, readable, newer and damaged apart', async () => {
  const log = onServer(await openPhone([aLog('a')]), `${LOGS}/a`);
  const outcomes = [
    [null, 'absent'],
    [log, 'readable'],
    [{ ...log, format: undefined }, 'readable'],
    [{ ...log, ...LATER }, 'newer'],
    [{ id: 'a', deleted: true, ...LATER }, 'newer'],
    [{ ...log, source: 'watch' }, 'damaged'],
    [{ ...log, format: undefined, items: 'none' }, 'damaged'],
  ];
  for (const [data, outcome] of outcomes) expect(readStored(LOGS, data).outcome).toBe(outcome);
});

const UNREADABLE = {
  'a field that this release does not know': [{ ...LATER, shoes: 'Racers' }, 'newer'],
  'a later release’s choice': [{ ...LATER, source: 'watch' }, 'newer'],
  'damaged items': [{ items: [{ reps: 'many' }] }, 'damaged'],
};

for (const [what, [fields, outcome]] of Object.entries(UNREADABLE)) {
  test(`a log with ${what} is counted, and neither an edit nor a deletion overwrites it`, async () => {
    const phone = await openPhone([aLog('a')]);
    const theirs = rewrite(phone, `${LOGS}/a`, fields);
    for (const change of [aLog('a', { title: 'Mine' }), remove(LOGS, { id: 'a' })]) {
      await phone.commit([change, aLog('b')]);
      await phone.syncNow();
      expect(onServer(phone, `${LOGS}/a`)).toEqual(theirs);
      expect(shownOn(phone, 'pending')).toMatchObject([{ record: { id: 'a' }, refusal: outcome }]);
    }
    phone.setOnline(false);
    await phone.reopen();
    expect(phone.state('sync').unread).toEqual({ newer: 0, damaged: 0, [outcome]: 1 });
  });
}

test('a damaged log is replaced only at the athlete’s word, and is then no longer counted', async () => {
  const phone = await openPhone([aLog('a')]);
  rewrite(phone, `${LOGS}/a`, { items: 'none' });
  await phone.commit([aLog('a', { title: 'Mine' })]);
  await phone.syncNow();
  await phone.state('sync').replaceDamaged(shownOn(phone, 'pending')[0]);
  expect(onServer(phone, `${LOGS}/a`).title).toBe('Mine');
  await phone.reopen();
  expect(phone.state('sync').unread.damaged).toBe(0);
});

for (const [fields, words] of [
  [LATER, 'A later version'],
  [{}, 'cannot read your profile'],
]) {
  test(`a profile with an unknown division never opens Onboarding: "${words}"`, async () => {
    const phone = await openPhone([], { signIn: false });
    const theirs = rewrite(phone, 'profile/me', { ...fields, division: 'relay' });
    for (const start of [phone.signIn, phone.reopen]) {
      await start();
      expect(phone.state('account').status).toBe('unreachable');
      expect(phone.state('account').error).toMatch(words);
    }
    expect(onServer(phone, 'profile/me')).toEqual(theirs);

    phone.server.receive([aProfile()]);
    await phone.state('account').retry();
    expect(phone.state('account').status).toBe('ready');
  });
}

test('what a later release left on this device stays as it is', async () => {
  const phone = await openPhone([aLog('a')]);
  const key = `v1/sam/${LOGS}/a`;
  const { record } = JSON.parse(phone.disk.values.get(key));
  const left = JSON.stringify({ record: { ...record, ...LATER }, pending: true, builtOn: [] });
  phone.disk.values.set(key, left);
  await phone.reopen();
  await phone.syncNow();
  await expect(phone.commit([aLog('a')])).rejects.toThrow('Update the app');
  expect(phone.state('sync').unread.newer).toBe(1);
  await phone.state('account').signOut();
  expect(phone.disk.values.get(key)).toBe(left);
});

test('every record and tombstone is stamped with the format, on both sides', async () => {
  const phone = await openPhone([aLog('a')]);
  await phone.commit([remove(LOGS, { id: 'a' }), aLog('b')]);
  await phone.syncNow();
  for (const path of [`${LOGS}/a`, `${LOGS}/b`, `trash/${idsOn(phone, 'trash')}`]) {
    const { record } = JSON.parse(phone.disk.values.get(`v1/sam/${path}`));
    expect([record.format, onServer(phone, path).format]).toEqual([FORMAT, FORMAT]);
  }
});
