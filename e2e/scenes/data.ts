import type { Page } from '@playwright/test';

import { pressButton, pressRadio } from '../support/app';
import { chooseFile, downloadFile } from '../support/files';
import type { Scene } from '../support/scenes';

const SHOTSY_CSV = `Date,Shot,Time,Site,Taken,Recorded Weight (kg)
2026-08-03,Tirzepatide 2.5 mg,18:30,Left Thigh,Yes,103.2
2026-08-10,Tirzepatide 2.5 mg,19:05,Right Arm,Yes,102.4
2026-08-17,Tirzepatide 2.5 mg,,,No,1018
2026-08-24,,,,,101.1`;

async function pickOwnBackup(page: Page): Promise<void> {
  const bytes = await downloadFile(page, 'Export a backup');
  await chooseFile(page, /^Restore from a backup/, 'backup.zip', bytes);
}

function pickImportFile(page: Page, text: string): Promise<void> {
  return chooseFile(page, 'Choose a file', 'my-history.csv', text);
}

export const scenes: Scene[] = [
  { name: 'data', url: '/data', height: 1080 },
  { name: 'data-restore-confirmation', url: '/data', act: pickOwnBackup },
  {
    name: 'data-restored',
    url: '/data',
    async act(page) {
      await pickOwnBackup(page);
      await pressButton(page, 'Replace my data');
      await page.getByText('Backup restored').waitFor();
    },
  },
  {
    name: 'data-restore-refused',
    url: '/data',
    act: (page) => chooseFile(page, /^Restore from a backup/, 'notes.txt', 'notes'),
  },
  { name: 'data-delete-all', url: '/data', act: (page) => pressButton(page, 'Delete all data') },
  { name: 'data-import', url: '/import' },
  {
    name: 'data-import-refused',
    url: '/import',
    act: (page) => pickImportFile(page, 'Date,Steps'),
  },
  {
    name: 'data-import-questions',
    url: '/import',
    act: (page) => pickImportFile(page, 'Date,Weight\n02/03/2026,221.4\n04/03/2026,220.6'),
  },
  {
    name: 'data-import-preview',
    url: '/import',
    async act(page) {
      await pickImportFile(page, SHOTSY_CSV);
      await pressRadio(page, 'Zepbound');
    },
  },
  { name: 'data-import-empty', url: '/import', act: (page) => pickImportFile(page, 'Date,Weight') },
];
