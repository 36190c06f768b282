import type { Page } from '@playwright/test';

import { pressButton, pressRadio } from './app';

/** Answers each step for a woman whose computed calorie goal is under the floor. */
const STEP_ANSWERS: Record<string, (page: Page) => Promise<unknown>> = {
  disclaimer: async () => undefined,
  units: (page) => pressRadio(page, /^Metric/),
  async body(page) {
    await pressRadio(page, 'Female');
    await page.getByRole('textbox', { name: 'Year of birth' }).fill('1970');
    await page.getByRole('textbox', { name: 'Height' }).fill('160');
  },
  weight: (page) => page.getByRole('textbox', { name: 'Weight' }).fill('82,5'),
  goal: (page) => page.getByRole('textbox', { name: 'Goal weight' }).fill('70'),
  activity: (page) => pressRadio(page, /^Sedentary/),
  async medication(page) {
    await pressRadio(page, 'Wegovy');
    await pressRadio(page, /^0\.25/);
  },
  program: (page) => pressRadio(page, /^Aggressive/),
  summary: async () => undefined,
};

export const ONBOARDING_STEP_NAMES = Object.keys(STEP_ANSWERS);

/** Goes from the welcome screen to `lastStepName`, and answers it without continuing. */
export async function answerOnboarding(page: Page, lastStepName: string): Promise<void> {
  await pressButton(page, 'Get started');
  for (const [stepName, answerStep] of Object.entries(STEP_ANSWERS)) {
    await answerStep(page);
    if (stepName === lastStepName) return;
    await pressButton(page, /^(Continue|I understand and accept)$/);
  }
}
