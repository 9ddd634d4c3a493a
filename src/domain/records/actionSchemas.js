// What the coach can propose, and the athlete's report of a reply.
import * as v from 'valibot';
import { id, moment, oneOf, text } from './fields.js';
import { LIMITS } from './limits.js';
import { PlanIntent } from './suggestionSchemas.js';

const problem = text(LIMITS.chatText);

/** A change of plan, with the version of each session that the coach had `seen`. */
const PlanAction = v.object({
  type: v.literal('plan'),
  intent: PlanIntent,
  summary: text(LIMITS.chatInput),
  seen: v.array(v.object({ id, writeId: text(LIMITS.id) })),
  problem,
});

/**
 * One log as it stood and as it would stand, so a card shows exactly what Confirm writes and can
 * tell when the log has changed since. `problem` says why a failed card wrote nothing. A new log
 * that ticks off a planned session also comes `unlinked`, for the athlete to choose.
 */
export function actionOn(Log) {
  const action = (type, before, after) =>
    v.object({ type: v.literal(type), before, after, unlinked: v.optional(Log), problem });
  return v.variant('type', [
    action('log', v.null(), Log),
    action('edit', Log, Log),
    action('delete', Log, v.null()),
    action('debrief', v.nullable(Log), Log),
    PlanAction,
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
