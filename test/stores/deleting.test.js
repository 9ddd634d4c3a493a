// Recently deleted, Restore and Undo.
import { test } from 'node:test';
import { expect } from 'expect';
import times from 'lodash/times.js';
import { aBlock, aLog, aReplacedEdit, aSession, anExercise } from '../../dev/device/records.js';
import { discard, patch, remove } from '../../src/domain/records/changes.js';
import {
  purgeChanges,
  recentlyDeleted,
  restoreChanges,
  undeleteChanges,
} from '../../src/domain/sync/copies.js';
import { contentOf } from '../../src/domain/sync/versions.js';
import { idsOn, openPhone, openTwoPhones, shownOn, syncInTurn } from '../support/memoryPhones.js';

const DAY_MS = 86_400_000;
const LOGS = 'loggedSessions';
const SESSIONS = 'plannedSessions';
const NOTE = 'My left knee again';
const PLAN = [aBlock('spring'), aSession('one'), aSession('two')];
const noted = aLog('a', { debrief: { note: NOTE } });

const deletedOn = (phone) => recentlyDeleted(phone.state('records'));
const apply = (phone, changesOf, copy) =>
  phone.commit(changesOf(copy, { records: phone.state('records'), now: phone.services.now() }));
const everythingOf = (...phones) =>
  JSON.stringify(phones.map(({ disk, server }) => [...disk.values, ...server.documents]));

test('a log deleted on one phone comes back whole on another', async () => {
  const [a, b] = await openTwoPhones([noted]);
  const before = shownOn(a, LOGS).map(contentOf);
  await a.commit([remove(LOGS, { id: 'a' })]);
  await syncInTurn(a, b);
  expect(idsOn(b, LOGS)).toEqual([]);

  await apply(b, undeleteChanges, deletedOn(b)[0]);
  await syncInTurn(b, a);
  expect(shownOn(a, LOGS).map(contentOf)).toEqual(before);
  expect([...idsOn(a, 'trash'), ...idsOn(a, 'replaced')]).toEqual([]);
});

test('a block is listed once, and brings back the sessions that went with it and no others', async () => {
  const [phone] = await openTwoPhones(PLAN);
  await phone.commit([remove(SESSIONS, aSession('one').record)]);
  await phone.commit([remove('blocks', { id: 'spring' })]);
  expect(deletedOn(phone)).toMatchObject([
    { record: { id: 'spring' }, sessions: [{ record: { id: 'two' } }] },
    { record: { id: 'one' } },
  ]);

  const undo = await apply(phone, undeleteChanges, deletedOn(phone)[0]);
  expect(idsOn(phone, SESSIONS)).toEqual(['two']);
  await phone.commit(undo);
  await apply(phone, undeleteChanges, deletedOn(phone)[1]);
  expect(idsOn(phone, SESSIONS)).toEqual(['one', 'two']);
  expect(shownOn(phone, 'blocks')).toMatchObject([{ name: 'Spring' }]);
  expect(idsOn(phone, 'trash')).toEqual([]);
});

test('a session whose block is gone for good comes back in a block of its own', async () => {
  const [phone] = await openTwoPhones(PLAN);
  await phone.commit([remove(SESSIONS, aSession('one').record)]);
  await phone.commit([remove('blocks', { id: 'spring' })]);
  await phone.commit(purgeChanges([deletedOn(phone)[0]], phone.state('records')));
  await apply(phone, undeleteChanges, deletedOn(phone)[0]);
  expect(shownOn(phone, 'blocks')).toMatchObject([{ name: 'Restored sessions' }]);
  expect(idsOn(phone, SESSIONS)).toEqual(['one']);
});

test('a session whose block has moved too far to stretch comes back on its first day', async () => {
  const [phone] = await openTwoPhones(PLAN);
  await phone.commit([remove(SESSIONS, aSession('one').record)]);
  await phone.commit([aBlock('spring', { startDate: '2027-09-01', endDate: '2027-10-01' })]);
  await apply(phone, undeleteChanges, deletedOn(phone)[0]);
  expect(phone.state('records')[SESSIONS].get('one').date).toBe('2027-09-01');
});

test('a copy that the server holds damaged can still be deleted for good', async () => {
  const [phone] = await openTwoPhones([noted]);
  await phone.commit([remove(LOGS, { id: 'a' })]);
  await phone.syncNow();
  phone.server.documents.get(`users/sam/trash/${deletedOn(phone)[0].id}`).kind = 'other';
  await phone.commit(purgeChanges(deletedOn(phone), phone.state('records')));
  await phone.syncNow();
  expect(everythingOf(phone)).not.toContain(NOTE);
});

test('"Delete now" leaves no word of it on any phone or the server', async () => {
  const [a, b] = await openTwoPhones([noted, aReplacedEdit(noted, { at: 1_800_000_000_000 })]);
  await a.commit([remove(LOGS, { id: 'a' })]);
  await syncInTurn(a, b);
  await a.commit(purgeChanges(deletedOn(a), a.state('records')));
  await syncInTurn(a, b);
  expect(everythingOf(a, b)).not.toContain(NOTE);
});

