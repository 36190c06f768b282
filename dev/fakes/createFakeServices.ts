import type { ObservableDatabase } from '@/db/database';
import type { Services } from '@/services/services';

import { createFakeAppState } from './createFakeAppState';
import { createFakeAuthentication } from './createFakeAuthentication';
import { createFakeBilling } from './createFakeBilling';
import { createFakeCamera } from './createFakeCamera';
import { createFakeClock } from './createFakeClock';
import { createFakeDocumentPicker } from './createFakeDocumentPicker';
import { createFakeDrugLookup } from './createFakeDrugLookup';
import { createFakeFiles, type FakeFiles } from './createFakeFiles';
import { createFakeFoodLookup } from './createFakeFoodLookup';
import { createFakeHealthStore } from './createFakeHealthStore';
import { createFakeImagePicker } from './createFakeImagePicker';
import { createFakeLayoutDirection } from './createFakeLayoutDirection';
import { createFakeLinks } from './createFakeLinks';
import { createFakeLocale } from './createFakeLocale';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakePrinting } from './createFakePrinting';
import { createFakeScreenPrivacy } from './createFakeScreenPrivacy';
import { createFakeSharing } from './createFakeSharing';
import { createFakeViewCapture } from './createFakeViewCapture';
import { createFakeWidget } from './createFakeWidget';
import { createMemoryStorage } from './createMemoryStorage';
import { FakeDateTimePicker } from './FakeDateTimePicker';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Fakes everything but `database`. The inferred type keeps each fake's own test methods. */
export function createFakeServices(
  database: ObservableDatabase,
  files: FakeFiles = createFakeFiles(),
) {
  return {
    database,
    files,
    clock: createFakeClock(),
    createId: (): string => crypto.randomUUID(),
    keyValueStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    appState: createFakeAppState(),
    authentication: createFakeAuthentication(),
    billing: createFakeBilling(),
    camera: createFakeCamera(),
    documentPicker: createFakeDocumentPicker(files),
    drugLookup: createFakeDrugLookup(),
    foodLookup: createFakeFoodLookup(),
    haptics: { signalSave: (): void => undefined, signalSelection: (): void => undefined },
    healthStore: createFakeHealthStore(),
    imagePicker: createFakeImagePicker(),
    layoutDirection: createFakeLayoutDirection(),
    links: createFakeLinks(),
    locale: createFakeLocale(),
    notifications: createFakeNotifications(),
    printing: createFakePrinting(),
    screenPrivacy: createFakeScreenPrivacy(),
    sharing: createFakeSharing(files),
    viewCapture: createFakeViewCapture(),
    widget: createFakeWidget(),
    DateTimePicker: FakeDateTimePicker,
    prepareCanvas: (): Promise<void> => Promise.resolve(),
  } satisfies Services;
}
