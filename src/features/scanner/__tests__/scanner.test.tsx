import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getEntitlement, updateEntitlement } from '@/db/repositories/entitlementRepository';
import { saveFood } from '@/db/repositories/foodRepository';
import { foods, meals } from '@/db/schema';
import { SETTINGS_URL } from '@dev/fakes/createFakeLinks';
import { buildFood } from '@dev/testing/builders';
import type { TestServices } from '@dev/testing/createTestServices';
import {
  pressButton,
  renderApp,
  resumeApp,
  settleApp,
  typeText,
  type RenderAppOptions,
} from '@dev/testing/renderApp';

const YOGURT_CODE = '0123456789012';
const SHAKE_CODE = '0042563008123';
const PER_100G_CODE = '2000000000022';
const NAMELESS_CODE = '2000000000039';
const INCOMPLETE_CODE = '2000000000046';
const UNKNOWN_CODE = '2000000000053';

function renderScanner(options: RenderAppOptions = {}): Promise<TestServices> {
  return renderApp({ url: '/scanner', ...options });
}

async function scanCode({ camera }: TestServices, text: string): Promise<void> {
  act(() => camera.emitScan({ text, symbology: 'ean13' }));
  await settleApp();
}

async function getUsedScanCount({ database }: TestServices): Promise<number> {
  return (await getEntitlement(database)).freeScansUsed;
}

describe('a hit', () => {
  test('is confirmed with the Open Food Facts credit', async () => {
    await scanCode(await renderScanner(), YOGURT_CODE);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Greek yogurt');
    expect(screen.getByRole('link', { name: 'Open Food Facts' })).toBeOnTheScreen();
  });

  test('uses one scan when it is saved, even with a double tap', async () => {
    const services = await renderScanner();
    await scanCode(services, YOGURT_CODE);
    await pressButton('Save meal', { tapCount: 2 });
    expect(await getUsedScanCount(services)).toBe(1);
  });

  test('uses no scan when it is closed', async () => {
    const services = await renderScanner();
    await scanCode(services, YOGURT_CODE);
    await pressButton('Close');
    expect(await getUsedScanCount(services)).toBe(0);
  });

  test('uses no scan with Pro', async () => {
    const services = await renderScanner({ modes: { billing: 'subscribed' } });
    await scanCode(services, YOGURT_CODE);
    await pressButton('Save meal');
    expect(await getUsedScanCount(services)).toBe(0);
  });

  test("among the user's foods needs no request, and uses a scan", async () => {
    const services = await renderScanner({
      seed: (database) => saveFood(database, buildFood({ barcode: UNKNOWN_CODE })),
    });
    await scanCode(services, UNKNOWN_CODE);
    await pressButton('Save meal');
    expect(services.foodLookup.requestedCodes).toEqual([]);
    expect(await getUsedScanCount(services)).toBe(1);
  });

  test('regression 8: is saved to the selected date and slot', async () => {
    const services = await renderScanner({ url: '/scanner?date=2027-01-09&slot=dinner' });
    await scanCode(services, YOGURT_CODE);
    await pressButton('Save meal');
    expect(await services.database.select().from(meals)).toMatchObject([
      { localDate: '2027-01-09', slot: 'dinner', kcal: 100, proteinG: 17 },
    ]);
  });

  test('regression 14: as UPC-A and as EAN-13 is one food', async () => {
    const services = await renderScanner({
      seed: (database) => saveFood(database, buildFood({ barcode: SHAKE_CODE })),
    });
    await scanCode(services, SHAKE_CODE.slice(1));
    await pressButton('Save meal');
    expect(await services.database.select().from(foods)).toMatchObject([
      { barcode: SHAKE_CODE, useCount: 1 },
    ]);
  });

  test('regression 15: without a serving size shows its basis and takes an amount', async () => {
    const services = await renderScanner();
    await scanCode(services, PER_100G_CODE);
    expect(screen.getByText(/^Per 100\sg/)).toBeOnTheScreen();
    await typeText('Amount', '150');
    await pressButton('Save meal');
    expect(await services.database.select().from(meals)).toMatchObject([
      { kcal: 126, proteinG: 16.5 },
    ]);
  });

  test('regression 17: without a name can be named', async () => {
    const services = await renderScanner();
    await scanCode(services, NAMELESS_CODE);
    await typeText('Name', 'Lemonade');
    await pressButton('Save meal');
    expect(await services.database.select().from(meals)).toMatchObject([
      { name: 'Lemonade', proteinG: 0 },
    ]);
  });
});

