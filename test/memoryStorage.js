/**
 * Return an in-memory AsyncStorage on `values`. Its fault switches are `isFull`, `isUnreadable`,
 * `maxValueCount` (full beyond it) and `remainingWriteCount` (later writes are lost, as in a kill).
 */
export function createMemoryStorage(values = new Map()) {
  function readValue(key) {
    if (storage.isUnreadable) throw new Error(`Could not read key=${key}`);
    storage.readKeys.push(key);
    return values.get(key) ?? null;
  }

  function applyWrite(change) {
    if (storage.remainingWriteCount <= 0) return;
    storage.remainingWriteCount -= 1;
    change();
  }

  const storage = {
    values,
    resetFaults: () =>
      Object.assign(storage, {
        readKeys: [],
        isFull: false,
        isUnreadable: false,
        maxValueCount: Infinity,
        remainingWriteCount: Infinity,
      }),

    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    removeItem: async (key) => applyWrite(() => values.delete(key)),
    clear: async () => values.clear(),
    async setItem(key, value) {
      const exceedsLimit = !values.has(key) && values.size >= storage.maxValueCount;
      if (storage.isFull || exceedsLimit) throw new Error('SQLITE_FULL');
      applyWrite(() => values.set(key, value));
    },
  };
  return storage.resetFaults();
}
