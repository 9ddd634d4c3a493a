// The signed-in athlete's live records, and `commit`, the one way to change them.
import { createStore } from 'zustand/vanilla';
import { mapPerKind, sameContent } from '../domain/sync/versions.js';
import { SIGNED_OUT } from './sync/replica.js';

const signedOut = () => ({
  ...mapPerKind(),
  pending: new Map(),
  commit: () => Promise.reject(new Error(SIGNED_OUT)),
});

/** Gives back `shown` itself when nothing in it has changed, so that screens derive nothing anew. */
function liveRecords(kind, { held, shown }) {
  const live = new Map();
  let same = true;
  for (const { record } of held[kind].values()) {
    if (record.deleted) continue;
    if (record.blockId && held.blocks.get(record.blockId)?.record.deleted !== false) continue;
    const before = shown.get(record.id);
    const unchanged =
      before === record || (before?.writeId === record.writeId && sameContent(before, record));
    live.set(record.id, unchanged ? before : record);
    same &&= unchanged;
  }
  return same && live.size === shown.size ? shown : live;
}

/** Gives the store, and `attach` and `detach` to tie it to one athlete at a time. */
export function createRecordsStore() {
  const store = createStore(signedOut);

  function attach({ replica }) {
    const { held, pending } = replica;
    // Each athlete has their own, so work that outlives a sign-out cannot write to the next account.
    const commit = (changes) => replica.save(() => changes);

    replica.listen({
      publish(kinds) {
        if (kinds.has('blocks')) kinds.add('plannedSessions');
        const next = { commit };
        for (const kind of kinds) {
          const shown = store.getState()[kind];
          next[kind] = kind === 'pending' ? new Map(pending) : liveRecords(kind, { held, shown });
        }
        store.setState(next);
      },
    });
    replica.publish();
  }

  return { store, attach, detach: () => store.setState(signedOut()) };
}
