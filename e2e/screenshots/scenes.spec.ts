import { test } from '@playwright/test';

import { applyLanguage, FONT_SCALE, OUTPUT_DIRECTORY, VIEWPORT_WIDTH } from './variant';
import { waitUntilSettled } from '../support/app';
import { listScenes, openScene } from '../support/scenes';

test.use({ viewport: { width: VIEWPORT_WIDTH, height: 844 } });

for (const scene of listScenes()) {
  test(`scene ${scene.name}`, async ({ page }) => {
    await openScene(page, { ...scene, setup: { ...scene.setup, fontScale: FONT_SCALE } });
    await applyLanguage(page);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled(page);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${scene.name}-${colorScheme}.png` });
    }
  });
}
