import { expect, test, type Page } from '@playwright/test';

import { openApp, pressButton, swipeToDelete } from '../support/app';

async function logSkyrManually(page: Page): Promise<void> {
  await pressButton(page, 'Add to breakfast');
  await pressButton(page, 'Enter manually');
  await page.getByRole('textbox', { name: 'Name' }).fill('Skyr');
  await page.getByRole('textbox', { name: 'Calories' }).fill('110');
  await page.getByRole('textbox', { name: 'Protein' }).fill('19');
  await pressButton(page, 'Save meal');
}

test('acceptance 12: a food logged 3 times is logged again in one tap', async ({ page }) => {
  await openApp(page, '/meals', { sample: 'new_user' });
  for (let count = 0; count < 3; count++) await logSkyrManually(page);
  const mealRows = page.getByRole('button', { name: /^Skyr 1 serving/ });
  await expect(mealRows).toHaveCount(3);

  await pressButton(page, 'Log Skyr');

  await expect(mealRows).toHaveCount(4);
  await expect(page.getByTestId('slot-lunch')).toContainText('19 g protein');
});

test('a meal survives a reload, and a swipe deletes it', async ({ page }) => {
  await openApp(page, '/meals', { sample: 'new_user' });
  await logSkyrManually(page);
  await page.reload();
  const mealRow = page.getByRole('button', { name: /^Skyr 1 serving/ });
  await swipeToDelete(page, mealRow);
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(mealRow).toHaveCount(0);
});
