import type { ImagePicker, PickedImage } from '@/services/imagePicker/imagePicker';

import { createModeControl, type ModeControl } from './modeControl';
import { SAMPLE_JPEG_BYTES } from './sampleJpeg';

/** `denied` and `blocked` refuse the camera; `interrupted` leaves one image to recover. */
const MODES = [
  'picked',
  'cancelled',
  'denied',
  'blocked',
  'unavailable',
  'failing',
  'interrupted',
] as const;

export interface FakeImagePicker extends ImagePicker {
  control: ModeControl<(typeof MODES)[number]>;
}

/** `drawJpeg` receives the number of images that were picked before. */
export function createFakeImagePicker(
  drawJpeg: (imageIndex: number) => Uint8Array = () => SAMPLE_JPEG_BYTES,
): FakeImagePicker {
  const control = createModeControl(MODES);
  let imageCount = 0;

  function createImage(): PickedImage {
    return { jpegBytes: drawJpeg(imageCount++), capturedAt: null };
  }

  return {
    control,
    async pickImage(source) {
      const mode = control.getMode();
      if (mode === 'failing') throw new Error('imagePicker mode is "failing"');
      if (mode === 'cancelled' || mode === 'unavailable') return { status: mode };
      if (source === 'camera' && (mode === 'denied' || mode === 'blocked')) {
        return { status: 'denied', canAskAgain: mode === 'denied' };
      }
      return { status: 'picked', image: createImage() };
    },
    async recoverPendingImage() {
      if (control.getMode() !== 'interrupted') return null;
      control.setMode('picked');
      return createImage();
    },
  };
}
