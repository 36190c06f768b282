import type { Page } from '@playwright/test';

import { waitUntilSettled } from '../support/app';

const language = process.env.SCREENSHOT_LANGUAGE;
const width = process.env.SCREENSHOT_WIDTH;
const fontScale = process.env.SCREENSHOT_FONT_SCALE;

export const VIEWPORT_WIDTH = Number(width ?? 390);
export const FONT_SCALE = Number(fontScale ?? 1);
/** `screenshots`, or a directory in it such as `de-320-2`. */
export const OUTPUT_DIRECTORY = [
  'screenshots',
  [language, width, fontScale].filter(Boolean).join('-'),
].join('/');

/** Scenes find their controls by English name, so the language changes last. */
export async function applyLanguage(page: Page): Promise<void> {
  if (!language) return;
  await page.evaluate((languageTag) => {
    // A failed startup has no services.
    if (!window.andante) return;
    const { appState, locale } = window.andante;
    const status = appState.getStatus();
    locale.updatePhoneLocale({ languageTags: [languageTag], uses24HourClock: null });
    appState.setStatus('active');
    if (status !== 'active') appState.setStatus(status);
  }, language);
  await waitUntilSettled(page);
}
