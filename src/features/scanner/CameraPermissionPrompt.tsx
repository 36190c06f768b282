import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design/Button';
import { EmptyState } from '@/design/EmptyState';
import type { CameraPermission } from '@/services/camera/camera';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

interface CameraPermissionPromptProps {
  permission: Exclude<CameraPermission, 'granted'>;
  onRequest(): void;
}

export function CameraPermissionPrompt({
  permission,
  onRequest,
}: CameraPermissionPromptProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();

  if (permission === 'undetermined') {
    return (
      <EmptyState
        mood="calm"
        title={t('scanner.permission.title')}
        message={t('scanner.permission.message')}
        action={{ label: t('common.continue'), onPress: onRequest }}
      />
    );
  }
  return (
    <EmptyState
      mood="caring"
      title={t('scanner.permission.deniedTitle')}
      message={t('scanner.permission.deniedMessage')}
      action={{
        label: t('common.openSettings'),
        onPress: () => void links.openSettings().catch(logError),
      }}
    >
      {permission === 'denied' && (
        <Button label={t('common.retry')} variant="plain" onPress={onRequest} />
      )}
    </EmptyState>
  );
}
