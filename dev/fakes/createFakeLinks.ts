import type { Links } from '@/services/links/links';

export const SETTINGS_URL = 'app-settings:';

export interface FakeLinks extends Links {
  /** Oldest first. `openSettings` adds `SETTINGS_URL`. */
  openedUrls: string[];
}

export function createFakeLinks(): FakeLinks {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    openUrl: async (url) => void openedUrls.push(url),
    openSettings: async () => void openedUrls.push(SETTINGS_URL),
  };
}
