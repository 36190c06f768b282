import { pickDateTime, pressButton } from '../support/app';
import type { Scene } from '../support/scenes';

const modes = { billing: 'subscribed' };
const profile = { visitQuestions: 'What can I do about the nausea on day two?' };

export const scenes: Scene[] = [
  { name: 'reports', url: '/reports', height: 1680 },
  { name: 'reports-new-user', url: '/reports', setup: { sample: 'new_user' } },
  {
    name: 'reports-empty',
    url: '/reports',
    setup: { sample: 'new_user' },
    async act(page) {
      await pickDateTime(page, 'This week so far', '2026-12-15');
      await pressButton(page, /^Weekly report/);
    },
  },
  { name: 'reports-visit-locked', url: '/visit-report' },
  { name: 'reports-visit', url: '/visit-report', setup: { modes, profile } },
  {
    name: 'reports-visit-questions',
    url: '/visit-report',
    setup: { modes, profile },
    act: (page) => pressButton(page, /^Questions for this visit/),
  },
];
