// One pass over a block's empty slots: it reads the stream and saves each session as it arrives.
import * as v from 'valibot';
import { isEmpty, replacedBy } from '../domain/generation/openings.js';
import { plannedSessionOf, sessionChanges, WrittenSession } from '../domain/generation/sessions.js';
import { remove } from '../domain/records/changes.js';

// Weeks are written side by side, so most lines come in a burst.
const LANDING_GAP_MS = 35;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** `athlete` reads the live records, which can change between any two lines. */
export async function landSessions(lines, { block, athlete, commit, signal, onDay }) {
  const { round, openings } = block.generation;
  const awaited = new Map(openings.map((opening) => [opening.slot.date, opening]));
  let gap = null;

  for await (const line of lines) {
    const opening = awaited.get(line.session?.date ?? line.date);
    if (!opening) continue;
    const { slot } = opening;
    const written = v.safeParse(WrittenSession, line.session);
    if (!written.success) {
      onDay('skipped', slot.date);
      continue;
    }

    await gap;
    gap = pause(LANDING_GAP_MS);
    const plan = athlete.plan(block.id);
    if (signal.aborted || plan?.block.generation?.round !== round) return;
    if (!isEmpty(opening, plan)) continue;

    const session = plannedSessionOf(written.output, { blockId: block.id, round, slot });
    await commit([
      ...sessionChanges(session, { library: athlete.library(), now: athlete.now() }),
      ...replacedBy(opening, plan).map((old) => remove('plannedSessions', old)),
    ]);
    awaited.delete(slot.date);
    onDay('landed', slot.date);
  }
}
