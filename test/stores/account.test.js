// Starting, signing in, drafts, and when sync runs.
import { test } from 'node:test';
import { setImmediate as settled } from 'node:timers/promises';
import { expect } from 'expect';
import { aLog, aProfile } from '../../dev/device/records.js';
import { openMemoryDevice } from '../support/memoryServices.js';

const open = () => openMemoryDevice({ changes: [aProfile(), aLog('a')] });

test('a refused sign-in shows why, and Retry signs in', async () => {
  const device = await openMemoryDevice({ signIn: false });
  device.server.signInError = 'auth/invalid-credential';
  await device.signIn();
  expect(device.state('account')).toMatchObject({
    status: 'signedOut',
    signingIn: false,
    error: 'You could not be signed in. Try again.',
  });

  device.server.signInError = null;
  await device.state('account').retry();
  await settled();
  expect(device.state('account')).toMatchObject({ status: 'onboarding', error: null });
});

test('onboarding finished offline is ready at once, and after a restart', async () => {
  const device = await openMemoryDevice();
  device.setOnline(false);
  await device.commit([aProfile()]);
  expect(device.state('account').status).toBe('ready');
  await device.reopen();
  expect(device.state('account').status).toBe('ready');
});

test('an unreadable session or cursor costs nothing but a fresh pull', async () => {
  const device = await open();
  for (const key of ['v1/session', 'v1/sam/meta/sync']) device.disk.values.set(key, '{"us');
  device.setOnline(false);
  await device.reopen();
  expect(device.state('account').status).toBe('ready');
  expect(device.state('records').loggedSessions.size).toBe(1);
});

test('deletion is refused whole when offline, or when the provider’s token cannot be revoked', async () => {
  const device = await open();
  device.setOnline(false);
  await expect(device.state('account').deleteAccount()).rejects.toThrow('needs a connection');

  device.setOnline(true);
  device.services.auth.revokeProvider = () => Promise.reject(new Error('cancelled'));
  await expect(device.state('account').deleteAccount()).rejects.toThrow('nothing was deleted');
  expect(device.state('account').status).toBe('ready');
  expect(device.server.documents.has('users/sam/loggedSessions/a')).toBe(true);
});

test('typing is written once a second and when the app is hidden, and cleared for good', async () => {
  const device = await open();
  const before = device.disk.bytesWritten;
  for (const note of ['L', 'Le', 'Legs']) device.state('drafts').write('log/new', { note });
  expect(device.disk.bytesWritten).toBe(before);
  device.skip(1000);
  device.state('drafts').write('block', 'Spring');
  device.setForeground(false);

  await device.reopen();
  expect(['log/new', 'block'].map(device.state('drafts').read)).toEqual([
    { note: 'Legs' },
    'Spring',
  ]);
  device.state('drafts').write('block', 'Summer');
  device.state('drafts').clear('block');
  device.skip(1000);
  await device.reopen();
  expect(device.state('drafts').read('block')).toBeNull();
});

test('sync runs when the app comes to the front', async () => {
  const device = await open();
  device.server.receive([aLog('b')]);
  device.setForeground(true);
  await settled();
  expect(device.state('records').loggedSessions.size).toBe(2);
});

test('a failing sync waits 2 s, then twice as long each time, up to a minute', async () => {
  const device = await open();
  device.network.reachable = false;
  await device.commit([aLog('b')]);
  await settled();
  let passes = 0;
  device.stores.sync.subscribe(({ phase }) => phase === 'syncing' && (passes += 1));

  for (const [done, waitSec] of [2, 4, 8, 16, 32, 60, 60].entries()) {
    device.skip(waitSec * 1000 - 1);
    await settled();
    expect(passes).toBe(done);
    device.skip(waitSec * 1000);
    await settled();
  }
  expect(passes).toBe(7);
});

test('a phone that wrongly thinks it is offline still syncs within a minute', async () => {
  const device = await open();
  device.setOnline(false);
  device.network.reachable = true;
  await device.commit([aLog('b')]);
  device.skip(60_000);
  await settled();
  expect(device.state('records').pending.size).toBe(0);
});

test('a glance finds another phone’s change, and one that comes too soon waits its turn', async () => {
  const device = await open();
  const glanceAt = async (id) => {
    device.server.receive([aLog(id)]);
    device.state('sync').glance();
    await settled();
    return device.state('records').loggedSessions.has(id);
  };
  expect([await glanceAt('b'), await glanceAt('c')]).toEqual([true, false]);
  device.skip(15_000);
  await settled();
  expect(device.state('records').loggedSessions.has('c')).toBe(true);
});

/** A phone with an unsynced log, whose request to delete the account has just been answered 503. */
async function afterFailedDeletion({ state = 'open' } = {}) {
  const device = await open();
  device.server.refuses = ({ id }) => id === 'unsynced';
  await device.commit([aLog('unsynced')]);
  device.services.accounts.delete = async () => {
    device.server.documents.get('users/sam').state = state;
    throw Object.assign(new Error('503'), { code: 'unavailable' });
  };
  await expect(device.state('account').deleteAccount()).rejects.toThrow();
  return device;
}

test('a deletion that the server did not take says so, also after Sign out, and loses nothing', async () => {
  const device = await afterFailedDeletion();
  await device.state('account').signOut({ force: true });
  expect(device.state('account').parting.title).toBe('Nothing was deleted');
  await device.signIn();
  expect([...device.state('records').loggedSessions.keys()].sort()).toEqual(['a', 'unsynced']);
});

test('it is not tried again unasked, and the athlete can keep the account', async () => {
  const device = await afterFailedDeletion();
  device.services.accounts.delete = async () => device.server.documents.clear();
  await device.reopen();
  await settled();
  device.setForeground(true);
  await device.state('account').keepAccount();
  await device.reopen();
  expect(device.state('account').status).toBe('ready');
  expect(device.server.documents.has('users/sam/loggedSessions/a')).toBe(true);
});

test('signing out of a deletion that was cut off does not look like its end', async () => {
  const device = await afterFailedDeletion({ state: 'deleting' });
  await device.state('account').signOut({ force: true });
  expect(device.state('account').parting.title).toBe('Deleting did not finish');
});

test('signing in again keeps unsynced work, for as long as the account exists', async () => {
  const device = await open();
  device.setOnline(false);
  await device.commit([aLog('b')]);
  await device.state('account').signInAgain();
  expect(device.state('account').parting.detail).toBe('Sign in again to sync 1 change.');
  device.setOnline(true);
  await settled();
  expect([...device.disk.values.keys()]).toEqual(['v1/sam/loggedSessions/b']);

  device.server.documents.clear();
  device.setForeground(true);
  await settled();
  expect([...device.disk.values.keys()]).toEqual([]);
});
