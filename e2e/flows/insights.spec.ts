import { expect, test } from '@playwright/test';

import { openApp, pressButton } from '../support/app';

const FREE_TITLE = 'Fatigue tends to follow your low-water days';
const LOCKED_TITLE = 'Nausea tends to follow your dose';

test('acceptance 7: without Pro, the first pattern is readable and the second is blurred', async ({
  page,
}) => {
  await openApp(page, '/insights');
  await expect(page.getByRole('heading', { name: FREE_TITLE })).toBeVisible();

  const lockedCard = page.getByTestId('locked-insight');
  await expect(lockedCard).toHaveCount(1);
  await expect(lockedCard.getByTestId('insight-blur')).toHaveCSS('backdrop-filter', /blur/);
  expect(await page.locator('#root').innerHTML()).not.toMatch(/nausea/i);

  await pressButton(page, 'See 1 more pattern with Pro');
  await expect(page).toHaveURL(/\/pro$/);
});

test('a subscription reveals the second pattern', async ({ page }) => {
  await openApp(page, '/insights', { modes: { billing: 'subscribed' } });
  await expect(page.getByRole('heading', { name: LOCKED_TITLE })).toBeVisible();
  await expect(page.getByTestId('locked-insight')).toHaveCount(0);
});
