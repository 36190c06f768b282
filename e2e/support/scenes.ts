import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { openApp, waitUntilSettled } from './app';
import type { PreviewSetup } from '../../dev/browser/previewSetup';

/** One screen in one state. */
export interface Scene {
  name: string;
  url: string;
  setup?: PreviewSetup;
  /** Leads from the opened `url` to the state. */
  act?(page: Page): Promise<unknown>;
  /** A taller viewport, to show a screen that scrolls. */
  height?: number;
}

export async function openScene(page: Page, scene: Scene): Promise<void> {
  if (scene.height)
    await page.setViewportSize({ width: page.viewportSize()!.width, height: scene.height });
  await openApp(page, scene.url, scene.setup);
  await waitUntilSettled(page);
  await scene.act?.(page);
  await waitUntilSettled(page);
}

/** Returns the `scenes` of each file in `e2e/scenes`. */
export function listScenes(): Scene[] {
  const sceneDirectory = join(__dirname, '../scenes');
  return readdirSync(sceneDirectory).flatMap(
    (fileName) => require(join(sceneDirectory, fileName)).scenes,
  );
}