describe('a failed lookup', () => {
  test.each([
    ['We couldn’t find this product', 'online', UNKNOWN_CODE],
    ['This product has no usable figures', 'online', INCOMPLETE_CODE],
    ['The food database is busy', 'refusing', YOGURT_CODE],
    ['The lookup took too long', 'timeout', YOGURT_CODE],
    ['You’re offline', 'offline', YOGURT_CODE],
  ])('opens manual entry with "%s" and the barcode', async (message, foodLookup, code) => {
    await scanCode(await renderScanner({ modes: { foodLookup } }), code);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText(new RegExp(code))).toBeOnTheScreen();
  });

  test('stores the entered food under its barcode, and uses no scan', async () => {
    const services = await renderScanner();
    await scanCode(services, INCOMPLETE_CODE);
    await typeText('Calories', '70');
    await typeText('Protein', '2');
    await pressButton('Save meal');
    expect(await services.database.select().from(foods)).toMatchObject([
      { name: 'Rye crackers', barcode: INCOMPLETE_CODE },
    ]);
    expect(await getUsedScanCount(services)).toBe(0);
  });
});

describe('the camera', () => {
  test('causes one lookup for a code held in view, also after the form closes', async () => {
    const services = await renderScanner();
    for (let frame = 0; frame < 8; frame++) await scanCode(services, YOGURT_CODE);
    await pressButton('Close');
    for (let frame = 0; frame < 3; frame++) await scanCode(services, YOGURT_CODE);
    expect(services.foodLookup.requestedCodes).toEqual([YOGURT_CODE]);
  });

  test('ignores another code while the form is open', async () => {
    const services = await renderScanner();
    await scanCode(services, YOGURT_CODE);
    await scanCode(services, SHAKE_CODE);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Greek yogurt');
  });

  test('has a torch', async () => {
    const { camera } = await renderScanner();
    fireEvent.press(screen.getByRole('switch', { name: 'Flashlight' }));
    expect(camera.isTorchOn()).toBe(true);
  });

  test('starts once its permission is granted', async () => {
    await renderScanner({ modes: { camera: 'undetermined' } });
    await pressButton('Continue');
    expect(screen.getByText('Hold the barcode inside the frame')).toBeOnTheScreen();
  });

  test('links to Settings when it is blocked, and starts on return', async () => {
    const services = await renderScanner({ modes: { camera: 'blocked' } });
    await pressButton('Open Settings');
    expect(services.links.openedUrls).toEqual([SETTINGS_URL]);
    services.camera.control.setMode('granted');
    await resumeApp(services);
    expect(screen.getByText('Hold the barcode inside the frame')).toBeOnTheScreen();
  });
});

test('leaving during a lookup opens no form', async () => {
  await scanCode(await renderScanner({ modes: { foodLookup: 'slow' } }), YOGURT_CODE);
  await pressButton('Back');
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(screen.queryByText('Product found')).toBeNull();
});

test.each([
  ['123456789012', 'Product found'],
  ['123456789013', /isn’t a valid barcode/],
])('typing %s without camera access shows %s', async (text, expectedText) => {
  await renderScanner({ modes: { camera: 'blocked' } });
  await pressButton('Type the barcode');
  await typeText('Digits under the barcode', text);
  await pressButton('Look up');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('with no free scan left, the Pro screen replaces the scanner', async () => {
  await renderScanner({ seed: (database) => updateEntitlement(database, { freeScansUsed: 5 }) });
  expect(screen.getByText('You’ve used your free scans')).toBeOnTheScreen();
  expect(screen.queryByText('Type the barcode')).toBeNull();
});
