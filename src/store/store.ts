import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { KeyValueStore } from '../services/types';
import { activeAccountSlice } from './activeAccountSlice';
import { pendingLinkSlice } from './pendingLinkSlice';
import { preferencesSlice } from './preferencesSlice';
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

const PERSISTED_SLICE_NAMES = [
  'activeAccount',
  'preferences',
  'uploadQueue',
] as const;

function getStorageKey(sliceName: keyof RootState): string {
  return `store.${sliceName}`;
}

function loadPersistedState(keyValueStore: KeyValueStore): Partial<RootState> {
  const state: Partial<RootState> = {};
  for (const sliceName of PERSISTED_SLICE_NAMES) {
    const json = keyValueStore.getItem(getStorageKey(sliceName));
    if (json !== null) {
      state[sliceName] = JSON.parse(json);
    }
  }
  return state;
}

/** Creates the store. A change to a persisted slice is in `keyValueStore` when `dispatch` returns. */
export function createAppStore(keyValueStore: KeyValueStore) {
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: loadPersistedState(keyValueStore),
  });

  let savedState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    for (const sliceName of PERSISTED_SLICE_NAMES) {
      if (state[sliceName] !== savedState[sliceName]) {
        keyValueStore.setItem(
          getStorageKey(sliceName),
          JSON.stringify(state[sliceName]),
        );
      }
    }
    savedState = state;
  });

  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;

export type AppDispatch = AppStore['dispatch'];
