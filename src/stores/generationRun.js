// One pass over a block's empty slots: it reads the stream and saves each session as it arrives.
import * as v from 'valibot';
import { isEmpty, replacedBy } from '../domain/generation/openings.js';
import {
  plannedSessionOf,
  sessionChanges,
  slotKey,
  WrittenSession,
} from '../domain/generation/sessions.js';
import { remove } from '../domain/records/changes.js';

// Weeks are written side by side, so most lines come in a burst.
const LANDING_GAP_MS = 35;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** `athlete` reads the live records, which can change between any two lines. */
export async function landSessions(lines, { block, athlete, commit, signal, onSlot }) {
  const { round, openings } = block.generation;
  const awaited = new Map(openings.map(({ slot }) => [slot.date, slotKey(slot)]));
  let gap = null;

  for await (const line of lines) {
    const askedDate = line.session?.date ?? line.date;
    const key = awaited.get(askedDate);
    if (!key) continue;
    const written = v.safeParse(WrittenSession, line.session);
    if (!written.success) {
      onSlot('skipped', key);
      continue;
    }

    await gap;
    gap = pause(LANDING_GAP_MS);
    const plan = athlete.plan(block.id);
    if (signal.aborted || plan?.block.generation?.round !== round) return;
    const opening = plan.block.generation.openings.find(({ slot }) => slotKey(slot) === key);
    if (!opening || !isEmpty(opening, plan)) continue;

    const { slot } = opening;
    const session = plannedSessionOf(written.output, { blockId: block.id, round, slot });
    await commit([
      ...sessionChanges(session, { library: athlete.library(), now: athlete.now() }),
      ...replacedBy(opening, plan).map((old) => remove('plannedSessions', old)),
    ]);
    awaited.delete(askedDate);
    onSlot('landed', key);
  }
}
