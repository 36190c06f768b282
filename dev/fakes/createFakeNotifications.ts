import type { ReminderKind } from '@/core/reminders/reminderPlan';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@/services/notifications/notifications';

import { createModeControl, type ModeControl } from './modeControl';

/** The two `prompt_` modes are undetermined until `requestPermission` gives their answer. */
const MODES = ['prompt_grants', 'prompt_denies', 'granted', 'denied'] as const;

export interface FakeNotifications extends Notifications {
  control: ModeControl<(typeof MODES)[number]>;
  /** Soonest first. */
  listScheduled(): LocalNotification[];
  /** Drops every scheduled notification, as a force stop does on Android. */
  clearScheduled(): void;
  /** A tap without a subscriber is delivered to the next one, as when it launches the app. */
  simulateTap(kind: ReminderKind): void;
}

export function createFakeNotifications(): FakeNotifications {
  const control = createModeControl(MODES);
  const notificationsById = new Map<string, LocalNotification>();
  const tapListeners = new Set<(kind: ReminderKind) => void>();
  let launchTapKind: ReminderKind | null = null;

  async function getPermission(): Promise<NotificationPermission> {
    const mode = control.getMode();
    return mode === 'granted' || mode === 'denied' ? mode : 'undetermined';
  }

  return {
    control,
    configureChannel: async () => undefined,
    getPermission,
    requestPermission() {
      if (control.getMode() === 'prompt_grants') control.setMode('granted');
      if (control.getMode() === 'prompt_denies') control.setMode('denied');
      return getPermission();
    },
    listScheduledIds: async () => [...notificationsById.keys()],
    schedule: async (notification) => void notificationsById.set(notification.id, notification),
    cancel: async (id) => void notificationsById.delete(id),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchTapKind) listener(launchTapKind);
      launchTapKind = null;
      return () => void tapListeners.delete(listener);
    },
    listScheduled: () =>
      [...notificationsById.values()].sort(
        (first, second) => first.date.getTime() - second.date.getTime(),
      ),
    clearScheduled: () => notificationsById.clear(),
    simulateTap(kind) {
      if (tapListeners.size === 0) launchTapKind = kind;
      tapListeners.forEach((listener) => listener(kind));
    },
  };
}
