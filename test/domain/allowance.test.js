import { test } from 'node:test';
import { expect } from 'expect';
import { allowanceOf, spendAllowance, usageAfterRefund } from '../../src/domain/ai/allowance.js';

const now = Date.UTC(2027, 0, 7, 18, 48);
const midnight = Date.UTC(2027, 0, 8);
const having = (used) => ({ plan: 'free', aiUsage: { used, resetsAt: midnight } });

test('usage counts until midnight UTC, then starts again', () => {
  expect(allowanceOf({ plan: 'free', aiUsage: null }, now).used).toBe(0);
  expect(allowanceOf(having(9), midnight - 1)).toEqual({ used: 9, limit: 150, resetsAt: midnight });
  expect(allowanceOf(having(9), midnight).used).toBe(0);
});

test('the last request of the day is allowed, and a refusal says when the allowance resets', () => {
  expect(spendAllowance(having(138), { requests: 12, now }).aiUsage.used).toBe(150);
  expect(spendAllowance(having(139), { requests: 12, now })).toEqual({
    refusal:
      'This takes 12 AI requests, and today’s allowance has 11 left. It resets in 5 h 12 min.',
  });
  expect(spendAllowance(having(150), { requests: 1, now })).toEqual({
    refusal: 'You have used today’s AI allowance. It resets in 5 h 12 min.',
  });
});

test('a plan the server does not know has no allowance', () => {
  expect(allowanceOf({ plan: 'constructor' }, now).limit).toBe(0);
});

test('requests are given back to the day they were charged to, and to no other', () => {
  expect(usageAfterRefund(having(20), { requests: 12, resetsAt: midnight }).used).toBe(8);
  const yesterdays = { requests: 12, resetsAt: Date.UTC(2027, 0, 7) };
  expect(usageAfterRefund(having(20), yesterdays).used).toBe(20);
});

test('an account cannot go on for ever making requests that are given back', () => {
  const afterWasting = (wasted) => ({
    plan: 'free',
    aiUsage: usageAfterRefund(having(wasted), {
      requests: wasted,
      wasted,
      resetsAt: midnight,
    }),
  });
  expect(spendAllowance(afterWasting(149), { requests: 26, now }).aiUsage.used).toBe(26);
  expect(spendAllowance(afterWasting(150), { requests: 1, now }).refusal).toMatch(/^Too many/);
});
