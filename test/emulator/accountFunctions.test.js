// The guards of openAccount and deleteAccount.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { expect } from 'expect';
import { aBlock, aLog, aProfile, aSession } from '../../dev/device/records.js';
import { emulatorWiring } from '../../dev/emulatorWiring.js';
import { HOST, PORTS } from '../../dev/ports.js';
import { admin, newLogin, seedAthlete, signInAs } from '../../dev/seed.js';
import { STACK_FOLDER } from '../../dev/stack/backend.js';
import { deleteAccountOf, openAccountOf } from '../../functions/src/accounts.js';
import { deleteAccount } from '../../functions/src/deleteAccount.js';
import { openAccount } from '../../functions/src/openAccount.js';
import { tracesOf } from '../support/devices.js';
import { expired } from '../support/tokens.js';

const { functionsUrl } = emulatorWiring({ host: HOST, ports: PORTS }).settings;
const NOTE = 'My left knee again';
const WHOLE = ['account', 'user', 'blocks', 'loggedSessions', 'profile'];

const newAthlete = () =>
  seedAthlete({
    changes: [aProfile(), aBlock('spring'), aSession('one'), aLog('one', { title: NOTE })],
  });
const rootOf = ({ uid }) => admin.firestore.doc(`users/${uid}`);

async function call(name, token, data = null) {
  const response = await fetch(`${functionsUrl}/${name}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify({ data }),
  });
  return { status: response.status, ...(await response.json()) };
}

for (const [name, callable] of Object.entries({ openAccount, deleteAccount })) {
  test(`${name} refuses no token, a malformed one, an expired one and a deleted user’s`, async () => {
    const [athlete, gone] = await Promise.all([newAthlete(), newAthlete()]);
    await admin.auth.deleteUser(gone.uid);
    for (const token of [null, 'not.a.token', expired(athlete.idToken), gone.idToken]) {
      expect(await call(name, token)).toMatchObject({ status: 401 });
    }
    expect(await tracesOf(athlete.uid)).toEqual(WHOLE);
    expect((await rootOf(gone).get()).get('state')).toBe('open');
  });

  test(`${name} refuses an oversized or deeply nested body, and logs no token or text`, async () => {
    const { uid, idToken } = await newAthlete();
    for (const data of [NOTE.repeat(50_000), JSON.parse('['.repeat(500) + ']'.repeat(500))]) {
      expect(await call(name, idToken, data)).toMatchObject({ status: 400 });
    }
    expect(await tracesOf(uid)).toEqual(WHOLE);

    expect(await call(name, idToken)).toMatchObject({ status: 200 });
    const log = readFileSync(path.join(STACK_FOLDER, 'emulators.log'), 'utf8');
    expect([name, NOTE, idToken].filter((words) => log.includes(words))).toEqual([name]);
  });

  // The emulator turns CORS on for every function, so this one is asked directly.
  test(`${name} answers a browser’s preflight`, async () => {
    const headers = new Map();
    const origin = 'https://sledline.example';
    await new Promise((end) => {
      const response = { on() {}, getHeader() {}, setHeader: headers.set.bind(headers), end };
      callable({ method: 'OPTIONS', headers: { origin }, header() {} }, response);
    });
    expect(headers.get('Access-Control-Allow-Origin')).toBe(origin);
  });
}

test('a uid, role or plan in the body is ignored', async () => {
  const [caller, victim] = await Promise.all([signInAs(newLogin()), newAthlete()]);
  const body = { uid: victim.uid, role: 'admin', plan: 'pro' };
  await call('openAccount', caller.idToken, body);
  expect((await rootOf(caller).get()).data()).toMatchObject({ role: 'athlete', plan: 'free' });

  await call('deleteAccount', caller.idToken, body);
  expect(await tracesOf(caller.uid)).toEqual([]);
  expect(await tracesOf(victim.uid)).toEqual(WHOLE);
});

test('opening again neither resets usage nor reopens an account that is being deleted', async () => {
  const athlete = await newAthlete();
  const account = { state: 'deleting', aiUsage: { used: 9 } };
  await rootOf(athlete).set(account);
  expect(await call('openAccount', athlete.idToken)).toMatchObject({
    result: { state: 'deleting' },
  });
  expect((await rootOf(athlete).get()).data()).toEqual(account);
});

test('fault 13: an opening that a whole deletion overtakes leaves nothing behind', async (t) => {
  const { uid, idToken } = await newAthlete();
  const transact = admin.firestore.runTransaction.bind(admin.firestore);
  t.mock.method(admin.firestore, 'runTransaction', async (update) => {
    await call('deleteAccount', idToken);
    return transact(update);
  });
  await expect(openAccountOf({ uid, rawToken: idToken }, admin)).rejects.toThrow(
    'has been deleted',
  );
  expect(await tracesOf(uid)).toEqual([]);
});

test('deletion has 540 s, and both functions ask whether a token was revoked', async (t) => {
  expect(deleteAccount.__endpoint.timeoutSeconds).toBe(540);

  const { uid, idToken } = await newAthlete();
  const verify = t.mock.method(admin.auth, 'verifyIdToken');
  await openAccountOf({ uid, rawToken: idToken }, admin);
  await deleteAccountOf({ uid, rawToken: idToken }, admin);
  expect(verify.mock.calls.map((made) => made.arguments)).toEqual(Array(3).fill([idToken, true]));
});

test('checkAccount says only whether a user is gone, and refuses anything but one uid', async () => {
  const [kept, gone] = await Promise.all([newAthlete(), newAthlete()]);
  await call('deleteAccount', gone.idToken);
  const check = (data) => call('checkAccount', null, data);
  expect(await check({ uid: kept.uid })).toEqual({ status: 200, result: { state: 'kept' } });
  expect(await check({ uid: gone.uid })).toEqual({ status: 200, result: { state: 'deleted' } });
  for (const data of [null, {}, { uid: [kept.uid] }, { uid: 'a/b' }, { uid: 'a'.repeat(300) }]) {
    expect(await check(data)).toMatchObject({ status: 400 });
  }
  expect(await tracesOf(kept.uid)).toEqual(WHOLE);
});
