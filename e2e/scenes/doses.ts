import { expect, type Page } from '@playwright/test';

import { pressButton, pressRadio, waitUntilSettled } from '../support/app';
import type { Scene } from '../support/scenes';

const url = '/doses';

/** A click during the sheet's animation makes Playwright scroll the sheet's clipped container. */
async function openSheet(page: Page, buttonName: string | RegExp): Promise<void> {
  await pressButton(page, buttonName);
  await expect(page.getByRole('button', { name: 'Close', exact: true })).toBeInViewport();
  await waitUntilSettled(page);
}

function openDoseSheet(page: Page): Promise<void> {
  return openSheet(page, 'Log a dose');
}

export const scenes: Scene[] = [
  { name: 'doses', url },
  { name: 'doses-empty', url, setup: { sample: 'new_user' } },
  {
    name: 'doses-pill',
    url,
    setup: {
      sample: 'daily_pill',
      preferences: { doseReminderEnabled: true },
      modes: { notifications: 'denied' },
    },
    height: 1100,
  },
  { name: 'doses-sheet', url, act: openDoseSheet },
  { name: 'doses-pill-sheet', url, setup: { sample: 'daily_pill' }, act: openDoseSheet },
  {
    name: 'doses-recent-site',
    url,
    async act(page) {
      await openDoseSheet(page);
      await pressRadio(page, /Last used 7 days ago$/);
    },
  },
  {
    name: 'doses-above-label',
    url,
    async act(page) {
      await openDoseSheet(page);
      await pressRadio(page, 'Other');
      await page.getByRole('textbox', { name: 'Dose' }).fill('17');
      await pressButton(page, 'Save dose');
    },
  },
  {
    name: 'doses-saved',
    url,
    async act(page) {
      await openDoseSheet(page);
      await pressButton(page, 'Save dose');
    },
  },
  { name: 'doses-medication', url, act: (page) => openSheet(page, /^Medication/) },
  {
    name: 'doses-medication-compounded',
    url,
    async act(page) {
      await openSheet(page, /^Medication/);
      await pressRadio(page, 'Compounded or other');
    },
  },
];
