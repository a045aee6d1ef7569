import type { KeyValueStore } from '../services/types';
import { parseJson } from '../utils/parseJson';
import { migrateState, STATE_VERSION } from './stateMigrations';
import { STATE_SCHEMAS, type PersistedSliceName } from './stateSchemas';

type PersistedState = Record<PersistedSliceName, object>;

function getStorageKey(sliceName: PersistedSliceName): string {
  return `store.${sliceName}`;
}

/** Returns the stored slices. One that is missing or unreadable is undefined. */
export function loadPersistedState(keyValueStore: KeyValueStore) {
  const { activeAccount, preferences, uploadQueue } = STATE_SCHEMAS;

  function readSlice(sliceName: PersistedSliceName): unknown {
    const json = keyValueStore.getItem(getStorageKey(sliceName));
    return migrateState(sliceName, parseJson(json));
  }

  return {
    activeAccount: activeAccount.safeParse(readSlice('activeAccount')).data,
    preferences: preferences.safeParse(readSlice('preferences')).data,
    uploadQueue: uploadQueue.safeParse(readSlice('uploadQueue')).data,
  };
}

export function saveChangedSlices(
  keyValueStore: KeyValueStore,
  state: PersistedState,
  savedState: PersistedState,
): void {
  for (const sliceName of Object.keys(STATE_SCHEMAS) as PersistedSliceName[]) {
    if (state[sliceName] !== savedState[sliceName]) {
      keyValueStore.setItem(
        getStorageKey(sliceName),
        JSON.stringify({ version: STATE_VERSION, ...state[sliceName] }),
      );
    }
  }
}
