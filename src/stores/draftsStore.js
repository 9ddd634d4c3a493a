// What an athlete has typed and not yet saved, kept on this device alone.
import noop from 'lodash/noop.js';
import { createStore } from 'zustand/vanilla';

/** Typing is written at most this often, and at once when the app leaves the screen. */
const WRITE_EVERY_MS = 1000;

/** Gives the store, and `attach` and `detach` to tie it to one athlete at a time. */
export function createDraftsStore({ connection, schedule }) {
  const unwritten = new Set();
  let active = null;
  let cancelFlush = null;

  // A draft that does not fit on the device stays in memory, and saving it reports the cause.
  function flush() {
    cancelFlush?.();
    cancelFlush = null;
    const writes = [...unwritten].map((key) =>
      active.copy.writeDraft(key, store.getState().all.get(key)),
    );
    unwritten.clear();
    return Promise.allSettled(writes);
  }

  const store = createStore((set, get) => ({
    all: new Map(),

    read: (key) => get().all.get(key) ?? null,

    write(key, value) {
      if (!active) return;
      set({ all: new Map(get().all).set(key, value) });
      unwritten.add(key);
      cancelFlush ??= schedule(flush, WRITE_EVERY_MS);
    },

    flush,

    clear(key) {
      unwritten.delete(key);
      const all = new Map(get().all);
      if (!all.delete(key)) return;
      set({ all });
      active.copy.removeDraft(key).catch(noop);
    },
  }));

  connection.onForeground((inFront) => inFront || flush());

  return {
    store,
    attach({ copy, drafts }) {
      active = { copy };
      store.setState({ all: drafts });
    },
    detach() {
      const flushed = flush();
      active = null;
      store.setState({ all: new Map() });
      return flushed;
    },
  };
}
