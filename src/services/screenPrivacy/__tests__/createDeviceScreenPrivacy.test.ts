import { Platform } from 'react-native';

import { createDeviceScreenPrivacy } from '../createDeviceScreenPrivacy';

const mockWindow = { isSecure: false, blurIntensity: 0 };

// Replaces only the native module, so the library's own bookkeeping of repeated calls runs.
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: () => (mockWindow.isSecure = true),
  allowScreenCapture: () => (mockWindow.isSecure = false),
  enableAppSwitcherProtection: (intensity: number) => (mockWindow.blurIntensity = intensity),
  disableAppSwitcherProtection: () => (mockWindow.blurIntensity = 0),
}));

afterEach(() => jest.restoreAllMocks());

test('sets and clears FLAG_SECURE on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const screenPrivacy = createDeviceScreenPrivacy();

  await screenPrivacy.setEnabled(true);
  expect(mockWindow.isSecure).toBe(true);
  await screenPrivacy.setEnabled(false);
  expect(mockWindow.isSecure).toBe(false);
});

test('sets FLAG_SECURE again after Android recreates the activity', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const screenPrivacy = createDeviceScreenPrivacy();
  await screenPrivacy.setEnabled(true);
  mockWindow.isSecure = false;

  await screenPrivacy.setEnabled(true);

  expect(mockWindow.isSecure).toBe(true);
});

test('sets and clears the strongest app switcher blur on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const screenPrivacy = createDeviceScreenPrivacy();

  await screenPrivacy.setEnabled(true);
  expect(mockWindow.blurIntensity).toBe(1);
  await screenPrivacy.setEnabled(false);
  expect(mockWindow.blurIntensity).toBe(0);
});
