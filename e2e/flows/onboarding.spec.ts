import { expect, test } from '@playwright/test';

import { openApp, openDrawerScreen, pressButton } from '../support/app';
import { answerOnboarding } from '../support/onboarding';

test('acceptance 1: a goal under the floor shows 1,200 with the floor note', async ({ page }) => {
  await openApp(page, '/', { sample: 'empty' });
  await answerOnboarding(page, 'summary');
  await expect(page.getByText('1,200 kcal', { exact: true })).toBeVisible();
  await expect(page.getByText(/held at 1,200.kcal/)).toBeVisible();

  await pressButton(page, 'Start using Andante');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await page.reload();
  await openDrawerScreen(page, 'Settings');
  await expect(page.getByText(/held at 1,200.kcal/).last()).toBeVisible();
});

test('a database that fails to open offers a retry', async ({ page }) => {
  await openApp(page, '/', { startupFailureCount: 1 });
  await pressButton(page, 'Try again');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});
