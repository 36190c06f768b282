import type { Page } from '@playwright/test';

import { pressButton, waitUntilSettled } from './app';

/** Presses the button that opens the file dialog, and chooses a file that holds `content`. */
export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  fileName: string,
  content: string | Uint8Array,
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  const buffer = Buffer.from(content);
  await chooser.setFiles({ name: fileName, mimeType: 'application/octet-stream', buffer });
  await waitUntilSettled(page);
}

/** Presses the button that shares a file, and returns the file's content. */
export async function downloadFile(page: Page, buttonName: string | RegExp): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return Buffer.concat(await (await download.createReadStream()).toArray());
}
