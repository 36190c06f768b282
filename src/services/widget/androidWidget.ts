import AsyncStorage from '@react-native-async-storage/async-storage';
import { requestWidgetUpdate, type WidgetTaskHandlerProps } from 'react-native-android-widget';

import { toLocalDate } from '@/core/localDate';
import { widgetSnapshotSchema, type WidgetSnapshot } from '@/core/widget/widgetSnapshot';

import { renderAndroidWidget } from './renderAndroidWidget';

/** The widget's `name` in app.json. */
const WIDGET_NAME = 'Today';
const SNAPSHOT_KEY = 'widgetSnapshot';

/** Returns null when no snapshot is stored, or an earlier app version stored another format. */
async function loadSnapshot(): Promise<WidgetSnapshot | null> {
  const json = await AsyncStorage.getItem(SNAPSHOT_KEY);
  return json === null ? null : (widgetSnapshotSchema.safeParse(JSON.parse(json)).data ?? null);
}

export async function publishAndroidWidget(snapshot: WidgetSnapshot | null): Promise<void> {
  if (snapshot) await AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
  else await AsyncStorage.removeItem(SNAPSHOT_KEY);
  await requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: (size) => renderAndroidWidget(snapshot, toLocalDate(new Date()), size),
  });
}

/** Runs as a headless task, without the database or React, when Android refreshes a widget. */
export async function handleWidgetTask(task: WidgetTaskHandlerProps): Promise<void> {
  const snapshot = await loadSnapshot();
  task.renderWidget(renderAndroidWidget(snapshot, toLocalDate(new Date()), task.widgetInfo));
}
