import { countRecords } from '@/core/backup/backupSchema';
import { readBackupArchive, type BackupArchive } from '@/core/backup/readBackupArchive';
import { matchesZipEntry, readZipEntry, type ZipEntry } from '@/core/backup/zipReader';
import type { Photo } from '@/core/entities';
import { replaceAllRecords } from '@/db/repositories/backupRepository';
import {
  getChildLocation,
  getPhotoLocation,
  PHOTO_DIRECTORY,
} from '@/services/files/fileLocations';
import type { FileLocation, Files } from '@/services/files/files';
import { logError } from '@/services/logError';
import type { Services } from '@/services/services';

import { deleteUnusedPhotos, type StorageServices } from './deleteUnusedFiles';
import { createProgressTracker, type ProgressListener } from './progressTracker';

export type RestoreServices = StorageServices & Pick<Services, 'createId'>;

/** For progress: one photo counts as this many records. */
const RECORDS_PER_PHOTO = 500;

/** Validates the backup at `location` and changes nothing. Throws `BackupError`. */
export async function openBackup(files: Files, location: FileLocation): Promise<BackupArchive> {
  const byteCount = await files.getSize(location);
  if (byteCount === null) throw new Error(`backup file "${location.path}" does not exist`);
  return readBackupArchive({
    byteCount,
    readRange: (offset, length) => files.readRange(location, offset, length),
  });
}

/** Writes one photo without overwriting any file, and returns its path. */
async function stagePhoto(
  { files, createId }: RestoreServices,
  archive: BackupArchive,
  entry: ZipEntry,
): Promise<string> {
  let location = getPhotoLocation(entry.name);
  if ((await files.getSize(location)) !== null) {
    if (matchesZipEntry(await files.readBytes(location), entry)) return location.path;
    location = getChildLocation(PHOTO_DIRECTORY, `${createId()}.jpg`);
  }
  await files.writeBytes(location, await readZipEntry(archive.source, entry));
  return location.path;
}

/**
 * Replaces all data with that of `archive`. The transaction is the only step that changes what the
 * user sees: staged photos are unused files before it, and the old photos are unused files after it.
 * If the process ends at any step, the next launch deletes whichever set is unused.
 */
export async function restoreBackup(
  services: RestoreServices,
  archive: BackupArchive,
  onProgress?: ProgressListener,
): Promise<void> {
  const totalWork = archive.photoEntries.length * RECORDS_PER_PHOTO + countRecords(archive.backup);
  const addProgress = createProgressTracker(totalWork, onProgress);
  try {
    const photos: Photo[] = [];
    for (const { photo, entry } of archive.photoEntries) {
      photos.push({ ...photo, filePath: await stagePhoto(services, archive, entry) });
      await addProgress(RECORDS_PER_PHOTO);
    }
    await replaceAllRecords(services.database, { ...archive.backup, photos }, addProgress);
  } finally {
    // A failed cleanup must not change the restore's result. The next launch repeats it.
    await deleteUnusedPhotos(services).catch(logError);
  }
}
