// Saves survive other devices and wrong clocks.
import { test } from 'node:test';
import { expect } from 'expect';
import { until } from '../../dev/device/phone.js';
import { aBlock, aLog, aSession, anExercise, anItem } from '../../dev/device/records.js';
import { readServer } from '../../dev/seed.js';
import { exerciseFromAi } from '../../src/domain/library/library.js';
import { put, remove } from '../../src/domain/records/changes.js';
import { restoreChanges } from '../../src/domain/sync/copies.js';
import {
  athleteFor,
  interceptOnce,
  replacedOn,
  serverTitles,
  shownOn,
  syncInTurn,
  titled,
  titlesOn,
  writes,
} from '../support/devices.js';

const DAY_MS = 86_400_000;
const LOGS = 'loggedSessions';

const restore = (device, edit) =>
  device.commit(restoreChanges(edit, { records: device.state('records'), now: Date.now() }));

/** Two devices that have pulled `changes` and then lost the network. */
async function twoApart(t, changes, skewsMs = [0, 0]) {
  const athlete = await athleteFor(t, { changes, skewsMs });
  for (const device of [athlete.phone, athlete.tablet]) device.setOnline(false);
  return athlete;
}

/** Saves as if a minute ago, so that which edit is the later never hangs on a millisecond. */
async function commitEarlier(device, changes) {
  device.skewMs -= 60_000;
  await device.commit(changes);
  device.skewMs += 60_000;
}

for (const first of ['earlier', 'later']) {
  test(`fault 4: two edits agree when the ${first} syncs first, and the loser can be restored`, async (t) => {
    const { phone: a, tablet: b } = await twoApart(t, titled('Original'));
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
    expect(replacedOn(a)).toMatchObject([{ title: 'Later' }]);
  });
}

test('fault 5: with clocks two days apart, the edit that was really later wins', async (t) => {
  const { phone: fast, tablet: slow } = await twoApart(t, titled('Original'), [DAY_MS, -DAY_MS]);
  await commitEarlier(fast, titled('Earlier'));
  await slow.commit(titled('Later'));
  await syncInTurn(slow, fast, slow);
  expect([titlesOn(fast), titlesOn(slow)]).toEqual([['Later'], ['Later']]);
});

test('fault 5: a clock that jumps offline neither strands a save nor locks the record', async (t) => {
  const { uid, phone: a, tablet: b } = await twoApart(t, titled('Original'));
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
  const { uid, phone: a, tablet: b } = await twoApart(t, titled('Original'));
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
  const { phone: a, tablet: b } = await twoApart(t, named('Original'));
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
    const { uid, phone: a, tablet: b } = await twoApart(t, changes);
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
    expect(shownOn(b, 'blocks')).toMatchObject([{ name: 'Spring' }]);
    expect([...b.state('records').plannedSessions.keys()].sort()).toEqual(['new', 'old']);
  });

  test(`fault 6: a deleted exercise that was logged returns archived (${first} syncs first)`, async (t) => {
    const { phone: a, tablet: b } = await twoApart(t, [anExercise('yoke')]);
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

for (const first of ['edited', 'untouched']) {
  test(`fault 12: one AI exercise from two devices keeps its edits (${first} syncs first)`, async (t) => {
    const { uid, phone: a, tablet: b } = await twoApart(t, []);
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
