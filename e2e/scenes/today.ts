import { pressButton } from '../support/app';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  { name: 'today', url: '/' },
  { name: 'today-full', url: '/', height: 1000 },
  { name: 'today-new-user', url: '/', setup: { sample: 'new_user' } },
  { name: 'today-pill', url: '/', setup: { sample: 'daily_pill' } },
  { name: 'today-drawer', url: '/', act: (page) => pressButton(page, 'Open menu') },
  { name: 'today-toast', url: '/', act: (page) => pressButton(page, /^Add .* of water/) },
  { name: 'today-water-sheet', url: '/', act: (page) => pressButton(page, /^Water/) },
  { name: 'today-startup-failure', url: '/', setup: { startupFailureCount: 1 } },
  { name: 'today-unknown-link', url: '/no-such-page' },
];
