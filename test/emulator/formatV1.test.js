// Data as the first release stored it must open whole in every later one. Never edit the fixture:
// when this fails, give the schema a default or teach the reader the old form.
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { expect } from 'expect';
import omit from 'lodash/omit.js';
import { admin, newLogin, signInAs } from '../../dev/seed.js';
import { readVersion } from '../../src/domain/sync/versions.js';
import { deviceFor } from '../support/devices.js';

const FIXTURE = readFileSync(new URL('../fixtures/format-v1.json', import.meta.url), 'utf8');
const KINDS = [
  'profile',
  'targets',
  'exercises',
  'blocks',
  'plannedSessions',
  'loggedSessions',
  'chatMessages',
];

function fixtureFor({ uid, login }) {
  const text = FIXTURE.replaceAll('LOGIN', login).replaceAll('UID', uid);
  return JSON.parse(text, (key, value) =>
    ['syncedAt', 'expiresAt'].includes(key) ? new Date(value) : value,
  );
}

function expectWhole(device, { stored, kinds }) {
  for (const kind of kinds) {
    const live = Object.entries(stored)
      .filter(([key]) => key.split('/')[2] === kind)
      .map(([, text]) => JSON.parse(text).record)
      .filter((record) => !record.deleted);
    const shown = device.state('records')[kind];
    expect(live.length).toBeGreaterThan(0);
    expect(shown.size).toBe(live.length);
    // A push caps `updatedAt` at the server's time, which on some machine may be before the fixture's.
    for (const record of live)
      expect(shown.get(record.id)).toMatchObject(omit(record, 'updatedAt'));
  }
}

test('format v1 opens whole offline, syncs its pending writes, and reaches a new phone', async (t) => {
  const login = newLogin();
  const { uid } = await signInAs(login);
  const { device: stored, firestore } = fixtureFor({ uid, login });
  for (const [path, data] of Object.entries(firestore)) {
    if (data.writeId)
      expect(readVersion(path.split('/').at(-2), data)).toMatchObject(
        omit(data, 'syncedAt', 'expiresAt'),
      );
    await admin.firestore.doc(path).set(data);
  }

  const phone = await deviceFor(t, { login });
  phone.kill();
  phone.setOnline(false);
  phone.disk.values = new Map(Object.entries(stored));
  await phone.reopen();
  expect(phone.state('account').status).toBe('ready');
  expect(phone.state('sync').damagedCount).toBe(0);
  expect(phone.state('records').pending.size).toBe(3);
  expect(phone.state('drafts').read('chat')).toEqual({ text: 'How should I pace' });
  // Only here: once it is 30 days old, the first sync rightly removes the replaced edit.
  expectWhole(phone, { stored, kinds: [...KINDS, 'replaced'] });

  phone.setOnline(true);
  await phone.syncNow();
  expect(phone.state('records').pending.size).toBe(0);
  expectWhole(await deviceFor(t, { login }), { stored, kinds: KINDS });
});
