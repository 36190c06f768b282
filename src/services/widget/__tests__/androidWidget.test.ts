import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, Platform } from 'react-native';

import { buildWidgetSnapshot } from '@dev/testing/buildWidgetSnapshot';

import { publishAndroidWidget } from '../androidWidget';
import { registerWidgetTask } from '../registerWidgetTask';

const mockWidgetInfo = { widgetName: 'Today', widgetId: 1, width: 160, height: 160 };
const mockDrawWidget = jest.fn();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Replaces only the native module, so the library builds and validates the real view tree.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async () => [mockWidgetInfo],
    drawWidgetById: (trees: object) => mockDrawWidget(trees),
  },
}));

function getDrawnTree(colorScheme: 'light' | 'dark' = 'light'): { props: object } {
  return mockDrawWidget.mock.lastCall[0][colorScheme];
}

/** Runs the headless task, as Android does for a periodic refresh while the app is closed. */
async function refreshWidget(): Promise<void> {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTask();
  const runTask = registerTask.mock.calls[0][1]();
  await runTask({ ...mockWidgetInfo, widgetAction: 'WIDGET_UPDATE' });
}

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.useFakeTimers({ now: new Date('2027-01-10T23:55:00Z') });
  await publishAndroidWidget(buildWidgetSnapshot(['2027-01-10', '2027-01-11']));
});

afterEach(() => jest.useRealTimers());

test('draws the published day, which opens the app on a tap', () => {
  expect(getDrawnTree().props).toMatchObject({
    accessibilityLabel: 'Next dose: Jan 14. Protein: 54 of 85 g',
    clickAction: 'OPEN_APP',
  });
});

test('draws a light and a dark version', () => {
  expect(getDrawnTree('light').props).toMatchObject({ backgroundColor: '#FFFFFF' });
  expect(getDrawnTree('dark').props).toMatchObject({ backgroundColor: '#141D31' });
});

test('regression 7: the first refresh after midnight restarts protein at 0', async () => {
  jest.setSystemTime(new Date('2027-01-11T07:00:00Z'));

  await refreshWidget();

  expect(JSON.stringify(getDrawnTree())).toContain('"text":"0 of 85 g"');
});

test('shows only the logo after the snapshot is cleared', async () => {
  await publishAndroidWidget(null);

  await refreshWidget();

  expect(getDrawnTree().props).toMatchObject({ accessibilityLabel: 'Andante' });
});

test('shows only the logo when the stored snapshot has another format', async () => {
  await AsyncStorage.setItem('widgetSnapshot', '{"days":[]}');

  await refreshWidget();

  expect(getDrawnTree().props).toMatchObject({ accessibilityLabel: 'Andante' });
});
