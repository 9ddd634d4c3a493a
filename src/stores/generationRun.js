// One pass over an outline: it reads the stream and saves sessions as they arrive, in any order.
import flatMap from 'lodash/flatMap.js';
import uniqBy from 'lodash/uniqBy.js';
import * as v from 'valibot';
import { emptyOpenings, replacedBy } from '../domain/generation/openings.js';
import {
  openingKey,
  plannedSessionOf,
  sessionChanges,
  WrittenSession,
} from '../domain/generation/sessions.js';
import { discard, put } from '../domain/records/changes.js';
import { inGroups } from '../utils/inGroups.js';

// Each save redraws the block and starts a sync. A short block lands session by session, and a long
// one a few at a time with longer between them, so that its list stays free to scroll.
const LANDING = { gapMsPerSlot: 4.5, fewestSaves: 16 };

/** `athlete` reads the live records, which can change between any two saves. */
export async function landSessions(lines, { blockId, outline, athlete, commit, signal, onSlots }) {
  const { round, openings } = outline.generation;
  const awaited = new Map(
    outline.slots.map((slot, at) => [slot.date, { slot, key: openingKey(openings[at]) }]),
  );
  // These wait for the first session, so that a run which writes none changes nothing.
  let { commitments } = outline;

  /** The { key, changes } that save a line's session, unless its day no longer wants one. */
  function landingOf(line, { plan, empty }) {
    const { slot, key } = awaited.get(line.session?.date ?? line.date) ?? {};
    if (!slot) return [];
    const written = v.safeParse(WrittenSession, line.session);
    if (!written.success) {
      onSlots('skipped', [key]);
      return [];
    }
    const opening = empty.find((each) => openingKey(each) === key);
    if (!opening) return [];

    awaited.delete(slot.date);
    const session = plannedSessionOf(written.output, { blockId, round, slot, opening });
    const changes = [
      ...sessionChanges(session, { library: athlete.library(), now: athlete.now() }),
      ...replacedBy(opening, plan).map((old) => discard('plannedSessions', old)),
    ];
    return { key, changes };
  }

  const pacing = {
    gapMs: awaited.size * LANDING.gapMsPerSlot,
    most: Math.ceil(awaited.size / LANDING.fewestSaves),
  };
  for await (const group of inGroups(lines, pacing)) {
    const plan = athlete.plan(blockId);
    if (signal.aborted || plan?.block.generation?.round !== round) return;
    const empty = emptyOpenings(plan);
    const landings = group.flatMap((line) => landingOf(line, { plan, empty }));
    if (landings.length === 0) continue;

    // Two sessions may name the same new exercise.
    const changes = uniqBy(flatMap(landings, 'changes'), 'record.id');
    const undo = await commit([
      ...changes,
      ...commitments.map((each) => put('plannedSessions', each)),
    ]);
    commitments = [];
    onSlots('landed', flatMap(landings, 'key'), undo);
  }
}
