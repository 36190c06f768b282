import { expect, test } from '@playwright/test';

import { openApp, openDrawerScreen, pressButton } from '../support/app';

test('a logged recipe appears in Meals', async ({ page }) => {
  await openApp(page, '/recipes', { sample: 'new_user' });
  await pressButton(page, /^Mango lassi/);
  await pressButton(page, 'Log as meal');
  await pressButton(page, 'Save meal');
  await expect(page.getByRole('heading', { name: 'Meals' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Mango lassi/ })).toBeVisible();
});

test('Recipes opened from the drawer drops the date of an earlier visit', async ({ page }) => {
  await openApp(page, '/recipes?date=2027-01-09', { sample: 'new_user' });
  await openDrawerScreen(page, 'Symptoms');
  await openDrawerScreen(page, 'Recipes');
  await pressButton(page, /^Mango lassi/);
  await pressButton(page, 'Log as meal');
  await expect(page.getByRole('button', { name: /^Date/ })).toContainText('Today');
});
