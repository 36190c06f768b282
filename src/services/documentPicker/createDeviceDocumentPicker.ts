import { getDocumentAsync } from 'expo-document-picker';

import { createDeviceFiles } from '../files/createDeviceFiles';
import { getTemporaryLocation } from '../files/fileLocations';
import type { DocumentPicker } from './documentPicker';

const PICKED_LOCATION = getTemporaryLocation('picked');

export function createDeviceDocumentPicker(): DocumentPicker {
  const files = createDeviceFiles();
  return {
    async pickDocument() {
      try {
        // A type filter would disable files with a custom or missing type, such as `.shotsyjson`.
        const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
        if (result.canceled) return { status: 'cancelled' };
        const [{ name, uri }] = result.assets;
        await files.moveFromUri(uri, PICKED_LOCATION);
        return { status: 'picked', document: { name, location: PICKED_LOCATION } };
      } catch (cause) {
        return { status: 'unreadable', cause };
      }
    },
  };
}
