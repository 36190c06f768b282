import { pressButton } from '../support/app';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  { name: 'settings', url: '/settings', height: 1900 },
  { name: 'settings-profile', url: '/settings', act: (page) => pressButton(page, /^Profile/) },
  { name: 'settings-goal', url: '/settings', act: (page) => pressButton(page, /^Goal weight/) },
  {
    name: 'settings-program',
    url: '/settings',
    act: (page) => pressButton(page, /^Calorie program/),
  },
  { name: 'settings-language', url: '/settings', act: (page) => pressButton(page, /^Language/) },
  { name: 'settings-disclaimer', url: '/disclaimer' },
  { name: 'settings-sources', url: '/sources' },
];
