// When sync runs, and what the athlete is told about it.
import isEqual from 'lodash/isEqual.js';
import noop from 'lodash/noop.js';
import { createStore } from 'zustand/vanilla';
import { createSyncLoop } from './sync/loop.js';

/** Moving between screens looks for news at most this often. */
const GLANCE_EVERY_MS = 15_000;

const LONGEST_HOLD_MS = 30_000;

/** `damagedCount` is of the device's own keys, and `unread` of the account's records. */
const AT_REST = {
  phase: 'idle',
  outcome: null,
  lastSyncedAt: null,
  storageFull: false,
  damagedCount: 0,
  unread: { newer: 0, damaged: 0 },
};

/** Gives the store, and `attach` and `detach` to tie it to one athlete at a time. */
export function createSyncStore(services) {
  const { connection, now, schedule } = services;
  let active = null;
  let holds = 0;

  const syncNow = async () => active?.loop.run({ thorough: true });

  /** One that comes too soon waits its turn, so the last screen reached is always brought up to date. */
  function glance() {
    const athlete = active;
    if (!athlete || !store.getState().online) return;
    athlete.glanceWanted = Boolean(athlete.endRest);
    if (athlete.glanceWanted) return;
    athlete.loop.run({ glance: true });
    athlete.endRest = schedule(() => {
      athlete.endRest = null;
      if (athlete.glanceWanted) glance();
    }, GLANCE_EVERY_MS);
  }

  function sendSaves() {
    active.cancelHeld?.();
    active.cancelHeld = null;
    // Being offline is only the phone's opinion, so it delays a try and never rules one out.
    return store.getState().online ? active.loop.run() : active.loop.runLater();
  }

  function onSave() {
    if (holds === 0) sendSaves();
    else active.cancelHeld ??= schedule(sendSaves, LONGEST_HOLD_MS);
  }

  function showUnread(replica) {
    const unread = replica.countUnread();
    if (!isEqual(unread, store.getState().unread)) store.setState({ unread });
  }

  const store = createStore(() => ({
    ...AT_REST,
    online: true,

    /** Resolves after a pass that began after the call, whether or not it reached the server. */
    syncNow,
    glance,

    /** Sends a pending entry that was held back because the server's copy of it is damaged. */
    async replaceDamaged(entry) {
      await active.replica.amend([{ ...entry, overDamaged: true }]);
      await syncNow();
    },

    /** Saves made during `work` go up together, so that sending them does not compete with it. */
    async holdDuring(work) {
      holds += 1;
      try {
        return await work;
      } finally {
        holds -= 1;
        if (active?.cancelHeld) sendSaves();
      }
    },

    /** The best guess at the server's time. */
    serverNow: () => Math.round(now() + (active?.replica.progress().offsetMs ?? 0)),

    async loadEarlierChat({ before, limit }) {
      try {
        const { cloud, replica } = active;
        const page = await cloud.readChat({ before, limit, profile: replica.profile() });
        await replica.noteOutcomes('chatMessages', page);
        showUnread(replica);
        return page.flatMap(({ record }) => record ?? []);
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

  function start({ replica, cloud, onOutcome }) {
    const loop = createSyncLoop({
      services,
      replica,
      cloud,
      onStart: () => store.setState({ phase: 'syncing' }),
      onPass({ outcome, retrying }) {
        showUnread(replica);
        store.setState({
          outcome,
          phase: retrying ? 'waiting' : 'idle',
          storageFull: replica.isStorageFull(),
          ...(outcome === 'synced' && { lastSyncedAt: now() }),
        });
        onOutcome(outcome);
      },
    });
    replica.listen({ save: () => active?.loop === loop && onSave() });
    const { pulledAt, offsetMs } = replica.progress();
    active = { loop, cloud, replica };
    showUnread(replica);
    store.setState({
      lastSyncedAt: pulledAt ? pulledAt - offsetMs : null,
      damagedCount: replica.damagedCount(),
    });
    syncNow();
  }

  const attach = (session) => session.replica.whole.then(() => start(session), noop);

  function detach() {
    active?.loop.stop();
    active?.endRest?.();
    active?.cancelHeld?.();
    active = null;
    store.setState(AT_REST);
  }

  return { store, attach, detach };
}
