import { ExtensionStorage } from '@bacons/apple-targets';

import type { WidgetSnapshot } from '@/core/widget/widgetSnapshot';

// app.json declares the app group, and targets/widget/WidgetSnapshot.swift reads this key from it.
const APP_GROUP = 'group.app.andante';
const SNAPSHOT_KEY = 'widgetSnapshot';

export async function publishIosWidget(snapshot: WidgetSnapshot | null): Promise<void> {
  const storage = new ExtensionStorage(APP_GROUP);
  if (snapshot) storage.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
  else storage.remove(SNAPSHOT_KEY);
  ExtensionStorage.reloadWidget();
}
