import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileInput from 'lucide-react-native/icons/file-input';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design/Button';
import { ListCard } from '@/design/Card';
import { ListRow } from '@/design/ListRow';
import { Screen } from '@/features/layout/Screen';

import { BackupCard } from './BackupCard';
import { BusyIndicator } from './BusyIndicator';
import { CsvExportRow } from './CsvExportRow';
import { CSV_LOG_NAMES } from './exportCsv';
import { useDeleteAllData } from './useDeleteAllData';
import { useRestoreBackup } from './useRestoreBackup';

export function DataScreen(): ReactElement {
  const { t } = useTranslation();
  const { startRestore, isBusy } = useRestoreBackup();
  const deleteAllData = useDeleteAllData();
  return (
    <Screen title={t('settings.backup')}>
      <BackupCard />
      <ListCard title={t('backup.bringInTitle')}>
        <ListRow
          title={t('backup.restore.action')}
          subtitle={t('backup.restore.hint')}
          icon={ArchiveRestore}
          trailing={isBusy && <BusyIndicator />}
          hasChevron={!isBusy}
          onPress={startRestore}
        />
        <ListRow
          title={t('importer.title')}
          subtitle={t('importer.hint')}
          icon={FileInput}
          hasChevron
          onPress={() => router.push('/import')}
        />
      </ListCard>
      <ListCard title={t('backup.csv.title')}>
        {CSV_LOG_NAMES.map((logName) => (
          <CsvExportRow key={logName} logName={logName} />
        ))}
      </ListCard>
      <Button
        label={t('backup.deleteAll.action')}
        icon={Trash}
        variant="tinted"
        tone="symptom"
        onPress={deleteAllData}
      />
    </Screen>
  );
}
