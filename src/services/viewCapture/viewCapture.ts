import type { View } from 'react-native';

export interface ViewCapture {
  /** Returns a JPEG of `view` at the screen's pixel density. `view` must not be collapsable. */
  captureJpeg(view: View): Promise<Uint8Array>;
}
