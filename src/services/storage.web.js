// The browser's key-value storage: IndexedDB, behind AsyncStorage's interface.
import { createStore, getMany, keys, promisifyRequest } from 'idb-keyval';
import { KEY_PREFIX } from './deviceCopy.js';

/** Tabs would overwrite each other's unsynced work, so the newest takes over and any other leaves. */
export function claimStorage() {
  const tabs = new BroadcastChannel('sledline');
  tabs.onmessage = () => window.location.replace('elsewhere.html');
  tabs.postMessage('claimed');

  const store = createStore('sledline', 'values');
  // Committing at once lets a write that began as the tab closes still land.
  const write = (each, step) =>
    store('readwrite', (values) => {
      for (const one of each) step(values, one);
      values.transaction.commit();
      return promisifyRequest(values.transaction);
    });
  const multiSet = (pairs) => write(pairs, (values, [key, text]) => values.put(text, key));
  const multiRemove = (names) => write(names, (values, key) => values.delete(key));
  async function multiGet(names) {
    const texts = await getMany(names, store);
    return names.map((key, place) => [key, texts[place] ?? null]);
  }

  /** The first release kept everything in localStorage. A move that fails is tried by the next call. */
  let moving = null;
  async function moveIn() {
    const pairs = Object.entries(localStorage).filter(([key]) => key.startsWith(KEY_PREFIX));
    if (pairs.length > 0) await multiSet(pairs);
    for (const [key] of pairs) localStorage.removeItem(key);
  }
  const onceMoved =
    (call) =>
    async (...inputs) => {
      await (moving ??= moveIn()).catch((error) => {
        moving = null;
        throw error;
      });
      return call(...inputs);
    };

  return {
    getAllKeys: onceMoved(() => keys(store)),
    getItem: onceMoved(async (key) => (await multiGet([key]))[0][1]),
    setItem: onceMoved((key, text) => multiSet([[key, text]])),
    removeItem: onceMoved((key) => multiRemove([key])),
    multiGet: onceMoved(multiGet),
    multiSet: onceMoved(multiSet),
    multiRemove: onceMoved(multiRemove),
  };
}
