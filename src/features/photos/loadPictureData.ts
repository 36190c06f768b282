import type { Medication, Photo } from '@/core/entities';
import type { LocalDate } from '@/core/localDate';
import { measureProgress, type Progress } from '@/core/photos/progress';
import type { Database } from '@/db/database';
import { getCurrentMedication } from '@/db/repositories/medicationRepository';
import { listPhotos } from '@/db/repositories/photoRepository';
import { getFirstWeight } from '@/db/repositories/weightRepository';
import { loadWeightSummary } from '@/features/weight/loadWeightSummary';

export interface PictureData {
  /** Newest first. */
  photos: Photo[];
  medication: Medication | null;
  /** From the first weigh-in to the trend at the latest one. */
  logProgress: Progress;
}

const NO_PROGRESS: Progress = { dayCount: 0, changeKg: null };

async function loadLogProgress(database: Database, today: LocalDate): Promise<Progress> {
  const firstEntry = await getFirstWeight(database);
  const summary = await loadWeightSummary(database, today);
  if (!firstEntry || !summary) return NO_PROGRESS;
  const progress = measureProgress(firstEntry, {
    ...summary.latestEntry,
    weightKg: summary.trendKg,
  });
  return progress.dayCount === 0 ? NO_PROGRESS : progress;
}

export async function loadPictureData(database: Database, today: LocalDate): Promise<PictureData> {
  return {
    photos: await listPhotos(database),
    medication: await getCurrentMedication(database),
    logProgress: await loadLogProgress(database, today),
  };
}
