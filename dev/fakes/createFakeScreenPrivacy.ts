import type { ScreenPrivacy } from '@/services/screenPrivacy/screenPrivacy';

export interface FakeScreenPrivacy extends ScreenPrivacy {
  isEnabled(): boolean;
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  let isContentHidden = false;
  return {
    isEnabled: () => isContentHidden,
    async setEnabled(isEnabled) {
      isContentHidden = isEnabled;
    },
  };
}
