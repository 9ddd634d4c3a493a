// Writing one session again.
import { toStep } from '../../utils/numbers.js';
import { AiFailure } from '../ai/failures.js';
import { slotOfSession } from '../plan/sessionSlot.js';
import { LIMITS } from '../records/limits.js';
import { optionsOf, reasonToKeep } from './openings.js';

export const LENGTHS = { shorter: 'Shorter', same: 'Same', longer: 'Longer' };
const LENGTH_FACTORS = { shorter: 0.65, same: 1, longer: 1.2 };

/** The { options, slot } to rewrite a session from. */
export function outlineRewrite(session, { block, facts, prefs, library, length = 'same' }) {
  const options = optionsOf(block, { facts, prefs });
  const slot = slotOfSession(session, { ...options, library });
  const factor = LENGTH_FACTORS[length];
  const minutes = Math.min(LIMITS.sessionMinutes, Math.ceil(slot.minutes * factor));
  const runM = Math.min(LIMITS.distanceM, toStep(slot.runM * factor, 100));
  return { options, slot: { ...slot, minutes, runM } };
}

/** The session with its new content, unless it was edited, logged or deleted while it was written. */
export function rewrittenSession(asked, { written, slot, plan }) {
  const session = plan?.sessions.find(({ id }) => id === asked.id);
  if (!session || session.writeId !== asked.writeId || reasonToKeep(session, plan)) {
    throw new AiFailure('changed', 'This session changed meanwhile, so it was not rewritten.');
  }
  const { title, notes, items, groups } = written;
  return { ...session, title, notes, items, groups, minutes: slot.minutes };
}
