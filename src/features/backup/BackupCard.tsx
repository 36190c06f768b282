import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BackupError } from '@/core/backup/backupError';
import { toLocalDate } from '@/core/localDate';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { Tully } from '@/design/coach/Tully';
import { Column, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { usePreferences, useUpdatePreferences } from '@/features/data/usePreferences';
import { useToast } from '@/features/overlays/useToast';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/useServices';

import { exportBackup } from './exportBackup';
import { TaskProgress } from './TaskProgress';
import { useDataTask } from './useDataTask';

export function BackupCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDay, today } = useFormatters();
  const services = useServices();
  const showToast = useToast();
  const { lastBackupAt } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const lastBackupDate = lastBackupAt && toLocalDate(new Date(lastBackupAt));

  const task = useDataTask({
    async run(_, onProgress) {
      const { missingPhotoCount } = await exportBackup(services, onProgress);
      await updatePreferences({ lastBackupAt: services.clock.getNow().toISOString() });
      if (missingPhotoCount > 0) showToast({ message: t('backup.photosLeftOut'), isError: true });
    },
    onError(error) {
      const key = error instanceof BackupError ? 'backup.exportTooLarge' : 'backup.exportFailed';
      showToast({ message: t(key), isError: true });
    },
  });

  return (
    <Card style={styles.card}>
      <Row>
        <Column gap="none" fills>
          <Text variant="caption" color="secondaryText">
            {t('backup.lastBackup')}
          </Text>
          <Text variant="title">
            {lastBackupDate ? formatDay(lastBackupDate) : t('backup.never')}
          </Text>
        </Column>
        <Tully mood={lastBackupDate === today ? 'celebrating' : 'calm'} width={88} />
      </Row>
      <Text color="secondaryText">{t('backup.explanation')}</Text>
      {task.isRunning ? (
        <TaskProgress label={t('backup.exporting')} ratio={task.progress} />
      ) : (
        <Button label={t('backup.export')} icon={Share} onPress={() => task.start()} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