test('it goes by itself after 30 days of the server’s clock', async () => {
  let now = 1_800_000_000_000;
  const phone = await openPhone([noted], { now: () => now });
  await phone.commit([remove(LOGS, { id: 'a' })]);
  now += 29.9 * DAY_MS;
  await phone.syncNow();
  expect(deletedOn(phone)).toHaveLength(1);
  now += 0.1 * DAY_MS;
  await phone.syncNow();
  expect(everythingOf(phone)).not.toContain(NOTE);
});

test('two phones that delete one log list it once, and not at all if a later edit revives it', async () => {
  const [a, b] = await openTwoPhones([aLog('a'), aLog('b')]);
  b.setOnline(false);
  await a.commit([remove(LOGS, { id: 'a' }), remove(LOGS, { id: 'b' })]);
  await b.commit([remove(LOGS, { id: 'a' }), aLog('b', { title: 'Edited' })]);
  await syncInTurn(a, b, a);
  for (const phone of [a, b]) expect(deletedOn(phone)).toMatchObject([{ record: { id: 'a' } }]);
});

test('an undone deletion or addition, and what is discarded, leave nothing in it', async () => {
  const phone = await openPhone([...PLAN, aLog('a')]);
  await phone.commit(await phone.commit([remove('blocks', { id: 'spring' })]));
  await phone.commit(await phone.commit(times(3000, (n) => aLog(`imported${n}`))));
  await phone.commit([discard(LOGS, { id: 'a' })]);
  expect(idsOn(phone, SESSIONS)).toEqual(['one', 'two']);
  expect([...idsOn(phone, LOGS), ...idsOn(phone, 'trash')]).toEqual([]);
});

test('Restore makes the version that it displaces restorable in turn', async () => {
  const titled = (title) => aLog('a', { title });
  const phone = await openPhone([titled('Theirs'), aReplacedEdit(titled('Mine'))]);
  for (const [current, waiting] of [
    ['Mine', 'Theirs'],
    ['Theirs', 'Mine'],
  ]) {
    await apply(phone, restoreChanges, shownOn(phone, 'replaced')[0]);
    await phone.syncNow();
    expect(shownOn(phone, LOGS)).toMatchObject([{ title: current }]);
    expect(shownOn(phone, 'replaced')).toMatchObject([{ record: { title: waiting } }]);
  }
});

test('so does restoring a deletion, whatever the kind', async () => {
  const deletions = [remove(LOGS, { id: 'a' }), remove('exercises', { id: 'yoke' })];
  const phone = await openPhone([
    aLog('a'),
    anExercise('yoke'),
    ...deletions.map((change) => aReplacedEdit(change)),
  ]);
  for (const edit of shownOn(phone, 'replaced')) await apply(phone, restoreChanges, edit);
  expect(deletedOn(phone)).toMatchObject([{ record: { id: 'a' } }]);
  expect(shownOn(phone, 'replaced')).toMatchObject([{ record: { name: 'Yoke carry' } }]);
});

test('Undo of a rename made during generation leaves the block complete', async () => {
  const phone = await openPhone([aBlock('spring', { genStatus: 'generating' })]);
  const undo = await phone.commit([aBlock('spring', { genStatus: 'generating', name: 'Renamed' })]);
  await phone.commit([patch('blocks', { id: 'spring' }, { genStatus: 'complete' })]);
  await phone.commit(undo);
  expect(shownOn(phone, 'blocks')).toMatchObject([{ name: 'Spring', genStatus: 'complete' }]);
});

test('Undo leaves what another phone has done since, also to the same field', async () => {
  const [a, b] = await openTwoPhones([aLog('a', { debrief: { rpe: 5 } })]);
  const undo = await a.commit([aLog('a', { title: 'Mine', minutes: 30, debrief: { rpe: 8 } })]);
  await syncInTurn(a, b);
  await b.commit([aLog('a', { title: 'Theirs', minutes: 30, debrief: { rpe: 8, note: NOTE } })]);
  await syncInTurn(b, a);
  await a.commit(undo);
  expect(shownOn(a, LOGS)).toMatchObject([
    { title: 'Theirs', minutes: null, debrief: { rpe: 5, note: NOTE } },
  ]);
  expect(idsOn(a, 'replaced')).toEqual([]);
});

test('Undo does not revive what was deleted since, and keeps a copy of what was built on since', async () => {
  const phone = await openPhone([aLog('a')]);
  const undo = await phone.commit([aLog('a', { title: 'Edited' }), aBlock('spring')]);
  await phone.commit([discard(LOGS, { id: 'a' }), aSession('one')]);
  await phone.commit(undo);
  expect([...idsOn(phone, LOGS), ...idsOn(phone, 'blocks')]).toEqual([]);
  expect(deletedOn(phone)).toMatchObject([{ sessions: [{ record: { id: 'one' } }] }]);
});
