import { act, screen } from 'expo-router/testing-library';

import { deleteAllRecords, replaceAllRecords } from '@/db/repositories/backupRepository';
import { saveDose } from '@/db/repositories/doseRepository';
import { buildBackup } from '@dev/testing/backupBuilders';
import { buildDose } from '@dev/testing/builders';
import type { TestServices } from '@dev/testing/createTestServices';
import {
  launchApp,
  pickDateTime,
  pressButton,
  renderApp,
  resumeApp,
  setSwitch,
  settleApp,
} from '@dev/testing/renderApp';

const WEEKLY_IDS = ['dose-2027-01-12', 'dose-2027-01-19', 'dose-2027-01-26', 'dose-2027-02-02'];

/** The last dose is from Tuesday, January 5. */
async function renderWithReminder(permissionMode = 'prompt_grants'): Promise<TestServices> {
  const services = await renderApp({
    url: '/doses',
    modes: { notifications: permissionMode },
    seed: (database) => saveDose(database, buildDose({ localDate: '2027-01-05' })),
  });
  await setSwitch('Dose reminder', true);
  return services;
}

function listIds({ notifications }: TestServices): string[] {
  return notifications.listScheduled().map(({ id }) => id);
}

async function relaunchApp(services: TestServices): Promise<void> {
  screen.unmount();
  await launchApp(services, '/doses');
}

test('a launch does not ask for the permission', async () => {
  const { notifications } = await renderApp({ url: '/doses' });
  expect(await notifications.getPermission()).toBe('undetermined');
});

test('a reminder fires at the chosen time and does not name the medication', async () => {
  const { notifications } = await renderWithReminder();
  await pickDateTime('Time', '20:15');
  expect(notifications.listScheduled()[0]).toMatchObject({
    date: new Date('2027-01-12T20:15Z'),
    title: 'It’s your dose day',
    body: 'Tap to log it when you’re ready.',
  });
});

test('turning the reminder off cancels it', async () => {
  const services = await renderWithReminder();
  await setSwitch('Dose reminder', false);
  expect(listIds(services)).toEqual([]);
});

test('a refusal offers the system settings', async () => {
  await renderWithReminder('prompt_denies');
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a permission granted in the system settings takes effect on resume', async () => {
  const services = await renderWithReminder('prompt_denies');
  services.notifications.control.setMode('granted');
  await resumeApp(services);
  expect(listIds(services)).toEqual(WEEKLY_IDS);
});

test('a time zone change keeps the clock time after a resume', async () => {
  const services = await renderWithReminder();
  setTimeZone('America/Los_Angeles');
  await resumeApp(services);
  expect(services.notifications.listScheduled()[0].date).toEqual(
    new Date('2027-01-12T09:00-08:00'),
  );
});

test('a new dose moves the reminders', async () => {
  const services = await renderWithReminder();
  await pressButton('Log a dose');
  await pressButton('Save dose');
  expect(listIds(services)[0]).toBe('dose-2027-01-17');
});

test('regression 12: a launch restores a cleared schedule', async () => {
  const services = await renderWithReminder();
  services.notifications.clearScheduled();
  await relaunchApp(services);
  expect(listIds(services)).toEqual(WEEKLY_IDS);
});

test('regression 12: a second launch adds no duplicate', async () => {
  const services = await renderWithReminder();
  await relaunchApp(services);
  expect(listIds(services)).toEqual(WEEKLY_IDS);
});

test('regression 12: a restore replaces the schedule', async () => {
  const services = await renderWithReminder();
  const backup = buildBackup({ doses: [buildDose({ localDate: '2027-01-08' })] });
  await act(() => replaceAllRecords(services.database, backup));
  await settleApp();
  expect(listIds(services)).toEqual([
    'dose-2027-01-15',
    'dose-2027-01-22',
    'dose-2027-01-29',
    'dose-2027-02-05',
  ]);
});

test('deleting all data cancels the reminders', async () => {
  const services = await renderWithReminder();
  await act(() => deleteAllRecords(services.database));
  await settleApp();
  expect(listIds(services)).toEqual([]);
});

test.each([
  ['dose', 'Log Zepbound'],
  ['weighIn', 'Add weigh-in'],
] as const)('a tap on a %s reminder opens "%s"', async (kind, title) => {
  const { notifications } = await renderApp({ url: '/doses' });
  act(() => notifications.simulateTap(kind));
  await settleApp();
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});
