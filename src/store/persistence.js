import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// Stores are created at import time, before the storage adapter is known.
const detachedStorage = {
  getItem: () => null,
  setItem: () => {},
  removeItem: () => {},
};
const persistedStores = [];

/** Creates a zustand store whose state survives a restart. */
export const createPersistedStore = (name, initialState) => {
  const store = create(
    persist(() => initialState, {
      name,
      storage: detachedStorage,
      skipHydration: true,
    }),
  );
  persistedStores.push(store);
  return store;
};

/** Attaches the `storage` adapter to every persisted store and loads the saved state. */
export const hydrateStores = storage =>
  Promise.all(
    persistedStores.map(store => {
      store.persist.setOptions({ storage: createJSONStorage(() => storage) });
      return store.persist.rehydrate();
    }),
  );
