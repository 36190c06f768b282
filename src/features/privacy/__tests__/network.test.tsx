import { router, type Href } from 'expo-router';
import { act } from 'expo-router/testing-library';

import { INGREDIENTS } from '@/core/medication/catalog';
import { createDeviceDrugLookup } from '@/services/drugLookup/createDeviceDrugLookup';
import { createDeviceFoodLookup } from '@/services/foodLookup/createDeviceFoodLookup';
import type { TestServices } from '@dev/testing/createTestServices';
import {
  pressButton,
  pressRadio,
  renderApp,
  resumeApp,
  settleApp,
  typeText,
} from '@dev/testing/renderApp';

const BARCODE = '0123456789012';
const RESPONSE_BY_HOST: Record<string, object> = {
  'rxnav.nlm.nih.gov': { idGroup: { rxnormId: ['1'] } },
  'world.openfoodfacts.org': {
    status: 1,
    product: {
      product_name: 'Skyr',
      nutriments: { 'energy-kcal_serving': 110, proteins_serving: 19 },
    },
  },
};

/** Replaces each of the runtime's ways to reach the network, and returns what they are asked for. */
function recordRequests(): string[] {
  const requests: string[] = [];
  Object.assign(globalThis, {
    async fetch(url: string, { method = 'GET' }: RequestInit = {}) {
      requests.push(`${method} ${url}`);
      const body = RESPONSE_BY_HOST[url.split('/')[2]];
      return {
        ok: true,
        status: 200,
        json: async () => body,
        text: async () => JSON.stringify(body),
      };
    },
    XMLHttpRequest: jest.fn(() => void requests.push('XMLHttpRequest')),
    WebSocket: jest.fn(() => void requests.push('WebSocket')),
  });
  return requests;
}

async function openScreen(href: Href): Promise<void> {
  act(() => router.navigate(href));
  await settleApp();
}

async function logEachEntryKind({ camera }: TestServices): Promise<void> {
  await pressButton('Log a dose');
  await pressButton('Save dose');
  await pressButton('Log your weight');
  await typeText('Weight', '88');
  await pressButton('Save weigh-in');
  await pressButton(/^Add .* of water/);
  await pressButton('Log a symptom');
  await pressRadio('Nausea');
  await pressRadio('2 · Mild');
  await pressButton('Save symptom');
  await openScreen('/scanner');
  act(() => camera.emitScan({ text: BARCODE, symbology: 'ean13' }));
  await settleApp();
  await pressButton('Save meal');
}

async function reviewAndExportLog(): Promise<void> {
  const reviewedScreens: Href[] = ['/doses', '/meals', '/insights', '/achievements', '/recipes'];
  for (const href of reviewedScreens) await openScreen(href);
  await openScreen('/photos');
  await pressButton('Add a photo');
  await pressButton('Take a photo');
  await openScreen('/visit-report');
  await pressButton('Share PDF');
  await openScreen('/data');
  await pressButton('Export a backup');
}

test('a full day of use requests only the fixed ingredient list and the scanned barcode', async () => {
  const requests = recordRequests();
  const services = await renderApp({
    profile: { lockEnabled: true, healthSyncIn: true, healthSyncOut: true },
    modes: { billing: 'subscribed' },
    // Purchases, the third call, go through the store's own native client.
    seed: async (_, testServices) =>
      Object.assign(testServices, {
        drugLookup: createDeviceDrugLookup(),
        foodLookup: createDeviceFoodLookup(),
      }),
  });

  await logEachEntryKind(services);
  await reviewAndExportLog();
  await resumeApp(services, '2027-01-11T07:00:00Z');

  expect(services.sharing.sharedFiles).toHaveLength(2);
  expect(requests).toEqual([
    ...INGREDIENTS.map(
      (name) => `GET https://rxnav.nlm.nih.gov/REST/rxcui.json?name=${name}&search=2`,
    ),
    expect.stringMatching(
      `^GET https://world.openfoodfacts.org/api/v2/product/${BARCODE}.json\\?fields=[\\w,]+$`,
    ),
  ]);
}, 300_000);
