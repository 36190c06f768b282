import type { DocumentPicker } from '@/services/documentPicker/documentPicker';
import { PICKED_LOCATION } from '@/services/files/fileLocations';
import type { Files } from '@/services/files/files';

import { createModeControl, type ModeControl } from './modeControl';

export interface ChosenFile {
  name: string;
  bytes: Uint8Array;
}

export type FakeDocumentPicker = DocumentPicker & {
  control: ModeControl<'working' | 'unreadable'>;
  /** Sets the file that the next pick returns. */
  enqueueFile(file: ChosenFile): void;
};

/** Returns the enqueued files, then asks `chooseFile`. Null means that the user cancelled. */
export function createFakeDocumentPicker(
  files: Files,
  chooseFile: () => Promise<ChosenFile | null> = async () => null,
): FakeDocumentPicker {
  const control = createModeControl(['working', 'unreadable']);
  const queuedFiles: ChosenFile[] = [];
  return {
    control,
    enqueueFile: (file) => void queuedFiles.push(file),
    async pickDocument() {
      if (control.getMode() === 'unreadable') {
        return { status: 'unreadable', cause: new Error('the provider returned no content') };
      }
      const file = queuedFiles.shift() ?? (await chooseFile());
      if (!file) return { status: 'cancelled' };
      await files.writeBytes(PICKED_LOCATION, file.bytes);
      return { status: 'picked', document: { name: file.name, location: PICKED_LOCATION } };
    },
  };
}
