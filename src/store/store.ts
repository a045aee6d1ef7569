import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { KeyValueStore } from '../services/types';
import { activeAccountSlice } from './activeAccountSlice';
import { pendingLinkSlice } from './pendingLinkSlice';
import { preferencesSlice } from './preferencesSlice';
import { loadPersistedState, saveChangedSlices } from './statePersistence';
import { uploadProgressSlice } from './uploadProgressSlice';
import { uploadQueueSlice } from './uploadQueueSlice';

const rootReducer = combineSlices(
  activeAccountSlice,
  pendingLinkSlice,
  preferencesSlice,
  uploadProgressSlice,
  uploadQueueSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

/** Creates the store. A change to a persisted slice is in `keyValueStore` when `dispatch` returns. */
export function createAppStore(keyValueStore: KeyValueStore) {
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: loadPersistedState(keyValueStore),
  });

  let savedState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    saveChangedSlices(keyValueStore, state, savedState);
    savedState = state;
  });

  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;

export type AppDispatch = AppStore['dispatch'];
