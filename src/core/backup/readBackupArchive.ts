import { strFromU8 } from 'fflate';

import { photoSchema, type Photo } from '../entities';
import { calculateSum } from '../numbers';
import { BackupError } from './backupError';
import { assertWithinLimit } from './backupLimits';
import { BACKUP_JSON_ENTRY_NAME, type Backup } from './backupSchema';
import { parseBackupJson } from './parseBackupJson';
import { listZipEntries, readZipEntry, type ZipEntry, type ZipSource } from './zipReader';

export interface BackupArchive {
  source: ZipSource;
  backup: Backup;
  /** Each photo record, with the entry that holds its file. */
  photoEntries: { photo: Photo; entry: ZipEntry }[];
}

/** Other ZIP tools add this entry for the directory itself. */
const PHOTO_DIRECTORY_ENTRY_NAME = 'photos/';

function isExpectedEntry({ name }: ZipEntry): boolean {
  if (name === BACKUP_JSON_ENTRY_NAME || name === PHOTO_DIRECTORY_ENTRY_NAME) return true;
  return photoSchema.shape.filePath.safeParse(name).success;
}

/**
 * Validates everything except the photos' checksums, which `readZipEntry` verifies as each photo is
 * read. Throws `BackupError`.
 */
export async function readBackupArchive(source: ZipSource): Promise<BackupArchive> {
  assertWithinLimit('archiveByteCount', source.byteCount);
  const entries = await listZipEntries(source);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const jsonEntry = entriesByName.get(BACKUP_JSON_ENTRY_NAME);
  if (!jsonEntry) throw new BackupError('not_backup', 'the archive has no backup.json');
  assertWithinLimit('jsonByteCount', jsonEntry.byteCount);
  assertWithinLimit('archiveByteCount', calculateSum(entries.map((entry) => entry.byteCount)));

  // Parsed before the names are checked, because a newer version may add other entries.
  const backup = parseBackupJson(strFromU8(await readZipEntry(source, jsonEntry)));
  const unexpectedEntry = entries.find((entry) => !isExpectedEntry(entry));
  if (unexpectedEntry) {
    throw new BackupError('unexpected_entry', `entry "${unexpectedEntry.name}" is not allowed`);
  }

  const photoEntries = backup.photos.map((photo) => {
    const entry = entriesByName.get(photo.filePath);
    if (!entry) throw new BackupError('missing_photo', `entry "${photo.filePath}" is missing`);
    assertWithinLimit('photoByteCount', entry.byteCount);
    return { photo, entry };
  });
  return { source, backup, photoEntries };
}
