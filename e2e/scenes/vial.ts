import type { Page } from '@playwright/test';

import { pressRadio } from '../support/app';
import type { Scene } from '../support/scenes';

const url = '/vial';

async function fillCalculator(
  page: Page,
  strength: string,
  dose: string,
  syringe: string,
): Promise<void> {
  await page.getByLabel('Vial strength').fill(strength);
  await page.getByLabel('Prescribed dose').fill(dose);
  await pressRadio(page, syringe);
}

export const scenes: Scene[] = [
  { name: 'vial-empty', url },
  { name: 'vial', url, act: (page) => fillCalculator(page, '25', '7.5', '0.5 mL') },
  { name: 'vial-warnings', url, act: (page) => fillCalculator(page, '4.17', '2.5', '1 mL') },
  { name: 'vial-over-capacity', url, act: (page) => fillCalculator(page, '5', '7.5', '0.3 mL') },
];
