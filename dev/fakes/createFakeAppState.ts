import type { AppState, AppStatus } from '@/services/appState/appState';

export interface FakeAppState extends AppState {
  setStatus(status: AppStatus): void;
}

export function createFakeAppState(): FakeAppState {
  const listeners = new Set<(status: AppStatus) => void>();
  let currentStatus: AppStatus = 'active';
  return {
    getStatus: () => currentStatus,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setStatus(status) {
      currentStatus = status;
      [...listeners].forEach((listener) => listener(status));
    },
  };
}
