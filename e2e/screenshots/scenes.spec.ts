import { test } from '@playwright/test';

import { waitUntilSettled } from '../support/app';
import { listScenes, openScene } from '../support/scenes';

for (const scene of listScenes()) {
  test(`scene ${scene.name}`, async ({ page }) => {
    await openScene(page, scene);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled(page);
      await page.screenshot({ path: `screenshots/${scene.name}-${colorScheme}.png` });
    }
  });
}
