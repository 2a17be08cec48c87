import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { readRecord, STORAGE_VERSION, writeRecord } from '../services/RecordStorage';

const recordStorage = {
  async getItem(key) {
    const state = await readRecord(key);
    return state && { state, version: STORAGE_VERSION };
  },
  setItem: (key, { state }) => writeRecord(key, state),
};

/** Return a store that is written to the record `key` on each change, once `loadStore` has run. */
export function createPersistedStore(key, initialState) {
  return create(
    persist(() => initialState, {
      name: key,
      version: STORAGE_VERSION,
      storage: recordStorage,
      skipHydration: true,
    }),
  );
}

/** Read a persisted store. Rejects on a read error, so that defaults never overwrite its record. */
export async function loadStore(store) {
  await store.persist.rehydrate();
  if (!store.persist.hasHydrated()) {
    throw new Error(`Could not read the record key=${store.persist.getOptions().name}`);
  }
}
