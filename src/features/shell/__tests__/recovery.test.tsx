import { render } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { symptoms } from '@/db/schema';
import * as symptomHooks from '@/features/symptoms/useSymptoms';
import { buildSymptom } from '@dev/testing/builders';
import { createTestServices } from '@dev/testing/createTestServices';
import { pressButton, renderApp } from '@dev/testing/renderApp';

import { Startup } from '../Startup';

jest.mock('@/features/symptoms/useSymptoms', () => {
  const actual = jest.requireActual('@/features/symptoms/useSymptoms');
  return { ...actual, useRecentSymptoms: jest.fn(actual.useRecentSymptoms) };
});

function renderCrashingScreen() {
  // React reports each caught render error to the console.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  symptomHooks.useRecentSymptoms.mockImplementation(() => {
    throw new Error('injected render error');
  });
  return renderApp({
    url: '/symptoms',
    seed: (database) => database.insert(symptoms).values(buildSymptom()),
  });
}

test('a render error shows a screen that exports a backup', async () => {
  const { sharing } = await renderCrashingScreen();
  await pressButton('Export a backup');
  expect(sharing.sharedFiles).toMatchObject([{ mimeType: 'application/zip' }]);
});

test('a retry after a render error leaves the screen that failed', async () => {
  await renderCrashingScreen();
  await pressButton('Try again');
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('a failure to create the services offers a retry', async () => {
  jest.useFakeTimers();
  const createServices = jest
    .fn(createTestServices)
    .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  render(
    <Startup createServices={createServices}>
      <Text>routes</Text>
    </Startup>,
  );
  await pressButton('Try again');
  expect(screen.getByText('routes')).toBeOnTheScreen();
});
