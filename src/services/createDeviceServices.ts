import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { openExpoDatabase } from '@/db/openExpoDatabase';

import { createDeviceAppState } from './appState/createDeviceAppState';
import { createDeviceAuthentication } from './authentication/createDeviceAuthentication';
import { createDeviceBilling } from './billing/createDeviceBilling';
import { createDeviceCamera } from './camera/createDeviceCamera';
import { DeviceDateTimePicker } from './dateTimePicker/DeviceDateTimePicker';
import { createDeviceDocumentPicker } from './documentPicker/createDeviceDocumentPicker';
import { createDeviceDrugLookup } from './drugLookup/createDeviceDrugLookup';
import { createDeviceFiles } from './files/createDeviceFiles';
import { createDeviceFoodLookup } from './foodLookup/createDeviceFoodLookup';
import { createDeviceHaptics } from './haptics/createDeviceHaptics';
import { createDeviceHealthStore } from './healthStore/createDeviceHealthStore';
import { createDeviceImagePicker } from './imagePicker/createDeviceImagePicker';
import { createDeviceLayoutDirection } from './layoutDirection/createDeviceLayoutDirection';
import { createDeviceLinks } from './links/createDeviceLinks';
import { createDeviceLocale } from './locale/createDeviceLocale';
import { createDeviceNotifications } from './notifications/createDeviceNotifications';
import { createDevicePrinting } from './printing/createDevicePrinting';
import { createDeviceScreenPrivacy } from './screenPrivacy/createDeviceScreenPrivacy';
import type { Services } from './services';
import { createDeviceSharing } from './sharing/createDeviceSharing';
import { createDeviceSecureStorage } from './storage/createDeviceSecureStorage';
import { createDeviceViewCapture } from './viewCapture/createDeviceViewCapture';
import { createDeviceWidget } from './widget/createDeviceWidget';

export async function createDeviceServices(): Promise<Services> {
  return {
    database: await openExpoDatabase('andante.db'),
    clock: { getNow: () => new Date() },
    createId: randomUUID,
    keyValueStorage: AsyncStorage,
    secureStorage: createDeviceSecureStorage(),
    appState: createDeviceAppState(),
    authentication: createDeviceAuthentication(),
    billing: createDeviceBilling(),
    camera: createDeviceCamera(),
    documentPicker: createDeviceDocumentPicker(),
    drugLookup: createDeviceDrugLookup(),
    files: createDeviceFiles(),
    foodLookup: createDeviceFoodLookup(),
    haptics: createDeviceHaptics(),
    healthStore: createDeviceHealthStore(),
    imagePicker: createDeviceImagePicker(),
    layoutDirection: createDeviceLayoutDirection(AsyncStorage),
    links: createDeviceLinks(),
    locale: createDeviceLocale(),
    notifications: createDeviceNotifications(),
    printing: createDevicePrinting(),
    screenPrivacy: createDeviceScreenPrivacy(),
    sharing: createDeviceSharing(),
    viewCapture: createDeviceViewCapture(),
    widget: createDeviceWidget(),
    DateTimePicker: DeviceDateTimePicker,
    // Skia is linked into the native app, so there is nothing to load.
    prepareCanvas: () => Promise.resolve(),
  };
}
