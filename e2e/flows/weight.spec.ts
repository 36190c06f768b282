import { expect, test, type Locator, type Page } from '@playwright/test';

import { TEST_TODAY } from '../../dev/testing/builders';
import { addDays } from '../../src/core/localDate';
import { openApp, pickDateTime, pressButton, waitUntilSettled } from '../support/app';

const PLATEAU_TITLE = 'You’re on a plateau';

function getWeightInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Weight' });
}

async function addWeighIn(page: Page, weight: string, localDate?: string): Promise<void> {
  await pressButton(page, 'Add weigh-in');
  await getWeightInput(page).fill(weight);
  if (localDate) await pickDateTime(page, 'When', `${localDate} 07:30`);
  await pressButton(page, 'Save weigh-in');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function dragHorizontally(page: Page, element: Locator, distance: number): Promise<void> {
  const { x, y, width, height } = (await element.boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await waitUntilSettled(page);
}

test('acceptance 2: a weigh-in 3 kg lower changes the calorie goal to match the formula', async ({
  page,
}) => {
  await openApp(page, '/weight', { sample: 'new_user', profile: { program: 'moderate' } });
  // (10 × 98.4 + 6.25 × 168 − 5 × 42 − 161) × 1.375 − 500
  await expect(page.getByText('1,787', { exact: true })).toBeVisible();
  await addWeighIn(page, '95.4');
  // (10 × 95.4 + 6.25 × 168 − 5 × 42 − 161) × 1.375 − 500
  await expect(page.getByText('1,745', { exact: true })).toBeVisible();
});

test('acceptance 8: 14 days of weigh-ins within ±0.1 kg show the plateau banner', async ({
  page,
}) => {
  test.slow();
  await openApp(page, '/weight', { sample: 'new_user' });
  await expect(page.getByText('7-day average')).toBeVisible();
  await expect(page.getByText(PLATEAU_TITLE)).toBeHidden();
  // The sample holds today's weigh-in of 98.4 kg.
  for (let daysAgo = 1; daysAgo < 14; daysAgo++) {
    await addWeighIn(page, ['98.4', '98.3', '98.5'][daysAgo % 3], addDays(TEST_TODAY, -daysAgo));
  }
  await expect(page.getByText(PLATEAU_TITLE)).toBeVisible();
});

test('a weigh-in from Today takes two taps and the number', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Log your weight');
  await expect(getWeightInput(page)).toBeFocused();
  await page.keyboard.type('87.2');
  await pressButton(page, 'Save weigh-in');
  await page.goto('/weight');
  await expect(page.getByRole('button', { name: /^Today.*87\.2\skg/ })).toBeVisible();
});

test('sliding the ruler towards lower numbers lowers the typed weight', async ({ page }) => {
  await openApp(page, '/weight');
  await pressButton(page, 'Add weigh-in');
  await dragHorizontally(page, page.getByRole('slider', { name: 'Ruler' }), 100);
  expect(Number(await getWeightInput(page).inputValue())).toBeLessThan(87.5);
});

test('dragging to the start of the chart reads the first weigh-in', async ({ page }) => {
  await openApp(page, '/weight');
  await dragHorizontally(page, page.getByRole('slider', { name: /^Weight chart/ }), -160);
  await expect(page.getByText(/^Oct 18, 2026 · Average 98\.4\skg$/)).toBeVisible();
});
