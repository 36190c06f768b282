import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupError } from '@/core/backup/backupError';
import type { LogCounts } from '@/core/backup/backupSchema';
import { Button } from '@/design/Button';
import { Tully } from '@/design/coach/Tully';
import { Column } from '@/design/layout';
import { Notice } from '@/design/Notice';
import { Text } from '@/design/Text';
import { Sheet } from '@/features/overlays/Sheet';
import { useSheet } from '@/features/overlays/useSheet';

import { LogCountTable } from './LogCountTable';

export function RestoreSuccessSheet({ counts }: { counts: LogCounts }): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  return (
    <Sheet
      title={t('backup.restore.doneTitle')}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      <Column align="center">
        <Tully mood="celebrating" width={132} />
      </Column>
      <LogCountTable backupCounts={counts} />
    </Sheet>
  );
}

interface RestoreFailureSheetProps {
  error: Error;
  /** The reason to show when `error` is not a `BackupError`. */
  defaultReason: 'unreadable' | 'write_failed';
}

export function RestoreFailureSheet({
  error,
  defaultReason,
}: RestoreFailureSheetProps): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const reason = error instanceof BackupError ? error.reason : defaultReason;
  return (
    <Sheet
      title={t('backup.restore.failedTitle')}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      <Text role="alert">{t(`backup.failures.${reason}`)}</Text>
      <Notice icon={ShieldCheck} message={t('backup.restore.unchanged')} />
    </Sheet>
  );
}
