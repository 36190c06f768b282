import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { KeyValueStorage } from '@/services/storage/storage';
import { createMemoryStorage } from '@dev/fakes/createMemoryStorage';

import { createDeviceLayoutDirection } from '../createDeviceLayoutDirection';
import type { LanguageLayout } from '../layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

const ARABIC: LanguageLayout = { languageCode: 'ar', direction: 'rtl' };
const ENGLISH: LanguageLayout = { languageCode: 'en', direction: 'ltr' };

let storage: KeyValueStorage;

/** Starts the app in `nativeDirection` and applies `layout`. */
function launchApp(nativeDirection: 'ltr' | 'rtl', layout: LanguageLayout): Promise<void> {
  jest.replaceProperty(I18nManager, 'isRTL', nativeDirection === 'rtl');
  return createDeviceLayoutDirection(storage).applyLayout(layout);
}

beforeEach(() => {
  storage = createMemoryStorage();
  jest.mocked(reloadAppAsync).mockClear();
  jest.spyOn(I18nManager, 'allowRTL').mockClear();
  jest.spyOn(I18nManager, 'forceRTL').mockClear();
});

test('a language in the current direction does not reload', async () => {
  await launchApp('ltr', ENGLISH);
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('Arabic forces right to left and reloads', async () => {
  await launchApp('ltr', ARABIC);
  expect(I18nManager.forceRTL).toHaveBeenCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('English on an Arabic phone disallows right to left and reloads', async () => {
  await launchApp('rtl', ENGLISH);
  expect(I18nManager.allowRTL).toHaveBeenCalledWith(false);
  expect(I18nManager.forceRTL).toHaveBeenCalledWith(false);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a reload that does not change the direction is not repeated', async () => {
  await launchApp('ltr', ARABIC);
  await launchApp('ltr', ARABIC);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a direction that took effect can be reloaded for again', async () => {
  await launchApp('ltr', ARABIC);
  await launchApp('rtl', ARABIC);
  await launchApp('ltr', ARABIC);
  expect(reloadAppAsync).toHaveBeenCalledTimes(2);
});

test('there is no reload when the pending direction cannot be stored', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));
  await expect(launchApp('ltr', ARABIC)).rejects.toThrow('disk full');
  expect(reloadAppAsync).not.toHaveBeenCalled();
});
