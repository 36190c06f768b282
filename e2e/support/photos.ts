import type { Page } from '@playwright/test';

import { waitUntilSettled } from './app';

const SAMPLE_PHOTOS = [
  { localDate: '2026-10-19', weightKg: 98.4 },
  { localDate: '2026-11-08', weightKg: 95.3 },
  { localDate: '2026-11-29', weightKg: 92.6 },
  { localDate: '2026-12-20', weightKg: 90.2 },
  { localDate: '2027-01-10', weightKg: 88.4 },
];

/** Stores five drawn photos, with the ids `photo-0` (the oldest) to `photo-4`. */
export async function addSamplePhotos(page: Page): Promise<void> {
  await page.evaluate(async (photos) => {
    const { database, files, imagePicker } = window.andante;
    for (const [index, { localDate, weightKg }] of photos.entries()) {
      const result = await imagePicker.pickImage('library');
      if (result.status !== 'picked') throw new Error(`pickImage returned "${result.status}"`);
      const path = `photos/photo-${index}.jpg`;
      await files.writeBytes({ root: 'document', path }, result.image.jpegBytes);
      await database.run(
        `insert into photos (id, date, local_date, file_path, weight_kg)
         values ('photo-${index}', '${localDate}T08:00:00.000Z', '${localDate}', '${path}', ${weightKg})`,
      );
    }
  }, SAMPLE_PHOTOS);
  await waitUntilSettled(page);
}
