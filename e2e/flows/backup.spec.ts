import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test, type Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { openApp, openDrawerScreen, pressButton } from '../support/app';
import { chooseFile, downloadFile } from '../support/files';

const RESTORE_BUTTON = /^Restore from a backup/;
const FIXTURE_PATH = join(__dirname, '../../dev/fixtures/backup-v1.zip');

/** Returns the records and the photo files of a backup, without the time of its export. */
function readContents(archive: Uint8Array): {
  records: Record<string, unknown[]>;
  photoFiles: object;
} {
  const { 'backup.json': json, ...photoFiles } = unzipSync(archive);
  return { records: { ...JSON.parse(strFromU8(json)), exportedAt: null }, photoFiles };
}

async function restoreFile(page: Page, archive: Uint8Array, confirmLabel: string): Promise<void> {
  await chooseFile(page, RESTORE_BUTTON, 'backup.zip', archive);
  await pressButton(page, confirmLabel);
  await expect(page.getByText('Backup restored')).toBeVisible();
  await pressButton(page, 'Done');
}

async function openDataScreen(page: Page): Promise<void> {
  await openDrawerScreen(page, 'Settings');
  await pressButton(page, /^Backup and export/);
}

test('acceptance 10: export, clear the data and restore; a corrupted file changes nothing', async ({
  page,
}) => {
  await openApp(page, '/data');
  await restoreFile(page, readFileSync(FIXTURE_PATH), 'Replace my data');
  const archive = await downloadFile(page, 'Export a backup');
  const expected = readContents(archive);
  expect(Object.keys(expected.photoFiles)).toHaveLength(2);
  expect(expected.records.meals).not.toHaveLength(0);

  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('Your data was deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  const listPhotoFiles = (): Promise<string[]> =>
    page.evaluate(() => window.andante.files.listFileNames({ root: 'document', path: 'photos' }));
  expect(await listPhotoFiles()).toEqual([]);

  await restoreFile(page, archive, 'Restore');
  await openDrawerScreen(page, 'Photos');
  const countLoadedImages = (): Promise<number> =>
    page.evaluate(() => [...document.images].filter((image) => image.naturalWidth > 0).length);
  await expect.poll(countLoadedImages).toBeGreaterThanOrEqual(2);

  await openDataScreen(page);
  await chooseFile(page, RESTORE_BUTTON, 'backup.zip', archive.subarray(0, archive.length / 2));
  await expect(page.getByText(/^This file is damaged/)).toBeVisible();
  await pressButton(page, 'Done');
  expect(readContents(await downloadFile(page, 'Export a backup'))).toEqual(expected);
});
