// AsyncStorage in memory, with its awkward parts: it fills up, refuses an empty list, and writes
// several keys one by one.

/** What outlives a kill. Set `capacity` in bytes to fill it, or `beforeWrite` to step in. */
export const createDisk = () => ({
  values: new Map(),
  capacity: Infinity,
  bytesWritten: 0,
  beforeWrite: null,
  get bytesUsed() {
    return [...this.values].reduce((sum, pair) => sum + sizeOf(pair), 0);
  },
});

const sizeOf = ([key, value]) => (value === undefined ? 0 : Buffer.byteLength(key + value));

/** One run of the app's view of the disk. Once that run is dead, no call returns. */
export function storageOn(disk, isAlive) {
  const { values } = disk;
  const live =
    (step) =>
    async (...inputs) =>
      isAlive() ? step(...inputs) : new Promise(() => {});
  const each = (step) => async (list) => {
    if (list.length === 0) throw new Error('AsyncStorage expects a list that is not empty');
    const results = [];
    for (const one of list) results.push(await step(one));
    return results;
  };

  const store = live((key, value) => {
    const growth = sizeOf([key, value]) - sizeOf([key, values.get(key)]);
    if (growth > 0 && disk.capacity < Infinity && disk.bytesUsed + growth > disk.capacity) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    disk.bytesWritten += sizeOf([key, value]);
    values.set(key, value);
  });
  const setItem = live(async (key, value) => {
    if (disk.beforeWrite) await disk.beforeWrite(key, value);
    return store(key, value);
  });
  const getItem = live((key) => values.get(key) ?? null);
  const removeItem = live((key) => void values.delete(key));

  return {
    getItem,
    setItem,
    removeItem,
    getAllKeys: live(() => [...values.keys()]),
    multiGet: each(async (key) => [key, await getItem(key)]),
    multiSet: each((pair) => setItem(...pair)),
    multiRemove: each(removeItem),
  };
}
