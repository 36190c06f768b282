import { ImpactFeedbackStyle, impactAsync, selectionAsync } from 'expo-haptics';

import { logError } from '@/services/logError';

import type { Haptics } from './haptics';

export function createDeviceHaptics(): Haptics {
  return {
    signalSave: () => void impactAsync(ImpactFeedbackStyle.Light).catch(logError),
    signalSelection: () => void selectionAsync().catch(logError),
  };
}
