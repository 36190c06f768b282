import { strToU8 } from 'fflate';

import { assertWithinLimit } from '@/core/backup/backupLimits';
import {
  BACKUP_JSON_ENTRY_NAME,
  BACKUP_SCHEMA_VERSION,
  countRecords,
  type Backup,
} from '@/core/backup/backupSchema';
import { createZipWriter } from '@/core/backup/zipWriter';
import type { Photo } from '@/core/entities';
import { getBackupData } from '@/db/repositories/backupRepository';
import { getPhotoLocation } from '@/services/files/fileLocations';
import type { FileLocation, Files } from '@/services/files/files';

import type { StorageServices } from './deleteUnusedFiles';
import { createProgressTracker, type ProgressListener } from './progressTracker';

export interface WrittenBackup {
  /** Photo records that were left out because their file no longer exists. */
  missingPhotoCount: number;
}

async function measurePhotos(
  files: Files,
  photos: Photo[],
): Promise<{ existingPhotos: Photo[]; byteCount: number }> {
  const existingPhotos: Photo[] = [];
  let byteCount = 0;
  for (const photo of photos) {
    const size = await files.getSize(getPhotoLocation(photo.filePath));
    if (size === null) continue;
    assertWithinLimit('photoByteCount', size);
    existingPhotos.push(photo);
    byteCount += size;
  }
  return { existingPhotos, byteCount };
}

/**
 * Streams a backup to `destination`, one photo at a time. Throws `BackupError` for one that exceeds
 * the limits of a restore. A failure leaves no partial file.
 */
export async function writeBackup(
  { database, files }: StorageServices,
  destination: FileLocation,
  now: Date,
  onProgress?: ProgressListener,
): Promise<WrittenBackup> {
  const data = await getBackupData(database);
  const { existingPhotos, byteCount: photoByteCount } = await measurePhotos(files, data.photos);
  const backup: Backup = {
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt: now.toISOString(),
    ...data,
    photos: existingPhotos,
  };
  const json = strToU8(JSON.stringify(backup));
  const expandedByteCount = json.length + photoByteCount;
  assertWithinLimit('recordCount', countRecords(backup));
  assertWithinLimit('photoCount', existingPhotos.length);
  assertWithinLimit('jsonByteCount', json.length);
  assertWithinLimit('archiveByteCount', expandedByteCount);

  const onChunkWritten = createProgressTracker(expandedByteCount, onProgress);
  const writer = createZipWriter((bytes) => files.appendBytes(destination, bytes));
  try {
    await files.deleteFile(destination);
    await writer.addEntry(BACKUP_JSON_ENTRY_NAME, json, { isCompressed: true, onChunkWritten });
    for (const { filePath } of existingPhotos) {
      const bytes = await files.readBytes(getPhotoLocation(filePath));
      await writer.addEntry(filePath, bytes, { isCompressed: false, onChunkWritten });
    }
    await writer.finish();
    assertWithinLimit('archiveByteCount', (await files.getSize(destination)) ?? 0);
  } catch (error) {
    await files.deleteFile(destination);
    throw error;
  }
  return { missingPhotoCount: data.photos.length - existingPhotos.length };
}
