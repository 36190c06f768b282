import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection } from './layoutDirection';
import type { KeyValueStorage } from '../storage/storage';

/** Holds the direction of the last reload until that direction is in effect. */
const PENDING_DIRECTION_KEY = 'pendingLayoutDirection';

/**
 * React Native reads the stored direction only when it starts. If a reload does not apply it, the
 * app keeps running and the next launch does.
 */
export function createDeviceLayoutDirection(storage: KeyValueStorage): LayoutDirection {
  return {
    async applyLayout({ direction }) {
      const isRtl = direction === 'rtl';
      I18nManager.allowRTL(isRtl);
      I18nManager.forceRTL(isRtl);
      if (I18nManager.isRTL === isRtl) return storage.removeItem(PENDING_DIRECTION_KEY);
      if ((await storage.getItem(PENDING_DIRECTION_KEY)) === direction) return;
      await storage.setItem(PENDING_DIRECTION_KEY, direction);
      await reloadAppAsync(`The layout direction changed to ${direction}`);
    },
  };
}
