import type { Scene } from '../support/scenes';

const PRO = { billing: 'subscribed' };

export const scenes: Scene[] = [
  { name: 'insights', url: '/insights', height: 1500 },
  {
    name: 'insights-pro',
    url: '/insights',
    setup: { sample: 'two_years', modes: PRO },
    height: 1850,
  },
  { name: 'insights-pill', url: '/insights', setup: { sample: 'daily_pill' } },
  { name: 'insights-empty', url: '/insights', setup: { sample: 'new_user' } },
];
