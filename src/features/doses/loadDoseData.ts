import { getNearbyDateRange, listDoseWarnings, type DoseWarning } from '@/core/doses/doseWarnings';
import { getSiteRotation, type SiteRotation } from '@/core/doses/siteRotation';
import type { DoseEntry, Medication } from '@/core/entities';
import { getRangeEndingOn, toLocalDate } from '@/core/localDate';
import {
  estimateLevelCurve,
  LEVEL_LOOKBACK_DAYS,
  type LevelCurve,
} from '@/core/medication/levelCurve';
import type { Database } from '@/db/database';
import { listDoses, listLatestInjections } from '@/db/repositories/doseRepository';
import { listMedications } from '@/db/repositories/medicationRepository';

export interface DoseFormData {
  medication: Medication;
  rotation: SiteRotation;
}

/** For an edit, the medication is that of `entry` and the rotation is the one before it. */
export async function loadDoseFormData(
  database: Database,
  entry?: DoseEntry,
): Promise<DoseFormData> {
  const medication = (await listMedications(database)).find(({ id, isCurrent }) =>
    entry ? id === entry.medicationId : isCurrent,
  );
  if (!medication) throw new Error(`medication ${entry?.medicationId ?? '(current)'} is missing`);
  const injections = await listLatestInjections(database, entry?.takenAt);
  return { medication, rotation: getSiteRotation(injections) };
}

export async function loadDoseWarnings(
  database: Database,
  entry: DoseEntry,
  medication: Medication,
): Promise<DoseWarning[]> {
  const nearbyDoses = await listDoses(database, getNearbyDateRange(entry, medication));
  return listDoseWarnings(entry, medication, nearbyDoses);
}

export async function loadLevelCurve(database: Database, now: Date): Promise<LevelCurve | null> {
  const doses = await listDoses(database, getRangeEndingOn(toLocalDate(now), LEVEL_LOOKBACK_DAYS));
  return estimateLevelCurve(await listMedications(database), doses, now);
}
