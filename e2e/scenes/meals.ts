import type { Page } from '@playwright/test';

import { pressButton, pressRadio } from '../support/app';
import type { Scene } from '../support/scenes';

const NEW_USER = { sample: 'new_user' } as const;

async function searchFoods(page: Page, query: string): Promise<void> {
  await pressButton(page, 'Add to dinner');
  await page.getByLabel('Search foods').fill(query);
}

export const scenes: Scene[] = [
  { name: 'meals', url: '/meals', height: 1400 },
  { name: 'meals-empty', url: '/meals', setup: NEW_USER, height: 1400 },
  { name: 'meals-earlier-day', url: '/meals', act: (page) => pressRadio(page, /January 8/) },
  { name: 'meals-add', url: '/meals', act: (page) => pressButton(page, 'Add to dinner') },
  { name: 'meals-search', url: '/meals', act: (page) => searchFoods(page, 'yog') },
  { name: 'meals-search-no-match', url: '/meals', act: (page) => searchFoods(page, 'Moussaka') },
  {
    name: 'meals-form-errors',
    url: '/meals',
    async act(page) {
      await pressButton(page, 'Add to dinner');
      await pressButton(page, 'Enter manually');
      await pressButton(page, 'Save meal');
    },
  },
  {
    name: 'meals-edit',
    url: '/meals',
    act: (page) =>
      page
        .getByRole('button', { name: /serving/ })
        .first()
        .click(),
  },
  { name: 'meals-foods', url: '/foods' },
  { name: 'meals-foods-empty', url: '/foods', setup: NEW_USER },
  {
    name: 'meals-food-sheet',
    url: '/foods',
    act: (page) => page.getByRole('button', { name: /kcal/ }).first().click(),
  },
];
