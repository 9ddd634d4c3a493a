// What a push does about the version that the server already has.
import { sameContent } from './versions.js';

/** The `updatedAt` of a record that the app made by itself, so that any athlete's edit beats it. */
export const UNEDITED = 0;

/** Gives the version that stands and, when that would lose an edit, the `loser` to keep. */
export function settle({ kind, record: mine, builtOn }, theirs) {
  if (!theirs || builtOn.includes(theirs.writeId)) return { winner: mine };
  if (theirs.writeId === mine.writeId) return { winner: theirs };

  const [winner, loser] = mine.updatedAt > theirs.updatedAt ? [mine, theirs] : [theirs, mine];
  const isEdit = kind !== 'replaced' && loser.updatedAt !== UNEDITED;
  return isEdit && !sameContent(winner, loser) ? { winner, loser } : { winner };
}
