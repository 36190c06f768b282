import { preferencesSchema, type Preferences } from '@/core/preferences';

import type { KeyValueStorage } from './storage';

const STORAGE_KEY = 'preferences';

export async function readPreferences(storage: KeyValueStorage): Promise<Preferences> {
  return preferencesSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
}

export async function writePreferences(
  storage: KeyValueStorage,
  changes: Partial<Preferences>,
): Promise<Preferences> {
  const preferences = { ...(await readPreferences(storage)), ...changes };
  await storage.setItem(STORAGE_KEY, JSON.stringify(preferences));
  return preferences;
}
