// What a push does about the version that the server already has.
import { mergeConsent } from './consent.js';
import { merge } from './merge.js';
import { asFormat1Reads } from './toFormat2.js';
import { COPY_KINDS, TRASHED_KINDS, contentOf, readVersion, sameContent } from './versions.js';

/** The `updatedAt` of a record that the app made by itself, so that any athlete's edit beats it. */
export const UNEDITED = 0;

/**
 * Gives the version that stands and any that must be kept: a `loser` as a replaced edit, or one
 * `trashed` in Recently deleted. `found` is the server's document, as `readStored` gave it.
 */
export function settle(entry, found, { profile, newId }) {
  const { kind, record: mine, builtOn, bases = [] } = entry;
  const theirs = found.record;
  if (!theirs) return { winner: mine };
  if (theirs.writeId === mine.writeId) return { winner: theirs };
  if (!builtOn.includes(theirs.writeId)) return join({ bases, mine, theirs }, { kind, newId });
  if (!entry.migrated || found.migrated || theirs.deleted) return { winner: mine };

  // Mine began as what an earlier release could read of theirs, and must not erase the rest.
  if (mine.deleted) return { winner: mine, trashed: TRASHED_KINDS.includes(kind) && theirs };
  const seen = readVersion(kind, asFormat1Reads(kind, theirs), profile);
  return join({ bases: seen ? [contentOf(seen)] : [], mine, theirs }, { kind, newId });
}

/** Each side keeps what it alone changed. Where both may have changed one thing, the later stands. */
function join({ bases, ...versions }, { kind, newId }) {
  const { mine, theirs } = versions;
  const sides = { bases, mine: contentOf(mine), theirs: contentOf(theirs) };
  const agreed = kind === 'profile' && {
    ...mergeConsent(sides),
    olderLogsDivision: theirs.olderLogsDivision,
  };
  const order = mine.updatedAt > theirs.updatedAt ? ['mine', 'theirs'] : ['theirs', 'mine'];
  const [kept, loser] = order.map((side) => ({
    ...versions[side],
    ...merge(sides, side),
    ...agreed,
  }));
  const unchanged = order.map((side) => versions[side]).find((each) => sameContent(each, kept));
  const winner = unchanged ?? { ...kept, writeId: newId() };
  const isEdit = !COPY_KINDS.includes(kind) && loser.updatedAt !== UNEDITED;
  return isEdit && !sameContent(winner, loser) ? { winner, loser } : { winner };
}
