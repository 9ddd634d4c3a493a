// What the coach can propose, and the athlete's report of a reply.
import * as v from 'valibot';
import { id, moment, oneOf, text } from './fields.js';
import { LIMITS } from './limits.js';

/**
 * One log as it stood and as it would stand, so a card shows exactly what Confirm writes and can
 * tell when the log has changed since. `problem` says why a failed card wrote nothing.
 */
export function actionOn(Log) {
  const action = (type, before, after) =>
    v.object({ type: v.literal(type), before, after, problem: text(LIMITS.chatText) });
  return v.variant('type', [
    action('log', v.null(), Log),
    action('edit', Log, Log),
    action('delete', Log, v.null()),
    action('debrief', v.nullable(Log), Log),
  ]);
}

export const REPORT_REASONS = {
  unsafe: 'Unsafe advice',
  wrong: 'Wrong or made up',
  offensive: 'Offensive',
  other: 'Something else',
};

/** Its id is the reply's. It holds the words too, so that it can be read without the conversation. */
export const Report = v.object({
  id,
  reason: oneOf(REPORT_REASONS, 'Choose a reason'),
  note: text(500),
  question: text(LIMITS.chatInput),
  reply: text(LIMITS.chatText),
  createdAt: moment,
});
