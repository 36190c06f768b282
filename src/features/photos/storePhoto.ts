import type { Photo } from '@/core/entities';
import { getRangeEndingOn, toTimestamp, type LocalDate } from '@/core/localDate';
import { TREND_DAY_COUNT } from '@/core/weight/weightTrend';
import type { Database } from '@/db/database';
import { listDailyWeights } from '@/db/repositories/dailyTotalsRepository';
import { savePhoto } from '@/db/repositories/photoRepository';
import { getChildLocation, PHOTO_DIRECTORY } from '@/services/files/fileLocations';
import type { PickedImage } from '@/services/imagePicker/imagePicker';
import type { Services } from '@/services/services';

/** Returns the latest daily weight of the 7 days that end on `localDate`. */
async function findLoggedWeight(database: Database, localDate: LocalDate): Promise<number | null> {
  const days = await listDailyWeights(database, getRangeEndingOn(localDate, TREND_DAY_COUNT));
  return days.at(-1)?.weightKg ?? null;
}

/** Saves the record. A null `weightKg` is replaced by the weight in the log. */
export async function savePhotoWithWeight(database: Database, photo: Photo): Promise<void> {
  const weightKg = photo.weightKg ?? (await findLoggedWeight(database, photo.localDate));
  await savePhoto(database, { ...photo, weightKg });
}

/**
 * Writes the file before the record, so that no record names a missing file. Both are in one
 * transaction, so that a concurrent cleanup never finds the file without its record.
 */
export async function storePhoto(
  { database, files, clock }: Pick<Services, 'database' | 'files' | 'clock'>,
  id: string,
  { jpegBytes, capturedAt }: PickedImage,
): Promise<void> {
  const now = clock.getNow();
  const { instant, localDate } = toTimestamp(capturedAt && capturedAt < now ? capturedAt : now);
  const location = getChildLocation(PHOTO_DIRECTORY, `${id}.jpg`);
  const photo = { id, date: instant, localDate, filePath: location.path, weightKg: null };
  await database.transaction(async (transaction) => {
    await files.writeBytes(location, jpegBytes);
    await savePhotoWithWeight(transaction, photo);
  });
}
