// The daily AI allowance. A chat reply is one request, and so is each week of a generated block.
import { DAY_MS } from '../../utils/days.js';
import { formatMinutes } from '../../utils/durations.js';

const DAILY_REQUESTS = new Map([['free', 150]]);

/** Today's { used, limit, resetsAt }. The day ends at midnight UTC, which no phone can move. */
export function allowanceOf({ plan, aiUsage }, now) {
  const resetsAt = (Math.floor(now / DAY_MS) + 1) * DAY_MS;
  return {
    used: aiUsage?.resetsAt >= resetsAt ? aiUsage.used : 0,
    limit: DAILY_REQUESTS.get(plan) ?? 0,
    resetsAt,
  };
}

/** "5 h 3 min", rounded up. */
export const waitUntil = (resetsAt, now) => formatMinutes(Math.ceil((resetsAt - now) / 60_000));

/** The account's next { aiUsage } once these requests are made, or the { refusal } to show. */
export function spendAllowance(account, { requests, now }) {
  const { used, limit, resetsAt } = allowanceOf(account, now);
  if (used + requests <= limit) return { aiUsage: { used: used + requests, resetsAt } };
  const reason =
    used < limit
      ? `This takes ${requests} AI requests, and today’s allowance has ${limit - used} left.`
      : 'You have used today’s AI allowance.';
  return { refusal: `${reason} It resets in ${waitUntil(resetsAt, now)}.` };
}

/** The account's usage with requests given back, unless the day they were charged to has ended. */
export function usageAfterRefund({ aiUsage }, { requests, resetsAt }) {
  if (aiUsage?.resetsAt !== resetsAt) return aiUsage;
  return { used: Math.max(0, aiUsage.used - requests), resetsAt };
}
