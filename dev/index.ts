import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';

import { createDevServices } from './createDevServices';
import { DevPanelHost } from './panel/DevPanelHost';

registerApp(
  createDevServices,
  process.env.EXPO_OS === 'web' ? require('./browser/BrowserRoot').BrowserRoot : DevPanelHost,
);
if (process.env.EXPO_OS === 'android') {
  require('@/services/widget/registerWidgetTask').registerWidgetTask();
}
