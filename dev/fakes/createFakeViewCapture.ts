import type { ViewCapture } from '@/services/viewCapture/viewCapture';

import { createModeControl, type ModeControl } from './modeControl';
import { SAMPLE_JPEG_BYTES } from './sampleJpeg';

export interface FakeViewCapture extends ViewCapture {
  control: ModeControl<'working' | 'failing'>;
}

export function createFakeViewCapture(): FakeViewCapture {
  const control = createModeControl(['working', 'failing']);
  return {
    control,
    async captureJpeg() {
      if (control.getMode() === 'failing') throw new Error('viewCapture mode is "failing"');
      return SAMPLE_JPEG_BYTES;
    },
  };
}
