// What the coach can propose.
import * as v from 'valibot';
import { text } from './fields.js';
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
