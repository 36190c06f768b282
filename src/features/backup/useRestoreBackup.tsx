import { getLogCounts } from '@/db/repositories/backupRepository';
import { useSheet } from '@/features/overlays/useSheet';
import { useOptionalProfile } from '@/features/profile/useProfile';
import { useServices } from '@/services/useServices';

import { openBackup } from './restoreBackup';
import { RestoreFailureSheet } from './RestoreResultSheets';
import { RestoreSheet } from './RestoreSheet';
import { useDataTask } from './useDataTask';

export interface RestoreBackupControls {
  /** Opens the file picker. Sheets then ask for confirmation and show the result. */
  startRestore(): void;
  /** True while a file is being picked and validated. */
  isBusy: boolean;
}

export function useRestoreBackup(): RestoreBackupControls {
  const { database, documentPicker, files } = useServices();
  const { openSheet } = useSheet();
  const profile = useOptionalProfile();
  const task = useDataTask({
    async run() {
      const result = await documentPicker.pickDocument();
      if (result.status === 'cancelled') return;
      if (result.status === 'unreadable') {
        throw new Error('the picked document is unreadable', { cause: result.cause });
      }
      const archive = await openBackup(files, result.document.location);
      const phoneCounts = profile ? await getLogCounts(database) : undefined;
      openSheet(<RestoreSheet archive={archive} phoneCounts={phoneCounts} />);
    },
    onError: (error) => openSheet(<RestoreFailureSheet error={error} defaultReason="unreadable" />),
  });
  return { startRestore: () => task.start(), isBusy: task.isRunning };
}
