import type { WidgetSnapshot } from '@/core/widget/widgetSnapshot';

export interface Widget {
  /** Stores `snapshot` and redraws every home-screen widget. With null they show only the logo. */
  publish(snapshot: WidgetSnapshot | null): Promise<void>;
}
