// Data as the first release stored it must open whole in every later one.
import { test } from 'node:test';
import { expect } from 'expect';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { admin, newLogin, signInAs } from '../../dev/seed.js';
import { readVersion } from '../../src/domain/sync/versions.js';
import { deviceFor } from '../support/devices.js';
import { readFixture } from '../support/firstRelease.js';

const PENDING = { 'format-v1': 3, 'release-1': 2 };
const KINDS = [
  'profile',
  'targets',
  'exercises',
  'blocks',
  'plannedSessions',
  'loggedSessions',
  'chatMessages',
];
const ASKED = ['sessionsPerWeek', 'trainingDays', 'sessionMinutes', 'equipment', 'avoid'];

function expectWork(session, { items }) {
  const asStored = ({ groupId, raceRun, ...item }) => ({
    ...item,
    note: raceRun ? `Run ${raceRun}` : item.note,
    group: session.groups.find(({ id }) => id === groupId),
  });
  expect(session.items.map(asStored)).toMatchObject(
    items.map(({ group, ...item }) => ({ ...item, group: group ? omit(group, 'id') : undefined })),
  );
}

/** Every field is where it was, but for those that format 2 keeps elsewhere or fills in. */
function expectSame(record, { items, generation, proposedAction, record: kept, ...old }) {
  // A push caps `updatedAt` at the server's time, which on some machine may be before the fixture's.
  const filledIn = old.division === null && { division: 'openMen' };
  expect(record).toMatchObject({ ...omit(old, 'updatedAt', 'syncedAt', 'expiresAt'), ...filledIn });
  if (items) expectWork(record, { items });
  if (kept) expectSame(record.record, kept);
  if (generation) {
    const { options, openings, ...round } = generation;
    expect(record.generation).toMatchObject({
      ...round,
      prefs: pick(options, ASKED),
      openings: openings.map(({ slot, ...opening }) => ({ ...opening, date: slot.date })),
    });
  }
  for (const side of ['before', 'after'].filter((each) => proposedAction?.[each])) {
    expectSame(record.proposedAction[side], proposedAction[side]);
  }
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
    for (const record of live) expectSame(shown.get(record.id), record);
  }
}

for (const [name, pending] of Object.entries(PENDING)) {
  test(`${name}.json opens whole offline, syncs its pending writes, and reaches a new phone`, async (t) => {
    const login = newLogin();
    const { uid } = await signInAs(login);
    const { device: stored, firestore } = readFixture(name, { uid, login });
    const profile = firestore[`users/${uid}/profile/me`];
    for (const [path, data] of Object.entries(firestore)) {
      if (data.writeId) expectSame(readVersion(path.split('/').at(-2), data, profile), data);
      await admin.firestore.doc(path).set(data);
    }

    const phone = await deviceFor(t, { login });
    phone.kill();
    phone.setOnline(false);
    phone.disk.values = new Map(Object.entries(stored));
    await phone.reopen();
    expect(phone.state('account').status).toBe('ready');
    expect(phone.state('sync').damagedCount).toBe(0);
    expect(phone.state('records').pending.size).toBe(pending);
    expect(phone.state('drafts').read('chat')).toEqual({ text: 'How should I pace' });
    // Only here: once it is 30 days old, the first sync rightly removes the replaced edit.
    expectWhole(phone, { stored, kinds: [...KINDS, 'replaced'] });

    phone.setOnline(true);
    await phone.syncNow();
    expect(phone.state('records').pending.size).toBe(0);
    expectWhole(await deviceFor(t, { login }), { stored, kinds: KINDS });
  });
}
