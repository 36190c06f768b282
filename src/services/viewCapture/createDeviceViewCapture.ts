import { captureRef } from 'react-native-view-shot';

import { decodeBase64 } from '@/core/base64';

import type { ViewCapture } from './viewCapture';

const JPEG_QUALITY = 0.95;

export function createDeviceViewCapture(): ViewCapture {
  return {
    async captureJpeg(view) {
      // The `tmpfile` result would leave a copy outside the app's cache directory on iOS.
      const options = { format: 'jpg', quality: JPEG_QUALITY, result: 'base64' } as const;
      return decodeBase64(await captureRef(view, options));
    },
  };
}
