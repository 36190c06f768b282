import { pressButton } from '../support/app';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  { name: 'recipes', url: '/recipes' },
  {
    name: 'recipes-filtered',
    url: '/recipes',
    act: (page) => page.getByRole('checkbox').first().click(),
  },
  { name: 'recipes-detail', url: '/recipe/overnightOats', height: 1180 },
  {
    name: 'recipes-log',
    url: '/recipe/salmonRiceBowl',
    act: (page) => pressButton(page, 'Log as meal'),
  },
];
