import { pressButton } from '../support/app';
import type { Scene } from '../support/scenes';

const url = '/pro';

export const scenes: Scene[] = [
  { name: 'pro', url },
  ...['subscribed', 'unreachable', 'unavailable'].map((billing): Scene => ({
    name: `pro-${billing}`,
    url,
    setup: { modes: { billing } },
  })),
  ...['pending', 'refused'].map((billing): Scene => ({
    name: `pro-${billing}`,
    url,
    setup: { modes: { billing } },
    act: (page) => pressButton(page, /^Subscribe/),
  })),
  { name: 'pro-terms', url: '/terms', height: 1000 },
];
