// Signing out, changing account and deleting, at the worst moments.
import { test } from 'node:test';
import { expect } from 'expect';
import { reload } from 'firebase/auth';
import noop from 'lodash/noop.js';
import { until } from '../../dev/device/phone.js';
import { aBlock, aLog, aMessage, aSession, aTarget } from '../../dev/device/records.js';
import { athleteWithBlock, startRun, untilRun } from '../../dev/generate.js';
import { modelTag } from '../../dev/model/faults.js';
import { admin, newLogin, readServer } from '../../dev/seed.js';
import { deleteAccountOf } from '../../functions/src/accounts.js';
import { remove } from '../../src/domain/records/changes.js';
import {
  athleteFor,
  deviceFor,
  holdNext,
  interceptOnce,
  shownOn,
  syncInTurn,
  tracesOf,
} from '../support/devices.js';
import { eventually } from '../../dev/waiting.js';
import { slotDatesIn } from '../support/generation.js';

const LOGS = 'loggedSessions';
const HISTORY = [aTarget('row'), aBlock('spring'), aSession('one'), aLog('old'), aMessage('hi')];

const untilStatus = (device, wanted) =>
  until(device.stores.account, ({ status }) => status === wanted);
const keysOf = (device, uid) => [...device.disk.values.keys()].filter((key) => key.includes(uid));
const isDeletion = ({ url }) => url.endsWith('/deleteAccount');

/** What Firebase Auth does at every start: it asks about its user, and drops one that is refused. */
const recheckUser = (device) => reload(device.firebase.auth.currentUser).catch(noop);

async function switchTo(device, login) {
  await device.state('account').signOut({ force: true });
  device.login = login;
  await device.signIn();
}

async function expectWiped(device, uid) {
  await untilStatus(device, 'signedOut');
  await eventually(() => expect([...device.disk.values.keys()]).toEqual([]));
  expect(await tracesOf(uid)).toEqual([]);
}

test('a first sign-in opens the account and leads to onboarding', async (t) => {
  const phone = await deviceFor(t, { login: newLogin('ana') });
  const { status, user, readAccount } = phone.state('account');
  expect({ status, name: user.displayName }).toEqual({ status: 'onboarding', name: 'Ana' });
  expect(await readAccount()).toEqual({
    state: 'open',
    role: 'athlete',
    plan: 'free',
    aiUsage: null,
  });
});

test('a name that only the provider knows reaches onboarding', async (t) => {
  const phone = await deviceFor(t, { login: newLogin(), signIn: false });
  const { obtain } = phone.credentials;
  phone.credentials.obtain = async () => ({ ...(await obtain()), displayName: 'Noor' });
  await phone.signIn();
  expect(phone.state('account')).toMatchObject({
    status: 'onboarding',
    user: { displayName: 'Noor' },
  });
});

test('fault 9: signing out pushes first, and leaves no synced record behind', async (t) => {
  const { uid, phone } = await athleteFor(t, { changes: HISTORY });
  phone.network.reachable = false;
  await phone.commit([aLog('new')]);
  await phone.syncNow();
  phone.network.reachable = true;

  expect(await phone.state('account').signOut()).toEqual({ unsynced: 0 });
  expect(await readServer(uid, LOGS)).toHaveLength(2);
  expect(keysOf(phone, uid)).toEqual([]);
});

test('fault 9: offline, signing out warns with a count and keeps the writes for that athlete', async (t) => {
  const { uid, phone } = await athleteFor(t);
  phone.setOnline(false);
  await phone.commit([aLog('a'), aLog('b')]);
  expect(await phone.state('account').signOut()).toEqual({ unsynced: 2 });
  expect(phone.state('account').status).toBe('ready');

  await phone.state('account').signOut({ force: true });
  expect(shownOn(phone, LOGS)).toEqual([]);
  phone.setOnline(true);
  await phone.reopen();
  expect(phone.state('account').status).toBe('signedOut');
  await phone.signIn();
  expect(await readServer(uid, LOGS)).toHaveLength(2);
});

