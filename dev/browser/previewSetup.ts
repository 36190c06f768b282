import type { Preferences } from '@/core/preferences';
import type { ProfileChanges } from '@/db/repositories/profileRepository';

import type { FakeServices } from '../fakes/createFakeServices';
import type { SampleLogName } from '../samples/loadSampleLog';

/** The state in which a browser flow starts the preview. */
export interface PreviewSetup {
  sample?: SampleLogName;
  now?: string;
  /** The mode of each fake, by service name. */
  modes?: Record<string, string>;
  profile?: ProfileChanges;
  preferences?: Partial<Preferences>;
  /** The phone's text size setting, such as 2 for 200%. */
  fontScale?: number;
  /** The number of times that opening the database fails. */
  startupFailureCount?: number;
}

declare global {
  interface Window {
    /** Set by Playwright before the app loads. */
    andanteSetup?: PreviewSetup;
    /** The running services, for Playwright and the browser's console. */
    andante: FakeServices;
  }
}
