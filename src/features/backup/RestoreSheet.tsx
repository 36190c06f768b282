import { useQueryClient } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countLogEntries, type LogCounts } from '@/core/backup/backupSchema';
import type { BackupArchive } from '@/core/backup/readBackupArchive';
import { toLocalDate } from '@/core/localDate';
import { Button } from '@/design/Button';
import { Notice } from '@/design/Notice';
import { Text } from '@/design/Text';
import { Sheet } from '@/features/overlays/Sheet';
import { useSheet } from '@/features/overlays/useSheet';
import { useToast } from '@/features/overlays/useToast';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/useServices';

import { LogCountTable } from './LogCountTable';
import { restoreBackup } from './restoreBackup';
import { RestoreFailureSheet, RestoreSuccessSheet } from './RestoreResultSheets';
import { TaskProgress } from './TaskProgress';
import { useDataTask } from './useDataTask';

interface RestoreSheetProps {
  archive: BackupArchive;
  /** Undefined before onboarding, when there is nothing to replace. */
  phoneCounts?: LogCounts;
}

/** Asks for confirmation, then restores `archive` and opens a sheet with the result. */
export function RestoreSheet({ archive, phoneCounts }: RestoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { openSheet } = useSheet();
  const showToast = useToast();
  const services = useServices();
  const queryClient = useQueryClient();
  const backupCounts = countLogEntries(archive.backup);
  const exportedAt = new Date(archive.backup.exportedAt);

  const task = useDataTask({
    replacesLog: true,
    async run(_, onProgress) {
      await restoreBackup(services, archive, onProgress);
      // The user can close the sheet and log an entry while the photos are being copied.
      showToast(null);
      // A cached query would show the replaced log until it had loaded again.
      queryClient.removeQueries({ type: 'inactive' });
      services.haptics.signalSave();
      openSheet(<RestoreSuccessSheet counts={backupCounts} />);
    },
    onError: (error) =>
      openSheet(<RestoreFailureSheet error={error} defaultReason="write_failed" />),
  });

  return (
    <Sheet
      title={t('backup.restore.title')}
      footer={
        task.isRunning ? (
          <TaskProgress label={t('backup.restore.progress')} ratio={task.progress} />
        ) : (
          <Button
            label={t(phoneCounts ? 'backup.restore.replace' : 'backup.restore.confirm')}
            tone={phoneCounts ? 'symptom' : 'primary'}
            onPress={() => task.start()}
          />
        )
      }
    >
      <Text color="secondaryText">
        {t('backup.restore.exportedAt', {
          date: formatDate(toLocalDate(exportedAt)),
          time: formatTime(exportedAt),
        })}
      </Text>
      <LogCountTable backupCounts={backupCounts} phoneCounts={phoneCounts} />
      {phoneCounts && (
        <Notice tone="calories" icon={TriangleAlert} message={t('backup.restore.warning')} />
      )}
    </Sheet>
  );
}
