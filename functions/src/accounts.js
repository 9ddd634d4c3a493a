// Opening and deleting accounts. `admin` is the Admin SDK's { auth, firestore }.
import { HttpsError } from 'firebase-functions/https';
import * as v from 'valibot';
import { ACCOUNT_DELETED, NEW_ACCOUNT } from '../../src/domain/sync/account.js';

const MOST_BODY_BYTES = 256;
const Uid = v.pipe(v.string(), v.regex(/^[\w-]{1,128}$/));
const USER_GONE = 'auth/user-not-found';
const BAD_TOKEN = [
  'auth/argument-error',
  'auth/invalid-id-token',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
];

const signedOut = () => new HttpsError('unauthenticated', 'Sign in again to continue.');
const deleted = () =>
  new HttpsError('unauthenticated', 'This account has been deleted.', ACCOUNT_DELETED);

function ifSmall(request) {
  if (request.rawRequest.rawBody.length <= MOST_BODY_BYTES) return request;
  throw new HttpsError('invalid-argument', 'This request is too large.');
}

/** Opening and deleting take no input, so whose account it is can come only from the token. */
export const callerOf = (request) => ifSmall(request).auth;

/** Says only whether a uid still has a user. Uids are random, so nobody can guess one to ask about. */
export async function stateOfUser(request, { auth }) {
  const uid = ifSmall(request).data?.uid;
  if (!v.is(Uid, uid)) throw new HttpsError('invalid-argument', 'This request names no account.');
  const { users } = await auth.getUsers([{ uid }]);
  return { state: users.length > 0 ? 'kept' : 'deleted' };
}

/** A callable checks only a token's signature and age, and a token outlives its user by an hour. */
async function callerExists(caller, { auth }) {
  if (!caller?.uid) throw signedOut();
  try {
    await auth.verifyIdToken(caller.rawToken, true);
    return true;
  } catch (error) {
    if (error.code === USER_GONE) return false;
    throw BAD_TOKEN.includes(error.code) ? signedOut() : error;
  }
}

/** Creates the caller's account document if there is none, and never changes one that exists. */
export async function openAccountOf(caller, admin) {
  if (!(await callerExists(caller, admin))) throw deleted();
  const root = admin.firestore.doc(`users/${caller.uid}`);
  const state = await admin.firestore.runTransaction(async (transaction) => {
    const account = await transaction.get(root);
    if (!account.exists) transaction.create(root, NEW_ACCOUNT);
    return account.get('state') ?? NEW_ACCOUNT.state;
  });
  // A whole deletion may have run since the first check, and this would have reopened the account.
  if (!(await callerExists(caller, admin))) {
    await erase(root, admin);
    throw deleted();
  }
  return { state };
}

export async function deleteAccountOf(caller, admin) {
  const exists = await callerExists(caller, admin);
  const root = admin.firestore.doc(`users/${caller.uid}`);
  if (!exists && (await root.get()).get('state') !== 'deleting') throw deleted();
  await erase(root, admin);
  return { state: 'deleted' };
}

/** Safe to repeat from any step. The mark shuts out every device's writes, so it goes last. */
async function erase(root, { auth, firestore }) {
  await root.set({ state: 'deleting' });
  for (const collection of await root.listCollections()) {
    await firestore.recursiveDelete(collection);
  }
  await auth.deleteUser(root.id).catch((error) => {
    if (error.code !== USER_GONE) throw error;
  });
  await root.delete();
}
