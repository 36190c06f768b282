import type { FileLocation } from '../files/files';

export type SharedMimeType =
  'application/pdf' | 'application/zip' | 'image/jpeg' | 'image/png' | 'text/csv';

export interface Sharing {
  /**
   * Opens the share sheet and resolves when it closes; rejects when it cannot open. Neither system
   * reports whether the user sent the file. The receiver may read it later, so do not delete it.
   */
  shareFile(location: FileLocation, mimeType: SharedMimeType): Promise<void>;
}
