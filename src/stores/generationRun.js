// One pass over an outline: it reads the stream and saves each session as it arrives, in any order.
import * as v from 'valibot';
import { isEmpty, replacedBy } from '../domain/generation/openings.js';
import {
  openingKey,
  plannedSessionOf,
  sessionChanges,
  WrittenSession,
} from '../domain/generation/sessions.js';
import { discard, put } from '../domain/records/changes.js';

// Weeks are written side by side, so most lines come in a burst.
const LANDING_GAP_MS = 35;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** `athlete` reads the live records, which can change between any two lines. */
export async function landSessions(lines, { blockId, outline, athlete, commit, signal, onSlot }) {
  const { round, openings } = outline.generation;
  const awaited = new Map(
    outline.slots.map((slot, at) => [slot.date, { slot, key: openingKey(openings[at]) }]),
  );
  // These wait for the first session, so that a run which writes none changes nothing.
  let { commitments } = outline;
  let gap = null;

  for await (const line of lines) {
    const { slot, key } = awaited.get(line.session?.date ?? line.date) ?? {};
    if (!slot) continue;
    const written = v.safeParse(WrittenSession, line.session);
    if (!written.success) {
      onSlot('skipped', key);
      continue;
    }

    await gap;
    gap = pause(LANDING_GAP_MS);
    const plan = athlete.plan(blockId);
    if (signal.aborted || plan?.block.generation?.round !== round) return;
    const opening = plan.block.generation.openings.find((each) => openingKey(each) === key);
    if (!opening || !isEmpty(opening, plan)) continue;

    const session = plannedSessionOf(written.output, { blockId, round, slot, opening });
    const undo = await commit([
      ...sessionChanges(session, { library: athlete.library(), now: athlete.now() }),
      ...replacedBy(opening, plan).map((old) => discard('plannedSessions', old)),
      ...commitments.map((each) => put('plannedSessions', each)),
    ]);
    commitments = [];
    awaited.delete(slot.date);
    onSlot('landed', key, undo);
  }
}
