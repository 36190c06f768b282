import { shareAsync } from 'expo-sharing';

import type { Sharing } from './sharing';
import { createDeviceFiles } from '../files/createDeviceFiles';

export function createDeviceSharing(): Sharing {
  const files = createDeviceFiles();
  // iOS derives the type from the file name's extension and ignores `mimeType`.
  return { shareFile: (location, mimeType) => shareAsync(files.getUri(location), { mimeType }) };
}
