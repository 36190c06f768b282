import type { Page } from '@playwright/test';

import { waitUntilSettled } from '../support/app';

const { SCREENSHOT_LANGUAGE, SCREENSHOT_WIDTH, SCREENSHOT_FONT_SCALE } = process.env;

export const VIEWPORT_WIDTH = Number(SCREENSHOT_WIDTH ?? 390);
export const FONT_SCALE = Number(SCREENSHOT_FONT_SCALE ?? 1);
/** `screenshots`, or a directory in it such as `de-320-2`. */
export const OUTPUT_DIRECTORY = [
  'screenshots',
  [SCREENSHOT_LANGUAGE, SCREENSHOT_WIDTH, SCREENSHOT_FONT_SCALE].filter(Boolean).join('-'),
].join('/');

/** Scenes find their controls by English name, so the language changes last. */
export async function applyLanguage(page: Page): Promise<void> {
  if (!SCREENSHOT_LANGUAGE) return;
  await page.evaluate((languageTag) => {
    const { appState, locale } = window.andante;
    const status = appState.getStatus();
    locale.updatePhoneLocale({ languageTags: [languageTag], uses24HourClock: null });
    appState.setStatus('active');
    if (status !== 'active') appState.setStatus(status);
  }, SCREENSHOT_LANGUAGE);
  await waitUntilSettled(page);
}
