// Writing one session again.
import { resizeSlot, slotOfSession } from '../plan/sessionSlot.js';
import { USUAL_SESSIONS_PER_WEEK } from './askForm.js';
import { optionsOf, startingVolume } from './outlining.js';
import { sessionChanges } from './sessions.js';

export const LENGTHS = { shorter: 'Shorter', same: 'Same', longer: 'Longer' };
const LENGTH_FACTORS = { shorter: 0.65, same: 1, longer: 1.2 };

/** The { options, slot } to rewrite a session from. */
export function outlineRewrite(session, { block, facts, library, length = 'same', ...asked }) {
  const prefs = { sessionsPerWeek: USUAL_SESSIONS_PER_WEEK, ...asked.prefs };
  const options = optionsOf(block, { facts, prefs, volume: startingVolume({ facts, prefs }) });
  const slot = slotOfSession(session, { ...options, library });
  return { options, slot: resizeSlot(slot, LENGTH_FACTORS[length]) };
}

/** What a rewrite would put in place of a session's own, if the athlete keeps it. */
export function rewriteOf(written, slot) {
  const { title, notes, items, groups } = written;
  return { title, notes, items, groups, minutes: slot.minutes };
}

/** The changes that keep a rewrite. The athlete chose it, so a replan leaves it alone. */
export const keepRewrite = (session, { rewrite, ...context }) =>
  sessionChanges({ ...session, ...rewrite, edited: true }, context);
