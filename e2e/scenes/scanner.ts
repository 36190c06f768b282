import type { Page } from '@playwright/test';

import { pressButton } from '../support/app';
import type { Scene } from '../support/scenes';

const url = '/scanner';

function exhaustFreeScans(page: Page): Promise<unknown> {
  return page.evaluate(async () => {
    await window.andante.database.run('update entitlements set free_scans_used = 5');
  });
}

export const scenes: Scene[] = [
  { name: 'scanner', url },
  {
    name: 'scanner-looking-up',
    url,
    setup: { modes: { foodLookup: 'slow' } },
    act: (page) => pressButton(page, 'Scan Greek yogurt'),
  },
  { name: 'scanner-found', url, act: (page) => pressButton(page, 'Scan Protein shake') },
  { name: 'scanner-found-per-100g', url, act: (page) => pressButton(page, 'Scan Cottage cheese') },
  {
    name: 'scanner-offline',
    url,
    setup: { modes: { foodLookup: 'offline' } },
    act: (page) => pressButton(page, 'Scan Protein bar'),
  },
  {
    name: 'scanner-typed-invalid',
    url,
    async act(page) {
      await pressButton(page, 'Type the barcode');
      await page.getByLabel('Digits under the barcode').fill('12345');
      await pressButton(page, 'Look up');
    },
  },
  { name: 'scanner-permission', url, setup: { modes: { camera: 'undetermined' } } },
  { name: 'scanner-denied', url, setup: { modes: { camera: 'denied' } } },
  { name: 'scanner-camera-failed', url, setup: { modes: { camera: 'failing' } } },
  { name: 'scanner-limit', url, act: exhaustFreeScans },
];
