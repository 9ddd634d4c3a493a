// The daily AI allowance. A chat reply is one request, and so is each week of a generated block.
import { DAY_MS } from '../../utils/days.js';
import { formatMinutes } from '../../utils/durations.js';

const DAILY_REQUESTS = new Map([['free', 150]]);

/** Today's part of a stored usage. The day ends at midnight UTC, which no phone can move. */
function todays(usage, now) {
  const resetsAt = (Math.floor(now / DAY_MS) + 1) * DAY_MS;
  return { used: 0, wasted: 0, ...(usage?.resetsAt >= resetsAt && usage), resetsAt };
}

/** Today's { used, limit, resetsAt }. */
export function allowanceOf({ plan, aiUsage }, now) {
  const { used, resetsAt } = todays(aiUsage, now);
  return { used, limit: DAILY_REQUESTS.get(plan) ?? 0, resetsAt };
}

/** "5 h 3 min", rounded up. */
export const waitUntil = (resetsAt, now) => formatMinutes(Math.ceil((resetsAt - now) / 60_000));

function shortage({ used, wasted }, { limit, requests }) {
  if (used >= limit) return 'You have used today’s AI allowance.';
  if (used + requests > limit) {
    return `This takes ${requests} AI requests, and today’s allowance has ${limit - used} left.`;
  }
  // What is given back still costs the project, so one account cannot go on at it without end.
  return wasted >= limit ? 'Too many AI requests were stopped or came to nothing today.' : null;
}

/** The account's next { aiUsage } once these requests are made, or the { refusal } to show. */
export function spendAllowance(account, { requests, now }) {
  const usage = todays(account.aiUsage, now);
  const reason = shortage(usage, { limit: allowanceOf(account, now).limit, requests });
  if (reason) return { refusal: `${reason} It resets in ${waitUntil(usage.resetsAt, now)}.` };
  return { aiUsage: { ...usage, used: usage.used + requests } };
}

/**
 * The account's usage with requests given back, unless the day they were charged to has ended. `wasted`
 * is how many of them the provider will bill all the same.
 */
export function usageAfterRefund({ aiUsage: usage }, { requests, wasted = 0, resetsAt }) {
  if (usage?.resetsAt !== resetsAt) return usage;
  const used = Math.max(0, usage.used - requests);
  return { used, wasted: (usage.wasted ?? 0) + wasted, resetsAt };
}
