import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createDeviceViewCapture } from '../createDeviceViewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('captures a JPEG in memory and returns its bytes', async () => {
  const view = {} as View;
  jest.mocked(captureRef).mockResolvedValue('/9j/4A==');
  const bytes = await createDeviceViewCapture().captureJpeg(view);
  expect(bytes).toEqual(Uint8Array.of(0xff, 0xd8, 0xff, 0xe0));
  expect(captureRef).toHaveBeenCalledWith(
    view,
    expect.objectContaining({ format: 'jpg', result: 'base64' }),
  );
});
