import { toLocalDate } from '@/core/localDate';
import { getTemporaryLocation } from '@/services/files/fileLocations';
import type { Services } from '@/services/services';

import type { ProgressListener } from './progressTracker';
import { writeBackup, type WrittenBackup } from './writeBackup';

/** Writes a backup and opens the share sheet. Needs no provider, so it also works after a crash. */
export async function exportBackup(
  services: Pick<Services, 'database' | 'files' | 'sharing' | 'clock'>,
  onProgress?: ProgressListener,
): Promise<WrittenBackup> {
  const now = services.clock.getNow();
  const location = getTemporaryLocation(`andante-backup-${toLocalDate(now)}.zip`);
  const writtenBackup = await writeBackup(services, location, now, onProgress);
  await services.sharing.shareFile(location, 'application/zip');
  return writtenBackup;
}
