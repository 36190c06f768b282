import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { openApp, pressButton } from '../support/app';
import { addSamplePhotos } from '../support/photos';

test('an added photo survives a reload, and the viewer deletes it', async ({ page }) => {
  await openApp(page, '/photos');
  await pressButton(page, 'Add a photo');
  await pressButton(page, 'Choose from your library');
  await page.reload();
  const tile = page.getByRole('button', { name: /^Photo from Jan 10, 2027.*kg/ });
  await expect(tile.locator('img')).toHaveJSProperty('naturalWidth', 900);
  await tile.click();
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete');
  await expect(page.getByText('See what the scale can’t')).toBeVisible();
});

test('a swipe in the viewer shows the next photo', async ({ page }) => {
  await openApp(page, '/photo/photo-2');
  await addSamplePhotos(page);
  await page.mouse.move(320, 400);
  await page.mouse.down();
  await page.mouse.move(80, 400, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Dec 20, 2026' })).toBeVisible();
});

test('buying Pro unlocks the comparison', async ({ page }) => {
  await openApp(page, '/photo-compare');
  await addSamplePhotos(page);
  await pressButton(page, 'Unlock with Pro');
  await pressButton(page, /^Subscribe/);
  await page.goBack();
  await expect(page.getByText('12 weeks')).toBeVisible();
});

test('the progress picture is shared as a JPEG', async ({ page }) => {
  await openApp(page, '/progress-picture');
  await addSamplePhotos(page);
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Share picture');
  const bytes = readFileSync(await (await downloadPromise).path());
  expect([...bytes.subarray(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
});
