import type { Reminder, ReminderKind } from '@/core/reminders/reminderPlan';

/** `undetermined`: the system prompt can be shown. `denied`: only system settings can grant it. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface LocalNotification extends Reminder {
  title: string;
  body: string;
}

export interface Notifications {
  /** Creates or renames Android's channel. Call it before `requestPermission` and `schedule`. */
  configureChannel(name: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled notification that has the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Reports each tap once, including one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (kind: ReminderKind) => void): () => void;
}
