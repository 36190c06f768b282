import { AppState as NativeAppState, type AppStateStatus } from 'react-native';

import type { AppState, AppStatus } from './appState';

/** iOS reports `unknown` while it launches. */
function toAppStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createDeviceAppState(): AppState {
  return {
    getStatus: () => toAppStatus(NativeAppState.currentState),
    subscribe(listener) {
      const subscription = NativeAppState.addEventListener('change', (status) =>
        listener(toAppStatus(status)),
      );
      return () => subscription.remove();
    },
  };
}
