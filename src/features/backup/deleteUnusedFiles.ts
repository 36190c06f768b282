import type { Database } from '@/db/database';
import { listPhotoFilePaths } from '@/db/repositories/backupRepository';
import {
  getChildLocation,
  PHOTO_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from '@/services/files/fileLocations';
import type { Files } from '@/services/files/files';

export interface StorageServices {
  database: Database;
  files: Files;
}

/** Deletes the photo files that no record names. */
export async function deleteUnusedPhotos({ database, files }: StorageServices): Promise<void> {
  // Listed before the records are read, so that a photo saved in between is not deleted.
  const fileNames = await files.listFileNames(PHOTO_DIRECTORY);
  const usedPaths = new Set(await listPhotoFilePaths(database));
  for (const fileName of fileNames) {
    const location = getChildLocation(PHOTO_DIRECTORY, fileName);
    if (!usedPaths.has(location.path)) await files.deleteFile(location);
  }
}

/** Deletes unused photo files, earlier exports and picked files. */
export async function deleteUnusedFiles(services: StorageServices): Promise<void> {
  await services.files.deleteDirectory(TEMPORARY_DIRECTORY);
  await deleteUnusedPhotos(services);
}
