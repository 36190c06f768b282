import { ImpactFeedbackStyle, impactAsync, selectionAsync } from 'expo-haptics';

import type { Haptics } from './haptics';

export function createDeviceHaptics(): Haptics {
  return {
    signalSave: () => void impactAsync(ImpactFeedbackStyle.Light).catch(console.warn),
    signalSelection: () => void selectionAsync().catch(console.warn),
  };
}
