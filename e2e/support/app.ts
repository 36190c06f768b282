import { expect, type Locator, type Page } from '@playwright/test';

import type { PreviewSetup } from '../../dev/browser/previewSetup';
import { TEST_NOW } from '../../dev/testing/builders';

/** Longer than the app's double-tap interval and its sheet and drawer animations. */
const SETTLE_MS = 450;
const SWIPE_STEP_COUNT = 12;
/** The status bar and home bar of a phone. */
const SAFE_AREA_INSETS = { top: 44, bottom: 24 };

/** Opens `url` in the state `setup`, by default the 12-week log. A reload keeps the data. */
export async function openApp(page: Page, url = '/', setup: PreviewSetup = {}): Promise<void> {
  await page.addInitScript(
    (previewSetup) => {
      if (!sessionStorage.getItem('isSetUp')) window.andanteSetup = previewSetup;
      sessionStorage.setItem('isSetUp', 'true');
    },
    { sample: 'twelve_weeks', now: TEST_NOW, ...setup } satisfies PreviewSetup,
  );
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.goto(url);
  await expect(page.getByRole('button').first()).toBeVisible({ timeout: 90_000 });
}

export async function waitUntilSettled(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
}

/** A string `name` must match exactly. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
  await waitUntilSettled(page);
}

export async function pressRadio(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Navigates through the drawer, from any drawer screen. */
export async function openDrawerScreen(page: Page, label: string): Promise<void> {
  await pressButton(page, 'Open menu');
  await page.getByRole('navigation').getByRole('link', { name: label, exact: true }).click();
  await waitUntilSettled(page);
}

/** Opens the row named `label` and enters `text` as `yyyy-MM-dd HH:mm`, `yyyy-MM-dd` or `HH:mm`. */
export async function pickDateTime(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
  await page.getByTestId('date-time-picker').last().fill(text);
}

/** Swipes by touch: a mouse drag ends in a click, which would also press the row. */
export async function swipeToDelete(
  page: Page,
  row: Locator,
  direction: 'left' | 'right' = 'left',
): Promise<void> {
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const { x, y, width, height } = (await row.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
    const offset = (0.5 * step) / SWIPE_STEP_COUNT;
    const fraction = direction === 'left' ? 0.7 - offset : 0.3 + offset;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * fraction, y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(page.getByRole('alertdialog')).toBeVisible();
}
