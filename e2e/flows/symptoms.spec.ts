import { expect, test } from '@playwright/test';

import { openApp, pressButton, pressRadio, swipeToDelete } from '../support/app';

test('a saved symptom survives a reload, and a swipe deletes it', async ({ page }) => {
  await openApp(page, '/symptoms', { sample: 'new_user' });
  await pressButton(page, 'Log a symptom');
  await pressRadio(page, 'Nausea');
  await pressRadio(page, '2 · Mild');
  await pressButton(page, 'Save symptom');
  await page.reload();
  await swipeToDelete(page, page.getByRole('button', { name: /^Nausea/ }));
  await pressButton(page, 'Delete');
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
});
