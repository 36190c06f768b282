import * as ExpoNotifications from 'expo-notifications';

import { REMINDER_KINDS, type ReminderKind } from '@/core/reminders/reminderPlan';

import type { NotificationPermission, Notifications } from './notifications';

const CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOR: ExpoNotifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/**
 * Android 13+ reports `status: 'denied'` before the first prompt, and `granted: true` when the
 * permission is held but notifications are turned off, so no single field is sufficient.
 */
function toPermission(
  response: ExpoNotifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

function subscribeToTaps(listener: (kind: ReminderKind) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse): void {
    ExpoNotifications.clearLastNotificationResponse();
    const { data } = response.notification.request.content;
    const kind = REMINDER_KINDS.find((candidate) => candidate === data?.kind);
    if (kind) listener(kind);
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createDeviceNotifications(): Notifications {
  return {
    async configureChannel(name) {
      ExpoNotifications.setNotificationHandler({
        handleNotification: async () => FOREGROUND_BEHAVIOR,
      });
      await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: ExpoNotifications.AndroidImportance.HIGH,
      });
    },
    async getPermission() {
      return toPermission(await ExpoNotifications.getPermissionsAsync());
    },
    async requestPermission() {
      const request = { ios: { allowAlert: true, allowSound: true } };
      return toPermission(await ExpoNotifications.requestPermissionsAsync(request));
    },
    async listScheduledIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async schedule({ id, kind, date, title, body }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { kind } },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
    subscribeToTaps,
  };
}
