import { screen } from 'expo-router/testing-library';

import { getProfile } from '@/db/repositories/profileRepository';
import german from '@/i18n/locales/de.json';
import { readPreferences } from '@/services/storage/preferenceStorage';
import { pressButton, pressRadio, renderApp, resumeApp } from '@dev/testing/renderApp';

async function chooseLanguage(name: string): Promise<void> {
  await pressButton('Language');
  await pressRadio(name);
}

test('a language chosen in Settings applies at once', async () => {
  await renderApp({ url: '/settings' });
  await chooseLanguage('Deutsch');
  expect(screen.getByRole('heading', { name: german.shell.screens.settings })).toBeOnTheScreen();
});

test('Arabic is stored before the layout turns right to left', async () => {
  const { database, layoutDirection } = await renderApp({ url: '/settings' });
  const storedLanguages: Promise<string | undefined>[] = [];
  layoutDirection.subscribe(() => {
    storedLanguages.push(getProfile(database).then((profile) => profile?.language));
  });
  await chooseLanguage('العربية');
  expect(layoutDirection.getLayout()).toEqual({ languageCode: 'ar', direction: 'rtl' });
  expect(await Promise.all(storedLanguages)).toEqual(['ar']);
});

test('a language chosen before onboarding is stored and sets the direction', async () => {
  const { keyValueStorage, layoutDirection } = await renderApp({ sample: 'empty' });
  await chooseLanguage('العربية');
  expect(await readPreferences(keyValueStorage)).toMatchObject({ onboardingLanguage: 'ar' });
  expect(layoutDirection.getLayout().direction).toBe('rtl');
});

test('the app follows a change of the phone’s language on resume', async () => {
  const services = await renderApp({ url: '/settings' });
  services.locale.updatePhoneLocale({ languageTags: ['de-DE'] });
  await resumeApp(services);
  expect(screen.getByRole('heading', { name: german.shell.screens.settings })).toBeOnTheScreen();
});

test.each([
  [0, 'Jan 10 – Jan 16, 2027'],
  [1, 'Jan 4 – Jan 10, 2027'],
  [6, 'Jan 9 – Jan 15, 2027'],
])('with the first weekday %i, this week is %s', async (firstWeekdayIndex, expected) => {
  await renderApp({
    url: '/reports',
    seed: async (_, { locale }) => locale.updatePhoneLocale({ firstWeekdayIndex }),
  });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
