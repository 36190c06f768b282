import type { Photo, WeightEntry } from '@/core/entities';
import { listPhotos } from '@/db/repositories/photoRepository';
import { weights } from '@/db/schema';
import { deleteUnusedPhotos } from '@/features/backup/deleteUnusedFiles';
import { getPhotoLocation } from '@/services/files/fileLocations';
import { SAMPLE_JPEG_BYTES } from '@dev/fakes/sampleJpeg';
import { buildWeight, TEST_NOW } from '@dev/testing/builders';
import { createTestServices } from '@dev/testing/createTestServices';

import { storePhoto } from '../storePhoto';

async function storeAndRead(capturedAt: string, entries: WeightEntry[] = []): Promise<Photo> {
  const services = await createTestServices();
  for (const entry of entries) await services.database.insert(weights).values(entry);
  await storePhoto({ ...services, clock: { getNow: () => new Date(TEST_NOW) } }, 'a', {
    jpegBytes: SAMPLE_JPEG_BYTES,
    capturedAt: new Date(capturedAt),
  });
  const [photo] = await listPhotos(services.database);
  return photo;
}

test('regression 21: the record holds the relative path of the file', async () => {
  const services = await createTestServices();
  await storePhoto(services, 'a', { jpegBytes: SAMPLE_JPEG_BYTES, capturedAt: null });
  const [{ filePath }] = await listPhotos(services.database);
  expect(filePath).toBe('photos/a.jpg');
  expect(await services.files.readBytes(getPhotoLocation(filePath))).toEqual(SAMPLE_JPEG_BYTES);
});

test('takes the weight of the last weigh-in on or before the day of the photo', async () => {
  const photo = await storeAndRead('2026-11-10T12:00:00Z', [
    buildWeight({ localDate: '2026-11-05', weightKg: 96 }),
    buildWeight({ localDate: '2026-11-08', weightKg: 95 }),
    buildWeight({ localDate: '2026-11-11', weightKg: 94 }),
  ]);
  expect(photo).toMatchObject({ localDate: '2026-11-10', weightKg: 95 });
});

test('has no weight when the last weigh-in is a week old', async () => {
  const photo = await storeAndRead('2026-11-10T12:00:00Z', [
    buildWeight({ localDate: '2026-11-03' }),
  ]);
  expect(photo.weightKg).toBeNull();
});

test('replaces a capture time in the future with the current time', async () => {
  expect((await storeAndRead('2031-01-01T12:00:00Z')).date).toBe(TEST_NOW);
});

test('a cleanup that starts between the file and its record keeps the file', async () => {
  const services = await createTestServices();
  const { writeBytes } = services.files;
  let cleanup = Promise.resolve();
  jest.spyOn(services.files, 'writeBytes').mockImplementationOnce(async (location, bytes) => {
    await writeBytes(location, bytes);
    cleanup = deleteUnusedPhotos(services);
  });
  await storePhoto(services, 'a', { jpegBytes: SAMPLE_JPEG_BYTES, capturedAt: null });
  await cleanup;
  expect(await services.files.getSize(getPhotoLocation('photos/a.jpg'))).not.toBeNull();
});
