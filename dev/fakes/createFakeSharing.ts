import type { Files } from '@/services/files/files';
import type { SharedMimeType, Sharing } from '@/services/sharing/sharing';

import { createModeControl, type ModeControl } from './modeControl';

export interface SharedFile {
  name: string;
  mimeType: SharedMimeType;
  bytes: Uint8Array;
}

export type FakeSharing = Sharing & {
  control: ModeControl<'working' | 'failing'>;
  sharedFiles: SharedFile[];
};

/** Records each shared file. A browser passes `onShare` to download it. */
export function createFakeSharing(files: Files, onShare?: (file: SharedFile) => void): FakeSharing {
  const control = createModeControl(['working', 'failing']);
  const sharedFiles: SharedFile[] = [];
  return {
    control,
    sharedFiles,
    async shareFile(location, mimeType) {
      if (control.getMode() === 'failing') throw new Error('the share sheet did not open');
      const name = location.path.slice(location.path.lastIndexOf('/') + 1);
      const file = { name, mimeType, bytes: await files.readBytes(location) };
      sharedFiles.push(file);
      onShare?.(file);
    },
  };
}
