import { pressButton } from '../support/app';
import { answerOnboarding, ONBOARDING_STEP_NAMES } from '../support/onboarding';
import type { Scene } from '../support/scenes';

const freshInstall = { url: '/', setup: { sample: 'empty' } } as const;

export const scenes: Scene[] = [
  { name: 'onboarding-welcome', ...freshInstall },
  ...ONBOARDING_STEP_NAMES.map((stepName): Scene => ({
    name: `onboarding-${stepName}`,
    ...freshInstall,
    act: (page) => answerOnboarding(page, stepName),
  })),
  {
    name: 'onboarding-errors',
    ...freshInstall,
    async act(page) {
      await answerOnboarding(page, 'disclaimer');
      await pressButton(page, 'I understand and accept');
      await pressButton(page, 'Continue');
      await pressButton(page, 'Continue');
    },
  },
];
