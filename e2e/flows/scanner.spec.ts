import { expect, test, type Page } from '@playwright/test';

import { openApp, pressButton } from '../support/app';

async function openScanner(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Scan a barcode' }).first().click();
}

test('acceptance 6: after 5 successful scans, the sixth attempt opens the Pro screen', async ({
  page,
}) => {
  await openApp(page, '/meals', { sample: 'new_user' });
  const products = [
    'Greek yogurt',
    'Protein shake',
    'Protein bar',
    'Cottage cheese',
    'Greek yogurt',
  ];
  for (const [usedCount, product] of products.entries()) {
    await openScanner(page);
    await expect(page.getByText(`${5 - usedCount} free scan`)).toBeVisible();
    await pressButton(page, `Scan ${product}`);
    await pressButton(page, 'Save meal');
  }
  await openScanner(page);
  await expect(page.getByRole('heading', { name: 'Andante Pro' })).toBeVisible();
  await expect(page.getByText('You’ve used your free scans')).toBeVisible();

  await pressButton(page, /^Subscribe/);
  await expect(page.getByText('Hold the barcode inside the frame')).toBeVisible();
});

test('acceptance 11: an offline scan opens manual entry with the barcode, and is not counted', async ({
  page,
}) => {
  await openApp(page, '/meals', { sample: 'new_user', modes: { foodLookup: 'offline' } });
  await openScanner(page);
  await pressButton(page, 'Scan Greek yogurt');
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('You’re offline')).toBeVisible();
  await expect(sheet.getByText('0123456789012')).toBeVisible();

  await sheet.getByLabel('Name').fill('Skyr');
  await sheet.getByLabel('Calories').fill('110');
  await sheet.getByLabel('Protein').fill('19');
  await pressButton(page, 'Save meal');
  await openScanner(page);
  await expect(page.getByText('5 free scans left')).toBeVisible();
});