test('fault 9: a sign-in that has ended says how many writes wait, and keeps them', async (t) => {
  const { uid, phone } = await athleteFor(t);
  phone.setOnline(false);
  await phone.commit([aLog('a')]);
  await admin.auth.updateUser(uid, { disabled: true });
  phone.network.reachable = true;
  await recheckUser(phone);
  const { parting } = await untilStatus(phone, 'signedOut');
  expect(parting.detail).toBe('Sign in again to sync 1 change.');

  await phone.signIn();
  expect(phone.state('account').error).toBe('This account has been disabled.');
  await admin.auth.updateUser(uid, { disabled: false });
  await phone.signIn();
  expect(await readServer(uid, LOGS)).toHaveLength(1);
});

for (const [step, call] of [
  ['pull', ':runQuery'],
  ['push', ':batchGet'],
]) {
  test(`fault 10: another account that signs in during a ${step} gets nothing of the first`, async (t) => {
    const first = await athleteFor(t, { changes: [aLog('secret-old')] });
    const second = await athleteFor(t, { skewsMs: [] });
    const { phone } = first;
    const { commit } = phone.state('records');
    const held = holdNext(phone, ({ url, body }) => url.includes(call) && body.includes(LOGS));
    phone.state('drafts').write('log', 'secret');
    await commit([aLog('secret-new')]);
    const pass = phone.syncNow();
    const land = await held;

    await switchTo(phone, second.login);
    const sent = [];
    phone.network.intercept = ({ url, body }) => void sent.push(url + body);
    await land();
    await pass;
    await expect(commit([aLog('secret-late')])).rejects.toThrow('signed out');
    await phone.syncNow();

    expect(shownOn(phone, LOGS)).toEqual([]);
    expect(phone.state('drafts').read('log')).toBeNull();
    expect(keysOf(phone, second.uid).join()).not.toMatch(/secret|drafts/);
    expect(sent.join()).toContain(second.uid);
    expect(sent.join()).not.toContain(first.uid);
    expect(await readServer(second.uid, LOGS)).toEqual([]);
  });
}

test('fault 10: another account that signs in during a stream gets nothing of the first', async (t) => {
  const { phone } = await athleteFor(t, { changes: athleteWithBlock() });
  const second = await athleteFor(t, { changes: athleteWithBlock(), skewsMs: [] });
  const from = slotDatesIn(phone.stores).at(-1);
  await startRun(phone.stores, { focusNote: modelTag({ pace: 2000, fault: 'stall', from }) });
  await untilRun(phone.stores, { landed: 1 });
  await switchTo(phone, second.login);
  await phone.syncNow();

  expect(phone.state('generation').runs.size).toBe(0);
  expect(shownOn(phone, 'blocks')).toMatchObject([{ genStatus: 'none' }]);
  expect(await readServer(second.uid, 'plannedSessions')).toEqual([]);
});

test('fault 13: a second phone’s token and queue bring nothing back, and it wipes its copy', async (t) => {
  const { uid, phone: a, tablet: b } = await athleteFor(t, { changes: HISTORY, skewsMs: [0, 0] });
  b.setOnline(false);
  await b.commit([aLog('queued')]);
  await a.commit([remove(LOGS, { id: 'old' })]);
  await a.syncNow();
  expect(await tracesOf(uid)).toContain('trash');
  await a.state('account').deleteAccount();
  await expectWiped(a, uid);

  b.network.reachable = true;
  await expect(b.services.ai.stream('generateBlock', {}).next()).rejects.toThrow(/sign in/i);
  await syncInTurn(b);
  await expectWiped(b, uid);
});

/** A second phone, closed with an unsynced log and a draft while the first deletes the account. */
async function closedThroughDeletion(t) {
  const { uid, phone: a, tablet: b } = await athleteFor(t, { changes: HISTORY, skewsMs: [0, 0] });
  b.setOnline(false);
  await b.commit([aLog('queued')]);
  b.state('drafts').write('chat', { text: 'My knee' });
  await b.state('drafts').flush();
  b.kill();
  await a.state('account').deleteAccount();
  b.setOnline(true);
  await recheckUser(b);
  return { uid, b };
}

