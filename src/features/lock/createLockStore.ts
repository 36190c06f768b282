import {
  createLockState,
  reduceLockState,
  type LockEvent,
  type LockState,
} from '@/core/lock/lockState';
import type { AppState } from '@/services/appState/appState';

export interface LockStore {
  getState(): LockState;
  dispatch(event: LockEvent): void;
  /** Follows the app's status until the returned function is called. Takes one listener. */
  subscribe(listener: () => void): () => void;
}

/** Keeps the state outside React, so a change to `background` renders without being deferred. */
export function createLockStore(appState: AppState): LockStore {
  let state = createLockState(appState.getStatus());
  let notifyListener: (() => void) | null = null;

  function dispatch(event: LockEvent): void {
    state = reduceLockState(state, event);
    notifyListener?.();
  }

  return {
    getState: () => state,
    dispatch,
    subscribe(listener) {
      notifyListener = listener;
      // The status can change between the store's creation and this call.
      dispatch({ type: 'appStatusChanged', appStatus: appState.getStatus() });
      return appState.subscribe((appStatus) => dispatch({ type: 'appStatusChanged', appStatus }));
    },
  };
}
