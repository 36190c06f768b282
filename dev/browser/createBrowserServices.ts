import AsyncStorage from '@react-native-async-storage/async-storage';
import { AccessibilityInfo, TextInput } from 'react-native';

import { toLocalDate } from '@/core/localDate';
import { openExpoDatabase } from '@/db/openExpoDatabase';
import { updateProfile } from '@/db/repositories/profileRepository';
import { writePreferences } from '@/services/storage/preferenceStorage';
import { createDeviceViewCapture } from '@/services/viewCapture/createDeviceViewCapture';

import { applyModes, restoreDevSettings, saveDevSettings, type DevServices } from '../devSettings';
import { chooseFile, createObjectUrl, downloadFile } from './browserFiles';
import { drawSamplePhoto } from './drawSamplePhoto';
import { emulateFontScale } from './emulateFontScale';
import { FakeCameraPreview } from './FakeCameraPreview';
import { loadCanvasKit } from './loadCanvasKit';
import { openFileStore } from './openFileStore';
import { openPrintJob } from './openPrintJob';
import type { PreviewSetup } from './previewSetup';
import { readBrowserLocale } from './readBrowserLocale';
import { createFakeCamera } from '../fakes/createFakeCamera';
import { createFakeDocumentPicker } from '../fakes/createFakeDocumentPicker';
import { createFakeFiles } from '../fakes/createFakeFiles';
import { createFakeImagePicker } from '../fakes/createFakeImagePicker';
import { createFakeLocale } from '../fakes/createFakeLocale';
import { createFakePrinting } from '../fakes/createFakePrinting';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createFakeSharing } from '../fakes/createFakeSharing';
import { loadSampleLog } from '../samples/loadSampleLog';

const CANVAS_KIT_DELAY_MS = 500;

async function applySetup(services: DevServices, setup: PreviewSetup): Promise<void> {
  const { database, clock, keyValueStorage } = services;
  if (setup.fontScale) emulateFontScale(setup.fontScale);
  if (setup.now) clock.setNow(new Date(setup.now));
  applyModes(services, setup.modes ?? {});
  await saveDevSettings(services);
  if (setup.sample) await loadSampleLog(database, setup.sample, clock.getNow());
  if (setup.profile) await updateProfile(database, setup.profile, toLocalDate(clock.getNow()));
  if (setup.preferences) await writePreferences(keyValueStorage, setup.preferences);
}

/** Real SQLite and storage, with a fake for everything that a browser lacks. */
export async function createBrowserServices(): Promise<DevServices> {
  const setup = window.andanteSetup;
  if (setup?.startupFailureCount) {
    setup.startupFailureCount--;
    throw new Error('startupFailureCount simulates a database that does not open');
  }
  // BottomSheetTextInput calls currentlyFocusedInput, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // Nor can react-native-web move a screen reader's focus.
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => undefined });

  const files = createFakeFiles({ createUri: createObjectUrl, store: await openFileStore() });
  const services: FakeServices = {
    ...createFakeServices(await openExpoDatabase('andante.db'), files),
    keyValueStorage: AsyncStorage,
    secureStorage: AsyncStorage,
    locale: createFakeLocale(readBrowserLocale()),
    camera: createFakeCamera(FakeCameraPreview),
    documentPicker: createFakeDocumentPicker(files, chooseFile),
    imagePicker: createFakeImagePicker(drawSamplePhoto),
    printing: createFakePrinting(openPrintJob),
    sharing: createFakeSharing(files, downloadFile),
    prepareCanvas: loadCanvasKit,
  };
  document.addEventListener('visibilitychange', () =>
    services.appState.setStatus(document.hidden ? 'background' : 'active'),
  );
  window.andante = services;
  // A phone has Skia linked in. The preview loads it once Today has had time to render.
  setTimeout(loadCanvasKit, CANVAS_KIT_DELAY_MS);

  await restoreDevSettings(services);
  if (setup) await applySetup(services, setup);
  return { ...services, viewCapture: createDeviceViewCapture() };
}
