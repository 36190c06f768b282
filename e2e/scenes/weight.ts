import type { Page } from '@playwright/test';

import { pressButton, pressRadio } from '../support/app';
import type { Scene } from '../support/scenes';

const url = '/weight';
const TALL_HEIGHT = 1250;

function turnOnImport(page: Page): Promise<void> {
  return page.getByRole('switch', { name: 'Import weigh-ins' }).click();
}

export const scenes: Scene[] = [
  { name: 'weight', url, height: TALL_HEIGHT },
  { name: 'weight-first-day', url, setup: { sample: 'new_user' } },
  {
    name: 'weight-pounds',
    url,
    setup: { sample: 'daily_pill' },
    act: (page) => pressRadio(page, '1 month'),
  },
  {
    name: 'weight-plateau',
    url,
    setup: { sample: 'two_years' },
    act: (page) => pressRadio(page, '1 year'),
  },
  {
    name: 'weight-all-time',
    url,
    setup: { sample: 'two_years' },
    act: (page) => pressRadio(page, 'All time'),
  },
  { name: 'weight-reading', url, act: (page) => page.getByRole('slider').click() },
  {
    name: 'weight-outdated',
    url,
    async act(page) {
      await page.evaluate(() => {
        window.andante.clock.setNow(new Date('2027-03-20T12:00:00Z'));
        window.andante.appState.setStatus('active');
      });
      await pressRadio(page, '1 month');
    },
  },
  { name: 'weight-sheet', url, act: (page) => pressButton(page, 'Add weigh-in') },
  { name: 'weight-edit', url, act: (page) => pressButton(page, /^Yesterday/) },
  {
    name: 'weight-empty',
    url,
    setup: { sample: 'new_user' },
    async act(page) {
      await pressButton(page, /^Today/);
      await pressButton(page, 'Delete');
      await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
    },
  },
  ...['scale_connected', 'granted', 'failing'].map((healthStore) => ({
    name: `weight-health-${healthStore}`,
    url,
    height: TALL_HEIGHT,
    setup: { modes: { healthStore }, profile: { healthSyncIn: true } },
  })),
  {
    name: 'weight-health-refused',
    url,
    height: TALL_HEIGHT,
    setup: { modes: { healthStore: 'refused' } },
    act: turnOnImport,
  },
  {
    name: 'weight-health-update_required',
    url,
    height: TALL_HEIGHT,
    setup: { modes: { healthStore: 'update_required' } },
  },
];
