// When sync runs, and what the athlete is told about it.
import { createStore } from 'zustand/vanilla';
import { createSyncLoop } from './sync/loop.js';

const AT_REST = { phase: 'idle', lastSyncedAt: null, storageFull: false, damagedCount: 0 };

/** Gives the store, and `attach` and `detach` to tie it to one athlete at a time. */
export function createSyncStore(services) {
  const { connection, now } = services;
  let active = null;

  const syncNow = async () => active?.loop.run({ thorough: true });

  const store = createStore(() => ({
    ...AT_REST,
    online: true,

    /** Resolves after a pass that began after the call, whether or not it reached the server. */
    syncNow,

    async loadEarlierChat({ before, limit }) {
      try {
        return await active.cloud.readChat({ before, limit });
      } catch (cause) {
        throw new Error('Earlier messages need a connection.', { cause });
      }
    },
  }));

  connection.onOnline((online) => {
    if (online === store.getState().online) return;
    store.setState({ online });
    if (online) syncNow();
  });
  connection.onForeground((inFront) => inFront && syncNow());

  function attach({ replica, cloud, onOutcome }) {
    const loop = createSyncLoop({
      services,
      replica,
      cloud,
      onStart: () => store.setState({ phase: 'syncing' }),
      onPass({ outcome, retrying }) {
        store.setState({
          phase: retrying ? 'waiting' : 'idle',
          storageFull: replica.isStorageFull(),
          ...(outcome === 'synced' && { lastSyncedAt: now() }),
        });
        onOutcome(outcome);
      },
    });
    replica.listen({
      // Being offline is only the phone's opinion, so it delays a try and never rules one out.
      save: () => (store.getState().online ? loop.run({ thorough: false }) : loop.runLater()),
    });
    const { pulledAt, offsetMs } = replica.progress();
    active = { loop, cloud };
    store.setState({
      lastSyncedAt: pulledAt ? pulledAt - offsetMs : null,
      damagedCount: replica.damagedCount,
    });
    syncNow();
  }

  function detach() {
    active.loop.stop();
    active = null;
    store.setState(AT_REST);
  }

  return { store, attach, detach };
}
