import { expect, test } from '@playwright/test';

import { openApp, pressButton } from '../support/app';

test('acceptance 9: the lock hides the app in recent apps and prompts on return', async ({
  page,
}) => {
  const lockSwitch = page.getByRole('switch', { name: 'App lock' });
  await openApp(page, '/settings');
  await lockSwitch.click();
  await expect.poll(() => page.evaluate(() => window.andante.screenPrivacy.isEnabled())).toBe(true);

  await page.evaluate(() => {
    window.andante.authentication.control.setMode('waiting');
    window.andante.appState.setStatus('background');
  });
  await expect(page.getByTestId('lock-screen')).toBeInViewport({ ratio: 1 });
  await expect(lockSwitch).toHaveCount(0);

  await page.evaluate(() => window.andante.appState.setStatus('active'));
  await expect
    .poll(() => page.evaluate(() => window.andante.authentication.getPromptCount()))
    .toBe(2);
  await page.evaluate(() => window.andante.authentication.closePrompt('authenticated'));
  await expect(lockSwitch).toBeChecked();
});

test('the lock screen takes the taps meant for an open sheet', async ({ page }) => {
  await openApp(page, '/symptoms', { profile: { lockEnabled: true } });
  await pressButton(page, 'Log a symptom');
  await page.evaluate(() => {
    window.andante.authentication.control.setMode('cancelled');
    window.andante.appState.setStatus('background');
    window.andante.appState.setStatus('active');
  });
  await expect(page.getByText('Your log is locked')).toBeVisible();
  await page.evaluate(() => window.andante.authentication.control.setMode('authenticated'));

  // Playwright refuses to click a button that another element covers.
  await pressButton(page, 'Unlock');

  await expect(page.getByRole('button', { name: 'Save symptom' })).toBeVisible();
});
