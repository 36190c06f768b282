import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { listScenes, openScene } from '../support/scenes';

for (const scene of listScenes()) {
  test(`axe finds nothing serious in ${scene.name}`, async ({ page }) => {
    await openScene(page, scene);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(findings).toEqual([]);
  });
}
