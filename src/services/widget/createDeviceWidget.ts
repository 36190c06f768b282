import { Platform } from 'react-native';

import { publishAndroidWidget } from './androidWidget';
import { publishIosWidget } from './iosWidget';
import type { Widget } from './widget';

export function createDeviceWidget(): Widget {
  return { publish: Platform.OS === 'ios' ? publishIosWidget : publishAndroidWidget };
}
