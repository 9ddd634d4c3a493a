// What must hold before a request may reach the model. Each guard throws an AiFailure.
import * as v from 'valibot';
import { StopRequest } from '../../../src/domain/ai/envelope.js';
import { AiFailure } from '../../../src/domain/ai/failures.js';
import { FORMAT } from '../../../src/domain/records/format.js';
import { PROFILE_ID } from '../../../src/domain/records/profileSchemas.js';
import { auth, firestore } from '../admin.js';
import { logFailure } from './logFailure.js';

const DEEPEST_BODY = 12;
const STOPS_KEPT = 10;

export const accountOf = (uid) => firestore.doc(`users/${uid}`);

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

export function readBody({ method, body, rawBody }, { schema, maxBodyBytes }) {
  if (rawBody?.length > maxBodyBytes || isDeeperThan(body, DEEPEST_BODY)) {
    throw new AiFailure('tooLarge');
  }
  if (method !== 'POST') throw new AiFailure('invalid');
  const { success, output } = v.safeParse(v.union([StopRequest, schema]), body, {
    abortEarly: true,
  });
  if (success) return output;
  // The first release's requests name no format, but they do name their units.
  throw new AiFailure(body?.units && !(body.format >= FORMAT) ? 'outdated' : 'invalid');
}

function whyHalted(account, runId) {
  if (account.get('state') !== 'open') return new AiFailure('closed');
  return account.get('stoppedRuns')?.includes(runId) ? new AiFailure('stopped') : null;
}

/** Holds while the account is open, its athlete consents, and this run has not been stopped. */
export async function requirePermission(uid, runId) {
  const [account, profile] = await firestore.getAll(
    accountOf(uid),
    accountOf(uid).collection('profile').doc(PROFILE_ID),
  );
  const halt = whyHalted(account, runId);
  if (halt) throw halt;
  if (!profile.get('aiConsentAt')) throw new AiFailure('consent');
}

/** Calls `onHalt(failure)` if the run is stopped or the account closed. Gives the way to end that. */
export const watchForHalt = (uid, { runId, onHalt }) =>
  accountOf(uid).onSnapshot(
    (account) => {
      const halt = whyHalted(account, runId);
      if (halt) onHalt(halt);
    },
    (error) => logFailure('A run could not watch for Stop', error),
  );

/** A caller's hang-up never reaches the function, so Stop is a note that the run's instance reads. */
export const stopRun = (uid, runId) =>
  firestore.runTransaction(async (transaction) => {
    const account = await transaction.get(accountOf(uid));
    if (whyHalted(account, runId)) return;
    const stoppedRuns = [...(account.get('stoppedRuns') ?? []), runId].slice(-STOPS_KEPT);
    transaction.update(accountOf(uid), { stoppedRuns });
  });
