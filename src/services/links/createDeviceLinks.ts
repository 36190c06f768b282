import { Linking } from 'react-native';

import type { Links } from './links';

export function createDeviceLinks(): Links {
  return { openUrl: (url) => Linking.openURL(url), openSettings: () => Linking.openSettings() };
}
