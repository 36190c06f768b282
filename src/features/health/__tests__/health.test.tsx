import { screen } from 'expo-router/testing-library';

import { pressButton, renderApp, resumeApp, setSwitch, typeText } from '@dev/testing/renderApp';
import { buildHealthRecord } from '@dev/testing/weightBuilders';

const url = '/weight';
const IMPORT_SWITCH = 'Import weigh-ins';

test('turning the import on lists the weigh-ins and the time of the sync', async () => {
  const { healthStore } = await renderApp({ url });
  healthStore.saveRecords([buildHealthRecord()]);
  await setSwitch(IMPORT_SWITCH, true);
  expect(screen.getByRole('button', { name: /· Imported$/ })).toBeOnTheScreen();
  expect(screen.getByText(/^Last sync: Today/)).toBeOnTheScreen();
});

test('a refusal leaves the switch off with a message', async () => {
  await renderApp({ url, modes: { healthStore: 'refused' } });
  await setSwitch(IMPORT_SWITCH, true);
  expect(screen.getByRole('switch', { name: IMPORT_SWITCH })).not.toBeChecked();
  expect(screen.getByText(/isn’t allowed to read your weight/)).toBeOnTheScreen();
});

test('access that was revoked in the background turns the switch off with a message', async () => {
  const services = await renderApp({ url, profile: { healthSyncIn: true } });
  services.healthStore.control.setMode('refused');
  await resumeApp(services);
  expect(screen.getByRole('switch', { name: IMPORT_SWITCH })).not.toBeChecked();
  expect(screen.getByText(/isn’t allowed to read your weight/)).toBeOnTheScreen();
});

test('regression 4: a weigh-in typed in pounds reaches the store in kilograms', async () => {
  const { healthStore } = await renderApp({ url, profile: { units: 'lb', healthSyncOut: true } });
  await pressButton('Add weigh-in');
  await typeText('Weight', '188.4');
  await pressButton('Save weigh-in');
  expect(healthStore.listWrittenWeights()).toMatchObject([{ weightKg: expect.closeTo(85.457, 3) }]);
});

test('regression 23: a refused history permission states the 30-day limit', async () => {
  const { healthStore } = await renderApp({ url, modes: { healthStore: 'history_refused' } });
  healthStore.saveRecords([buildHealthRecord()]);
  await setSwitch(IMPORT_SWITCH, true);
  expect(screen.getByText(/only the last 30 days/)).toBeOnTheScreen();
});

test('an empty first import from Apple Health explains where to check access', async () => {
  await renderApp({
    url,
    profile: { healthSyncIn: true },
    seed: async (_, { healthStore }) => Object.assign(healthStore, { provider: 'apple_health' }),
  });
  expect(screen.getByText(/In the Health app, open your profile/)).toBeOnTheScreen();
});

test('a failed sync shows a message until a retry succeeds', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { healthStore } = await renderApp({
    url,
    profile: { healthSyncIn: true },
    modes: { healthStore: 'failing' },
  });
  expect(screen.getByText(/didn’t respond/)).toBeOnTheScreen();
  warn.mockRestore();
  healthStore.control.setMode('granted');
  await pressButton('Sync now');
  expect(screen.queryByText(/didn’t respond/)).not.toBeOnTheScreen();
});

test('a device without a health store has an explanation and no switch', async () => {
  await renderApp({ url, modes: { healthStore: 'unavailable' } });
  expect(screen.getByText('Not available on this device')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});
