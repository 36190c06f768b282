import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from './screenPrivacy';

const MAX_BLUR_INTENSITY = 1;

async function setAndroidSecureFlag(isEnabled: boolean): Promise<void> {
  // The library skips a repeated `preventScreenCaptureAsync`, but a recreated activity has lost
  // FLAG_SECURE. Releasing first makes the library set the flag again.
  await allowScreenCaptureAsync();
  if (isEnabled) await preventScreenCaptureAsync();
}

function setIosAppSwitcherBlur(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}

export function createDeviceScreenPrivacy(): ScreenPrivacy {
  return { setEnabled: Platform.OS === 'ios' ? setIosAppSwitcherBlur : setAndroidSecureFlag };
}
