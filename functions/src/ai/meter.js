// What a run costs. It is charged up front, to the athlete's allowance and to the project's daily
// cap, so that concurrent calls cannot overdraw either. What it did not use is then given back.
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { spendAllowance, usageAfterRefund, waitUntil } from '../../../src/domain/ai/allowance.js';
import { AiFailure } from '../../../src/domain/ai/failures.js';
import { firestore } from '../admin.js';
import { accountOf } from './guards.js';

// Transactions would all hold a lock on the account, and with enough calls at once, all time out.
async function chargeAthlete(uid, spending) {
  const account = await accountOf(uid).get();
  if (account.get('state') !== 'open') throw new AiFailure('closed');
  const { aiUsage, refusal } = spendAllowance(account.data(), spending);
  if (refusal) throw new AiFailure('allowance', refusal);
  try {
    await account.ref.update({ aiUsage }, { lastUpdateTime: account.updateTime });
    return aiUsage;
  } catch (error) {
    if (error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
    return chargeAthlete(uid, spending);
  }
}

const refundAthlete = (uid, refund) =>
  firestore.runTransaction(async (transaction) => {
    const account = (await transaction.get(accountOf(uid))).data();
    if (account?.state !== 'open') return;
    transaction.update(accountOf(uid), { aiUsage: usageAfterRefund(account, refund) });
  });

const projectDayBefore = (resetsAt) =>
  firestore.doc(`aiUsage/${new Date(resetsAt - 1).toISOString().slice(0, 10)}`);

/**
 * Gives `settle({ billed, delivered })`. The athlete pays for what was delivered, and the project's
 * cap counts what the provider will bill.
 */
export async function charge(uid, { requests, dailyRequests }) {
  const now = Date.now();
  const { resetsAt } = await chargeAthlete(uid, { requests, now });
  const project = projectDayBefore(resetsAt);
  const count = (more) => project.set({ requests: FieldValue.increment(more) }, { merge: true });

  const settle = ({ billed, delivered }) =>
    Promise.all([
      delivered < requests &&
        refundAthlete(uid, {
          requests: requests - delivered,
          wasted: billed - delivered,
          resetsAt,
        }),
      billed < requests && count(billed - requests),
    ]);

  // Counting before looking needs no transaction, for which every athlete would have to queue.
  await count(requests);
  if ((await project.get()).get('requests') <= dailyRequests) return settle;
  await settle({ billed: 0, delivered: 0 });
  const wait = waitUntil(resetsAt, now);
  throw new AiFailure(
    'capacity',
    `AI has reached today’s limit for all athletes. It is back in ${wait}.`,
  );
}
