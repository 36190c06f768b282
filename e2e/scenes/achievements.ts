import { pressButton } from '../support/app';
import type { Scene } from '../support/scenes';

const NEW_USER = { sample: 'new_user' } as const;

export const scenes: Scene[] = [
  { name: 'achievements', url: '/achievements', height: 1400 },
  { name: 'achievements-empty', url: '/achievements', setup: NEW_USER, height: 1000 },
  {
    name: 'achievements-long-log',
    url: '/achievements',
    setup: { sample: 'two_years' },
    height: 1000,
  },
  {
    name: 'achievements-victory-sheet',
    url: '/achievements',
    act: (page) => pressButton(page, 'Add a victory'),
  },
  {
    name: 'achievements-celebration',
    url: '/doses',
    setup: NEW_USER,
    async act(page) {
      await page
        .getByRole('button', { name: /^Log .*dose/ })
        .first()
        .click();
      await pressButton(page, 'Save dose');
      await page.getByTestId('badge-celebration').waitFor();
    },
  },
];
