import { BackupError } from './backupError';

const MEBIBYTE = 1024 * 1024;

export const BACKUP_LIMITS = {
  /** Applies to the file, and to the sum of its expanded entries. */
  archiveByteCount: 2048 * MEBIBYTE,
  /** The ZIP central directory. That of 5,000 photos is under 1 MB. */
  directoryByteCount: 4 * MEBIBYTE,
  jsonByteCount: 100 * MEBIBYTE,
  /** One photo is held in memory at a time. */
  photoByteCount: 50 * MEBIBYTE,
  recordCount: 500_000,
  photoCount: 5000,
} as const;

export function assertWithinLimit(limitName: keyof typeof BACKUP_LIMITS, value: number): void {
  const limit = BACKUP_LIMITS[limitName];
  if (value > limit) throw new BackupError('too_large', `${limitName} ${value} exceeds ${limit}`);
}
