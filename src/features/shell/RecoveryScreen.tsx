import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design/Button';
import { FieldError } from '@/design/TextField';
import { exportBackup } from '@/features/backup/exportBackup';
import { useOptionalProfile } from '@/features/profile/useProfile';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

import { FailurePage } from './FailurePage';

/** Shown after a render error. It is inside the app lock, so its export needs no further check. */
export function RecoveryScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const hasLog = useOptionalProfile() !== null;
  const backup = useMutation({ mutationFn: () => exportBackup(services), onError: logError });
  return (
    <FailurePage
      title={t('shell.crashTitle')}
      message={t('shell.crashMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    >
      {hasLog && (
        <Button
          label={t('shell.crashExport')}
          variant="plain"
          isBusy={backup.isPending}
          onPress={() => backup.mutate()}
        />
      )}
      <FieldError message={backup.isError ? t('shell.crashExportFailed') : undefined} />
    </FailurePage>
  );
}
