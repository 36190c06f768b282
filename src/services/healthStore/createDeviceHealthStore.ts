import { Platform } from 'react-native';

import type { HealthAdapter, HealthStore } from './healthStore';

/** Each library binds its native module on import, so only this platform's is loaded, on demand. */
async function loadAdapter(): Promise<HealthAdapter> {
  if (Platform.OS === 'ios') return (await import('./healthKitAdapter')).healthKitAdapter;
  return (await import('./healthConnectAdapter')).healthConnectAdapter;
}

export function createDeviceHealthStore(): HealthStore {
  return {
    provider: Platform.OS === 'ios' ? 'apple_health' : 'health_connect',
    getAvailability: async () => (await loadAdapter()).getAvailability(),
    requestAccess: async (direction) => (await loadAdapter()).requestAccess(direction),
    hasAccess: async (direction) => (await loadAdapter()).hasAccess(direction),
    readHistory: async (now) => (await loadAdapter()).readHistory(now),
    readChanges: async (cursor) => (await loadAdapter()).readChanges(cursor),
    writeWeights: async (weights, version) => (await loadAdapter()).writeWeights(weights, version),
    deleteWeights: async (weightIds) => (await loadAdapter()).deleteWeights(weightIds),
    openSettings: async () => (await loadAdapter()).openSettings(),
  };
}
