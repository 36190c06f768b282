import { expect, test, type Locator } from '@playwright/test';

import arabic from '../../src/i18n/locales/ar.json';
import { openApp, pressButton, swipeToDelete, waitUntilSettled } from '../support/app';

const setup = { profile: { language: 'ar' } };

async function getCenterX(locator: Locator): Promise<number> {
  const { x, width } = (await locator.boundingBox())!;
  return x + width / 2;
}

test('in Arabic the drawer opens on the right', async ({ page }) => {
  await openApp(page, '/', setup);
  await pressButton(page, arabic.shell.openMenu);
  expect(await getCenterX(page.getByRole('navigation'))).toBeGreaterThan(
    page.viewportSize()!.width / 2,
  );
});

test('in Arabic the body map keeps the left thigh on the left', async ({ page }) => {
  await openApp(page, '/', setup);
  await pressButton(page, arabic.today.logDose);
  const { thigh_l: leftThigh, thigh_r: rightThigh } = arabic.doses.sites;
  expect(await getCenterX(page.getByRole('radio', { name: leftThigh }))).toBeLessThan(
    await getCenterX(page.getByRole('radio', { name: rightThigh })),
  );
});

test('in Arabic a swipe to the right asks to delete a row', async ({ page }) => {
  await openApp(page, '/symptoms', setup);
  await waitUntilSettled(page);
  await swipeToDelete(page, page.getByTestId('swipeable').first(), 'right');
  await expect(page.getByRole('button', { name: arabic.common.delete, exact: true })).toBeVisible();
});

test('a sentence with bold text renders in the release bundle', async ({ page }) => {
  await openApp(page, '/meals');
  await expect(page.getByText(/^Aim for about 31\sg of protein/)).toBeVisible();
});
