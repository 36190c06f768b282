import { expect, test, type Page } from '@playwright/test';

import {
  openApp,
  openDrawerScreen,
  pickDateTime,
  pressButton,
  pressRadio,
  swipeToDelete,
} from '../support/app';

async function logDose(page: Page, time: string, choice: string | RegExp): Promise<void> {
  await pressButton(page, 'Log a dose');
  await pressRadio(page, choice);
  await pickDateTime(page, 'When', time);
  await pressButton(page, 'Save dose');
}

test('acceptance 3: after three sites, the suggestion is an unused one', async ({ page }) => {
  await openApp(page, '/doses', { sample: 'new_user' });
  await logDose(page, '2026-12-20 08:00', /^Upper left abdomen/);
  await logDose(page, '2026-12-27 08:00', /^Left thigh/);
  await logDose(page, '2027-01-03 08:00', /^Upper right abdomen/);

  await pressButton(page, 'Log a dose');

  await expect(
    page.getByRole('radio', { name: 'Lower left abdomen · Not used before' }),
  ).toBeChecked();
  await expect(page.getByText('Suggested')).toBeVisible();
});

test('acceptance 4: 0.5 mg from a 5 mg/mL vial is 0.1 mL and 10 units', async ({ page }) => {
  await openApp(page, '/vial');
  await page.getByLabel('Vial strength').fill('5');
  await page.getByLabel('Prescribed dose').fill('0.5');
  await pressRadio(page, '0.3 mL');

  await expect(page.getByText('0.1 mL', { exact: true })).toBeVisible();
  await expect(page.getByText('10 units', { exact: true })).toBeVisible();
});

test('acceptance 5: a swiped dose leaves the list, the due date and the dose table', async ({
  page,
}) => {
  const doseRow = page.getByRole('button', { name: /^Yesterday.*10\smg$/ });
  const doseTable = page.getByTestId('dose-loss').getByRole('table');
  await openApp(page, '/doses');
  await logDose(page, '2027-01-09 08:00', /^10\smg$/);
  await expect(page.getByRole('heading', { name: 'Dose in 6 days' })).toBeVisible();
  await openDrawerScreen(page, 'Insights');
  await expect(doseTable).toContainText('10 mg');

  await openDrawerScreen(page, 'Doses');
  await swipeToDelete(page, doseRow);
  await pressButton(page, 'Delete');

  await expect(page.getByRole('heading', { name: 'Dose due today' })).toBeVisible();
  await expect(doseRow).toHaveCount(0);
  await openDrawerScreen(page, 'Insights');
  await expect(doseTable).toContainText('7.5 mg');
  await expect(doseTable).not.toContainText('10 mg');
});

test('the usual dose is saved from Today in two taps', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Log dose');
  await pressButton(page, 'Save dose');

  await expect(page.getByRole('heading', { name: 'Dose taken today' })).toBeVisible();
});
