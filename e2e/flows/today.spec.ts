import { expect, test } from '@playwright/test';

import { openApp, pressButton, pressRadio } from '../support/app';

test.beforeEach(({ page }) => openApp(page));

test('the usual dose takes 2 taps', async ({ page }) => {
  await pressButton(page, 'Log a dose');
  await pressButton(page, 'Save dose');
  await expect(page.getByRole('status')).toContainText(/saved|logged/);
});

test('water takes 1 tap', async ({ page }) => {
  await pressButton(page, /^Add 250.mL of water/);
  await expect(page.getByRole('status')).toContainText('250 mL of water added');
});

test('a weigh-in takes 2 taps and the number', async ({ page }) => {
  await pressButton(page, 'Log your weight');
  await page.keyboard.type('87.6');
  await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('87.6');
  await pressButton(page, 'Save weigh-in');
  await expect(page.getByRole('status')).toContainText(/saved/);
});

test('a symptom takes 4 taps', async ({ page }) => {
  await pressButton(page, 'Log a symptom');
  await pressRadio(page, 'Nausea');
  await pressRadio(page, '2 · Mild');
  await pressButton(page, 'Save symptom');
  await expect(page.getByRole('status')).toContainText('Symptom saved');
});
