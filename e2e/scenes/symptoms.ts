import { pressButton, pressRadio } from '../support/app';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  { name: 'symptoms', url: '/symptoms' },
  { name: 'symptoms-empty', url: '/symptoms', setup: { sample: 'new_user' } },
  { name: 'symptoms-sheet', url: '/symptoms', act: (page) => pressButton(page, 'Log a symptom') },
  {
    name: 'symptoms-care-prompt',
    url: '/symptoms',
    async act(page) {
      await pressButton(page, 'Log a symptom');
      await pressRadio(page, 'Vomiting');
      await pressRadio(page, '4 · Strong');
    },
  },
];
