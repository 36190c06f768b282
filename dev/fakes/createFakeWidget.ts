import type { WidgetSnapshot } from '@/core/widget/widgetSnapshot';
import type { Widget } from '@/services/widget/widget';

export interface FakeWidget extends Widget {
  getSnapshot(): WidgetSnapshot | null;
}

export function createFakeWidget(): FakeWidget {
  let publishedSnapshot: WidgetSnapshot | null = null;
  return {
    getSnapshot: () => publishedSnapshot,
    async publish(snapshot) {
      publishedSnapshot = snapshot;
    },
  };
}
