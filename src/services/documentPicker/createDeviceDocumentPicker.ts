import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from './documentPicker';
import { toFileWithParent } from '../files/createDeviceFiles';
import { PICKED_LOCATION } from '../files/fileLocations';

export function createDeviceDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      try {
        // A type filter would disable files with a custom or missing type, such as `.shotsyjson`.
        const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
        if (result.canceled) return { status: 'cancelled' };
        const [{ name, uri }] = result.assets;
        await new File(uri).move(toFileWithParent(PICKED_LOCATION), { overwrite: true });
        return { status: 'picked', document: { name, location: PICKED_LOCATION } };
      } catch (cause) {
        return { status: 'unreadable', cause };
      }
    },
  };
}
