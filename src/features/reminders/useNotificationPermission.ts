import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOnResume } from '@/features/data/useOnResume';
import { logError } from '@/services/logError';
import type { NotificationPermission } from '@/services/notifications/notifications';
import { useServices } from '@/services/useServices';

interface NotificationPermissionState {
  /** Undefined while it loads. */
  permission: NotificationPermission | undefined;
  /** Shows the system prompt if the system still allows it. Never rejects. */
  requestPermission(): Promise<void>;
}

/** Reads the permission again on resume, since the user can change it in the system settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
  });
  useOnResume(() => void refetch());

  async function requestPermission(): Promise<void> {
    await notifications
      .configureChannel(t('reminders.title'))
      .then(() => notifications.requestPermission())
      .catch(logError);
    await refetch();
  }

  return { permission, requestPermission };
}
