// What must hold before a request may reach the model. Each guard throws an AiFailure.
import * as v from 'valibot';
import { spendAllowance, usageAfterRefund } from '../../../src/domain/ai/allowance.js';
import { AiFailure } from '../../../src/domain/ai/failures.js';
import { PROFILE_ID } from '../../../src/domain/records/profileSchemas.js';
import { auth, firestore } from '../admin.js';

const DEEPEST_BODY = 12;

const accountOf = (uid) => firestore.doc(`users/${uid}`);

/** The caller's uid, from a token whose user still exists and has not been signed out. */
export async function verifyCaller(request) {
  const [, token] = /^Bearer (\S+)$/.exec(request.headers.authorization ?? '') ?? [];
  if (!token) throw new AiFailure('signedOut');
  try {
    const checkRevoked = true;
    return (await auth.verifyIdToken(token, checkRevoked)).uid;
  } catch (error) {
    const isRefusal = error.code?.startsWith('auth/') && error.code !== 'auth/internal-error';
    throw isRefusal ? new AiFailure('signedOut') : error;
  }
}

const isDeeperThan = (value, levels) =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some((inner) => isDeeperThan(inner, levels - 1)));

export function readBody(request, { schema, maxBodyBytes }) {
  if (request.rawBody?.length > maxBodyBytes || isDeeperThan(request.body, DEEPEST_BODY)) {
    throw new AiFailure('tooLarge');
  }
  const { success, output } = v.safeParse(schema, request.body, { abortEarly: true });
  if (request.method !== 'POST' || !success) throw new AiFailure('invalid');
  return output;
}

export async function requireConsent(uid) {
  const [account, profile] = await firestore.getAll(
    accountOf(uid),
    accountOf(uid).collection('profile').doc(PROFILE_ID),
  );
  if (account.get('state') !== 'open') throw new AiFailure('closed');
  if (!profile.get('aiConsentAt')) throw new AiFailure('consent');
}

/** Takes requests from today's allowance in a transaction, so concurrent calls cannot overdraw it. */
export const chargeAllowance = (uid, requests) =>
  firestore.runTransaction(async (transaction) => {
    const account = (await transaction.get(accountOf(uid))).data();
    if (account?.state !== 'open') throw new AiFailure('closed');
    const { aiUsage, refusal } = spendAllowance(account, { requests, now: Date.now() });
    if (refusal) throw new AiFailure('allowance', refusal);
    transaction.update(accountOf(uid), { aiUsage });
    return { requests, resetsAt: aiUsage.resetsAt };
  });

/** Gives back a charge, or part of one. */
export const refundAllowance = (uid, charge) =>
  firestore.runTransaction(async (transaction) => {
    const account = (await transaction.get(accountOf(uid))).data();
    if (account?.state !== 'open') return;
    transaction.update(accountOf(uid), { aiUsage: usageAfterRefund(account, charge) });
  });
