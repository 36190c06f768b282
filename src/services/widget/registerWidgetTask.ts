import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { handleWidgetTask } from './androidWidget';

/** Call it from the entry file: Android runs the task while the app is closed. */
export function registerWidgetTask(): void {
  if (Platform.OS === 'android') registerWidgetTaskHandler(handleWidgetTask);
}
