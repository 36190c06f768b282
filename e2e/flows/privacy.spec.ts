import { expect, test } from '@playwright/test';

import { openApp, openDrawerScreen } from '../support/app';

const SCREEN_LABELS = [
  'Doses',
  'Weight',
  'Meals',
  'Symptoms',
  'Insights',
  'Photos',
  'Reports',
  'Achievements',
  'Recipes',
  'Vial calculator',
  'Andante Pro',
  'Settings',
];

test('no screen loads an image, font or script from the network', async ({ page, baseURL }) => {
  test.slow();
  const externalUrls: string[] = [];
  await page.route(
    (url) => url.protocol.startsWith('http') && url.origin !== new URL(baseURL!).origin,
    (route) => {
      externalUrls.push(route.request().url());
      return route.abort();
    },
  );

  await openApp(page);
  for (const label of SCREEN_LABELS) await openDrawerScreen(page, label);

  expect(externalUrls).toEqual([]);
});
