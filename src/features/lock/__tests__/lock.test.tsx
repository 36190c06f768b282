import { act, screen } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';

import { getProfile } from '@/db/repositories/profileRepository';
import { buildArchive, buildBackup } from '@dev/testing/backupBuilders';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import {
  launchApp,
  pressButton,
  pressRadio,
  renderApp,
  resumeApp,
  setSwitch,
  settleApp,
} from '@dev/testing/renderApp';

function renderLockedApp(authentication: string, url = '/symptoms'): Promise<TestServices> {
  return renderApp({ url, profile: { lockEnabled: true }, modes: { authentication } });
}

async function runAndSettle(action: () => void): Promise<void> {
  act(action);
  await settleApp();
}

async function isLockEnabled({ database }: TestServices): Promise<boolean | undefined> {
  return (await getProfile(database))?.lockEnabled;
}

const queryLockScreen = () => screen.queryByTestId('lock-screen');

describe('with the lock on', () => {
  test('a link opens under the lock, hidden from screen readers', async () => {
    await renderLockedApp('cancelled');

    expect(screen.getByText('Your log is locked')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Log a symptom' })).toBeNull();
  });

  test('a failed attempt says so, and Unlock tries again', async () => {
    const { authentication } = await renderLockedApp('failed');
    expect(screen.getByText(/confirm it’s you/)).toBeOnTheScreen();

    authentication.control.setMode('authenticated');
    await pressButton('Unlock');

    expect(screen.getByRole('button', { name: 'Log a symptom' })).toBeOnTheScreen();
  });

  test('an error in the system prompt keeps the log locked', async () => {
    const { authentication } = await renderLockedApp('cancelled');
    jest.spyOn(authentication, 'authenticate').mockRejectedValue(new Error('no activity'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    await pressButton('Unlock');

    expect(screen.getByText(/confirm it’s you/)).toBeOnTheScreen();
  });

  test('losing focus covers the log and closes the keyboard, without a prompt', async () => {
    const { appState, authentication } = await renderLockedApp('authenticated');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await runAndSettle(() => appState.setStatus('inactive'));
    expect(queryLockScreen()).toBeOnTheScreen();
    expect(dismissKeyboard).toHaveBeenCalled();
    await runAndSettle(() => appState.setStatus('active'));

    expect(queryLockScreen()).toBeNull();
    expect(authentication.getPromptCount()).toBe(1);
  });

  test('regression 24: a return through Face ID prompts once', async () => {
    const services = await renderLockedApp('authenticated');
    const { appState, authentication } = services;
    const launchPromptCount = authentication.getPromptCount();
    authentication.control.setMode('waiting');

    await resumeApp(services);
    await runAndSettle(() => appState.setStatus('inactive'));
    await runAndSettle(() => authentication.closePrompt('authenticated'));
    await runAndSettle(() => appState.setStatus('active'));

    expect(authentication.getPromptCount() - launchPromptCount).toBe(1);
    expect(queryLockScreen()).toBeNull();
  });

  test('an open form is covered, and keeps its input', async () => {
    const services = await renderLockedApp('authenticated');
    await pressButton('Log a symptom');
    await pressRadio('Nausea');
    services.authentication.control.setMode('waiting');

    await resumeApp(services);
    expect(screen.queryByRole('radio', { name: 'Nausea' })).toBeNull();
    await runAndSettle(() => services.authentication.closePrompt('authenticated'));

    expect(screen.getByRole('radio', { name: 'Nausea' })).toBeChecked();
  });

  test('a phone that lost its passcode turns the lock off with a message', async () => {
    const services = await renderLockedApp('no_passcode');
    expect(screen.getByText('App lock is off')).toBeOnTheScreen();

    await pressButton('Continue');

    expect(queryLockScreen()).toBeNull();
    expect(await isLockEnabled(services)).toBe(false);
  });

  test('regression 25: a file that is picked while the app is locked is processed', async () => {
    const services = await renderLockedApp('authenticated', '/data');
    const { appState, authentication, documentPicker } = services;
    const { pickDocument } = documentPicker;
    documentPicker.enqueueFile({ name: 'backup.zip', bytes: buildArchive(buildBackup()) });
    jest.spyOn(documentPicker, 'pickDocument').mockImplementation((...parameters) => {
      appState.setStatus('background');
      return pickDocument(...parameters);
    });

    await pressButton('Restore from a backup');
    expect(queryLockScreen()).toBeOnTheScreen();
    await runAndSettle(() => appState.setStatus('active'));
    await pressButton('Replace my data');

    expect(authentication.getPromptCount()).toBe(2);
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });
});

test('the flag in secure storage locks a database that has the lock off', async () => {
  await renderApp({
    modes: { authentication: 'cancelled' },
    seed: (_, { secureStorage }) => secureStorage.setItem('lockEnabled', 'true'),
  });

  expect(queryLockScreen()).toBeOnTheScreen();
});

test('a flag left by an earlier install is ignored and removed', async () => {
  jest.useFakeTimers();
  const services = await createTestServices();
  await services.secureStorage.setItem('lockEnabled', 'true');

  await launchApp(services);

  expect(queryLockScreen()).toBeNull();
  expect(await services.secureStorage.getItem('lockEnabled')).toBeNull();
});

describe('the switch in Settings', () => {
  test('turns the lock on after one prompt, and hides the app in recent apps', async () => {
    const services = await renderApp({ url: '/settings' });

    await setSwitch('App lock', true);

    expect(await isLockEnabled(services)).toBe(true);
    expect(services.authentication.getPromptCount()).toBe(1);
    expect(services.screenPrivacy.isEnabled()).toBe(true);
  });

  test('stays off when the prompt is cancelled', async () => {
    const services = await renderApp({ url: '/settings', modes: { authentication: 'cancelled' } });

    await setSwitch('App lock', true);

    expect(await isLockEnabled(services)).toBe(false);
  });

  test('explains that a phone without a passcode needs one', async () => {
    const services = await renderApp({
      url: '/settings',
      modes: { authentication: 'no_passcode' },
    });

    await setSwitch('App lock', true);

    expect(screen.getByText(/Set a screen lock/)).toBeOnTheScreen();
    expect(await isLockEnabled(services)).toBe(false);
  });

  test('turns the lock off', async () => {
    const services = await renderLockedApp('authenticated', '/settings');

    await setSwitch('App lock', false);
    await resumeApp(services);

    expect(services.authentication.getPromptCount()).toBe(1);
    expect(services.screenPrivacy.isEnabled()).toBe(false);
  });
});
