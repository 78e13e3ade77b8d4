import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { Storage } from '../device/device';
import { readJson } from '../services/storedJson';
import { session, type SessionState } from './session';
import { ui } from './ui';

const reducer = combineSlices(session, ui);
export type AppState = ReturnType<typeof reducer>;

const createStore = (preloadedState: Partial<AppState>) =>
  configureStore({ reducer, preloadedState });
export type AppStore = ReturnType<typeof createStore>;

/** Stores a slice whenever it changes. Returns how to stop. */
export function keepSlice(
  store: AppStore,
  slice: keyof AppState,
  storage: Storage,
  onFailure: (error: Error) => void,
) {
  let kept = store.getState()[slice];
  return store.subscribe(() => {
    if (store.getState()[slice] !== kept) {
      kept = store.getState()[slice];
      storage.setItem(slice, JSON.stringify(kept)).catch(onFailure);
    }
  });
}

export async function openStore(
  storage: Storage,
  onFailure: (error: Error) => void,
): Promise<AppStore> {
  const store = createStore({ session: await readJson<SessionState>(storage, 'session') });
  keepSlice(store, 'session', storage, onFailure);
  return store;
}