test('fault 13: a phone that was closed meanwhile wipes its unsynced work as it starts', async (t) => {
  const { uid, b } = await closedThroughDeletion(t);
  await b.reopen();
  await expectWiped(b, uid);
  expect(b.state('account').parting.title).toBe('Your account was deleted');
});

test('fault 13: one that cannot ask then does so at the next chance, with nobody signed in', async (t) => {
  const { uid, b } = await closedThroughDeletion(t);
  b.setOnline(false);
  await b.reopen();
  await untilStatus(b, 'signedOut');
  await b.reopen();
  expect(keysOf(b, uid)).toContain(`v1/${uid}/${LOGS}/queued`);

  b.setOnline(true);
  await expectWiped(b, uid);
  await until(b.stores.account, ({ parting }) => parting?.title === 'Your account was deleted');
});

/** Lets `count` calls of an Admin SDK method work, and fails just before or after the next. */
function cutAt(t, { service, method, count, after }) {
  const real = admin[service][method].bind(admin[service]);
  let calls = 0;
  return t.mock.method(admin[service], method, async (input) => {
    if (calls++ < count) return real(input);
    if (after) await real(input);
    throw new Error('cut');
  });
}

const CUTS = {
  'after the mark': { service: 'firestore', method: 'recursiveDelete', count: 0 },
  'among the collections': { service: 'firestore', method: 'recursiveDelete', count: 2 },
  'before the Auth user': { service: 'auth', method: 'deleteUser', count: 0 },
  'after the Auth user': { service: 'auth', method: 'deleteUser', count: 0, after: true },
};

for (const [when, cut] of Object.entries(CUTS)) {
  test(`fault 14: a deletion cut ${when} finishes at the next start`, async (t) => {
    const { uid, idToken, phone } = await athleteFor(t, { changes: HISTORY });
    interceptOnce(phone, isDeletion, 'drop');
    await expect(phone.state('account').deleteAccount()).rejects.toThrow('still there');
    phone.kill();
    cutAt(t, cut);
    await expect(deleteAccountOf({ uid, rawToken: idToken }, admin)).rejects.toThrow('cut');
    expect(await tracesOf(uid)).toContain('account');

    await recheckUser(phone);
    await phone.reopen();
    await expectWiped(phone, uid);
    expect(phone.state('account').error).toBeNull();
  });
}

test('fault 14: Retry finishes a deletion whose reply was lost', async (t) => {
  const { uid, phone } = await athleteFor(t, { changes: HISTORY });
  interceptOnce(phone, isDeletion, 'loseReply');
  await expect(phone.state('account').deleteAccount()).rejects.toThrow('has not finished');
  expect(phone.state('account').status).toBe('deleting');
  await phone.state('account').retry();
  await expectWiped(phone, uid);
});

test('fault 14: any other phone finishes a deletion that it finds half done', async (t) => {
  const { uid, phone } = await athleteFor(t, { changes: HISTORY });
  await admin.firestore.doc(`users/${uid}`).set({ state: 'deleting' });
  await phone.syncNow();
  await expectWiped(phone, uid);
});

for (const lostAt of [':batchGet', ':commit', '"profile"', '"targets"']) {
  test(`fault 11: a new phone that loses ${lostAt} offers Retry, never onboarding`, async (t) => {
    const { uid, login } = await athleteFor(t, { changes: HISTORY, skewsMs: [] });
    const targets = await readServer(uid, 'targets');
    const phone = await deviceFor(t, { login, signIn: false });
    phone.network.intercept = ({ url, body }) => (url + body).includes(lostAt) && 'drop';
    await phone.signIn();
    expect(phone.state('account').status).toBe('unreachable');
    await phone.reopen();
    expect(phone.state('account').status).toBe('unreachable');

    const seen = [];
    phone.stores.account.subscribe(({ status }) => seen.push(status));
    phone.network.intercept = null;
    await phone.state('account').retry();
    expect(seen).toEqual(['opening', 'ready']);
    expect(shownOn(phone, 'targets')).toEqual(targets);
    expect(await readServer(uid, 'targets')).toEqual(targets);
  });
}
