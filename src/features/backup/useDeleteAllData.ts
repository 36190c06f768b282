import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { DEFAULT_PREFERENCES } from '@/core/preferences';
import { deleteAllRecords, truncateWriteAheadLog } from '@/db/repositories/backupRepository';
import { useUpdatePreferences } from '@/features/data/usePreferences';
import { resetSyncState } from '@/features/health/syncState';
import { useConfirmation } from '@/features/overlays/useConfirmation';
import { useToast } from '@/features/overlays/useToast';
import { useServices } from '@/services/useServices';

import { deleteUnusedFiles } from './deleteUnusedFiles';
import { useDataTask } from './useDataTask';

/** Returns a function that asks for confirmation, then erases all but Pro and the scan count. */
export function useDeleteAllData(): () => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const updatePreferences = useUpdatePreferences();
  const showToast = useToast();

  const task = useDataTask({
    replacesLog: true,
    async run() {
      const { database, keyValueStorage, notifications } = services;
      // The records go first: if that fails, the photos and the lock that protects them must stay.
      await deleteAllRecords(database);
      queryClient.removeQueries({ type: 'inactive' });
      await deleteUnusedFiles(services);
      await resetSyncState(keyValueStorage);
      await updatePreferences(DEFAULT_PREFERENCES);
      for (const id of await notifications.listScheduledIds()) await notifications.cancel(id);
      // Last, because it can fail on a full disk.
      await truncateWriteAheadLog(database);
      showToast({ message: t('backup.deleteAll.done') });
    },
    onError: () => showToast({ message: t('backup.deleteAll.failed'), isError: true }),
  });

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('backup.deleteAll.title'),
      message: t('backup.deleteAll.message'),
      confirmLabel: t('backup.deleteAll.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) task.start();
  };
}
