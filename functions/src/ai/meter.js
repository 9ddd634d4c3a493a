// What a run costs. It is charged up front, to the athlete and to the project, in one transaction
// so that concurrent calls cannot overdraw either. What it did not use is then given back.
import {
  spendAllowance,
  spendCapacity,
  usageAfterRefund,
} from '../../../src/domain/ai/allowance.js';
import { AiFailure } from '../../../src/domain/ai/failures.js';
import { firestore } from '../admin.js';
import { accountOf } from './guards.js';

/** `change({ account, project })` gives the next usage of each, and a closed account has none. */
const changeUsage = (uid, change) =>
  firestore.runTransaction(async (transaction) => {
    const documents = [accountOf(uid), firestore.doc('service/aiUsage')];
    const [account, project] = (await transaction.getAll(...documents)).map((each) => each.data());
    const next = change({ account: account?.state === 'open' ? account : null, project });
    if (next.account) transaction.update(documents[0], { aiUsage: next.account });
    if (next.project) transaction.set(documents[1], next.project);
    return next;
  });

/**
 * Gives `settle({ billed, delivered })`. The athlete pays for what was delivered, and the project's
 * cap counts what the provider will bill.
 */
export async function charge(uid, { requests, dailyRequests }) {
  const charged = await changeUsage(uid, ({ account, project }) => {
    if (!account) throw new AiFailure('closed');
    const now = Date.now();
    const own = spendAllowance(account, { requests, now });
    if (own.refusal) throw new AiFailure('allowance', own.refusal);
    const shared = spendCapacity(project, { requests, limit: dailyRequests, now });
    if (shared.refusal) throw new AiFailure('capacity', shared.refusal);
    return { account: own.aiUsage, project: shared.aiUsage };
  });
  const { resetsAt } = charged.account;

  return async function settle({ billed, delivered }) {
    if (delivered === requests) return;
    const refund = { requests: requests - delivered, wasted: billed - delivered, resetsAt };
    await changeUsage(uid, ({ account, project }) => ({
      account: usageAfterRefund(account?.aiUsage, refund),
      project: usageAfterRefund(project, { requests: requests - billed, resetsAt }),
    }));
  };
}
